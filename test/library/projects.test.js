import { animationOf } from '../database/records.js';
import { byCount } from '../support/grids.js';
import { animate, applyGrid, createPhone, exclude, setFields, sheetFile } from './phone.js';

const FRAME = { left: 32, top: 0, right: 64, bottom: 32 };
const regrid = applyGrid(byCount(4, 8));

let phone;
let library;
let knight;
beforeEach(async () => {
  phone = await createPhone();
  library = phone.library;
  knight = await phone.importFile(sheetFile('knight'));
});

test('renaming counts as an edit, and a star, a new cover or the same name does not', async () => {
  await library.rename(knight.id, 'knight ');
  await library.setFavorite(knight.id, true);
  await phone.setCover(knight.id, FRAME);
  expect(await library.list()).toMatchObject([{ favorite: true, updatedAt: knight.updatedAt }]);

  await library.rename(knight.id, '  Рыцарь ');
  const updatedAt = knight.updatedAt + 1000;
  expect(await library.list()).toMatchObject([{ name: 'Рыцарь', updatedAt }]);
});

test.each([' ', 'a'.repeat(81)])('the name %j is never stored', async (name) => {
  await expect(library.rename(knight.id, name)).rejects.toThrow(RangeError);
  expect(await phone.listed('name')).toEqual(['knight']);
});

test('a duplicate has the unsaved edits and the same files, but no history or destination', async () => {
  const look = { removeBackground: true, backgroundTolerance: 12 };
  const fields = setFields({ ...look, exportStem: 'sir', exportFolder: { uri: 'a' } });
  await phone.editUnsaved(
    knight.id,
    regrid,
    exclude(3),
    animate(animationOf('walk', [0, 7])),
    fields,
  );
  const copy = await library.duplicate(knight.id, 'copy');
  await phone.autosave.flush();

  const { layout } = await library.open(knight.id);
  const history = { entries: [], position: 0 };
  expect(layout.animations).toHaveLength(1);
  expect(await library.open(copy.id)).toMatchObject({ project: copy, layout, history });
  expect(copy).toMatchObject({
    ...look,
    sourceUri: knight.sourceUri,
    exportStem: null,
    exportFolder: null,
  });
  expect(copy.createdAt).toBeGreaterThan(knight.createdAt);
  expect(await phone.listed('includedCount')).toEqual([31, 31]);
  expect(phone.files.stored.size).toBe(2);
});

test('a second copy gets a number, and so does a copy of a copy', async () => {
  const first = await library.duplicate(knight.id, 'copy');
  const second = await library.duplicate(knight.id, 'copy');
  for (const { id } of [first, second]) await library.duplicate(id, 'copy');
  const endings = ['', ' (copy)', ' (copy 2)', ' (copy 3)', ' (copy 4)'];
  expect(await phone.listed('name')).toEqual(endings.map((ending) => `knight${ending}`));
});

test('a copy of a long name keeps both its ends within 80 characters', async () => {
  await library.rename(knight.id, `big${'🐉'.repeat(73)}left`);
  const copy = await library.duplicate(knight.id, 'копия');
  expect(copy.name).toBe(`big${'🐉'.repeat(32)}…${'🐉'.repeat(32)}left (копия)`);
});

test('a card shows the latest frames while saving fails, and after it recovers', async () => {
  phone.fillDisk();
  await expect(phone.edit(knight.id, regrid)).rejects.toThrow('full');
  expect(await phone.listed('frameCount')).toEqual([32]);
  phone.fillDisk(false);
  await phone.autosave.flush();
  expect(await phone.listed('frameCount')).toEqual([32]);
});

test('an image goes only with its last project', async () => {
  const copy = await library.duplicate(knight.id, 'copy');
  await library.remove(knight.id);
  expect(phone.dump().stored).toEqual([knight.thumbnailUri, knight.sourceUri]);
  await library.remove(copy.id);
  expect(phone.dump()).toEqual({ rows: [], stored: [], temporary: [] });
});

test('deleting drops the pending save', async () => {
  await phone.editUnsaved(knight.id, regrid);
  await library.remove(knight.id);
  expect(phone.autosave.unsaved().size).toBe(0);
  expect(await library.open(knight.id)).toBeNull();
});

test('a file that could not be removed goes with the next sweep', async () => {
  phone.files.failOn('remove');
  await library.remove(knight.id);
  expect(phone.files.stored.size).toBe(2);
  phone.files.heal();
  await library.sweep();
  expect(phone.files.stored.size).toBe(0);
});

test('an old cover outlasts its replacement, and is swept once no project shows it', async () => {
  const copy = await library.duplicate(knight.id, 'copy');
  await phone.setCover(knight.id, FRAME);
  expect(await phone.coverOf(knight.id)).toEqual({ art: 'knight', ...FRAME });
  expect(await phone.coverOf(copy.id)).toMatchObject({ right: 256 });

  await phone.setCover(copy.id, FRAME);
  expect(phone.files.stored.has(knight.thumbnailUri)).toBe(true);
  await library.sweep();
  expect(phone.files.stored.size).toBe(2);
});

test('setting the same cover draws it again only if its file is gone', async () => {
  await phone.setCover(knight.id, FRAME, 'first');
  await phone.setCover(knight.id, FRAME, 'second');
  expect((await phone.coverOf(knight.id)).art).toBe('first');

  phone.files.stored.delete((await phone.listed('thumbnailUri'))[0]);
  expect(await phone.listed('thumbnailUri')).toEqual([null]);
  await phone.setCover(knight.id, FRAME, 'third');
  expect((await phone.coverOf(knight.id)).art).toBe('third');
});

test('a project whose image is gone says so, and keeps its frames', async () => {
  await phone.edit(knight.id, regrid);
  phone.files.stored.delete(knight.sourceUri);
  expect(await library.list()).toMatchObject([{ imageMissing: true, frameCount: 32 }]);
  expect((await library.open(knight.id)).imageMissing).toBe(true);
});

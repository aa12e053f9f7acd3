import { includeEdit } from '../../src/slicing/edits.js';
import { byCount } from '../support/grids.js';
import { applyGrid, createPhone, sheetFile, step } from './phone.js';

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

test('renaming counts as an edit, and a star or a new cover does not', async () => {
  await library.setFavorite(knight.id, true);
  await library.setCover(knight.id, { art: 'knight' }, FRAME);
  expect(await library.list()).toMatchObject([{ favorite: true, updatedAt: knight.updatedAt }]);

  await library.rename(knight.id, '  Рыцарь ');
  const updatedAt = knight.updatedAt + 1000;
  expect(await library.list()).toMatchObject([{ name: 'Рыцарь', updatedAt }]);
});

test.each([' ', 'a'.repeat(81)])('the name %j is never stored', async (name) => {
  await expect(library.rename(knight.id, name)).rejects.toThrow(RangeError);
  expect(await phone.listed('name')).toEqual(['knight']);
});

test('a duplicate has the unsaved edits and the same files, but no history', async () => {
  const exclude = step((layout) => includeEdit(layout, 3, false));
  await phone.editUnsaved(knight.id, regrid, exclude);
  const copy = await library.duplicate(knight.id, ' (copy)');

  const { grid, frames } = await library.open(knight.id);
  const history = { entries: [], position: 0 };
  expect(await library.open(copy.id)).toMatchObject({ project: copy, grid, frames, history });
  expect(copy).toMatchObject({ name: 'knight (copy)', sourceUri: knight.sourceUri });
  expect(copy.createdAt).toBeGreaterThan(knight.createdAt);
  expect(await phone.listed('includedCount')).toEqual([31, 31]);
  expect(phone.files.stored.size).toBe(2);
});

test('a duplicate of a long name keeps its suffix within 80 characters', async () => {
  await library.rename(knight.id, '🐉'.repeat(80));
  const copy = await library.duplicate(knight.id, ' (копия)');
  expect(copy.name).toBe(`${'🐉'.repeat(72)} (копия)`);
});

test('an image goes only with its last project', async () => {
  const copy = await library.duplicate(knight.id, ' (copy)');
  await library.remove(knight.id);
  expect(phone.dump().stored).toEqual([knight.thumbnailUri, knight.sourceUri]);
  await library.remove(copy.id);
  expect(phone.dump()).toEqual({ rows: [], stored: [], temporary: [] });
});

test('deleting drops the pending save', async () => {
  await phone.editUnsaved(knight.id, regrid);
  await library.remove(knight.id);
  expect(phone.autosave.unsaved(knight.id)).toBeUndefined();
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

test('a new cover replaces the old file once no project shows it', async () => {
  const copy = await library.duplicate(knight.id, ' (copy)');
  await library.setCover(knight.id, { art: 'knight' }, { index: 1, ...FRAME });
  expect(await phone.coverOf(knight.id)).toEqual({ art: 'knight', ...FRAME });
  expect(await phone.coverOf(copy.id)).toMatchObject({ right: 256 });

  await library.setCover(copy.id, { art: 'knight' }, FRAME);
  expect(phone.files.stored.size).toBe(2);
});

test('setting the same cover draws it again only if its file is gone', async () => {
  await library.setCover(knight.id, { art: 'first' }, FRAME);
  await library.setCover(knight.id, { art: 'second' }, FRAME);
  expect((await phone.coverOf(knight.id)).art).toBe('first');

  phone.files.stored.delete((await phone.listed('thumbnailUri'))[0]);
  expect(await phone.listed('thumbnailUri')).toEqual([null]);
  await library.setCover(knight.id, { art: 'third' }, FRAME);
  expect((await phone.coverOf(knight.id)).art).toBe('third');
});

test('a project whose image is gone says so, and keeps its frames', async () => {
  await phone.edit(knight.id, regrid);
  phone.files.stored.delete(knight.sourceUri);
  expect(await library.list()).toMatchObject([{ imageMissing: true, frameCount: 32 }]);
  expect((await library.open(knight.id)).imageMissing).toBe(true);
});

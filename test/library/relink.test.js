import { byCount } from '../support/grids.js';
import { failEachStep } from './failEachStep.js';
import { applyGrid, createPhone, sheetFile } from './phone.js';

const FRAME = { left: 0, top: 0, right: 32, bottom: 32 };

let backup;
let knight;
let phone;

beforeAll(async () => {
  const old = await createPhone();
  knight = await old.importFile(sheetFile('knight'));
  await old.library.duplicate(knight.id, 'copy');
  await old.edit(knight.id, applyGrid(byCount(4, 8)));
  await old.setCover(knight.id, FRAME);
  await old.importFile(sheetFile('slime'));
  backup = await old.backUp();
});

async function moveToNewPhone() {
  phone = await createPhone();
  await phone.restore(backup, 'replace');
}
beforeEach(moveToNewPhone);

function relinkKnight(file, confirm) {
  phone.picker.offer(file);
  return phone.library.relink(knight.id, { confirm });
}

function relinkMany(...files) {
  phone.picker.offer(...files);
  return phone.library.relinkMany();
}

test('the same image relinks all its projects without a question, covers included', async () => {
  expect(await phone.listed('thumbnailUri')).toEqual([null, null, null]);
  expect(await relinkKnight({ ...sheetFile('knight'), name: 'IMG_1.png' })).toMatchObject({
    relinked: 2,
  });

  expect(await phone.listed('imageMissing')).toEqual([false, false, true]);
  expect(await phone.coverOf(knight.id)).toEqual({ art: 'knight', ...FRAME });
  expect(phone.imaging.sheets).toHaveLength(1);
  const { sourceName, updatedAt } = knight;
  expect((await phone.library.list())[0]).toMatchObject({ sourceName, updatedAt });
});

test('other content, once confirmed, goes to that project alone', async () => {
  const { layout } = await phone.library.open(knight.id);
  const [, ...others] = await phone.library.list();
  const repaint = sheetFile('repaint');
  expect(await relinkKnight(repaint, async () => true)).toMatchObject({ relinked: 1 });

  const sourceHash = await phone.crypto.sha256(repaint.bytes);
  const project = { name: 'knight', sourceName: 'repaint.png', sourceHash };
  const opened = await phone.library.open(knight.id);
  expect(opened).toMatchObject({ project, layout, imageMissing: false });
  expect(await phone.coverOf(knight.id)).toEqual({ art: 'repaint', ...FRAME });
  expect((await phone.library.list()).slice(1)).toEqual(others);
});

test('another size, a declined question and a cancelled picker change nothing', async () => {
  const before = phone.dump();
  await expect(relinkKnight(sheetFile('knight', { height: 64 }))).rejects.toMatchObject({
    code: 'relinkSize',
    values: { width: 256, height: 64, expectedWidth: 256, expectedHeight: 128 },
  });
  expect(await relinkKnight(sheetFile('repaint'), async () => false)).toBeNull();
  expect(await phone.library.relink(knight.id, {})).toBeNull();
  expect(await relinkMany()).toBeNull();
  expect(phone.dump()).toEqual(before);
});

test('one pick relinks every project whose hash matches, and names the other files', async () => {
  const notes = { name: 'notes.png', bytes: new Uint8Array(3) };
  const picks = ['knight', 'stranger', 'slime', 'knight'].map((art) => sheetFile(art));
  expect(await relinkMany(notes, ...picks)).toEqual({
    relinked: 3,
    rejected: ['notes.png', 'stranger.png'],
  });

  expect(await phone.listed('imageMissing')).toEqual([false, false, false]);
  expect(await phone.listed('thumbnailUri')).not.toContain(null);
  expect(phone.imaging.sheets.map(({ art }) => art)).not.toContain('stranger');
  expect([phone.files.stored.size, phone.files.temporary.size]).toEqual([5, 0]);
  expect(await relinkMany(sheetFile('slime'))).toEqual({ relinked: 0, rejected: [] });
});

test('importing a sheet also relinks the projects that wait for it', async () => {
  await phone.importFile(sheetFile('knight'));
  expect(await phone.listed('imageMissing')).toEqual([false, false, true, false]);
});

test('a failure at any step of relinking changes nothing', async () => {
  const fatal = await failEachStep(
    async () => {
      await moveToNewPhone();
      return { phone, job: () => relinkMany(sheetFile('knight'), sheetFile('slime')) };
    },
    async () => expect(await phone.listed('imageMissing')).toEqual([false, false, false]),
  );
  expect(fatal).toMatch(/adopt .* sql thumbnail write/);
});

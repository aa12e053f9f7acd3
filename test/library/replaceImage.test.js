import { animationOf } from '../database/records.js';
import { byCount, bySize } from '../support/grids.js';
import { failEachStep } from './failEachStep.js';
import {
  animate,
  applyGrid,
  createPhone,
  exclude,
  moveEdges,
  setFields,
  sheetFile,
} from './phone.js';

const NO_LOSSES = { grid: false, frames: 0, edited: 0, shortened: [], removed: [] };

let phone;
let knight;

/** 4 rows of 8 frames, each 30×30, with a margin of 1 and a spacing of 2. */
async function startKnight() {
  phone = await createPhone();
  knight = await phone.importFile(sheetFile('knight'));
  await phone.edit(
    knight.id,
    applyGrid(bySize(30, 30, { margins: [1, 1, 1, 1], spacing: [2, 2] })),
    exclude(9),
    exclude(31),
    moveEdges(10, { right: 200 }),
    animate(animationOf('walk', [8, 15]), animationOf('die', [24, 26])),
  );
}
beforeEach(startKnight);

/** Agrees to another size, and returns what was foretold and the layout that came of it. */
async function resize(size, id = knight.id) {
  const confirm = jest.fn(async () => true);
  await phone.replaceImage(id, sheetFile('repaint', size), confirm);
  const [[{ grid, losses }]] = confirm.mock.calls;
  const { layout, history } = await phone.repository.loadProject(id);
  expect([layout.grid, history.entries]).toEqual([grid, []]);
  // A backup is checked against the sheet's size before it is written.
  await phone.backUp();
  return { losses, layout };
}

test('with the same size everything stays, unsaved edits too, and nothing is asked', async () => {
  await phone.editUnsaved(knight.id, exclude(0), setFields({ fps: 5, exportFolder: { uri: 'a' } }));
  const { project, layout, history } = await phone.library.open(knight.id);
  const repaint = sheetFile('repaint');
  await phone.replaceImage(knight.id, repaint);

  const stored = await phone.repository.loadProject(knight.id);
  const { name, fps, exportFolder, cover } = project;
  expect(stored).toMatchObject({
    project: { name, fps, exportFolder, sourceName: 'repaint.png' },
    layout,
    history,
  });
  expect(stored.project.updatedAt).toBeGreaterThan(project.updatedAt);
  expect(phone.files.stored.get(stored.project.sourceUri)).toEqual(repaint.bytes);
  expect(await phone.coverOf(knight.id)).toEqual({ art: 'repaint', ...cover });
  expect([phone.files.stored.size, phone.autosave.unsaved().size]).toEqual([2, 0]);
});

test('a duplicate with a replaced image is a variant', async () => {
  const before = await phone.library.open(knight.id);
  const copy = await phone.library.duplicate(knight.id, 'copy');
  await resize({ height: 64 }, copy.id);
  expect(await phone.library.open(knight.id)).toEqual(before);
  expect((await phone.coverOf(knight.id)).art).toBe('knight');
});

test('on a larger sheet each choice stays at its row and column', async () => {
  const { losses, layout } = await resize({ width: 320, height: 160 });
  expect(losses).toEqual({ ...NO_LOSSES, steps: 5 });
  expect(layout).toMatchObject({
    grid: { rows: 5, cols: 10, frameW: 30, frameH: 30, marginR: 1, spacingY: 2 },
    excluded: [
      [11, 11],
      [37, 37],
    ],
    animations: [animationOf('walk', [10, 17]), animationOf('die', [30, 32])],
  });
  expect(layout.edited).toEqual({ 12: { left: 65, top: 33, right: 200, bottom: 63 } });
});

test('a smaller sheet first says what would be lost', async () => {
  const { losses, layout } = await resize({ width: 128, height: 96 });
  expect(losses).toMatchObject({
    grid: false,
    frames: 19,
    edited: 1,
    shortened: ['walk'],
    removed: ['die'],
  });
  expect(layout).toMatchObject({ excluded: [[5, 5]], animations: [animationOf('walk', [4, 7])] });
  expect(layout.edited).toEqual({});
});

test.each([{ width: 20 }, { width: 8192, height: 8192 }])(
  'a sheet of %j that the grid cannot fit is one frame',
  async (size) => {
    const { losses, layout } = await resize(size);
    expect(losses).toMatchObject({ grid: true, frames: 30, removed: ['walk', 'die'] });
    expect(layout).toMatchObject({ grid: { rows: 1, cols: 1, frameW: size.width }, excluded: [] });
  },
);

test('a grid made by count keeps its frame size, and an uncut sheet stays uncut', async () => {
  const slime = await phone.importFile(sheetFile('slime'));
  const uncut = await resize({ height: 256 }, slime.id);
  expect(uncut).toMatchObject({ losses: NO_LOSSES, layout: { grid: { rows: 1, frameH: 256 } } });

  await phone.edit(slime.id, applyGrid(byCount(8, 8)));
  const { layout } = await resize({ height: 320 }, slime.id);
  expect(layout.grid).toMatchObject({ mode: 'count', rows: 10, cols: 8, frameH: 32 });
  expect((await resize({ height: 340 }, slime.id)).layout.grid).toMatchObject({
    mode: 'size',
    rows: 10,
    frameH: 32,
  });
});

test('a declined question, a cancelled picker and a bad file change nothing', async () => {
  const before = phone.dump();
  const shorter = sheetFile('repaint', { height: 64 });
  expect(await phone.replaceImage(knight.id, shorter, async () => null)).toBeNull();
  expect(await phone.library.replaceImage(knight.id, {})).toBeNull();
  const notes = { name: 'notes.png', bytes: new Uint8Array(3) };
  await expect(phone.replaceImage(knight.id, notes)).rejects.toThrow('imageUnreadable');
  expect(phone.dump()).toEqual(before);
  expect(phone.imaging.sheets.filter((sheet) => !sheet.disposed)).toEqual([]);
});

test('the project’s own file heals its damaged copy, and is no edit', async () => {
  const before = phone.dump();
  phone.files.stored.set(knight.sourceUri, new Uint8Array(3));
  await phone.replaceImage(knight.id, { ...sheetFile('knight'), name: 'IMG_1.png' });
  expect(phone.files.stored.get(knight.sourceUri)).toEqual(sheetFile('knight').bytes);
  expect(phone.dump()).toEqual(before);
});

test('a cover of the old art that comes late is dropped', async () => {
  await phone.replaceImage(knight.id, sheetFile('repaint'));
  await phone.library.setCover(knight, { art: 'knight' });
  expect((await phone.coverOf(knight.id)).art).toBe('repaint');
});

test('a failure at any step changes nothing', async () => {
  const fatal = await failEachStep(
    async () => {
      await startKnight();
      return {
        phone,
        job: () =>
          phone.replaceImage(knight.id, sheetFile('repaint', { height: 160 }), async () => true),
      };
    },
    async () =>
      expect(await phone.library.list()).toMatchObject([{ frameCount: 40, imageMissing: false }]),
  );
  expect(fatal).toBe('adopt inspect list readUri sha256 sizeOf sql thumbnail write');
});

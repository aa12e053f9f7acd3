import { resolveGrid } from '../../src/slicing/grid.js';
import { createOpenProjectStore } from '../../src/stores/openProjectStore.js';
import { byCount } from '../support/grids.js';
import { createPhone, sheetFile } from './phone.js';

const CLEAR = [0, 0, 0, 0];
const MAGENTA = [255, 0, 255, 255];
const GRID = resolveGrid({ width: 256, height: 128 }, byCount(4, 8));

const ink = (x, y) => [(x * 37) % 200, 40 + ((y * 53) % 200), (x * y) % 200, 255];

/** In each 32×32 cell, a square whose side is `sideOf(index)`. */
const squares =
  (sideOf, ground = CLEAR) =>
  (x, y) => {
    const side = sideOf((y >> 5) * 8 + (x >> 5));
    return [x, y].every((at) => Math.abs((at % 32) - 15.5) < side / 2) ? ink(x, y) : ground;
  };

function deferred() {
  let resolve;
  return Object.assign(new Promise((done) => (resolve = done)), { resolve });
}

/** Reading a sheet that has been disposed of throws. */
async function setUp(colorAt = squares(() => 16)) {
  const phone = await createPhone();
  const knight = await phone.importFile(sheetFile('knight'));
  const slime = await phone.importFile(sheetFile('slime'));
  const { openSheet, sheets } = phone.imaging;
  sheets.length = 0;
  const decoding = { started: deferred(), ends: null };

  phone.imaging.openSheet = async (name) => {
    decoding.started.resolve();
    await decoding.ends;
    const sheet = await openSheet(name);
    sheet.readPixels = (left, top, width, height) => {
      if (sheet.disposed) throw new Error('The sheet is gone');
      const pixels = Array.from({ length: width * height }, (_, at) =>
        colorAt(left + (at % width), top + Math.floor(at / width)),
      );
      return Uint8Array.from(pixels.flat());
    };
    return sheet;
  };
  const store = createOpenProjectStore({ ...phone, onCardChanged() {} });
  const actions = () => store.getState().editor.getState().actions;
  return { ...store.getState(), store, actions, phone, knight, slime, sheets, decoding };
}

test('a project reopened before its edits could be saved still has them', async () => {
  const { open, close, store, actions, phone, knight } = await setUp();
  await open(knight.id);
  phone.fillDisk();
  actions().applyLayout({ grid: GRID });
  actions().setFields({ exportStem: 'sir' });
  await close();

  await open(knight.id);
  const unsaved = {
    project: { exportStem: 'sir' },
    layout: { grid: GRID },
    history: { position: 1 },
  };
  expect(store.getState().editor.getState()).toMatchObject(unsaved);
  phone.fillDisk(false);
  await close();
  expect(await phone.repository.loadProject(knight.id)).toMatchObject(unsaved);
});

test('a sheet is disposed after its canvases, and before the next is opened', async () => {
  const { open, close, knight, sheets } = await setUp();
  await open(knight.id);
  const canvasesGone = deferred();
  close(canvasesGone);
  const opening = open(knight.id);
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect(sheets).toMatchObject([{ disposed: false }]);

  canvasesGone.resolve();
  await opening;
  expect(sheets).toMatchObject([{ disposed: true }, { disposed: false }]);
});

test.each(['slime', 'knight'])(
  'a slow project that was left is never shown to the visit to %s',
  async (next) => {
    const { open, close, store, sheets, decoding, ...projects } = await setUp();
    const shown = new Set();
    store.subscribe(({ sheet }) => sheet && shown.add(sheet));
    decoding.ends = deferred();
    open(projects.knight.id);
    await decoding.started;
    close();
    const opening = open(projects[next].id);
    decoding.ends.resolve();
    await opening;

    expect([...shown]).toMatchObject([{ art: next, disposed: false }]);
    expect(sheets[0].disposed).toBe(true);
  },
);

test('a damaged image and a missing one are told apart', async () => {
  const { open, close, store, phone, knight } = await setUp();
  phone.files.stored.set(knight.sourceUri, new Uint8Array(3));
  await open(knight.id);
  expect(store.getState().status).toBe('unreadable');
  await close();
  phone.files.stored.delete(knight.sourceUri);
  await open(knight.id);
  expect(store.getState().status).toBe('missing');
});

describe('the cover', () => {
  async function coverAfter(colorAt, edit) {
    const { open, close, actions, phone, knight } = await setUp(colorAt);
    const thumbnail = jest.spyOn(phone.imaging, 'thumbnail');
    await open(knight.id);
    actions().applyLayout({ grid: GRID });
    edit?.(actions());
    await close();
    const { left, top, right, bottom } = await phone.coverOf(knight.id);
    return { edges: [left, top, right, bottom], cutout: thumbnail.mock.lastCall?.[2].cutout };
  }

  test('is the art of the first included frame that is neither empty nor a speck', async () => {
    const growing = squares((index) => [0, 2][index] ?? 16);
    const { edges, cutout } = await coverAfter(growing, ({ exclude }) => exclude([2]));
    expect([edges, cutout]).toEqual([[104, 8, 120, 24], null]);
  });

  test('of a tile set is the sheet', async () => {
    const tiles = squares((index) => (index % 3 === 2 ? 12 : 32));
    expect((await coverAfter(tiles)).edges).toEqual([0, 0, 256, 128]);
  });

  test('is drawn from the cutout when the background is removed', async () => {
    const keyed = squares(() => 16, MAGENTA);
    const { edges, cutout } = await coverAfter(keyed, ({ setFields }) =>
      setFields({ removeBackground: true }),
    );
    expect([edges, cutout.key]).toEqual([
      [8, 8, 24, 24],
      [255, 0, 255],
    ]);
  });
});

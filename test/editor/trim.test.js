import { resolveGrid } from '../../src/slicing/index.js';
import { trimEdit } from '../../src/slicing/trim.js';
import { bySize } from '../support/grids.js';
import { mapOf } from './drawnArt.js';
import { gridOf, openEditor } from './openEditor.js';

const SHEET = { width: 256, height: 128 };

// Frame 1 reaches further left than the others, frame 30 much further up, and frame 31 is empty.
const bodies = (cell, x, y) =>
  cell < 31 && x >= (cell === 1 ? 6 : 10) && x < 20 && y >= (cell === 30 ? 1 : 8) && y < 28;

let opened, editor, map;
beforeEach(async () => {
  opened = await openEditor();
  editor = opened.editor;
  map = await mapOf(bodies);
});
afterEach(() => opened.autosave.flush());

const trim = async () => editor.applyEdit(await trimEdit(map, editor.state().layout));

test('the shared border becomes margins and spacing, and a second trim finds none', async () => {
  await trim();
  expect(editor.frames()[9]).toMatchObject({
    left: 38,
    top: 33,
    right: 52,
    bottom: 60,
    edited: false,
  });
  expect(await trimEdit(map, editor.state().layout)).toBeNull();
});

test.each([
  ['counts', gridOf(4, 8)],
  ['one row', gridOf(1, 8)],
  ['a size', resolveGrid(SHEET, bySize(64, 32))],
  ['a size that fits once', resolveGrid(SHEET, bySize(32, 70))],
])('a trimmed grid of %s still follows the formulas', async (_kind, grid) => {
  editor.applyLayout({ grid });
  await trim();
  const trimmed = editor.state().layout.grid;
  expect(trimmed.frameW).toBeLessThan(grid.frameW);
  expect(resolveGrid(SHEET, trimmed)).toEqual({ ...trimmed, rows: grid.rows, cols: grid.cols });
});

test('an excluded frame sets no limit, and loses none of its art', async () => {
  editor.exclude([30]);
  const spare = editor.frames()[30];
  await trim();
  expect(editor.frames()[9]).toMatchObject({ left: 38, top: 40, right: 52, bottom: 60 });
  expect(editor.frames()[30]).toEqual(spare);
});

test('edited frames shrink alike, from a small entry that is undone exactly after a restart', async () => {
  editor.moveFrame(9, [2, 0]);
  editor.setBounds(31, { left: 0, top: 0, right: 2, bottom: 2 });
  const { layout } = editor.state();
  await trim();
  expect(editor.frames()[9]).toMatchObject({ left: 40, right: 54 });
  expect(editor.frames()[31]).toMatchObject({ left: 0, right: 2 });
  expect(JSON.stringify(editor.state().history.entries.at(-1)).length).toBeLessThan(300);

  await opened.autosave.flush();
  const restarted = await opened.reopen();
  restarted.undo();
  expect(restarted.state().layout).toEqual(layout);
});

test('frames with no art at all are left alone', async () => {
  editor.keepOnly([31]);
  expect(await trimEdit(map, editor.state().layout)).toBeNull();
});

import { INCLUSION_RULES } from '../../src/slicing/index.js';
import { gridOf, openEditor } from './openEditor.js';

jest.useFakeTimers();

let editor;
beforeEach(async () => {
  ({ editor } = await openEditor());
});

const entryCount = () => editor.state().history.entries.length;
const includedIndexes = () =>
  editor.frames().flatMap((frame) => (frame.included ? frame.index : []));

test.each([
  ['right', 999, 256],
  ['right', 0, 33],
  ['left', 999, 63],
  ['left', -4, 0],
  ['top', 64, 63],
  ['bottom', 999, 128],
])('%s of frame 9 set to %d stops at %d, and no other edge moves', (edge, wanted, kept) => {
  const before = editor.frames()[9];
  editor.moveEdges(9, { [edge]: wanted });
  expect(editor.frames()[9]).toEqual({ ...before, [edge]: kept, edited: true });
});

test('resetting a frame restores its cell and keeps it excluded', () => {
  const before = editor.frames()[9];
  editor.moveEdges(9, { left: 1, top: 2 });
  editor.setIncluded(9, false);
  editor.resetFrame(9);
  expect(editor.frames()[9]).toEqual({ ...before, included: false });
});

test('a gesture is one entry, and the next gesture another', () => {
  [4, 45, 45, 50].forEach((right) => editor.moveEdges(0, { right }));
  editor.endGesture();
  editor.moveEdges(0, { right: 51 });
  expect(entryCount()).toBe(2);
  editor.undo();
  expect(editor.frames()[0].right).toBe(50);
  editor.undo();
  expect(editor.frames()[0]).toMatchObject({ right: 32, edited: false });
});

test('a gesture that ends where it began leaves no trace', () => {
  [40, 32].forEach((right) => editor.moveEdges(0, { right }));
  expect(entryCount()).toBe(0);
  expect(editor.frames()[0].edited).toBe(false);
});

test('a new change clears redo, and one that changes nothing does not', () => {
  editor.setIncluded(3, false);
  editor.undo();
  editor.includeByRule(INCLUSION_RULES.all());
  editor.redo();
  expect(editor.frames()[3].included).toBe(false);

  editor.undo();
  editor.setIncluded(4, false);
  editor.redo();
  expect(editor.frames()[3].included).toBe(true);
});

test('history keeps the last 100 changes', () => {
  for (let right = 101; right <= 220; right++) {
    editor.moveEdges(0, { right });
    editor.endGesture();
  }
  for (let step = 0; step < 120; step++) editor.undo();
  expect(entryCount()).toBe(100);
  expect(editor.frames()[0].right).toBe(120);
});

test('undoing a grid brings back the edits that it replaced, from a small entry', () => {
  editor.applyGrid(gridOf(64, 64));
  editor.includeByRule(INCLUSION_RULES.onlyRange(5, 9));
  editor.moveEdges(7, { bottom: 20 });
  const before = editor.frames();

  editor.applyGrid(gridOf(1, 2));
  expect(JSON.stringify(editor.state().history).length).toBeLessThan(2000);
  editor.undo();
  expect(editor.frames()).toEqual(before);
});

test('the selection stays on a frame that exists', () => {
  editor.applyGrid(gridOf(8, 8));
  editor.select(63);
  editor.undo();
  expect(editor.state().selected).toBe(31);
});

test.each([
  ['only a row', INCLUSION_RULES.onlyRow(gridOf(4, 8), 10), [8, 9, 10, 11, 12, 13, 14, 15]],
  ['only a column', INCLUSION_RULES.onlyColumn(gridOf(4, 8), 10), [2, 10, 18, 26]],
  ['only a range', INCLUSION_RULES.onlyRange(7, 9), [7, 8, 9]],
  ['a range more', INCLUSION_RULES.setRange(7, 8, true), [0, 1, 2, 7, 8]],
  ['a range less', INCLUSION_RULES.setRange(1, 8, false), [0]],
  ['without some', INCLUSION_RULES.without([1, 20]), [0, 2]],
  ['none', INCLUSION_RULES.none(), []],
  ['all', INCLUSION_RULES.all(), [...Array(32).keys()]],
])('including %s is one undo step', (_name, rule, included) => {
  editor.includeByRule(INCLUSION_RULES.onlyRange(0, 2));
  editor.includeByRule(rule);
  expect(includedIndexes()).toEqual(included);
  editor.undo();
  expect(includedIndexes()).toEqual([0, 1, 2]);
});

test.each([
  [0, 1],
  [23.9999, 24],
  [61, 60],
])('%d fps is kept as %d', (wanted, kept) => {
  editor.setFps(wanted);
  expect(editor.state().project.fps).toBe(kept);
});

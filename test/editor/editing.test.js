import { lossesOf, redoEdit, undoEdit } from '../../src/slicing/index.js';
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
  editor.include([3, 4]);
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
  editor.applyLayout({ grid: gridOf(64, 64) });
  editor.keepOnly([5, 6, 7, 8, 9]);
  editor.moveEdges(7, { bottom: 20 });
  const before = editor.frames();

  editor.applyLayout({ grid: gridOf(1, 2) });
  expect(JSON.stringify(editor.state().history).length).toBeLessThan(2000);
  editor.undo();
  expect(editor.frames()).toEqual(before);
});

test('the selection stays on a frame that exists', () => {
  editor.applyLayout({ grid: gridOf(8, 8) });
  editor.select(63);
  editor.undo();
  expect(editor.state().selected).toBe(31);
});

test.each([
  ['keepOnly', [2, 9]],
  ['include', [0, 1, 2, 9]],
  ['exclude', [0, 1]],
])('%s is one undo step', (action, included) => {
  editor.keepOnly([0, 1, 2]);
  editor[action]([9, 2]);
  expect(includedIndexes()).toEqual(included);
  editor.undo();
  expect(includedIndexes()).toEqual([0, 1, 2]);
});

test('steps of a move keep the size, stop at the border and are undone together', () => {
  const before = editor.frames()[8];
  for (const shift of [
    [-1, 0],
    [1, 0],
    [0, 1],
    [0, 999],
  ])
    editor.moveFrame(8, shift);
  expect(editor.frames()[8]).toMatchObject({ left: 1, right: 33, top: 96, bottom: 128 });
  editor.undo();
  expect(editor.frames()[8]).toEqual(before);
});

test('undo and redo select the one frame that they change', () => {
  editor.moveEdges(3, { top: 2 });
  editor.setIncluded(7, false);
  editor.exclude([20, 21]);
  editor.select(0);
  const selectedAfter = (step) => {
    editor[step]();
    return editor.state().selected;
  };
  const steps = ['undo', 'undo', 'undo', 'undo', 'redo', 'redo'];
  expect(steps.map(selectedAfter)).toEqual([0, 7, 3, 3, 3, 7]);
});

describe('a new grid', () => {
  beforeEach(() => {
    editor.exclude([3, 4]);
    editor.moveEdges(9, { top: 30 });
    editor.addAnimations([{ name: 'walk', frames: [[8, 11]] }]);
  });

  test('with the same rows and columns keeps exclusions and animations', () => {
    const { layout } = editor.state();
    const next = { grid: { ...gridOf(4, 8), marginL: 8, frameW: 31 }, excluded: [[5, 5]] };
    expect(lossesOf(layout, next)).toEqual({ edited: 1, excluded: 0, animations: 0 });
    editor.applyLayout(next);
    expect(editor.state().layout).toEqual({
      ...layout,
      grid: next.grid,
      excluded: [[3, 5]],
      edited: {},
    });
  });

  test('with others loses them, until it is undone', () => {
    const { layout } = editor.state();
    const grid = gridOf(8, 4);
    expect(lossesOf(layout, { grid })).toEqual({ edited: 1, excluded: 2, animations: 1 });
    editor.applyLayout({ grid });
    expect(editor.state().layout).toEqual({ grid, excluded: [], edited: {}, animations: [] });
    editor.undo();
    expect(editor.state().layout).toEqual(layout);
  });
});

test('a grid entry as 1.0.0 stored it, with no animations, is undone and redone', () => {
  const { layout } = editor.state();
  const before = { grid: gridOf(1, 2), excluded: [[1, 1]], edited: {} };
  const after = { grid: layout.grid, excluded: [], edited: {} };
  const history = { entries: [{ seq: 1, kind: 'grid', before, after }], position: 1 };
  const undone = undoEdit({ layout, history });
  expect(undone.layout).toEqual({ ...before, animations: [] });
  expect(redoEdit(undone).layout).toEqual(layout);
});

test.each([
  [0, 1],
  [23.9999, 24],
  [61, 60],
])('%d fps is kept as %d', (wanted, kept) => {
  editor.setFps(wanted);
  expect(editor.state().project.fps).toBe(kept);
});

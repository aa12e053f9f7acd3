import { includedFramesOf, playingOrder } from '../../src/slicing/animations.js';
import { runIndexes } from '../../src/slicing/index.js';
import {
  allFrames,
  framesWithoutArt,
  groupsByLine,
  linesThrough,
} from '../../src/slicing/picking.js';
import { mapOf } from './drawnArt.js';
import { openEditor } from './openEditor.js';

const ROW_LENGTHS = [3, 8, 0, 2];

let opened, editor, map;
beforeEach(async () => {
  opened = await openEditor();
  editor = opened.editor;
  map = await mapOf(
    (cell, x, y) => cell % 8 < ROW_LENGTHS[cell >> 3] && Math.hypot(x - 16, y - 16) < 9,
  );
});
afterEach(() => opened.autosave.flush());

const layout = () => editor.state().layout;
const names = () => layout().animations.map(({ name }) => name);
const groups = () =>
  Object.fromEntries(layout().animations.map(({ name, frames }) => [name, runIndexes(frames)]));
const add = (name, first, last = first) =>
  editor.addAnimations([{ name, frames: [[first, last]] }]);
const addPer = (kind, within = allFrames(layout())) =>
  editor.addAnimations(groupsByLine(map, layout(), kind, within));

test('a row or a column is picked without its empty cells, but with its excluded ones', () => {
  editor.exclude([1]);
  expect(
    runIndexes(
      linesThrough(map, layout(), 'row', [
        [7, 7],
        [24, 24],
      ]),
    ),
  ).toEqual([0, 1, 2, 24, 25]);
  expect(runIndexes(linesThrough(map, layout(), 'column', [[10, 10]]))).toEqual([2, 10]);
  expect(framesWithoutArt(map, layout()).flat()).toEqual([3, 7, 16, 23, 26, 31]);
});

test('one per row skips excluded and empty cells, as one undo step', () => {
  editor.exclude([9, 10, 11, 12]);
  addPer('row');
  expect(groups()).toEqual({ row1: [0, 1, 2], row2: [8, 13, 14, 15], row4: [24, 25] });
  expect(layout().animations[0]).toMatchObject({ fps: editor.state().project.fps, mode: 'loop' });
  editor.undo();
  expect(groups()).toEqual({});
});

test('one per column takes over the picked part of rows, but never a named animation', () => {
  add('walk', 8, 15);
  addPer('row');
  addPer('row');
  expect(names()).toEqual(['walk', 'row1', 'row4']);
  addPer('column', [[1, 24]]);
  expect(groups()).toEqual({
    walk: [8, 9, 10, 11, 12, 13, 14, 15],
    row1: [0],
    row4: [25],
    column1: [24],
    column2: [1],
    column3: [2],
  });
});

test.each([
  ['ЙОГА', 'ЙОГА-2'],
  ['йога'.normalize('NFD'), 'йога-2'],
  ['../a:b.', 'a_b'],
  [' . ', 'second'],
  ['x'.repeat(40), 'x'.repeat(32)],
])('the name %p becomes %p', (typed, name) => {
  add('йога', 0);
  add('second', 1);
  editor.changeAnimation(1, { name: typed });
  expect(names()).toEqual(['йога', name]);
});

test('typing a name is one undo step, and deleting all of it brings the old one back', () => {
  add('old', 0);
  for (const name of ['ol', 'o', '']) editor.changeAnimation(0, { name });
  expect(names()).toEqual(['old']);
  for (const name of ['r', 'ru', 'run']) editor.changeAnimation(0, { name });
  editor.changeAnimation(0, { mode: 'once' });
  editor.undo();
  expect(layout().animations[0]).toMatchObject({ name: 'run', mode: 'loop' });
  editor.undo();
  expect(names()).toEqual(['old']);
});

test('keeping only the animated frames does not bring back one that was excluded', () => {
  add('walk', 8, 10);
  editor.exclude([9]);
  editor.keepOnlyAnimated();
  const included = editor.frames().filter((frame) => frame.included);
  expect(included.map(({ index }) => index)).toEqual([8, 10]);
  expect(includedFramesOf(layout(), layout().animations[0])).toEqual(included);
});

test('removing an animation stores no other, and undo puts it back in its place', () => {
  addPer('row');
  editor.removeAnimation(1);
  expect(names()).toEqual(['row1', 'row4']);
  expect(JSON.stringify(editor.state().history.entries.at(-1))).not.toMatch(/row[14]/);
  editor.undo();
  expect(names()).toEqual(['row1', 'row2', 'row4']);
});

test('ping-pong repeats neither end', () => {
  expect([0, 1, 2, 3].map((count) => playingOrder(count, 'pingPong'))).toEqual([
    [],
    [0],
    [0, 1],
    [0, 1, 2, 1],
  ]);
  expect(playingOrder(3, 'once')).toEqual([0, 1, 2]);
});

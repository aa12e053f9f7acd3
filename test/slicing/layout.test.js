import { layoutOf, listFrames, pickFrame, resolveGrid } from '../../src/slicing/index.js';
import { bySize } from '../support/grids.js';

const spec = bySize(10, 10, { margins: [2, 2, 0, 0], spacing: [2, 2] });
const grid = resolveGrid({ width: 40, height: 26 }, spec);
const plain = { grid, excluded: [], edited: {} };
const stretched = {
  grid,
  excluded: [[1, 2]],
  edited: { 5: { left: 0, top: 0, right: 30, bottom: 9 } },
  animations: [],
};

test.each([
  [2, 2, 0],
  [11.9, 11.9, 0],
  [26, 14, 5],
  [12, 5, null],
  [1, 5, null],
  [39, 5, null],
  [-9, 15, null],
])('a tap at (%d, %d) picks %p', (x, y, index) => {
  expect(pickFrame(plain, { x, y }, null)).toBe(index);
});

test('tapping again goes through overlapping frames', () => {
  const point = { x: 15, y: 5 };
  expect([null, 1, 5].map((selected) => pickFrame(stretched, point, selected))).toEqual([1, 5, 1]);
});

test('a frame that was moved is no longer in its cell', () => {
  expect(pickFrame(stretched, { x: 27, y: 15 }, null)).toBeNull();
});

test('a layout survives the trip through stored frames', () => {
  expect(layoutOf(grid, listFrames(stretched))).toEqual(stretched);
});

import fc from 'fast-check';
import {
  joinRuns,
  listFrames,
  resolveGrid,
  runIndexes,
  runsOf,
  runsWithout,
} from '../../src/slicing/index.js';
import { boundsBetween, framesIn, tappedFrame, withoutHidden } from '../../src/slicing/picking.js';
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
])('a tap at (%d, %d) selects %p', (x, y, index) => {
  expect(tappedFrame(plain, { x, y }, null)).toBe(index);
});

test('a tap in a gap selects the nearest frame within its reach', () => {
  const tapped = (x) => tappedFrame(plain, { x, y: 5, reach: 3 }, null);
  expect([12.5, 13.5, 38, 39.5].map(tapped)).toEqual([0, 1, 2, null]);
});

test('tapping again goes through overlapping frames, from an included one', () => {
  const point = { x: 19, y: 7 };
  expect([null, 5, 1].map((selected) => tappedFrame(stretched, point, selected))).toEqual([
    5, 1, 5,
  ]);
});

test('a frame that was moved is no longer in its cell', () => {
  expect(tappedFrame(stretched, { x: 27, y: 15 }, null)).toBeNull();
});

test('a rectangle picks exactly the frames that it touches', () => {
  const coordinate = fc.integer({ min: -10, max: 90 }).map((half) => half / 2);
  const point = fc.record({ x: coordinate, y: coordinate });
  const property = fc.property(point, point, (a, b) => {
    const { left, top, right, bottom } = boundsBetween(a, b);
    const touched = listFrames(stretched).filter(
      (frame) =>
        frame.left <= right && left < frame.right && frame.top <= bottom && top < frame.bottom,
    );
    expect(runIndexes(framesIn(stretched, boundsBetween(a, b)))).toEqual(
      touched.map(({ index }) => index),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a spare cell is not picked with the included frame that covers its middle', () => {
  expect(runIndexes(withoutHidden(stretched, [[0, 5]]))).toEqual([0, 2, 3, 4, 5]);
});

test('runs join and subtract as sets do, and each set has one form', () => {
  const indexes = fc.array(fc.nat(30), { maxLength: 30 });
  const sorted = (list) => [...new Set(list)].sort((x, y) => x - y);
  const property = fc.property(indexes, indexes, (a, b) => {
    expect(runIndexes(runsOf(a))).toEqual(sorted(a));
    expect(joinRuns(runsOf(a), runsOf(b))).toEqual(runsOf(sorted([...a, ...b])));
    expect(runsWithout(runsOf(a), runsOf(b))).toEqual(
      runsOf(a.filter((index) => !b.includes(index))),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

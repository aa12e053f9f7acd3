import fc from 'fast-check';
import {
  findRepair,
  leftoverRegions,
  measureGrid,
  nearMisses,
  resolveGrid,
} from '../../src/slicing/index.js';
import { byCount, bySize } from '../support/grids.js';

const on = (rule, width, height, spec, ...rest) =>
  rule({ width, height }, resolveGrid({ width, height }, spec), ...rest);

const GAP = { spacing: [1, 1] };
const RULED = { margins: [1, 1, 1, 1], ...GAP };

test.each([
  [
    'a count without its spacing',
    968,
    526,
    byCount(31, 57),
    { spacingX: 1, spacingY: 1, frameW: 16 },
  ],
  ['a count without a wider spacing', 214, 196, byCount(11, 12), { spacingX: 2, frameH: 16 }],
  ['a size without its spacing', 203, 186, bySize(16, 16), { spacingX: 1, cols: 12, rows: 11 }],
  ['a strip without its spacing', 135, 16, bySize(16, 16), { spacingX: 1, cols: 8 }],
  ['spacing on one axis only', 135, 64, bySize(16, 16), { spacingX: 1, spacingY: 0 }],
  ['a spacing that is not there', 256, 128, bySize(32, 32, GAP), { spacingX: 0, cols: 8 }],
  ['a gap counted into the size', 63, 31, bySize(16, 16), { frameW: 15, frameH: 15, spacingX: 1 }],
  ['a gap counted twice', 203, 186, bySize(17, 17, GAP), { frameW: 16, spacingX: 1 }],
  [
    'a margin that costs a column',
    256,
    256,
    bySize(31, 31, RULED),
    { marginL: 1, marginR: 0, cols: 8 },
  ],
  [
    'margins that are not there',
    256,
    128,
    bySize(32, 32, { margins: [2, 2, 2, 2] }),
    { marginL: 0, cols: 8 },
  ],
  ['a forgotten margin', 260, 132, bySize(32, 32), { marginL: 2, marginB: 2, cols: 8 }],
  ['extruded tiles', 180, 126, bySize(16, 16), { marginL: 1, spacingX: 2, cols: 10, rows: 7 }],
])('repairs %s', (_name, width, height, spec, repaired) => {
  expect(on(findRepair, width, height, spec).grid).toMatchObject(repaired);
});

test.each([
  ['fits', 256, 128, byCount(4, 8)],
  ['is far from fitting', 224, 315, byCount(10, 7)],
])('offers no repair for a grid that %s', (_name, width, height, spec) => {
  expect(on(findRepair, width, height, spec)).toBeNull();
});

test('of two repairs, prefers the one that the pixels suggest', () => {
  const sheet = { width: 100, height: 100 };
  const framed = resolveGrid(sheet, bySize(32, 32, { margins: [2, 2, 2, 2] }));
  expect(on(findRepair, 100, 100, bySize(32, 32)).kind).toBe('spacing');
  expect(on(findRepair, 100, 100, bySize(32, 32), [framed])).toEqual({
    kind: 'margins',
    grid: framed,
  });
});

test('every repair fits exactly', () => {
  const side = fc.integer({ min: 40, max: 300 });
  const spec = fc
    .tuple(
      fc.constantFrom(byCount, bySize),
      fc.integer({ min: 5, max: 16 }),
      fc.constantFrom({}, GAP, RULED),
    )
    .map(([make, number, gaps]) => make(number, number, gaps));
  const property = fc.property(side, spec, (width, drawn) => {
    const repair = on(findRepair, width, width, drawn);
    fc.pre(repair !== null);
    expect(measureGrid({ width, height: width }, repair.grid)).toMatchObject({
      leftoverX: 0,
      leftoverY: 0,
    });
  });
  fc.assert(property, { seed: 11, numRuns: 200 });
});

test('says when the sheet is a pixel or two short of another column or row', () => {
  expect(on(nearMisses, 66, 33, bySize(16, 16, GAP))).toEqual([{ count: 'cols', pixels: 1 }]);
  expect(on(nearMisses, 64, 62, bySize(16, 16))).toEqual([{ count: 'rows', pixels: 2 }]);
  expect(on(nearMisses, 61, 64, bySize(16, 16))).toEqual([]);
});

test('left-over strips lie between the last cells and the margins', () => {
  expect(on(leftoverRegions, 100, 70, bySize(32, 32, { margins: [1, 2, 1, 1] }))).toEqual([
    { left: 97, top: 2, right: 99, bottom: 69 },
    { left: 1, top: 66, right: 99, bottom: 69 },
  ]);
  expect(on(leftoverRegions, 64, 64, bySize(32, 32))).toEqual([]);
});

import fc from 'fast-check';
import { dragFirstCell, firstCell, measureGrid, switchMode } from '../../src/slicing/index.js';
import { byCount, bySize } from '../support/grids.js';

const sheet = { width: 256, height: 128 };

test('switching mode carries the derived values over', () => {
  expect(switchMode(sheet, byCount(2, 8), 'size')).toMatchObject({ frameW: 32, frameH: 64 });
  expect(switchMode(sheet, bySize(16, 32), 'count')).toMatchObject({ cols: 16, rows: 4 });
});

test('switching there and back changes nothing', () => {
  const tileSet = { width: 968, height: 526 };
  const thereAndBack = (spec, mode) =>
    switchMode(tileSet, switchMode(tileSet, spec, mode), spec.mode);
  expect(thereAndBack(byCount(31, 57), 'size')).toMatchObject({ rows: 31, cols: 57 });
  expect(thereAndBack(bySize(100, 50), 'count')).toMatchObject({ frameW: 100, frameH: 50 });

  const resized = { ...switchMode(tileSet, byCount(31, 57), 'size'), frameW: 8 };
  expect(switchMode(tileSet, resized, 'count')).toMatchObject({ rows: 31, cols: 121 });
});

test('an invalid axis keeps its old values when the mode is switched', () => {
  const spec = { ...bySize(NaN, 32), cols: 3, rows: 1 };
  expect(switchMode(sheet, spec, 'count')).toMatchObject({ cols: 3, rows: 4 });
  expect(firstCell(sheet, spec)).toBeNull();
});

test('the first handle moves the origin, and the second sets the size', () => {
  const shifted = dragFirstCell(sheet, bySize(32, 32), { left: 3, top: -5 });
  expect(firstCell(sheet, shifted)).toEqual({ left: 3, top: 0, right: 35, bottom: 32 });

  const resized = dragFirstCell(sheet, { ...byCount(1, 1), marginL: 3 }, { right: 27, bottom: 16 });
  expect(resized).toMatchObject({ mode: 'size', frameW: 24, frameH: 16 });
});

test('no drag takes the first cell, and with it the handles, away', () => {
  const place = fc.integer({ min: -50, max: 400 });
  const edges = fc.oneof(
    fc.record({ left: place, top: place }),
    fc.record({ right: place, bottom: place }),
  );
  const start = byCount(4, 8, { margins: [1, 1, 3, 3], spacing: [2, 2] });
  const property = fc.property(fc.array(edges, { minLength: 1 }), (drags) => {
    const spec = drags.reduce((dragged, drag) => dragFirstCell(sheet, dragged, drag), start);
    expect(firstCell(sheet, spec)).not.toBeNull();
    expect([undefined, 'tooManyCells']).toContain(measureGrid(sheet, spec).problem?.code);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});

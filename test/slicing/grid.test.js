import fc from 'fast-check';
import { AXES, gridCells, measureGrid, resolveGrid } from '../../src/slicing/index.js';
import { byCount, bySize } from '../support/grids.js';
import { INVALID_GRIDS, VALID_GRIDS } from './gridCases.js';

test.each(VALID_GRIDS)('measures $name', ({ sheet, spec, measured, last }) => {
  expect(measureGrid(sheet, spec)).toEqual(measured);
  const cells = gridCells(sheet, spec);
  expect(cells).toHaveLength(measured.rows * measured.cols);
  expect(cells.at(-1)).toEqual(last);
});

test.each(INVALID_GRIDS)('refuses $name', ({ sheet, spec, problem }) => {
  expect(measureGrid(sheet, spec)).toEqual({ problem });
  expect(gridCells(sheet, spec)).toEqual([]);
});

test.each([0, -1, 1.5, NaN, null])('refuses %p columns and names the field', (cols) => {
  expect(measureGrid({ width: 8, height: 8 }, byCount(1, cols)).problem).toEqual({
    code: 'belowMinimum',
    field: 'cols',
    values: { min: 1 },
  });
});

test('blames the spacing when the gaps leave no room for the cells', () => {
  const spec = byCount(4, 1, { spacing: [0, 10] });
  expect(measureGrid({ width: 32, height: 32 }, spec).problem).toEqual({
    code: 'spacingTooLarge',
    field: 'spacingY',
    values: { needed: 34, room: 32 },
  });
});

describe('any valid grid', () => {
  const between = (min, max) => fc.integer({ min, max });
  const gaps = fc.record({
    margins: fc.array(between(0, 9), { minLength: 4, maxLength: 4 }),
    spacing: fc.tuple(between(0, 5), between(0, 5)),
  });
  const sheets = fc.record({ width: between(1, 120), height: between(1, 120) });
  const counts = fc.tuple(between(1, 9), between(1, 9), gaps).map((args) => byCount(...args));
  const sizes = fc.tuple(between(6, 50), between(6, 50), gaps).map((args) => bySize(...args));

  function forValidGrids(specs, check) {
    const property = fc.property(sheets, specs, (sheet, spec) => {
      fc.pre(!measureGrid(sheet, spec).problem);
      check(sheet, spec, gridCells(sheet, spec));
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  }

  test('keeps its cells inside the margins', () => {
    forValidGrids(fc.oneof(counts, sizes), (sheet, spec, cells) => {
      for (const { start, end, before, after, extent } of AXES) {
        expect(Math.min(...cells.map((cell) => cell[start]))).toBe(spec[before]);
        expect(Math.max(...cells.map((cell) => cell[end]))).toBeLessThanOrEqual(
          sheet[extent] - spec[after],
        );
      }
    });
  });

  test('has no overlapping cells', () => {
    const overlap = (a, b) =>
      AXES.every(({ start, end }) => a[start] < b[end] && b[start] < a[end]);
    forValidGrids(fc.oneof(counts, sizes), (_sheet, _spec, cells) => {
      expect(cells.filter((a) => cells.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    });
  });

  test('leaves no room for another cell in Size mode', () => {
    forValidGrids(sizes, (sheet, spec, cells) => {
      for (const { end, spacing, size, after, extent } of AXES) {
        const nextEnd = cells.at(-1)[end] + spec[spacing] + spec[size];
        expect(nextEnd).toBeGreaterThan(sheet[extent] - spec[after]);
      }
    });
  });

  test('cuts the same cells once resolved', () => {
    forValidGrids(fc.oneof(counts, sizes), (sheet, spec, cells) => {
      expect(gridCells(sheet, resolveGrid(sheet, spec))).toEqual(cells);
    });
  });
});

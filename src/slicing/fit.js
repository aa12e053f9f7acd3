import { AXES } from './axes.js';
import { cellCount, cutsSameCells, measureGrid, resolveGrid } from './grid.js';

const NEAR_MISS = 2;
const SMALL_STEPS = [1, 2, 3, 4];

/** The strips, right of the last column and under the last row, that no cell or margin covers. */
export function leftoverRegions(sheet, grid) {
  const measured = measureGrid(sheet, grid);
  const inner = {
    left: grid.marginL,
    top: grid.marginT,
    right: sheet.width - grid.marginR,
    bottom: sheet.height - grid.marginB,
  };
  return misfitAxes(measured).map((axis) => ({
    ...inner,
    [axis.start]: inner[axis.end] - measured[axis.leftover],
  }));
}

const misfitAxes = (measured) => AXES.filter((axis) => measured[axis.leftover] > 0);

const shortfall = (grid, axis) => grid[axis.size] + grid[axis.spacing] - grid[axis.leftover];

/** Where the sheet is a pixel or two short of another column or row: [{ count, pixels }]. */
export function nearMisses(sheet, grid) {
  const measured = { ...grid, ...measureGrid(sheet, grid) };
  return misfitAxes(measured)
    .filter((axis) => shortfall(measured, axis) < measured[axis.leftover])
    .map((axis) => ({ count: axis.count, pixels: shortfall(measured, axis) }))
    .filter(({ pixels }) => pixels >= 1 && pixels <= NEAR_MISS);
}

const margins = (axis, margin) => ({ [axis.before]: margin, [axis.after]: margin });

// The usual slips, likeliest first. Each `change` rewrites one axis of a measured grid.
const REPAIRS = [
  {
    kind: 'endMargins',
    change: (grid, axis) => ({ [axis.after]: grid[axis.after] - shortfall(grid, axis) }),
  },
  { kind: 'margins', change: (_grid, axis) => margins(axis, 0) },
  { kind: 'endMargins', change: (grid, axis) => margins(axis, grid[axis.before]) },
  ...SMALL_STEPS.flatMap((step) => [
    ...[step, -step].map((delta) => ({
      kind: 'spacing',
      change: (grid, axis) => ({ [axis.spacing]: grid[axis.spacing] + delta }),
    })),
    {
      kind: 'size',
      change: (grid, axis) => ({ [axis.size]: grid[axis.size] - step, [axis.spacing]: step }),
    },
  ]),
  ...SMALL_STEPS.map((step) => ({ kind: 'margins', change: (_grid, axis) => margins(axis, step) })),
  // Ruled sheets have a margin as wide as the gap, and extruded ones half as wide.
  ...[1, 2].flatMap((margin) =>
    [margin * 2, margin].map((spacing) => ({
      kind: 'marginsAndSpacing',
      change: (_grid, axis) => ({ ...margins(axis, margin), [axis.spacing]: spacing }),
    })),
  ),
];

/**
 * A small change that makes the grid fit exactly, as { kind, grid }, or null.
 * Where several do, one that the pixels also suggest wins.
 */
export function findRepair(sheet, grid, suggestions = []) {
  const measured = { ...grid, ...measureGrid(sheet, grid) };
  const misfits = misfitAxes(measured);
  if (misfits.length === 0) return null;

  const repairs = [AXES, misfits].flatMap((axes) =>
    REPAIRS.flatMap(({ kind, change }) => {
      if (kind === 'size' && grid.mode !== 'size') return [];
      const spec = Object.assign({ ...grid }, ...axes.map((axis) => change(measured, axis)));
      const result = measureGrid(sheet, spec);
      const fits = !result.problem && misfitAxes(result).length === 0 && cellCount(result) > 1;
      return fits ? [{ kind, grid: resolveGrid(sheet, spec) }] : [];
    }),
  );
  const suggested = suggestions.flatMap((suggestion) =>
    repairs.filter((repair) => cutsSameCells(repair.grid, suggestion)),
  );
  return suggested[0] ?? repairs[0] ?? null;
}

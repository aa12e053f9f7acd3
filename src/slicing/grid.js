import { MAX_FRAMES } from '../constants/limits.js';
import { AXES, X_AXIS, Y_AXIS } from './axes.js';

/** The 1×1 grid of a new project. */
export function wholeSheetGrid({ width, height }) {
  return {
    mode: 'count',
    rows: 1,
    cols: 1,
    frameW: width,
    frameH: height,
    marginL: 0,
    marginT: 0,
    marginR: 0,
    marginB: 0,
    spacingX: 0,
    spacingY: 0,
  };
}

export const GRID_FIELDS = Object.keys(wholeSheetGrid({}));

/** The field that the user sets on this axis. The other of count and size is derived. */
const givenField = (spec, axis) => (spec.mode === 'count' ? axis.count : axis.size);

const invalid = (code, field, values) => ({ problem: { code, field, values } });

export function measureAxis(sheet, spec, axis) {
  const given = givenField(spec, axis);
  for (const field of [given, axis.before, axis.after, axis.spacing]) {
    const min = field === given ? 1 : 0;
    if (!Number.isInteger(spec[field]) || spec[field] < min) {
      return invalid('belowMinimum', field, { min });
    }
  }

  const extent = sheet[axis.extent];
  const margins = spec[axis.before] + spec[axis.after];
  const room = extent - margins;
  if (room < 1) {
    const wider = spec[axis.after] > spec[axis.before] ? axis.after : axis.before;
    return invalid('marginsTooLarge', wider, { margins, extent });
  }

  const spacing = spec[axis.spacing];
  let count = spec[axis.count];
  let size = spec[axis.size];
  if (spec.mode === 'count') {
    const gaps = spacing * (count - 1);
    size = Math.floor((room - gaps) / count);
    if (count > room) return invalid('countTooLarge', given, { cells: count, room });
    if (size < 1) return invalid('spacingTooLarge', axis.spacing, { needed: gaps + count, room });
  } else {
    count = Math.floor((room + spacing) / (size + spacing));
    if (count < 1) return invalid('frameTooLarge', given, { size, room });
  }
  return { count, size, leftover: room - count * size - spacing * (count - 1) };
}

/** Sizes up a grid by arithmetic alone, so that even an absurd one costs nothing. */
export function measureGrid(sheet, spec) {
  const [x, y] = AXES.map((axis) => measureAxis(sheet, spec, axis));
  if (x.problem) return x;
  if (y.problem) return y;

  const cells = x.count * y.count;
  if (cells > MAX_FRAMES) {
    const denser = givenField(spec, y.count > x.count ? Y_AXIS : X_AXIS);
    return invalid('tooManyCells', denser, { cells, limit: MAX_FRAMES });
  }
  return {
    rows: y.count,
    cols: x.count,
    frameW: x.size,
    frameH: y.size,
    leftoverX: x.leftover,
    leftoverY: y.leftover,
  };
}

/** A valid spec with its derived fields filled in: the form in which a grid is stored. */
export function resolveGrid(sheet, spec) {
  const measured = measureGrid(sheet, spec);
  if (measured.problem) throw new RangeError(`Invalid grid: ${measured.problem.code}`);
  return Object.fromEntries(GRID_FIELDS.map((field) => [field, measured[field] ?? spec[field]]));
}

export const cellCount = (grid) => grid.rows * grid.cols;

/** From the start of one cell to the start of the next. */
export const pitchOf = (grid, axis) => grid[axis.size] + grid[axis.spacing];

/** The bounds of one cell of a resolved grid. */
export function cellBounds(grid, index) {
  'worklet';
  const left = grid.marginL + (index % grid.cols) * (grid.frameW + grid.spacingX);
  const top = grid.marginT + Math.floor(index / grid.cols) * (grid.frameH + grid.spacingY);
  return { left, top, right: left + grid.frameW, bottom: top + grid.frameH };
}

/** Every cell, row by row. An invalid grid has none. */
export function gridCells(sheet, spec) {
  if (measureGrid(sheet, spec).problem) return [];
  const grid = resolveGrid(sheet, spec);
  return Array.from({ length: cellCount(grid) }, (_, index) => cellBounds(grid, index));
}

/** Whether two resolved grids cut the same cells, however each was entered. */
export function cutsSameCells(a, b) {
  return AXES.every(
    (axis) =>
      [axis.count, axis.size, axis.before].every((field) => a[field] === b[field]) &&
      (a[axis.count] === 1 || a[axis.spacing] === b[axis.spacing]),
  );
}

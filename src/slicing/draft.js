import { clamp } from '../utils/clamp.js';
import { AXES } from './axes.js';
import { measureAxis } from './grid.js';

// Changes to a grid that is still being entered, and so may be invalid.

export const hasGaps = (spec) =>
  AXES.some(({ before, after, spacing }) =>
    [before, after, spacing].some((gap) => spec[gap] !== 0),
  );

/**
 * The spec in the other mode, with what was derived carried over as the values to edit. Several
 * counts give one size, and the reverse, so a value from before stays if it still gives today's.
 */
export function switchMode(sheet, spec, mode) {
  const next = { ...spec, mode };
  for (const axis of AXES) {
    const now = measureAxis(sheet, spec, axis);
    const stillHolds = measureAxis(sheet, next, axis)[spec.mode] === now[spec.mode];
    if (!now.problem && !stillHolds) next[axis[mode]] = now[mode];
  }
  return next;
}

/** The first cell, which exists even while there are too many. Null if an axis is invalid. */
export function firstCell(sheet, spec) {
  const cell = {};
  for (const axis of AXES) {
    const { problem, size } = measureAxis(sheet, spec, axis);
    if (problem) return null;
    cell[axis.start] = spec[axis.before];
    cell[axis.end] = spec[axis.before] + size;
  }
  return cell;
}

/** Drags edges of the first cell: left and top set the origin, right and bottom the frame size. */
export function dragFirstCell(sheet, spec, edges) {
  const next = switchMode(sheet, spec, 'right' in edges ? 'size' : spec.mode);
  for (const { start, end, extent, before, after, size, count, spacing } of AXES) {
    const limit = sheet[extent] - next[after];
    const leastSpan =
      next.mode === 'size' ? next[size] : next[count] + next[spacing] * (next[count] - 1);
    if (start in edges) next[before] = clamp(edges[start], 0, limit - leastSpan);
    if (end in edges) next[size] = clamp(edges[end] - next[before], 1, limit - next[before]);
  }
  return next;
}

import { clamp } from '../utils/clamp.js';
import { AXES } from './axes.js';
import { boundsAt, layoutAfter, sameBounds } from './layout.js';
import { joinRuns, runIndexes, runsSize, runsWithout } from './runs.js';

/*
 * An edit is { kind, before, after }: what it changes, old and new. Edits are stored, so these forms
 * of a side must keep their meaning:
 *   { index, bounds }          one frame's bounds, or null for its cell's
 *   { place, fields }          fields of one animation
 *   { from, count, list }      animations that take the place of `count` others
 *   { border, frames, reset }  runs of frames that shrink by a border, and runs that lose their bounds
 *   anything else              whole parts of the layout
 */

export const shrunk = (bounds, border) => ({
  left: bounds.left + border.left,
  top: bounds.top + border.top,
  right: bounds.right - border.right,
  bottom: bounds.bottom - border.bottom,
});

function patchBounds(layout, { index, bounds }) {
  const edited = { ...layout.edited, [index]: bounds };
  if (!bounds) delete edited[index];
  return { ...layout, edited };
}

function patchAnimation(layout, { place, fields }) {
  const animations = [...layout.animations];
  animations[place] = { ...animations[place], ...fields };
  return { ...layout, animations };
}

function patchList(layout, { from, count, list }) {
  const { animations } = layout;
  return {
    ...layout,
    animations: animations.slice(0, from).concat(list, animations.slice(from + count)),
  };
}

function patchBorders(layout, { border, frames, reset }) {
  const edited = { ...layout.edited };
  for (const index of runIndexes(frames)) edited[index] = shrunk(boundsAt(layout, index), border);
  for (const index of runIndexes(reset)) delete edited[index];
  return { ...layout, edited };
}

/** Puts one side of an edit into a layout. Doing, undoing and redoing all come through here. */
export function patchLayout(layout, side) {
  if ('index' in side) return patchBounds(layout, side);
  if ('place' in side) return patchAnimation(layout, side);
  if ('list' in side) return patchList(layout, side);
  if ('border' in side) return patchBorders(layout, side);
  return { ...layout, ...side };
}

/** The frame that an edit changes, or null unless it is exactly one. */
export function frameChangedBy({ before, after }) {
  if ('index' in after) return after.index;
  if (after.grid || !after.excluded) return null;
  const [was, is] = [before.excluded, after.excluded];
  const changed = joinRuns(runsWithout(was, is), runsWithout(is, was));
  return runsSize(changed) === 1 ? changed[0][0] : null;
}

const oldValues = (old, changes) =>
  Object.fromEntries(Object.keys(changes).map((key) => [key, old[key]]));

export const partsEdit = (kind, layout, parts) => ({
  kind,
  before: oldValues(layout, parts),
  after: parts,
});

export const gridEdit = (layout, next) => partsEdit('grid', layout, layoutAfter(layout, next));

export const animationEdit = (layout, place, fields) => ({
  kind: 'batch',
  before: { place, fields: oldValues(layout.animations[place], fields) },
  after: { place, fields },
});

/** Holds only the stretch of the list that changes, since 64 columns take 50 kB. */
export function listEdit({ animations: old }, next) {
  const shorter = Math.min(old.length, next.length);
  let [from, tail] = [0, 0];
  while (from < shorter && old[from] === next[from]) from++;
  while (from + tail < shorter && old.at(-1 - tail) === next.at(-1 - tail)) tail++;
  const [gone, added] = [old, next].map((list) => list.slice(from, list.length - tail));
  return {
    kind: 'batch',
    before: { from, count: added.length, list: gone },
    after: { from, count: gone.length, list: added },
  };
}

/** Sets a frame's bounds, or with null gives it back its cell's. */
export function boundsEdit(layout, index, bounds) {
  const before = { index, bounds: layout.edited[index] ?? null };
  const unchanged = bounds && sameBounds(bounds, boundsAt(layout, index));
  return { kind: 'bounds', before, after: unchanged ? before : { index, bounds } };
}

/** An edge stops at the sheet's border, and one pixel from its opposite. */
export function edgeLimits(sheet, bounds, edge) {
  const { start, end, extent } = AXES.find((axis) => edge === axis.start || edge === axis.end);
  return edge === start
    ? { min: 0, max: bounds[end] - 1 }
    : { min: bounds[start] + 1, max: sheet[extent] };
}

export function withEdges(sheet, bounds, edges) {
  const next = { ...bounds };
  for (const [edge, value] of Object.entries(edges)) {
    const { min, max } = edgeLimits(sheet, next, edge);
    next[edge] = clamp(value, min, max);
  }
  return next;
}

/** Bounds of the same size, moved by [x, y] as far as the sheet allows. */
export function movedBy(sheet, bounds, shift) {
  const next = { ...bounds };
  AXES.forEach(({ start, end, extent }, axis) => {
    const step = clamp(shift[axis], -bounds[start], sheet[extent] - bounds[end]);
    next[start] += step;
    next[end] += step;
  });
  return next;
}

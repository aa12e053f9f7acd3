import { clamp } from '../utils/clamp.js';
import { AXES } from './axes.js';
import { cellCount } from './grid.js';
import { boundsAt, layoutAfter, sameBounds } from './layout.js';
import { runFlags, runsWhere } from './runs.js';

// An edit is { kind, before, after }: the part of the layout that it changes, old and new.

/** Puts one side of an edit into a layout. Doing, undoing and redoing all come through here. */
export function patchLayout(layout, side) {
  if ('place' in side) {
    const changed = (animation, place) =>
      place === side.place ? { ...animation, ...side.fields } : animation;
    return { ...layout, animations: layout.animations.map(changed) };
  }
  if (!('index' in side)) return { ...layout, ...side };
  const edited = { ...layout.edited, [side.index]: side.bounds };
  if (!side.bounds) delete edited[side.index];
  return { ...layout, edited };
}

export const gridEdit = (layout, next) => ({
  kind: 'grid',
  before: layout,
  after: layoutAfter(layout, next),
});

export function animationEdit(layout, place, fields) {
  const old = Object.keys(fields).map((field) => [field, layout.animations[place][field]]);
  return {
    kind: 'batch',
    before: { place, fields: Object.fromEntries(old) },
    after: { place, fields },
  };
}

const boundsEdit = (layout, index, bounds) => ({
  kind: 'bounds',
  before: { index, bounds: layout.edited[index] ?? null },
  after: { index, bounds },
});

/** An edge stops at the sheet's border, and one pixel from its opposite. */
export function edgeLimits(sheet, bounds, edge) {
  const { start, end, extent } = AXES.find((axis) => edge === axis.start || edge === axis.end);
  return edge === start
    ? { min: 0, max: bounds[end] - 1 }
    : { min: bounds[start] + 1, max: sheet[extent] };
}

export function edgesEdit(layout, sheet, index, edges) {
  const current = boundsAt(layout, index);
  const bounds = { ...current };
  for (const [edge, value] of Object.entries(edges)) {
    const { min, max } = edgeLimits(sheet, bounds, edge);
    bounds[edge] = clamp(value, min, max);
  }
  const kept = layout.edited[index] ?? null;
  return boundsEdit(layout, index, sameBounds(bounds, current) ? kept : bounds);
}

export const resetEdit = (layout, index) => boundsEdit(layout, index, null);

/** `rule(index, included)` says whether each frame is included afterwards. */
export function batchEdit(layout, rule) {
  const count = cellCount(layout.grid);
  const flags = runFlags(layout.excluded, count);
  return {
    kind: 'batch',
    before: { excluded: layout.excluded },
    after: { excluded: runsWhere(count, (index) => !rule(index, !flags[index])) },
  };
}

export const includeEdit = (layout, target, include) => ({
  ...batchEdit(layout, INCLUSION_RULES.setRange(target, target, include)),
  kind: 'include',
});

const rowOf = (grid, index) => Math.floor(index / grid.cols);

export const INCLUSION_RULES = {
  all: () => () => true,
  none: () => () => false,
  onlyRow: (grid, anchor) => (index) => rowOf(grid, index) === rowOf(grid, anchor),
  onlyColumn: (grid, anchor) => (index) => index % grid.cols === anchor % grid.cols,
  onlyRange: (first, last) => (index) => first <= index && index <= last,
  setRange: (first, last, include) => (index, included) =>
    first <= index && index <= last ? include : included,
  without(indexes) {
    const dropped = new Set(indexes);
    return (index, included) => included && !dropped.has(index);
  },
};

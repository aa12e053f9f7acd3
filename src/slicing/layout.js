import { AXES } from './axes.js';
import { cellBounds, cellCount } from './grid.js';
import { joinRuns, runFlags, runsHold, runsSize, runsWhere } from './runs.js';

/*
 * A layout is a project's frames as a grid with its exceptions:
 *   grid        a resolved grid
 *   excluded    runs of the indexes left out of the export
 *   edited      bounds that replace the cell's, by index
 *   animations  named groups of frames
 */

export const EDGES = ['left', 'top', 'right', 'bottom'];

export const sheetSize = (project) => ({
  width: project.sourceWidth,
  height: project.sourceHeight,
});

export const plainLayout = (grid) => ({ grid, excluded: [], edited: {}, animations: [] });

export const sameBounds = (a, b) => EDGES.every((edge) => a[edge] === b[edge]);

export const boundsAt = (layout, index) => layout.edited[index] ?? cellBounds(layout.grid, index);

export function describeFrame(layout, index, excluded) {
  const { left, top, right, bottom } = boundsAt(layout, index);
  return { index, left, top, right, bottom, included: !excluded, edited: index in layout.edited };
}

export const frameAt = (layout, index) =>
  describeFrame(layout, index, runsHold(layout.excluded, index));

export function listFrames(layout) {
  const flags = runFlags(layout.excluded, cellCount(layout.grid));
  return Array.from(flags, (excluded, index) => describeFrame(layout, index, excluded));
}

export const includedFrames = (layout) => listFrames(layout).filter((frame) => frame.included);

export const includedCount = (layout) => cellCount(layout.grid) - runsSize(layout.excluded);

const sameShape = (a, b) => a.rows === b.rows && a.cols === b.cols;

/** With the same rows and columns, an index means the same frame, so what names one is kept. */
export function layoutAfter(layout, { grid, excluded = [], edited = {} }) {
  const kept = sameShape(layout.grid, grid) ? layout : plainLayout(grid);
  return { grid, excluded: joinRuns(kept.excluded, excluded), edited, animations: kept.animations };
}

/** How many edited bounds, exclusions and animations a new grid would discard. */
export function lossesOf(layout, next) {
  const keeps = sameShape(layout.grid, next.grid);
  const after = layoutAfter(layout, next);
  const lost = ([index, bounds]) => !keeps || !sameBounds(bounds, boundsAt(after, Number(index)));
  return {
    edited: Object.entries(layout.edited).filter(lost).length,
    excluded: keeps ? 0 : runsSize(layout.excluded),
    animations: keeps ? 0 : layout.animations.length,
  };
}

/** What a new grid would discard. */
export const countExceptions = (layout) => ({
  edited: Object.keys(layout.edited).length,
  excluded: runsSize(layout.excluded),
});

export function layoutOf(grid, frames) {
  const edited = {};
  for (const frame of frames) {
    const { index, left, top, right, bottom } = frame;
    if (frame.edited || !sameBounds(frame, cellBounds(grid, index))) {
      edited[index] = { left, top, right, bottom };
    }
  }
  const excluded = runsWhere(frames.length, (index) => !frames[index].included);
  return { ...plainLayout(grid), excluded, edited };
}

/** The frames of `next` that differ from those of `previous`. */
export function changedFrames(previous, next) {
  if (previous?.grid !== next.grid) return listFrames(next);
  const [was, is] = [previous, next].map(({ excluded, grid }) =>
    runFlags(excluded, cellCount(grid)),
  );
  const changed = [];
  is.forEach((excluded, index) => {
    if (excluded !== was[index] || previous.edited[index] !== next.edited[index]) {
      changed.push(describeFrame(next, index, excluded));
    }
  });
  return changed;
}

/** The frame that a tap selects. Where frames overlap, it is the one after `selected`. */
export function pickFrame(layout, point, selected) {
  const { grid } = layout;
  const place = [point.x, point.y];
  const [col, row] = AXES.map((axis, i) =>
    Math.floor((place[i] - grid[axis.before]) / (grid[axis.size] + grid[axis.spacing])),
  );
  const candidates = new Set(Object.keys(layout.edited).map(Number));
  if (col >= 0 && col < grid.cols && row >= 0 && row < grid.rows) {
    candidates.add(row * grid.cols + col);
  }

  const covers = (bounds) =>
    AXES.every((axis, i) => bounds[axis.start] <= place[i] && place[i] < bounds[axis.end]);
  const hits = [...candidates]
    .filter((index) => covers(boundsAt(layout, index)))
    .sort((a, b) => a - b);
  return hits.length > 0 ? hits[(hits.indexOf(selected) + 1) % hits.length] : null;
}

import { cellBounds, cellCount } from './grid.js';
import { joinRuns, runFlags, runsHold, runsOf, runsSize } from './runs.js';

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

const listedEdits = new WeakMap();

/** The edited frames' `indexes`, `bounds` and `runs`. Lists are far quicker to walk than an object. */
export function editedFrames({ edited }) {
  if (!listedEdits.has(edited)) {
    const indexes = Object.keys(edited).map(Number);
    listedEdits.set(edited, { indexes, bounds: Object.values(edited), runs: runsOf(indexes) });
  }
  return listedEdits.get(edited);
}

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

import { cellBounds, cellCount } from '../../slicing/grid.js';

/** Every frame of a snapshot: the grid's cells, with its exceptions applied. */
export function snapshotFrames({ grid, excluded, edited }) {
  const frames = Array.from({ length: cellCount(grid) }, (_, index) => {
    const { left, top, right, bottom } = cellBounds(grid, index);
    return { index, left, top, right, bottom, included: true, edited: false };
  });
  for (const [index, left, top, right, bottom] of edited) {
    frames[index] = { index, left, top, right, bottom, included: true, edited: true };
  }
  for (const index of excluded) frames[index].included = false;
  return frames;
}

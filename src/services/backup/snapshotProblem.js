import { MAX_FRAMES } from '../../constants/limits.js';
import { GRID_FIELDS, cellCount, measureGrid } from '../../slicing/grid.js';

const { isInteger } = Number;

const spans = (start, end, extent) =>
  isInteger(start) && isInteger(end) && start >= 0 && start < end && end <= extent;

const ascendBelow = (indexes, count) =>
  indexes.every(
    (index, place) =>
      isInteger(index) && index > (place ? indexes[place - 1] : -1) && index < count,
  );

const indexOfEdit = (edit) => (Array.isArray(edit) && edit.length === 5 ? edit[0] : null);

/** What keeps a project's grid, its `count` frames and its cover from fitting its sheet. */
export function snapshotProblem({ project, grid, excluded, edited }, count) {
  const { sourceWidth: width, sourceHeight: height, cover } = project;
  const inside = (left, top, right, bottom) =>
    spans(left, right, width) && spans(top, bottom, height);

  if (count > MAX_FRAMES) return { cause: 'tooManyFrames', limit: MAX_FRAMES };

  const measured = measureGrid({ width, height }, grid);
  const resolved = GRID_FIELDS.every((field) => (measured[field] ?? grid[field]) === grid[field]);
  if (measured.problem || !resolved) return { cause: 'badGrid' };

  const ordered = ascendBelow(excluded, count) && ascendBelow(edited.map(indexOfEdit), count);
  if (count !== cellCount(grid) || !ordered) return { cause: 'framesMismatch' };

  const stray = edited.find((edit) => !inside(edit[1], edit[2], edit[3], edit[4]));
  if (stray) return { cause: 'frameOutside', index: stray[0] };

  if (!inside(cover.left, cover.top, cover.right, cover.bottom)) {
    return { cause: 'badValue', path: 'cover' };
  }
  return null;
}

import { MAX_FRAMES } from '../../constants/limits.js';
import { animatedRuns } from '../../slicing/animations.js';
import { foldedName } from '../../slicing/fileNames.js';
import { GRID_FIELDS, cellCount, measureGrid } from '../../slicing/grid.js';
import { runsSize } from '../../slicing/runs.js';

const { isInteger } = Number;

const spans = (start, end, extent) =>
  isInteger(start) && isInteger(end) && start >= 0 && start < end && end <= extent;

const ascendBelow = (indexes, count) =>
  indexes.every(
    (index, place) =>
      isInteger(index) && index > (place ? indexes[place - 1] : -1) && index < count,
  );

const indexOfEdit = (edit) => (Array.isArray(edit) && edit.length === 5 ? edit[0] : null);

const areRunsBelow = (runs, count) =>
  runs.length > 0 &&
  runs.every(
    ([first, last], place) =>
      first > (place ? runs[place - 1][1] : -1) && spans(first, last + 1, count),
  );

/** No two may share a frame, or a name that would give the same files. */
function animationsFit(animations, count) {
  const names = animations.map(({ name }) => name);
  const runs = animations.flatMap(({ frames }) => frames);
  return (
    new Set(names.map(foldedName)).size === names.length &&
    animations.every(({ frames }) => areRunsBelow(frames, count)) &&
    runsSize(animatedRuns(animations)) === runsSize(runs)
  );
}

/** What keeps a backup's records of one project from fitting each other and their sheet. */
export function misfitOf(project, grid, { count, excluded, edited }) {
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

  if (!animationsFit(project.animations, count)) return { cause: 'badAnimations' };
  return inside(cover.left, cover.top, cover.right, cover.bottom) ? null : { cause: 'badProject' };
}

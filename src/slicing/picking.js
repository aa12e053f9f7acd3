import { clamp } from '../utils/clamp.js';
import { animatedRuns } from './animations.js';
import { holdsArt } from './art/index.js';
import { AXES } from './axes.js';
import { cellCount, pitchOf } from './grid.js';
import { boundsAt, editedFrames } from './layout.js';
import { joinRuns, runIndexes, runsHold, runsOf, runsWithout } from './runs.js';

// Ways to choose frames. Several frames are always runs of their indexes.

/** The first and last cell of one axis that `region` reaches. With none, first is past last. */
function cellsReached(grid, region, axis) {
  const { start, end, before, spacing, count } = axis;
  const pitch = pitchOf(grid, axis);
  const first = Math.floor((region[start] - grid[before] + grid[spacing]) / pitch);
  const last = Math.floor((region[end] - grid[before]) / pitch);
  return [clamp(first, 0, grid[count]), clamp(last, -1, grid[count] - 1)];
}

/** Likewise, the cells whose middle lies in `region`. */
function cellsCovered(grid, region, axis) {
  const { start, end, before, size, count } = axis;
  const past = (edge) =>
    Math.ceil((region[edge] - grid[before] - grid[size] / 2) / pitchOf(grid, axis));
  return [Math.max(past(start), 0), Math.min(past(end), grid[count]) - 1];
}

function blockOfCells(grid, [cols, rows]) {
  const runs = [];
  for (let row = rows[0]; row <= rows[1] && cols[0] <= cols[1]; row++) {
    runs.push(cols.map((col) => row * grid.cols + col));
  }
  return runs;
}

/** Drops the spare cells that lie under an included frame, which no one can see to pick. */
export function withoutHidden(layout, runs) {
  const { grid } = layout;
  const edited = editedFrames(layout);
  const spare = runsWithout(layout.excluded, edited.runs);
  if (spare.length === 0) return runs;
  const covered = runIndexes(runsWithout(edited.runs, layout.excluded)).flatMap((index) =>
    blockOfCells(
      grid,
      AXES.map((axis) => cellsCovered(grid, layout.edited[index], axis)),
    ),
  );
  const showing = runsWithout(spare, joinRuns(covered));
  return runsWithout(runs, runsWithout(spare, showing));
}

export const boundsBetween = (a, b) => ({
  left: Math.min(a.x, b.x),
  top: Math.min(a.y, b.y),
  right: Math.max(a.x, b.x),
  bottom: Math.max(a.y, b.y),
});

/** The frames that a region of the sheet touches. */
export function framesIn(layout, region) {
  const { grid } = layout;
  const { left, top, right, bottom } = region;
  const cells = blockOfCells(
    grid,
    AXES.map((axis) => cellsReached(grid, region, axis)),
  );

  const edited = editedFrames(layout);
  const touched = edited.indexes.filter((_, place) => {
    const bounds = edited.bounds[place];
    return (
      bounds.left <= right && left < bounds.right && bounds.top <= bottom && top < bounds.bottom
    );
  });
  return joinRuns(runsWithout(cells, edited.runs), runsOf(touched));
}

const framesNear = (layout, { x, y }, reach) =>
  runIndexes(
    framesIn(layout, { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach }),
  );

/**
 * The index of the frame that a tap at `{ x, y, reach }` means, or null: of those under it, or else
 * within its reach, an included one first, and then the one whose middle is nearest.
 */
export function nearestFrame(layout, point) {
  const distance = (index) => {
    const { left, top, right, bottom } = boundsAt(layout, index);
    return Math.hypot((left + right) / 2 - point.x, (top + bottom) / 2 - point.y);
  };
  const under = framesNear(layout, point, 0);
  const hits = under.length > 0 ? under : framesNear(layout, point, point.reach ?? 0);
  const excluded = (index) => Number(runsHold(layout.excluded, index));
  return hits.sort((a, b) => excluded(a) - excluded(b) || distance(a) - distance(b))[0] ?? null;
}

/** The index that a tap selects, or null. Where frames overlap, each tap gives the next. */
export function tappedFrame(layout, point, selected) {
  const hits = framesNear(layout, point, 0);
  const place = hits.indexOf(selected);
  return place < 0 ? nearestFrame(layout, point) : hits[(place + 1) % hits.length];
}

export const allFrames = (layout) => [[0, cellCount(layout.grid) - 1]];

const framesWithArt = (map, layout, runs) =>
  runsOf(runIndexes(runs).filter((index) => holdsArt(map, boundsAt(layout, index))));

export const framesWithoutArt = (map, layout) =>
  runsWithout(allFrames(layout), framesWithArt(map, layout, allFrames(layout)));

// A line is a row or a column.
const LINES = {
  row: {
    crossingName: /^column[\d-]+$/,
    count: ({ rows }) => rows,
    through: ({ cols }, index) => Math.floor(index / cols),
    cells: ({ cols }, row) => [[row * cols, (row + 1) * cols - 1]],
  },
  column: {
    crossingName: /^row[\d-]+$/,
    count: ({ cols }) => cols,
    through: ({ cols }, index) => index % cols,
    cells: ({ rows, cols }, col) =>
      runsOf(Array.from({ length: rows }, (_, row) => row * cols + col)),
  },
};

/** The frames with art in each 'row' or 'column' that has one of `runs`. */
export function linesThrough(map, layout, kind, runs) {
  const { through, cells } = LINES[kind];
  const lines = new Set(runIndexes(runs).map((index) => through(layout.grid, index)));
  const whole = joinRuns([...lines].flatMap((line) => cells(layout.grid, line)));
  return framesWithArt(map, layout, withoutHidden(layout, whole));
}

/**
 * An animation's name and frames for each 'row' or 'column' that has included art `within` some runs.
 * Animations keep their frames, unless they were made by the other kind and never renamed.
 */
export function groupsByLine(map, layout, kind, within) {
  const { grid, excluded, animations } = layout;
  const { count, cells, crossingName } = LINES[kind];
  const settled = animations.filter(({ name }) => !crossingName.test(name));
  const skipped = joinRuns(excluded, animatedRuns(settled), runsWithout(allFrames(layout), within));
  const groupAt = (_, line) => ({
    name: kind + String(line + 1).padStart(String(count(grid)).length, '0'),
    frames: framesWithArt(map, layout, runsWithout(cells(grid, line), skipped)),
  });
  return Array.from({ length: count(grid) }, groupAt).filter(({ frames }) => frames.length > 0);
}

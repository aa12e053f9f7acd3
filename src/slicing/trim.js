import { createPacer } from '../utils/pacer.js';
import { artBounds } from './art/index.js';
import { AXES } from './axes.js';
import { partsEdit, shrunk } from './edits.js';
import { EDGES, listFrames } from './layout.js';
import { runsOf } from './runs.js';

const borderOf = (widthAt) => Object.fromEntries(EDGES.map((edge) => [edge, widthAt(edge)]));

/** The blank border that all of `frames` have. An empty frame sets no limit. */
async function sharedBorder(map, frames, pace) {
  const border = borderOf(() => Infinity);
  for (const frame of frames) {
    const art = artBounds(map, frame);
    for (const edge of art ? EDGES : []) {
      border[edge] = Math.min(border[edge], Math.abs(art[edge] - frame[edge]));
    }
    await pace();
  }
  return border;
}

function trimmedGrid(grid, border) {
  const next = { ...grid };
  for (const { start, end, before, after, size, spacing, count } of AXES) {
    next[before] += border[start];
    next[after] += border[end];
    next[size] -= border[start] + border[end];
    // A lone cell needs no gap, unless its size is given and another would fit beside it.
    if (grid[count] > 1 || grid.mode === 'size') next[spacing] += border[start] + border[end];
  }
  return next;
}

function bordersEdit(frames, border) {
  const runsWhere = (holds) => runsOf(frames.filter(holds).map(({ index }) => index));
  return {
    kind: 'batch',
    before: {
      border: borderOf((edge) => 0 - border[edge]),
      frames: runsWhere(({ edited }) => edited),
      reset: runsWhere(({ edited }) => !edited),
    },
    after: { border, frames: runsWhere(() => true), reset: [] },
  };
}

const hasArea = ({ left, top, right, bottom }) => left < right && top < bottom;

/**
 * The edit that shrinks all included frames by the blank border that they share, or null if there is
 * none. It changes the grid where that cuts no art from an excluded frame, and otherwise their bounds.
 */
export async function trimEdit(map, layout, { signal } = {}) {
  const pace = createPacer(signal);
  const frames = listFrames(layout);
  const included = frames.filter((frame) => frame.included);
  const border = await sharedBorder(map, included, pace);
  if (border.left === Infinity || EDGES.every((edge) => border[edge] === 0)) return null;

  if (!frames.some(({ edited }) => edited)) {
    const excluded = frames.filter((frame) => !frame.included);
    const spare = await sharedBorder(map, excluded, pace);
    if (EDGES.every((edge) => border[edge] <= spare[edge])) {
      return partsEdit('grid', layout, { grid: trimmedGrid(layout.grid, border) });
    }
  }
  // An empty frame may be smaller than the border.
  const shrinking = included.filter((frame) => hasArea(shrunk(frame, border)));
  return bordersEdit(shrinking, border);
}

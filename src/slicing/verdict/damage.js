import { artBounds } from '../art/index.js';
import { erase } from '../art/mask.js';
import { sum } from '../art/statistics.js';
import { AXES, otherAxis, X_AXIS } from '../axes.js';
import { cellCount, pitchOf } from '../grid.js';
import { artAlong, crossingsAt } from './crossings.js';

/** Where each column, or each row, starts and ends. */
const spansOf = (grid, axis) =>
  Array.from({ length: grid[axis.count] }, (_, place) => {
    const start = grid[axis.before] + place * pitchOf(grid, axis);
    return [start, start + grid[axis.size]];
  });

const boundsOn = (axis, start, end, from, to) =>
  axis === X_AXIS
    ? { left: start, top: from, right: end, bottom: to }
    : { left: from, top: start, right: to, bottom: end };

/** The margins, gaps and left-over strip of an axis that hold art: [{ where, start, end }]. */
function lossesAlong(map, grid, axis) {
  const spans = spansOf(grid, axis);
  const extent = map[axis.extent];
  const limit = extent - grid[axis.after];
  return [
    { where: 'leftover', start: spans.at(-1)[1], end: limit },
    ...spans.slice(1).map(([end], place) => ({ where: 'gaps', start: spans[place][1], end })),
    { where: 'margins', start: 0, end: grid[axis.before] },
    { where: 'margins', start: limit, end: extent },
  ].filter(({ start, end }) => artAlong(map, axis).subarray(start, end).some(Boolean));
}

/** Whether a grid's columns, or its rows, neither cut art nor leave any out. */
export const sparesArtAlong = (map, grid, axis) =>
  lossesAlong(map, grid, axis).length === 0 &&
  spansOf(grid, axis).every(([start]) => crossingsAt(map, axis, start).length === 0);

export const sparesArt = (map, grid) => AXES.every((axis) => sparesArtAlong(map, grid, axis));

/** Whether two grids that spare the art also put the same art together in a frame. */
export function groupAlike(map, one, other) {
  const firstArtOfEach = (grid, axis) =>
    spansOf(grid, axis).flatMap(([start, end]) => {
      const offset = artAlong(map, axis).subarray(start, end).findIndex(Boolean);
      return offset < 0 ? [] : [start + offset];
    });
  return AXES.every((axis) => `${firstArtOfEach(one, axis)}` === `${firstArtOfEach(other, axis)}`);
}

/** The columns or rows that each edge bounds, by its position. Neighbours may share one. */
function edgesOf(grid, axis) {
  const edges = new Map();
  spansOf(grid, axis).forEach((span, place) => {
    for (const position of span) edges.set(position, [...(edges.get(position) ?? []), place]);
  });
  return edges;
}

/**
 * What a grid does to the art: the number of `cutFrames`, where art is `lost` if any is, and the
 * `cuts` to mark, which are stretches of the frames' edges and the bounds of the `losses`.
 */
export async function gridDamage(map, grid, pace) {
  const isCut = new Uint8Array(cellCount(grid));
  const cuts = [];
  const losses = [];
  let lost = null;

  for (const axis of AXES) {
    const other = otherAxis(axis);
    const [step, otherStep] = axis === X_AXIS ? [1, grid.cols] : [grid.cols, 1];
    const across = spansOf(grid, other);
    for (const [position, places] of edgesOf(grid, axis)) {
      const crossings = crossingsAt(map, axis, position);
      const [first, last] = [places[0] * step, places.at(-1) * step];
      for (let i = 0, cell = 0; i < crossings.length && cell < across.length;) {
        const span = across[cell];
        const from = crossings[i] > span[0] ? crossings[i] : span[0];
        const to = crossings[i + 1] < span[1] ? crossings[i + 1] : span[1];
        if (from < to) {
          cuts.push(boundsOn(axis, position, position, from, to));
          isCut[first + cell * otherStep] = isCut[last + cell * otherStep] = 1;
        }
        if (to === span[1]) cell++;
        else i += 2;
      }
      await pace();
    }
    for (const { where, start, end } of lossesAlong(map, grid, axis)) {
      lost ??= where;
      losses.push(artBounds(map, boundsOn(axis, start, end, 0, map[other.extent])));
      await pace();
    }
  }
  return { cutFrames: sum(isCut), lost, losses, cuts: cuts.concat(losses) };
}

/** The same for frames with bounds of their own. `lost` is 'outside' if they miss any art. */
export async function framesDamage(map, frames, pace) {
  const cuts = [];
  let cutFrames = 0;
  for (const frame of frames) {
    const earlier = cuts.length;
    for (const axis of AXES) {
      const other = otherAxis(axis);
      for (const position of [frame[axis.start], frame[axis.end]]) {
        const crossings = crossingsAt(map, axis, position);
        for (let i = 0; i < crossings.length; i += 2) {
          const from = Math.max(crossings[i], frame[other.start]);
          const to = Math.min(crossings[i + 1], frame[other.end]);
          if (from < to) cuts.push(boundsOn(axis, position, position, from, to));
        }
      }
    }
    if (cuts.length > earlier) cutFrames++;
    await pace();
  }
  return { cutFrames, lost: (await missesArt(map, frames, pace)) ? 'outside' : null, cuts };
}

// Frames may overlap, so their art is rubbed out of a copy instead of being added up.
async function missesArt({ mask, stride }, frames, pace) {
  const rest = mask.slice();
  for (const frame of frames) {
    erase({ mask: rest, stride }, frame);
    await pace();
  }
  return rest.some(Boolean);
}

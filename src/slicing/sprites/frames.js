// From sprites to frames. Each sprite has bounds, a `row`, a `col` and a `centre`.
import { median, sum } from '../art/statistics.js';
import { AXES, X_AXIS } from '../axes.js';
import {
  areaOf,
  around,
  common,
  contains,
  gapBetween,
  grown,
  heightOf,
  lengthOn,
  moved,
  sharedArea,
  widthOf,
} from '../../utils/bounds.js';
import { closePairs, sizeOf } from './pieces.js';
import { byRow } from './rows.js';

const PADDING = 0.04;
const LARGEST_NUDGE = 0.03;

export const paddingFor = (sprites) => Math.floor(PADDING * median(sprites.map(sizeOf)));

/** As much of `wanted` as holds the sprite and takes in no more of its neighbours. */
export function roomFor(sprite, wanted, neighbours, padding) {
  let room = wanted;
  neighbours.sort((a, b) => gapBetween(sprite, a) - gapBetween(sprite, b));
  for (const neighbour of neighbours) {
    if (sharedArea(room, neighbour) === 0) continue;
    const ways = AXES.flatMap(({ start, end }) => {
      const after = neighbour[start] - sprite[end];
      const before = sprite[start] - neighbour[end];
      const kept = (gap) => Math.max(0, gap - (padding >> 2), Math.ceil(gap / 2));
      return [
        {
          gap: after,
          beyond: neighbour[end] > sprite[end],
          edge: { [end]: Math.min(room[end], sprite[end] + kept(after)) },
        },
        {
          gap: before,
          beyond: neighbour[start] < sprite[start],
          edge: { [start]: Math.max(room[start], sprite[start] - kept(before)) },
        },
      ];
    });
    const clear = ways.filter(({ gap }) => gap >= 0).map(({ edge }) => ({ ...room, ...edge }));
    room =
      clear.sort((a, b) => areaOf(b) - areaOf(a))[0] ??
      Object.assign({ ...room }, ...ways.filter(({ beyond }) => beyond).map(({ edge }) => edge));
  }
  return room;
}

/** The span along an axis, moved by at most `play` to lie in the room. Null if it cannot. */
function nudgedInto({ start, end }, span, room, play) {
  const nudge = Math.max(0, room[start] - span[start]) || Math.min(0, room[end] - span[end]);
  const fits = Math.abs(nudge) <= play && span[end] - span[start] <= room[end] - room[start];
  return fits ? { [start]: span[start] + nudge, [end]: span[end] + nudge } : null;
}

/** The span cut down to its room, by as much on both sides as the sprite allows. */
function narrowedInto({ start, end }, span, room, sprite) {
  const by = Math.max(room[start] - span[start], span[end] - room[end]);
  return {
    [start]: Math.min(sprite[start], span[start] + by),
    [end]: Math.max(sprite[end], span[end] - by),
  };
}

/**
 * The frames' edges on one axis, for rows of { own, room }, all measured from each sprite's centre.
 * A row takes the sheet's size if all of it has room, and otherwise a size of its own.
 */
function edgesOn(axis, rows, padding) {
  const reachOf = (seats) => around(seats.map(({ own }) => own));
  const paddings = [padding, padding >> 1, padding >> 2, 0];
  // A row moves up or down as one, so that its sprites keep their heights.
  const roomsOf = (row) =>
    axis === X_AXIS
      ? row.map(({ room }) => room)
      : Array(row.length).fill(row.map(({ room }) => room).reduce(common));
  function seat(row, span) {
    const play = axis === X_AXIS ? LARGEST_NUDGE * lengthOn(axis, span) : Infinity;
    return roomsOf(row).map((room, at) => {
      const edges = nudgedInto(axis, span, room, play);
      return edges && contains({ ...row[at].own, ...edges }, row[at].own) ? edges : null;
    });
  }
  function bestSpan(some, seated) {
    const spans = paddings.map((by) => grown(reachOf(some.flat()), by));
    const counts = spans.map((span) => sum(some.map((row) => seated(seat(row, span)))));
    return spans[counts.indexOf(Math.max(...counts))];
  }

  const shared = bestSpan(rows, (edges) => Number(edges.every(Boolean)));
  return rows.flatMap((row) => {
    if (seat(row, shared).every(Boolean)) return seat(row, shared);
    const span = bestSpan([row], (edges) => edges.filter(Boolean).length);
    return seat(row, span).map((edges, at) => {
      const { own, room } = row[at];
      const { top, bottom } = common(span, room);
      return edges ?? (axis === X_AXIS ? narrowedInto(axis, span, room, own) : { top, bottom });
    });
  });
}

/** A frame for each sprite, of one size wherever its neighbours leave room. */
export async function frameEach(sprites, area, obstacles, pace) {
  const padding = paddingFor(sprites);
  const fromCentre = (box, { centre: [x, y] }) => moved(box, -x, -y);
  const reach = around(sprites.map((sprite) => fromCentre(sprite, sprite)));
  const slack = padding + Math.ceil(LARGEST_NUDGE * widthOf(reach));

  const wishes = byRow(sprites).map((row) => {
    const drop = heightOf(reach) - heightOf(around(row));
    const wanted = grown({ ...reach, bottom: reach.bottom + drop }, slack);
    return row.map((sprite) => ({
      ...common(moved(wanted, ...sprite.centre), area),
      sprite,
      met: [],
    }));
  });
  for (const [a, b] of await closePairs(
    [...wishes.flat(), ...sprites, ...obstacles],
    () => 0,
    pace,
  )) {
    const [wish, other] = a.met ? [a, b] : [b, a];
    if (!other.met && other !== wish.sprite) wish.met?.push(other);
  }
  const rows = [];
  for (const row of wishes) {
    await pace();
    rows.push(
      row.map(({ sprite, met, ...wanted }) => ({
        own: fromCentre(sprite, sprite),
        room: fromCentre(roomFor(sprite, wanted, met, padding), sprite),
      })),
    );
  }

  const [across, down] = AXES.map((axis) => edgesOn(axis, rows, padding));
  return sprites.map(({ centre }, at) => moved({ ...across[at], ...down[at] }, ...centre));
}

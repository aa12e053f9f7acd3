// A piece is some of a sheet's art: its bounds, and its `mass` in pixels.
import { sum } from '../art/statistics.js';
import { areaOf, around, gapBetween } from '../../utils/bounds.js';

/** No sprite has so small a share of a typical one's mass. */
export const SPECK = 0.002;

const BOXES_PER_PACE = 64;

export const massOf = (pieces) => sum(pieces.map(({ mass }) => mass));

export const sizeOf = (piece) => Math.sqrt(areaOf(piece));

export const united = (pieces) => Object.assign(around(pieces), { mass: massOf(pieces) });

export const heaviestFirst = (pieces) => [...pieces].sort((a, b) => b.mass - a.mass);

/** The piece that an average pixel belongs to. A giant or two count as the next in size. */
export function typicalPiece(pieces) {
  const sorted = heaviestFirst(pieces);
  const third = Math.max(sorted[2]?.mass ?? 0, sorted[0].mass / 8);
  const weights = sorted.map(({ mass }) => Math.min(mass, third));
  let left = sum(weights) / 2;
  return sorted[weights.findIndex((weight) => (left -= weight) <= 0)];
}

/** Every two boxes that lie within `reachOf` either of them, as [a, b, gap], nearest first. */
export async function closePairs(boxes, reachOf, pace) {
  const sorted = boxes.map((box) => ({ box, reach: reachOf(box) }));
  sorted.sort((a, b) => a.box.left - a.reach - (b.box.left - b.reach));
  const lefts = sorted.map(({ box, reach }) => box.left - reach);
  const tops = sorted.map(({ box, reach }) => box.top - reach);
  const bottoms = sorted.map(({ box, reach }) => box.bottom + reach);
  // By whole pixels of gap, since sorting so many could not pause.
  const byGap = [];
  for (let place = 0; place < sorted.length; place++) {
    if (place % BOXES_PER_PACE === 0) await pace();
    const { box, reach } = sorted[place];
    const [top, right, bottom] = [tops[place], box.right + reach, bottoms[place]];
    for (let next = place + 1; next < lefts.length && lefts[next] <= right; next++) {
      if (tops[next] > bottom || bottoms[next] < top) continue;
      const other = sorted[next];
      const gap = gapBetween(box, other.box);
      if (gap <= reach || gap <= other.reach)
        (byGap[Math.round(gap)] ??= []).push([box, other.box, gap]);
    }
  }
  return byGap.flat();
}

/** Pieces, each at first a group of its own. A group is a piece with its `members`. */
export function createGroups(pieces) {
  // A group's members share one seat, so that only the fewer of them need be moved.
  const seats = new Map(pieces.map((piece) => [piece, { group: { ...piece, members: [piece] } }]));
  return {
    of: (piece) => seats.get(piece).group,
    all: () => [...new Set(seats.values())].map(({ group }) => group),
    /** Moves the second group into the first. */
    join(host, guest) {
      if (host === guest) return;
      Object.assign(host, united([host, guest]));
      const [many, few] = [host.members, guest.members].sort((a, b) => b.length - a.length);
      const seat = seats.get(many[0]);
      for (const member of few) {
        many.push(member);
        seats.set(member, seat);
      }
      host.members = many;
      seat.group = host;
    },
  };
}

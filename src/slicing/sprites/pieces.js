// A piece is some of a sheet's art: its bounds, and its `mass` in pixels.
import { sum } from '../art/statistics.js';
import { areaOf, around } from './boxes.js';

export const massOf = (pieces) => sum(pieces.map(({ mass }) => mass));

export const sizeOf = (piece) => Math.sqrt(areaOf(piece));

export const united = (pieces) => ({ ...around(pieces), mass: massOf(pieces) });

export const heaviestFirst = (pieces) => [...pieces].sort((a, b) => b.mass - a.mass);

/** The piece that an average pixel belongs to. A giant or two count as the next in size. */
export function typicalPiece(pieces) {
  const sorted = heaviestFirst(pieces);
  const third = Math.max(sorted[2]?.mass ?? 0, sorted[0].mass / 8);
  const weights = sorted.map(({ mass }) => Math.min(mass, third));
  let left = sum(weights) / 2;
  return sorted[weights.findIndex((weight) => (left -= weight) <= 0)];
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

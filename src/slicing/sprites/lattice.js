import { artBounds, countArt } from '../art/questions.js';
import { AXES } from '../axes.js';
import { common, contains, gapBetween, heightOf, widthOf } from './boxes.js';
import { heaviestFirst, united } from './pieces.js';

// As shares of the pitch.
const SNAP = 0.08;
const DEEP = 0.15;

/** Where each part of a rhythm begins, moved a little if that cuts much less art. */
function cutsOf({ origin, pitch, count }, { crossing }) {
  const cuts = [0];
  for (let part = 1; part < count; part++) {
    const planned = Math.round(origin + part * pitch);
    let best = planned;
    for (let away = 1; away <= Math.max(1, SNAP * pitch); away++) {
      for (const cut of [planned - away, planned + away]) {
        if (crossing[cut] < crossing[best]) best = cut;
      }
    }
    cuts.push(2 * crossing[best] < crossing[planned] ? best : planned);
  }
  return [...cuts, crossing.length];
}

/** The first part that reaches past a position. */
function partAt(cuts, position) {
  let [low, high] = [0, cuts.length - 2];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (cuts[middle] <= position) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The parts of a piece in each cell that it reaches, heaviest first. */
function partsOf(map, piece, [columns, rows]) {
  const parts = [];
  for (let row = partAt(rows, piece.top); rows[row] < piece.bottom; row++) {
    for (let col = partAt(columns, piece.left); columns[col] < piece.right; col++) {
      const cell = {
        left: columns[col],
        top: rows[row],
        right: columns[col + 1],
        bottom: rows[row + 1],
      };
      const inside = common(cell, piece);
      if (contains(cell, piece)) return [{ ...inside, mass: piece.mass, row, col }];
      const mass = countArt(map, inside);
      if (mass > 0) parts.push({ ...artBounds(map, inside), mass, row, col });
    }
  }
  return heaviestFirst(parts);
}

/**
 * One sprite for each cell of two rhythms that has art, with its `row` and `col`. A piece that
 * reaches into a second cell stays whole, unless it goes deep and is most of what that cell has.
 */
export function spritesInCells({ map, area, pieces }, profiles, rhythms) {
  const cuts = AXES.map((axis, way) =>
    cutsOf(rhythms[way], profiles[way]).map((cut) => area[axis.start] + cut),
  );
  const indexOf = ({ row, col }) => row * rhythms[0].count + col;
  const divided = pieces.map((piece) => partsOf(map, piece, cuts)).filter(([home]) => home);
  const masses = [];
  for (const part of divided.flat())
    masses[indexOf(part)] = (masses[indexOf(part)] ?? 0) + part.mass;

  const standsAlone = (part, home) =>
    2 * part.mass > masses[indexOf(part)] &&
    (part.col === home.col || widthOf(part) >= DEEP * rhythms[0].pitch) &&
    (part.row === home.row || heightOf(part) >= DEEP * rhythms[1].pitch);
  const cells = [];
  for (const [home, ...others] of divided) {
    const hosts = [home, ...others.filter((part) => standsAlone(part, home))];
    for (const part of [home, ...others]) {
      const isBeside = ({ row, col }) => Math.abs(row - part.row) + Math.abs(col - part.col) === 1;
      const host = hosts.includes(part)
        ? part
        : hosts.length === 1
          ? home
          : (hosts.find((other) => isBeside(other) && gapBetween(other, part) === 0) ?? part);
      (cells[indexOf(host)] ??= { row: host.row, col: host.col, parts: [] }).parts.push(part);
    }
  }
  return cells.filter(Boolean).map(({ row, col, parts }) => ({ ...united(parts), row, col }));
}

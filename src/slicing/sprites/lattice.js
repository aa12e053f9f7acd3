import { artBounds, countArt } from '../art/questions.js';
import { AXES } from '../axes.js';
import { common, contains, gapBetween, lengthOn, widthOf } from '../../utils/bounds.js';
import { heaviestFirst, united } from './pieces.js';
import { readProfiles } from './profiles.js';
import { fitRhythm } from './rhythm.js';

// As shares of the pitch.
const SNAP = 0.08;
const DEEP = 0.15;
// As shares of a sprite's thickness and mass.
const NECK = 0.3;
const ALIKE = 0.25;

const adjoins = (a, b) =>
  Math.abs(a.row - b.row) + Math.abs(a.col - b.col) === 1 && gapBetween(a, b) === 0;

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

/** The part that a position lies in. */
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
export async function spritesInCells({ map, area, pieces }, profiles, rhythms, pace) {
  const cuts = AXES.map((axis, way) =>
    cutsOf(rhythms[way], profiles[way]).map((cut) => area[axis.start] + cut),
  );
  const indexOf = ({ row, col }) => row * rhythms[0].count + col;
  const divided = [];
  const masses = [];
  for (const piece of pieces) {
    const parts = partsOf(map, piece, cuts);
    for (const part of parts) masses[indexOf(part)] = (masses[indexOf(part)] ?? 0) + part.mass;
    divided.push(parts);
    if (parts.length > 1) await pace();
  }

  function isMoreThanFlank(part, home, way) {
    const [depth, breadth] = [way, 1 - way].map(
      (at) => lengthOn(AXES[at], part) / rhythms[way].pitch,
    );
    return depth >= DEEP && (2 * part.mass > home.mass || breadth < 0.5);
  }
  const standsAlone = (part, home) =>
    2 * part.mass > masses[indexOf(part)] &&
    (part.col === home.col || isMoreThanFlank(part, home, 0)) &&
    (part.row === home.row || isMoreThanFlank(part, home, 1));
  const cells = [];
  for (const parts of divided) {
    const hosts = new Set(parts.filter((part, at) => at === 0 || standsAlone(part, parts[0])));
    const hostOf = (part) => [...hosts].find((host) => hosts.size === 1 || adjoins(host, part));
    for (const part of parts) {
      const { row, col } = hosts.has(part) ? part : (hostOf(part) ?? part);
      (cells[indexOf({ row, col })] ??= { row, col, parts: [] }).parts.push(part);
    }
  }
  return cells.filter(Boolean).map(({ row, col, parts }) => ({ ...united(parts), row, col }));
}

/** Rows in which a sprite with the mass and width of several of its fellows is parted into them. */
export async function partTouching(field, rows, pace) {
  async function parted(sprite, usual) {
    const count = Math.round(sprite.mass / usual.mass);
    if (count < 2 || widthOf(sprite) < (count - 0.5) * widthOf(usual)) return [sprite];
    const alone = { ...field, area: sprite, pieces: [sprite] };
    const profiles = await readProfiles(alone, pace);
    const rhythms = [fitRhythm(profiles[0], count), fitRhythm(profiles[1], 1)];
    const parts = await spritesInCells(alone, profiles, rhythms, pace);
    const [{ crossing, thickness }] = profiles;
    const meetsNarrowly = ({ left }) => crossing[left - sprite.left] <= NECK * thickness;
    const isUsual = ({ mass }) => Math.abs(mass / usual.mass - 1) <= ALIKE;
    return parts.every(meetsNarrowly) && parts.every(isUsual) ? parts : [sprite];
  }

  const result = [];
  for (const row of rows) {
    const usual = heaviestFirst(row)[row.length >> 1];
    const sprites = [];
    for (const sprite of row) sprites.push(...(await parted(sprite, usual)));
    result.push(sprites);
  }
  return result;
}

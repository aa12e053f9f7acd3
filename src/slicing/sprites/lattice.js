import { artBounds, countArt } from '../art/questions.js';
import { AXES } from '../axes.js';
import { common, contains, gapBetween, lengthOn } from '../../utils/bounds.js';
import { heaviestFirst, united } from './pieces.js';
import { readProfiles } from './profiles.js';
import { cutsOf, easedCutsOf, rhythmsOf } from './rhythm.js';
import { intoRows } from './rows.js';

// As a share of the pitch.
const DEEP = 0.15;
// As a share of a sprite's thickness.
const NECK = 0.3;
// Sprites of one kind differ in mass by at most this factor.
const ALIKE = 1.6;

const FEWEST_FELLOWS = 3;
const PIECES_PER_PACE = 256;

const adjoins = (a, b) =>
  Math.abs(a.row - b.row) + Math.abs(a.col - b.col) === 1 && gapBetween(a, b) === 0;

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

/** The parts of each piece, between the cuts that `cut(rhythm, profile)` gives. */
async function divide({ map, area, pieces }, profiles, rhythms, cut, pace) {
  const cuts = AXES.map((axis, way) =>
    cut(rhythms[way], profiles[way]).map((at) => area[axis.start] + at),
  );
  const divided = [];
  for (const piece of pieces) {
    const parts = partsOf(map, piece, cuts);
    if (divided.push(parts) % PIECES_PER_PACE === 0 || parts.length > 1) await pace();
  }
  return divided;
}

/** One sprite for each cell that these parts are in, in reading order. */
function gather(parts, cols) {
  const cells = [];
  for (const part of parts) (cells[part.row * cols + part.col] ??= []).push(part);
  return cells
    .filter(Boolean)
    .map((own) => (own.length > 1 ? { ...own[0], ...united(own) } : own[0]));
}

/** One sprite for each cell of two rhythms that has art, with its `row` and `col`. */
export async function artInCells(field, profiles, rhythms, pace) {
  return gather((await divide(field, profiles, rhythms, cutsOf, pace)).flat(), rhythms[0].count);
}

/**
 * The same, for sprites that keep only roughly to their cells. A piece that reaches into a second
 * cell stays whole, unless it goes deep and is most of what that cell has.
 */
export async function artNearCells(field, profiles, rhythms, pace) {
  const divided = await divide(field, profiles, rhythms, easedCutsOf, pace);
  const indexOf = ({ row, col }) => row * rhythms[0].count + col;
  const masses = [];
  for (const part of divided.flat())
    masses[indexOf(part)] = (masses[indexOf(part)] ?? 0) + part.mass;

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
  const hosted = divided.flatMap((parts) => {
    if (parts.length === 1) return parts;
    const hosts = new Set(parts.filter((part, at) => at === 0 || standsAlone(part, parts[0])));
    const hostOf = (part) => [...hosts].find((host) => hosts.size === 1 || adjoins(host, part));
    return parts.map((part) => {
      const host = !hosts.has(part) && hostOf(part);
      return host ? { ...part, row: host.row, col: host.col } : part;
    });
  });
  return gather(hosted, rhythms[0].count);
}

/** The sprites that one would be if it were several like `usual`, side by side along an axis. */
async function partedAlong(field, sprite, usual, way, pace) {
  const lengths = lengthOn(AXES[way], sprite) / lengthOn(AXES[way], usual);
  const count = Math.round(Math.min(lengths, sprite.mass / usual.mass));
  if (count < 2) return null;
  const alone = { ...field, area: sprite, pieces: [sprite] };
  const profiles = await readProfiles(alone, pace);
  const rhythms = profiles.map((profile, at) => rhythmsOf(profile, at === way ? count : 1)[0]);
  const parts = await artNearCells(alone, profiles, rhythms, pace);
  const { crossing, thickness } = profiles[way];
  const { start } = AXES[way];
  const meetsNarrowly = (part) => crossing[part[start] - sprite[start]] <= NECK * thickness;
  const isUsual = ({ mass }) => Math.max(mass / usual.mass, usual.mass / mass) <= ALIKE;
  return parts.every(meetsNarrowly) && parts.every(isUsual) ? parts : null;
}

/** Parts each sprite that has the mass and length of several of its row's, where they meet narrowly. */
export async function partTouching(field, sprites, pace) {
  const parted = [];
  for (const row of intoRows(sprites)) {
    const fellows = row.length < FEWEST_FELLOWS ? sprites : row;
    const usual = heaviestFirst(fellows)[fellows.length >> 1];
    for (const sprite of row) {
      const along = (way) => partedAlong(field, sprite, usual, way, pace);
      parted.push(...((await along(0)) ?? (await along(1)) ?? [sprite]));
    }
  }
  return parted;
}

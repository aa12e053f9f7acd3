// There are two ways to sort pieces into sprites. Joining small pieces to bodies suits any packing,
// but not particles or sprites that touch. A lattice suits those, where the art has a rhythm.
import { median, sum } from '../art/statistics.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import { areaOf, around, closePairs, heightOf, sharedArea, widthOf } from './boxes.js';
import { withCentres } from './centres.js';
import { joinToBodies } from './join.js';
import { spritesInCells } from './lattice.js';
import { typicalPiece } from './pieces.js';
import { readProfile } from './profiles.js';
import { findRhythms, fitRhythm } from './rhythm.js';
import { intoRows } from './rows.js';

const WEIGHTS = {
  joining: -4.5,
  oddSizes: -7,
  onePiece: -3,
  stretch: -4,
  crowding: -4,
  oneRow: -3,
};
const LEAST_TO_MERGE = -7;
const LARGEST_GROUP = 3;
const HEAVIEST_PARTICLE = 80;
const FEWEST_IN_A_ROW = 3;

const numbered = (rows) =>
  rows.flatMap((sprites, row) => sprites.map((sprite, col) => ({ ...sprite, row, col })));

/** How much longer than an ordinary sprite a shape is. */
const stretchOf = (width, height) => Math.max(0, Math.abs(Math.log(width / height)) - 0.5);

function scoreJoined(sprites) {
  const usual = median(sprites.map(({ mass }) => mass));
  const odd = sprites.filter(({ mass }) => mass > 1.7 * usual || mass < 0.4 * usual);
  const typical = typicalPiece(sprites);
  return (
    WEIGHTS.joining +
    (WEIGHTS.oddSizes * odd.length) / sprites.length +
    WEIGHTS.stretch * stretchOf(widthOf(typical), heightOf(typical)) +
    (sprites.length === 1 ? WEIGHTS.onePiece : 0)
  );
}

/** The share of the cells that have two or three whole sprites, and not a cloud of particles. */
function crowding(cells, joined) {
  const whole = 0.4 * typicalPiece(joined).mass;
  const held = new Map(cells.map((cell) => [cell, []]));
  for (const pair of closePairs([...cells, ...joined], () => 0)) {
    const [cell, sprite] = held.has(pair[0]) ? pair : [pair[1], pair[0]];
    if (!held.has(sprite) && 2 * sharedArea(cell, sprite) > areaOf(sprite))
      held.get(cell)?.push(sprite);
  }
  const extras = [...held.values()]
    .filter(({ length }) => length <= LARGEST_GROUP || whole > HEAVIEST_PARTICLE)
    .map((sprites) => Math.max(0, sprites.filter(({ mass }) => mass >= whole).length - 1));
  return Math.sqrt(sum(extras) / cells.length);
}

/** One axis of a grid may be exact where the other is not, as under a title. */
function hintsFrom(ranked, { before, size, spacing, count }, { scale = 1 }) {
  const hints = new Map();
  for (const { grid, chance } of ranked) {
    if (grid[count] === 1 || chance < 0.01) continue;
    const cut = (grid[before] - (grid[spacing] >> 1)) / scale;
    const pitch = (grid[size] + grid[spacing]) / scale;
    const key = `${cut} ${pitch}`;
    hints.set(key, { cut, pitch, chance: chance + (hints.get(key)?.chance ?? 0) });
  }
  return [...hints.values()];
}

/** The lattice that explains a field better than its `joined` sprites do, or null. */
async function findLattice(field, joined, pace, isOneRow, ranked = []) {
  const profiles = [0, 1].map((way) => readProfile(field, field.area, way));
  const across = await findRhythms(profiles[0], hintsFrom(ranked, X_AXIS, field.map), pace);
  const down = isOneRow
    ? [{ ...fitRhythm(profiles[1], 1), score: WEIGHTS.oneRow }]
    : await findRhythms(profiles[1], hintsFrom(ranked, Y_AXIS, field.map), pace);

  let best = null;
  let toBeat = scoreJoined(joined);
  for (const rhythms of across.flatMap((x) => down.map((y) => [x, y]))) {
    const [x, y] = rhythms;
    if (x.count * y.count < (isOneRow ? FEWEST_IN_A_ROW : 2) || x.score + y.score <= toBeat)
      continue;
    await pace();
    const sprites = spritesInCells(field, profiles, rhythms);
    const score =
      x.score +
      y.score +
      WEIGHTS.stretch * stretchOf(median(sprites.map(widthOf)), median(sprites.map(heightOf))) +
      WEIGHTS.crowding * crowding(sprites, joined);
    const merges = sprites.length < joined.length;
    if (score > toBeat && (!merges || score > LEAST_TO_MERGE))
      [best, toBeat] = [{ sprites, rhythms, score }, score];
  }
  return best;
}

/** Joined sprites by rows. A row of odd sizes may have a rhythm of its own. */
async function rowByRow(field, joined, pace) {
  const rows = intoRows(joined);
  for (const [at, row] of rows.entries()) {
    if (rows.length === 1 || scoreJoined(row) === WEIGHTS.joining) continue;
    const lattice = await findLattice(
      { ...field, area: around(row), pieces: row },
      row,
      pace,
      true,
    );
    if (lattice) rows[at] = lattice.sprites;
  }
  return numbered(rows);
}

/**
 * A field's `sprites` in reading order, with a `score` for how well they explain its art, and the
 * number of sprites that stand `apart` from each other.
 */
export async function arrange(field, pace, ranked) {
  const joined = joinToBodies(field.pieces);
  await pace();
  const lattice = await findLattice(field, joined, pace, false, ranked);
  const { sprites, rhythms, score } = lattice ?? {
    sprites: await rowByRow(field, joined, pace),
    score: scoreJoined(joined),
  };
  await pace();
  return { sprites: withCentres(field, sprites, rhythms), score, apart: joined.length };
}

export const countsOf = (sprites) =>
  ['col', 'row'].map((place) =>
    sprites.reduce((count, sprite) => Math.max(count, sprite[place] + 1), 0),
  );

/** A field's `sprites` in `counts` columns and rows: as they are found, or else by force. */
export async function arrangeAs(field, counts, pace) {
  const suits = (sprites) => countsOf(sprites).every((count, way) => count === counts[way]);
  const found = await arrange(field, pace);
  if (suits(found.sprites)) return found;
  const joined = numbered(intoRows(joinToBodies(field.pieces)));
  if (suits(joined)) return { sprites: withCentres(field, joined) };

  await pace();
  const profiles = [0, 1].map((way) => readProfile(field, field.area, way));
  const rhythms = profiles.map((profile, way) => fitRhythm(profile, counts[way]));
  await pace();
  return { sprites: withCentres(field, spritesInCells(field, profiles, rhythms), rhythms) };
}

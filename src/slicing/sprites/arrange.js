// There are two ways to sort pieces into sprites. Joining small pieces to bodies suits any packing,
// but not particles or sprites that touch. A lattice suits those, where the art has a rhythm.
// Each way gets a score on the scale of rhythm.js, and the higher one wins.
import { median, sum } from '../art/statistics.js';
import { AXES } from '../axes.js';
import { areaOf, contains, heightOf, sharedArea, widthOf } from '../../utils/bounds.js';
import { withCentres } from './centres.js';
import { joinToBodies } from './join.js';
import { partTouching, spritesInCells } from './lattice.js';
import { areAlike, closePairs, HEAVIEST_PARTICLE, HEAVY, LIGHT, typicalPiece } from './pieces.js';
import { readProfiles } from './profiles.js';
import { findRhythms, fitRhythm } from './rhythm.js';
import { countsOf, intoRows, numbered } from './rows.js';

const WEIGHTS = { joining: -4.25, oddSizes: -7, stretch: -4, crowding: -4 };
const FEWEST_PARTICLES = 4;
const SLIGHT_CHANCE = 0.01;

/** How much longer than an ordinary sprite a shape is. */
const stretchOf = (width, height) => Math.max(0, Math.abs(Math.log(width / height)) - 0.5);

function scoreJoined(sprites) {
  const usual = median(sprites.map(({ mass }) => mass));
  const odd = sprites.filter(({ mass }) => mass > HEAVY * usual || mass < LIGHT * usual);
  const typical = typicalPiece(sprites);
  return (
    WEIGHTS.joining +
    (WEIGHTS.oddSizes * odd.length) / sprites.length +
    WEIGHTS.stretch * stretchOf(widthOf(typical), heightOf(typical))
  );
}

/** For each cell, the joined sprites that lie mostly in it. */
async function tenantsOf(cells, joined, pace) {
  const tenants = new Map(cells.map((cell) => [cell, []]));
  for (const [a, b] of await closePairs([...cells, ...joined], () => 0, pace)) {
    const [cell, sprite] = tenants.has(a) ? [a, b] : [b, a];
    const isTenant = !tenants.has(sprite) && 2 * sharedArea(cell, sprite) > areaOf(sprite);
    if (isTenant) tenants.get(cell)?.push(sprite);
  }
  return [...tenants.values()];
}

/** What a lattice loses by the shape of its cells' art, and by how it treats the joined sprites. */
async function scoreCells(cells, joined, pace) {
  const tenants = await tenantsOf(cells, joined, pace);
  const keepsEach = (some, at) => some.length === 1 && contains(cells[at], some[0]);
  // Like sprites that stand apart need no lattice, unless each of them is really several.
  const isNeedless = areAlike(joined) && cells.length < 2 * joined.length;
  if (isNeedless && !(cells.length === joined.length && tenants.every(keepsEach))) return -Infinity;

  const whole = LIGHT * typicalPiece(joined).mass;
  const extras = tenants
    .filter(({ length }) => length < FEWEST_PARTICLES || whole > HEAVIEST_PARTICLE)
    .map((some) => Math.max(0, some.filter(({ mass }) => mass >= whole).length - 1));
  return (
    WEIGHTS.crowding * Math.sqrt(sum(extras) / cells.length) +
    WEIGHTS.stretch * stretchOf(median(cells.map(widthOf)), median(cells.map(heightOf)))
  );
}

/** One axis of a ranked grid may be exact where the other is not, as under a title. */
function hintsFrom(ranked, { before, size, spacing, count }, { scale = 1 }) {
  const hints = new Map();
  for (const { grid, chance } of ranked) {
    if (grid[count] === 1 || chance < SLIGHT_CHANCE) continue;
    const cut = (grid[before] - (grid[spacing] >> 1)) / scale;
    const pitch = (grid[size] + grid[spacing]) / scale;
    const key = `${cut} ${pitch}`;
    hints.set(key, { cut, pitch, chance: chance + (hints.get(key)?.chance ?? 0) });
  }
  return [...hints.values()];
}

/**
 * A field's `sprites` in reading order, with a `score` for how well they explain its art, and the
 * number of sprites that stand `apart` from each other. `ranked` are the sheet's exact grids.
 */
export async function arrange(field, ranked, pace) {
  const joined = await joinToBodies(field.pieces, pace);
  const profiles = await readProfiles(field, pace);
  const rhythmsOn = (way) =>
    findRhythms(profiles[way], hintsFrom(ranked, AXES[way], field.map), pace);
  const [across, down] = [await rhythmsOn(0), await rhythmsOn(1)];

  let best = { score: scoreJoined(joined) };
  for (const rhythms of across.flatMap((x) => down.map((y) => [x, y]))) {
    const atMost = rhythms[0].score + rhythms[1].score;
    if (atMost <= best.score || rhythms.every(({ count }) => count === 1)) continue;
    const sprites = await spritesInCells(field, profiles, rhythms, pace);
    const score = atMost + (await scoreCells(sprites, joined, pace));
    if (score > best.score) best = { sprites, rhythms, score };
  }

  const sprites = best.sprites ?? numbered(await partTouching(field, intoRows(joined), pace));
  return {
    sprites: await withCentres(field, sprites, best.rhythms, pace),
    score: best.score,
    apart: joined.length,
  };
}

/** A field's `sprites` in `counts` columns and rows: as they are found, or else by force. */
export async function arrangeAs(field, counts, pace) {
  const suits = (sprites) => countsOf(sprites).every((count, way) => count === counts[way]);
  const found = await arrange(field, [], pace);
  if (suits(found.sprites)) return found;
  const joined = numbered(intoRows(await joinToBodies(field.pieces, pace)));
  if (suits(joined)) return { sprites: await withCentres(field, joined, null, pace) };

  const profiles = await readProfiles(field, pace);
  const rhythms = profiles.map((profile, way) => fitRhythm(profile, counts[way]));
  const sprites = await spritesInCells(field, profiles, rhythms, pace);
  return { sprites: await withCentres(field, sprites, rhythms, pace) };
}

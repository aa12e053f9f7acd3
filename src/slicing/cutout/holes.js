import { artAt } from '../art/questions.js';
import { sum } from '../art/statistics.js';
import { inBatches } from './bits.js';
import { findRegions } from './regions.js';
import { GREY_SLACK } from './squares.js';

// Art has whites, blacks and greys of its own. These rules tell them from the ground seen through it.

const REGIONS_PER_PACE = 128;
const SAMPLED_PIXELS = 1024;
// Of the largest region.
const LEAST_CELL = 0.05;
const CORNER = 0.05;
// Shares of the tolerance, by which a region's mean colour may differ from the open ground's.
const OPEN_DRIFT = 0.3;
const HOLE_DRIFT = { steady: 0.12, ofOnePixel: 0.3 };
const ROUNDING = 2;
// A colour is foreign to a rim if it is this much rarer there than in the art as a whole.
const FOREIGN = 0.25;
const MOST_FOREIGN = 0.12;
const LENGTH_PER_WALL = 1.25;
const WALL_PER_BREADTH = 0.6;
const BODY_PER_SIDE = 0.8;
const ROUNDISH = 3;
// Pixel art has holes of a few pixels, lined with a colour that is this much commoner on its rim.
const PINHOLE = { mass: 12, wall: 6, outline: 2 };
const LONGEST_IN_SQUARES = 1.5;
const LEAST_OF_EACH_GREY = 0.1;
const LEAST_GREYS = 0.85;
const WAYS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => [x, y])).filter(([x, y]) => x || y);

/** A colour, to three bits a channel. */
const binOf = (word) => ((word >> 5) & 7) | ((word >> 10) & 56) | ((word >> 15) & 448);
const BINS = 512;

/** Gives each region its `tally`: how far its pixels lie from the ground's colours. */
function tallyColors(regions, { shades, shadeOf }) {
  const slack = GREY_SLACK * (shades.at(-1)[1] - shades[0][1]);
  return regions.visitPixels(SAMPLED_PIXELS, (region, word) => {
    const tally = (region.tally ??= { count: 0, red: 0, green: 0, blue: 0, dark: 0, light: 0 });
    const shade = shadeOf(word);
    const level = ((word >> 8) & 255) - shades[shade][1];
    tally.count++;
    tally.red += (word & 255) - shades[shade][0];
    tally.green += level;
    tally.blue += ((word >> 16) & 255) - shades[shade][2];
    if (level >= -slack && level <= slack) tally[shade ? 'light' : 'dark']++;
  });
}

const driftBetween = (one, other) =>
  Math.max(
    Math.abs(one.red / one.count - other.red / other.count),
    Math.abs(one.green / one.count - other.green / other.count),
    Math.abs(one.blue / one.count - other.blue / other.count),
  );

const greysIn = ({ dark, light, count }) => (dark + light) / count;

const showsSquares = (tally, open) =>
  Math.min(tally.dark, tally.light) >= Math.max(2, LEAST_OF_EACH_GREY * tally.count) &&
  greysIn(tally) >= LEAST_GREYS * greysIn(open);

const lengthOf = ({ left, top, right, bottom }) => Math.max(right - left, bottom - top);

/** Whether walls make a box of a region, as drawn grid lines do of a cell. */
function hasCorners({ left, top, right, bottom }, walls) {
  const inset = Math.ceil(CORNER * (bottom - top));
  const rows = [top + inset, bottom - 1 - inset];
  return [left - 1, right].every((x) => rows.every((y) => artAt(walls, x, y)));
}

/** On a checkerboard, a patch of one grey is likelier armour than a hole, unless it is small. */
function mayShowOneShade(region, { shades, isLikeArt, lightSquares, squareSide }) {
  if (shades.length === 1 || region.mass <= PINHOLE.mass) return true;
  return !isLikeArt && !lightSquares && lengthOf(region) <= LONGEST_IN_SQUARES * squareSide;
}

/** Gives each doubtful region its `lining`: how like the sprites' outer rim its own is. */
async function tallyLinings(regions, { sample }) {
  const [onRim, inArt] = [new Float64Array(BINS), new Float64Array(BINS)];
  await regions.visitLinings(
    (region) => region.isOpen,
    (_, word) => onRim[binOf(word)]++,
  );
  for (const word of sample.art) inArt[binOf(word)]++;
  const scale = sum(inArt) / sum(onRim);
  const odds = onRim.map((count, bin) => (scale * count) / (inArt[bin] + 0.5));

  await regions.visitLinings(
    (region) => region.isDoubtful,
    (region, word) => {
      const lining = (region.lining ??= { count: 0, foreign: 0, outline: 0 });
      lining.count++;
      if (odds[binOf(word)] < FOREIGN) lining.foreign++;
      if (odds[binOf(word)] > PINHOLE.outline) lining.outline++;
    },
  );
}

/** How much art lies between a region and the open ground in eight directions, thinnest first. */
function wallsAround({ left, top, right, bottom }, walls, sprites, enough) {
  const row = (top + bottom) >> 1;
  let first = left;
  while (first < right && (artAt(walls, first, row) || !artAt(sprites, first, row))) first++;
  let end = first;
  while (end < right && !artAt(walls, end, row)) end++;

  const thicknesses = WAYS.map(([stepX, stepY]) => {
    const step = stepX && stepY ? Math.SQRT2 : 1;
    let [x, y, thickness] = [(first + end) >> 1, row, 0];
    for (; thickness <= enough && artAt(sprites, x, y); x += stepX, y += stepY) {
      if (x < left || x >= right || y < top || y >= bottom || artAt(walls, x, y)) thickness += step;
    }
    return thickness;
  });
  return thicknesses.sort((a, b) => a - b);
}

/**
 * A hole is lined as the sprites' outside is, which a highlight is not. It has a limb on one side
 * and a body on another, while an eye lies deep in a head and a fill has only its outline round it.
 */
function isHole(region, walls, sprites) {
  const { left, top, right, bottom, mass, lining } = region;
  if (lining.foreign > MOST_FOREIGN * lining.count) return false;
  const length = lengthOf(region);
  const around = wallsAround(region, walls, sprites, Math.max(length, PINHOLE.wall));
  const [thinnest, usual, thick] = [around[0], around[4], around[6]];
  if (usual < 1 + (WALL_PER_BREADTH * mass) / length || thick < BODY_PER_SIDE * mass ** 0.5)
    return false;
  const isPinhole = mass <= PINHOLE.mass && 2 * lining.outline > lining.count;
  const hasPupil =
    artAt(walls, (left + right) >> 1, (top + bottom) >> 1) && length ** 2 < ROUNDISH * mass;
  return isPinhole ? thinnest <= PINHOLE.wall : !hasPupil && length >= LENGTH_PER_WALL * thinnest;
}

/** A mask of the art: the `walls`, and those regions between them that are not the ground. */
export async function fillWalls(sheet, ground, walls, pace) {
  const { width, height } = sheet;
  const { tolerance } = ground;
  const regions = await findRegions(sheet, ground, walls, pace);
  const forEach = (visit) =>
    inBatches(regions.list.length, REGIONS_PER_PACE, pace, (start, end) =>
      regions.list.slice(start, end).forEach(visit),
    );

  await tallyColors(regions, ground);
  let largest = regions.list[0];
  await forEach((region) => region.mass > largest.mass && (largest = region));
  await forEach((region) => {
    const { left, top, right, bottom, mass, tally } = region;
    const drift = driftBetween(tally, largest.tally) - ROUNDING;
    const reachesOut = left === 0 || top === 0 || right === width || bottom === height;
    const isCell = mass >= LEAST_CELL * largest.mass && hasCorners(region, walls);
    const isNear = drift <= OPEN_DRIFT * tolerance;
    const isAlike = drift <= tolerance * (HOLE_DRIFT.steady + HOLE_DRIFT.ofOnePixel / mass ** 0.5);
    region.isOpen = isNear && (reachesOut || region === largest || isCell);
    region.isGround = region.isOpen || (isNear && showsSquares(tally, largest.tally));
    region.isDoubtful = !region.isGround && isAlike && mayShowOneShade(region, ground);
  });

  await tallyLinings(regions, ground);
  const sprites = await regions.maskWithout((region) => region.isOpen);
  await forEach(
    (region) => (region.isGround ||= region.isDoubtful && isHole(region, walls, sprites)),
  );
  return regions.maskWithout((region) => region.isGround);
}

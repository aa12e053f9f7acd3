import { distanceFrom, readWords, spreadIndexes } from '../art/pixels.js';
import { median } from '../art/statistics.js';
import { CLEARED } from './band.js';

const SAMPLED_LINES = 48;
const MOST_SEAMS = 1024;
const SIDES = { least: 4, most: 64 };
const WIDEST_BLUR = 4;
const FEWEST_SEAMS = 16;
// As a share of the contrast between the two greys.
export const GREY_SLACK = 0.2;
const SHARP_SHARE = 0.75;
// White or grey art adds seams of its own.
const ON_LATTICE_SHARE = 0.65;
const AGREEING_SHARE = 0.98;

/** Adds the places where a line goes from one grey to the other, at once or through a blur. */
function addSeams(seams, words, line, shadeOf) {
  for (let at = 0, lastAt = 0, last = 0; at < words.length; at++) {
    const shade = shadeOf(words[at]);
    if (shade === 0) continue;
    if (shade === -last && at - lastAt <= WIDEST_BLUR) {
      seams.push({ at, line, isLight: shade > 0, isSharp: at - lastAt === 1 });
    }
    last = shade;
    lastAt = at;
  }
}

async function sampleSeams(sheet, breadth, boundsAt, shadeOf, pace) {
  const seams = [];
  for (const line of spreadIndexes(breadth, SAMPLED_LINES)) {
    await pace();
    addSeams(seams, readWords(sheet, boundsAt(line)), line, shadeOf);
  }
  return seams;
}

/** The widest even spacing that most seams keep, as a function to 0 or 1 for each stripe. */
function stripesOf(seams) {
  const sample = spreadIndexes(seams.length, MOST_SEAMS).map((place) => seams[place]);
  const places = sample.filter(({ isSharp }) => isSharp).map(({ at }) => at);
  if (places.length < Math.max(FEWEST_SEAMS, SHARP_SHARE * sample.length)) return null;
  for (let side = SIDES.most; side >= SIDES.least; side--) {
    const votes = new Int32Array(side);
    for (const at of places) votes[at % side]++;
    const offset = votes.findIndex((count) => count >= ON_LATTICE_SHARE * places.length);
    if (offset >= 0) return (at) => Math.floor((at - offset) / side) & 1;
  }
  return null;
}

/** The mask of the light squares that two sets of stripes make, if the `seams` of rows bear it out. */
function lightSquaresOf({ width, height }, seams, across, down) {
  const ruled = seams.filter(({ at }) => across(at) !== across(at - 1));
  const odd = ruled.filter(({ at, line, isLight }) => (across(at) !== down(line)) === isLight);
  const isOddLight = 2 * odd.length > ruled.length;
  if (Math.max(odd.length, ruled.length - odd.length) < AGREEING_SHARE * ruled.length) return null;

  const stride = Math.ceil(width / 32);
  const stripes = new Int32Array(stride);
  for (let x = 0; x < width; x++) stripes[x >> 5] |= across(x) << x;
  const rows = [stripes.map((word) => ~word), stripes];
  const mask = new Int32Array(stride * height);
  for (let y = 0; y < height; y++) mask.set(rows[down(y) ^ isOddLight], y * stride);
  return { width, height, stride, mask };
}

/**
 * A checkerboard's `squareSide`, and a mask of its `lightSquares` if a program ruled them. An image
 * generator's squares drift and change places, so they have no mask.
 */
export async function findSquares(sheet, [dark, light], pace) {
  const { width, height } = sheet;
  const [fromDark, fromLight] = [distanceFrom([dark]), distanceFrom([light])];
  const slack = GREY_SLACK * (light[1] - dark[1]);
  const isLight = (word) => 2 * ((word >> 8) & 255) > dark[1] + light[1];
  const shadeOf = (word) =>
    isLight(word) ? +(fromLight(word) <= slack) : -(fromDark(word) <= slack);
  const row = (top) => ({ left: 0, top, right: width, bottom: top + 1 });
  const column = (left) => ({ left, top: 0, right: left + 1, bottom: height });

  const seams = await sampleSeams(sheet, height, row, shadeOf, pace);
  const across = stripesOf(seams);
  const down = across && stripesOf(await sampleSeams(sheet, width, column, shadeOf, pace));
  const gaps = spreadIndexes(seams.length - 1, MOST_SEAMS).map(
    (place) => seams[place + 1].at - seams[place].at,
  );
  return {
    squareSide: median(gaps) ?? 0,
    lightSquares: down && lightSquaresOf(sheet, seams, across, down),
  };
}

/**
 * Art of one of the two greys shows only on the squares of the other. This restores what lies
 * between two sides of a square that such art runs up to.
 */
export async function bridgeSquares(band, { shades, lightSquares, squareSide }, rim) {
  const { words, states, sides } = band;
  const measures = shades.map((shade) => distanceFrom([shade]));
  const slack = GREY_SLACK * (shades[1][1] - shades[0][1]);
  const shadeAt = (at) => Number(band.isSetIn(lightSquares, at));
  // In half pixels, summed over the sides. One side alone never makes a whole square's worth.
  const nearness = new Uint16Array(words.length);

  await band.drain(rim, (from) => {
    const other = 1 - shadeAt(from);
    if (measures[other](words[from]) > slack) return;
    for (const step of sides) {
      let at = from + step;
      for (let far = 1; states[at] === CLEARED && shadeAt(at) === other; at += step, far += 2) {
        nearness[at] += 2 * squareSide - far;
        if (nearness[at] >= 2 * squareSide) band.change(at, words[at]);
      }
    }
  });
}

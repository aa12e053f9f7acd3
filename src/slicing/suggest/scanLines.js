// The map says where the art is. Its colours come from a sample of lines along each axis.
import { clamp } from '../../utils/clamp.js';
import { fromHex, readWords, spreadIndexes } from '../art/pixels.js';
import { X_AXIS } from '../axes.js';
import { range } from './numbers.js';

const PIXELS_PER_AXIS = 100_000;
const FEWEST_LINES = 40;
const MOST_LINES = 160;
// Colours are compared by the sum of their channels' differences.
const NOISE = 20;
const FULL_STEP = 160;
const STEPS = Array.from({ length: FULL_STEP }, (_, distance) => Math.sqrt(distance / FULL_STEP));
// Tones of art start here, well apart from the background's 0.
const DARKEST_TONE = 64;

/** Adds one line to the tallies, and returns each of its pixels as a tone. */
function tallyLine({ words, place, isRow }, previous, map, tallies) {
  const { crossing, edge, seam, faint, varied } = tallies;
  const { mask, stride, background } = map;
  const color = background?.colors[0];
  const [blankRed, blankGreen, blankBlue, blankAlpha] = color
    ? [...fromHex(color), 255]
    : [0, 0, 0, 0];
  const length = words.length;
  const tones = new Uint8Array(length);
  let last = ~words[0];
  let lastRed = blankRed;
  let lastGreen = blankGreen;
  let lastBlue = blankBlue;
  let lastAlpha = blankAlpha;
  let tone = 0;

  // All written out, since without a JIT a call costs more than the arithmetic.
  for (let at = 0; at < length; at++) {
    const word = words[at];
    const afterArt = tone !== 0;
    if (word !== last) {
      last = word;
      const bits = isRow
        ? mask[place * stride + (at >> 5)] >> at
        : mask[at * stride + (place >> 5)] >> place;
      const isArt = (bits & 1) === 1;
      if (isArt || afterArt) {
        // Premultiplied, so that a colour counts only as far as it shows.
        const alpha = isArt ? word >>> 24 : blankAlpha;
        const red = isArt ? ((word & 255) * (alpha + 1)) >> 8 : blankRed;
        const green = isArt ? (((word >> 8) & 255) * (alpha + 1)) >> 8 : blankGreen;
        const blue = isArt ? (((word >> 16) & 255) * (alpha + 1)) >> 8 : blankBlue;
        const distance =
          (red > lastRed ? red - lastRed : lastRed - red) +
          (green > lastGreen ? green - lastGreen : lastGreen - green) +
          (blue > lastBlue ? blue - lastBlue : lastBlue - blue) +
          (alpha > lastAlpha ? alpha - lastAlpha : lastAlpha - alpha);
        const step = distance < FULL_STEP ? STEPS[distance] : 1;
        edge[at] += step;
        if (distance <= NOISE) faint[at] += step;
        if (isArt && afterArt) seam[at] += step;
        tone = isArt ? DARKEST_TONE + ((2 * red + 3 * green + blue) >> 3) : 0;
        lastRed = red;
        lastGreen = green;
        lastBlue = blue;
        lastAlpha = alpha;
      }
    }
    if (tone !== 0) {
      tones[at] = tone;
      if (afterArt) crossing[at]++;
    }
    if (previous !== undefined) {
      const shift = tone - previous[at];
      if (shift > 2 || shift < -2) varied[at]++;
    }
  }
  return tones;
}

/**
 * Reads lines that hold art along an axis, as `tones`. At each position, it counts the lines where:
 * - `crossing`: art runs on from the position before
 * - `edge`: the colour steps from the position before, weighted by how far
 * - `seam`: the part of `edge` that has art on both sides
 * - `faint`: the part of `edge` that is no more than noise
 * - `varied`: the pixel differs from the line before, which it never does in a gap of any colour
 */
export async function scanAlong(sheet, map, axis, pace) {
  const isRow = axis === X_AXIS;
  const length = sheet[axis.extent];
  const artInLines = isRow ? map.rows : map.columns;
  const places = range(0, artInLines.length - 1).filter((place) => artInLines[place] > 0);
  const count = clamp(Math.floor(PIXELS_PER_AXIS / length), FEWEST_LINES, MOST_LINES);
  // Whole numbers count up faster in an integer array.
  const [crossing, varied] = Array.from({ length: 2 }, () => new Int32Array(length));
  const [edge, seam, faint] = Array.from({ length: 3 }, () => new Float64Array(length));
  const tallies = { crossing, varied, edge, seam, faint };
  const tones = [];
  for (const index of spreadIndexes(places.length, count)) {
    const place = places[index];
    const bounds = isRow
      ? { left: 0, top: place, right: length, bottom: place + 1 }
      : { left: place, top: 0, right: place + 1, bottom: length };
    await pace();
    const line = { words: readWords(sheet, bounds), place, isRow };
    tones.push(tallyLine(line, tones[tones.length - 1], map, tallies));
  }
  edge[0] = faint[0] = 0;
  return { tones, ...tallies };
}

import { distanceFrom } from '../../src/slicing/art/pixels.js';
import { readSheets } from '../grids/corpus.js';
import { createPicture, paint } from '../grids/picture.js';
import { createRandom } from '../grids/random.js';
import { throughJpeg } from '../grids/skia.js';

const LEAST_CLEAR = 0.1;
const LEAST_SOLID = 0.02;
const NOISE = 4;
const VISIBLE_TINT = 32;
const SAME_COLOR = 8;

const checker = (x, y) => (((x >> 3) + (y >> 3)) & 1 ? 0xcccccc : 0xffffff);

/** `tint` is how far a colour leans to the ground's, where that shows as a fringe. */
export const GROUNDS = {
  magenta: { colorAt: () => 0xff00ff, tint: (r, g, b) => Math.min(r, b) - g },
  green: { colorAt: () => 0x00ff00, tint: (r, g, b) => g - Math.max(r, b) },
  white: { colorAt: () => 0xffffff },
  checkerboard: { colorAt: checker },
};

const bytesOf = ({ words }) => new Uint8ClampedArray(words.buffer);

function withNoise({ width, height, words }) {
  const random = createRandom(width + height);
  const noisy = createPicture(width, height, words.slice());
  const bytes = bytesOf(noisy);
  for (let at = 0; at < bytes.length; at++) {
    if (at % 4 < 3) bytes[at] += random.between(-NOISE, NOISE) + random.between(-NOISE, NOISE);
  }
  return noisy;
}

export const FINISHES = {
  noise: withNoise,
  'JPEG 90': (picture) => throughJpeg(picture, 90),
  'JPEG 75': (picture) => throughJpeg(picture, 75),
};

export function layOn(ground, picture) {
  const flat = paint(picture.width, picture.height, ground.colorAt);
  const [under, over] = [flat, picture].map(bytesOf);
  for (let at = 0; at < under.length; at++) {
    under[at] = at % 4 < 3 ? under[at] + ((over[at] - under[at]) * over[at | 3]) / 255 : 255;
  }
  return flat;
}

/** The images of a set in sheets.tsv that have both clear space and solid art. */
export function transparentSheets(set) {
  const shareWith = ({ words }, alpha) =>
    words.filter((word) => word >>> 24 === alpha).length / words.length;
  return readSheets([set])
    .map(({ picture }) => picture)
    .filter((picture) => shareWith(picture, 0) >= LEAST_CLEAR)
    .filter((picture) => shareWith(picture, 255) >= LEAST_SOLID);
}

/**
 * Counts, each as `[hits, out of]`: solid pixels left at alpha 255, clear ones brought to alpha 0,
 * pixels on the art's rim that lean visibly more to the ground's colour than they should, and solid
 * pixels that were lost but had the very colour of the ground under them.
 */
export function score(picture, result, { tint, colorAt }) {
  const truth = bytesOf(picture);
  const counts = { solid: [0, 0], cleared: [0, 0], fringe: [0, 0], hidden: [0, 0] };
  const count = (name, isHit) => {
    counts[name][0] += isHit;
    counts[name][1]++;
  };
  const shownTint = (bytes, at) =>
    (Math.max(0, tint(bytes[at], bytes[at + 1], bytes[at + 2])) * bytes[at + 3]) / 255;
  const sides = [-4, 4, -4 * picture.width, 4 * picture.width];
  const isHidden = (at) => {
    const under = colorAt((at / 4) % picture.width, Math.floor(at / 4 / picture.width));
    return distanceFrom([[...truth.subarray(at, at + 3)]])(under) <= SAME_COLOR;
  };

  for (let at = 0; at < truth.length; at += 4) {
    const alpha = truth[at + 3];
    if (alpha === 255) count('solid', result[at + 3] === 255);
    if (alpha === 255) count('hidden', result[at + 3] < 255 && isHidden(at));
    if (alpha === 0) count('cleared', result[at + 3] === 0);
    if (tint && sides.some((side) => (truth[at + side + 3] ?? alpha) !== alpha)) {
      count('fringe', shownTint(result, at) - shownTint(truth, at) > VISIBLE_TINT);
    }
  }
  return counts;
}

import { distanceFrom, fromHex, readWords, spreadIndexes } from '../art/pixels.js';
import { findSquares } from './squares.js';

// A colour whose channels lie this far apart, as magenta's do, was chosen to be unlike the art.
const VIVID_GAP = 90;
// A channel with less room than this before 0 or 255 shows mostly noise.
const LEAST_ROOM = 96;
const SAMPLED_SIDE = 80;
const FAINT = { perTolerance: 3, most: 48 };
const LOOKALIKE_SHARE = 0.05;

export const wordOf = ([red, green, blue]) => red | (green << 8) | (blue << 16);

export const lumaOf = (word) =>
  (77 * (word & 255) + 150 * ((word >> 8) & 255) + 29 * ((word >> 16) & 255)) >> 8;

/**
 * A vivid colour has two gaps between a strong and a weak channel: magenta's are red over green and
 * blue over green. These measures, each from 0 to 255, go by how much of them a pixel has.
 */
function vividMeasures(color) {
  const [low, middle, high] = [0, 1, 2].sort((a, b) => color[a] - color[b]);
  const [strong, weak] =
    2 * color[middle] > color[low] + color[high] ? [middle, low] : [high, middle];
  if (color[strong] - color[weak] < VIVID_GAP) return null;

  const [highAt, lowAt, strongAt, weakAt] = [high, low, strong, weak].map((channel) => 8 * channel);
  const wideScale = Math.round(65280 / (color[high] - color[low]));
  const narrowScale = Math.round(65280 / (color[strong] - color[weak]));
  const [reds, greens, blues] = color.map((own) =>
    Uint8Array.from({ length: 256 }, (_, value) => {
      const room = value > own ? 255 - own : own;
      return (255 * Math.abs(value - own)) / Math.max(room, LEAST_ROOM);
    }),
  );

  return {
    /** The lesser gap: how much of the colour shows in a pixel. Below 0 for other hues. */
    tintOf(word) {
      const wide = (((word >> highAt) & 255) - ((word >> lowAt) & 255)) * wideScale;
      const narrow = (((word >> strongAt) & 255) - ((word >> weakAt) & 255)) * narrowScale;
      return (wide < narrow ? wide : narrow) >> 8;
    },

    /** The greater gap, which equals the tint for the colour's own hue. */
    leanOf(word) {
      const wide = (((word >> highAt) & 255) - ((word >> lowAt) & 255)) * wideScale;
      const narrow = (((word >> strongAt) & 255) - ((word >> weakAt) & 255)) * narrowScale;
      return (wide > narrow ? wide : narrow) >> 8;
    },

    /** The least alpha at which any paint over the colour gives this pixel. */
    thinnestOf: (word) =>
      Math.max(reds[word & 255], greens[(word >> 8) & 255], blues[(word >> 16) & 255]),
  };
}

async function sampleOf(sheet, pace) {
  const { width, height } = sheet;
  const columns = spreadIndexes(width, SAMPLED_SIDE);
  const sample = [];
  for (const top of spreadIndexes(height, SAMPLED_SIDE)) {
    await pace();
    const row = readWords(sheet, { left: 0, top, right: width, bottom: top + 1 });
    for (const x of columns) sample.push(row[x]);
  }
  return sample;
}

/**
 * A background, made ready to measure pixels against:
 *   shades, words   its one or two colours, darker first
 *   shadeOf(word)   the place of the nearer one
 *   vivid           the measures for a colour such as magenta, or null for one that art has too
 *   faint           the distance up to which a pixel may be a ripple
 *   isLikeArt       whether much of the art has colours close to it
 *   sample          some of the sheet's pixels, as `art` and `ground`
 * A checkerboard also has what findSquares gives.
 */
export async function studyGround(sheet, background, pace) {
  const shades = background.colors.map(fromHex);
  const middle = shades[1] ? (shades[0][1] + shades[1][1]) / 2 : Infinity;
  const { tolerance } = background;
  const faint = Math.max(tolerance, Math.min(FAINT.most, FAINT.perTolerance * tolerance));
  const distanceOf = distanceFrom(shades);
  const sample = await sampleOf(sheet, pace);
  const art = sample.filter((word) => distanceOf(word) > tolerance);
  const lookalikes = art.filter((word) => distanceOf(word) <= tolerance + 24);
  return {
    ...background,
    faint,
    isLikeArt: lookalikes.length > LOOKALIKE_SHARE * art.length,
    shades,
    words: shades.map(wordOf),
    shadeOf: (word) => (((word >> 8) & 255) > middle ? 1 : 0),
    distanceOf,
    vivid: vividMeasures(shades[0]),
    sample: { art, ground: sample.filter((word) => distanceOf(word) <= tolerance) },
    ...(shades[1] && (await findSquares(sheet, shades, pace))),
  };
}

import { distanceFrom, fromHex, readWords, spreadIndexes } from '../art/pixels.js';
import { BAND } from '../art/questions.js';
import { findSquares } from './squares.js';

// A colour whose channels lie this far apart, as magenta's do, was chosen to be unlike the art.
const VIVID_GAP = 90;
// A channel with less room than this before 0 or 255 shows mostly noise.
const LEAST_ROOM = 96;
const SAMPLED_SIDE = 80;
const FAINT = { perTolerance: 3, most: 48 };
const LOOKALIKE_SHARE = 0.05;

export const wordOf = ([red, green, blue]) => red | (green << 8) | (blue << 16);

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
  const gapBetween = (over, under, scale) => (word) =>
    ((((word >> over) & 255) - ((word >> under) & 255)) * scale) >> 8;
  const wideOf = gapBetween(highAt, lowAt, wideScale);
  const narrowOf = gapBetween(strongAt, weakAt, narrowScale);

  return {
    /** The lesser gap: how much of the colour shows in a pixel. Below 0 for other hues. */
    tintOf(word) {
      // Written out, since it runs on every pixel of the art.
      const wide = (((word >> highAt) & 255) - ((word >> lowAt) & 255)) * wideScale;
      const narrow = (((word >> strongAt) & 255) - ((word >> weakAt) & 255)) * narrowScale;
      return (wide < narrow ? wide : narrow) >> 8;
    },

    /** The greater gap, which equals the tint for the colour's own hue. */
    leanOf: (word) => Math.max(wideOf(word), narrowOf(word)),

    /** One gap less the other: which way a hue lies from the colour's own. */
    skewOf: (word) => wideOf(word) - narrowOf(word),

    /** The least alpha at which any paint over the colour gives this pixel. */
    thinnestOf: (word) =>
      Math.max(reds[word & 255], greens[(word >> 8) & 255], blues[(word >> 16) & 255]),
  };
}

async function sampleOf(map, isArt, pace) {
  const { sheet, width, height, stride, bands } = map;
  const columns = spreadIndexes(width, SAMPLED_SIDE);
  const sample = { art: [], ground: [] };
  for (const top of spreadIndexes(height, SAMPLED_SIDE)) {
    await pace();
    const row = readWords(sheet, { left: 0, top, right: width, bottom: top + 1 });
    const first = Math.floor(top / BAND) * stride;
    for (const x of columns) {
      if (isArt(row[x])) sample.art.push(row[x]);
      else if (bands[first + (x >> 5)] === 0) sample.ground.push(row[x]);
    }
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
 *   sample          some pixels of the `art`, and of the `ground` away from any art
 * A checkerboard also has what findSquares gives.
 */
export async function studyGround(map, background, pace) {
  const shades = background.colors.map(fromHex);
  const middle = shades[1] ? (shades[0][1] + shades[1][1]) / 2 : Infinity;
  const { tolerance } = background;
  const faint = Math.max(tolerance, Math.min(FAINT.most, FAINT.perTolerance * tolerance));
  const distanceOf = distanceFrom(shades);
  const sample = await sampleOf(map, (word) => distanceOf(word) > tolerance, pace);
  const lookalikes = sample.art.filter((word) => distanceOf(word) <= tolerance + 24);
  return {
    ...background,
    ownTolerance: map.background.tolerance,
    faint,
    isLikeArt: lookalikes.length > LOOKALIKE_SHARE * sample.art.length,
    shades,
    words: shades.map(wordOf),
    shadeOf: (word) => (((word >> 8) & 255) > middle ? 1 : 0),
    distanceOf,
    vivid: vividMeasures(shades[0]),
    sample,
    ...(shades[1] && (await findSquares(map.sheet, shades, pace))),
  };
}

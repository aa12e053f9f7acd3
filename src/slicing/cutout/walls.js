import { blankTable, maskByTable } from '../art/mask.js';
import { toHex } from '../art/pixels.js';
import { quantile } from '../art/statistics.js';
import { clamp } from '../../utils/clamp.js';
import { both, crowded, either, grown, shrunk, without } from './bits.js';

// Shares of the tolerance. Noise reaches it in single pixels, but keeps within these over a patch.
const PATCH_LEVEL = 0.35;
const PATCH_HUE = 0.25;
const LEAST_LEVEL = 7;
const LEAST_HUE = 3;
const HUE_HEADROOM = 1.5;
const PATCH_PIXELS = 6;

/** As blankTable, but narrow in hue: grey art is seldom quite the grey of its ground. */
function patchTable([from, to = from], level, hue) {
  const table = new Uint8Array(1 << 24);
  for (let green = Math.max(0, from[1] - level); green <= Math.min(255, to[1] + level); green++) {
    const blend = to === from ? 0 : clamp((green - from[1]) / (to[1] - from[1]), 0, 1);
    const [red, , blue] = from.map((value, channel) => {
      const middle = green + (value - from[1]) * (1 - blend) + (to[channel] - to[1]) * blend;
      return [-hue, hue].map((reach) => clamp(Math.round(middle) + reach, 0, 255));
    });
    for (let b = blue[0]; b <= blue[1]; b++) {
      const first = (b << 16) | (green << 8);
      table.fill(1, first + red[0], first + red[1] + 1);
    }
  }
  return table;
}

/** How far the ground's own pixels stray in hue. */
function hueNoise({ sample, shades, shadeOf }) {
  const strays = sample.ground.map((word) => {
    const [red, green, blue] = shades[shadeOf(word)];
    const level = ((word >> 8) & 255) - green;
    return Math.max(
      Math.abs((word & 255) - red - level),
      Math.abs(((word >> 16) & 255) - blue - level),
    );
  });
  return quantile(strays, 0.75) ?? 0;
}

/** The pixels that `tableOf(shades)` does not hold. On ruled squares, each must match its own. */
async function maskAgainst(sheet, { shades, lightSquares }, tableOf, pace) {
  if (!lightSquares) return maskByTable(sheet, tableOf(shades), pace);
  const notDark = await maskByTable(sheet, tableOf([shades[0]]), pace);
  const notLight = await maskByTable(sheet, tableOf([shades[1]]), pace);
  const onDark = await without(notDark, lightSquares, pace);
  return either(onDark, await both(notLight, lightSquares, pace), pace);
}

/**
 * What keeps a white, black or grey ground out of the art: pixels beyond the tolerance, and patches
 * within it that are steadily off the ground's colour.
 */
export async function findWalls(sheet, ground, pace) {
  const { tolerance, ownTolerance, shades, lightSquares } = ground;
  // What the user adds to the sheet's own tolerance is no noise, and counts in full.
  const noise = Math.min(tolerance, ownTolerance);
  const reach = (...limits) => Math.ceil(Math.max(...limits)) + tolerance - noise;
  const level = reach(LEAST_LEVEL, PATCH_LEVEL * noise);
  const hue = reach(LEAST_HUE, PATCH_HUE * noise, HUE_HEADROOM * hueNoise(ground));
  const unlike = (tableOf) => maskAgainst(sheet, ground, tableOf, pace);

  const sure = await unlike((some) => blankTable({ colors: some.map(toHex), tolerance }));
  const off = await unlike((some) => patchTable(some, level, hue));
  const patches = await both(off, await crowded(off, PATCH_PIXELS, pace), pace);
  const walls = await either(sure, patches, pace);
  // Where any grey may be a square, a gap of a pixel in an outline would let a whole limb go.
  const isLeaky = shades.length > 1 && !lightSquares;
  return isLeaky ? shrunk(await grown(walls, pace), pace) : walls;
}

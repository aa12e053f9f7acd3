import { maskByTable } from '../art/mask.js';
import { lumaOf } from '../art/noise.js';
import { median } from '../art/statistics.js';
import { clamp } from '../../utils/clamp.js';
import { both, crowded, either, grown, shrunk, without } from './bits.js';
import { wordOf } from './ground.js';

// How far a patch of ground may stray. Pale art and ringing raise a sheet's tolerance, so that alone
// would be too lax.
const LEVEL = { least: 8, perNoise: 0.35, perStray: 5 };
const HUE = { least: 3, perNoise: 0.25, most: 9, perStray: 2.5 };
const PATCH_PIXELS = 6;
const RED_IN_LUMA = 0.3;

/** As blankTable, but by brightness and hue: grey art is seldom quite the grey of its ground. */
function patchTable([from, to = from], level, hue) {
  const table = new Uint8Array(1 << 24);
  const [darkest, lightest] = [lumaOf(wordOf(from)) - level, lumaOf(wordOf(to)) + level];
  for (let green = 0; green < 256; green++) {
    const blend = to === from ? 0 : clamp((green - from[1]) / (to[1] - from[1]), 0, 1);
    const [red, , blue] = from.map((value, channel) =>
      Math.round(green + (value - from[1]) * (1 - blend) + (to[channel] - to[1]) * blend),
    );
    for (let b = Math.max(0, blue - hue); b <= Math.min(255, blue + hue); b++) {
      const first = (b << 16) | (green << 8);
      const low = Math.max(0, red - hue, (darkest - lumaOf(first) - 1) / RED_IN_LUMA);
      const high = Math.min(255, red + hue, (lightest - lumaOf(first) + 1) / RED_IN_LUMA);
      if (low <= high) table.fill(1, first + Math.ceil(low), first + high + 1);
    }
  }
  return table;
}

/** How far the open ground usually strays from its shades, in brightness and in hue. */
function straysOf({ sample, shades, words, shadeOf }) {
  const levelOf = (word) => Math.abs(lumaOf(word) - lumaOf(words[shadeOf(word)]));
  function hueOf(word) {
    const [red, green, blue] = shades[shadeOf(word)];
    const level = ((word >> 8) & 255) - green;
    return Math.max(
      Math.abs((word & 255) - red - level),
      Math.abs(((word >> 16) & 255) - blue - level),
    );
  }
  return [levelOf, hueOf].map((strayOf) => median(sample.ground.map(strayOf)) ?? 0);
}

/** On ruled squares a pixel must match its own, and one of the other shade is surely art. */
async function againstSquares({ shades: [dark, light], lightSquares }, unlike, offFrom, pace) {
  const [offDark, offLight] = [await offFrom([dark]), await offFrom([light])];
  const onDark = await without(offDark, lightSquares, pace);
  const off = await either(onDark, await both(offLight, lightSquares, pace), pace);
  const swapped = await without(off, await both(offDark, offLight, pace), pace);
  return { off, sure: await either(unlike, swapped, pace) };
}

/**
 * What keeps a white, black or grey ground out of the art: the pixels `unlike` it, and patches within
 * the tolerance that are steadily off its colour.
 */
export async function findWalls(sheet, ground, unlike, pace) {
  const { tolerance, ownTolerance, shades, lightSquares } = ground;
  // What the user adds to the sheet's own tolerance is no noise, and counts in full.
  const noise = Math.min(tolerance, ownTolerance);
  const reach = (...limits) => Math.ceil(Math.max(...limits)) + tolerance - noise;
  const [levelStray, hueStray] = straysOf(ground);
  const level = reach(LEVEL.least, Math.min(LEVEL.perNoise * noise, LEVEL.perStray * levelStray));
  const hue = reach(clamp(HUE.perNoise * noise, HUE.least, HUE.most), HUE.perStray * hueStray);
  const offFrom = (some) => maskByTable(sheet, patchTable(some, level, hue), pace);

  const { off, sure } = lightSquares
    ? await againstSquares(ground, unlike, offFrom, pace)
    : { off: await offFrom(shades), sure: unlike };
  const patches = await both(off, await crowded(off, PATCH_PIXELS, pace), pace);
  const walls = await either(sure, patches, pace);
  // Where any grey may be a square, a gap of a pixel in an outline would let a whole limb go.
  const isLeaky = shades.length > 1 && !lightSquares;
  return isLeaky ? shrunk(await grown(walls, pace), pace) : walls;
}

import { lumaOf } from '../art/noise.js';
import { CLEARED, HAZE, OUTSIDE } from './band.js';
import { FAINTEST, unmixed } from './mixing.js';
import { findPatches } from './patches.js';

// Glows, shadows and gaps show a vivid ground through them, while paint only has its hue. Each patch
// is judged whole, so that none comes out in specks. Tints and shares run to 255.

export const FAINT_TINT = 48;
// Shares of art: where a glow may start, is thick and ends, and how it may change across a pixel.
const GLOW = { start: 64, thick: 160, end: 250, noise: 10, steepest: 48, climb: 16 };
const LEAST_FADE = { massPerEdge: 0.75, perCliff: 0.5 };
const GAP_TINT = 60;
const SHADOW = { tint: 82, perGrey: 0.8, perDepth: 5, deepest: 12, allOpen: 60 };

const shareIn = (word, { thinnestOf, leanOf }) => Math.max(thinnestOf(word), 255 - leanOf(word));

/** A function that takes all of the ground out of a pixel, and queues those behind it. */
function thinning(band, { words: [key], vivid }, solid, queue) {
  return (at) => {
    const share = shareIn(band.words[at], vivid);
    const alpha = (255 * (share - FAINTEST)) / (solid - FAINTEST);
    band.states[at] = HAZE;
    band.change(at, unmixed(band.words[at], key, share, alpha));
    band.spread(at, queue);
  };
}

/** A glow fades into the ground along its edge, where paint drops to it in a cliff. */
function findGlows(band, { vivid }, rim) {
  const { words, states, pitch } = band;
  const { thinnestOf } = vivid;
  // The least share that may follow each pixel. Where a thick glow stops rising, solid art has begun.
  const floors = new Uint8ClampedArray(words.length);
  let cliffs = 0;

  const levelBeside = (at, step) =>
    thinnestOf(words[states[at + step] === OUTSIDE ? at : at + step]);
  const riseAcross = (at, step) => Math.abs(levelBeside(at, step) - levelBeside(at, -step));

  function joins(at, from) {
    if (at === from && thinnestOf(words[at]) > GLOW.start) return false;
    const share = shareIn(words[at], vivid);
    if (share < floors[from] || share >= (at === from ? GLOW.start : GLOW.end)) return false;
    if (riseAcross(at, 1) + riseAcross(at, pitch) > GLOW.steepest) {
      if ([1, 2, 3].some((far) => states[at + far * (at - from)] === CLEARED)) cliffs++;
      return false;
    }
    if (share >= GLOW.thick) floors[at] = Math.max(floors[from] + 1, share - GLOW.noise);
    return true;
  }

  function isWanted({ mass, edge, open }) {
    const fades = mass >= LEAST_FADE.massPerEdge * edge && open >= LEAST_FADE.perCliff * cliffs;
    cliffs = 0;
    return fades;
  }

  return findPatches(band, rim, { joins, isOpen: (at) => states[at] === CLEARED, isWanted });
}

/** Makes glows translucent, and the last steep climb from each to the art that casts it. */
export async function thinGlows(band, ground, queue) {
  const { words, states, sides } = band;
  const thin = thinning(band, ground, 255, queue);
  const shareAt = (at) => shareIn(words[at], ground.vivid);
  const brightening = (at, step) => lumaOf(words[at + step]) - lumaOf(words[at]);
  // At an outline the brightness turns back.
  const climbs = (at, step) =>
    states[at - step] === HAZE &&
    states[at + step] < OUTSIDE &&
    brightening(at - step, step) * brightening(at, step) > 0 &&
    shareAt(at + step) >= shareAt(at) + GLOW.climb;

  const glows = await findGlows(band, ground, queue);
  if (glows.length === 0) return;
  await band.drain(glows, thin);
  await band.drain(queue, (at) => {
    if (states[at] < OUTSIDE && sides.some((step) => climbs(at, step))) thin(at);
  });
}

/**
 * A shadow or a blur is black or white over the ground: it has the ground's very hue and little grey,
 * and is narrow and open to the ground. A gap is too narrow to be anything but the ground and its rim.
 */
export async function thinShadows(band, ground, tinted, solid, queue) {
  const { words, tints } = band;
  const { skewOf, thinnestOf } = ground.vivid;
  const isTinted = (at) => tints[at] >= FAINT_TINT;
  let [tint, skew, thinnest] = [0, 0, 0];

  function joins(at) {
    // The rim is left out, since a soft one would join all the patches round a sprite.
    if (!isTinted(at) || band.isExposed(at)) return false;
    tint += tints[at];
    skew += skewOf(words[at]);
    thinnest += thinnestOf(words[at]);
    return true;
  }

  function isWanted({ mass, edge, open }) {
    const trueTint = (tint - Math.abs(skew)) / mass;
    const likePaint =
      SHADOW.perGrey * (255 - (tint + thinnest) / mass) +
      SHADOW.perDepth * Math.min(mass / edge, SHADOW.deepest) -
      SHADOW.allOpen * Math.sqrt(open / edge);
    tint = skew = thinnest = 0;
    return trueTint > SHADOW.tint + likePaint || (mass < edge && trueTint > GAP_TINT);
  }

  const shadows = await findPatches(band, tinted, { joins, isOpen: isTinted, isWanted });
  await band.drain(shadows, thinning(band, ground, solid, queue));
}

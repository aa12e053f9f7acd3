import { CLEARED, HAZE, OUTSIDE, UNSEEN } from './band.js';
import { lumaOf } from './ground.js';
import { FAINTEST, unmixed } from './mixing.js';

// What a vivid ground does to pixels beyond its tolerance. Tints and shares run to 255.

export const STRONG_TINT = 150;
const HOLE_TINT = 112;
const FAINT_TINT = 50;
const LEAST_TINT = -25;
const PINHOLE_REACH = 5;
const HUE_STRAY = 1.35;
const EVEN = 0.6;
// How far a washed pixel's tint is at least, on the way from the art's to the ground's.
// Where the art is as bright as the ground, the tint has to decide alone.
const WASHED = { byBrightness: 0.3, alone: 0.5 };
const LUMA_SLACK = { least: 3, perTolerance: 0.26 };
const GLOW = { start: 64, thick: 160, end: 250, noise: 10, steepest: 48 };

/** The least tinted colour of the solid art within two pixels. */
function purestNear({ words, states, around }, tintOf, at) {
  let purest = words[at];
  for (let way = 0, least = tintOf(purest); way < 8 && least > LEAST_TINT; way++) {
    const near = at + around[way];
    if (states[near] >= OUTSIDE) continue;
    const far = near + around[way];
    const word = words[states[far] < OUTSIDE ? far : near];
    const tint = tintOf(word);
    if (tint >= least) continue;
    least = tint;
    purest = word;
  }
  return purest;
}

/** Whether a pixel's tint goes on round it, as it does not on an edge. */
const isEven = (band, tintOf, at) =>
  tintOf(purestNear(band, tintOf, at)) > EVEN * tintOf(band.words[at]);

/** Whether untinted art lies close by on all sides. A wider patch of the ground's hue is paint. */
const isPinhole = ({ words, states, around }, tintOf, at) =>
  around.every((step) => {
    for (let far = 1; far <= PINHOLE_REACH && states[at + far * step] !== OUTSIDE; far++) {
      if (tintOf(words[at + far * step]) < FAINT_TINT) return true;
    }
    return false;
  });

/** The art's share in a pixel, going by how much more tinted it is than the art nearby. */
export function spiltShare(band, tintOf, at, bledTint) {
  const tint = tintOf(band.words[at]);
  if (tint <= 0) return 255;
  const own = Math.max(0, tintOf(purestNear(band, tintOf, at)) - bledTint);
  return tint > own ? (255 * Math.max(1, 256 - tint)) / Math.max(1, 256 - own) : 255;
}

/**
 * A JPEG keeps brightness for each pixel but colour for each four, so the ground beside the art has
 * its own brightness and a paler colour.
 */
export async function clearWashed(band, { words: [key], tolerance, vivid: { tintOf } }, queue) {
  const { words, states } = band;
  const slack = LUMA_SLACK.least + LUMA_SLACK.perTolerance * tolerance;
  const luma = lumaOf(key);
  const isAsBright = (word) => Math.abs(lumaOf(word) - luma) <= slack;

  function isWashed(at, tint) {
    const art = purestNear(band, tintOf, at);
    const own = Math.max(LEAST_TINT, tintOf(art));
    return tint - own >= (isAsBright(art) ? WASHED.alone : WASHED.byBrightness) * (255 - own);
  }

  const isWashedHole = (at, tint) => tint >= STRONG_TINT && !isEven(band, tintOf, at);

  await band.drain(queue, (at) => {
    if (!isAsBright(words[at])) return;
    const tint = tintOf(words[at]);
    const isExposed = band.isExposed(at);
    if (isExposed ? tint >= STRONG_TINT || isWashed(at, tint) : isWashedHole(at, tint)) {
      band.clear(at, queue);
    } else if (!isExposed) {
      states[at] = UNSEEN;
    }
  });
}

/**
 * Makes translucent what the ground shows through: shadows, blurs and glows, however wide. Crisp art
 * loses only what is mostly ground.
 */
export async function thinHaze(band, { words: [key], vivid }, queue, { isSoft, bledTint }) {
  const { words, states, sides } = band;
  const { tintOf, leanOf, thinnestOf } = vivid;
  const shareAt = (at) => Math.max(thinnestOf(words[at]), 255 - leanOf(words[at]));
  // For each pixel of a glow, the least share that may follow it. Other pixels have 0.
  const floors = new Uint8ClampedArray(words.length);

  /** A glow rises gently from the ground. Where a thick one stops rising, solid art has begun. */
  function glowFloor(at, share) {
    for (let side = 0; side < 4; side++) {
      const from = at + sides[side];
      if (states[from] === CLEARED && share <= GLOW.start) return 1;
      if (floors[from] === 0 || share < floors[from]) continue;
      return share < GLOW.thick ? 1 : Math.max(floors[from] + 1, share - GLOW.noise);
    }
    return 0;
  }

  const levelBeside = (at, step) =>
    thinnestOf(words[states[at + step] === OUTSIDE ? at : at + step]);
  const riseAcross = (at, step) => Math.abs(levelBeside(at, step) - levelBeside(at, -step));
  const isGentle = (at) => riseAcross(at, 1) + riseAcross(at, sides[3]) <= GLOW.steepest;

  function showsGround(at) {
    const tint = tintOf(words[at]);
    const isOwnHue = tint >= FAINT_TINT && leanOf(words[at]) <= HUE_STRAY * tint;
    if (!isSoft) return isOwnHue && tint >= STRONG_TINT + bledTint && band.isExposed(at);
    if (!band.isExposed(at)) return isOwnHue && tint >= HOLE_TINT && isPinhole(band, tintOf, at);
    return tint >= STRONG_TINT || (isOwnHue && isEven(band, tintOf, at));
  }

  function isGlow(at) {
    const share = shareAt(at);
    const floor = share < GLOW.end ? glowFloor(at, share) : 0;
    if (floor > 0 && isGentle(at)) floors[at] = floor;
    return floors[at] > 0;
  }

  for (const isHaze of isSoft ? [isGlow, showsGround] : [showsGround]) {
    await band.drain(queue, (at) => {
      if (states[at] >= OUTSIDE) return;
      // Haze may yet come to it from another side.
      states[at] = isHaze(at) ? HAZE : UNSEEN;
      if (states[at] === UNSEEN) return;
      const share = shareAt(at);
      band.change(
        at,
        unmixed(words[at], key, share, (255 * (share - FAINTEST)) / (255 - FAINTEST)),
      );
      band.spread(at, queue);
    });
  }
}

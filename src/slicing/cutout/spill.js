import { lumaOf } from '../art/noise.js';
import { CLEARED, OUTSIDE, UNSEEN } from './band.js';
import { channelOf } from './mixing.js';

// A JPEG keeps brightness for each pixel but colour for each four, so a vivid ground and the art
// beside it each take on some of the other's colour. Tints and shares run to 255.

const PURE_TINT = -25;
const LUMA_SLACK = { least: 7, perTolerance: 0.22 };
const GROUND_TINT = 170;
const WASHED_TINT = 228;
// How far a washed pixel's tint is at least, on the way from the art's to the ground's.
const WASHED = { least: 0.22, perCoverage: 0.2, alone: 0.5, perSlack: 0.15 };
// How much of the tint of the art nearby is taken for spill too.
const SPILT = { onRim: 130, inside: 20 };
// Taking out all that has bled would also magnify the noise.
const BLED = { perCoverage: 0.9, most: 0.6 };

/** The art's own tint: the least within two pixels, less what has likely been spilt there too. */
function ownTintNear({ tints, states, around, isExposed }, at) {
  let purest = at;
  for (let way = 0; way < 8 && tints[purest] > PURE_TINT; way++) {
    const near = at + around[way];
    if (states[near] >= OUTSIDE) continue;
    const far = states[near + around[way]] < OUTSIDE ? near + around[way] : near;
    if (tints[far] < tints[purest]) purest = far;
  }
  const tint = tints[purest];
  return tint <= 0 ? tint : Math.max(0, tint - (isExposed(purest) ? SPILT.onRim : SPILT.inside));
}

/** The least tint that holds on two opposite sides of a pixel: low in a gap, high at paint's edge. */
function tintAstride({ tints, pitch }, at) {
  const astride = (step) => Math.max(tints[at - step] ?? 0, tints[at + step] ?? 0);
  return Math.min(astride(2), astride(2 * pitch));
}

/** The art's share in a pixel, going by how much more tinted it is than the art nearby. */
export function spiltShare(band, at) {
  const tint = band.tints[at];
  if (tint <= 0) return 255;
  return (255 * Math.max(1, 256 - tint)) / (256 - Math.max(0, ownTintNear(band, at)));
}

const clearedOfFour = (states, at, down) =>
  (states[at] === CLEARED) +
  (states[at + 1] === CLEARED) +
  (states[at + down] === CLEARED) +
  (states[at + down + 1] === CLEARED);

/** How much of a pixel's colour, from 0 to 1, a JPEG decoder has taken from cleared pixels. */
function coverage({ states, pitch, columnOf, rowOf }, at) {
  const isRight = columnOf(at) & 1;
  const isLower = rowOf(at) & 1;
  const own = at - isRight - isLower * pitch;
  const beside = isRight ? 2 : -2;
  const below = isLower ? 2 * pitch : -2 * pitch;
  return (
    (9 * clearedOfFour(states, own, pitch) +
      3 * clearedOfFour(states, own + beside, pitch) +
      3 * clearedOfFour(states, own + below, pitch) +
      clearedOfFour(states, own + beside + below, pitch)) /
    64
  );
}

/** Clears what is as bright as the ground, and more tinted than the ground round it accounts for. */
export async function clearWashed(band, { words: [key], tolerance }, queue) {
  const { words, tints, states, sides } = band;
  const slack = LUMA_SLACK.least + LUMA_SLACK.perTolerance * tolerance;
  const luma = lumaOf(key);
  const strayAt = (at) => Math.abs(lumaOf(words[at]) - luma) / slack;
  const isAsBright = (at) => states[at] < OUTSIDE && strayAt(at) <= 2;
  // Beside art that is about as bright as the ground, the tint has to decide alone.
  const doubtAt = (at) =>
    coverage(band, at) *
    (sides.some((step) => isAsBright(at + step)) ? WASHED.alone : WASHED.perCoverage);

  await band.drain(queue, (at) => {
    const stray = strayAt(at);
    if (stray > 1 || states[at] >= OUTSIDE) return;
    if (tints[at] >= GROUND_TINT) return band.clear(at, queue);
    const isExposed = band.isExposed(at);
    const own = isExposed ? ownTintNear(band, at) : tintAstride(band, at);
    const least = WASHED.least + WASHED.perSlack * stray + (isExposed ? doubtAt(at) : 0);
    if (tints[at] >= own + least * (255 - own)) band.clear(at, queue);
    else if (!isExposed) states[at] = UNSEEN;
  });
}

export function bordersWashed({ words, states, sides }, { vivid }, at) {
  for (let side = 0; side < 4; side++) {
    const next = at + sides[side];
    if (states[next] === CLEARED && vivid.tintOf(words[next]) < WASHED_TINT) return true;
  }
  return false;
}

/** Takes the ground's colour back out of the two pixels that it reaches. Their brightness stays. */
export async function undoBleeding(band, ground, rim) {
  const [key] = ground.words;
  const { tintOf, leanOf } = ground.vivid;
  const { words, tints, states } = band;
  const [red, green, blue] = [0, 8, 16].map((shift) => ((key >> shift) & 255) - lumaOf(key));

  function mend(at) {
    const word = words[at];
    // Past grey lies the opposite hue, which would be a fringe of its own.
    const most = Math.min(BLED.most, leanOf(word) / 255);
    if (most <= 0) return;
    const bled = Math.min(most, BLED.perCoverage * coverage(band, at));
    if (bled === 0) return;
    const luma = lumaOf(word);
    words[at] =
      channelOf(((word & 255) - bled * (luma + red)) / (1 - bled)) |
      (channelOf((((word >> 8) & 255) - bled * (luma + green)) / (1 - bled)) << 8) |
      (channelOf((((word >> 16) & 255) - bled * (luma + blue)) / (1 - bled)) << 16) |
      (255 << 24);
    tints[at] = tintOf(words[at]);
    band.change(at, words[at]);
  }

  const behind = [];
  await band.drain(rim, (at) => {
    // Colour bleeds both ways or not at all.
    if (!bordersWashed(band, ground, at)) return;
    mend(at);
    band.spread(at, behind);
  });
  await band.drain(behind, (at) => {
    mend(at);
    states[at] = UNSEEN;
  });
}

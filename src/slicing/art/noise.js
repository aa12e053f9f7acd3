import { distanceFrom } from './pixels.js';
import { sum } from './statistics.js';

// Noise always has small bumps. A clean sheet's palette has no colours so close to its background.
const SMALL_BUMP = 8;
const FEWEST_BUMPS = 24;
const RINGING_PER_EDGE = 0.1;
// Smoke and glows have faint specks of their own, so it takes more of them to be haze.
const HAZE_PER_EDGE = 0.5;
// The highest bumps are faint art, so the tolerance is scaled up from lower ones.
const USUAL_BUMPS = 0.9;
const HEADROOM = 2.5;
const MOST_HAZE = 32;
const MOST_NOISE = 56;
const WASHED = { luma: 2, distance: 20, share: 0.5, fewest: 16 };
const JPEG_BLOCK = 8;

export const lumaOf = (word) =>
  (77 * (word & 255) + 150 * ((word >> 8) & 255) + 29 * ((word >> 16) & 255)) >> 8;

/** The distance from a background of these colours past which a pixel is art on any sheet. */
export const ceilingFor = (colors) => (colors.length === 0 ? MOST_HAZE : MOST_NOISE);

function percentile(histogram, share) {
  let left = share * sum(histogram);
  return histogram.findIndex((count) => (left -= count) <= 0);
}

/** Counts the line's pixels and its bumps by height, and returns how often it climbs into art. */
function tally(line, distanceOf, ceiling, levels, bumps) {
  let edges = 0;
  let previous = distanceOf(line[0]);
  let isRising = false;
  for (let at = 1, end = line.length; at < end; at++) {
    const distance = line[at] === line[at - 1] ? previous : distanceOf(line[at]);
    if (distance <= ceiling) levels[distance]++;
    if (distance === previous) continue;
    if (previous <= ceiling) {
      if (distance > ceiling) edges++;
      else if (isRising && distance < previous) bumps[previous]++;
    }
    isRising = distance > previous;
    previous = distance;
  }
  return edges;
}

/**
 * Whether the background pales beside the art and keeps its brightness. That is all the trace that a
 * JPEG leaves where the art fills its blocks.
 */
async function isWashed(lines, distanceOf, pace) {
  let [edges, washed] = [0, 0];
  function count(open, beside, art) {
    if (distanceOf(open) > 0) return;
    const distance = distanceOf(beside);
    const isAsBright = Math.abs(lumaOf(beside) - lumaOf(open)) <= WASHED.luma;
    edges++;
    if (isAsBright && distance > WASHED.distance && distanceOf(art) > 2 * distance) washed++;
  }
  for (const line of lines) {
    for (let seam = JPEG_BLOCK; seam + 1 < line.length; seam += JPEG_BLOCK) {
      if (line[seam - 1] === line[seam]) continue;
      count(line[seam - 2], line[seam - 1], line[seam]);
      count(line[seam + 1], line[seam], line[seam - 1]);
    }
    await pace();
  }
  return washed > Math.max(WASHED.fewest, WASHED.share * edges);
}

/**
 * How far the background strays where it is calm (`floor`) and at most (`tolerance`), which is 0 on
 * a clean sheet. A soft edge or a glow climbs steadily into art, while noise, haze and ringing rise
 * a little and fall back.
 */
export async function measureNoise(lines, colors, pace) {
  const distanceOf = distanceFrom(colors);
  const ceiling = ceilingFor(colors);
  const levels = new Int32Array(ceiling + 1);
  const bumps = new Int32Array(ceiling + 1);
  let edges = 0;
  for (const line of lines) {
    edges += tally(line, distanceOf, ceiling, levels, bumps);
    await pace();
  }
  const floor = percentile(levels, 0.25);
  const small = sum(bumps.subarray(0, floor + SMALL_BUMP + 1));
  const perEdge = colors.length === 0 ? HAZE_PER_EDGE : RINGING_PER_EDGE;
  if (small < Math.max(FEWEST_BUMPS, perEdge * edges)) {
    const isLossy = colors.length === 1 && floor === 0 && (await isWashed(lines, distanceOf, pace));
    return { floor, tolerance: isLossy ? SMALL_BUMP : floor };
  }

  // Widened only while it meets more noise, since art of nearly the same colour has bumps too.
  const enoughFor = (reach) =>
    Math.min(
      ceiling,
      Math.ceil(HEADROOM * (percentile(bumps.subarray(0, reach + 1), USUAL_BUMPS) + 1)),
    );
  let tolerance = enoughFor(floor + SMALL_BUMP);
  while (enoughFor(tolerance) > tolerance) tolerance = enoughFor(tolerance);
  return { floor, tolerance };
}

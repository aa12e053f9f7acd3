// Noise is read from lines of distances: how far each pixel lies from the background, up to 255.

// Noise always has small bumps. A clean sheet's palette has no colours so close to its background.
const SMALL_BUMP = 8;
const FEWEST_BUMPS = 24;
const BUMPS_PER_EDGE = 0.5;
// The highest bumps are faint art, so the tolerance is scaled up from lower ones.
const USUAL_BUMPS = 0.9;
const HEADROOM = 2.5;

function percentile(histogram, share) {
  let left = share * histogram.reduce((sum, count) => sum + count, 0);
  return histogram.findIndex((count) => (left -= count) <= 0);
}

/** Counts the line's pixels and its bumps by height, and returns how often it climbs into art. */
function tally(line, ceiling, levels, bumps) {
  let edges = 0;
  let previous = line[0];
  let isRising = false;
  for (let at = 0, end = line.length; at < end; at++) {
    const distance = line[at];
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
 * How far the background strays, up to `ceiling`, or 0 on a clean sheet. A soft edge or a glow
 * climbs steadily into art, while noise, haze and ringing rise a little and fall back.
 */
export async function measureNoise(lines, ceiling, pace) {
  const levels = new Int32Array(ceiling + 1);
  const bumps = new Int32Array(ceiling + 1);
  let edges = 0;
  for (const line of lines) {
    edges += tally(line, ceiling, levels, bumps);
    await pace();
  }
  const floor = percentile(levels, 0.25);
  const small = bumps.subarray(0, floor + SMALL_BUMP + 1).reduce((sum, count) => sum + count, 0);
  if (small < Math.max(FEWEST_BUMPS, BUMPS_PER_EDGE * edges)) return floor;
  return Math.min(ceiling, Math.ceil(HEADROOM * (percentile(bumps, USUAL_BUMPS) + 1)));
}

// Colours are compared by the sum of their channels' differences.
const NOISE = 20;
const FULL_STEP = 160;
const FAINTEST_ALPHA = 4;
// Tones of art start here, well apart from the background's 0.
const DARKEST_TONE = 64;
const STEPS = Array.from({ length: FULL_STEP }, (_, distance) => Math.sqrt(distance / FULL_STEP));

/** Adds one scan line to the tallies, and returns each of its pixels as a tone. */
function tallyLine(line, previous, backdrop, { ink, crossing, edge, seam, faint, varied }) {
  const length = line.length;
  const tones = new Uint8Array(length);
  const blank = backdrop ?? 0;
  const blankRed = blank & 255;
  const blankGreen = (blank >> 8) & 255;
  const blankBlue = (blank >> 16) & 255;
  const abs = Math.abs;
  let last = blank;
  let lastRed = blankRed;
  let lastGreen = blankGreen;
  let lastBlue = blankBlue;
  let lastAlpha = blank >>> 24;
  let tone = 0;

  for (let at = 0; at < length; at++) {
    const word = line[at];
    const afterArt = tone !== 0;
    if (word !== last) {
      // Premultiplied, so that colour hidden under transparency counts for nothing.
      const alpha = word >>> 24;
      const red = ((word & 255) * (alpha + 1)) >> 8;
      const green = (((word >> 8) & 255) * (alpha + 1)) >> 8;
      const blue = (((word >> 16) & 255) * (alpha + 1)) >> 8;
      const isArt =
        backdrop === null
          ? alpha >= FAINTEST_ALPHA
          : abs(red - blankRed) + abs(green - blankGreen) + abs(blue - blankBlue) > NOISE;
      // Written out, since without a JIT a call costs more than the arithmetic.
      const distance =
        (red > lastRed ? red - lastRed : lastRed - red) +
        (green > lastGreen ? green - lastGreen : lastGreen - green) +
        (blue > lastBlue ? blue - lastBlue : lastBlue - blue) +
        (alpha > lastAlpha ? alpha - lastAlpha : lastAlpha - alpha);
      const step = distance < FULL_STEP ? STEPS[distance] : 1;
      edge[at] += step;
      if (distance <= NOISE) faint[at] += step;
      if (isArt && afterArt) seam[at] += step;
      tone = isArt ? DARKEST_TONE + ((2 * red + 3 * green + blue) >> 3) : 0;
      last = word;
      lastRed = red;
      lastGreen = green;
      lastBlue = blue;
      lastAlpha = alpha;
    }
    if (tone !== 0) {
      tones[at] = tone;
      ink[at]++;
      if (afterArt) crossing[at]++;
    }
    if (previous !== undefined) {
      const shift = tone - previous[at];
      if (shift > 2 || shift < -2) varied[at]++;
    }
  }
  return tones;
}

const greatestDivisor = (a, b) => (b === 0 ? a : greatestDivisor(b, a % b));

/** The size of the art's own pixels: 3 for pixel art that was enlarged three times. */
const grainOf = (edge) =>
  edge.reduce((grain, step, at) => (step > 0 ? greatestDivisor(at, grain) : grain), 0) || 1;

/**
 * Sums the scan lines along one axis. At each position, counted in lines:
 * - `ink`: there is art
 * - `crossing`: art runs on from the position before
 * - `edge`: the colour steps from the position before, weighted by how far
 * - `seam`: the part of `edge` that has art on both sides
 * - `faint`: the part of `edge` that is no more than noise
 * - `varied`: the pixel differs from the line before, which it never does in a gap of any colour
 */
export async function buildProfile(lines, backdrop, pace) {
  const length = lines[0].length;
  // Whole numbers count up faster in an integer array.
  const [ink, crossing, varied] = Array.from({ length: 3 }, () => new Int32Array(length));
  const [edge, seam, faint] = Array.from({ length: 3 }, () => new Float64Array(length));
  const tallies = { ink, crossing, varied, edge, seam, faint };
  const tones = [];
  for (const line of lines) {
    tones.push(tallyLine(line, tones[tones.length - 1], backdrop, tallies));
    await pace();
  }
  edge[0] = 0;
  return { length, tones, grain: grainOf(edge), ...tallies };
}

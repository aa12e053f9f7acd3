import { measureNoise } from './noise.js';
import { sampleLines, spreadIndexes, toHex } from './pixels.js';
import { median } from './statistics.js';

const VOTES_PER_LINE = 64;
const LONGEST_STRETCH = 1024;
const MOST_HAZE = 32;
const MOST_NOISE = 56;
// Less than all of it, since grid lines may be drawn over the background.
const OPEN_LINE_SHARE = 0.85;
const OPEN_SIDE_SHARE = 0.6;
const SHADE_BITS = 0xe0e0e0;
const GREY_SPREAD = 24;
const LEAST_CHECKER_CONTRAST = 6;
const FEWEST_SQUARES = 6;

export const CLEAR = { kind: 'transparent', colors: [], tolerance: 0 };

function thinOut(lines) {
  const indexes = spreadIndexes(lines[0].length, VOTES_PER_LINE);
  return lines.map((line) => indexes.map((index) => line[index]));
}

/** A part of each line, so that a huge sheet costs no more than a large one. */
const shorten = (lines) =>
  lines.map((line, place) => {
    const from = Math.floor((Math.max(0, line.length - LONGEST_STRETCH) * (place % 4)) / 3);
    return line.subarray(from, from + LONGEST_STRETCH);
  });

const middleColor = (words) =>
  [0, 8, 16].map((shift) => median(words.map((word) => (word >> shift) & 255)));

/** The middle of the largest group of words that agree in `bits`. */
function commonestColor(words, bits) {
  const votes = new Map();
  let leader = 0;
  let lead = 0;
  for (const word of words) {
    const count = (votes.get(word & bits) ?? 0) + 1;
    votes.set(word & bits, count);
    if (count > lead) {
      leader = word & bits;
      lead = count;
    }
  }
  return middleColor(words.filter((word) => (word & bits) === leader));
}

/** How far each pixel is, in its furthest channel, from one colour or from any blend of two. */
function distancesFrom([from, to = from], line) {
  const [red, green, blue] = from;
  const [spanR, spanG, spanB] = to.map((value, channel) => value - from[channel]);
  const span = spanR + spanG + spanB;
  const distances = new Uint8Array(line.length);
  for (let at = 0, last = null, distance = 0; at < line.length; at++) {
    const word = line[at];
    if (word !== last) {
      last = word;
      let r = (word & 255) - red;
      let g = ((word >> 8) & 255) - green;
      let b = ((word >> 16) & 255) - blue;
      const blend = span && Math.min(1, (r + g + b) / span);
      if (blend > 0) {
        r -= blend * spanR;
        g -= blend * spanG;
        b -= blend * spanB;
      }
      distance = Math.max(r, g, b, -r, -g, -b);
    }
    distances[at] = distance;
  }
  return distances;
}

/** The two greys that take turns along a line in squares of one size, darker first, or null. */
function alternatingGreys(line) {
  const levels = line.map((word) => (word >> 8) & 255);
  const sorted = levels.slice().sort();
  const [dark, light] = [0.25, 0.75].map((share) => sorted[Math.floor(share * line.length)]);
  if (light - dark < LEAST_CHECKER_CONTRAST) return null;

  const squares = [];
  const middles = [[], []];
  const isLight = (at) => 2 * levels[at] > dark + light;
  for (let at = 1, start = 0; at < line.length; at++) {
    if (isLight(at) === isLight(start)) continue;
    squares.push(at - start);
    middles[Number(isLight(start))].push(line[(start + at) >> 1]);
    start = at;
  }
  const side = median(squares);
  if (squares.length < FEWEST_SQUARES || side < 3) return null;
  const even = squares.filter((length) => Math.abs(length - side) <= Math.max(1, side / 4));
  if (even.length * side < 0.7 * line.length) return null;
  const greys = middles.map(middleColor);
  return greys.every((grey) => Math.max(...grey) - Math.min(...grey) <= GREY_SPREAD) ? greys : null;
}

/** The greys of a painted checkerboard, if one shows near the sheet's border both ways. */
async function checkerColors(stretches, pace) {
  const pairs = [];
  for (const lines of stretches) {
    const outer = [...lines.slice(0, 3), ...lines.slice(-3)];
    const found = outer.map(alternatingGreys).filter(Boolean);
    if (found.length === 0) return null;
    pairs.push(...found);
    await pace();
  }
  return [0, 1].map((shade) =>
    [0, 1, 2].map((channel) => median(pairs.map((pair) => pair[shade][channel]))),
  );
}

/** A background runs across the sheet both ways, or surrounds the art. A plain tile does neither. */
function liesBehindArt(votes, colors, tolerance) {
  const openShare = (line) =>
    distancesFrom(colors, line).filter((distance) => distance <= tolerance).length / line.length;
  const sides = votes.flatMap((lines) => [lines[0], lines[lines.length - 1]]).map(openShare);
  const surrounds =
    !sides.includes(0) && sides.filter((share) => share >= OPEN_SIDE_SHARE).length >= 3;
  return (
    surrounds || votes.every((lines) => lines.some((line) => openShare(line) >= OPEN_LINE_SHARE))
  );
}

async function measureEach(lines, measure, pace) {
  const measured = [];
  for (const line of lines) {
    measured.push(measure(line));
    await pace();
  }
  return measured;
}

function alphasOf(line) {
  const alphas = new Uint8Array(line.length);
  for (let at = 0; at < line.length; at++) alphas[at] = line[at] >>> 24;
  return alphas;
}

/** What a sample of the sheet shows to lie behind its art, or null if nothing does. */
export async function findBackground(sheet, pace) {
  const lines = await sampleLines(sheet, pace);
  const stretches = lines.map(shorten);
  const votes = lines.map(thinOut);
  const words = votes[0].flat();
  await pace();

  if (words.some((word) => word >>> 24 <= MOST_HAZE)) {
    const alphas = await measureEach(stretches.flat(), alphasOf, pace);
    return { ...CLEAR, tolerance: await measureNoise(alphas, MOST_HAZE, pace) };
  }

  const guesses = [
    () => checkerColors(stretches, pace),
    () => [commonestColor(words, ~0)],
    () => [commonestColor(words, SHADE_BITS)],
  ];
  for (const guess of guesses) {
    const colors = await guess();
    await pace();
    if (!colors || !liesBehindArt(votes, colors, MOST_NOISE)) continue;
    const measure = (line) => distancesFrom(colors, line);
    const distances = await measureEach(stretches.flat(), measure, pace);
    const tolerance = await measureNoise(distances, MOST_NOISE, pace);
    if (!liesBehindArt(votes, colors, tolerance)) continue;
    const plainKind = tolerance > 0 ? 'noisy' : 'key';
    return { kind: colors[1] ? 'checker' : plainKind, colors: colors.map(toHex), tolerance };
  }
  return null;
}

import { checkerColors } from './checker.js';
import { ceilingFor, measureNoise } from './noise.js';
import { distanceFrom, middleColor, sampleLines, spreadIndexes, toHex } from './pixels.js';
import { greatestDivisor, median } from './statistics.js';

const VOTES_PER_LINE = 64;
const LONGEST_STRETCH = 1024;
// Less than all of it, since grid lines may be drawn over the background.
const OPEN_LINE_SHARE = 0.85;
const OPEN_SIDE_SHARE = 0.6;
const SHADE_BITS = 0xe0e0e0;
const CALM = 4;
// People choose these because art has none of them, so they need not lie round it.
const USUAL_KEYS = [
  [255, 0, 255],
  [0, 255, 0],
];
const NEAR_KEY = 32;
const LEAST_KEY_SHARE = 0.04;
// A few clear pixels, such as a sheet's corners, do not hide its key colour.
const STRAY_SHARE = 0.002;
const SMALLEST_TILE = 8;

function describe(colors, tolerance) {
  const kind = ['transparent', tolerance > 0 ? 'noisy' : 'key', 'checker'][colors.length];
  return { kind, colors: colors.map(toHex), tolerance };
}

export const CLEAR = describe([], 0);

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

/** A background surrounds the art or runs past it both ways, though a footer may cut it short. */
function liesBehindArt(votes, isOpen) {
  const shares = votes.map((lines) =>
    lines.map((line) => line.filter(isOpen).length / line.length),
  );
  const sides = shares.flatMap((lines) => [lines[0], lines[lines.length - 1]]);
  const surrounds =
    !sides.includes(0) && sides.filter((share) => share >= OPEN_SIDE_SHARE).length >= 3;
  const widest = shares.map((lines) => Math.max(...lines));
  const runsPast = Math.min(...widest) >= OPEN_LINE_SHARE;
  const meetsFooter = shares.some((lines, way) => {
    const reached = lines.filter((share) => share > 0);
    const least = Math.max(OPEN_SIDE_SHARE, (OPEN_LINE_SHARE * reached.length) / lines.length);
    return widest[way] === 1 && widest[1 - way] >= least && median(reached) >= OPEN_SIDE_SHARE;
  });
  return surrounds || runsPast || meetsFooter;
}

/** Whether a colour comes only in whole tiles, on a sheet whose other colours are drawn finer. */
function fillsWholeTiles(lines, isOpen) {
  let tile = 0;
  let detail = 0;
  for (const line of lines) {
    for (let at = 1; at < line.length; at++) {
      if (line[at] === line[at - 1]) continue;
      detail = greatestDivisor(at, detail);
      if (isOpen(line[at]) === isOpen(line[at - 1])) continue;
      tile = greatestDivisor(at, tile);
      if (tile < SMALLEST_TILE) return false;
    }
  }
  return tile > detail;
}

function within(colors, tolerance) {
  const distanceOf = distanceFrom(colors);
  return (word) => distanceOf(word) <= tolerance;
}

/** What a sample of the sheet shows to lie behind its art, or null if nothing does. */
export async function findBackground(sheet, pace) {
  const lines = await sampleLines(sheet, pace);
  const stretches = lines.map(shorten);
  const votes = lines.map(thinOut);
  const words = votes[0].flat();
  await pace();

  const clear = words.filter(within([], ceilingFor([])));
  if (clear.length > Math.max(1, STRAY_SHARE * words.length)) {
    return describe([], (await measureNoise(stretches.flat(), [], pace)).tolerance);
  }

  const guesses = [
    () => checkerColors(stretches, pace),
    () => [commonestColor(words, ~0)],
    () => [commonestColor(words, SHADE_BITS)],
  ];
  for (const guess of guesses) {
    const colors = await guess();
    await pace();
    if (!colors || !liesBehindArt(votes, within(colors, ceilingFor(colors)))) continue;
    const { floor, tolerance } = await measureNoise(stretches.flat(), colors, pace);
    const isOpen = within(colors, tolerance);
    const isScenery = floor > CALM && tolerance === ceilingFor(colors);
    if (!isScenery && liesBehindArt(votes, isOpen) && !fillsWholeTiles(lines.flat(), isOpen)) {
      return describe(colors, tolerance);
    }
  }

  for (const key of USUAL_KEYS) {
    const near = words.filter(within([key], NEAR_KEY));
    if (near.length < LEAST_KEY_SHARE * words.length) continue;
    const colors = [middleColor(near)];
    return describe(colors, (await measureNoise(stretches.flat(), colors, pace)).tolerance);
  }
  return null;
}

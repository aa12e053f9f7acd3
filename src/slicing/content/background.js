import { ALPHA_BITS } from './pixels.js';
import { spreadIndexes } from './scanLines.js';

const VOTES_PER_LINE = 64;
// Less than all of it, since grid lines may be drawn over the background.
const OPEN_LINE_SHARE = 0.85;
const OPEN_SIDE_SHARE = 0.6;

function thinOut(lines) {
  const indexes = spreadIndexes(lines[0].length, VOTES_PER_LINE);
  return lines.map((line) => indexes.map((index) => line[index]));
}

function hasClearPixel(line) {
  for (let at = 0, end = line.length; at < end; at++) {
    if ((line[at] & ALPHA_BITS) === 0) return true;
  }
  return false;
}

function commonestWord(lines) {
  const votes = new Map();
  let leader = 0;
  let lead = 0;
  for (const line of lines) {
    for (const word of line) {
      const count = (votes.get(word) ?? 0) + 1;
      votes.set(word, count);
      if (count > lead) {
        leader = word;
        lead = count;
      }
    }
  }
  return leader;
}

/**
 * The word of an opaque sheet's background colour, or null if it has no clear one. The commonest
 * colour is the background when it runs across the sheet both ways, or surrounds the art.
 * A plain tile does neither.
 */
export async function backgroundWord(scanLines, pace) {
  for (const line of scanLines.flat()) {
    if (hasClearPixel(line)) return null;
    await pace();
  }

  const samples = scanLines.map(thinOut);
  await pace();
  const word = commonestWord(samples[0]);
  if ((word & ALPHA_BITS) !== ALPHA_BITS) return null;
  await pace();

  const covers = (share) => (line) =>
    line.filter((pixel) => pixel === word).length >= share * line.length;
  const sides = samples.flatMap((lines) => [lines[0], lines[lines.length - 1]]);
  const surrounds =
    sides.every((side) => side.includes(word)) && sides.filter(covers(OPEN_SIDE_SHARE)).length >= 3;
  const runsAcross = samples.every((lines) => lines.some(covers(OPEN_LINE_SHARE)));
  return surrounds || runsAcross ? word : null;
}

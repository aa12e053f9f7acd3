import { best, range } from './numbers.js';

export const MIN_SIZE = 4;
const COMMON_PITCHES = [8, 16, 24, 32, 48, 64];
const PITCHES_PER_CLUE = 4;
const LANDMARKS = 64;

/** The pitches at which `scores` has its highest local peaks. */
function peaksOf(scores) {
  const isPeak = (pitch) => scores[pitch] > scores[pitch - 1] && scores[pitch] >= scores[pitch + 1];
  return best(
    range(MIN_SIZE, scores.length - 2).filter(isPeak),
    PITCHES_PER_CLUE,
    (pitch) => scores[pitch],
  );
}

/** Returns how many of the positions fall in step at a pitch, beyond what chance gives. */
function createComb(positions, length) {
  const teeth = new Uint16Array(length + 1);
  return (pitch) => {
    teeth.fill(0, 0, pitch);
    let most = 0;
    for (let index = 0; index < positions.length; index++) {
      const inStep = ++teeth[positions[index] % pitch];
      if (inStep > most) most = inStep;
    }
    const byChance = positions.length / pitch;
    return (most - byChance) / Math.sqrt(byChance + 1);
  };
}

/** The mean distance between the middles of separate runs of art, rounded both ways. */
function islandPitches({ length, ink, crossing }) {
  const inked = range(0, length - 1).filter((at) => ink[at] > 0);
  const starts = inked.filter((at) => !crossing[at]);
  const ends = inked.filter((at) => !crossing[at + 1]);
  const last = starts.length - 1;
  if (last < 1) return [];
  const pitch = (starts[last] + ends[last] - starts[0] - ends[0]) / 2 / last;
  return [Math.floor(pitch), Math.ceil(pitch)];
}

/** The pitches worth trying even where they do not divide the sheet evenly. */
export async function findPitches(survey, pace) {
  const { length, sharpness, edge, roughLikeness } = survey;
  const longest = Math.floor(length * 0.6);
  const sharp = range(1, length - 1).filter((at) => sharpness[at] > 0);
  await pace();
  const landmarks = best(sharp, LANDMARKS, (at) => sharpness[at] * Math.sqrt(edge[at]));
  await pace();

  const pitches = islandPitches(survey);
  for (const clue of [roughLikeness, createComb(landmarks, length)]) {
    const scores = new Float64Array(longest + 2);
    for (let pitch = MIN_SIZE - 1; pitch < scores.length; pitch++) {
      scores[pitch] = clue(pitch);
      if (pitch % 64 === MIN_SIZE) await pace();
    }
    const peaks = peaksOf(scores);
    // The strongest peak may be a multiple of the pitch.
    const parts = [2, 3, 4].map((divisor) => peaks[0] / divisor).filter(Number.isInteger);
    pitches.push(...peaks, ...parts);
  }
  return [...new Set([...pitches, ...COMMON_PITCHES])].filter(
    (pitch) => pitch >= MIN_SIZE && pitch <= longest,
  );
}

// The distances at which a sheet repeats along one axis.
import { spreadIndexes } from '../art/pixels.js';
import { sum } from '../art/statistics.js';
import { best, range, remembered, share } from './numbers.js';

const UNLIKE_TONES = 32;
const FEW_PROBES = 8;
const ROUGH_PROBES = 96;
const FINE_PROBES = 400;
const SHAPE_PROBES = 128;
const LANDMARKS = 64;
const SHORTEST_PITCH = 4;
// A longer pitch is still tried where it divides the sheet evenly.
const LONGEST_PITCH = 1100;
const COMMON_PITCHES = [8, 16, 24, 32, 48, 64];
const PITCHES_PER_CLUE = 3;
const DIVISORS = [2, 3, 5];
const MULTIPLES = [2, 3];

/** Pixels where the art changes tone: flat areas look alike at any distance. */
async function findDetails({ tones, length }, pace) {
  const details = [];
  for (const [number, line] of tones.entries()) {
    const offset = number * length;
    for (let at = 0, last = 0; at < length; at++) {
      const tone = line[at];
      if (tone === last) continue;
      details.push(offset + (tone === 0 ? at - 1 : at));
      last = tone;
    }
    await pace();
  }
  return details;
}

/** Returns how alike the art is to the art at a distance, from 0 to 1, at a sample of details. */
function createLikeness({ tones, length, artEnd }, details, probeCount) {
  const probes = spreadIndexes(details.length, probeCount)
    .map((index) => details[index])
    .sort((a, b) => (a % length) - (b % length));
  const lines = probes.map((probe) => tones[Math.floor(probe / length)]);
  const positions = [...probes.map((probe) => probe % length), length];

  return remembered((distance) => {
    const end = artEnd[length] - distance;
    let alike = 0;
    let probe = 0;
    for (let at = positions[0]; at < end; at = positions[++probe]) {
      const line = lines[probe];
      const shift = line[at] - line[at + distance];
      const closeness = UNLIKE_TONES - (shift < 0 ? -shift : shift);
      if (closeness > 0) alike += closeness;
    }
    // A handful of matches proves little.
    const isExact = probe > FEW_PROBES && alike === UNLIKE_TONES * probe;
    return isExact ? 1 : alike / UNLIKE_TONES / (probe + FEW_PROBES);
  });
}

/** Returns how alike the amounts of art are at a distance, which holds where details move. */
function createOverlap({ ink, length, nextArt, artEnd }) {
  const first = nextArt[0];
  const probes = spreadIndexes(artEnd[length] - first, SHAPE_PROBES);
  const positions = [...probes.map((at) => first + at), length];
  const amounts = Int32Array.from(ink, (count) => 100 * Math.sqrt(count));

  return remembered((distance) => {
    const end = artEnd[length] - distance;
    let common = 0;
    let either = 0;
    for (let probe = 0, at = positions[0]; at < end; at = positions[++probe]) {
      const here = amounts[at];
      const there = amounts[at + distance];
      common += here < there ? here : there;
      either += here < there ? there : here;
    }
    return share(common, either);
  });
}

/** Returns the share of the edges' variance that repeats at a pitch, beyond what chance gives. */
function createRhythm({ edge, nextArt, artEnd }) {
  const series = edge.subarray(nextArt[0], artEnd[edge.length]);
  const length = series.length;
  const mean = sum(series) / length;
  const centred = Int32Array.from(series, (value) => Math.round(64 * (value - mean)));
  const variance = centred.reduce((total, value) => total + value * value, 0);

  return remembered((pitch) => {
    if (pitch >= length || variance === 0) return 0;
    let folded = 0;
    for (let phase = 0; phase < pitch; phase++) {
      let total = 0;
      for (let at = phase; at < length; at += pitch) total += centred[at];
      folded += total * total;
    }
    return (folded / variance - 1) / Math.max(1, length / pitch - 1);
  });
}

/** Returns how many of the sharpest edges fall in step at a pitch, beyond what chance gives. */
function createComb({ length, sharpness, edge }) {
  const sharp = range(1, length - 1).filter((at) => sharpness[at] > 0);
  const landmarks = best(sharp, LANDMARKS, (at) => sharpness[at] * Math.sqrt(edge[at]));
  const teeth = new Uint16Array(length + 2);
  return (pitch) => {
    teeth.fill(0, 0, pitch);
    let most = 0;
    for (let index = 0; index < landmarks.length; index++) {
      const inStep = ++teeth[landmarks[index] % pitch];
      if (inStep > most) most = inStep;
    }
    const byChance = landmarks.length / pitch;
    return (most - byChance) / Math.sqrt(byChance + 1);
  };
}

/** The pitches at which a clue peaks highest, and the parts of the first, which may be a multiple. */
async function peaksOf(clue, longest, pace) {
  const scores = new Float64Array(longest + 2);
  for (let pitch = SHORTEST_PITCH - 1; pitch <= longest + 1; pitch++) {
    scores[pitch] = clue(pitch);
    if (pitch % 64 === SHORTEST_PITCH) await pace();
  }
  const isPeak = (pitch) => scores[pitch] > scores[pitch - 1] && scores[pitch] >= scores[pitch + 1];
  const peaks = best(
    range(SHORTEST_PITCH, longest).filter(isPeak),
    PITCHES_PER_CLUE,
    (pitch) => scores[pitch],
  );
  return [...peaks, ...[2, 3, 4].map((divisor) => peaks[0] / divisor).filter(Number.isInteger)];
}

/** The mean distance between the middles of separate stretches of art, rounded both ways. */
function islandPitches({ islands }) {
  if (islands.length < 2) return [];
  const [first, last] = [islands[0], islands[islands.length - 1]];
  const pitch = (last.start + last.end - first.start - first.end) / 2 / (islands.length - 1);
  return [Math.floor(pitch), Math.ceil(pitch)];
}

/**
 * `pitches` are worth trying even where they do not divide the sheet evenly. `signalsAt(pitch)`
 * says whether the sheet repeats at a pitch, and better than at others. A single cell has pitch 0.
 */
export async function findRepetition(profile, pace) {
  const { length, grain } = profile;
  const longest = Math.min(LONGEST_PITCH, Math.floor(length * 0.6));
  const details = await findDetails(profile, pace);
  const alikeAt = await peaksOf(createLikeness(profile, details, ROUGH_PROBES), longest, pace);
  const inStepAt = await peaksOf(createComb(profile), longest, pace);
  const pitches = [
    ...new Set([...alikeAt, ...inStepAt, ...islandPitches(profile), ...COMMON_PITCHES]),
  ].filter((pitch) => pitch >= SHORTEST_PITCH && pitch <= longest);
  await pace();
  const likeness = createLikeness(profile, details, FINE_PROBES);
  const overlap = createOverlap(profile);
  const rhythm = createRhythm(profile);
  const magnified = (value) => Math.asinh(20 * value);

  const signalsAt = remembered((pitch) => {
    const own = (measure) => (pitch > 0 ? measure(pitch) : 0);
    const lead = (measure, rivals) =>
      pitch > 0 && rivals.length > 0 ? measure(pitch) - Math.max(...rivals.map(measure)) : 0;
    const parts = DIVISORS.map((divisor) => Math.max(1, Math.round(pitch / divisor)));
    const wholes = MULTIPLES.map((times) => times * pitch).filter((whole) => whole <= longest);
    // Two pixels on as well, since dithering repeats at every even pitch.
    const beside = [Math.max(1, pitch - grain), pitch + grain, pitch + 2 * grain];
    return {
      likeness: own(likeness),
      sameCells: own(likeness) === 1,
      likenessPeak: magnified(lead(likeness, beside)),
      likenessOverParts: lead(likeness, parts),
      likenessOverWholes: lead(likeness, wholes),
      likenessOverBest: lead(likeness, alikeAt.slice(0, PITCHES_PER_CLUE)),
      overlap: own(overlap),
      overlapPeak: magnified(lead(overlap, beside)),
      overlapOverParts: lead(overlap, parts),
      overlapOverWholes: magnified(lead(overlap, wholes)),
      rhythm: own(rhythm),
      rhythmPeak: magnified(lead(rhythm, beside)),
      rhythmOverParts: lead(rhythm, parts),
      rhythmOverWholes: lead(rhythm, wholes),
    };
  });
  return { pitches, signalsAt };
}

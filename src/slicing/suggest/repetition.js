import { spreadIndexes } from '../content/scanLines.js';
import { remembered, share, sum } from './numbers.js';

const UNLIKE_TONES = 32;

/** Pixels where the art changes tone: flat areas look alike at any distance. */
export async function findDetails(tones, pace) {
  const details = [];
  const length = tones[0].length;
  for (const [number, line] of tones.entries()) {
    const offset = number * length;
    for (let at = 0, last = 0; at < length; at++) {
      const tone = line[at];
      if (tone !== last && tone !== 0) details.push(offset + at);
      last = tone;
    }
    await pace();
  }
  return details;
}

/** Returns how alike the art is to the art at a distance, from 0 to 1, at a sample of details. */
export function createLikeness(tones, details, probeCount) {
  const length = tones[0].length;
  const probes = spreadIndexes(details.length, probeCount).map((index) => details[index]);
  const lines = probes.map((probe) => tones[Math.floor(probe / length)]);
  const positions = probes.map((probe) => probe % length);
  const lastArt = Math.max(0, ...positions);

  return remembered((distance) => {
    let alike = 0;
    let compared = 0;
    for (let probe = 0, count = positions.length; probe < count; probe++) {
      const at = positions[probe];
      if (at + distance > lastArt) continue;
      const line = lines[probe];
      const shift = line[at] - line[at + distance];
      const closeness = UNLIKE_TONES - (shift < 0 ? -shift : shift);
      if (closeness > 0) alike += closeness;
      compared++;
    }
    // A handful of matches proves little.
    return alike / UNLIKE_TONES / (compared + 8);
  });
}

/** Returns the share of a series' variance that repeats at a pitch, beyond what chance gives. */
export function createRhythm(series) {
  const length = series.length;
  const mean = share(sum(series), length);
  const centred = series.map((value) => value - mean);
  const variance = sum(centred.map((value) => value * value));

  return remembered((pitch) => {
    if (pitch >= length || variance < 1e-9) return 0;
    let folded = 0;
    for (let phase = 0; phase < pitch; phase++) {
      let total = 0;
      for (let at = phase; at < length; at += pitch) total += centred[at];
      folded += total * total;
    }
    return (folded / variance - 1) / Math.max(1, length / pitch - 1);
  });
}

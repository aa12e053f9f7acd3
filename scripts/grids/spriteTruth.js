// Which of a sheet's rhythms and readings are right, by its truth as roughScore.js reads it.
import { AXES } from '../../src/slicing/axes.js';
import { STEADY } from '../../src/slicing/sprites/layout.js';
import { cutsOf } from '../../src/slicing/sprites/rhythm.js';
import { divisionKey } from '../../src/slicing/suggest/divisions.js';
import { spreadOf } from '../../src/slicing/suggest/numbers.js';
import { around, lengthOn, middleOn, scaled } from '../../src/utils/bounds.js';
import { divisionsOf } from './corpus.js';
import { heldShare, isRight, slide } from './roughScore.js';
import { placesOf } from './trainScorer.js';

// As shares of a sprite's length.
const MOST_OVERHANG = 0.25;
const AS_GOOD = 0.02;
const SAME_PITCH = 0.015;
const MOST_FAULT = 0.5;

/** Those whose `cost` is within `slack` of the least. */
function cheapest(rivals, cost, slack = 0) {
  const least = Math.min(...rivals.map(cost));
  return rivals.filter((rival) => cost(rival) <= least + slack);
}

const missesPitch = ({ pitch, count }, truePitch) =>
  count > 1 && Math.abs(pitch / truePitch - 1) > SAME_PITCH;

/** The places of the rhythms that part the true sprites best, on one axis of a field. */
export function rightRhythms({ profile, rhythms }, way, { sprites, pitches, ordered }, scale) {
  if (!ordered) return [];
  const axis = AXES[way];
  const rows = sprites.map((row) => row.map((sprite) => scaled(sprite, 1 / scale)));
  const lines = way === 0 ? rows : [rows.map(around)];
  const parting = rhythms.flatMap((rhythm, place) => {
    const cuts = cutsOf(rhythm, profile);
    let [overhang, slide] = [0, 0];
    for (const line of lines) {
      const parts = line.map((box) => cuts.findLastIndex((cut) => cut <= middleOn(axis, box)));
      if (new Set(parts).size < parts.length) return [];
      line.forEach((box, at) => {
        const past = Math.max(
          cuts[parts[at]] - box[axis.start],
          box[axis.end] - cuts[parts[at] + 1],
        );
        overhang = Math.max(overhang, past / lengthOn(axis, box));
      });
      slide +=
        spreadOf(line.map((box, at) => middleOn(axis, box) / rhythm.pitch - parts[at])) /
        lines.length;
    }
    return overhang <= (pitches ? 0.1 : MOST_OVERHANG)
      ? [{ ...rhythm, place, overhang, slide }]
      : [];
  });
  const clean = cheapest(parting, ({ overhang }) => overhang, pitches ? AS_GOOD : 3 * AS_GOOD);
  const steady = pitches
    ? cheapest(clean, (rhythm) => missesPitch(rhythm, pitches[way] / scale))
    : cheapest(
        cheapest(clean, ({ count }) => count),
        ({ slide }) => slide,
        2 * AS_GOOD,
      );
  return cheapest(steady, ({ count }) => count).map(({ place }) => place);
}

const isExact = (grid, truth) =>
  divisionsOf(grid).every((division, way) => divisionKey(division) === divisionKey(truth[way]));

/** The places of the readings that a user would want. `framesOf(reading)` resolves to its frames. */
export async function rightReadings(readings, image, framesOf, scale) {
  const { truth, sprites, pitches, ordered } = image;
  if (truth === null) return placesOf(readings, ({ kind }) => kind === 'picture');
  const exact = placesOf(readings, ({ grid }) => truth && grid && isExact(grid, truth));
  if (exact.length > 0 || !sprites) return exact;

  const judged = [];
  for (const [place, reading] of readings.entries()) {
    if (reading.kind === 'picture') continue;
    const frames = await framesOf(reading);
    const right = isRight(frames, image);
    judged.push({
      ...reading,
      place,
      frames,
      right,
      fault: right ? -1 : 1 - heldShare(frames, image),
    });
  }
  const best = cheapest(
    judged.filter(({ fault }) => fault <= MOST_FAULT),
    ({ fault }) => fault,
    AS_GOOD,
  );
  const unsteadiness = ({ rhythms, frames, right, grid }) =>
    pitches
      ? Number(rhythms?.some((rhythm, way) => missesPitch(rhythm, pitches[way] / scale)) ?? true)
      : right && ordered
        ? Math.max(STEADY - AS_GOOD, slide(frames, image))
        : Number(Boolean(grid));
  return cheapest(best, unsteadiness, AS_GOOD).map(({ place }) => place);
}

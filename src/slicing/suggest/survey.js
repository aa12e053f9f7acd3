import { contrast, runningTotals, share, sum } from './numbers.js';
import { buildProfile } from './profile.js';
import { createLikeness, createRhythm, findDetails } from './repetition.js';

const ROUGH_PROBES = 128;
const FINE_PROBES = 512;

/** How far each position's edge stands above those beside it, from -1 to 1. */
function sharpnessOf({ edge, grain, length }, floor) {
  const near = (at) => (at > 0 && at < length ? edge[at] : 0);
  return edge.map((step, at) => {
    const before = Math.max(near(at - grain), near(at - 2 * grain));
    const after = Math.max(near(at + grain), near(at + 2 * grain));
    return contrast(step, (before + after) / 2, floor);
  });
}

/** For each position, where the next art starts and where the art before it ended. */
function artNeighbours({ ink, length }) {
  const nextArt = new Int32Array(length + 1).fill(length);
  const artEnd = new Int32Array(length + 1);
  for (let at = length - 1; at >= 0; at--) nextArt[at] = ink[at] > 0 ? at : nextArt[at + 1];
  for (let at = 1; at <= length; at++) artEnd[at] = ink[at - 1] > 0 ? at : artEnd[at - 1];
  return { nextArt, artEnd };
}

/** All that is known of one axis, arranged so that judging a cut or a cell takes a few look-ups. */
export async function surveyAxis(lines, backdrop, pace) {
  const profile = await buildProfile(lines, backdrop, pace);
  const { length, tones, ink, crossing, edge, seam, faint, varied } = profile;
  const { nextArt, artEnd } = artNeighbours(profile);
  const inked = ink.filter((count) => count > 0).length;
  const typical = (series) => share(sum(series), inked) + 1e-6;
  const usual = { ink: typical(ink), edge: typical(edge), seam: share(sum(seam), sum(crossing)) };
  await pace();
  const sharpness = sharpnessOf(profile, usual.edge / 4);
  await pace();

  // An extruded border repeats the line beside it, so it is no more in the way than a gap.
  const repeatsNeighbour = (at) => (at > 0 && edge[at] === 0) || edge[at + 1] === 0;
  const isPlain = (at) => ink[at] === 0 || (profile.grain === 1 && repeatsNeighbour(at));
  const totals = {
    ink: runningTotals(ink),
    edge: runningTotals(edge),
    moment: runningTotals(Array.from(ink, (count, at) => count * (at + 0.5))),
    clutter: runningTotals(varied.map((count, at) => (isPlain(at) ? 0 : count))),
    islands: runningTotals(ink.map((count, at) => count > 0 && crossing[at] === 0)),
  };
  await pace();
  const edgeRhythm = createRhythm(edge.subarray(nextArt[0], artEnd[length]));
  const details = await findDetails(tones, pace);

  return {
    ...profile,
    edgeRhythm,
    nextArt,
    artEnd,
    usual,
    sharpness,
    totals,
    softness: share(sum(faint.subarray(1)), sum(edge)),
    roughLikeness: createLikeness(tones, details, ROUGH_PROBES),
    likeness: createLikeness(tones, details, FINE_PROBES),
  };
}

// Each axis is judged alone to shortlist its divisions. The shortlists are then judged in pairs.
import { MAX_FRAMES } from '../../constants/limits.js';
import { AXES } from '../axes.js';
import { cellSignals, grainsOf } from './cellSignals.js';
import { cutSignals } from './cutSignals.js';
import { isWhole, possibleDivisions } from './divisions.js';
import { habitSignals, pairSignals } from './habitSignals.js';
import { remembered } from './numbers.js';
import { profileAxis } from './profile.js';
import { findRepetition } from './repetition.js';
import { createWeigher, logChances, rank, score, valuesOf } from './scorer.js';

const SHORTLIST = 9;
const LEADERS = 3;
// One axis may be plain enough to vouch for a division that the other, alone, would rule out.
const LOWEST_ODDS = -12;

/** For each axis of a sheet that holds art, its possible divisions with their signals. */
export async function findCandidates(sheet, map, pace) {
  const axes = [];
  for (const axis of AXES) {
    const profile = await profileAxis(sheet, map, axis, pace);
    const { pitches, signalsAt } = await findRepetition(profile, pace);
    const divisions = await possibleDivisions(profile, pitches, pace);
    const grains = grainsOf(profile, divisions);
    const candidates = [];
    for (const [index, division] of divisions.entries()) {
      const signals = [
        profile.signals,
        habitSignals(profile, division, grains[index]),
        cutSignals(profile, division),
        cellSignals(profile, division),
        signalsAt(division.count > 1 ? division.size + division.spacing : 0),
      ];
      candidates.push({ division, signals, values: valuesOf(signals) });
      await pace();
    }
    axes.push(candidates);
  }
  return axes;
}

const goTogether = (a, b) =>
  a.margin === b.margin &&
  (a.count === 1
    ? a.size === b.size || a.tail === b.tail
    : a.size === b.size && (a.spacing === b.spacing || (b.count === 1 && a.tail === b.tail)));

/** An axis's best divisions, the whole axis, and those that go with the other axis's leaders. */
function shortlist(ranked, otherRanked) {
  const leaders = otherRanked.slice(0, LEADERS);
  return ranked
    .filter(
      ({ division }, rank) =>
        rank < SHORTLIST ||
        isWhole(division) ||
        leaders.some((leader) => goTogether(division, leader.division)),
    )
    .map(({ division, values, odds }) => ({
      division,
      values: [...values, Math.max(odds, LOWEST_ODDS)],
    }));
}

/** The likely grids, as [across, down]. The whole sheet is among them, and stands for no grid. */
export async function pairAxes(axes, weights, pace) {
  const xs = await rank(axes[0], weights, pace);
  const ys = await rank(axes[1], weights, pace);
  const downs = shortlist(ys, xs);
  return shortlist(xs, ys)
    .flatMap((across) => downs.map((down) => [across, down]))
    .filter(([{ division: x }, { division: y }]) => {
      const cells = x.count * y.count;
      return cells === 1 ? isWhole(x) && isWhole(y) : cells <= MAX_FRAMES;
    });
}

/** The pairs that are grids as { divisions, chance }, best first. */
export async function rankPairs(pairs, weights, pace) {
  const [asOwn, asOther] = [weights.own, weights.other]
    .map(createWeigher)
    .map((weigh) => remembered(({ values }) => weigh(values)));
  const weighPair = createWeigher(weights.pair);
  const scores = [];
  for (const [x, y] of pairs) {
    const together = weighPair(Object.values(pairSignals(x.division, y.division)));
    scores.push(
      score(weights, asOwn(x), asOther(y), together) +
        score(weights, asOwn(y), asOther(x), together),
    );
    await pace();
  }
  return logChances(scores)
    .map((odds, index) => ({
      divisions: pairs[index].map(({ division }) => division),
      chance: Math.exp(odds),
    }))
    .filter(({ divisions }) => !divisions.every(isWhole))
    .sort((a, b) => b.chance - a.chance);
}

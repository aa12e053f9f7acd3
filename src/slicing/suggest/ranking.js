import { MAX_FRAMES } from '../../constants/limits.js';
import { isEdgeToEdge } from './layouts.js';
import { createScorer, logChances } from './scorer.js';
import { pairSignals } from './signals/pairs.js';

const SHORTLIST = 10;
const LEADERS = 3;

const isOnePicture = (layouts) => layouts.every(({ count }) => count === 1);

async function withOdds(candidates, weights, pace) {
  const score = createScorer(weights);
  const scores = [];
  for (const { signals } of candidates) {
    if (scores.push(score(signals)) % 16 === 0) await pace();
  }
  return logChances(scores)
    .map((odds, index) => ({ odds, ...candidates[index] }))
    .sort((a, b) => b.odds - a.odds);
}

/** An axis's best layouts, the whole axis, and those that match the other axis's leaders. */
function shortlist(ranked, otherRanked) {
  const leaders = otherRanked.slice(0, LEADERS).map(({ layout }) => layout);
  const matches = ({ margin, size, spacing, count, tail }, leader) =>
    margin === leader.margin &&
    (count === 1
      ? size === leader.size || tail === leader.tail
      : size === leader.size && spacing === leader.spacing);
  return ranked.filter(
    ({ layout }, rank) =>
      rank < SHORTLIST ||
      (layout.count === 1 && isEdgeToEdge(layout)) ||
      leaders.some((leader) => matches(layout, leader)),
  );
}

/** Scores each axis alone, and pairs the likely layouts into grids with signals of their own. */
export async function pairAxes(axes, axisWeights, pace) {
  const xs = await withOdds(axes[0], axisWeights, pace);
  const ys = await withOdds(axes[1], axisWeights, pace);
  const downs = shortlist(ys, xs);
  const pairs = [];
  for (const across of shortlist(xs, ys)) {
    for (const down of downs) {
      if (across.layout.count * down.layout.count > MAX_FRAMES) continue;
      pairs.push({ layouts: [across.layout, down.layout], signals: pairSignals(across, down) });
    }
    await pace();
  }
  return pairs;
}

/** The likely pairs of layouts with their chances, best first. One picture takes the rest. */
export async function rankPairs(axes, weights, pace) {
  const pairs = await withOdds(await pairAxes(axes, weights.axis, pace), weights.pair, pace);
  return pairs
    .filter(({ layouts }) => !isOnePicture(layouts))
    .map(({ layouts, odds }) => ({ layouts, chance: Math.exp(odds) }));
}

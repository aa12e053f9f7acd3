import { MAX_FRAMES } from '../../constants/limits.js';
import { isEdgeToEdge } from './layouts.js';
import { createScorer, logChances } from './scorer.js';
import { pairSignals } from './signals/pairs.js';

const SHORTLIST = 10;
const LEADERS = 3;
const SUGGESTIONS = 3;
// How sure "this is one picture" must be before nothing is suggested.
const ONE_PICTURE_CHANCE = 0.5;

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

/** The best grids as [x layout, y layout], or none if the sheet is likelier one picture. */
export async function rankGrids(axes, weights, pace) {
  const pairs = await withOdds(await pairAxes(axes, weights.axis, pace), weights.pair, pace);
  const onePictureChance = pairs
    .filter(({ layouts }) => isOnePicture(layouts))
    .reduce((chance, { odds }) => chance + Math.exp(odds), 0);
  if (onePictureChance > ONE_PICTURE_CHANCE) return [];

  const grids = pairs.map(({ layouts }) => layouts).filter((layouts) => !isOnePicture(layouts));
  // Pixels cannot tell a gap from a frame's own padding, so a likely grid without gaps gets a place.
  const gapless = grids.slice(0, SHORTLIST).find((layouts) => layouts.every(isEdgeToEdge));
  const order = new Set([...grids.slice(0, SUGGESTIONS - 1), gapless, ...grids]);
  return [...order].filter(Boolean).slice(0, SUGGESTIONS);
}

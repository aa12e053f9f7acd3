import { mapArt, oncePerSheet } from '../art/index.js';
import { sum } from '../art/statistics.js';
import { AXES } from '../axes.js';
import { resolveGrid } from '../grid.js';
import { findCandidates, pairAxes, rankPairs } from './ranking.js';
import { WEIGHTS } from './weights.js';

const RANKED = 30;
const SUGGESTIONS = 3;
// How likely some grid must be before any is suggested.
const WORTH_SUGGESTING = 0.4;
// How likely a further grid must be. Beside a sure suggestion, a near-copy only confuses.
const WORTH_ADDING = 0.001;
const WORTH_ADDING_A_COPY = 0.03;
const NEARLY = 0.15;

function toGrid(sheet, divisions) {
  const spec = { mode: 'size' };
  AXES.forEach((axis, index) => {
    const { margin, size, spacing, tail } = divisions[index];
    spec[axis.before] = margin;
    spec[axis.size] = size;
    spec[axis.spacing] = spacing;
    // A longer tail stays left over, where the Grid panel points out any art in it.
    spec[axis.after] = tail <= Math.max(margin, spacing) ? tail : margin;
  });
  return resolveGrid(sheet, spec);
}

async function rank(sheet, pace, options) {
  const map = await mapArt(sheet, options);
  if (sum(map.rows) === 0) return [];
  const pairs = await pairAxes(await findCandidates(sheet, map, pace), WEIGHTS.axis, pace);
  const ranked = await rankPairs(pairs, WEIGHTS.grid, pace);
  return ranked
    .slice(0, RANKED)
    .map(({ divisions, chance }) => ({ grid: toGrid(sheet, divisions), chance }));
}

/**
 * The exact grids that a sheet may have, as `{ grid, chance }`, best first. What the chances lack
 * of 1 is the chance that it has none. A sheet is ranked once, unless that fails or is cancelled.
 */
export const rankGrids = oncePerSheet(rank);

const isNearCopy = (grid, original) =>
  AXES.every(({ count }) => grid[count] === original[count]) ||
  AXES.every(({ size }) => Math.abs(grid[size] - original[size]) <= NEARLY * original[size]);

/** Up to three grids that the sheet's pixels suggest, best first. One picture gets none. */
export async function suggestGrids(sheet, options) {
  const ranked = await rankGrids(sheet, options);
  if (sum(ranked.map(({ chance }) => chance)) < WORTH_SUGGESTING) return [];
  const [first, ...others] = ranked;
  const rivals = others.filter(
    ({ grid, chance }) =>
      chance >= (isNearCopy(grid, first.grid) ? WORTH_ADDING_A_COPY : WORTH_ADDING),
  );
  return [first, ...rivals].slice(0, SUGGESTIONS).map(({ grid }) => grid);
}

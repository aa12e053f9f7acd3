import { createPacer } from '../../utils/pacer.js';
import { AXES } from '../axes.js';
import { resolveGrid } from '../grid.js';
import { findCandidates } from './candidates.js';
import { rankPairs } from './ranking.js';
import { WEIGHTS } from './weights.js';

const SLICE_MS = 10;
const RANKED = 30;
const SUGGESTIONS = 3;

const rankings = new WeakMap();

function toGrid(sheet, layouts) {
  const spec = { mode: 'size' };
  AXES.forEach((axis, index) => {
    const { margin, size, spacing, tail } = layouts[index];
    spec[axis.before] = margin;
    spec[axis.size] = size;
    spec[axis.spacing] = spacing;
    // A longer tail stays left over, where the Grid panel points out any art in it.
    spec[axis.after] = tail <= Math.max(margin, spacing) ? tail : margin;
  });
  return resolveGrid(sheet, spec);
}

/**
 * The exact grids that a sheet may have, as `{ grid, chance }`, best first. What the chances lack
 * of 1 is the chance that it has none. A sheet object is ranked only once.
 */
export async function rankGrids(sheet, { signal } = {}) {
  if (!rankings.has(sheet)) {
    const pace = createPacer(signal, SLICE_MS);
    const pairs = await rankPairs(await findCandidates(sheet, pace), WEIGHTS, pace);
    const toRanked = ({ layouts, chance }) => ({ grid: toGrid(sheet, layouts), chance });
    rankings.set(sheet, pairs.slice(0, RANKED).map(toRanked));
  }
  return rankings.get(sheet);
}

/** Up to three grids that the sheet's pixels suggest, best first. One picture gets none. */
export async function suggestGrids(sheet, options) {
  const ranked = await rankGrids(sheet, options);
  if (ranked.reduce((total, { chance }) => total + chance, 0) < 0.5) return [];
  return ranked.slice(0, SUGGESTIONS).map(({ grid }) => grid);
}

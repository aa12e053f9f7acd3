import { createPacer } from '../../utils/pacer.js';
import { AXES } from '../axes.js';
import { resolveGrid } from '../grid.js';
import { findCandidates } from './candidates.js';
import { rankGrids } from './ranking.js';
import { WEIGHTS } from './weights.js';

const SLICE_MS = 10;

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

/** Up to three grids that the sheet's pixels suggest, best first. One picture gets none. */
export async function suggestGrids(sheet, { signal } = {}) {
  const pace = createPacer(signal, SLICE_MS);
  const ranked = await rankGrids(await findCandidates(sheet, pace), WEIGHTS, pace);
  return ranked.map((layouts) => toGrid(sheet, layouts));
}

import { createPacer } from '../../utils/pacer.js';
import { mapArt } from '../art/index.js';
import { AXES } from '../axes.js';
import { cellCount, cutsSameCells, measureGrid, resolveGrid } from '../grid.js';
import { includedFrames } from '../layout.js';
import { rankGrids } from '../suggest/index.js';
import { framesDamage, gridDamage, groupAlike, sparesArtAlong } from './damage.js';
import { chooseFix } from './fixes.js';

/*
 * A verdict is { tone, finding, cutFrames, cuts, fix }. The findings of each tone are:
 *   good      whole                     no art is cut or left out
 *   neutral   single, regroups          likewise, but the frames are likely not the sprites
 *             touches, solid            art meets the edges, and the pixels cannot call that a cut
 *             outside                   fitted frames pass over some marks, such as captions
 *   warning   cuts                      in `cutFrames` frames
 *             leftover, gaps, margins   art is lost there
 */

const SLICE_MS = 10;
// Chances from the ranking of grids.
const PLAUSIBLE = 0.1;
const SURE = 0.9;

const spares = (map, grid) => AXES.every((axis) => sparesArtAlong(map, grid, axis));

const calm = (tone, finding, fix = null) => ({ tone, finding, cutFrames: 0, cuts: [], fix });

const warning = ({ cutFrames, lost, cuts }, fix = null) => ({
  tone: 'warning',
  finding: cutFrames > 0 ? 'cuts' : lost,
  cutFrames,
  cuts,
  fix,
});

/** The verdict on a valid spec. Its `fix` is another grid, which the art agrees with, or null. */
export async function reviewGrid(sheet, spec, { signal } = {}) {
  const map = await mapArt(sheet, { signal });
  const ranking = await rankGrids(sheet, { signal });
  const pace = createPacer(signal, SLICE_MS);
  const grid = resolveGrid(sheet, spec);
  const damage = await gridDamage(map, grid, pace);
  const fixIf = (agrees) => chooseFix(map, grid, ranking, agrees, pace);

  if (damage.cuts.length === 0) {
    if (cellCount(grid) === 1) return calm('neutral', 'single');
    const [best] = ranking;
    if (best?.chance >= SURE && spares(map, best.grid) && !groupAlike(map, grid, best.grid)) {
      return calm('neutral', 'regroups', await fixIf(({ chance }) => chance >= SURE));
    }
    return calm('good', 'whole');
  }

  const own = ranking.find((rival) => cutsSameCells(rival.grid, grid))?.chance ?? 0;
  if (own >= PLAUSIBLE) return calm('neutral', map.background ? 'touches' : 'solid');
  const fix = await fixIf(
    (rival) =>
      (rival.chance >= 0.5 && rival.share >= 0.8) ||
      (rival.share >= 0.3 && spares(map, rival.grid)),
  );
  if (map.background) return warning(damage, fix);
  return damage.lost ? warning({ ...damage, cutFrames: 0 }, fix) : calm('neutral', 'solid', fix);
}

/** The verdict on frames that were fitted to the art. */
export async function reviewLayout(sheet, layout, { signal } = {}) {
  const map = await mapArt(sheet, { signal });
  const damage = await framesDamage(map, includedFrames(layout), createPacer(signal, SLICE_MS));
  if (damage.cutFrames > 0) return warning(damage);
  return damage.lost ? calm('neutral', damage.lost) : calm('good', 'whole');
}

/** Another sheet's frame size and gaps on this sheet, or null where they do not suit it. */
export async function reuseGrid(sheet, other, options) {
  const spec = { ...other, mode: 'size' };
  const { problem, leftoverX, leftoverY } = measureGrid(sheet, spec);
  if (problem || leftoverX > spec.spacingX || leftoverY > spec.spacingY) return null;
  const { tone, finding, fix } = await reviewGrid(sheet, spec, options);
  return tone === 'warning' || finding === 'single' || fix ? null : resolveGrid(sheet, spec);
}

import { createPacer, SHORT_SLICE_MS } from '../../utils/pacer.js';
import { mapArt } from '../art/index.js';
import { sum } from '../art/statistics.js';
import { AXES } from '../axes.js';
import { cellCount, cutsSameCells, measureGrid, pitchOf, resolveGrid } from '../grid.js';
import { includedFrames } from '../layout.js';
import { rankGrids } from '../suggest/index.js';
import { framesDamage, gridDamage, groupAlike, sparesArt } from './damage.js';
import { chooseFix, SURE } from './fixes.js';

/*
 * A verdict is { tone, finding, cutFrames, cuts, fix }. The findings of each tone are:
 *   good      whole                     no art is cut or left out
 *   neutral   single, regroups          likewise, but the frames are likely not the sprites
 *             touches, solid            art meets the edges, and the pixels cannot call that a cut
 *             outside                   fitted frames pass over some marks, such as captions
 *   warning   cuts                      in `cutFrames` frames
 *             leftover, gaps, margins   art is lost there
 */

// A grid with this chance in the ranking may be the sheet's own.
const PLAUSIBLE = 0.1;
// Tiles and photos cover more of their sheet than this, and any line crosses them.
const FILLED = 0.8;

const isFilled = (map) => sum(map.rows) > FILLED * map.width * map.height;

const divides = (fine, coarse) =>
  AXES.every((axis) => pitchOf(coarse, axis) % pitchOf(fine, axis) === 0);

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
  const grid = resolveGrid(sheet, spec);
  const damage = await gridDamage(map, grid, createPacer(signal, SHORT_SLICE_MS));

  if (damage.cuts.length === 0) {
    if (cellCount(grid) === 1) return calm('neutral', 'single');
    const sure = ranking.find(({ chance }) => chance >= SURE);
    const regroups = sure && sparesArt(map, sure.grid) && !groupAlike(map, grid, sure.grid);
    return regroups
      ? calm('neutral', 'regroups', chooseFix(map, grid, ranking))
      : calm('good', 'whole');
  }

  const isPlausible = ranking.some(
    (rival) => rival.chance >= PLAUSIBLE && cutsSameCells(rival.grid, grid),
  );
  const fix = isPlausible ? null : chooseFix(map, grid, ranking);
  // Art across an edge is a cut only if some frames could have spared it.
  const canTell = fix
    ? sparesArt(map, fix) || !(isFilled(map) || divides(grid, fix))
    : !isPlausible && !isFilled(map);
  if (canTell) return warning(damage, fix);
  // The sheet's own grid leaves extruded edges and ruled lines in its gaps and margins.
  const loses = isPlausible ? damage.lost === 'leftover' : damage.lost;
  if (loses) return warning({ ...damage, cutFrames: 0, cuts: damage.losses }, fix);
  return calm('neutral', map.background ? 'touches' : 'solid', fix);
}

/** The verdict on frames that were fitted to the art. */
export async function reviewLayout(sheet, layout, { signal } = {}) {
  const map = await mapArt(sheet, { signal });
  const damage = await framesDamage(
    map,
    includedFrames(layout),
    createPacer(signal, SHORT_SLICE_MS),
  );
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

import { AXES } from '../axes.js';
import { cellCount, cutsSameCells, measureAxis, measureGrid, resolveGrid } from '../grid.js';
import { sparesArt, sparesArtAlong } from './damage.js';

/** A grid with this chance in the ranking is taken as the sheet's own. */
export const SURE = 0.9;
// A grid that crosses art, as a tile set's does, needs this chance to be a fix.
const LIKELY = 0.2;
// A grid made only from the typed numbers competes as a suggestion with this chance.
const MENDED_CHANCE = 0.01;

// How readily someone types an axis otherwise than they meant it.
const SLIP = 0.15;
const BLUNDER = 0.01;

const SMALL_GAPS = [0, 1, 2, 3, 4];

function resemblance(typed, meant, { count, size, spacing }) {
  const countOff = Math.abs(typed[count] - meant[count]);
  const sizeOff = Math.abs(typed[size] - meant[size]);
  const [off, near] = typed.mode === 'count' ? [countOff, 1] : [sizeOff, 2];
  if (off === 0) return 1;
  const isHalved = Math.abs(2 * typed[size] - meant[size]) <= 1;
  const isPitch = typed[size] === meant[size] + meant[spacing];
  return off <= near || isHalved || isPitch ? SLIP : BLUNDER;
}

/** A gap is often forgotten, but seldom made up. */
const keepsGaps = (typed, meant) =>
  AXES.flatMap(({ before, spacing }) => [before, spacing]).every(
    (gap) => typed[gap] === 0 || typed[gap] === meant[gap],
  );

/** The nearest numbers for one axis that use it up exactly and spare the art. */
function mendAxis(map, grid, axis) {
  const { count, size, spacing, before, after } = axis;
  const changes = [
    {},
    ...[1, -1].map((step) => ({ mode: 'count', [count]: grid[count] + step })),
    ...[1, -1, 2, -2, grid[size]].map((step) => ({ mode: 'size', [size]: grid[size] + step })),
    ...[...SMALL_GAPS, grid[before]].map((gap) => ({ [spacing]: gap, [after]: grid[before] })),
    ...SMALL_GAPS.map((gap) => ({ [before]: gap, [after]: gap })),
  ];
  for (const change of changes.filter(({ mode = grid.mode }) => mode === grid.mode)) {
    const measured = measureAxis(map, { ...grid, ...change }, axis);
    const mended = { ...change, [count]: measured.count, [size]: measured.size };
    if (measured.leftover === 0 && sparesArtAlong(map, { ...grid, ...mended }, axis)) return mended;
  }
  return null;
}

function mendedGrids(map, grid) {
  const changes = AXES.map((axis) => mendAxis(map, grid, axis));
  const mended = Object.assign({ ...grid }, ...changes);
  const usable = changes.every(Boolean) && cellCount(mended) > 1;
  return usable && !measureGrid(map, mended).problem ? [mended] : [];
}

/** The same cells in the mode that the user is typing in, where that mode can give them. */
function inMode(map, grid, mode) {
  const switched = resolveGrid(map, { ...grid, mode });
  return cutsSameCells(switched, grid) ? switched : grid;
}

function weigh(typed, { grid, chance }) {
  const [across, down] = AXES.map((axis) => resemblance(typed, grid, axis));
  const odds = chance * across * down * (keepsGaps(typed, grid) ? 1 : SLIP);
  return { grid, chance, odds, isNear: Math.min(across, down) >= SLIP };
}

function artAgrees(map, typed, { grid, chance, isNear }) {
  if (!sparesArt(map, grid)) return isNear && chance >= LIKELY;
  if (isNear) return chance >= MENDED_CHANCE;
  // Much smaller frames may be the separate parts of what the user knows as one sprite.
  return chance >= SURE && AXES.every(({ size }) => 2 * grid[size] > typed[size]);
}

/** The other grid that the user most likely meant, or null unless the art agrees with it. */
export function chooseFix(map, grid, ranking) {
  const mended = mendedGrids(map, grid).map((other) => ({ grid: other, chance: MENDED_CHANCE }));
  const rivals = [...ranking, ...mended].map((rival) => weigh(grid, rival));
  const [best] = rivals.sort((a, b) => b.odds - a.odds);
  const offered = best && !cutsSameCells(best.grid, grid) && artAgrees(map, grid, best);
  return offered ? inMode(map, best.grid, grid.mode) : null;
}

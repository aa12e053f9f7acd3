import { AXES } from '../axes.js';
import { cellCount, cutsSameCells, measureAxis, measureGrid, resolveGrid } from '../grid.js';
import { sparesArtAlong } from './damage.js';

// A grid made only from the typed numbers competes as a suggestion with this chance.
const MENDED_CHANCE = 0.01;
const SMALL_GAPS = [0, 1, 2, 3, 4];

/** How readily someone who meant one grid would type the other, from 0 to 1. */
function resemblance(typed, meant) {
  const [across, down] = AXES.map(({ count, size, spacing }) => {
    const countOff = Math.abs(typed[count] - meant[count]);
    const sizeOff = Math.abs(typed[size] - meant[size]);
    if ((typed.mode === 'count' ? countOff : sizeOff) === 0) return 1;
    const slipped =
      countOff <= 1 ||
      sizeOff <= 2 ||
      [meant[size] + meant[spacing], meant[size] >> 1, meant[size] * 2].includes(typed[size]);
    return slipped ? 0.4 : 0.04;
  });
  return across * down;
}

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

/** The grid that the user most likely meant, of those that `agrees` accepts, or null. */
export async function chooseFix(map, grid, ranking, agrees, pace) {
  const mended = mendedGrids(map, grid).map((other) => ({ grid: other, chance: MENDED_CHANCE }));
  const rivals = [...ranking, ...mended]
    .map((rival) => ({ ...rival, odds: rival.chance * resemblance(grid, rival.grid) }))
    .sort((a, b) => b.odds - a.odds);
  const total = rivals.reduce((sum, { odds }) => sum + odds, 0);
  await pace();
  const [best] = rivals;
  if (!best || cutsSameCells(best.grid, grid)) return null;
  return agrees({ ...best, share: best.odds / total }) ? inMode(map, best.grid, grid.mode) : null;
}

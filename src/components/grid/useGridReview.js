import { useCallback, useMemo } from 'react';
import {
  findRepair,
  leftoverRegions,
  measureGrid,
  nearMisses,
  plainLayout,
  resolveGrid,
} from '../../slicing/index.js';
import { useOpenProject } from '../../hooks/useKerf.js';
import { useResolved } from '../../hooks/useResolved.js';

function review(sheet, spec, suggestions) {
  const { problem, leftoverX, leftoverY } = measureGrid(sheet, spec);
  if (problem) return { problem };
  const grid = resolveGrid(sheet, spec);
  return {
    grid,
    layout: plainLayout(grid),
    leftoverX,
    leftoverY,
    fits: leftoverX + leftoverY === 0,
    nearMisses: nearMisses(sheet, grid),
    repair: findRepair(sheet, grid, suggestions),
  };
}

/** What there is to say about a draft grid: its `problem`, or its cells and how they fit. */
export function useGridReview(spec, suggestions) {
  const { sheet, art } = useOpenProject();
  const result = useMemo(
    () => spec && review(sheet, spec, suggestions),
    [sheet, spec, suggestions],
  );
  const grid = result?.grid;
  const cutsArt = useResolved(
    useCallback(() => grid && art.holdsArt(leftoverRegions(sheet, grid)), [sheet, art, grid]),
    // Otherwise the warning would blink at each step.
    { keepLast: true },
  );
  return result && { ...result, cutsArt };
}

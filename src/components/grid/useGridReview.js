import { useCallback, useMemo } from 'react';
import { useOpenProject } from '../../hooks/useKerf.js';
import { useResolved } from '../../hooks/useResolved.js';
import { cutsSameCells, measureGrid, plainLayout, resolveGrid } from '../../slicing/index.js';
import { fitToArt } from '../../slicing/sprites/index.js';
import { reviewGrid, reviewLayout } from '../../slicing/verdict/index.js';
import { recordError } from '../../utils/recordError.js';

const UNFITTED = { tone: 'neutral', finding: 'unfitted' };

function unchecked(error) {
  recordError(error, 'judging a grid');
  return { tone: 'neutral', finding: 'unchecked' };
}

function measure(sheet, spec) {
  const { problem, leftoverX, leftoverY } = measureGrid(sheet, spec);
  if (problem) return { problem, layout: null };
  return { layout: plainLayout(resolveGrid(sheet, spec)), leftoverX, leftoverY };
}

async function judge({ sheet, art }, spec, fitting, signal) {
  // The sheet is read under its own signal, so that a keystroke does not start that again.
  const { layout: suggested, sprites } = (await art.suggestedLayout()) ?? {};
  if (!fitting) return reviewGrid(sheet, spec, { signal });

  const grid = resolveGrid(sheet, spec);
  const fitted =
    sprites && cutsSameCells(grid, suggested.grid)
      ? suggested
      : await fitToArt(await art.map(), grid, { signal });
  if (!fitted) return UNFITTED;
  const layout = { ...plainLayout(fitted.grid), ...fitted };
  return { ...(await reviewLayout(sheet, layout, { signal })), layout, fitted: true };
}

/**
 * What there is to show of a draft: its `problem`, or its `layout` with the verdict. While the art
 * is `pending`, the last verdict stays, or the message would blink at each step.
 */
export function useGridReview(spec, fitting) {
  const { sheet, art } = useOpenProject();
  const measured = useMemo(() => spec && measure(sheet, spec), [sheet, spec]);
  const answer = useResolved(
    useCallback(
      async (signal) =>
        measured?.layout && {
          spec,
          fitting,
          verdict: await judge({ sheet, art }, spec, fitting, signal).catch(unchecked),
        },
      [sheet, art, spec, fitting, measured],
    ),
    { keepLast: true },
  );

  return useMemo(() => {
    if (!measured?.layout) return measured ?? null;
    const last = answer?.fitting === fitting ? answer : null;
    return { ...measured, ...last?.verdict, pending: last?.spec !== spec };
  }, [measured, answer, spec, fitting]);
}

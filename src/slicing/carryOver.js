import { cutsSameCells, measureGrid, resolveGrid, wholeSheetGrid } from './grid.js';
import { includedFrames } from './layout.js';
import { runIndexes, runsOf, runsSize } from './runs.js';

/** The grid with the same frame size, margins and spacing on another sheet, or null if none fits. */
function gridOn(sheet, grid) {
  const bySize = { ...grid, mode: 'size' };
  if (measureGrid(sheet, bySize).problem) return null;
  const resized = resolveGrid(sheet, bySize);
  const asEntered = resolveGrid(sheet, { ...resized, mode: grid.mode });
  return cutsSameCells(asEntered, resized) ? asEntered : resized;
}

/**
 * A layout moved to a sheet of another size, each choice staying at its row and column. `losses`:
 *   grid       whether the frames don't fit the sheet, which then is one frame
 *   frames     how many included frames have no cell left
 *   edited     how many of the other frames lose their own bounds, which leave the sheet
 *   shortened  the names of the animations that lose some frames
 *   removed    and of those that lose all
 */
export function carryOver(layout, oldSheet, sheet) {
  const isUncut = cutsSameCells(layout.grid, wholeSheetGrid(oldSheet));
  const grid = isUncut ? wholeSheetGrid(sheet) : gridOn(sheet, layout.grid);

  function moved(index) {
    const [row, col] = [Math.floor(index / layout.grid.cols), index % layout.grid.cols];
    return grid && row < grid.rows && col < grid.cols ? row * grid.cols + col : null;
  }
  const stays = (index) => moved(index) !== null;
  const movedRuns = (runs) => runsOf(runIndexes(runs).filter(stays).map(moved));

  const edits = Object.entries(layout.edited).filter(([index]) => stays(Number(index)));
  const fitting = edits.filter(
    ([, { right, bottom }]) => right <= sheet.width && bottom <= sheet.height,
  );
  const animations = layout.animations.map((old) => ({ ...old, frames: movedRuns(old.frames) }));
  const namesWhere = (test) =>
    animations
      .filter(({ frames }, place) =>
        test(runsSize(frames), runsSize(layout.animations[place].frames)),
      )
      .map(({ name }) => name);

  return {
    layout: {
      ...layout,
      grid: grid ?? wholeSheetGrid(sheet),
      excluded: movedRuns(layout.excluded),
      edited: Object.fromEntries(fitting.map(([index, bounds]) => [moved(Number(index)), bounds])),
      animations: animations.filter(({ frames }) => frames.length > 0),
    },
    losses: {
      grid: !grid,
      frames: includedFrames(layout).filter(({ index }) => !stays(index)).length,
      edited: edits.length - fitting.length,
      shortened: namesWhere((left, had) => left > 0 && left < had),
      removed: namesWhere((left) => left === 0),
    },
  };
}

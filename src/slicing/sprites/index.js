import { wholeOf } from '../../utils/bounds.js';
import { createPacer, SHORT_SLICE_MS } from '../../utils/pacer.js';
import { holdsArt, mapArt } from '../art/index.js';
import { includedFrames } from '../layout.js';
import { rankGrids } from '../suggest/index.js';
import { arrange, arrangeAs } from './arrange.js';
import { gridOrSprites, isBeyondDoubt } from './choice.js';
import { findSprites } from './find.js';
import { layoutFor } from './layout.js';
import { byRow, countsOf } from './rows.js';

/**
 * The suggestion card: a `layout`, with a summary of its `sprites` where it is more than a plain
 * grid. Null where the sheet is one picture.
 */
export async function suggestLayout(sheet, { signal } = {}) {
  const map = await mapArt(sheet, { signal });
  const ranked = await rankGrids(sheet, { signal });
  const pace = createPacer(signal, SHORT_SLICE_MS);
  const seen =
    !isBeyondDoubt(ranked) &&
    (await findSprites(map, wholeOf(map), (field) => arrange(field, ranked, pace), pace));

  const { grid, found } = gridOrSprites(ranked, seen, map);
  if (grid) return { layout: { grid, excluded: [], edited: {} } };
  const layout = found && (await layoutFor(map, found, countsOf(found.sprites), pace));
  if (!layout) return null;
  if (layout.excluded.length + Object.keys(layout.edited).length === 0) return { layout };
  return { layout, sprites: { count: found.sprites.length, rows: byRow(found.sprites).length } };
}

/** The frames left after the card's Apply and the offer to exclude empty cells. */
export async function suggestFrames(sheet, options) {
  const card = await suggestLayout(sheet, options);
  if (!card) return [];
  const map = await mapArt(sheet, options);
  return includedFrames(card.layout)
    .filter((frame) => holdsArt(map, frame))
    .map(({ left, top, right, bottom }) => ({ left, top, right, bottom }));
}

/** A layout with a resolved grid's rows and columns, fitted to the art inside its margins, or null. */
export async function fitToArt(map, grid, { signal } = {}) {
  const pace = createPacer(signal, SHORT_SLICE_MS);
  const counts = [grid.cols, grid.rows];
  const area = {
    left: grid.marginL,
    top: grid.marginT,
    right: map.width - grid.marginR,
    bottom: map.height - grid.marginB,
  };
  const found = await findSprites(map, area, (field) => arrangeAs(field, counts, pace), pace);
  return found && layoutFor(map, found, counts, pace);
}

import { artBounds, holdsArt, mapArt } from '../art/index.js';
import { measureGrid, resolveGrid } from '../grid.js';
import { includedFrames } from '../layout.js';
import { suggestGrids } from '../suggest/index.js';

/** The suggestion card: { layout, sprites? }, or null where the sheet is one picture. */
export async function suggestLayout(sheet, options) {
  const [grid] = await suggestGrids(sheet, options);
  return grid ? { layout: { grid, excluded: [], edited: {} } } : null;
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

/** A resolved grid's rows and columns, fitted to the art inside its margins. */
export async function fitToArt(map, grid) {
  const art = artBounds(map, {
    left: grid.marginL,
    top: grid.marginT,
    right: map.width - grid.marginR,
    bottom: map.height - grid.marginB,
  });
  if (!art || !map.background) return null;
  const spec = {
    ...grid,
    mode: 'count',
    marginL: art.left,
    marginT: art.top,
    marginR: map.width - art.right,
    marginB: map.height - art.bottom,
  };
  if (measureGrid(map, spec).problem) return null;
  return { grid: resolveGrid(map, spec), excluded: [], edited: {} };
}

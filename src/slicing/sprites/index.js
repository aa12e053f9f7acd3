import { wholeOf } from '../../utils/bounds.js';
import { createPacer, SHORT_SLICE_MS } from '../../utils/pacer.js';
import { holdsArt, mapArt, oncePerSheet } from '../art/index.js';
import { cellCount } from '../grid.js';
import { includedFrames } from '../layout.js';
import { rankGrids, suggestGrids } from '../suggest/index.js';
import { best } from '../suggest/numbers.js';
import { rank } from '../suggest/scorer.js';
import { withCentres } from './centres.js';
import { fieldOf, measureOnSheet } from './find.js';
import { layoutFor } from './layout.js';
import { heaviestFirst, massOf } from './pieces.js';
import { listReadings, readAxes } from './readings.js';
import { byRow, countsOf } from './rows.js';
import { WEIGHTS } from './weights.js';

const CERTAIN = 0.88;
const VERY_MANY = 512;
const NEARLY_ALL = 0.98;
// A weapon parted from its body spoils an animation, which is worse than two props in one frame.
const COST_OF_PARTING = 2.5;

/** So many cells do not repeat by chance, and finding each one's sprite would take seconds. */
export const isBeyondDoubt = ([first]) =>
  first?.chance >= CERTAIN && cellCount(first.grid) >= VERY_MANY;

/** Whether all the art but a spark or two is in one sprite. */
const isOneThing = ({ sprites }) => heaviestFirst(sprites)[0].mass >= NEARLY_ALL * massOf(sprites);

const plain = (grid) => ({ grid, excluded: [], edited: {} });

async function rankReadings(map, field, ranked, pace, counts) {
  const axes = await readAxes(field, ranked, pace, counts);
  const readings = await listReadings(map, field, ranked, axes, WEIGHTS.rhythm, pace);
  const worth = ({ kind, odds }) => (kind === 'sparing' ? odds - Math.log(COST_OF_PARTING) : odds);
  return best(await rank(readings, WEIGHTS.reading, pace), readings.length, worth);
}

/** The layout that a reading of a field gives in the sheet's own `area`, or null. */
export async function layoutOf(map, area, field, { grid, sprites, rhythms, counts }, pace) {
  if (grid) return plain(grid);
  const centred = await withCentres(field, sprites, rhythms, pace);
  const found = await measureOnSheet(map, area, field, centred, pace);
  return layoutFor(map, found, counts ?? countsOf(sprites), pace);
}

/**
 * The suggestion card: a `layout`, with a summary of its `sprites` where it is more than a plain
 * grid. Null where the sheet is one picture.
 */
export const suggestLayout = oncePerSheet(async (sheet, pace, options) => {
  const map = await mapArt(sheet, options);
  const ranked = await rankGrids(sheet, options);
  const field = !isBeyondDoubt(ranked) && (await fieldOf(map, wholeOf(map), pace));
  if (!field) {
    const [grid] = await suggestGrids(sheet, options);
    return grid ? { layout: plain(grid) } : null;
  }

  const [reading] = await rankReadings(map, field, ranked, pace);
  const layout = !isOneThing(reading) && (await layoutOf(map, wholeOf(map), field, reading, pace));
  if (!layout) return null;
  if (layout.excluded.length + Object.keys(layout.edited).length === 0) return { layout };
  const { sprites } = reading;
  return { layout, sprites: { count: sprites.length, rows: byRow(sprites).length } };
});

/** The frames of a layout that hold art. */
export const framesWithArt = (map, layout) =>
  includedFrames(layout)
    .filter((frame) => holdsArt(map, frame))
    .map(({ left, top, right, bottom }) => ({ left, top, right, bottom }));

/** The frames left after the card's Apply and the offer to exclude empty cells. */
export async function suggestFrames(sheet, options) {
  const card = await suggestLayout(sheet, options);
  return card ? framesWithArt(await mapArt(sheet, options), card.layout) : [];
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
  const field = await fieldOf(map, area, pace);
  if (!field) return null;
  const suits = ({ rhythms, sprites }) =>
    `${rhythms?.map(({ count }) => count) ?? countsOf(sprites)}` === `${counts}`;
  const reading = (await rankReadings(map, field, [], pace, counts)).find(suits);
  return layoutOf(map, area, field, { ...reading, counts }, pace);
}

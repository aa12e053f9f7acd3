// Whether a sheet is cut by its likeliest exact grid, or by the sprites found in it.
import { sum } from '../art/statistics.js';
import { AXES } from '../axes.js';
import { cellBounds, cellCount } from '../grid.js';
import { around, contains, grown, middleOn, sharedArea } from './boxes.js';
import { LARGEST_DRAWN_FRAME } from './centres.js';
import { slideAt, STEADY } from './layout.js';
import { heaviestFirst } from './pieces.js';

// Chances of a grid.
const PLAUSIBLE = 0.4;
const LIKELY = 0.6;
const SURE = 0.9;
const CERTAIN = 0.98;
// Scores of an arrangement.
const STRIKING = 0;
const TIDY = -5;
const HOPELESS = -8;

const FEWEST_TOUCHING = 4;
const MANY = 6;
const VERY_MANY = 512;
const SMALLEST_SECOND = 0.1;
const EXTRUSION = 2;

const chanceOfAny = (ranked) => sum(ranked.map(({ chance }) => chance));

/** So many cells do not repeat by chance, and finding each one's sprite would take seconds. */
export const isBeyondDoubt = ([best]) =>
  best?.chance >= CERTAIN && cellCount(best.grid) >= VERY_MANY;

/** Whether the sprites are a sheet of them, and not one picture in several pieces. */
export function areSeveral(found, ranked) {
  if (!found || found.sprites.length < 2) return false;
  if (chanceOfAny(ranked) >= PLAUSIBLE) return true;
  const { sprites, apart, score } = found;
  const [first, second] = heaviestFirst(sprites);
  if (second.mass < SMALLEST_SECOND * first.mass) return false;
  if (apart === 1) return sprites.length >= FEWEST_TOUCHING && score > TIDY;
  return apart >= MANY || score > HOPELESS;
}

/** Each sprite with the `col`, `row` and bounds of the grid's `cell` that its middle falls in. */
const placedIn = (grid, sprites) =>
  sprites.map((sprite) => {
    const [col, row] = AXES.map((axis) => {
      const place =
        (middleOn(axis, sprite) - grid[axis.before]) / (grid[axis.size] + grid[axis.spacing]);
      return Math.max(0, Math.min(grid[axis.count] - 1, Math.floor(place)));
    });
    return { ...sprite, col, row, cell: cellBounds(grid, row * grid.cols + col) };
  });

/** Whether a grid takes in a title that lies beyond all the sprites. */
function coversTitle(grid, { sprites, obstacles }) {
  const cells = around([cellBounds(grid, 0), cellBounds(grid, cellCount(grid) - 1)]);
  const art = around(sprites);
  return obstacles.some(
    (box) => box.isCaption && sharedArea(box, art) === 0 && sharedArea(box, cells) > 0,
  );
}

/** The tidier the sprites, and the worse a grid treats them, the surer that grid must be. */
function chanceNeeded(grid, found, isNoisy) {
  const { sprites, apart, score } = found;
  if (score > HOPELESS && coversTitle(grid, found)) return Infinity;

  const placed = placedIn(grid, sprites);
  const heldShare = (slack) =>
    placed.filter((sprite) => contains(grown(sprite.cell, slack), sprite)).length / placed.length;
  const cellsUsed = new Set(placed.map(({ col, row }) => row * grid.cols + col)).size;
  const partsAll = cellsUsed === sprites.length;
  const holdsAll = heldShare(0) === 1;
  const isSteady = slideAt(placed, grid.frameW + grid.spacingX) <= STEADY * grid.frameW;
  if (partsAll && holdsAll && isSteady) return 0;

  // Large frames that nearly keep to a grid are what image generators make.
  const isLarge = Math.max(grid.frameW, grid.frameH) > LARGEST_DRAWN_FRAME;
  const cutsNeedlessly = apart >= sprites.length && heldShare(EXTRUSION) < 1;
  if (isLarge && ((isNoisy && score > HOPELESS) || (cutsNeedlessly && !isSteady && score > TIDY)))
    return Infinity;
  if (isLarge && cutsNeedlessly && score > TIDY) return CERTAIN;
  if (2 * cellsUsed <= sprites.length) return score > STRIKING ? Infinity : SURE;

  // The objects of a tile set span several cells each.
  const areTiled = !isNoisy && heldShare(Math.min(grid.frameW, grid.frameH) / 2) < 0.5;
  if (score < TIDY || areTiled || (partsAll && isSteady)) return LIKELY;
  if (partsAll && holdsAll) return isLarge ? SURE : PLAUSIBLE;
  return CERTAIN;
}

/** The exact grid that a sheet has, or null. `found` are its sprites, if it has several. */
export function exactGrid(ranked, found, { background }) {
  if (chanceOfAny(ranked) < PLAUSIBLE) return null;
  const [{ grid, chance }] = ranked;
  return !found ||
    chance >= chanceNeeded(grid, found, ['noisy', 'checker'].includes(background.kind))
    ? grid
    : null;
}

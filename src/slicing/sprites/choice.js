// Whether a sheet is cut by its likeliest exact grid, or by the sprites found in it.
import { sum } from '../art/statistics.js';
import { AXES } from '../axes.js';
import { cellBounds, cellCount } from '../grid.js';
import { sparesArt } from '../verdict/damage.js';
import { around, contains, grown, middleOn, sharedArea } from '../../utils/bounds.js';
import { slideAt, STEADY } from './layout.js';
import { areAlike, heaviestFirst, massOf, sizeOf, typicalPiece } from './pieces.js';

// Chances of a grid.
const PLAUSIBLE = 0.4;
const SURE = 0.75;
const CERTAIN = 0.88;
// Scores of an arrangement.
const STRIKING = 0;
const CLEAR = -3.5;
const TIDY = -5;
const HOPELESS = -8;

const LARGEST_DRAWN_SPRITE = 80;
const FEWEST_TOUCHING = 4;
const MANY = 6;
const VERY_MANY = 512;
const SMALLEST_SECOND = 0.1;
const NEARLY_ALL = 0.98;

const chanceOfAny = (ranked) => sum(ranked.map(({ chance }) => chance));

/** So many cells do not repeat by chance, and finding each one's sprite would take seconds. */
export const isBeyondDoubt = ([best]) =>
  best?.chance >= CERTAIN && cellCount(best.grid) >= VERY_MANY;

/** Whether the sprites are a sheet of them, and not one picture in several pieces. */
function areSeveral(found, ranked) {
  if (found.sprites.length < 2) return false;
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

const fillsSheet = (grid, map) =>
  AXES.every(({ count, size, extent }) => grid[count] * grid[size] === map[extent]);

/** Whether a packer would choose these numbers: no gaps, extruded edges, or a round size. */
const looksPacked = (grid, map) =>
  fillsSheet(grid, map) ||
  AXES.some(({ before, spacing }) => grid[before] > 0 && grid[spacing] === 2 * grid[before]) ||
  AXES.every(({ size }) => grid[size] % 8 === 0);

/** The tidier the sprites, and the worse a grid treats them, the surer that grid must be. */
function chanceNeeded(grid, found, map) {
  const { sprites, apart, score } = found;
  if (score > HOPELESS && coversTitle(grid, found)) return Infinity;

  const placed = placedIn(grid, sprites);
  const heldShare = (slack) =>
    placed.filter((sprite) => contains(grown(sprite.cell, slack), sprite)).length / placed.length;
  const cellsUsed = new Set(placed.map(({ col, row }) => row * grid.cols + col)).size;
  const partsAll = cellsUsed === sprites.length;
  const isSteady = slideAt(placed, grid.frameW + grid.spacingX) <= STEADY * grid.frameW;
  if (partsAll && isSteady && heldShare(0) === 1) return 0;

  // Large sprites that nearly keep to a grid are what image generators make.
  const isLarge = sizeOf(typicalPiece(sprites)) > LARGEST_DRAWN_SPRITE;
  const isNoisy = ['noisy', 'checker'].includes(map.background.kind);
  const mostTouch = 2 * apart <= sprites.length;
  if (isLarge && isNoisy && !mostTouch && score > HOPELESS) return Infinity;
  if (!partsAll && apart === sprites.length && areAlike(sprites)) return Infinity;
  if (3 * cellsUsed <= sprites.length && score > CLEAR) return Infinity;
  if (2 * cellsUsed <= sprites.length) return score > STRIKING ? Infinity : SURE;

  const spares = sparesArt(map, grid);
  // Odd numbers that clip a sprite only come near the grid of a trimmed or resized sheet.
  const clips = !spares && heldShare(0) < 1 && !looksPacked(grid, map);
  if (clips && score > CLEAR && !mostTouch) return Infinity;

  // The objects of a tile set span several cells each.
  const areTiled = heldShare(Math.min(grid.frameW, grid.frameH) / 2) < 0.5;
  if (score < TIDY || (areTiled && score < STRIKING)) return PLAUSIBLE;
  if (spares && partsAll) return isLarge ? CERTAIN : SURE;
  const extrusion = Math.max(2, grid.spacingX, grid.spacingY);
  if (isLarge && !spares && apart >= sprites.length && heldShare(extrusion) < 1) {
    return isSteady ? CERTAIN : Infinity;
  }
  if (partsAll && isSteady) return PLAUSIBLE;
  return mostTouch ? SURE : CERTAIN;
}

/** Whether a grid leaves all the art but a spark or two in one cell. */
function partsNothing(grid, { sprites }) {
  const [main] = placedIn(grid, heaviestFirst(sprites).slice(0, 1));
  return main.mass >= NEARLY_ALL * massOf(sprites) && contains(main.cell, main);
}

/** What to cut a sheet by: its exact `grid`, or the sprites `found` in it. Neither for one picture. */
export function gridOrSprites(ranked, found, map) {
  const grid = chanceOfAny(ranked) >= PLAUSIBLE ? ranked[0].grid : null;
  if (!found) return { grid };
  if (grid && partsNothing(grid, found)) return {};
  if (!areSeveral(found, ranked)) return { grid };
  if (!grid) return { found };
  // Where frames fill the sheet, a near-copy with a margin is no doubt that there is a grid.
  const isNearCopy = (other) => other.grid.cols === grid.cols && other.grid.rows === grid.rows;
  const backing =
    fillsSheet(grid, map) && sparesArt(map, grid) ? ranked.filter(isNearCopy) : [ranked[0]];
  return chanceOfAny(backing) >= chanceNeeded(grid, found, map) ? { grid } : { found };
}

// Whether a sheet is cut by its likeliest exact grid, or by the sprites found in it.
import { sum } from '../art/statistics.js';
import { AXES } from '../axes.js';
import { cellBounds, cellCount } from '../grid.js';
import { around, contains, grown, middleOn, sharedArea } from './boxes.js';
import { slideAt, STEADY } from './layout.js';
import { heaviestFirst } from './pieces.js';

// Chances of a grid.
const PLAUSIBLE = 0.4;
const SURE = 0.9;
const CERTAIN = 0.98;
// Scores of an arrangement.
const TIDY = -5;
const HOPELESS = -8;

const MANY = 8;
const SMALLEST_SECOND = 0.1;
const LARGEST_DRAWN_FRAME = 128;
const EXTRUSION = 2;

const chanceOfAny = (ranked) => sum(ranked.map(({ chance }) => chance));

/** Whether the sprites are a sheet of them, and not one picture in several pieces. */
export function areSeveral(found, ranked) {
  if (!(found?.sprites.length > 1)) return false;
  const [first, second] = heaviestFirst(found.sprites);
  const standOut = found.apart >= MANY || (found.apart > 1 && found.score > HOPELESS);
  return (
    (standOut && second.mass >= SMALLEST_SECOND * first.mass) || chanceOfAny(ranked) >= PLAUSIBLE
  );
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

/**
 * The exact grid that a sheet has, or null. The tidier the sprites `found` in it, and the worse
 * the grid treats them, the surer it must be.
 */
export function exactGrid(ranked, found, { background }) {
  if (chanceOfAny(ranked) < PLAUSIBLE) return null;
  const [{ grid, chance }] = ranked;
  if (!found) return grid;
  if (found.score > HOPELESS && coversTitle(grid, found)) return null;

  const placed = placedIn(grid, found.sprites);
  const share = (test) => placed.filter(test).length / placed.length;
  const heldWithin = (slack) => share((sprite) => contains(grown(sprite.cell, slack), sprite));
  const parts = new Set(placed.map(({ col, row }) => row * grid.cols + col)).size / placed.length;
  const isSteady = slideAt(placed, grid.frameW + grid.spacingX) <= STEADY * grid.frameW;
  // The objects of a tile set span several cells each.
  const areTiled = heldWithin(Math.min(grid.frameW, grid.frameH) / 2) < 0.5;
  const isLarge = Math.max(grid.frameW, grid.frameH) > LARGEST_DRAWN_FRAME;
  const isNoisy = background.tolerance > 0;

  function chanceNeeded() {
    if (parts === 1 && isSteady && heldWithin(0) === 1) return 0;
    // Large frames that nearly keep to a grid are what image generators make.
    if (
      isLarge &&
      found.score > HOPELESS &&
      (isNoisy || (found.apart >= placed.length && !isSteady && heldWithin(EXTRUSION) < 1))
    )
      return Infinity;
    if (found.score < TIDY || (areTiled && !isNoisy)) return 0.6;
    if (parts === 1 && heldWithin(0) === 1) return isLarge ? SURE : PLAUSIBLE;
    return parts === 1 && isSteady ? 0.6 : heldWithin(0) === 1 ? SURE : CERTAIN;
  }
  return chance >= chanceNeeded() ? grid : null;
}

import { createRandom } from '../../scripts/grids/random.js';
import { paintSheet } from '../browser/support/sheets.js';

export const FIGURE = 48;

export const GROUNDS = {
  magenta: () => [255, 0, 255],
  green: () => [0, 255, 0],
  white: () => [255, 255, 255],
  checkerboard: (x, y) => Array(3).fill(((x >> 3) + (y >> 3)) & 1 ? 204 : 255),
  // As an image generator paints one: uneven squares that change places half way down.
  'drifting checkerboard': (x, y) =>
    Array(3).fill((Math.floor(x / 9.4) + Math.floor(y / 9.4) + (y > 56)) & 1 ? 204 : 255),
};

const box = (left, top, right, bottom) => (x, y) =>
  x >= left && x < right && y >= top && y < bottom;

// The first part that holds a point is the one seen there.
const PARTS = [
  { name: 'hole', holds: box(31, 24, 35, 36) },
  { name: 'eye', color: [255, 255, 255], holds: box(18, 10, 21, 13) },
  { name: 'eye', color: [255, 255, 255], holds: box(24, 10, 27, 13) },
  { name: 'armour', color: [204, 204, 204], holds: box(17, 24, 27, 37) },
  { name: 'head', color: [224, 160, 110], holds: (x, y) => Math.hypot(x - 22.5, y - 12) < 9.5 },
  { name: 'body', color: [40, 90, 150], holds: box(13, 20, 39, 41) },
];
const OUTSIDE = { name: 'outside' };
const OUTLINE = { name: 'outline', color: [24, 20, 28] };

/** The part of a knight with a hand on his hip that lies at a point. Knights stand in a row. */
export function partAt(across, y, { outlined }) {
  const x = across % FIGURE;
  const find = (u, v) => PARTS.find(({ holds }) => holds(u, v)) ?? OUTSIDE;
  const isOnRim = [-1, 1].some((by) => !find(x + by, y).color || !find(x, y + by).color);
  return outlined && find(x, y).color && isOnRim ? OUTLINE : find(x, y);
}

/** `colorAt(x, y)` for art that is `{ color, alpha }` at each pixel, laid on a noisy ground. */
export function laidOn(ground, artAt, noise = 3) {
  const random = createRandom(1);
  return (x, y) => {
    const { color, alpha = 1 } = artAt(x, y);
    const flat = ground(x, y).map((under, at) =>
      color ? under + (color[at] - under) * alpha : under,
    );
    return Uint8ClampedArray.of(...flat.map((value) => value + random.between(-noise, noise)), 255);
  };
}

/** A PNG file of two rows of three knights on a noisy ground. */
export function knightsOn(ground) {
  const artAt = (x, y) => partAt(x, y % FIGURE, { outlined: true });
  return paintSheet('knights.png', 3 * FIGURE, 2 * FIGURE, laidOn(GROUNDS[ground], artAt));
}

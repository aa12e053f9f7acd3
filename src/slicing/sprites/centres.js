// A sprite's `centre` is the point [x, y] that must lie at the same place in every frame.
import { clamp } from '../../utils/clamp.js';
import { artProfile } from '../art/questions.js';
import { sum } from '../art/statistics.js';
import { around, heightOf } from '../../utils/bounds.js';
import { byRow } from './rows.js';

/** Larger frames than this, on a sheet with no exact grid, are likely an image generator's. */
const LARGEST_DRAWN_FRAME = 128;
// As shares of a sprite's thickest column, and of its body's width.
const THIN = 0.08;
const LARGEST_LEAN = 0.05;

/**
 * The middle of a sprite's thick columns, so that a sword or a tail does not count. It stays near
 * the centre of their weight, or a flash at the sword's tip would draw it away.
 */
function bodyCentre({ left }, columns) {
  const thin = THIN * Math.max(...columns);
  let [first, last, weights, moment] = [-1, 0, 0, 0];
  for (let x = 0; x < columns.length; x++) {
    if (columns[x] < thin) continue;
    if (first < 0) first = x;
    last = x + 1;
    const weight = 1 + columns[x] - thin;
    weights += weight;
    moment += weight * (x + 0.5);
  }
  const lean = LARGEST_LEAN * (last - first);
  return (
    left + Math.round(clamp((first + last) / 2, moment / weights - lean, moment / weights + lean))
  );
}

/** How well each sprite covers the next one in its row, when their centres are laid together. */
function agreement(sprites, inks) {
  return sum(
    sprites.slice(1).map((next, at) => {
      if (next.row !== sprites[at].row) return 0;
      const [a, b] = [inks[at], inks[at + 1]];
      const shift = sprites[at].left - sprites[at].centre[0] - (next.left - next.centre[0]);
      let shared = 0;
      for (let x = Math.max(0, -shift); x < a.length && x + shift < b.length; x++) {
        shared += a[x] < b[x + shift] ? a[x] : b[x + shift];
      }
      return shared / Math.max(sprites[at].mass, next.mass);
    }),
  );
}

/**
 * Centres each sprite on its body, at its own height above its row's floor. But cells that line the
 * sprites up as well as that are the artist's own, so then the centres are the cells'.
 */
export async function withCentres({ map, area }, sprites, rhythms, pace) {
  const rows = byRow(sprites);
  const tallest = Math.max(...rows.map((row) => heightOf(around(row))));
  const inks = [];
  const onBodies = [];
  for (const row of rows) {
    const y = around(row).bottom - (tallest >> 1);
    for (const sprite of row) {
      const { columns } = artProfile(map, sprite);
      inks.push(columns);
      onBodies.push({ ...sprite, centre: [bodyCentre(sprite, columns), y] });
    }
    await pace();
  }
  if (!rhythms || rhythms[0].pitch > LARGEST_DRAWN_FRAME) return onBodies;

  const middle = ({ origin, pitch }, place) => Math.round(origin + place * pitch) + (pitch >> 1);
  const onCells = sprites.map((sprite) => ({
    ...sprite,
    centre: [area.left + middle(rhythms[0], sprite.col), area.top + middle(rhythms[1], sprite.row)],
  }));
  const onePixel = 1 / rhythms[0].pitch;
  return agreement(onCells, inks) >= (1 - onePixel) * agreement(onBodies, inks)
    ? onCells
    : onBodies;
}

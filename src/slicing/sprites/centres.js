// A sprite's `centre` is the point [x, y] that must lie at the same place in every frame.
import { artProfile } from '../art/questions.js';
import { sum } from '../art/statistics.js';
import { AXES } from '../axes.js';
import { around, heightOf } from './boxes.js';
import { byRow } from './frames.js';

/** Larger frames than this, on a sheet with no exact grid, are likely an image generator's. */
export const LARGEST_DRAWN_FRAME = 128;

/** Thick columns count for more than their pixels, so that a sword or a tail counts for little. */
function bodyCentre({ left }, columns) {
  let weights = 0;
  let moment = 0;
  for (let x = 0; x < columns.length; x++) {
    const weight = columns[x] ** 1.5;
    weights += weight;
    moment += weight * (x + 0.5);
  }
  return left + Math.round(weights > 0 ? moment / weights : columns.length / 2);
}

/** How well each sprite covers the next one in its row, when their `xs` are laid together. */
function agreement(sprites, inks, xs) {
  return sum(
    sprites.slice(1).map((next, at) => {
      if (next.row !== sprites[at].row) return 0;
      const [a, b] = [inks[at], inks[at + 1]];
      const shift = sprites[at].left - xs[at] - (next.left - xs[at + 1]);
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
export function withCentres({ map, area }, sprites, rhythms) {
  const inks = sprites.map((sprite) => artProfile(map, sprite).columns);
  const rows = byRow(sprites);
  const tallest = Math.max(...rows.map((row) => heightOf(around(row))));
  const floors = rows.flatMap((row) => Array(row.length).fill(around(row).bottom));
  let centres = sprites.map((sprite, at) => [
    bodyCentre(sprite, inks[at]),
    floors[at] - (tallest >> 1),
  ]);

  if (rhythms && rhythms[0].pitch <= LARGEST_DRAWN_FRAME) {
    const ofCells = sprites.map(({ col, row }) =>
      rhythms.map(
        ({ origin, pitch }, way) =>
          area[AXES[way].start] + Math.round(origin + [col, row][way] * pitch) + (pitch >> 1),
      ),
    );
    const [byCells, byBodies] = [ofCells, centres].map((some) =>
      agreement(
        sprites,
        inks,
        some.map(([x]) => x),
      ),
    );
    const onePixel = 1 / rhythms[0].pitch;
    if (byCells >= (1 - onePixel) * byBodies) centres = ofCells;
  }
  return sprites.map((sprite, at) => ({ ...sprite, centre: centres[at] }));
}

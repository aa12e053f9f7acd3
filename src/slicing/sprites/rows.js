import { median } from '../art/statistics.js';
import { X_AXIS, Y_AXIS } from '../axes.js';
import { heightOf, middleOn, overlapOn } from '../../utils/bounds.js';

const RECENT = 15;

const along = (axis) => (a, b) => middleOn(axis, a) - middleOn(axis, b);

/** Sprites in reading order, as rows. */
export function intoRows(sprites) {
  const rows = [];
  for (const sprite of [...sprites].sort(along(Y_AXIS))) {
    const row = rows[rows.length - 1] ?? [];
    const [top, bottom] = ['top', 'bottom'].map((edge) =>
      median(row.slice(-RECENT).map((member) => member[edge])),
    );
    const shared = overlapOn(Y_AXIS, sprite, { top, bottom });
    if (2 * shared >= Math.min(heightOf(sprite), bottom - top)) row.push(sprite);
    else rows.push([sprite]);
  }
  return rows.map((row) => row.sort(along(X_AXIS)));
}

/** The sprites of rows, each with its `row` and `col`. */
export const numbered = (rows) =>
  rows.flatMap((sprites, row) => sprites.map((sprite, col) => ({ ...sprite, row, col })));

export function byRow(sprites) {
  const rows = [];
  for (const sprite of sprites) (rows[sprite.row] ??= []).push(sprite);
  return rows.filter(Boolean);
}

/** The columns and rows that numbered sprites need. */
export const countsOf = (sprites) =>
  ['col', 'row'].map((place) => 1 + Math.max(...sprites.map((sprite) => sprite[place])));

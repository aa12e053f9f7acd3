import { readFileSync } from 'node:fs';
import { AXES } from '../../src/slicing/axes.js';
import { gridCells, resolveGrid } from '../../src/slicing/grid.js';
import { isCollected, readPicture, storedFile } from './store.js';

const GRID_COLUMNS = AXES.flatMap((axis) => [axis.size, axis.before, axis.after, axis.spacing]);

/** The sets that the weights are fitted to. They share no repository with the others. */
export const FITTED_SETS = ['reference', 'training', 'rough training'];

export const divisionsOf = (grid) =>
  AXES.map((axis) => ({
    margin: grid[axis.before],
    size: grid[axis.size],
    spacing: grid[axis.spacing],
    count: grid[axis.count],
  }));

/** Each row of sheets.tsv, with the grid that its project declares as `spec`. A picture has none. */
export function listSheets() {
  const [headings, ...rows] = readFileSync(new URL('sheets.tsv', import.meta.url), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));
  return rows.map((values) => {
    const row = Object.fromEntries(headings.map((heading, at) => [heading, values[at]]));
    const { set, repo, path, blob, kind } = row;
    const numbers = Object.fromEntries(GRID_COLUMNS.map((field) => [field, Number(row[field])]));
    const spec = kind === 'picture' ? null : { mode: 'size', ...numbers };
    return { name: `${repo}/${path}`, set, repo, blob, kind, visible: row.visible !== 'no', spec };
  });
}

/** A listed sheet with its `picture`, its true `grid` and that grid's `cells`. */
export function openSheet(entry) {
  const picture = readPicture(storedFile(entry.blob));
  const grid = entry.spec && resolveGrid(picture, entry.spec);
  return { ...entry, picture, grid, cells: grid ? gridCells(picture, grid) : [] };
}

export const listCollected = (sets) =>
  listSheets().filter((entry) => sets.includes(entry.set) && isCollected(entry));

/** The collected sheets of some sets, decoded. */
export const readSheets = (sets = ['reference', 'declared']) => listCollected(sets).map(openSheet);

const toBounds = ([left, top, right, bottom]) => ({ left, top, right, bottom });

/** Each line of rough.jsonl: a sheet with no exact grid, and its truth as roughScore.js reads it. */
export const listRough = () =>
  readFileSync(new URL('rough.jsonl', import.meta.url), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((entry) => ({
      ...entry,
      sprites: entry.sprites.map((row) => row.map(toBounds)),
      other: entry.other.map(toBounds),
    }));

export const openRough = (entry) => ({ ...entry, picture: readPicture(storedFile(entry.blob)) });

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { AXES } from '../../src/slicing/axes.js';
import { gridCells } from '../../src/slicing/grid.js';
import { fromBytes } from './picture.js';
import { decode } from './skia.js';

export function readPicture(file) {
  const bytes = readFileSync(file);
  if (!file.endsWith('.png')) return decode(bytes);
  const { width, height, data } = PNG.sync.read(bytes);
  return fromBytes(width, height, data);
}

export const layoutsOf = (grid) =>
  AXES.map((axis) => ({
    margin: grid[axis.before],
    size: grid[axis.size],
    spacing: grid[axis.spacing],
    count: grid[axis.count],
  }));

/** The sheets that a folder's sheets.json lists, each with the grid that its project declares. */
export function readSheets(folder) {
  const entries = JSON.parse(readFileSync(path.join(folder, 'sheets.json'), 'utf8'));
  return entries.map((entry) => ({
    name: entry.file,
    kind: entry.kind,
    project: entry.source.repo,
    emptyCells: entry.emptyCells,
    picture: readPicture(path.join(folder, entry.file)),
    cells: gridCells(entry, { ...entry, mode: 'size' }),
    truth: layoutsOf(entry),
  }));
}

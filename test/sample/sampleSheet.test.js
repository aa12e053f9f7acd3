import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { gridCells, measureGrid } from '../../src/slicing/index.js';
import { bySize } from '../support/grids.js';

const GRID = bySize(32, 32, { margins: [2, 2, 2, 2], spacing: [2, 2] });

const sheet = PNG.sync.read(readFileSync('assets/fox.png'));

function readPixels(x, y, width, height) {
  const part = new PNG({ width, height });
  PNG.bitblt(sheet, part, x, y, width, height);
  return part.data;
}

const frames = gridCells(sheet, GRID).map(({ left, top }) => readPixels(left, top, 32, 32));
const visibleAlphas = (pixels) => pixels.filter((value, at) => at % 4 === 3 && value > 0);

test('the sample is three rows of six 32×32 cells, with a margin and spacing of 2', () => {
  expect(measureGrid(sheet, GRID)).toMatchObject({ rows: 3, cols: 6, leftoverX: 0, leftoverY: 0 });
});

test('no art strays into the margin or the spacing', () => {
  expect(visibleAlphas(Buffer.concat(frames))).toHaveLength(visibleAlphas(sheet.data).length);
});

test('fifteen cells hold the fox and its see-through shadow, and the last three are empty', () => {
  for (const alphas of frames.slice(0, 15).map(visibleAlphas)) {
    expect(Math.max(...alphas)).toBe(255);
    expect(Math.min(...alphas)).toBeLessThan(255);
  }
  expect(frames.slice(15).map((frame) => visibleAlphas(frame).length)).toEqual([0, 0, 0]);
});

// Each check throws on a fault, and resolves to how many frames it read.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import {
  cellAt,
  decodePng,
  isOpaque,
  meanDifference,
  regionOf,
  shownDifference,
} from '../../test/support/imagesCompare.js';
import { isSound } from '../../test/support/imagesPng.js';
import { codecs } from './codecs.js';
import { loadImaging } from './skia.js';

const { openSheet } = await loadImaging();

// Of 255. Each photo bears its own number, and one that lies the wrong way differs by far more.
const MAX_MEAN_DIFFERENCE = 8;

/** Calls `compare(png, expectedPixels, name)` for each exported frame of a file that shows `picture`. */
async function checkFrames(kerf, file, { rows, cols }, picture, compare) {
  await kerf.importSheet(file);
  await kerf.applyGrid({ Rows: rows, Columns: cols });
  const exported = await kerf.exportFrames();

  const { image, frames } = JSON.parse(exported.get('sprites.json'));
  assert.deepEqual([image.width, image.height], [picture.width, picture.height]);
  assert.equal(frames.length, rows * cols);
  for (const { file: name, x, y, w, h } of frames) {
    compare(exported.get(name), regionOf(picture, cellAt(x, y, w, h)), name);
  }
  return frames.length;
}

/** A JPEG's frames show `uprightFile`, opaque. */
export const checkPhoto = (kerf, { file, uprightFile = file, grid }) =>
  checkFrames(kerf, file, grid, codecs.decode(readFileSync(uprightFile)), (png, expected, name) => {
    const frame = decodePng(png);
    const difference = meanDifference(frame.data, expected);
    assert(isOpaque(frame), `${name} is not opaque`);
    assert(difference <= MAX_MEAN_DIFFERENCE, `${name} differs by ${difference.toFixed(1)}`);
  });

/** A file with a fault beside its pixels gives sound frames of what the canvas draws. */
export async function checkOddFile(kerf, { file }) {
  const { width, height, readPixels } = await openSheet(file);
  const drawn = { width, height, data: readPixels(0, 0, width, height) };
  return checkFrames(kerf, file, { rows: 2, cols: 4 }, drawn, (png, expected, name) => {
    assert(isSound(png), `${name} has a wrong checksum`);
    assert(shownDifference(decodePng(png).data, expected) < 1, `${name} is not what is drawn`);
  });
}

/** A file is refused by the name of the format that its extension gives. */
export async function checkRefusal(kerf, { file }) {
  await kerf.offerSheet(file);
  await kerf.sees(new RegExp(`as an image\\. This is an? ${extname(file).slice(1)}\\b`, 'i'));
  return 0;
}

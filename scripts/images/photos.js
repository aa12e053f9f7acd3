import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import {
  cellAt,
  decodePng,
  isOpaque,
  meanDifference,
  regionOf,
} from '../../test/support/imagesCompare.js';
import { codecs } from './codecs.js';

// Of 255. Each photo bears its own number, and one that lies the wrong way differs by far more.
const MAX_MEAN_DIFFERENCE = 8;

/** Exports a JPEG through the app, and throws unless its frames show `uprightFile`, opaque. */
export async function checkPhoto(kerf, { file, uprightFile = file, grid }) {
  const upright = codecs.decode(readFileSync(uprightFile));
  const { rows, cols } = grid;
  await kerf.importSheet(file);
  await kerf.applyGrid({ Rows: rows, Columns: cols });
  const exported = await kerf.exportFrames();

  const { image, frames } = JSON.parse(exported.get('sprites.json'));
  assert.deepEqual([image.width, image.height], [upright.width, upright.height]);
  assert.equal(frames.length, rows * cols);
  for (const { file: name, x, y, w, h } of frames) {
    const frame = decodePng(exported.get(name));
    const difference = meanDifference(frame.data, regionOf(upright, cellAt(x, y, w, h)));
    assert(isOpaque(frame), `${name} is not opaque`);
    assert(difference <= MAX_MEAN_DIFFERENCE, `${name} differs by ${difference.toFixed(1)}`);
  }
  return frames.length;
}

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { cutPng, cutRgba } from '../../src/png/index.js';
import { identify } from '../../src/services/imaging/fileTypes.js';
import { decodeLossless } from '../../src/services/imaging/webp/index.js';
import { gridCells } from '../../src/slicing/grid.js';
import {
  cellAt,
  changedCells,
  collectFrames,
  decodePng,
} from '../../test/support/imagesCompare.js';
import { isSound, splitChunks } from '../../test/support/imagesPng.js';
import { codecs } from './codecs.js';
import { loadImaging } from './skia.js';

const { cropper, openSheet } = await loadImaging();
const COLOR_CHUNKS = /PLTE|tRNS|iCCP|sRGB|gAMA|cHRM|cICP|sBIT/;

/** Overlapping cells that begin and end at every bit of a byte, and the whole image. */
function oddCells({ width, height }) {
  const insets = [0, 1, 2, 3, 4, 5, 6, 7].filter((inset) => inset < Math.min(width, height));
  const corners = insets.map((inset) =>
    cellAt(inset, inset, Math.min(width - inset, 21), Math.min(height - inset, 19)),
  );
  const rests = insets.slice(0, 2).map((at) => cellAt(at, at, width - at, height - at));
  return [...corners, ...rests, cellAt(width - 1, height - 1, 1, 1)];
}

/** A PNG's depth, colour type and colour chunks. */
function colorOf(png) {
  const [[, header], ...chunks] = splitChunks(png);
  return [header.subarray(8, 10), chunks.filter(([type]) => COLOR_CHUNKS.test(type))];
}

/** Cuts a PNG or a lossless WebP, and throws if a sample changed. Returns how many frames it read. */
export async function checkSamples({ file, grid }) {
  const bytes = readFileSync(file);
  const header = identify(bytes);
  const cells = oddCells(header);
  if (grid) {
    const declared = gridCells(header, { ...grid, mode: 'size' });
    assert.equal(declared.length, grid.rows * grid.cols, 'The declared grid does not fit');
    cells.push(...declared);
  }

  const isPng = header.type === 'png';
  const expected = isPng ? decodePng(bytes) : codecs.decode(bytes);
  const sheet = await openSheet(file);
  const cuttings = {
    Skia: cropper.cut(file, cells, { sheet }),
    pako: isPng ? cutPng(bytes, cells) : cutRgba(await decodeLossless(header), cells),
  };

  let compared = 0;
  for (const [name, cutting] of Object.entries(cuttings)) {
    const frames = await collectFrames(cutting);
    assert(frames.every(isSound), `With ${name}, a frame has a wrong checksum`);
    const changed = changedCells(expected, cells, frames);
    assert(changed.length === 0, `With ${name}, samples changed in ${JSON.stringify(changed[0])}`);
    if (isPng) assert.deepEqual(colorOf(frames.at(-1)), colorOf(bytes));
    compared += frames.length;
  }
  sheet.dispose();
  return compared;
}

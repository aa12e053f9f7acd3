import { int32At } from './chunks.js';
import { crc32 } from './crc32.js';
import { checkFilter } from './filters.js';
import { createInflater } from './inflater.js';
import { passesOf } from './interlace.js';
import { parsePng, rowBytesOf } from './parse.js';
import { createStepPacer, rowsPerStep } from './steps.js';

const CRC_STEP_BYTES = 256 * 1024;
// A damaged comment or timestamp changes no pixel, and every viewer lets it pass.
const NOTES = ['tEXt', 'zTXt', 'iTXt', 'tIME'];

function* checkCrcs({ bytes, chunks }) {
  for (const { type, start, end } of chunks) {
    if (NOTES.includes(type)) continue;
    let crc = 0;
    for (let at = start - type.length; at < end; at += CRC_STEP_BYTES) {
      const stop = Math.min(at + CRC_STEP_BYTES, end);
      crc = crc32(bytes, at, stop, crc);
      yield stop - at;
    }
    if (crc !== int32At(bytes, end)) throw new Error(`The PNG has a damaged ${type} chunk`);
  }
}

function* checkScanlines(png) {
  const inflate = createInflater(png);
  for (const { width, height, pixelBits } of passesOf(png)) {
    const stride = rowBytesOf(width, pixelBits) + 1;
    const step = rowsPerStep(stride - 1);
    const scanlines = new Uint8Array(Math.min(step, height) * stride);
    for (let y = 0; y < height; y += step) {
      const length = Math.min(step, height - y) * stride;
      inflate(scanlines, length);
      for (let at = 0; at < length; at += stride) checkFilter(scanlines[at]);
      yield length;
    }
  }
}

/** Rejects unless every row of the PNG can be read, so that cutting it later cannot fail. */
export async function checkPng(bytes, { signal, onProgress } = {}) {
  const pace = createStepPacer(signal);
  const png = parsePng(bytes);
  const total = bytes.length + rowBytesOf(png.width, png.pixelBits) * png.height;
  let done = 0;
  for (const check of [checkCrcs, checkScanlines]) {
    for (const checkedBytes of check(png)) {
      done += checkedBytes;
      onProgress?.(Math.min(done / total, 1));
      await pace();
    }
  }
}

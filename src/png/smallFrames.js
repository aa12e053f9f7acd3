import { assemblePng, makeHead } from './chunks.js';
import { createDeflater } from './deflater.js';
import { dataChunksOf, parsePng, pixelBytesOf, rowBytesOf } from './parse.js';
import { copyRegion } from './rows.js';
import { rowsPerStep } from './steps.js';

/**
 * Filters see only bytes and the size of a pixel, so the data of any PNG that agrees with a frame
 * on those can stand under the frame's own header.
 */
function borrowingWriter({ height, pixelBits }, rowBytes, compress) {
  const channels = pixelBytesOf(pixelBits);
  const width = rowBytes / channels;
  const pixels = new Uint8Array(rowBytes * height);
  return function write(rows, cell) {
    copyRegion(rows, cell, pixels, 0, rowBytes);
    const encoded = compress({ width, height, channels, pixels });
    if (!encoded) return null;
    const png = parsePng(encoded);
    const fits =
      png.width === width &&
      png.height === height &&
      png.depth === 8 &&
      png.pixelBits === channels * 8 &&
      !png.interlaced &&
      !png.chunks.some(({ type }) => type === 'PLTE');
    return fits ? dataChunksOf(png) : null;
  };
}

/** Leaves rows unfiltered, which is both the fastest and the smallest for pixel art. */
function deflatingWriter({ height }, rowBytes, pace) {
  const scanlines = new Uint8Array((rowBytes + 1) * height);
  const step = rowsPerStep(rowBytes) * (rowBytes + 1);
  const deflater = createDeflater(scanlines.length);
  return async function write(rows, cell) {
    copyRegion(rows, cell, scanlines, 1, rowBytes + 1);
    for (let at = 0; at < scanlines.length; at += step) {
      if (at > 0) await pace();
      deflater.write(scanlines.subarray(at, at + step), at + step >= scanlines.length);
    }
    return deflater.take();
  };
}

function createSizedEncoder(format, compress, pace) {
  const head = makeHead(format);
  const rowBytes = rowBytesOf(format.width, format.pixelBits);
  const borrow = compress && borrowingWriter(format, rowBytes, compress);
  let deflate;
  return async function encode(rows, cell) {
    const borrowed = borrow?.(rows, cell);
    if (borrowed) return assemblePng(head, borrowed);
    deflate ??= deflatingWriter(format, rowBytes, pace);
    return assemblePng(head, await deflate(rows, cell));
  };
}

/** Returns `encode(rows, frame)` for frames whose rows are all at hand. */
export function createSmallFrameEncoder(format, compress, pace) {
  // Frames mostly come in runs of one size, which share their header and buffers.
  let run = null;
  return function encode(rows, frame) {
    const { width, height } = frame;
    if (run?.width !== width || run.height !== height) {
      const sized = { ...format, width, height };
      run = { width, height, encode: createSizedEncoder(sized, compress, pace) };
    }
    return run.encode(rows, frame);
  };
}

import { assemblePng, makeHead } from './chunks.js';
import { dataChunksOf, parsePng, pixelBytesOf, rowBytesOf } from './parse.js';
import { copyRegion } from './rows.js';
import { rowsPerStep } from './steps.js';

function isBlank(bytes, words) {
  for (let at = 0, end = words.length; at < end; at++) if (words[at] !== 0) return false;
  return !bytes.subarray(words.byteLength).some(Boolean);
}

/** Lays a cell's rows `stride` apart and packs them into a PNG. Blank cells are common, and packed once. */
function createWriter({ height, rowBytes }, stride, pack) {
  const bytes = new Uint8Array(stride * height);
  const words = new Int32Array(bytes.buffer, 0, bytes.length >> 2);
  let blank;
  return function write(rows, cell) {
    copyRegion(rows, cell, bytes, stride - rowBytes, stride);
    return isBlank(bytes, words) ? (blank ??= pack(bytes)) : pack(bytes);
  };
}

/**
 * Filters see only bytes and the size of a pixel, so the data of any PNG that agrees with a frame
 * on those can stand under the frame's own header.
 */
function borrowingWriter(shape, head, compress) {
  const { height, rowBytes, pixelBits } = shape;
  const channels = pixelBytesOf(pixelBits);
  const width = rowBytes / channels;
  return createWriter(shape, rowBytes, (pixels) => {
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
    return fits ? assemblePng(head, dataChunksOf(png)) : null;
  });
}

/** Leaves rows unfiltered, which is both the fastest and the smallest for pixel art. */
function deflatingWriter(shape, head, { openDeflater, pace }) {
  const stride = shape.rowBytes + 1;
  const step = rowsPerStep(shape.rowBytes) * stride;
  return createWriter(shape, stride, async (scanlines) => {
    const deflater = openDeflater(scanlines.length);
    let at = 0;
    for (; at + step < scanlines.length; at += step) {
      deflater.write(scanlines.subarray(at, at + step));
      await pace();
    }
    return deflater.finish(scanlines.subarray(at), head);
  });
}

function createSizedEncoder(format, tools) {
  const head = makeHead(format);
  const shape = { ...format, rowBytes: rowBytesOf(format.width, format.pixelBits) };
  const borrow = tools.compress && borrowingWriter(shape, head, tools.compress);
  const deflate = deflatingWriter(shape, head, tools);
  return (rows, cell) => borrow?.(rows, cell) ?? deflate(rows, cell);
}

/** Returns `encode(rows, frame)` for frames whose rows are all at hand. */
export function createSmallFrameEncoder(format, tools) {
  // Frames mostly come in runs of one size, which share their header and buffers.
  let run = null;
  return function encode(rows, frame) {
    const { width, height } = frame;
    if (run?.width !== width || run.height !== height) {
      const sized = { ...format, width, height };
      run = { width, height, encode: createSizedEncoder(sized, tools) };
    }
    return run.encode(rows, frame);
  };
}

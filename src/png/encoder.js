import { assemblePng, chunksOf, CRC_BYTES, int32At, makeHead, wholeChunk } from './chunks.js';
import { GREY, HAS_ALPHA, RGB } from './colors.js';
import { createDeflater } from './deflater.js';
import { pixelBytesOf, rowBytesOf } from './rows.js';

const TYPE_BY_CHANNELS = { 1: GREY, 2: GREY | HAS_ALPHA, 3: RGB, 4: RGB | HAS_ALPHA };

/** The four bytes that `samples` repeats from end to end, as a number, or null. */
function flatValueOf(samples) {
  if (samples.length % 4 !== 0) return null;
  const words = new Int32Array(samples.buffer, samples.byteOffset, samples.length / 4);
  const first = words[0];
  // Art mostly lies in the middle, so looking starts there.
  const middle = words.length >> 1;
  for (let at = middle, end = words.length; at < end; at++) if (words[at] !== first) return null;
  for (let at = 1; at < middle; at++) if (words[at] !== first) return null;
  return first;
}

/**
 * Returns `borrow(pixels)`: a frame with the data that `compress` writes, or null. Filters see only
 * bytes and the size of a pixel, so any PNG that agrees on those can lend its data to the frame.
 */
function createBorrower(compress, { width, height, pixelBits, padded }, head) {
  const channels = pixelBytesOf(pixelBits);
  const shape = { width: rowBytesOf(width, pixelBits) / channels, height, channels, padded };
  const wanted = makeHead({ ...shape, depth: 8, colorType: TYPE_BY_CHANNELS[channels] });
  const crcAt = wanted.length - CRC_BYTES;

  return function borrow(pixels) {
    const lender = compress({ ...shape, pixels });
    if (!lender || int32At(lender, crcAt) !== int32At(wanted, crcAt)) return null;
    const data = [];
    for (const chunk of chunksOf(lender))
      if (chunk.type === 'IDAT') data.push(wholeChunk(lender, chunk));
    return assemblePng(head, data);
  };
}

/** Rows as PNG has them before compression, each under a byte that says it is not filtered. */
function scanlinesOf(samples, height) {
  const rowBytes = samples.length / height;
  const scanlines = new Uint8Array(samples.length + height);
  for (let y = 0, at = 0; y < height; y++, at += rowBytes) {
    scanlines.set(samples.subarray(at, at + rowBytes), at + y + 1);
  }
  return scanlines;
}

const withoutPadding = (pixels) => pixels.filter((_, at) => at % 4 < 3);

/**
 * Turns samples into PNGs of one format. Where that is `padded`, RGB comes with a fourth byte.
 *
 *   encode(samples, size)            by `compress` where it can, and else by pako
 *   encodeUnfiltered(samples, size)  by pako, which is both fastest and smallest without filters
 */
export function createEncoder(format, { compress, pace }) {
  const deflate = createDeflater(pace);
  // Frames mostly come in runs of one size. They share a header, and the empty ones a file.
  let run = null;

  function runOf({ width, height }) {
    if (run?.width !== width || run.height !== height) {
      const sized = { ...format, width, height, interlaced: false };
      const head = makeHead(sized);
      const borrow = compress && createBorrower(compress, sized, head);
      run = { width, height, head, borrow, flatValue: null, flatPng: null };
    }
    return run;
  }

  function encodeUnfiltered(samples, size) {
    const packed = format.padded ? withoutPadding(samples) : samples;
    return deflate(scanlinesOf(packed, size.height), runOf(size).head);
  }

  function encode(samples, size) {
    const sized = runOf(size);
    const flatValue = flatValueOf(samples);
    if (flatValue !== null && flatValue === sized.flatValue) return sized.flatPng;
    const png = sized.borrow?.(samples) ?? encodeUnfiltered(samples, size);
    if (flatValue !== null) Object.assign(sized, { flatValue, flatPng: png });
    return png;
  }

  return { encode, encodeUnfiltered };
}

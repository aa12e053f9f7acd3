import { makeHead } from './chunks.js';
import { createDeflater } from './deflater.js';
import { parsePng, plainPng } from './parse.js';
import { pixelBytesOf, rowBytesOf, scanlinesOf } from './rows.js';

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
 * Filters see only bytes and the size of a pixel, so the data of any PNG that agrees with a frame
 * on those can stand under the frame's own header.
 */
function borrow(compress, pixels, { width, height, pixelBits, padded }, head) {
  const channels = pixelBytesOf(pixelBits);
  const shape = { width: rowBytesOf(width, pixelBits) / channels, height };
  const encoded = compress?.({ ...shape, channels, pixels, padded });
  if (!encoded) return null;
  const png = parsePng(encoded);
  const fits =
    png.width === shape.width &&
    png.height === height &&
    png.depth === 8 &&
    png.pixelBits === channels * 8 &&
    !png.interlaced &&
    !png.colors.PLTE;
  return fits ? plainPng(png, head) : null;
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
      run = { ...sized, head: makeHead(sized), flatValue: null, flatPng: null };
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
    const png = borrow(compress, samples, sized, sized.head) ?? encodeUnfiltered(samples, size);
    if (flatValue !== null) Object.assign(sized, { flatValue, flatPng: png });
    return png;
  }

  return { encode, encodeUnfiltered };
}

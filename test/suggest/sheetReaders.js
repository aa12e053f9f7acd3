import { paint } from '../../scripts/grids/picture.js';

/** A sheet that repeats a picture, makes its pixels only when read, and logs each read's size. */
export function watchedSheet(width, height, tile) {
  const reads = [];
  function readPixels(left, top, across, down) {
    reads.push(across * down);
    const wordAt = (x, y) =>
      tile.words[((top + y) % tile.height) * tile.width + ((left + x) % tile.width)];
    return new Uint8Array(paint(across, down, wordAt).words.buffer);
  }
  return { width, height, readPixels, reads };
}

/** The same sheet, read through one reused and unaligned buffer. */
export function throughOddBuffer({ width, height, readPixels }) {
  const shared = new Uint8ClampedArray(4 * width * height + 1);
  return {
    width,
    height,
    readPixels(...bounds) {
      const bytes = readPixels(...bounds);
      shared.set(bytes, 1);
      return shared.subarray(1, 1 + bytes.length);
    },
  };
}

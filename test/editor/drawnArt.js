import { mapArt } from '../../src/slicing/art/index.js';

/** The map of a clear 256×128 sheet with art wherever `isArt(cell, x, y)` holds in a cell of 32×32. */
export const mapOf = (isArt) =>
  mapArt({
    width: 256,
    height: 128,
    readPixels(left, top, width, height) {
      const pixels = new Uint8Array(width * height * 4);
      for (let at = 0; at < width * height; at++) {
        const [x, y] = [left + (at % width), top + Math.floor(at / width)];
        if (isArt((y >> 5) * 8 + (x >> 5), x % 32, y % 32)) pixels.set([200, x, y, 255], at * 4);
      }
      return pixels;
    },
  });

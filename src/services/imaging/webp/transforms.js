import { readPixels, readTiles, tilesAcross } from './entropy.js';
import { addPixels, BLACK_MODE, LEFT_MODE, PREDICTORS, UP_MODE } from './predictors.js';

// Each reader returns `{ undoRow(pixels, y) }`, which restores one row in place.

function predictSpan(pixels, start, end, width, mode) {
  const predict = PREDICTORS[mode];
  // On the first row there is nothing above, and no mode that is used there looks.
  const toAhead = start < width ? 0 : 1 - width;
  let left = start > 0 ? pixels[start - 1] : 0;
  let up = start >= width ? pixels[start - width] : 0;
  let corner = start > width ? pixels[start - width - 1] : 0;
  for (let at = start; at < end; at++) {
    const ahead = pixels[at + toAhead];
    const delta = pixels[at];
    left = predict(left, up, corner, ahead);
    if (delta !== 0) left = addPixels(left, delta);
    pixels[at] = left;
    corner = up;
    up = ahead;
  }
}

/** Reads a value for each tile. Returns `eachTile(y, visit)`, to visit a row's span of each. */
function* readTileSpans(bits, width, height) {
  const { tiles, tileBits } = yield* readTiles(bits, width, height);
  const across = tilesAcross(width, tileBits);
  const side = 1 << tileBits;
  return function eachTile(y, visit) {
    const rowEnd = (y + 1) * width;
    let tile = (y >> tileBits) * across;
    for (let start = y * width; start < rowEnd; start += side) {
      visit(tiles[tile++], start, start + side < rowEnd ? start + side : rowEnd);
    }
  };
}

function* readPrediction(bits, width, height) {
  const eachTile = yield* readTileSpans(bits, width, height);
  function undoRow(pixels, y) {
    const first = y * width;
    predictSpan(pixels, first, first + 1, width, y === 0 ? BLACK_MODE : UP_MODE);
    eachTile(y, (tile, start, end) => {
      const mode = y === 0 ? LEFT_MODE : (tile >> 8) & 15;
      predictSpan(pixels, start === first ? start + 1 : start, end, width, mode);
    });
  }
  return { undoRow };
}

function* readCrossColor(bits, width, height) {
  const eachTile = yield* readTileSpans(bits, width, height);
  const undoRow = (pixels, y) =>
    eachTile(y, (tile, start, end) => {
      if ((tile & 0xffffff) === 0) return;
      const greenToRed = (tile << 24) >> 24;
      const greenToBlue = (tile << 16) >> 24;
      const redToBlue = (tile << 8) >> 24;
      for (let at = start; at < end; at++) {
        const pixel = pixels[at];
        const green = (pixel << 16) >> 24;
        const red = (((pixel >> 16) + ((greenToRed * green) >> 5)) << 24) >> 24;
        const blue = (pixel & 255) + ((greenToBlue * green) >> 5) + ((redToBlue * red) >> 5);
        pixels[at] = (pixel & ~0xff00ff) | ((red & 255) << 16) | (blue & 255);
      }
    });
  return { undoRow };
}

function* readSubtractGreen(bits, width) {
  function undoRow(pixels, y) {
    for (let at = y * width, end = at + width; at < end; at++) {
      const pixel = pixels[at];
      const green = (pixel >> 8) & 255;
      if (green === 0) continue;
      pixels[at] = (pixel & ~0xff00ff) | (((pixel & 0xff00ff) + green * 0x10001) & 0xff00ff);
    }
  }
  return { undoRow };
}

// With few colours several indexes share a pixel. Rows then grow as they are undone, so the work
// goes from the last pixel to the first.
function* readPalette(bits, width) {
  const count = bits.read(8) + 1;
  const palette = new Int32Array(256);
  yield* readPixels(bits, { width: count, height: 1, target: palette });
  for (let at = 1; at < count; at++) palette[at] = addPixels(palette[at], palette[at - 1]);

  const packing = [16, 4, 2].filter((most) => count <= most).length;
  const packedWidth = tilesAcross(width, packing);
  function undoRow(pixels, y) {
    const indexBits = 8 >> packing;
    const indexMask = (1 << indexBits) - 1;
    const slotMask = (1 << packing) - 1;
    const from = y * packedWidth;
    const to = y * width;
    for (let x = width - 1; x >= 0; x--) {
      const indexes = pixels[from + (x >> packing)] >> 8;
      pixels[to + x] = palette[(indexes >> ((x & slotMask) * indexBits)) & indexMask];
    }
  }
  return { undoRow, packedWidth };
}

const READERS = [readPrediction, readCrossColor, readSubtractGreen, readPalette];

/** The transforms in the order that undoes them, and the width of the image that they left. */
export function* readTransforms(bits, fullWidth, height) {
  const transforms = [];
  const seen = new Set();
  let width = fullWidth;
  while (bits.read(1)) {
    const read = READERS[bits.read(2)];
    if (seen.has(read)) throw new Error('The WebP repeats a transform');
    seen.add(read);
    const transform = yield* read(bits, width, height);
    transforms.unshift(transform);
    width = transform.packedWidth ?? width;
  }
  return { transforms, width };
}

/** The last step: from ARGB words to bytes in RGBA order. */
export function swapRedAndBlue(width) {
  function undoRow(pixels, y) {
    for (let at = y * width, end = at + width; at < end; at++) {
      const pixel = pixels[at];
      const difference = (pixel ^ (pixel >> 16)) & 255;
      if (difference !== 0) pixels[at] = pixel ^ (difference * 0x10001);
    }
  }
  return { undoRow };
}

// A few bytes of a lossless WebP (RFC 9649) declare a group of prefix codes, and a decoder's tables
// for it take 5 to 20 KB. So the groups are counted first, by reading all that precedes the pixels.
import { createBitReader, readPrefixCode } from './prefixCodes.js';

// A signature, each side less one, and then a hint of alpha and a version.
const HEADER_BITS = [8, 14, 14, 4];
const [PREDICTION, CROSS_COLOR, PALETTE] = [0, 1, 3];
const LITERALS = 256;
const FIRST_CACHE_SYMBOL = LITERALS + 24;
const DISTANCE_SYMBOLS = 40;
const MAX_CACHE_BITS = 11;
const CACHE_MULTIPLIER = 0x1e35a7bd;
// libwebp writes at most 2,600.
const MAX_USED_GROUPS = 4096;

// The first 120 distance codes name nearby pixels, the closest first. `back` counts leftwards.
const NEIGHBOURS = Array.from({ length: 128 }, (_, at) => ({ back: (at & 15) - 7, up: at >> 4 }))
  .filter(({ back, up }) => up > 0 || back > 0)
  .sort(
    (a, b) => a.back ** 2 + a.up ** 2 - b.back ** 2 - b.up ** 2 || b.up - a.up || b.back - a.back,
  );

const tilesAcross = (size, tileBits) => (size + (1 << tileBits) - 1) >> tileBits;

function readCount(bits, symbol) {
  if (symbol < 4) return symbol + 1;
  const extraBits = (symbol - 2) >> 1;
  return ((2 + (symbol & 1)) << extraBits) + bits.read(extraBits) + 1;
}

function readDistance(bits, table, width) {
  const code = readCount(bits, bits.symbol(table));
  if (code > NEIGHBOURS.length) return code - NEIGHBOURS.length;
  const { back, up } = NEIGHBOURS[code - 1];
  return Math.max(1, up * width + back);
}

function readCacheBits(bits) {
  if (!bits.read(1)) return 0;
  const cacheBits = bits.read(4);
  if (cacheBits < 1 || cacheBits > MAX_CACHE_BITS) throw new Error('The WebP has a bad cache');
  return cacheBits;
}

/** One of the small images that tell how the main one is coded, as ARGB words. */
async function readImage(bits, width, height, pace) {
  const { symbol } = bits;
  const cacheBits = readCacheBits(bits);
  const cache = new Int32Array(cacheBits && 1 << cacheBits);
  const greens = FIRST_CACHE_SYMBOL + cache.length;
  const alphabets = [greens, LITERALS, LITERALS, LITERALS, DISTANCE_SYMBOLS];
  const [green, red, blue, alpha, distance] = alphabets.map((size) => readPrefixCode(bits, size));
  const pixels = new Int32Array(width * height);

  for (let at = 0, cached = 0; at < pixels.length; await pace()) {
    for (const stop = Math.min(at + width, pixels.length); at < stop;) {
      const code = symbol(green);
      if (code < LITERALS) {
        pixels[at++] = (code << 8) | (symbol(red) << 16) | symbol(blue) | (symbol(alpha) << 24);
      } else if (code < FIRST_CACHE_SYMBOL) {
        const end = at + readCount(bits, code - LITERALS);
        let from = at - readDistance(bits, distance, width);
        if (from < 0 || end > pixels.length) throw new Error('The WebP copies from outside itself');
        while (at < end) pixels[at++] = pixels[from++];
      } else {
        for (; cached < at; cached++) {
          cache[Math.imul(pixels[cached], CACHE_MULTIPLIER) >>> (32 - cacheBits)] = pixels[cached];
        }
        pixels[at++] = cache[code - FIRST_CACHE_SYMBOL];
      }
    }
    bits.checkEnd();
  }
  return pixels;
}

/** An image with one value for each square tile of the main one. */
function readTiles(bits, width, height, pace) {
  const tileBits = bits.read(3) + 2;
  return readImage(bits, tilesAcross(width, tileBits), tilesAcross(height, tileBits), pace);
}

/** Reads past the transforms, and resolves to the width that they leave the main image. */
async function skipTransforms(bits, fullWidth, height, pace) {
  const seen = new Set();
  let width = fullWidth;
  while (bits.read(1)) {
    const kind = bits.read(2);
    if (seen.has(kind)) throw new Error('The WebP repeats a transform');
    seen.add(kind);
    if (kind === PREDICTION || kind === CROSS_COLOR) await readTiles(bits, width, height, pace);
    if (kind === PALETTE) {
      const colors = await readImage(bits, bits.read(8) + 1, 1, pace);
      // With few colours, several indexes share a pixel.
      width = tilesAcross(width, [16, 4, 2].filter((most) => colors.length <= most).length);
    }
  }
  return width;
}

/** Rejects a lossless WebP whose codes would take a decoder hundreds of megabytes. */
export async function checkGroups(stream, canvas, pace) {
  const bits = createBitReader(stream);
  const [, width, height] = HEADER_BITS.map((count) => bits.read(count) + 1);
  if (width > canvas.width || height > canvas.height) throw new Error('The WebP has a bad size');

  const codedWidth = await skipTransforms(bits, width, height, pace);
  readCacheBits(bits);
  if (!bits.read(1)) return;
  const tiles = await readTiles(bits, codedWidth, height, pace);
  const used = new Set(tiles.map((tile) => (tile >> 8) & 0xffff));
  if (used.size > MAX_USED_GROUPS) throw new Error('The WebP has too many groups of codes');
}

import { readPrefixCode, tableOf } from './prefixCodes.js';

const LITERALS = 256;
const FIRST_CACHE_SYMBOL = LITERALS + 24;
const DISTANCE_SYMBOLS = 40;
const MAX_CACHE_BITS = 11;
const CACHE_MULTIPLIER = 0x1e35a7bd;
const WHOLE_IMAGE_BITS = 14;
const SHORT_COPY = 24;
// libwebp writes at most 2,600. A few bytes declare a group, and its tables take 5 to 20 KB.
const MAX_USED_GROUPS = 4096;

// The first 120 distance codes name nearby pixels, the closest first. `back` counts leftwards.
const NEIGHBOURS = Array.from({ length: 128 }, (_, at) => ({ back: (at & 15) - 7, up: at >> 4 }))
  .filter(({ back, up }) => up > 0 || back > 0)
  .sort(
    (a, b) => a.back ** 2 + a.up ** 2 - b.back ** 2 - b.up ** 2 || b.up - a.up || b.back - a.back,
  );

export const tilesAcross = (size, tileBits) => (size + (1 << tileBits) - 1) >> tileBits;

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

function repeatPixels(pixels, from, at, end) {
  if (from < 0 || end > pixels.length) throw new Error('The WebP copies from outside itself');
  if (end - at < SHORT_COPY) {
    while (at < end) pixels[at++] = pixels[from++];
    return;
  }
  // A copy may overlap its source, so each round doubles the pattern.
  while (at < end) {
    const count = Math.min(at - from, end - at);
    pixels.copyWithin(at, from, from + count);
    at += count;
  }
}

/** Returns `decodeRow()`, which decodes at least to the end of a row, and says how far it got. */
function createRowDecoder(bits, pixels, width, { cacheBits, tileBits, groupOfTile }, groups) {
  const { symbol } = bits;
  const cache = new Int32Array(1 << cacheBits);
  const cacheShift = 32 - cacheBits;
  const across = tilesAcross(width, tileBits);
  let decoded = 0;
  let cached = 0;

  function recall(key, upTo) {
    for (let at = cached, last = ~pixels[at]; at < upTo; at++) {
      const color = pixels[at];
      if (color !== last) cache[Math.imul(color, CACHE_MULTIPLIER) >>> cacheShift] = last = color;
    }
    cached = upTo;
    return cache[key];
  }

  return function decodeRow() {
    const y = Math.floor(decoded / width);
    const rowStart = y * width;
    const firstTile = (y >> tileBits) * across;
    let at = decoded;
    while (at < rowStart + width) {
      const group = groups[groupOfTile[firstTile + ((at - rowStart) >> tileBits)]];
      const green = symbol(group.green);
      if (green < LITERALS) {
        pixels[at++] =
          (green << 8) |
          (symbol(group.red) << 16) |
          symbol(group.blue) |
          (symbol(group.alpha) << 24);
      } else if (green < FIRST_CACHE_SYMBOL) {
        const end = at + readCount(bits, green - LITERALS);
        repeatPixels(pixels, at - readDistance(bits, group.distance, width), at, end);
        at = end;
      } else {
        pixels[at] = recall(green - FIRST_CACHE_SYMBOL, at);
        at++;
      }
    }
    bits.checkEnd();
    return (decoded = at);
  };
}

/** A small image with one value for each square tile of a larger one. */
export function* readTiles(bits, width, height) {
  const tileBits = bits.read(3) + 2;
  const size = { width: tilesAcross(width, tileBits), height: tilesAcross(height, tileBits) };
  return { tileBits, tiles: yield* readPixels(bits, size) };
}

/** How an image is coded: the size of its colour cache, and which group of codes each tile uses. */
export function* readCoding(bits, { width, height, isMain }) {
  const hasCache = bits.read(1);
  const cacheBits = hasCache ? bits.read(4) : 0;
  if (cacheBits < hasCache || cacheBits > MAX_CACHE_BITS) {
    throw new Error('The WebP has a bad colour cache');
  }

  const { tiles, tileBits } =
    isMain && bits.read(1)
      ? yield* readTiles(bits, width, height)
      : { tiles: new Int32Array(1), tileBits: WHOLE_IMAGE_BITS };
  const groupOfTile = tiles.map((tile) => (tile >> 8) & 0xffff);
  const used = new Set(groupOfTile);
  if (used.size > MAX_USED_GROUPS) throw new Error('The WebP has too many groups of codes');
  return { cacheBits, tileBits, groupOfTile, used };
}

/** The groups that tiles use. The others are only read past. */
function* readGroups(bits, { cacheBits, used }) {
  const greens = FIRST_CACHE_SYMBOL + (cacheBits && 1 << cacheBits);
  const alphabets = [greens, LITERALS, LITERALS, LITERALS, DISTANCE_SYMBOLS];
  const groups = Array(Math.max(...used) + 1).fill(null);
  for (const group of groups.keys()) {
    const codes = alphabets.map((size) => readPrefixCode(bits, size));
    if (used.has(group)) {
      const [green, red, blue, alpha, distance] = codes.map(tableOf);
      groups[group] = { green, red, blue, alpha, distance };
    }
    yield;
  }
  return groups;
}

/** Decodes an entropy-coded image to ARGB words, into `target` if given. It yields often. */
export function* readPixels(bits, { width, height, target, isMain }) {
  const coding = yield* readCoding(bits, { width, height, isMain });
  const groups = yield* readGroups(bits, coding);
  const pixels = target?.subarray(0, width * height) ?? new Int32Array(width * height);
  const decodeRow = createRowDecoder(bits, pixels, width, coding, groups);
  while (decodeRow() < pixels.length) yield;
  return pixels;
}

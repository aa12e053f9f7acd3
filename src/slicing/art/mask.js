import { ceilingFor } from './noise.js';
import { distanceFrom, fromHex, readWords } from './pixels.js';
import { artAt, artProfile, BAND, bitsBetween } from './questions.js';

const PIXELS_PER_READ = 128 * 1024;
const FAINT_PER_TOLERANCE = 3;
const BANDS_PER_PACE = 8;

/**
 * A table with 1 for each 24-bit colour that is background. One look-up is the cheapest test that
 * there is without a JIT, and the table's untouched pages take no memory.
 */
export function blankTable({ colors, tolerance }) {
  const table = new Uint8Array(1 << 24);
  const [from, to = from] = colors.map(fromHex);
  // A checkerboard's squares blend where they meet.
  const steps = Math.ceil(Math.abs(to[1] - from[1]) / (1 + tolerance / 2));
  for (let step = 0; step <= steps; step++) {
    const [red, green, blue] = from.map((value, channel) => {
      const middle = Math.round(value + ((to[channel] - value) * step) / (steps || 1));
      return { low: Math.max(0, middle - tolerance), high: Math.min(255, middle + tolerance) };
    });
    for (let b = blue.low; b <= blue.high; b++) {
      for (let g = green.low; g <= green.high; g++) {
        const shade = (b << 16) | (g << 8);
        table.fill(1, shade + red.low, shade + red.high + 1);
      }
    }
  }
  return table;
}

function markByColor(words, width, table, mask) {
  let target = 0;
  for (let rowEnd = width; rowEnd <= words.length; rowEnd += width) {
    for (let start = rowEnd - width; start < rowEnd; start += 32) {
      let at = start + 32 < rowEnd ? start + 32 : rowEnd;
      let blank = ~0;
      // Eight at a time, since without a JIT the loop costs as much as the test.
      while (at - start >= 8) {
        blank =
          (blank << 8) |
          (table[words[--at] & 0xffffff] << 7) |
          (table[words[--at] & 0xffffff] << 6) |
          (table[words[--at] & 0xffffff] << 5) |
          (table[words[--at] & 0xffffff] << 4) |
          (table[words[--at] & 0xffffff] << 3) |
          (table[words[--at] & 0xffffff] << 2) |
          (table[words[--at] & 0xffffff] << 1) |
          table[words[--at] & 0xffffff];
      }
      while (at > start) blank = (blank << 1) | table[words[--at] & 0xffffff];
      mask[target++] = ~blank;
    }
  }
}

/** For each two alphas side by side, two bits that say which of them are above the tolerance. */
function alphaPairTable(tolerance) {
  const pairs = new Uint8Array(1 << 16);
  for (let second = 0; second < 256; second++) {
    const high = second > tolerance ? 2 : 0;
    pairs.fill(high | 1, second << 8, (second + 1) << 8);
    pairs.fill(high, second << 8, (second << 8) + tolerance + 1);
  }
  return pairs;
}

function markByAlpha(words, width, pairs, mask) {
  // Native copies pick out the alphas, so that the loop takes four pixels at a step: moved by three
  // bytes, each word has its alpha lowest, which is all that a byte array keeps of it.
  const shifted = new Int32Array(words.length);
  new Uint8Array(shifted.buffer).set(
    new Uint8Array(words.buffer, words.byteOffset + 3, words.byteLength - 3),
  );
  const fours = new Int32Array(8 * mask.length);
  const alphas = new Uint8Array(fours.buffer);
  const paddedWidth = 32 * Math.ceil(width / 32);
  for (let row = 0; row * width < words.length; row++) {
    alphas.set(shifted.subarray(row * width, (row + 1) * width), row * paddedWidth);
  }
  for (let target = 0; target < mask.length; target++) {
    let word = 0;
    for (let at = 8 * target, bit = 0; bit < 32; at += 2, bit += 8) {
      const low = fours[at];
      const high = fours[at + 1];
      if ((low | high) === 0) continue;
      const eight =
        (low & high) === ~0
          ? 255
          : pairs[low & 0xffff] |
            (pairs[low >>> 16] << 2) |
            (pairs[high & 0xffff] << 4) |
            (pairs[high >>> 16] << 6);
      word |= eight << bit;
    }
    mask[target] = word;
  }
}

/** Clears the faint pixels that art does not surround: ringing, and the highest specks of noise. */
function clearRinging(words, width, isFaint, mask) {
  const stride = Math.ceil(width / 32);
  const inRow = new Int32Array(mask.length);
  for (let at = 0; at < mask.length; at++) {
    const word = mask[at];
    if (word === 0) continue;
    inRow[at] =
      word & ((word << 1) | (mask[at - 1] >>> 31)) & ((word >>> 1) | (mask[at + 1] << 31));
  }
  for (let at = 0; at < mask.length; at++) {
    if (mask[at] === 0) continue;
    const surrounded = inRow[at] & (inRow[at - stride] ?? ~0) & (inRow[at + stride] ?? ~0);
    const first = Math.floor(at / stride) * width + (at % stride) * 32;
    for (let rim = mask[at] & ~surrounded; rim !== 0;) {
      const bit = 31 - Math.clz32(rim);
      rim ^= 1 << bit;
      if (isFaint(words[first + bit])) mask[at] ^= 1 << bit;
    }
  }
}

/** Image generators leave a stray pixel in a sheet's very corners. */
function clearCorners(masked) {
  for (const left of [0, masked.width - 1]) {
    for (const top of [0, masked.height - 1]) {
      const isAlone = [-1, 1].every(
        (by) => !artAt(masked, left + by, top) && !artAt(masked, left, top + by),
      );
      if (isAlone) erase(masked, { left, top, right: left + 1, bottom: top + 1 });
    }
  }
}

/** One bit for each pixel, as `mark(words, rows)` sets them for a few rows at a time. */
async function buildMask(sheet, mark, pace) {
  const { width, height } = sheet;
  const stride = Math.ceil(width / 32);
  const mask = new Int32Array(stride * height);
  const rowsPerRead = Math.ceil(PIXELS_PER_READ / width);
  for (let top = 0; top < height; top += rowsPerRead) {
    await pace();
    const bottom = Math.min(height, top + rowsPerRead);
    const words = readWords(sheet, { left: 0, top, right: width, bottom });
    mark(words, mask.subarray(top * stride, bottom * stride));
  }
  return { width, height, stride, mask };
}

/** A mask of the pixels for whose colour a `blankTable` has 0. */
export const maskByTable = (sheet, table, pace) =>
  buildMask(sheet, (words, rows) => markByColor(words, sheet.width, table, rows), pace);

/** A mask of the pixels that are neither background nor the background's noise. */
export async function readMask(sheet, background, pace) {
  const { colors, tolerance } = background;
  const [markBy, table] =
    colors.length === 0
      ? [markByAlpha, alphaPairTable(tolerance)]
      : [markByColor, blankTable(background)];
  const distanceOf = distanceFrom(colors.map(fromHex));
  const faint = Math.min(ceilingFor(colors), FAINT_PER_TOLERANCE * tolerance);
  const isFaint = (word) => distanceOf(word) <= faint;
  function mark(words, rows) {
    markBy(words, sheet.width, table, rows);
    if (faint > tolerance) clearRinging(words, sheet.width, isFaint, rows);
  }
  const masked = await buildMask(sheet, mark, pace);
  if (tolerance > 0) clearCorners(masked);
  return masked;
}

export function erase({ mask, stride }, { left, top, right, bottom }) {
  for (let column = left >> 5; column << 5 < right; column++) {
    const kept = ~bitsBetween(column, left, right);
    for (let y = top; y < bottom; y++) mask[y * stride + column] &= kept;
  }
}

/** Adds to a mask its `bands`, and the art in its `rows` and `columns`. */
export async function summarise(masked, pace) {
  const { width, height, stride, mask } = masked;
  const bands = new Int32Array(stride * Math.ceil(height / BAND));
  const map = { ...masked, bands, rows: new Int32Array(height), columns: new Int32Array(width) };
  for (let top = 0; top < height; top += BANDS_PER_PACE * BAND) {
    const bottom = Math.min(height, top + BANDS_PER_PACE * BAND);
    for (let y = top, at = top * stride; y < bottom; y++) {
      const first = Math.floor(y / BAND) * stride;
      for (let to = first, end = first + stride; to < end; to++) bands[to] |= mask[at++];
    }
    const { rows, columns } = artProfile(map, { left: 0, top, right: width, bottom });
    map.rows.set(rows, top);
    for (let x = 0, totals = map.columns; x < width; x++) totals[x] += columns[x];
    await pace();
  }
  return map;
}

import { median } from './statistics.js';

// A pixel is one 32-bit word. Phones are little-endian, so red is its low byte and alpha its high.

const SAMPLED_LINES = 80;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** A rectangle of the sheet as words, row by row. Valid until the next read. */
export function readWords(sheet, { left, top, right, bottom }) {
  const read = sheet.readPixels(left, top, right - left, bottom - top);
  const bytes = read.byteOffset % 4 === 0 ? read : new Uint8Array(read);
  return new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
}

export const toHex = (channels) =>
  `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;

export const fromHex = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

export const middleColor = (words) =>
  [0, 8, 16].map((shift) => median(words.map((word) => (word >> shift) & 255)));

/**
 * Measures how far a word is from a background, in its furthest channel: from one colour, from any
 * blend of two, or with no colours from transparency.
 */
export function distanceFrom([from, to = from]) {
  if (!from) return (word) => word >>> 24;
  const [red, green, blue] = from;
  const [spanR, spanG, spanB] = to.map((value, channel) => value - from[channel]);
  const span = spanR + spanG + spanB;
  return (word) => {
    let r = (word & 255) - red;
    let g = ((word >> 8) & 255) - green;
    let b = ((word >> 16) & 255) - blue;
    if (span > 0 && r + g + b > 0) {
      const blend = r + g + b < span ? (r + g + b) / span : 1;
      r -= (blend * spanR + 0.5) | 0;
      g -= (blend * spanG + 0.5) | 0;
      b -= (blend * spanB + 0.5) | 0;
    }
    if (r < 0) r = -r;
    if (g < 0) g = -g;
    if (b < 0) b = -b;
    if (g > r) r = g;
    return b > r ? b : r;
  };
}

/** Up to `count` rising indexes below `length`, uneven so that they never keep step with a grid. */
export function spreadIndexes(length, count) {
  if (length <= count) return Array.from({ length }, (_, index) => index);
  const boundary = (part) => Math.floor((part * length) / count);
  return Array.from({ length: count }, (_, part) => {
    const room = boundary(part + 1) - boundary(part);
    return boundary(part) + Math.floor(((part * GOLDEN_RATIO) % 1) * room);
  });
}

/** A sample of whole rows and one of whole columns. Each begins and ends with the sheet's border. */
export async function sampleLines(sheet, pace) {
  const { width, height } = sheet;
  async function read(breadth, boundsAt) {
    const lines = [];
    for (const at of new Set([...spreadIndexes(breadth, SAMPLED_LINES), breadth - 1])) {
      await pace();
      lines.push(readWords(sheet, boundsAt(at)).slice());
    }
    return lines;
  }
  return [
    await read(height, (top) => ({ left: 0, top, right: width, bottom: top + 1 })),
    await read(width, (left) => ({ left, top: 0, right: left + 1, bottom: height })),
  ];
}

import { fromHex, readWords } from './pixels.js';

const PIXELS_PER_READ = 128 * 1024;

/**
 * A table with 1 for each value of `(word >> shift) & bits` that is background. One look-up is the
 * cheapest test that there is without a JIT, and the table's untouched pages take no memory.
 */
function blankTable({ colors, tolerance }) {
  if (colors.length === 0) {
    return { table: new Uint8Array(256).fill(1, 0, tolerance + 1), shift: 24, bits: 0xff };
  }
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
  return { table, shift: 0, bits: 0xffffff };
}

function markRows(words, width, { table, shift, bits }, mask, firstWord) {
  let target = firstWord;
  for (let rowEnd = width; rowEnd <= words.length; rowEnd += width) {
    for (let start = rowEnd - width; start < rowEnd; start += 32) {
      let at = start + 32 < rowEnd ? start + 32 : rowEnd;
      let blank = ~0;
      // Eight at a time, since without a JIT the loop costs as much as the test.
      while (at - start >= 8) {
        blank =
          (blank << 8) |
          (table[(words[--at] >> shift) & bits] << 7) |
          (table[(words[--at] >> shift) & bits] << 6) |
          (table[(words[--at] >> shift) & bits] << 5) |
          (table[(words[--at] >> shift) & bits] << 4) |
          (table[(words[--at] >> shift) & bits] << 3) |
          (table[(words[--at] >> shift) & bits] << 2) |
          (table[(words[--at] >> shift) & bits] << 1) |
          table[(words[--at] >> shift) & bits];
      }
      while (at > start) blank = (blank << 1) | table[(words[--at] >> shift) & bits];
      mask[target++] = ~blank;
    }
  }
}

/** One bit for each pixel, set where it is not background. Each row starts a new word. */
export async function readMask(sheet, background, pace) {
  const { width, height } = sheet;
  const stride = Math.ceil(width / 32);
  const mask = new Int32Array(stride * height);
  const blanks = blankTable(background);
  const rowsPerRead = Math.ceil(PIXELS_PER_READ / width);
  for (let top = 0; top < height; top += rowsPerRead) {
    await pace();
    const bottom = Math.min(height, top + rowsPerRead);
    const words = readWords(sheet, { left: 0, top, right: width, bottom });
    markRows(words, width, blanks, mask, top * stride);
  }
  return { width, height, stride, mask };
}

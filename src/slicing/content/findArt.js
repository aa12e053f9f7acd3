import { ALPHA_BITS, fromHex, readWords } from './pixels.js';

const BAND_PIXELS = 256 * 1024;
const PIXELS_PER_PACE = 32 * 1024;

/** Whether any word in [from, to) differs from `blank` in the bits of `mask`. */
function runHoldsArt(words, from, to, blank, mask) {
  let at = from;
  // Four at a time, since without a JIT the loop costs as much as the test.
  for (const last = to - 4; at <= last; at += 4) {
    const changed =
      (words[at] ^ blank) |
      (words[at + 1] ^ blank) |
      (words[at + 2] ^ blank) |
      (words[at + 3] ^ blank);
    if (changed & mask) return true;
  }
  for (; at < to; at++) if ((words[at] ^ blank) & mask) return true;
  return false;
}

/** The part of the rows from `top` to `bottom` that the regions reach. */
function bandAround(regions, top, bottom) {
  const sides = (side) => regions.map((region) => region[side]);
  return {
    left: Math.min(...sides('left')),
    right: Math.max(...sides('right')),
    top: Math.max(top, Math.min(...sides('top'))),
    bottom: Math.min(bottom, Math.max(...sides('bottom'))),
  };
}

/** For each band of the sheet's rows, the regions that reach into it, cropped to the sheet. */
function sortIntoBands(sheet, regions, bandHeight) {
  const bands = Array.from({ length: Math.ceil(sheet.height / bandHeight) }, () => []);
  regions.forEach((region, index) => {
    const left = Math.max(region.left, 0);
    const top = Math.max(region.top, 0);
    const right = Math.min(region.right, sheet.width);
    const bottom = Math.min(region.bottom, sheet.height);
    if (left >= right || top >= bottom) return;
    const cropped = { index, left, top, right, bottom };
    for (let band = Math.floor(top / bandHeight); band * bandHeight < bottom; band++) {
      bands[band].push(cropped);
    }
  });
  return bands;
}

/**
 * The indexes of the regions that hold art, until `limit` are found. The sheet is read in bands,
 * each once at most, and a region is dropped at its first pixel of art.
 */
export async function findArt(sheet, regions, { color }, { pace, limit = regions.length }) {
  const [blank, mask] = color === null ? [0, ALPHA_BITS] : [fromHex(color), ~0];
  const bandHeight = Math.ceil(BAND_PIXELS / sheet.width);
  const found = new Set();
  let unpaced = 0;

  for (const [number, reaching] of sortIntoBands(sheet, regions, bandHeight).entries()) {
    await pace();
    const open = reaching.filter(({ index }) => !found.has(index));
    if (open.length === 0) continue;
    const band = bandAround(open, number * bandHeight, (number + 1) * bandHeight);
    const words = readWords(sheet, band);
    const stride = band.right - band.left;

    for (const { index, left, top, right, bottom } of open) {
      const width = right - left;
      const firstRow = Math.max(top, band.top) - band.top;
      // Upwards, because the rows above this band were blank.
      for (let row = Math.min(bottom, band.bottom) - band.top - 1; row >= firstRow; row--) {
        const from = row * stride + left - band.left;
        if (runHoldsArt(words, from, from + width, blank, mask)) {
          found.add(index);
          break;
        }
        unpaced += width;
        if (unpaced >= PIXELS_PER_PACE) {
          unpaced = 0;
          await pace();
        }
      }
      if (found.size >= limit) return found;
    }
  }
  return found;
}

import { readWords } from '../art/pixels.js';
import { forEachRun } from './bits.js';

/** The place in a row's `edges` of the first pixel at or after `left`. */
function firstEdgeFrom(edges, left) {
  let low = 0;
  let high = edges.length >> 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (edges[2 * middle] < left) low = middle + 1;
    else high = middle;
  }
  return 2 * low;
}

/**
 * A `readPixels` for the sheet with the pixels of the mask `cleared` set to the word `clear`.
 * `edges` has, for each row with any, its other changed pixels as x, word, x, word…
 */
export function readThrough(sheet, { cleared, clear, edges }) {
  return function readPixels(left, top, width, height) {
    const area = { left, top, right: left + width, bottom: top + height };
    const words = readWords(sheet, area);
    forEachRun(cleared, area, (y, start, end) => {
      const origin = (y - top) * width - left;
      words.fill(clear, origin + start, origin + end);
    });
    for (let y = top, origin = -left; y < area.bottom; y++, origin += width) {
      const row = edges[y];
      if (!row) continue;
      for (let at = firstEdgeFrom(row, left), end = area.right; row[at] < end; at += 2) {
        words[origin + row[at]] = row[at + 1];
      }
    }
    return new Uint8Array(words.buffer, words.byteOffset, words.byteLength);
  };
}

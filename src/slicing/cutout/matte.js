import { readWords } from '../art/pixels.js';
import { forEachGap } from './bits.js';

/*
 * A matte is what removal does to a sheet:
 *   mask, stride  a bit for each pixel that stays, laid out as in the map of the art
 *   key           the colour that cleared pixels keep under their alpha of 0, or null for none
 *   edges         for each row that has any, its recoloured pixels as x, word, x, word…
 */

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

/** A `readPixels` for the sheet as the matte leaves it. */
export function readThrough(sheet, matte) {
  const [red, green, blue] = matte.key ?? [0, 0, 0];
  const clear = red | (green << 8) | (blue << 16);

  return function readPixels(left, top, width, height) {
    const right = left + width;
    const words = readWords(sheet, { left, top, right, bottom: top + height });
    let origin = -left;
    const fill = (start, end) => words.fill(clear, origin + start, origin + end);
    for (let y = top; y < top + height; y++, origin += width) {
      forEachGap(matte, y, left, right, fill);
      const edges = matte.edges[y];
      if (!edges) continue;
      for (let at = firstEdgeFrom(edges, left); edges[at] < right; at += 2) {
        words[origin + edges[at]] = edges[at + 1];
      }
    }
    return new Uint8Array(words.buffer, words.byteOffset, words.byteLength);
  };
}

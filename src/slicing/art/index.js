import { wholeOf } from '../../utils/bounds.js';
import { createPacer, SHORT_SLICE_MS } from '../../utils/pacer.js';
import { CLEAR, findBackground } from './background.js';
import { findLines } from './lines.js';
import { erase, readMask, summarise } from './mask.js';
import { countArt } from './questions.js';
import { sum } from './statistics.js';

export { artAt, artBounds, artProfile, countArt, holdsArt } from './questions.js';

/*
 * A map of a sheet's art:
 *   sheet, width, height
 *   background     { kind, colors, tolerance }, or null where the art runs from edge to edge
 *                    kind       'transparent', 'key', 'noisy' or 'checker'
 *                    colors     none, one, or a checkerboard's two, as '#rrggbb'
 *                    tolerance  how far a channel (or alpha) may stray and still be background
 *   mask, stride   pixel (x, y) is art if bit x % 32 of mask[y * stride + (x >> 5)] is set
 *   bands          the mask with each BAND rows merged into one, to skip blank space
 *   rows, columns  the pixels of art in each
 *   lines          for each axis, the bounds of the drawn grid lines that cut it; they are not art
 */

const MOST_RULED = 0.7;

async function drawMap(sheet, pace) {
  const found = await findBackground(sheet, pace);
  // The sample may have missed a sheet's few clear pixels.
  const background = found ?? CLEAR;
  const map = await summarise(
    { ...(await readMask(sheet, background, pace)), sheet, background },
    pace,
  );
  if (map.rows.every((count) => count === map.width)) {
    return { ...map, background: null, lines: [[], []] };
  }

  const lines = findLines(map, wholeOf(map), map);
  const ruled = sum(lines.flat().map((line) => countArt(map, line)));
  // Lines that are nearly all there is are the art: outlines, cursors, a crosshair.
  if (ruled === 0 || ruled > MOST_RULED * sum(map.rows)) return { ...map, lines: [[], []] };
  for (const line of lines.flat()) {
    erase(map, line);
    await pace();
  }
  return summarise({ ...map, lines }, pace);
}

/** Makes `work(sheet, pace, options)` run once for a sheet, unless it fails or is cancelled. */
export function oncePerSheet(work) {
  const results = new WeakMap();
  return (sheet, options) => {
    if (!results.has(sheet)) {
      const pace = createPacer(options?.signal, SHORT_SLICE_MS);
      const result = work(sheet, pace, options).catch((error) => {
        results.delete(sheet);
        throw error;
      });
      results.set(sheet, result);
    }
    return results.get(sheet);
  };
}

/** `mapArt(sheet, { signal })` resolves to the map of a sheet's art. */
export const mapArt = oncePerSheet(drawMap);

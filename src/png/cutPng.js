import { cutRows, framesOf } from './cut.js';
import { createInflater } from './inflater.js';
import { deinterlace } from './interlace.js';
import { barePng, parsePng } from './parse.js';
import { heldRows, streamRows } from './rows.js';
import { createStepPacer } from './steps.js';

function isStillAndUnturned({ bytes, chunks }) {
  const endsCleanly = chunks.at(-1).end + 4 === bytes.length;
  return endsCleanly && !chunks.some(({ type }) => type === 'acTL' || type === 'eXIf');
}

/**
 * Yields `{ index, bytes }`, a PNG for each cell, in any order and with not one sample changed.
 *
 * `compress({ width, height, channels, pixels })` may stand in for pako on small frames. It returns
 * an 8-bit PNG of exactly those bytes, or null for a number of channels that it cannot write.
 */
export async function* cutPng(bytes, cells, { compress, signal } = {}) {
  const pace = createStepPacer(signal);
  const png = parsePng(bytes);

  const parts = [];
  for (const frame of framesOf(cells, png)) {
    if (frame.width < png.width || frame.height < png.height) {
      parts.push(frame);
    } else {
      await pace();
      yield { index: frame.index, bytes: isStillAndUnturned(png) ? bytes : barePng(png) };
    }
  }
  if (parts.length === 0) return;

  const held = png.interlaced && (await deinterlace(png, pace));
  const openRows = (keptRows) =>
    held ? heldRows(held, png) : streamRows(createInflater(png), png, keptRows);
  yield* cutRows(png, openRows, parts, { compress, pace });
}

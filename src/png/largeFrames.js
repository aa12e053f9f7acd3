import { makeHead } from './chunks.js';
import { NONE, predictFirst } from './filters.js';
import { rowBytesOf } from './parse.js';
import { copyRegion } from './rows.js';

const MAX_HELD_BYTES = 12 * 1024 * 1024;
const REACH_ROWS = 32;

/**
 * Takes a row as the sheet's encoder filtered it, so that painted art stays as compact as in the
 * sheet at no cost. Only the first pixel has lost a neighbour, and is filtered anew.
 */
function copyFiltered(rows, { left, right }, y, target, at) {
  const { bytes, offsetOf } = rows;
  const size = rows.pixelBits >> 3;
  const scanline = rows.scanlineOf(y);
  const filter = scanline[0];
  target[at] = filter;
  target.set(scanline.subarray(1 + left * size, 1 + right * size), at + 1);
  const here = offsetOf(y) + left * size;
  const above = offsetOf(y - 1) + left * size;
  for (let byte = 0; byte < size; byte++) {
    target[at + 1 + byte] = bytes[here + byte] - predictFirst(filter, bytes[above + byte]);
  }
}

/**
 * Compresses frames while their rows go by, so that none is ever held raw. When the open frames
 * outgrow their memory, the latest are moved to `postponed`, for another reading of the sheet.
 */
export function createLargeFrameStream(format, rows, frames, { openDeflater, pace }) {
  const waiting = [...frames].sort((a, b) => b.top - a.top || b.index - a.index);
  const postponed = [];
  const open = [];
  const keepsFilters = Boolean(rows.scanlineOf) && rows.pixelBits >= 8;
  let scanlines = new Uint8Array(0);

  function scanlinesOf(frame, top, bottom) {
    const stride = rowBytesOf(frame.width, rows.pixelBits) + 1;
    const length = stride * (bottom - top);
    if (scanlines.length < length) scanlines = new Uint8Array(length);
    for (let y = top, at = 0; y < bottom; y++, at += stride) {
      if (keepsFilters && y > frame.top) {
        copyFiltered(rows, frame, y, scanlines, at);
      } else {
        scanlines[at] = NONE;
        copyRegion(rows, { ...frame, top: y, bottom: y + 1 }, scanlines, at + 1, stride);
      }
    }
    return scanlines.subarray(0, length);
  }

  /** Feeds rows `first` to `ready` to the frames that they cross, and yields those now complete. */
  async function* feed(first, ready) {
    while (waiting.at(-1)?.top < ready) open.push({ frame: waiting.pop(), deflater: null });

    let held = 0;
    for (const entry of open.splice(0)) {
      const { frame } = entry;
      if (held > 0 && held + (entry.deflater?.heldBytes() ?? 0) > MAX_HELD_BYTES) {
        entry.deflater?.close();
        postponed.push(frame);
        continue;
      }
      await pace();
      const { index, width, height, top, bottom } = frame;
      entry.deflater ??= openDeflater(rowBytesOf(width, rows.pixelBits) * REACH_ROWS);
      const next = scanlinesOf(frame, Math.max(first, top), Math.min(ready, bottom));
      if (bottom <= ready) {
        yield { index, bytes: entry.deflater.finish(next, makeHead({ ...format, width, height })) };
      } else {
        entry.deflater.write(next);
        held += entry.deflater.heldBytes();
        open.push(entry);
      }
    }
  }

  return { feed, postponed, isBusy: () => waiting.length + open.length > 0 };
}

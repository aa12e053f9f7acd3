import { createDeflaters } from './deflater.js';
import { createLargeFrameStream } from './largeFrames.js';
import { rowBytesOf } from './parse.js';
import { createSmallFrameEncoder } from './smallFrames.js';

const MAX_KEPT_ROW_BYTES = 16 * 1024 * 1024;
// A compressor that is handed in cannot be interrupted, and a larger frame would delay Cancel.
const MAX_SMALL_PIXELS = 320 * 320;

export const isLargeCell = ({ left, top, right, bottom }) =>
  (right - left) * (bottom - top) > MAX_SMALL_PIXELS;

/** The cells with their positions and sizes. Throws if one does not lie inside the image. */
export function framesOf(cells, image) {
  return cells.map(({ left, top, right, bottom }, index) => {
    const inside = left >= 0 && top >= 0 && right <= image.width && bottom <= image.height;
    const whole = [left, top, right, bottom].every(Number.isInteger);
    if (!inside || !whole || left >= right || top >= bottom) {
      throw new RangeError(`Cell ${index} is not a region of the image`);
    }
    return { index, left, top, right, bottom, width: right - left, height: bottom - top };
  });
}

/**
 * Yields `{ index, bytes }` for each frame. `openRows(keptRows)` starts a row source at the top.
 * Small frames are cut from the kept rows as soon as their last one is ready, so their overlaps
 * cost no memory.
 */
export async function* cutRows(image, openRows, frames, { compress, pace }) {
  const { depth, colorType, pixelBits, colorChunks } = image;
  const format = { depth, colorType, pixelBits, colorChunks };
  const maxKeptRows = MAX_KEPT_ROW_BYTES / rowBytesOf(image.width, pixelBits);
  const isSmall = (frame) => frame.height <= maxKeptRows && !isLargeCell(frame);
  const tools = { compress, pace, openDeflater: createDeflaters() };
  const encodeSmall = createSmallFrameEncoder(format, tools);

  const small = frames.filter(isSmall).sort((a, b) => b.bottom - a.bottom || b.index - a.index);
  let large = frames.filter((frame) => !isSmall(frame));

  while (small.length + large.length > 0) {
    const rows = openRows(small.reduce((tallest, { height }) => Math.max(tallest, height), 0));
    const stream = createLargeFrameStream(format, rows, large, tools);
    for (let first = 0; small.length > 0 || stream.isBusy();) {
      await pace();
      const ready = rows.advance();
      while (small.at(-1)?.bottom <= ready) {
        const frame = small.pop();
        await pace();
        yield { index: frame.index, bytes: await encodeSmall(rows, frame) };
      }
      if (stream.isBusy()) yield* stream.feed(first, ready);
      first = ready;
    }
    large = stream.postponed;
  }
}

import { makeHead } from './chunks.js';
import { createEncoder } from './encoder.js';
import { rowBytesOf } from './rows.js';
import { joinStrips, openEnded } from './strips.js';

const MAX_KEPT_ROW_BYTES = 16 * 1024 * 1024;
const MAX_HELD_STRIP_BYTES = 16 * 1024 * 1024;
// Skia takes up to a quarter of a second over this much painted art, and Cancel has to wait for it.
const MAX_WHOLE_PIXELS = 1024 * 512;
const STRIP_PIXELS = 512 * 512;

function framesOf(cells, image) {
  return cells.map(({ left, top, right, bottom }, index) => {
    const inside = left >= 0 && top >= 0 && right <= image.width && bottom <= image.height;
    const whole = [left, top, right, bottom].every(Number.isInteger);
    if (!inside || !whole || left >= right || top >= bottom) {
      throw new RangeError(`Cell ${index} is not a region of the image`);
    }
    return { index, left, top, right, bottom, width: right - left, height: bottom - top };
  });
}

/** The regions that a frame is encoded as: itself, or its strips. */
function partsOf(frame, maxRows) {
  const { left, right, width, height } = frame;
  const isSmall = height <= maxRows && width * height <= MAX_WHOLE_PIXELS;
  const step = isSmall ? height : Math.floor(Math.min(STRIP_PIXELS / width, maxRows));
  const parts = [];
  for (let top = frame.top; top < frame.bottom; top += step) {
    const bottom = Math.min(top + step, frame.bottom);
    parts.push({ frame, left, top, right, bottom, width, height: bottom - top });
  }
  return parts;
}

/**
 * Keeps the strips of unfinished frames. When they outgrow their memory, a frame other than the
 * oldest is moved to `postponed`, for another reading of the sheet.
 */
function createStripShelf() {
  const shelf = new Map();
  const postponed = new Set();
  let heldBytes = 0;

  function take(frame) {
    const strips = shelf.get(frame);
    shelf.delete(frame);
    for (const { chunk } of strips) heldBytes -= chunk.length;
    return strips;
  }

  /** Returns the frame's strips once this is the last of them. */
  function add({ frame, bottom }, strip) {
    shelf.set(frame, [...(shelf.get(frame) ?? []), strip]);
    heldBytes += strip.chunk.length;
    if (bottom === frame.bottom) return take(frame);
    if (heldBytes > MAX_HELD_STRIP_BYTES && frame !== shelf.keys().next().value) {
      take(frame);
      postponed.add(frame);
    }
    return null;
  }

  return { add, postponed };
}

/**
 * Yields `{ index, bytes }` for each cell, as PNGs of the image's format. `openRows(keptRows)`
 * starts a row source at the top. A part is cut from the kept rows as soon as its last one is
 * ready, so overlaps cost no memory.
 */
export async function* cutRows(image, openRows, cells, { compress, pace }) {
  const { encode, encodeUnfiltered } = createEncoder(image, { compress, pace });
  const maxRows = MAX_KEPT_ROW_BYTES / rowBytesOf(image.width, image.pixelBits);

  const encodeStrip = async (samples, part) =>
    (await openEnded(await encode(samples, part), pace)) ??
    openEnded(await encodeUnfiltered(samples, part), pace);

  for (let frames = framesOf(cells, image); frames.length > 0;) {
    const parts = frames
      .flatMap((frame) => partsOf(frame, maxRows))
      .sort((a, b) => a.bottom - b.bottom || a.frame.index - b.frame.index);
    const rows = openRows(parts.reduce((tallest, { height }) => Math.max(tallest, height), 0));
    const shelf = createStripShelf();
    let ready = 0;

    for (const part of parts) {
      const { index, width, height } = part.frame;
      if (shelf.postponed.has(part.frame)) continue;
      for (await pace(); ready < part.bottom; await pace()) ready = rows.advance();

      const samples = rows.read(part);
      if (part.height === height) {
        yield { index, bytes: await encode(samples, part) };
        continue;
      }
      const strips = shelf.add(part, await encodeStrip(samples, part));
      if (strips) {
        const head = makeHead({ ...image, width, height, interlaced: false });
        yield { index, bytes: joinStrips(head, strips) };
      }
    }
    frames = [...shelf.postponed];
  }
}

// What frames can be cut from: a PNG, pixels in memory, or a decoded sheet.
import { createPacer } from '../utils/pacer.js';
import { HAS_ALPHA, RGB } from './colors.js';
import { cutRows } from './cut.js';
import { createInflater } from './inflater.js';
import { deinterlace } from './interlace.js';
import { withoutKey } from './key.js';
import { checkCrcs, parsePng, streamOf } from './parse.js';
import { heldRows, streamRows } from './rows.js';

const RGBA_FORMAT = { depth: 8, colorType: RGB | HAS_ALPHA, pixelBits: 32 };
const PADDED_RGB_FORMAT = { depth: 8, colorType: RGB, pixelBits: 24, padded: true };

function cutKeyed(source, openRows, cells, { compress, signal, key }) {
  const tools = { compress, pace: createPacer(signal) };
  if (!key) return cutRows(source, openRows, cells, tools);

  const { image, convert } = withoutKey(source, key);
  function openKeyedRows(keptRows) {
    const { advance, read } = openRows(keptRows);
    return { advance, read: (region) => convert(read(region)) };
  }
  return cutRows(image, openKeyedRows, cells, tools);
}

/**
 * Yields `{ index, bytes }`, a PNG for each cell, in any order and with not one sample changed,
 * except that the colour `key`, `[r, g, b]`, becomes transparent.
 *
 * `compress({ width, height, channels, pixels, padded })` may stand in for pako. It returns an 8-bit
 * PNG of exactly those bytes, or null for a number of channels that it cannot write. Only cutSheet
 * sets `padded`: three channels that come with a fourth byte to leave out.
 */
export async function* cutPng(bytes, cells, options = {}) {
  const png = parsePng(bytes);
  const held = png.interlaced && (await deinterlace(png, createPacer(options.signal)));
  const openRows = (keptRows) =>
    held ? heldRows(held, png) : streamRows(createInflater(streamOf(png)), png, keptRows);
  yield* cutKeyed(png, openRows, cells, options);
}

/** As cutPng, for unpremultiplied RGBA. Frames get the colour chunks in `colors`. */
export function cutRgba({ width, height, pixels }, cells, { colors, ...options } = {}) {
  const image = { ...RGBA_FORMAT, width, height, colors };
  return cutKeyed(image, () => heldRows(pixels, image), cells, options);
}

/** As cutRgba, for anything with `readPixels`. With `asRgb`, frames get no alpha channel. */
export function cutSheet(sheet, cells, { colors, asRgb, ...options } = {}) {
  const { width, height } = sheet;
  const image = { ...(asRgb ? PADDED_RGB_FORMAT : RGBA_FORMAT), width, height, colors };
  const read = (part) => sheet.readPixels(part.left, part.top, part.width, part.height);
  return cutKeyed(image, () => ({ advance: () => height, read }), cells, options);
}

/** A sound PNG of the same samples. Rejects unless the file has all of them, undamaged. */
export async function rewritePng(bytes, options = {}) {
  const png = parsePng(bytes);
  await checkCrcs(png, createPacer(options.signal));
  const whole = { left: 0, top: 0, right: png.width, bottom: png.height };
  const { value } = await cutPng(bytes, [whole], options).next();
  return value.bytes;
}

import { createPacer, throwIfAborted, unlessAborted } from '../../utils/pacer.js';
import { mapArt } from '../art/index.js';
import { readMask } from '../art/mask.js';
import { fromHex } from '../art/pixels.js';
import { readThrough } from './matte.js';

/*
 * A cutout is a sheet without its background: { width, height, readPixels, key }.
 * `key` is [red, green, blue] where one exact colour turns clear and nothing else changes, or null.
 * All is decided once for the whole sheet, so no pixel depends on the region that is read.
 */

export const MAX_TOLERANCE = 100;

const latest = new WeakMap();

/** The map's background, if it is one that can be removed. */
export const paintedBackground = ({ background }) =>
  background?.colors.length > 0 ? background : null;

async function cutOut(sheet, background, pace) {
  const key = background.kind === 'key' ? fromHex(background.colors[0]) : null;
  const matte = { ...(await readMask(sheet, background, pace)), key, edges: [] };
  return { width: sheet.width, height: sheet.height, key, readPixels: readThrough(sheet, matte) };
}

/** Starts on a sheet's cutout, and stops the work on the one before it. */
function start(sheet, background, signal) {
  latest.get(sheet)?.controller.abort();
  const controller = new AbortController();
  const pause = createPacer(controller.signal);
  const pace = () => pause().then(() => throwIfAborted(signal));
  const cutout = cutOut(sheet, background, pace).catch((error) => {
    if (latest.get(sheet)?.cutout === cutout) latest.delete(sheet);
    throw error;
  });
  latest.set(sheet, { tolerance: background.tolerance, controller, cutout });
}

/** The cutout that a project asks for, or null. Each sheet's latest is remembered. */
export async function cutoutFor(sheet, { removeBackground, backgroundTolerance }, { signal } = {}) {
  const background = removeBackground && paintedBackground(await mapArt(sheet, { signal }));
  if (!background) return null;
  const tolerance = background.kind === 'key' ? 0 : (backgroundTolerance ?? background.tolerance);
  if (latest.get(sheet)?.tolerance !== tolerance)
    start(sheet, { ...background, tolerance }, signal);
  return unlessAborted(latest.get(sheet).cutout, signal);
}

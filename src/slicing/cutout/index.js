import { createPacer, throwIfAborted, unlessAborted } from '../../utils/pacer.js';
import { mapArt } from '../art/index.js';
import { blankTable, maskByTable } from '../art/mask.js';
import { fromHex } from '../art/pixels.js';
import { inverse } from './bits.js';
import { softenEdges } from './edges.js';
import { studyGround, wordOf } from './ground.js';
import { fillWalls } from './holes.js';
import { readThrough } from './matte.js';
import { findWalls } from './walls.js';

/*
 * A cutout is a sheet without its background: { width, height, readPixels, key }.
 * `key` is [red, green, blue] where one exact colour turns clear and nothing else changes, or null.
 * All is decided once for the whole sheet, so no pixel depends on the region that is read.
 */

const latest = new WeakMap();

/** The map's background, if it is one that can be removed. */
export const paintedBackground = ({ background }) =>
  background?.colors.length > 0 ? background : null;

const unlike = (sheet, background, pace) => maskByTable(sheet, blankTable(background), pace);

async function exactMatte(sheet, background, pace) {
  const key = fromHex(background.colors[0]);
  const cleared = await inverse(await unlike(sheet, background, pace), pace);
  return { key, cleared, clear: wordOf(key), edges: [] };
}

async function softMatte(sheet, background, pace) {
  const ground = await studyGround(sheet, background, pace);
  const art = ground.vivid
    ? await unlike(sheet, background, pace)
    : await fillWalls(sheet, ground, await findWalls(sheet, ground, pace), pace);
  const cleared = await inverse(art, pace);
  return { key: null, cleared, clear: 0, edges: await softenEdges(sheet, ground, cleared, pace) };
}

async function cutOut(sheet, background, pace) {
  const { width, height } = sheet;
  const matte = await (background.kind === 'key' ? exactMatte : softMatte)(sheet, background, pace);
  return { width, height, key: matte.key, readPixels: readThrough(sheet, matte) };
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
  const ownTolerance = background.tolerance;
  const tolerance = background.kind === 'key' ? 0 : (backgroundTolerance ?? ownTolerance);
  if (latest.get(sheet)?.tolerance !== tolerance) {
    start(sheet, { ...background, tolerance, ownTolerance }, signal);
  }
  return unlessAborted(latest.get(sheet).cutout, signal);
}

import { createPacer, throwIfAborted, unlessAborted } from '../../utils/pacer.js';
import { mapArt } from '../art/index.js';
import { readMask } from '../art/mask.js';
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

/** The pixels that are unlike the background. The map has them, but for the lines that it erases. */
function findUnlike(map, background, pace) {
  const isMapped =
    background.tolerance === map.background.tolerance && map.lines.flat().length === 0;
  return isMapped ? map : readMask(map.sheet, background, pace);
}

async function exactMatte(map, background, pace) {
  const key = fromHex(background.colors[0]);
  const cleared = await inverse(await findUnlike(map, background, pace), pace);
  return { key, cleared, clear: wordOf(key), edges: [] };
}

async function softMatte(map, background, pace) {
  const { sheet } = map;
  const ground = await studyGround(map, background, pace);
  const unlike = await findUnlike(map, background, pace);
  const art = ground.vivid
    ? unlike
    : await fillWalls(sheet, ground, await findWalls(sheet, ground, unlike, pace), pace);
  const cleared = await inverse(art, pace);
  const edges = await softenEdges(sheet, ground, { art, cleared }, pace);
  return { key: null, cleared, clear: 0, edges };
}

async function cutOut(map, background, pace) {
  const { sheet, width, height } = map;
  const matte = await (background.kind === 'key' ? exactMatte : softMatte)(map, background, pace);
  return { width, height, key: matte.key, readPixels: readThrough(sheet, matte) };
}

/** Starts on a sheet's cutout, and stops the work on the one before it. */
function start(map, background, signal) {
  latest.get(map)?.controller.abort();
  const controller = new AbortController();
  const pause = createPacer(controller.signal);
  const pace = () => pause().then(() => throwIfAborted(signal));
  const cutout = cutOut(map, background, pace).catch((error) => {
    if (latest.get(map)?.cutout === cutout) latest.delete(map);
    throw error;
  });
  latest.set(map, { tolerance: background.tolerance, controller, cutout });
}

/** The cutout that a project asks for, or null. Each sheet's latest is remembered. */
export async function cutoutFor(sheet, { removeBackground, backgroundTolerance }, { signal } = {}) {
  const map = removeBackground && (await mapArt(sheet, { signal }));
  const background = map && paintedBackground(map);
  if (!background) return null;
  const tolerance = background.kind === 'key' ? 0 : (backgroundTolerance ?? background.tolerance);
  if (latest.get(map)?.tolerance !== tolerance) start(map, { ...background, tolerance }, signal);
  return unlessAborted(latest.get(map).cutout, signal);
}

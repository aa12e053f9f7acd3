import { MEGABYTE } from '../../constants/limits.js';
import { concat } from '../../png/index.js';
import { recordError } from '../../utils/recordError.js';
import { refuse } from '../../utils/Refusal.js';

// Small frames share a file, since making one costs more than filling it.
const BUNDLE_BYTES = MEGABYTE;

export async function clearStaging(staging) {
  try {
    for (const name of await staging.list()) await staging.remove(name);
  } catch (error) {
    recordError(error, 'clearing staged frames');
  }
}

/**
 * Keeps the `count` frames that `cut` yields in the app's cache. Resolves to `{ largest, take }`:
 * the largest frame's size, and a function that gives each frame's bytes once, by its index.
 */
export async function stageFrames(staging, cut, count, { pace, onStep }) {
  const slots = new Map();
  const newBundle = () => ({ name: `${slots.size}.frames`, parts: [], size: 0 });
  let bundle = newBundle();
  let largest = 0;

  async function store() {
    const parts = bundle.parts.splice(0);
    bundle.untaken = parts.length;
    const bytes = concat(() => parts);
    await staging.write(bundle.name, bytes).catch(refuse('stagingFailed'));
    bundle = newBundle();
  }

  for await (const { index, bytes } of cut) {
    await pace();
    slots.set(index, { bundle, start: bundle.size, end: bundle.size + bytes.length });
    bundle.parts.push(bytes);
    bundle.size += bytes.length;
    largest = Math.max(largest, bytes.length);
    if (bundle.size >= BUNDLE_BYTES || slots.size === count) await store();
    onStep('cutting', slots.size, count);
  }
  if (slots.size < count) throw new Error(`The cropper gave ${slots.size} of ${count} frames`);

  let open = null;
  async function take(index) {
    const { bundle: holder, start, end } = slots.get(index);
    if (open?.holder !== holder) open = { holder, reading: staging.read(holder.name) };
    const bytes = await open.reading;
    holder.untaken -= 1;
    // A folder on the same disk then has the room that its next frames need.
    if (holder.untaken === 0) await staging.remove(holder.name);
    return bytes.slice(start, end);
  }

  return { largest, take };
}

import { DESCRIPTOR_NAME, planExport } from '../../slicing/exportPlan.js';
import { createPacer, isCancellation } from '../../utils/pacer.js';
import { Refusal } from '../../utils/Refusal.js';
import { chooseDestination } from './destination.js';

const SLICE_MS = 40;
const PAINT_MS = 32;
const PROGRESS_MS = 100;

/** Removes what is left of an earlier export, and gives the folder to write in. */
async function prepare(picked, { subfolder, stale, descriptors }, pace) {
  if (subfolder) return picked.createFolder(subfolder);
  let earlierIsWhole = stale.length > 0;
  try {
    for (const entry of stale) {
      await entry.remove();
      earlierIsWhole = false;
      await pace();
    }
  } finally {
    // Even after a stop, no descriptor may list frames that are gone.
    if (!earlierIsWhole) for (const entry of descriptors) await entry.remove();
  }
  return picked;
}

/**
 * `run` picks a folder and writes the included frames there, then sprites.json. It never rejects:
 * it gives null if the user backs out, or else `{ state, done, total, folderName, error? }`.
 * `done` counts whole PNGs, `error` is a Refusal, and a provider may hide `folderName` (null).
 */
export function createExporter({ files, cropper, now = Date.now }) {
  async function* cutFrames(project, plan, signal) {
    const cells = plan.files.map(({ bounds }) => bounds);
    try {
      yield* cropper.cut(project.sourceUri, cells, { signal });
    } catch (cause) {
      if (cause instanceof Refusal || isCancellation(cause)) throw cause;
      throw new Refusal('imageUnreadable', {}, { cause });
    }
  }

  async function write({ project, plan, picked, destination, job, signal, onProgress }) {
    const pace = createPacer(signal, SLICE_MS);
    let reportedAt;
    const report = () => {
      reportedAt = now();
      onProgress?.({ done: job.done, total: job.total });
    };
    report();
    // Decoding may block, so the progress bar gets its chance to appear first.
    await new Promise((resolve) => setTimeout(resolve, PAINT_MS));

    let folder;
    for await (const { index, bytes } of cutFrames(project, plan, signal)) {
      await pace();
      // Only with a frame in hand, so that an unreadable sheet costs no earlier export.
      folder ??= await prepare(picked, destination, pace);
      job.folderName = folder.name;
      for (const entry of destination.frames[index] ?? []) await entry.remove();
      const { name } = await folder.write(plan.files[index].name, 'image/png', bytes);
      // iOS decomposes letters such as й, and the descriptor spells a name as the disk does.
      if (name !== null) plan.descriptor.frames[index].file = name;
      job.done += 1;
      if (now() - reportedAt >= PROGRESS_MS) report();
    }
    await pace();
    if (job.done < job.total) throw new Refusal('imageUnreadable');
    const json = new TextEncoder().encode(JSON.stringify(plan.descriptor));
    await folder.write(DESCRIPTOR_NAME, 'application/json', json);
  }

  async function run({ project, frames, stem, signal, confirm, onProgress }) {
    const plan = planExport(project, frames, stem);
    const job = { done: 0, total: plan.files.length, folderName: null };
    if (job.total === 0) return null;
    try {
      const picked = await files.pickFolder();
      if (!picked) return null;
      job.folderName = picked.name;
      const destination = await chooseDestination(picked, plan, { confirm, now });
      if (!destination) return null;
      await write({ project, plan, picked, destination, job, signal, onProgress });
      return { state: 'done', ...job };
    } catch (cause) {
      // A disk can abort a write too, which is no Cancel.
      if (signal?.aborted && isCancellation(cause)) return { state: 'cancelled', ...job };
      const error = cause instanceof Refusal ? cause : new Refusal('writeFailed', {}, { cause });
      return { state: 'failed', ...job, error };
    }
  }

  return { run };
}

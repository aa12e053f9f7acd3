import { planExport } from '../../slicing/exportPlan.js';
import { isCancellation } from '../../utils/pacer.js';
import { Refusal } from '../../utils/Refusal.js';
import { chooseDestination } from './destination.js';
import { writeExport } from './writeExport.js';

const PAINT_MS = 32;
const PROGRESS_MS = 100;

// A disk can abort a read or a write too, which is no Cancel.
const userCancelled = (error, signal) => signal?.aborted && isCancellation(error);

const asRefusal = (cause, code) =>
  cause instanceof Refusal ? cause : new Refusal(code, {}, { cause });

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
    } catch (error) {
      throw userCancelled(error, signal) ? error : asRefusal(error, 'imageUnreadable');
    }
  }

  async function run({ project, frames, stem, signal, confirm, onProgress }) {
    const plan = planExport(project, frames, stem);
    const job = { done: 0, total: plan.files.length, folderName: null };
    if (job.total === 0) return null;

    let reportedAt;
    function report() {
      reportedAt = now();
      onProgress?.({ done: job.done, total: job.total });
    }
    function onFolder(folder) {
      job.folderName = folder.name;
    }
    function onFrame() {
      job.done += 1;
      if (now() - reportedAt >= PROGRESS_MS) report();
    }

    try {
      const picked = await files.pickFolder();
      if (!picked) return null;
      onFolder(picked);
      const destination = await chooseDestination(picked, plan, { confirm, now });
      if (!destination) return null;

      report();
      // Decoding may block, so the progress bar gets its chance to appear first.
      await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
      const cut = cutFrames(project, plan, signal);
      await writeExport(plan, cut, destination, { signal, onFolder, onFrame });
      return { state: 'done', ...job };
    } catch (error) {
      if (userCancelled(error, signal)) return { state: 'cancelled', ...job };
      return { state: 'failed', ...job, error: asRefusal(error, 'writeFailed') };
    }
  }

  return { run };
}

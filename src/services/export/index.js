import { cutoutFor } from '../../slicing/cutout/index.js';
import { planExport } from '../../slicing/exportPlan.js';
import { createPacer, isCancellation } from '../../utils/pacer.js';
import { recordError } from '../../utils/recordError.js';
import { Refusal, refuse } from '../../utils/Refusal.js';
import { createTaskQueue } from '../../utils/taskQueue.js';
import { chooseDestination } from './destination.js';
import { movedTo, pathOf, placeOf } from './place.js';
import { createRecords } from './records.js';
import { clearStaging, stageFrames } from './staging.js';
import { createWriter, UNTOUCHED } from './writer.js';

const PROGRESS_MS = 100;

/** Passes on the start of each step, and otherwise ten reports a second. */
function throttled(onProgress, now) {
  let last = {};
  return (step, done = 0, total = 0) => {
    if (step === last.step && now() - last.time < PROGRESS_MS) return;
    last = { step, time: now() };
    onProgress?.({ step, done, total });
  };
}

/**
 * `run({ project, layout, sheet, place, signal, confirm, onPlace, onProgress })` exports to `place`
 * (see place.js), or to a folder that the user picks if that is null or out of reach. It never
 * rejects: it gives null if the user backs out, or else `{ state, total, path, error? }` with what
 * the folder holds (see writer.js). `onPlace` hears the place to remember.
 */
export function createExporter({ files, cropper, now = Date.now }) {
  const records = createRecords(files);
  // The one staging area is cleared after each export, and now in case the app was killed.
  const inTurn = createTaskQueue();
  inTurn(() => clearStaging(files.staging));

  async function openPlace(place) {
    const remembered = place && (await files.reopenFolder(place.uri));
    return remembered ?? files.pickFolder(place?.uri);
  }

  /** A full disk and a lost folder fail alike, but the second can be seen afterwards. */
  async function explain(error, folder) {
    if (error?.code !== 'writeFailed') return error;
    const [{ value: reached }] = await Promise.allSettled([files.reopenFolder(folder.uri)]);
    return reached === null ? new Refusal('folderGone', {}, { cause: error.cause }) : error;
  }

  async function run({ project, layout, sheet, signal, confirm, onPlace, onProgress, ...request }) {
    const pace = createPacer(signal);
    const onStep = throttled(onProgress, now);
    const result = { total: 0, path: '' };
    let folder;
    let writer;

    // Listing and decoding block, so their words get a chance to appear first.
    function announce(step) {
      onStep(step);
      return createPacer(signal, 0)();
    }

    try {
      const plan = planExport(project, layout);
      result.total = plan.files.length;
      if (result.total === 0) return null;
      folder = await openPlace(request.place).catch(refuse('folderUnreadable'));
      if (!folder) return null;

      await announce('checking');
      const place = movedTo(request.place, folder, plan.stem);
      const ask = (question) => pace().then(() => confirm(question));
      const job = { files, records, plan, place, projectId: project.id, confirm: ask, now };
      const destination = await chooseDestination(folder, job);
      if (!destination) return null;
      const { subfolder } = destination;
      onPlace?.(placeOf(place, destination, plan.stem));
      result.path = pathOf(folder.name, subfolder);
      writer = createWriter(job, destination);

      await announce('reading');
      const cutout = await cutoutFor(sheet, project, { signal });
      const cells = plan.files.map(({ bounds }) => bounds);
      const cut = cropper.cut(project.sourceUri, cells, { signal, cutout, sheet });
      const staged = await stageFrames(files.staging, cut, cells.length, { pace, onStep });

      await pace();
      folder =
        destination.folder ?? (await folder.createFolder(subfolder).catch(refuse('writeFailed')));
      if (!destination.folder) onPlace?.(placeOf(place, { ...destination, folder }, plan.stem));
      await writer.write(folder, staged, { pace, onStep });
      result.state = 'done';
    } catch (error) {
      // A disk can abort a read or a write too, which is no Cancel.
      if (signal?.aborted && isCancellation(error)) result.state = 'cancelled';
      else Object.assign(result, { state: 'failed', error: await explain(error, folder) });
      recordError(result.error ?? error, 'exporting');
    }
    await clearStaging(files.staging);
    return { ...result, ...(writer?.contents() ?? UNTOUCHED) };
  }

  return { run: (request) => inTurn(() => run(request)) };
}

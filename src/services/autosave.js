import { changedFrames } from '../slicing/index.js';
import { createTaskQueue } from '../utils/taskQueue.js';

const SAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 2000;

/** The fields of a project that the Editor and Preview change. */
export const editableFields = ({ fps, previewBg, updatedAt }) => ({ fps, previewBg, updatedAt });

function changesSince(saved, { project, layout, history }) {
  const savedEntries = new Set(saved?.history.entries);
  return {
    project: editableFields(project),
    grid: saved?.layout.grid === layout.grid ? undefined : layout.grid,
    frames: changedFrames(saved?.layout, layout),
    history: {
      added: history.entries.filter((entry) => !savedEntries.has(entry)),
      kept: history.entries.map((entry) => entry.seq),
      position: history.position,
    },
  };
}

/**
 * The save queue. It works on snapshots, { project, layout, history }, and writes only how the
 * latest differs from the last one saved. `onStatus` hears 'saved', 'saving' or 'failed'.
 */
export function createAutosave({ repository, onStatus }) {
  const pending = new Map();
  const enqueue = createTaskQueue();
  let timer = null;
  let failing = false;

  function report() {
    if (pending.size === 0) failing = false;
    if (failing) onStatus('failed');
    else onStatus(pending.size > 0 ? 'saving' : 'saved');
  }

  function saveAfter(delay) {
    clearTimeout(timer);
    timer = setTimeout(saveNow, delay);
  }

  async function write(id, job) {
    const { saved, latest } = job;
    // A failed write leaves the stored state unknown, so the retry writes everything.
    job.saved = null;
    await repository.saveEdits(id, changesSince(saved, latest));
    job.saved = latest;
    if (job.latest === latest) pending.delete(id);
  }

  function flush() {
    clearTimeout(timer);
    return enqueue(async () => {
      const results = await Promise.allSettled([...pending].map(([id, job]) => write(id, job)));
      const failure = results.find((result) => result.status === 'rejected');
      failing = Boolean(failure);
      report();
      if (!failure) return;
      saveAfter(RETRY_DELAY_MS);
      throw failure.reason;
    });
  }

  /** Flushes for callers that have nothing to add to the failure banner. */
  const saveNow = () => flush().catch(() => {});

  return {
    flush,
    saveNow,

    schedule(previous, latest) {
      const { id } = latest.project;
      if (pending.has(id)) pending.get(id).latest = latest;
      else pending.set(id, { saved: previous, latest });
      saveAfter(SAVE_DELAY_MS);
      report();
    },

    unsaved: (id) => pending.get(id)?.latest,

    /** Runs work that removes projects (all, if `ids` is null), then forgets their saves. */
    supersede: (ids, work) =>
      enqueue(async () => {
        const result = await work();
        for (const id of ids ?? [...pending.keys()]) pending.delete(id);
        report();
        return result;
      }),
  };
}

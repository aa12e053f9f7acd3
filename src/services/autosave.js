import { recordError } from '../utils/recordError.js';
import { createTaskQueue } from '../utils/taskQueue.js';

const SAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 2000;

const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([field, value]) => value !== before[field]));

/**
 * The save queue. It holds each project's unsaved edits, `{ fields, layout, history }`, until they
 * are written. `fields` are only those that the editor changed, so a save never takes back a rename
 * or a star. `onStatus` hears 'saved', 'saving' or 'failed'.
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
    const { stored, edits } = job;
    // A failed write leaves the stored state unknown, so the retry writes everything.
    job.stored = null;
    await repository.saveEdits(id, edits, stored);
    job.stored = edits;
    if (job.edits === edits) pending.delete(id);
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
  const saveNow = () => flush().catch((error) => recordError(error, 'saving a project'));

  return {
    flush,
    saveNow,

    /** Takes the editor's `{ project, layout, history }` before and after a change. */
    schedule(previous, { project, layout, history }) {
      if (!pending.has(project.id)) pending.set(project.id, { stored: previous });
      const job = pending.get(project.id);
      const fields = { ...job.edits?.fields, ...changedFields(previous.project, project) };
      job.edits = { fields, layout, history };
      saveAfter(SAVE_DELAY_MS);
      report();
    },

    /** The unsaved edits, by id. Ask before reading the repository: they go once they are written. */
    unsaved: () => new Map([...pending].map(([id, { edits }]) => [id, edits])),

    /** Runs work that removes or rewrites projects (all, if `ids` is null), then drops their edits. */
    supersede: (ids, work) =>
      enqueue(async () => {
        const result = await work();
        for (const id of ids ?? [...pending.keys()]) pending.delete(id);
        report();
        return result;
      }),
  };
}

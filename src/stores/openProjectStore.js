import { createStore } from 'zustand';
import { chooseCover } from '../services/library/covers.js';
import { createSheetArt } from '../services/sheetArt.js';
import { recordError } from '../utils/recordError.js';
import { createTaskQueue } from '../utils/taskQueue.js';
import { createEditorStore } from './editorStore.js';

const CLOSED = { status: 'closed', error: null, editor: null, sheet: null, art: null };

/**
 * The one open project, shared by the Editor, Preview and Export. `status` is 'closed', 'missing',
 * 'unreadable' (both of its image), 'failed' or 'ready'. Opening and closing take turns, so two
 * sheets are never open at once.
 */
export function createOpenProjectStore({ library, autosave, onCardChanged }) {
  const enqueue = createTaskQueue();
  // What is loaded. It is shown only to the visit that asked for it, which may have ended by then.
  let held = CLOSED;
  let visit = null;

  const failure = (status) => (error) => {
    recordError(error, 'opening a project');
    return { status, error };
  };

  async function load(id) {
    const { imageMissing, ...state } = await library.open(id);
    if (imageMissing) return { status: 'missing' };
    const editor = createEditorStore({ ...state, autosave });
    const ready = (sheet) => ({ status: 'ready', editor, sheet, art: createSheetArt(sheet) });
    return library.openSheet(state.project.sourceUri).then(ready, failure('unreadable'));
  }

  async function drawCover({ editor, sheet, art }) {
    const { project, layout } = editor.getState();
    try {
      const cover = chooseCover(await art.map(), layout);
      await library.setCover({ ...project, cover }, sheet, art.signal);
    } catch (error) {
      recordError(error, 'drawing a cover');
    }
  }

  async function release(canvasesGone) {
    if (held.status !== 'ready') return;
    if (visit) held.art.stop();
    // The card's figures need not wait for its new cover.
    await Promise.all([autosave.saveNow(), onCardChanged(), drawCover(held), canvasesGone]);
    await held.art.stop();
    held.sheet.dispose();
    held = CLOSED;
    onCardChanged();
  }

  return createStore((set) => ({
    ...CLOSED,

    open(id) {
      const own = (visit = {});
      // Nobody should wait while the last sheet is still being read for its cover.
      held.art?.stop();
      return enqueue(async () => {
        if (visit === own) held = { ...CLOSED, ...(await load(id).catch(failure('failed'))) };
        if (visit === own) set(held);
      });
    },

    /** `canvasesGone` resolves once nothing can draw the sheet any more. */
    close(canvasesGone) {
      visit = null;
      set(CLOSED);
      return enqueue(() => release(canvasesGone));
    },
  }));
}

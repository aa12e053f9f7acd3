import { createStore } from 'zustand';
import { editableFields } from '../services/autosave.js';
import { createSheetArt } from '../services/sheetArt.js';
import { includedFrames, layoutOf } from '../slicing/index.js';
import { createTaskQueue } from '../utils/taskQueue.js';
import { createEditorStore } from './editorStore.js';

const CLOSED = { status: 'closed', project: null, editor: null, sheet: null, art: null };

/**
 * The one open project, shared by the Editor, Preview and Export. `status` is 'closed', 'missing',
 * 'failed' or 'ready'. Opening and closing take turns, so two sheets are never in memory at once.
 */
export function createOpenProjectStore({ library, imaging, autosave, onCardChanged }) {
  const enqueue = createTaskQueue();

  async function load(id) {
    // Read first: the queue forgets a snapshot once it is written, maybe after our own read.
    const unsaved = autosave.unsaved(id);
    const { project, grid, frames, history, imageMissing } = await library.open(id);
    if (imageMissing) return { status: 'missing', project };

    const snapshot = unsaved
      ? { ...unsaved, project: { ...project, ...editableFields(unsaved.project) } }
      : { project, layout: layoutOf(grid, frames), history };
    const sheet = await imaging.openSheet(project.sourceUri);
    const editor = createEditorStore({ snapshot, autosave });
    return { status: 'ready', project, editor, sheet, art: createSheetArt(sheet) };
  }

  async function refreshCover({ project, editor, sheet, art }) {
    const cover = await art.firstWithArt(includedFrames(editor.getState().layout));
    if (cover) await library.setCover(project.id, sheet, cover);
  }

  return createStore((set, get) => ({
    ...CLOSED,

    open: (id) =>
      enqueue(async () => {
        const opened = await load(id).catch((error) => ({ status: 'failed', error }));
        set({ ...CLOSED, ...opened });
      }),

    /** `canvasesGone` resolves once nothing can draw the sheet any more. */
    close: (canvasesGone) =>
      enqueue(async () => {
        const opened = get();
        set(CLOSED);
        if (opened.status !== 'ready') return;
        // The card's figures need not wait for its new cover.
        const saved = autosave.saveNow().then(onCardChanged);
        // A card that keeps its old picture is no reason to trouble the user.
        await Promise.allSettled([saved, refreshCover(opened), canvasesGone]);
        await opened.art.stop();
        opened.sheet.dispose();
        onCardChanged();
      }),
  }));
}

import { createAutosave } from '../../src/services/autosave.js';
import { layoutOf, listFrames, resolveGrid } from '../../src/slicing/index.js';
import { createEditorStore } from '../../src/stores/editorStore.js';
import { createMemoryRepository } from '../fakes/memoryRepository.js';
import { byCount } from '../support/grids.js';

export const PROJECT = {
  id: 'p',
  sourceWidth: 256,
  sourceHeight: 128,
  fps: 12,
  previewBg: 'checker',
};

export const gridOf = (rows, cols) => resolveGrid({ width: 256, height: 128 }, byCount(rows, cols));

/** A 4×8 project in the editor, on a `disk` whose next writes can be made to fail or wait. */
export async function openEditor() {
  const repository = createMemoryRepository();
  await repository.addProjects([
    { project: PROJECT, grid: gridOf(4, 8), excluded: [], edited: [] },
  ]);

  const disk = { writes: [], failure: null, delay: null, status: 'saved' };
  async function saveEdits(id, edits) {
    const { failure } = disk;
    disk.writes.push(edits);
    await disk.delay;
    if (failure !== 'before') await repository.saveEdits(id, edits);
    if (failure) throw new Error('disk full');
  }
  const autosave = createAutosave({
    repository: { saveEdits },
    onStatus: (status) => Object.assign(disk, { status }),
  });

  const stored = () => repository.loadProject(PROJECT.id);
  async function reopen() {
    const { project, grid, frames, history } = await stored();
    const snapshot = { project, layout: layoutOf(grid, frames), history };
    const { getState } = createEditorStore({ snapshot, autosave });
    return { ...getState().actions, state: getState, frames: () => listFrames(getState().layout) };
  }

  return { editor: await reopen(), reopen, autosave, disk, stored };
}

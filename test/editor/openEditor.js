import { createAutosave } from '../../src/services/autosave.js';
import { listFrames } from '../../src/slicing/layout.js';
import { createEditorStore } from '../../src/stores/editorStore.js';
import { recordFor } from '../database/records.js';
import { createMemoryRepository } from '../fakes/memoryRepository.js';

export { gridOf } from '../database/records.js';

const RECORD = recordFor('p');

export const PROJECT = RECORD.project;

/** A 4×8 project in the editor, on a `disk` whose next writes can be made to fail or wait. */
export async function openEditor(repository = createMemoryRepository()) {
  await repository.addProjects([RECORD]);

  const disk = { writes: [], failure: null, delay: null, status: 'saved' };
  async function saveEdits(id, edits, stored) {
    const { failure } = disk;
    disk.writes.push(edits);
    await disk.delay;
    if (failure !== 'before') await repository.saveEdits(id, edits, stored);
    if (failure) throw new Error('disk full');
  }
  const autosave = createAutosave({
    repository: { saveEdits },
    onStatus: (status) => Object.assign(disk, { status }),
  });

  const stored = () => repository.loadProject(PROJECT.id);
  async function reopen() {
    const { getState } = createEditorStore({ ...(await stored()), autosave });
    return { ...getState().actions, state: getState, frames: () => listFrames(getState().layout) };
  }

  return { editor: await reopen(), reopen, autosave, disk, stored };
}

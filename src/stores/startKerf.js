import { createStore } from 'zustand';
import { createAutosave } from '../services/autosave.js';
import { createExporter } from '../services/export/index.js';
import { createLibrary } from '../services/library/index.js';
import { createProjectListStore } from './projectListStore.js';
import { createQuestionStore } from './questionStore.js';
import { createOpenProjectStore } from './openProjectStore.js';

/** Opens the database, and builds the jobs and stores on what the platform hands in. */
export async function startKerf(platform, settingsStore) {
  const { openRepository, files, imaging } = platform;
  const repository = await openRepository();
  await settingsStore.getState().connect(repository);

  const saveStore = createStore(() => ({ status: 'saved' }));
  const autosave = createAutosave({
    repository,
    onStatus: (status) => saveStore.setState({ status }),
  });
  const library = createLibrary({ ...platform, repository, autosave });
  const projectListStore = createProjectListStore({ library });
  const { refresh } = projectListStore.getState();
  await refresh();
  // A database that could not be written may not have been readable either.
  saveStore.subscribe(
    ({ status }, before) => before.status === 'failed' && status !== 'failed' && refresh(),
  );
  // Removes the files that an interrupted job left behind.
  library.sweep();

  return {
    files,
    library,
    autosave,
    exporter: createExporter({ files, cropper: imaging.cropper }),
    saveStore,
    settingsStore,
    projectListStore,
    questionStore: createQuestionStore(),
    openProjectStore: createOpenProjectStore({ library, autosave, onCardChanged: refresh }),
  };
}

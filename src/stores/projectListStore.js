import { createStore } from 'zustand';
import { recordError } from '../utils/recordError.js';
import { createTaskQueue } from '../utils/taskQueue.js';

/** `projects` is null until the first load. `arrivals` are the ids to be brought into view. */
export function createProjectListStore({ library }) {
  const enqueue = createTaskQueue();
  return createStore((set) => ({
    projects: null,
    error: null,
    search: '',
    arrivals: new Set(),

    setSearch: (search) => set({ search }),
    reveal: (ids) => set({ arrivals: new Set(ids) }),

    async refresh() {
      try {
        set({ projects: await enqueue(library.list), error: null });
      } catch (error) {
        recordError(error, 'listing the projects');
        set({ error });
      }
    },
  }));
}

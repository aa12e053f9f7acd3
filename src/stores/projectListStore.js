import { createStore } from 'zustand';
import { recordError } from '../utils/recordError.js';
import { createTaskQueue } from '../utils/taskQueue.js';

/** `projects` is null until the first load. `arrivals` are ids that the list has yet to bring into view. */
export function createProjectListStore({ library }) {
  const enqueue = createTaskQueue();
  return createStore((set) => ({
    projects: null,
    error: null,
    arrivals: null,

    async refresh(arrivals) {
      try {
        set({ projects: await enqueue(library.list), error: null, ...(arrivals && { arrivals }) });
      } catch (error) {
        recordError(error, 'listing the projects');
        set({ error });
      }
    },

    forgetArrivals: () => set({ arrivals: null }),
  }));
}

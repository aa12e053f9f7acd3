import { createStore } from 'zustand';
import { createTaskQueue } from '../utils/taskQueue.js';

/** `projects` is null until the first load. */
export function createProjectListStore({ library }) {
  const enqueue = createTaskQueue();
  return createStore((set) => ({
    projects: null,
    error: null,
    refresh: () =>
      enqueue(library.list).then(
        (projects) => set({ projects, error: null }),
        (error) => set({ error }),
      ),
  }));
}

import { createTaskQueue } from '../../utils/taskQueue.js';
import { coverBounds } from './fileNames.js';

/** Keeps the private files, sheets and covers, in step with the projects that use them. */
export function createImageStore({ repository, files, imaging }) {
  const enqueue = createTaskQueue();
  const listStored = async () => new Set(await files.list());

  // A file that cannot be removed now is left for the next sweep.
  async function removeAll(names) {
    for (const name of names) await files.remove(name).catch(() => {});
  }

  async function removeUnused(names) {
    const used = new Set(await repository.listFileNames());
    await removeAll([...names].filter((name) => !used.has(name)));
  }

  /**
   * Runs a job that changes which files are in use. Jobs take turns, so that none removes a file
   * that another has yet to commit. A job must not fail after its write to the repository: on
   * failure the files that it added are removed, and on success, those no longer in use.
   */
  const change = (job) =>
    enqueue(async () => {
      const stored = await listStored();
      const added = [];

      async function add(name, write) {
        if (stored.has(name)) return;
        added.push(name);
        await write(name);
        stored.add(name);
      }

      const addCover = (project, sheet) =>
        add(project.thumbnailUri, async (name) =>
          files.write(name, await imaging.thumbnail(sheet, coverBounds(project))),
        );

      // Each sheet is decoded once, and only if one of its covers is not stored yet.
      async function addCovers(projects) {
        const bare = projects.filter(({ thumbnailUri }) => !stored.has(thumbnailUri));
        for (const name of new Set(bare.map(({ sourceUri }) => sourceUri))) {
          const sheet = await imaging.openSheet(name);
          try {
            for (const project of bare) {
              if (project.sourceUri === name) await addCover(project, sheet);
            }
          } finally {
            sheet.dispose();
          }
        }
      }

      let result;
      try {
        result = await job({ has: (name) => stored.has(name), add, addCover, addCovers });
      } catch (error) {
        await removeAll(added);
        throw error;
      }
      await removeUnused(stored).catch(() => {});
      return result;
    });

  return { listStored, change, sweep: () => change(async () => {}) };
}

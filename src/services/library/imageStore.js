import { cutoutFor } from '../../slicing/cutout/index.js';
import { recordError } from '../../utils/recordError.js';
import { createTaskQueue } from '../../utils/taskQueue.js';
import { coverName } from './covers.js';

/** The size is part of an image's identity because a backup could pair a hash with a wrong one. */
export const imageKey = ({ sourceHash, sourceWidth, sourceHeight }) =>
  `${sourceHash} ${sourceWidth}x${sourceHeight}`;

/** Keeps the private files, sheets and covers, in step with the projects that use them. */
export function createImageStore({ repository, files, crypto, imaging }) {
  const enqueue = createTaskQueue();
  const listStored = async () => new Set(await files.list());

  // A file that cannot be removed now is left for the next sweep.
  const leaveForLater = (error) => recordError(error, 'removing an unused file');

  async function removeAll(names) {
    for (const name of names) await files.remove(name).catch(leaveForLater);
  }

  async function removeUnused(names) {
    const used = new Set(await repository.listFileNames());
    await removeAll([...names].filter((name) => !used.has(name)));
  }

  const isIntact = async ({ sourceUri, sourceHash }) =>
    (await crypto.sha256(await files.read(sourceUri))) === sourceHash;

  /** What a job may do to the files. `added` collects the names that it brings in. */
  function storeFor(stored, added) {
    async function add(name, write) {
      if (stored.has(name)) return name;
      added.push(name);
      await write(name);
      stored.add(name);
      return name;
    }

    /** Takes an incoming image. It replaces a copy of itself that has been damaged. */
    async function addImage({ source, bytes, uri }) {
      const { sourceUri } = source;
      if (stored.has(sourceUri)) {
        const intact = await isIntact(source).catch((error) =>
          recordError(error, 'reading a sheet'),
        );
        if (!intact) await files.write(sourceUri, bytes);
      }
      await add(sourceUri, (name) => (uri ? files.adopt(uri, name) : files.write(name, bytes)));
    }

    /** Resolves to the project's `thumbnailUri`. */
    const addCover = (project, sheet, signal) =>
      add(coverName(project), async (name) => {
        const cutout = await cutoutFor(sheet, project, { signal });
        await files.write(name, await imaging.thumbnail(sheet, project.cover, { cutout }));
      });

    /** Decodes each sheet once at most. One that fails to only leaves its cards bare. */
    async function addCovers(projects) {
      const bare = projects.filter((project) => !stored.has(coverName(project)));
      for (const name of new Set(bare.map(({ sourceUri }) => sourceUri))) {
        let sheet;
        try {
          sheet = await imaging.openSheet(name);
          for (const project of bare) {
            if (project.sourceUri === name) await addCover(project, sheet);
          }
        } catch (error) {
          recordError(error, 'drawing a cover');
        }
        sheet?.dispose();
      }
    }

    return { has: (name) => stored.has(name), addImage, addCover, addCovers };
  }

  /**
   * Runs a job that changes which files are in use. Jobs take turns, so that none removes a file
   * that another has yet to commit. A job must not fail after its write to the repository: on
   * failure the files that it added are removed, and on success, those no longer in use.
   */
  const change = (job, { sweeps = true } = {}) =>
    enqueue(async () => {
      const stored = await listStored();
      const added = [];
      let result;
      try {
        result = await job(storeFor(stored, added));
      } catch (error) {
        await removeAll(added);
        throw error;
      }
      if (sweeps) await removeUnused(stored).catch(leaveForLater);
      return result;
    });

  return { listStored, change, sweep: () => change(async () => {}).catch(leaveForLater) };
}

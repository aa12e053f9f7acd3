import { Refusal } from '../../utils/Refusal.js';
import { throwIfAborted } from '../../utils/pacer.js';
import { recordError } from '../../utils/recordError.js';
import { imageKey } from './imageStore.js';

/** The patches that give a stored image to those of `projects` that were made from it. */
async function linksTo({ source, sheet }, projects, store) {
  const links = [];
  for (const project of projects.filter((other) => imageKey(other) === imageKey(source))) {
    const thumbnailUri = await store.addCover(project, sheet);
    links.push({ id: project.id, sourceUri: source.sourceUri, thumbnailUri });
  }
  return links;
}

/** Restored projects may be waiting for an image that came in for another. That job stands anyway. */
export async function shareImage(image, repository, store) {
  try {
    const waiting = (await repository.listProjects()).filter(
      ({ sourceUri, thumbnailUri }) => !store.has(sourceUri) || !store.has(thumbnailUri),
    );
    const links = await linksTo(image, waiting, store);
    if (links.length > 0) await repository.patchProjects(links);
  } catch (error) {
    recordError(error, 'relinking projects');
  }
}

export function createRelinking({ repository, files, picker, crypto, images, incoming }) {
  /** Resolves to the links for one file, or to null if it is no project's image. */
  async function linksFor(picked, projects, store) {
    try {
      const bytes = await incoming.read(picked);
      // The hash comes first, so that a file of no project is never decoded.
      const hash = await crypto.sha256(bytes);
      if (!projects.some(({ sourceHash }) => sourceHash === hash)) return null;
      return await incoming.withImage({ ...picked, bytes, hash }, {}, async (image) => {
        await store.addImage(image);
        return linksTo(image, projects, store);
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      recordError(error, 'relinking projects');
      return null;
    }
  }

  async function relinkAll(picks, store, { signal, onProgress }) {
    const projects = await repository.listProjects();
    const waiting = projects.filter((project) => !store.has(project.sourceUri));
    const links = [];
    const rejected = [];
    for (const [place, picked] of picks.entries()) {
      onProgress?.(place / picks.length);
      const found = await linksFor(picked, projects, store);
      throwIfAborted(signal);
      if (found?.length) links.push(...found);
      else rejected.push(picked.name);
    }
    await repository.patchProjects(links);
    const linked = new Set(links.map(({ id }) => id));
    return { relinked: waiting.filter(({ id }) => linked.has(id)).length, rejected };
  }

  /** Resolves to how many projects got their image, and the names of the files that none wanted. */
  async function relinkMany(options = {}) {
    const picks = await picker.pickImages({ multiple: true });
    if (picks.length === 0) return null;
    try {
      return await images.change((store) => relinkAll(picks, store, options));
    } finally {
      for (const { uri } of picks) await files.discard(uri);
    }
  }

  return { relinkMany };
}

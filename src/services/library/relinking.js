import { Refusal } from '../../utils/Refusal.js';
import { coverBounds, coverName, imageKey } from './fileNames.js';

const linkTo = ({ sourceUri, sourceHash }, project) => ({
  id: project.id,
  sourceUri,
  sourceHash,
  thumbnailUri: coverName(sourceHash, coverBounds(project)),
});

/** Gives stored images to the projects that have their hash, and makes any `otherLinks` too. */
export async function relinkWaiting(repository, store, sources, otherLinks = []) {
  const sourcesByKey = new Map(sources.map((source) => [imageKey(source), source]));
  const links = (await repository.listProjects())
    .filter((project) => sourcesByKey.has(imageKey(project)))
    .map((project) => linkTo(sourcesByKey.get(imageKey(project)), project))
    .concat(otherLinks);
  await store.addCovers(links);
  await repository.patchProjects(links);
}

export function createRelinking({ repository, files, picker, crypto, images, incoming, now }) {
  const adopt = (store, picked, source) =>
    store.add(source.sourceUri, (name) => files.adopt(picked.uri, name));

  async function relinkTo(picked, id, confirmDifferent) {
    const { source } = await incoming.describePicked(picked);
    const project = await repository.findProject(id);
    if (!project) return false;

    const { sourceWidth: width, sourceHeight: height, sourceName } = source;
    const { sourceWidth: expectedWidth, sourceHeight: expectedHeight } = project;
    if (width !== expectedWidth || height !== expectedHeight) {
      throw new Refusal('relinkSize', { width, height, expectedWidth, expectedHeight });
    }

    const otherLinks = [];
    if (source.sourceHash !== project.sourceHash) {
      if (!(await confirmDifferent())) return false;
      otherLinks.push({ ...linkTo(source, project), sourceName, updatedAt: now() });
    }
    await images.change(async (store) => {
      await adopt(store, picked, source);
      await relinkWaiting(repository, store, [source], otherLinks);
    });
    return true;
  }

  async function relink(id, { confirmDifferent }) {
    const [picked] = await picker.pickImages({ multiple: false });
    if (!picked) return false;
    try {
      return await relinkTo(picked, id, confirmDifferent);
    } finally {
      await files.discard(picked.uri);
    }
  }

  // The hash comes first, so that a file of no project is never decoded.
  async function recognise(picked, knownHashes) {
    try {
      const bytes = await incoming.read(picked);
      const hash = await crypto.sha256(bytes);
      if (!knownHashes.has(hash)) return null;
      return (await incoming.describe({ bytes, hash }, { uri: picked.uri })).source;
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }

  async function relinkAll(picks, store) {
    const projects = await repository.listProjects();
    const waiting = projects.filter((project) => !store.has(project.sourceUri));
    const knownHashes = new Set(projects.map((project) => project.sourceHash));
    const sources = [];
    for (const picked of picks) {
      const source = await recognise(picked, knownHashes);
      if (!source) continue;
      await adopt(store, picked, source);
      sources.push(source);
    }
    await relinkWaiting(repository, store, sources);

    const found = new Set(sources.map(imageKey));
    return {
      relinked: waiting.filter((project) => found.has(imageKey(project))).length,
      unmatched: picks.length - sources.length,
    };
  }

  async function relinkMany() {
    const picks = await picker.pickImages({ multiple: true });
    if (picks.length === 0) return null;
    try {
      return await images.change((store) => relinkAll(picks, store));
    } finally {
      for (const { uri } of picks) await files.discard(uri);
    }
  }

  return { relink, relinkMany };
}

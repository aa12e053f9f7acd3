import { Refusal } from '../../utils/Refusal.js';
import { coverBounds, coverName, imageKey } from './fileNames.js';

const linkTo = ({ sourceUri, sourceHash }, project) => ({
  id: project.id,
  sourceUri,
  sourceHash,
  thumbnailUri: coverName(sourceHash, coverBounds(project)),
});

/** Points every project of this image at its stored file, along with any `others` given. */
export async function relinkWaiting({ repository, store, source, others = [] }) {
  const links = (await repository.listProjects())
    .filter((project) => imageKey(project) === imageKey(source))
    .map((project) => linkTo(source, project))
    .concat(others);
  await store.addCovers(links);
  await repository.patchProjects(links);
}

export function createRelinking({ repository, files, picker, crypto, images, incoming, now }) {
  const attach = (picked, source, others) =>
    images.change(async (store) => {
      await store.add(source.sourceUri, (name) => files.adopt(picked.uri, name));
      await relinkWaiting({ repository, store, source, others });
    });

  async function relinkTo(picked, id, confirmDifferent) {
    const { source } = await incoming.describePicked(picked);
    const project = await repository.findProject(id);
    if (!project) return false;

    const { sourceWidth: width, sourceHeight: height, sourceName } = source;
    const { sourceWidth: expectedWidth, sourceHeight: expectedHeight } = project;
    if (width !== expectedWidth || height !== expectedHeight) {
      throw new Refusal('relinkSize', { width, height, expectedWidth, expectedHeight });
    }

    if (source.sourceHash === project.sourceHash) {
      await attach(picked, source);
      return true;
    }
    if (!(await confirmDifferent())) return false;
    await attach(picked, source, [{ ...linkTo(source, project), sourceName, updatedAt: now() }]);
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
  async function attachIfKnown(picked, knownHashes) {
    try {
      const bytes = await incoming.read(picked);
      const hash = await crypto.sha256(bytes);
      if (!knownHashes.has(hash)) return null;
      const { source } = await incoming.describe({ bytes, hash }, { uri: picked.uri });
      await attach(picked, source);
      return source;
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }

  async function relinkMany() {
    const picks = await picker.pickImages({ multiple: true });
    if (picks.length === 0) return null;
    try {
      const projects = await repository.listProjects();
      const stored = await images.listStored();
      const knownHashes = new Set(projects.map((project) => project.sourceHash));
      const attached = [];
      for (const picked of picks) {
        const source = await attachIfKnown(picked, knownHashes);
        if (source) attached.push(imageKey(source));
      }
      const relinked = projects.filter(
        (project) => !stored.has(project.sourceUri) && attached.includes(imageKey(project)),
      );
      return { relinked: relinked.length, unmatched: picks.length - attached.length };
    } finally {
      for (const { uri } of picks) await files.discard(uri);
    }
  }

  return { relink, relinkMany };
}

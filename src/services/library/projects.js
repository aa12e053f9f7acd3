import { nameProblem, nameWithSuffix, tidyName } from '../../utils/projectName.js';
import { coverName } from './fileNames.js';

export function createProjects({ repository, crypto, images, autosave, now }) {
  async function list() {
    const projects = await repository.listProjects();
    const stored = await images.listStored();
    return projects.map((project) => ({
      ...project,
      thumbnailUri: stored.has(project.thumbnailUri) ? project.thumbnailUri : null,
      imageMissing: !stored.has(project.sourceUri),
    }));
  }

  async function open(id) {
    const loaded = await repository.loadProject(id);
    if (!loaded) return null;
    const stored = await images.listStored();
    return { ...loaded, imageMissing: !stored.has(loaded.project.sourceUri) };
  }

  async function rename(id, name) {
    const problem = nameProblem(name);
    if (problem) throw new RangeError(`Invalid name: ${problem}`);
    await repository.patchProjects([{ id, name: tidyName(name), updatedAt: now() }]);
  }

  const setFavorite = (id, favorite) => repository.patchProjects([{ id, favorite }]);

  async function duplicate(id, suffix) {
    await autosave.flush();
    return images.change(async () => {
      const [original] = await repository.readSnapshots(id);
      if (!original) return null;
      const createdAt = now();
      const project = {
        ...original.project,
        id: crypto.newId(),
        gridId: crypto.newId(),
        name: nameWithSuffix(original.project.name, suffix),
        createdAt,
        updatedAt: createdAt,
      };
      await repository.addProjects([{ ...original, project }]);
      return project;
    });
  }

  const remove = (id) =>
    images.change(() => autosave.supersede([id], () => repository.deleteProject(id)));

  async function setCover(id, sheet, bounds) {
    const project = await repository.findProject(id);
    if (!project) return;
    const cover = { id, thumbnailUri: coverName(project.sourceHash, bounds) };
    const chosen = cover.thumbnailUri === project.thumbnailUri;
    if (chosen && (await images.listStored()).has(cover.thumbnailUri)) return;
    await images.change(async (store) => {
      await store.addCover(cover, sheet);
      await repository.patchProjects([cover]);
    });
  }

  return { list, open, rename, setFavorite, duplicate, remove, setCover };
}

import { fieldsOf, partWith, recordOf } from '../../slicing/project.js';
import { nameGiver, nameProblem, tidyName } from '../../utils/projectName.js';

export function createProjects({ repository, latest, images, autosave, newIdentity, now }) {
  async function list() {
    const projects = await latest.listProjects();
    const stored = await images.listStored();
    return projects.map((project) => ({
      ...project,
      thumbnailUri: stored.has(project.thumbnailUri) ? project.thumbnailUri : null,
      imageMissing: !stored.has(project.sourceUri),
    }));
  }

  async function open(id) {
    const loaded = await latest.loadProject(id);
    if (!loaded) return null;
    const stored = await images.listStored();
    return { ...loaded, imageMissing: !stored.has(loaded.project.sourceUri) };
  }

  const find = async (id) => (await repository.loadRecords(id))[0]?.project;

  async function rename(id, typed) {
    const problem = nameProblem(typed);
    if (problem) throw new RangeError(`Invalid name: ${problem}`);
    const name = tidyName(typed);
    if (name !== (await find(id))?.name)
      await repository.patchProjects([{ id, name, updatedAt: now() }]);
  }

  const setFavorite = (id, favorite) => repository.patchProjects([{ id, favorite }]);

  const duplicate = (id, label) =>
    images.change(async () => {
      const [original] = await latest.loadRecords(id);
      if (!original) return null;
      const labelled = nameGiver((await repository.listProjects()).map(({ name }) => name));
      const fields = {
        ...partWith('copied', fieldsOf(original)),
        ...newIdentity(),
        name: labelled(original.project.name, label),
      };
      const copy = recordOf(fields, original.layout);
      await repository.addProjects([copy]);
      return copy.project;
    });

  const remove = (id) =>
    images.change(() => autosave.supersede([id], () => repository.deleteProject(id)));

  /** Draws `project.cover` for its card, unless the project has since lost that sheet. */
  function setCover(project, sheet, signal) {
    const { id, cover, sourceHash } = project;
    async function draw(store) {
      const stored = await find(id);
      if (stored?.sourceHash !== sourceHash) return;
      const thumbnailUri = await store.addCover(project, sheet, signal);
      if (thumbnailUri === stored.thumbnailUri) return;
      await repository.patchProjects([{ id, cover, thumbnailUri }]);
    }
    // The card may be loading its old cover just now, so that is left for the next sweep.
    return images.change(draw, { sweeps: false });
  }

  return { list, open, rename, setFavorite, duplicate, remove, setCover };
}

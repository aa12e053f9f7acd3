import { carryOver } from '../../slicing/carryOver.js';
import { sheetSize } from '../../slicing/layout.js';
import { Refusal } from '../../utils/Refusal.js';
import { throwIfAborted } from '../../utils/pacer.js';
import { wholeOf } from '../../utils/bounds.js';
import { imageKey } from './imageStore.js';
import { shareImage } from './relinking.js';

const hasSize = (project, { width, height }) =>
  project.sourceWidth === width && project.sourceHeight === height;

/** Gives one project another image. Both jobs resolve to `{ project, caveats, relinked }`, or null. */
export function createReplacing({ repository, latest, autosave, images, incoming, now }) {
  const putImage = (image, { project, layout, history }, signal) =>
    images.change(async (store) => {
      const { source, sheet, caveats } = image;
      const gains = (other) => other.id === project.id || imageKey(other) === imageKey(source);
      const relinked = (await repository.listProjects()).filter(
        (other) => gains(other) && !store.has(other.sourceUri),
      ).length;

      // Getting its own image back, under whatever name, is no edit.
      const isOwn = imageKey(source) === imageKey(project);
      const fields = {
        ...project,
        ...(isOwn ? { sourceUri: source.sourceUri } : { ...source, updatedAt: now() }),
      };
      await store.addImage(image);
      fields.thumbnailUri = await store.addCover(fields, sheet, signal);
      throwIfAborted(signal);
      await autosave.supersede([project.id], () =>
        repository.saveEdits(project.id, { fields, layout, history }),
      );
      await shareImage(image, repository, store);
      return { project: fields, caveats, relinked };
    });

  /** Takes only an image of the project's size, and other content only if `confirm()` agrees. */
  const relink = (id, { confirm, ...options }) =>
    incoming.withPickedImage(options, async (image) => {
      const { source, sheet } = image;
      const state = await latest.loadProject(id);
      if (!state) return null;

      const { project } = state;
      if (!hasSize(project, sheet)) {
        const { sourceWidth: expectedWidth, sourceHeight: expectedHeight } = project;
        throw new Refusal('relinkSize', { ...sheetSize(source), expectedWidth, expectedHeight });
      }
      if (source.sourceHash !== project.sourceHash && !(await confirm())) return null;
      return putImage(image, state, options.signal);
    });

  /** For another size, `confirm({ source, grid, losses })` is first told what that would do. */
  const replaceImage = (id, { confirm, ...options }) =>
    incoming.withPickedImage(options, async (image) => {
      const { source, sheet } = image;
      let state = await latest.loadProject(id);
      if (!state) return null;

      if (!hasSize(state.project, sheet)) {
        const { project, history } = state;
        const { layout, losses } = carryOver(state.layout, sheetSize(project), sheet);
        const lost = { ...losses, steps: history.entries.length };
        if (!(await confirm({ source, grid: layout.grid, losses: lost }))) return null;
        // History speaks of cells and pixels that are now elsewhere, or gone.
        state = {
          project: { ...project, cover: wholeOf(sheet) },
          layout,
          history: { entries: [], position: 0 },
        };
      }
      const replaced = await putImage(image, state, options.signal);
      incoming.keep(image);
      return replaced;
    });

  return { relink, replaceImage };
}

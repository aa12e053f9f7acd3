import { cellCount } from '../../slicing/grid.js';
import { includedCount } from '../../slicing/layout.js';

const edited = (record, edits) =>
  edits ? { project: { ...record.project, ...edits.fields }, layout: edits.layout } : record;

/**
 * The repository's reads, with the edits that are not saved yet laid over them. So a card, a copy
 * and a backup all have the user's latest work, even while saving fails.
 */
export function createLatest({ repository, autosave }) {
  return {
    async listProjects() {
      const unsaved = autosave.unsaved();
      return (await repository.listProjects()).map((project) => {
        if (!unsaved.has(project.id)) return project;
        const { fields, layout } = unsaved.get(project.id);
        const counts = { frameCount: cellCount(layout.grid), includedCount: includedCount(layout) };
        return { ...project, ...fields, ...counts };
      });
    },

    async loadRecords(id) {
      const unsaved = autosave.unsaved();
      const records = await repository.loadRecords(id);
      return records.map((record) => edited(record, unsaved.get(record.project.id)));
    },

    async loadProject(id) {
      const edits = autosave.unsaved().get(id);
      const stored = await repository.loadProject(id);
      return stored && { ...edited(stored, edits), history: (edits ?? stored).history };
    },
  };
}

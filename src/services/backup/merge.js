import { GRID_FIELDS } from '../../slicing/grid.js';

// Ids are left out, so that a project kept under a new id is recognised by the next merge.
// So are the star, the cover and the time of the last edit, which are no reason for a second card.
const TELLING_FIELDS = [
  'name',
  'createdAt',
  'sourceName',
  'sourceHash',
  'sourceWidth',
  'sourceHeight',
  'fps',
  'previewBg',
];

const contentOf = ({ project, grid, excluded, edited }) =>
  JSON.stringify([
    TELLING_FIELDS.map((field) => project[field]),
    GRID_FIELDS.map((field) => grid[field]),
    excluded,
    edited,
  ]);

/** The snapshots that a merge adds: those that we lack, under new ids where theirs are taken. */
export function planMerge(ours, theirs, newId) {
  const known = new Set(ours.map(contentOf));
  const taken = new Set(ours.flatMap(({ project }) => [project.id, project.gridId]));
  const free = (id) => (taken.has(id) ? newId() : id);

  return theirs
    .filter((snapshot) => !known.has(contentOf(snapshot)))
    .map(({ project, ...layout }) => ({
      ...layout,
      project: { ...project, id: free(project.id), gridId: free(project.gridId) },
    }));
}

import { cellCount } from '../../slicing/grid.js';
import { Refusal } from '../../utils/Refusal.js';
import { createPacer } from '../../utils/pacer.js';
import { FORMAT, VERSION, documentSchema, headerSchema } from './schema.js';
import { snapshotProblem } from './snapshotProblem.js';

const SLICE_MS = 50;

export const invalidBackup = (cause, values) => new Refusal('backupInvalid', { cause, ...values });

/** The JSON of a backup file. The last grid used is only a shortcut, and stays on the phone. */
export function toDocument({ createdAt, settings: { lastGrid, ...settings }, snapshots }) {
  return {
    format: FORMAT,
    version: VERSION,
    createdAt,
    settings,
    projects: snapshots.map(({ project }) => project),
    grids: snapshots.map(({ project, grid }) => ({
      id: project.gridId,
      projectId: project.id,
      ...grid,
    })),
    frames: snapshots.map(({ project, grid, excluded, edited }) => ({
      projectId: project.id,
      count: cellCount(grid),
      excluded,
      edited,
    })),
  };
}

function checkShape(json) {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw invalidBackup('notBackup');
  if (header.data.version > VERSION) throw new Refusal('backupNewer');

  const { success, data, error } = documentSchema.safeParse(json);
  if (!success) throw invalidBackup('badValue', { path: error.issues[0].path.join('.') });
  return data;
}

function indexBy(records, key) {
  const index = new Map();
  for (const record of records) {
    if (index.has(record[key])) throw invalidBackup('duplicateId', { id: record[key] });
    index.set(record[key], record);
  }
  return index;
}

/** Indexes records of which each project must have exactly one. */
function onePerProject(records, projects) {
  const index = indexBy(records, 'projectId');
  for (const id of [...projects.keys(), ...index.keys()]) {
    if (!projects.has(id) || !index.has(id)) throw invalidBackup('brokenReference', { id });
  }
  return index;
}

/** The backup in a file's JSON. Rejects with the first thing that is wrong with it. */
export async function fromDocument(json) {
  const document = checkShape(json);
  const projects = indexBy(document.projects, 'id');
  const grids = onePerProject(document.grids, projects);
  const frames = onePerProject(document.frames, projects);
  indexBy(document.grids, 'id');

  const pace = createPacer(null, SLICE_MS);
  const snapshots = [];
  for (const project of document.projects) {
    const { id: gridId, projectId, ...grid } = grids.get(project.id);
    if (gridId !== project.gridId) throw invalidBackup('brokenReference', { id: project.gridId });

    const { count, excluded, edited } = frames.get(projectId);
    const snapshot = { project, grid, excluded, edited };
    const problem = snapshotProblem(snapshot, count);
    if (problem) throw invalidBackup(problem.cause, { ...problem, project: project.name });
    snapshots.push(snapshot);
    await pace();
  }
  return { createdAt: document.createdAt, settings: document.settings, snapshots };
}

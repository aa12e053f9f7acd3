import { DEFAULT_SETTINGS } from '../../src/constants/choices.js';
import { MAX_HISTORY } from '../../src/constants/limits.js';
import { cellCount } from '../../src/slicing/grid.js';
import { listFrames } from '../../src/slicing/layout.js';

const copy = (value) => value && JSON.parse(JSON.stringify(value));

const toSnapshot = ({ project, grid, frames }) => ({
  project,
  grid,
  excluded: frames.filter((frame) => !frame.included).map((frame) => frame.index),
  edited: frames
    .filter((frame) => frame.edited)
    .map(({ index, left, top, right, bottom }) => [index, left, top, right, bottom]),
});

const snapshotFrames = ({ grid, excluded, edited }) =>
  listFrames({
    grid,
    excluded: excluded.map((index) => [index, index]),
    edited: Object.fromEntries(
      edited.map(([index, left, top, right, bottom]) => [index, { left, top, right, bottom }]),
    ),
  });

function withSnapshots(records, snapshots) {
  const next = new Map(records);
  for (const snapshot of snapshots) {
    const { project, grid } = snapshot;
    if (next.has(project.id)) throw new Error(`The id ${project.id} is taken`);
    const history = { entries: [], position: 0 };
    next.set(project.id, { project, grid, frames: snapshotFrames(snapshot), history });
  }
  return next;
}

function nextHistory({ entries }, { kept, added, position }) {
  const survivors = entries.filter(({ seq }) => kept.includes(seq));
  const bySeq = new Map([...survivors, ...added].map((entry) => [entry.seq, entry]));
  const all = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  const dropped = Math.max(0, all.length - MAX_HISTORY);
  return { entries: all.slice(dropped), position: Math.max(0, position - dropped) };
}

/** The repository of src/services/database/repository.js, held in memory. */
export function createMemoryRepository() {
  let records = new Map();
  const settings = { ...DEFAULT_SETTINGS };
  const all = () => [...records.values()];

  const methods = {
    listProjects: () =>
      all().map(({ project, frames }) => ({
        ...project,
        frameCount: frames.length,
        includedCount: frames.filter((frame) => frame.included).length,
      })),
    listFileNames() {
      const names = all().flatMap(({ project }) => [project.sourceUri, project.thumbnailUri]);
      return [...new Set(names)].filter(Boolean);
    },
    findProject: (id) => records.get(id)?.project ?? null,
    loadProject: (id) => records.get(id) ?? null,
    readSnapshots: (id) =>
      all()
        .filter(({ project }) => !id || project.id === id)
        .map(toSnapshot),
    addProjects(snapshots) {
      records = withSnapshots(records, snapshots);
    },
    patchProjects(patches) {
      for (const project of patches) methods.saveEdits(project.id, { project });
    },
    saveEdits(id, { project, grid, frames = [], history }) {
      const record = records.get(id);
      if (!record) return;
      Object.assign(record.project, project);
      for (const frame of frames) record.frames[frame.index] = frame;
      if (grid) Object.assign(record, { grid, frames: record.frames.slice(0, cellCount(grid)) });
      if (history) record.history = nextHistory(record.history, history);
    },
    deleteProject(id) {
      records.delete(id);
    },
    replaceAll(snapshots, fields) {
      records = withSnapshots([], snapshots);
      methods.patchSettings(fields);
    },
    loadSettings: () => settings,
    patchSettings(fields) {
      Object.assign(settings, fields);
    },
  };

  // Values are copied on the way in and out, as a database would.
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...values) => copy(method(...values.map(copy))),
    ]),
  );
}

import { DEFAULT_SETTINGS } from '../../constants/choices.js';
import { X_AXIS, Y_AXIS } from '../../slicing/axes.js';
import { cellBounds, cellCount } from '../../slicing/grid.js';
import { connect } from './connection.js';
import * as sql from './statements.js';

// Keeps one statement's JSON to a few megabytes even when every frame is edited.
const PROJECTS_PER_STATEMENT = 25;

/** A grid's rows or columns, each as its project, its first cell's index and its two edges. */
function strips({ project, grid }, axis) {
  const step = axis === Y_AXIS ? grid.cols : 1;
  return Array.from({ length: grid[axis.count] }, (_, place) => {
    const cell = cellBounds(grid, place * step);
    return [project.id, place * step, cell[axis.start], cell[axis.end]];
  });
}

/**
 * The repository. Calls run in the order they were made, and each write is one transaction.
 * A write to a project that is gone does nothing. A snapshot is a project without its history:
 * `{ project, grid, excluded: [index], edited: [[index, left, top, right, bottom]] }`.
 *
 *   listProjects()          [{ ...project, frameCount, includedCount }], without reading frames
 *   listFileNames()         the private files that projects use
 *   findProject(id)         project | null
 *   loadProject(id)         { project, grid, frames, history: { entries, position } } | null
 *   readSnapshots(id?)      the snapshots of every project, or of that one
 *   addProjects(snapshots)  rejects if an id is taken
 *   patchProjects([{ id, ...fields }])
 *   saveEdits(id, { project?: fields, grid?, frames?, history?: { kept, added, position } })
 *                           `frames` are those that changed, and a grid drops those past its end.
 *                           History becomes the `kept` seqs and the `added` entries, 100 at most.
 *   deleteProject(id)
 *   replaceAll(snapshots, settings)
 *   loadSettings()          with defaults for what was never saved
 *   patchSettings(fields)
 */
export async function createRepository(db) {
  const { read, write } = await connect(db);

  const asParameter = (value) => (typeof value === 'object' ? JSON.stringify(value) : value);
  const run = (statement, ...values) => db.runAsync(statement, values.map(asParameter));

  async function selectAll(statement, ...values) {
    const rows = await db.getAllAsync(statement, values);
    return rows.map((row) => JSON.parse(row.json));
  }
  const select = async (...query) => (await selectAll(...query))[0] ?? null;

  async function loadProject(id) {
    const stored = await select(sql.LOAD_PROJECT, id);
    if (!stored) return null;
    const { position, ...bundle } = stored;
    return { ...bundle, history: { entries: await selectAll(sql.LOAD_HISTORY, id), position } };
  }

  async function addFrames(snapshots) {
    const stripsAlong = (axis) => snapshots.flatMap((snapshot) => strips(snapshot, axis));
    const listsOf = (name) => snapshots.map((snapshot) => [snapshot.project.id, snapshot[name]]);
    await run(sql.INSERT_CELLS, stripsAlong(Y_AXIS), stripsAlong(X_AXIS));
    await run(sql.EXCLUDE_FRAMES, listsOf('excluded'));
    await run(sql.EDIT_FRAMES, listsOf('edited'));
  }

  async function addProjects(snapshots) {
    const projects = snapshots.map(({ project }) => project);
    const grids = snapshots.map(({ project, grid }) => ({ ...grid, projectId: project.id }));
    await run(sql.INSERT_PROJECTS, projects);
    await run(sql.UPSERT_GRIDS, grids);
    for (let first = 0; first < snapshots.length; first += PROJECTS_PER_STATEMENT) {
      await addFrames(snapshots.slice(first, first + PROJECTS_PER_STATEMENT));
    }
    const ids = projects.map(({ id }) => id);
    await run(sql.RECOUNT_FRAMES, ids);
  }

  async function saveHistory(id, { kept, added, position }) {
    await run(sql.DELETE_HISTORY_EXCEPT, id, kept);
    await run(sql.UPSERT_HISTORY, id, added);
    const { changes: dropped } = await run(sql.CAP_HISTORY, id);
    await run(sql.SET_HISTORY_POSITION, Math.max(0, position - dropped), id);
  }

  async function saveEdits(id, { project, grid, frames, history }) {
    const { changes: found } = await run(sql.PATCH_PROJECTS, [{ ...project, id }]);
    if (!found) return;
    if (frames) await run(sql.UPSERT_FRAMES, id, frames);
    if (grid) {
      await run(sql.UPSERT_GRIDS, [{ ...grid, projectId: id }]);
      await run(sql.DELETE_FRAMES_FROM, id, cellCount(grid));
    }
    if (grid || frames) await run(sql.RECOUNT_FRAMES, [id]);
    if (history) await saveHistory(id, history);
  }

  const patchSettings = (fields) => run(sql.UPSERT_SETTINGS, Object.entries(fields));

  async function replaceAll(snapshots, settings) {
    await run(sql.DELETE_ALL_PROJECTS);
    await addProjects(snapshots);
    await patchSettings(settings);
  }

  return {
    listProjects: () => read(() => select(sql.LIST_PROJECTS)),
    listFileNames: () => read(() => select(sql.LIST_FILE_NAMES)),
    findProject: (id) => read(() => select(sql.FIND_PROJECT, id)),
    loadProject: (id) => read(() => loadProject(id)),
    readSnapshots: (id = null) => read(() => selectAll(sql.READ_SNAPSHOTS, id)),
    addProjects: (snapshots) => write(() => addProjects(snapshots)),
    patchProjects: (patches) => write(() => run(sql.PATCH_PROJECTS, patches)),
    saveEdits: (id, edits) => write(() => saveEdits(id, edits)),
    deleteProject: (id) => write(() => run(sql.DELETE_PROJECT, id)),
    replaceAll: (snapshots, settings) => write(() => replaceAll(snapshots, settings)),
    loadSettings: () =>
      read(async () => ({ ...DEFAULT_SETTINGS, ...(await select(sql.LOAD_SETTINGS)) })),
    patchSettings: (fields) => write(() => patchSettings(fields)),
  };
}

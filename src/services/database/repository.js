import { DEFAULT_SETTINGS } from '../../constants/choices.js';
import { X_AXIS, Y_AXIS } from '../../slicing/axes.js';
import { cellBounds, cellCount } from '../../slicing/grid.js';
import { describeFrame } from '../../slicing/layout.js';
import { fieldsOf, listExceptions, readExceptions, recordOf } from '../../slicing/project.js';
import { runFlags } from '../../slicing/runs.js';
import { recordError } from '../../utils/recordError.js';
import { connect } from './connection.js';
import * as sql from './statements.js';

// Keeps one statement's JSON to a few megabytes even when every frame is edited.
const PROJECTS_PER_STATEMENT = 25;

/** A grid's rows or columns, each as its project, its first cell's index and its two edges. */
function strips({ id, layout: { grid } }, axis) {
  const step = axis === Y_AXIS ? grid.cols : 1;
  return Array.from({ length: grid[axis.count] }, (_, place) => {
    const cell = cellBounds(grid, place * step);
    return [id, place * step, cell[axis.start], cell[axis.end]];
  });
}

/** The frames in which two layouts of one grid differ. */
function changedFrames(stored, layout) {
  const [was, is] = [stored, layout].map(({ excluded, grid }) =>
    runFlags(excluded, cellCount(grid)),
  );
  const changed = [];
  is.forEach((excluded, index) => {
    if (excluded !== was[index] || stored.edited[index] !== layout.edited[index]) {
      changed.push(describeFrame(layout, index, excluded));
    }
  });
  return changed;
}

const recordIn = (row) => recordOf(row.fields, { grid: row.grid, ...readExceptions(row) });

/**
 * The repository. Calls run in the order they were made, and each write is one transaction.
 * A record is `{ project, layout }`. A write to a project that is gone does nothing. In a patch, a
 * field that is left out stays as it is, null is a value, and an unknown field is ignored.
 *
 *   listProjects()          [{ ...project, frameCount, includedCount }], without reading frames
 *   listFileNames()         the private files that projects use
 *   loadRecords(id?)        the records of every project, or of that one
 *   loadProject(id)         { project, layout, history } | null
 *   addProjects(records)    rejects if an id is taken
 *   patchProjects([{ id, ...fields }])
 *   saveEdits(id, { fields, layout, history }, stored?)
 *                           given the `stored` layout and history, it writes only what differs
 *   deleteProject(id)
 *   replaceAll(records, settings)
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
    const row = await select(sql.LOAD_RECORDS, id);
    if (!row) return null;
    const entries = await selectAll(sql.LOAD_HISTORY, id);
    return { ...recordIn(row), history: { entries, position: row.position } };
  }

  /** Takes [{ id, layout }], of projects that have no frames. */
  async function addLayouts(owners) {
    const grids = owners.map(({ id, layout }) => ({ ...layout.grid, projectId: id }));
    const stripsAlong = (axis) => owners.flatMap((owner) => strips(owner, axis));
    const exceptions = owners.map(({ layout }) => listExceptions(layout));
    const listsOf = (kind) => owners.map(({ id }, place) => [id, exceptions[place][kind]]);
    await run(sql.UPSERT_GRIDS, grids);
    await run(sql.INSERT_CELLS, stripsAlong(Y_AXIS), stripsAlong(X_AXIS));
    await run(sql.EXCLUDE_FRAMES, listsOf('excluded'));
    await run(sql.EDIT_FRAMES, listsOf('edited'));
    await run(
      sql.RECOUNT_FRAMES,
      owners.map(({ id }) => id),
    );
  }

  async function addProjects(records) {
    await run(sql.INSERT_PROJECTS, records.map(fieldsOf));
    const owners = records.map(({ project, layout }) => ({ id: project.id, layout }));
    while (owners.length > 0) await addLayouts(owners.splice(0, PROJECTS_PER_STATEMENT));
  }

  async function saveFrames(id, layout, stored) {
    if (stored?.grid !== layout.grid) {
      await run(sql.DELETE_FRAMES, id);
      await addLayouts([{ id, layout }]);
      return;
    }
    const frames = changedFrames(stored, layout);
    if (frames.length === 0) return;
    await run(sql.UPSERT_FRAMES, id, frames);
    await run(sql.RECOUNT_FRAMES, [id]);
  }

  async function saveHistory(id, { entries, position }, stored) {
    const storedEntries = new Set(stored?.entries);
    await run(
      sql.DELETE_HISTORY_EXCEPT,
      id,
      entries.map(({ seq }) => seq),
    );
    await run(
      sql.UPSERT_HISTORY,
      id,
      entries.filter((entry) => !storedEntries.has(entry)),
    );
    const { changes: dropped } = await run(sql.CAP_HISTORY, id);
    await run(sql.SET_HISTORY_POSITION, Math.max(0, position - dropped), id);
  }

  async function saveEdits(id, { fields, layout, history }, stored) {
    const patch = fieldsOf({ project: { ...fields, id }, layout });
    const { changes: found } = await run(sql.PATCH_PROJECTS, [patch]);
    if (!found) return;
    if (layout !== stored?.layout) await saveFrames(id, layout, stored?.layout);
    if (history !== stored?.history) await saveHistory(id, history, stored?.history);
  }

  const patchSettings = (fields) => run(sql.UPSERT_SETTINGS, Object.entries(fields));

  async function replaceAll(records, settings) {
    await run(sql.DELETE_ALL_PROJECTS);
    await addProjects(records);
    await patchSettings(settings);
  }

  /** The file shrinks only once the log is folded into it. */
  async function writeAndShrink(task) {
    await write(task);
    await read(() => db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')).catch((error) =>
      recordError(error, 'compacting the database'),
    );
  }

  return {
    listProjects: () => read(() => select(sql.LIST_PROJECTS)),
    listFileNames: () => read(() => select(sql.LIST_FILE_NAMES)),
    loadRecords: (id = null) =>
      read(async () => (await selectAll(sql.LOAD_RECORDS, id)).map(recordIn)),
    loadProject: (id) => read(() => loadProject(id)),
    addProjects: (records) => write(() => addProjects(records)),
    patchProjects: (patches) => write(() => run(sql.PATCH_PROJECTS, patches)),
    saveEdits: (id, edits, stored) => write(() => saveEdits(id, edits, stored)),
    deleteProject: (id) => writeAndShrink(() => run(sql.DELETE_PROJECT, id)),
    replaceAll: (records, settings) => writeAndShrink(() => replaceAll(records, settings)),
    loadSettings: () =>
      read(async () => ({ ...DEFAULT_SETTINGS, ...(await select(sql.LOAD_SETTINGS)) })),
    patchSettings: (fields) => write(() => patchSettings(fields)),
  };
}

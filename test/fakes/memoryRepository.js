import { DEFAULT_SETTINGS } from '../../src/constants/choices.js';
import { MAX_HISTORY } from '../../src/constants/limits.js';
import { cellCount } from '../../src/slicing/grid.js';
import { includedCount } from '../../src/slicing/layout.js';
import { PROJECT_FIELDS, fieldsOf, recordOf } from '../../src/slicing/project.js';

const copy = (value) => value && JSON.parse(JSON.stringify(value));

/** As a table does, it keeps only its own columns, and takes null only where one allows it. */
function storable(values, layout) {
  const fields = {};
  for (const [field, { schema }] of Object.entries(PROJECT_FIELDS)) {
    fields[field] = values[field] ?? null;
    if (fields[field] === null && !schema.safeParse(null).success) {
      throw new Error(`NOT NULL constraint failed: projects.${field}`);
    }
  }
  return recordOf(fields, layout);
}

function withAdded(rows, records) {
  const next = new Map(rows);
  for (const record of records) {
    const { id } = record.project;
    if (next.has(id)) throw new Error(`The id ${id} is taken`);
    next.set(id, {
      ...storable(fieldsOf(record), record.layout),
      history: { entries: [], position: 0 },
    });
  }
  return next;
}

function capped({ entries, position }) {
  const dropped = Math.max(0, entries.length - MAX_HISTORY);
  return { entries: entries.slice(dropped), position: Math.max(0, position - dropped) };
}

/** The repository of src/services/database/repository.js, held in memory. */
export function createMemoryRepository() {
  let rows = new Map();
  const settings = { ...DEFAULT_SETTINGS };
  const all = () => [...rows.values()];

  const methods = {
    listProjects: () =>
      all().map(({ project, layout }) => ({
        ...project,
        frameCount: cellCount(layout.grid),
        includedCount: includedCount(layout),
      })),
    listFileNames() {
      const names = all().flatMap(({ project }) => [project.sourceUri, project.thumbnailUri]);
      return [...new Set(names)].filter(Boolean);
    },
    loadRecords: (id) =>
      all()
        .filter(({ project }) => !id || project.id === id)
        .map(({ project, layout }) => ({ project, layout })),
    loadProject: (id) => rows.get(id) ?? null,
    addProjects(records) {
      rows = withAdded(rows, records);
    },
    patchProjects(patches) {
      const next = new Map(rows);
      for (const patch of patches.filter(({ id }) => rows.has(id))) {
        const row = rows.get(patch.id);
        next.set(patch.id, { ...row, ...storable({ ...fieldsOf(row), ...patch }, row.layout) });
      }
      rows = next;
    },
    saveEdits(id, { fields, layout, history }) {
      if (!rows.has(id)) return;
      const project = { ...rows.get(id).project, ...fields, id };
      rows.set(id, {
        ...storable(fieldsOf({ project, layout }), layout),
        history: capped(history),
      });
    },
    deleteProject(id) {
      rows.delete(id);
    },
    replaceAll(records, fields) {
      rows = withAdded([], records);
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

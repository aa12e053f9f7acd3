// Rows cross the native bridge as one JSON text in either direction. The bridge charges for each
// statement and each value, and 4,096 frames would exceed SQLite's limit on variables.

import { MAX_HISTORY } from '../../constants/limits.js';
import { GRID_FIELDS } from '../../slicing/grid.js';
import { EDGES } from '../../slicing/layout.js';
import { PROJECT_FIELDS } from '../../slicing/project.js';

const STORED_FIELDS = Object.keys(PROJECT_FIELDS);
const LISTED_FIELDS = STORED_FIELDS.filter((field) => !PROJECT_FIELDS[field].undoable);
const FRAME_FIELDS = [...EDGES, 'included', 'edited'];

const each = (fields, write) => fields.map(write).join(', ');
const columns = (fields) => each(fields, (field) => `"${field}"`);
const fromJson = (fields) => each(fields, (field) => `value ->> '${field}'`);
const overwrite = (fields) => each(fields, (field) => `"${field}" = excluded."${field}"`);
const tuples = (length) =>
  `SELECT ${each(Array.from({ length }), (_, place) => `value ->> ${place}`)} FROM json_each(?)`;

// A field's schema says how its column holds it: as it is, as 0 or 1, or as JSON text.
const typeOf = ({ def }) => (def.innerType ? typeOf(def.innerType) : def.type);
const isOfType = (field, ...types) => types.includes(typeOf(PROJECT_FIELDS[field].schema));
const isJsonText = (field) => !isOfType(field, 'string', 'enum', 'number', 'boolean');

const toColumn = (field) =>
  isJsonText(field) ? `nullif(value -> '${field}', 'null')` : `value ->> '${field}'`;

function fromColumn(field) {
  const column = `projects."${field}"`;
  if (isOfType(field, 'boolean'))
    return `json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return isJsonText(field) ? `json(${column})` : column;
}

const projectPairs = (fields) => each(fields, (field) => `'${field}', ${fromColumn(field)}`);

const framesAsJson = (item, condition) => `json((
  SELECT json_group_array(${item} ORDER BY "index")
  FROM frames WHERE frames.projectId = projects.id AND ${condition}))`;

export const LIST_PROJECTS = `
  SELECT json_group_array(json_object(
    ${projectPairs(LISTED_FIELDS)}, 'frameCount', frameCount, 'includedCount', includedCount
  ) ORDER BY rowid) AS json FROM projects`;

export const LIST_FILE_NAMES = `
  SELECT json_group_array(name) AS json
  FROM (SELECT sourceUri AS name FROM projects UNION SELECT thumbnailUri FROM projects)
  WHERE name IS NOT NULL`;

// These two give a row for each project or entry, as together they could make a very long text.
export const LOAD_RECORDS = `
  SELECT json_object(
    'fields', json_object(${projectPairs(STORED_FIELDS)}),
    'grid', json_object(${each(GRID_FIELDS, (field) => `'${field}', grids."${field}"`)}),
    'excluded', ${framesAsJson('"index"', 'NOT included')},
    'edited', ${framesAsJson(`json_array("index", ${columns(EDGES)})`, 'edited')},
    'position', historyPosition
  ) AS json
  FROM projects JOIN grids ON grids.projectId = projects.id
  WHERE projects.id = coalesce(?, projects.id) ORDER BY projects.rowid`;

export const LOAD_HISTORY = `
  SELECT json_object(
    'seq', seq, 'kind', kind, 'before', json("before"), 'after', json("after")
  ) AS json
  FROM history WHERE projectId = ? ORDER BY seq`;

export const INSERT_PROJECTS = `
  INSERT INTO projects (${columns(STORED_FIELDS)})
  SELECT ${each(STORED_FIELDS, toColumn)} FROM json_each(?)`;

// `->` gives NULL for a field that is left out, and the text 'null' for one that is set to null.
export const PATCH_PROJECTS = `
  UPDATE projects SET ${each(
    STORED_FIELDS.filter((field) => field !== 'id'),
    (field) =>
      `"${field}" = iif(value -> '${field}' IS NULL, projects."${field}", ${toColumn(field)})`,
  )}
  FROM json_each(?) WHERE projects.id = value ->> 'id'`;

export const RECOUNT_FRAMES = `
  UPDATE projects SET (frameCount, includedCount) = (
    SELECT count(*), count(*) FILTER (WHERE included) FROM frames WHERE projectId = projects.id
  ) WHERE id IN (SELECT value FROM json_each(?))`;

export const DELETE_PROJECT = 'DELETE FROM projects WHERE id = ?';
export const DELETE_ALL_PROJECTS = 'DELETE FROM projects';

// "WHERE true" keeps SQLite from reading the upsert's ON as a join's.
export const UPSERT_GRIDS = `
  INSERT INTO grids (id, projectId, ${columns(GRID_FIELDS)})
  SELECT gridId, projects.id, ${fromJson(GRID_FIELDS)}
  FROM json_each(?) CROSS JOIN projects ON projects.id = value ->> 'projectId' WHERE true
  ON CONFLICT (projectId) DO UPDATE SET ${overwrite(GRID_FIELDS)}`;

// Takes a list of rows and a list of columns, each as [projectId, index, start, end]. Crossing
// them here is several times quicker than sending every cell.
export const INSERT_CELLS = `
  WITH down (owner, place, top, bottom) AS MATERIALIZED (${tuples(4)}),
    across (owner, place, "left", "right") AS MATERIALIZED (${tuples(4)})
  INSERT INTO frames (projectId, "index", ${columns(FRAME_FIELDS)})
  SELECT owner, down.place + across.place, ${columns(EDGES)}, true, false
  FROM down CROSS JOIN across USING (owner)`;

// These two take [[projectId, its list of exceptions], …]. Unless the items are materialized,
// SQLite scans the list again for every frame.
const updateListed = (assignments, index) => `
  WITH lists (owner, list) AS MATERIALIZED (${tuples(2)}),
    items AS MATERIALIZED (SELECT owner, ${index} AS place, value FROM lists, json_each(list))
  UPDATE frames SET ${assignments} FROM items WHERE projectId = owner AND "index" = place`;

export const EXCLUDE_FRAMES = updateListed('included = false', 'value');

export const EDIT_FRAMES = updateListed(
  `edited = true, ${each(EDGES, (edge, place) => `"${edge}" = value ->> ${place + 1}`)}`,
  'value ->> 0',
);

export const UPSERT_FRAMES = `
  INSERT INTO frames (projectId, "index", ${columns(FRAME_FIELDS)})
  SELECT ?, ${fromJson(['index', ...FRAME_FIELDS])} FROM json_each(?) WHERE true
  ON CONFLICT (projectId, "index") DO UPDATE SET ${overwrite(FRAME_FIELDS)}`;

export const DELETE_FRAMES = 'DELETE FROM frames WHERE projectId = ?';

export const UPSERT_HISTORY = `
  INSERT INTO history (projectId, seq, kind, "before", "after")
  SELECT ?, ${fromJson(['seq', 'kind'])}, value -> 'before', value -> 'after'
  FROM json_each(?) WHERE true
  ON CONFLICT (projectId, seq) DO UPDATE SET ${overwrite(['kind', 'before', 'after'])}`;

export const DELETE_HISTORY_EXCEPT = `
  DELETE FROM history WHERE projectId = ? AND seq NOT IN (SELECT value FROM json_each(?))`;

export const CAP_HISTORY = `
  DELETE FROM history WHERE id IN (
    SELECT id FROM history WHERE projectId = ? ORDER BY seq DESC LIMIT -1 OFFSET ${MAX_HISTORY}
  )`;

export const SET_HISTORY_POSITION = 'UPDATE projects SET historyPosition = ? WHERE id = ?';

export const LOAD_SETTINGS = 'SELECT json_group_object(name, json(json)) AS json FROM settings';

export const UPSERT_SETTINGS = `
  INSERT INTO settings (name, json) SELECT value ->> 0, value -> 1 FROM json_each(?) WHERE true
  ON CONFLICT (name) DO UPDATE SET json = excluded.json`;

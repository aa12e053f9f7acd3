// A backup in memory is { createdAt, settings, records }. docs/backup.md describes the file.

import * as z from 'zod/mini';
import {
  GRID_MODES,
  LANGUAGE_CHOICES,
  SORT_ORDERS,
  THEME_CHOICES,
} from '../../constants/choices.js';
import { GRID_FIELDS, cellCount } from '../../slicing/grid.js';
import {
  PROJECT_FIELDS,
  fieldsOf,
  fieldsWith,
  idSchema,
  listExceptions,
  partWith,
  readExceptions,
  recordOf,
  timeSchema,
} from '../../slicing/project.js';
import { Refusal } from '../../utils/Refusal.js';
import { createPacer } from '../../utils/pacer.js';
import { misfitOf } from './misfit.js';

const FORMAT = 'kerf-backup';
const VERSION = 2;

const natural = z.int().check(z.gte(0));
const shapeOf = (fields, schemaOf) =>
  Object.fromEntries(fields.map((field) => [field, schemaOf(field)]));

function fieldSchema(field) {
  const { schema, initial } = PROJECT_FIELDS[field];
  return initial === undefined ? schema : z.prefault(schema, initial);
}

// Their items are checked in a plain loop, against the sheet. Without a JIT, a schema for each
// frame would be most of a restore's time.
const frameList = z.custom(Array.isArray);

// The other settings are this phone's own, such as its folders.
const settingsSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  language: z.enum(LANGUAGE_CHOICES),
  lastSort: z.enum(SORT_ORDERS),
  lastFilter: z.object({ favorites: z.boolean(), exclusions: z.boolean() }),
});

// Unknown keys are dropped, and with them any file path.
const documentSchema = z.object({
  version: z.int().check(z.gte(1)),
  createdAt: timeSchema,
  settings: settingsSchema,
  projects: z.array(z.object(shapeOf(fieldsWith('backedUp'), fieldSchema))),
  grids: z.array(
    z.object({
      id: idSchema,
      projectId: idSchema,
      ...shapeOf(GRID_FIELDS, () => natural),
      mode: z.enum(GRID_MODES),
    }),
  ),
  frames: z.array(
    z.object({ projectId: idSchema, count: natural, excluded: frameList, edited: frameList }),
  ),
});

/** `detail` is for whoever repairs the file, and is shown only as an error's details. */
export const invalidBackup = (cause, values, detail) =>
  new Refusal('backupInvalid', { cause, ...values }, detail && { cause: new Error(detail) });

export function toDocument({ createdAt, settings, records }) {
  return {
    format: FORMAT,
    version: VERSION,
    createdAt,
    settings: settingsSchema.parse(settings),
    projects: records.map((record) => partWith('backedUp', fieldsOf(record))),
    grids: records.map(({ project, layout }) => ({
      id: project.gridId,
      projectId: project.id,
      ...layout.grid,
    })),
    frames: records.map(({ project, layout }) => ({
      projectId: project.id,
      count: cellCount(layout.grid),
      ...listExceptions(layout),
    })),
  };
}

/** Says where a wrong value is: in the settings, or in a project, by its name or else its number. */
function refusalFor(json, path) {
  const [part, place] = path;
  const refusal = (cause, values) =>
    invalidBackup(cause, values, `Wrong or missing: ${path.join('.')}`);
  if (part === 'settings') return refusal('badSettings');
  if (place === undefined) return refusal('backupDamaged');

  // Projects are checked before their grids and frames, so for those they are sound.
  const item = json[part][place];
  const owner = part === 'projects' ? item : json.projects.find(({ id }) => id === item?.projectId);
  const { data: project } = PROJECT_FIELDS.name.schema.safeParse(owner?.name);
  return project
    ? refusal('badProject', { project })
    : refusal('badNamelessProject', { number: place + 1 });
}

function checkShape(json) {
  if (json?.format !== FORMAT) throw invalidBackup('notBackup');
  if (Number.isInteger(json.version) && json.version > VERSION) throw new Refusal('backupNewer');

  const { success, data, error } = documentSchema.safeParse(json);
  if (!success) throw refusalFor(json, error.issues[0].path);
  return data;
}

const brokenId = (id) => invalidBackup('backupDamaged', {}, `Repeated or unmatched id: ${id}`);

function indexBy(items, key) {
  const index = new Map();
  for (const item of items) {
    if (index.has(item[key])) throw brokenId(item[key]);
    index.set(item[key], item);
  }
  return index;
}

/** Indexes items of which each project must have exactly one. */
function onePerProject(items, projects) {
  const index = indexBy(items, 'projectId');
  for (const id of [...projects.keys(), ...index.keys()]) {
    if (!projects.has(id) || !index.has(id)) throw brokenId(id);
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

  const pace = createPacer();
  const records = [];
  for (const fields of document.projects) {
    const { id: gridId, projectId, ...grid } = grids.get(fields.id);
    if (gridId !== fields.gridId) throw brokenId(fields.gridId);

    const lists = frames.get(projectId);
    const misfit = misfitOf(fields, grid, lists);
    if (misfit) throw invalidBackup(misfit.cause, { ...misfit, project: fields.name });
    records.push(recordOf(fields, { grid, ...readExceptions(lists) }));
    await pace();
  }
  return { createdAt: document.createdAt, settings: document.settings, records };
}

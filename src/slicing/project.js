import * as z from 'zod/mini';
import { PREVIEW_BACKGROUNDS } from '../constants/choices.js';
import { MAX_FPS, MAX_SHEET_SIDE, MAX_TOLERANCE, MIN_FPS } from '../constants/limits.js';
import { nameProblem, tidyName } from '../utils/projectName.js';
import { ANIMATION_MODES, cleanAnimationName } from './animations.js';
import { cleanStem } from './fileNames.js';
import { runIndexes, runsOf } from './runs.js';

const LATEST_DATE = 8.64e15;

const between = (min, max) => z.int().check(z.gte(min), z.lte(max));

export const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
export const timeSchema = between(0, LATEST_DATE);

const text = z.string().check(z.overwrite(tidyName));
const name = text.check(z.refine((typed) => !nameProblem(typed)));
const hash = z.string().check(z.regex(/^[0-9a-f]{64}$/));
const side = between(1, MAX_SHEET_SIDE);
const edge = between(0, MAX_SHEET_SIDE);
const bounds = z.object({ left: edge, top: edge, right: edge, bottom: edge });
const fps = between(MIN_FPS, MAX_FPS);
const tolerance = z.nullable(between(0, MAX_TOLERANCE));
const stem = z.string().check(z.overwrite(cleanStem));
const backdrop = z.enum(PREVIEW_BACKGROUNDS);
const animations = z.array(
  z.object({
    name: text.check(z.overwrite(cleanAnimationName), z.minLength(1)),
    frames: z.array(z.tuple([z.int(), z.int()])),
    fps,
    mode: z.enum(ANIMATION_MODES),
  }),
);

const [backedUp, copied, compared, undoable] = [true, true, true, true];

/*
 * What is stored of a project, besides its grid and frames. A new field takes a line here and a
 * column in a migration.
 *
 *   initial    its value in a new project, and in a backup that lacks it
 *   backedUp   it travels in a backup, where `schema` checks it
 *   copied     a duplicate inherits it
 *   compared   a merge keeps both projects if they differ in it
 *   undoable   it is part of the layout, which history covers
 */
export const PROJECT_FIELDS = {
  id: { schema: idSchema, backedUp },
  gridId: { schema: idSchema, backedUp },
  name: { schema: name, backedUp },
  createdAt: { schema: timeSchema, backedUp },
  updatedAt: { schema: timeSchema, backedUp },
  favorite: { schema: z.boolean(), initial: false, backedUp, copied },

  sourceName: { schema: text.check(z.minLength(1)), backedUp, copied, compared },
  sourceHash: { schema: hash, backedUp, copied, compared },
  sourceWidth: { schema: side, backedUp, copied, compared },
  sourceHeight: { schema: side, backedUp, copied, compared },
  sourceUri: { schema: z.nullable(z.string()), initial: null, copied },
  cover: { schema: bounds, backedUp, copied },
  thumbnailUri: { schema: z.nullable(z.string()), initial: null, copied },

  fps: { schema: fps, initial: 12, backedUp, copied, compared },
  previewBg: { schema: backdrop, initial: 'checker', backedUp, copied, compared },
  animations: { schema: animations, initial: [], backedUp, copied, compared, undoable },
  removeBackground: { schema: z.boolean(), initial: false, backedUp, copied, compared },
  backgroundTolerance: { schema: tolerance, initial: null, backedUp, copied, compared },

  exportStem: { schema: z.nullable(stem), initial: null, backedUp },
  exportFolder: { schema: z.nullable(z.json()), initial: null },
};

export const fieldsWith = (trait) =>
  Object.keys(PROJECT_FIELDS).filter((field) => trait in PROJECT_FIELDS[field]);

/** The part of `values` whose fields have the trait. */
export const partWith = (trait, values) =>
  Object.fromEntries(fieldsWith(trait).map((field) => [field, values[field]]));

const INITIAL_VALUES = Object.fromEntries(
  fieldsWith('initial').map((field) => [field, PROJECT_FIELDS[field].initial]),
);

/** A record is `{ project, layout }`. These are its fields side by side, as they are stored. */
export const fieldsOf = ({ project, layout: { grid, excluded, edited, ...undoables } }) => ({
  ...project,
  ...undoables,
});

/** The record with these fields, the initial value for each that is absent, and these frames. */
export function recordOf(fields, { grid, excluded = [], edited = {} }) {
  const record = { project: {}, layout: { grid, excluded, edited } };
  const values = { ...INITIAL_VALUES, ...fields };
  for (const [field, traits] of Object.entries(PROJECT_FIELDS)) {
    record[traits.undoable ? 'layout' : 'project'][field] = values[field];
  }
  return record;
}

/** A layout's exceptions as flat lists: excluded indexes, and [index, left, top, right, bottom]. */
export const listExceptions = ({ excluded, edited }) => ({
  excluded: runIndexes(excluded),
  edited: Object.keys(edited)
    .map(Number)
    .sort((a, b) => a - b)
    .map((index) => {
      const { left, top, right, bottom } = edited[index];
      return [index, left, top, right, bottom];
    }),
});

export function readExceptions(lists) {
  const edited = {};
  for (const [index, left, top, right, bottom] of lists.edited) {
    edited[index] = { left, top, right, bottom };
  }
  return { excluded: runsOf(lists.excluded), edited };
}

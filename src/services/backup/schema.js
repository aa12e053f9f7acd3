import * as z from 'zod/mini';
import {
  GRID_MODES,
  LANGUAGE_CHOICES,
  PREVIEW_BACKGROUNDS,
  SORT_ORDERS,
  THEME_CHOICES,
} from '../../constants/choices.js';
import { MAX_FPS, MAX_SHEET_SIDE, MIN_FPS } from '../../constants/limits.js';
import { GRID_FIELDS } from '../../slicing/grid.js';
import { nameProblem, tidyName } from '../../utils/projectName.js';

export const FORMAT = 'kerf-backup';
export const VERSION = 1;

const LATEST_DATE = 8.64e15;

const between = (min, max) => z.int().check(z.gte(min), z.lte(max));
const natural = z.int().check(z.gte(0));
const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const text = z.string().check(z.overwrite(tidyName));
const time = between(0, LATEST_DATE);
const side = between(1, MAX_SHEET_SIDE);

// Their items are checked in a plain loop, against the sheet. Without a JIT, a schema for each
// frame would be most of a restore's time.
const frameList = z.custom(Array.isArray);

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int().check(z.gte(1)),
});

// Unknown keys are dropped, and with them any file path.
export const documentSchema = z.object({
  createdAt: time,
  settings: z.object({
    theme: z.enum(THEME_CHOICES),
    language: z.enum(LANGUAGE_CHOICES),
    lastSort: z.enum(SORT_ORDERS),
    lastFilter: z.object({ favorites: z.boolean(), exclusions: z.boolean() }),
  }),
  projects: z.array(
    z.object({
      id,
      name: text.check(z.refine((name) => !nameProblem(name))),
      sourceName: text.check(z.minLength(1)),
      sourceWidth: side,
      sourceHeight: side,
      sourceHash: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
      cover: z.object({ left: natural, top: natural, right: natural, bottom: natural }),
      favorite: z.boolean(),
      createdAt: time,
      updatedAt: time,
      gridId: id,
      fps: between(MIN_FPS, MAX_FPS),
      previewBg: z.enum(PREVIEW_BACKGROUNDS),
    }),
  ),
  grids: z.array(
    z.object({
      id,
      projectId: id,
      ...Object.fromEntries(GRID_FIELDS.map((field) => [field, natural])),
      mode: z.enum(GRID_MODES),
    }),
  ),
  frames: z.array(
    z.object({ projectId: id, count: natural, excluded: frameList, edited: frameList }),
  ),
});

import { createPacer } from '../../utils/pacer.js';
import { backgroundWord } from './background.js';
import { findArt } from './findArt.js';
import { toHex } from './pixels.js';
import { readScanLines } from './scanLines.js';

const SLICE_MS = 10;

/** What counts as blank: an opaque sheet's clear background colour, or null to judge by alpha. */
export async function findBackground(sheet, { signal } = {}) {
  const pace = createPacer(signal, SLICE_MS);
  const word = await backgroundWord(await readScanLines(sheet, pace), pace);
  return { color: word === null ? null : toHex(word) };
}

/** The indexes of the cells that are blank in every pixel. */
export async function findEmptyCells(sheet, cells, background, { signal } = {}) {
  const withArt = await findArt(sheet, cells, background, { pace: createPacer(signal, SLICE_MS) });
  return cells.map((_, index) => index).filter((index) => !withArt.has(index));
}

export async function holdsArt(sheet, regions, background, { signal } = {}) {
  const pace = createPacer(signal, SLICE_MS);
  return (await findArt(sheet, regions, background, { pace, limit: 1 })).size > 0;
}

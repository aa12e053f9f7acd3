import { findCandidates } from '../../src/slicing/suggest/candidates.js';
import { layoutKey } from '../../src/slicing/suggest/layouts.js';
import { deriveFilm, deriveSheet } from './derive.js';
import { createRandom } from './random.js';
import { deriveScene, deriveSingle } from './singles.js';
import { toTable } from './table.js';

const DERIVATIONS = [
  { origin: 'derived', derive: deriveSheet, tries: 60 },
  { origin: 'derived', derive: deriveFilm, tries: 1 },
  { origin: 'single', derive: deriveSingle, tries: 12 },
  { origin: 'single', derive: deriveScene, tries: 7 },
];

export const unpaced = () => {};

export const sameLayout = (a, b) => layoutKey(a) === layoutKey(b);

export const sameLayouts = (a, b) => a.every((layout, axis) => sameLayout(layout, b[axis]));

/** An image's candidates beside its true layouts. Weights play no part yet. */
async function toExample({ name, kind, project, picture, truth }, origin) {
  const tables = (await findCandidates(picture, unpaced)).map(toTable);
  return { name, kind, project, origin, truth, tables };
}

/** Each real sheet, and the sheets and single sprites derived from it, all under its project. */
export async function buildExamples(sheets) {
  const random = createRandom(1);
  const examples = [];
  for (const sheet of sheets) {
    examples.push(await toExample(sheet, 'real'));
    for (const { origin, derive, tries } of DERIVATIONS) {
      for (let attempt = 0; attempt < tries; attempt++) {
        const derived = derive(sheet, random);
        if (derived) examples.push(await toExample(derived, origin));
      }
    }
  }
  return examples;
}

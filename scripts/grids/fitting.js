// What both fits begin and end with.
import { writeFileSync } from 'node:fs';
import { FITTED_SETS } from './corpus.js';
import { isCollected } from './store.js';

/** The listed sheets that are for fitting. Ends the program if any has not been collected. */
export function sheetsToFit(entries) {
  const listed = entries.filter(({ set }) => FITTED_SETS.includes(set));
  const missing = listed.filter((entry) => !isCollected(entry));
  if (missing.length === 0) return listed;
  console.error(
    `${missing.length} of the sheets to fit are missing. Run \`npm run collect:grids\`.`,
  );
  return process.exit(1);
}

/** Each `[derive, times]` gives that many images of a sheet, on average. */
export function* derivedFrom(sheet, derivations, random) {
  for (const [derive, times] of derivations) {
    for (let left = times; random.chance(left); left--) {
      const derived = derive(sheet, random);
      if (derived) yield derived;
    }
  }
}

/** Source text with one line for each signal. */
function toSource(value, indent = '') {
  if (Array.isArray(value)) return `[${value.join(', ')}]`;
  const inner = `${indent}  `;
  const fields = Object.entries(value).map(
    ([name, field]) => `${inner}${name}: ${toSource(field, inner)},\n`,
  );
  return `{\n${fields.join('')}${indent}}`;
}

export function writeWeights(folder, command, weights) {
  writeFileSync(
    new URL(`../../src/slicing/${folder}/weights.js`, import.meta.url),
    `// Written by \`npm run ${command}\`. See scorer.js for what the numbers mean.
// prettier-ignore
export const WEIGHTS = ${toSource(weights)};
`,
  );
}

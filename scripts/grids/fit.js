// Fits the suggestions' weights to the collected sheets, and writes them into the app.
import { writeFileSync } from 'node:fs';
import { FITTED_SETS, listSheets, openSheet } from './corpus.js';
import { examplesOf, imagesFrom } from './examples.js';
import { fitWeights } from './fitWeights.js';
import { isCollected } from './store.js';

const TARGET = new URL('../../src/slicing/suggest/weights.js', import.meta.url);
const HEADING = '// Written by `npm run fit:grids`. See scorer.js for what the numbers mean.';

/** Source text with one line for each signal. */
function toSource(value, indent = '') {
  if (Array.isArray(value)) return `[${value.join(', ')}]`;
  const inner = `${indent}  `;
  const fields = Object.entries(value).map(
    ([name, field]) => `${inner}${name}: ${toSource(field, inner)},\n`,
  );
  return `{\n${fields.join('')}${indent}}`;
}

const listed = listSheets().filter(({ set }) => FITTED_SETS.includes(set));
const missing = listed.filter((entry) => !isCollected(entry));
if (missing.length > 0) {
  console.error(
    `${missing.length} of the sheets to fit are missing. Run \`npm run collect:grids\`.`,
  );
  process.exit(1);
}

const examples = [];
for (const entry of listed) {
  for (const image of imagesFrom(openSheet(entry))) examples.push(...(await examplesOf(image)));
}
const weights = toSource(await fitWeights(examples));
writeFileSync(TARGET, `${HEADING}\n// prettier-ignore\nexport const WEIGHTS = ${weights};\n`);
console.log(`Fitted the weights to ${examples.length} images, from ${listed.length} real ones.`);

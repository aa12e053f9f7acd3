import { writeFileSync } from 'node:fs';

const TARGET = new URL('../../src/slicing/suggest/weights.js', import.meta.url);

/** Source text with one line for each signal. */
function toSource(value, indent = '') {
  if (Array.isArray(value)) return `[${value.join(', ')}]`;
  const inner = `${indent}  `;
  const fields = Object.entries(value).map(
    ([name, field]) => `${inner}${name}: ${toSource(field, inner)},\n`,
  );
  return `{\n${fields.join('')}${indent}}`;
}

export function writeWeights(weights) {
  const heading = '// Written by `npm run fit:grids`. See scorer.js for what the numbers mean.';
  writeFileSync(
    TARGET,
    `${heading}\n// prettier-ignore\nexport const WEIGHTS = ${toSource(weights)};\n`,
  );
}

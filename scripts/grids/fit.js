// Fits the suggestions' weights to a folder of sheets, and writes them into the app.
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { readSheets } from './corpus.js';
import { buildExamples } from './examples.js';
import { fitWeights } from './fitWeights.js';

const TARGET = fileURLToPath(new URL('../../src/slicing/suggest/weights.js', import.meta.url));

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run fit:grids -- <folder with sheets.json>');
  process.exit(1);
}

const examples = await buildExamples(await readSheets(folder));
const source = `// Written by \`npm run fit:grids\`. See scorer.js for what the numbers mean.
export const WEIGHTS = ${JSON.stringify(await fitWeights(examples))};`;
writeFileSync(TARGET, await format(source, { ...(await resolveConfig(TARGET)), filepath: TARGET }));
console.log(`Fitted the weights to ${examples.length} images.`);

// Fits the suggestions' weights to a folder of sheets, and writes them into the app.
import { layoutsOf, readSheets } from './corpus.js';
import { buildExamples } from './examples.js';
import { fitWeights } from './fitWeights.js';
import { writeWeights } from './writeWeights.js';

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run fit:grids -- <folder with sheets.json>');
  process.exit(1);
}

const examples = await buildExamples(
  readSheets().map((sheet) => ({ ...sheet, project: sheet.repo, truth: layoutsOf(sheet.grid) })),
);
writeWeights(await fitWeights(examples));
console.log(`Fitted the weights to ${examples.length} images.`);

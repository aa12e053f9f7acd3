// Fits the suggestions' weights to the collected sheets, and writes them into the app.
import { listSheets, openSheet } from './corpus.js';
import { examplesOf, imagesFrom } from './examples.js';
import { sheetsToFit, writeWeights } from './fitting.js';
import { fitWeights } from './fitWeights.js';

const listed = sheetsToFit(listSheets());
const examples = [];
for (const entry of listed) {
  for (const image of imagesFrom(openSheet(entry))) examples.push(...(await examplesOf(image)));
}
writeWeights('suggest', 'fit:grids', await fitWeights(examples));
console.log(`Fitted the weights to ${examples.length} images, from ${listed.length} real ones.`);

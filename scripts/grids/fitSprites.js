// Fits the scorer of rhythms, and then the scorer of the readings that it shortlists.
import { mapArt } from '../../src/slicing/art/index.js';
import { fieldOf } from '../../src/slicing/sprites/find.js';
import { framesWithArt, isBeyondDoubt, layoutOf } from '../../src/slicing/sprites/index.js';
import { listReadings, readAxes } from '../../src/slicing/sprites/readings.js';
import { rankGrids } from '../../src/slicing/suggest/index.js';
import { wholeOf } from '../../src/utils/bounds.js';
import { listRough, listSheets } from './corpus.js';
import { unpaced } from './examples.js';
import { sheetsToFit, writeWeights } from './fitting.js';
import { spriteImages } from './spriteImages.js';
import { rightReadings, rightRhythms } from './spriteTruth.js';
import { trainScorer } from './trainScorer.js';

const RHYTHM_TRAINING = { views: 1, units: 16, epochs: 12, decay: 0.1, dropout: 0.1 };
const READING_TRAINING = { views: 1, units: 32, epochs: 20, decay: 0.15, dropout: 0.15 };

const namesOf = ({ signals }) => signals.flatMap(Object.keys);

function contestOf(rivals, answers, repeats = 1) {
  const width = Math.max(...rivals.map(({ values }) => values.length));
  const table = new Float32Array(rivals.length * width);
  rivals.forEach(({ values }, place) => table.set(values, place * width));
  return { tables: [table], rivals: Uint16Array.from(rivals.keys()), answers, repeats };
}

const examples = [];
const rhythmContests = [];
let rhythmNames;
for (const image of spriteImages(sheetsToFit(listSheets()), sheetsToFit(listRough()))) {
  const map = await mapArt(image.picture);
  const field = await fieldOf(map, wholeOf(map), unpaced);
  const ranked = field && (await rankGrids(image.picture));
  if (!field || isBeyondDoubt(ranked)) continue;
  examples.push({ image, map, field, ranked });
  if (!image.ordered) continue;
  (await readAxes(field, ranked, unpaced)).forEach((axis, way) => {
    rhythmNames ??= namesOf(axis.rhythms[0]);
    rhythmContests.push(contestOf(axis.rhythms, rightRhythms(axis, way, image, field.map.scale)));
  });
}
const rhythm = trainScorer(rhythmContests, { own: rhythmNames }, RHYTHM_TRAINING);

const readingContests = [];
let readingNames;
for (const { image, map, field, ranked } of examples) {
  const axes = await readAxes(field, ranked, unpaced);
  const readings = await listReadings(map, field, ranked, axes, rhythm, unpaced);
  async function framesOf(reading) {
    const layout = await layoutOf(map, wholeOf(map), field, reading, unpaced);
    return layout ? framesWithArt(map, layout) : [];
  }
  readingNames ??= namesOf(readings.find(({ rhythms }) => !rhythms));
  const answers = await rightReadings(readings, image, framesOf, field.map.scale);
  readingContests.push(contestOf(readings, answers, image.repeats));
}
const ofRhythms = ['Across', 'Down'].flatMap((way) => rhythmNames.map((name) => name + way));
const reading = trainScorer(
  readingContests,
  { own: [...readingNames, ...ofRhythms] },
  READING_TRAINING,
);

writeWeights('sprites', 'fit:sprites', { rhythm, reading });
console.log(`Fitted the weights to ${examples.length} images.`);

// Run by bench.js in a Node without its JIT, which stands in for a phone's engine.
import { cpus } from 'node:os';
import { MAX_SHEET_SIDE } from '../../src/constants/limits.js';
import { median } from '../../src/slicing/art/statistics.js';
import { reviewGrid, suggestFrames, wholeSheetGrid } from '../../src/slicing/index.js';
import { startTable } from '../support/report.js';
import { readSheets } from './corpus.js';
import { createPicture, crop, flatten, layOut, opaque, resample } from './picture.js';
import { hasArt } from './restyle.js';
import { throughJpeg } from './skia.js';
import { slipsOf } from './verdicts.js';

/** How long a job takes, and the longest that it keeps a timer waiting. */
async function time(job) {
  const start = performance.now();
  let lastTurn = start;
  let longest = 0;
  const takeTurn = () => {
    longest = Math.max(longest, performance.now() - lastTurn);
    lastTurn = performance.now();
  };
  const timer = setInterval(takeTurn, 0);
  await job();
  clearInterval(timer);
  takeTurn();
  return { total: lastTurn - start, longest };
}

/** Times a sheet's card, and then the verdict on each spec, as in the Editor. */
async function timeSheet(picture, specs) {
  const card = await time(() => suggestFrames(picture));
  const verdicts = [];
  for (const spec of specs) verdicts.push(await time(() => reviewGrid(picture, spec)));
  return { card, verdicts };
}

function timeLarge(picture, cols, rows) {
  const steps = [0, 1, 2].map((fewer) => ({
    ...wholeSheetGrid(picture),
    rows,
    cols: cols - fewer,
  }));
  return timeSheet(picture, steps);
}

function repeatToLargest({ width, height, words }) {
  const large = createPicture(MAX_SHEET_SIDE, MAX_SHEET_SIDE);
  for (let y = 0; y < large.height; y++) {
    const row = words.subarray((y % height) * width).subarray(0, width);
    for (let x = 0; x < large.width; x += width) {
      large.words.set(row.subarray(0, large.width - x), y * large.width + x);
    }
  }
  return large;
}

/** Eight sprites from different sheets, smoothly resized, in two rows. */
function eightSprites(sheets, width, height) {
  const frames = sheets
    .filter(({ kind, picture }) => kind === 'animation' && picture.words[0] === 0)
    .map(({ picture, cells }) => crop(picture, cells[0]))
    .filter(hasArt)
    .slice(0, 8);
  return layOut(
    frames.map((frame) => resample(frame, width, height)),
    4,
  ).picture;
}

const sheets = readSheets();
const listed = [];
for (const { picture, grid } of sheets)
  listed.push(await timeSheet(picture, slipsOf(picture, grid)));
const noisy = throughJpeg(flatten(eightSprites(sheets, 384, 512), opaque(0xff00ff)), 85);
const generated = await timeLarge(noisy, 4, 2);
const largest = await timeLarge(repeatToLargest(eightSprites(sheets, 128, 128)), 64, 64);

const slowest = (values) => Math.max(...values);
const cards = listed.map(({ card }) => card);
const verdicts = listed.flatMap((sheet) => sheet.verdicts);
const addRow = startTable(`Time without a JIT (Node ${process.version}, ${cpus()[0].model})`);
for (const [job, runs, choose, target] of [
  ['The card, median sheet', cards, median, '300 ms'],
  ['The card, slowest sheet', cards, slowest, ''],
  ['The card, a noisy 1536×1024', [generated.card], slowest, '1500 ms'],
  ['The card, 8192²', [largest.card], slowest, '5000 ms'],
  ['A verdict, median', verdicts, median, '50 ms'],
  ['A verdict, slowest', verdicts, slowest, '50 ms'],
  ['A verdict, 1536×1024', generated.verdicts, slowest, '50 ms'],
  ['A verdict, 8192²', largest.verdicts, slowest, '50 ms'],
]) {
  addRow({
    Job: job,
    Time: `${choose(runs.map(({ total }) => total)).toFixed(0)} ms`,
    Target: target,
    'Longest wait for a touch': `${choose(runs.map(({ longest }) => longest)).toFixed(0)} ms`,
  });
}

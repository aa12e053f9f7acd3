// Run by bench.js in a Node without its JIT, with the decoded sheets on standard input.
import { cpus } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { deserialize } from 'node:v8';
import { findBackground, findEmptyCells } from '../../src/slicing/content/index.js';
import { MAX_SHEET_SIDE } from '../../src/constants/limits.js';
import { gridCells, wholeSheetGrid } from '../../src/slicing/grid.js';
import { suggestGrids } from '../../src/slicing/suggest/index.js';
import { best } from '../../src/slicing/suggest/numbers.js';
import { createPicture } from './picture.js';
import { printTable } from './report.js';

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

async function findEmpty(picture) {
  const cells = gridCells(picture, { ...wholeSheetGrid(picture), rows: 64, cols: 64 });
  return time(async () => findEmptyCells(picture, cells, await findBackground(picture)));
}

const pictures = deserialize(await buffer(process.stdin)).map((fields) => createPicture(...fields));
const runs = [];
for (const picture of pictures)
  runs.push({ picture, ...(await time(() => suggestGrids(picture))) });
const slowestFirst = best(runs, runs.length, ({ total }) => total);
const large = repeatToLargest(slowestFirst[0].picture);

const timings = {
  'Suggestions, median sheet': slowestFirst[runs.length >> 1],
  'Suggestions, worst of any sheet': {
    total: slowestFirst[0].total,
    longest: Math.max(...runs.map(({ longest }) => longest)),
  },
  'Suggestions, slowest sheet repeated to 8192²': await time(() => suggestGrids(large)),
  'Empty cells, 4,096 in that sheet': await findEmpty(large),
  'Empty cells, 4,096 in a blank 8192²': await findEmpty(createPicture(large.width, large.height)),
};
printTable(
  `Time without a JIT (Node ${process.version}, ${cpus()[0].model})`,
  ['Job', 'Total', 'Longest stretch without yielding'],
  Object.entries(timings).map(([job, { total, longest }]) => [
    job,
    `${total.toFixed(0)} ms`,
    `${longest.toFixed(0)} ms`,
  ]),
);

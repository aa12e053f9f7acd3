// Cuts real images and compares every frame with what an independent decoder reads.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { inTheApp } from './support/inTheApp.js';
import { checkSamples } from './images/samples.js';
import { checkOddFile, checkPhoto, checkRefusal } from './images/throughTheApp.js';

if (!process.argv[2]) {
  console.error('Usage: npm run test:images -- <folder with sheets/, pngsuite/, exif/ and odd/>');
  process.exit(2);
}
const root = resolve(process.argv[2]);

const filesIn = (folder, extension) =>
  readdirSync(join(root, folder))
    .filter((name) => name.endsWith(extension))
    .sort()
    .map((name) => ({ file: join(root, folder, name) }));

const sheets = JSON.parse(readFileSync(join(root, 'sheets', 'sheets.json'))).map((grid) => ({
  file: join(root, 'sheets', grid.file),
  grid,
}));
const isJpeg = ({ file }) => file.endsWith('.jpg');

// The same view under each EXIF orientation. The first needs no turning.
const turnedPhotos = filesIn('exif', '.jpg').map(({ file }, _, [first]) => ({
  file,
  uprightFile: first.file,
  grid: { rows: 2, cols: 2 },
}));

const oddFiles = filesIn('odd', '').map(({ file }) => ({
  file,
  check: basename(file).startsWith('unsupported.') ? checkRefusal : checkOddFile,
}));

const totals = { passed: 0, failed: 0, frames: 0 };

async function tally({ file }, checking) {
  try {
    totals.frames += await checking;
    totals.passed += 1;
  } catch (error) {
    console.error(`FAILED ${file}: ${error.message}`);
    totals.failed += 1;
  }
}

for (const image of [...sheets.filter((sheet) => !isJpeg(sheet)), ...filesIn('pngsuite', '.png')]) {
  await tally(image, checkSamples(image));
}
const photos = [...turnedPhotos, ...sheets.filter(isJpeg)];
await inTheApp([...photos, ...oddFiles], (kerf, { check = checkPhoto, ...image }) =>
  tally(image, check(kerf, image)),
);

console.log(`${totals.frames} frames compared`);
console.log(`${totals.passed} passed, ${totals.failed} failed`);
process.exitCode = totals.failed > 0 ? 1 : 0;

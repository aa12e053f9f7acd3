import { readFileSync } from 'node:fs';
import { codecs } from '../../scripts/images/codecs.js';
import { cellAt, changedCells, decodePng, isOpaque } from '../support/imagesCompare.js';
import {
  colorOf,
  extendWebp,
  ORIENTATIONS,
  QUARTERS,
  quartersInEveryFormat,
  withJpegExif,
} from '../support/imagesFormats.js';
import { randomPng, withSize } from '../support/imagesPng.js';
import { holdNotices } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { listPrivateFiles } from './support/folder.js';
import { BLUE, RED } from './support/pixels.js';

const FORMATS = quartersInEveryFormat(codecs);
const TURNED = ORIENTATIONS[5];

const fileNamed = (name) => readFileSync(new URL(`../imaging/files/${name}`, import.meta.url));

async function exportGrid(kerf, grid) {
  await kerf.applyGrid(grid);
  const files = await kerf.exportFrames();
  files.delete('sprites.json');
  return [...files.values()];
}

/** Where blue lies from red, as the signs of x and y. */
function blueFromRedIn(quarters) {
  const [red, blue] = ['R', 'B'].map((letter) => quarters.indexOf(letter));
  return [(blue % 2) - (red % 2), (blue >> 1) - (red >> 1)];
}

async function blueFromRedOnCanvas(kerf) {
  const [red, blue] = [await kerf.look(RED), await kerf.look(BLUE)];
  return ['left', 'top'].map((edge) => Math.sign(Math.trunc((blue[edge] - red[edge]) / 30)) + 0);
}

test.beforeEach(({ kerf }) => holdNotices(kerf.page));

for (const { kind, bytes, animated, ...upright } of [
  ...FORMATS.filter(({ extension }) => extension !== 'png'),
  { kind: 'AVIF', bytes: fileNamed('quarters.avif') },
  {
    kind: 'JPEG on its side',
    bytes: withJpegExif(codecs.encodeJpeg(QUARTERS), TURNED.orientation),
    ...TURNED,
  },
  {
    kind: 'lossless WebP with an orientation',
    bytes: extendWebp(QUARTERS, { webp: codecs.encodeLosslessWebp(QUARTERS), orientation: 6 }),
  },
]) {
  const { quarters, width, height } = { ...ORIENTATIONS[0], ...upright };

  test(`${kind}, though named .png, is drawn and cut alike @slow`, async ({ kerf }) => {
    await kerf.importSheet({ name: 'sheet.png', buffer: bytes });
    if (animated) await kerf.sees('This file is animated. Kerf uses its first frame.');
    await expect.poll(() => blueFromRedOnCanvas(kerf)).toEqual(blueFromRedIn(quarters));

    const frames = (await exportGrid(kerf, { Rows: 2, Columns: 2 })).map(decodePng);
    expect(frames.map((frame) => colorOf(frame)).join('')).toBe(quarters);
    expect(frames.every(isOpaque)).toBe(true);
    expect(frames[3]).toMatchObject({ width: width / 2, height: height / 2 });
  });
}

for (const [kind, buffer, decode] of [
  ['lossless WebP with colour under transparent pixels', fileNamed('cache.webp'), codecs.decode],
  [
    'interlaced grey PNG of two bits',
    randomPng({ width: 63, height: 32, colorType: 0, depth: 2, interlaced: true }),
    decodePng,
  ],
]) {
  test(`${kind} exports with no sample changed @slow`, async ({ kerf }) => {
    const sheet = decode(buffer);
    const third = sheet.width / 3;
    const cells = [0, 1, 2].map((col) => cellAt(col * third, 0, third, sheet.height));
    await kerf.importSheet({ name: 'sheet.jpg', buffer });
    expect(changedCells(sheet, cells, await exportGrid(kerf, { Rows: 1, Columns: 3 }))).toEqual([]);
  });
}

test('a JPEG with no end marker opens with a notice, and is cut as it is drawn @slow', async ({
  kerf,
}) => {
  await kerf.importSheet({
    name: 'sheet.jpg',
    buffer: codecs.encodeJpeg(QUARTERS).subarray(0, -2),
  });
  await kerf.sees(/may be cut short/);
  const frames = (await exportGrid(kerf, { Rows: 2, Columns: 2 })).map(decodePng);
  expect(frames.map((frame) => colorOf(frame)).join('')).toBe('RGBW');
});

test('refused files are told by their cause, and leave nothing', async ({ kerf, page }) => {
  await kerf.offerSheet({ name: 'sheet.png', buffer: randomPng().subarray(0, -99) });
  await kerf.sees(/^This file can't be opened as an image\. It is cut short\./);
  await kerf.offerSheet({ name: 'sheet.png', buffer: Buffer.from('<svg></svg>') });
  await kerf.sees(/This is an SVG\. Save it as a PNG\.$/);
  await kerf.offerSheet({ name: 'vast.png', buffer: withSize(randomPng(), 8193, 64) });
  await kerf.sees(/^Image too large: 8,?193×64/);
  await kerf.sees('No projects yet');
  expect((await listPrivateFiles(page)).filter((name) => !name.startsWith('errors.json'))).toEqual(
    [],
  );
});

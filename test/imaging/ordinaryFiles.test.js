/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';
import { deflateSync, inflateSync } from 'node:zlib';
import { createTranslator, describeFailure } from '../../src/i18n/translator.js';
import { identify } from '../../src/services/imaging/fileTypes.js';
import { decodeLossless } from '../../src/services/imaging/webp/index.js';
import { BOMB_COLOR, webpWithGroups, withEmptyChunks } from '../support/imagesBombs.js';
import { cellAt, changedCells, decodePng, shownDifference } from '../support/imagesCompare.js';
import {
  encodeBmp,
  encodeGif,
  extendWebp,
  paint,
  QUARTERS,
  quartersInEveryFormat,
} from '../support/imagesFormats.js';
import {
  isSound,
  randomPng,
  rewriteChunk,
  splitChunks,
  streamOf,
  uint32,
  withSize,
} from '../support/imagesPng.js';
import { codecs, system } from './phoneLike.js';
import { cut, draw, inspect } from './setUp.js';

const LAYOUT = { colorType: 3, depth: 4, chunks: [['gAMA', uint32(100_000)]] };
const FILE = randomPng(LAYOUT);

const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const flipped = (bytes, at) =>
  Buffer.from(bytes).map((byte, here) => (here === at ? byte ^ 0x41 : byte));
const withByte = (bytes, at, value) => Buffer.from(bytes).fill(value, at, at + 1);
const changing = (type, change, file = FILE) =>
  rewriteChunk(file, type, (data) => [[type, change(data)]]);
const withScanlines = (change) =>
  changing('IDAT', (data) => deflateSync(change(inflateSync(data))));
const withChunk = (...chunk) => rewriteChunk(FILE, 'PLTE', (data) => [chunk, ['PLTE', data]]);
const withBadCrc = (file, type) =>
  flipped(file, file.indexOf(type) + 4 + file.readUInt32BE(file.indexOf(type) - 4));
const splitData = (at, ...between) =>
  rewriteChunk(FILE, 'IDAT', (data) => [
    ['IDAT', data.subarray(0, at)],
    ...between,
    ['IDAT', data.subarray(at)],
  ]);

/** FILE as the first frame of an animation, behind another picture for older viewers. */
function behindFallback(canvas = {}) {
  const other = randomPng({ ...LAYOUT, ...canvas, seed: 2 });
  const frame = (number, file) => [
    ['fcTL', join(...[number, 21, 13, 0, 0].map(uint32), new Uint8Array(6))],
    ['fdAT', join(uint32(number + 1), streamOf(file))],
  ];
  return rewriteChunk(other, 'IDAT', (data) => [
    ['acTL', join(uint32(2), uint32(0))],
    ['IDAT', data],
    ...frame(0, FILE),
    ...frame(2, randomPng({ ...LAYOUT, seed: 3 })),
  ]);
}

const besidePixels = (file) => splitChunks(file).filter(([type]) => !/IHDR|IDAT/.test(type));

/** Proves that a file opens quietly, and is drawn and cut as `clean` is, with the same chunks. */
async function expectLike(clean, file) {
  const picture = decodePng(clean);
  const { width, height } = picture;
  expect(await inspect(file)).toMatchObject({ width, height, maybeCutShort: false });
  expect(shownDifference((await draw(file)).data, picture.data)).toBeLessThan(1);
  const cells = [cellAt(3, 1, 18, 12), cellAt(0, 0, width, height)];
  const frames = await cut(file, cells);
  expect(changedCells(picture, cells, frames)).toEqual([]);
  expect(frames.every(isSound)).toBe(true);
  expect(frames.map(besidePixels)).toEqual(cells.map(() => besidePixels(clean)));
}

const detailOf = (file) =>
  inspect(file).then(
    () => 'opened',
    (refusal) => refusal.values.detail,
  );

test.each([
  ['bytes after its end', join(FILE, 'trailer')],
  ['no end', FILE.subarray(0, -12)],
  ['zeros for an end', join(FILE.subarray(0, -12), new Uint8Array(99))],
  ['nothing after its last pixel', FILE.subarray(0, -20)],
  ['a bad CRC on its end', withBadCrc(FILE, 'IEND')],
  ['its author’s name', withChunk('tEXt', 'Author\0Somebody')],
  ['an unknown chunk', withChunk('MKBF', [1, 2, 3])],
  ['a bad CRC on a profile', withBadCrc(withChunk('iCCP', 'P3\0\0profile'), 'iCCP')],
  ['a bad CRC on its density', withBadCrc(withChunk('pHYs', new Uint8Array(9)), 'pHYs')],
  ['a chunk of the wrong length', withChunk('cHRM', [1, 2, 3])],
  ['a chunk twice', withChunk('gAMA', uint32(45_455))],
  ['a background that is not in its palette', withChunk('bKGD', [16])],
  ['more alphas than colours', changing('tRNS', (data) => join(data, new Uint8Array(240)))],
  ['more colours than its depth has', changing('PLTE', (data) => join(data, new Uint8Array(31)))],
  ['alphas before its colours', withChunk(...splitChunks(FILE).at(-3))],
  ['a wrong Adler checksum', changing('IDAT', (data) => flipped(data, data.length - 1))],
  ['no Adler checksum', changing('IDAT', (data) => data.subarray(0, -4))],
  ['spare pixel data', withScanlines((rows) => join(rows, new Uint8Array(40)))],
  ['a comment amid its data', splitData(30, ['tEXt', 'Comment\0hello'])],
  [
    'its data in one-byte chunks',
    rewriteChunk(FILE, 'IDAT', (data) => [...data].map((byte) => ['IDAT', [byte]])),
  ],
  ['thousands of empty chunks', withEmptyChunks(5000, FILE)],
  ['a fallback picture before its first frame', behindFallback()],
  ['a fallback picture larger than its first frame', behindFallback({ width: 30 })],
  ['its second frame cut short', behindFallback().subarray(0, -40)],
])('a PNG with %s is drawn and cut like a clean one', (_, file) => expectLike(FILE, file));

test('a transparent colour with bits beyond its depth is the same one in every reader', () => {
  const clearing = (grey) => randomPng({ colorType: 0, depth: 8, chunks: [['tRNS', grey]] });
  return expectLike(clearing([0, 0]), clearing([255, 0]));
});

test('an index past the palette is drawn black, as PNG readers show the frame', async () => {
  const opaque = rewriteChunk(FILE, 'tRNS', () => []);
  const black = changing('PLTE', (data) => Buffer.from(data).fill(0, 15), opaque);
  const short = changing('PLTE', (data) => data.subarray(0, 15), opaque);
  expect(shownDifference((await draw(short)).data, decodePng(black).data)).toBe(0);
});

test.each([
  ['no width', withSize(FILE, 0, 13)],
  ['a depth that its colour type lacks', changing('IHDR', (data) => withByte(data, 8, 16))],
  ['an unknown colour type', changing('IHDR', (data) => withByte(data, 9, 1))],
  ['an unknown interlacing', changing('IHDR', (data) => withByte(data, 12, 2))],
  ['no palette', rewriteChunk(FILE, 'PLTE', () => [])],
  ['a bad CRC on its palette', withBadCrc(FILE, 'PLTE')],
  ['no data', rewriteChunk(FILE, 'IDAT', () => [])],
  ['half of its data', changing('IDAT', (data) => data.subarray(0, data.length / 2))],
  ['a byte too few', withScanlines((rows) => rows.subarray(0, -1))],
  ['a bad zlib header', changing('IDAT', (data) => withByte(data, 0, 0x79))],
  ['a bad deflate block', changing('IDAT', (data) => withByte(data, 2, 7))],
  ['an unknown filter', withScanlines((rows) => withByte(rows, 12, 5))],
])('a PNG with %s is refused as damaged', async (_, file) => {
  expect(await detailOf(file)).toBe('damaged');
});

test('a PNG with any byte of its pixel data changed is refused as damaged', async () => {
  const details = new Set();
  for (let at = FILE.indexOf('IDAT'); at < FILE.length - 12; at++) {
    details.add(await detailOf(flipped(FILE, at)));
  }
  expect([...details]).toEqual(['damaged']);
});

test.each([
  ['between two chunks of data', splitData(30).subarray(0, FILE.indexOf('IDAT') + 38)],
  [
    'after its fallback picture',
    behindFallback().subarray(0, behindFallback().indexOf('fcTL') - 4),
  ],
])('a PNG that ends %s is refused as cut short', async (_, file) => {
  expect(await detailOf(file)).toBe('cutShort');
});

test.each(quartersInEveryFormat(codecs))(
  'the start of a $kind is refused as cut short, or has every pixel, or comes with a notice',
  async ({ bytes }) => {
    const whole = await draw(bytes);
    const cells = [cellAt(0, 0, 64, 16), cellAt(0, 16, 64, 16)];
    const outcomes = new Set();
    const lastLengths = [1, 2, 3, 5, 9, 14, 22].map((missing) => bytes.length - missing);
    for (const length of [16, 29, 45, bytes.length >> 1, ...lastLengths]) {
      const file = bytes.subarray(0, length);
      const outcome = await detailOf(file);
      outcomes.add(outcome);
      if (outcome !== 'opened') continue;
      const drawn = await draw(file);
      expect(changedCells(drawn, cells, await cut(file, cells))).toEqual([]);
      const { maybeCutShort } = await inspect(file);
      expect(maybeCutShort || shownDifference(drawn.data, whole.data) === 0).toBe(true);
    }
    outcomes.delete('opened');
    expect([...outcomes]).toEqual(['cutShort']);
  },
);

describe('a file without its last bytes', () => {
  const bytesOf = (wanted) =>
    quartersInEveryFormat(codecs).find(({ kind }) => kind === wanted).bytes;
  const withExif = (webp) => extendWebp(QUARTERS, { webp, orientation: 1 });
  // Three pixels and their padding take as many bytes as four.
  const paddedBmp = withByte(encodeBmp(paint(4, 2, (x, y) => [x * 60, y * 99, 7, 255])), 18, 3);

  test.each([
    ['GIF', bytesOf('GIF'), 1, false],
    ['GIF that ends with its data', bytesOf('GIF'), 2, false],
    ['WebP that lacks its padding', webpWithGroups([2]), 1, false],
    ['lossy WebP that ends in its EXIF', withExif(bytesOf('lossy WebP')), 9, false],
    ['lossless WebP that ends in its EXIF', withExif(bytesOf('lossless WebP')), 9, false],
    ['BMP', paddedBmp, 3, false],
    ['JPEG', codecs.encodeJpeg(QUARTERS), 2, true],
    ['progressive JPEG', readFileSync(`${__dirname}/files/progressive.jpg`), 2, true],
  ])('opens whole as a %s', async (_, whole, missing, maybeCutShort) => {
    const file = whole.subarray(0, -missing);
    expect(await inspect(file)).toMatchObject({ maybeCutShort });
    expect(await draw(file)).toEqual(await draw(whole));
  });
});

test('a damaged GIF is refused, but still opens for a project that already has it', async () => {
  const file = withByte(encodeGif(QUARTERS), 3418, 250);
  system.decode.mockReturnValue(QUARTERS);
  expect(await detailOf(file)).toBe('damaged');
  expect(shownDifference((await draw(file)).data, QUARTERS.data)).toBe(0);
});

describe('a refusal', () => {
  const tgaOf = (...start) =>
    join(start, new Uint8Array(9), [8, 0, 8, 0, 8, 0], new Uint8Array(99));
  const SENTENCE = "This file can't be opened as an image.";

  test.each([
    [
      'This is a PSD. Save it as a PNG.',
      join('8BPS\0\x01', new Uint8Array(8), uint32(8), uint32(8)),
    ],
    ['This is a TGA. Save it as a PNG.', tgaOf(0, 0, 3)],
    ['This is a TGA. Save it as a PNG.', tgaOf(12, 1, 9)],
    ['This is a TIFF. Save it as a PNG.', join('MM\0*', uint32(8), new Uint8Array(40))],
    ['This is an SVG. Save it as a PNG.', join('<svg width="8" height="8"></svg>')],
    ['This is an SVG. Save it as a PNG.', join('\ufeff<?xml version="1.0"?>\n<svg></svg>')],
    [
      'This is an Aseprite file. Save it as a PNG.',
      join([144, 0, 0, 0, 0xe0, 0xa5], new Uint8Array(138)),
    ],
    ['It is cut short. Download or copy it again.', FILE.subarray(0, -40)],
    ['It is damaged. Save it again from the original.', withBadCrc(FILE, 'IDAT')],
    ['It is damaged. Save it again from the original.', withByte(encodeGif(QUARTERS), 6, 0)],
  ])('adds "%s"', async (cause, file) => {
    const refusal = await inspect(file).catch((error) => error);
    expect(describeFailure(createTranslator('en'), refusal)).toBe(`${SENTENCE} ${cause}`);
  });
});

describe('a lossless WebP', () => {
  test('gets no tables for the groups of codes that it never uses', async () => {
    const file = webpWithGroups([20_000]);
    const fill = jest.spyOn(Int32Array.prototype, 'fill');
    const { pixels } = await decodeLossless(identify(file));
    const tables = fill.mock.calls.length;
    fill.mockRestore();
    expect(tables).toBeLessThan(20);
    expect([...pixels.subarray(0, 4)]).toEqual(BOMB_COLOR);
    expect(await detailOf(file)).toBe('opened');
  });

  test('is refused if it uses more groups than any encoder writes', async () => {
    const using = (count) => webpWithGroups([...Array(count).keys()]);
    expect(await detailOf(using(51 ** 2))).toBe('opened');
    expect(await detailOf(using(65 ** 2))).toBe('damaged');
  });
});

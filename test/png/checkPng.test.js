import { deflateSync, inflateSync } from 'node:zlib';
import { checkPng, cutPng } from '../../src/png/index.js';
import { cellAt, changedCells, collectFrames, decodePng } from '../support/imagesCompare.js';
import { PNG_LAYOUTS, randomPng, rewriteChunk, withSize } from '../support/imagesPng.js';

const FILE = randomPng({ colorType: 3, depth: 4 });

const passes = (file) =>
  checkPng(file).then(
    () => true,
    () => false,
  );

const withByte = (bytes, at, value) => Buffer.from(bytes).fill(value, at, at + 1);
const withData = (change) => rewriteChunk(FILE, 'IDAT', (data) => [['IDAT', change(data)]]);
const withScanlines = (change) => withData((data) => deflateSync(change(inflateSync(data))));
const withChunk = (...chunk) => rewriteChunk(FILE, 'IDAT', (data) => [chunk, ['IDAT', data]]);
const withHeaderByte = (at, value) =>
  rewriteChunk(FILE, 'IHDR', (data) => [['IHDR', withByte(data, at, value)]]);

function withDamagedComment() {
  const file = withChunk('tEXt', 'Comment\0hello');
  return withByte(file, file.indexOf('hello'), 0x4a);
}

test('accepts every layout, interlaced or not', async () => {
  for (const layout of PNG_LAYOUTS) {
    for (const interlaced of [false, true]) {
      expect(await passes(randomPng({ ...layout, interlaced, width: 3 }))).toBe(true);
    }
  }
});

test.each([
  ['bytes after its end', Buffer.concat([FILE, Buffer.from('trailer')])],
  ['an unknown ancillary chunk', withChunk('mkBF', [1, 2, 3])],
  ['a damaged comment', withDamagedComment()],
  ['spare pixel data', withScanlines((rows) => Buffer.concat([rows, Buffer.alloc(40)]))],
  [
    'its data in empty and one-byte chunks',
    rewriteChunk(FILE, 'IDAT', (data) =>
      [...data].flatMap((byte) => [[], [byte]]).map((piece) => ['IDAT', piece]),
    ),
  ],
])('a file with %s passes, and cuts like a clean one', async (_, file) => {
  await checkPng(file);
  const cells = [cellAt(3, 1, 18, 12)];
  const frames = await collectFrames(cutPng(file, cells));
  expect(changedCells(decodePng(FILE), cells, frames)).toEqual([]);
});

test.each([
  ['no width', withSize(FILE, 0, 13), 'bad header'],
  ['a depth that its colour type lacks', withHeaderByte(8, 16), 'bad header'],
  ['an unknown colour type', withHeaderByte(9, 1), 'bad header'],
  ['an unknown interlacing', withHeaderByte(12, 2), 'bad header'],
  ['an unknown critical chunk', withChunk('CgBI', [0]), 'not in the standard'],
  ['no palette', rewriteChunk(FILE, 'PLTE', () => []), 'no palette'],
  ['no data', rewriteChunk(FILE, 'IDAT', () => []), 'no pixel data'],
  ['half of its data', withData((data) => data.subarray(0, data.length / 2)), 'too little'],
  ['a byte too few', withScanlines((rows) => rows.subarray(0, -1)), 'broken pixel data'],
  ['a bad zlib header', withData((data) => withByte(data, 0, 0x79)), 'broken pixel data'],
  ['a bad deflate block', withData((data) => withByte(data, 2, 7)), 'broken pixel data'],
  ['an unknown filter', withScanlines((rows) => withByte(rows, 12, 5)), 'unknown filter'],
])('refuses a file with %s', (_, file, cause) => expect(checkPng(file)).rejects.toThrow(cause));

test('refuses a file cut short anywhere, or with any byte changed', async () => {
  const passed = [];
  for (let at = 0; at < FILE.length; at++) {
    if (await passes(FILE.subarray(0, at))) passed.push(`cut at ${at}`);
    if (await passes(withByte(FILE, at, FILE[at] ^ 0x41))) passed.push(`changed at ${at}`);
  }
  expect(passed).toEqual([]);
});

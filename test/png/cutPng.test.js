import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import { cutPng, cutSheet } from '../../src/png/index.js';
import {
  cellAt,
  changedCells,
  collectFrames,
  decodePng,
  regionOf,
} from '../support/imagesCompare.js';
import { exifOf, paint } from '../support/imagesFormats.js';
import { isSound, PNG_LAYOUTS, randomPng, splitChunks, typesOf } from '../support/imagesPng.js';

async function expectExact(file, cells, options) {
  const frames = await collectFrames(cutPng(file, cells, options));
  expect(changedCells(decodePng(file), cells, frames)).toEqual([]);
  return frames;
}

const spanIn = (extent) =>
  fc
    .tuple(fc.nat(extent - 1), fc.nat(extent - 1))
    .map((ends) => [Math.min(...ends), Math.max(...ends) + 1]);

const sheetsWithCells = fc
  .record({ width: fc.integer({ min: 1, max: 37 }), height: fc.integer({ min: 1, max: 19 }) })
  .chain(({ width, height }) =>
    fc.record({
      size: fc.constant({ width, height }),
      seed: fc.nat(),
      interlaced: fc.boolean(),
      cells: fc.array(
        fc
          .tuple(spanIn(width), spanIn(height))
          .map(([[left, right], [top, bottom]]) => ({ left, top, right, bottom })),
        { minLength: 1, maxLength: 5 },
      ),
    }),
  );

test.each(PNG_LAYOUTS)('any cell of colour type $colorType at $depth bits is exact', (layout) =>
  fc.assert(
    fc.asyncProperty(sheetsWithCells, async ({ size, cells, ...rest }) => {
      const frames = await expectExact(randomPng({ ...layout, ...size, ...rest }), cells);
      expect(decodePng(frames[0])).toMatchObject(layout);
    }),
    { seed: 7, numRuns: 16 },
  ),
);

describe('frames too large to encode at once', () => {
  const noise = (length) => createHash('shake128', { outputLength: length }).digest();
  const noisySheet = (width, height) => ({ width, height, data: noise(width * height * 4) });
  const writingWith =
    (options) =>
    ({ width, height, pixels }) =>
      PNG.sync.write({ width, height, data: Buffer.from(pixels) }, options);

  test.each([
    ['pako', undefined],
    ['stored blocks', writingWith({ filterType: 0, deflateLevel: 0 })],
    ['rows that read only themselves', writingWith({ filterType: 1 })],
    ['a first row that reads the one above', writingWith({ filterType: 3 })],
  ])('are joined from strips of %s, beside small frames', async (_, compress) => {
    const sheet = noisySheet(1030, 520);
    const file = PNG.sync.write(
      { ...sheet, data: sheet.data.map((byte) => byte & 3) },
      { filterType: 2 },
    );
    const cells = [cellAt(7, 500, 9, 15), cellAt(3, 5, 1025, 513), cellAt(101, 30, 30, 33)];
    expect((await expectExact(file, cells, { compress })).every(isSound)).toBe(true);
  });

  test('all arrive when more overlap than fit in memory', async () => {
    const sheet = noisySheet(520, 1050);
    const cells = Array.from({ length: 12 }, (_, at) => cellAt(at % 7, at, 512, 1030));
    const compress = jest.fn(writingWith({ filterType: 0, deflateLevel: 0 }));
    const readPixels = (...region) => regionOf(sheet, cellAt(...region));
    const cutting = cutSheet({ ...sheet, readPixels }, cells, { compress });
    expect(changedCells(sheet, cells, await collectFrames(cutting))).toEqual([]);
    expect(compress.mock.calls.length).toBeGreaterThan(3 * cells.length);
  });
});

test('a blank frame is never given for one with a single sample set', async () => {
  const { width, height, data } = paint(20, 3, (x, y) => [
    Number(x === 5 && y === 0),
    0,
    0,
    Number(x === 14 && y === 2),
  ]);
  const cells = [0, 5, 10, 15].map((left) => cellAt(left, 0, 5, 3));
  await expectExact(PNG.sync.write({ width, height, data: Buffer.from(data) }), cells);
});

describe('chunks', () => {
  const color = [
    ['cICP', [12, 13, 0, 1]],
    ['iCCP', 'P3\0\0profile'],
    ['sRGB', [0]],
    ['gAMA', [0, 0, 177, 143]],
    ['cHRM', new Uint8Array(32)],
    ['sBIT', [5, 6, 5]],
    ['tRNS', [0, 1, 0, 2, 0, 3]],
  ];
  const others = [
    ['acTL', [0, 0, 0, 2, 0, 0, 0, 0]],
    ['fcTL', new Uint8Array(26)],
    ['eXIf', exifOf(6)],
    ['tEXt', 'Comment\0hello'],
    ['prVt', [1]],
  ];

  test('those of colour are kept, and animation, orientation and the rest dropped', async () => {
    const file = randomPng({ colorType: 2, chunks: [...others, ...color] });
    for (const frame of await expectExact(file, [cellAt(1, 1, 4, 4), cellAt(0, 0, 21, 13)])) {
      const kept = splitChunks(frame).slice(1, -2);
      expect(kept).toEqual(color.map(([type, data]) => [type, Buffer.from(data)]));
      expect(typesOf(frame).slice(-2)).toEqual(['IDAT', 'IEND']);
    }
  });
});

describe('a compressor that is handed in', () => {
  const cells = [cellAt(1, 2, 7, 5), cellAt(9, 2, 7, 5)];
  const writing = (options) =>
    jest.fn(({ width, height, pixels }) =>
      PNG.sync.write({ width, height, data: Buffer.from(pixels) }, options),
    );
  const dataOf = (file) => splitChunks(file).filter(([type]) => type === 'IDAT');

  test('gets whole arrays, and its data goes into the frame', async () => {
    const compress = writing({});
    const frames = await expectExact(randomPng(), cells, { compress });
    expect(frames.map(dataOf)).toEqual(compress.mock.results.map(({ value }) => dataOf(value)));
    expect(compress.mock.calls[0][0].pixels.buffer.byteLength).toBe(7 * 5 * 4);
  });

  test.each([
    ['declines', jest.fn(() => null)],
    ['drops the alpha', writing({ colorType: 2 })],
  ])('gives way to pako if it %s', async (_, compress) => {
    await expectExact(randomPng(), cells, { compress });
    expect(compress).toHaveBeenCalled();
  });
});

test.each([cellAt(-1, 0, 4, 4), cellAt(18, 0, 4, 4), cellAt(0, 0, 0, 4), cellAt(0.5, 0, 4, 4)])(
  'refuses the cell %j',
  (cell) => expect(collectFrames(cutPng(randomPng(), [cell]))).rejects.toThrow(RangeError),
);

test('no frame follows an abort', async () => {
  const controller = new AbortController();
  const cutting = cutPng(randomPng(), [cellAt(0, 0, 4, 4), cellAt(4, 0, 4, 4)], controller);
  await cutting.next();
  controller.abort();
  await expect(cutting.next()).rejects.toMatchObject({ name: 'AbortError' });
});

test('an abort is heard in the middle of one large frame', async () => {
  const readPixels = (x, y, width, height) => new Uint8Array(width * height * 4);
  const sheet = { width: 8192, height: 8192, readPixels };
  const controller = new AbortController();
  setTimeout(() => controller.abort());
  const cutting = cutSheet(sheet, [cellAt(0, 0, 8192, 8192)], { signal: controller.signal });
  await expect(cutting.next()).rejects.toMatchObject({ name: 'AbortError' });
});

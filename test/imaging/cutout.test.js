/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { PNG } from 'pngjs';
import { cutPng } from '../../src/png/index.js';
import { imageOf } from '../../src/services/imaging/pictures.js';
import { cutoutFor } from '../../src/slicing/cutout/index.js';
import {
  cellAt,
  changedCells,
  collectFrames,
  decodePng,
  regionOf,
  shownDifference,
} from '../support/imagesCompare.js';
import { encodeBmp, encodeGif, paint } from '../support/imagesFormats.js';
import {
  isSound,
  PNG_LAYOUTS,
  randomPng,
  rewriteChunk,
  streamOf,
  typesOf,
} from '../support/imagesPng.js';
import { codecs } from './phoneLike.js';
import { imaging, store, withSheet } from './setUp.js';

jest.mock('@shopify/react-native-skia', () => jest.requireActual('./phoneLike.js').skiaModule());

const MAGENTA = [255, 0, 255, 255];
const CELLS = [cellAt(0, 0, 60, 60), cellAt(60, 0, 60, 60)];

const isArt = (x, y) => Math.hypot((x % 60) - 30, y - 30) < 18;
const discsOf = (colorAt) => paint(120, 60, (x, y) => (isArt(x, y) ? colorAt(x, y) : MAGENTA));
const DISCS = discsOf((x) => [x < 60 ? 0 : 255, 255, 0, 255]);
const SOFT_DISCS = discsOf((x, y) => [x, 200, y, x === 30 && y % 9 === 0 ? 130 + y : 255]);

const asPng = (picture, colorType) =>
  PNG.sync.write({ ...picture, data: Buffer.from(picture.data) }, { colorType });

const withCutout = (file, work) =>
  withSheet(file, async (sheet) => work(sheet, await cutoutFor(sheet, { removeBackground: true })));

const exportOf = (file, sheet, cutout) =>
  collectFrames(imaging.cropper.cut(store(file), CELLS, { sheet, cutout }));

test.each([
  ['RGB PNG', asPng(DISCS, 2)],
  ['RGBA PNG', asPng(DISCS, 6)],
  ['noisy PNG', asPng(codecs.decode(codecs.encodeJpeg(DISCS)), 2)],
  ['PNG with soft art', asPng(SOFT_DISCS, 6)],
  ['lossless WebP', codecs.encodeLosslessWebp(DISCS)],
  ['lossy WebP', codecs.encodeLossyWebp(DISCS)],
  ['JPEG', codecs.encodeJpeg(DISCS)],
  ['GIF', encodeGif(DISCS)],
  ['BMP', encodeBmp(DISCS)],
])('export, Preview and the thumbnail clear the same pixels of a %s', (_, file) =>
  withCutout(file, async (sheet, cutout) => {
    const frame = decodePng((await exportOf(file, sheet, cutout))[0]);
    expect([frame.data[3], regionOf(frame, cellAt(25, 30, 1, 1))[3]]).toEqual([0, 255]);

    const image = imageOf(cutout, CELLS[0]);
    const previewed = decodePng(image.encodeToBytes());
    image.dispose();
    expect(shownDifference(previewed.data, frame.data)).toBeLessThan(1);

    const thumbnail = decodePng(imaging.thumbnail(sheet, CELLS[0], { cutout }));
    const shrunk = paint(60, 60, (x, y) => regionOf(thumbnail, cellAt(4 * x, 4 * y, 1, 1)));
    expect(shownDifference(shrunk.data, frame.data)).toBeLessThan(1.5);
  }),
);

test.each([
  [
    'RGB PNG with a gamma',
    DISCS,
    (picture) =>
      rewriteChunk(asPng(picture, 2), 'IHDR', (data) => [
        ['IHDR', data],
        ['gAMA', [0, 1, 134, 160]],
      ]),
  ],
  ['RGBA PNG', SOFT_DISCS, (picture) => asPng(picture, 6)],
  ['lossless WebP', SOFT_DISCS, codecs.encodeLosslessWebp],
])('a key colour is all that changes in a %s', (_, picture, encode) => {
  const file = encode(picture);
  const data = picture.data.map((sample, at) =>
    at % 4 === 3 && !isArt((at >> 2) % 120, Math.floor(at / 480)) ? 0 : sample,
  );
  return withCutout(file, async (sheet, cutout) => {
    expect(cutout.key).toEqual(MAGENTA.slice(0, 3));
    const frames = await exportOf(file, sheet, cutout);
    expect(changedCells({ ...picture, data }, CELLS, frames)).toEqual([]);
  });
});

describe('a key in the samples of a PNG', () => {
  const cell = cellAt(3, 1, 17, 11);

  test.each([
    ...PNG_LAYOUTS,
    { colorType: 0, depth: 2, chunks: [['tRNS', [0, 0]]] },
    {
      colorType: 2,
      depth: 8,
      chunks: [
        ['tRNS', [0, 0, 0, 0, 0, 0]],
        ['sBIT', [5, 6, 5]],
      ],
    },
    { colorType: 2, depth: 16, chunks: [['tRNS', [0, 0, 0, 0, 0, 0]]] },
  ])(
    'of type $colorType at $depth bits becomes an alpha that every engine reads',
    async (layout) => {
      const file = randomPng(layout);
      const isDeep = layout.depth === 16;
      const read = (png) => PNG.sync.read(Buffer.from(png), { skipRescale: isDeep });
      const [plain] = await collectFrames(cutPng(file, [cell]));
      const { data } = read(plain);
      const colorAt = (at) =>
        [...data.subarray(at, at + 3)].map((sample) => (isDeep ? sample >> 8 : sample));
      const key = colorAt(data.findIndex((sample, at) => at % 4 === 0 && sample > 0));

      const [frame] = await collectFrames(cutPng(file, [cell], { key }));
      const isKey = (at) => String(colorAt(at)) === String(key);
      expect(read(frame).data).toEqual(
        data.map((sample, at) => (at % 4 === 3 && isKey(at - 3) ? 0 : sample)),
      );
      expect([3, 4, 6]).toContain(read(frame).colorType);
      expect(typesOf(frame)).not.toContain('sBIT');
      expect(isSound(frame)).toBe(true);
    },
  );

  test('leaves a palette its colours and its indexes', async () => {
    const file = randomPng({ colorType: 3, depth: 4 });
    const [plain] = await collectFrames(cutPng(file, [cell]));
    const [keyed] = await collectFrames(cutPng(file, [cell], { key: [2, 253, 14] }));
    expect(streamOf(keyed)).toEqual(streamOf(plain));
    expect(decodePng(keyed).palette).toEqual(decodePng(plain).palette.with(2, [2, 253, 14, 0]));
  });
});

test('an image of a region too large to read at once has every row in its place', () => {
  const source = {
    readPixels: (left, top, width, height) =>
      new Uint8Array(
        Int32Array.from(
          { length: width * height },
          (_, at) => (255 << 24) | (top + Math.floor(at / width)),
        ).buffer,
      ),
  };
  const image = imageOf(source, cellAt(0, 7, 1100, 1000));
  const { data } = codecs.decode(image.encodeToBytes());
  image.dispose();
  expect(Buffer.compare(data, source.readPixels(0, 7, 1100, 1000))).toBe(0);
});

/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { createHash } from 'node:crypto';
import { PNG } from 'pngjs';
import { cutPng } from '../../src/png/index.js';
import { planBands } from '../../src/services/imaging/bands.js';
import { createSkiaCompressor } from '../../src/services/imaging/compressor.js';
import { gridCells, wholeSheetGrid } from '../../src/slicing/grid.js';
import {
  cellAt,
  changedCells,
  collectFrames,
  decodePng,
  isOpaque,
} from '../support/imagesCompare.js';
import {
  exifOf,
  extendWebp,
  ORIENTATIONS,
  paint,
  QUARTERS,
  quartersInEveryFormat,
  quartersOf,
  withJpegExif,
} from '../support/imagesFormats.js';
import {
  isSound,
  PNG_LAYOUTS,
  randomPng,
  rewriteChunk,
  splitChunks,
} from '../support/imagesPng.js';
import { codecs, skiaModule, system } from './phoneLike.js';
import { cut, draw, imaging, inspect, store, withSheet } from './setUp.js';

const cellsOf = (sheet, rows, cols) => gridCells(sheet, { ...wholeSheetGrid(sheet), rows, cols });

/** Proves that import, the canvas and export all see the same picture, and returns it. */
async function expectAgreement(file) {
  const drawn = await draw(file);
  expect(await inspect(file)).toMatchObject({ width: drawn.width, height: drawn.height });
  const cells = cellsOf(drawn, 3, 3);
  expect(changedCells(drawn, cells, await cut(file, cells))).toEqual([]);
  return drawn;
}

test.each(quartersInEveryFormat(codecs))('a $kind is cut as it is drawn', async ({ bytes }) => {
  const picture = await expectAgreement(bytes);
  expect(quartersOf(picture)).toBe('RGBW');
  expect(isOpaque(picture)).toBe(true);
});

test.each(PNG_LAYOUTS)(
  'Skia changes no sample of type $colorType at $depth bits',
  async (layout) => {
    const file = randomPng(layout);
    const cells = [cellAt(3, 1, 17, 11)];
    const compress = jest.fn(createSkiaCompressor(skiaModule()));
    const frames = await collectFrames(cutPng(file, cells, { compress }));
    expect(changedCells(decodePng(file), cells, frames)).toEqual([]);

    const dataOf = (png) => png && splitChunks(png).at(-2);
    const isSkias = [1, 3, 4].includes(compress.mock.calls[0][0].channels);
    expect(dataOf(compress.mock.results[0].value)).toEqual(isSkias ? dataOf(frames[0]) : null);
  },
);

describe('with a decoder that premultiplies', () => {
  const cells = [cellAt(3, 1, 17, 11), cellAt(0, 0, 21, 13)];
  const linear = ['gAMA', [0, 1, 134, 160]];

  test.each([...PNG_LAYOUTS, { colorType: 2, depth: 8, clear: ['tRNS', new Uint8Array(6)] }])(
    'no sample of type $colorType at $depth bits changes',
    async ({ clear, ...layout }) => {
      const file = randomPng({ ...layout, chunks: [linear, clear].filter(Boolean) });
      const frames = await cut(file, cells);
      expect(changedCells(decodePng(file), cells, frames)).toEqual([]);
      expect(decodePng(frames[0])).toMatchObject({ ...layout, gamma: 1 });
    },
  );

  test.each([255, 254, 0])(
    'nor does a last pixel of alpha %i on an opaque sheet',
    async (alpha) => {
      const picture = paint(400, 400, (x, y) => [x, y, 127, x + y === 798 ? alpha : 255]);
      const corner = [cellAt(390, 390, 10, 10)];
      expect(changedCells(picture, corner, await cut(codecs.encodePng(picture), corner))).toEqual(
        [],
      );
    },
  );

  test.each([2, 6])(
    'nor one of a frame of type %i that Skia encodes as strips',
    async (colorType) => {
      // Skia filters the first row of noise by the row above, so pako takes the second strip.
      const data = createHash('shake128', { outputLength: 1024 * 520 * 4 }).digest();
      data
        .fill(Buffer.from([9, 99, 199, 255, 7, 7, 7, 7]), 0, 1024 * 256 * 4)
        .fill(200, 1024 * 258 * 4);
      const file = PNG.sync.write(
        { width: 1024, height: 520, data: data.map((byte) => byte >> 2) },
        { colorType, filterType: 0 },
      );
      const whole = [cellAt(0, 0, 1024, 520)];
      const frames = await cut(file, whole);
      expect(changedCells(decodePng(file), whole, frames)).toEqual([]);
      expect(isSound(frames[0])).toBe(true);
    },
  );
});

describe('EXIF orientation', () => {
  const turnedWebp = (encode) => extendWebp(QUARTERS, { webp: encode(QUARTERS), orientation: 6 });
  const turnedPng = rewriteChunk(codecs.encodePng(QUARTERS), 'IDAT', (data) => [
    ['eXIf', exifOf(6)],
    ['IDAT', data],
  ]);

  test.each(ORIENTATIONS)('$orientation turns a JPEG', async ({ orientation, ...upright }) => {
    const picture = await expectAgreement(withJpegExif(codecs.encodeJpeg(QUARTERS), orientation));
    expect({ ...picture, quarters: quartersOf(picture) }).toMatchObject(upright);
  });

  test.each([
    ['PNG', turnedPng],
    ['lossless WebP', turnedWebp(codecs.encodeLosslessWebp)],
  ])('of a %s never reaches Skia', async (_, file) => {
    expect(quartersOf(await expectAgreement(file))).toBe('RGBW');
    expect(system.drawn.filter((drawn) => /exif/i.test(drawn.toString('latin1')))).toEqual([]);
  });

  test.each([
    ['heeds', paint(32, 64, (x, y) => [x, y, 0, 255])],
    ['ignores', QUARTERS],
  ])('of a lossy WebP follows a system that %s it', async (_, decoded) => {
    system.decode.mockReturnValue(decoded);
    const picture = await expectAgreement(turnedWebp(codecs.encodeLossyWebp));
    expect(picture.width).toBe(decoded.width);
  });
});

test('a JPEG that the system lays out otherwise is still cut as it is drawn', async () => {
  system.decode.mockReturnValue(QUARTERS);
  const picture = await expectAgreement(withJpegExif(codecs.encodeJpeg(QUARTERS), 6));
  expect(picture.width).toBe(32);
});

test('a format that only the system decodes is drawn from its PNG', async () => {
  system.decode.mockReturnValue(QUARTERS);
  expect(quartersOf(await expectAgreement(Buffer.from('P6 64 32 255 pixels')))).toBe('RGBW');
});

describe('through the manipulator', () => {
  const photo = codecs.encodeJpeg(paint(410, 400, (x, y) => [x, y, x + y, 255]));
  const cells = [cellAt(300, 380, 20, 20), cellAt(5, 3, 390, 390), cellAt(7, 9, 30, 11)];

  test('small and large cells in any order come from one decoding', async () => {
    expect(changedCells(codecs.decode(photo), cells, await cut(photo, cells))).toEqual([]);
    expect(system.decode).toHaveBeenCalledTimes(1);
  });

  test('large cells are taken from the strip of their own row', async () => {
    const words = Uint32Array.from({ length: 1200 }, (_, x) => 0xff000000 + x);
    const data = new Uint8Array(1200 * 1200 * 4);
    for (let y = 0; y < 1200; y++)
      data.set(new Uint8Array(words.fill(~y, y % 400, (y % 400) + 1).buffer), y * 4800);
    const picture = { width: 1200, height: 1200, data };
    system.decode.mockReturnValue(picture);
    const large = [cellAt(0, 400, 400, 400), cellAt(800, 400, 400, 400), cellAt(0, 800, 400, 400)];
    expect(changedCells(picture, large, await cut(codecs.encodeJpeg(picture), large))).toEqual([]);
  });

  test('a sheet too large to hold twice is cut from the one that is open', async () => {
    const data = new Uint8Array(4104 * 4096 * 4).fill(255);
    const [frame] = await cut(codecs.encodeJpeg({ width: 4104, height: 4096, data }), cells);
    expect(decodePng(frame)).toMatchObject({ alpha: false, data: Buffer.alloc(1600, 255) });
    expect(system.decode).not.toHaveBeenCalled();
  });

  test('a reader that stops early leaves nothing behind', () =>
    withSheet(photo, async (sheet) => {
      const cutting = imaging.cropper.cut(store(photo), cells, { sheet });
      await cutting.next();
      expect(system.unfreed.size).toBeGreaterThan(1);
      await cutting.return();
    }));

  test('Cancel does not wait for the decoding', () =>
    withSheet(photo, async (sheet) => {
      const controller = new AbortController();
      let finishDecoding;
      system.decode.mockImplementation(() => {
        controller.abort();
        return new Promise((resolve) => (finishDecoding = resolve));
      });
      const cutting = imaging.cropper.cut(store(photo), cells, {
        sheet,
        signal: controller.signal,
      });
      await expect(cutting.next()).rejects.toMatchObject({ name: 'AbortError' });
      finishDecoding(codecs.decode(photo));
    }));

  test('a file that the canvas shows is cut even if the system refuses it', async () => {
    system.decode.mockRejectedValue(new Error('Loading bitmap failed'));
    expect(changedCells(codecs.decode(photo), cells, await cut(photo, cells))).toEqual([]);
  });

  test('4,096 cells of the largest sheet take 16 crops', () => {
    const bands = planBands(cellsOf({ width: 8192, height: 8192 }, 64, 64));
    expect(bands.map(({ bounds }) => bounds)).toEqual(
      Array.from({ length: 16 }, (_, band) => cellAt(0, band * 512, 8192, 512)),
    );
  });
});

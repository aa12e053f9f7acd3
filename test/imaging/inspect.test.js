/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';
import {
  encodeBmp,
  encodeGif,
  paint,
  QUARTERS,
  quartersInEveryFormat,
  withJpegExif,
} from '../support/imagesFormats.js';
import { randomPng, withSize } from '../support/imagesPng.js';
import { codecs, system } from './phoneLike.js';
import { inspect } from './setUp.js';

const JPEG = codecs.encodeJpeg(QUARTERS);

const AVIF = readFileSync(`${__dirname}/files/quarters.avif`);

async function expectUnreadable(file, detail) {
  const refusal = await inspect(file).catch((error) => error);
  expect(refusal).toMatchObject({ name: 'Refusal', code: 'imageUnreadable' });
  expect(refusal.values.detail).toBe(detail);
}

describe.each(quartersInEveryFormat(codecs))('$kind', ({ bytes, extension, animated }) => {
  const found = { extension, animated, width: 64, height: 32, maybeCutShort: false };

  test('is known by its content, also with bytes after its end', async () => {
    expect(await inspect(bytes)).toEqual(found);
    expect(await inspect([...bytes, ...Buffer.from('saved by a tool')])).toEqual(found);
  });

  test('is decoded once, and not by the system', async () => {
    await inspect(bytes);
    expect(system.drawn).toHaveLength(1);
    expect(system.decode).not.toHaveBeenCalled();
  });

  test('can be cancelled', async () => {
    const controller = new AbortController();
    const inspecting = inspect(bytes, { signal: controller.signal });
    controller.abort();
    await expect(inspecting).rejects.toMatchObject({ name: 'AbortError' });
  });
});

test('an AVIF takes its size from the system, and is refused if it is cut short', async () => {
  system.decode.mockReturnValue(paint(32, 64, () => [1, 2, 3, 255]));
  expect(await inspect(AVIF)).toMatchObject({ extension: 'avif', width: 32, height: 64 });
  await expectUnreadable(AVIF.subarray(0, -1), 'cutShort');
});

test('an animated PNG is flagged', async () => {
  const file = randomPng({ chunks: [['acTL', [0, 0, 0, 2, 0, 0, 0, 0]]] });
  expect(await inspect(file)).toMatchObject({ extension: 'png', animated: true });
});

test.each([
  ['nothing', ''],
  ['text', 'Not an image at all, though it is long enough for a header.'],
  ['text that begins like a BMP', 'BMX tricks to animate: bunny hop, manual, bar spin, tail whip'],
  ['zeros', new Uint8Array(500)],
  ['data that begins with zeros', new Uint8Array(500).fill(200, 6)],
])('refuses a file of %s', (_, content) => expectUnreadable(Buffer.from(content)));

test("a JPEG's thumbnail does not pass for its end", () =>
  expectUnreadable(withJpegExif(JPEG, 1, JPEG).subarray(0, -40), 'cutShort'));

test('refuses what the system cannot decode, whatever it rejects with', () => {
  system.decode.mockRejectedValue({});
  return expectUnreadable(AVIF, 'avif');
});

describe('the size limit', () => {
  const strip = (width) => paint(width, 1, (x) => [x, 0, 0, 255]);
  const wide = strip(8196);

  test.each([
    ['PNG', withSize(randomPng(), 100_000, 8), 100_000, 8],
    ['PNG', withSize(randomPng(), 8192, 8193), 8192, 8193],
    ['JPEG on its side', withJpegExif(codecs.encodeJpeg(wide), 6), 1, 8196],
    ['WebP', codecs.encodeLosslessWebp(wide), 8196, 1],
    ['GIF', encodeGif(wide), 8196, 1],
    ['BMP', encodeBmp(wide), 8196, 1],
  ])('is read from the header of a %s', async (_, file, width, height) => {
    await expect(inspect(file)).rejects.toMatchObject({
      code: 'imageTooLarge',
      values: { width, height, limit: 8192 },
    });
    expect(system.decode).not.toHaveBeenCalled();
    expect(system.drawn).toEqual([]);
  });

  test('admits 8192', async () => {
    expect(await inspect(codecs.encodePng(strip(8192)))).toMatchObject({ width: 8192 });
  });
});

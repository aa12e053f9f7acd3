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

const expectUnreadable = (file) =>
  expect(inspect(file)).rejects.toMatchObject({ name: 'Refusal', code: 'imageUnreadable' });

describe.each(quartersInEveryFormat(codecs))('$kind', ({ bytes, extension, animated }) => {
  const found = { extension, animated, width: 64, height: 32 };

  test('is known by its content, also with bytes after its end', async () => {
    expect(await inspect(bytes)).toEqual(found);
    expect(await inspect([...bytes, ...Buffer.from('saved by a tool')])).toEqual(found);
  });

  test('is refused if it is cut short', async () => {
    for (const length of [3, 29, bytes.length >> 1, bytes.length - 9, bytes.length - 1]) {
      await expectUnreadable(bytes.subarray(0, length));
    }
  });

  test('can be cancelled', async () => {
    const controller = new AbortController();
    const inspecting = inspect(bytes, { signal: controller.signal });
    controller.abort();
    await expect(inspecting).rejects.toMatchObject({ name: 'AbortError' });
  });
});

test('an AVIF takes its size from the system, and is refused if it is cut short', async () => {
  const file = readFileSync(`${__dirname}/files/quarters.avif`);
  system.decode.mockReturnValue({ width: 32, height: 64 });
  expect(await inspect(file)).toMatchObject({ extension: 'avif', width: 32, height: 64 });
  await expectUnreadable(file.subarray(0, -1));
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
  ['a drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"></svg>'],
])('refuses a file of %s', (_, content) => expectUnreadable(Buffer.from(content)));

test("a JPEG's thumbnail does not pass for its end", () =>
  expectUnreadable(withJpegExif(JPEG, 1, JPEG).subarray(0, -20)));

test('refuses what the system cannot decode, whatever it rejects with', () => {
  system.decode.mockRejectedValue({});
  return expectUnreadable(JPEG);
});

test('refuses a file that the system would cut at another size than is drawn', () => {
  system.decode.mockReturnValue(QUARTERS);
  return expectUnreadable(withJpegExif(JPEG, 6));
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

test('progress rises to 1 in at most 100 reports', async () => {
  const shares = [];
  const file = codecs.encodePng({ width: 1024, height: 1024, data: new Uint8Array(4 << 20) });
  await inspect(file, { onProgress: (share) => shares.push(share) });
  expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
  expect(shares.length).toBeGreaterThan(50);
  expect(shares.length).toBeLessThanOrEqual(100);
  expect(shares.at(-1)).toBe(1);
});

/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';
import { createRandom } from '../../scripts/grids/random.js';
import { cellAt, changedCells, regionOf } from '../support/imagesCompare.js';
import { extendWebp, paint } from '../support/imagesFormats.js';
import { codecs, system } from './phoneLike.js';
import { cut, inspect } from './setUp.js';

const { between, chance, pick } = createRandom(3);
const anyColor = () => [0, 0, 0, 1].map((least) => between(least, 255));

function inColors(count) {
  const colors = Array.from({ length: count }, anyColor);
  return (x, y) => (chance(0.3) ? pick(colors) : colors[((x >> 2) + (y >> 1)) % count]);
}

const waves = (x, y) =>
  [3, 5, 7, 11].map((period) => 120 + 90 * Math.sin((x + 2 * y) / period) + between(0, 3));

const tile = Array.from({ length: 23 * 17 }, anyColor);
const FILE = codecs.encodeLosslessWebp(paint(24, 18, waves));

test.each([
  ...[2, 3, 4, 5, 16, 17, 256, 700].map((count) => [`${count} colours`, inColors(count), 67, 45]),
  ['noise', anyColor, 67, 45],
  ['waves', waves, 150, 90],
  ['repeated tiles', (x, y) => tile[(y % 17) * 23 + (x % 23)], 150, 90],
  ['long runs', (x, y) => (y % 20 ? [9, 8, 7, 6] : anyColor()), 150, 90],
  ['one column', waves, 1, 300],
  ['one row', waves, 300, 1],
])('a lossless WebP of %s is exact', async (_, colorAt, width, height) => {
  const picture = paint(width, height, colorAt);
  const file = codecs.encodeLosslessWebp(picture);
  const cells = [cellAt(0, 0, width, height)];
  expect(changedCells(picture, cells, await cut(file, cells))).toEqual([]);
  expect(system.decode).not.toHaveBeenCalled();
});

// Skia's encoder uses few of the format's features. These are generated pictures that libwebp packed
// at its highest effort: all 14 predictors, the colour transform, and the colour cache with several
// groups of codes and colour under transparent pixels.
test.each(['predictors', 'cross-color', 'cache'])(
  '%s.webp is cut as libwebp reads it',
  async (name) => {
    const file = new Uint8Array(readFileSync(`${__dirname}/files/${name}.webp`));
    const picture = codecs.decode(file);
    const cells = [cellAt(0, 0, picture.width, picture.height), cellAt(3, 5, 7, 9)];
    expect(changedCells(picture, cells, await cut(file, cells))).toEqual([]);
  },
);

test("an animation's first frame lies at its place on a clear canvas", async () => {
  const frame = { webp: FILE, left: 6, top: 4, width: 24, height: 18 };
  const file = extendWebp({ width: 40, height: 30 }, { frames: [frame, { ...frame, left: 0 }] });
  const art = codecs.decode(FILE);
  const isArt = (x, y) => x >= 6 && x < 30 && y >= 4 && y < 22;
  const canvas = paint(40, 30, (x, y) =>
    isArt(x, y) ? regionOf(art, cellAt(x - 6, y - 4, 1, 1)) : [],
  );
  const cells = [
    cellAt(6, 4, 24, 18),
    cellAt(0, 0, 6, 30),
    cellAt(1, 2, 9, 7),
    cellAt(20, 9, 20, 21),
  ];
  expect(changedCells(canvas, cells, await cut(file, cells))).toEqual([]);
});

test('a damaged file is refused at import, or else is cut as libwebp reads it', async () => {
  const cells = [cellAt(0, 0, 24, 18)];
  const outcomes = new Set();
  for (let at = Buffer.from(FILE).indexOf('VP8L') + 13; at < FILE.length; at += 7) {
    const file = FILE.map((byte, position) => (position === at ? byte ^ 0x14 : byte));
    const { code = 'accepted' } = await inspect(file).catch((refusal) => refusal);
    outcomes.add(code);
    if (code === 'accepted') {
      expect(changedCells(codecs.decode(file), cells, await cut(file, cells))).toEqual([]);
    }
  }
  expect(outcomes).toEqual(new Set(['accepted', 'imageUnreadable']));
});

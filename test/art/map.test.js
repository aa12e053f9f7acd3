import fc from 'fast-check';
import { flatten, isVisible, opaque, paint } from '../../scripts/grids/picture.js';
import { createSheetArt } from '../../src/services/sheetArt.js';
import {
  artAt,
  artBounds,
  artProfile,
  countArt,
  holdsArt,
  mapArt,
} from '../../src/slicing/art/index.js';
import { around } from '../../src/utils/bounds.js';
import { drawSheet, landscape, MAGENTA, tiles } from '../suggest/drawnSheets.js';
import { throughOddBuffer, watchedSheet } from '../suggest/sheetReaders.js';
import {
  BLACK,
  block,
  body,
  collage,
  onChecker,
  TEAL,
  WHITE,
  withHaze,
  withNoise,
} from './roughSheets.js';

const BODIES = [10, 70, 130]
  .map((left) => [body(40, 36), left, 12])
  .concat([[body(40, 36), 70, 72]]);
const sprites = (...more) => collage(180, 120, [...BODIES, ...more]);
const plain = block(16, 16, TEAL);

/** How many pixels the map and a transparent picture of the true art disagree on. */
const errorsAgainst = (map, { width, words }) =>
  words.filter((word, at) => isVisible(word) !== artAt(map, at % width, Math.floor(at / width)))
    .length;

describe('the background', () => {
  test.each([
    ['transparency', sprites(), { kind: 'transparent', colors: [], tolerance: 0 }],
    ['haze', withHaze(sprites()), { kind: 'transparent' }],
    ['a key colour', flatten(sprites(), TEAL), { kind: 'key', colors: ['#008080'], tolerance: 0 }],
    ['a noisy colour', withNoise(flatten(sprites(), MAGENTA), 6), { kind: 'noisy' }],
    [
      'a checkerboard',
      onChecker(sprites(), 8),
      { kind: 'checker', colors: ['#cccccc', '#ffffff'] },
    ],
    [
      'an uneven, noisy checkerboard',
      withNoise(onChecker(sprites(), 10.4), 3),
      { kind: 'checker' },
    ],
  ])('is told from the art in every pixel: %s', async (_name, sheet, background) => {
    const map = await mapArt(throughOddBuffer(sheet));
    expect(map.background).toMatchObject(background);
    expect(errorsAgainst(map, sprites())).toBe(0);
  });

  test.each([
    ['a strip with plain tiles', drawSheet([plain, plain, ...tiles(2, 16)], 4).picture],
    ['a tile between plain ones', drawSheet([plain, ...tiles(1, 16), plain], 3).picture],
    ['a block with a plain tile', drawSheet([plain, ...tiles(3, 16)], 2).picture],
    ['a photo', landscape(200, 150)],
  ])('is none for %s', async (_name, sheet) => {
    const map = await mapArt(sheet);
    expect(map.background).toBeNull();
    expect(errorsAgainst(map, sheet)).toBe(0);
  });

  test('may show only in the gaps between tiles', async () => {
    const { picture } = drawSheet(tiles(36, 16), 6, { spacing: [1, 1], gapColor: MAGENTA });
    expect((await mapArt(picture)).background.colors).toEqual(['#ff00ff']);
  });

  test('is still a key colour beside one clear pixel', async () => {
    const sheet = flatten(sprites(), MAGENTA);
    sheet.words[0] = 0;
    expect((await mapArt(sheet)).background).toMatchObject({ kind: 'key', colors: ['#ff00ff'] });
  });

  test('may stop at a footer', async () => {
    const sheet = flatten(collage(180, 160, [...BODIES, [block(180, 40, BLACK), 0, 120]]), TEAL);
    expect((await mapArt(sheet)).background.colors).toEqual(['#008080']);
  });

  test('takes in ringing round the art, though it is flat elsewhere', async () => {
    const rings = paint(48, 44, (x, y) =>
      opaque(0x010101 * (255 - [0, 3, 0, 6, 1, 12][(x + 2 * y) % 6])),
    );
    const rung = BODIES.map(([, left, top]) => [rings, left - 4, top - 4]);
    const map = await mapArt(flatten(collage(180, 120, [...rung, ...BODIES]), WHITE));
    expect(map.background).toMatchObject({ kind: 'noisy', colors: ['#ffffff'] });
    expect(errorsAgainst(map, sprites())).toBe(0);
  });

  test.each([0x303030, 0xb0b0b0])(
    'is no checkerboard for evenly spaced sprites of grey %i',
    async (grey) => {
      const art = paint(256, 128, (x, y) => ((x + 7) & (y + 7) & 16 ? opaque(grey) : 0));
      const map = await mapArt(flatten(art, WHITE));
      expect(map.background).toMatchObject({ kind: 'key', colors: ['#ffffff'] });
      expect(errorsAgainst(map, art)).toBe(0);
    },
  );

  test('is not exact where a JPEG has only washed it out beside the art', async () => {
    const washed = [8, 72, 128].map((left) => [block(42, 92, opaque(0xd91ad9)), left - 1, 14]);
    const art = [8, 72, 128].map((left) => [block(40, 90, BLACK), left, 15]);
    const map = await mapArt(flatten(collage(180, 120, [...washed, ...art]), MAGENTA));
    expect(map.background).toMatchObject({ kind: 'noisy', colors: ['#ff00ff'] });
  });

  test('leaves dark art on noisy black alone', async () => {
    const armour = [10, 70, 130].map((left) => [block(40, 90, opaque(0x282828)), left, 15]);
    const art = collage(180, 120, armour);
    expect(errorsAgainst(await mapArt(withNoise(flatten(art, BLACK), 2)), art)).toBe(0);
  });

  test.each([
    ['alpha', sprites([block(1, 1, 1 << 24), 20, 100])],
    ['colour', flatten(sprites([block(1, 1, TEAL + 1), 20, 100]), TEAL)],
  ])('of a clean sheet leaves one pixel of the faintest %s as art', async (_name, sheet) => {
    expect(countArt(await mapArt(sheet), { left: 0, top: 60, right: 60, bottom: 120 })).toBe(1);
  });
});

describe('drawn lines', () => {
  test('of a grid are no art, and say where they are', async () => {
    const ruled = sprites(
      [block(2, 120, BLACK), 59, 0],
      [block(2, 120, BLACK), 119, 0],
      [block(180, 1, BLACK), 0, 60],
    );
    const map = await mapArt(flatten(ruled, TEAL));
    expect(map.lines).toEqual([
      [59, 119].map((left) => ({ left, top: 0, right: left + 2, bottom: 120 })),
      [{ left: 0, top: 60, right: 180, bottom: 61 }],
    ]);
    expect(errorsAgainst(map, sprites())).toBe(0);
  });

  test('of outlined cursors are art', async () => {
    const outlines = paint(128, 32, (x, y) =>
      [0, 31].includes(x % 32) || y % 31 === 0 ? WHITE : 0,
    );
    expect(errorsAgainst(await mapArt(outlines), outlines)).toBe(0);
  });

  test('round each health bar are art, though the bar is empty', async () => {
    const bars = paint(256, 40, (x, y) => {
      const [across, filled] = [x % 64, 16 * Math.floor(x / 64)];
      if (across % 63 === 0 || y % 39 === 0) return 0;
      return [1, 62].includes(across) || [1, 38].includes(y) || across < filled ? BLACK : 0;
    });
    expect(errorsAgainst(await mapArt(bars), bars)).toBe(0);
  });

  test('of a laser beam are art', async () => {
    const beams = collage(
      192,
      64,
      [1, 2, 2].map((width, at) => [block(width, 64, WHITE), 31 + 64 * at, 0]),
    );
    expect(errorsAgainst(await mapArt(beams), beams)).toBe(0);
  });
});

test('the questions agree with a look at every pixel', async () => {
  const corner = fc.tuple(fc.integer({ min: -3, max: 103 }), fc.integer({ min: -3, max: 53 }));
  const patch = fc.tuple(
    fc.integer({ min: 1, max: 40 }),
    fc.integer({ min: 4, max: 20 }),
    fc.nat(99),
    fc.nat(49),
  );
  const property = fc.asyncProperty(
    fc.array(patch, { maxLength: 4 }),
    corner,
    corner,
    async (patches, [x1, y1], [x2, y2]) => {
      const sheet = collage(
        100,
        50,
        patches.map(([width, height, ...place]) => [block(width, height, TEAL), ...place]),
      );
      const [left, right] = [Math.min(x1, x2), Math.max(x1, x2)];
      const [top, bottom] = [Math.min(y1, y2), Math.max(y1, y2)];
      const inside = [...sheet.words.keys()]
        .filter((at) => isVisible(sheet.words[at]))
        .map((at) => [at % 100, Math.floor(at / 100)])
        .filter(([x, y]) => x >= left && x < right && y >= top && y < bottom);
      const counts = (way, from, to) =>
        Int32Array.from(
          { length: to - from },
          (_, at) => inside.filter((pixel) => pixel[way] === from + at).length,
        );
      const pixels = inside.map(([x, y]) => ({ left: x, top: y, right: x + 1, bottom: y + 1 }));

      const [map, bounds] = [await mapArt(sheet), { left, top, right, bottom }];
      expect(holdsArt(map, bounds)).toBe(inside.length > 0);
      expect(countArt(map, bounds)).toBe(inside.length);
      expect(artBounds(map, bounds)).toEqual(inside.length > 0 ? around(pixels) : null);
      expect(artProfile(map, bounds)).toEqual({
        columns: counts(0, left, right),
        rows: counts(1, top, bottom),
      });
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 150 });
});

describe('reading a sheet', () => {
  test('happens once, in small parts', async () => {
    const sheet = watchedSheet(1024, 1024, sprites());
    const map = await mapArt(sheet);
    const { length } = sheet.reads;
    expect(await mapArt(sheet)).toBe(map);
    expect(sheet.reads).toHaveLength(length);
    expect(Math.max(...sheet.reads)).toBe(128 * 1024);
  });

  test('ends when the sheet is closed, and can begin again', async () => {
    const sheet = watchedSheet(1024, 1024, sprites());
    const art = createSheetArt(sheet);
    const card = art.suggestedLayout();
    await art.stop();
    await expect(card).rejects.toMatchObject({ name: 'AbortError' });
    expect(sheet.reads.length).toBeLessThan(3);
    const { length } = sheet.reads;
    await expect(art.map()).rejects.toMatchObject({ name: 'AbortError' });
    expect(sheet.reads).toHaveLength(length);
    expect((await mapArt(sheet)).background.kind).toBe('transparent');
  });

  test('is tried again after a failure', async () => {
    const sheet = watchedSheet(64, 64, sprites());
    jest.spyOn(sheet, 'readPixels').mockImplementationOnce(() => {
      throw new Error('Out of memory');
    });
    const art = createSheetArt(sheet);
    await expect(art.map()).rejects.toThrow('Out of memory');
    expect((await art.map()).background.kind).toBe('transparent');
  });
});

// Sheets on which another grid looks nearly as good as the true one.
import { enlarge, flatten, opaque, paint, pixelAt } from '../../scripts/grids/picture.js';
import { createRandom } from '../../scripts/grids/random.js';
import { packedByHand, withSprites } from '../../scripts/grids/roughen.js';
import { median, sum } from '../../src/slicing/art/statistics.js';
import { gridCells } from '../../src/slicing/grid.js';
import { rankGrids, suggestGrids } from '../../src/slicing/suggest/index.js';
import { creatures, drawSheet, MAGENTA, tiles } from './drawnSheets.js';

const PADDED = { margin: [1, 1], spacing: [2, 2] };
const EXTRUDED = { ...PADDED, extrude: 1 };
const RULED = { margin: [1, 1], spacing: [1, 1] };

const enlarged = (frames, factor) => frames.map((frame) => enlarge(frame, factor));

const bordered = (frames, border) =>
  frames.map((frame) =>
    paint(frame.width + 2 * border, frame.height + 2 * border, (x, y) => {
      const isInside =
        Math.min(x, y) >= border && x < frame.width + border && y < frame.height + border;
      return isInside ? pixelAt(frame, x - border, y - border) : 0;
    }),
  );

/** Creatures that reach all four sides of their frames. */
const closeUps = (count, width, height) =>
  creatures(count, 2 * width, 2 * height).map((frame) =>
    paint(width, height, (x, y) =>
      pixelAt(frame, Math.round(0.42 * width + 1.2 * x), Math.round(0.42 * height + 1.4 * y)),
    ),
  );

/** A creature with a spark floating on each side. */
const withSparks = (frames) =>
  bordered(frames, 12).map((frame, step) =>
    paint(frame.width, frame.height, (x, y) => {
      const fromSide = Math.min(x, frame.width - 1 - x);
      const isSpark = Math.hypot(fromSide - 6, y - 16 - 3 * step) < 4;
      return isSpark ? opaque(0x30c0ff) : pixelAt(frame, x, y);
    }),
  );

async function expectFirst(_kind, frames, cols, packing) {
  const { picture, grid } = drawSheet(frames, cols, packing);
  expect((await suggestGrids(picture))[0]).toMatchObject(grid);
}

test.each([
  ['a round size inside it', bordered(closeUps(4, 16, 16), 2), 4, {}],
  ['an odd size', bordered(creatures(5, 17, 17), 2), 5, {}],
  ['two wide frames', creatures(2, 175, 82), 2, {}],
  ['small art in a large frame', bordered(creatures(6, 40, 40), 55), 6, {}],
  ['a size two past a round one', creatures(12, 50, 50), 4, {}],
])('a blank border is not taken for a gap: %s', expectFirst);

test.each([
  ['art enlarged ten times', enlarged(creatures(4, 19, 29), 10), 4, {}],
  ['sprites in several pieces', withSparks(creatures(6, 24, 24)), 6, {}],
  ['frames twice as tall as wide', creatures(6, 16, 32), 6, {}],
  ['frames thrice as wide as tall', creatures(4, 96, 32), 1, {}],
])('sprites are not split into slivers: %s', expectFirst);

test.each([
  ['tiles', tiles(24, 16), 6, EXTRUDED],
  ['two pixels deep', tiles(20, 32), 5, { margin: [2, 2], spacing: [4, 4], extrude: 2 }],
  ['sprites of a round size', closeUps(6, 32, 32), 3, EXTRUDED],
  ['enlarged sprites', enlarged(closeUps(6, 21, 30), 4), 3, EXTRUDED],
  ['enlarged sprites that reach no edge', enlarged(creatures(6, 29, 19), 3), 3, EXTRUDED],
])('extruded edges are left out: %s', expectFirst);

test('extruded sprites of an odd size are offered both with and without that edge', async () => {
  const { picture } = drawSheet(closeUps(6, 27, 35), 3, EXTRUDED);
  const sizes = (await suggestGrids(picture)).map(({ frameW, frameH }) => `${frameW}×${frameH}`);
  expect(sizes.slice(0, 2).sort()).toEqual(['27×35', '29×37']);
});

test.each([
  ['two sprites', creatures(2, 32, 32), 2, {}],
  ['two sprites, one above the other', creatures(2, 20, 20), 1, {}],
  ['three small sprites', creatures(3, 8, 8), 3, {}],
  ['four opaque tiles', tiles(4, 32), 2, {}],
])('a sheet of few frames gets its grid: %s', expectFirst);

test.each([
  ['24 on a sheet of 192', creatures(32, 24, 24), 8, {}],
  ['40 on a sheet of 320', tiles(32, 40), 8, {}],
  ['17 on a sheet of 272', creatures(16, 17, 16), 16, {}],
  ['30 on a sheet of 480', closeUps(16, 30, 32), 16, {}],
])('the true pitch beats a favoured size that also fits: %s', expectFirst);

test.each([
  ['3 pixels with gaps', tiles(20, 3), 5, { spacing: [1, 1] }],
  ['2 pixels with gaps', tiles(16, 2), 4, RULED],
  ['1 pixel with gaps', tiles(18, 1), 6, RULED],
  ['3 pixels edge to edge', enlarged(tiles(21, 1), 3), 7, {}],
])('tiny frames are found: %s', expectFirst);

describe('the map’s background is the one that counts', () => {
  const { picture, grid } = drawSheet(creatures(15, 45, 58), 5);
  const random = createRandom(5);
  const on = (ground) =>
    paint(picture.width, picture.height, (x, y) => pixelAt(picture, x, y) || ground(x, y));

  test.each([
    ['a noisy key', () => MAGENTA - random.between(0, 9) * 0x010001 + random.between(0, 9) * 0x100],
    ['a painted checkerboard', (x, y) => opaque(((x >> 3) + (y >> 3)) % 2 ? 0xcccccc : 0xffffff)],
  ])('%s', async (_kind, ground) => {
    expect((await suggestGrids(on(ground)))[0]).toMatchObject(grid);
  });

  test('lines drawn over a key', async () => {
    const ruled = drawSheet(creatures(15, 45, 58), 5, { ...RULED, gapColor: opaque(0) });
    expect((await suggestGrids(flatten(ruled.picture, MAGENTA)))[0]).toMatchObject(ruled.grid);
  });
});

describe('chances', () => {
  const { picture, grid } = drawSheet(creatures(24, 64, 64), 6);
  const hasSameCounts = ({ cols, rows }) => cols === grid.cols && rows === grid.rows;

  test('a sure suggestion has no near-copy beside it, though the ranking has', async () => {
    const [first, ...others] = await rankGrids(picture);
    expect(first.grid).toMatchObject(grid);
    expect(first.chance).toBeGreaterThan(0.9);
    expect(others.some((other) => hasSameCounts(other.grid))).toBe(true);
    expect((await suggestGrids(picture)).filter(hasSameCounts)).toEqual([first.grid]);
  });

  test('the same sprites packed by hand usually have no exact grid', async () => {
    const cells = gridCells(picture, { ...grid, mode: 'size', marginR: 0, marginB: 0 });
    const sprites = withSprites({ picture, grid, cells });
    const totals = [];
    for (let seed = 1; seed <= 7; seed++) {
      const ranked = await rankGrids(packedByHand(sprites, createRandom(seed)).picture);
      totals.push(sum(ranked.map(({ chance }) => chance)));
    }
    expect(median(totals)).toBeLessThan(0.3);
  });
});

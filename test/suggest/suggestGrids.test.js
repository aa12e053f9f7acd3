import fc from 'fast-check';
import { createPicture, enlarge, flatten, paint } from '../../scripts/grids/picture.js';
import { createRandom } from '../../scripts/grids/random.js';
import { cellCount, cutsSameCells, measureGrid, resolveGrid } from '../../src/slicing/grid.js';
import { rankGrids, suggestGrids } from '../../src/slicing/suggest/index.js';
import { creatures, drawSheet, landscape, MAGENTA, tiles } from './drawnSheets.js';
import { throughOddBuffer, watchedSheet } from './sheetReaders.js';

const walk = drawSheet(creatures(32, 32, 32), 8);
const firstFor = async (picture) => (await suggestGrids(picture))[0];

function expectSoundGrids(sheet, grids) {
  expect(grids.length).toBeLessThanOrEqual(3);
  grids.forEach((grid, index) => {
    expect(resolveGrid(sheet, grid)).toEqual(grid);
    expect(grid.marginR).toBeLessThanOrEqual(Math.max(grid.marginL, grid.spacingX));
    expect(grid.marginB).toBeLessThanOrEqual(Math.max(grid.marginT, grid.spacingY));
    expect(cellCount(grid)).toBeGreaterThan(1);
    expect(grids.findIndex((other) => cutsSameCells(grid, other))).toBe(index);
  });
}

describe('the first suggestion', () => {
  const ragged = creatures(24, 48, 48).map((frame, at) =>
    at % 6 < [4, 6, 2, 5][Math.floor(at / 6)] ? frame : null,
  );

  test.each([
    ['sprites on a transparent ground', creatures(32, 32, 32), 8, {}],
    ['a strip across', creatures(6, 40, 40), 6, {}],
    ['a strip down', creatures(7, 16, 16), 1, {}],
    ['ragged rows', ragged, 6, {}],
    ['tall frames', creatures(24, 24, 32), 6, {}],
    ['frames of an odd size', creatures(15, 77, 53), 5, {}],
    ['opaque tiles without gaps', tiles(48, 16), 8, {}],
    ['spacing', tiles(48, 16), 8, { spacing: [1, 1] }],
    ['a margin', tiles(30, 32), 6, { margin: [5, 5] }],
    ['a margin and spacing', tiles(30, 24), 6, { margin: [4, 4], spacing: [2, 2] }],
    ['wide gaps', tiles(20, 64), 5, { margin: [32, 32], spacing: [32, 32] }],
    ['spacing after the last cell too', tiles(48, 16), 8, { spacing: [2, 2], tail: [2, 2] }],
    ['extruded tiles', tiles(30, 32), 6, { margin: [1, 1], spacing: [2, 2], extrude: 1 }],
    [
      'ruled lines',
      creatures(20, 32, 32),
      5,
      { margin: [1, 1], spacing: [1, 1], gapColor: MAGENTA },
    ],
  ])('is right for %s', async (_kind, frames, cols, packing) => {
    const { picture, grid } = drawSheet(frames, cols, packing);
    const grids = await suggestGrids(picture);
    expect(grids[0]).toMatchObject({ mode: 'size', ...grid });
    expect(measureGrid(picture, grids[0])).toMatchObject({ leftoverX: 0, leftoverY: 0 });
    expectSoundGrids(picture, grids);
  });

  test('does not pass left-over pixels off as a margin', async () => {
    const { picture, grid } = drawSheet(tiles(48, 32), 8, { tail: [0, 10] });
    const first = await firstFor(picture);
    expect(first).toMatchObject({ ...grid, marginB: 0 });
    expect(measureGrid(picture, first)).toMatchObject({ leftoverX: 0, leftoverY: 10 });
  });

  test('is right on a solid colour', async () => {
    expect(await firstFor(flatten(walk.picture, MAGENTA))).toMatchObject(walk.grid);
  });

  test('does not take enlarged pixels for frames', async () => {
    expect(await firstFor(enlarge(walk.picture, 4))).toMatchObject({ frameW: 128, frameH: 128 });
  });

  test('ignores colour hidden under transparent pixels', async () => {
    const random = createRandom(3);
    const { width, height, words } = walk.picture;
    const dirty = createPicture(
      width,
      height,
      words.map((word) => word || random.between(0, 0xffffff)),
    );
    expect(await suggestGrids(dirty)).toEqual(await suggestGrids(walk.picture));
  });

  test('is the same through a reused, unaligned buffer', async () => {
    expect(await firstFor(throughOddBuffer(walk.picture))).toMatchObject(walk.grid);
  });
});

test.each([
  ['a single sprite', creatures(1, 32, 32)[0]],
  ['a large single sprite', creatures(1, 256, 320)[0]],
  ['a single sprite on a solid colour', flatten(creatures(1, 64, 64)[0], MAGENTA)],
  ['a photo', landscape(640, 480)],
  ['a blank image', createPicture(128, 64)],
  ['a solid image', paint(128, 64, () => MAGENTA)],
  ['a solid translucent image', paint(128, 64, () => 0x40ffffff)],
  ['one pixel', paint(1, 1, () => MAGENTA)],
  ['four pixels', tiles(1, 2)[0]],
])('%s gets no suggestion', async (_kind, picture) => {
  expect(await suggestGrids(picture)).toEqual([]);
});

test.each([
  [8192, 1],
  [1, 8192],
  [8192, 64],
])('a sheet of %i×%i gets only sound grids', async (width, height) => {
  const sheet = watchedSheet(width, height, drawSheet(tiles(49, 8), 7).picture);
  expectSoundGrids(sheet, await suggestGrids(sheet));
});

test('any image gets only sound grids', async () => {
  const side = fc.integer({ min: 1, max: 90 });
  const motif = fc
    .integer({ min: 1, max: 24 })
    .chain((size) => fc.constantFrom(creatures(1, size, size)[0], tiles(1, size)[0]));
  await fc.assert(
    fc.asyncProperty(side, side, motif, async (width, height, tile) => {
      const sheet = watchedSheet(width, height, tile);
      expectSoundGrids(sheet, await suggestGrids(sheet));
    }),
    { seed: 7, numRuns: 40 },
  );
});

describe('a large sheet', () => {
  const large = () => watchedSheet(1024, 1024, drawSheet(creatures(35, 16, 16), 7).picture);

  test('is read once, however many ask', async () => {
    const [alone, shared] = [large(), large()];
    expect(await firstFor(alone)).toMatchObject({ rows: 64, cols: 64, frameW: 16, frameH: 16 });
    await Promise.all([suggestGrids(shared), rankGrids(shared)]);
    await suggestGrids(shared);
    expect(shared.reads).toEqual(alone.reads);
  });

  test('gives way to a timer, which can cancel it, and can then be asked again', async () => {
    const sheet = large();
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    await expect(suggestGrids(sheet, controller)).rejects.toMatchObject({ name: 'AbortError' });
    expect(await firstFor(sheet)).toMatchObject({ frameW: 16, frameH: 16 });
  });
});

import fc from 'fast-check';
import {
  createPicture,
  crop,
  flatten,
  isVisible,
  opaque,
  paint,
} from '../../scripts/grids/picture.js';
import { findBackground, findEmptyCells, holdsArt } from '../../src/slicing/content/index.js';
import { gridCells, wholeSheetGrid } from '../../src/slicing/grid.js';
import { creatures, drawSheet, landscape, MAGENTA, tiles } from '../suggest/drawnSheets.js';
import { throughOddBuffer, watchedSheet } from '../suggest/sheetReaders.js';

const BY_ALPHA = { color: null };
const TEAL = opaque(0x908000);

const cellsOf = (sheet, cols, rows) => gridCells(sheet, { ...wholeSheetGrid(sheet), cols, rows });
const withHoles = (packing) =>
  drawSheet(
    creatures(8, 16, 16).map((frame, at) => ([2, 7].includes(at) ? null : frame)),
    4,
    packing,
  ).picture;
const plainTile = paint(16, 16, () => TEAL);

describe('findBackground', () => {
  test.each([
    ['sprites on a solid colour', flatten(withHoles(), TEAL), '#008090'],
    [
      'tiles with coloured gaps',
      drawSheet(tiles(36, 16), 6, { spacing: [1, 1], gapColor: MAGENTA }).picture,
      '#ff00ff',
    ],
    [
      'a solid colour under ruled lines',
      flatten(withHoles({ margin: [1, 1], spacing: [1, 1], gapColor: MAGENTA }), TEAL),
      '#008090',
    ],
    ['a transparent sheet', withHoles(), null],
    [
      'a strip with plain tiles',
      drawSheet([plainTile, plainTile, ...tiles(2, 16)], 4).picture,
      null,
    ],
    [
      'a strip of mostly plain tiles',
      drawSheet([plainTile, plainTile, ...tiles(1, 16)], 3).picture,
      null,
    ],
    ['a block with a plain tile', drawSheet([plainTile, ...tiles(3, 16)], 2).picture, null],
    ['a photo', landscape(200, 150), null],
  ])('%s', async (_kind, sheet, color) => {
    expect(await findBackground(sheet)).toEqual({ color });
  });
});

describe('findEmptyCells', () => {
  const cells = cellsOf(withHoles(), 4, 2);

  test('finds transparent cells, whatever colour they hide', async () => {
    const sheet = withHoles();
    sheet.words[40] = 0x00123456;
    expect(await findEmptyCells(throughOddBuffer(sheet), cells, BY_ALPHA)).toEqual([2, 7]);
  });

  test('takes one pixel of the faintest alpha for art', async () => {
    const sheet = withHoles();
    sheet.words[sheet.words.length - 1] = 0x01000000;
    expect(await findEmptyCells(sheet, cells, BY_ALPHA)).toEqual([2]);
  });

  test('on a solid colour, takes only exactly that colour for blank', async () => {
    const sheet = flatten(withHoles(), TEAL);
    const background = await findBackground(sheet);
    expect(await findEmptyCells(sheet, cells, background)).toEqual([2, 7]);
    sheet.words[32] = TEAL + 1;
    expect(await findEmptyCells(sheet, cells, background)).toEqual([7]);
  });

  test('agrees with a look at every pixel, for overlapping cells that span bands', async () => {
    const [width, height] = [8192, 100];
    const point = fc.tuple(fc.nat(29), fc.nat(height - 1));
    const cell = fc.tuple(point, point).map(([[x1, y1], [x2, y2]]) => ({
      left: Math.min(x1, x2),
      top: Math.min(y1, y2),
      right: Math.max(x1, x2) + 1,
      bottom: Math.max(y1, y2) + 1,
    }));
    await fc.assert(
      fc.asyncProperty(fc.array(point), fc.array(cell), async (specks, regions) => {
        const sheet = createPicture(width, height);
        for (const [x, y] of specks) sheet.words[y * width + x] = MAGENTA;
        const empty = regions.flatMap((region, index) =>
          crop(sheet, region).words.some(isVisible) ? [] : [index],
        );
        expect(await findEmptyCells(sheet, regions, BY_ALPHA)).toEqual(empty);
        expect(await holdsArt(sheet, regions, BY_ALPHA)).toBe(empty.length < regions.length);
      }),
      { seed: 11, numRuns: 100 },
    );
  });

  test('reads 4,096 cells in a few small bands', async () => {
    const sheet = watchedSheet(1024, 1024, withHoles());
    expect(await findEmptyCells(sheet, cellsOf(sheet, 64, 64), BY_ALPHA)).toHaveLength(1024);
    expect(sheet.reads).toEqual(Array(4).fill(256 * 1024));
  });

  test('stops when cancelled', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(findEmptyCells(withHoles(), cells, BY_ALPHA, controller)).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});

describe('holdsArt', () => {
  test('stops reading at the first art', async () => {
    const sheet = watchedSheet(8192, 8192, plainTile);
    expect(await holdsArt(sheet, cellsOf(sheet, 1, 2), BY_ALPHA)).toBe(true);
    expect(sheet.reads).toHaveLength(1);
  });

  test('reads nothing for regions with no pixels on the sheet', async () => {
    const sheet = watchedSheet(64, 64, plainTile);
    const regions = [
      { left: 8, top: 0, right: 8, bottom: 64 },
      { left: 0, top: 64, right: 64, bottom: 80 },
    ];
    expect(await holdsArt(sheet, regions, BY_ALPHA)).toBe(false);
    expect(sheet.reads).toEqual([]);
  });
});

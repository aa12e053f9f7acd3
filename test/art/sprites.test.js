import fc from 'fast-check';
import { enlarge, flatten, opaque } from '../../scripts/grids/picture.js';
import { createRandom } from '../../scripts/grids/random.js';
import {
  packedByHand,
  resized,
  titled,
  trimmed,
  withSprites,
} from '../../scripts/grids/roughen.js';
import { isRight, slide } from '../../scripts/grids/roughScore.js';
import { mapArt } from '../../src/slicing/art/index.js';
import { gridCells, includedFrames, resolveGrid, wholeSheetGrid } from '../../src/slicing/index.js';
import {
  areaOf,
  around,
  contains,
  heightOf,
  sharedArea,
  widthOf,
  wholeOf,
} from '../../src/utils/bounds.js';
import { fitToArt, suggestFrames, suggestLayout } from '../../src/slicing/sprites/index.js';
import { creatures, drawSheet, landscape, MAGENTA, tiles } from '../suggest/drawnSheets.js';
import {
  BLACK,
  block,
  body,
  boundsOf,
  collage,
  onChecker,
  text,
  WHITE,
  withHaze,
  withNoise,
} from './roughSheets.js';

const GOLD = opaque(0x20c0f0);
const walker = body(40, 60);
const row = (top, ...lefts) => lefts.map((left) => [walker, left, top]);
const RAGGED = [row(20, 15, 90, 200, 265, 370), row(125, 40, 170, 250), row(215, 20, 85, 190, 330)];

const truthOf = (rows) => ({
  sprites: rows.map((some) => some.map(boundsOf)),
  other: [],
  ordered: true,
});
const sizesOf = (frames) => new Set(frames.map((frame) => `${widthOf(frame)}×${heightOf(frame)}`));
const coversAny = (frames, placements) =>
  frames.some((frame) => placements.some((one) => sharedArea(frame, boundsOf(one)) > 0));

function cleanSheet() {
  const { picture, grid } = drawSheet(creatures(12, 32, 32), 6);
  const resolved = resolveGrid(picture, { ...wholeSheetGrid(picture), ...grid });
  return { picture, grid: resolved, cells: gridCells(picture, resolved) };
}

describe('an exact grid', () => {
  test('wins, and keeps the blank round each sprite', async () => {
    const { picture, cells } = cleanSheet();
    expect(await suggestFrames(picture)).toEqual(cells);
  });

  test('wins on a tile set, less its empty cells', async () => {
    const { picture } = drawSheet([...tiles(22, 16), null, null], 6);
    const frames = await suggestFrames(picture);
    expect(frames).toHaveLength(22);
    expect([...sizesOf(frames)]).toEqual(['16×16']);
  });

  test.each(Object.entries({ resized, trimmed, titled, packedByHand }))(
    'is found again when %s',
    async (_name, roughen) => {
      const sheet = roughen(withSprites(cleanSheet()), createRandom(2));
      expect(isRight(await suggestFrames(sheet.picture), sheet)).toBe(true);
    },
  );

  test('gives way to fitted margins where it would make a walker slide', async () => {
    const rows = [40, 290].map((top) =>
      [0, 1, 2, 3].map((col) => [body(120, 180), 116 + 225 * col, top]),
    );
    const card = await suggestLayout(
      withNoise(flatten(collage(1024, 512, rows.flat()), MAGENTA), 3),
    );
    expect(card).toEqual({
      layout: {
        grid: expect.objectContaining({ cols: 4, rows: 2, frameW: 225 }),
        edited: {},
        excluded: [],
      },
    });
    expect(slide(includedFrames(card.layout), truthOf(rows))).toBe(0);
  });
});

describe('loose sprites', () => {
  test.each([
    ['transparency', (sheet) => sheet],
    ['haze', withHaze],
    ['noisy magenta', (sheet) => withNoise(flatten(sheet, MAGENTA), 5)],
    ['a checkerboard', (sheet) => withNoise(onChecker(sheet, 12), 2)],
  ])('on %s get frames of one size, by rows', async (_name, finish) => {
    const { layout, sprites } = await suggestLayout(finish(collage(430, 300, RAGGED.flat())));
    const frames = includedFrames(layout);
    expect(sprites).toEqual({ count: 12, rows: 3 });
    expect(layout.grid).toMatchObject({ rows: 3, cols: 5 });
    expect(isRight(frames, truthOf(RAGGED))).toBe(true);
    expect(slide(frames, truthOf(RAGGED))).toBe(0);
    expect(sizesOf(frames).size).toBe(1);
  });

  test('that are alike are never paired up, however they are spaced', async () => {
    const gaps = fc.array(fc.integer({ min: 6, max: 70 }), { minLength: 3, maxLength: 6 });
    const property = fc.asyncProperty(
      fc.array(gaps, { minLength: 1, maxLength: 3 }),
      async (spacing) => {
        const rows = spacing.map((some, at) => {
          let edge = 0;
          return row(10 + 80 * at, ...some.map((gap) => (edge += gap + 40) - 40));
        });
        const { right, bottom } = around(rows.flat().map(boundsOf));
        const frames = await suggestFrames(collage(right + 9, bottom + 9, rows.flat()));
        expect(isRight(frames, truthOf(rows))).toBe(true);
      },
    );
    await fc.assert(property, { seed: 11, numRuns: 30 });
  });

  test('keep their sparks and dropped weapons', async () => {
    const extras = [
      [block(3, 3, GOLD), 134, 16],
      [block(24, 4, GOLD), 178, 190],
    ];
    const frames = await suggestFrames(collage(430, 300, [...RAGGED.flat(), ...extras]));
    expect(isRight(frames, truthOf(RAGGED))).toBe(true);
    expect(
      extras.map((extra) => frames.findIndex((frame) => contains(frame, boundsOf(extra)))),
    ).toEqual([1, 6]);
  });

  test('are centred on the body and not the sword, and keep the height of a jump', async () => {
    const walkers = [...row(50, 40, 170), ...row(30, 330), ...row(50, 440)];
    const frames = await suggestFrames(
      collage(677, 130, [...walkers, [block(36, 3, GOLD), 208, 78]]),
    );
    const offsets = (edge) => frames.map((frame, at) => boundsOf(walkers[at])[edge] - frame[edge]);
    expect(sizesOf(frames).size).toBe(1);
    expect(frames[1].right).toBeGreaterThanOrEqual(244);
    expect(Math.max(...offsets('left')) - Math.min(...offsets('left'))).toBeLessThanOrEqual(1);
    expect(offsets('top').map((top) => top - offsets('top')[0])).toEqual([0, 0, -20, 0]);
  });

  test('that touch are parted', async () => {
    const rows = [row(20, 15, 90, 130, 230, 300, 380), ...RAGGED.slice(1)];
    expect(isRight(await suggestFrames(collage(430, 300, rows.flat())), truthOf(rows))).toBe(true);
  });

  test('that are only particles are grouped by their rhythm', async () => {
    const burst = (radius, middle) =>
      Array.from({ length: 8 }, (_, at) => {
        const angle = (at * Math.PI) / 4;
        return [
          block(4, 4, GOLD),
          Math.round(middle + radius * Math.cos(angle)),
          Math.round(38 + radius * Math.sin(angle)),
        ];
      });
    const bursts = [10, 13, 16, 19, 22].map((radius, at) => burst(radius, 37 + 77.4 * at));
    const sprites = [bursts.map((particles) => around(particles.map(boundsOf)))];
    const frames = await suggestFrames(collage(387, 80, bursts.flat()));
    expect(isRight(frames, { sprites, other: [], ordered: true })).toBe(true);
  });

  const boxAt = (left, top) => [
    ...[top, top + 75].map((y) => [block(56, 1, BLACK), left, y]),
    ...[left, left + 55].map((x) => [block(1, 76, BLACK), x, top]),
  ];
  test.each([
    [
      'captions',
      [
        [text(9, 12), 100, 90],
        [text(4, 12), 30, 194],
      ],
    ],
    [
      'frame numbers',
      [2, 3, 4, 5].map((width, at) => [block(width, 12, BLACK), RAGGED[2][at][1] + 18, 281]),
    ],
    ['a floor', [[block(410, 1, BLACK), 10, 80]]],
    ['boxes', RAGGED.flat().flatMap(([, left, top]) => boxAt(left - 8, top - 8))],
  ])('are framed clear of %s', async (_name, others) => {
    const frames = await suggestFrames(
      flatten(collage(430, 300, [...RAGGED.flat(), ...others]), WHITE),
    );
    expect(isRight(frames, truthOf(RAGGED))).toBe(true);
    expect(coversAny(frames, others)).toBe(false);
  });

  test('on a huge sheet are framed clear of a watermark', async () => {
    const large = enlarge(walker, 5);
    const rows = RAGGED.map((some) => some.map(([, left, top]) => [large, 5 * left + 1, 5 * top]));
    const mark = [body(40, 40), 2080, 1430];
    const frames = await suggestFrames(collage(2151, 1501, [...rows.flat(), mark]));
    expect(isRight(frames, truthOf(rows))).toBe(true);
    expect(coversAny(frames, [mark])).toBe(false);
  });
});

test.each([
  ['one sprite', collage(100, 100, row(20, 30))],
  ['one sprite with a spark', collage(200, 100, [...row(20, 30), [block(4, 4, GOLD), 170, 10]])],
  ['a photo', landscape(300, 200)],
  ['a blank sheet', collage(64, 64, [])],
  ['one pixel', block(1, 1, GOLD)],
])('%s gets no card', async (_name, sheet) => {
  expect(await suggestLayout(sheet)).toBeNull();
  expect(await suggestFrames(sheet)).toEqual([]);
});

describe('fitToArt', () => {
  const fit = async (sheet, fields) =>
    fitToArt(await mapArt(sheet), resolveGrid(sheet, { ...wholeSheetGrid(sheet), ...fields }));

  test('works inside the margins', async () => {
    const layout = await fit(collage(430, 300, RAGGED.flat()), {
      cols: 3,
      marginT: 124,
      marginB: 100,
    });
    const frames = includedFrames(layout);
    expect(isRight(frames, truthOf([RAGGED[1]]))).toBe(true);
    expect(around(frames).top).toBe(124);
  });

  test('keeps the typed rows and columns where it would have found others', async () => {
    const pairs = [row(20, 30, 75), row(20, 160, 205), row(20, 290, 335)];
    const layout = await fit(collage(430, 100, pairs.flat()), { cols: 3 });
    const sprites = [pairs.map((pair) => around(pair.map(boundsOf)))];
    expect(isRight(includedFrames(layout), { sprites, other: [], ordered: true })).toBe(true);
    const singly = await fit(collage(430, 100, pairs.flat()), { cols: 6 });
    expect(isRight(includedFrames(singly), truthOf([pairs.flat()]))).toBe(true);
  });

  test('gives nothing without art or without a background', async () => {
    expect(await fit(collage(430, 300, RAGGED[0]), { cols: 2, marginT: 100 })).toBeNull();
    expect(await fit(landscape(100, 80), { cols: 2 })).toBeNull();
  });

  test('gives whole frames within the margins, whatever the art and the numbers', async () => {
    const [size, count] = [fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 12 })];
    const blobs = fc.array(fc.tuple(size, size, fc.nat(150), fc.nat(90)), { maxLength: 12 });
    const typed = fc.record({ rows: count, cols: count, marginL: fc.nat(40), marginB: fc.nat(30) });
    const property = fc.asyncProperty(blobs, typed, async (shapes, fields) => {
      const sheet = collage(
        160,
        100,
        shapes.map(([width, height, ...place]) => [body(width, height), ...place]),
      );
      const layout = await fit(sheet, fields);
      const within = (area) => (frame) =>
        ['left', 'top', 'right', 'bottom'].every((edge) => Number.isInteger(frame[edge])) &&
        widthOf(frame) > 0 &&
        areaOf(frame) > 0 &&
        contains(area, frame);
      expect((await suggestFrames(sheet)).every(within(wholeOf(sheet)))).toBe(true);
      fc.pre(layout !== null);
      expect(layout.grid).toMatchObject({ rows: fields.rows, cols: fields.cols });
      const area = { ...wholeOf(sheet), left: fields.marginL, bottom: 100 - fields.marginB };
      expect(includedFrames(layout).every(within(area))).toBe(true);
    });
    await fc.assert(property, { seed: 11, numRuns: 60 });
  });
});

import fc from 'fast-check';
import { crop, flatten, paint } from '../../scripts/grids/picture.js';
import { artAt, mapArt } from '../../src/slicing/art/index.js';
import {
  gridCells,
  measureGrid,
  plainLayout,
  resolveGrid,
  reviewGrid,
} from '../../src/slicing/index.js';
import { framesDamage, gridDamage } from '../../src/slicing/verdict/damage.js';
import { reuseGrid, reviewLayout } from '../../src/slicing/verdict/index.js';
import { creatures, drawSheet, landscape, MAGENTA, tiles } from '../suggest/drawnSheets.js';
import { byCount, bySize } from '../support/grids.js';

const INK = ~0;
const GAP = { spacing: [1, 1] };
const walkers = drawSheet(creatures(16, 32, 32), 4).picture;

test('a grid that holds each sprite is green, and gets no other grid', async () => {
  expect(await reviewGrid(walkers, byCount(4, 4))).toMatchObject({ tone: 'good', fix: null });
});

test('a blank strip that is left over is no fault', async () => {
  const { picture } = drawSheet(creatures(24, 16, 16), 8, { ...GAP, tail: [1, 0] });
  const verdict = await reviewGrid(flatten(picture, MAGENTA), bySize(16, 16, GAP));
  expect(verdict).toMatchObject({ tone: 'good', fix: null });
});

test('tighter frames round the same sprites are left alone', async () => {
  const tighter = bySize(28, 32, { margins: [2, 0, 2, 0], spacing: [4, 0] });
  expect(await reviewGrid(walkers, tighter)).toMatchObject({ tone: 'good', fix: null });
});

test.each([
  ['a column too few', byCount(4, 3), 12],
  ['a row too many', byCount(5, 4), 19],
  ['half the size', bySize(16, 16), 64],
  ['a size too large', bySize(40, 40), 9],
])('%s cuts art, and is mended in the mode that was typed', async (_slip, spec, cutFrames) => {
  const verdict = await reviewGrid(walkers, spec);
  expect(verdict).toMatchObject({
    tone: 'warning',
    fix: { mode: spec.mode, rows: 4, cols: 4, frameW: 32, frameH: 32, spacingX: 0 },
  });
  expect(verdict.cutFrames).toBe(cutFrames);
  expect(verdict.cuts.length).toBeGreaterThan(0);
});

test('art that no frame touches is still lost', async () => {
  const withoutLastRow = bySize(32, 32, { margins: [0, 0, 0, 32] });
  expect(await reviewGrid(walkers, withoutLastRow)).toMatchObject({
    tone: 'warning',
    finding: 'margins',
    cutFrames: 0,
  });
});

test('frames that each hold several sprites are not green', async () => {
  expect(await reviewGrid(walkers, byCount(2, 2))).toMatchObject({
    tone: 'neutral',
    finding: 'regroups',
  });
  expect(await reviewGrid(walkers, byCount(1, 1))).toMatchObject({ finding: 'single' });
});

test('edge-to-edge tiles and photos are neither praised nor blamed', async () => {
  const floor = drawSheet(tiles(24, 16), 6).picture;
  expect(await reviewGrid(floor, bySize(16, 16))).toMatchObject({ tone: 'neutral', fix: null });
  const photo = landscape(320, 200);
  expect(await reviewGrid(photo, byCount(2, 2))).toMatchObject({ tone: 'neutral', fix: null });
});

test('extruded tiles get their gaps although the typed size divides the sheet', async () => {
  const extruded = { margin: [1, 1], spacing: [2, 2], extrude: 1 };
  const { picture } = drawSheet(tiles(64, 16), 8, extruded);
  expect(measureGrid(picture, bySize(16, 16))).toMatchObject({ leftoverX: 0, leftoverY: 0 });
  const { tone, fix } = await reviewGrid(picture, bySize(16, 16));
  expect(tone).not.toBe('good');
  expect(fix).toMatchObject({ frameW: 16, marginL: 1, spacingX: 2, cols: 8 });
  expect(await reviewGrid(picture, fix)).toMatchObject({ tone: 'neutral', fix: null });
});

test('a second verdict reads no pixel', async () => {
  const sheet = { ...walkers, readPixels: jest.fn(walkers.readPixels) };
  await reviewGrid(sheet, byCount(4, 3));
  sheet.readPixels.mockClear();
  await reviewGrid(sheet, byCount(4, 5));
  expect(sheet.readPixels).not.toHaveBeenCalled();
});

test('the damage is what a walk round every frame finds', async () => {
  const small = fc.integer({ min: 0, max: 3 });
  const specs = fc
    .tuple(...Array(2).fill(fc.integer({ min: 1, max: 34 })), ...Array(6).fill(small))
    .map(([w, h, ...gaps]) => bySize(w, h, { margins: gaps, spacing: gaps.slice(4) }));
  const dots = fc.array(fc.tuple(fc.nat(69), fc.nat(39), fc.nat(4)), { maxLength: 12 });

  const property = fc.asyncProperty(
    fc.constantFrom(64, 70),
    dots,
    specs,
    async (width, spots, spec) => {
      const inked = (x, y) => spots.some(([u, v, r]) => Math.abs(x - u) + Math.abs(y - v) <= r);
      const map = await mapArt(paint(width, 40, (x, y) => (inked(x, y) ? INK : 0)));
      const cells = gridCells(map, spec);
      const inside = (c, x, y) => c.left <= x && x < c.right && c.top <= y && y < c.bottom;
      const art = [...Array(width * 40).keys()]
        .map((at) => [at % width, Math.floor(at / width)])
        .filter(([x, y]) => artAt(map, x, y));
      const leaves = (cell, x, y) => artAt(map, x, y) && !inside(cell, x, y);
      const surelyCut = cells.filter((cell) =>
        art.some(
          ([x, y]) =>
            inside(cell, x, y) &&
            [-1, 1].some((d) => leaves(cell, x + d, y) || leaves(cell, x, y + d)),
        ),
      );
      const lost = art.some(([x, y]) => !cells.some((cell) => inside(cell, x, y)));

      const byLines = await gridDamage(map, resolveGrid(map, spec), () => {});
      const byFrames = await framesDamage(map, cells, () => {});
      expect([Boolean(byLines.lost), Boolean(byFrames.lost)]).toEqual([lost, lost]);
      expect(byLines.cutFrames).toBe(byFrames.cutFrames);
      // Art that is joined only by a corner counts too.
      expect(byLines.cutFrames).toBeGreaterThanOrEqual(surelyCut.length);
      for (const { left, top } of byFrames.cuts) {
        expect([
          artAt(map, left, top),
          artAt(map, left - 1, top),
          artAt(map, left, top - 1),
        ]).toContain(true);
      }
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 60 });
});

test('fitted frames are judged by their own bounds', async () => {
  const layout = plainLayout(resolveGrid(walkers, byCount(4, 4)));
  const narrowed = { ...layout, edited: { 5: { left: 32, top: 32, right: 48, bottom: 64 } } };
  expect(await reviewLayout(walkers, layout)).toMatchObject({ tone: 'good' });
  expect(await reviewLayout(walkers, narrowed)).toMatchObject({ tone: 'warning', cutFrames: 1 });
  expect(await reviewLayout(walkers, { ...layout, excluded: [[0, 0]] })).toMatchObject({
    tone: 'neutral',
    finding: 'outside',
  });
});

test('the last grid is reused by its frame size, and only where it suits the sheet', async () => {
  const last = resolveGrid({ width: 256, height: 128 }, byCount(4, 8));
  expect(await reuseGrid(walkers, last)).toMatchObject({ frameW: 32, frameH: 32, cols: 4 });
  expect(await reuseGrid(drawSheet(creatures(16, 24, 24), 4).picture, last)).toBeNull();
  expect(
    await reuseGrid(crop(walkers, { left: 0, top: 0, right: 32, bottom: 32 }), last),
  ).toBeNull();
});

import { expect, test } from './support/fixtures.js';
import { BLUE, RED } from './support/pixels.js';
import { takeRenders, watchRenders } from './support/renders.js';
import { KNIGHT_GRID, paintSheet } from './support/sheets.js';
import { centreOf, moved, pinch, stroke } from './support/touch.js';
import { atRest } from './support/waits.js';

// Only the middle of frame 11 is red.
const TARGET = paintSheet('target.png', 256, 128, (x, y) =>
  x >= 108 && x < 116 && y >= 44 && y < 52 ? [255, 0, 0, 255] : [0, 0, 0, 0],
);

async function redSpot(kerf) {
  await atRest(kerf.page);
  await kerf.expectOnCanvas(RED).toBeGreaterThan(0);
  const { left, top, right, bottom } = await kerf.look(RED);
  return moved(await kerf.canvas().boundingBox(), (left + right) / 2, (top + bottom) / 2);
}

test('a pinch zooms about the fingers, two fingers pan, and a tap still selects @slow', async ({
  kerf,
  page,
}) => {
  await kerf.importSheet(TARGET);
  await kerf.applyGrid(KNIGHT_GRID);
  await kerf.tap('Dismiss');
  const fitted = await redSpot(kerf);

  await pinch(page, fitted, 60, 240, { steps: 24 });
  await expect.poll(() => kerf.zoom()).toBeGreaterThan(280);
  const zoomed = await redSpot(kerf);
  expect(Math.hypot(zoomed.x - fitted.x, zoomed.y - fitted.y)).toBeLessThan(12);

  const fingers = [-30, 30].map((dx) => [moved(zoomed, dx, 0), moved(zoomed, dx + 100, -120)]);
  await stroke(page, fingers);
  const panned = await redSpot(kerf);
  expect(panned.x - zoomed.x).toBeGreaterThan(60);
  expect(panned.y - zoomed.y).toBeLessThan(-70);

  await page.touchscreen.tap(panned.x, panned.y);
  await kerf.tap('Frame');
  await kerf.sees('Frame 11');
});

test('a pinch and a pan render nothing but the zoom chip @slow', async ({ kerf, page }) => {
  await kerf.startKnight();
  await page.addInitScript(watchRenders);
  await kerf.reloadInto('knight');
  await kerf.openFrame(0);
  await expect.poll(() => kerf.zoom()).toBe(430);
  await page.waitForLoadState('networkidle');
  const centre = await centreOf(kerf.canvas());
  expect((await takeRenders(page)).elsewhere).toBeGreaterThan(0);

  await stroke(page, [[centre, moved(centre, 60, 40)]]);
  expect(await takeRenders(page)).toEqual({ zoomChip: 0, elsewhere: 0 });
  await pinch(page, centre, 60, 200);
  const renders = await takeRenders(page);
  expect(renders.zoomChip).toBeGreaterThan(0);
  expect(renders.elsewhere).toBe(0);
});

test('zoom stops at 10% and 3200%, and no pan loses the sheet @slow', async ({ kerf, page }) => {
  await kerf.importSheet(paintSheet('red.png', 256, 128, () => [255, 0, 0, 255]));
  await kerf.sees('No grid found');
  const centre = await centreOf(kerf.canvas());
  for (const [from, to, limit] of [
    [340, 20, 10],
    [20, 340, 3200],
  ]) {
    for (let count = 0; count < 5; count++) await pinch(page, centre, from, to);
    await expect.poll(() => kerf.zoom()).toBe(limit);
  }

  await kerf.tapEach(/^Zoom: /, 'Zoom out');
  await expect.poll(() => kerf.zoom()).toBe(1600);
  await kerf.tapEach('Fit', 'Zoom in');
  await expect.poll(() => kerf.zoom()).toBe(280);

  const away = [moved(centre, -180, -200), moved(centre, 180, 250)];
  for (let count = 0; count < 3; count++) await stroke(page, [away], { steps: 4 });
  await kerf.expectOnCanvas(RED, ({ left }) => left).toBeGreaterThan(300);
  await kerf.expectOnCanvas(RED).toBeGreaterThan(40 * 40);
});

test('a 2×2 black and white sheet at 3200% shows no grey @slow', async ({ kerf }) => {
  const shade = (x, y) => (x === y ? 0 : 255);
  await kerf.importSheet(
    paintSheet('bw.png', 2, 2, (x, y) => [...Array(3).fill(shade(x, y)), 255]),
  );
  await kerf.sees('No grid found');
  await expect.poll(() => kerf.zoom()).toBe(3200);

  const black = (...channels) => channels.every((channel) => channel === 0);
  await kerf.expectOnCanvas(black).toBeGreaterThan(2 * 29 * 29);
  const { left, top, right, bottom } = await kerf.look(black);
  const corner = moved(await kerf.canvas().boundingBox(), left, top);
  const grey = (...channels) => channels.some((channel) => channel !== 0 && channel !== 255);
  const sheet = { ...corner, width: right - left, height: bottom - top };
  expect(Math.min(sheet.width, sheet.height)).toBeGreaterThan(60);
  expect((await kerf.look(grey, sheet)).count).toBe(0);
});

test('an 8192×64 strip opens readable, and one tap draws it from end to end @slow', async ({
  kerf,
}) => {
  const halves = (x) => (x < 4096 ? [255, 0, 0, 255] : [0, 0, 255, 255]);
  await kerf.importSheet(paintSheet('strip.png', 8192, 64, halves));
  await kerf.applyGrid({ Rows: 1, Columns: 2 });
  await expect.poll(() => kerf.zoom()).toBe(113);
  await kerf.tap('Fit');
  await expect.poll(() => kerf.zoom()).toBe(4);
  const width = ({ left, right }) => right - left;
  await kerf.expectOnCanvas(RED, width).toBeGreaterThan(170);
  await kerf.expectOnCanvas(BLUE, width).toBeGreaterThan(170);
});

test('a sheet of many megapixels draws whole from afar, and exactly up close @slow', async ({
  kerf,
}) => {
  const [red, blue] = [
    [255, 0, 0, 255],
    [0, 0, 255, 255],
  ];
  // The right half alternates with each column, which no smaller copy could show.
  await kerf.importSheet(
    paintSheet('wall.png', 4096, 1100, (x) => (x < 2048 || x % 2 ? red : blue)),
  );
  await kerf.applyGrid({ Rows: 1, Columns: 2 });
  await kerf.expectOnCanvas(RED).toBeGreaterThan(170 * 90);
  await kerf.expectOnCanvas(BLUE, ({ right }) => right).toBeGreaterThan(360);

  await kerf.tapEach(/^Zoom: /, ...Array(9).fill('Zoom in'));
  const { x, y } = await centreOf(kerf.canvas());
  const blueInColumn = async (column) =>
    (await kerf.look(BLUE, { x: x + column * 32 + 8, y, width: 16, height: 1 })).count;
  await expect
    .poll(() => Promise.all([0, 1, 2, 3, 4].map(blueInColumn)))
    .toEqual([16, 0, 16, 0, 16]);
});

test('an excluded cell is not veiled where an included frame lies over it @slow', async ({
  kerf,
}) => {
  await kerf.importSheet(TARGET);
  await kerf.applyGrid({ Rows: 1, Columns: 2 });
  await kerf.tapEach('Frame', kerf.role('switch', 'Include in export'));
  await kerf.expectOnCanvas(RED).toBe(0);
  await kerf.tap('Next frame');
  await kerf.fill({ Left: 90 });
  await kerf.expectOnCanvas(RED).toBeGreaterThan(100);
});

import { PNG } from 'pngjs';
import { FIGURE, GROUNDS, knightsOn, laidOn, partAt } from '../cutout/figures.js';
import { expect, test } from './support/fixtures.js';
import { BLUE, findPixels, RED } from './support/pixels.js';
import { paintSheet, spriteSheet } from './support/sheets.js';
import { drag } from './support/touch.js';
import { atRest } from './support/waits.js';

const FRAME_EDGE = (...channels) => channels.every((value) => value === 0x8a);
const MAGENTA = (red, green, blue) => red > 200 && green < 60 && blue > 200;
const TUNIC = (...channels) => [40, 90, 150].every((own, at) => Math.abs(channels[at] - own) < 8);

const removal = (kerf) => kerf.role('switch', 'Remove background');

/** The largest difference in a channel between the frame on a black stage and a file over black. */
async function differenceFromStage(kerf, { width, height, data }) {
  const stage = PNG.sync.read(
    await kerf
      .canvas()
      .screenshot({ mask: [kerf.page.getByRole('timer'), kerf.button(/^Zoom: /)] }),
  );
  const { left, top } = findPixels(stage, FRAME_EDGE);
  const zoom = (await kerf.zoom()) / 100;
  let worst = 0;
  for (let at = 0; at < width * height * 4; at++) {
    const x = left + 1 + Math.floor((((at >> 2) % width) + 0.5) * zoom);
    const y = top + 1 + Math.floor((Math.floor((at >> 2) / width) + 0.5) * zoom);
    const shown = stage.data[4 * (y * stage.width + x) + (at % 4)];
    if (at % 4 < 3) worst = Math.max(worst, Math.abs(shown - (data[at] * data[at | 3]) / 255));
  }
  return worst;
}

/** Returns what gives the labels that the stage has shown since. */
async function watchLabels(page) {
  const labels = await page.getByRole('timer').evaluateHandle((timer) => {
    const seen = [];
    const changes = { subtree: true, characterData: true, childList: true };
    new MutationObserver(() => seen.push(timer.textContent)).observe(timer, changes);
    return seen;
  });
  return () => labels.evaluate((seen) => seen.join(' '));
}

test('a frame is shown at a whole multiple inside its edge, and no neighbour bleeds in @slow', async ({
  kerf,
}) => {
  const redOverBlue = (_x, y) => (y < 13 ? [255, 0, 0, 255] : [0, 0, 255, 255]);
  await kerf.importSheet(paintSheet('two.png', 13, 26, redOverBlue));
  await kerf.applyGrid({ Rows: 2, Columns: 1 });
  await kerf.tapEach('Preview', kerf.role('radio', 'Black'), 'Show frame 000');
  const zoom = (await kerf.zoom()) / 100;
  expect(zoom % 1).toBe(0);
  await kerf.expectOnCanvas(RED).toBe((13 * zoom) ** 2);
  await kerf.expectOnCanvas(FRAME_EDGE).toBeGreaterThanOrEqual(4 * 13 * zoom);

  await kerf.tap('Next frame');
  await kerf.expectOnCanvas(BLUE).toBe((13 * zoom) ** 2);
  expect((await kerf.look((red, green) => red > green + 8)).count).toBe(0);
  await expect(removal(kerf)).toHaveCount(0);
});

test('the loop counts frames as the files do, and a paused one is selected on going back @slow', async ({
  kerf,
  page,
}) => {
  const label = page.getByRole('timer');
  await kerf.startKnight();
  await kerf.tapEach('Pick', 'Pick by number', 'Column', 'Keep only these', 'Close', 'Preview');
  await expect(label).toHaveText(/^00[1-3]$/);

  await kerf.tapEach('Show frame 000', 'Previous frame', 'Faster', kerf.role('radio', 'White'));
  await expect(label).toHaveText('003');
  await kerf.tapEach('Back', 'Frame');
  await kerf.sees('Frame 24');

  await kerf.tapEach('Close', 'Preview', 'Show frame 001', 'Play', 'Back', 'Frame');
  await kerf.sees('Frame 24');

  await kerf.reloadInto('knight');
  await kerf.tap('Preview');
  await kerf.sees('13 fps');
  await expect(kerf.role('radio', 'White')).toBeChecked();
});

test('each animation plays at its own speed and mode, and a drag is one undo step @slow', async ({
  kerf,
  page,
}) => {
  const radio = (name) => kerf.role('radio', name);
  await kerf.importSheet(spriteSheet('hero.png', { rows: 2, cols: 3 }));
  await kerf.tapEach('Apply', 'Pick', 'One per row', 'Close', 'Preview', radio('row2'));
  await kerf.sees('3 frames · hero');

  await kerf.tap(radio('Once'));
  await expect(kerf.button('Play')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('row2_002');

  await kerf.tap(radio('Ping-pong'));
  await drag(kerf.role('slider', 'Speed'), -115, 0);
  await kerf.sees(/^[2-5] fps$/);
  await expect
    .poll(await watchLabels(page))
    .toContain('row2_000 row2_001 row2_002 row2_001 row2_000');

  await kerf.tap(radio('All'));
  await kerf.sees('12 fps');
  await expect(radio('Loop')).toHaveCount(0);
  await kerf.tapEach('Back', 'Undo', 'Preview', radio('row2'));
  await kerf.sees('12 fps');
  await expect(radio('Ping-pong')).toBeChecked();
});

test('Remove background writes the pixels that Preview shows', async ({ kerf }) => {
  const glow = (x, y) => ({
    color: [255, 255, 80],
    alpha: Math.max(0, 1 - Math.hypot((x % FIGURE) - 6, y - 12) / 5),
  });
  const artAt = (x, y) => (glow(x, y).alpha > 0 ? glow(x, y) : partAt(x, y, { outlined: true }));
  await kerf.importSheet(
    paintSheet('knight.png', 3 * FIGURE, FIGURE, laidOn(GROUNDS.magenta, artAt)),
  );
  await kerf.applyGrid({ Rows: 1, Columns: 3 });
  await kerf.tapEach('Preview', kerf.role('radio', 'Black'), removal(kerf), 'Back');

  const file = PNG.sync.read((await kerf.exportFrames()).get('knight_001.png'));
  const alphasOf = (isWanted) =>
    new Set(
      file.data.filter(
        (_, at) => at % 4 === 3 && isWanted(artAt((at >> 2) % FIGURE, Math.floor(at / 4 / FIGURE))),
      ),
    );
  expect(alphasOf(({ color }) => !color)).toEqual(new Set([0]));
  expect(alphasOf(({ color, alpha }) => color && !alpha)).toEqual(new Set([255]));
  expect(alphasOf(({ alpha }) => alpha).size).toBeGreaterThan(4);

  await kerf.tapEach('Back', 'Preview', 'Show frame 001');
  await expect.poll(() => differenceFromStage(kerf, file)).toBeLessThanOrEqual(1);
  const screen = { x: 0, y: 0, ...kerf.page.viewportSize() };
  // The swatch is all that is left of it.
  await expect.poll(async () => (await kerf.look(MAGENTA, screen)).count).toBeLessThan(24 * 24);
  await kerf.tapEach('Back', 'Back');
  await expect(kerf.card('knight')).toBeVisible();
  await expect(async () => {
    const list = PNG.sync.read(await kerf.page.screenshot());
    expect(findPixels(list, TUNIC).count).toBeGreaterThan(100);
    expect(findPixels(list, MAGENTA).count).toBe(0);
  }).toPass();
});

test('the tolerance is kept and reset, and with the switch off the files are the sheet @slow', async ({
  kerf,
}) => {
  const sheet = knightsOn('white');
  const tolerance = kerf.role('slider', 'Tolerance');
  await kerf.importSheet(sheet);
  await kerf.applyGrid({ Rows: 2, Columns: 3 });
  await kerf.tapEach('Preview', removal(kerf));
  const ofSheet = await tolerance.getAttribute('aria-valuenow');
  await drag(tolerance, 20, 0);
  await kerf.tap('Back');
  await kerf.reloadInto('knights');

  await kerf.tap('Preview');
  await expect(tolerance).toHaveAttribute('aria-valuenow', /^[5-7]\d$/);
  await kerf.tap('Take the tolerance from the sheet');
  await expect(tolerance).toHaveAttribute('aria-valuenow', ofSheet);

  await kerf.tapEach(removal(kerf), 'Back');
  const first = new PNG({ width: FIGURE, height: FIGURE });
  PNG.bitblt(PNG.sync.read(sheet.buffer), first, 0, 0, FIGURE, FIGURE);
  expect(PNG.sync.read((await kerf.exportFrames()).get('knights_000.png')).data).toEqual(
    first.data,
  );
});

test('the stage stays the largest thing, on a small phone and on its side @slow', async ({
  kerf,
  page,
}) => {
  await kerf.importSheet(knightsOn('checkerboard'));
  await kerf.applyGrid({ Rows: 2, Columns: 3 });
  await kerf.tapEach('Pick', 'One per row');
  await kerf.expectFields({ 'Name of animation 1': 'row1' });
  await kerf.tapEach('Close', 'Preview', kerf.role('radio', 'row1'), removal(kerf));
  for (const size of [
    { width: 320, height: 568 },
    { width: 568, height: 320 },
  ]) {
    await page.setViewportSize(size);
    await atRest(page);
    await kerf.role('slider', 'Tolerance').scrollIntoViewIfNeeded();
    await expect(kerf.canvas()).toBeInViewport({ ratio: 1 });
    const { width, height } = await kerf.canvas().boundingBox();
    expect(width * height).toBeGreaterThan((size.width * size.height) / 3);
  }
});

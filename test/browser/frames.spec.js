import { breakDatabase, failToSave, holdNotices, holdTimers } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { paintSheet } from './support/sheets.js';
import { drag } from './support/touch.js';
import { atRest } from './support/waits.js';

test('a hold, a scrub, a typed number and a handle drag are one undo step each @slow', async ({
  kerf,
}) => {
  const right = kerf.field('Right');
  const grown = () => expect.poll(async () => Number(await right.inputValue())).toBeGreaterThan(36);
  await kerf.startKnight();
  await kerf.openFrame(0);

  for (const gesture of [
    () => drag(kerf.button('Increase: Right'), 0, 0, { steps: 0, beforeLift: grown }),
    () => drag(right, 90, 0),
    () =>
      right
        .tap()
        .then(() => right.selectText())
        .then(() => right.pressSequentially('120')),
    () => drag(kerf.role('img', 'Bottom right handle'), 40, 20),
  ]) {
    await gesture();
    await grown();
    await expect(kerf.button('Reset to grid')).toBeEnabled();
    await kerf.tap('Undo');
    await kerf.expectFields({ Right: 32, Bottom: 32 });
  }

  await kerf.tapEach('Redo', 'Reset to grid');
  await kerf.sees('Width 32 · Height 32');
  await kerf.sees('256×128 · 32/32 frames');
});

test('a number that is being deleted is never saved, and undo selects its frame @slow', async ({
  kerf,
}) => {
  await kerf.startKnight();
  await kerf.openFrame(3);
  await kerf.field('Right').tap();
  for (const key of ['End', 'Backspace', 'Backspace', 'Backspace'])
    await kerf.field('Right').press(key);
  await kerf.reloadInto('knight');
  await kerf.openFrame(3);
  await kerf.expectFields({ Right: 128 });

  await kerf.fill({ Right: 999 });
  await kerf.sees('At most 256');
  await kerf.tapEach('Next frame', 'Next frame', 'Undo');
  await kerf.sees('Frame 3');
  await kerf.expectFields({ Right: 128 });
  await kerf.tapEach('Previous frame', 'Redo');
  await kerf.expectFields({ Left: 96, Right: 256 });
});

test('one tap trims the blank border that all frames share @slow', async ({ kerf }) => {
  // Each body is 34×52, and a pixel further right than the last.
  const inBody = (x, y) => {
    const across = (x % 200) - 80 - Math.floor(x / 200);
    return across >= 0 && across < 34 && y >= 70 && y < 122;
  };
  await kerf.importSheet(
    paintSheet('idle.png', 800, 200, (x, y) => [200, y, 60, inBody(x, y) ? 255 : 0]),
  );
  await kerf.applyGrid({ Rows: 1, Columns: 4 });
  await holdNotices(kerf.page);
  await kerf.tapEach('Frame', 'Trim blank edges');
  await kerf.sees('Width 37 · Height 52');
  await kerf.tap('Trim blank edges');
  await kerf.sees('The included frames share no blank edge.');
  await kerf.tap('Close');

  const { frames } = JSON.parse((await kerf.exportFrames()).get('sprites.json'));
  expect(frames.map(({ x, y, w, h }) => [x, y, w, h])).toEqual(
    [80, 280, 480, 680].map((x) => [x, 70, 37, 52]),
  );
});

test('a failed save shows a banner, and is retried until it lands @slow', async ({
  kerf,
  page,
}) => {
  await failToSave(kerf);
  await kerf.sees('Not saved');

  await breakDatabase(page, false);
  await kerf.reloadInto('knight');
  await kerf.sees('256×128 · 31/32 frames');
});

test('going to the background saves without waiting for a timer @slow', async ({ kerf, page }) => {
  await kerf.startKnight();
  await kerf.tap('Frame');
  await kerf.sees('Saved');
  await holdTimers(page, 500);
  await kerf.tap(kerf.role('switch', 'Include in export'));
  await kerf.sees('Saving…');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await kerf.reloadInto('knight');
  await kerf.sees('256×128 · 31/32 frames');
});

test('when the keyboard takes its room, the field and some canvas stay in view @slow', async ({
  kerf,
  page,
}) => {
  await kerf.startKnight();
  for (const [name, ...taps] of [
    ['Spacing Y', 'Grid', 'Margins and spacing', kerf.field('Spacing Y')],
    ['Name of animation 1', 'Close', 'Pick', 'All', 'New animation'],
  ]) {
    await page.setViewportSize({ width: 320, height: 568 });
    await atRest(page);
    await kerf.tapEach(...taps);
    await expect(kerf.field(name)).toBeFocused();
    await page.setViewportSize({ width: 320, height: 310 });
    await expect(kerf.field(name)).toBeInViewport({ ratio: 1 });
    await atRest(page);
    expect((await kerf.canvas().boundingBox()).height).toBeGreaterThan(60);
  }
});

test('a panel stands under the canvas on an upright tablet, and beside it in landscape @slow', async ({
  kerf,
  page,
}) => {
  await kerf.startKnight();
  await kerf.tap('Frame');
  const canvasWidth = async () => (await kerf.canvas().boundingBox()).width;
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect.poll(canvasWidth).toBe(820);
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect.poll(canvasWidth).toBe(1180 - 390);
});

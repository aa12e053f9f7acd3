import { breakDatabase } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { spriteSheet } from './support/sheets.js';
import { drag } from './support/touch.js';

test('one walk cycle comes out of a 13×21 character sheet in at most 12 taps', async ({ kerf }) => {
  const lengths = [7, 8, 9, 6, 13, 6];
  const filled = (row, col) => col < lengths[Math.floor(row / 4)];
  await kerf.importSheet(spriteSheet('hero.png', { rows: 21, cols: 13, size: 64, filled }));
  await kerf.tapEach('Apply', kerf.canvas(), 'Frame', 'Only this row', 'Exclude empty');
  await kerf.sees('832×1344 · 9/273 frames');
  await kerf.tap('Close');

  const { frames } = JSON.parse((await kerf.exportFrames()).get('sprites.json'));
  expect(frames.map(({ x }) => x / 64)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
  expect(kerf.taps).toBeLessThanOrEqual(12);
});

test('a hold, a scrub, a typed number and a handle drag are one undo step each', async ({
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
    await kerf.sees('Edited');
    await kerf.tap('Undo');
    await kerf.expectFields({ Right: 32, Bottom: 32 });
  }

  await kerf.tapEach('Redo', 'Reset to grid');
  await kerf.sees('Width 32 · Height 32');
  await kerf.sees('256×128 · 32/32 frames');
});

test('a column, a range and all frames are included at once', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.tapEach('Frame', 'Only this column');
  await kerf.sees('256×128 · 4/32 frames');

  await kerf.tap('Range…');
  await kerf.fill({ 'From frame': 5, 'To frame': 32 });
  await kerf.sees('Frames are numbered from 0 to 31.');
  await expect(kerf.button('Keep only these')).toBeDisabled();
  await kerf.fill({ 'To frame': 14 });
  await kerf.tap('Keep only these');
  await kerf.sees('256×128 · 10/32 frames');

  await kerf.tap('All');
  await kerf.sees('256×128 · 32/32 frames');
});

test('a failed save shows a banner, and is retried until it lands', async ({ kerf, page }) => {
  await kerf.startKnight();
  await kerf.sees('Saved');
  await breakDatabase(page, true);
  await kerf.tapEach('Frame', 'Only this row');
  await kerf.sees(/^Your latest changes aren’t saved yet/);
  await kerf.sees('Not saved');

  await breakDatabase(page, false);
  await kerf.reloadInto('knight');
  await kerf.sees('256×128 · 8/32 frames');
});

test('going to the background saves without waiting for a timer', async ({ kerf, page }) => {
  await kerf.startKnight();
  await kerf.tap('Frame');
  await kerf.sees('Saved');
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (task, delay) => (delay >= 500 ? 0 : setTimeout(task, delay));
  });
  await kerf.tap('Only this row');
  await kerf.sees('Saving…');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await kerf.reloadInto('knight');
  await kerf.sees('256×128 · 8/32 frames');
});

test('when the keyboard takes its room, the field and some canvas stay in view', async ({
  kerf,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await kerf.startKnight();
  await kerf.tapEach('Grid', kerf.field('Spacing Y'));
  await page.setViewportSize({ width: 320, height: 310 });
  await expect(kerf.field('Spacing Y')).toBeInViewport({ ratio: 1 });
  expect((await kerf.canvas().boundingBox()).height).toBeGreaterThan(60);
});

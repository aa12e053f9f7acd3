import { expect, test } from './support/fixtures.js';
import { HERO, heroSheet, spriteSheet } from './support/sheets.js';
import { fittedCells, stroke, tapAt } from './support/touch.js';

test('one character comes out of a 12×8 RPG Maker sheet in at most 10 taps and a drag', async ({
  kerf,
  page,
}) => {
  const sheet = { rows: 8, cols: 12, size: 48, width: 576, height: 384 };
  await kerf.importSheet(spriteSheet('actors.png', sheet));
  await kerf.tapEach('Apply', 'Pick');
  const at = await fittedCells(kerf, sheet);
  await stroke(page, [[at(4, 3), at(7, 5)]]);
  await kerf.tap('Keep only these');

  const { frames } = JSON.parse((await kerf.exportFrames()).get('sprites.json'));
  expect(frames.map(({ x, y }) => [y / 48, x / 48])).toEqual(
    [4, 5, 6, 7].flatMap((row) => [3, 4, 5].map((col) => [row, col])),
  );
  // Android's folder picker takes two more.
  expect(kerf.taps + 2).toBeLessThanOrEqual(10);
});

test('shortcuts and numbers pick without the canvas @slow', async ({ kerf }) => {
  await kerf.importSheet(heroSheet());
  await kerf.tapEach('Apply', 'Pick', 'Empty', 'Exclude');
  await kerf.sees('832×1344 · 178/273 frames');

  await kerf.tap('Pick by number');
  await kerf.fill({ 'From frame': 112 });
  await kerf.tap('Column');
  await kerf.sees('8 frames picked');
  await kerf.tapEach('None', 'Pick by number');
  await kerf.fill({ 'From frame': 112 });
  await kerf.tapEach('Row', 'Keep only these');
  await kerf.sees('832×1344 · 9/273 frames');

  await kerf.tap('Pick by number');
  await kerf.fill({ 'From frame': 5, 'To frame': 14 });
  await kerf.tap('Include');
  await kerf.sees('832×1344 · 19/273 frames');
  await kerf.sees('Tap or drag over frames');
  await kerf.tapEach('Undo', 'Undo');
  await kerf.sees('832×1344 · 178/273 frames');
});

test('animations are made, named, played, removed and kept @slow', async ({ kerf, page }) => {
  const nameField = (number) => kerf.field(`Name of animation ${number}`);
  await kerf.importSheet(heroSheet());
  await kerf.tapEach('Apply', 'Pick');
  const names = ['walk', 'Walk', 'бег', 'a/b', 'idle'];
  for (const [place, name] of names.entries()) {
    await tapAt(kerf, (await fittedCells(kerf, HERO))(place * 4, 1));
    await kerf.tapEach('Row', 'New animation');
    await expect(nameField(place + 1)).toBeFocused();
    await expect(nameField(place + 1)).toBeInViewport();
    await page.keyboard.type(name);
  }
  await kerf.tap('Keep only animated');
  await kerf.sees('832×1344 · 43/273 frames');

  await kerf.reloadInto('hero');
  await kerf.tap('Pick');
  for (const [place, name] of ['walk', 'Walk-2', 'бег', 'a_b'].entries()) {
    await expect(nameField(place + 1)).toHaveValue(name);
  }
  const tile = kerf.button('Pick the frames of walk');
  const looks = new Set();
  await expect
    .poll(async () => looks.add((await tile.screenshot()).toString('hex')).size)
    .toBeGreaterThan(2);
  await kerf.tap(tile);
  await kerf.sees('7 frames picked');

  await kerf.tapEach('None', 'Remove walk');
  await expect(nameField(1)).toHaveValue('Walk-2');
  await kerf.tapEach('One per row', 'Remove Walk-2');
  await expect(nameField(4)).toHaveValue('row01');
  await kerf.tapEach('Undo', 'Undo', 'Undo');
  await expect(nameField(1)).toHaveValue('walk');
});

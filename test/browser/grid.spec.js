import { expect, test } from './support/fixtures.js';
import { YELLOW } from './support/pixels.js';
import { KNIGHT, KNIGHT_GRID, spriteSheet, tileSheet } from './support/sheets.js';
import { drag } from './support/touch.js';

test('the suggestion card gives the right grid in three taps', async ({ kerf }) => {
  await kerf.importSheet(KNIGHT);
  await kerf.sees('Looks like 4 rows × 8 columns of 32×32');
  await kerf.sees('256×128 · 1/1 frame');
  await kerf.tap('Apply');
  await kerf.sees('256×128 · 32/32 frames');
  expect(kerf.taps).toBe(3);
});

test('a suggestion can be adjusted or dismissed, and stays as a chip', async ({ kerf }) => {
  await kerf.importSheet(KNIGHT);
  await kerf.tap('Adjust');
  await kerf.expectFields({ 'Frame width': 32, 'Frame height': 32 });
  await kerf.tapEach('Close', 'Dismiss');
  await expect(kerf.text(/^Looks like/)).toHaveCount(0);
  await kerf.sees('256×128 · 1/1 frame');

  await kerf.tapEach('Grid', kerf.role('checkbox', 'Suggested: 32×32'));
  await kerf.sees('4 rows, 8 columns');
});

test('a single sprite gets no card, and the last grid used is a chip', async ({ kerf, page }) => {
  await kerf.importSheet(KNIGHT);
  await kerf.applyGrid({ 'Frame width': 16, 'Frame height': 8 });
  await kerf.sees('Saved');
  await page.reload();

  await kerf.importSheet(spriteSheet('boss.png', { rows: 1, cols: 1, size: 64 }));
  await kerf.tapEach('Grid', kerf.role('checkbox', 'Last used: 16×8'));
  await kerf.sees('8 rows, 4 columns');
  await kerf.tap('Close');
  await expect(kerf.text(/^Looks like/)).toHaveCount(0);
});

test('the draft is drawn at each keystroke, and dropped with the panel', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.draftGrid({ Rows: 1, Columns: 1 });
  await kerf.sees('256×128 px each');
  const outline = (await kerf.look(YELLOW)).count;

  await kerf.field('Columns').press('End');
  await kerf.field('Columns').press('6');
  await kerf.sees('16×128 px each');
  await kerf.expectOnCanvas(YELLOW).toBeGreaterThan(outline + 15 * 150);

  await kerf.tap('Close');
  await kerf.expectOnCanvas(YELLOW).toBe(0);
  await kerf.tap('Grid');
  await kerf.expectFields(KNIGHT_GRID);
});

test('an invalid grid disables Apply, marks its field and says why', async ({ kerf, page }) => {
  await kerf.startKnight();
  for (const [fields, reason] of [
    [{ Rows: 0 }, 'Rows: enter a whole number, 1 or more.'],
    [{ 'Spacing Y': '1.5' }, 'Spacing Y: enter a whole number, 0 or more.'],
    [{ Columns: 300 }, 'Columns: 300 won’t fit in 256 px.'],
    [{ Columns: 65, Rows: 64 }, '4,160 cells; the limit is 4,096.'],
    [{ 'Spacing X': 40 }, 'With this spacing the frames need 288 px; there is room for 256 px.'],
    [{ 'Margin top': 128 }, 'The margins take 128 px of 128 px, and leave no room for a frame.'],
    [{ 'Frame width': 257 }, 'Frame width is 257 px; there is room for 256 px.'],
  ]) {
    await kerf.draftGrid(fields);
    await kerf.sees(reason);
    await expect(kerf.button('Apply')).toBeDisabled();
    await expect(page.locator('[aria-invalid=true]')).toHaveAccessibleName(Object.keys(fields)[0]);
    await kerf.tap('Close');
  }
});

test('a grid that cuts art off says so, and one tap mends it', async ({ kerf }) => {
  await kerf.importSheet(tileSheet('dungeon.png', 11, 12));
  await kerf.draftGrid({ Rows: 11, Columns: 12 });
  await kerf.sees('Art is cut off: 11 px right, 10 px bottom');
  await kerf.tap('Use spacing 1');
  await kerf.sees('Fits exactly');

  await kerf.tap(kerf.role('radio', 'Size'));
  await kerf.expectFields({ 'Frame width': 16, 'Frame height': 16, 'Spacing Y': 1 });
  await kerf.tap('Increase: Margin right');
  await kerf.sees('Art is cut off: 16 px right. 1 px short of another column');
});

test('fields keep what is typed, and link in pairs once asked', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.draftGrid({ 'Spacing X': '02' });
  await kerf.expectFields({ 'Spacing X': '02', 'Spacing Y': 0 });
  await kerf.tapEach(kerf.role('checkbox', 'Link X and Y spacing'), 'Increase: Spacing Y');
  await kerf.expectFields({ 'Spacing X': 3, 'Spacing Y': 3 });

  await kerf.fill({ Rows: '' });
  await kerf.expectFields({ Rows: '' });
  await kerf.field('Rows').press('Enter');
  await kerf.expectFields({ Rows: 4 });
});

test('two handles drag the origin and the frame size in whole pixels', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.tap('Grid');
  const scale = (await kerf.zoom()) / 100;
  await drag(kerf.role('img', 'Top left handle'), 20 * scale, 10 * scale);
  await kerf.expectFields({ 'Margin left': 20, 'Margin top': 10 });
  await kerf.sees('29×29 px each');
  await drag(kerf.role('img', 'Bottom right handle'), 19 * scale, 11 * scale);
  await kerf.expectFields({ 'Frame width': 48, 'Frame height': 40, 'Margin left': 20 });
});

test('Apply warns of what would be lost, and is one undo step', async ({ kerf, page }) => {
  await kerf.startKnight();
  await kerf.openFrame(0);
  await kerf.tapEach('Increase: Left', 'Only this row', 'Close');
  await kerf.applyGrid({ Rows: 2 });
  await expect(page.getByRole('dialog')).toContainText(
    'The manual edits of 1 frame will be lost. 24 exclusions will be lost.',
  );
  await kerf.tap('Cancel');
  await kerf.sees('256×128 · 8/32 frames');
  await kerf.tapEach('Apply', 'Apply grid');
  await kerf.sees('256×128 · 16/16 frames');
  await kerf.tap('Undo');
  await kerf.sees('256×128 · 8/32 frames');
});

test('empty cells are offered for exclusion, with the colour that counts as empty', async ({
  kerf,
}) => {
  const filled = (row, col) => row < 3 || col < 1;
  await kerf.importSheet(spriteSheet('old.png', { ground: [255, 0, 255, 255], filled }));
  await kerf.applyGrid(KNIGHT_GRID);
  await kerf.sees('They hold only the background, #FF00FF.');
  await kerf.sees('256×128 · 32/32 frames');
  await kerf.tap('Exclude 7 empty frames');
  await kerf.sees('256×128 · 25/32 frames');
});

test('the sample sheet has a margin, spacing and empty cells', async ({ kerf }) => {
  await kerf.tap('Try a sample sheet');
  await kerf.sees('18 frames, margin 2, spacing 2');
  await kerf.tapEach('Apply', 'Exclude 3 empty frames');
  await kerf.sees('206×104 · 15/18 frames');
});

import { expect, test } from './support/fixtures.js';
import { YELLOW } from './support/pixels.js';
import {
  KNIGHT,
  KNIGHT_GRID,
  LOOSE_SPRITES,
  paintSheet,
  spriteSheet,
  tileSheet,
} from './support/sheets.js';
import { drag } from './support/touch.js';
import { atRest } from './support/waits.js';

const CUT_RED = (red, green, blue) => red > 215 && green < 75 && blue < 110;

test('the suggestion card gives the right grid in three taps', async ({ kerf }) => {
  await kerf.importSheet(KNIGHT);
  await kerf.sees('Looks like 4 rows × 8 columns of 32×32');
  await kerf.sees('256×128 · 1/1 frame');
  await kerf.tap('Apply');
  await kerf.sees('256×128 · 32/32 frames');
  expect(kerf.taps).toBe(3);

  await kerf.tap('Undo');
  await kerf.sees('Looks like 4 rows × 8 columns of 32×32');
});

test('a suggestion can be adjusted or dismissed, and stays as a chip @slow', async ({ kerf }) => {
  await kerf.importSheet(KNIGHT);
  await kerf.tap('Adjust');
  await kerf.expectFields({ 'Frame width': 32, 'Frame height': 32 });
  await kerf.tapEach('Close', 'Dismiss');
  await expect(kerf.text(/^Looks like/)).toHaveCount(0);
  await kerf.sees('256×128 · 1/1 frame');

  await kerf.tapEach('Grid', kerf.role('checkbox', 'Suggested: 32×32'));
  await kerf.sees('4 rows, 8 columns');
});

test('with no grid found, the card leads to Grid, where the last grid is a chip if it suits @slow', async ({
  kerf,
}) => {
  await kerf.startKnight();
  await kerf.tap('Back');
  await kerf.importSheet(spriteSheet('boss.png', { rows: 1, cols: 1, size: 64 }));
  await kerf.sees('No grid found');
  expect((await kerf.look(YELLOW, await kerf.button('Export').boundingBox())).count).toBe(0);
  await kerf.tap('Set the grid');
  await kerf.sees('The whole sheet is one frame');
  await expect(kerf.role('checkbox', /^Last used/)).toHaveCount(0);

  await kerf.tapEach('Close', 'Back');
  await kerf.importSheet(paintSheet('sky.png', 96, 64, (x, y) => [x + y, 2 * y, 200, 255]));
  await kerf.tapEach('Set the grid', kerf.role('checkbox', 'Last used: 32×32'));
  await kerf.sees('2 rows, 3 columns');
});

test('sprites on no grid are found, or fitted to typed rows and columns, in one step', async ({
  kerf,
}) => {
  await kerf.importSheet(LOOSE_SPRITES);
  await kerf.sees('Found 8 sprites in 2 rows');
  await kerf.tap('Apply');
  await kerf.sees('300×130 · 8/10 frames');
  await kerf.tap('Grid');
  await kerf.sees('No art is cut');
  await kerf.sees('8 frames');
  await kerf.tapEach('Close', 'Undo');
  await kerf.sees('300×130 · 1/1 frame');

  await kerf.draftGrid({ Rows: 2, Columns: 5 });
  await kerf.sees(/^Cuts through art in \d+ frames$/);
  await kerf.tap(kerf.role('checkbox', 'Fit to art'));
  await kerf.sees('No art is cut');
  await kerf.tap('Apply');
  await kerf.sees('300×130 · 8/10 frames');
});

test('the draft is drawn at each keystroke, and dropped with the panel @slow', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.draftGrid({ Rows: 1, Columns: 1 });
  await kerf.sees('256×128 px each');
  const lineOrCut = (...color) => YELLOW(...color) || CUT_RED(...color);
  await kerf.sees('The whole sheet is one frame');
  await atRest(kerf.page);
  const outline = (await kerf.look(lineOrCut)).count;

  await kerf.field('Columns').press('End');
  await kerf.field('Columns').press('6');
  await kerf.sees('16×128 px each');
  await kerf.expectOnCanvas(lineOrCut).toBeGreaterThan(outline + 15 * 150);

  await kerf.tap('Close');
  await kerf.expectOnCanvas(YELLOW).toBe(0);
  await kerf.tap('Grid');
  await kerf.expectFields(KNIGHT_GRID);
});

test('an invalid grid disables Apply, marks its field and says why @slow', async ({
  kerf,
  page,
}) => {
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

test('a grid that cuts art says so and shows where, and one tap mends it', async ({ kerf }) => {
  await kerf.importSheet(tileSheet('dungeon.png', 11, 12));
  await kerf.draftGrid({ Rows: 11, Columns: 12 });
  await kerf.sees('Cuts through art in 131 frames');
  await kerf.expectOnCanvas(CUT_RED).toBeGreaterThan(1000);
  await kerf.tap('Use spacing 1');
  await kerf.sees('Fits exactly');
  await kerf.expectOnCanvas(CUT_RED).toBe(0);

  await kerf.tap(kerf.role('radio', 'Size'));
  await kerf.expectFields({ 'Frame width': 16, 'Frame height': 16, 'Spacing Y': 1 });
  await kerf.tap('Increase: Margin right');
  await kerf.sees('Art is cut off: 16 px right');
});

test('no message moves a field, with the margins folded or not @slow', async ({ kerf, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await kerf.startKnight();
  await kerf.tap('Grid');
  await expect(kerf.field('Margin left')).toHaveCount(0);
  for (const gaps of [{}, { 'Margin left': 0 }]) {
    await kerf.fill(gaps);
    const places = new Set();
    for (const [Columns, message] of [
      [8, 'Fits exactly'],
      [9, 'Use 8 columns'],
      [300, 'Columns: 300 won’t fit in 256 px.'],
    ]) {
      await kerf.fill({ Columns });
      await kerf.sees(message);
      places.add((await kerf.field('Columns').boundingBox()).y);
    }
    expect(places.size).toBe(1);
  }
});

test('fields keep what is typed, and link in pairs once asked @slow', async ({ kerf }) => {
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

test('two handles drag the origin and the frame size in whole pixels @slow', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.tap('Grid');
  const scale = (await kerf.zoom()) / 100;
  await drag(kerf.role('img', 'Top left handle'), 20 * scale, 10 * scale);
  await kerf.expectFields({ 'Margin left': 20, 'Margin top': 10 });
  await kerf.sees('29×29 px each');
  await drag(kerf.role('img', 'Bottom right handle'), 19 * scale, 11 * scale);
  await kerf.expectFields({ 'Frame width': 48, 'Frame height': 40, 'Margin left': 20 });
});

test('Apply warns of what would be lost, and is one undo step @slow', async ({ kerf, page }) => {
  await kerf.startKnight();
  await kerf.openFrame(0);
  await kerf.tapEach('Increase: Left', kerf.role('switch', 'Include in export'), 'Close');
  await kerf.applyGrid({ Rows: 2 });
  await expect(page.getByRole('dialog')).toContainText(
    'The manual edits of 1 frame will be lost. 1 exclusion will be lost.',
  );
  await kerf.tap('Cancel');
  await kerf.sees('256×128 · 31/32 frames');
  await kerf.tapEach('Apply', 'Apply grid');
  await kerf.sees('256×128 · 16/16 frames');
  await kerf.tap('Undo');
  await kerf.sees('256×128 · 31/32 frames');
});

test('empty cells are offered for exclusion, with the colour that counts as empty @slow', async ({
  kerf,
}) => {
  const filled = (row, col) => row < 3 || col < 1;
  await kerf.importSheet(spriteSheet('old.png', { ground: [255, 0, 255, 255], filled }));
  await kerf.applyGrid(KNIGHT_GRID);
  await kerf.sees('They hold only the background, #FF00FF.');
  await kerf.sees('256×128 · 32/32 frames');
  await kerf.sees('Exclude 7 empty frames');

  await kerf.openFrame(0);
  await kerf.tap('Previous frame');
  await kerf.fill({ Top: 70 });
  await kerf.tapEach('Close', 'Exclude 6 empty frames');
  await kerf.sees('256×128 · 26/32 frames');
});

test('the sample sheet has a margin, spacing and empty cells @slow', async ({ kerf }) => {
  await kerf.tap('Try a sample sheet');
  await kerf.sees('18 frames, margin 2, spacing 2');
  await kerf.tapEach('Apply', 'Exclude 3 empty frames');
  await kerf.sees('206×104 · 15/18 frames');
});

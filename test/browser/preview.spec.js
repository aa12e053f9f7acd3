import { expect, test } from './support/fixtures.js';
import { BLUE, RED } from './support/pixels.js';
import { paintSheet } from './support/sheets.js';

test('no neighbouring cell bleeds into a frame', async ({ kerf }) => {
  const redOverBlue = (_x, y) => (y < 7 ? [255, 0, 0, 255] : [0, 0, 255, 255]);
  await kerf.importSheet(paintSheet('two.png', 7, 14, redOverBlue));
  await kerf.applyGrid({ Rows: 2, Columns: 1 });
  await kerf.tapEach('Preview', kerf.role('radio', 'Black'), 'Show 1 of 2');
  await kerf.expectOnCanvas(RED).toBeGreaterThan(200 * 200);

  await kerf.tap('Next frame');
  await kerf.expectOnCanvas(BLUE).toBeGreaterThan(200 * 200);
  expect((await kerf.look((red, green) => red > green + 8)).count).toBe(0);
});

test('the loop plays the included frames, and keeps its speed and background', async ({
  kerf,
  page,
}) => {
  const counter = page.getByRole('timer');
  await kerf.startKnight();
  await kerf.tapEach('Frame', 'Only this column', 'Close', 'Preview');
  await expect(counter).toHaveText(/[2-4] \/ 4/);

  await kerf.tapEach('Show 1 of 4', 'Previous frame', 'Faster', kerf.role('radio', 'White'));
  await expect(counter).toHaveText('4 / 4');
  await kerf.tap('Play');
  await expect(counter).toHaveText(/[1-3] \/ 4/);

  await kerf.tap('Back');
  await kerf.reloadInto('knight');
  await kerf.tap('Preview');
  await kerf.sees('13 fps');
  await expect(kerf.role('radio', 'White')).toBeChecked();
});

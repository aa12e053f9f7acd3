import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';
import { launchOptions, PHONE } from './support/chromium.js';
import { KerfDriver } from './support/driver.js';
import { holdNotices, holdTimers } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { KNIGHT, KNIGHT_GRID, paintSheet, spriteSheet } from './support/sheets.js';
import { drag } from './support/touch.js';

test('acceptance 1: a fresh install shows the empty list', async ({ kerf }) => {
  await kerf.sees('No projects yet');
  await expect(kerf.button('Import sheet')).toBeVisible();
});

test('acceptance 2: an import opens the Editor and joins the list', async ({ kerf, page }) => {
  await kerf.importSheet(KNIGHT);
  await expect(kerf.canvas()).toBeVisible();
  await kerf.tap('Back');
  await expect(page.getByRole('group')).toHaveCount(1);
  await expect(kerf.card('knight')).toContainText('256×128 · 1/1 frame');
});

test('acceptance 3: 4 rows × 8 columns give 32 frames of 32×32', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.sees('256×128 · 32/32 frames');
  await kerf.openFrame(9);
  await kerf.sees('Width 32 · Height 32');
  await kerf.expectFields({ Left: 32, Top: 32 });
  await kerf.tap('Next frame');
  await kerf.expectFields({ Left: 64, Top: 32 });
});

test('acceptance 4: size 30, margins 1 and spacing 2 give 8 columns × 4 rows', async ({ kerf }) => {
  await kerf.importSheet(KNIGHT);
  await kerf.draftGrid({ 'Frame width': 30, 'Frame height': 30, 'Spacing X': 2, 'Spacing Y': 2 });
  await kerf.fill({ 'Margin left': 1, 'Margin top': 1, 'Margin right': 1, 'Margin bottom': 1 });
  await kerf.sees('4 rows, 8 columns');
  await kerf.tap('Apply');
  await kerf.openFrame(0);
  await kerf.tap('Previous frame');
  await kerf.sees('Frame 31');
  await kerf.expectFields({ Left: 225, Top: 97, Right: 255, Bottom: 127 });
});

test('acceptance 5: a right bound of 999 is saved as 256', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.openFrame(0);
  await kerf.fill({ Right: 999 });
  await kerf.field('Right').press('Enter');
  await kerf.expectFields({ Right: 256 });

  await kerf.reloadInto('knight');
  await kerf.openFrame(0);
  await kerf.expectFields({ Left: 0, Right: 256 });
});

test('acceptance 6: an exclusion is undone and redone', async ({ kerf }) => {
  const included = kerf.role('switch', 'Include in export');
  await kerf.startKnight();
  await kerf.openFrame(3);
  await kerf.tap(included);
  await expect(included).not.toBeChecked();
  await kerf.tap('Undo');
  await expect(included).toBeChecked();
  await kerf.tap('Redo');
  await expect(included).not.toBeChecked();
});

test('acceptance 7: an edit survives a killed browser', async ({ appUrl }, testInfo) => {
  async function launch() {
    const profile = testInfo.outputPath('profile');
    const context = await chromium.launchPersistentContext(profile, {
      ...PHONE,
      ...launchOptions(),
    });
    return { context, kerf: await new KerfDriver(context.pages()[0], appUrl).start() };
  }

  const first = await launch();
  const session = await first.context.browser().newBrowserCDPSession();
  await first.kerf.startKnight();
  await first.kerf.openFrame(0);
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  await first.kerf.sees('Saved');
  // An edit has two seconds to be safe, and the save may wait for less than one of them.
  await holdTimers(first.kerf.page, 1000);
  await first.kerf.fill({ Right: 21 });
  await first.kerf.sees('Width 21 · Height 32');
  await first.kerf.sees('Saved');
  const gone = first.context.waitForEvent('close');
  process.kill(processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await gone;

  const { context, kerf } = await launch();
  await kerf.openProject('knight');
  await kerf.openFrame(0);
  await kerf.expectFields({ Right: 21 });
  await kerf.tap('Undo');
  await kerf.expectFields({ Right: 32 });
  await context.close();
});

test('acceptance 8: speed stops at 60 and 1 fps, and an empty preview says so', async ({
  kerf,
}) => {
  await kerf.startKnight();
  await kerf.tap('Preview');
  await kerf.tap('Pause');
  await drag(kerf.role('slider', 'Speed'), 190, 0);
  await kerf.sees('60 fps');
  await drag(kerf.role('slider', 'Speed'), -190, 0);
  await kerf.sees('1 fps');
  await expect(kerf.button('Slower')).toBeDisabled();

  await kerf.tapEach('Back', 'Pick', 'All', 'Exclude', 'Close', 'Preview');
  await kerf.sees('No frames included.');
});

test('acceptance 9: 30 of 32 frames are exported, with every pixel equal', async ({ kerf }) => {
  // Every alpha occurs, with colour under it even where it is 0.
  const colorAt = (x, y) => [x, y * 2, (x * 7 + y * 13) % 256, (x + y * 3) % 256];
  await kerf.importSheet(paintSheet('knight.png', 256, 128, colorAt));
  await kerf.applyGrid(KNIGHT_GRID);
  await kerf.openFrame(1);
  const included = kerf.role('switch', 'Include in export');
  await kerf.tapEach(included, 'Next frame', 'Next frame', included, 'Close');
  const files = await kerf.exportFrames();
  await kerf.sees('Exported 30 frames');

  const frames = [...Array(32).keys()]
    .filter((cell) => cell !== 1 && cell !== 3)
    .map((cell, index) => {
      const file = `knight_${String(index).padStart(3, '0')}.png`;
      return { file, index, x: (cell % 8) * 32, y: Math.floor(cell / 8) * 32, w: 32, h: 32 };
    });
  const image = { name: 'knight.png', width: 256, height: 128 };
  expect([...files.keys()]).toEqual([...frames.map(({ file }) => file), 'sprites.json']);
  expect(JSON.stringify(JSON.parse(files.get('sprites.json')))).toBe(
    JSON.stringify({ version: 1, image, fps: 12, frames }),
  );

  for (const { file, x, y } of frames) {
    const wanted = paintSheet(file, 32, 32, (dx, dy) => colorAt(x + dx, y + dy));
    const { width, height, data } = PNG.sync.read(files.get(file));
    expect([width, height, data.equals(PNG.sync.read(wanted.buffer).data)]).toEqual([32, 32, true]);
  }
});

test('acceptance 10: the favorites filter and search narrow the list', async ({ kerf, page }) => {
  await kerf.addProjects(...['knight', 'slime', 'bat'].map((name) => spriteSheet(`${name}.png`)));
  await kerf.tap(kerf.card('slime').getByRole('checkbox', { name: 'Favorite' }));
  await kerf.tap(kerf.role('checkbox', 'Favorites'));
  await expect(page.getByRole('group')).toHaveText([/slime/]);

  await kerf.fill({ 'Search projects': 'zz' });
  await kerf.sees('Nothing matches');
  await kerf.tap('Clear filters');
  await expect(page.getByRole('group')).toHaveCount(3);
});

test('acceptance 11: deleted projects return from a backup', async ({ kerf }) => {
  await holdNotices(kerf.page);
  await kerf.addProjects(spriteSheet('slime.png', { rows: 2 }));
  await kerf.startKnight();
  await kerf.tap('Back');
  const backup = await kerf.backUp();
  await kerf.deleteProjects('knight', 'slime');
  await kerf.sees('No projects yet');

  await kerf.offerBackup(backup);
  await kerf.tapEach(kerf.role('radio', 'Replace'), 'Replace all');
  await expect(kerf.card('knight')).toContainText(/32\/32 frames.*Image missing.*knight\.png/);
  await expect(kerf.card('slime')).toContainText('Image missing');
});

test('acceptance 12: Russian and dark apply everywhere, and persist', async ({ kerf, page }) => {
  const darkGround = (red, green, blue) => red === 0x0c && green === 0x0c && blue === 0x0e;
  async function expectRussianAndDark(text) {
    await kerf.sees(text);
    const shown = await page.getByRole('main').innerText();
    const names = /\{.*\}|knight\S*|sprites\.json|English|Kerf|PNG|Android|Download|px/gs;
    expect(shown.replace(names, '')).not.toMatch(/[a-z]{2}/i);
    expect((await kerf.look(darkGround, { x: 0, y: 0, width: 4, height: 4 })).count).toBe(16);
  }

  await kerf.startKnight();
  await kerf.tapEach('Back', 'Settings', kerf.role('radio', 'Dark'), kerf.role('radio', 'Русский'));
  await expectRussianAndDark('Настройки');

  for (const [text, ...taps] of [
    ['Проекты', 'Назад'],
    ['256×128 · 32 из 32 кадров', /^knight/],
    ['Отступы и зазоры', 'Сетка'],
    ['Включить в экспорт', 'Закрыть', 'Кадр'],
    ['Скорость', 'Закрыть', 'Превью'],
    ['Экспортировать в папку', 'Назад', 'Экспорт'],
  ]) {
    await kerf.tapEach(...taps);
    await expectRussianAndDark(text);
  }
  await kerf.restart();
  await expectRussianAndDark('Проекты');
});

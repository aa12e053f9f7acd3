import { breakDatabase } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { listPrivateFiles } from './support/folder.js';
import { KNIGHT, spriteSheet } from './support/sheets.js';

const KEEP_FIRST_ROW = ['Pick', 'Pick by number', 'Row', 'Keep only these', 'Close'];

const named = (...names) => names.map((name) => ({ ...KNIGHT, name }));

const expectOrder = (page, names) =>
  expect
    .poll(() => page.getByRole('group').evaluateAll((cards) => cards.map((card) => card.ariaLabel)))
    .toEqual(names);

test('search takes text as it is, and sort and filters persist @slow', async ({ kerf, page }) => {
  await kerf.addProjects(...named('walk10.png', 'Рыцарь (1).png', 'walk2.v2.PNG', '50%_off'));
  for (const [search, found] of [
    ['рыц', 'Рыцарь (1)'],
    ['%', '50%_off'],
    ['_', '50%_off'],
  ]) {
    await kerf.fill({ 'Search projects': search });
    await expectOrder(page, [found]);
  }

  await kerf.tapEach('Clear search', 'Sort', kerf.role('radio', 'Name, A to Z'));
  await expectOrder(page, ['50%_off', 'walk2.v2', 'walk10', 'Рыцарь (1)']);
  await kerf.useMenu('walk10', 'Add to favorites');
  await kerf.useMenu('50%_off', 'Add to favorites');
  await kerf.tap(kerf.role('checkbox', 'Favorites'));
  await kerf.openProject('walk10');
  await kerf.tapEach('Pick', 'All', 'Exclude', 'Close');
  await kerf.sees('Saved');

  await kerf.restart();
  await expectOrder(page, ['50%_off', 'walk10']);
  await kerf.tap(kerf.role('checkbox', 'Has exclusions'));
  await expectOrder(page, ['walk10']);
});

test('a name has 1 to 80 characters @slow', async ({ kerf, page }) => {
  await kerf.addProjects(KNIGHT);
  await kerf.useMenu('knight', 'Rename');
  for (const [name, reason] of [
    ['  ', 'Enter a name.'],
    ['я'.repeat(81), 'Shorten the name to 80 characters.'],
  ]) {
    await kerf.fill({ 'Project name': name });
    await kerf.sees(reason);
    await expect(kerf.button('Save')).toBeDisabled();
  }
  await kerf.fill({ 'Project name': `Sir "O'Neil"; 🐉` });
  await kerf.tap('Save');
  await expectOrder(page, [`Sir "O'Neil"; 🐉`]);
});

test('a duplicate shares the image, which goes with its last project @slow', async ({
  kerf,
  page,
}) => {
  await kerf.startKnight();
  await kerf.tapEach(...KEEP_FIRST_ROW, 'Back');
  await kerf.useMenu('knight', 'Duplicate');
  await expect(kerf.card('knight (copy)')).toBeVisible();
  await kerf.deleteProjects('knight');

  await kerf.openProject('knight (copy)');
  await kerf.sees('256×128 · 8/32 frames');
  await kerf.tap('Back');
  await kerf.deleteProjects('knight (copy)');
  await expect.poll(() => listPrivateFiles(page)).toEqual([]);
});

test('a star and a delete go through during a slow duplicate @slow', async ({ kerf, page }) => {
  await kerf.addProjects(...named('a', 'b', 'c'));
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const released = new Promise((resolve) => (window.releaseDatabase = resolve));
    Worker.prototype.postMessage = function held(...message) {
      released.then(() => postMessage.apply(this, message));
    };
  });
  await kerf.useMenu('a', 'Duplicate');
  await kerf.tap(kerf.card('b').getByRole('checkbox'));
  await kerf.useMenu('c', 'Delete');
  await kerf.tap('Delete');
  await page.evaluate(() => window.releaseDatabase());

  await expectOrder(page, ['a (copy)', 'b', 'a']);
  await expect(kerf.card('b').getByRole('checkbox')).toBeChecked();
});

test('the list outlasts a failing database, and catches up once it recovers @slow', async ({
  kerf,
  page,
}) => {
  await kerf.importSheet(KNIGHT);
  await kerf.button('Apply').waitFor();
  await breakDatabase(page, true);
  await kerf.tapEach('Apply', 'Back');
  await kerf.sees('This list may be out of date.');
  await kerf.tap('Settings');
  await kerf.sees('Error log');

  await breakDatabase(page, false);
  await kerf.tap('Back');
  await expect(kerf.card('knight')).toContainText('32/32 frames');
  await expect(kerf.text('This list may be out of date.')).toHaveCount(0);
});

test('Replace image keeps the choices on a taller sheet, and heals a damaged one @slow', async ({
  kerf,
  page,
}) => {
  const taller = spriteSheet('taller.png', { rows: 6 });
  await kerf.startKnight();
  await kerf.tapEach(...KEEP_FIRST_ROW, 'Back', 'More actions');
  await kerf.pickFiles('Replace image', taller);
  await expect(page.getByRole('dialog')).toContainText(
    /6 rows and 8 columns of 32×32.*undo history/s,
  );
  await kerf.tap('Replace');
  await kerf.canvas().waitFor();
  await kerf.sees('256×192 · 24/48 frames');

  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('sheets');
    for await (const file of folder.values()) {
      if (/^\w{64}\.png$/.test(file.name)) await (await file.createWritable()).close();
    }
  });
  await kerf.restart();
  await kerf.tap(/^knight/);
  await kerf.sees('The project didn’t open');
  await kerf.pickFiles('Replace image', taller);
  await kerf.canvas().waitFor();
  await kerf.sees('256×192 · 24/48 frames');
});

test('a cancelled picker creates nothing, and a double tap one project @slow', async ({
  kerf,
  page,
}) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), kerf.tap('Import sheet')]);
  await chooser.element().dispatchEvent('cancel');
  await kerf.sees('No projects yet');

  await kerf.button('Try a sample sheet').dblclick();
  await kerf.canvas().waitFor();
  await kerf.button('Back').dblclick();
  await expectOrder(page, ['fox']);
});

test('theme and language follow the system as it changes @slow', async ({ kerf, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(kerf.text('Projects')).toHaveCSS('color', 'rgb(250, 250, 251)');
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['ru-RU'] });
    window.dispatchEvent(new Event('languagechange'));
  });
  await kerf.sees('Проектов пока нет');
});

test('a database that cannot open shows Retry, which works once it can @slow', async ({
  kerf,
  context,
}) => {
  await kerf.addProjects(KNIGHT);
  const second = await context.newPage();
  await second.goto(kerf.url);
  await expect(second.getByText('Kerf can’t open your projects')).toBeVisible();

  // The browser frees a closed tab's database in its own time, and no event tells when.
  await kerf.page.close();
  const retry = second.getByRole('button', { name: 'Retry' });
  const card = second.getByRole('group', { name: 'knight' });
  while (!(await card.isVisible())) {
    await Promise.all([second.waitForEvent('load'), retry.tap()]);
    await expect(card.or(retry)).toBeVisible();
  }
});

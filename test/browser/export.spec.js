import { hamperWrites } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { readFolder, writeToFolder } from './support/folder.js';
import { KNIGHT } from './support/sheets.js';

const START = 'Choose folder and export';

const namesIn = async (page) => [...(await readFolder(page)).keys()];

test('exporting fewer frames over an earlier export asks once', async ({ kerf, page }) => {
  await kerf.startKnight();
  await kerf.exportFrames();
  await writeToFolder(page, 'knight_099.png', 'not ours');
  await kerf.tapEach('Back to the editor', 'Frame', 'Range…');
  await kerf.fill({ 'To frame': 1 });
  await kerf.tapEach('Exclude', 'Close', 'Export', START);
  await expect(page.getByRole('dialog')).toContainText(
    'Overwriting replaces 31 files. It also removes 2 frames left from the earlier export.',
  );

  await kerf.tap('Cancel');
  expect(await namesIn(page)).toHaveLength(34);
  await kerf.tapEach(START, 'Overwrite');
  await kerf.sees('Exported 30 frames');
  expect((await namesIn(page)).slice(29)).toEqual([
    'knight_029.png',
    'knight_099.png',
    'sprites.json',
  ]);
});

test('a subfolder spares another export, and a name never leaves it', async ({ kerf, page }) => {
  await kerf.importSheet(KNIGHT);
  await writeToFolder(page, 'sprites.json', '{"frames":[{"file":"slime_000.png"}]}');
  await kerf.tap('Export');
  await kerf.fill({ 'Start of the file names': '../Рыцарь/b:c' });
  await kerf.sees('Рыцарь_b_c_000.png');
  await kerf.tap(START);
  await expect(page.getByRole('dialog')).toContainText('describes another export');

  await kerf.tap('Use a new subfolder');
  await kerf.sees('Exported 1 frame');
  expect(await namesIn(page)).toEqual([
    'sprites.json',
    'Рыцарь_b_c/sprites.json',
    'Рыцарь_b_c/Рыцарь_b_c_000.png',
  ]);
});

test('with nothing included, Export is disabled and says why', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.tapEach('Frame', 'None', 'Close', 'Export');
  await kerf.sees('No frames included.');
  await expect(kerf.button(START)).toBeDisabled();
});

test('a full disk stops the export, and leaves whole frames only', async ({ kerf, page }) => {
  await kerf.startKnight();
  await hamperWrites(page, { allowed: 5 });
  await kerf.tapEach('Export', START);
  await kerf.sees('Export stopped');
  await kerf.sees(/5 of 32 files written/);

  const files = [...(await readFolder(page))];
  expect(files.map(([name, bytes]) => name.endsWith('.png') && bytes.length > 0)).toEqual(
    Array(5).fill(true),
  );
});

test('leaving asks first, and Cancel leaves no descriptor', async ({ kerf, page }) => {
  await kerf.importSheet(KNIGHT);
  await kerf.applyGrid({ Rows: 64, Columns: 64 });
  await hamperWrites(page, { allowed: 0, delayMs: 500 });
  await kerf.tapEach('Export', START);
  await kerf.sees(/^Exporting \d+ of 4,096$/);
  await expect(page.getByRole('progressbar')).toBeVisible();

  await kerf.tap('Back');
  await kerf.sees('Stop the export?');
  await kerf.tapEach('Keep exporting', 'Cancel');
  await kerf.sees('Export cancelled');
  const names = await namesIn(page);
  await kerf.sees(new RegExp(`^${names.length} of 4,096 files written`));
  expect(names).not.toContain('sprites.json');

  await kerf.tapEach('Export again', START, 'Overwrite');
  await kerf.sees(/^Exporting /);
  await kerf.tapEach('Back', 'Stop and leave');
  await expect(kerf.canvas()).toBeVisible();
});

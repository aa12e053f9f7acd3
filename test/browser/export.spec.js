import { endFolderAccess, hamperWrites, writesUsedUp } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseFolder,
  listPrivateFiles,
  pickerStarts,
  readFolder,
  writeToFolder,
} from './support/folder.js';
import { spriteSheet } from './support/sheets.js';

const START = 'Choose folder and export';
const AGAIN = 'Export to Sprites';
const STEM = 'Start of the file names';

const namesIn = async (page) => [...(await readFolder(page)).keys()];

test('overwriting asks once, and costs nothing while writes fail', async ({ kerf, page }) => {
  await kerf.startKnight();
  await writeToFolder(page, 'knight_099.png', 'not ours');
  const before = await kerf.exportFrames();
  await kerf.tapEach('Back to the editor', 'Pick', 'Pick by number', 'Row', 'Keep only these');
  await kerf.tapEach('Close', 'Export', AGAIN);
  await expect(page.getByRole('dialog')).toContainText(
    'Overwriting replaces 9 files: knight_000.png … knight_007.png sprites.json ' +
      'Overwriting removes 24 old frames: knight_008.png … knight_031.png',
    { useInnerText: true },
  );

  await hamperWrites(page, { allowed: 0 });
  await kerf.tapEach('Cancel', AGAIN, 'Overwrite');
  await kerf.sees(/nothing was replaced or removed\.$/);
  await kerf.tap('Details');
  await kerf.sees(/QuotaExceededError/);
  expect(await readFolder(page)).toEqual(before);

  await hamperWrites(page, { allowed: Infinity });
  await kerf.tapEach('Export again', AGAIN, 'Overwrite');
  await kerf.sees('Exported 8 frames');
  expect((await namesIn(page)).slice(7)).toEqual([
    'knight_007.png',
    'knight_099.png',
    'sprites.json',
  ]);
  expect(await pickerStarts(page)).toEqual([null]);
});

test('a project remembers its stem and its subfolder, and can change folders @slow', async ({
  kerf,
  page,
}) => {
  const aside = 'Export to Sprites/Рыцарь_b_c';
  await kerf.startKnight();
  await writeToFolder(page, 'sprites.json', '{"frames":[{"file":"slime_000.png"}]}');
  await kerf.tap('Export');
  await kerf.sees(/^\+\d+$/);
  await kerf.sees(/Android doesn’t allow/);
  await expect(kerf.text(/"version"/)).toHaveCount(0);
  await kerf.fill({ [STEM]: '../Рыцарь/b:c' });
  await kerf.tap(START);
  const answers = page.getByRole('dialog').getByRole('button');
  await expect(answers).toHaveText(['Use a new subfolder', 'Overwrite', 'Cancel']);
  await kerf.tapEach('Use a new subfolder', 'Back to the editor');

  await kerf.reloadInto('knight');
  await kerf.tap('Export');
  await kerf.expectFields({ [STEM]: 'Рыцарь_b_c' });
  await expect(kerf.text(/Android doesn’t allow/)).toHaveCount(0);
  await kerf.tapEach(aside, 'Overwrite', 'Export again');
  expect(await pickerStarts(page)).toEqual([]);
  await endFolderAccess(page);
  await kerf.tapEach(aside, 'Overwrite', 'Export again');
  expect(await pickerStarts(page)).toEqual(['Sprites']);
  const outside = (await namesIn(page)).filter((name) => !name.startsWith('Рыцарь_b_c/'));
  expect(outside).toEqual(['sprites.json']);

  await chooseFolder(page, 'Art');
  await kerf.tapEach('Change', kerf.role('switch', 'In its own subfolder'), 'Export to Art');
  await kerf.sees('The PNG files and sprites.json are in “Art”.');
  expect(await namesIn(page)).toHaveLength(33);
});

test('"Stop the export?" ends in a count, or goes when the export does @slow', async ({
  kerf,
  page,
}) => {
  await kerf.startKnight();
  await kerf.applyGrid({ Rows: 8, Columns: 16 });
  await hamperWrites(page, { allowed: 5, delayMs: Infinity });
  await kerf.tapEach('Export', START);
  await kerf.sees(/^Exporting \d+ of 128$/);
  await writesUsedUp(page);
  await kerf.tapEach('Back', 'Keep exporting', 'Back', 'Stop');
  await hamperWrites(page, { allowed: Infinity });
  await kerf.sees('Export cancelled');
  const names = await namesIn(page);
  await kerf.sees(`${names.length} of 128 files written. sprites.json was not written.`);

  await hamperWrites(page, { allowed: 5, delayMs: Infinity });
  await kerf.tapEach('Export again', AGAIN, 'Overwrite', 'Back');
  await kerf.sees('Stop the export?');
  await hamperWrites(page, { allowed: Infinity });
  await kerf.sees('Exported 128 frames');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a full disk or a killed app leaves what the next export mends @slow', async ({
  kerf,
  page,
}) => {
  await kerf.startKnight();
  await hamperWrites(page, { allowed: 5 });
  await kerf.tapEach('Export', START);
  await kerf.sees(/5 of 32 files written/);
  const files = [...(await readFolder(page))];
  expect(files.map(([name, bytes]) => name.endsWith('.png') && bytes.length > 0)).toEqual(
    Array(5).fill(true),
  );
  await kerf.tapEach('Export again', AGAIN, 'Overwrite');
  await kerf.sees(/An earlier export is incomplete: 5 of its frames are still there/);

  await kerf.tap('Back to the editor');
  await kerf.applyGrid({ Rows: 8, Columns: 16 });
  await kerf.sees('Saved');
  await hamperWrites(page, { allowed: 9, delayMs: Infinity });
  await kerf.tapEach('Export', AGAIN, 'Overwrite');
  await kerf.sees(/^Exporting \d+ of 128$/);
  await writesUsedUp(page);
  expect(await listPrivateFiles(page, 'staging')).toHaveLength(1);

  await kerf.restart();
  await kerf.openProject('knight');
  await expect.poll(() => listPrivateFiles(page, 'staging')).toEqual([]);
  await kerf.tapEach('Undo', 'Export', AGAIN, 'Overwrite');
  await kerf.sees('Exported 32 frames');
  expect(await namesIn(page)).toHaveLength(33);

  await kerf.tapEach('Back to the editor', 'Pick', 'All', 'Exclude', 'Close', 'Export');
  await kerf.sees('No frames included.');
  await expect(kerf.button(AGAIN)).toBeDisabled();
});

test('twelve strips cost one folder pick and one warning @slow', async ({ kerf, page }) => {
  test.slow();
  const strips = Array.from({ length: 12 }, (_, number) => `strip${number + 10}`);
  for (const [number, name] of strips.entries()) {
    await kerf.importSheet(spriteSheet(`${name}.png`, { rows: 1, cols: 4 }));
    await kerf.tapEach('Apply', 'Export', [START, AGAIN][number] ?? `${AGAIN}/${name}`);
    if (number === 1) await kerf.tap('Use a new subfolder');
    await kerf.tapEach('Back to the editor', 'Back');
  }
  const descriptors = (await namesIn(page)).filter((name) => name.endsWith('.json'));
  expect(descriptors).toEqual([
    'sprites.json',
    ...strips.slice(1).map((name) => `${name}/sprites.json`),
  ]);
  expect(await pickerStarts(page)).toHaveLength(1);
});

import { multiplied } from '../backup/backupJson.js';
import { holdNotices } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { KNIGHT, spriteSheet } from './support/sheets.js';

const SLIME = spriteSheet('slime.png', { rows: 2 });

async function restoreWithoutImages(kerf, files, ...names) {
  const backup = await kerf.backUp();
  await kerf.deleteProjects(...names);
  await kerf.offerBackup(backup);
  await expect(kerf.page.getByRole('dialog')).toContainText(`Images to relink${files}`);
  await kerf.tapEach('Merge backup', 'Hide message');
}

test.beforeEach(({ kerf }) => holdNotices(kerf.page));

test('Relink all counts projects, names the files it rejects, and stays till the last @slow', async ({
  kerf,
}) => {
  await kerf.addProjects(KNIGHT, SLIME, { ...KNIGHT, name: 'twin.png' });
  await restoreWithoutImages(kerf, 2, 'knight', 'slime', 'twin');
  await kerf.pickFiles('Relink all', spriteSheet('bat.png', { rows: 1 }), KNIGHT);
  await kerf.sees('Relinked 2 projects');
  await kerf.sees(/^1 file matches no project: bat\.png/);
  await kerf.tap('Close');

  await kerf.sees('1 project needs its image.');
  await kerf.pickFiles('Relink all', { ...SLIME, name: 'renamed.png' });
  await kerf.sees('Relinked 1 project');
  await expect(kerf.text(/Image missing|Relink all/)).toHaveCount(0);
});

test('what was restored, imported, copied or sorted is in view @slow', async ({ kerf, page }) => {
  const favorites = kerf.role('checkbox', 'Favorites');
  await kerf.addProjects(KNIGHT);
  await kerf.tapEach('Sort', kerf.role('radio', 'Name, A to Z'), favorites);
  await kerf.offerBackup(multiplied(await kerf.backUp(), 60));
  await kerf.tapEach(kerf.role('radio', 'Replace'), 'Replace all', 'Hide message');
  await expect(kerf.card('walk 0.')).toBeInViewport();

  await kerf.tap(favorites);
  await kerf.addProjects({ ...SLIME, name: 'zombie.png' });
  await expect(kerf.card('zombie')).toBeInViewport({ ratio: 1 });
  await kerf.tapEach('Sort', kerf.role('radio', 'Created, oldest first'));
  await expect(kerf.card('walk 0.')).toBeInViewport();
  await kerf.useMenu('walk 1.', 'Duplicate');
  await expect(kerf.card('walk 1. (copy)')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 820, height: 1180 });
  const topOf = async (name) => (await kerf.card(name).boundingBox())?.y;
  await expect(async () => expect(await topOf('walk 1.')).toBe(await topOf('walk 0.'))).toPass();
});

test('Relink takes only the same size, and asks if the content differs @slow', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.tapEach('Pick', 'All', 'Exclude', 'Close', 'Back');
  await restoreWithoutImages(kerf, 1, 'knight');

  await kerf.tap(/^knight/);
  await kerf.sees(/Choose “knight\.png”, or another image of 256×128/);
  await kerf.pickFiles('Relink', SLIME);
  await kerf.sees('This image is 256×64. The project needs 256×128.');

  await kerf.pickFiles('Relink', spriteSheet('redrawn.png', { filled: (row) => row > 0 }));
  await kerf.tap('Use this image');
  await expect(kerf.canvas()).toBeVisible();
  await kerf.sees('256×128 · 0/32 frames');
});

test('merge keeps both versions, and replace says what it removes @slow', async ({
  kerf,
  page,
}) => {
  await kerf.addProjects(KNIGHT, SLIME);
  const backup = await kerf.backUp();
  await kerf.openProject('knight');
  await kerf.tapEach('Apply', 'Back');

  const indented = JSON.stringify(JSON.parse(backup.buffer), null, '\t');
  const resaved = {
    name: 'backup.txt',
    buffer: Buffer.from(`\ufeff${indented.replace(/\n/g, '\r\n')}`),
  };
  await kerf.offerBackup(resaved);
  await expect(page.getByRole('dialog')).toContainText(
    'New0Identical to yours1Different from yours1',
  );
  await kerf.tap('Merge backup');
  await kerf.sees('Restored 1 project');
  await kerf.sees(/^knight \(backup of \w+ \d+, \d{4}\)$/);
  await kerf.tap('Hide message');
  await expect(page.getByRole('group')).toHaveCount(3);

  await kerf.offerBackup(backup);
  await kerf.tap(kerf.role('radio', 'Replace'));
  await kerf.sees(/^Removes your 3 projects/);
  await kerf.tap('Replace all');
  await expect(page.getByRole('group')).toHaveCount(2);
  await expect(kerf.text('Image missing')).toHaveCount(0);
});

test('a file that is no backup is refused with its cause @slow', async ({ kerf }) => {
  await kerf.addProjects(KNIGHT);
  const { name, buffer } = await kerf.backUp();
  await kerf.offerBackup({ name, buffer: buffer.subarray(0, 100) });
  await kerf.sees('Not a valid backup: the file is damaged or incomplete.');
  await kerf.tap('Hide message');
  await kerf.pickFiles(/^Restore/, KNIGHT);
  await kerf.sees(/^Not a valid backup: this is another kind of file/);
  await kerf.tapEach('Hide message', 'Back');
  await expect(kerf.card('knight')).toBeVisible();
});

import { expect, test } from './support/fixtures.js';
import { KNIGHT, spriteSheet } from './support/sheets.js';

const SLIME = spriteSheet('slime.png', { rows: 2 });

async function restoreWithoutImages(kerf, ...names) {
  const backup = await kerf.backUp();
  await kerf.deleteProjects(...names);
  await kerf.offerBackup(backup);
  await expect(kerf.page.getByRole('dialog')).toContainText(`Images to relink${names.length}`);
  await kerf.tapEach('Merge backup', 'Hide message');
}

test('one trip to the picker relinks every project whose image matches', async ({ kerf }) => {
  await kerf.addProjects(KNIGHT, SLIME, { ...KNIGHT, name: 'twin.png' });
  await restoreWithoutImages(kerf, 'knight', 'slime', 'twin');
  await kerf.pickFiles('Relink all', { ...SLIME, name: 'renamed.png' }, KNIGHT);
  await kerf.sees('Relinked 3 projects');
  await expect(kerf.text('Image missing')).toHaveCount(0);
});

test('Relink takes only the same size, and asks if the content differs', async ({ kerf }) => {
  await kerf.startKnight();
  await kerf.tapEach('Frame', 'Only this row', 'Back');
  await restoreWithoutImages(kerf, 'knight');

  await kerf.tap(/^knight/);
  await kerf.sees(/Choose “knight\.png”, or another image of 256×128/);
  await kerf.pickFiles('Relink', SLIME);
  await kerf.sees('This image is 256×64. The project needs 256×128.');

  await kerf.pickFiles('Relink', spriteSheet('redrawn.png', { filled: (row) => row > 0 }));
  await kerf.tap('Use this image');
  await expect(kerf.canvas()).toBeVisible();
  await kerf.sees('256×128 · 8/32 frames');
});

test('merge keeps both versions, and replace says what it removes', async ({ kerf, page }) => {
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
  await kerf.tap('Merge backup');
  await kerf.sees('Restored 1 project');
  await expect(page.getByRole('group')).toHaveCount(3);

  await kerf.offerBackup(backup);
  await kerf.tap(kerf.role('radio', 'Replace'));
  await kerf.sees(/^Removes your 3 projects/);
  await kerf.tap('Replace all');
  await expect(page.getByRole('group')).toHaveCount(2);
  await expect(kerf.text('Image missing')).toHaveCount(0);
});

test('a file that is no backup is refused with its cause', async ({ kerf }) => {
  await kerf.addProjects(KNIGHT);
  const { name, buffer } = await kerf.backUp();
  await kerf.offerBackup({ name, buffer: buffer.subarray(0, 100) });
  await kerf.sees('Not a valid backup: the file isn’t JSON, or is cut short.');
  await kerf.tap('Back');
  await expect(kerf.card('knight')).toBeVisible();
});

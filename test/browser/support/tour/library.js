import { hamperWrites } from '../faults.js';
import { readFolder } from '../folder.js';
import { spriteSheet, tileSheet } from '../sheets.js';

const LONG_NAME = 'Рыцарь with a very long name, walking left and right (final).png';

export async function tourProjects({ kerf, say, tap, stop }) {
  const offer = (file) => kerf.pickFiles(say('projects.new'), file);
  await hamperWrites(kerf.page, { allowed: 0, delayMs: Infinity });
  await offer(tileSheet('dungeon.png', 11, 12));
  await stop('import-progress', 'import.progress');
  await hamperWrites(kerf.page, { allowed: Infinity });
  await tap('grid.apply', 'common.back');
  await offer(spriteSheet(LONG_NAME));
  await tap('grid.apply', 'common.back');
  await kerf.tap(kerf.card('fox').getByRole('checkbox'));
  await stop('list', 'filters.all');
  await offer({ name: 'notes.png', buffer: Buffer.from('no image') });
  await stop('import-refused', 'refusals.imageUnreadable');
  await tap('common.hideNotice', 'sort.title');
  await stop('list-sort', 'sort.name.asc');
  await tap('common.close', 'projects.more');
  await stop('list-menu', 'projects.duplicate');
  await tap('projects.rename');
  await stop('list-rename', 'rename.title');
  await tap('common.cancel', 'projects.more');
  await kerf.pickFiles(say('projects.replace'), spriteSheet('small.png', { rows: 3, cols: 4 }));
  await stop('list-replace', 'replace.title');
  await tap('common.cancel');
  await kerf.field(say('projects.search')).fill('zz');
  await stop('list-no-match', 'projects.noMatch');
  await tap('filters.clear');
}

export async function tourBackup({ kerf, say, tap, stop }) {
  await tap('settings.title');
  await stop('settings', 'settings.about');
  await tap('backup.action');
  await stop('backup-saved', 'backup.saved');
  await tap('common.hideNotice', 'common.back', 'projects.more', 'projects.delete');
  await stop('list-delete', 'projects.deleteMessage');
  await tap('projects.delete');
  await kerf.card('fox').waitFor({ state: 'detached' });
  await tap('projects.more', 'projects.delete', 'projects.delete', 'settings.title');

  const [name, buffer] = [...(await readFolder(kerf.page))].find(([file]) => /^kerf/.test(file));
  await kerf.pickFiles(say('restore.action'), { name, buffer });
  await stop('restore-merge', 'restore.mergeEffect');
  await kerf.tap(kerf.role('radio', say('restore.modes.replace')));
  await stop('restore-replace', 'restore.removesProjects');
  await tap('restore.confirm.replace', 'common.hideNotice');
  await stop('list-image-missing', 'relink.many');
  await kerf.tap(/^fox/);
  await stop('editor-image-missing', 'relink.explain');
  const sameSize = spriteSheet('other.png', { rows: 1, cols: 2, size: 104, spacing: -2 });
  await kerf.pickFiles(say('relink.action'), sameSize);
  await stop('relink-different', 'relink.differentTitle');
  await tap('common.cancel', 'common.back');
  await kerf.pickFiles(say('relink.all'), sameSize, spriteSheet(LONG_NAME));
  await stop('relink-rejected', 'relink.rejected');
}

import { readFileSync } from 'node:fs';
import { breakDatabase, hamperWrites } from './faults.js';
import { readFolder } from './folder.js';
import { spriteSheet, tileSheet } from './sheets.js';

const LONG_NAME = 'Рыцарь with a very long name, walking left and right (final).png';

/** Turns a catalog key into a pattern for its text, whatever its values and plural form. */
function catalogPatterns(language) {
  const file = new URL(`../../../src/i18n/locales/${language}.json`, import.meta.url);
  const catalog = JSON.parse(readFileSync(file));
  return (key) => {
    const entry = key.split('.').reduce((node, part) => node[part], catalog);
    const forms = (typeof entry === 'string' ? [entry] : Object.values(entry)).map((form) =>
      form.replace(/[.?()]/g, '\\$&').replace(/%\{.*?\}/g, '.+'),
    );
    // Another sentence may follow, but "Back" must not match "Back up".
    return new RegExp(`^(${forms.join('|')})(?! [a-z])`);
  };
}

async function tourEditor({ kerf, say, tap, stop }) {
  await stop('list-empty', 'projects.empty');
  await tap('import.sample');
  await stop('editor-suggestion', 'grid.looksLike');
  await tap('grid.adjust');
  await stop('grid', 'grid.fitsExactly');
  await kerf.field(say('fields.spacingX')).fill('0');
  await kerf.field(say('fields.spacingY')).fill('0');
  await stop('grid-misfit', 'grid.artCutOff');
  await kerf.field(say('fields.frameW')).fill('999');
  await stop('grid-invalid', 'grid.noFrames');
  await tap('common.close', 'grid.apply');
  await stop('editor-empties', 'empties.title');
  await tap('empties.exclude', 'tools.frame', 'frame.next');
  await kerf.field(say('fields.top')).fill('4');
  await kerf.field(say('fields.top')).press('Enter');
  await stop('frame', 'save.saved');
  await tap('batch.range');
  await stop('frame-range', 'range.title');

  await breakDatabase(kerf.page, true);
  await tap('common.cancel', 'batch.none', 'common.close', 'zoom.level');
  await stop('editor-save-failed', 'save.banner');
  await breakDatabase(kerf.page, false);
  await kerf.sees(say('save.saved'));
  await tap('zoom.level', 'tools.preview');
  await stop('preview-empty', 'preview.empty');
  await tap('common.back', 'tools.export');
  await stop('export-empty', 'export.start');
  await tap('common.back', 'tools.undo', 'tools.grid', 'grid.apply');
  await stop('grid-warning', 'grid.replaceTitle');
  await tap('common.cancel', 'common.close', 'tools.undo', 'tools.preview', 'preview.show');
  await stop('preview', 'preview.speed');
  await tap('common.back');
}

async function tourExport({ kerf, tap, stop }) {
  await tap('tools.export');
  await stop('export', 'export.contents');
  await tap('export.start');
  await stop('export-done', 'export.done');
  await tap('export.again', 'export.start');
  await stop('export-collision', 'collision.title');

  await hamperWrites(kerf.page, { allowed: 6, delayMs: Infinity });
  await tap('collision.subfolder');
  await stop('export-progress', 'common.cancel');
  await tap('common.back');
  await stop('export-leave', 'export.leaveTitle');
  await tap('export.stay');
  await hamperWrites(kerf.page, { allowed: 0 });
  await stop('export-failed', 'export.failed');
  await hamperWrites(kerf.page, { allowed: Infinity });
  await tap('common.back', 'common.back');
}

async function tourProjects({ kerf, say, tap, stop }) {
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
  await tap('common.cancel');
  await kerf.field(say('projects.search')).fill('zz');
  await stop('list-no-match', 'projects.noMatch');
  await tap('filters.clear');
}

async function tourBackup({ kerf, say, tap, stop }) {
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
}

/** Walks a fresh install through every screen, panel and dialog, and calls `visit(name, page)`. */
export async function tour(kerf, language, visit) {
  const say = catalogPatterns(language);
  const tap = (...keys) => kerf.tapEach(...keys.map(say));
  async function stop(name, key) {
    await kerf.sees(say(key));
    await visit(name, kerf.page);
  }
  for (const part of [tourEditor, tourExport, tourProjects, tourBackup]) {
    await part({ kerf, say, tap, stop });
  }

  const secondTab = await kerf.page.context().newPage();
  await secondTab.goto(kerf.url);
  await secondTab.getByText(say('trouble.database.title')).waitFor();
  await visit('database-failed', secondTab);
}

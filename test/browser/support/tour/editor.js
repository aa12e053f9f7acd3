import { breakDatabase } from '../faults.js';

/** Starts and ends in the Editor, with the same frames. */
export async function tourEditor({ kerf, say, tap, stop }) {
  await tap('tools.frame', 'frame.next');
  await kerf.field(say('fields.top')).fill('4');
  await kerf.field(say('fields.top')).press('Enter');
  await stop('frame', 'save.saved');
  await tap('common.close', 'tools.pick', 'pick.row', 'pick.byNumber');
  await stop('pick', 'pick.count');
  await tap('pick.none', 'animations.per.row');
  await stop('pick-animations', 'animations.keepOnly');
  await tap('tools.undo');

  await breakDatabase(kerf.page, true);
  await tap('pick.all', 'pick.exclude', 'common.close', 'zoom.level');
  await stop('editor-save-failed', 'save.banner');
  await breakDatabase(kerf.page, false);
  await stop('editor-save-recovered', 'save.recovered');
  await tap('zoom.level', 'tools.preview');
  await stop('preview-empty', 'preview.empty');
  await tap('common.back', 'tools.export');
  await stop('export-empty', 'export.start');
  await tap('common.back', 'tools.undo', 'tools.undo');
}

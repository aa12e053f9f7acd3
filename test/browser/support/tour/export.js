import { hamperWrites, writesUsedUp } from '../faults.js';

/** From the Editor to the list. */
export async function tourExport({ kerf, tap, stop }) {
  await tap('tools.export');
  await stop('export', 'export.contents');
  await tap('export.start');
  await stop('export-done', 'export.done');
  await tap('export.again');
  await stop('export-again', 'export.startIn');
  await kerf.tap(/sprites\.json/);
  await kerf.text('}').scrollIntoViewIfNeeded();
  await stop('export-descriptor', 'export.descriptor');
  await tap('export.startIn');
  await stop('export-collision', 'collision.title');

  await hamperWrites(kerf.page, { allowed: 6, delayMs: Infinity });
  await tap('collision.overwrite');
  await writesUsedUp(kerf.page);
  await stop('export-progress', 'export.writing');
  await tap('common.back');
  await stop('export-leave', 'export.leaveTitle');
  await hamperWrites(kerf.page, { allowed: 0 });
  await stop('export-failed', 'export.failed');
  await hamperWrites(kerf.page, { allowed: Infinity });
  await tap('common.back', 'common.back');
}

import { hamperWrites } from '../faults.js';

/** From the Editor to the list. */
export async function tourExport({ kerf, tap, stop }) {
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

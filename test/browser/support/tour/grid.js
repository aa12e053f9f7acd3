/** From the empty list to the sample in the Editor, with its empty cells excluded. */
export async function tourGrid({ kerf, say, tap, stop }) {
  await stop('list-empty', 'projects.empty');
  await tap('import.sample');
  await stop('editor-suggestion', 'grid.looksLike');
  await tap('grid.adjust');
  await stop('grid', 'grid.fitsExactly');
  await kerf.field(say('fields.spacingX')).fill('0');
  await kerf.field(say('fields.spacingY')).fill('0');
  await stop('grid-misfit', 'grid.findings.cuts');
  await kerf.field(say('fields.frameW')).fill('999');
  await stop('grid-invalid', 'grid.noFrames');
  await tap('common.close', 'grid.apply');
  await stop('editor-empties', 'empties.title');
  await tap('empties.exclude', 'tools.grid');
  await kerf.field(say('fields.frameW')).fill('16');
  await tap('grid.apply');
  await stop('grid-warning', 'grid.replaceTitle');
  await tap('common.cancel', 'common.close');
}

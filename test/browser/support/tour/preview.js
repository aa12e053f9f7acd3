/** Starts and ends in the Editor. */
export async function tourPreview({ tap, stop }) {
  await tap('tools.preview', 'preview.showFrame');
  await stop('preview', 'preview.speed');
  await tap('common.back');
}

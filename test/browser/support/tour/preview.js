import { knightsOn } from '../../../cutout/figures.js';

/** Starts and ends in the Editor. */
export async function tourPreview({ tap, stop }) {
  await tap('tools.preview', 'preview.showFrame');
  await stop('preview', 'preview.speed');
  await tap('common.back');
}

/** Preview with all that it can hold. Starts and ends on the list, with one project more. */
export async function tourFullPreview({ kerf, say, tap, stop }) {
  await kerf.pickFiles(say('projects.new'), knightsOn('checkerboard'));
  await tap('grid.apply', 'tools.pick', 'animations.per.row', 'common.close', 'tools.preview');
  await kerf.tap(kerf.role('radiogroup', say('preview.animations')).getByRole('radio').last());
  await stop('preview-animation', 'preview.all');
  await kerf.tap(kerf.role('switch', say('cutout.remove')));
  await kerf.button(say('cutout.reset')).scrollIntoViewIfNeeded();
  await stop('preview-cutout', 'cutout.tolerance');
  await tap('common.back', 'common.back');
}

// What comes or goes by itself must move no control, since a finger may be on its way there.
import { knightsOn } from '../cutout/figures.js';
import {
  breakDatabase,
  failToSave,
  fireTimers,
  holdNotices,
  holdTimers,
  holdWork,
} from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { KNIGHT } from './support/sheets.js';
import { atRest } from './support/waits.js';

// A digit more in the zoom's percentage moves Fit this far.
const SLACK = 8;

/** Every control that is there before `change` has its right and top edges in place after it. */
async function expectStill(page, change) {
  await atRest(page);
  const findMoved = await page.evaluateHandle((slack) => {
    const boxes = [...document.querySelectorAll('button, input, [tabindex="0"], [role=slider]')]
      .filter((control) => control.offsetWidth && !control.closest('[role=alert]'))
      .map((control) => [control, control.getBoundingClientRect()]);
    const hasMoved = ([control, box]) =>
      ['right', 'top'].some(
        (edge) => Math.abs(control.getBoundingClientRect()[edge] - box[edge]) > slack,
      );
    return () =>
      boxes.filter(hasMoved).map(([control]) => control.ariaLabel ?? control.textContent);
  }, SLACK);
  await change();
  await atRest(page);
  expect(await findMoved.evaluate((find) => find())).toEqual([]);
}

/** Opens a project, makes the `taps` while its art is still being read, and then lets `text` come. */
async function expectStillOnceRead(kerf, name, taps, text) {
  const free = await holdWork(kerf.page);
  await kerf.openProject(name);
  await kerf.tapEach(...taps);
  await expect(kerf.text(text)).toHaveCount(0);
  await expectStill(kerf.page, () => free().then(() => kerf.sees(text)));
}

test('a suggestion and a verdict move no control @slow', async ({ kerf, page }) => {
  await kerf.addProjects(KNIGHT);
  for (const [width, height] of [
    [844, 390],
    [568, 320],
    [1180, 820],
    [320, 480],
  ]) {
    await page.setViewportSize({ width, height });
    await expectStillOnceRead(kerf, 'knight', [], /^Looks like/);
    await kerf.tap('Back');
  }
  await expectStillOnceRead(kerf, 'knight', ['Grid'], '32×32');
});

test('the search for a background moves no control, whatever it finds @slow', async ({ kerf }) => {
  await kerf.addProjects(KNIGHT, knightsOn('white'));
  for (const [name, screen, text] of [
    ['knights', 'Preview', 'Remove background'],
    ['knights', 'Export', 'Remove background'],
    ['knight', 'Export', 'No background to remove'],
  ]) {
    await expectStillOnceRead(kerf, name, [screen], text);
    await kerf.tapEach('Back', 'Back');
  }
});

test('a long notice moves no control, and opens whole @slow', async ({ kerf, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await holdNotices(page);
  await kerf.tap('Settings');
  const refuse = () => kerf.pickFiles(/^Restore/, KNIGHT).then(() => kerf.sees(/^Not a valid/));
  await expectStill(page, refuse);
  await expectStill(page, () => fireTimers(page));
  await expect(page.getByRole('alert')).toHaveCount(0);

  await refuse();
  await kerf.tap(/Details$/);
  await expect(page.getByRole('dialog')).toContainText('whose name starts with “kerf-backup”.');
  await expectStill(page, () => fireTimers(page));
});

test('the save banner moves no control as the save lands, nor in landscape as it comes @slow', async ({
  kerf,
  page,
}) => {
  await failToSave(kerf);
  await expectStill(page, () =>
    breakDatabase(page, false).then(() => kerf.sees('Your changes are saved.')),
  );
  await kerf.tap('Dismiss');
  await expect(kerf.text('Your changes are saved.')).toHaveCount(0);

  await page.setViewportSize({ width: 844, height: 390 });
  await atRest(page);
  await holdTimers(page, 500);
  await breakDatabase(page, true);
  await kerf.tap('Undo');
  await expectStill(page, () => fireTimers(page).then(() => kerf.sees('Retry')));
});

test('an answer waits while it could still be a tap meant for something else @slow', async ({
  kerf,
  page,
}) => {
  await kerf.startKnight();
  await kerf.exportFrames();
  await kerf.tapEach('Back to the editor', 'Back');
  const free = await holdWork(page);
  await kerf.openProject('knight');
  await kerf.tapEach('Pick', 'Pick by number', 'Row');
  await expect(kerf.button('Keep only these')).toBeDisabled();
  await free();
  await kerf.tapEach('Keep only these', 'Export');

  await holdTimers(page, 400);
  await kerf.tap('Export to Sprites');
  await expect(kerf.button('Overwrite')).toBeDisabled();
  await fireTimers(page);
  await kerf.tap('Overwrite');
  await kerf.sees('Exported 8 frames');
});

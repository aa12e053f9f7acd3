import { failToSave, holdNotices } from './support/faults.js';
import { expect, test } from './support/fixtures.js';
import { KNIGHT, spriteSheet } from './support/sheets.js';
import { centreOf, tapAt } from './support/touch.js';
import { atRest, doubleTapOver, tapHandled } from './support/waits.js';

const SLOW_PHONE_MS = 600;

/** Two taps 160 ms apart, the second of which reaches the app late, as on a slow phone. */
async function doubleTap(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  await doubleTapOver(page, () => ({ x, y }));
  const start = Date.now();
  const send = (type, touchPoints, at) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (start + at) / 1000 });
  for (const [at, slip] of [
    [0, 0],
    [160, 3],
  ]) {
    await send('touchStart', [{ x: x + slip, y }], at);
    await send('touchEnd', [], at + 50);
    await Promise.all([tapHandled(page), page.waitForTimeout(SLOW_PHONE_MS)]);
  }
  await session.detach();
}

/** A point of the control `over` that also lies in one of `boxes`. */
async function sharedPoint(over, boxes) {
  await atRest(over.page());
  const top = await over.boundingBox();
  const span = (box, at, size) => [
    Math.max(box[at], top[at]),
    Math.min(box[at] + box[size], top[at] + top[size]),
  ];
  const [xs, ys] = boxes
    .map((box) => [span(box, 'x', 'width'), span(box, 'y', 'height')])
    .find((spans) => spans.every(([from, to]) => to - from > 8));
  return { x: (xs[0] + xs[1]) / 2, y: (ys[0] + ys[1]) / 2 };
}

const boxesOf = async (locator) =>
  Promise.all((await locator.all()).map((one) => one.boundingBox()));

function controlsUnderNotice() {
  const notice = document.querySelector('[role=alert]');
  const { left, top, right, bottom } = notice.getBoundingClientRect();
  if (top < 0 || right > window.innerWidth) return ['the notice is off the screen'];
  return [...document.querySelectorAll('button, input, [tabindex="0"], [role=slider]')]
    .filter((control) => !notice.contains(control) && !control.closest('[inert], :disabled'))
    .filter((control) => {
      const box = control.getBoundingClientRect();
      return box.left < right && box.right > left && box.top < bottom && box.bottom > top;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

async function expectNoticeToCoverNothing(page) {
  await page.getByRole('alert').waitFor();
  await atRest(page);
  await expect.poll(() => page.evaluate(controlsUnderNotice)).toEqual([]);
}

test('a number being deleted is never saved, and a clamped one says so @slow', async ({
  kerf,
  page,
}) => {
  await kerf.startKnight();
  await kerf.openFrame(0);
  await kerf.tap(kerf.field('Right'));
  await kerf.field('Right').selectText();
  await page.keyboard.type('384');
  await kerf.sees('At most 256');
  await page.keyboard.press('Enter');

  await kerf.tap(kerf.field('Right'));
  for (const left of ['25', '2', '']) {
    await kerf.sees('Saved');
    await page.keyboard.press('End');
    await page.keyboard.press('Backspace');
    await kerf.expectFields({ Right: left });
  }
  await kerf.reloadInto('knight');
  await kerf.openFrame(0);
  await kerf.expectFields({ Right: 256 });
});

test('a tap on a disabled Apply never applies @slow', async ({ kerf, page }) => {
  await kerf.importSheet(KNIGHT);
  await kerf.draftGrid({ Rows: 2, Columns: 2 });
  for (const press of [
    page.touchscreen.tap.bind(page.touchscreen),
    page.mouse.click.bind(page.mouse),
  ]) {
    await kerf.field('Columns').focus();
    await kerf.fill({ Rows: '' });
    await expect(kerf.button('Apply')).toBeDisabled();
    const { x, y } = await centreOf(kerf.button('Apply'));
    await doubleTapOver(page, () => ({ x, y }));
    await press(x, y);
    await tapHandled(page);
    await expect(kerf.role('region', 'Grid')).toBeVisible();
  }
});

test('a double tap never falls through a dialog, a menu or a card @slow', async ({
  kerf,
  page,
}) => {
  await kerf.addProjects(...['a', 'b', 'c', 'd', 'e'].map((name) => spriteSheet(`${name}.png`)));
  const cards = page.getByRole('group');
  const stars = page.getByRole('checkbox', { name: 'Favorite', exact: true });
  await expect(cards).toHaveCount(5);
  const underneath = [...(await boxesOf(stars)), ...(await boxesOf(kerf.button('More actions')))];
  async function expectNothingElse(count) {
    await expect(cards).toHaveCount(count);
    await expect(stars.and(page.locator('[aria-checked=true]'))).toHaveCount(0);
    await expect(kerf.button('Close')).toHaveCount(0);
  }

  await kerf.useMenu('e', 'Delete');
  const confirm = page.getByRole('dialog').getByRole('button', { name: 'Delete' });
  await doubleTap(page, await sharedPoint(confirm, underneath));
  await expectNothingElse(4);

  await kerf.tap('Sort');
  await doubleTap(page, await sharedPoint(page.getByRole('radio').first(), underneath));
  await expectNothingElse(4);

  const besideTheMenu = await centreOf(stars.first());
  await kerf.tap('Sort');
  await doubleTap(page, besideTheMenu);
  await expectNothingElse(4);

  await kerf.deleteProjects('a', 'b', 'c', 'd');
  await kerf.tapEach('Try a sample sheet', 'Adjust');
  await kerf.sees('Frame width');
  const fields = await boxesOf(page.getByRole('textbox'));
  await kerf.tap('Close');
  await doubleTap(page, await sharedPoint(kerf.button('Adjust'), fields));
  await expect(page.locator('input:focus')).toHaveCount(0);

  await kerf.tap('Close');
  await doubleTap(page, await centreOf(kerf.button('Apply')));
  await expect(kerf.button('Exclude 3 empty frames')).toBeVisible();
});

test('the rest of a double tap moves no slider and focuses no field @slow', async ({
  kerf,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await kerf.startKnight();
  await kerf.tap('Preview');
  const speed = kerf.role('slider', 'Speed');
  await atRest(page);
  const slider = await boxesOf(speed);
  await kerf.tap('Back');
  const onSlider = await sharedPoint(kerf.button('Preview'), slider);
  await doubleTap(page, onSlider);
  await expect(speed).toHaveAttribute('aria-valuenow', '12');
  await tapAt(kerf, onSlider);
  await expect(speed).not.toHaveAttribute('aria-valuenow', '12');

  await page.setViewportSize({ width: 844, height: 390 });
  await kerf.tapEach('Back', 'Back', 'Sort');
  const search = kerf.field('Search projects');
  const onSearch = await sharedPoint(page.getByRole('radio').first(), await boxesOf(search));
  await doubleTap(page, onSearch);
  await expect(kerf.button('Close')).toHaveCount(0);
  await expect(search).not.toBeFocused();
  await tapAt(kerf, onSearch);
  await expect(search).toBeFocused();
});

for (const [width, height] of [
  [320, 568],
  [844, 390],
]) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height } });

    test('a failure covers no control on any screen, and is logged @slow', async ({
      kerf,
      page,
    }) => {
      await holdNotices(page);
      await failToSave(kerf);

      for (const taps of [[], ['Close'], ['Preview'], ['Back', 'Export']]) {
        await kerf.tapEach(...taps, 'Retry');
        await expectNoticeToCoverNothing(page);
      }
      await kerf.tap(/Details$/);
      await expect(page.getByRole('dialog')).toContainText('database or disk is full');

      await page.reload();
      await kerf.offerSheet({ name: 'notes.png', buffer: Buffer.from('no image') });
      await expectNoticeToCoverNothing(page);
      await kerf.tapEach('Settings', /^Back up/);
      await kerf.sees(/^Saved 1 project/);
      await expectNoticeToCoverNothing(page);
      await kerf.tap('Details');
      await kerf.sees(/database or disk is full/);
      await kerf.tap('Clear the log');
      await expect(kerf.text('Error log')).toHaveCount(0);
    });
  });
}

import axe from 'axe-core';
import { expect, test } from './support/fixtures.js';
import { tour } from './support/tour.js';

const TOUR_MS = 300_000;
const STEP_MS = 30_000;

async function audit() {
  // A notice that is still fading in has less contrast than it ends with.
  const isFaded = (view) =>
    view && (getComputedStyle(view).opacity < 1 || isFaded(view.parentElement));
  while (isFaded(document.querySelector('[role=alert]'))) await new Promise(requestAnimationFrame);

  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));

  const controls = 'button, input:not([type=file]), [role=radio], [role=checkbox], [role=switch]';
  const small = [...document.querySelectorAll(controls)]
    .filter((control) => !control.disabled && !control.closest('[aria-hidden=true]'))
    .filter(({ offsetWidth: width, offsetHeight: height }) => width && Math.min(width, height) < 44)
    .map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`);
  return [...serious, ...small];
}

for (const [language, colorScheme, width, height] of [
  ['en', 'light', 390, 844],
  ['ru', 'dark', 320, 568],
]) {
  test.describe(`${language}, ${colorScheme}, ${width} points wide @slow`, () => {
    test.use({ locale: language, colorScheme, viewport: { width, height } });

    test('every screen passes axe, and its controls fit a thumb', async ({ kerf, context }) => {
      test.setTimeout(TOUR_MS);
      context.setDefaultTimeout(STEP_MS);
      await kerf.page.evaluate(axe.source);
      await context.addInitScript(axe.source);

      const findings = [];
      await tour(kerf, language, async (name, page) => {
        findings.push(...(await page.evaluate(audit)).map((finding) => `${name}: ${finding}`));
      });
      expect(findings).toEqual([]);
    });
  });
}

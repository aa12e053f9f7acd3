// Pictures of every screen, in screenshots/<device>-<language>-<theme>/.
// Arguments keep only the runs whose name holds one of them: `npm run screenshots -- small-ru`.
// With `--sheet <file>` they show that sheet in place of the sample, in a folder of its name.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../test/browser/support/chromium.js';
import { KerfDriver } from '../test/browser/support/driver.js';
import { serveBuild } from '../test/browser/support/server.js';
import { tour, tourSheet } from '../test/browser/support/tour.js';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  largetext: { viewport: { width: 360, height: 740 }, textScale: 1.3 },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
};

// A ripple fades in this time.
const SETTLE_MS = 350;

/** Does what a phone's text size setting does, which a browser has no switch for. */
function enlargeText(scale) {
  const enlargedTo = new WeakMap();
  const observer = new MutationObserver(() => {
    for (const text of document.querySelectorAll('[dir]')) {
      if (enlargedTo.get(text) === text.style.fontSize) continue;
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
      if (!/ionicons/i.test(fontFamily)) {
        text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
      enlargedTo.set(text, text.style.fontSize);
    }
  });
  observer.observe(document, { childList: true, characterData: true, subtree: true });
}

const options = { sheet: { type: 'string' } };
const { values, positionals: wanted } = parseArgs({ options, allowPositionals: true });
const [walk, subfolder] = values.sheet ? [tourSheet, path.parse(values.sheet).name] : [tour, ''];
const runs = Object.keys(DEVICES)
  .flatMap((device) => ['en', 'ru'].map((language) => [device, language]))
  .flatMap((run) => ['light', 'dark'].map((theme) => [...run, theme]))
  .filter((run) => wanted.length === 0 || wanted.some((part) => run.join('-').includes(part)));

const server = await serveBuild();
const browser = await chromium.launch(launchOptions());

for (const [device, locale, colorScheme] of runs) {
  const { viewport, textScale } = DEVICES[device];
  const folder = path.join('screenshots', subfolder, `${device}-${locale}-${colorScheme}`);
  const screen = { viewport, locale, colorScheme, deviceScaleFactor: 1.5 };
  const context = await browser.newContext({ ...PHONE, ...screen });
  if (textScale) await context.addInitScript(enlargeText, textScale);
  const kerf = await new KerfDriver(await context.newPage(), server.url).start();

  async function shoot(name, page) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${folder}/${name}.png` });
  }
  await walk(kerf, locale, shoot, values.sheet);
  await context.close();
  console.log(folder);
}

await browser.close();
server.close();

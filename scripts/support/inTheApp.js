import { execSync } from 'node:child_process';
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../../test/browser/support/chromium.js';
import { KerfDriver } from '../../test/browser/support/driver.js';
import { serveBuild } from '../../test/browser/support/server.js';

/**
 * Builds the app, unless KERF_BUILD names a build, and calls `work(kerf, item)` on a fresh install
 * in Chromium for each item. Resolves to the results.
 */
export async function inTheApp(items, work) {
  if (!process.env.KERF_BUILD) execSync('npm run build:browser', { stdio: 'pipe' });
  const server = await serveBuild();
  const browser = await chromium.launch(launchOptions());
  try {
    const results = [];
    for (const item of items) {
      const page = await browser.newPage(PHONE);
      results.push(await work(await new KerfDriver(page, server.url).start(), item));
      await page.close();
    }
    return results;
  } finally {
    await browser.close();
    server.close();
  }
}

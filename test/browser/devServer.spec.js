import { spawn } from 'node:child_process';
import { KerfDriver } from './support/driver.js';
import { expect, test } from './support/fixtures.js';
import { serveBuild } from './support/server.js';
import { watchForTrouble } from './support/watch.js';

const COLD_BUNDLE_MS = 300_000;

// It bundles the whole app a second time, so it has a command of its own: npm run check:dev.
test('npm run dev opens the database @dev', async ({ page, context }) => {
  test.setTimeout(COLD_BUNDLE_MS);
  const spare = await serveBuild();
  spare.close();
  const { port } = new URL(spare.url);
  const url = `http://localhost:${port}`;
  const server = spawn('npm', ['run', 'dev', '--', '--port', port], {
    detached: true,
    stdio: 'ignore',
  });

  const trouble = watchForTrouble(context, url);

  try {
    await expect(() => fetch(url)).toPass({ timeout: COLD_BUNDLE_MS });
    const kerf = await new KerfDriver(page, url).start();
    await kerf.sees('No projects yet');
    await kerf.startKnight();
    await kerf.reloadInto('knight');
    await kerf.sees('256×128 · 32/32 frames');
    expect(trouble).toEqual([]);
  } finally {
    process.kill(-server.pid);
  }
});

test('the watch on every test notices a request beyond the origin', async ({
  page,
  context,
  appUrl,
}) => {
  const other = await serveBuild();
  const trouble = watchForTrouble(context, appUrl);
  await page.goto(appUrl);
  await page.evaluate((url) => fetch(url, { mode: 'no-cors' }), other.url);
  other.close();
  expect(trouble).toEqual([`request: ${other.url}/`]);
});

import { test as base, expect } from '@playwright/test';
import { KerfDriver } from './driver.js';
import { serveBuild } from './server.js';
import { watchForTrouble } from './watch.js';

export { expect };

export const test = base.extend({
  appUrl: [
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** A fresh install. Every test that uses it also proves the app quiet and offline. */
  kerf: async ({ page, context, appUrl }, provide) => {
    const trouble = watchForTrouble(context, appUrl);
    await provide(await new KerfDriver(page, appUrl).start());
    expect(trouble).toEqual([]);
  },
});

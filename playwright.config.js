import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/browser/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions() },
});

// Browser tests: the real web build and the real server, at a phone's size and a tablet's.
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: Math.min(4, Math.max(2, availableParallelism())),
  forbidOnly: Boolean(process.env.CI),
  // With every core busy a tap can miss a row that is still moving. The report names any test that needed this.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    // Caching the whole build for offline use would slow every test; the test of that allows it.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    // What storage and sync keep does not depend on the screen, so only the acceptance checks among them run twice.
    {
      name: 'tablet',
      grepInvert: /^(?!.*@check).*@(storage|sync|phone-only)/,
      use: { viewport: { width: 1180, height: 820 }, hasTouch: true },
    },
  ],
});

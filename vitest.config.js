// Unit and server tests. The app's own tests run under jest-expo, and browser tests under Playwright.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'apps/mobile/plugins/*.test.js'],
    globalSetup: ['scripts/test-scratch.js', 'apps/server/testing/build-first.js'],
    // No test mocks a module, so files can share a process and load the libraries once.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

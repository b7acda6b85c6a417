// Finds the browser for tests and benchmarks, and installs one if there is none.
import { existsSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { attempt, findOnPath, installDebianPackage } from './run.js';

/** The same engine without a browser's windows, which runs the tests in two thirds of the time. */
const HEADLESS_SHELL = 'chromium-headless-shell';
const NAMES = [HEADLESS_SHELL, 'chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  [...NAMES.map(findOnPath), chromium.executablePath()].find((path) => path && existsSync(path));

export function ensureChromium() {
  if (findChromium()) return;
  const downloaded = attempt('playwright', ['install', '--no-shell', 'chromium'], {
    env: { PLAYWRIGHT_DOWNLOAD_CONNECTION_TIMEOUT: '5000' },
  });
  if (!downloaded) installDebianPackage(HEADLESS_SHELL);
  else if (!attempt(findChromium(), ['--version'])) attempt('playwright', ['install-deps', 'chromium']);
}

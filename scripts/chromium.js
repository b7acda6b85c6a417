// Finds the browser for tests and benchmarks, and installs one if there is none.
import { existsSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { attempt, findOnPath, installDebianPackage } from './run.js';

export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  [...['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath), chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );

export function ensureChromium() {
  if (findChromium()) return;
  const downloaded = attempt('playwright', ['install', '--no-shell', 'chromium'], {
    env: { PLAYWRIGHT_DOWNLOAD_CONNECTION_TIMEOUT: '5000' },
  });
  if (!downloaded) installDebianPackage('chromium');
  else if (!attempt(findChromium(), ['--version'])) attempt('playwright', ['install-deps', 'chromium']);
}

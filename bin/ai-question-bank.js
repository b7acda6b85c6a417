#!/usr/bin/env node
// The `ai-question-bank` command. With no arguments it serves the app.
import './node-version.js';

import { existsSync } from 'node:fs';

const main = new URL('../dist/server/main.js', import.meta.url);

if (existsSync(main)) {
  await import(main.href);
} else {
  console.error('The app has not been built yet. Run "npm run build" first.');
  process.exitCode = 1;
}

// Each parser of another app's format, on damaged and on repetitive input, in a process with little time and memory.
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';
import { expect, it, onTestFinished } from 'vitest';

it('reads or refuses whatever it is given', { timeout: 120_000 }, async () => {
  const folder = mkdtempSync(join(tmpdir(), 'fuzz-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const outfile = join(folder, 'fuzz.cjs');
  const entryPoints = [join(import.meta.dirname, '../../testing/fuzz-apps.ts')];
  await build({
    entryPoints,
    outfile,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
    logLevel: 'error',
  });
  const env = { ...process.env, NODE_PATH: join(import.meta.dirname, '../../../../node_modules') };
  const run = promisify(execFile)(process.execPath, ['--max-old-space-size=250', outfile], {
    env,
    timeout: 100_000,
  });
  const { read, refused, faults } = JSON.parse((await run).stdout);
  expect(faults).toEqual([]);
  expect(Math.min(read, refused)).toBeGreaterThan(50);
});

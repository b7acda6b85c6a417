// The readers of sheets and JSON, on damaged and on repetitive input, in a process with little time and memory.
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

it('reads or refuses any table that it is given', { timeout: 120_000 }, async () => {
  const script = join(import.meta.dirname, '../../testing/fuzz-tables.ts');
  const flags = ['--max-old-space-size=400', '--import', 'tsx'];
  const { stdout } = await promisify(execFile)(process.execPath, [...flags, script], { timeout: 100_000 });
  const { read, refused, faults } = JSON.parse(stdout);
  expect(faults).toEqual([]);
  expect(Math.min(read, refused)).toBeGreaterThan(30);
});

// Gives a test run one temporary folder and removes it afterwards, as workers are ended before they can tidy up.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export default function makeScratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'aqb-tests-'));
  // Windows reads TEMP, and other systems TMPDIR.
  process.env.TMPDIR = process.env.TEMP = folder;
  return () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
}

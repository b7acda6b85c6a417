import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

import { expect, it, onTestFinished, vi } from 'vitest';

import { freshEnvironment } from '../../testing';
import { databaseFolder } from './embedded';
import { openFlushing } from './flushing';

it.skipIf(process.env.TEST_DATABASE_URL)('flushes the embedded database on each commit', async () => {
  const fsyncSync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  onTestFinished(() => {
    fsyncSync.mockRestore();
    syncBuiltinESMExports();
  });
  const { DATA_DIR } = await freshEnvironment();
  const database = await openFlushing(databaseFolder(DATA_DIR));
  await database.exec('create table paid (credits int)');
  for (const statement of ['insert into paid values (1200)', 'update paid set credits = 1195']) {
    fsyncSync.mockClear();
    await database.exec(statement);
    expect(fsyncSync).toHaveBeenCalled();
  }
  await database.close();
  fs.rmSync(DATA_DIR, { recursive: true });
});

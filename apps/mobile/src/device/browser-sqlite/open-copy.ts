// Opens a copy of the database in a worker of its own, so that checking a backup never keeps a tap waiting.
import type { SqlConnection, SqlParameter } from '@aqb/storage';

import { callerOf } from '../browser-files/remote-calls';
import type { CopyDatabase } from './copy-worker';

export async function openCopy(path: string): Promise<SqlConnection> {
  const worker = new Worker(new URL('./copy-worker', window.location.href));
  const call = callerOf<CopyDatabase>(worker);
  const connection: SqlConnection = {
    exec: async (text) => void (await call('query', text, [])),
    run: async (text, params) => (await call('query', text, params)).changes,
    all: async <Row>(text: string, params: SqlParameter[]) =>
      (await call('query', text, params)).rows as Row[],
    close: () => call('close').finally(() => worker.terminate()),
  };
  try {
    await call('open', path);
    await connection.exec(
      'PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000',
    );
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

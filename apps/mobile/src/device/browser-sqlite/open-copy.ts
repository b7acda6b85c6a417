// Opens a copy of the database in a worker of its own, so that checking a backup never keeps a tap waiting.
import { Refusal } from '@aqb/domain';
import type { SqlConnection, SqlValue } from '@aqb/storage';

import type { Outcome, Request } from './copy-worker';

export async function openCopy(path: string): Promise<SqlConnection> {
  const worker = new Worker(new URL('./copy-worker', window.location.href));
  const broken = new Promise<never>((_, reject) => {
    worker.onerror = () =>
      reject(new Refusal('Part of the app did not load. Reload the page and try again.'));
  });
  function ask(request: Request): Promise<Outcome> {
    const reply = new Promise<Outcome>((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Outcome | string>) =>
        typeof data === 'string' ? reject(new Error(data)) : resolve(data);
    });
    worker.postMessage(request);
    return Promise.race([reply, broken]);
  }

  const connection: SqlConnection = {
    exec: async (text) => void (await ask({ text, params: [] })),
    run: async (text, params) => (await ask({ text, params })).changes,
    all: async <Row>(text: string, params: SqlValue[]) => (await ask({ text, params })).rows as Row[],
    close: async () => void (await ask('close').finally(() => worker.terminate())),
  };
  try {
    await ask({ open: path });
    await connection.exec(
      'PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000',
    );
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

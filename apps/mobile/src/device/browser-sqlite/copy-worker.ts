// The worker behind `openCopy`: one SQLite of its own, on one file.
import type { SqlValue } from '@aqb/storage';
import { Factory, SQLITE_ROW } from 'wa-sqlite/sqlite-api';
import loadModule from 'wa-sqlite/wa-sqlite';
import wasmUrl from 'wa-sqlite/wa-sqlite.wasm';

import { handleAt } from '../files.web';
import { OneFileVfs, type SyncFile } from './one-file-vfs';

export type Request = { open: string } | { text: string; params: SqlValue[] } | 'close';

export interface Outcome {
  rows: unknown[];
  changes: number;
}

let file: SyncFile | undefined;
let sqlite: ReturnType<typeof Factory>;
let database: number;

async function open(path: string): Promise<void> {
  const module = await loadModule({ locateFile: () => wasmUrl });
  const handle = (await handleAt(path)) as unknown as { createSyncAccessHandle(): Promise<SyncFile> };
  file = await handle.createSyncAccessHandle();
  sqlite = Factory(module);
  sqlite.vfs_register(new OneFileVfs(module, file), true);
  database = await sqlite.open_v2('copy');
}

async function query(text: string, params: SqlValue[]): Promise<Outcome> {
  const rows = [];
  for await (const statement of sqlite.statements(database, text)) {
    sqlite.bind_collection(statement, params);
    const names = sqlite.column_names(statement);
    while ((await sqlite.step(statement)) === SQLITE_ROW)
      rows.push(Object.fromEntries(sqlite.row(statement).map((value, index) => [names[index], value])));
  }
  return { rows, changes: sqlite.changes(database) };
}

async function perform(request: Request): Promise<Outcome | void> {
  if (request === 'close') return file?.close();
  return 'open' in request ? open(request.open) : query(request.text, request.params);
}

// A failure goes back as text, since not every browser can post an error.
addEventListener('message', ({ data }: MessageEvent<Request>) =>
  perform(data).then(
    (outcome) => postMessage(outcome),
    (error: unknown) => postMessage(String(error)),
  ),
);

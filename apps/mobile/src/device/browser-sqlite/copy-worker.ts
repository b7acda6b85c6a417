// The worker behind `openCopy`: one SQLite of its own, on one file.
import type { SqlParameter } from '@aqb/storage';
import { Factory, SQLITE_ROW } from 'wa-sqlite/sqlite-api';
import loadModule from 'wa-sqlite/wa-sqlite';
import wasmUrl from 'wa-sqlite/wa-sqlite.wasm';

import { handleAt, type SyncFile } from '../browser-files/handles';
import { serve } from '../browser-files/remote-calls';
import { OneFileVfs } from './one-file-vfs';

let file: SyncFile | undefined;
let sqlite: ReturnType<typeof Factory>;
let database: number;

async function open(path: string): Promise<void> {
  const module = await loadModule({ locateFile: () => wasmUrl });
  file = await (await handleAt(path)).createSyncAccessHandle();
  sqlite = Factory(module);
  sqlite.vfs_register(new OneFileVfs(module, file), true);
  database = await sqlite.open_v2('copy');
}

async function query(text: string, params: SqlParameter[]) {
  const rows = [];
  for await (const statement of sqlite.statements(database, text)) {
    sqlite.bind_collection(statement, params);
    const names = sqlite.column_names(statement);
    while ((await sqlite.step(statement)) === SQLITE_ROW)
      rows.push(Object.fromEntries(sqlite.row(statement).map((value, index) => [names[index], value])));
  }
  return { rows, changes: sqlite.changes(database) };
}

function close(): void {
  file?.flush();
  file?.close();
}

const functions = { open, query, close };
export type CopyDatabase = typeof functions;

serve(self, functions);

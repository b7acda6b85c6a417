// The database in a browser. expo-sqlite has the main one, and copies are ordinary files beside it.
import { type Databases, MAIN_DATABASE, type SqlConnection } from '@aqb/storage';
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import { openCopy } from './browser-sqlite/open-copy';
import { blobAt, deviceFiles, writeWhole } from './files.web';
import { connectionTo } from './sqlite-connection';

/** expo-sqlite keeps its files in this folder under random names. Each has a header that starts with its real name. */
const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

/** A browser charges for each read or write of a page, more than for its size. It applies to a new database only. */
const PAGE_BYTES = 32_768;

/** After this many copies were spoiled by a write, the next one makes writes wait. */
const UNHINDERED_COPIES = 5;

/** How many calls may have written to the main database. */
let writes = 0;

function countingWrites({ exec, run, ...connection }: SqlConnection): SqlConnection {
  return {
    ...connection,
    exec: (script) => exec(script).finally(() => (writes += 1)),
    run: (text, params) => run(text, params).finally(() => (writes += 1)),
  };
}

/** Byte for byte and with its journal, as SQLite will not read a file whose header is damaged. */
async function copyMainFiles(path: string): Promise<void> {
  for (const { name } of await deviceFiles.list(POOL_FOLDER)) {
    const file = await blobAt(`${POOL_FOLDER}/${name}`);
    const [realPath = ''] = (await file.slice(0, POOL_HEADER_BYTES).text()).split('\0');
    const suffix = realPath.split(`/${MAIN_DATABASE}`)[1];
    if (suffix !== undefined) await writeWhole(path + suffix, file.slice(POOL_HEADER_BYTES));
  }
}

async function deleteMain() {
  await deleteDatabaseAsync(MAIN_DATABASE);
  await deleteDatabaseAsync(`${MAIN_DATABASE}-journal`);
}

export const deviceDatabases: Databases = {
  async openMain() {
    const database = await openDatabaseAsync(MAIN_DATABASE);
    await database.execAsync(`PRAGMA page_size = ${PAGE_BYTES}`);
    return countingWrites(connectionTo(database));
  },

  openCopy,

  duplicate: async (from, to) => writeWhole(to, await blobAt(from)),

  // The file is copied while the app goes on. That is one moment's state if nothing wrote meanwhile.
  async copyMain(inTurn, path) {
    const writesSoFar = () => inTurn(async () => writes);
    for (let attempt = 0; attempt < UNHINDERED_COPIES; attempt += 1) {
      const before = await writesSoFar();
      const copying = copyMainFiles(path);
      await Promise.allSettled([copying]);
      if ((await writesSoFar()) === before) return copying;
      await deviceFiles.remove(`${path}-journal`);
    }
    await inTurn(() => copyMainFiles(path));
  },

  async moveMainTo(path) {
    await copyMainFiles(path);
    await deleteMain();
  },

  async replaceMainWith(path) {
    await deleteMain();
    const sourceDatabase = await deserializeDatabaseAsync(await deviceFiles.read(path));
    const destDatabase = await openDatabaseAsync(MAIN_DATABASE);
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } finally {
      await sourceDatabase.closeAsync();
      await destDatabase.closeAsync();
    }
    await deviceFiles.remove(path);
  },
};

// The database in a browser. expo-sqlite has room for few files there, so copies are opened in memory.
import { type Databases, MAIN_DATABASE, type SqlConnection } from '@aqb/storage';
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { deviceFiles } from './files';
import { connectionTo } from './sqlite-connection';

/** expo-sqlite keeps its files in this folder under random names. Each has a header that starts with its real name. */
const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

/** A browser charges for each read or write of a page, more than for its size. It applies to a new database only. */
const PAGE_BYTES = 32_768;

const behind = new WeakMap<SqlConnection, SQLiteDatabase>();

const load = async (path: string) => deserializeDatabaseAsync(await deviceFiles.read(path));
const save = async (database: SQLiteDatabase, path: string) =>
  deviceFiles.write(path, await database.serializeAsync());

async function deleteMain() {
  await deleteDatabaseAsync(MAIN_DATABASE);
  await deleteDatabaseAsync(`${MAIN_DATABASE}-journal`);
}

export const deviceDatabases: Databases = {
  async openMain() {
    const database = await openDatabaseAsync(MAIN_DATABASE);
    await database.execAsync(`PRAGMA page_size = ${PAGE_BYTES}`);
    const connection = connectionTo(database);
    behind.set(connection, database);
    return connection;
  },

  async openCopy(path) {
    const database = await load(path);
    const connection: SqlConnection = {
      ...connectionTo(database),
      async close() {
        try {
          const written = await connection.all('SELECT 1 WHERE total_changes() > 0', []).catch(() => []);
          if (written.length > 0) await save(database, path);
        } finally {
          await database.closeAsync();
        }
      },
    };
    behind.set(connection, database);
    return connection;
  },

  saveCopy: (connection, path) => save(behind.get(connection) as SQLiteDatabase, path),

  async copyMain(inTurn, path) {
    const bytes = await inTurn((connection) => (behind.get(connection) as SQLiteDatabase).serializeAsync());
    await deviceFiles.write(path, bytes);
  },

  // SQLite will not read a file whose header is damaged, so its bytes are taken from the pool.
  async moveMainTo(path) {
    for (const { name } of await deviceFiles.list(POOL_FOLDER)) {
      const bytes = await deviceFiles.read(`${POOL_FOLDER}/${name}`);
      const [realPath = ''] = new TextDecoder().decode(bytes.subarray(0, POOL_HEADER_BYTES)).split('\0');
      const suffix = realPath.split(`/${MAIN_DATABASE}`)[1];
      if (suffix !== undefined) await deviceFiles.write(path + suffix, bytes.subarray(POOL_HEADER_BYTES));
    }
    await deleteMain();
  },

  async replaceMainWith(path) {
    await deleteMain();
    const sourceDatabase = await load(path);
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

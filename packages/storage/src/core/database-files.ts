// Databases wherever they are ordinary files in the app's folder: on phones, and in Node.
import type { Databases, FileStore, SqlConnection } from './host';

export const MAIN_DATABASE = 'questions.db';

/** SQLite throws away a log that it finds without its database, so the database itself is moved last. */
const SUFFIXES = ['-wal', '-shm', '-journal', ''];

interface Driver {
  files: FileStore;
  connect(path: string): Promise<SqlConnection>;
  absolutePath(path: string): string;
}

export function databasesAsFiles({ files, connect, absolutePath }: Driver): Databases {
  async function removeAt(path: string): Promise<void> {
    for (const suffix of SUFFIXES) await files.remove(path + suffix);
  }

  async function saveCopy(connection: SqlConnection, path: string): Promise<void> {
    await removeAt(path);
    // This makes the folder. SQLite accepts an empty file as the target.
    await (await files.create(path)).close();
    await connection.run('VACUUM INTO ?', [absolutePath(path)]);
  }

  async function duplicate(from: string, to: string): Promise<void> {
    const connection = await connect(from);
    await saveCopy(connection, to).finally(() => connection.close());
  }

  return {
    async openMain() {
      const connection = await connect(MAIN_DATABASE);
      // Larger pages make a search's scan a sixth quicker. It applies to a new database only.
      await connection.exec('PRAGMA page_size = 16384');
      return connection;
    },
    openCopy: connect,
    duplicate,

    // With a write-ahead log, a second connection sees one moment while the first goes on reading and writing.
    async copyMain(inTurn, path) {
      const [mode] = await inTurn((main) => main.all<{ journal_mode: string }>('PRAGMA journal_mode', []));
      return mode?.journal_mode === 'wal'
        ? duplicate(MAIN_DATABASE, path)
        : inTurn((main) => saveCopy(main, path));
    },

    async moveMainTo(path) {
      for (const suffix of SUFFIXES) {
        if (await files.exists(MAIN_DATABASE + suffix))
          await files.rename(MAIN_DATABASE + suffix, path + suffix);
      }
    },

    async replaceMainWith(path) {
      await removeAt(MAIN_DATABASE);
      await files.rename(path, MAIN_DATABASE);
    },
  };
}

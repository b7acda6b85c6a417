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

export const databasesAsFiles = ({ files, connect, absolutePath }: Driver): Databases => ({
  async openMain() {
    const connection = await connect(MAIN_DATABASE);
    // Larger pages make a search's scan a sixth quicker. It applies to a new database only.
    await connection.exec('PRAGMA page_size = 16384');
    return connection;
  },
  openCopy: connect,

  async saveCopy(connection, path) {
    for (const suffix of SUFFIXES) await files.remove(path + suffix);
    // This makes the folder. SQLite accepts an empty file as the target.
    await (await files.create(path)).close();
    await connection.run('VACUUM INTO ?', [absolutePath(path)]);
  },

  // With a write-ahead log, a second connection sees one moment while the first goes on reading and writing.
  async copyMain(inTurn, path) {
    const [mode] = await inTurn((main) => main.all<{ journal_mode: string }>('PRAGMA journal_mode', []));
    if (mode?.journal_mode !== 'wal') return inTurn((main) => this.saveCopy(main, path));
    const second = await connect(MAIN_DATABASE);
    await this.saveCopy(second, path).finally(() => second.close());
  },

  async moveMainTo(path) {
    for (const suffix of SUFFIXES) {
      if (await files.exists(MAIN_DATABASE + suffix))
        await files.rename(MAIN_DATABASE + suffix, path + suffix);
    }
  },

  async replaceMainWith(path) {
    for (const suffix of SUFFIXES) await files.remove(MAIN_DATABASE + suffix);
    await files.rename(path, MAIN_DATABASE);
  },
});

// Storage's SQLite interface on expo-sqlite in a browser, where each call is a message to a worker and back.
// Statements stay prepared, which spares two messages of a write's three and of a query's five.
import type { SqlConnection, SqlParameter } from '@aqb/storage';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

const MOST_PREPARED = 100;

export function mainConnectionTo(database: SQLiteDatabase): SqlConnection {
  /** By text, the least recently used first. */
  const prepared = new Map<string, { statement: SQLiteStatement; returnsRows: boolean }>();

  // Finalizing a failed statement fails again, with a vaguer message that would hide the first.
  async function discard(text: string): Promise<void> {
    await prepared
      .get(text)
      ?.statement.finalizeAsync()
      .catch(() => undefined);
    prepared.delete(text);
  }

  async function prepare(text: string) {
    let entry = prepared.get(text);
    if (!entry) {
      const [oldest] = prepared.keys();
      if (oldest !== undefined && prepared.size >= MOST_PREPARED) await discard(oldest);
      const statement = await database.prepareAsync(text);
      entry = { statement, returnsRows: (await statement.getColumnNamesAsync()).length > 0 };
    }
    prepared.delete(text);
    prepared.set(text, entry);
    return entry;
  }

  async function execute(text: string, params: SqlParameter[]) {
    const { statement, returnsRows } = await prepare(text);
    try {
      const result = await statement.executeAsync(params);
      // Reading every row is what ends a statement, and lets go of its locks.
      return { rows: returnsRows ? await result.getAllAsync() : [], changes: result.changes };
    } catch (error) {
      await discard(text);
      throw error;
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    run: async (text, params) => (await execute(text, params)).changes,
    all: async <Row>(text: string, params: SqlParameter[]) => (await execute(text, params)).rows as Row[],
    async close() {
      for (const text of [...prepared.keys()]) await discard(text);
      await database.closeAsync();
    },
  };
}

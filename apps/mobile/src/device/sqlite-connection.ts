// Storage's SQLite interface on expo-sqlite, for phones.
import type { SqlConnection, SqlParameter } from '@aqb/storage';
import type { SQLiteDatabase, SQLiteExecuteAsyncResult } from 'expo-sqlite';

export function connectionTo(database: SQLiteDatabase): SqlConnection {
  async function execute<Row, Value>(
    text: string,
    params: SqlParameter[],
    collect: (result: SQLiteExecuteAsyncResult<Row>) => Value | Promise<Value>,
  ): Promise<Value> {
    const statement = await database.prepareAsync(text);
    try {
      return await collect(await statement.executeAsync<Row>(params));
    } finally {
      // Finalizing a failed statement fails again, with a vaguer message that would hide the first.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    run: (text, params) => execute(text, params, (result) => result.changes),
    all: <Row>(text: string, params: SqlParameter[]) =>
      execute<Row, Row[]>(text, params, (result) => result.getAllAsync()),
    close: () => database.closeAsync(),
  };
}

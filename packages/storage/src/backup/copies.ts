// Works with copies of the database.
import { DatabaseDamage, isDamage } from '../core/failures';
import type { Host, SqlConnection } from '../core/host';
import { Reader } from '../core/reader';
import { sql } from '../core/sql';

export async function withCopy<Value>(
  host: Host,
  path: string,
  work: (db: Reader, connection: SqlConnection) => Promise<Value>,
): Promise<Value> {
  const connection = await host.databases.openCopy(path);
  try {
    return await work(new Reader(connection, host), connection);
  } finally {
    await connection.close();
  }
}

/** Reads every page. An empty file is a sound database to SQLite, so that is ruled out first. */
export async function requireSound(db: Reader): Promise<void> {
  const created = await db.count(sql`PRAGMA user_version`);
  if (!created || (await db.value(sql`PRAGMA quick_check(1)`)) !== 'ok') throw new DatabaseDamage();
}

export const isSoundCopy = (host: Host, path: string): Promise<boolean> =>
  withCopy(host, path, requireSound).then(
    () => true,
    (error: unknown) => (isDamage(error) ? false : Promise.reject(error)),
  );

export const databaseBytes = (db: Reader): Promise<number> =>
  db.count(sql`SELECT page_count * page_size FROM pragma_page_count, pragma_page_size`);

// Half-written input, kept apart from saved records so that it comes back after a kill.
import type { Reader } from './reader';
import { sql } from './sql';
import type { Transaction } from './transaction';

/** The caller checks its shape. Null when there is none, or it is damaged. */
export const readDraft = (db: Reader, key: string): Promise<unknown> =>
  db.json(sql`SELECT value FROM drafts WHERE key = ${key} AND json_valid(value)`);

/** The values of all whose keys start with `prefix`. */
export const listDrafts = (db: Reader, prefix: string): Promise<unknown[]> =>
  db.json(
    sql`SELECT json_group_array(json(value)) FROM drafts WHERE key GLOB ${`${prefix}*`} AND json_valid(value)`,
  );

export async function saveDraft(tx: Transaction, key: string, value: unknown): Promise<void> {
  await tx.run(
    sql`INSERT OR REPLACE INTO drafts (key, updatedAt, value) VALUES (${key}, ${tx.now}, ${JSON.stringify(value)})`,
  );
}

export async function discardDraft(tx: Transaction, key: string): Promise<void> {
  await tx.run(sql`DELETE FROM drafts WHERE key = ${key}`);
}

// How many of each bank's questions are known and how many are wrong. The rest are unseen.
import type { Reader } from '../core/reader';
import { sql } from '../core/sql';

export interface BankProgress {
  known: number;
  wrong: number;
}

/** By the bank's id. It is apart from the list of banks, which need not wait for it. */
export const readBankProgress = (db: Reader, workspaceId: number): Promise<Record<number, BankProgress>> =>
  db.json(sql`
    SELECT json_group_object(id, json((
      SELECT json_object('known', count(*) FILTER (WHERE NOT inWrongSet), 'wrong', count(*) FILTER (WHERE inWrongSet))
      FROM questions WHERE bankId = banks.id AND deleted = 0 AND lastResult <> 'none')))
    FROM banks WHERE workspaceId = ${workspaceId} AND deleted = 0`);

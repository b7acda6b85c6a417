// Question banks.
import { bankDescriptionSchema, bankNameSchema, parseOrRefuse, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

export interface BankSummary {
  id: number;
  name: string;
  description: string;
  questionCount: number;
  /** The learner's date, as `2027-01-31`. */
  lastPractised: string | null;
}

export const listBanks = (db: Reader, workspaceId: number): Promise<BankSummary[]> =>
  db.all(sql`
    SELECT id, name, description,
      (SELECT count(*) FROM questions WHERE bankId = banks.id AND deleted = 0) AS questionCount,
      (SELECT max(day) FROM dailyResults WHERE bankId = banks.id AND attempts > 0) AS lastPractised
    FROM banks WHERE workspaceId = ${workspaceId} AND deleted = 0 ORDER BY createdAt DESC, id DESC`);

export const createBank = (
  tx: Transaction,
  workspaceId: number,
  name: string,
  description = '',
): Promise<number> =>
  tx.insertOne('banks', {
    workspaceId,
    name: parseOrRefuse(bankNameSchema, name),
    description: parseOrRefuse(bankDescriptionSchema, description),
  });

/** Refuses a bank that has been deleted. */
export async function workspaceOfBank(db: Reader, bankId: number): Promise<number> {
  const workspaceId = await db.value<number>(
    sql`SELECT workspaceId FROM banks WHERE id = ${bankId} AND deleted = 0`,
  );
  if (workspaceId === null) throw new Refusal('That bank has been deleted.');
  return workspaceId;
}

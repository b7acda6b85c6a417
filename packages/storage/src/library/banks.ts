// Question banks.
import { bankDescriptionSchema, bankNameSchema, parseOrRefuse, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { moveToTrash, openTrashEntry } from '../core/trash-entries';

export interface BankSummary {
  id: number;
  name: string;
  description: string;
  questionCount: number;
  /** The learner's date, as `2027-01-31`. */
  lastPractised: string | null;
}

const BANK_ORDERS = {
  newest: sql`createdAt DESC, id DESC`,
  name: sql`name COLLATE NOCASE, id`,
  practised: sql`lastPractised DESC NULLS LAST, createdAt DESC, id DESC`,
  largest: sql`questionCount DESC, id DESC`,
};
export type BankSort = keyof typeof BANK_ORDERS;

export const listBanks = (
  db: Reader,
  workspaceId: number,
  sort: BankSort = 'newest',
): Promise<BankSummary[]> =>
  db.all(sql`
    SELECT id, name, description,
      (SELECT count(*) FROM questions WHERE bankId = banks.id AND deleted = 0) AS questionCount,
      (SELECT max(day) FROM dailyResults WHERE bankId = banks.id AND attempts > 0) AS lastPractised
    FROM banks WHERE workspaceId = ${workspaceId} AND deleted = 0 ORDER BY ${BANK_ORDERS[sort]}`);

export interface Bank {
  id: number;
  workspaceId: number;
  name: string;
  description: string;
}

/** Null once it has been deleted. */
export const readBank = async (db: Reader, id: number): Promise<Bank | null> =>
  (await db.first<Bank>(
    sql`SELECT id, workspaceId, name, description FROM banks WHERE id = ${id} AND deleted = 0`,
  )) ?? null;

export async function requireBank(db: Reader, id: number): Promise<Bank> {
  const bank = await readBank(db, id);
  if (!bank) throw new Refusal('That bank has been deleted.');
  return bank;
}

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
export const workspaceOfBank = async (db: Reader, bankId: number): Promise<number> =>
  (await requireBank(db, bankId)).workspaceId;

export async function describeBank(
  tx: Transaction,
  id: number,
  name: string,
  description: string,
): Promise<void> {
  await requireBank(tx, id);
  await tx.update('banks', sql`id = ${id}`, { name: parseOrRefuse(bankNameSchema, name) });
  await tx.update('banks', sql`id = ${id}`, {
    description: parseOrRefuse(bankDescriptionSchema, description),
  });
}

export async function deleteBank(tx: Transaction, id: number): Promise<void> {
  const { name } = await requireBank(tx, id);
  await moveToTrash(
    tx,
    await openTrashEntry(tx, 'banks', { code: 'text', text: name }),
    'banks',
    sql`id = ${id}`,
  );
}

// Requests that may cost credits. Each is stored before it is sent, and removed together with storing what it bought.
import type { Answer, ImportRequest, QuestionContent } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

export interface ChosenQuestion {
  id: number;
  versionId: number;
  before: QuestionContent;
}

/** What is needed to make sense of the reply, whenever it comes. */
export type Purchase =
  | { kind: 'grade'; details: { question: QuestionContent; answer: Answer } }
  | { kind: 'tutor'; details: { message: string } }
  | { kind: 'edit'; details: { prompt: string; chosen: ChosenQuestion[] } }
  | { kind: 'import'; details: ImportRequest };
export type PaidKind = Purchase['kind'];

export type PaidRequest<Kind extends PaidKind = PaidKind> = Extract<Purchase, { kind: Kind }> & {
  id: string;
  accountId: string;
  /** An attempt, a bank or an import job. */
  subjectId: number;
  /**
   * `lost` waits too, but the server could not be reached. `cancelled` has yet to be confirmed by the server.
   * `failed` cost nothing, and stays so that it can be shown and tried again.
   */
  status: 'waiting' | 'lost' | 'cancelled' | 'failed';
  error: string | null;
};

const FAILURE_DAYS = 30;

async function selectRequests(db: Reader, where: Sql): Promise<PaidRequest[]> {
  const rows = await db.all<Omit<PaidRequest, 'details'> & { details: string }>(
    sql`SELECT * FROM paidRequests WHERE ${where} ORDER BY rowid`,
  );
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
}

export const readPaidRequest = async (db: Reader, id: string): Promise<PaidRequest | undefined> =>
  (await selectRequests(db, sql`id = ${id}`))[0];

export const latestRequest = async <Kind extends PaidKind>(db: Reader, kind: Kind, subjectId: number) =>
  ((await selectRequests(db, sql`kind = ${kind} AND subjectId = ${subjectId}`)).at(-1) ??
    null) as PaidRequest<Kind> | null;

/** Those on which the server has yet to give its last word. */
export const listOpenRequests = (db: Reader, accountId: string): Promise<PaidRequest[]> =>
  selectRequests(db, sql`accountId = ${accountId} AND status <> 'failed'`);

const awaited = (kind: PaidKind, subjectId: number) =>
  sql`kind = ${kind} AND subjectId = ${subjectId} AND status IN ('waiting', 'lost')`;

/** False, with nothing stored, while another of its kind waits for the same subject. */
export async function addPaidRequest(
  tx: Transaction,
  { id, accountId, kind, subjectId, details }: Purchase & Pick<PaidRequest, 'id' | 'accountId' | 'subjectId'>,
): Promise<boolean> {
  if (await tx.count(sql`SELECT count(*) FROM paidRequests WHERE ${awaited(kind, subjectId)}`)) return false;
  await tx.run(sql`
    DELETE FROM paidRequests WHERE status = 'failed'
      AND (kind = ${kind} AND subjectId = ${subjectId} OR createdAt < ${tx.now - FAILURE_DAYS * 86_400_000})`);
  await tx.insertRows('paidRequests', [
    {
      id,
      accountId,
      kind,
      subjectId,
      status: 'waiting',
      details: JSON.stringify(details),
      createdAt: tx.now,
    },
  ]);
  return true;
}

/** Resolves to whether one was waiting. */
export const markCancelled = async (tx: Transaction, kind: PaidKind, subjectId: number): Promise<boolean> =>
  !!(await tx.run(sql`UPDATE paidRequests SET status = 'cancelled' WHERE ${awaited(kind, subjectId)}`));

export async function noteReachable(tx: Transaction, id: string, reachable: boolean): Promise<void> {
  const [from, to] = reachable ? ['lost', 'waiting'] : ['waiting', 'lost'];
  await tx.run(sql`UPDATE paidRequests SET status = ${to} WHERE id = ${id} AND status = ${from}`);
}

export async function removePaidRequest(tx: Transaction, id: string): Promise<void> {
  await tx.run(sql`DELETE FROM paidRequests WHERE id = ${id}`);
}

/** For one that is known to have cost nothing. If the learner had cancelled it, there is nothing to tell. */
export async function failPaidRequest(tx: Transaction, id: string, error: string | null): Promise<void> {
  await tx.run(sql`DELETE FROM paidRequests WHERE id = ${id} AND status = 'cancelled'`);
  await tx.run(
    sql`UPDATE paidRequests SET status = 'failed', error = ${error} WHERE id = ${id} AND status <> 'failed'`,
  );
}

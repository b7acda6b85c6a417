// The list of recent changes, kept in the database so that it survives a restart.
import { type Label, LIMITS } from '@aqb/domain';

import { readLabelled } from '../core/labels';
import type { Reader } from '../core/reader';
import { inBatches, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { type ChangeSubject, subjectOf } from './change-subject';

export interface RecentChange extends ChangeSubject {
  id: number;
  label: Label;
  createdAt: number;
  undone: 0 | 1;
}

export async function listRecentChanges(db: Reader): Promise<RecentChange[]> {
  const rows = await readLabelled<Omit<RecentChange, keyof ChangeSubject> & { subject: string }>(
    db,
    sql`SELECT id, label, subject, createdAt, undone FROM changes ORDER BY id DESC`,
  );
  return rows.map(({ subject, ...row }) => ({ ...row, ...(JSON.parse(subject) as ChangeSubject) }));
}

export async function recordChange(tx: Transaction, label: Label): Promise<number | null> {
  if (tx.steps.length === 0) return null;
  const subject = JSON.stringify(await subjectOf(tx, tx.steps));
  await tx.run(
    sql`INSERT INTO changes (label, subject, createdAt) VALUES (${JSON.stringify(label)}, ${subject}, ${tx.now})`,
  );
  const changeId = await tx.count(sql`SELECT max(id) FROM changes`);
  for (const step of tx.steps) {
    for (const rows of inBatches(step.rows, 10_000)) {
      await tx.run(
        sql`INSERT INTO changeSteps (changeId, step) VALUES (${changeId}, ${JSON.stringify({ ...step, rows })})`,
      );
    }
  }
  await tx.run(sql`DELETE FROM changeSteps WHERE changeId <= ${changeId - LIMITS.undoDepth}`);
  await tx.run(sql`DELETE FROM changes WHERE id <= ${changeId - LIMITS.undoDepth}`);
  return changeId;
}

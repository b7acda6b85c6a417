// The list of recent changes, kept in the database so that it survives a restart.
import { type Label, LIMITS } from '@aqb/domain';

import { readLabelled } from '../core/labels';
import type { Reader } from '../core/reader';
import { inBatches, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

export interface RecentChange {
  id: number;
  label: Label;
  createdAt: number;
  undone: 0 | 1;
}

export const listRecentChanges = (db: Reader): Promise<RecentChange[]> =>
  readLabelled(db, sql`SELECT id, label, createdAt, undone FROM changes ORDER BY id DESC`);

export async function recordChange(tx: Transaction, label: Label): Promise<number | null> {
  if (tx.steps.length === 0) return null;
  await tx.run(sql`INSERT INTO changes (label, createdAt) VALUES (${JSON.stringify(label)}, ${tx.now})`);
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

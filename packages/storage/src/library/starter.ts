// The workspace that a fresh install starts with. Until it is used, no other device hears of it.
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { STARTER_WORKSPACE_NAME } from './workspaces';

export const UNTOUCHED_STARTERS = sql`(
  SELECT id FROM workspaces WHERE name = ${STARTER_WORKSPACE_NAME} AND updatedAt = createdAt AND NOT deleted
    AND NOT EXISTS (SELECT 1 FROM banks WHERE workspaceId = workspaces.id)
    AND NOT EXISTS (SELECT 1 FROM notes WHERE workspaceId = workspaces.id)
    AND NOT EXISTS (SELECT 1 FROM tags WHERE workspaceId = workspaces.id)
    AND NOT EXISTS (SELECT 1 FROM practiceRuns WHERE workspaceId = workspaces.id))`;

const ANOTHER_IS_IN_USE = sql`EXISTS (SELECT 1 FROM workspaces WHERE NOT deleted AND id NOT IN ${UNTOUCHED_STARTERS})`;

/** Once the learner's own workspaces have arrived, it would only be an empty twin. */
export async function dropUntouchedStarter(tx: Transaction, when = ANOTHER_IS_IN_USE): Promise<void> {
  const unused = await tx.column<number>(sql`
    SELECT id FROM unsynced WHERE kind = 'workspaces' AND id IN ${UNTOUCHED_STARTERS}
      AND id NOT IN (SELECT workspaceId FROM importJobs) AND ${when}`);
  for (const id of unused) {
    await tx.run(sql`DELETE FROM workspaces WHERE id = ${id}`);
    await tx.run(sql`DELETE FROM unsynced WHERE kind = 'workspaces' AND id = ${id}`);
  }
}

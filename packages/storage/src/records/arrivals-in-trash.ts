// Keeps Trash in step with deletes and restores that were made elsewhere.
import { isMergeable, TRASHABLE_KINDS, type TrashableKind } from '@aqb/domain';

import { listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { openTrashEntry } from '../core/trash-entries';

const LABELS: Record<TrashableKind, string> = {
  workspaces: 'name',
  banks: 'name',
  folders: 'name',
  questions: `'Deleted questions'`,
  notes: 'title',
};

/** A delete from elsewhere gets its 30 days here too: this device may hold work that the other never saw. */
export async function syncTrashWith(
  tx: Transaction,
  written: Partial<Record<TrashableKind, number[]>>,
): Promise<void> {
  // Folders and questions that share a stamp were deleted together.
  const entries = new Map<string, number>();
  for (const kind of TRASHABLE_KINDS) {
    const ids = written[kind] ?? [];
    if (ids.length === 0) continue;
    const table = raw(kind);
    const merged = raw(isMergeable(kind) ? 'mergedIntoId IS NOT NULL' : 'FALSE');
    await tx.run(
      sql`UPDATE ${table} SET trashId = NULL WHERE id IN ${listOf(ids)} AND trashId IS NOT NULL AND (deleted = 0 OR ${merged})`,
    );
    const groups = await tx.all<{ key: string; label: string; ids: string }>(sql`
      SELECT ${raw(kind === 'folders' || kind === 'questions' ? `'at ' || deletionAt` : 'uuid')} AS key,
        ${raw(LABELS[kind])} AS label, min(id), json_group_array(id) AS ids
      FROM ${table} WHERE id IN ${listOf(ids)} AND deleted AND NOT purged AND trashId IS NULL AND NOT (${merged}) GROUP BY key`);
    for (const group of groups) {
      const trashId =
        entries.get(group.key) ?? (await openTrashEntry(tx, kind, { code: 'text', text: group.label }));
      entries.set(group.key, trashId);
      await tx.run(
        sql`UPDATE ${table} SET trashId = ${trashId} WHERE id IN (SELECT value FROM json_each(${group.ids}))`,
      );
    }
  }
}

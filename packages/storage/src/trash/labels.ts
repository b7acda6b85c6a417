// What Trash entries are called, in a form that an export can carry.
import { describeLabel, type Label, TRASHABLE_KINDS } from '@aqb/domain';
import { z } from 'zod';

import { readLabelled } from '../core/labels';
import type { Reader } from '../core/reader';
import { type RecordScope, scopeCondition } from '../core/scope';
import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { IN_TRASH } from './contents';

function canBeWorded(label: unknown): boolean {
  try {
    return typeof describeLabel(label as Label) === 'string';
  } catch {
    return false;
  }
}

/** An entry is known by the UUID of one record in it. */
export const trashLabelSchema = z.object({
  kind: z.enum(TRASHABLE_KINDS),
  id: z.string(),
  label: z.custom<Label>(canBeWorded),
});
export type TrashLabel = z.infer<typeof trashLabelSchema>;

export async function listTrashLabels(db: Reader, scope: RecordScope): Promise<TrashLabel[]> {
  const labels: TrashLabel[] = [];
  for (const kind of TRASHABLE_KINDS) {
    const entries = sql`
      SELECT kind, uuid AS id, label FROM trash JOIN (
        SELECT trashId, uuid, min(id) FROM ${raw(kind)} WHERE ${IN_TRASH} AND ${scopeCondition(kind, scope)} GROUP BY trashId
      ) ON trashId = trash.id WHERE kind = ${kind}`;
    for (const label of await readLabelled<TrashLabel>(db, entries)) labels.push(label);
  }
  return labels;
}

/** Only entries after `lastEntryId` are named. */
export async function applyTrashLabels(
  tx: Transaction,
  labels: readonly TrashLabel[],
  lastEntryId: number,
): Promise<void> {
  for (const { kind, id, label } of labels) {
    await tx.run(sql`
      UPDATE trash SET label = ${JSON.stringify(label)}
      WHERE id > ${lastEntryId} AND id = (SELECT trashId FROM ${raw(kind)} WHERE uuid = ${id})`);
  }
}

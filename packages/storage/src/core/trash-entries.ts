// Puts records in Trash.
import type { Label, RecordKind, TrashableKind } from '@aqb/domain';

import { type Sql, sql } from './sql';
import type { Transaction } from './transaction';

/** `kind` is the outermost thing deleted. An entry that no record names is not shown. */
export async function openTrashEntry(tx: Transaction, kind: RecordKind, label: Label): Promise<number> {
  await tx.run(
    sql`INSERT INTO trash (kind, label, deletedAt) VALUES (${kind}, ${JSON.stringify(label)}, ${tx.now})`,
  );
  return tx.count(sql`SELECT max(id) FROM trash`);
}

/** What a folder held when it was deleted alone, and what moves back into it when it is restored. */
export type KeptContents = Record<'folderIds' | 'questionIds', number[]>;

export async function noteKeptContents(tx: Transaction, trashId: number, kept: KeptContents): Promise<void> {
  await tx.run(sql`UPDATE trash SET keptContents = ${JSON.stringify(kept)} WHERE id = ${trashId}`);
}

/** Leaves what was deleted earlier in its own entry. */
export const moveToTrash = (
  tx: Transaction,
  trashId: number,
  kind: TrashableKind,
  where: Sql,
): Promise<number[]> => tx.update(kind, sql`deleted = 0 AND (${where})`, { deleted: true, trashId });

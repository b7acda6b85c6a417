// Empties Trash, when asked or when an entry's 30 days are over.
import { TRASHABLE_KINDS } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import { noteMilestone } from '../core/milestones';
import { listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { ageInTrash, timeServed, TRASH_TERM } from './ageing';
import { IN_TRASH } from './contents';
import { purgeParts } from './parts';
import { purgeRecords } from './purge';

async function purgeEntries(tx: Transaction, entryIds: readonly number[]): Promise<void> {
  if (entryIds.length === 0) return;
  for (const kind of TRASHABLE_KINDS) {
    const ids = await idsWhere(tx, kind, sql`${IN_TRASH} AND trashId IN ${listOf(entryIds)}`);
    await purgeRecords(tx, kind, ids);
  }
  await purgeParts(tx, entryIds);
  await tx.run(sql`DELETE FROM trash WHERE id IN ${listOf(entryIds)}`);
}

/** "Delete for good". */
export async function purgeTrashEntries(tx: Transaction, entryIds: readonly number[]): Promise<void> {
  await purgeEntries(tx, entryIds);
  await noteMilestone(tx, 'deletionForGood');
}

export async function purgeExpiredTrash(tx: Transaction): Promise<void> {
  await tx.run(sql`UPDATE trash SET keptFor = ${timeServed(tx.now)}, countedAt = ${tx.now}`);
  const expired = await tx.column<number>(
    sql`SELECT id FROM trash WHERE ${ageInTrash(tx.now)} >= ${TRASH_TERM}`,
  );
  await purgeEntries(tx, expired);
}

// The server purges below whatever is deleted, as it knew things. What lives on here has to go to it again, whole.
import { TRASHABLE_KINDS, type TrashableKind } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import { joinSql, listOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { markDirtyWithContents } from '../core/dirty-flags';
import { ownedBy } from '../core/scope';
import { stagedAs } from './staging';

const arriving = (kind: TrashableKind) => sql`SELECT uuid FROM stagedRecords WHERE ${stagedAs(kind)}`;
const arrivingPurged = (kind: TrashableKind) => sql`${arriving(kind)} AND record ->> 'purged'`;

/** Holds for a record when `condition` holds for it or for one of its owners. */
function atOrAbove(kind: TrashableKind, condition: (kind: TrashableKind) => Sql): Sql {
  const levels = TRASHABLE_KINDS.flatMap((level) => ownedBy(kind, level, condition(level)) ?? []);
  return sql`(${joinSql(levels, ' OR ')})`;
}

/** A change made here, such as a move or a restore, may have taken a record out of what was purged. */
async function resendLocalChanges(tx: Transaction): Promise<void> {
  const purgedKinds: TrashableKind[] = [];
  for (const kind of TRASHABLE_KINDS)
    if (await tx.first(sql`${arrivingPurged(kind)} LIMIT 1`)) purgedKinds.push(kind);
  for (const kind of TRASHABLE_KINDS) {
    if (!purgedKinds.some((purged) => ownedBy(kind, purged, raw('TRUE')))) continue;
    await markDirtyWithContents(
      tx,
      kind,
      sql`NOT deleted AND id IN (SELECT id FROM unsynced WHERE kind = ${kind})`,
    );
  }
}

/** Runs `apply`. An arriving record that was in something deleted, and is live afterwards, may have lost parts too. */
export async function resendingWhatWasPurged(tx: Transaction, apply: () => Promise<void>): Promise<void> {
  await resendLocalChanges(tx);
  const exposed = new Map<TrashableKind, number[]>();
  for (const kind of TRASHABLE_KINDS) {
    const wasInDeleted = atOrAbove(kind, (level) => sql`deleted OR uuid IN (${arrivingPurged(level)})`);
    const ids = await idsWhere(tx, kind, sql`uuid IN (${arriving(kind)}) AND ${wasInDeleted}`);
    if (ids.length > 0) exposed.set(kind, ids);
  }
  await apply();
  for (const [kind, ids] of exposed) {
    await markDirtyWithContents(
      tx,
      kind,
      sql`id IN ${listOf(ids)} AND NOT ${atOrAbove(kind, () => raw('deleted'))}`,
    );
  }
}

// The second half of a restore that replaces: removes what the archive does not hold.
import { declarationOf, isTrashable, ownerOf, RECORD_KINDS, type RecordKind } from '@aqb/domain';

import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { moveToTrash, openTrashEntry } from '../core/trash-entries';
import { ownedBy, type RecordScope } from '../core/scope';
import { type RecordSource, stagedFrom } from './staging';

/** Only records whose owner is in the archive are looked at, so that what goes to Trash can come back whole. */
export async function removeUnlisted(
  tx: Transaction,
  source: RecordSource,
  scope: RecordScope['kind'],
): Promise<void> {
  const listed = (kind: RecordKind) =>
    sql`(SELECT localId FROM stagedRecords WHERE ${stagedFrom(source, kind)})`;
  let trashId: number | undefined;
  for (const kind of RECORD_KINDS) {
    const inScope = scope === 'everything' || (kind !== scope && ownedBy(kind, scope, raw('TRUE')) !== null);
    if (!inScope || declarationOf(kind).history) continue;
    const owner = ownerOf(kind);
    const underListed = owner ? sql`${raw(owner.field)} IN ${listed(owner.target)}` : raw('TRUE');
    const unlisted = sql`deleted = 0 AND ${underListed} AND id NOT IN ${listed(kind)}`;
    if (!isTrashable(kind)) await tx.update(kind, unlisted, { deleted: true });
    else if (await tx.first(sql`SELECT 1 FROM ${raw(kind)} WHERE ${unlisted}`)) {
      trashId ??= await openTrashEntry(tx, kind, { code: 'replacedByRestore' });
      await moveToTrash(tx, trashId, kind, unlisted);
    }
  }
}

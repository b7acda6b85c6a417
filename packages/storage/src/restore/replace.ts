// The second half of a restore that replaces: moves to Trash what was not restored.
import { declarationOf, isTrashable, ownerOf, RECORD_KINDS, type RecordKind } from '@aqb/domain';

import { ownedBy, type RecordScope } from '../core/scope';
import { allOf, listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { linksWithinScope } from '../records/pages';
import type { IdsByKind } from '../records/write';
import { fileInTrash } from '../trash/filing';
import { fileParts, restampPagesOf } from '../trash/parts';

/** More questions of one bank than this share an entry. */
const MOST_NAMED_QUESTIONS = 20;

/** Only records whose owner is `listed` are looked at, so that what goes to Trash can come back whole. */
export async function removeUnlisted(
  tx: Transaction,
  listed: IdsByKind,
  scope: RecordScope['kind'],
): Promise<void> {
  const idsOf = (kind: RecordKind) => listOf(listed[kind] ?? []);
  const removed: IdsByKind = {};
  for (const kind of RECORD_KINDS) {
    const inScope = scope === 'everything' || (kind !== scope && ownedBy(kind, scope, raw('TRUE')) !== null);
    if (!inScope || declarationOf(kind).history) continue;
    const owner = ownerOf(kind);
    const underListed = owner ? sql`${raw(owner.field)} IN ${idsOf(owner.target)}` : raw('TRUE');
    // An export of one workspace leaves out the links that reach into another.
    const endsInside = (scope === 'workspaces' ? linksWithinScope(kind) : []).map(
      ({ field, target }) =>
        sql`${raw(field)} IN ${idsOf(target)} OR ${raw(field)} IN ${listOf(removed[target] ?? [])}`,
    );
    const ids = await tx.update(
      kind,
      allOf(sql`deleted = 0 AND id NOT IN ${idsOf(kind)}`, underListed, ...endsInside),
      {
        deleted: true,
      },
    );
    removed[kind] = ids;
    if (!isTrashable(kind)) await fileParts(tx, kind, ids);
  }
  await restampPagesOf(tx, removed.noteElements ?? []);
  await fileInTrash(tx, removed, MOST_NAMED_QUESTIONS);
}

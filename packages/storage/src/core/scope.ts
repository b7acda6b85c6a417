// Which records belong to a workspace, a bank or any other owner.
import { ownerOf, type RecordKind } from '@aqb/domain';

import { idsWhere } from './ids';
import type { Reader } from './reader';
import { raw, type Sql, sql } from './sql';

/** Everything, one workspace or one bank. A bank comes with its attempts and tags; notes stay with the workspace. */
export type RecordScope = { kind: 'everything' } | { kind: 'workspaces' | 'banks'; id: number };

/** A condition on `kind` for the records at or below those of `rootKind` that match `root`. Null if there are none. */
export function ownedBy(kind: RecordKind, rootKind: RecordKind, root: Sql): Sql | null {
  if (kind === rootKind) return root;
  const owner = ownerOf(kind);
  if (!owner) return null;
  const above = ownedBy(owner.target, rootKind, root);
  return above && sql`${raw(owner.field)} IN (SELECT id FROM ${raw(owner.target)} WHERE ${above})`;
}

export function scopeCondition(kind: RecordKind, scope: RecordScope): Sql {
  if (scope.kind === 'everything') return raw('TRUE');
  if (scope.kind === 'banks' && kind === 'workspaces')
    return sql`id = (SELECT workspaceId FROM banks WHERE id = ${scope.id})`;
  if (scope.kind === 'banks' && kind === 'tags') {
    return sql`id IN (SELECT tagId FROM questionTags WHERE ${scopeCondition('questionTags', scope)})`;
  }
  return ownedBy(kind, scope.kind, sql`id = ${scope.id}`) ?? raw('FALSE');
}

/** The local ids to hand to `readRecords`, a batch at a time. */
export const listRecordIds = (db: Reader, kind: RecordKind, scope: RecordScope): Promise<number[]> =>
  idsWhere(db, kind, scopeCondition(kind, scope));

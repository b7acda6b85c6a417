// Removes the content of what devices have deleted. Bare ids stay, so that a stale copy cannot bring one back.
import {
  isTrashable,
  ownerOf,
  type PortableRecord,
  RECORD_KINDS,
  type RecordKind,
  tombstoneOf,
} from '@aqb/domain';
import { eq, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { syncRecords } from '../../db/schema/sync';
import { Freed, keyedBy } from './records';

type IdsByKind = Map<RecordKind, string[]>;

const { id, kind, ownerId, answeredId, deleted, purged, record } = syncRecords;

/** The deleted records among these and their owners, apart from those in `seen`, to which it adds. */
async function deletedAtOrAbove(
  tx: Db,
  userId: string,
  start: string[],
  seen: Set<string>,
): Promise<IdsByKind> {
  const found: IdsByKind = new Map(RECORD_KINDS.map((each) => [each, []]));
  const unseen = (ids: string[]) => ids.filter((each) => !seen.has(each) && seen.add(each));
  for (let level = unseen(start); level.length > 0;) {
    // Fetching costs by the row, so it all comes as one.
    const [summary] = await tx
      .select({
        deleted: sql<
          [RecordKind, string][] | null
        >`json_agg(json_build_array(${kind}, ${id})) filter (where ${deleted})`,
        ownerIds: sql<string[] | null>`json_agg(distinct ${ownerId}) filter (where ${ownerId} is not null)`,
      })
      .from(syncRecords)
      .where(keyedBy(userId, id, level));
    for (const [each, deletedId] of summary?.deleted ?? []) found.get(each)?.push(deletedId);
    level = unseen(summary?.ownerIds ?? []);
  }
  return found;
}

/** `roots` and all that they own. With `sparesAttempts`, attempts and the versions that they answered are left out. */
async function withOwned(
  tx: Db,
  userId: string,
  roots: IdsByKind,
  sparesAttempts: boolean,
): Promise<IdsByKind> {
  const doomed = new Map(roots);
  for (const each of RECORD_KINDS) {
    const owner = ownerOf(each);
    const ownerIds = (owner && doomed.get(owner.target)) ?? [];
    if (ownerIds.length === 0) continue;
    const rows = await tx
      .select({ id, answeredId })
      .from(syncRecords)
      .where(keyedBy(userId, ownerId, ownerIds, eq(kind, each)));
    if (each === 'attempts' && sparesAttempts) {
      const answered = new Set(rows.flatMap((row) => row.answeredId?.split(' ') ?? []));
      doomed.set(
        'questionVersions',
        (doomed.get('questionVersions') ?? []).filter((version) => !answered.has(version)),
      );
    } else doomed.set(each, (doomed.get(each) ?? []).concat(rows.map((row) => row.id)));
  }
  return doomed;
}

async function removeContent(tx: Db, userId: string, doomed: IdsByKind, freed: Freed): Promise<void> {
  for (const [each, ids] of doomed) {
    if (ids.length === 0) continue;
    const these = keyedBy(userId, id, ids, eq(purged, false));
    if (!isTrashable(each)) freed.add(await tx.delete(syncRecords).where(these).returning(Freed.COLUMNS));
    // A question's own record holds no content.
    else if (each === 'questions') await tx.update(syncRecords).set({ purged: true }).where(these);
    else {
      for (const row of await tx
        .select({ id, record, ...Freed.COLUMNS })
        .from(syncRecords)
        .where(these)) {
        const tombstone = JSON.stringify(tombstoneOf(each, JSON.parse(row.record) as PortableRecord));
        await tx
          .update(syncRecords)
          .set({ purged: true, media: null, record: tombstone })
          .where(keyedBy(userId, id, [row.id]));
        freed.add([{ ...row, bytes: row.bytes - Buffer.byteLength(tombstone) }]);
      }
    }
  }
}

/** Purges below whatever is deleted at or above `ids`. Attempts outlive their question and bank, but not their workspace. */
export async function purgeDeleted(
  tx: Db,
  userId: string,
  ids: string[],
  freed: Freed,
  seen: Set<string>,
): Promise<void> {
  const roots = await deletedAtOrAbove(tx, userId, ids, seen);
  const workspaces: IdsByKind = new Map([['workspaces', roots.get('workspaces') ?? []]]);
  roots.delete('workspaces');
  await removeContent(tx, userId, await withOwned(tx, userId, workspaces, false), freed);
  await removeContent(tx, userId, await withOwned(tx, userId, roots, true), freed);
}

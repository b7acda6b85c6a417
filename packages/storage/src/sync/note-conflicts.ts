// A note that was edited on two devices is kept twice, one marked as the conflicted copy.
import type { PortableRecord } from '@aqb/domain';

import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { copyAsConflicted } from '../notes/conflicted-copy';
import { restampPages } from '../notes/paper';
import { toColumn } from '../records/columns';
import { stagedAs } from './staging';

type Text = Record<'title' | 'body', string>;

interface LocalNote {
  id: number;
  uuid: string;
  workspaceId: number;
  kind: 'rich' | 'paper';
  title: string;
  body: string;
  updatedAt: number;
  baseStamp: number | null;
  incoming: string;
}

/** The page as it is here becomes the copy, so wherever the two pages clash the original can take the other's. */
async function yieldPage(tx: Transaction, noteId: number): Promise<void> {
  await tx.run(sql`UPDATE notes SET updatedAt = 0 WHERE id = ${noteId}`);
  await tx.run(sql`
    UPDATE noteElements SET updatedAt = 0
    WHERE noteId = ${noteId} AND uuid IN (SELECT uuid FROM stagedRecords WHERE ${stagedAs('noteElements')})`);
}

/**
 * Once the server has purged a note, no device knows what another's next text grew from, so a difference is a
 * conflict unless the note itself shows otherwise.
 */
const forgetBases = (tx: Transaction, purged: (kind: 'notes' | 'workspaces') => Sql) =>
  tx.run(sql`
    DELETE FROM syncNotes WHERE noteId IN (${purged('notes')})
      OR noteId IN (SELECT id FROM notes WHERE workspaceId IN (${purged('workspaces')}))`);

/** Whether a version, here or arriving, shows that an edit began from this text. */
const wasEditedFrom = (tx: Transaction, { id, uuid }: LocalNote, { title, body }: Text) =>
  tx.first(sql`
    SELECT 1 FROM noteVersions WHERE noteId = ${id} AND (title, body) = (${title}, ${body})
    UNION ALL SELECT 1 FROM stagedRecords WHERE ${stagedAs('noteVersions')}
      AND (record ->> 'noteId', record ->> 'title', record ->> 'body') = (${uuid}, ${title}, ${body})`);

/** Whether the arriving page holds every element of the one here, unchanged. */
const isContained = async (tx: Transaction, { id }: LocalNote) =>
  !(await tx.first(sql`
    SELECT 1 FROM noteElements WHERE noteId = ${id} AND NOT EXISTS (
      SELECT 1 FROM stagedRecords WHERE ${stagedAs('noteElements')}
        AND uuid = noteElements.uuid AND record ->> 'updatedAt' = noteElements.updatedAt)`));

/** Whether the page here holds every element of the arriving one, unchanged. */
const containsArriving = async (tx: Transaction, { uuid }: LocalNote) =>
  !(await tx.first(sql`
    SELECT 1 FROM stagedRecords WHERE ${stagedAs('noteElements')} AND record ->> 'noteId' = ${uuid} AND NOT EXISTS (
      SELECT 1 FROM noteElements WHERE uuid = stagedRecords.uuid AND updatedAt = record ->> 'updatedAt')`));

/** A server that has lost pushes may hold a text that grew from an older one than this device last synced. */
export async function forgetAllNoteBases(tx: Transaction): Promise<void> {
  await tx.run(sql`DELETE FROM syncNotes`);
}

/** For the notes of a push that has just been committed. */
export async function advanceNoteBases(tx: Transaction): Promise<void> {
  await tx.run(sql`
    INSERT OR REPLACE INTO syncNotes (noteId, baseStamp)
    SELECT id, updatedAt FROM syncSent WHERE kind = 'notes' AND updatedAt IS NOT NULL AND refusal IS NULL`);
  await forgetBases(tx, (kind) => sql`SELECT id FROM syncSent WHERE kind = ${kind} AND deleted`);
}

/** Runs `apply` on the staged records, first copying whichever side of a conflict it would overwrite or ignore. */
export async function keepingBothNotes<Result>(
  tx: Transaction,
  apply: () => Promise<Result>,
): Promise<Result> {
  await forgetBases(
    tx,
    (kind) => sql`
    SELECT id FROM ${raw(kind)} WHERE uuid IN (
      SELECT uuid FROM stagedRecords WHERE ${stagedAs(kind)} AND record ->> 'purged')`,
  );
  const arriving = sql`(
    SELECT uuid, record FROM stagedRecords WHERE ${stagedAs('notes')} AND NOT record ->> 'purged'
  ) AS arriving`;
  const changedOnBoth = await tx.all<LocalNote>(sql`
    SELECT id, uuid, workspaceId, kind, title, body, updatedAt, baseStamp, record AS incoming
    FROM ${arriving} JOIN notes USING (uuid) LEFT JOIN syncNotes ON noteId = id
    WHERE NOT purged AND updatedAt IS NOT baseStamp AND record ->> 'updatedAt' IS NOT baseStamp`);
  const mergedPages: number[] = [];
  for (const local of changedOnBoth) {
    const incoming = JSON.parse(local.incoming) as PortableRecord;
    const ours = { title: local.title, body: local.body };
    const theirs = { title: String(incoming.title), body: String(toColumn(incoming.body)) };
    const baseIsUnknown = local.baseStamp === null;
    if (local.kind === 'paper') {
      if (baseIsUnknown && local.updatedAt === incoming.updatedAt) continue;
      const holdsTheOther = incoming.updatedAt > local.updatedAt ? isContained : containsArriving;
      if (baseIsUnknown && ours.title === theirs.title && (await holdsTheOther(tx, local))) continue;
      await copyAsConflicted(tx, local, ours);
      await yieldPage(tx, local.id);
      mergedPages.push(local.id);
    } else if (ours.title !== theirs.title || ours.body !== theirs.body) {
      const loser = incoming.updatedAt >= local.updatedAt ? ours : theirs;
      if (!(baseIsUnknown && (await wasEditedFrom(tx, local, loser))))
        await copyAsConflicted(tx, local, loser);
    }
  }

  const bases = await tx.json<[uuid: string, stamp: number][]>(
    sql`SELECT json_group_array(json_array(uuid, record ->> 'updatedAt')) FROM ${arriving}`,
  );
  const result = await apply();
  await tx.run(sql`
    INSERT OR REPLACE INTO syncNotes (noteId, baseStamp)
    SELECT notes.id, base.value ->> 1 FROM json_each(${JSON.stringify(bases)}) AS base CROSS JOIN notes ON uuid = base.value ->> 0`);
  // These pages still hold strokes that only this device has, which other devices must see as an edit.
  await restampPages(tx, mergedPages);
  return result;
}

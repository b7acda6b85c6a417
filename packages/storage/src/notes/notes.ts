// Makes, reads and deletes one note.
import { type Label, type NoteKind, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { allOf, listOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { adoptTags } from '../library/tag-changes';
import { ensureTags, setTags } from '../library/tags';
import { moveToTrash, openTrashEntry } from '../core/trash-entries';
import { decodeBody, encodeBody } from '../codecs/note';
import { requireWorkspace } from '../library/require-workspace';
import { survivingWorkspace } from '../library/workspaces';

export const UNTITLED_NOTE = 'Untitled note';

/** Names a note that need not exist yet, so that one which is opened and left empty is never stored. */
export interface NoteAddress {
  uuid: string;
  kind: NoteKind;
  workspaceId: number;
}

export interface Note extends NoteAddress {
  id: number;
  title: string;
  /** Null when it cannot be read. */
  markdown: string | null;
  tagIds: number[];
  conflicted: boolean;
  /** True too when its workspace is deleted. */
  deleted: boolean;
  updatedAt: number;
}

export const NOTE_TAG_IDS = raw(
  '(SELECT json_group_array(tagId) FROM noteTags WHERE noteId = notes.id AND noteTags.deleted = 0)',
);

type NoteRow = Omit<Note, 'markdown' | 'tagIds' | 'conflicted' | 'deleted'> &
  Record<'body' | 'tagIds', string> &
  Record<'conflicted' | 'deleted', number>;

async function noteWhere(db: Reader, condition: Sql): Promise<Note | null> {
  const row = await db.first<NoteRow>(sql`
    SELECT notes.id, notes.uuid, kind, workspaceId, title, body, notes.updatedAt, ${NOTE_TAG_IDS} AS tagIds,
      conflictOfId IS NOT NULL AS conflicted, notes.deleted OR workspaces.deleted AS deleted
    FROM notes JOIN workspaces ON workspaces.id = workspaceId WHERE ${condition}`);
  if (!row) return null;
  const { body, tagIds, conflicted, deleted, ...note } = row;
  return {
    ...note,
    markdown: decodeBody(body),
    tagIds: JSON.parse(tagIds) as number[],
    conflicted: conflicted === 1,
    deleted: deleted === 1,
  };
}

export const readNote = (db: Reader, id: number): Promise<Note | null> =>
  noteWhere(db, sql`notes.id = ${id}`);

export const findNote = (db: Reader, uuid: string): Promise<Note | null> =>
  noteWhere(db, sql`notes.uuid = ${uuid}`);

export const UNREADABLE_NOTE = 'This note cannot be read, so it is not saved over.';

/** Refuses a note that is deleted or cannot be read. */
export async function editableNote(db: Reader, id: number): Promise<Note & { markdown: string }> {
  const note = await readNote(db, id);
  if (!note || note.deleted) throw new Refusal('That note has been deleted.');
  if (note.markdown === null) throw new Refusal(UNREADABLE_NOTE);
  return { ...note, markdown: note.markdown };
}

export async function createNote(
  tx: Transaction,
  startedInId: number,
  kind: NoteKind,
  uuid = tx.host.newUuid(),
): Promise<number> {
  const workspaceId = await survivingWorkspace(tx, startedInId);
  await requireWorkspace(tx, workspaceId);
  // A note is made by its first change, such as a link. Undoing that must not take what was written since.
  const blank = { uuid, workspaceId, kind, title: '', body: encodeBody('') };
  return tx.insertOne('notes', blank, { undoable: false });
}

/** The id of the note at an address, made now if this is the first thing saved to it. */
export const ensureNote = async (
  tx: Transaction,
  { uuid, kind, workspaceId }: NoteAddress,
): Promise<number> =>
  (await tx.value<number>(sql`SELECT id FROM notes WHERE uuid = ${uuid}`)) ??
  createNote(tx, workspaceId, kind, uuid);

/** Makes these the note's only tags, creating those that are new. */
export async function tagNote(tx: Transaction, id: number, names: readonly string[]): Promise<void> {
  const { workspaceId } = await editableNote(tx, id);
  await setTags(tx, 'noteTags', id, await ensureTags(tx, workspaceId, names));
}

/** They get that workspace's tags of the same names, and keep their links. */
export async function moveNotes(tx: Transaction, ids: readonly number[], workspaceId: number): Promise<void> {
  await requireWorkspace(tx, workspaceId);
  const moved = await tx.update('notes', sql`id IN ${listOf(ids)} AND deleted = 0`, { workspaceId });
  await adoptTags(tx, sql`noteId IN ${listOf(moved)}`, workspaceId, 'noteTags');
}

/** Its title, or else how it starts. */
export async function labelOfNote(db: Reader, id: number): Promise<Label> {
  const text = await db.value<string>(sql`
    SELECT coalesce(nullif(trim(title), ''), nullif(substr(summary, 1, 60), ''))
    FROM notes LEFT JOIN noteSearch ON noteId = id WHERE id = ${id}`);
  return text === null ? { code: 'untitledNote' } : { code: 'text', text };
}

export async function deleteNote(tx: Transaction, id: number): Promise<void> {
  await moveToTrash(
    tx,
    await openTrashEntry(tx, 'notes', await labelOfNote(tx, id)),
    'notes',
    sql`id = ${id}`,
  );
}

/**
 * Removes a note that holds nothing and has no past, without a stop in Trash, and says whether it did. The link to
 * the question that it was started from counts as nothing.
 */
export async function discardNoteIfBlank(
  tx: Transaction,
  uuid: string,
  startedFromId?: number,
): Promise<boolean> {
  const partsIn = (table: string) => raw(`SELECT 1 FROM ${table} WHERE noteId = notes.id AND deleted = 0`);
  const blank = allOf(
    sql`uuid = ${uuid} AND title = '' AND body = ${encodeBody('')}`,
    ...['noteVersions', 'noteElements', 'noteTags'].map((table) => sql`NOT EXISTS (${partsIn(table)})`),
    sql`NOT EXISTS (${partsIn('noteLinks')} AND questionId IS NOT ${startedFromId ?? null})`,
  );
  // Another device may have seen it by now, so it leaves the same tombstone as a purge.
  const [id] = await tx.update('notes', blank, { deleted: true });
  if (id === undefined) return false;
  await tx.update('noteLinks', sql`noteId = ${id}`, { deleted: true });
  await tx.run(sql`UPDATE notes SET purged = 1 WHERE id = ${id}`);
  return true;
}

/** The other side of a conflict: a copy's original, or else the note's newest conflicted copy. */
export const findOtherVersion = (db: Reader, id: number) =>
  db.first<Pick<Note, 'uuid' | 'kind'>>(sql`
    SELECT uuid, kind FROM notes
    WHERE deleted = 0 AND (conflictOfId = ${id} OR id = (SELECT conflictOfId FROM notes WHERE id = ${id}))
    ORDER BY conflictOfId IS ${id}, id DESC LIMIT 1`);

/** Says that the note was kept beside another, and can now stand alone. */
export async function clearConflictMark(tx: Transaction, id: number): Promise<void> {
  await tx.update('notes', sql`id = ${id}`, { conflictOfId: null });
}

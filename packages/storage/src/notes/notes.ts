// Makes, reads and deletes one note.
import { type NoteKind, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { ensureTags, setTags } from '../library/tags';
import { moveToTrash, openTrashEntry } from '../core/trash-entries';
import { decodeBody, encodeBody } from '../codecs/note';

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
  workspaceId: number,
  kind: NoteKind,
  uuid = tx.host.newUuid(),
): Promise<number> {
  if (!(await tx.first(sql`SELECT 1 FROM workspaces WHERE id = ${workspaceId} AND deleted = 0`))) {
    throw new Refusal('That workspace has been deleted.');
  }
  return tx.insertOne('notes', { uuid, workspaceId, kind, title: '', body: encodeBody('') });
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

export async function deleteNote(tx: Transaction, id: number): Promise<void> {
  const name = await tx.value<string>(sql`
    SELECT coalesce(nullif(trim(title), ''), nullif(substr(summary, 1, 60), ''))
    FROM notes LEFT JOIN noteSearch ON noteId = id WHERE id = ${id}`);
  await moveToTrash(
    tx,
    await openTrashEntry(tx, 'notes', { code: 'text', text: name ?? UNTITLED_NOTE }),
    'notes',
    sql`id = ${id}`,
  );
}

/** Removes a note that holds nothing and has no past, without a stop in Trash. */
export async function discardNoteIfBlank(tx: Transaction, uuid: string): Promise<void> {
  const unused = ['noteVersions', 'noteElements', 'noteTags', 'noteLinks']
    .map((table) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE noteId = notes.id AND deleted = 0)`)
    .join(' AND ');
  const blank = sql`uuid = ${uuid} AND title = '' AND body = ${encodeBody('')} AND ${raw(unused)}`;
  // Another device may have seen it by now, so it leaves the same shell as a purge.
  const [id] = await tx.update('notes', blank, { deleted: true });
  if (id !== undefined) await tx.run(sql`UPDATE notes SET purged = 1 WHERE id = ${id}`);
}

/** Says that the note was kept beside another, and can now stand alone. */
export async function clearConflictMark(tx: Transaction, id: number): Promise<void> {
  await tx.update('notes', sql`id = ${id}`, { conflictOfId: null });
}

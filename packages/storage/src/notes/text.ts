// Saves a note's title and Markdown as they are typed, and keeps earlier versions.
import { LIMITS, type NoteText, Refusal, sameNoteText, summarizeRichText } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { allOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { ensureWorkspace } from '../library/workspaces';
import { repairStructure } from '../library/repair';
import { decodeBody, encodeBody } from '../codecs/note';
import { copyAsConflicted } from './conflicted-copy';
import { editableNote, type Note, readNote, UNREADABLE_NOTE } from './notes';

const VERSION_INTERVAL_MS = 5 * 60_000;
/** Losing this many characters in one save may be a slip, such as typing over a selection. */
const SUDDEN_LOSS = 80;

export interface NoteVersion {
  id: number;
  title: string;
  /** Null when it cannot be read. */
  markdown: string | null;
  /** When its text was written. */
  createdAt: number;
}

export async function readNoteVersion(db: Reader, id: number): Promise<NoteVersion | null> {
  const row = await db.first<Omit<NoteVersion, 'markdown'> & { body: string }>(
    sql`SELECT id, title, body, createdAt FROM noteVersions WHERE id = ${id}`,
  );
  return row ? { id, title: row.title, createdAt: row.createdAt, markdown: decodeBody(row.body) } : null;
}

export interface NoteVersionSummary extends Omit<NoteVersion, 'markdown'> {
  summary: string;
}

/** Newest first. */
export async function listNoteVersions(
  db: Reader,
  noteId: number,
  { after, limit = -1 }: { after?: NoteVersionSummary; limit?: number } = {},
): Promise<NoteVersionSummary[]> {
  const rows = await db.all<NoteVersionSummary>(sql`
    SELECT id, title, createdAt,
      coalesce(iif(json_valid(body), substr(body ->> 'markdown', 1, 1000), NULL), '') AS summary
    FROM noteVersions WHERE id IN (
      SELECT id FROM noteVersions
      WHERE ${allOf(sql`noteId = ${noteId} AND deleted = 0`, after && sql`(createdAt, id) < (${after.createdAt}, ${after.id})`)}
      ORDER BY createdAt DESC, id DESC LIMIT ${limit})
    ORDER BY createdAt DESC, id DESC`);
  return rows.map((row) => ({ ...row, summary: summarizeRichText(row.summary) }));
}

async function keepVersion(tx: Transaction, { id, kind, title, markdown, updatedAt }: Note & NoteText) {
  if (kind === 'paper' || title + markdown === '') return;
  const body = encodeBody(markdown);
  const isKept = await tx.value(sql`
    SELECT title = ${title} AND body = ${body} FROM noteVersions
    WHERE id = (SELECT max(id) FROM noteVersions WHERE noteId = ${id})`);
  if (isKept) return;
  await tx.insertOne('noteVersions', { noteId: id, title, body, createdAt: updatedAt }, { undoable: false });
}

async function versionIsDue(tx: Transaction, note: Note & NoteText, next: NoteText): Promise<boolean> {
  if (note.markdown.length - next.markdown.length >= SUDDEN_LOSS) return true;
  const keptAt = await tx.count(sql`
    SELECT coalesce((SELECT updatedAt FROM noteVersions WHERE noteId = notes.id ORDER BY id DESC LIMIT 1), createdAt)
    FROM notes WHERE id = ${note.id}`);
  return Math.abs(tx.now - keptAt) >= VERSION_INTERVAL_MS;
}

async function writeText(tx: Transaction, id: number, { title, markdown }: NoteText): Promise<void> {
  if (title.length > LIMITS.noteTitle) {
    throw new Refusal(`Use at most ${LIMITS.noteTitle} characters in the title.`);
  }
  if (markdown.length > LIMITS.noteLength) {
    const most = LIMITS.noteLength.toLocaleString('en');
    throw new Refusal(`A note holds at most ${most} characters. Move some of it to another note.`);
  }
  await tx.update('notes', sql`id = ${id}`, { title, body: encodeBody(markdown) });
}

/** A copy in a deleted workspace would be out of sight, so it goes to another. */
async function saveAsCopy(tx: Transaction, note: Note, text: NoteText): Promise<number> {
  const isHomeless = await tx.value(sql`SELECT deleted FROM workspaces WHERE id = ${note.workspaceId}`);
  const workspaceId = isHomeless ? await ensureWorkspace(tx) : note.workspaceId;
  const copyId = await copyAsConflicted(tx, { ...note, workspaceId }, { title: '', body: encodeBody('') });
  await writeText(tx, copyId, text);
  // This gives it the tags of that workspace.
  if (isHomeless) await repairStructure(tx, []);
  return copyId;
}

export interface NoteSave {
  /** What the editor last read or saved. */
  base: NoteText;
  text: NoteText;
  /** The first save since the note was opened, which always keeps the text that it replaces. */
  startsEdit?: boolean;
}

/**
 * Resolves to the note that now holds the text. When a rich note has been changed or deleted since `base`,
 * that is a new conflicted copy, and the note itself is left as it is.
 */
export async function saveNoteText(tx: Transaction, id: number, save: NoteSave): Promise<number> {
  const { base, text, startsEdit } = save;
  const found = await readNote(tx, id);
  if (found?.markdown === null && !found.deleted) throw new Refusal(UNREADABLE_NOTE);
  if (found?.kind === 'rich') {
    const stored = { title: found.title, markdown: found.markdown ?? '' };
    if (found.deleted || !(sameNoteText(stored, base) || sameNoteText(stored, text)))
      return saveAsCopy(tx, found, text);
  }
  const note = await editableNote(tx, id);
  if (sameNoteText(note, text)) return id;
  if (startsEdit || (await versionIsDue(tx, note, text))) await keepVersion(tx, note);
  await writeText(tx, id, text);
  return id;
}

/** The text that it replaces becomes a version too. */
export async function restoreNoteVersion(tx: Transaction, noteId: number, versionId: number): Promise<void> {
  const version = await readNoteVersion(tx, versionId);
  if (typeof version?.markdown !== 'string') throw new Refusal('That version cannot be read.');
  await keepVersion(tx, await editableNote(tx, noteId));
  await writeText(tx, noteId, { title: version.title, markdown: version.markdown });
}

// Links between notes and questions. Each keeps a snapshot, so the note outlives its question.
import { type NoteKind, type QuestionSnapshot, Refusal, snapshotOf } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { withMerged } from '../derived/progress';
import { workspaceOfBank } from '../library/banks';
import { readQuestion } from '../library/questions';
import { decodeSnapshot } from '../codecs/note';
import { createNote, editableNote } from './notes';

export interface NoteLink {
  id: number;
  /** After a merge, the question that was kept. */
  questionId: number;
  /** Where the question is now, or null once it is deleted. */
  place: { workspaceId: number; bankId: number; bankName: string } | null;
  /** Null when it cannot be read. */
  snapshot: QuestionSnapshot | null;
}

export async function listNoteLinks(db: Reader, noteId: number): Promise<NoteLink[]> {
  const rows = await db.all<{ id: number; questionId: number; place: string; snapshot: string }>(sql`
    SELECT noteLinks.id, kept.id AS questionId, snapshot,
      iif(kept.deleted OR banks.deleted OR workspaces.deleted, 'null',
        json_object('workspaceId', workspaces.id, 'bankId', banks.id, 'bankName', banks.name)) AS place
    FROM noteLinks
    JOIN questions AS linked ON linked.id = questionId
    JOIN questions AS kept ON kept.id = coalesce(linked.mergedIntoId, linked.id)
    JOIN banks ON banks.id = kept.bankId
    JOIN workspaces ON workspaces.id = banks.workspaceId
    WHERE noteId = ${noteId} AND noteLinks.deleted = 0 ORDER BY noteLinks.createdAt, noteLinks.id`);
  return rows.map((row) => ({
    ...row,
    place: JSON.parse(row.place) as NoteLink['place'],
    snapshot: decodeSnapshot(row.snapshot),
  }));
}

async function linkableQuestion(db: Reader, id: number) {
  const question = await readQuestion(db, id);
  if (!question || question.deleted) throw new Refusal('That question has been deleted.');
  if (!question.content) throw new Refusal('That question cannot be read.');
  return { bankId: question.bankId, snapshot: JSON.stringify(snapshotOf(question.content)) };
}

/** A note that is linked already keeps the snapshot that it has. */
export async function linkNote(tx: Transaction, noteId: number, questionId: number): Promise<void> {
  await editableNote(tx, noteId);
  const isLinked = await tx.first(sql`
    SELECT 1 FROM noteLinks WHERE noteId = ${noteId} AND questionId IN ${withMerged(questionId)} AND deleted = 0`);
  if (isLinked) return;
  const { snapshot } = await linkableQuestion(tx, questionId);
  const pair = sql`noteId = ${noteId} AND questionId = ${questionId}`;
  const revived = await tx.update('noteLinks', pair, { deleted: false, snapshot });
  if (revived.length === 0) await tx.insertOne('noteLinks', { noteId, questionId, snapshot });
}

/** Makes the note in the question's own workspace. */
export async function createLinkedNote(tx: Transaction, questionId: number, kind: NoteKind): Promise<number> {
  const { bankId } = await linkableQuestion(tx, questionId);
  const noteId = await createNote(tx, await workspaceOfBank(tx, bankId), kind);
  await linkNote(tx, noteId, questionId);
  return noteId;
}

export async function unlinkNote(tx: Transaction, linkId: number): Promise<void> {
  await tx.update('noteLinks', sql`id = ${linkId}`, { deleted: true });
}

/** The notes in a bank's own workspace that are linked to its questions. */
export const listNoteIdsOfBank = (db: Reader, bankId: number): Promise<number[]> =>
  db.column(sql`
    SELECT DISTINCT notes.id FROM noteLinks CROSS JOIN notes ON notes.id = noteId CROSS JOIN questions ON questions.id = questionId
    WHERE noteLinks.deleted = 0 AND notes.deleted = 0 AND bankId = ${bankId}
      AND workspaceId = (SELECT workspaceId FROM banks WHERE id = ${bankId})`);

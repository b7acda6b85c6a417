// The timeline of notes, filtered and a page at a time.
import { type NoteKind, summarizeRichText } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { allOf, sql } from '../core/sql';
import { withMerged } from '../derived/progress';
import { searchCondition } from '../library/selection';
import type { Tag } from '../library/tags';
import { decodeSnapshot } from '../codecs/note';
import { NOTE_TAG_IDS } from './notes';

export interface NoteFilter {
  workspaceId: number;
  search?: string;
  /** A note must have all of them. */
  tagIds?: readonly number[];
  /** Its notes in any workspace, since they stay behind when its bank moves. */
  questionId?: number;
}

export interface NoteSummary {
  id: number;
  uuid: string;
  kind: NoteKind;
  title: string;
  summary: string;
  tagIds: number[];
  linkCount: number;
  conflicted: boolean;
  updatedAt: number;
}

function noteCondition({ workspaceId, search, tagIds = [], questionId }: NoteFilter) {
  return allOf(
    sql`notes.deleted = 0`,
    questionId === undefined
      ? sql`workspaceId = ${workspaceId}`
      : sql`notes.id IN (SELECT noteId FROM noteLinks WHERE questionId IN ${withMerged(questionId)} AND deleted = 0)
          AND +workspaceId IN (SELECT id FROM workspaces WHERE deleted = 0)`,
    ...tagIds.map((id) => sql`notes.id IN (SELECT noteId FROM noteTags WHERE tagId = ${id} AND deleted = 0)`),
    searchCondition(search),
  );
}

/** Last edited first. `after` is the last note of the page before. */
export async function listNotes(
  db: Reader,
  filter: NoteFilter,
  { after, limit = -1 }: { after?: NoteSummary; limit?: number } = {},
): Promise<NoteSummary[]> {
  const rows = await db.all<
    Omit<NoteSummary, 'tagIds' | 'conflicted'> & { tagIds: string; conflicted: number }
  >(sql`
    SELECT id, uuid, kind, title, summary, updatedAt, conflictOfId IS NOT NULL AS conflicted,
      ${NOTE_TAG_IDS} AS tagIds,
      (SELECT count(*) FROM noteLinks WHERE noteId = notes.id AND deleted = 0) AS linkCount
    FROM notes CROSS JOIN noteSearch ON noteSearch.noteId = notes.id
    WHERE ${allOf(noteCondition(filter), after && sql`(updatedAt, id) < (${after.updatedAt}, ${after.id})`)}
    ORDER BY updatedAt DESC, id DESC LIMIT ${limit}`);
  return rows.map((row) => ({
    ...row,
    tagIds: JSON.parse(row.tagIds) as number[],
    conflicted: row.conflicted === 1,
  }));
}

/** The tags that at least one note has. */
export const listTagsOfNotes = (db: Reader, workspaceId: number): Promise<Tag[]> =>
  db.all(sql`
    SELECT id, name, color FROM tags WHERE workspaceId = ${workspaceId} AND deleted = 0 AND EXISTS (
      SELECT 1 FROM noteTags JOIN notes ON notes.id = noteId
      WHERE tagId = tags.id AND noteTags.deleted = 0 AND notes.deleted = 0)
    ORDER BY name COLLATE NOCASE`);

export interface NotedQuestion {
  id: number;
  /** The start of its stem, as its latest snapshot has it. */
  summary: string;
}

/** The questions that a workspace's notes are linked to, deleted ones too, newest first. */
export async function listNotedQuestions(
  db: Reader,
  { workspaceId, search }: Pick<NoteFilter, 'workspaceId' | 'search'>,
  { after, limit }: { after?: NotedQuestion; limit: number },
): Promise<NotedQuestion[]> {
  const matches = searchCondition(search);
  const rows = await db.all<{ keptId: number; snapshot: string }>(sql`
    SELECT coalesce(mergedIntoId, questionId) AS keptId, snapshot, max(noteLinks.updatedAt)
    FROM noteLinks JOIN notes ON notes.id = noteId JOIN questions ON questions.id = questionId
    WHERE ${allOf(
      sql`noteLinks.deleted = 0 AND notes.deleted = 0 AND workspaceId = ${workspaceId}`,
      after && sql`keptId < ${after.id}`,
      matches &&
        sql`EXISTS (SELECT 1 FROM questionSearch WHERE questionSearch.questionId = coalesce(mergedIntoId, noteLinks.questionId) AND ${matches})`,
    )}
    GROUP BY keptId ORDER BY keptId DESC LIMIT ${limit}`);
  return rows.map(({ keptId: id, snapshot }) => ({
    id,
    summary: summarizeRichText(decodeSnapshot(snapshot)?.stem ?? ''),
  }));
}

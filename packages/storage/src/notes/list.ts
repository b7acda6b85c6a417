// The timeline of notes, filtered and a page at a time.
import {
  foldForSearch,
  type NoteKind,
  parseSearch,
  type QuestionSnapshot,
  summarizeRichText,
  toPlainText,
} from '@aqb/domain';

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
  /** Its notes in any workspace, since they may stay behind when its bank moves. */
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

const LINKS_AT_ONCE = 500;

/**
 * The questions that a workspace's notes are linked to, deleted ones too, newest first. The search looks at the
 * snapshot, which is what the list shows, and at the question as it is now.
 */
export async function listNotedQuestions(
  db: Reader,
  { workspaceId, search = '' }: Pick<NoteFilter, 'workspaceId' | 'search'>,
  { after, limit }: { after?: NotedQuestion; limit: number },
): Promise<NotedQuestion[]> {
  const { wanted, unwanted } = parseSearch(search);
  const matches = searchCondition(search);
  const questionMatches = matches
    ? sql`EXISTS (SELECT 1 FROM questionSearch
        WHERE questionSearch.questionId = coalesce(mergedIntoId, noteLinks.questionId) AND ${matches})`
    : sql`TRUE`;
  // A note's search text holds its snapshots, which rules most of them out before any is parsed.
  const snapshotMayMatch = sql`EXISTS (SELECT 1 FROM noteSearch WHERE ${allOf(
    sql`noteSearch.noteId = notes.id`,
    ...wanted.map((term) => sql`instr(text, ${term})`),
  )})`;
  function snapshotMatches({ stem, options }: QuestionSnapshot): boolean {
    const text = [stem, ...options].map((field) => foldForSearch(toPlainText(field))).join('\n');
    return wanted.every((term) => text.includes(term)) && !unwanted.some((term) => text.includes(term));
  }

  const found: NotedQuestion[] = [];
  let below = after?.id;
  do {
    const rows = await db.all<{ keptId: number; snapshot: string; isMatch: number }>(sql`
      SELECT coalesce(mergedIntoId, questionId) AS keptId, snapshot, ${questionMatches} AS isMatch, max(noteLinks.updatedAt)
      FROM noteLinks JOIN notes ON notes.id = noteId JOIN questions ON questions.id = questionId
      WHERE ${allOf(
        sql`noteLinks.deleted = 0 AND notes.deleted = 0 AND workspaceId = ${workspaceId}`,
        below !== undefined && sql`keptId < ${below}`,
        sql`(isMatch OR ${snapshotMayMatch})`,
      )}
      GROUP BY keptId ORDER BY keptId DESC LIMIT ${LINKS_AT_ONCE}`);
    for (const { keptId: id, snapshot: stored, isMatch } of rows) {
      const snapshot = decodeSnapshot(stored);
      if (!isMatch && !(snapshot && snapshotMatches(snapshot))) continue;
      if (found.push({ id, summary: summarizeRichText(snapshot?.stem ?? '') }) === limit) return found;
    }
    below = rows[LINKS_AT_ONCE - 1]?.keptId;
  } while (below !== undefined);
  return found;
}

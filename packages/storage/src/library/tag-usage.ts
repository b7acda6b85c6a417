// Where tags are used, and how their questions are going.
import type { QuestionFilter, QuestionSelection } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import { inBanksOf, selectionCondition } from './selection';
import { NO_GROUP_PROGRESS, PROGRESS_COLUMNS, type GroupProgress } from './group-progress';
import { listTags, type Tag } from './tags';

export interface TagUsage extends Tag, GroupProgress {
  noteCount: number;
}

const linksIn = (scope: QuestionFilter) => sql`
  questionTags CROSS JOIN questions ON questions.id = questionId
  WHERE questionTags.deleted = 0 AND questions.deleted = 0 AND bankId ${inBanksOf(scope)}`;

/** Every tag of the workspace, with the progress of its questions in the scope's bank, or in all banks. */
export async function listTagUsage(db: Reader, scope: QuestionFilter): Promise<TagUsage[]> {
  const rows = await db.all<GroupProgress & { id: number }>(sql`
    SELECT tagId AS id, count(*) AS questionCount, ${PROGRESS_COLUMNS} FROM ${linksIn(scope)} GROUP BY tagId`);
  const notes = await db.all<{ id: number; noteCount: number }>(sql`
    SELECT tagId AS id, count(*) AS noteCount FROM noteTags JOIN notes ON notes.id = noteId
    WHERE noteTags.deleted = 0 AND notes.deleted = 0 GROUP BY tagId`);
  const progressOf = new Map(rows.map((row) => [row.id, row]));
  const notesOf = new Map(notes.map(({ id, noteCount }) => [id, noteCount]));
  return (await listTags(db, scope.workspaceId)).map((tag) => ({
    ...NO_GROUP_PROGRESS,
    ...progressOf.get(tag.id),
    ...tag,
    noteCount: notesOf.get(tag.id) ?? 0,
  }));
}

/** Under this many questions, reading their tags is quicker than passing over the links of larger banks. */
const SMALL_SCOPE = 5_000;

/** The tags that some question in the scope has. Quicker than counting them. */
export async function listTagsInUse(db: Reader, scope: QuestionFilter): Promise<Tag[]> {
  const questions = sql`SELECT id FROM questions WHERE bankId ${inBanksOf(scope)} AND deleted = 0`;
  const isLarge = await db.first(sql`${questions} LIMIT 1 OFFSET ${SMALL_SCOPE}`);
  const inUse = isLarge
    ? sql`EXISTS (SELECT 1 FROM ${linksIn(scope)} AND tagId = tags.id)`
    : sql`id IN (SELECT tagId FROM questionTags WHERE questionId IN (${questions}) AND deleted = 0)`;
  return db.all(sql`
    SELECT id, name, color FROM tags WHERE workspaceId = ${scope.workspaceId} AND deleted = 0 AND ${inUse}
    ORDER BY name COLLATE NOCASE`);
}

/** The tags on the chosen questions, and how many of them have each. */
export const listTagsOnSelection = (
  db: Reader,
  selection: QuestionSelection,
): Promise<(Tag & { count: number })[]> =>
  db.all(sql`
    SELECT tags.id, name, color, count(*) AS count FROM questionTags CROSS JOIN tags ON tags.id = tagId
    WHERE questionTags.deleted = 0 AND tags.deleted = 0
      AND questionId IN (SELECT id FROM questions WHERE ${selectionCondition(selection)})
    GROUP BY tags.id ORDER BY name COLLATE NOCASE`);

export interface TagReach {
  questionCount: number;
  bankCount: number;
  noteCount: number;
}

/** All that a change to the tag itself would touch. */
export const readTagReach = (db: Reader, workspaceId: number, tagId: number): Promise<TagReach> =>
  db.json(sql`
    SELECT json_object('questionCount', count(*), 'bankCount', count(DISTINCT bankId), 'noteCount', (
      SELECT count(*) FROM noteTags JOIN notes ON notes.id = noteId
      WHERE tagId = ${tagId} AND noteTags.deleted = 0 AND notes.deleted = 0))
    FROM ${linksIn({ workspaceId })} AND tagId = ${tagId}`);

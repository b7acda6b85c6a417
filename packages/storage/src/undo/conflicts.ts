// Finds records that undo has just put at odds with what was done since.
import { type RecordKind, tagKey } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import type { Reader } from '../core/reader';
import { listOf, raw, sql } from '../core/sql';

const bankIsLive = `EXISTS (SELECT 1 FROM banks WHERE id = it.bankId AND deleted = 0)`;
const inLiveFolder = (column: string) =>
  `(it.${column} IS NULL OR EXISTS (SELECT 1 FROM folders WHERE id = it.${column} AND deleted = 0 AND bankId = it.bankId))`;
const holdsStray = (table: string, column: string) =>
  `EXISTS (SELECT 1 FROM ${table} WHERE ${column} = it.id AND deleted = 0 AND (it.deleted OR bankId <> it.bankId))`;
const holds = (table: string, column: string) =>
  `EXISTS (SELECT 1 FROM ${table} WHERE ${column} = it.id AND deleted = 0)`;

const INSIDE_ITSELF = `it.id IN (
  WITH RECURSIVE above (id) AS (SELECT it.parentId UNION SELECT parentId FROM folders JOIN above USING (id))
  SELECT id FROM above)`;

const taggedOutside = (question: string, workspace: string) => `EXISTS (
  SELECT 1 FROM questionTags AS link JOIN tags ON tags.id = link.tagId
  WHERE link.questionId = ${question} AND link.deleted = 0 AND tags.workspaceId <> ${workspace})`;

/** Reads follow a merge pointer for one step only. */
const pointsAtMerged = (table: string) =>
  `EXISTS (SELECT 1 FROM ${table} WHERE id = it.mergedIntoId AND mergedIntoId IS NOT NULL)`;
/** It has become the only copy of older questions, which would vanish with it. */
const UNCREATED_WITH_DUPLICATES = `it.deleted AND it.trashId IS NULL
  AND EXISTS (SELECT 1 FROM questions WHERE mergedIntoId = it.id)`;

/** For each kind, when the record `it` no longer fits. */
const CONFLICTS: Partial<Record<RecordKind, string>> = {
  workspaces: `it.deleted AND (${holds('banks', 'workspaceId')} OR ${holds('notes', 'workspaceId')})`,
  banks: `iif(it.deleted, ${holds('questions', 'bankId')} OR ${holds('folders', 'bankId')},
    NOT EXISTS (SELECT 1 FROM workspaces WHERE id = it.workspaceId AND deleted = 0)
    OR EXISTS (SELECT 1 FROM questions WHERE bankId = it.id AND deleted = 0
      AND ${taggedOutside('questions.id', 'it.workspaceId')}))`,
  folders: `${holdsStray('questions', 'folderId')} OR ${holdsStray('folders', 'parentId')}
    OR NOT it.deleted AND (NOT ${bankIsLive} OR NOT ${inLiveFolder('parentId')} OR ${INSIDE_ITSELF})`,
  questions: `${pointsAtMerged('questions')} OR ${UNCREATED_WITH_DUPLICATES}
    OR NOT it.deleted AND (NOT ${bankIsLive} OR NOT ${inLiveFolder('folderId')}
    OR ${taggedOutside('it.id', '(SELECT workspaceId FROM banks WHERE id = it.bankId)')})`,
  tags: `${pointsAtMerged('tags')} OR it.deleted AND (${holds('noteTags', 'tagId')} OR EXISTS (
    SELECT 1 FROM questionTags AS link JOIN questions ON questions.id = link.questionId
    WHERE link.tagId = it.id AND link.deleted = 0 AND questions.deleted = 0))`,
  questionTags: `NOT it.deleted AND NOT EXISTS (
    SELECT 1 FROM tags, questions JOIN banks ON banks.id = questions.bankId
    WHERE tags.id = it.tagId AND questions.id = it.questionId AND tags.deleted = 0
      AND (questions.deleted OR banks.workspaceId = tags.workspaceId))`,
  notes: `NOT it.deleted AND (EXISTS (SELECT 1 FROM workspaces WHERE id = it.workspaceId AND deleted) OR EXISTS (
    SELECT 1 FROM noteTags AS link JOIN tags ON tags.id = link.tagId
    WHERE link.noteId = it.id AND link.deleted = 0 AND tags.workspaceId <> it.workspaceId))`,
  noteTags: `NOT it.deleted AND EXISTS (
    SELECT 1 FROM tags JOIN notes ON notes.id = it.noteId
    WHERE tags.id = it.tagId AND (tags.deleted OR tags.workspaceId <> notes.workspaceId))`,
};

const PLACING_FIELDS = ['deleted', 'workspaceId', 'bankId', 'folderId', 'parentId'];

/** Only a change to one of these fields can put a record in conflict. */
export const canMisplace = (kind: RecordKind, fields: readonly string[]): boolean =>
  kind === 'tags' || fields.some((field) => PLACING_FIELDS.includes(field));

async function tagsWithTakenNames(db: Reader, ids: readonly number[]): Promise<number[]> {
  const tags = await db.all<{ id: number; workspaceId: number; name: string }>(
    sql`SELECT id, workspaceId, name FROM tags WHERE deleted = 0`,
  );
  const keys = new Map(tags.map(({ id, workspaceId, name }) => [id, `${workspaceId} ${tagKey(name)}`]));
  const uses = new Map<string | undefined, number>();
  for (const key of keys.values()) uses.set(key, (uses.get(key) ?? 0) + 1);
  return ids.filter((id) => (uses.get(keys.get(id)) ?? 0) > 1);
}

/** A purge removes a question's versions, and a restore brings them back under other ids. */
export const withLostVersions = (db: Reader, questionIds: readonly number[]): Promise<number[]> =>
  idsWhere(
    db,
    'questions',
    sql`id IN ${listOf(questionIds)} AND NOT EXISTS (SELECT 1 FROM questionVersions WHERE id = versionId)`,
  );

export async function findConflicts(db: Reader, kind: RecordKind, ids: readonly number[]): Promise<number[]> {
  const condition = CONFLICTS[kind];
  if (!condition) return [];
  const conflicts = await db.json<number[]>(
    sql`SELECT json_group_array(it.id) FROM ${raw(kind)} AS it WHERE it.id IN ${listOf(ids)} AND (${raw(condition)})`,
  );
  return kind === 'tags' ? [...conflicts, ...(await tagsWithTakenNames(db, ids))] : conflicts;
}

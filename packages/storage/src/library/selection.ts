// Turns a filter or a selection into a condition on the questions table.
import { parseSearch, type QuestionFilter, type QuestionSelection } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { allOf, listOf, type Sql, sql } from '../core/sql';
import { withSubfolders } from './folders';

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** A condition on a folded `text` column, or null when nothing is searched for. */
export function searchCondition(typed = ''): Sql | null {
  const { wanted, unwanted } = parseSearch(typed);
  if (wanted.length + unwanted.length === 0) return null;
  return allOf(
    ...wanted.map((text) => sql`text LIKE ${containing(text)} ESCAPE '\\'`),
    ...unwanted.map((text) => sql`text NOT LIKE ${containing(text)} ESCAPE '\\'`),
  );
}

const taggedWith = (tagIds: readonly number[]) =>
  sql`(SELECT questionId FROM questionTags WHERE tagId IN ${listOf(tagIds)} AND questionTags.deleted = 0)`;

const oneOf = (column: Sql, values: readonly string[] = []) =>
  values.length > 0 && sql`${column} IN ${listOf(values)}`;

export function filterCondition(filter: QuestionFilter): Sql {
  const { workspaceId, bankId, folderId, tagIds = [], excludedTagIds = [] } = filter;
  const search = searchCondition(filter.search);
  const tagGroups = filter.tagMatch === 'all' ? tagIds.map((id) => [id]) : tagIds.length > 0 ? [tagIds] : [];
  return allOf(
    sql`questions.deleted = 0`,
    bankId === undefined
      ? sql`questions.bankId IN (SELECT id FROM banks WHERE workspaceId = ${workspaceId} AND deleted = 0)`
      : sql`questions.bankId = (SELECT id FROM banks WHERE id = ${bankId} AND deleted = 0)`,
    folderId !== undefined && sql`questions.folderId IN ${withSubfolders(folderId)}`,
    ...tagGroups.map((group) => sql`questions.id IN ${taggedWith(group)}`),
    excludedTagIds.length > 0 && sql`questions.id NOT IN ${taggedWith(excludedTagIds)}`,
    filter.untagged &&
      sql`NOT EXISTS (SELECT 1 FROM questionTags WHERE questionId = questions.id AND deleted = 0)`,
    oneOf(sql`questions.type`, filter.types),
    oneOf(sql`questions.source`, filter.sources),
    oneOf(sql`questions.lastResult`, filter.lastResults),
    filter.favorite && sql`questions.favorite = 1`,
    filter.inWrongSet && sql`questions.inWrongSet = 1`,
    search && sql`questions.id IN (SELECT questionId FROM questionSearch WHERE ${search})`,
  );
}

export function selectionCondition(selection: QuestionSelection): Sql {
  if ('ids' in selection) return sql`questions.deleted = 0 AND questions.id IN ${listOf(selection.ids)}`;
  return allOf(
    filterCondition(selection.filter),
    selection.except && sql`questions.id NOT IN ${listOf(selection.except)}`,
  );
}

/** In the order that sequential practice follows. */
export const selectedIds = (db: Reader, selection: QuestionSelection): Promise<number[]> =>
  db.json(sql`
    SELECT json_group_array(id ORDER BY bankId, position, id) FROM questions WHERE ${selectionCondition(selection)}`);

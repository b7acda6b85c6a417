// Draws the questions of a mock exam at random, from those that earlier exams used least.
import {
  bestMatching,
  EXAM_LIMITS,
  type ExamPreset,
  type PracticeSource,
  type Quota,
  totalOf,
} from '@aqb/domain';

import type { Reader } from '../../core/reader';
import { allOf, listOf, raw, type Sql, sql } from '../../core/sql';
import { narrowingConditions } from '../../library/selection';
import { PLACES } from '../runs';
import { SEQUENCE, sourceCondition } from '../starting';

export interface Draw {
  /** In the order of their banks. */
  questionIds: number[];
  /** How many the preset asks for, which is more when the source has too few. */
  wanted: number;
}

/** Joins `uses` to each question: how often it was in an exam of the workspace. */
const withUses = (workspaceId: number) => sql`questions LEFT JOIN (
  SELECT questions.id AS usedId, count(*) AS uses
  FROM practiceRuns CROSS JOIN runOrders ON runId = practiceRuns.id CROSS JOIN ${PLACES}
  WHERE practiceRuns.workspaceId = ${workspaceId} AND exam IS NOT NULL AND practiceRuns.deleted = 0
  GROUP BY questions.id) ON usedId = questions.id`;

const LEAST_USED_FIRST = raw('coalesce(uses, 0), random()');

function inQuota(source: PracticeSource, { folderId, tagId, type }: Quota): Sql {
  const tagIds = tagId === undefined ? [] : [tagId];
  const narrower = { workspaceId: source.workspaceId, folderId, tagIds, types: type && [type] };
  return allOf(sourceCondition(source), ...narrowingConditions(narrower, 'gather'));
}

async function fillQuotas(db: Reader, source: PracticeSource, quotas: readonly Quota[]): Promise<number[]> {
  // A question may have two of the tags, or lie in two of the folders. Any `total` candidates are enough for a
  // quota, whatever the others take.
  const total = totalOf(quotas);
  const wishes: number[][] = [];
  for (const quota of quotas) {
    const ids = await db.json<number[]>(sql`
      SELECT json_group_array(id) FROM (
        SELECT questions.id FROM ${withUses(source.workspaceId)} WHERE ${inQuota(source, quota)}
        ORDER BY ${LEAST_USED_FIRST} LIMIT ${total})`);
    wishes.push(...Array<number[]>(quota.count).fill(ids));
  }
  return [...bestMatching(wishes).keys()];
}

async function oneFromEachSubfolder(db: Reader, source: PracticeSource): Promise<number[]> {
  return db.json(sql`
    SELECT json_group_array(id) FROM (
      SELECT questions.id, row_number() OVER (PARTITION BY folderId ORDER BY ${LEAST_USED_FIRST}) AS rank
      FROM ${withUses(source.workspaceId)}
      WHERE ${sourceCondition(source)} AND folderId IS NOT NULL AND folderId IS NOT ${source.folderId ?? null})
    WHERE rank = 1`);
}

export async function drawExam(
  db: Reader,
  { source, draw }: Pick<ExamPreset, 'source' | 'draw'>,
): Promise<Draw> {
  const quotas = draw.by === 'subfolder' ? null : draw.by === 'total' ? [{ count: draw.count }] : draw.quotas;
  const drawn = await (quotas ? fillQuotas(db, source, quotas) : oneFromEachSubfolder(db, source));
  const questionIds = await db.column<number>(sql`
    SELECT id FROM questions WHERE id IN ${listOf(drawn)} ORDER BY ${raw(SEQUENCE)} LIMIT ${EXAM_LIMITS.questions}`);
  return { questionIds, wanted: quotas ? totalOf(quotas) : drawn.length };
}

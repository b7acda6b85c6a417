// Draws the questions of a mock exam at random, from those that earlier exams used least.
import {
  drawFromPools,
  EXAM_LIMITS,
  type ExamPreset,
  type Pool,
  type PracticeSource,
  type Quota,
  totalOf,
} from '@aqb/domain';

import type { Reader } from '../../core/reader';
import { allOf, listOf, raw, sql } from '../../core/sql';
import { narrowingConditions } from '../../library/selection';
import { PLACES } from '../runs';
import { SEQUENCE, sourceCondition } from '../starting';

export interface Draw {
  /** In the order of their banks. */
  questionIds: number[];
  /** How many the preset asks for, which is more when the source has too few. */
  wanted: number;
}

/** How often each question was in an exam of the workspace. */
const countUses = async (db: Reader, workspaceId: number) =>
  new Map(
    await db.json<[id: number, uses: number][]>(sql`
      SELECT json_group_array(json_array(id, uses)) FROM (
        SELECT questions.id, count(*) AS uses
        FROM practiceRuns CROSS JOIN runOrders ON runId = practiceRuns.id CROSS JOIN ${PLACES}
        WHERE practiceRuns.workspaceId = ${workspaceId} AND exam IS NOT NULL AND practiceRuns.deleted = 0
        GROUP BY questions.id)`),
  );

async function poolsOfQuotas(db: Reader, source: PracticeSource, quotas: readonly Quota[]): Promise<Pool[]> {
  const pools: Pool[] = [];
  for (const { folderId, tagId, type, count } of quotas) {
    const group = {
      workspaceId: source.workspaceId,
      folderId,
      tagIds: tagId ? [tagId] : [],
      types: type && [type],
    };
    const inGroup = allOf(sourceCondition(source), ...narrowingConditions(group, 'gather'));
    pools.push({
      count,
      ids: await db.json(sql`SELECT json_group_array(id) FROM questions WHERE ${inGroup}`),
    });
  }
  return pools;
}

const poolsOfSubfolders = (db: Reader, source: PracticeSource): Promise<Pool[]> =>
  db.json(sql`
    SELECT json_group_array(json_object('count', 1, 'ids', json(ids))) FROM (
      SELECT json_group_array(id) AS ids FROM questions
      WHERE ${sourceCondition(source)} AND folderId IS NOT NULL AND folderId IS NOT ${source.folderId ?? null}
      GROUP BY folderId)`);

export async function drawExam(
  db: Reader,
  { source, draw }: Pick<ExamPreset, 'source' | 'draw'>,
): Promise<Draw> {
  const pools = await (draw.by === 'subfolder'
    ? poolsOfSubfolders(db, source)
    : poolsOfQuotas(db, source, draw.by === 'total' ? [{ count: draw.count }] : draw.quotas));
  const drawn = drawFromPools(pools, await countUses(db, source.workspaceId));
  const questionIds = await db.column<number>(sql`
    SELECT id FROM questions WHERE id IN ${listOf(drawn)} ORDER BY ${raw(SEQUENCE)} LIMIT ${EXAM_LIMITS.questions}`);
  return { questionIds, wanted: totalOf(pools) };
}

// What a plan asks for today. Counting it is one query; questions are ranked only when the learner starts.
import {
  chooseReviews,
  type DayShare,
  type Memory,
  type MemoryModel,
  type Pause,
  type PlanCounts,
  restBeforeReview,
  type Schedule,
  shareOfDay,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, type Sql, sql } from '../core/sql';
import type { Database } from '../database/database';
import { patientReader } from '../database/jobs';
import { readMemoryModel } from '../derived/progress';
import { finishRun, startListedRun } from '../practice';
import { askable, type DatedSettings, type Plan, requirePlan, scheduleOf } from './plans';

export interface PlanDay extends DayShare {
  answeredToday: number;
  /** Questions that have never been answered. */
  unseen: number;
  /** Until the exam: 0 on its day, and null without one. */
  daysLeft: number | null;
}

const isDue = (model: MemoryModel, schedule: Schedule): Sql =>
  sql`${schedule.today} - lastDay >= max(1, ${restBeforeReview(model, schedule)} * stability)`;

/** Graded answers to the questions of these banks, wherever they were asked. */
export const countAnswers = (db: Reader, bankIds: readonly number[], when: Sql): Promise<number> =>
  db.count(sql`
    SELECT sum(attempts) FROM dailyResults WHERE bankId IN ${listOf(bankIds)} AND verdict <> 'ungraded' AND ${when}`);

export async function readPlanDay(db: Reader, plan: DatedSettings, today: string): Promise<PlanDay> {
  const model = await readMemoryModel(db);
  const schedule = scheduleOf(plan, today);
  const { total, ...counts } = await db.json<
    Omit<PlanCounts, 'unseen' | 'answeredToday'> & { total: number }
  >(sql`
    SELECT json_object(
      'total', count(*),
      'seen', count(*) FILTER (WHERE firstDay <> ${schedule.today}),
      'knownAtFirst', count(*) FILTER (WHERE firstDay <> ${schedule.today} AND rightAtFirst),
      'newToday', count(*) FILTER (WHERE firstDay = ${schedule.today}),
      'due', count(*) FILTER (WHERE ${isDue(model, schedule)}))
    FROM questions WHERE ${askable(plan.bankIds)}`);
  const answeredToday = await countAnswers(db, plan.bankIds, sql`day = ${today}`);
  const unseen = total - counts.seen;
  return {
    ...shareOfDay(model, schedule, { ...counts, unseen, answeredToday }),
    answeredToday,
    unseen: unseen - counts.newToday,
    daysLeft: schedule.examDay === null ? null : schedule.examDay - schedule.today,
  };
}

/** In an order that is the same on every device, so that they break ties alike. */
async function listDue(db: Reader, bankIds: readonly number[], due: Sql, pause?: Pause) {
  const banks: (Memory & { id: number })[][] = [];
  for (const bankId of bankIds) {
    const rows = await db.json<[number, number, number, number, 0 | 1][]>(sql`
      SELECT json_group_array(json_array(id, stability, difficulty, lastDay, lastResult = 'right') ORDER BY position, uuid)
      FROM questions WHERE ${askable([bankId])} AND ${due}`);
    await pause?.();
    banks.push(
      rows.map(([id, stability, difficulty, day, right]) => ({
        id,
        stability,
        difficulty,
        day,
        right: right === 1,
      })),
    );
  }
  return banks.flat();
}

/** Each bank's questions in order, and the banks in turn. */
async function listUnseen(db: Reader, bankIds: readonly number[], count: number): Promise<number[]> {
  const turns: [place: number, id: number][] = [];
  for (const bankId of bankIds) {
    const ids = await db.column<number>(sql`
      SELECT id FROM questions WHERE bankId = ${bankId} AND ${askable([bankId])} AND firstDay IS NULL
      ORDER BY position, uuid LIMIT ${count}`);
    turns.push(...ids.entries());
  }
  return turns
    .sort(([one], [other]) => one - other)
    .slice(0, count)
    .map(([, id]) => id);
}

const unfinishedRunOf = ({ workspaceId, name }: Plan): Sql =>
  sql`workspaceId = ${workspaceId} AND titleCode = 'today' AND title = ${name} AND endedAt IS NULL AND deleted = 0`;

/** The plan's unfinished run, if it is from today and what it has yet to grade is what is left of the day. */
async function runToResume(db: Reader, plan: Plan, today: string, left: number): Promise<number | undefined> {
  const runs = await db.all<{ id: number; createdAt: number; waiting: number }>(sql`
    SELECT id, createdAt, (
      SELECT count(*) FROM runOrders, json_each(questionIds) AS place CROSS JOIN questions ON questions.id = place.value
      WHERE runId = practiceRuns.id AND ${askable(plan.bankIds)} AND questions.id NOT IN (
        SELECT questionId FROM attempts WHERE runId = practiceRuns.id AND deleted = 0 AND verdict <> 'ungraded')) AS waiting
    FROM practiceRuns WHERE ${unfinishedRunOf(plan)}`);
  return runs.find(({ createdAt, waiting }) => db.host.localDay(createdAt) === today && waiting === left)?.id;
}

/** Resolves to a run of what is left of the day, reviews first. An unfinished one that no longer fits is ended. */
export async function startToday(database: Database, planId: number, pause?: Pause): Promise<number> {
  const db = patientReader(database);
  const today = db.host.localDay(db.host.now());
  const plan = await requirePlan(db, planId);
  const { workspaceId, bankIds, name: title } = plan;
  const { reviews, fresh } = await readPlanDay(db, plan, today);
  const resumedId = await runToResume(db, plan, today, reviews + fresh);
  if (resumedId !== undefined) return resumedId;

  const model = await readMemoryModel(db);
  const schedule = scheduleOf(plan, today);
  const due = reviews > 0 ? await listDue(db, bankIds, isDue(model, schedule), pause) : [];
  const questionIds = [
    ...(await chooseReviews(model, schedule, due, reviews, pause)).map(({ id }) => id),
    ...(await listUnseen(db, bankIds, fresh)),
  ];
  return database.write(async (tx) => {
    const unfinished = await tx.column<number>(
      sql`SELECT id FROM practiceRuns WHERE ${unfinishedRunOf(plan)}`,
    );
    for (const runId of unfinished) await finishRun(tx, runId);
    return startListedRun(tx, { workspaceId, titleCode: 'today', title, questionIds });
  });
}

// A plan gives one or more banks a daily amount, and perhaps an exam date.
import {
  dayNumber,
  parseOrRefuse,
  type PlanSettings,
  planSettingsSchema,
  Refusal,
  type Schedule,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { requireBank } from '../library/banks';

export interface DatedSettings extends PlanSettings {
  /** When the exam's date was set. */
  startDay: string;
}

export interface Plan extends DatedSettings {
  id: number;
  workspaceId: number;
  /** The names of its banks. */
  name: string;
}

const LIVE_BANKS = sql`
  planBanks JOIN banks ON banks.id = bankId
  WHERE planId = studyPlans.id AND planBanks.deleted = 0 AND banks.deleted = 0`;

/** A plan whose banks are all in Trash is out of sight, and comes back with them. */
async function plansWhere(db: Reader, condition: Sql): Promise<Plan[]> {
  const rows = await db.all<Omit<Plan, 'bankIds' | 'name'> & { banks: string }>(sql`
    SELECT id, workspaceId, startDay, examDay, dailyAmount, (
      SELECT json_group_array(json_array(bankId, name) ORDER BY banks.createdAt, banks.uuid)
      FROM ${LIVE_BANKS} AND banks.workspaceId = studyPlans.workspaceId) AS banks
    FROM studyPlans WHERE deleted = 0 AND ${condition} ORDER BY examDay NULLS LAST, createdAt, uuid`);
  return rows.flatMap(({ banks: json, ...plan }) => {
    const banks = JSON.parse(json) as [id: number, name: string][];
    if (banks.length === 0) return [];
    return { ...plan, bankIds: banks.map(([id]) => id), name: banks.map(([, name]) => name).join(', ') };
  });
}

/** The nearest exam first. */
export const listPlans = (db: Reader, workspaceId: number): Promise<Plan[]> =>
  plansWhere(db, sql`workspaceId = ${workspaceId}`);

export const hasPlans = async (db: Reader): Promise<boolean> =>
  (await plansWhere(db, sql`workspaceId IN (SELECT id FROM workspaces WHERE deleted = 0)`)).length > 0;

export async function requirePlan(db: Reader, id: number): Promise<Plan> {
  const [plan] = await plansWhere(db, sql`id = ${id}`);
  if (!plan) throw new Refusal('That plan has been deleted.');
  return plan;
}

export const scheduleOf = ({ startDay, examDay, dailyAmount }: DatedSettings, today: string): Schedule => ({
  today: dayNumber(today),
  startDay: dayNumber(startDay),
  examDay: examDay === null ? null : dayNumber(examDay),
  dailyAmount,
});

/** A condition on questions: those of these banks that may be asked. */
export const askable = (bankIds: readonly number[]): Sql =>
  sql`questions.bankId IN ${listOf(bankIds)} AND questions.deleted = 0 AND NOT questions.paused`;

/** Makes a plan, or changes the one that `id` names. Resolves to its id. */
export async function savePlan(
  tx: Transaction,
  workspaceId: number,
  settings: PlanSettings,
  id?: number,
): Promise<number> {
  const { bankIds, examDay, dailyAmount } = parseOrRefuse(planSettingsSchema, settings);
  for (const bankId of bankIds) await requireBank(tx, bankId);
  const before = id === undefined ? undefined : await requirePlan(tx, id);
  const today = tx.host.localDay(tx.now);
  const sameExam = before?.examDay === examDay;
  if (!sameExam && examDay !== null && examDay < today) throw new Refusal('That date has passed.');

  const dates = { examDay, startDay: sameExam ? before.startDay : today };
  const planId = id ?? (await tx.insertOne('studyPlans', { workspaceId, dailyAmount, ...dates }));
  // Apart, so that a new amount does not overwrite a date that another device has changed.
  await tx.update('studyPlans', sql`id = ${planId}`, dates);
  await tx.update('studyPlans', sql`id = ${planId}`, { dailyAmount });

  const offered = listOf([...bankIds, ...(before?.bankIds ?? [])]);
  await tx.update('planBanks', sql`planId = ${planId} AND bankId IN ${offered}`, {
    deleted: sql`bankId NOT IN ${listOf(bankIds)}`,
  });
  const linked = await tx.column<number>(sql`SELECT bankId FROM planBanks WHERE planId = ${planId}`);
  const added = bankIds.filter((bankId) => !linked.includes(bankId));
  await tx.insert(
    'planBanks',
    added.map((bankId) => ({ planId, bankId })),
  );
  return planId;
}

export async function deletePlan(tx: Transaction, id: number): Promise<void> {
  await tx.update('studyPlans', sql`id = ${id}`, { deleted: true });
}

/** Once a bank has moved, its plans follow, unless they have other banks where they are. */
export async function movePlansWithBank(tx: Transaction, bankId: number, workspaceId: number): Promise<void> {
  await tx.update(
    'studyPlans',
    sql`deleted = 0 AND EXISTS (SELECT 1 FROM ${LIVE_BANKS} AND bankId = ${bankId})
      AND NOT EXISTS (SELECT 1 FROM ${LIVE_BANKS} AND banks.workspaceId = studyPlans.workspaceId)`,
    { workspaceId },
  );
}

// The saved presets of mock exams.
import { type ExamPreset, examPresetSchema, parseOrRefuse, Refusal } from '@aqb/domain';

import type { Reader } from '../../core/reader';
import { type Sql, sql } from '../../core/sql';
import type { Transaction } from '../../core/transaction';
import { requireWorkspace } from '../../library/require-workspace';

export interface SavedPreset {
  id: number;
  name: string;
  /** Null when it cannot be read, or names a bank that never reached this device. */
  preset: ExamPreset | null;
}

async function presetsWhere(db: Reader, condition: Sql): Promise<SavedPreset[]> {
  // The workspace is the record's own, which follows when two workspaces become one.
  const rows = await db.all<{ id: number; name: string; settings: string | null }>(sql`
    SELECT id, name, iif(json_valid(settings), json_set(settings, '$.source.workspaceId', workspaceId), NULL) AS settings
    FROM examPresets WHERE deleted = 0 AND ${condition} ORDER BY name COLLATE NOCASE, id`);
  return rows.map(({ id, name, settings }) => ({
    id,
    name,
    preset: examPresetSchema.safeParse({ ...JSON.parse(settings ?? '{}'), name }).data ?? null,
  }));
}

export const listExamPresets = (db: Reader, workspaceId: number): Promise<SavedPreset[]> =>
  presetsWhere(db, sql`workspaceId = ${workspaceId}`);

export const readExamPreset = async (db: Reader, id: number): Promise<SavedPreset | null> =>
  (await presetsWhere(db, sql`id = ${id}`))[0] ?? null;

/** Adds a preset, or replaces the one with `id`. */
export async function saveExamPreset(tx: Transaction, preset: ExamPreset, id?: number): Promise<number> {
  const { name, source, ...rest } = parseOrRefuse(examPresetSchema, preset);
  const { workspaceId, ...narrowing } = source;
  await requireWorkspace(tx, workspaceId);
  const fields = { workspaceId, name, settings: JSON.stringify({ source: narrowing, ...rest }) };
  if (id === undefined) return tx.insertOne('examPresets', fields);
  if (!(await readExamPreset(tx, id))) throw new Refusal('That mock exam has been deleted.');
  await tx.update('examPresets', sql`id = ${id}`, fields);
  return id;
}

/** The results of its exams stay in History. */
export async function deleteExamPreset(tx: Transaction, id: number): Promise<void> {
  await tx.update('examPresets', sql`id = ${id}`, { deleted: true });
}

// Reverses a change field by field, leaving alone whatever has changed since.
import { isLink, isTrashable, type Label, type RecordKind, Refusal, TRASHABLE_KINDS } from '@aqb/domain';

import type { SqlValue } from '../core/host';
import { readLabelled } from '../core/labels';
import { listOf, raw, sql } from '../core/sql';
import type { Step, Transaction } from '../core/transaction';
import { openTrashEntry } from '../core/trash-entries';
import { repairStructure } from '../library/repair';
import { canMisplace, findConflicts, withLostVersions } from './conflicts';

export interface UndoResult {
  label: Label;
  /** How many records of each kind were left as they are, because they changed, were purged or gained contents. */
  skipped: Partial<Record<RecordKind, number>>;
  /** Nothing changed. It stays on offer, for when the change in its way has been undone. */
  blocked?: true;
}

class IdsByKind extends Map<RecordKind, Set<number>> {
  of(kind: RecordKind): Set<number> {
    if (!this.has(kind)) this.set(kind, new Set());
    return this.get(kind) as Set<number>;
  }
}

async function reverse(
  tx: Transaction,
  { kind, fields, rows }: Step,
  skipped: Set<number>,
): Promise<number[]> {
  const current = await tx.json<[number, ...SqlValue[]][]>(sql`
    SELECT json_group_array(json_array(id, ${raw(fields.join())})) FROM ${raw(kind)}
    WHERE id IN ${listOf(rows.map(([id]) => id))} AND ${raw(isTrashable(kind) ? 'NOT purged' : 'TRUE')}`);
  const valuesById = new Map(current.map(([id, ...values]) => [id, values]));
  const reversible = rows.flatMap(([id, ...values]) => {
    const holds = (offset: number) =>
      valuesById.get(id)?.every((value, index) => value === values[offset + index]);
    // A link that is gone already may live on as another, after its tag was merged or its owner moved.
    if (holds(0) && !isLink(kind)) return [];
    if (!holds(fields.length)) skipped.add(id);
    if (skipped.has(id)) return [];
    return { ...Object.fromEntries(fields.map((field, index) => [field, values[index] ?? null])), id };
  });
  return tx.updateEach(kind, reversible);
}

/** Whether a record fits is only known once every step is reversed, so this tries again without those that don't. */
async function reverseWhatFits(tx: Transaction, steps: Step[], skipped: IdsByKind): Promise<IdsByKind> {
  await tx.run(sql`SAVEPOINT undo`);
  const stepsBefore = tx.steps.length;
  for (;;) {
    const placed = new IdsByKind();
    let allFit = true;
    const skip = (kind: RecordKind, ids: number[]) => {
      for (const id of ids) skipped.of(kind).add(id);
      allFit &&= ids.length === 0;
    };
    for (const step of steps) {
      const ids = await reverse(tx, step, skipped.of(step.kind));
      if (canMisplace(step.kind, step.fields)) ids.forEach((id) => placed.of(step.kind).add(id));
      if (step.kind === 'questions' && step.fields[0] === 'versionId')
        skip(step.kind, await withLostVersions(tx, ids));
    }
    for (const [kind, ids] of placed) skip(kind, await findConflicts(tx, kind, [...ids]));
    if (allFit) return placed;
    await tx.run(sql`ROLLBACK TO undo`);
    tx.steps.length = stepsBefore;
  }
}

/** What the change had created is not lost: it goes to Trash, as one entry. */
async function trashUncreated(tx: Transaction, placed: IdsByKind, label: Label): Promise<void> {
  let trashId: number | undefined;
  for (const kind of TRASHABLE_KINDS) {
    const uncreated = sql`id IN ${listOf([...placed.of(kind)])} AND deleted AND trashId IS NULL`;
    if (!(await tx.first(sql`SELECT 1 FROM ${raw(kind)} WHERE ${uncreated}`))) continue;
    trashId ??= await openTrashEntry(tx, kind, { code: 'undone', change: label });
    await tx.update(kind, uncreated, { trashId });
  }
}

export async function undoChange(tx: Transaction, changeId: number): Promise<UndoResult> {
  const [change] = await readLabelled(
    tx,
    sql`SELECT label FROM changes WHERE id = ${changeId} AND NOT undone`,
  );
  if (!change) throw new Refusal('This change was undone already, or is too old to undo.');
  const { label } = change;
  const stored = await tx.column<string>(
    sql`SELECT step FROM changeSteps WHERE changeId = ${changeId} ORDER BY id DESC`,
  );
  const skipped = new IdsByKind();
  const stepsBefore = tx.steps.length;
  const placed = await reverseWhatFits(
    tx,
    stored.map((step) => JSON.parse(step) as Step),
    skipped,
  );
  await trashUncreated(tx, placed, label);
  const counts = [...skipped].filter(([, ids]) => ids.size > 0).map(([kind, ids]) => [kind, ids.size]);
  const result: UndoResult = { label, skipped: Object.fromEntries(counts) };
  if (tx.steps.length === stepsBefore) return { ...result, blocked: true };
  // A starter that comes back, or gets its name back, joins the other.
  if (tx.steps.some(({ kind }) => kind === 'workspaces')) await repairStructure(tx);
  await tx.run(sql`UPDATE changes SET undone = 1 WHERE id = ${changeId}`);
  await tx.run(sql`DELETE FROM changeSteps WHERE changeId = ${changeId}`);
  return result;
}

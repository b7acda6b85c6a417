// Moves questions between folders and banks, and changes their order.
import { type QuestionSelection, Refusal } from '@aqb/domain';

import { listOf, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { workspaceOfBank } from './banks';
import { checkPlace, type Place } from './folders';
import { endOfBank, POSITION_GAP } from './questions';
import { selectedIds } from './selection';
import { adoptTags } from './tag-changes';

/** Puts the questions that match at the end of another bank, in their order. Resolves to their ids. */
export async function carryToBank(
  tx: Transaction,
  where: Sql,
  bankId: number,
  newFolderOf: (folderId: number | null) => number | null,
): Promise<number[]> {
  const rows = await tx.json<[id: number, folderId: number | null][]>(sql`
    SELECT json_group_array(json_array(id, folderId) ORDER BY bankId, position, id) FROM questions
    WHERE (${where}) AND +bankId <> ${bankId}`);
  if (rows.length === 0) return [];
  const start = await endOfBank(tx, bankId);
  const ids = await tx.updateEach(
    'questions',
    rows.map(([id, folderId], index) => ({
      id,
      bankId,
      folderId: newFolderOf(folderId),
      position: start + index * POSITION_GAP,
    })),
  );
  // Their merged duplicates hold some of their attempts, which count for the bank that they are in.
  const merged = await tx.update('questions', sql`mergedIntoId IN ${listOf(ids)} AND NOT purged`, {
    bankId,
    folderId: null,
  });
  await adoptTags(tx, sql`questionId IN ${listOf([...ids, ...merged])}`, await workspaceOfBank(tx, bankId));
  return ids;
}

/** Within a bank they keep their place in its order. Resolves to how many moved. */
export async function moveQuestions(
  tx: Transaction,
  selection: QuestionSelection,
  to: Place,
): Promise<number> {
  await checkPlace(tx, to);
  const chosen = sql`id IN ${listOf(await selectedIds(tx, selection))}`;
  const refiled = await tx.update('questions', sql`${chosen} AND +bankId = ${to.bankId}`, {
    folderId: to.folderId,
  });
  const carried = await carryToBank(tx, chosen, to.bankId, () => to.folderId);
  return refiled.length + carried.length;
}

export type Spot = 'start' | 'end' | { before: number } | { after: number };

/** Once neighbours have to give way, enough of them do that the next few moves fit as well. */
const ROOMY_GAP = 16;

/** Gathers the chosen questions of one bank at a spot in its order. Resolves to how many there were. */
export async function reorderQuestions(
  tx: Transaction,
  selection: QuestionSelection,
  spot: Spot,
): Promise<number> {
  const ids = await selectedIds(tx, selection);
  const [bankId, otherBankId] = await tx.column<number>(
    sql`SELECT DISTINCT +bankId FROM questions WHERE id IN ${listOf(ids)}`,
  );
  if (bankId === undefined) return 0;
  if (otherBankId !== undefined) throw new Refusal('Choose questions from one bank to reorder them.');

  const others = await tx.json<[id: number, position: number][]>(sql`
    SELECT json_group_array(json_array(id, position) ORDER BY position, id) FROM questions
    WHERE bankId = ${bankId} AND deleted = 0 AND id NOT IN ${listOf(ids)}`);
  const at = indexOfSpot(
    others.map(([id]) => id),
    spot,
  );
  const followers = others.slice(at);
  const floor = others[at - 1]?.[1] ?? (followers[0]?.[1] ?? 0) - (ids.length + 1) * POSITION_GAP;

  const stays = followers.findIndex(
    ([, position], index) => position - floor > (ids.length + index) * (index === 0 ? 1 : ROOMY_GAP),
  );
  const moving = [...ids, ...followers.slice(0, stays < 0 ? undefined : stays).map(([id]) => id)];
  const ceiling = followers[stays]?.[1];
  const gap = ceiling === undefined ? POSITION_GAP : Math.floor((ceiling - floor) / (moving.length + 1));
  await tx.updateEach(
    'questions',
    moving.map((id, index) => ({ id, position: floor + (index + 1) * gap })),
  );
  return ids.length;
}

function indexOfSpot(ids: readonly number[], spot: Spot): number {
  if (typeof spot === 'string') return spot === 'start' ? 0 : ids.length;
  const index = ids.indexOf('before' in spot ? spot.before : spot.after);
  if (index < 0) throw new Refusal('Choose a question of the same bank that is not among those being moved.');
  return 'before' in spot ? index : index + 1;
}

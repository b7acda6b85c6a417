// Moves questions between folders and banks.
import type { QuestionSelection } from '@aqb/domain';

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

// Duplicates a bank, merges it into another, or moves it to another workspace.
import { LIMITS, type PracticeSource, Refusal, sourceKey } from '@aqb/domain';

import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { createBank, deleteBank, listBanks, requireBank } from './banks';
import { copyToBank } from './copies';
import { listFoldersInTreeOrder } from './folder-tree';
import { checkPlace, listFolders, type Place } from './folders';
import { carryToBank } from './placement';
import { selectedIds } from './selection';
import { adoptTags } from './tag-changes';
import { requireWorkspace } from './require-workspace';

/** Builds a bank's tree again below `root`, using the folders of the same name that are there already. */
async function mirrorFolders(tx: Transaction, bankId: number, root: Place) {
  const present = await listFolders(tx, root.bankId);
  const byName = new Map(present.map(({ id, parentId, name }) => [`${parentId}/${name}`, id]));
  const firstIndex = (present.at(-1)?.sortIndex ?? -1) + 1;
  const firstId = await tx.nextId('folders');
  const mirrors = new Map<number | null, number>();
  const mirrorOf = (folderId: number | null) => mirrors.get(folderId) ?? root.folderId;

  const added = [];
  for (const { id, name, parentId: originalParentId } of await listFoldersInTreeOrder(tx, bankId)) {
    const parentId = mirrorOf(originalParentId);
    const known = byName.get(`${parentId}/${name}`);
    mirrors.set(id, known ?? firstId + added.length);
    if (known === undefined)
      added.push({ bankId: root.bankId, parentId, name, sortIndex: firstIndex + added.length });
  }
  await tx.insert('folders', added);
  return mirrorOf;
}

export function nameForCopy(name: string, taken: readonly string[]): string {
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? ' (copy)' : ` (copy ${number})`;
    const candidate = name.slice(0, LIMITS.bankName - suffix.length).replace(/[\ud800-\udbff]$/, '') + suffix;
    if (!taken.includes(candidate)) return candidate;
  }
}

/** Resolves to the new bank's id. */
export async function duplicateBank(tx: Transaction, id: number): Promise<number> {
  const { workspaceId, name, description } = await requireBank(tx, id);
  const taken = (await listBanks(tx, workspaceId)).map((bank) => bank.name);
  const copyId = await createBank(tx, workspaceId, nameForCopy(name, taken), description);
  const mirrorOf = await mirrorFolders(tx, id, { bankId: copyId, folderId: null });
  await copyToBank(tx, await selectedIds(tx, { filter: { workspaceId, bankId: id } }), copyId, mirrorOf);
  return copyId;
}

/** Its questions keep their folders and attempts, and the emptied bank goes to Trash. */
export async function mergeBank(tx: Transaction, id: number, into: Place): Promise<void> {
  if (id === into.bankId) throw new Refusal('A bank cannot be merged into itself.');
  await requireBank(tx, id);
  await checkPlace(tx, into);
  await carryToBank(tx, sql`bankId = ${id} AND deleted = 0`, into.bankId, await mirrorFolders(tx, id, into));
  await deleteBank(tx, id);
}

/** The runs that were started from the bank, those that ask only its questions, and its mock exams. */
async function moveRunsOfBank(
  tx: Transaction,
  bankId: number,
  workspaceId: number,
  swappedTags: Map<number, number>,
) {
  const runs = await tx.all<{ id: number; sourceFilter: string | null }>(sql`
    SELECT id, sourceFilter FROM practiceRuns
    WHERE deleted = 0 AND workspaceId <> ${workspaceId} AND (sourceFilter ->> 'bankId' = ${bankId} OR (
      SELECT min(bankId = ${bankId}) FROM runOrders CROSS JOIN json_each(questionIds) AS place
      CROSS JOIN questions ON questions.id = place.value WHERE runId = practiceRuns.id))`);
  const swap = (ids?: number[]) => ids?.map((id) => swappedTags.get(id) ?? id);
  function movedSource(stored: string): string {
    const source = JSON.parse(stored) as PracticeSource;
    return sourceKey({
      ...source,
      workspaceId,
      bankId,
      tagIds: swap(source.tagIds),
      excludedTagIds: swap(source.excludedTagIds),
    });
  }
  await tx.updateEach(
    'practiceRuns',
    runs.map(({ id, sourceFilter }) => ({
      id,
      workspaceId,
      sourceFilter: sourceFilter && movedSource(sourceFilter),
    })),
  );

  const presets = await tx.all<{ id: number; settings: string }>(sql`
    SELECT id, settings FROM examPresets WHERE json_valid(settings) AND settings ->> '$.source.bankId' = ${bankId}`);
  const retagged = (key: string, value: unknown) =>
    key === 'tagId' ? swap([value as number])?.[0] : /tagIds$/i.test(key) ? swap(value as number[]) : value;
  await tx.updateEach(
    'examPresets',
    presets.map(({ id, settings }) => ({
      id,
      workspaceId,
      settings: JSON.stringify(JSON.parse(settings, retagged)),
    })),
  );
}

/** Its attempts and runs go with it, and its questions get that workspace's tags of the same names. */
export async function moveBank(tx: Transaction, id: number, workspaceId: number): Promise<void> {
  await requireBank(tx, id);
  await requireWorkspace(tx, workspaceId);
  await tx.update('banks', sql`id = ${id}`, { workspaceId });
  const links = sql`questionId IN (SELECT id FROM questions WHERE bankId = ${id})`;
  await moveRunsOfBank(tx, id, workspaceId, await adoptTags(tx, links, workspaceId));
}

// Creates, renames, reorders, moves and deletes folders.
import { folderNameSchema, parseOrRefuse, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { moveToTrash, noteKeptContents, openTrashEntry } from '../core/trash-entries';
import { checkPlace, type Folder, listFolders, type Place, withSubfolders } from './folders';
import { carryToBank } from './placement';

async function requireFolder(db: Reader, id: number): Promise<Folder & { bankId: number }> {
  const folder = await db.first<Folder & { bankId: number }>(sql`
    SELECT folders.id, bankId, parentId, folders.name, sortIndex FROM folders JOIN banks ON banks.id = bankId
    WHERE folders.id = ${id} AND folders.deleted = 0 AND banks.deleted = 0`);
  if (!folder) throw new Refusal('That folder has been deleted.');
  return folder;
}

const foldersIn = async (db: Reader, { bankId, folderId }: Place) =>
  (await listFolders(db, bankId)).filter(({ parentId }) => parentId === folderId);

const indexAfter = (siblings: readonly Folder[]) => (siblings.at(-1)?.sortIndex ?? -1) + 1;

function freeName(typed: string, siblings: readonly Folder[], ownId?: number): string {
  const name = parseOrRefuse(folderNameSchema, typed);
  if (siblings.some((sibling) => sibling.name === name && sibling.id !== ownId)) {
    throw new Refusal(`There is already a folder named “${name}” in that place.`);
  }
  return name;
}

export async function createFolder(tx: Transaction, parent: Place, name: string): Promise<number> {
  await checkPlace(tx, parent);
  const siblings = await foldersIn(tx, parent);
  return tx.insertOne('folders', {
    bankId: parent.bankId,
    parentId: parent.folderId,
    name: freeName(name, siblings),
    sortIndex: indexAfter(siblings),
  });
}

export async function renameFolder(tx: Transaction, id: number, name: string): Promise<void> {
  const { bankId, parentId } = await requireFolder(tx, id);
  const siblings = await foldersIn(tx, { bankId, folderId: parentId });
  await tx.update('folders', sql`id = ${id}`, { name: freeName(name, siblings, id) });
}

/** Moves a folder among its siblings: -1 is one place up, and Infinity is to the end. */
export async function shiftFolder(tx: Transaction, id: number, places: number): Promise<void> {
  const { bankId, parentId } = await requireFolder(tx, id);
  const siblings = await foldersIn(tx, { bankId, folderId: parentId });
  const from = siblings.findIndex((sibling) => sibling.id === id);
  const order = siblings.map((sibling) => sibling.id).filter((other) => other !== id);
  order.splice(Math.max(0, from + places), 0, id);
  // The same indexes are dealt out again, so that folders which keep their place are not rewritten.
  let last = -Infinity;
  const rows = order.map((each, index) => {
    last = Math.max(last + 1, siblings[index]?.sortIndex ?? 0);
    return { id: each, sortIndex: last };
  });
  await tx.updateEach('folders', rows);
}

/** Into another folder or to the top level, of its own bank or another. */
export async function moveFolder(tx: Transaction, id: number, to: Place): Promise<void> {
  const folder = await requireFolder(tx, id);
  await checkPlace(tx, to);
  if (folder.bankId === to.bankId && folder.parentId === to.folderId) return;
  // What is in Trash goes along too, so that it can be restored to its folder.
  const below = await tx.json<number[]>(sql`
    WITH RECURSIVE below (id) AS (SELECT ${id} UNION SELECT folders.id FROM folders JOIN below ON parentId = below.id)
    SELECT json_group_array(id) FROM below`);
  if (to.folderId !== null && below.includes(to.folderId)) {
    throw new Refusal('A folder cannot be moved into itself.');
  }
  const siblings = await foldersIn(tx, to);
  freeName(folder.name, siblings);
  await tx.update('folders', sql`id = ${id}`, {
    bankId: to.bankId,
    parentId: to.folderId,
    sortIndex: indexAfter(siblings),
  });
  if (folder.bankId === to.bankId) return;

  await tx.update('folders', sql`id IN ${listOf(below)} AND NOT purged`, { bankId: to.bankId });
  await carryToBank(
    tx,
    sql`folderId IN ${listOf(below)} AND mergedIntoId IS NULL AND NOT purged`,
    to.bankId,
    (same) => same,
  );
}

/** Its questions and subfolders either move up into its parent or go to Trash with it. */
export async function deleteFolder(
  tx: Transaction,
  id: number,
  contents: 'moveUp' | 'delete',
): Promise<void> {
  const { bankId, parentId, name } = await requireFolder(tx, id);
  const trashId = await openTrashEntry(tx, 'folders', { code: 'text', text: name });
  if (contents === 'moveUp') {
    const siblings = await foldersIn(tx, { bankId, folderId: parentId });
    const children = await foldersIn(tx, { bankId, folderId: id });
    const start = indexAfter(siblings);
    const folderIds = await tx.updateEach(
      'folders',
      children.map((child, index) => ({ id: child.id, parentId, sortIndex: start + index })),
    );
    const questionIds = await tx.update('questions', sql`folderId = ${id} AND deleted = 0`, {
      folderId: parentId,
    });
    await noteKeptContents(tx, trashId, { folderIds, questionIds });
  }
  await moveToTrash(tx, trashId, 'questions', sql`folderId IN ${withSubfolders(id)}`);
  await moveToTrash(tx, trashId, 'folders', sql`id IN ${withSubfolders(id)}`);
}

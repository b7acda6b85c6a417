// The folder tree of a bank.
import { folderNameSchema, parseOrRefuse, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { workspaceOfBank } from './banks';

/** A folder of a bank, or its top level. */
export interface Place {
  bankId: number;
  folderId: number | null;
}

export interface Folder {
  id: number;
  parentId: number | null;
  name: string;
  sortIndex: number;
}

export const listFolders = (db: Reader, bankId: number): Promise<Folder[]> =>
  db.all(sql`
    SELECT id, parentId, name, sortIndex FROM folders WHERE bankId = ${bankId} AND deleted = 0 ORDER BY sortIndex, uuid`);

/** For an IN: a folder and every folder below it. */
export const withSubfolders = (folderId: number): Sql => sql`(
  WITH RECURSIVE below (id) AS (
    SELECT ${folderId} UNION SELECT folders.id FROM folders JOIN below ON parentId = below.id WHERE deleted = 0
  ) SELECT id FROM below)`;

/** Refuses a place that no longer exists. Resolves to its workspace. */
export async function checkPlace(db: Reader, { bankId, folderId }: Place): Promise<number> {
  const folder = sql`SELECT 1 FROM folders WHERE id = ${folderId} AND bankId = ${bankId} AND deleted = 0`;
  if (folderId !== null && !(await db.first(folder)))
    throw new Refusal('That folder has been deleted or moved.');
  return workspaceOfBank(db, bankId);
}

/** For each path of names below `root`, its folder. Missing ones are made. */
export async function ensureFolderPaths(
  tx: Transaction,
  root: Place,
  paths: readonly (readonly string[])[],
): Promise<(number | null)[]> {
  const folders = await listFolders(tx, root.bankId);
  const known = new Map(folders.map(({ id, parentId, name }) => [`${parentId}/${name}`, id]));
  const firstId = await tx.nextId('folders');
  const firstIndex = folders.reduce((highest, { sortIndex }) => Math.max(highest, sortIndex + 1), 0);
  const added: (Omit<Folder, 'id'> & { bankId: number })[] = [];

  const childOf = (parentId: number | null, typedName: string) => {
    const key = `${parentId}/${typedName.trim()}`;
    if (!known.has(key)) {
      known.set(key, firstId + added.length);
      const name = parseOrRefuse(folderNameSchema, typedName);
      added.push({ bankId: root.bankId, parentId, name, sortIndex: firstIndex + added.length });
    }
    return known.get(key) ?? null;
  };
  const ids = paths.map((path) => path.reduce(childOf, root.folderId));
  await tx.insert('folders', added);
  return ids;
}

// A bank's folders as a tree, each with the progress of everything below it.
import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import { readBank } from './banks';
import { type Folder, listFolders, type Place } from './folders';
import { addProgress, NO_GROUP_PROGRESS, PROGRESS_COLUMNS, type GroupProgress } from './group-progress';

export interface TreeFolder extends Folder {
  /** 0 at the top level. */
  depth: number;
  hasChildren: boolean;
  /** Among its siblings. */
  isFirst: boolean;
  isLast: boolean;
}

export interface FolderTree {
  /** The whole bank. */
  progress: GroupProgress;
  /** Each folder comes straight before those below it. */
  folders: (TreeFolder & GroupProgress)[];
}

export async function listFoldersInTreeOrder(db: Reader, bankId: number): Promise<TreeFolder[]> {
  const children = new Map<number | null, Folder[]>();
  for (const folder of await listFolders(db, bankId)) {
    const siblings = children.get(folder.parentId) ?? [];
    siblings.push(folder);
    children.set(folder.parentId, siblings);
  }
  const ordered: TreeFolder[] = [];
  // A stack of its own, since a tree may be deeper than the call stack.
  const waiting: TreeFolder[] = [];
  const queueChildren = (parentId: number | null, depth: number) =>
    children
      .get(parentId)
      ?.reverse()
      .forEach((folder, fromEnd, { length }) =>
        waiting.push({
          ...folder,
          depth,
          hasChildren: children.has(folder.id),
          isFirst: fromEnd === length - 1,
          isLast: fromEnd === 0,
        }),
      );
  queueChildren(null, 0);
  for (let folder = waiting.pop(); folder; folder = waiting.pop()) {
    ordered.push(folder);
    queueChildren(folder.id, folder.depth + 1);
  }
  return ordered;
}

export async function readFolderTree(db: Reader, bankId: number): Promise<FolderTree> {
  const folders = (await listFoldersInTreeOrder(db, bankId)).map((folder) => ({
    ...folder,
    ...NO_GROUP_PROGRESS,
  }));
  const byId = new Map<number | null, GroupProgress>(folders.map((folder) => [folder.id, folder]));
  const progress = { ...NO_GROUP_PROGRESS };

  // Counts come from an index alone, and progress from the practised questions alone.
  const parts = [
    sql`SELECT id AS folderId,
        (SELECT count(*) FROM questions WHERE folderId = folders.id AND deleted = 0) AS questionCount
      FROM folders WHERE bankId = ${bankId} AND deleted = 0`,
    sql`SELECT folderId, ${PROGRESS_COLUMNS} FROM questions
      WHERE bankId = ${bankId} AND deleted = 0 AND lastResult <> 'none' GROUP BY folderId`,
  ];
  for (const part of parts) {
    for (const row of await db.all<Partial<GroupProgress> & { folderId: number | null }>(part)) {
      addProgress(byId.get(row.folderId) ?? progress, { ...NO_GROUP_PROGRESS, ...row });
    }
  }
  for (const folder of [...folders].reverse()) addProgress(byId.get(folder.parentId) ?? progress, folder);
  progress.questionCount = await db.count(
    sql`SELECT count(*) FROM questions WHERE bankId = ${bankId} AND deleted = 0`,
  );
  return { progress, folders };
}

/** The folders from the top level down to one of them. Empty for the top level itself. */
export function pathTo<Item extends Folder>(
  folders: readonly Item[],
  folderId: number | null | undefined,
): Item[] {
  const byId = new Map<number | null | undefined, Item>(folders.map((folder) => [folder.id, folder]));
  const path = new Set<Item>();
  for (let folder = byId.get(folderId); folder && !path.has(folder); folder = byId.get(folder.parentId))
    path.add(folder);
  return [...path].reverse();
}

/** Such as "Physics › Optics › Lenses". */
export async function describePlace(
  db: Reader,
  place: Place,
  { withBank }: { withBank: boolean },
): Promise<string> {
  const names = pathTo(await listFolders(db, place.bankId), place.folderId).map(({ name }) => name);
  if (withBank) names.unshift((await readBank(db, place.bankId))?.name ?? 'Deleted bank');
  return names.join(' › ') || 'Top level';
}

// Workspaces, which keep banks, review and notes apart. There is always at least one.
import { parseOrRefuse, Refusal, workspaceNameSchema } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { moveToTrash, openTrashEntry } from '../core/trash-entries';

const STARTER_WORKSPACE_NAME = 'My studies';

export interface WorkspaceSummary {
  id: number;
  name: string;
  bankCount: number;
}

export const listWorkspaces = (db: Reader): Promise<WorkspaceSummary[]> =>
  db.all(sql`
    SELECT id, name, (SELECT count(*) FROM banks WHERE workspaceId = workspaces.id AND deleted = 0) AS bankCount
    FROM workspaces WHERE deleted = 0 ORDER BY createdAt, id`);

/** For each workspace that was merged, the one that has its contents, by local id or by UUID. */
export const readMergedWorkspaces = async <By extends 'id' | 'uuid', Key = By extends 'id' ? number : string>(
  db: Reader,
  by: By,
) =>
  new Map(
    await db.json<[Key, Key][]>(sql`
      SELECT json_group_array(json_array(merged.${raw(by)}, kept.${raw(by)}))
      FROM workspaces AS merged JOIN workspaces AS kept ON kept.id = merged.mergedIntoId`),
  );

export const createWorkspace = (tx: Transaction, name: string): Promise<number> =>
  tx.insertOne('workspaces', { name: parseOrRefuse(workspaceNameSchema, name) });

/** The oldest workspace, made now if there is none. */
export async function ensureWorkspace(tx: Transaction): Promise<number> {
  const [oldest] = await listWorkspaces(tx);
  return (
    oldest?.id ??
    tx.insertOne('workspaces', { name: STARTER_WORKSPACE_NAME, starter: true }, { undoable: false })
  );
}

export async function renameWorkspace(tx: Transaction, id: number, name: string): Promise<void> {
  const newName = parseOrRefuse(workspaceNameSchema, name);
  await tx.update('workspaces', sql`id = ${id} AND name <> ${newName}`, { name: newName, starter: false });
}

/** The workspace itself or, if it was a starter that has been merged, the one that took its contents. */
export const survivingWorkspace = async (db: Reader, id: number): Promise<number> =>
  (await db.value<number>(sql`SELECT mergedIntoId FROM workspaces WHERE id = ${id}`)) ?? id;

/** Its banks, notes and attempts go with it. `typedName` must be its name. */
export async function deleteWorkspace(tx: Transaction, id: number, typedName: string): Promise<void> {
  const name = await tx.value<string>(sql`SELECT name FROM workspaces WHERE id = ${id} AND deleted = 0`);
  if (name !== typedName.trim()) throw new Refusal('Type the name of the workspace to delete it.');
  await moveToTrash(
    tx,
    await openTrashEntry(tx, 'workspaces', { code: 'text', text: name }),
    'workspaces',
    sql`id = ${id}`,
  );
  await ensureWorkspace(tx);
}

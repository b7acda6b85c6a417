// Mends what can go wrong when changes from two places meet: cycles, orphans, two starter workspaces and tags with one name.
import { tagKey } from '@aqb/domain';

import { listOf, raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { emptyMergedWorkspaces, mergeStarters } from './starter';
import { ensureTags, linkTag, type TagLinkKind } from './tags';

type Pointers = Map<number, number | null>;

/** One member of each cycle. */
function cycleMembers(next: Pointers): number[] {
  const walkOf = new Map<number, number>();
  return [...next.keys()].flatMap((start) => {
    let at: number | null | undefined = start;
    for (; at != null && !walkOf.has(at); at = next.get(at)) walkOf.set(at, start);
    return at != null && walkOf.get(at) === start && next.get(at) != null ? at : [];
  });
}

const pointersIn = async (tx: Transaction, table: string, column: string): Promise<Pointers> =>
  new Map(
    await tx.json<[number, number][]>(sql`
    SELECT json_group_array(json_array(id, ${raw(column)})) FROM ${raw(table)} WHERE ${raw(column)} IS NOT NULL`),
  );

const outsideItsFolder = (table: string, column: string) =>
  raw(`deleted = 0 AND ${column} IS NOT NULL AND NOT EXISTS (
  SELECT 1 FROM folders AS holder WHERE holder.id = ${table}.${column} AND holder.deleted = 0 AND holder.bankId = ${table}.bankId)`);

async function repairFolders(tx: Transaction, questions: Sql): Promise<void> {
  const inCycles = cycleMembers(await pointersIn(tx, 'folders', 'parentId'));
  await tx.update('folders', sql`id IN ${listOf(inCycles)} OR ${outsideItsFolder('folders', 'parentId')}`, {
    parentId: null,
  });
  await tx.update('questions', sql`${questions} AND ${outsideItsFolder('questions', 'folderId')}`, {
    folderId: null,
  });
}

/** Of records that were merged into each other, one comes back. Every pointer then leads straight to the end of its chain. */
async function repairMerges(tx: Transaction, kind: 'workspaces' | 'questions' | 'tags'): Promise<void> {
  const next = await pointersIn(tx, kind, 'mergedIntoId');
  const revived = cycleMembers(next);
  for (const id of revived) next.delete(id);
  await tx.update(kind, sql`id IN ${listOf(revived)}`, { deleted: false, mergedIntoId: null });
  const chained = [...next].filter(([, target]) => target !== null && next.has(target));
  await tx.updateEach(
    kind,
    chained.map(([id]) => {
      let end = id;
      for (let step = next.get(end); step != null; step = next.get(end)) end = step;
      return { id, mergedIntoId: end };
    }),
  );
}

async function mergeNamesakes(tx: Transaction): Promise<void> {
  const tags = await tx.all<{ id: number; workspaceId: number; name: string }>(sql`
    SELECT id, workspaceId, name FROM tags WHERE deleted = 0 ORDER BY createdAt, uuid`);
  const firstByName = new Map<string, number>();
  for (const { id, workspaceId, name } of tags) {
    const key = `${workspaceId} ${tagKey(name)}`;
    const first = firstByName.get(key);
    if (first === undefined) firstByName.set(key, id);
    else
      await tx.update('tags', sql`id = ${id} OR mergedIntoId = ${id}`, {
        deleted: true,
        mergedIntoId: first,
      });
  }
}

const TAGGED: Record<TagLinkKind, { owner: string; joins: string; workspace: string }> = {
  questionTags: {
    owner: 'questionId',
    joins: 'JOIN questions AS owner ON owner.id = questionId JOIN banks ON banks.id = bankId',
    workspace: 'banks.workspaceId',
  },
  noteTags: {
    owner: 'noteId',
    joins: 'JOIN notes AS owner ON owner.id = noteId',
    workspace: 'owner.workspaceId',
  },
};

/** A tag that was merged, deleted or left in another workspace is swapped for the one of its name where its owner is. */
async function repairTagLinks(tx: Transaction, kind: TagLinkKind, among: Sql): Promise<void> {
  const { owner, joins, workspace } = TAGGED[kind];
  const strays = await tx.all<{ workspaceId: number; name: string; ownerIds: string; linkIds: string }>(sql`
    SELECT ${raw(workspace)} AS workspaceId, coalesce(successor.name, tags.name) AS name,
      json_group_array(${raw(owner)}) AS ownerIds, json_group_array(link.id) AS linkIds
    FROM ${raw(kind)} AS link JOIN tags ON tags.id = tagId ${raw(joins)}
    LEFT JOIN tags AS successor ON successor.id = tags.mergedIntoId
    WHERE ${among} AND link.deleted = 0 AND owner.deleted = 0 AND (tags.deleted OR tags.workspaceId <> ${raw(workspace)})
    GROUP BY 1, 2`);
  for (const { workspaceId, name, ownerIds, linkIds } of strays) {
    await tx.update(kind, sql`id IN (SELECT value FROM json_each(${linkIds}))`, { deleted: true });
    const [tagId] = await ensureTags(tx, workspaceId, [name]);
    await linkTag(tx, kind, JSON.parse(ownerIds) as number[], tagId as number);
  }
}

/** With `questionIds`, other questions are taken to be sound. Resolves to how many changes it made. */
export async function repairStructure(tx: Transaction, questionIds?: readonly number[]): Promise<number> {
  const stepsBefore = tx.steps.length;
  const among = (column: string) =>
    questionIds ? sql`${raw(column)} IN ${listOf(questionIds)}` : raw('TRUE');
  await mergeStarters(tx);
  await repairMerges(tx, 'workspaces');
  await emptyMergedWorkspaces(tx);
  await repairMerges(tx, 'questions');
  await repairFolders(tx, among('id'));
  await repairMerges(tx, 'tags');
  await mergeNamesakes(tx);
  await repairTagLinks(tx, 'questionTags', among('questionId'));
  await repairTagLinks(tx, 'noteTags', raw('TRUE'));
  return tx.steps.slice(stepsBefore).reduce((sum, { rows }) => sum + rows.length, 0);
}

// Renames, colours, merges and deletes tags, and carries them to another workspace.
import { parseOrRefuse, Refusal, type TagColor, tagKey, tagNameSchema } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { ensureTags, linkTag, listTags, type Tag, TAG_OWNERS, type TagLinkKind } from './tags';

const LINK_KINDS = Object.keys(TAG_OWNERS) as TagLinkKind[];

async function requireTag(db: Reader, id: number): Promise<Tag & { workspaceId: number }> {
  const tag = await db.first<Tag & { workspaceId: number }>(
    sql`SELECT id, workspaceId, name, color FROM tags WHERE id = ${id} AND deleted = 0`,
  );
  if (!tag) throw new Refusal('That tag has been deleted.');
  return tag;
}

/** The other tag that already has this name, into which the learner may want to merge. */
export async function namesakeOf(db: Reader, id: number, name: string): Promise<Tag | undefined> {
  const tags = await listTags(db, (await requireTag(db, id)).workspaceId);
  return tags.find((tag) => tag.id !== id && tagKey(tag.name) === tagKey(name));
}

export async function renameTag(tx: Transaction, id: number, name: string): Promise<void> {
  const namesake = await namesakeOf(tx, id, name);
  if (namesake) throw new Refusal(`There is already a tag named “${namesake.name}”.`);
  await tx.update('tags', sql`id = ${id}`, { name: parseOrRefuse(tagNameSchema, name) });
}

export async function recolorTag(tx: Transaction, id: number, color: TagColor): Promise<void> {
  await requireTag(tx, id);
  await tx.update('tags', sql`id = ${id}`, { color });
}

async function relink(tx: Transaction, kind: TagLinkKind, fromId: number, toId: number): Promise<void> {
  const live = sql`tagId = ${fromId} AND deleted = 0`;
  const ownerIds = await tx.json<number[]>(
    sql`SELECT json_group_array(${raw(TAG_OWNERS[kind])}) FROM ${raw(kind)} WHERE ${live}`,
  );
  await tx.update(kind, live, { deleted: true });
  await linkTag(tx, kind, ownerIds, toId);
}

/** Its questions and notes get the other tag in its place. */
export async function mergeTag(tx: Transaction, id: number, intoId: number): Promise<void> {
  const [tag, into] = [await requireTag(tx, id), await requireTag(tx, intoId)];
  if (id === intoId || tag.workspaceId !== into.workspaceId)
    throw new Refusal('Choose another tag of the same workspace.');
  for (const kind of LINK_KINDS) await relink(tx, kind, id, intoId);
  await tx.update('tags', sql`mergedIntoId = ${id}`, { mergedIntoId: intoId });
  await tx.update('tags', sql`id = ${id}`, { deleted: true, mergedIntoId: intoId });
}

/** Its questions and notes stay. */
export async function deleteTag(tx: Transaction, id: number): Promise<void> {
  await requireTag(tx, id);
  for (const kind of LINK_KINDS) await tx.update(kind, sql`tagId = ${id} AND deleted = 0`, { deleted: true });
  await tx.update('tags', sql`id = ${id}`, { deleted: true });
}

/**
 * For each tag on the links that match, the tag of that name in a workspace: itself, if it belongs there.
 * A tag that has to be made keeps its colour.
 */
export async function counterpartTags(
  tx: Transaction,
  links: Sql,
  workspaceId: number,
  kind: TagLinkKind = 'questionTags',
): Promise<Map<number, number>> {
  const tags = await tx.all<Tag>(sql`
    SELECT id, name, color FROM tags WHERE deleted = 0
    AND id IN (SELECT tagId FROM ${raw(kind)} WHERE ${links} AND deleted = 0)`);
  const firstNewId = await tx.nextId('tags');
  const ids = await ensureTags(
    tx,
    workspaceId,
    tags.map(({ name }) => name),
  );
  const pairs = tags.map((tag, index) => ({ tag, id: ids[index] ?? tag.id }));
  const made = new Map(
    pairs.filter(({ id }) => id >= firstNewId).map(({ tag, id }) => [id, { id, color: tag.color }]),
  );
  await tx.updateEach('tags', [...made.values()]);
  return new Map(pairs.map(({ tag, id }) => [tag.id, id]));
}

/** Swaps tags of other workspaces, on the links that match, for this workspace's own. Resolves to the swaps. */
export async function adoptTags(
  tx: Transaction,
  links: Sql,
  workspaceId: number,
  kind: TagLinkKind = 'questionTags',
): Promise<Map<number, number>> {
  const foreign = sql`${links} AND +tagId IN (SELECT id FROM tags WHERE workspaceId <> ${workspaceId} AND deleted = 0)`;
  const counterparts = await counterpartTags(tx, foreign, workspaceId, kind);
  if (counterparts.size === 0) return counterparts;
  const members = await tx.all<{ tagId: number; ownerIds: string }>(sql`
    SELECT tagId, json_group_array(${raw(TAG_OWNERS[kind])}) AS ownerIds FROM ${raw(kind)}
    WHERE ${foreign} AND deleted = 0 GROUP BY tagId`);
  await tx.update(kind, sql`${foreign} AND deleted = 0`, { deleted: true });
  for (const { tagId, ownerIds } of members) {
    await linkTag(tx, kind, JSON.parse(ownerIds) as number[], counterparts.get(tagId) ?? tagId);
  }
  return counterparts;
}

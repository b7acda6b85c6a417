// Tags, which the questions and notes of a workspace share.
import { parseOrRefuse, TAG_COLORS, type TagColor, tagKey, tagNameSchema } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { inBatches, listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

export interface Tag {
  id: number;
  name: string;
  color: TagColor;
}

export const listTags = (db: Reader, workspaceId: number): Promise<Tag[]> =>
  db.all(
    sql`SELECT id, name, color FROM tags WHERE workspaceId = ${workspaceId} AND deleted = 0 ORDER BY name COLLATE NOCASE`,
  );

/** The tag for each name, whatever its case. Missing ones are made, with the case given. */
export async function ensureTags(
  tx: Transaction,
  workspaceId: number,
  names: readonly string[],
): Promise<number[]> {
  const known = new Map((await listTags(tx, workspaceId)).map(({ id, name }) => [tagKey(name), id]));
  const firstId = await tx.nextId('tags');
  const added: { workspaceId: number; name: string; color: TagColor }[] = [];
  const ids = names.map((name) => {
    const key = tagKey(name);
    if (!known.has(key)) {
      const color = TAG_COLORS[known.size % TAG_COLORS.length] ?? 'grey';
      known.set(key, firstId + added.length);
      added.push({ workspaceId, name: parseOrRefuse(tagNameSchema, name), color });
    }
    return known.get(key) as number;
  });
  await tx.insert('tags', added);
  return ids;
}

export const TAG_OWNERS = { questionTags: 'questionId', noteTags: 'noteId' } as const;
export type TagLinkKind = keyof typeof TAG_OWNERS;

/** Puts one tag on questions or notes. Resolves to those that gained it. */
export async function linkTag(
  tx: Transaction,
  kind: TagLinkKind,
  ownerIds: readonly number[],
  tagId: number,
): Promise<number[]> {
  const owner = TAG_OWNERS[kind];
  const gained: number[][] = [];
  for (const batch of inBatches(ownerIds, 10_000)) {
    const { revived, missing } = await tx.json<Record<'revived' | 'missing', number[]>>(sql`
      SELECT json_object(
        'revived', json_group_array(value) FILTER (WHERE link.deleted),
        'missing', json_group_array(value) FILTER (WHERE link.deleted IS NULL))
      FROM json_each(${JSON.stringify([...new Set(batch)])})
      LEFT JOIN ${raw(kind)} AS link ON ${raw(owner)} = value AND tagId = ${tagId}`);
    if (revived.length > 0)
      await tx.update(kind, sql`tagId = ${tagId} AND ${raw(owner)} IN ${listOf(revived)}`, {
        deleted: false,
      });
    await tx.insert(
      kind,
      missing.map((id) => (kind === 'noteTags' ? { noteId: id, tagId } : { questionId: id, tagId })),
    );
    gained.push(revived, missing);
  }
  return gained.flat();
}

/** Makes these the only tags of one question or note. */
export async function setTags(
  tx: Transaction,
  kind: TagLinkKind,
  ownerId: number,
  tagIds: readonly number[],
): Promise<void> {
  await tx.update(kind, sql`${raw(TAG_OWNERS[kind])} = ${ownerId} AND tagId NOT IN ${listOf(tagIds)}`, {
    deleted: true,
  });
  for (const tagId of tagIds) await linkTag(tx, kind, [ownerId], tagId);
}

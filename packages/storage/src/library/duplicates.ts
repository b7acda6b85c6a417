// Finds questions that ask the same thing, and merges them.
import { duplicateKeyOf, type Finding, fingerprintOf, type QuestionFilter, Refusal } from '@aqb/domain';

import { encodeContent } from '../codecs/content';
import type { Reader } from '../core/reader';
import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { withMerged } from '../derived/progress';
import { IDENTITY_TEXT } from '../derived/question-search';
import { setFavorite } from './questions';
import { readContents } from './rewrites';
import { filterCondition, selectedIds } from './selection';
import { linkTag } from './tags';

/** Groups with the same stem and images, and the same options in any order or else the same answer. Oldest first. */
export async function findDuplicates(db: Reader, filter: QuestionFilter): Promise<Finding[]> {
  // Search text ignores case and accents, so it only finds the few that are worth reading.
  const candidates = await db.json<number[][]>(sql`
    SELECT json_group_array(json(ids) ORDER BY oldest) FROM (
      SELECT json_group_array(questionId ORDER BY questionId) AS ids, min(questionId) AS oldest FROM questionSearch
      WHERE text <> '' AND questionId IN (SELECT id FROM questions WHERE ${filterCondition(filter)})
      GROUP BY ${IDENTITY_TEXT}, images HAVING count(*) > 1)`);
  const groups = new Map<string, { ids: number[]; fingerprints: Set<string> }>();
  for await (const batch of readContents(db, candidates.flat())) {
    for (const { id, content } of batch) {
      const key = duplicateKeyOf(content);
      const group = groups.get(key) ?? { ids: [], fingerprints: new Set() };
      group.ids.push(id);
      group.fingerprints.add(fingerprintOf(content));
      groups.set(key, group);
    }
  }
  return [...groups.values()]
    .filter(({ ids }) => ids.length > 1)
    .map(({ ids, fingerprints }) => ({ kind: 'duplicates', ids, identical: fingerprints.size === 1 }));
}

/** What a copy says that the kept question does not becomes one of its versions, to be read or restored. */
async function keepAsVersions(tx: Transaction, groups: readonly (readonly number[])[]): Promise<void> {
  const keptIdOf = new Map(groups.flatMap((ids) => ids.map((id) => [id, ids[0] ?? id])));
  let seen = new Set<string>();
  for await (const batch of readContents(tx, groups.flat())) {
    const versions = batch.flatMap(({ id, content }) => {
      const questionId = keptIdOf.get(id) ?? id;
      const fingerprint = fingerprintOf(content);
      if (questionId === id) seen = new Set([fingerprint]);
      if (seen.has(fingerprint)) return [];
      seen.add(fingerprint);
      return { questionId, content: encodeContent(content) };
    });
    await tx.insert('questionVersions', versions, { undoable: false });
  }
}

/**
 * Keeps the first question of each group. It gains the tags, star and wording of the others, and their attempts and
 * note links through `mergedIntoId`. Resolves to how many were merged away.
 */
export async function mergeQuestions(
  tx: Transaction,
  groups: readonly (readonly number[])[],
): Promise<number> {
  const all = groups.flat();
  if ((await selectedIds(tx, { ids: all })).length !== all.length) {
    throw new Refusal('One of these questions has been deleted or merged already.');
  }
  const pairs = groups.flatMap(([keptId, ...others]) => others.map((id) => [id, keptId]));
  const merging = sql`json_each(${JSON.stringify(pairs)}) AS pair
    CROSS JOIN questions AS gone ON gone.id = pair.value ->> 0
    CROSS JOIN questions AS kept ON kept.id = pair.value ->> 1`;
  const workspaceOf = (bankId: string) => sql`(SELECT workspaceId FROM banks WHERE id = ${raw(bankId)})`;
  if (
    await tx.first(
      sql`SELECT 1 FROM ${merging} WHERE ${workspaceOf('gone.bankId')} <> ${workspaceOf('kept.bankId')} LIMIT 1`,
    )
  ) {
    throw new Refusal('Questions of different workspaces cannot be merged.');
  }

  const tags = await tx.all<{ tagId: number; keptIds: string }>(sql`
    SELECT tagId, json_group_array(DISTINCT kept.id) AS keptIds FROM ${merging}
    CROSS JOIN questionTags ON questionId = gone.id AND questionTags.deleted = 0
    CROSS JOIN tags ON tags.id = tagId AND tags.deleted = 0 GROUP BY tagId`);
  for (const { tagId, keptIds } of tags)
    await linkTag(tx, 'questionTags', JSON.parse(keptIds) as number[], tagId);
  await setFavorite(
    tx,
    await tx.json(sql`SELECT json_group_array(kept.id) FROM ${merging} WHERE gone.favorite`),
    true,
  );

  await tx.updateEach(
    'questions',
    await tx.all<{ id: number; reference: string }>(sql`
      SELECT kept.id, min(gone.reference) AS reference FROM ${merging}
      WHERE kept.reference = '' AND gone.reference <> '' GROUP BY kept.id`),
  );
  await keepAsVersions(tx, groups);

  // Those merged earlier point straight at the one that is kept, so that no read has a chain to follow.
  const absorbed = await tx.all<{
    id: number;
    mergedIntoId: number;
    bankId: number;
    folderId: number | null;
  }>(sql`
    SELECT member.id, kept.id AS mergedIntoId, kept.bankId, iif(member.bankId = kept.bankId, member.folderId, NULL) AS folderId
    FROM ${merging} CROSS JOIN questions AS member ON member.id IN ${withMerged(sql`gone.id`)}`);
  await tx.updateEach(
    'questions',
    absorbed.map(({ id, bankId, folderId }) => ({ id, bankId, folderId })),
  );
  await tx.updateEach(
    'questions',
    absorbed.map(({ id, mergedIntoId }) => ({ id, mergedIntoId, deleted: true })),
  );
  return pairs.length;
}

// Copies questions. A copy has the content, reference, tags, star and pause of its original, and none of its attempts.
import type { QuestionSelection, QuestionSource, QuestionType } from '@aqb/domain';

import { inBatches, listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { SEARCH_COLUMNS } from '../derived/question-search';
import { workspaceOfBank } from './banks';
import { checkPlace, type Place } from './folders';
import { endOfBank, POSITION_GAP } from './questions';
import { selectedIds } from './selection';
import { counterpartTags } from './tag-changes';

interface Original {
  folderId: number | null;
  type: QuestionType;
  source: QuestionSource;
  favorite: 0 | 1;
  paused: 0 | 1;
  reference: string;
  content: string;
  tagIds: string;
}

/** Adds the copies at the end of a bank. Resolves to their ids. */
export async function copyToBank(
  tx: Transaction,
  ids: readonly number[],
  bankId: number,
  newFolderOf: (folderId: number | null) => number | null,
): Promise<number[]> {
  const tags = await counterpartTags(
    tx,
    sql`questionId IN ${listOf(ids)}`,
    await workspaceOfBank(tx, bankId),
  );
  const start = await endOfBank(tx, bankId);
  const copies: number[] = [];
  for (const batch of inBatches(ids)) {
    const originals = await tx.all<Original>(sql`
      SELECT folderId, questions.type, source, favorite, paused, reference, content,
        (SELECT json_group_array(tagId) FROM questionTags WHERE questionId = questions.id AND deleted = 0) AS tagIds
      FROM json_each(${JSON.stringify(batch)}) AS wanted CROSS JOIN questions ON questions.id = wanted.value
      JOIN questionVersions ON questionVersions.id = versionId ORDER BY wanted.key`);
    const firstId = await tx.nextId('questions');
    const firstVersionId = await tx.nextId('questionVersions');
    const rows = originals.map(({ folderId, type, source, favorite, paused, reference }, index) => ({
      versionId: firstVersionId + index,
      bankId,
      folderId: newFolderOf(folderId),
      position: start + (copies.length + index) * POSITION_GAP,
      type,
      source,
      favorite: favorite === 1,
      paused: paused === 1,
      reference,
    }));
    const versions = originals.map(({ content }, index) => ({ questionId: firstId + index, content }));
    const links = originals.flatMap(({ tagIds }, index) => {
      const own = new Set((JSON.parse(tagIds) as number[]).flatMap((id) => tags.get(id) ?? []));
      return [...own].map((tagId) => ({ questionId: firstId + index, tagId }));
    });
    copies.push(...(await tx.insert('questions', rows, { derivedAlready: true })));
    await tx.run(sql`
      INSERT INTO questionSearch (questionId, liveBankId, ${raw(SEARCH_COLUMNS.join())})
      SELECT ${firstId} + wanted.key, ${bankId}, ${raw(SEARCH_COLUMNS.join())}
      FROM json_each(${JSON.stringify(batch)}) AS wanted CROSS JOIN questionSearch ON questionId = wanted.value`);
    await tx.insert('questionVersions', versions, { undoable: false });
    await tx.insert('questionTags', links, { undoable: false });
  }
  return copies;
}

export async function copyQuestions(
  tx: Transaction,
  selection: QuestionSelection,
  to: Place,
): Promise<number[]> {
  await checkPlace(tx, to);
  return copyToBank(tx, await selectedIds(tx, selection), to.bankId, () => to.folderId);
}

// Keeps each question's search text and type in step with its current version and reference.
import { foldForSearch, mediaIdsIn, type QuestionContent, toPlainText } from '@aqb/domain';

import { type Fields, updating } from '../core/batches';
import { inBatches, listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { decodeContent } from '../codecs/content';
import { trigramsOf } from './trigrams';

// Folding leaves no line break or tab in a field, so these part fields and no phrase matches across them.
const NEXT_FIELD = '\n';
const END_OF_IDENTITY = '\t';

const fold = (markdown: string) => markdown && foldForSearch(toPlainText(markdown));

/** Duplicates have this part of their search text in common, and their images: the stem and the sorted options. */
export const IDENTITY_TEXT = raw('substr(questionSearch.text, 1, instr(questionSearch.text, char(9)))');

/** Sorts `Q2` before `Q14`: each number follows a letter for its length. */
const orderOf = (reference: string) =>
  foldForSearch(reference).replace(
    /0*(\d+)/g,
    (_, digits: string) => ` ${(9 + digits.length).toString(36)}${digits}`,
  );

/** Every column of questionSearch that comes from the question. */
export const SEARCH_COLUMNS = ['trigrams0', 'trigrams1', 'trigrams2', 'referenceOrder', 'images', 'text'];

export function searchRowOf(
  questionId: number,
  liveBankId: number | null,
  content: QuestionContent | null,
  reference: string,
) {
  let text = '';
  let images: string | null = null;
  if (content) {
    const options = content.options.map((option) => option.text);
    const answers = content.blanks.flatMap(({ accepted }) => accepted.map(foldForSearch));
    const rest = [
      ...answers,
      fold(content.referenceAnswer),
      fold(content.explanation),
      foldForSearch(reference),
    ];
    text = [fold(content.stem), ...options.map(fold).sort()].join(NEXT_FIELD);
    text += END_OF_IDENTITY + rest.filter(Boolean).join(NEXT_FIELD);
    images =
      mediaIdsIn(content.stem + options.join())
        .sort()
        .join() || null;
  }
  const { trigrams0, trigrams1, trigrams2 } = trigramsOf(text);
  const referenceOrder = reference ? orderOf(reference) : null;
  return { questionId, liveBankId, trigrams0, trigrams1, trigrams2, referenceOrder, images, text };
}

const OVERWRITING = `ON CONFLICT DO UPDATE SET ${['liveBankId', ...SEARCH_COLUMNS].map((column) => `${column} = excluded.${column}`).join()}`;

export async function refreshQuestionSearch(tx: Transaction, questionIds: readonly number[]): Promise<void> {
  for (const batch of inBatches(questionIds)) {
    type Row = { id: number; liveBankId: number | null; type: string; reference: string; content: string };
    const rows = await tx.all<Row>(sql`
      SELECT questions.id, iif(questions.deleted, NULL, bankId) AS liveBankId, type, reference, content
      FROM questions JOIN questionVersions ON questionVersions.id = versionId
      WHERE questions.id IN ${listOf(batch)}`);
    const retyped: Fields[] = [];
    const searchRows = rows.map(({ id, liveBankId, type, reference, content: stored }) => {
      const content = decodeContent(stored);
      if (content && content.type !== type) retyped.push({ id, type: content.type });
      return searchRowOf(id, liveBankId, content, reference);
    });
    await tx.insertRows('questionSearch', searchRows, OVERWRITING);
    if (retyped.length > 0) await tx.run(updating('questions', retyped));
  }
}

// Keeps each question's search text and type in step with its current version.
import { foldForSearch, mediaIdsIn, type QuestionContent, toPlainText } from '@aqb/domain';

import { type Fields, updating } from '../core/batches';
import { inBatches, listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { decodeContent } from '../codecs/content';

// Folding leaves no line break or tab in a field, so these part fields and no phrase matches across them.
const NEXT_FIELD = '\n';
const END_OF_IDENTITY = '\t';

const fold = (markdown: string) => foldForSearch(toPlainText(markdown));

/** Questions are duplicates when both parts are equal: the same stem and options, in any order, with the same images. */
export function identityOf({ stem, options }: QuestionContent): { text: string; images: string | null } {
  const texts = options.map(({ text }) => text);
  return {
    text: [fold(stem), ...texts.map(fold).sort()].join(NEXT_FIELD) + END_OF_IDENTITY,
    images:
      mediaIdsIn(stem + texts.join())
        .sort()
        .join() || null,
  };
}

/** `identityOf(…).text`, read back from a row of questionSearch. */
export const IDENTITY_TEXT = raw('substr(questionSearch.text, 1, instr(questionSearch.text, char(9)))');

export function searchRowOf(content: QuestionContent) {
  const { text, images } = identityOf(content);
  const answers = content.blanks.flatMap(({ accepted }) => accepted.map(foldForSearch));
  const rest = [...answers, fold(content.referenceAnswer), fold(content.explanation)].filter(Boolean);
  return { images, text: text + rest.join(NEXT_FIELD) };
}

export async function refreshQuestionSearch(tx: Transaction, questionIds: readonly number[]): Promise<void> {
  for (const batch of inBatches(questionIds)) {
    const rows = await tx.all<{ id: number; liveBankId: number | null; type: string; content: string }>(sql`
      SELECT questions.id, iif(questions.deleted, NULL, bankId) AS liveBankId, type, content
      FROM questions JOIN questionVersions ON questionVersions.id = versionId
      WHERE questions.id IN ${listOf(batch)}`);
    const retyped: Fields[] = [];
    const searchRows = rows.map(({ id, liveBankId, type, content: stored }) => {
      const content = decodeContent(stored);
      if (content && content.type !== type) retyped.push({ id, type: content.type });
      return { questionId: id, liveBankId, ...(content ? searchRowOf(content) : { images: null, text: '' }) };
    });
    await tx.insertRows(
      'questionSearch',
      searchRows,
      'ON CONFLICT DO UPDATE SET liveBankId = excluded.liveBankId, images = excluded.images, text = excluded.text',
    );
    if (retyped.length > 0) await tx.run(updating('questions', retyped));
  }
}

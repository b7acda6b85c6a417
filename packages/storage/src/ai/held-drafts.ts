// The drafts that a free reading held, as a small file for the AI, so that nothing else is sent or paid for.
import { type ImportProblem, optionLetter } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, raw, sql } from '../core/sql';
import { type ImportDraft, selectDrafts } from '../imports/draft-rows';
import { HELD } from '../imports/review';

/** More would not fit in the pages that one AI import takes. */
const MOST_DRAFTS = 1_000;

/** What these lack is not in their text, so reading it again would be paid for nothing. */
const BEYOND_AI: ImportProblem['code'][] = [
  'lostFigure',
  'lostEquation',
  'missingPicture',
  'missingFigure',
  'missingPassage',
  'unsupportedType',
  'split',
  'outdated',
];

/** A draft's own fields keep its figures and formulas, where an excerpt is plain text and may be cut short. */
function markdownOf({ question, problem, excerpt }: ImportDraft): string {
  if (excerpt && (problem?.code === 'extraCells' || problem?.code === 'noStem')) return excerpt;
  const { reference, stem, options, correctKeys, blanks, referenceAnswer, explanation } = question;
  const lettered = options.map((option, at) => ({ ...option, letter: optionLetter(at) }));
  const answer =
    [
      ...lettered.filter(({ key }) => correctKeys.includes(key)).map(({ letter }) => letter),
      ...blanks.map(({ accepted }) => accepted.join(' / ')),
      referenceAnswer,
    ]
      .filter(Boolean)
      .join('; ') ||
    (problem && 'answer' in problem && problem.answer);
  return [
    reference ? `${reference}. ${stem}` : stem,
    ...lettered.map(({ letter, text }) => `${letter}. ${text}`),
    answer && `Answer: ${answer}`,
    explanation && `Explanation: ${explanation}`,
  ]
    .filter(Boolean)
    .join('\n');
}

const readable = (importId: number) =>
  sql`importId = ${importId} AND ${raw(HELD)} AND problem ->> 'code' NOT IN ${listOf(BEYOND_AI)}`;

/** Zero when the AI could do nothing for them: it copies answers and invents none, and a title is no question. */
export async function countHeldForAi(db: Reader, importId: number): Promise<number> {
  const codes = await db.column<ImportProblem['code']>(
    sql`SELECT problem ->> 'code' FROM draftQuestions WHERE ${readable(importId)} LIMIT ${MOST_DRAFTS}`,
  );
  // Stray text may be a key, or questions, in a layout that was not understood.
  const mayHideSome = codes.length > 2 && codes.includes('strayText');
  return mayHideSome || codes.some((code) => code !== 'strayText' && code !== 'noAnswer') ? codes.length : 0;
}

export const heldDraftsAsMarkdown = async (db: Reader, importId: number): Promise<string> =>
  (await selectDrafts(db, readable(importId), MOST_DRAFTS)).map(markdownOf).join('\n\n');

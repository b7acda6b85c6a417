// The drafts that a free reading held, as a small file for the AI, so that nothing else is sent or paid for.
import { type ImportProblem, optionLetter } from '@aqb/domain';

import type { Reader } from '../core/reader';
import type { ImportDraft } from '../imports/draft-rows';
import { listImportDrafts } from '../imports/review';

/** More would not fit in the pages that one AI import takes. */
const MOST_DRAFTS = 1_000;

/** What these lack is not in their text, so reading it again would be paid for nothing. */
const BEYOND_AI: ImportProblem['code'][] = [
  'lostFigure',
  'lostEquation',
  'missingPicture',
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

export async function heldDraftsAsMarkdown(
  db: Reader,
  importId: number,
): Promise<{ count: number; markdown: string }> {
  const held = await listImportDrafts(db, importId, 'problems', { limit: MOST_DRAFTS });
  const readable = held.filter(({ problem }) => problem && !BEYOND_AI.includes(problem.code));
  // A title or an instruction beside the questions is no reason to pay.
  const isWorthIt = readable.length > 2 || readable.some(({ problem }) => problem?.code !== 'strayText');
  return { count: isWorthIt ? readable.length : 0, markdown: readable.map(markdownOf).join('\n\n') };
}

// The drafts that a free reading held, as a small file for the AI, so that nothing else is sent or paid for.
import { type ImportProblem, markdownFieldsOf, mediaIdsIn, optionLetter } from '@aqb/domain';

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

function markdownOf({ question, excerpt }: ImportDraft): string {
  const { stem, options, correctKeys, blanks, referenceAnswer, explanation } = question;
  const lettered = options.map((option, at) => ({ ...option, letter: optionLetter(at) }));
  const answer = [
    ...lettered.filter(({ key }) => correctKeys.includes(key)).map(({ letter }) => letter),
    ...blanks.map(({ accepted }) => accepted.join(' / ')),
    referenceAnswer,
  ].filter(Boolean);
  const lines = excerpt
    ? [excerpt, ...mediaIdsIn(markdownFieldsOf(question).join('\n')).map((id) => `![](${id})`)]
    : [stem, ...lettered.map(({ letter, text }) => `${letter}. ${text}`)];
  // The key may have come from another part of the file.
  if (answer.length > 0) lines.push(`Answer: ${answer.join('; ')}`);
  if (explanation && !excerpt) lines.push(`Explanation: ${explanation}`);
  return lines.join('\n');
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

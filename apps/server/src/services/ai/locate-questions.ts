// Finds where in a document each copied question stood, to learn its page and which figures it had there.
import type { QuestionContent } from '@aqb/domain';

import { type DocumentPage, FIGURE_MARK } from '../../providers/documents/types';

/** Letters that are compared at the start and at the end of a question. */
const SAMPLE = 24;
/** In letters. An end that lies further on belongs to another question. */
const SLACK = 200;

export const figureNamesOf = (text: string): string[] =>
  [...text.matchAll(FIGURE_MARK)].map(([, name = '']) => name);

/** A model changes spacing, punctuation and marks as it copies. */
const lettersOf = (text: string) => text.replace(FIGURE_MARK, '').replace(/[^\p{L}\p{N}]/gu, '');

/** Undefined for a question whose words are not in the text, as with a scan. */
export function locateQuestions(
  pages: DocumentPage[],
  questions: QuestionContent[],
): ({ page: number; figures: string[] } | undefined)[] {
  let letters = '';
  const figures: { name: string; at: number }[] = [];
  const pageEnds = pages.map(({ number, text }) => {
    // The pattern's group puts each figure's name between the texts around it.
    text.split(FIGURE_MARK).forEach((part, index) => {
      if (index % 2 === 1) figures.push({ name: part, at: letters.length });
      else letters += lettersOf(part);
    });
    return { number, end: letters.length };
  });

  let from = 0;
  return questions.map(({ stem, options }) => {
    const opening = lettersOf(stem).slice(0, SAMPLE);
    const start = opening ? letters.indexOf(opening, from) : -1;
    if (start < 0) return undefined;
    from = start + 1;
    const length = lettersOf([stem, ...options.map(({ text }) => text)].join('')).length;
    const closing = lettersOf(options.at(-1)?.text ?? stem).slice(-SAMPLE);
    const closesAt = letters
      .slice(0, start + length + SLACK)
      .indexOf(closing, start + length - closing.length);
    const end = closesAt < 0 ? start + length : closesAt + closing.length;
    return {
      page: pageEnds.find((page) => start < page.end)?.number ?? 1,
      figures: figures.filter(({ at }) => at >= start && at <= end).map(({ name }) => name),
    };
  });
}

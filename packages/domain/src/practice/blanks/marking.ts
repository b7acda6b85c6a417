// Marks a fill-in answer blank by blank.
import type { Blank, QuestionContent } from '../../questions/content';
import { escapePlainText } from '../../rich-text';
import type { Answer } from '../answer';
import { bestMatching } from '../matching';
import { isExactAnswer, isSameAnswer } from './forms';
import { withFormulasMarked } from './latex';
import { isSameQuantity } from './quantities';

export function acceptsAnswer({ accepted, match, tolerance = 0 }: Blank, given: string): boolean {
  if (given.trim() === '') return false;
  return accepted.some((key) =>
    match === 'exact'
      ? isExactAnswer(key, given)
      : isSameAnswer(key, given) || (match === 'number' && isSameQuantity(key, given, tolerance)),
  );
}

export interface MarkedBlank {
  given: string;
  right: boolean;
  /** The blank that it is held against, which is its own unless the answers may come in any order. */
  blankIndex: number;
  /** It is a miss that could be added to that blank's key: it is not empty, nor another blank's answer over again. */
  acceptable: boolean;
}

/** One entry for each place where an answer was asked for. */
export function markBlanks(
  { blanks, anyOrder }: QuestionContent,
  { blankAnswers = [] }: Answer,
): MarkedBlank[] {
  const answers = blanks.map((_, index) => blankAnswers[index]?.trim() ?? '');
  const fits = answers.map((given, place) =>
    blanks.flatMap((blank, index) =>
      (anyOrder || index === place) && acceptsAnswer(blank, given) ? index : [],
    ),
  );
  const filledBy = bestMatching(fits);
  const blankOf = new Map([...filledBy].map(([blank, answer]) => [answer, blank]));
  const unfilled = [...blanks.keys()].filter((blank) => !filledBy.has(blank));
  return answers.map((given, place) => ({
    given,
    right: blankOf.has(place),
    blankIndex: blankOf.get(place) ?? unfilled.shift() ?? place,
    acceptable: given !== '' && fits[place]?.length === 0,
  }));
}

/** The question with one more accepted answer. */
export const withAcceptedAnswer = (
  content: QuestionContent,
  { given, blankIndex }: Pick<MarkedBlank, 'given' | 'blankIndex'>,
): QuestionContent => ({
  ...content,
  blanks: content.blanks.map((blank, index) =>
    index === blankIndex ? { ...blank, accepted: [...blank.accepted, given] } : blank,
  ),
});

/** An accepted answer as Markdown that typesets its formulas and shows the rest as it was typed. */
export const keyAsMarkdown = (key: string): string =>
  escapePlainText(withFormulasMarked(key)).replace(/_{3,}/g, (run) => '\\_'.repeat(run.length));

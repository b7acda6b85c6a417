// Makes one question of two that a file had wrongly parted.
import { contentOf, letteredOptions, optionLetter, type QuestionContent } from './content';

const paragraphs = (...texts: string[]) => texts.filter((text) => text.trim()).join('\n\n');

/** Keeps every word of both. Text that follows the first one's options or answer joins its explanation. */
export function joinedQuestions(first: QuestionContent, second: QuestionContent): QuestionContent {
  const options = [first, second].flatMap(({ options: own, correctKeys }) =>
    own.map(({ key, text }) => ({ text, correct: correctKeys.includes(key) })),
  );
  const blanks = [...first.blanks, ...second.blanks];
  const referenceAnswer = paragraphs(first.referenceAnswer, second.referenceAnswer);
  const type = options.length > 0 ? 'choice' : blanks.length > 0 ? 'blank' : 'open';
  const stemGoesOn =
    second.blanks.length > 0 || !(first.options.length || first.blanks.length || first.referenceAnswer);
  return contentOf(type, {
    stem: paragraphs(first.stem, stemGoesOn ? second.stem : ''),
    options: letteredOptions(options.map(({ text }) => text)),
    correctKeys: options.flatMap(({ correct }, index) => (correct ? optionLetter(index) : [])),
    blanks,
    referenceAnswer,
    explanation: paragraphs(
      first.explanation,
      stemGoesOn ? '' : second.stem,
      type === 'open' ? '' : referenceAnswer,
      second.explanation,
    ),
  });
}

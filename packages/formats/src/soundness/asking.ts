// Whether what was taken for a question is one. Notes, recipes and tasks also come as a heading over some text.
import type { ImportProblem, LooseQuestion } from '@aqb/domain';

import type { FoundQuestion } from '../found';
import { shareOf } from '../layout/tally';
import { ASKING_WORD } from '../layout/words';

const ASKING_SIGN = /[?？؟](?![\w=])|_{2}|[(（]\s*[)）]|(?:[:：…]|\.{3})\**$/;
const SENTENCE_BREAK = /\n|[.。!] /;
const TASK =
  /^\W{0,6}(?:describe|discuss|explain|compare|analy[sz]e|evaluate|write|develop) (?:an?|the|how|why|your)\b/i;
const READER = /\byour? (?:would|response|answer|essay|discussion|analysis)\b/i;
/** In characters, for a term and its definition. */
const LONGEST = { term: 60, definition: 400 };
const MOST_LINES = 6;
/** Of a field, which may be very long. */
const LOOKED_AT = 4_000;

const sentencesOf = (text: string) => text.slice(0, LOOKED_AT).split(SENTENCE_BREAK);

const asks = (stem: string) =>
  ASKING_SIGN.test(stem.slice(-LOOKED_AT)) ||
  sentencesOf(stem).some((sentence) => ASKING_WORD.test(sentence.replace(/^[*>\s]+/, '')));

function readsAsQuestion({ type, stem, referenceAnswer }: LooseQuestion): boolean {
  const isBrief = stem.split('\n', MOST_LINES + 1).length <= MOST_LINES;
  // The gaps of a guessed fill-in are our own doing, so they prove nothing.
  if (type !== 'open') return isBrief || (type === 'choice' && asks(stem));
  const isCard =
    stem.length <= LONGEST.term &&
    referenceAnswer.length <= LONGEST.definition &&
    !/\n|!\[/.test(stem + referenceAnswer);
  return isCard || asks(stem);
}

/** Where most guesses read as questions, the file is one of questions, and the other guesses are believed too. */
export const areGuessesSound = (sample: readonly FoundQuestion[]): boolean => {
  const guessed = sample.filter(({ isGuessed }) => isGuessed);
  return guessed.length > 2 && shareOf(guessed, ({ question }) => readsAsQuestion(question)) >= 0.5;
};

export function doubtAbout(
  { question, isGuessed }: FoundQuestion,
  guessesAreSound: boolean,
): ImportProblem | undefined {
  if (isGuessed && !guessesAreSound && !readsAsQuestion(question)) return { code: 'asksNothing' };
  const { stem, referenceAnswer: answer } = question;
  const setsTask =
    answer.length > LONGEST.definition &&
    READER.test(answer) &&
    !asks(stem) &&
    sentencesOf(answer).some((sentence) => TASK.test(sentence));
  return setsTask ? { code: 'taskAsAnswer' } : undefined;
}

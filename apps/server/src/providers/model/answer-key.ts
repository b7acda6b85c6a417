// Joins what was detected in each piece: drops repeats, and fills in answers from a separate key.
import { foldAnswer, type QuestionContent } from '@aqb/domain';

import type { Detection } from './reply-shapes';
import type { ModelQuestion } from './types';

const bareNumber = (number: string) => foldAnswer(number).replace(/[^\p{L}\p{N}.-]|\.$/gu, '');

export const isAnswered = ({ correctKeys, blanks, referenceAnswer }: QuestionContent) =>
  correctKeys.length > 0 || referenceAnswer !== '' || blanks.some(({ accepted }) => accepted.some(Boolean));

function withAnswers(question: QuestionContent, answers: string[]): QuestionContent {
  if (question.type === 'open') return { ...question, referenceAnswer: answers.join('\n') };
  if (question.type === 'blank')
    return { ...question, blanks: answers.map((answer) => ({ accepted: [answer] })) };
  const keys = answers.map(
    (letter) => question.options.find(({ key }) => foldAnswer(key) === foldAnswer(letter))?.key,
  );
  return keys.every((key) => key !== undefined) ? { ...question, correctKeys: keys } : question;
}

/** The items whose number no other item has. */
function byUniqueNumber<Item extends { number: string }>(items: Item[]): Map<string, Item | undefined> {
  const found = new Map<string, Item | undefined>();
  for (const item of items) {
    const number = bareNumber(item.number);
    if (number) found.set(number, found.has(number) ? undefined : item);
  }
  return found;
}

function distinct<Item>(items: Item[], identify: (item: Item) => string[]): Item[] {
  const firsts = new Map<string, Item>();
  for (const item of items) {
    const identity = foldAnswer(identify(item).join('|'));
    if (!firsts.has(identity)) firsts.set(identity, item);
  }
  return [...firsts.values()];
}

/** Where sections restart their numbers, a key is ambiguous, and those questions are left for the learner. */
export function joinDetections(detections: (Detection & { page?: number })[]): ModelQuestion[] {
  const found = distinct(
    detections.flatMap(({ questions, page }) => questions.map((each) => ({ ...each, page }))),
    ({ number, question }) => [
      bareNumber(number),
      question.stem,
      ...question.options.map(({ text }) => text),
    ],
  );
  const entries = distinct(
    detections.flatMap(({ answerKey }) => answerKey),
    ({ number, answers }) => [bareNumber(number), ...answers],
  );
  const numbered = byUniqueNumber(found);
  const key = byUniqueNumber(entries);
  return found.map(({ number, question, page }) => {
    const entry = numbered.get(bareNumber(number)) && key.get(bareNumber(number));
    return {
      question: entry && !isAnswered(question) ? withAnswers(question, entry.answers) : question,
      reference: number.trim().replace(/[.)、．]$/, '') || undefined,
      page,
    };
  });
}

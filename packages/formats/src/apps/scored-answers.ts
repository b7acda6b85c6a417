// Moodle, GIFT and QTI all give a question a list of answers, each with a score. These are its three types here.
import {
  contentOf,
  countBlankMarks,
  Refusal,
  toPlainText,
  type Blank,
  type QuestionContent,
} from '@aqb/domain';

import { choiceOf, NO_ANSWER } from '../answers';
import type { Attempted } from '../found';
import { withGaps } from './gaps';
import { joinParagraphs } from './labelled';

export interface ScoredAnswer {
  /** Markdown for an option, and plain text for an answer that is typed. */
  text: string;
  score: number;
  /** Markdown. */
  feedback?: string;
  tolerance?: number;
}

const BARE_VERDICT =
  /^[^\p{L}\d]*(?:(?:in)?corre[ct]t?[aeo]?|wrong|right|yes|no|true|false|good|well done|try again|richtig|falsch|(?:не)?верно|(?:не)?правильно|正确|错误)[^\p{L}\d]*$/iu;

const MOST_PARTS = 1_000;

/** Each of a question's parts is compared with the others. */
export function fewEnough<Part>(parts: Part[]): Part[] {
  if (parts.length <= MOST_PARTS) return parts;
  throw new Refusal(
    `A question in this file has over ${MOST_PARTS.toLocaleString('en')} answers, rules or pictures.`,
  );
}

/** Feedback that says more than the verdict, which the app gives anyway. */
export const informative = (feedback = ''): string => (BARE_VERDICT.test(feedback) ? '' : feedback);

const bestOf = <Answer extends ScoredAnswer>(answers: Answer[]): Answer[] => {
  const best = answers.reduce((most, { score }) => Math.max(most, score), 0);
  return answers.filter(({ score }) => score > 0 && score === best);
};

/** Options may be shuffled, so feedback on a wrong one names it by its text. */
export function feedbackOn(answers: ScoredAnswer[]): string {
  const right = bestOf(answers);
  const paragraphs = answers.map((answer) => {
    const feedback = informative(answer.feedback);
    const isShared = answers.some((other) => other !== answer && other.feedback === feedback);
    const isKey = right.length === 1 && right[0] === answer;
    return !feedback || isShared || isKey ? feedback : `“${answer.text.replace(/\s+/g, ' ')}”: ${feedback}`;
  });
  return joinParagraphs([
    informative(right[0]?.feedback && right.length === 1 ? right[0].feedback : ''),
    ...paragraphs,
  ]);
}

export function choiceQuestion(stem: string, answers: ScoredAnswer[], allowsSeveral: boolean): Attempted {
  // Editors leave spare options empty.
  const options = answers.filter(({ text, score }) => text || score > 0);
  const right = allowsSeveral ? options.filter(({ score }) => score > 0) : bestOf(options);
  const picks = right.map((answer) => options.indexOf(answer));
  const content = choiceOf(
    stem,
    options.map(({ text }) => text),
    picks,
  );
  return {
    content: { ...content, explanation: feedbackOn(options) },
    problem: picks.length > 0 ? undefined : NO_ANSWER,
  };
}

export function trueOrFalseQuestion(
  stem: string,
  truth: boolean | undefined,
  feedback: (string | undefined)[],
): Attempted {
  const answers = ['True', 'False'].map((text, at) => ({ text, score: Number(truth === (at === 0)) }));
  return withExplanation(choiceQuestion(stem, answers, false), ...feedback.map(informative));
}

export function textBlank(answers: ScoredAnswer[], isExact = false): Blank {
  const accepted = [...new Set(bestOf(answers).map(({ text }) => text))].filter(Boolean);
  return isExact ? { accepted, match: 'exact' } : { accepted };
}

/** Without the noise that adding and halving decimals leaves. */
const rounded = (value: number) => Number(value.toPrecision(12));

export const numberIn = (text = ''): number => (text.trim() ? Number(text.trim().replace(',', '.')) : NaN);

export function rangeAnswer(low: number, high: number, score: number): ScoredAnswer {
  const middle = rounded((low + high) / 2);
  return { text: `${middle}`, tolerance: Number(Math.abs(high - middle).toPrecision(9)), score };
}

/** A blank has one tolerance. Where its answers differ in theirs, the strictest never passes a wrong one. */
export function numberBlank(answers: ScoredAnswer[]): Blank {
  const widest = new Map<string, number>();
  for (const { text, tolerance } of bestOf(
    answers.filter((answer) => Number.isFinite(numberIn(answer.text))),
  ))
    widest.set(text, Math.max(widest.get(text) ?? 0, Math.abs(tolerance || 0)));
  const tolerance = [...widest.values()].sort((left, right) => left - right)[0];
  const accepted = [...widest.keys()].map((text) => text.replace(',', '.'));
  return { accepted, match: 'number', ...(tolerance ? { tolerance } : undefined) };
}

/** `marked` is Markdown with a gap mark for each blank. With none, the blanks follow the question. */
export function fillInQuestion(marked: string, known: Blank[]): Attempted {
  const { stem, gaps } = withGaps(marked, known);
  const showsOwnGaps = gaps.length === 0 && countBlankMarks(marked) === known.length;
  const blanks = gaps.length > 0 ? gaps : known;
  const content = contentOf('blank', { stem: showsOwnGaps ? marked : stem, blanks });
  const isAnswered = blanks.length > 0 && blanks.every(({ accepted }) => accepted.length > 0);
  return { content, problem: isAnswered ? undefined : NO_ANSWER };
}

export const openQuestion = (stem: string, referenceAnswer: string): Attempted => ({
  content: contentOf('open', { stem, referenceAnswer }),
  problem: referenceAnswer ? undefined : NO_ANSWER,
});

export function withExplanation(attempted: Attempted, ...paragraphs: (string | undefined)[]): Attempted {
  const explanation = joinParagraphs([...paragraphs, attempted.content.explanation]);
  return { ...attempted, content: { ...attempted.content, explanation } };
}

/** The draft is the nearest question that can be practised, for the learner to accept or not. */
export const lackingType = (type: string, content: QuestionContent): Attempted => ({
  content,
  problem: { code: 'unsupportedType', type },
});

/** Pairs are Markdown. One without a left side is a spare. */
export function matchingQuestion(stem: string, pairs: [left: string, right: string][]): Attempted {
  const asked = pairs.filter(([left]) => left);
  const choices = [...new Set(pairs.map(([, right]) => right))].sort().join(' / ');
  return lackingType(
    'matching',
    contentOf('blank', {
      stem: joinParagraphs([
        withGaps(stem, []).stem,
        asked.map(([left]) => `${left}: ___`).join('\n'),
        `(${choices})`,
      ]),
      blanks: asked.map(([, right]) => ({ accepted: [toPlainText(right)] })),
    }),
  );
}

// An answer while it is being put together.
import { z } from 'zod';

import { boundsOfStroke, type Stroke } from '../ink';
import { optionSchema, type QuestionContent } from '../questions/content';
import { type Answer, answerSchema } from './answer';

export const takesSeveralOptions = ({ correctKeys }: QuestionContent): boolean => correctKeys.length > 1;

/** Picks an option: in place of the last one, or beside it where several are correct. */
export function withOption(content: QuestionContent, { selectedKeys = [] }: Answer, key: string): Answer {
  if (!takesSeveralOptions(content)) return { selectedKeys: [key] };
  const others = selectedKeys.filter((each) => each !== key);
  return { selectedKeys: others.length < selectedKeys.length ? others : [...others, key] };
}

/** The parts that a question asks for. It may have been edited since the answer was begun. */
export function fitAnswer({ type, options, blanks }: QuestionContent, answer: Answer): Answer {
  const { selectedKeys = [], blankAnswers = [], ...written } = answer;
  if (type === 'open') return written;
  if (type === 'blank') return { blankAnswers: blanks.map((_, index) => blankAnswers[index] ?? '') };
  return { selectedKeys: options.map(({ key }) => key).filter((key) => selectedKeys.includes(key)) };
}

/** What is kept of a question on show, so that it comes back after a skip or a kill. */
export const answerDraftSchema = z.object({
  answer: answerSchema,
  seconds: z.number(),
  /** The options that were picked and struck out among. */
  options: z.array(optionSchema).optional(),
  struckKeys: z.array(z.string()).optional(),
  flagged: z.boolean().optional(),
});
export type AnswerDraft = z.infer<typeof answerDraftSchema>;

/** Those of a draft's keys that still name the option that the learner saw. */
export function keysStillMeant(
  { options }: QuestionContent,
  draft: AnswerDraft | undefined,
  keys: readonly string[] = [],
): string[] {
  const textIn = (among: typeof options, key: string) => among.find((option) => option.key === key)?.text;
  return keys.filter((key) => textIn(draft?.options ?? options, key) === textIn(options, key));
}

/** A draft's answer to the question as it is now. Picks go if their option was edited, or if only one may be made. */
export function answerInDraft(content: QuestionContent, draft: AnswerDraft | undefined): Answer {
  const picks = keysStillMeant(content, draft, draft?.answer.selectedKeys);
  const selectedKeys = picks.length > 1 && !takesSeveralOptions(content) ? [] : picks;
  return fitAnswer(content, { ...draft?.answer, selectedKeys });
}

export function isEmptyAnswer(answer: Answer): boolean {
  const { selectedKeys = [], blankAnswers = [], typedAnswer = '', inkStrokes = [], imageIds = [] } = answer;
  const typed = [typedAnswer, ...blankAnswers].join('').trim();
  return typed.length + selectedKeys.length + inkStrokes.length + imageIds.length === 0;
}

/** How far down the page handwriting reaches, in page units. */
export const inkDepth = (strokes: readonly Stroke[]): number =>
  strokes.reduce((depth, stroke) => Math.max(depth, boundsOfStroke(stroke).bottom), 0);

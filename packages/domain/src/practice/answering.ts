// An answer while it is being put together.
import { boundsOfStroke, type Stroke } from '../ink';
import type { QuestionContent } from '../questions/content';
import type { Answer } from './answer';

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

export function isEmptyAnswer(answer: Answer): boolean {
  const { selectedKeys = [], blankAnswers = [], typedAnswer = '', inkStrokes = [], imageIds = [] } = answer;
  const typed = [typedAnswer, ...blankAnswers].join('').trim();
  return typed.length + selectedKeys.length + inkStrokes.length + imageIds.length === 0;
}

/** How far down the page handwriting reaches, in page units. */
export const inkDepth = (strokes: readonly Stroke[]): number =>
  strokes.reduce((depth, stroke) => Math.max(depth, boundsOfStroke(stroke).bottom), 0);

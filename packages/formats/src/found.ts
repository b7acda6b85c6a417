// What the readers produce: each question with its place in the file, and what is wrong with it.
import { contentOf, LIMITS, questionProblems } from '@aqb/domain';
import type { LooseQuestion, QuestionContent } from '@aqb/domain';

export interface FoundQuestion {
  /** The line, or spreadsheet row, on which it starts, counted from 1. */
  line: number;
  sheet?: string;
  /** With a problem, this is as much as could be read, so that the learner can finish it. */
  question: LooseQuestion;
  /** Why it cannot be saved as it is. */
  problem?: string;
}

/** Called between slices of work with the share done. It may wait, to let the screen draw, or throw, to cancel. */
export type Checkpoint = (done: number) => void | Promise<void>;

export const ROWS_PER_SLICE = 500;

/** The question's content, and a reason to hold it back that validation alone would not find. */
export interface Attempted {
  content: QuestionContent;
  problem?: string;
}

/** Cuts from the middle, where long names differ least, and shows the cut. */
function shorten(name: string, limit: number): string {
  if (name.length <= limit) return name;
  const kept = Math.floor((limit - 1) / 2);
  const head = name.slice(0, kept).replace(/[\ud800-\udbff]$/, '');
  return `${head}…${name.slice(-kept).replace(/^[\udc00-\udfff]/, '')}`;
}

export const quoted = (text: string): string => `“${shorten(text, 60)}”`;

export function found(line: number, attempted: Attempted, tags: string[], folder: string[]): FoundQuestion {
  const { type, stem, options, correctKeys, blanks, referenceAnswer, explanation } = attempted.content;
  const question = {
    type,
    stem,
    options,
    correctKeys,
    blanks,
    referenceAnswer,
    explanation,
    tags: tags.map((tag) => shorten(tag, LIMITS.tagName)),
    folder: folder.map((name) => shorten(name, LIMITS.folderName)),
  };
  const problem = stem
    ? (attempted.problem ?? questionProblems(question)[0]?.message)
    : 'There is no question text.';
  return problem ? { line, question, problem } : { line, question };
}

export const strayText = (line: number, markdown: string): FoundQuestion =>
  found(
    line,
    { content: contentOf('open', { stem: markdown }), problem: 'This text is not part of a question.' },
    [],
    [],
  );

// Turns answers and scores into verdicts.
import type { QuestionContent } from '../questions/content';
import type { Answer, Grade, Verdict } from './answer';
import { markBlanks } from './blanks/marking';

export const UNGRADED: Grade = { verdict: 'ungraded', score: 0, gradedBy: 'local' };

function localScore(content: QuestionContent, answer: Answer): number {
  if (content.type === 'blank') {
    return (100 * markBlanks(content, answer).filter(({ right }) => right).length) / content.blanks.length;
  }
  const selected = new Set(answer.selectedKeys);
  const correct = new Set(content.correctKeys);
  return selected.size === correct.size && content.correctKeys.every((key) => selected.has(key)) ? 100 : 0;
}

/** Grades choice and fill-in answers. An open-ended one stays ungraded until the learner or the AI judges it. */
export function gradeLocally(content: QuestionContent, answer: Answer): Grade {
  if (content.type === 'open') return UNGRADED;
  const score = localScore(content, answer);
  return { verdict: score === 100 ? 'right' : score === 0 ? 'wrong' : 'partial', score, gradedBy: 'local' };
}

export const NOT_ANSWERED: Grade = { verdict: 'wrong', score: 0, gradedBy: 'local' };

export const aiGrade = (score: number): Grade => ({
  verdict: score >= 80 ? 'right' : score >= 40 ? 'partial' : 'wrong',
  score,
  gradedBy: 'ai',
});

const SELF_SCORES = { right: 100, partial: 50, wrong: 0 } as const;

/** The learner's own verdict, as a self grade or an override. */
export const selfGrade = (verdict: Exclude<Verdict, 'ungraded'>): Grade => ({
  verdict,
  score: SELF_SCORES[verdict],
  gradedBy: 'self',
});

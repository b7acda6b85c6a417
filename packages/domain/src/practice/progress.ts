// How a question is going, worked out from its attempts. This is the Wrong-set rule.
import type { Verdict } from './answer';

export type LastResult = Exclude<Verdict, 'ungraded'> | 'none';

export interface QuestionProgress {
  rightCount: number;
  /** Wrong and partial results. */
  wrongCount: number;
  lastResult: LastResult;
  inWrongSet: boolean;
}

const RIGHT_ANSWERS_TO_LEAVE = 2;

/** `verdicts` run from the oldest attempt to the newest. Ungraded ones count for nothing. */
export function progressFrom(verdicts: readonly Verdict[]): QuestionProgress {
  const graded = verdicts.filter((verdict) => verdict !== 'ungraded');
  const wrongCount = graded.filter((verdict) => verdict !== 'right').length;
  return {
    rightCount: graded.length - wrongCount,
    wrongCount,
    lastResult: graded[graded.length - 1] ?? 'none',
    inWrongSet: graded.slice(-RIGHT_ANSWERS_TO_LEAVE).some((verdict) => verdict !== 'right'),
  };
}

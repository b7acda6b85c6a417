// How a group of questions, such as a folder or a tag, is going.
import { sql } from '../core/sql';

export interface GroupProgress {
  questionCount: number;
  /** Questions with a graded attempt. */
  practised: number;
  rightAnswers: number;
  gradedAnswers: number;
  /** Questions in the Wrong set. */
  wrong: number;
}

export const NO_GROUP_PROGRESS: GroupProgress = {
  questionCount: 0,
  practised: 0,
  rightAnswers: 0,
  gradedAnswers: 0,
  wrong: 0,
};

/** Every part of a group's progress but the count, over a group of rows of questions. */
export const PROGRESS_COLUMNS = sql`
  sum(lastResult <> 'none') AS practised, sum(rightCount) AS rightAnswers,
  sum(rightCount + wrongCount) AS gradedAnswers, sum(inWrongSet) AS wrong`;

export function addProgress(sum: GroupProgress, part: GroupProgress): void {
  for (const key of Object.keys(NO_GROUP_PROGRESS) as (keyof GroupProgress)[]) sum[key] += part[key];
}

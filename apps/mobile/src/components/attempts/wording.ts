// Words for grades and times.
import { answeredIn, counted, type ExamOutcome, type Grade, type Points, type Tally } from '@aqb/domain';
import type { Attempt } from '@aqb/storage';
import { parseISO } from 'date-fns/parseISO';

import { dayLabel, timeLabel } from '../kit/timeline-row';

export const GRADER_LABELS: Record<Grade['gradedBy'], string> = { local: 'The app', ai: 'AI', self: 'You' };

/** Rounded, but never to a 0 or a 100 that was not earned. */
export const scoreLabel = (score: number): string =>
  String(score > 0 && score < 100 ? Math.min(99, Math.max(1, Math.round(score))) : score);

/** "45 s", "3 min 5 s", "1 h 20 min". */
export function durationLabel(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return `${seconds} s`;
  return minutes < 60
    ? `${minutes} min ${seconds % 60} s`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** By its stored date, which stays as it was when the learner changes time zone. */
export const answeredLabel = ({ day, createdAt }: Pick<Attempt, 'day' | 'createdAt'>): string =>
  `${dayLabel(parseISO(day))}, ${timeLabel(createdAt)}`;

export const blankLabel = (index: number, count: number): string =>
  count > 1 ? `Blank ${index + 1}` : 'Your answer';

export const rightLabel = (tally: Tally): string =>
  `${tally.right.toLocaleString()} of ${answeredIn(tally).toLocaleString()} right`;

const rounded = (points: number) => Math.round(points * 100) / 100;

export const pointsLabel = ({ earned, possible }: Points): string =>
  `${rounded(earned).toLocaleString('en')} of ${counted(rounded(possible), 'point')}`;

export const OUTCOME_LOOKS = {
  passed: { label: 'Passed', tone: 'right', icon: 'right' },
  failed: { label: 'Failed', tone: 'wrong', icon: 'wrong' },
  undecided: { label: 'To be graded', tone: 'neutral', icon: 'ungraded' },
} as const satisfies Record<ExamOutcome, object>;

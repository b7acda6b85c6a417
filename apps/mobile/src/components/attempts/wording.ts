// Words for grades and times.
import type { Grade } from '@aqb/domain';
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

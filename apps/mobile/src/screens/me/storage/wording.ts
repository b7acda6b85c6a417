// How the Storage pages word sizes, moments and what a backup or export holds.
import { counted, describeCounts } from '@aqb/domain';
import type { Restored, Totals } from '@aqb/storage';

import { dayLabel, timeLabel } from '../../../components/kit';

const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** In powers of 1,000, as a phone's own settings count. */
export function sizeLabel(bytes: number): string {
  const step = Math.min(UNITS.length, Math.max(1, Math.floor(Math.log10(bytes) / 3)));
  const amount = bytes / 1000 ** step;
  return `${step > 1 && amount < 100 ? amount.toFixed(1) : Math.ceil(amount)} ${UNITS[step - 1]}`;
}

export const momentLabel = (time: number): string => `${dayLabel(time)}, ${timeLabel(time)}`;

export function describeTotals({ banks, questions, attempts, notes }: Totals): string {
  const parts = Object.entries({ bank: banks, question: questions, attempt: attempts, note: notes })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => counted(count, noun));
  return parts.join(', ') || 'no banks or notes';
}

export function describeRestore({ broughtBack, changed, removed, leftOut, totals }: Restored): string {
  const done = [
    describeCounts(broughtBack) && `Brought back ${describeCounts(broughtBack)}.`,
    describeCounts(changed) && `Changed ${describeCounts(changed)}.`,
    removed.length > 0 && `Moved ${counted(removed.length, 'item')} to Trash.`,
  ].filter(Boolean);
  return [
    ...(done.length > 0 ? done : ['Nothing was missing.']),
    `You now have ${describeTotals(totals)}.`,
    ...(leftOut > 0 ? [`${counted(leftOut, 'record')} belonged to nothing and stayed out.`] : []),
  ].join(' ');
}

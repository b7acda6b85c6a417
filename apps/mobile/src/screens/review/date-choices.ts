// The stretches of time that History can be narrowed to: the usual ones, then each month and day with attempts.
import { firstDayOf } from '@aqb/domain';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { dayLabel, type Choice } from '../../components/kit';

/** `first/last`, `week` or `month` for the latest days, or empty for any date. */
export type DateRange = string;

/** The latest days have no end, so that they keep attempts from before the clock went back. */
export function daysOf(range: DateRange, today: string): { from?: string; to?: string } {
  if (range === 'week' || range === 'month') return { from: firstDayOf(range, today) };
  const [from, to] = range ? range.split('/') : [];
  return { from, to };
}

/** `days` run from the newest to the oldest. */
export function dateChoices(today: string, days: readonly string[]): Choice<DateRange>[] {
  const calendar = days.flatMap((day, index) => {
    const date = parseISO(day);
    const month = day.slice(0, 7);
    const oneDay = { value: `${day}/${day}`, label: dayLabel(date), depth: 1 };
    if (days[index - 1]?.startsWith(month)) return oneDay;
    return [
      { value: `${month}-01/${format(endOfMonth(date), 'yyyy-MM-dd')}`, label: format(date, 'MMMM yyyy') },
      oneDay,
    ];
  });
  return [
    { value: '', label: 'Any date' },
    { value: 'week', label: 'Last 7 days' },
    { value: 'month', label: 'Last 30 days' },
    ...calendar,
  ];
}

// The stretches of time that History can be narrowed to: the usual ones, then each month and day with attempts.
import { firstDayOf } from '@aqb/domain';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { dayLabel, type Choice } from '../../components/kit';

/** `first/last`, `first` alone for ever since, or empty for any date. */
export type DateRange = string;

export function daysOf(range: DateRange): { from?: string; to?: string } {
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
    { value: firstDayOf('week', today), label: 'Last 7 days' },
    { value: firstDayOf('month', today), label: 'Last 30 days' },
    ...calendar,
  ];
}

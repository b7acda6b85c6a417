// Adds up results over days, for the summary of a run and for the charts.
const DAY_MS = 24 * 60 * 60 * 1000;

/** Graded attempts by verdict. Ungraded ones count for nothing. */
export interface Tally {
  right: number;
  partial: number;
  wrong: number;
}

export interface DayTally extends Tally {
  day: string;
}

export const answeredIn = ({ right, partial, wrong }: Tally): number => right + partial + wrong;

/** The share of right answers as a whole percentage, or null with none to judge by. Only a flawless tally is 100. */
export function accuracyOf(tally: Tally): number | null {
  const answered = answeredIn(tally);
  if (answered === 0) return null;
  return tally.right === answered ? 100 : Math.min(99, Math.round((100 * tally.right) / answered));
}

export const sumOf = (tallies: readonly Tally[]): Tally =>
  tallies.reduce(
    (sum, each) => ({
      right: sum.right + each.right,
      partial: sum.partial + each.partial,
      wrong: sum.wrong + each.wrong,
    }),
    { right: 0, partial: 0, wrong: 0 },
  );

/** Dates are counted in UTC, where every day is as long as the next. */
export const dayNumber = (day: string): number => Date.parse(day) / DAY_MS;

export const shiftDay = (day: string, days: number): string =>
  new Date((dayNumber(day) + days) * DAY_MS).toISOString().slice(0, 10);

export type StatisticsSpan = 'week' | 'month' | 'year';

/** The last 7 days, the last 30, or this month and the eleven before it. */
export function firstDayOf(span: StatisticsSpan, today: string): string {
  if (span !== 'year') return shiftDay(today, span === 'week' ? -6 : -29);
  const date = new Date(today);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - 11)).toISOString().slice(0, 10);
}

/** One step of a chart, which starts on `day`. */
export interface Period extends DayTally {
  days: number;
}

/**
 * Every day of a week or month, or every month of a year, the idle ones too. Results dated after today, as they are
 * once the learner has flown west or put the clock back, count as today's.
 */
export function periodsOf(span: StatisticsSpan, today: string, results: readonly DayTally[]): Period[] {
  const byDay = new Map(results.map((result) => [result.day, result]));
  byDay.set(today, { day: today, ...sumOf(results.filter(({ day }) => day >= today)) });
  const periods: Period[] = [];
  for (let day = firstDayOf(span, today); day <= today; day = shiftDay(day, 1)) {
    const open = span === 'year' && !day.endsWith('-01') ? periods.pop() : undefined;
    const tallies = [open, byDay.get(day)].filter((tally) => tally !== undefined);
    periods.push({ day: open?.day ?? day, days: (open?.days ?? 0) + 1, ...sumOf(tallies) });
  }
  return periods;
}

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { accuracyOf, firstDayOf, periodsOf, shiftDay, sumOf } from './statistics';

it('gives 100% only when nothing was missed, and nothing without answers', () => {
  expect(accuracyOf({ right: 999, partial: 0, wrong: 1 })).toBe(99);
  expect(accuracyOf({ right: 2, partial: 1, wrong: 0 })).toBe(67);
  expect(accuracyOf({ right: 0, partial: 0, wrong: 0 })).toBeNull();
});

it('starts a year on the first of a month, and ends it today', () => {
  const periods = periodsOf('year', '2028-03-10', []);
  expect(periods[0]).toMatchObject({ day: '2027-04-01', days: 30 });
  expect(periods.slice(-2)).toMatchObject([{ day: '2028-02-01', days: 29 }, { days: 10 }]);
});

it('counts every day of a span once', () => {
  const today = fc.nat(3000).map((days) => shiftDay('2024-01-01', days));
  const spans = fc.constantFrom(['week', 7], ['month', 30], ['year', 12]);
  const property = fc.property(spans, today, fc.uniqueArray(fc.nat(400)), ([span, length], day, ages) => {
    const results = ages.map((age) => ({ day: shiftDay(day, -age), right: age, partial: 1, wrong: 2 }));
    const periods = periodsOf(span, day, results);
    expect(periods).toHaveLength(length);
    expect(sumOf(periods)).toEqual(sumOf(results.filter((result) => result.day >= firstDayOf(span, day))));
  });
  fc.assert(property, { seed: 3 });
});

import { expect, it } from 'vitest';

import { examOutcome, percentOf, scoresByFolder } from './exam-score';

it('passes at exactly the pass mark, and never shows the mark for a fail', () => {
  const sevenTenths = {
    earned: Array(7)
      .fill(0.1)
      .reduce((sum, each) => sum + each),
    pending: 0,
    possible: 1,
  };
  expect([examOutcome(sevenTenths, 70), percentOf(sevenTenths)]).toEqual(['passed', 70]);
  const justShort = { earned: 6_999, pending: 0, possible: 10_000 };
  expect([examOutcome(justShort, 70), percentOf(justShort)]).toEqual(['failed', 69.9]);
});

it('names the bank of a folder when there are several, or no folder', () => {
  const at = (...names) => ({
    path: names.map((name) => ({ id: name, name })),
    earned: 1,
    pending: 0,
    possible: 1,
  });
  const namesOf = (...questions) => scoresByFolder(questions).map(({ names }) => names.join('/'));
  expect(namesOf(at('Law'), at('Law', 'Tort', 'Duty'), at('Law', 'Tort'))).toEqual(['Law', 'Tort']);
  expect(namesOf(at('Law', 'Tort'), at('Law', 'Land'), at('Maths'))).toEqual([
    'Law/Tort',
    'Law/Land',
    'Maths',
  ]);
});

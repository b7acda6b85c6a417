import { expect, it } from 'vitest';

import { contentOf, letteredOptions } from './content';
import { questionProblems } from './validation';

const choice = (texts, correctKeys) =>
  contentOf('choice', { stem: 'Q', options: letteredOptions(texts), correctKeys });

it.each([
  ['a valid choice', choice(['x', 'y'], ['A']), []],
  ['no correct key', choice(['x', 'y'], []), ['correctKeys']],
  ['a key that names no option', choice(['x', 'y'], ['E']), ['correctKeys']],
  ['one option', choice(['x'], ['A']), ['options']],
  ['nine options', choice([...'123456789'], ['A']), ['options']],
  ['an empty option', choice(['x', ' '], ['A']), ['options']],
  [
    'repeated keys',
    {
      ...choice([], ['A']),
      options: [
        { key: 'A', text: 'x' },
        { key: 'A', text: 'y' },
      ],
    },
    ['options'],
  ],
  ['no blank', contentOf('blank', { stem: 'Q' }), ['blanks']],
  ['a blank with no answer', contentOf('blank', { stem: 'Q', blanks: [{ accepted: [' '] }] }), ['blanks']],
  [
    'more gaps than blanks',
    contentOf('blank', { stem: '___ and ___', blanks: [{ accepted: ['x'] }] }),
    ['blanks'],
  ],
  ['an empty open question', contentOf('open'), ['stem', 'referenceAnswer']],
])('checks %s', (_, content, fields) => {
  expect(questionProblems(content).map(({ field }) => field)).toEqual(fields);
});

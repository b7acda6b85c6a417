// Which option or gap of today an old answer means.
import { expect, test } from 'vitest';

import { contentOf, letteredOptions } from './content';
import { answerInTermsOf, hasKeyChanged, optionKeysNow } from './regrading';

const choice = (...options) => contentOf('choice', { options: letteredOptions(options), correctKeys: ['A'] });
const follows = (from, to, other = 'none of these') =>
  optionKeysNow(choice(from, other), choice(to, other)).has('A');

test.each([
  ['Otawa', 'Ottawa'],
  ['Montreal', 'Montréal'],
  ['It recieves blood', 'It **receives** blood.'],
  ['photosynthsis', 'Photosynthesis'],
  ['red, green and blue', 'red green  and blue'],
])('“%s” mended to “%s” is the same option', (from, to) => expect(follows(from, to)).toBe(true));

test.each([
  ['Montreal', 'Ottawa'],
  ['54', '56'],
  ['1.5', '15'],
  ['CO', 'Co'],
  ['nitrate', 'nitrite'],
  ['ethane', 'methane'],
  ['typical', 'atypical'],
  ['It rises', 'It never rises'],
  ['$x^2$', '$x^3$'],
  ['心肌炎', '心包炎'],
])('“%s” retyped as “%s” is another option', (from, to) => expect(follows(from, to)).toBe(false));

test('a spelling counts where the options differ only in spelling', () => {
  expect(follows('neccessary', 'necessary', 'necesary')).toBe(false);
});

const gaps = (stem, ...answers) =>
  contentOf('blank', { stem, blanks: answers.map((one) => ({ accepted: [one] })) });
const salt = gaps('The metal is ___. The gas is ___.', 'Na', 'Cl');

test('an old answer follows its gap to another place, but not a key that was swapped', () => {
  const given = { blankAnswers: ['Na', 'F'] };
  expect(answerInTermsOf(salt, given, gaps('The gas is ___. The metal is ___.', 'Cl', 'Na'))).toEqual({
    blankAnswers: ['F', 'Na'],
  });
  expect(answerInTermsOf(salt, given, gaps(salt.stem, 'Cl', 'Na'))).toEqual(given);
});

test('the way a blank is matched is part of the key', () => {
  expect(hasKeyChanged(salt, { ...salt, stem: 'Name ___ and ___' })).toBe(false);
  expect(hasKeyChanged(salt, { ...salt, anyOrder: true })).toBe(true);
  expect(
    hasKeyChanged(salt, { ...salt, blanks: salt.blanks.map((one) => ({ ...one, match: 'exact' })) }),
  ).toBe(true);
});

import { expect, it } from 'vitest';

import { contentOf, letteredOptions } from './content';
import { diffContents } from './diff';
import { alignOptions, duplicateKeyOf } from './duplicates';

const choice = (options, key) =>
  contentOf('choice', { stem: 'Q', options: letteredOptions(options), correctKeys: [key] });
const original = choice(['one', 'two', 'three'], 'A');
const differences = (copy) => diffContents(original, alignOptions(copy, original)).map(({ label }) => label);

it('compares the options of duplicates by their text, not their letter', () => {
  expect(differences(choice(['three', 'one', 'two'], 'B'))).toEqual([]);
  expect(differences(choice(['three', 'one', 'two'], 'A'))).toEqual(['Correct answer']);
  expect(differences(choice(['**three**', 'Two', 'one'], 'C'))).toEqual(['Option B', 'Option C']);
});

const card = (stem, referenceAnswer) => contentOf('open', { stem, referenceAnswer });
const gap = (stem, ...accepted) => contentOf('blank', { stem, blanks: [{ accepted }] });
const picture = (digit) => `![](media:${digit.repeat(64)}.png)`;

it.each([
  [card('schon', 'already'), card('schön', 'already')],
  [card('bank', 'Ufer'), card('bank', 'Geldinstitut')],
  [gap('Name a noble gas: ___', 'neon'), gap('Name a noble gas: ___', 'argon')],
  [card('What is CO?', 'See the table'), card('What is Co?', 'See the table')],
  [choice(['Aa', 'BB'], 'A'), choice(['aa', 'BB'], 'A')],
  [card('Draw it', picture('1')), card('Draw it', picture('2'))],
])('tells apart questions that only look alike (%#)', (one, other) => {
  expect(duplicateKeyOf(one)).not.toBe(duplicateKeyOf(other));
});

it.each([
  [card('What is  Ohm’s law？', 'V = IR'), card("what is **Ohm's** law?", 'V = IR')],
  [card('scho\u0308n', 'beautiful'), gap('schön', 'beautiful')],
  [original, choice(['three', 'one', 'two'], 'A')],
])('sees one question in two spellings (%#)', (one, other) => {
  expect(duplicateKeyOf(one)).toBe(duplicateKeyOf(other));
});

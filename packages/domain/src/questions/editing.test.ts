// Options and blanks as the form changes them, and the differences between versions.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { contentOf, letteredOptions } from './content';
import { diffContents, diffWords } from './diff';
import {
  addOption,
  makeBlank,
  moveOption,
  removeBlank,
  removeOption,
  toggleCorrect,
  withStem,
  withType,
} from './editing';

let keys = 0;
const newKey = () => `new${(keys += 1)}`;
const planets = contentOf('choice', {
  stem: 'Largest planet?',
  options: letteredOptions(['Mars', 'Venus', 'Jupiter', 'Earth']),
  correctKeys: ['C'],
});
const rightTexts = ({ options, correctKeys }: typeof planets) =>
  options.filter(({ key }) => correctKeys.includes(key)).map(({ text }) => text);
const salt = contentOf('blank', {
  stem: '___ and ___',
  blanks: [{ accepted: ['Na'] }, { accepted: ['Cl'] }],
});
const answers = ({ blanks }: typeof salt) => blanks.map(({ accepted }) => accepted.join());

test('switching to fill-in and back keeps the options', () => {
  expect(withType(withType(planets, 'blank', newKey), 'choice', newKey)).toMatchObject({
    ...planets,
    blanks: [{}],
  });
});

test('the right answer follows its text through removing, adding and moving', () => {
  const edited = moveOption(addOption(removeOption(planets, 'B'), newKey), 1, 3);
  expect(edited.options.map(({ text }) => text)).toEqual(['Mars', 'Earth', '', 'Jupiter']);
  expect(rightTexts(edited)).toEqual(['Jupiter']);
});

test('marking an option drops a key that names none', () => {
  expect(toggleCorrect({ ...planets, correctKeys: ['E'] }, 'A').correctKeys).toEqual(['A']);
});

test('selected text becomes a blank in its place, and comes back when the blank is removed', () => {
  const { content } = makeBlank(salt, { text: salt.stem, start: 3, end: 8 });
  expect([content.stem, answers(content)]).toEqual(['___ ___ ___', ['Na', 'and', 'Cl']]);
  expect(removeBlank(content, 1)).toEqual(salt);
});

test('answers stay with their gaps while the stem is typed', () => {
  const withGap = withStem(withStem(salt, '___ __ and ___'), '___ ___ and ___');
  expect(answers(withGap)).toEqual(['Na', '', 'Cl']);
  expect(answers(withStem(withGap, '___ __ and ___'))).toEqual(['Na', 'Cl']);
  expect(withStem(withStem(salt, '__ and ___'), '___ and ___')).toEqual(salt);
});

test('answers move with their clause, whether it is cut and pasted or dragged', () => {
  const sizes = contentOf('blank', {
    stem: 'The ___ is big. The ___ is small. ',
    blanks: [{ accepted: ['sun'], match: 'exact' }, { accepted: ['moon'] }],
  });
  const moved = 'The ___ is small. The ___ is big. ';
  for (const steps of [['The ___ is small. ', moved], ['The ___ is big. ', moved], [moved]])
    expect(steps.reduce(withStem, sizes).blanks).toEqual([...sizes.blanks].reverse());
});

test('any clause that is moved takes its answer along', () => {
  const clauses = [
    'Iron is ___.',
    '___ is a gas;',
    'water boils at ___ °C,',
    '光速是___。',
    'Neon is ___, too.',
  ];
  const orders = fc.shuffledSubarray(clauses, { minLength: 2 });
  fc.assert(
    fc.property(orders, fc.nat(), fc.nat(), (order, from, to) => {
      const rest = order.filter((_, index) => index !== from % order.length);
      const after = [...rest];
      after.splice(to % order.length, 0, order[from % order.length]);
      const content = contentOf('blank', {
        stem: order.join(' '),
        blanks: order.map((one) => ({ accepted: [one] })),
      });
      expect(answers(withStem(withStem(content, rest.join(' ')), after.join(' ')))).toEqual(after);
      expect(answers(withStem(content, after.join(' ')))).toEqual(after);
    }),
    { seed: 7 },
  );
});

test('a diff names what changed, and follows a moved option', () => {
  const after = { ...toggleCorrect(moveOption(planets, 0, 1), 'D'), stem: 'Largest gas planet?' };
  const diffs = diffContents(planets, after);
  expect(diffs.map(({ label }) => label)).toEqual([
    'Question',
    'Option A (was B)',
    'Option B (was A)',
    'Correct answer',
  ]);
  expect(diffs[0]?.parts.filter(({ kind }) => kind !== 'same')).toEqual([{ kind: 'added', text: 'gas ' }]);
  expect(diffWords('a gas giant', 'a red one').map(({ text }) => text)).toEqual([
    'a ',
    'gas giant',
    'red one',
  ]);
  expect(diffWords('心肌梗死', '心肌炎').map(({ text }) => text)).toEqual(['心肌', '梗死', '炎']);
});

test('both texts can be read back from a diff', () => {
  const texts = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(texts, texts, (before, after) => {
      const without = (kind: string) =>
        diffWords(before, after)
          .flatMap((part) => (part.kind === kind ? [] : [part.text]))
          .join('');
      expect([without('added'), without('removed')]).toEqual([before, after]);
    }),
    { seed: 4 },
  );
});

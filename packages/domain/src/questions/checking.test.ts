// What "Check bank" finds, and the look-alikes that it leaves alone.
import { expect, test } from 'vitest';

import { BankChecker } from './checking';
import { contentOf, letteredOptions, optionLetter } from './content';
import { citesFigure } from './figures';

/** The first option is the right one. */
const choice = (stem, ...options) =>
  contentOf('choice', { stem, options: letteredOptions(options), correctKeys: [optionLetter(0)] });
const gap = (stem, ...accepted) => contentOf('blank', { stem, blanks: [{ accepted }] });
const card = (stem, referenceAnswer) => contentOf('open', { stem, referenceAnswer });

function check(...questions) {
  const checker = new BankChecker();
  questions.forEach((content, id) => checker.add(id, content));
  return checker.findings();
}

test.each([
  ['twoKeys', choice('Which is largest?', 'Mars', 'Jupiter'), choice('Which is largest?', 'Jupiter', 'Mars')],
  [
    'twoKeys',
    choice('Capital of Australia?', 'Sydney', 'Perth'),
    choice('Capital of Australia?', 'Canberra', 'Darwin'),
  ],
  ['twoKeys', gap('7×8 = ___', '54'), gap('7×8 = ___', '56')],
  [
    'duplicates',
    choice('Largest planet?', 'Jupiter', 'Mars'),
    choice('**Largest**  planet?', 'Jupiter', 'Mars'),
  ],
  [
    'similar',
    choice('What is the capital of Peru?', 'Lima', 'Cusco'),
    choice('12. What is the capitol of Peru', 'Lima', 'Cusco'),
  ],
  [
    'similar',
    choice('急性心肌梗死首选的检查是', '心电图', '胸片'),
    choice('急性心肌梗死的首选检查为', '心电图', '胸片'),
  ],
  [
    'similar',
    card('State the first law of motion.', 'A body keeps its velocity.'),
    card('State the first law of motion again.', 'A body keeps its velocity'),
  ],
])('finds %s (%#)', (kind, one, other) => {
  expect(check(one, card('Unrelated', 'yes'), other)).toMatchObject([{ kind, ids: [0, 2] }]);
});

test.each([
  [choice('Which is true?', 'Ice floats', 'Ice sinks'), choice('Which is true?', 'Iron rusts', 'Gold rusts')],
  [
    choice('Which is true?', 'All of these', 'Ice floats'),
    choice('Which is true?', 'Iron rusts', 'All of these'),
  ],
  [card('What is CO?', 'Carbon monoxide'), card('What is Co?', 'Cobalt')],
  [
    choice('Is the number 11 a prime number?', 'yes', 'no'),
    choice('Is the number 13 a prime number?', 'yes', 'no'),
  ],
  [choice('Symbol of cobalt?', 'Co', 'CO'), choice('Where is the stress?', '**re**cord', 're**cord**')],
])('leaves look-alikes alone (%#)', (one, other) => expect(check(one, other)).toEqual([]));

test('finds identical options, and a figure that is cited but not shown', () => {
  const cited = 'What is component 1 in figure T-1?';
  expect(
    check(
      choice(cited, 'A lamp', 'A cell'),
      choice(`${cited}\n\n![](media:${'a'.repeat(64)}.png)`, 'A lamp', 'A cell'),
      choice('Pick', 'x', 'y', 'x '),
    ),
  ).toEqual([
    { kind: 'sameOptions', ids: [2] },
    { kind: 'noFigure', ids: [0] },
  ]);
});

test.each([
  'In Figure E9-1, find it',
  'The graph below shows',
  'As shown above, the',
  'Refer to the diagram.',
  '如图所示，求角度',
])('“%s” cites a figure', (text) => expect(citesFigure(text)).toBe(true));

test.each([
  'Where does a lens form the image of a star?',
  'Which of the following figures led Rome?',
  'It put him on the map.',
  'Round to 3 significant figures.',
  '以下图书哪本最早',
])('“%s” cites none', (text) => expect(citesFigure(text)).toBe(false));

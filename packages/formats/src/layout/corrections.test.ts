// The learner says what a line is, and the whole file is read again.
import { expect, it } from 'vitest';

import { brief } from '../../testing/reading';
import { blocksOfText } from '../text-files/text-reader';
import { isKeyOnly, readBlocks } from '.';

const PLANET = 'Largest? [Mars / *Jupiter]';
const RED = 'Red? [*Mars / Venus]';
const BOTH = '1. Largest?\nA. Mars\nB. Jupiter\n2. Red?\nA. Mars\nB. Venus';

const read = (text, corrections, key) =>
  readBlocks(blocksOfText(text), {
    corrections: corrections.map(([line, role, alike = false]) => ({ line, role, alike })),
    key: key && blocksOfText(key),
  });

it.each([
  [
    'one option is the answer',
    BOTH,
    [
      [3, 'answer'],
      [5, 'answer'],
    ],
    [PLANET, RED],
  ],
  ['every first option is the answer', BOTH, [[2, 'answer', true]], ['Largest? [*Mars / Jupiter]', RED]],
  [
    'lines like this are the answer',
    '1. Why?\nThus it is so\n2. How?\nThus with care\n3. When?',
    [[2, 'answer', true]],
    ['Why? = it is so', 'How? = with care', 'line 5: No answer is given.'],
  ],
  [
    'lines like this are ignored',
    '1. Largest?\nSeen by 12 people\nA. Mars\nB. Jupiter\nAnswer: B\n2. Red?\nA. Mars\nSeen by 7 friends\nB. Venus\nAnswer: A',
    [[2, 'ignored', true]],
    [PLANET, RED],
  ],
  [
    'a draft is split',
    '1. Why?\nAnswer: So.\nSay how.\nSlowly.',
    [
      [3, 'question'],
      [4, 'answer'],
    ],
    ['Why? = So.', 'Say how. = Slowly.'],
  ],
  [
    'two drafts are joined',
    '1. Mars is small.\n2. Largest?\nA. Mars\nB. Jupiter\nAnswer: B',
    [[2, 'text']],
    ['Mars is small.\n2\\. Largest? [Mars / *Jupiter]'],
  ],
  [
    'bare lines are options',
    '1. Largest?\nMars\nJupiter\nAnswer: B',
    [
      [2, 'option'],
      [3, 'option'],
    ],
    [PLANET],
  ],
  [
    'a line is an explanation',
    '1. Largest?\nA. Mars\nB. Jupiter ✓\nIt is gas.',
    [[4, 'explanation']],
    [`${PLANET} // It is gas.`],
  ],
  [
    'a passage is shared',
    'Look up.\n1. Why?\nAnswer: So\n2. How?\nAnswer: Thus',
    [[1, 'passage']],
    ['Look up.\n\nWhy? = So', 'Look up.\n\nHow? = Thus'],
  ],
  [
    'a later word overrules an earlier one',
    BOTH,
    [
      [2, 'answer', true],
      [2, 'option'],
      [3, 'answer'],
    ],
    [PLANET, RED],
  ],
])('reads again when %s', async (_, text, corrections, expected) => {
  expect((await read(text, corrections)).questions.map(brief)).toEqual(expected);
});

it('says what each line was taken for, and where each question lies', async () => {
  const { lines, questions, layout } = await read(
    'Part 1\n1. Largest?\nA. Mars\nB. Jupiter\nPage 2\nAnswer: B\nExplanation: Gas.',
    [],
  );
  expect(lines.map(({ role }) => role).join(' ')).toBe(
    'heading question option option ignored answer explanation',
  );
  expect(questions).toMatchObject([{ line: 2, lastLine: 7, reference: '1' }]);
  expect(layout).toMatchObject({
    numberings: ['#.'],
    labels: { answer: 'answer', explanation: 'explanation' },
  });
});

it('takes the key of the version that the paper names, and holds the questions if it names none', async () => {
  const key = 'Version 1\n1-A 2-B\nVersion 2\n1-B 2-A';
  const answers = async (title) =>
    (await read(`${title}.\n\n${BOTH}`, [], key)).questions.slice(1).map(brief);
  expect(await answers('This is version 2')).toEqual([PLANET, RED]);
  expect(await answers('Good luck')).toEqual([
    expect.stringContaining('different answers'),
    expect.stringContaining('different answers'),
  ]);
});

it.each([
  ['2. A\n1. B', true],
  ['Answer key\n1. Because it is so.\n2. Slowly.', true],
  ['1. B. It is gas.\n2. A. It is rust.', true],
  [BOTH, false],
  ['1. Why?\nAnswer: A\n2. How?\nAnswer: B', false],
])('tells whether %j is only a key', async (text, expected) =>
  expect(await isKeyOnly(blocksOfText(text))).toBe(expected),
);

it('reports rising progress, and stops when it is cancelled', async () => {
  const document = blocksOfText('1. Largest?\nA. Mars\nB. Jupiter\nAnswer: B\n'.repeat(300));
  const shares = [];
  await readBlocks(document, { checkpoint: (done) => void shares.push(done) });
  expect(shares.length).toBeGreaterThan(20);
  expect(shares).toEqual([...shares].sort((left, right) => left - right));
  await expect(
    readBlocks(document, { checkpoint: () => Promise.reject(new Error('Cancelled')) }),
  ).rejects.toThrow('Cancelled');
});

// Questions that were cut out wrongly are held, and sound ones that only look odd are not.
import { expect, it } from 'vitest';

import { contentOf, letteredOptions } from '@aqb/domain';

import { checkSoundness } from '.';

const foundOf = (type, fields, reference) => ({
  line: 1,
  reference,
  question: { ...contentOf(type, fields), tags: [], folder: [] },
});
const choice = (stem, texts = ['Mars', 'Venus', 'Earth', 'Pluto'], reference = '7') =>
  foundOf('choice', { stem, options: letteredOptions(texts), correctKeys: ['A'] }, reference);
const open = (stem, referenceAnswer) => foundOf('open', { stem, referenceAnswer });
const blank = (stem, answer) => foundOf('blank', { stem, blanks: [{ accepted: [answer] }] });
const guessed = (found) => ({ ...found, isGuessed: true });
const NOTES = guessed(open('Pancakes', '- flour\n- milk'));
const ASKED = Array.from({ length: 3 }, () =>
  guessed(open('Why is the sky blue?', 'Air scatters\nblue light.')),
);
const CASE = 'A baker has sold less bread in each of the last six years. '.repeat(8);
const USUAL = Array.from({ length: 30 }, () => choice('Which is red?'));

const codeOf = async (found, others = [], options = { hasFigures: true }) =>
  (await checkSoundness([found, ...others], options))[0].problem?.code;

it.each([
  ['bareLabel', open('Largest?\nA. Mars B. Jupiter', 'B')],
  ['bareLabel', open('Largest?', 'B'), USUAL],
  ['numberedBlanks', blank('Salt holds ___.', '(1) sodium')],
  ['answerInQuestion', choice('Which is red? Answer: A')],
  ['answerInQuestion', choice('哪个是红色的？', ['火星', '金星 正确答案：A'])],
  ['secondQuestion', choice('Which is red?', ['Mars', 'Venus\n8. Which is far?'])],
  ['brokenOptions', choice('哪个是红色的？', ['火星', '金星 C.地球'])],
  ['sameOptions', choice('Which is 100?', ['102', '102', '103'])],
  ['missingFigure', choice('Which part is shown in the figure below?')],
  ['missingPassage', choice('According to the passage, which is red?')],
  [
    'unusual',
    choice('Which is red?', [
      'Mars',
      'Venus',
      'Earth',
      `Pluto\n${'The next section is about moons. '.repeat(3)}`,
    ]),
    USUAL,
  ],
  ['unusual', open('Check that your paper is whole', 'You have five hours.'), USUAL],
  [
    'unusual',
    open('Which is red?', 'Mars\nA Mars\nB Venus\nC Earth'),
    USUAL.map(({ question }) => ({ question })),
  ],
  ['noOptions', guessed(open('What is printed?', 'print(1)\na) 0\n**b) 1**\nc) 2\nd) 3'))],
  ['bareLabel', open('Mars is red.', '1'), [...'122121'].map((key) => open('Mars is wet.', key))],
  ['noAnswer', open('Who came first?', '—')],
  ['unusual', blank('Mars is ___.', '![](media:a.png) red')],
  ['asksNothing', { ...NOTES }, [{ ...NOTES }, { ...NOTES }]],
  ['taskAsAnswer', open('The bakery', `${CASE}\nExplain how you would help.`)],
  [
    'suspectFile',
    choice('Which is red?'),
    USUAL.map((found) => ({ ...found, problem: { code: 'noAnswer' } })),
  ],
])('holds a question as %s', async (code, found, others) => expect(await codeOf(found, others)).toBe(code));

it.each([
  [
    'a vitamin among cards',
    open('Which vitamin prevents scurvy?', 'C'),
    [open('Unit of life?', 'Cell'), open('Makes ATP?', 'Mitochondrion')],
  ],
  ['code that prints an answer', choice('What does it print?\n```\nAnswer: A\n```')],
  ['options that name others', choice('Which are red?', ['Mars', 'Venus', 'Both A and B'])],
  ['a case that is an option', choice('This case ended separate schools.', ['Brown', 'Plessy'])],
  ['a guessed answer to a term', guessed(open('Osmosis', 'Water crosses a membrane.'))],
  ['a guessed answer among those to plain questions', { ...NOTES }, ASKED],
  ['an answer that gives advice', open('How would you help?', `${CASE}\nExplain how you would help.`)],
  ['a figure of speech', choice('Which is the figure of speech here?')],
  ['a figure that it shows', choice('Which is in Figure 2? ![](media:a.png)')],
  ['true or false among four options', choice('Mars is red.', ['True', 'False']), USUAL],
  ['a figure that the file never had', choice('Which is in Figure 2?'), [], {}],
  ['anything from a format that names its fields', open('Largest?', 'B'), USUAL, { explicit: true }],
])('passes %s', async (_, found, others, options) =>
  expect(await codeOf(found, others, options)).toBeUndefined(),
);

it('names the worse fault of a question that also lacks its key', async () => {
  expect(await codeOf({ ...choice('Which is in Figure 2?'), problem: { code: 'noAnswer' } })).toBe(
    'missingFigure',
  );
});

// JSON in the shapes that quiz apps, data sets and chat assistants write.
import { expect, it } from 'vitest';

import { brief, briefly, read, readAll } from '../../../testing/reading';

const PLANET = 'Largest? [Mars / *Jupiter]';
const OPTIONS = ['Mars', 'Jupiter'];
const question = 'Largest?';

it.each([
  ['an index', [{ question, options: OPTIONS, correctIndex: 1 }], [PLANET]],
  ['flags in a map', [{ question, answers: { Mars: false, Jupiter: true } }], [PLANET]],
  [
    'ids',
    [
      {
        question,
        options: [
          { id: 7, text: 'Mars' },
          { id: 1, text: 'Jupiter' },
        ],
        correctId: 1,
      },
    ],
    [PLANET],
  ],
  [
    'options that look like their own labels',
    [
      {
        question: 'First index?',
        options: [
          { text: '0', isCorrect: true },
          { text: '1', isCorrect: false },
        ],
      },
    ],
    ['First index? [*0 / 1]'],
  ],
  [
    'a nested question',
    [
      {
        question: { stem: question, choices: OPTIONS.map((text, at) => ({ text, label: 'AB'[at] })) },
        answerKey: 'B',
      },
    ],
    [PLANET],
  ],
  [
    'wrong answers and entities',
    {
      results: [
        { question: 'Is &quot;ice&quot; wet?', correct_answer: 'False', incorrect_answers: ['True'] },
      ],
    },
    ['Is "ice" wet? [True / *False]'],
  ],
  [
    'several keys',
    [{ question, options: ['a, b', 'c', 'd'], correct: ['a, b', 'd'] }],
    ['Largest? [*a, b / c / *d]'],
  ],
  [
    'a list for each column',
    { questions: ['Why?', 'How?'], answers: ['So', 'Thus'] },
    ['Why? = So', 'How? = Thus'],
  ],
  [
    'questions as keys',
    { 'Largest?': { options: OPTIONS, answer: 'B' }, 'Red?': { options: OPTIONS, answer: 'A' } },
    [PLANET, 'Red? [*Mars / Jupiter]'],
  ],
  [
    'lists of right and wrong answers',
    [
      { question: 'Gas?', right: ['Jupiter', 'Saturn'], wrong: ['Mars'] },
      { question, right: ['Jupiter'], wrong: ['Mars'] },
    ],
    ['Gas? [*Jupiter / Mars / *Saturn]', 'Largest? [*Jupiter / Mars]'],
  ],
  [
    'a poem and a formula that are each one question’s',
    [
      { passage: 'The sea is wide.', question: 'About?', options: ['Sea', 'Sky'], answer: 'A' },
      { question: 'Root?', formula: '$x=2$', options: ['Two', 'Six'], answer: 'A' },
    ],
    ['The sea is wide.\n\nAbout? [*Sea / Sky]', 'Root?\n\n$x=2$ [*Two / Six]'],
  ],
  [
    'weights beside flags',
    [{ question, answers: OPTIONS.map((text, at) => ({ text, correct: at === 1, weight: 100 * at })) }],
    [PLANET],
  ],
  [
    'an index that names no option',
    [
      { question, answers: ['Mars'], correct: -1 },
      { question, answers: OPTIONS, correct: -1 },
    ],
    Array(2).fill(expect.stringContaining('“-1”')),
  ],
  ['cards in a map', { uno: 'one', dos: 'two' }, ['uno = one', 'dos = two']],
  [
    'rows',
    [
      ['Question', 'Answer'],
      ['Why?', 'So'],
    ],
    ['Why? = So'],
  ],
  [
    'a passage over its questions',
    [
      {
        context: 'Jupiter is largest.',
        qas: [
          { question, answers: ['Jupiter'] },
          { question: 'Red?', answers: ['Mars'] },
        ],
      },
    ],
    ['Jupiter is largest.\n\nLargest? = Jupiter', 'Jupiter is largest.\n\nRed? = Mars'],
  ],
  ['options and no key', [{ question, answers: OPTIONS }], ['line 1: No answer is given.']],
])('reads %s', async (_, value, expected) =>
  expect(await briefly('bank.json', JSON.stringify(value))).toEqual(expected),
);

it('makes folders of chapters, but not of the title or the types', async () => {
  const chapter = (name) => ({
    name,
    sections: [{ type: 'True or false', questions: [{ text: 'Ice floats.', answer: 'T' }] }],
  });
  const found = await read(
    'bank.json',
    JSON.stringify({ title: 'Physics', chapters: [chapter('Ice'), chapter('Water')] }),
  );
  expect(found.map((each) => `${each.question.folder}: ${brief(each)}`)).toEqual([
    'Ice: Ice floats. [*True / False]',
    'Water: Ice floats. [*True / False]',
  ]);
});

it.each([
  [
    'quiz.js',
    `// Week 1\nconst quiz = [{ q: 'Why, "it\\'s" ]?', a: 'So', /* easy */ },\n];\nexport default quiz;`,
  ],
  ['', '{\n"q": "Why, \\"it\'s\\" ]?",\n"a": "So",\n}\n'],
])('reads what is nearly JSON (%#)', async (name, text) =>
  expect(await briefly(name, text)).toEqual([`Why, "it's" ]? = So`]),
);

it('joins the blocks of a question, and holds one whose block is lost', async () => {
  const text = (words) => ({ type: 'text', text: words });
  const questions = [
    [text('\x1b[1mWhat is printed?\x1b[0m'), { type: 'code', code: 'print("yes")' }],
    [text('Is the curve rising?'), { type: 'plot', points: [1, 2] }],
  ].map((question) => ({ question, options: ['yes', 'no'], answer: 'yes' }));
  expect((await readAll({ 'bank.json': JSON.stringify(questions) })).questions.map(brief)).toEqual([
    'What is printed?\n\n```\nprint("yes")\n``` [*yes / no]',
    expect.stringContaining('could not be taken from the file'),
  ]);
});

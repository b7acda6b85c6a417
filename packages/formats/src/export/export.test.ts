// Whatever is exported imports back the same.
import { contentOf, countBlankMarks, letteredOptions, optionLetter, questionProblems } from '@aqb/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { exportQuestions } from '..';
import { read } from '../../testing/reading';

const AWKWARD = [
  ...[
    '\n',
    '\n\n',
    ' ',
    '    ',
    '\t',
    ',',
    ';',
    '|',
    '/',
    '\\',
    '"',
    "'",
    '=',
    '-',
    '+',
    '@',
    '*',
    '___',
    '```',
    '---',
  ],
  ...[
    '1. ',
    'A. ',
    'B) ',
    '- [x] ',
    'Answer: B',
    '- Tags: ',
    '## ',
    'Answers',
    '(A)',
    'True',
    '[a, b]',
    '{{c1::x}}',
  ],
  ...[
    '<!-- x -->',
    'Page 2',
    '$x^2$',
    '![](media:1.png)',
    '解析：',
    '汉字',
    '😀',
    'é',
    'word',
    'Question (Markdown)',
  ],
];
const pieces = (from, maxLength) =>
  fc.array(fc.constantFrom(...from), { minLength: 1, maxLength }).map((parts) => parts.join('').trim());
const text = pieces(AWKWARD, 8).filter(Boolean);
const name = pieces(
  AWKWARD.filter((piece) => piece.length < 6 && !piece.includes('\n')),
  4,
).filter(Boolean);
const listOf = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength });

const content = fc.oneof(
  fc.tuple(text, listOf(fc.tuple(text, fc.boolean()), 2, 8)).map(([stem, options]) =>
    contentOf('choice', {
      stem,
      options: letteredOptions(options.map(([written]) => written)),
      correctKeys: options.flatMap(([, correct], at) => (correct ? optionLetter(at) : [])),
    }),
  ),
  fc.tuple(text, listOf(listOf(text, 1, 3), 3, 3)).map(([stem, blanks]) =>
    contentOf('blank', {
      stem,
      blanks: blanks.slice(0, countBlankMarks(stem) || 2).map((accepted) => ({ accepted })),
    }),
  ),
  fc.tuple(text, text).map(([stem, referenceAnswer]) => contentOf('open', { stem, referenceAnswer })),
);
const question = fc
  .tuple(content, fc.option(text, { nil: '' }), listOf(name, 0, 3), listOf(name, 0, 3))
  .map(([fields, explanation, tags, folder]) => ({ ...fields, explanation, tags, folder }))
  .filter((candidate) => questionProblems(candidate).length === 0);

const roundTrip = async (questions, format) =>
  (
    await read(`bank.${format}`, await exportQuestions([questions.slice(0, 2), questions.slice(2)], format))
  ).map((found) => found.problem ?? found.question);

it.each(['csv', 'md'])('brings any bank back from %s', (format) =>
  fc.assert(
    fc.asyncProperty(listOf(question, 1, 5), async (questions) => {
      expect(await roundTrip(questions, format)).toEqual(questions);
    }),
    { seed: 5, numRuns: 600 },
  ),
);

it.each(['=1+1', '-5 + 3 = ?', "'=quoted", '@home'])('keeps %s as text in a spreadsheet', async (stem) => {
  const questions = [{ ...contentOf('open', { stem, referenceAnswer: '+2' }), tags: [], folder: [] }];
  expect(await exportQuestions([questions], 'csv')).toContain(`open,'${stem},,,,,,,,,'+2,`);
  expect(await roundTrip(questions, 'csv')).toEqual(questions);
});

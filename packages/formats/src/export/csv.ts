// Writes questions, and the template, as CSV that spreadsheets open as UTF-8.
import Papa from 'papaparse';

import { LIMITS, optionLetter, type LooseQuestion } from '@aqb/domain';

import { exact } from '../name-lists';
import { EXPORTED_STEM_HEADER } from '../tables/columns';
import { guarded } from './spreadsheet-guard';

const BYTE_ORDER_MARK = '\ufeff';
const OPTION_LETTERS = Array.from({ length: LIMITS.maxOptions }, (_, index) => optionLetter(index));

const lines = (rows: string[][]) => (rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '');

const header = (stem: string, letters: string[]) =>
  BYTE_ORDER_MARK +
  lines([
    ['Type', stem, ...letters.map((letter) => `Option ${letter}`), 'Answer', 'Explanation', 'Tags', 'Folder'],
  ]);

function answerCell({ type, options, correctKeys, blanks, referenceAnswer }: LooseQuestion): string {
  if (type === 'open') return referenceAnswer;
  if (type === 'blank') return exact.writeBlanks(blanks);
  return options.map(({ key }, index) => (correctKeys.includes(key) ? optionLetter(index) : '')).join('');
}

const cellsOf = (question: LooseQuestion) =>
  [
    question.type,
    question.stem,
    ...OPTION_LETTERS.map((_, index) => question.options[index]?.text ?? ''),
    answerCell(question),
    question.explanation,
    exact.writeTags(question.tags),
    exact.writeFolder(question.folder),
  ].map(guarded);

export const csvOpening = (): string => header(EXPORTED_STEM_HEADER, OPTION_LETTERS);

export const csvRows = (questions: LooseQuestion[]): string => lines(questions.map(cellsOf));

/** One example of each kind of question, to overwrite. Its cells are read as plain text. */
export const csvTemplate = (): string =>
  header('Question', OPTION_LETTERS.slice(0, 4)) +
  lines([
    [
      'choice',
      'Which planet is the largest?',
      'Mars',
      'Jupiter',
      'Venus',
      'Earth',
      'B',
      'Jupiter is 11 Earths wide.',
      'planets',
      'Science / Space',
    ],
    ['choice', 'Which of these are prime?', '2', '4', '7', '9', 'AC', '', 'numbers, primes', 'Maths'],
    ['true/false', 'Sound travels through a vacuum.', '', '', '', '', 'False', '', '', 'Science'],
    [
      'blank',
      'Table salt is made of ___ and ___.',
      '',
      '',
      '',
      '',
      'sodium | Na; chlorine | Cl',
      '',
      '',
      'Science',
    ],
    ['open', 'Solve $x^2 = 9$.', '', '', '', '', '$x = 3$ or $x = -3$', '', '', 'Maths'],
  ]);

// Writes questions, and the template, as CSV that spreadsheets open as UTF-8.
import { LIMITS, optionLetter, type LooseQuestion } from '@aqb/domain';

import { exact } from '../name-lists';
import { EXPORTED_STEM_HEADER } from '../tables/columns';
import { writeMatching } from './matching';
import { csvCell } from './spreadsheet-guard';

const BYTE_ORDER_MARK = '\ufeff';
const OPTION_LETTERS = Array.from({ length: LIMITS.maxOptions }, (_, index) => optionLetter(index));

const lines = (rows: string[][]) => rows.map((cells) => `${cells.map(csvCell).join()}\r\n`).join('');

function header(stem: string, letters: string[], more: string[] = []): string {
  const options = letters.map((letter) => `Option ${letter}`);
  return (
    BYTE_ORDER_MARK + lines([['Type', stem, ...options, 'Answer', 'Explanation', 'Tags', 'Folder', ...more]])
  );
}

function answerCell({ type, options, correctKeys, blanks, referenceAnswer }: LooseQuestion): string {
  if (type === 'open') return referenceAnswer;
  if (type === 'blank') return exact.writeBlanks(blanks);
  return options.reduce(
    (letters, { key }, at) => (correctKeys.includes(key) ? letters + optionLetter(at) : letters),
    '',
  );
}

function rowOf(question: LooseQuestion): string {
  const { type, stem, options, explanation, tags, folder, reference = '', paused } = question;
  let row = `${type},${csvCell(stem)},`;
  for (const { text } of options.slice(0, LIMITS.maxOptions)) row += `${csvCell(text)},`;
  row += ','.repeat(Math.max(0, LIMITS.maxOptions - options.length));
  const filing = `${csvCell(exact.writeTags(tags))},${csvCell(exact.writeFolder(folder))},${csvCell(reference)}`;
  const matching = type === 'blank' ? csvCell(writeMatching(question)) : '';
  return `${row}${csvCell(answerCell(question))},${csvCell(explanation)},${filing},${paused ? 'yes' : ''},${matching}\r\n`;
}

export const csvOpening = (): string =>
  header(EXPORTED_STEM_HEADER, OPTION_LETTERS, ['Reference', 'Paused', 'Matching']);

export const csvRows = (questions: LooseQuestion[]): string => questions.map(rowOf).join('');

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

// Writes questions as a Markdown list. A field's later lines are indented, so none can be taken for a new field.
import type { LooseQuestion } from '@aqb/domain';

import { exact } from '../name-lists';
import { writeMatching } from './matching';

export const EXPORT_MARK = '<!-- Ai Question Bank export -->';
export const INDENT = '    ';

const field = (opening: string, text: string) =>
  `${opening} ${text.replace(/\r\n?/g, '\n').replace(/\n(?=[^\n])/g, `\n${INDENT}`)}\n`;

function entry(question: LooseQuestion, number: number): string {
  const labelled = {
    Answer: question.referenceAnswer,
    Blanks: exact.writeBlanks(question.blanks),
    Matching: writeMatching(question),
    Explanation: question.explanation,
    Tags: exact.writeTags(question.tags),
    Folder: exact.writeFolder(question.folder),
    Reference: question.reference,
    Paused: question.paused ? 'yes' : '',
  };
  return [
    `\n${field(`${number}.`, question.stem)}\n`,
    ...question.options.map(({ key, text }) =>
      field(question.correctKeys.includes(key) ? '- [x]' : '- [ ]', text),
    ),
    ...Object.entries(labelled).map(([label, text]) => (text ? field(`- ${label}:`, text) : '')),
  ].join('');
}

export const markdownEntries = (questions: LooseQuestion[], written: number): string =>
  questions.map((question, index) => entry(question, written + index + 1)).join('');

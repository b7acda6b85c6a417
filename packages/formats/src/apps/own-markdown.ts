// Reads our own Markdown export exactly, with nothing left to infer.
import { contentOf, letteredOptions, optionLetter } from '@aqb/domain';

import { EXPORT_MARK, INDENT } from '../export/markdown';
import { withMatching } from '../export/matching';
import { ROWS_PER_SLICE, strayText, type FoundQuestion } from '../found';
import { exact } from '../name-lists';
import type { FormatReader } from '../reader';
import { labelled } from './labelled';
import { textStartOf } from './text-start';

const OPENING =
  /^(?:\d+\.|- \[([ xX])\]|- (Answer|Blanks|Matching|Explanation|Tags|Folder|Reference|Paused):)(?: |$)/;

interface Field {
  /** `x` or a space for an option, and empty for the stem. */
  label: string;
  lines: string[];
}

function questionOf(line: number, fields: Field[]): FoundQuestion {
  const textOf = ({ lines }: Field) => lines.join('\n').trim();
  const text = (label: string) =>
    fields
      .filter((field) => field.label === label)
      .map(textOf)
      .join('\n\n');
  const options = fields.filter(({ label }) => label.length === 1);
  const content = contentOf(options.length > 0 ? 'choice' : text('Blanks') ? 'blank' : 'open', {
    stem: text(''),
    options: letteredOptions(options.map(textOf)),
    correctKeys: options.flatMap(({ label }, at) => (label === ' ' ? [] : optionLetter(at))),
    blanks: exact.readBlanks(text('Blanks')),
    referenceAnswer: text('Answer'),
    explanation: text('Explanation'),
  });
  return labelled(
    line,
    { content: withMatching(content, text('Matching')) },
    {
      tags: exact.readTags(text('Tags')),
      folder: exact.readFolder(text('Folder')),
      reference: text('Reference'),
      paused: text('Paused') === 'yes',
    },
  );
}

export const ownMarkdownReader: FormatReader = {
  format: 'exported-markdown',
  recognises: async (file) => (await textStartOf(file)).trimStart().startsWith(EXPORT_MARK),

  async read(file, { checkpoint }) {
    const lines = (await file.text()).replace(EXPORT_MARK, '').split('\n');
    const preface: string[] = [];
    const entries: { line: number; fields: Field[] }[] = [];
    for (const [at, line] of lines.entries()) {
      if (at % (10 * ROWS_PER_SLICE) === 0) await checkpoint?.(at / lines.length / 2);
      const [opening, mark, name] = OPENING.exec(line) ?? [];
      const label = mark ?? name ?? '';
      if (opening && !label) entries.push({ line: at + 1, fields: [] });
      const fields = entries.at(-1)?.fields;
      if (fields && opening) fields.push({ label, lines: [line.slice(opening.length)] });
      else
        (fields?.at(-1)?.lines ?? preface).push(line.startsWith(INDENT) ? line.slice(INDENT.length) : line);
    }
    const questions = preface.join('').trim() ? [strayText(1, preface.join('\n').trim())] : [];
    for (const [at, { line, fields }] of entries.entries()) {
      if (at % ROWS_PER_SLICE === 0) await checkpoint?.(0.5 + at / entries.length / 2);
      questions.push(questionOf(line, fields));
    }
    return { kind: 'questions', questions };
  },
};

// What the toolbar's buttons do to a field's text and selection.
import type { MediaId } from '../media';
import { anyOf, CODE_BLOCK, FORMULA } from './atoms';

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText extends TextSelection {
  text: string;
}

export type TextEdit = (field: EditedText) => EditedText;

const selected = ({ text, start, end }: EditedText) => text.slice(start, end);

/** Replaces the selection, and selects `inner` in the result. */
const surround = (
  { text, start, end }: EditedText,
  before: string,
  inner: string,
  after = '',
): EditedText => ({
  text: text.slice(0, start) + before + inner + after + text.slice(end),
  start: start + before.length,
  end: start + before.length + inner.length,
});

/** A double tap often selects the space after a word, and Markdown's marks must touch their text. */
export function trimSelection(field: EditedText): EditedText {
  const text = selected(field);
  const start = field.end - text.trimStart().length;
  return { ...field, start, end: start + text.trim().length };
}

function runLength(text: string, from: number, step: 1 | -1, character: string): number {
  let length = 0;
  while (text[from + length * step] === character) length += 1;
  return length;
}

const toggleMark =
  (mark: '**' | '*' | '`'): TextEdit =>
  (whole) => {
    let field = trimSelection(whole);
    const { text } = field;
    const character = mark.charAt(0);
    // Marks that were selected along with their text count as lying around it.
    const inside = Math.min(
      runLength(text, field.start, 1, character),
      runLength(text, field.end - 1, -1, character),
    );
    if (2 * inside < field.end - field.start)
      field = { text, start: field.start + inside, end: field.end - inside };

    const { start, end } = field;
    const around = Math.min(runLength(text, start - 1, -1, character), runLength(text, end, 1, character));
    const isOn = mark === '*' ? around % 2 === 1 : around >= mark.length;
    if (isOn)
      return surround({ text, start: start - mark.length, end: end + mark.length }, '', selected(field));
    // A mark cannot span paragraphs or list items, so each line gets its own pair.
    const lines = selected(field).replace(/\s*\n\s*(?:(?:[-+*>]|#+|\d+\.) )?/g, `${mark}$&${mark}`);
    return surround(field, mark, lines, mark);
  };

export const toggleBold = toggleMark('**');
export const toggleItalic = toggleMark('*');

const SAMPLE_HEADING = 'Heading';
const CLOSED_BLOCK = anyOf([CODE_BLOCK, /^ {0,3}\|.*(?:\n {0,3}\|.*)+/], 'gm');

/** Where the table or code block ends that the selection lies within, if there is one. */
function endOfClosedBlock({ text, start, end }: EditedText): number | undefined {
  for (const { 0: block, index } of text.matchAll(CLOSED_BLOCK)) {
    if (index < start && end <= index + block.length) return index + block.length;
  }
  return undefined;
}

/** A table or a code block can hold no other block, so from within one the edit goes to a new line below it. */
const outsideClosedBlocks =
  (edit: TextEdit): TextEdit =>
  (field) => {
    const end = endOfClosedBlock(field);
    return edit(end === undefined ? field : asBlock({ ...field, start: end, end }, '', '', ''));
  };

const LINE_PREFIX = /^(?:#{1,6}|[-+*]|\d+[.)]) /;

const togglePrefix =
  (pattern: RegExp, prefix: (index: number) => string): TextEdit =>
  ({ text, start, end }) => {
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const to = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
    const lines = text.slice(from, to).split('\n');
    const counts = (line: string) => line !== '' || lines.length === 1;
    const isOn = lines.filter(counts).every((line) => pattern.test(line));
    let index = 0;
    const changed = lines.map((line) =>
      counts(line) ? (isOn ? '' : prefix(index++)) + line.replace(LINE_PREFIX, '') : line,
    );
    const result = surround({ text, start: from, end: to }, '', changed.join('\n'));
    return start === end ? { ...result, start: result.end } : result;
  };

export const toggleHeading = outsideClosedBlocks(togglePrefix(/^#{1,6} /, () => '## '));
export const toggleBullets = outsideClosedBlocks(togglePrefix(/^[-+*] /, () => '- '));
export const toggleNumbers = outsideClosedBlocks(togglePrefix(/^\d+[.)] /, (index) => `${index + 1}. `));

/** As `surround`, with an empty line between the result and its neighbours. */
function asBlock(field: EditedText, before: string, inner: string, after: string): EditedText {
  const { text, start, end } = field;
  const gap = (breaks: number) => '\n\n'.slice(breaks);
  const above = start === 0 ? '' : gap(runLength(text, start - 1, -1, '\n'));
  const below = end === text.length ? '' : gap(runLength(text, end, 1, '\n'));
  return surround(field, above + before, inner, after + below);
}

const afterSelection = (field: EditedText) => ({ ...field, start: field.end });

const insertCodeBlock = outsideClosedBlocks((field) => asBlock(field, '```\n', selected(field), '\n```'));

/** Inline code for words within a line; a block for several lines, on an empty one, or below a table. */
export const toggleCode: TextEdit = (field) => {
  const { text, start, end } = field;
  const words = selected(field).trim();
  const onEmptyLine = start === end && (text[start - 1] ?? '\n') === '\n' && (text[end] ?? '\n') === '\n';
  // A new table's first heading is selected by the toolbar, not by the learner.
  const leavesBlock = ['', SAMPLE_HEADING].includes(words) && endOfClosedBlock(field) !== undefined;
  return (onEmptyLine || leavesBlock || words.includes('\n') ? insertCodeBlock : toggleMark('`'))(field);
};

export const insertTable = outsideClosedBlocks((field) =>
  asBlock(
    afterSelection(field),
    '| ',
    SAMPLE_HEADING,
    ` | ${SAMPLE_HEADING} |\n| --- | --- |\n|  |  |\n|  |  |`,
  ),
);

export const insertImage = (id: MediaId): TextEdit =>
  outsideClosedBlocks((field) =>
    asBlock(afterSelection(field), `![](${id})${field.end === field.text.length ? '\n\n' : ''}`, '', ''),
  );

function isInFormula({ text, start, end }: EditedText): boolean {
  if (start === end && text[start - 1] === '$' && text[start] === '$') return true;
  return [...text.matchAll(new RegExp(FORMULA, 'g'))].some(
    ({ 0: source, index }) => index < start && end < index + source.length,
  );
}

/** A piece of LaTeX. The selection, or else `sample`, goes between `before` and `after` and is selected. */
export interface FormulaSnippet {
  before: string;
  sample?: string;
  after?: string;
}

/** Outside a formula, the snippet gets dollar signs of its own. */
export const insertFormula =
  ({ before, sample, after = '' }: FormulaSnippet): TextEdit =>
  (whole) => {
    const field = sample ? trimSelection(whole) : afterSelection(whole);
    const inner = sample ? selected(field) || sample : '';
    // The empty group keeps the next letter that is typed from joining the command's name.
    const opening = !sample && /[a-z]$/i.test(before) ? `${before}{}` : before;
    if (isInFormula(field)) return surround(field, opening, inner, after);
    // Next to a digit, a dollar sign would be read as a price.
    const [open, close] = /\d/.test(`${field.text[field.start - 1]}${field.text[field.end]}`)
      ? ['\\(', '\\)']
      : '$$';
    return surround(field, open + opening, inner, after + close);
  };

// Opens a file or pasted text as tables or as a typed list, or says why it is not read.
import { Refusal } from '@aqb/domain';

import type { Checkpoint, FoundQuestion } from './found';
import { isOwnExport } from './lists/lines';
import { readTypedList } from './lists/read-list';
import { holdsAnkiHtml, isAnkiExport, readAnkiExport } from './tables/anki';
import { readCards } from './tables/cards';
import { tableOf } from './tables/columns';
import { bestDelimiter, parseDelimited } from './tables/delimited';
import { readTable } from './tables/read-table';
import type { Table } from './tables/table';
import { readWorkbook } from './tables/workbook';
import { decodeText, extensionOf, refuseIfTooLarge, withUnixLineEnds, type NamedBytes } from './text';
import { isZip } from './unzip';

export type QuestionFile =
  { kind: 'tables'; tables: Table[] } | { kind: 'list'; text: string; markdown: boolean };

const MAX_LINES = 2_000_000;
const NOT_GIFT = 'GIFT files are not read. Export the questions from Moodle in Aiken format instead.';
const NOT_XML =
  'Moodle XML and other XML or HTML files are not read. Export the questions as Aiken or CSV instead.';
const UNREAD: [RegExp, string][] = [
  [
    /^(apkg|colpkg)$/,
    'Anki packages (.apkg) are not read. In Anki, choose Export, then “Notes in Plain Text”.',
  ],
  [
    /^(xls|ods|numbers)$/,
    'Only XLSX workbooks are read, not .xls, .ods or .numbers. Save the file as XLSX or CSV.',
  ],
  [/^gift$/, NOT_GIFT],
  [/^(xml|html?)$/, NOT_XML],
  [/^jsonl?$/, 'JSON files are not read. Save the questions as CSV or as a typed list.'],
  [
    /^(pdf|docx?|pptx?|odt|rtf|png|jpe?g|webp|heic)$/,
    'PDFs, documents and images are read by AI import. To import for free, copy the text and paste it here.',
  ],
];
const GIFT = /^::[^:\n]+::.*\{|(?:^|[\s?.])\{(?:\s*[=~][^{}]+|T|F|TRUE|FALSE)\}\s*$/m;
const LIST_LINE = /^\s*(?:[(*]?[Bb][.)．、]|(?:answer|答案) ?[:：]|- \[[ x]\])/im;
/** Word puts a tab after each number and letter of a list. */
const TABBED_OPTION = /^[ \t]*\(?[Bb][.)]\t/m;
const MARKDOWN_LIST = /^(?:#{2,6} |\*\*)(?:question|(?:correct )?answer|\d+\.)/im;
const LOOKS_LIKE_MARKDOWN = /^(?:#{2,6} |\*\*\S|- \[[ x]\] )/m;

/** A chat assistant puts a whole file in a code block. The lines keep their numbers. */
function withoutOuterFence(text: string): string {
  const opening = /^```\w*(?=\n)/.exec(text)?.[0];
  const closing = opening ? text.indexOf('\n```', opening.length) : -1;
  return closing > 0 && !text.slice(closing + 4).trim() ? text.slice(opening?.length, closing) : text;
}

export async function openText(
  written: string,
  extension: string,
  checkpoint?: Checkpoint,
): Promise<QuestionFile> {
  const text = withoutOuterFence(withUnixLineEnds(written));
  if (!/\S/.test(text)) throw new Refusal('There is no text to import.');
  if (text.includes('\0'))
    throw new Refusal('This is not a text file: it holds NUL characters. Save it as CSV (UTF-8) or XLSX.');
  if (text.length > MAX_LINES && countLines(text) > MAX_LINES) {
    throw new Refusal(
      `This file has over ${MAX_LINES.toLocaleString('en')} lines. Split it into smaller files.`,
    );
  }
  if (isOwnExport(text)) return { kind: 'list', text, markdown: true };
  if (isAnkiExport(text)) return { kind: 'tables', tables: [await readAnkiExport(text, checkpoint)] };
  const head = text.slice(0, 8_000);
  if (/^\s*<(\?xml|quiz>|!doctype|html)/i.test(head)) throw new Refusal(NOT_XML);

  // Excel names the separator on a first line such as "sep=;".
  const [declaration = '', declared] = /^sep=(.)\n/i.exec(head) ?? [];
  const body = text.slice(declaration.length);
  const fit = bestDelimiter(body);
  const isList = LIST_LINE.test(head);
  if (!fit.hasHeader && !isList && GIFT.test(head)) throw new Refusal(NOT_GIFT);
  // Prose has commas too, so without a header only tabs and bars make a text file a table.
  const isEven = /^[ct]sv$/.test(extension)
    ? fit.evenness > 0
    : (fit.evenness >= (/[\t|]/.test(fit.delimiter) ? 0.7 : 1) && body.trim().includes('\n')) ||
      (fit.delimiter === '\t' && fit.evenness === 1);
  // A dash is also a minus sign, and one line may hold many cards, so those get a second look.
  const isPlainlyTable =
    declared || fit.hasHeader || (isEven && !/[-–]/.test(fit.delimiter) && body.trim().includes('\n'));
  const cards = isPlainlyTable ? undefined : await readCards(text, checkpoint);
  if (cards) return { kind: 'tables', tables: [tableOf(cards)] };
  if (
    declared ||
    (fit.hasHeader && (!isList || fit.evenness > 0.5 || /^[ct]sv$/.test(extension))) ||
    (isEven && (!isList || (fit.evenness > 0.9 && !TABBED_OPTION.test(head))))
  ) {
    const rows = await parseDelimited(body, declared ?? fit.delimiter, declared ? 2 : 1, checkpoint);
    const table = tableOf(rows);
    const fromAnki = fit.delimiter === '\t' && table.header < 0 && holdsAnkiHtml(text);
    return { kind: 'tables', tables: [fromAnki ? { ...table, cells: 'html' } : table] };
  }
  return {
    kind: 'list',
    text,
    markdown:
      /^(md|markdown)$/.test(extension) || (extension ? MARKDOWN_LIST : LOOKS_LIKE_MARKDOWN).test(head),
  };
}

function countLines(text: string): number {
  let count = 1;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

export async function openQuestionFile(
  { name, bytes }: NamedBytes,
  checkpoint?: Checkpoint,
): Promise<QuestionFile> {
  refuseIfTooLarge(bytes.length);
  if (bytes.length === 0) throw new Refusal('This file is empty.');
  const extension = extensionOf(name);
  const unread = UNREAD.find(([extensions]) => extensions.test(extension));
  if (unread) throw new Refusal(unread[1]);
  if (!isZip(bytes)) {
    if (extension === 'xlsx')
      throw new Refusal('This workbook needs a password, or is not really XLSX. Save an unlocked copy.');
    return openText(await decodeText(bytes), extension, checkpoint);
  }
  const tables = await readWorkbook(bytes, checkpoint);
  if (tables.length === 0) throw new Refusal('Every sheet of this workbook is empty.');
  return { kind: 'tables', tables };
}

export async function openPastedText(text: string, checkpoint?: Checkpoint): Promise<QuestionFile> {
  refuseIfTooLarge(text.length);
  return openText(text, '', checkpoint);
}

export async function readQuestionFile(
  file: QuestionFile,
  checkpoint?: Checkpoint,
): Promise<FoundQuestion[]> {
  if (file.kind === 'list') return readTypedList(file.text, { markdown: file.markdown, checkpoint });
  let results: FoundQuestion[] = [];
  for (const [index, table] of file.tables.entries()) {
    results = results.concat(
      await readTable(table, (done) => checkpoint?.((index + done) / file.tables.length)),
    );
  }
  return results;
}

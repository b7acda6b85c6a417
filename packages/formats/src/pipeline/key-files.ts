// Answers that come in a file of their own: which file they belong to, and how they reach its questions.
import type { Block, BlockDocument } from '../blocks';
import { isKeyOnly } from '../layout';
import type { FileContent } from '../reader';
import type { Table } from '../tables/table';

interface NamedContent {
  name: string;
  content: FileContent;
}

const NUMBER_CELL = /^[\p{L}#]{0,8}[ -]?\d[\p{L}\d.-]{0,8}\)?$/u;
const LETTERS_CELL = /^[A-H](?:[ ,;]*[A-H]){0,7}$/i;
const NAMED_AS_KEY =
  /answer|(?<![a-z])keys?(?![a-z])|solution|l[öo]sung|corrig|gabarito|respuesta|ответ|答案|解答|정답/i;
const NUMBER_AND_LETTERS = /(\d+)[ \t]*[.):、．-]?[ \t]*\(?([A-H](?:,? ?[A-H]){0,7})\)?[\s,;]*/gi;
const NUMBER_AND_TEXT = /^\s*(\d+)(?:[.):、．]\s*|\s+)(\S.*)/;

const filled = (cells: string[]) => cells.map((cell) => cell.trim()).filter(Boolean);

async function holdsOnlyAnswers({ name, content }: NamedContent): Promise<boolean> {
  if (content.kind !== 'rows') return content.kind === 'blocks' && isKeyOnly(content);
  // Numbers beside words may as well be cards, such as dates, unless the file's name says otherwise.
  const named = NAMED_AS_KEY.test(name);
  const rows = content.tables.flatMap((table) => table.rows.slice(0, 200)).map(({ cells }) => filled(cells));
  const keyRows = rows.filter(
    ([number = '', answer = '', ...rest]) =>
      NUMBER_CELL.test(number) && (LETTERS_CELL.test(answer) || (named && rest.length < 2)),
  );
  return keyRows.length > rows.length / 2;
}

const wordsOf = (name: string) =>
  new Set(
    name
      .replace(/\.\w+$/, '')
      .toLowerCase()
      .match(/\d+|[a-z]+|\p{L}/gu),
  );

/** For each file that holds only answers, the file of questions whose name is most like its own. */
export async function pairKeyFiles(files: readonly NamedContent[]): Promise<(number | undefined)[]> {
  const keyFor = files.map((): number | undefined => undefined);
  if (files.length < 2) return keyFor;
  const keys: number[] = [];
  const papers: number[] = [];
  for (const [at, file] of files.entries())
    if (file.content.kind !== 'questions') ((await holdsOnlyAnswers(file)) ? keys : papers).push(at);

  const words = files.map(({ name }) => wordsOf(name));
  const pairs = keys.flatMap((key) =>
    papers.map((paper) => {
      const own = [...(words[paper] ?? [])];
      const shared = own.filter((word) => words[key]?.has(word)).length;
      return { key, paper, likeness: shared + shared / (own.length + 1) };
    }),
  );
  for (const { key, paper } of pairs.sort((left, right) => right.likeness - left.likeness))
    if (keyFor[key] === undefined && !keyFor.includes(paper)) keyFor[key] = paper;
  return keyFor;
}

/** A sheet becomes a document of tables, which is how the layout takes a key. */
export function keyDocumentOf(key: FileContent): BlockDocument {
  if (key.kind === 'blocks') return key;
  let line = 0;
  const cellOf = (text: string): Block[] =>
    text
      .split('\n')
      .flatMap((part) =>
        part.trim() ? { kind: 'text', line: ++line, runs: [{ kind: 'text', text: part }] } : [],
      );
  const tables = key.kind === 'rows' ? key.tables : [];
  return {
    blocks: tables.map(({ rows }) => ({
      kind: 'table',
      line: ++line,
      rows: rows.map(({ cells }) => cells.map(cellOf)),
    })),
  };
}

function textOf(block: Block): string {
  if (block.kind === 'table') return '';
  return `${block.label ?? ''} ${block.runs.map((run) => (run.kind === 'text' ? run.text : '')).join('')}`.trim();
}

function keyRowsOf(block: Block): string[][] {
  if (block.kind === 'table')
    return block.rows.map((row) => filled(row.map((cell) => cell.map(textOf).join('\n'))));
  const text = textOf(block);
  const onlyLetters = text.replace(NUMBER_AND_LETTERS, '') === '';
  const matches = onlyLetters ? [...text.matchAll(NUMBER_AND_LETTERS)] : [NUMBER_AND_TEXT.exec(text)];
  return matches.flatMap((match) => (match ? [match.slice(1)] : []));
}

/** `Q07.` and `7` are one number. */
const bareNumber = (cell: string) =>
  cell
    .trim()
    .toLowerCase()
    .replace(/^(?:q|#)?0*(?=\d)|[.)]$/g, '');

/** Gives a sheet of questions a column of answers, by its own numbers or else by counting its rows. */
export function withKeyColumn(table: Table, key: FileContent): Table {
  // A number that the key gives twice answers nothing, as it may belong to another section.
  const answers = new Map<string, string[]>();
  for (const [number = '', ...rest] of keyDocumentOf(key).blocks.flatMap(keyRowsOf))
    answers.set(bareNumber(number), answers.has(bareNumber(number)) ? [] : rest);
  const { roles, header } = table;
  const [numberColumn, answerColumn] = [(roles as string[]).indexOf('reference'), roles.indexOf('answer')];
  const rows = table.rows.map((row, at) => {
    const cells = roles.map((_, column) => row.cells[column] ?? '');
    if (at <= header) return { ...row, cells: [...cells, 'Answer', 'Explanation'] };
    const [answer, explanation = ''] = answers.get(bareNumber(cells[numberColumn] ?? `${at - header}`)) ?? [];
    const extra = row.cells.slice(roles.length);
    return { ...row, cells: [...cells, answer ?? cells[answerColumn] ?? '', explanation, ...extra] };
  });
  return {
    ...table,
    rows,
    roles: [...roles.map((role) => (role === 'answer' ? 'ignored' : role)), 'answer', 'explanation'],
  };
}

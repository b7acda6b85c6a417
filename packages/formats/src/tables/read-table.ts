// Turns a table's rows into questions, following its column roles.
import {
  contentOf,
  countBlankMarks,
  escapePlainText,
  optionLetter,
  toPlainText,
  type ImportProblem,
} from '@aqb/domain';

import {
  byLetters,
  byText,
  choiceOf,
  disagreeing,
  kindNamed,
  NO_ANSWER,
  notAnOption,
  samePicks,
  optionsInStem,
  splitLettered,
  unreadAnswer,
  withoutOptions,
} from '../answers';
import { unguarded } from '../export/spreadsheet-guard';
import { found, ROWS_PER_SLICE, strayText } from '../found';
import type { Attempted, Checkpoint, FoundQuestion } from '../found';
import { acceptedAnswers, exact, splitAnswers, splitFolder, splitTags } from '../name-lists';
import { likelyStyles, READ_AS } from './answer-style';
import { columnsWith } from './columns';
import { filledCells } from './table';
import type { AnswerStyle, ColumnRole, Row, Table } from './table';

/** Rows looked at to settle the answer style, spread over the table. */
const STYLE_SAMPLE = 1_000;
const LETTER_PREFIX = /^[(（]?([A-Ja-j])[.)）:：、．]\s*(?=\S)/;
const ANKI_IMAGE = /<img\s[^<>]*src="?(?!"|https?:)/i;
const MARKDOWN_RULE = /^:?-{3,}:?$/;

function cellReader(table: Table) {
  const columns = new Map([...new Set(table.roles)].map((role) => [role, columnsWith(table, role)]));
  const clean =
    table.cells === 'exported' ? (cell: string) => unguarded(cell).trim() : (cell: string) => cell.trim();
  const all = (row: Row, role: ColumnRole) =>
    columns.get(role)?.map((column) => clean(row.cells[column] ?? '')) ?? [];
  function joined(row: Row, role: ColumnRole, between = '\n\n'): string {
    let text = '';
    for (const column of columns.get(role) ?? []) {
      const cell = clean(row.cells[column] ?? '');
      text += text && cell ? between + cell : cell;
    }
    return text;
  }

  /** One entry for each option column, empty ones too, since letters and numbers count columns. */
  function options(row: Row): string[] {
    const list = joined(row, 'optionList', '\n');
    const letter = LETTER_PREFIX.exec(list);
    if (letter) return splitLettered(list.slice(letter[0].length).replaceAll('|', ' '), 0, letter[1] === 'a');
    if (list)
      return splitAnswers(list, [/\n/, /\|/, /[;；]/].find((separator) => separator.test(list)) ?? /[,，]/);
    const cells = all(row, 'option');
    const lettered = (cell: string, at: number) =>
      !cell || LETTER_PREFIX.exec(cell)?.[1]?.toUpperCase() === optionLetter(at);
    return table.cells !== 'exported' && cells.every(lettered)
      ? cells.map((cell) => cell.replace(LETTER_PREFIX, ''))
      : cells;
  }
  return { all, joined, options };
}

/** For each answer column, the styles that it may be in. */
function answerStyles(table: Table): AnswerStyle[][] {
  const cells = cellReader(table);
  const step = Math.ceil(table.rows.length / STYLE_SAMPLE);
  const sample = table.rows.filter((_, index) => index > table.header && index % step === 0);
  return columnsWith(table, 'answer').map((_, nth) => {
    if (table.cells === 'exported') return ['letters'];
    const rows = sample.map((row) => ({
      answer: cells.all(row, 'answer')[nth] ?? '',
      options: cells.options(row),
    }));
    const styles = likelyStyles(rows.filter(({ answer, options }) => answer && options.some(Boolean)));
    return table.answerStyle && styles.includes(table.answerStyle) ? [table.answerStyle] : styles;
  });
}

/** The readings between which the learner must choose. Empty when the file settles it. */
export function answerStyleChoices(table: Table): AnswerStyle[] {
  const styles = answerStyles({ ...table, answerStyle: undefined });
  return styles.some(({ length }) => length === 1) ? [] : (styles[0] ?? []);
}

function picksOf(answers: string[], options: string[], styles: AnswerStyle[][]): number[] | ImportProblem {
  const readings: number[][] = [];
  let problem = NO_ANSWER;
  for (const [nth, answer] of answers.entries()) {
    if (!answer) continue;
    const [picks, ...others] = (styles[nth] ?? []).map((style) => READ_AS[style](answer, options));
    if (others.some((other) => !samePicks(other, picks ?? null)))
      problem = { code: 'ambiguousAnswer', answer };
    else {
      const read = picks ?? byText(answer, options) ?? byLetters(answer, options);
      if (!read) return notAnOption(answer);
      readings.push(read);
    }
  }
  const [first] = readings;
  if (!first) return problem;
  return readings.every((picks) => samePicks(picks, first)) ? first : disagreeing(readings);
}

/** One `F` may be fluorine, but a column of nothing but `T` and `F` is not. */
function answersTOrF(table: Table): boolean {
  const [column = -1] = columnsWith(table, 'answer');
  const rows = table.rows.slice(table.header + 1, STYLE_SAMPLE);
  const answers = new Set(rows.map(({ cells }) => cells[column]?.trim()).filter(Boolean));
  return answers.size === 2 && answers.has('T') && answers.has('F');
}

function rowReader(table: Table, toMarkdown: (cell: string) => string): (row: Row) => FoundQuestion {
  const cells = cellReader(table);
  const styles = answerStyles(table);
  const exported = table.cells === 'exported';
  const sheetKind = kindNamed(table.sheet ?? '') ?? (answersTOrF(table) ? 'trueFalse' : undefined);
  // Nobody types the subscript of H₂O.
  const toPlain =
    table.cells === 'html'
      ? (cell: string) => toPlainText(toMarkdown(cell.replace(/<\/?sub>/g, '')))
      : undefined;

  function choice(stem: string, answers: string[], written: string[]): Attempted {
    const starred = answers.some(Boolean)
      ? []
      : written.flatMap((option, at) => (/^\*[^*]+$/.test(option) ? [at] : []));
    const picks = starred.length > 0 ? starred : picksOf(answers, written, styles);
    const options = written
      .map((option, at) => (starred.includes(at) ? option.slice(1).trim() : option))
      .filter(Boolean)
      .map(toMarkdown);
    if (!Array.isArray(picks)) {
      const explanation = toMarkdown(unreadAnswer(answers.filter(Boolean).join(', ')));
      return { content: { ...choiceOf(stem, options, null), explanation }, problem: picks };
    }
    const withoutEmptyColumns = picks.map((pick) => written.slice(0, pick).filter(Boolean).length);
    return { content: choiceOf(stem, options, withoutEmptyColumns) };
  }

  /** Templates often put a fill-in's answers in the option columns: one to a gap, or one gap's alternatives. */
  function fillIn(written: string, texts: string[]): Attempted {
    const stem = toMarkdown(written);
    const each = texts.filter(Boolean).map(acceptedAnswers);
    const blanks =
      countBlankMarks(stem) === 1 ? [{ accepted: each.flatMap(({ accepted }) => accepted) }] : each;
    return { content: contentOf('blank', { stem, blanks }) };
  }

  function contentIn(row: Row): Attempted {
    const stem = cells.joined(row, 'stem');
    const answers = cells.all(row, 'answer');
    const options = cells.options(row);
    const kind = kindNamed(cells.joined(row, 'type')) ?? sheetKind;
    if (options.some(Boolean)) {
      return kind === 'blank' && !answers.some(Boolean)
        ? fillIn(stem, options)
        : choice(toMarkdown(stem), answers, options);
    }
    const answer = cells.joined(row, 'answer');
    const inline = exported ? undefined : optionsInStem(stem, answer);
    if (inline && byLetters(answer, inline.options))
      return choice(toMarkdown(inline.stem), answers, inline.options);
    const wrong = cells.all(row, 'wrongOption').filter(Boolean);
    if (wrong.length > 0) {
      // Sorted, or the correct option would always come first.
      const sorted = [...answers.filter(Boolean), ...wrong].sort();
      const picks = sorted.flatMap((option, at) => (answers.includes(option) ? [at] : []));
      return { content: choiceOf(toMarkdown(stem), sorted.map(toMarkdown), picks) };
    }
    if (cells.joined(row, 'blank')) {
      const blanks = cells.all(row, 'blank').filter(Boolean).map(acceptedAnswers);
      return { content: contentOf('blank', { stem: toMarkdown(stem), blanks }) };
    }
    if (exported && kind === 'blank')
      return { content: contentOf('blank', { stem, blanks: exact.readBlanks(answer) }) };
    if (exported && kind === 'open') return { content: contentOf('open', { stem, referenceAnswer: answer }) };
    const attempted = withoutOptions({ stem, answer, kind, toMarkdown, toPlain });
    const lostItsOptions = kind === undefined && table.roles.includes('option') && /^[A-H]$/.test(answer);
    return lostItsOptions ? { ...attempted, problem: notAnOption(answer) } : attempted;
  }

  return (row) => {
    const attempted = contentIn(row);
    const { content } = attempted;
    const extra = row.cells.slice(table.roles.length).filter((cell) => cell.trim());
    const explanation = cells.joined(row, 'explanation');
    if (explanation || extra.length > 0) {
      const notes = [content.explanation, ...[explanation, ...extra].map((note) => toMarkdown(note))];
      content.explanation = notes.filter(Boolean).join('\n\n');
    }
    if (extra.length > 0) {
      attempted.problem = { code: 'extraCells', cells: row.cells.length, expected: table.roles.length };
    }
    if (table.cells === 'html' && ANKI_IMAGE.test(cells.joined(row, 'stem'))) {
      attempted.problem ??= { code: 'lostFigure' };
    }
    const tags = cells.joined(row, 'tags', ',');
    const folder = cells.joined(row, 'folder', '/');
    return exported
      ? found(row.line, attempted, exact.readTags(tags), exact.readFolder(folder))
      : found(
          row.line,
          attempted,
          tags ? splitTags(table.spacedTags ? tags.replaceAll(' ', ',') : tags) : [],
          folder ? splitFolder(folder) : [],
        );
  };
}

export async function readTable(table: Table, checkpoint?: Checkpoint): Promise<FoundQuestion[]> {
  const toMarkdown =
    table.cells === 'html'
      ? (await import('../html/to-markdown')).htmlToMarkdown
      : table.cells === 'plain'
        ? escapePlainText
        : String;
  const read = rowReader(table, toMarkdown);
  const header = table.rows[table.header]?.cells;
  const results: FoundQuestion[] = [];
  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_SLICE === 0) await checkpoint?.(index / table.rows.length);
    const isTitle = index < table.header && filledCells(row).length === 1;
    const isHeader = header?.every((name, column) => name === row.cells[column]);
    if (
      isTitle ||
      isHeader ||
      (index === table.header + 1 && filledCells(row).every((cell) => MARKDOWN_RULE.test(cell.trim())))
    )
      continue;
    let result = index < table.header ? undefined : read(row);
    // Without a question's text, the row is shown whole, ignored columns too.
    if (!result?.question.stem && !result?.question.correctKeys.length) {
      const text = filledCells(row).join('\n');
      // A template's unused rows hold only their number.
      if (/^\d+$/.test(text) && row.cells[0] === text) continue;
      result = strayText(row.line, escapePlainText(text));
    }
    if (table.sheet) result.sheet = table.sheet;
    results.push(result);
  }
  return results;
}

/** Why the table cannot be read with its columns as they are, if it cannot. */
export function whatIsMissing({ roles }: Table): string | undefined {
  if (!roles.includes('stem')) return 'No column was recognised as the question.';
  const answers: ColumnRole[] = ['answer', 'option', 'optionList', 'blank'];
  return roles.length > 1 && !roles.some((role) => answers.includes(role))
    ? 'No column was recognised as the answer.'
    : undefined;
}

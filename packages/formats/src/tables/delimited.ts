// Cuts CSV, TSV and the like into rows that know their line.
import Papa from 'papaparse';

import { Refusal } from '@aqb/domain';

import type { Checkpoint } from '../found';
import { namedHeaderIndex } from './layout/header';
import { MAX_COLUMNS, usualWidth, type Row } from './table';

const SLICE_LENGTH = 65_536;
const DELIMITERS = ['\t', ',', ';', '|', ', ', '; ', '，', ' - ', ' – ', '#', '::', '~'];
/** These also stand in formulas and addresses, so they count only where every row has a question's many cells. */
const RARE_DELIMITERS = ['$', '@', '^', '§'];
const HAS_TEXT = /\S/;

function lineBreaksIn(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

function endOfLine(text: string, from: number): number {
  const at = text.indexOf('\n', from);
  return at < 0 ? text.length : at + 1;
}

/** Parses up to the first row whose quotes are wrong, and says how far it came. */
function parseSlice(slice: string, delimiter: string, firstLine: number, rows: Row[]) {
  const reached = { length: 0, line: firstLine, fault: undefined as string | undefined };
  // Typed as `one, "two"`, a cell's quotes come after a space.
  const hasSpacedQuotes = slice.includes(`${delimiter} "`);
  Papa.parse<string[]>(slice, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      reached.fault = errors[0]?.code;
      if (reached.fault) return parser.abort();
      const end = Math.min(meta.cursor, slice.length);
      if (hasSpacedQuotes) cells.forEach((cell, at) => (cells[at] = cell.replace(/^ +"([^"]*)" *$/, '$1')));
      if (cells.some((cell) => HAS_TEXT.test(cell))) rows.push({ line: reached.line, cells });
      reached.line += lineBreaksIn(slice, reached.length, end);
      reached.length = end;
    },
  });
  return reached;
}

export async function parseDelimited(
  text: string,
  delimiter: string,
  firstLine: number,
  checkpoint?: Checkpoint,
): Promise<Row[]> {
  const rows: Row[] = [];
  let [at, line, sliceLength] = [0, firstLine, SLICE_LENGTH];
  while (at < text.length) {
    const end = endOfLine(text, at + sliceLength);
    const reached = parseSlice(text.slice(at, end), delimiter, line, rows);
    at = reached.fault ? at + reached.length : end;
    line = reached.line;
    if (!reached.fault) sliceLength = Math.min(SLICE_LENGTH, sliceLength * 2);
    else if (reached.fault === 'MissingQuotes' && end < text.length) {
      // The slice ended inside a quoted cell.
      if (reached.length === 0) sliceLength *= 2;
    } else {
      // A typed row such as `"Hamlet" is by?,Shakespeare` has quotes that are only text.
      const typed = text.slice(at, endOfLine(text, at));
      if (typed.split('"').length % 2 === 0) {
        throw new Refusal(
          `Line ${line} opens a quote (") that is not closed. Close or remove it, then import the file again.`,
        );
      }
      rows.push({ line: line++, cells: typed.trimEnd().split(delimiter) });
      at += typed.length;
      sliceLength = 256;
    }
    await checkpoint?.(at / text.length);
  }
  const wide = rows.find(({ cells }) => cells.length > MAX_COLUMNS);
  if (wide) throw new Refusal(`Line ${wide.line} has over ${MAX_COLUMNS} columns.`);
  return rows;
}

export interface DelimiterFit {
  delimiter: string;
  hasHeader: boolean;
  /** The share of rows that have the usual number of cells. */
  evenness: number;
}

/** The separator that gives a header, or else the most even rows. Papa's own guess is thrown by a title line. */
export function bestDelimiter(text: string): DelimiterFit {
  const sample = text.slice(0, SLICE_LENGTH / 2);
  const [firstLine = ''] = sample.split('\n', 1);
  const rare = RARE_DELIMITERS.filter(
    (delimiter) => firstLine.split(delimiter).length > 4 && !firstLine.includes('\\'),
  );
  const fits = [...DELIMITERS, ...rare].map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: 200,
      skipEmptyLines: 'greedy',
    });
    const rows = data.map((cells) => ({ line: 0, cells }));
    const header = rows[namedHeaderIndex(rows)];
    const width = header?.cells.length ?? usualWidth(rows);
    const even = width > 1 ? rows.filter(({ cells }) => cells.length === width).length : 0;
    // After ", " a quote opens a cell only if the space is taken as part of the separator.
    const bonus = /^[,;] $/.test(delimiter) ? (sample.includes(`${delimiter}"`) ? 0.001 : -1) : 0;
    // A comma that always has a space after it may be only punctuation.
    const doubt = /^[,;]$/.test(delimiter) && !new RegExp(`${delimiter}(?! )`).test(sample) ? 0.0005 : 0;
    return {
      delimiter,
      doubt: rare.includes(delimiter) ? 0.3 : doubt,
      hasHeader: header !== undefined,
      evenness: even / (rows.length || 1) + bonus,
    };
  });
  const rank = (fit: (typeof fits)[number]) => Number(fit.hasHeader) + fit.evenness - fit.doubt;
  return fits.reduce((best, fit) => (rank(fit) > rank(best) ? fit : best));
}

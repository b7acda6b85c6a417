// A sheet of cells, and the reading of it that the learner can see and change.
export interface Row {
  line: number;
  cells: string[];
}

export type ColumnRole =
  | 'stem'
  | 'answer'
  | 'option'
  | 'optionList'
  | 'wrongOption'
  | 'blank'
  | 'explanation'
  | 'type'
  | 'tags'
  | 'folder'
  | 'ignored';

/** How an answer cell names the correct options. */
export type AnswerStyle = 'letters' | 'text' | 'fromOne' | 'fromZero';

export interface Table {
  /** The sheet's name, in a workbook. */
  sheet?: string;
  /** Every row that has text, titles and header included. */
  rows: Row[];
  /** `exported` is our own CSV: Markdown cells, and nothing left to infer. */
  cells: 'plain' | 'html' | 'exported';
  /** The header's index in `rows`, or -1. */
  header: number;
  roles: ColumnRole[];
  /** Anki parts tags with spaces. */
  spacedTags?: boolean;
  /** The learner's word on answers that could be read in more than one way. */
  answerStyle?: AnswerStyle;
}

export const filledCells = ({ cells }: Row): string[] => cells.filter((cell) => cell.trim() !== '');

/** The number of cells that most rows have. */
export function usualWidth(rows: Row[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  const widths = [...counts].filter(([width]) => width > 1);
  return widths.sort((left, right) => right[1] - left[1] || left[0] - right[0])[0]?.[0] ?? 1;
}

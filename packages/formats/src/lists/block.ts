// The lines that belong to one question, before they are understood.
import type { KindOfQuestion } from '../answers';
import type { Label, Line } from './lines';

export type Numbered = Extract<Line, { kind: 'numbered' }>;

/** The part of a question that the latest line went to. */
export type Field = 'stem' | 'option' | Label;

export interface Block {
  line: number;
  /** The line that numbered or labelled it, if one did. */
  opening?: Numbered;
  /** What the section's heading says that it is. */
  kind?: KindOfQuestion;
  stem: Line[];
  options: { lines: string[]; marked: boolean }[];
  /** Set while the only option is an `a.`, which may be the answer itself. */
  loneSubItem?: boolean;
  fields: Partial<Record<Label, string[]>>;
  /** Answers given elsewhere: beside the number, or in a key. */
  keyed: string[];
  /** Its explanation was labelled as a solution, which can stand as the answer. */
  solved?: boolean;
  problem?: string;
}

export const isAnswered = ({ fields, keyed, options }: Block): boolean =>
  Boolean(fields.answer ?? fields.blanks) || keyed.length > 0 || options.some(({ marked }) => marked);

export const rawOf = (lines: Line[]): string[] => lines.map(({ raw }) => raw);

/** Shorter lines were ended by their writer; longer ones may have been wrapped by the page. */
const isFull = (raw: string) =>
  raw.length > (/[\u3400-\u9fff]/.test(raw) ? 30 : 65) && !/[.?!。？！]$/.test(raw);

/** Whether a line carries on the option or list item above it. */
export const continues = (above: string, line: Line): boolean =>
  line.kind === 'code' ||
  (line.kind === 'text' && (above === '' || /^(\s|[a-z])/.test(line.raw) || isFull(above)));

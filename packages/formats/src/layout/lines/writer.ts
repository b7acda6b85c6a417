// Writes lines as a field's Markdown. Pictures, formulas, code and tables are held aside until then.
import { escapePlainText, toPlainText } from '@aqb/domain';

import { type Emphasis, emphasised, MarkedText } from '../../html/marked-text';
import type { Line } from './line';
import { BOLD, ITALIC, joined, sharedLook, stretchesOf, STRIKE, type Styled, styled } from './styled';
import { trimmed, UNDERLINE, withoutLook } from './styled';

export interface Held {
  kind: 'picture' | 'formula' | 'block' | 'lostFigure' | 'lostEquation';
  markdown: string;
}

/** A placeholder has no digit or letter, so that it is never taken for a number or a label. */
const PLACEHOLDER = /\ufffc[\ue100-\ueeff]{2}/g;
const FIRST_CODE = 0xe100;
const CODES = 0xe00;
const EMPHASIS = BOLD | ITALIC | UNDERLINE | STRIKE;

/** Markdown has no underline, and a question may ask about "the underlined word". */
const emphasisOf = (look: number): Emphasis | undefined =>
  look & STRIKE ? 'strike' : look & (BOLD | UNDERLINE) ? 'bold' : look & ITALIC ? 'italic' : undefined;
const MARKS: Record<Emphasis, string> = { strike: '~~', bold: '**', italic: '*' };

export const withoutHeld = (text: string): string => text.replace(PLACEHOLDER, '');

export class FieldWriter {
  private readonly held: Held[] = [];
  private readonly placeholders = new Map<string, string>();

  /** `isMarkdown` says that the lines are Markdown already. Otherwise their characters show as written. */
  constructor(readonly isMarkdown: boolean) {}

  /** Equal things get equal placeholders, so that texts still compare. */
  hold(piece: Held): string {
    const key = piece.kind + piece.markdown;
    const known = this.placeholders.get(key);
    if (known) return known;
    const at = this.held.push(piece) - 1;
    const placeholder = `\ufffc${String.fromCharCode(FIRST_CODE + Math.floor(at / CODES), FIRST_CODE + (at % CODES))}`;
    this.placeholders.set(key, placeholder);
    return placeholder;
  }

  heldIn(text: string): Held[] {
    return this.held.length > 0
      ? (text.match(PLACEHOLDER) ?? []).flatMap((each) => this.heldAs(each) ?? [])
      : [];
  }

  showsPicture = ({ text }: Styled): boolean =>
    this.heldIn(text).some(({ kind }) => kind === 'picture' || kind === 'lostFigure');

  /** Lines as one text. Their indentation is kept as far as it differs. */
  join(lines: readonly Line[]): Styled {
    const [first, ...later] = lines;
    if (!first || later.length === 0) return trimmed(first ? this.withMargin(first, Infinity) : styled(''));
    const indentOf = ({ margin }: Line) => margin.length - margin.trimStart().length;
    const indent = later.reduce((least, line) => Math.min(least, indentOf(line)), Infinity);
    return trimmed(
      joined([
        this.withMargin(first, Infinity),
        ...later.flatMap((line) => [styled(line.glue), this.withMargin(line, indent)]),
      ]),
    );
  }

  /** Text for `toMarkdown` or `toPlain`. A look that all of it has is the look of its field, and is dropped. */
  marked(whole: Styled): string {
    if (!whole.looks) return whole.text;
    return stretchesOf(withoutLook(whole, sharedLook(whole)), EMPHASIS)
      .map(({ text, look }) => {
        const emphasis = emphasisOf(look);
        return emphasis ? text.replace(/[^\n]+/g, (line) => this.emphasised(line, emphasis)) : text;
      })
      .join('');
  }

  toMarkdown = (written: string): string => {
    if (this.isMarkdown) return this.released(written);
    // A tab places text on a page, and means nothing in a field.
    const marked = written.replace(/(?<=\S) ?\t\s?(?:\t ?)*/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
    return this.released(
      /[\ue010-\ue019]/.test(marked) ? new MarkedText().toMarkdown(marked) : escapePlainText(marked),
    );
  };

  toPlain = (marked: string): string =>
    this.isMarkdown
      ? toPlainText(this.released(marked))
      : this.released(marked.replace(/[\ue010-\ue019]/g, ''));

  markdownOf = (whole: Styled): string => this.toMarkdown(this.marked(whole));

  private withMargin(line: Line, indent: number): Styled {
    const { margin, glue } = line;
    if (!margin || !glue.includes('\n') || line.form === 'verbatim') return line;
    const spaces = margin.length - margin.trimStart().length;
    return joined([styled(margin.slice(Math.min(indent, spaces))), line]);
  }

  private emphasised(text: string, emphasis: Emphasis): string {
    if (!this.isMarkdown) return emphasised(text, [emphasis]);
    const words = text.trim();
    return /[^\s\p{P}]/u.test(words)
      ? text.replace(words, () => MARKS[emphasis] + words + MARKS[emphasis])
      : text;
  }

  private heldAs(placeholder: string): Held | undefined {
    return this.held[
      (placeholder.charCodeAt(1) - FIRST_CODE) * CODES + placeholder.charCodeAt(2) - FIRST_CODE
    ];
  }

  private released(text: string): string {
    return this.held.length > 0
      ? text.replace(PLACEHOLDER, (each) => this.heldAs(each)?.markdown ?? '')
      : text;
  }
}

// Between Markdown and plain text, in both directions. Imports run these on every field.
import type { MarkedToken, Token, Tokens } from 'marked';

import { anyOf, blankMarks, ESCAPE, FORMULA, maskAtoms, TIMES_SIGN, unmask, type Atom } from './atoms';
import { lexMasked } from './parse';
import { readableFormula } from './readable-formula';
import { sectionsOf } from './sections';

const BLOCK_START = /^[ \t]*(?:[-+>#|:]|\d+[.)](?:\s|$))/;
const ANY_MARKUP = anyOf([/[\\*_`~[$]/, BLOCK_START], 'm');
const MARK_OR_BREAK = /[\\*_`~[$\n\r\u2028\u2029]/;
/** Most fields are one plain line, which two simple patterns tell several times sooner than the whole one. */
const mayHaveMarkup = (text: string) => (MARK_OR_BREAK.test(text) ? ANY_MARKUP : BLOCK_START).test(text);
/** What is left for the lexer once the atoms are out. */
const STRUCTURE = anyOf([/[*_`~[]/, BLOCK_START], 'm');

function wordsOf(markdown: string, spell: (atom: Atom) => string, image: (alt: string) => string): string {
  const field = maskAtoms(markdown);
  const { atoms } = field;
  if (!STRUCTURE.test(field.masked)) return unmask(field.masked, atoms, spell);

  const inline = (tokens: Token[]) => (tokens as MarkedToken[]).map(words).join('');
  const blocks = (tokens: Token[]) => (tokens as MarkedToken[]).map(words).filter(Boolean).join('\n');
  const row = (cells: Tokens.TableCell[]) => cells.map(({ tokens }) => inline(tokens)).join(' ');
  function words(token: MarkedToken): string {
    switch (token.type) {
      case 'space':
      case 'hr':
        return '';
      case 'code':
        return unmask(token.text, atoms);
      case 'image':
        return image(unmask(token.text, atoms, spell));
      case 'blockquote':
        return blocks(token.tokens);
      case 'table':
        return [token.header, ...token.rows].map(row).join('\n');
      case 'list':
        return token.items
          .map(
            ({ tokens }, index) =>
              `${token.ordered ? `${Number(token.start) + index}.` : '•'} ${blocks(tokens)}`,
          )
          .join('\n');
      default:
        return 'tokens' in token && token.tokens ? inline(token.tokens) : unmask(token.raw, atoms, spell);
    }
  }
  return blocks(lexMasked(field).tokens);
}

const asTyped = (atom: Atom) => ('text' in atom ? atom.text : atom.source);
const asRead = (atom: Atom) => (atom.kind === 'formula' ? readableFormula(atom.tex) : asTyped(atom));

/** The words of a field without its markup, for search and plain files. Formulas and blanks stay as typed. */
export const toPlainText = (markdown: string): string =>
  mayHaveMarkup(markdown) ? wordsOf(markdown, asTyped, (alt) => alt) : markdown;

/** As `toPlainText`, for people: `$\frac{\pi}{2}$` reads π/2, and an image leaves a word behind. */
export const toReadableText = (markdown: string): string =>
  mayHaveMarkup(markdown) ? wordsOf(markdown, asRead, (alt) => `[${alt || 'Image'}]`) : markdown;

/** Whether a field would look any different from its source. */
export const hasMarkup = (markdown: string): boolean =>
  sectionsOf(markdown).some((section) => toReadableText(section).trim() !== section.trim());

const SUMMARY_SOURCE_LENGTH = 2_000;

/** The start of a field as one readable line, for list rows. */
export function summarizeRichText(markdown: string, maxLength = 200): string {
  const line = toReadableText(markdown.slice(0, SUMMARY_SOURCE_LENGTH + maxLength))
    .replace(/\s+/g, ' ')
    .trim();
  return line.length <= maxLength
    ? line
    : `${line.slice(0, maxLength - 1).replace(/[\ud800-\udbff ]$/, '')}…`;
}

/** How many `___` gaps a stem shows. */
export const countBlankMarks = (markdown: string): number => blankMarks(markdown).length;

/** Marks that mean something only as one of a pair. */
const PAIRED = /\*+|_+|`+|~{2,}/;
const LINE_MARKER = anyOf(
  [
    /^[ \t]*(?:[-+*]|#{1,6}|\d{1,9}[.)]|>)(?=[ \t]|$)/,
    // A rule, or the second row of a table.
    /^[ \t]*[-|:*_](?=[-|:*_ \t]*$)(?<!_(?=_))(?<![|:](?![^-\n]*-))/,
  ],
  '',
);
const TO_ESCAPE = anyOf(
  [new RegExp(`(${FORMULA.source}|_{3,}|${TIMES_SIGN.source})`), ESCAPE, LINE_MARKER, PAIRED, /\](?=\()/],
  'gm',
);

/** Markdown that shows someone else's plain text as written, apart from its formulas and blanks. */
export function escapePlainText(text: string): string {
  if (!mayHaveMarkup(text)) return text;
  // An escaped opening bracket would start a formula.
  const escapeEach = (marks: string) => marks.replace(/[^\s\d[(]/g, '\\$&');
  const repeats = new Set([...'*_`'].filter((mark) => text.indexOf(mark) !== text.lastIndexOf(mark)));

  return text.replace(TO_ESCAPE, (match, kept: string | undefined, offset: number) => {
    if (kept) return match;
    const before = text[offset - 1] ?? '\n';
    const after = text[offset + match.length] ?? '\n';
    const mark = match.charAt(0);
    if (!'*_`'.includes(mark) || /[\n\r]/.test(before)) return escapeEach(match);
    const insideWord = mark === '_' && /[a-z\d]/i.test(before) && /[a-z\d]/i.test(after);
    const spacedOut = mark !== '`' && before === ' ' && after === ' ';
    return insideWord || spacedOut || !repeats.has(mark) ? match : escapeEach(match);
  });
}

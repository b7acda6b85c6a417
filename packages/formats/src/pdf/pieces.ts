// The things on a page that are put in reading order: text, formulas, figures and tables.
import type { Block, Box, Run } from '../blocks';
import { fromSymbolFont, symbolFontOf } from '../symbol-fonts';
import type { Span } from './page-content';

export interface Piece extends Box {
  content: Run | { kind: 'table'; rows: Block[][][] };
  baseline: number;
  /** Of its text, in points. A figure or table has none. */
  size: number;
  /** When it was painted. */
  order: number;
}

/** A question's number or an option's letter, in any alphabet. */
const LABEL = /[(（]?(?:\d{1,4}|\p{L})[.)）．、:](?!\d)|[①-⑳•]/u;
export const ONLY_LABEL = new RegExp(`^(?:${LABEL.source})$`, 'u');
export const STARTS_WITH_LABEL = new RegExp(`^(?:${LABEL.source})`, 'u');

/** Glyphs that the file does not name, and the parts that tall brackets are built from. */
const UNREADABLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\u239b-\u23b3\ue000-\uf8ff\ufffd]/g;
/** These hold only signs that span several lines. */
const TALL_SIGNS = /cmex|mathex|txex|MT-?Extra/i;
const ORNAMENTS = /wingdings|webdings/i;
const ICONS = /awesome|icon|dingbat/i;

export const wordsOf = ({ content }: Piece): string => (content.kind === 'text' ? content.text : '');
export const lengthOf = (pieces: readonly Piece[]): number =>
  pieces.reduce((sum, piece) => sum + wordsOf(piece).length, 0);

export const figurePiece = (box: Box, content: Piece['content']): Piece => ({
  ...box,
  content,
  baseline: box.bottom,
  size: 0,
  order: Infinity,
});

function contentOf({ text, font, bold, italic, color }: Span): Run {
  // A code in the private area is the font's own. Others have been translated already.
  const named = text.replace(/[\uf020-\uf0ff]/g, (sign) =>
    fromSymbolFont(sign, symbolFontOf(font) ?? (ICONS.test(font) ? '' : 'symbol')),
  );
  // One sign by itself in a font of ornaments is a bullet, whatever code the file gives it.
  if (ORNAMENTS.test(font) && named.length === 1 && named < '\u2000')
    return { kind: 'text', text: '•', color };
  const readable = named.replace(UNREADABLE, '');
  if (TALL_SIGNS.test(font) || (readable !== named && !ICONS.test(font)))
    return { kind: 'lost', what: 'equation' };
  // Word sets an equation's letters in an alphabet of their own, which nobody could type as an answer.
  return {
    kind: 'text',
    text: readable.replace(/[\u{1d400}-\u{1d49b}\u{1d6a8}-\u{1d755}ℎ]/gu, (letter) =>
      letter.normalize('NFKC'),
    ),
    bold,
    italic,
    color,
  };
}

export function piecesOfSpans(spans: readonly Span[]): Piece[] {
  const seen = new Set<string>();
  return spans.flatMap((span, order): Piece[] => {
    const { left, right, baseline, size, text } = span;
    // Shadows and false bold print the same text twice.
    const key = `${Math.round(left / 2)} ${Math.round(baseline / 2)} ${text}`;
    if (seen.has(key)) return [];
    seen.add(key);
    const content = contentOf(span);
    if (content.kind === 'text' && !content.text) return [];
    return [
      {
        content,
        left,
        right,
        top: baseline - 0.75 * size,
        bottom: baseline + 0.2 * size,
        baseline,
        size,
        order,
      },
    ];
  });
}

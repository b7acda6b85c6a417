// Cloze deletions: `{{c1::hidden::hint}}`. They may nest, share a number, or have several, as in `{{c1,2::…}}`.
import { contentOf, type QuestionContent } from '@aqb/domain';

import { refuseIfTooLong } from '../../html/parse';
import { plainTextOf } from '../assets';
import { GAP_MARK, gapMark, withGaps } from '../gaps';
import { joinParagraphs } from '../labelled';

export interface Deletion {
  numbers: number[];
  parts: ClozePart[];
  hint?: string;
  /** It lies inside a formula, so what it hides is LaTeX. */
  inFormula: boolean;
}
export type ClozePart = string | Deletion;

export const CLOZE_OPENING = /\{\{c\d[\d,]{0,40}::/;
const TOKEN = /(\{\{c\d[\d,]{0,40}::|\\[^]|\[\/?\$\$?\]|[{}])/;
const DEEPEST_NESTING = 10;

interface Open {
  deletion: Deletion;
  /** LaTeX's own braces that are open in it. */
  braces: number;
}

function withHint(deletion: Deletion): Deletion {
  const last = deletion.parts.at(-1);
  const cut = typeof last === 'string' ? last.indexOf('::') : -1;
  if (typeof last !== 'string' || cut < 0 || last.startsWith('image-occlusion:')) return deletion;
  return {
    ...deletion,
    parts: [...deletion.parts.slice(0, -1), last.slice(0, cut)],
    hint: last.slice(cut + 2),
  };
}

function parse(html: string, pairsBraces: boolean): ClozePart[] | undefined {
  refuseIfTooLong(html);
  const top: ClozePart[] = [];
  const open: Open[] = [];
  let inFormula = false;
  function add(part: ClozePart) {
    const parts = open.at(-1)?.deletion.parts ?? top;
    if (typeof part === 'string' && typeof parts.at(-1) === 'string') parts[parts.length - 1] += part;
    else parts.push(part);
  }

  const tokens = html.split(TOKEN).filter(Boolean);
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] ?? '';
    const inner = open.at(-1);
    if (token.startsWith('{{c') && open.length < DEEPEST_NESTING) {
      const numbers = token.match(/\d+/g)?.map(Number) ?? [];
      open.push({ deletion: { numbers, parts: [], inFormula }, braces: 0 });
    } else if (
      inner?.braces === 0 &&
      token.endsWith('}') &&
      tokens[at + 1] === '}' &&
      (token === '}' || !pairsBraces)
    ) {
      add(token.slice(0, -1));
      open.pop();
      add(withHint(inner.deletion));
      at++;
    } else {
      if (/^(?:\\[([]|\[\$+\])$/.test(token)) inFormula = true;
      if (/^(?:\\[)\]]|\[\/\$+\])$/.test(token)) inFormula = false;
      if (inner && pairsBraces)
        inner.braces = Math.max(0, inner.braces + Number(token === '{') - Number(token === '}'));
      add(token);
    }
  }
  return open.length === 0 ? top : undefined;
}

/** The `}}` of `\frac{1}{x^{2}}` ends no deletion, unless the deletion would otherwise never end. */
export const clozePartsOf = (html: string): ClozePart[] =>
  (html.includes('{{c') && (parse(html, true) ?? parse(html, false))) || [html];

export const deletionsIn = (parts: ClozePart[]): Deletion[] =>
  parts.flatMap((part) => (typeof part === 'string' ? [] : [part, ...deletionsIn(part.parts)]));

export const clozeNumbersIn = (html: string): number[] =>
  [...new Set(deletionsIn(clozePartsOf(html)).flatMap(({ numbers }) => numbers))]
    .filter(Boolean)
    .sort((left, right) => left - right);

export const revealed = (parts: ClozePart[]): string =>
  parts.map((part) => (typeof part === 'string' ? part : revealed(part.parts))).join('');

/** The text with a mark for each deletion of this number, which is added to `hidden`. */
export function concealed(parts: ClozePart[], number: number, hidden: Deletion[]): string {
  const pieces = parts.map((part) => {
    if (typeof part === 'string') return part;
    if (!part.numbers.includes(number)) return concealed(part.parts, number, hidden);
    const hint = part.hint?.trim();
    const shownHint = part.inFormula ? `\\text{ (${hint})}` : ` (${hint})`;
    return gapMark(hidden.push(part) - 1) + (hint ? shownHint : '');
  });
  return pieces.join('');
}

const UNTYPABLE = /<(?:img|table|li|pre)\b/i;

function typedAnswer({ parts, inFormula }: Deletion): string {
  const html = revealed(parts);
  return plainTextOf(inFormula && /[\\^_]/.test(html) ? `\\(${html}\\)` : html);
}

/**
 * A fill-in, or an open-ended question where a picture, list or table is hidden. `front` is Markdown with the
 * marks of `concealed`, and `whole` gives the text with nothing hidden.
 */
export function clozeContent(
  front: string,
  hidden: Deletion[],
  whole: () => string,
  extra: string,
): QuestionContent {
  const { stem, gaps } = withGaps(front, hidden);
  const answers = gaps.map(typedAnswer);
  if (answers.includes('') || gaps.some(({ parts }) => UNTYPABLE.test(revealed(parts))))
    return contentOf('open', {
      stem: front.replace(GAP_MARK, '[…]'),
      referenceAnswer: whole(),
      explanation: extra,
    });
  // An accepted answer is plain text, so a formula is also shown typeset in its place.
  const hasFormula = answers.some((answer) => /\\[([]/.test(answer));
  return contentOf('blank', {
    stem,
    blanks: answers.map((answer) => ({ accepted: [answer] })),
    explanation: hasFormula ? joinParagraphs([whole(), extra]) : extra,
  });
}

// Text on its way to Markdown. Markup is held as private characters, so that the text is escaped once and whole.
import { escapePlainText } from '@aqb/domain';

/** The edges of a block. Unlike `<br>`, any number of them in a row make one break. */
export const LINE_EDGE = '\ue010';
export const PARAGRAPH_EDGE = '\ue011';

/** Markdown often misreads marks that nest or touch, so text takes only the first of these that it has. */
const EMPHASES = [
  { name: 'strike', open: '\ue012', close: '\ue013', mark: '~~' },
  { name: 'bold', open: '\ue014', close: '\ue015', mark: '**' },
  { name: 'italic', open: '\ue016', close: '\ue017', mark: '*' },
] as const;
export type Emphasis = (typeof EMPHASES)[number]['name'];

const markOf = (edge: string) =>
  EMPHASES.find(({ open, close }) => edge === open || edge === close)?.mark ?? '';

const SPAN = /([\ue012\ue014\ue016])([^\ue012-\ue017]+)[\ue013\ue015\ue017]/g;
export const PRIVATE = /[\ue010-\ue019]/g;
const EMPHASIS = /[\ue012-\ue017]/g;
const HELD = /([!\\]?)\ue018(\d+)\ue019/g;
const SPACING = /[ \n\ue010\ue011]{2,}|[\ue010\ue011]/g;
const WORD = /[\da-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff]/i;

/** Each pattern gives up at the next delimiter of its kind, which keeps a scan linear. */
const FORMULAS: [pattern: RegExp, open: string, close: string][] = [
  [/\[\$\]((?:(?!\[\/?\$\])[^]){1,10000})\[\/\$\]/g, '\\(', '\\)'],
  [/\[\$\$\]((?:(?!\[\/?\$\$\])[^]){1,10000})\[\/\$\$\]/g, '\\[', '\\]'],
  [/\\\(((?:[^\\]|\\[^()]){1,10000})\\\)/g, '\\(', '\\)'],
  [/\\\[((?:[^\\]|\\[^[\]]){1,10000})\\\]/g, '\\[', '\\]'],
  [/\$\$([^$]{1,10000})\$\$/g, '$$', '$$'],
];

/** MathJax takes these inside a line, where KaTeX needs `aligned`. */
const ALIGN = /\\(begin|end)\{(?:align|eqnarray)\*?\}/g;

/** Collapses spaces and block edges as a browser does, to at most one empty line. */
const collapsed = (text: string): string =>
  text
    .replace(SPACING, (run) => {
      const breaks = run.replaceAll(' ', '');
      if (!breaks) return ' ';
      return breaks.includes(PARAGRAPH_EDGE) || breaks.includes('\n', 1) ? '\n\n' : '\n';
    })
    .trim();

/** Markdown's emphasis ends with its line, and has no space inside its marks. */
export function emphasised(text: string, emphases: readonly Emphasis[]): string {
  const emphasis = EMPHASES.find(({ name }) => emphases.includes(name));
  const words = emphasis && text.trim();
  return words ? text.replace(words, () => emphasis.open + words + emphasis.close) : text;
}

/** Editors leave tags and line breaks inside formulas, and Anki has delimiters of its own. */
const withPlainFormulas = (text: string) =>
  FORMULAS.reduce(
    (done, [pattern, open, close]) =>
      done.replace(pattern, (_, tex: string) => {
        const plain = tex.replace(EMPHASIS, '').replace(/\s+/g, ' ').replace(ALIGN, '\\$1{aligned}').trim();
        return open + plain + (plain.endsWith('\\') ? ' ' : '') + close;
      }),
    text.replace(/\[\/?latex\]/g, ''),
  );

/** Emphasis is dropped where Markdown would show its marks: `2*x*` reads as a product. */
function withoutUnsafeEmphasis(text: string): string {
  const joined = text.replace(/\ue013( ?)\ue012|\ue015( ?)\ue014|\ue017( ?)\ue016/g, '$1$2$3');
  return joined.replace(SPAN, (span, opener: string, inner: string, start: number) => {
    const clashing = markOf(opener) === '*' ? /[\ue012-\ue017*_~\\a-z\d()]/i : /[\ue012-\ue017*_~\\]/;
    const fits = (outside = ' ', inside = ' ') =>
      !clashing.test(outside) && (!WORD.test(outside) || WORD.test(inside));
    const isSafe =
      WORD.test(inner) &&
      fits(joined[start - 1], inner[0]) &&
      fits(joined[start + span.length], inner.at(-1));
    return isSafe ? span : inner;
  });
}

export class MarkedText {
  private readonly pieces: string[] = [];

  /** A placeholder for Markdown that must not be escaped. */
  hold(markdown: string): string {
    return `\ue018${this.pieces.push(markdown) - 1}\ue019`;
  }

  toMarkdown(text: string): string {
    const plain = /[\\$[]/.test(text) ? withPlainFormulas(collapsed(text)) : collapsed(text);
    // A lone star needs no escape until emphasis adds others, so one is put beside it while escaping.
    const escaped =
      plain.search(EMPHASIS) < 0
        ? escapePlainText(plain)
        : escapePlainText(`${withoutUnsafeEmphasis(plain)}\n*`)
            .slice(0, -'\n\\*'.length)
            .replace(EMPHASIS, markOf);
    return escaped
      .replaceAll('\u00a0', ' ')
      .replace(/(?<! ) +$/gm, '')
      .replace(HELD, (_, before: string, at: string) => {
        const piece = this.pieces[Number(at)] ?? '';
        // After "!" a link would be a picture, which is loaded.
        return before === '\\' || (before && piece.startsWith('[')) ? `${before} ${piece}` : before + piece;
      });
  }
}

// Turns HTML into the app's Markdown. No script is kept, and no address that the app would load.
import { escapePlainText, isSafeLink, raisedOrLowered } from '@aqb/domain';

import { childrenOf, descendantsOf, type XmlElement } from '../containers';
import type { LeftOut } from '../reader';
import { emphasised, LINE_EDGE, MarkedText, PARAGRAPH_EDGE, PRIVATE } from './marked-text';
import type { Emphasis } from './marked-text';
import { texOfMathMl } from './mathml';
import { LINES, PARAGRAPHS, parseHtml, refuseIfTooLong } from './parse';

export interface HtmlOptions {
  /** The `media:` address for an `<img>`'s `src`, or undefined to leave the picture out. Not asked about web addresses. */
  image?: (source: string) => string | undefined;
  /** Told of each thing that Markdown cannot carry. A picture on the web becomes a link. */
  onLeftOut?: (code: LeftOut['code']) => void;
}

/** A tag, an entity, a formula or spacing that HTML would collapse. */
const NEEDS_CONVERTING = /[<&[\\]|[^\S ]| {2}/;
const WEB_ADDRESS = /^(?:https?:)?\/\//i;
export const HIDING_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const UNSHOWN = /^(?:head|style|title|template|noscript|rp|button)$/;
/** Canvas, Moodle and Wikipedia show a formula as a picture that carries its source. */
const FORMULA_PICTURE = /equation_image|texrender|mwe-math|\blatex\b/;
const MOST_COLUMNS = 50;

const byName = <Value>(groups: [names: string, value: Value][]) =>
  new Map(groups.flatMap(([names, value]) => names.split(' ').map((name) => [name, value] as const)));

// Markdown has no underline, and a question may ask about "the underlined word".
const EMPHASIS_OF = byName<Emphasis>([
  ['b strong u ins mark h1 h2 h3 h4 h5 h6', 'bold'],
  ['i em cite dfn var', 'italic'],
  ['s del strike', 'strike'],
]);
const LEFT_OUT = byName<LeftOut['code']>([
  ['script', 'script'],
  ['audio', 'sound'],
  ['video iframe object embed', 'video'],
  ['svg canvas', 'picture'],
]);

export const isHidden = ({ name, attributes }: XmlElement): boolean =>
  UNSHOWN.test(name) ||
  attributes.hidden !== undefined ||
  attributes.class === 'katex-html' ||
  HIDING_STYLE.test(attributes.style ?? '');

function emphasisOf({ name, attributes: { style } }: XmlElement): Emphasis | undefined {
  if (!style || EMPHASIS_OF.has(name)) return EMPHASIS_OF.get(name);
  if (/font-weight\s*:\s*(?:bold|[6-9]00)|text-decoration[\w-]*\s*:\s*underline/i.test(style)) return 'bold';
  return /font-style\s*:\s*italic/i.test(style) ? 'italic' : undefined;
}

/** Text with its spacing, as in `<pre>`. */
function verbatim(node: XmlElement | string): string {
  if (typeof node === 'string') return node.replace(PRIVATE, '').replaceAll('\u00a0', ' ');
  const text = node.children.map(verbatim).join('');
  return node.name === 'br' || ((LINES.has(node.name) || node.name === 'p') && !text.endsWith('\n'))
    ? `${text}\n`
    : text;
}

const linkTarget = (address: string) =>
  address
    .replace(/\s/g, ' ')
    .replace(/[ ()<>\\`$*]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);

class Converter {
  private readonly text = new MarkedText();
  private readonly emphases: Emphasis[] = [];

  constructor(private readonly options: HtmlOptions) {}

  markdownOf(element: XmlElement): string {
    return this.text.toMarkdown(this.content(element));
  }

  private content({ children }: XmlElement): string {
    let text = '';
    for (const child of children) text += typeof child === 'string' ? this.words(child) : this.styled(child);
    return text;
  }

  private words(text: string): string {
    return emphasised(text.replace(PRIVATE, '').replace(/[\t\n\r\f]/g, ' '), this.emphases);
  }

  private styled(element: XmlElement): string {
    if (isHidden(element)) return '';
    const emphasis = emphasisOf(element);
    if (!emphasis || this.emphases.includes(emphasis)) return this.element(element);
    this.emphases.push(emphasis);
    const text = this.element(element);
    this.emphases.pop();
    const isUnderlined = element.name === 'u' || element.attributes.style?.includes('underline');
    return isUnderlined && /^[ \u00a0\u3000]{2,}$/.test(text) ? '___' : text;
  }

  private element(element: XmlElement): string {
    const { name, attributes } = element;
    switch (name) {
      case 'br':
        return '\n';
      case 'img':
        return this.image(attributes);
      case 'sup':
      case 'sub': {
        const term = verbatim(element).trim();
        const isOrdinal = name === 'sup' && /^(?:st|nd|rd|th|er|ère|ème|®|™)$/.test(term);
        return this.words(isOrdinal ? term : raisedOrLowered(name === 'sup' ? '^' : '_', term));
      }
      case 'rt':
        return `(${this.content(element)})`;
      case 'td':
      case 'th':
        return `${this.content(element)} `;
      case 'input':
        return (attributes.type ?? 'text') === 'text' ? '___' : '';
      case 'math':
        return this.formula(texOfMathMl(element), attributes.display === 'block');
      case 'anki-mathjax':
        return this.formula(verbatim(element), attributes.block === 'true');
      case 'pre':
      case 'code':
      case 'kbd':
      case 'tt':
        return this.code(verbatim(element), name === 'pre');
      case 'a':
        return this.link(this.content(element), attributes.href ?? '');
      case 'ul':
      case 'ol':
        return this.list(element);
      case 'blockquote':
        return this.block(this.markdownOf(element).replace(/^(?=[^])/gm, '> '));
      case 'table':
        return this.table(element);
    }
    const leftOut = LEFT_OUT.get(name);
    if (leftOut) this.options.onLeftOut?.(leftOut);
    const edge = PARAGRAPHS.has(name) ? PARAGRAPH_EDGE : LINES.has(name) ? LINE_EDGE : '';
    return leftOut ? '' : edge + this.content(element) + edge;
  }

  private block(markdown: string): string {
    return markdown && PARAGRAPH_EDGE + this.text.hold(markdown) + PARAGRAPH_EDGE;
  }

  private formula(source: string, display: boolean): string {
    const tex = source.replace(/\s+/g, ' ').trim().replace(/\\$/, '\\ ');
    return tex && this.text.hold(display ? `\\[${tex}\\]` : `\\(${tex}\\)`);
  }

  private code(source: string, isBlock: boolean): string {
    const code = source.trim();
    if (!code) return ' ';
    if (!isBlock && !/\n|``/.test(code)) {
      const span = this.text.hold(code.includes('`') ? `\`\` ${code} \`\`` : `\`${code}\``);
      return source.replace(code, () => span).replaceAll('\n', ' ');
    }
    const longest = (code.match(/`+/g) ?? []).reduce((most, { length }) => Math.max(most, length), 2);
    const fence = '`'.repeat(longest + 1);
    return this.block(`${fence}\n${source.replace(/^\n+/, '').trimEnd()}\n${fence}`);
  }

  private link(label: string, address: string): string {
    const words = label.replace(PRIVATE, '').trim();
    if (!isSafeLink(address) || !words || words === address || /[[\]\n\ue010\ue011\ue018]/.test(label))
      return label;
    const link = this.text.hold(`[${escapePlainText(words)}](${linkTarget(address)})`);
    return label.replace(label.trim(), () => link);
  }

  private image(attributes: XmlElement['attributes']): string {
    const tex =
      attributes['data-equation-content'] ?? (FORMULA_PICTURE.test(attributes.class ?? '') && attributes.alt);
    if (tex) return this.formula(tex.replace(/^LaTeX: /, ''), false);
    const source = attributes.src?.trim();
    if (!source) return '';
    if (WEB_ADDRESS.test(source)) {
      this.options.onLeftOut?.('remotePicture');
      return this.link('Picture on the web', source.replace(/^\/\//, 'https://'));
    }
    const address = this.options.image?.(source);
    if (!address) this.options.onLeftOut?.('picture');
    return address ? this.text.hold(`![](${address})`) : '';
  }

  private list(list: XmlElement): string {
    const { type = '', style = '', start } = list.attributes;
    const letter = /upper-(?:alpha|latin)/.test(style)
      ? 'A'
      : /lower-(?:alpha|latin)/.test(style)
        ? 'a'
        : type;
    let count = Math.max(0, (Number(start) || 1) - 1);
    const items = list.children.flatMap((child) => {
      const text = this.markdownOf({ ...list, children: [child] });
      if (!text) return [];
      // Editors put an inner list beside the item that it belongs to.
      if (typeof child === 'string' || child.name !== 'li')
        return text.replace(/^/gm, count > 0 ? '   ' : '');
      const label = /^a$/i.test(letter)
        ? String.fromCharCode(letter.charCodeAt(0) + (count % 26))
        : count + 1;
      const marker = list.name === 'ol' ? `${label}. ` : '- ';
      count += 1;
      return marker + text.replace(/\n(?=[^\n])/g, `\n${' '.repeat(marker.length)}`);
    });
    return this.block(items.join('\n'));
  }

  /** A table that only places things on the page is read as lines. */
  private table(table: XmlElement): string {
    const rows = descendantsOf(table, 'tr').map((row) => childrenOf(row));
    const isGrid =
      rows.length > 1 &&
      rows.some(({ length }) => length > 1) &&
      rows.every(({ length }) => length <= MOST_COLUMNS) &&
      ['table', 'pre'].every((name) => descendantsOf(table, name).length === 0);
    if (!isGrid) return LINE_EDGE + this.content(table) + LINE_EDGE;

    /** For each column, the first row that no cell above reaches into. */
    const freeFrom: number[] = [];
    const grid = rows.map((row, at) => {
      const cells: string[] = [];
      for (const cell of row) {
        while ((freeFrom[cells.length] ?? 0) > at) cells.push('');
        const end = Math.min(cells.length + (Number(cell.attributes.colspan) || 1), MOST_COLUMNS);
        let text = this.markdownOf(cell).replace(/\n+/g, ' ').replace(/\\?\|/g, '\\|');
        do {
          freeFrom[cells.push(text) - 1] = at + (Number(cell.attributes.rowspan) || 1);
          text = '';
        } while (cells.length < end);
      }
      return cells;
    });
    const width = grid.reduce((widest, { length }) => Math.max(widest, length), 0);
    const head = Array.from({ length: width }, (_, column) => grid[0]?.[column] ?? '');
    const lines = [head, head.map(() => '---'), ...grid.slice(1)].map((cells) => `| ${cells.join(' | ')} |`);
    const captions = childrenOf(table, 'caption').map((caption) => this.styled(caption));
    return captions.join('') + this.block(lines.join('\n'));
  }
}

export function htmlToMarkdown(html: string, options: HtmlOptions = {}): string {
  refuseIfTooLong(html);
  if (!NEEDS_CONVERTING.test(html)) return escapePlainText(html.trim());
  return new Converter(options).markdownOf(parseHtml(html));
}

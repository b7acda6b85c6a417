// Reads a web page that is embedded in a Word file into blocks. Nothing that it points to is loaded.
import { Parser } from 'htmlparser2';

import { Refusal } from '@aqb/domain';

import type { Block, Run, TextStyle } from '../blocks';
import { hexOf, highlightOf, textColorOf } from '../colors';
import { BlockWriter } from './block-writer';
import { formatCounter } from './counters';

const DEEPEST_NESTING = 1000;
const UNSEEN = /^(?:head|script|style|title|xml|template|rt|math|svg)$/;
const OWN_LINE =
  /^(?:p|div|li|[ou]l|h[1-6]|table|pre|blockquote|d[dt]|section|article|figure|figcaption|hr)$/;
const TAG_STYLES = new Map<string, TextStyle>(
  Object.entries({
    b: { bold: true },
    strong: { bold: true },
    i: { italic: true },
    em: { italic: true },
    u: { underline: true },
    s: { strike: true },
    del: { strike: true },
    code: { code: true },
    mark: { highlight: 'yellow' },
    sup: { script: 'raised' },
    sub: { script: 'lowered' },
  } as const),
);
const LIST_FORMATS = new Map(
  Object.entries({
    a: 'lowerLetter',
    A: 'upperLetter',
    i: 'lowerRoman',
    I: 'upperRoman',
    'lower-alpha': 'lowerLetter',
    'upper-alpha': 'upperLetter',
  }),
);

/** What an element passes on to those inside it. */
interface Scope {
  out: BlockWriter;
  style: TextStyle;
  unseen?: boolean;
  keepsLines?: boolean;
  list?: { format?: string; count: number; depth: number };
  cells?: Block[][];
}

const declarationsOf = (css = ''): Map<string, string> =>
  new Map(
    css
      .toLowerCase()
      .split(';')
      .map((declaration) => {
        const [name = '', value = ''] = declaration.split(':');
        return [name.trim(), value.trim()];
      }),
  );

function styleOf(tag: string, css: Map<string, string>, fontColor?: string): TextStyle {
  const style = { ...TAG_STYLES.get(tag) };
  const color = css.get('color') ?? fontColor?.toLowerCase();
  const ground = css.get('background-color') ?? css.get('background');
  const weight = css.get('font-weight');
  if (color) style.color = textColorOf(hexOf(color));
  if (ground) style.highlight = highlightOf(hexOf(ground));
  if (weight) style.bold = /bold|[6-9]00/.test(weight) || undefined;
  if (css.get('text-decoration')?.includes('underline')) style.underline = true;
  return style;
}

export function readWebPage(html: string, pictureAt: (address: string) => Run): Block[] {
  let scope: Scope = { out: new BlockWriter(), style: {} };
  const outer: Scope[] = [];
  const endLine = () => scope.out.isLineEmpty || scope.out.endLine();

  function onopentag(tag: string, attributes: Record<string, string | undefined>): void {
    if (outer.push(scope) > DEEPEST_NESTING)
      throw new Refusal(`This file nests its content over ${DEEPEST_NESTING} levels deep.`);
    if (scope.unseen) return;
    const css = declarationsOf(attributes.style);
    const { out, list } = scope;
    scope = { ...scope, style: { ...scope.style, ...styleOf(tag, css, attributes.color) } };
    scope.unseen = UNSEEN.test(tag) || css.get('display') === 'none';
    if (OWN_LINE.test(tag)) endLine();
    if (tag === 'br') out.endLine();
    else if (tag === 'img') out.run(pictureAt(attributes.src ?? ''));
    else if (tag === 'math' || tag === 'svg')
      out.run({ kind: 'lost', what: tag === 'svg' ? 'figure' : 'equation' });
    else if (tag === 'pre') scope.keepsLines = true;
    else if (/^h[1-6]$/.test(tag)) out.facts.heading = Number(tag[1]);
    else if (tag === 'tr') scope.cells = [];
    else if (/^t[dh]$/.test(tag) && scope.cells) scope.cells.push((scope.out = new BlockWriter()).blocks);
    else if (tag === 'ol' || tag === 'ul') {
      const format = LIST_FORMATS.get(css.get('list-style-type') ?? attributes.type ?? '') ?? 'decimal';
      scope.list = {
        format: tag === 'ol' ? format : undefined,
        count: Number(attributes.start) || 1,
        depth: list ? list.depth + 1 : 0,
      };
    } else if (tag === 'li' && list) {
      out.facts = {
        label: list.format ? `${formatCounter(list.count++, list.format)}.` : '•',
        depth: list.depth,
      };
    }
  }

  function onclosetag(tag: string): void {
    if (!scope.unseen && (OWN_LINE.test(tag) || /^t[dh]$/.test(tag))) endLine();
    if (!scope.unseen && tag === 'tr' && scope.cells) scope.out.row(scope.cells);
    scope = outer.pop() ?? scope;
  }

  function ontext(text: string): void {
    const { out, style, unseen, keepsLines } = scope;
    if (unseen) return;
    if (keepsLines) return out.lines(text, style);
    const flowing = text.replace(/[ \t\r\n]+/g, ' ');
    out.text(out.isLineEmpty ? flowing.replace(/^ /, '') : flowing, style);
  }

  new Parser({ onopentag, onclosetag, ontext }).end(html);
  endLine();
  return scope.out.blocks;
}

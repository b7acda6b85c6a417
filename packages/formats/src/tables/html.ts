// Turns the HTML of an Anki field into Markdown.
import { NodeHtmlMarkdown } from 'node-html-markdown';

import { escapePlainText } from '@aqb/domain';

const NOTHING = [/(?!)/, ''] as const;
// Typed as a string, but handed to String#replace, which takes a function too.
const ESCAPE = escapePlainText as unknown as string;
const FORMULA =
  /\[\$\]([^]{0,5000}?)\[\/\$\]|\\\(([^]{0,5000}?)\\\)|\[\$\$\]([^]{0,5000}?)\[\/\$\$\]|\\\[([^]{0,5000}?)\\\]/g;

const converter = new NodeHtmlMarkdown(
  // The library's own escaping would spoil formulas and gaps.
  {
    globalEscape: NOTHING,
    lineStartEscape: NOTHING,
    textReplace: [[/[^]+/, ESCAPE]],
    bulletMarker: '-',
    emDelimiter: '*',
  },
  { div: { surroundingNewlines: 1 }, br: { content: '\n', recurse: false } },
);

/** Anki's editor leaves tags inside formulas, and has a notation of its own for them. */
function withPlainFormulas(html: string): string {
  return html.replace(/\[\/?latex\]/g, '').replace(FORMULA, (_, ...found: (string | undefined)[]) => {
    const inline = found[0] ?? found[1];
    const source = (inline ?? found[2] ?? found[3] ?? '').replace(/<\/?[a-z][^<>]*>|&nbsp;/gi, ' ').trim();
    return inline === undefined ? `\\[${source}\\]` : `\\(${source}\\)`;
  });
}

export const htmlToMarkdown = (html: string): string =>
  html && converter.translate(withPlainFormulas(html)).replaceAll('\u00a0', ' ').trim();

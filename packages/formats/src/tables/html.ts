// Turns the HTML of an Anki field into Markdown.
import { NodeHtmlMarkdown } from 'node-html-markdown';

import { escapePlainText } from '@aqb/domain';

const NOTHING = [/(?!)/, ''] as const;
// Typed as a string, but handed to String#replace, which takes a function too.
const ESCAPE = escapePlainText as unknown as string;
const CLOSERS: Record<string, string> = { '[$]': '[/$]', '\\(': '\\)', '[$$]': '[/$$]', '\\[': '\\]' };
const OPENER = /\[\$\$?\]|\\[([]/g;
const LONGEST_FORMULA = 5_000;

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
function withPlainFormulas(field: string): string {
  const html = field.replace(/\[\/?latex\]/g, '');
  // Remembered, so that many openers without a closer do not each search the rest of the field.
  const nextCloser = new Map<string, number>();
  let plain = '';
  let done = 0;
  for (const { 0: opener, index } of html.matchAll(OPENER)) {
    if (index < done) continue;
    const closer = CLOSERS[opener] as string;
    const start = index + opener.length;
    let end = nextCloser.get(closer) ?? 0;
    if (end >= 0 && end < start) end = html.indexOf(closer, start);
    nextCloser.set(closer, end);
    if (end < 0 || end - start > LONGEST_FORMULA) continue;
    const source = html
      .slice(start, end)
      .replace(/<\/?[a-z][^<>]*>|&nbsp;/gi, ' ')
      .trim();
    const inline = opener === '[$]' || opener === '\\(';
    plain += html.slice(done, index) + (inline ? `\\(${source}\\)` : `\\[${source}\\]`);
    done = end + closer.length;
  }
  return plain + html.slice(done);
}

export const htmlToMarkdown = (html: string): string =>
  html && converter.translate(withPlainFormulas(html)).replaceAll('\u00a0', ' ').trim();

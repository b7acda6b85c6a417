// Turns the HTML of an Anki field into Markdown.
import { NodeHtmlMarkdown } from 'node-html-markdown';

import { escapePlainText, raisedOrLowered, Refusal } from '@aqb/domain';

const NOTHING = [/(?!)/, ''] as const;
// Typed as a string, but handed to String#replace, which takes a function too.
const ESCAPE = escapePlainText as unknown as string;
const CLOSERS: Record<string, string> = { '[$]': '[/$]', '\\(': '\\)', '[$$]': '[/$$]', '\\[': '\\]' };
const OPENER = /\[\$\$?\]|\\[([]/g;
const LONGEST_FORMULA = 5_000;
/** The converter's time grows steeply with the tags that are left open. */
const MOST_UNCLOSED = 200;
const NEEDS_CLOSING = /<(?!(?:br|hr|img|wbr|p|li|t[dhr])\b)[a-z]/gi;

/** A tag, an entity, a formula or spacing that HTML would collapse. */
const NEEDS_CONVERTING = /[<&[\\]|[^\S ]| {2}/;

const converter = new NodeHtmlMarkdown(
  // The library's own escaping would spoil formulas and gaps.
  {
    globalEscape: NOTHING,
    lineStartEscape: NOTHING,
    textReplace: [[/[^]+/, ESCAPE]],
    bulletMarker: '-',
    emDelimiter: '*',
  },
  {
    div: { surroundingNewlines: 1 },
    br: { content: '\n', recurse: false },
    sup: { postprocess: ({ content }) => raisedOrLowered('^', content) },
    sub: { postprocess: ({ content }) => raisedOrLowered('_', content) },
  },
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

export function htmlToMarkdown(html: string): string {
  if (!NEEDS_CONVERTING.test(html)) return escapePlainText(html).trim();
  const count = (pattern: RegExp) => html.match(pattern)?.length ?? 0;
  if (count(NEEDS_CLOSING) - count(/<\//g) > MOST_UNCLOSED) {
    throw new Refusal(
      `A card has a field with over ${MOST_UNCLOSED} unclosed HTML tags. Mend it in Anki, or export without HTML.`,
    );
  }
  return converter.translate(withPlainFormulas(html)).replaceAll('\u00a0', ' ').trim();
}

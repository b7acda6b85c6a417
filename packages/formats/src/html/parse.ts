// Parses HTML into a tree of bounded depth, in linear time however its tags are nested or left open.
import { Refusal } from '@aqb/domain';
import { Tokenizer } from 'htmlparser2';

import type { XmlElement } from '../containers';

/** A tag below this depth is kept empty, and its content joins that of its parent. */
const DEEPEST_NESTING = 60;

const setOf = (names: string) => new Set(names.split(/\s+/));

export const VOID = setOf('area base br col embed hr img input link meta param source track wbr');
export const PARAGRAPHS = setOf('p h1 h2 h3 h4 h5 h6 hr figure');
export const LINES =
  setOf(`div address article aside caption center dd details dl dt fieldset figcaption footer
  form header legend li main nav option section summary tr`);
const OTHERS =
  setOf(`a abbr acronym audio b bdi bdo big blockquote body button canvas cite code colgroup del dfn
  em font head html i iframe ins kbd label mark math nobr noscript object ol picture pre q rb rp rt ruby s samp
  script select small span strike strong style sub sup svg table tbody td template textarea tfoot th thead time
  title tt u ul var video`);

/** The open elements that a tag ends without a closing tag. */
const ENDS = new Map(
  Object.entries({
    li: setOf('li p'),
    p: setOf('p'),
    td: setOf('td th p'),
    th: setOf('td th p'),
    tr: setOf('tr td th p'),
  }),
);

/** Word and Anki write tags of their own, such as `o:p` and `anki-mathjax`. */
export const isHtmlTag = (name: string): boolean =>
  OTHERS.has(name) ||
  LINES.has(name) ||
  VOID.has(name) ||
  PARAGRAPHS.has(name) ||
  /^\w+[:-][a-z][\w-]*$/.test(name);

const LONGEST_FIELD = 2_000_000;
const PICTURE_OR_SCRIPT = /data:image[^"'<>]*|<script[^]*?(?:<\/script>|$)/gi;

/** The tree of a field takes a hundred times its length. Embedded pictures and scripts add nothing to it. */
export function refuseIfTooLong(html: string): void {
  if (html.length <= LONGEST_FIELD || html.replace(PICTURE_OR_SCRIPT, '').length <= LONGEST_FIELD) return;
  const start = html.slice(0, 40).replace(/\s+/g, ' ');
  throw new Refusal(
    `A field has over ${LONGEST_FIELD.toLocaleString('en')} characters. It starts with “${start}”.`,
  );
}

/** What only looks like a tag, as in `List<String>`, stays text. */
export function parseHtml(html: string): XmlElement {
  const root: XmlElement = { name: 'body', attributes: {}, children: [] };
  const open = [root];
  let tag = root;
  let tagStart = 0;
  let [attribute, value] = ['', ''];
  /** Where the last whole tag or text ended. */
  let done = 0;

  const current = () => open[open.length - 1] ?? root;
  const isTag = (name: string) => isHtmlTag(name) || open.some((outer) => /^(math|svg)$/.test(outer.name));
  function addText(text: string, end: number) {
    const { children } = current();
    if (typeof children[children.length - 1] === 'string') children[children.length - 1] += text;
    else children.push(text);
    done = end;
  }
  function addTag(end: number, selfClosing: boolean) {
    done = end + 1;
    if (!isTag(tag.name)) return addText(html.slice(tagStart, done), done);
    while (ENDS.get(tag.name)?.has(current().name)) open.pop();
    current().children.push(tag);
    if (!selfClosing && !VOID.has(tag.name) && open.length < DEEPEST_NESTING) open.push(tag);
  }
  const skip = (_start: number, end: number) => void (done = end + 1);

  const tokenizer = new Tokenizer(
    {},
    {
      ontext: (start, end) => start >= done && addText(html.slice(start, end), end),
      ontextentity: (code, end) => addText(String.fromCodePoint(code), end),
      onopentagname(start, end) {
        tagStart = start - 1;
        tag = { name: html.slice(start, end).toLowerCase(), attributes: {}, children: [] };
      },
      onattribname: (start, end) => ([attribute, value] = [html.slice(start, end).toLowerCase(), '']),
      onattribdata: (start, end) => (value += html.slice(start, end)),
      onattribentity: (code) => (value += String.fromCodePoint(code)),
      onattribend: () => (tag.attributes[attribute] ??= value),
      onopentagend: (end) => addTag(end, false),
      onselfclosingtag: (end) => addTag(end, true),
      onclosetag(start, end) {
        const name = html.slice(start, end).toLowerCase();
        done = html.indexOf('>', end) + 1 || html.length;
        if (!isTag(name)) return addText(html.slice(start - 2, done), done);
        const depth = open.map((element) => element.name).lastIndexOf(name);
        if (depth > 0) open.length = depth;
        else if (name === 'br') current().children.push({ name, attributes: {}, children: [] });
      },
      oncdata: skip,
      oncomment: skip,
      ondeclaration: skip,
      onprocessinginstruction: skip,
      // A tag that never ends is text, as in `x<y`.
      onend: () => done < html.length && addText(html.slice(done), html.length),
    },
  );
  tokenizer.write(html);
  tokenizer.end();
  return root;
}

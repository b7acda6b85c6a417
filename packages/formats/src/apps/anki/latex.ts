// LaTeX that Anki would send to a TeX program: `[latex]…[/latex]`, `[$]…[/$]` and `[$$]…[/$$]`.
import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { decodeHTML } from 'entities/decode';

import type { FindPicture } from '../assets';

const ANY_LATEX = /\[(latex|\$\$?)\]((?:(?!\[\/?(?:latex|\$\$?)\])[^]){1,20000})\[\/\1\]/gi;
const DEFINITION = /\\(?:(?:re)?newcommand|def|DeclareMathOperator)\*?\{?(\\[a-z]+)/gi;
const NEEDS_TEX = /\\begin\{(?:tikz|tabular|picture)|\\(?:xymatrix|chemfig|includegraphics)/;
const MATHEMATICS =
  /(\$\$[^$]{1,5000}\$\$|\$[^$]{1,5000}\$|\\\([^]{1,5000}?\\\)|\\\[[^]{1,5000}?\\\]|\\begin\{(?:equation|displaymath|align|gather|eqnarray)\*?\}[^]{1,5000}?\\end\{(?:equation|displaymath|align|gather|eqnarray)\*?\})/;

function formula(source: string): string {
  const [, name, tex = ''] = /^\\begin\{([a-z]+)\*?\}([^]*)\\end\{[^{}]*\}$/.exec(source) ?? [];
  if (!name) return /^\$[^$]/.test(source) ? `\\(${source.slice(1, -1)}\\)` : source;
  const inner = name === 'gather' ? 'gathered' : /align|array/.test(name) ? 'aligned' : '';
  return inner ? `\\[\\begin{${inner}}${tex}\\end{${inner}}\\]` : `\\[${tex}\\]`;
}

/** The commonest commands of running text as HTML. Others stay as typed. */
const prose = (tex: string) =>
  tex
    .replace(/\\(?:textbf|underline)\{([^{}]*)\}/g, '<b>$1</b>')
    .replace(/\\(?:emph|textit)\{([^{}]*)\}/g, '<i>$1</i>')
    .replace(
      /\\(begin|end)\{(itemize|enumerate)\}/g,
      (_, edge: string, list: string) => `<${edge === 'end' ? '/' : ''}${list === 'itemize' ? 'ul' : 'ol'}>`,
    )
    .replace(/\\item\b/g, '<li>')
    .replace(/\\\\|\\(?:newline|par)\b/g, '<br>')
    .replace(/\\(?:noindent|centering|(?:begin|end)\{center\})/g, '');

/** Anki names the picture that it drew after the hash of its source. */
function pictureOf(tag: string, html: string, find: FindPicture): string | undefined {
  const tex = decodeHTML(html.replace(/<br(?: \/)?>|<div>/gi, '\n').replace(/<[^<>]*>/g, '')).replaceAll(
    '\u00a0',
    ' ',
  );
  const source =
    tag === '$' ? `$${tex}$` : tag === '$$' ? `\\begin{displaymath}${tex}\\end{displaymath}` : tex;
  const name = `latex-${bytesToHex(sha1(utf8ToBytes(source)))}`;
  return [`${name}.png`, `${name}.svg`].find(find);
}

/** What needs a real TeX, such as a diagram or the deck's own commands, shows as Anki's picture if that came along. */
export function withLatexAsHtml(html: string, preamble: string, find: FindPicture): string {
  return html.replace(ANY_LATEX, (whole, tag: string, tex: string) => {
    const isPassage = !tag.startsWith('$');
    const parts = isPassage
      ? tex.split(MATHEMATICS).map((part, at) => (at % 2 ? formula(part) : prose(part)))
      : [];
    const commands = new Set(tex.match(/\\[a-z]+/gi));
    const needsTex =
      NEEDS_TEX.test(tex) ||
      parts.some((part, at) => at % 2 === 0 && /\\[a-z]/i.test(part)) ||
      [...preamble.matchAll(DEFINITION)].some(([, command = '']) => commands.has(command));
    const picture = needsTex && pictureOf(tag, tex, find);
    return picture ? `<img src="${picture}">` : isPassage ? parts.join('') : whole;
  });
}

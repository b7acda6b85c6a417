// A field as HTML, for the view that typesets formulas. All of the learner's text is escaped here.
import type { MarkedToken, Token, Tokens } from 'marked';

import { splitAtoms, unmask, type Atom } from './atoms';
import type { ParsedRichText } from './parse';

export interface HtmlParts {
  /** Typeset HTML, or nothing when the formula is wrong and its source should show. */
  formula: (tex: string, display: boolean) => string | undefined;
  /** The address to load, or the words to show in the image's place. */
  image: (source: string) => { uri: string } | { label: string };
  /** Inside a button, links and images are not controls of their own. */
  passive?: boolean;
  /** For another program, which has none of our styles or taps: links are real, and a blank is underscores. */
  standalone?: boolean;
}

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/**
 * One string for each block, so that a view can redraw only those that changed. Links carry `data-link` and
 * images `data-image`; the page reports a tap on either and never navigates.
 */
export function richTextToHtml({ tokens, atoms, numbersBlanks }: ParsedRichText, parts: HtmlParts): string[] {
  const literal = (masked: string) => escapeHtml(unmask(masked, atoms));
  const scrollable = parts.passive || parts.standalone ? '' : ' tabindex="0"';
  const all = (children: Token[]) => (children as MarkedToken[]).map(htmlOf).join('');

  function pieceOf(piece: string | Atom): string {
    if (typeof piece === 'string') return escapeHtml(piece).replace(/\n/g, '<br>');
    if (piece.kind === 'text') return escapeHtml(piece.text);
    if (piece.kind === 'code') return `<code>${escapeHtml(piece.text)}</code>`;
    if (piece.kind === 'blank') {
      if (parts.standalone) return '_____';
      return `<span class="blank" role="img" aria-label="blank ${piece.number}">${numbersBlanks ? piece.number : '&nbsp;'}</span>`;
    }
    const typeset = parts.formula(piece.tex.replace(/_{3,}/g, '\\underline{\\qquad}'), piece.display);
    return typeset ?? `<code class="unreadable">${escapeHtml(piece.source)}</code>`;
  }

  function imageOf({ href, text }: Tokens.Image): string {
    const image = parts.image(unmask(href, atoms));
    const inner =
      'uri' in image
        ? `<img src="${escapeHtml(image.uri)}" alt="${literal(text) || 'Image'}">`
        : `<span>${escapeHtml(image.label)}</span>`;
    if (parts.standalone) return inner;
    if (parts.passive) return `<span class="image">${inner}</span>`;
    return `<button type="button" class="image" data-image="${literal(href)}">${inner}</button>`;
  }

  const rowOf = (cells: Tokens.TableCell[]) =>
    cells
      .map(({ header, align, tokens: children }) => {
        const tag = header ? 'th' : 'td';
        return `<${tag} align="${align ?? 'left'}">${all(children)}</${tag}>`;
      })
      .join('');

  function htmlOf(token: MarkedToken): string {
    switch (token.type) {
      case 'space':
        return '';
      case 'hr':
        return '<hr>';
      case 'paragraph':
        return `<p>${all(token.tokens)}</p>`;
      case 'heading':
        return `<h${token.depth}>${all(token.tokens)}</h${token.depth}>`;
      case 'blockquote':
      case 'strong':
      case 'em':
      case 'del':
        return `<${token.type}>${all(token.tokens)}</${token.type}>`;
      case 'code':
        return `<pre${scrollable}>${literal(token.text)}</pre>`;
      case 'link':
        if (parts.standalone) return `<a href="${literal(token.href)}">${all(token.tokens)}</a>`;
        return `<a${parts.passive ? '' : ` href="#" data-link="${literal(token.href)}"`}>${all(token.tokens)}</a>`;
      case 'image':
        return imageOf(token);
      case 'list': {
        const items = token.items.map((item) => `<li>${all(item.tokens)}</li>`).join('');
        return token.ordered ? `<ol start="${Number(token.start)}">${items}</ol>` : `<ul>${items}</ul>`;
      }
      case 'table': {
        const rows = [token.header, ...token.rows].map((cells) => `<tr>${rowOf(cells)}</tr>`);
        return `<div class="table"${scrollable}><table>${rows.join('')}</table></div>`;
      }
      default:
        return 'tokens' in token && token.tokens
          ? all(token.tokens)
          : splitAtoms(token.raw, atoms).map(pieceOf).join('');
    }
  }

  return tokens.map(htmlOf).filter(Boolean);
}

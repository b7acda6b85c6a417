// The app's dialect of Markdown. Every view and the search index read a field through this tokenizer.
import { Lexer, Tokenizer, type MarkedToken, type Tokens } from 'marked';

import { isMediaId } from '../media';
import type { MaskedText } from './atoms';

// Past these, markers show as typed. They keep the lexer's time linear in the length of a field.
const MAX_NESTING = 8;
const MAX_UNCLOSED_MARKERS = 25;
/** How many more cells than characters a table may have, once its short rows are padded. */
const MAX_PADDING_CELLS = 500;

const LINK = /^(!?)\[([^[\]\n]*)\]\(((?:[^\s()]|\([^\s()]*\)){1,4000})(?: "[^"\n]{0,500}")?\)/;
const BARE_URL = /^https?:\/\/[\w#%&+,./:;=?@~-]*[\w#/=]/;
const NEXT_INLINE_MARK = /[*_~[]|!\[|https?:\/\//;
const WEB_ADDRESS = /^https?:\/\//i;

/** Whether a tap may open this address. */
export const isSafeLink = (href: string): boolean => WEB_ADDRESS.test(href) || /^mailto:/i.test(href);

/** Reads masked text. Use a new one for each field, as it counts what it has seen. */
export class RichTextTokenizer extends Tokenizer {
  private depth = 0;
  private unclosed = 0;

  // Pasted text is often indented or underlined by accident, and `[1]: …` is a citation. Code spans are atoms.
  override code = () => undefined;
  override lheading = () => undefined;
  override def = () => undefined;
  override reflink = () => undefined;
  override codespan = () => undefined;
  override br = () => undefined;

  /** A quotation ends with its last marked line. */
  override blockquote(source: string) {
    const [quoted] = /^(?: {0,3}>.*\n?)+/.exec(source) ?? [];
    return quoted ? this.nested(() => super.blockquote(quoted)) : undefined;
  }

  override list(source: string) {
    return this.nested(() => super.list(source));
  }

  override table(source: string) {
    const [raw, , alignments = '', rows = ''] = this.rules.block.table.exec(source) ?? [];
    if (!raw) return undefined;
    const cells = (alignments.match(/-+/g)?.length ?? 0) * rows.split('\n').length;
    return cells <= raw.length + MAX_PADDING_CELLS ? super.table(source) : undefined;
  }

  override emStrong(source: string, masked: string, previous = '') {
    if (!/^(?:\*{1,8}[^\s*]|_{1,2}[^\s_])/.test(source)) return undefined;
    if (source.startsWith('_') && /[a-z\d]/i.test(previous)) return undefined;
    // Ours goes first, as the library searches to the end of the paragraph before it gives up.
    return this.paired(() => this.tightBold(source) ?? super.emStrong(source, masked, previous));
  }

  /** One tilde is a range, as in `3~5`. */
  override del(source: string, masked: string, previous = '') {
    return source.startsWith('~~') ? this.paired(() => super.del(source, masked, previous)) : undefined;
  }

  override link(source: string): Tokens.Link | Tokens.Image | undefined {
    const [raw, bang, text = '', href = ''] = LINK.exec(source) ?? [];
    if (!raw) return undefined;
    if (bang) {
      const showable = isMediaId(href) || WEB_ADDRESS.test(href);
      return showable ? { type: 'image', raw, href, title: null, text, tokens: [] } : undefined;
    }
    if (!isSafeLink(href) || !text.trim()) return undefined;
    return { type: 'link', raw, href, text, tokens: [{ type: 'text', raw: text, text }] };
  }

  override url(source: string): Tokens.Link | undefined {
    const [raw] = BARE_URL.exec(source) ?? [];
    return raw
      ? { type: 'link', raw, href: raw, text: raw, tokens: [{ type: 'text', raw, text: raw }] }
      : undefined;
  }

  override inlineText(source: string): Tokens.Text {
    const next = source.slice(1).search(NEXT_INLINE_MARK);
    const raw = next < 0 ? source : source.slice(0, next + 1);
    return { type: 'text', raw, text: raw };
  }

  /** CommonMark refuses `**注意：**内容`, because Chinese puts no space after punctuation. */
  private tightBold(source: string): Tokens.Strong | undefined {
    const [raw, text = ''] = /^\*\*([^*\n]*[^\s*])\*\*(?!\*(?!\*))/.exec(source) ?? [];
    if (!raw || !/[\u3000-\u9fff\uff00-\uffef]/.test(text)) return undefined;
    return { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) };
  }

  private nested<Token>(read: () => Token | undefined): Token | undefined {
    if (this.depth >= MAX_NESTING) return undefined;
    this.depth += 1;
    const token = read();
    this.depth -= 1;
    return token;
  }

  private paired<Token>(read: () => Token | undefined): Token | undefined {
    if (this.unclosed >= MAX_UNCLOSED_MARKERS) return undefined;
    const token = this.nested(read);
    if (!token) this.unclosed += 1;
    return token;
  }
}

export interface ParsedRichText extends MaskedText {
  tokens: MarkedToken[];
}

export const lexMasked = (field: MaskedText): ParsedRichText => ({
  ...field,
  tokens: Lexer.lex(field.masked, { gfm: true, tokenizer: new RichTextTokenizer() }) as MarkedToken[],
});

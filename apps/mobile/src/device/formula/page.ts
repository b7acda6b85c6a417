// The styles of a field with formulas, and the page that shows one inside a phone's WebView.
import { KATEX_STYLES } from './katex-styles.generated';

/** What the learner tapped: a link's address, or an image's source. */
export type FormulaTap = { link: string } | { image: string };

/** CSS custom properties: the colours, faces and sizes of the text around the field. */
export type FormulaLook = Record<`--${string}`, string>;

export interface FormulaViewProps {
  /** HTML, a paragraph, list or table at a time. */
  blocks: string[];
  look: FormulaLook;
  /** The field in words, which a phone's screen reader gets in place of a page that ignores touches. */
  spoken: string;
  /** Left out, touches pass through to whatever holds the field. */
  onTap?: (target: FormulaTap) => void;
}

export type PageMessage = FormulaTap | { height: number } | { ready: true };

export const FORMULA_STYLES = `${KATEX_STYLES}
.typeset { display: flow-root; position: relative; font: var(--size)/var(--line) var(--face), system-ui, sans-serif; color: var(--text); overflow-wrap: anywhere; }
.typeset :is(p, ul, ol, pre, blockquote, hr, .table, h1, h2, h3, h4, h5, h6) { margin: 0 0 8px; }
.typeset :is(p, ul, ol, pre, blockquote, .table, h1, h2, h3, h4, h5, h6):last-child { margin-bottom: 0; }
.typeset > .block + .block { margin-top: 8px; }
.typeset :is(strong, th, h1, h2, h3, h4, h5, h6) { font-family: var(--bold-face), system-ui, sans-serif; font-weight: 600; font-synthesis-weight: none; }
.typeset :is(h1, h2) { font-size: 20px; line-height: 1.3; }
.typeset :is(h3, h4, h5, h6) { font-size: 1em; }
.typeset :is(ul, ol) { padding-left: 24px; }
.typeset :is(code, pre) { font: 0.87em/1.5 var(--mono-face), ui-monospace, monospace; background: var(--fill); border-radius: 6px; }
.typeset pre { padding: 12px; white-space: pre; overflow-x: auto; }
.typeset .unreadable { color: var(--wrong); background: var(--wrong-tint); }
.typeset blockquote { padding-left: 12px; border-left: 3px solid var(--hairline); }
.typeset hr { border: 0; border-top: 1px solid var(--hairline); }
.typeset .table { overflow-x: auto; }
.typeset table { border-collapse: collapse; overflow-wrap: normal; }
.typeset :is(th, td) { padding: 6px 10px; border: 1px solid var(--hairline); }
.typeset th { background: var(--fill); }
.typeset a { color: var(--accent); }
.typeset .blank { display: inline-block; min-width: 3.6em; text-align: center; line-height: 1.2; color: var(--accent); background: var(--accent-tint); border-bottom: 1px solid; }
.typeset .image { display: block; max-width: 100%; margin: 8px 0; padding: 0; border: 0; background: none; font: inherit; color: var(--accent); cursor: pointer; }
.typeset .image span { display: block; padding: 11px 12px; border-radius: 12px; background: var(--accent-tint); }
.typeset img { display: block; max-width: 100%; max-height: 320px; border-radius: 6px; background: #fff; }
.typeset .katex { font-size: 1.12em; }
.typeset .katex-display { margin: 4px 0; padding: 4px 0; overflow: auto hidden; }
.typeset .katex-display > .katex { white-space: normal; }
.typeset .katex-display + br { display: none; }
.typeset p:has(.katex) { padding-block: 2px; overflow: auto hidden; }`;

// A string, because Hermes keeps no source to take from a function.
const PAGE_SCRIPT = `
  const field = document.querySelector('.typeset');
  const tell = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  function show(event) {
    const { html, look } = JSON.parse(event.data);
    for (const name in look) field.style.setProperty(name, look[name]);
    field.innerHTML = html;
    fit();
  }
  // An option cannot be scrolled, so a formula that neither wraps nor fits is drawn smaller.
  function fit() {
    const formulas = [...field.querySelectorAll('.katex-html')];
    for (const formula of formulas) formula.style.fontSize = '';
    const widest = formulas.map(({ children }) => Math.max(1, ...[...children].map((part) => part.offsetWidth)));
    const room = field.clientWidth - 2;
    widest.forEach((width, index) => {
      if (width > room) formulas[index].style.fontSize = Math.max(0.5, room / width) + 'em';
    });
  }
  window.addEventListener('resize', fit);
  document.fonts.addEventListener('loadingdone', fit);
  // Android delivers messages to the document, and iOS to the window.
  document.addEventListener('message', show);
  window.addEventListener('message', show);
  field.addEventListener('click', (event) => {
    const target = event.target.closest('[data-link], [data-image]');
    event.preventDefault();
    if (target) tell({ ...target.dataset });
  });
  new ResizeObserver(() => tell({ height: Math.ceil(field.getBoundingClientRect().height) })).observe(field);
  tell({ ready: true });`;

export const FORMULA_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'nonce-page'; style-src 'unsafe-inline'; font-src data:; img-src data: https: http:">
<style>html { -webkit-text-size-adjust: none; } body { margin: 0; } ${FORMULA_STYLES}</style>
<div class="typeset"></div>
<script nonce="page">${PAGE_SCRIPT}</script>
</html>`;

// LaTeX as it would be typed on one line. Unlike a reading for display, it keeps every bracket that carries meaning.
import { FORMULA } from '../../rich-text/atoms';
import { isName } from './terms';

const pairs = (text: string) => new Map(text.split(/\s+/).map((pair) => pair.split(':') as [string, string]));

/** Any other command, such as `\sin` or `\alpha`, stands for its own name. */
const SYMBOLS =
  pairs(`times:× cdot:· div:÷ pm:± mp:∓ le:≤ leq:≤ leqslant:≤ ge:≥ geq:≥ geqslant:≥ ne:≠ neq:≠ lt:< gt:>
  approx:≈ equiv:≡ sim:~ infty:∞ to:→ rightarrow:→ longrightarrow:→ Rightarrow:⇒ rightleftharpoons:⇌ in:∈ notin:∉
  subset:⊂ subseteq:⊆ cup:∪ cap:∩ emptyset:∅ varnothing:∅ angle:∠ triangle:△ perp:⊥ parallel:∥ circ:° degree:°
  dots:… ldots:… cdots:… prime:' mid:| vert:| lvert:| rvert:| lbrace:{ rbrace:} langle:⟨ rangle:⟩ colon:: ast:*
  varepsilon:ε varphi:φ vartheta:θ ell:l`);
/** Commands that only size, space or style what follows. */
const STYLE =
  /^(?:left|right|[bB]igg?[lr]?|q?quad|displaystyle|limits|text[a-z]*|math[a-z]{2,4}|mbox|rm|bf|it|operatorname|boldsymbol|boxed|ce|pu|vec|overrightarrow)$/;
const FRACTION = /^[cdt]?frac$/;
const PIECE = /\\[a-zA-Z]+|\\[^]|[^]/g;

function toLine(tex: string): string {
  const pieces = tex.replace(/\\(?:left|right)\./g, '').match(PIECE) ?? [];
  let at = 0;

  function readUntil(closer?: string): string {
    let line = '';
    while (at < pieces.length && pieces[at] !== closer) line += readOne(line);
    at += 1;
    return line;
  }
  function peek(): string | undefined {
    while (pieces[at] === ' ') at += 1;
    return pieces[at];
  }
  const readArgument = () => (peek() === undefined ? '' : readOne('').trim());

  function readFraction(before: string): string {
    const [top, bottom] = [readArgument(), readArgument()];
    const mixed = /(?<![\d.^_])\d+\s*$/.test(before) && /^\d+$/.test(top + bottom);
    return mixed ? ` ${top}/${bottom}` : `((${top})/(${bottom}))`;
  }
  function readRoot(): string {
    if (peek() !== '[') return `√(${readArgument()})`;
    at += 1;
    const degree = readUntil(']');
    return degree === '3' ? `∛(${readArgument()})` : `(${readArgument()})^(1/(${degree}))`;
  }
  function readCommand(name: string, before: string): string {
    if (FRACTION.test(name)) return readFraction(before);
    if (name === 'sqrt') return readRoot();
    if (STYLE.test(name)) return '';
    if (!/^[a-zA-Z]/.test(name)) return name === '!' ? '' : name.replace(/[,;: ]/, ' ').replace('\\', ';');
    const symbol = SYMBOLS.get(name);
    if (symbol) return symbol;
    let call = ` ${name} `;
    while (peek() === '{') call += `(${readArgument()})`;
    return call;
  }
  function readOne(before: string): string {
    const piece = pieces[at++] ?? '';
    if (piece === '{') return readUntil('}');
    if (piece === '~') return ' ';
    if (piece === '^' || piece === '_') {
      const next = peek() ?? '';
      // `x^ay` raises the a alone, but whoever writes `10^23` means both digits.
      return /^[{\\a-zA-Z]/.test(next) ? `${piece}(${readArgument()})` : piece;
    }
    return piece.startsWith('\\') && piece.length > 1 ? readCommand(piece.slice(1), before) : piece;
  }
  return readUntil();
}

const FORMULAS = new RegExp(FORMULA.source, 'g');
const COMMAND = /\\([a-zA-Z]+)/g;
const isCommand = (name: string) =>
  SYMBOLS.has(name) ||
  isName(name) ||
  [STYLE, FRACTION, /^(?:sqrt|overline)$/].some((pattern) => pattern.test(name));

/** `\n` and `C:\Users` have none. */
const hasCommands = (text: string) =>
  /[\^_]\{|\\[%{]|\d\{,\}|,\\!/.test(text) ||
  [...text.matchAll(COMMAND)].some(([, name = '']) => isCommand(name));

/** Answer keys often hold LaTeX with no dollar signs, or with spaces inside them. This marks it as a formula. */
export function withFormulasMarked(text: string): string {
  if (!hasCommands(text)) return text;
  const tight = text.replace(/(?<!\\)\$([^$]+)\$/g, (_, tex: string) => `$${tex.trim()}$`);
  return FORMULA.test(tight) ? tight : `\\(${text}\\)`;
}

export const hasFormula = (text: string): boolean => FORMULA.test(withFormulasMarked(text));

const DELIMITERS = /^(?:\$\$?|\\[[(])|(?:(?<!\\)\$\$?|\\[\])])$/g;

/** `$\frac{x+1}{2}$` becomes `((x+1)/(2))`. Text outside a formula stays as it is. */
export const withoutLatex = (text: string): string =>
  withFormulasMarked(text)
    .replace(FORMULAS, (formula) => toLine(formula.replace(DELIMITERS, '')))
    .replace(/\\\$/g, '$');

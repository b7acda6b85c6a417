// Common LaTeX as Unicode, for the places that cannot afford to typeset it.

const table = (pairs: string) =>
  new Map(pairs.split(/\s+/).map((pair) => pair.split(':') as [string, string]));

const SYMBOLS =
  table(`alpha:α beta:β gamma:γ delta:δ epsilon:ε varepsilon:ε zeta:ζ eta:η theta:θ iota:ι kappa:κ
  lambda:λ mu:μ nu:ν xi:ξ pi:π rho:ρ sigma:σ tau:τ phi:φ varphi:φ chi:χ psi:ψ omega:ω Gamma:Γ Delta:Δ Theta:Θ
  Lambda:Λ Pi:Π Sigma:Σ Phi:Φ Psi:Ψ Omega:Ω times:× div:÷ cdot:· pm:± mp:∓ le:≤ leq:≤ ge:≥ geq:≥ ne:≠ neq:≠
  approx:≈ equiv:≡ sim:∼ propto:∝ infty:∞ sum:∑ prod:∏ int:∫ oint:∮ partial:∂ nabla:∇ to:→ rightarrow:→
  leftarrow:← Rightarrow:⇒ implies:⇒ Leftrightarrow:⇔ iff:⇔ rightleftharpoons:⇌ mapsto:↦ in:∈ notin:∉ subset:⊂
  subseteq:⊆ cup:∪ cap:∩ emptyset:∅ forall:∀ exists:∃ neg:¬ land:∧ lor:∨ angle:∠ triangle:△ perp:⊥ parallel:∥
  circ:° degree:° dots:… ldots:… cdots:⋯ langle:⟨ rangle:⟩ mid:| Re:ℜ hbar:ℏ ell:ℓ lt:< gt:> prime:′`);
const SILENT = /\\(?:(?:begin|end)\{[a-zA-Z*]+\}|(?:left|right|[bB]igg?|displaystyle|limits)(?![a-zA-Z]))/g;
/** Commands that only style their argument. */
const STYLED =
  /\\(?:text[a-z]{0,2}|math[a-z]{2,4}|operatorname|boldsymbol|ce|vec|hat|bar|overline|underline)\{([^{}]*)\}/g;
const SCRIPTS = {
  '^': { from: '0123456789+-−=()niT°′', to: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿⁱᵀ°′' },
  _: { from: '0123456789+-=()aeijnx', to: '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₐₑᵢⱼₙₓ' },
};
const MAX_DEPTH = 4;

const grouped = (term: string) => (/^[^\s+\-*/=·×]*$/.test(term) ? term : `(${term})`);
/** Under a root or a bar even a product needs brackets: √2gh would read as gh times √2. */
const enclosed = (term: string) =>
  /^(?:[\d.]+|d?\S(?:[²³]|[\^_]\w)?|\([^()]*\))$/.test(term) ? term : `(${term})`;

/** As `²` or `₂` where Unicode has the characters, and otherwise as `^(…)` or `_(…)`. */
export function raisedOrLowered(sign: keyof typeof SCRIPTS, term: string): string {
  const { from, to } = SCRIPTS[sign];
  const small = [...term].map((character) => to[from.indexOf(character)]);
  return small.every(Boolean) ? small.join('') : `${sign}${term.length > 1 ? `(${term})` : term}`;
}

/** Words, whose spaces count, or else a space beside a brace, a bracket or a script's sign. */
const LOOSE_SPACE = /(\\text[a-z]{0,2}) ?(\{[^{}]*\})|(?<!\\) (?=[{}^_)])|(?<=[{^_(]) /g;
/** Words again, or else a space between lone symbols of one term. */
const SPACE_IN_TERM =
  /(\\text[a-z]{0,2}\{[^{}]*\})|(?<=\{[-+]) |(?<=(?:^|[^\\a-zA-Z])[a-zA-Z]|[\d.}]) (?=[a-zA-Z\d.(](?![a-zA-Z]))/g;

/** Programs that read formulas from pages put a space after each symbol: `\mathrm { d } t = 1 0 ^ { 2 }`. */
function unspaced(tex: string): string {
  const tight = tex.replace(LOOSE_SPACE, '$1$2');
  return tex.includes(' { ') ? tight.replace(SPACE_IN_TERM, '$1') : tight;
}

export function readableFormula(tex: string): string {
  let text = unspaced(tex)
    .replace(/\\\\/g, '; ')
    .replace(SILENT, '')
    .replace(/\\(?:vec|mathbf) (?=\w)/g, '')
    .replace(/\\[dt]?frac ?(\d)(\d)/g, '$1/$2')
    .replace(/\\q?quad|\\[,;:! ]|(?<!\\)&/g, ' ')
    .replace(/\\([a-zA-Z]+)/g, (command, name: string) => SYMBOLS.get(name) ?? command);
  // Each round rewrites the innermost braces.
  for (let depth = 0; depth < MAX_DEPTH && text.includes('{'); depth += 1) {
    text = text
      .replace(STYLED, '$1')
      .replace(/([\^_])\{([^{}]*)\}/g, (_, sign: '^' | '_', term: string) => raisedOrLowered(sign, term))
      .replace(
        /\\sqrt(?:\[(\w+)\])?\{([^{}]*)\}/g,
        (_, root = '', term: string) => `${raisedOrLowered('^', root)}√${enclosed(term)}`,
      )
      .replace(
        /\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}(?=([a-zA-Zα-ω(]?))/g,
        (_, top: string, bottom: string, factor: string) => {
          const fraction = `${grouped(top)}/${enclosed(bottom)}`;
          return factor ? `(${fraction})` : fraction;
        },
      );
  }
  return text
    .replace(/(?<![\\_])([\^_])([^\s(_\\{])/g, (_, sign: '^' | '_', term: string) =>
      raisedOrLowered(sign, term),
    )
    .replace(/\\([^a-zA-Z])|[{}]/g, '$1')
    .replace(/\\/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

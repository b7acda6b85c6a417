// One spelling for characters that keyboards, fonts and PDFs give in several.
type Rewrites = readonly (readonly [RegExp, string | ((match: string) => string)])[];

const rewrite = (text: string, rewrites: Rewrites) =>
  rewrites.reduce(
    (result, [pattern, to]) => result.replace(pattern, typeof to === 'string' ? () => to : to),
    text,
  );
const compatible = (text: string) => text.normalize('NFKC');

const KEYBOARD: Rewrites = [
  [/[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2064\u2066-\u2069\ufeff]|\ufe0f/g, ''],
  // Ligatures, the micro sign, radicals, Thai's composed vowel, Arabic's letter shapes, and other widths.
  [/[\u00b5\u0e33\u2f00-\u2fd5\ufb00-\ufdff\ufe70-\uffef]+/g, compatible],
  [/[\u00b4\u02b9\u02bc\u2018-\u201b\u2032]/g, "'"],
  [/[\u201c-\u201f\u2033]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/\u064a/g, '\u06cc'],
  [/\u0643/g, '\u06a9'],
  [/\s+/g, ' '],
];

/** Removes only what the learner cannot see or choose, so even an exact blank allows for it. */
export const asTyped = (text: string): string =>
  rewrite(text.normalize('NFC'), KEYBOARD).normalize('NFC').trim();

const RAISED = /[⁰¹²³⁴-⁹⁺⁻⁼⁽⁾ⁿⁱˣʸᵏᵐ]+/g;
const LOWERED = /[₀-₉₊₋₌₍₎ₐ-ₜᵢⱼ]+/g;
export const hasScripts = (text: string): boolean => text.search(RAISED) >= 0 || text.search(LOWERED) >= 0;

/** Each of these scripts has its ten digits from the start of a row of sixteen, or from its seventh place. */
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯๐-๙]/g;
const asciiDigit = (digit: string) => String((digit.charCodeAt(0) % 16) - (/[०-९০-৯]/.test(digit) ? 6 : 0));

const NOTATION: Rewrites = [
  // These come before NFKC, which would turn 10² into 102 and 2½ into 21/2.
  [RAISED, (run) => `^(${compatible(run)})`],
  [LOWERED, (run) => `_(${compatible(run)})`],
  [/(?<=\d) ?[¼-¾⅐-⅞]/g, (fraction) => ` ${compatible(fraction.trim())}`],
  [/[¼-¾⅐-⅞]/g, (fraction) => `(${compatible(fraction)})`],
  [/(?<=\d ?)[º˚]/g, '°'],
  [/[^]+/g, compatible],
  [OTHER_DIGITS, asciiDigit],
  [/\u2212/g, '-'],
  [/[⁄∕÷]/g, '/'],
  [/[⋅∙•・]/g, '·'],
  [/[、،]/g, ','],
  [/٫/g, '.'],
  [/٪/g, '%'],
  [/∶/g, ':'],
  [/[〜∼]/g, '~'],
  [/∆/g, 'Δ'],
  [/"/g, "''"],
  [/\^\(°\)|(?<=\d ?)deg(?:rees?)?\b/g, '°'],
  [/\^\('+\)/g, (primes) => primes.slice(2, -1)],
  [/(?<=\w)\*\*(?=[\w(-])/g, '^'],
  [/<=>|<->/g, '⇌'],
  [/<=|⩽|≦/g, '≤'],
  [/>=|⩾|≧/g, '≥'],
  [/(?<!\w)!=|!=(?= ?[\w-])/g, '≠'],
  [/->/g, '→'],
  [/\+\/?-/g, '±'],
  [/(?<=[)\]}] ?)[Uu](?= ?[([{])/g, '∪'],
  // A whole number on its own keeps its plus, as an oxidation state has to.
  [/^\+(?=\d+\D)/g, ''],
  [/sqrt/gi, '√'],
  [/cbrt/gi, '∛'],
];

/** Spells raised and lowered characters, fractions and signs as one would on a plain keyboard, or the reverse. */
export const plainNotation = (text: string): string => rewrite(text, NOTATION);

export const GREEK_NAMES =
  `alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho
  sigma sigma tau upsilon phi chi psi omega`.split(/\s+/);

/** Greek letters that look like no Latin one. */
const GREEK_SYMBOL = /[α-ξπ-ωΓΔΘΛΞΠΣΦΨΩ]/g;
const GREEK_WORD = /[ά-ίό-ώ]|[α-ωΑ-Ω]{4}/;

export const hasGreekSymbols = (text: string): boolean =>
  text.search(GREEK_SYMBOL) >= 0 && !GREEK_WORD.test(text);

function nameOf(letter: string): string {
  const small = letter.toLowerCase();
  const name = GREEK_NAMES[small.charCodeAt(0) - 'α'.charCodeAt(0)] ?? letter;
  return ` ${small === letter ? name : name.charAt(0).toUpperCase() + name.slice(1)} `;
}

/** In a formula, π may be typed as "pi", and Δ as "Delta". */
export const withSymbolsNamed = (text: string): string =>
  (hasGreekSymbols(text) ? text.replace(GREEK_SYMBOL, nameOf) : text)
    .replace(/\binf(?:inity|ty)?\b/gi, '∞')
    .replace(/(?<=^|[,([]) ?\+ ?∞/g, '∞');

/** Turkish pairs I with ı, so `dotless` says that either text has one. */
export const withoutCase = (text: string, dotless: boolean): string =>
  text
    .replace(/I/g, dotless ? 'ı' : 'i')
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/ß/g, 'ss');

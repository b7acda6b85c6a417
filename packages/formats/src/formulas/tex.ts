// Pieces of LaTeX that the converters of equations share. KaTeX reads most mathematical signs as they are.

const SPELLED = new Map(
  Object.entries({
    '\\': '\\backslash ',
    '^': '\\wedge ',
    '~': '\\sim ',
    '`': "'",
    '−': '-',
    '–': '-',
    '′': "'",
    '″': "''",
    '’': "'",
    '°': '{}^{\\circ}',
    '∆': 'Δ',
    µ: 'μ',
    '·': '\\cdot ',
    '∙': '\\cdot ',
    '√': '\\surd ',
    '‖': '\\|',
    '\u00a0': '\\ ',
    '\u2329': '\\langle ',
    '\u232a': '\\rangle ',
    '〈': '\\langle ',
    '〉': '\\rangle ',
    '〖': '',
    '〗': '',
  }),
);

const FUNCTIONS =
  /^(?:arc(?:sin|cos|tan)|(?:sin|cos|tan|cot)h?|sec|csc|c?tg|log|ln|lg|exp|lim|max|min|sup|inf|det|dim|gcd|arg|deg|ker)$/;
/** Words in scripts that have no mathematical italics. */
const PROSE =
  /(?<![a-zA-Z])[a-zA-Z]*(?:(?![a-zA-Z\p{sc=Greek}\u2100-\u214f\u{1d400}-\u{1d7ff}])[\p{L}\p{M}，。、；：][a-zA-Z ]*)+/gu;

export const texOfText = (text: string): string =>
  text
    .replace(/[\u2061-\u2064\u200b]/g, '')
    .replace(/[（）＋－／-９＜-＞Ａ-Ｚａ-ｚ]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[^a-zA-Z\d]/g, (sign) => SPELLED.get(sign) ?? ('{}#$%&_'.includes(sign) ? `\\${sign}` : sign))
    .replace(PROSE, '\\text{$&}')
    // A prime is raised, and may follow something else that is.
    .replace(/^'/, "{}'");

/** Upright text, with its spaces. */
export const texOfWords = (text: string): string =>
  text.replace(/([\p{L}\p{M}\d ,.;:!?]+)|[^]/gu, (piece, words?: string) =>
    words && !/\p{sc=Greek}/u.test(words) ? `\\text{${words}}` : texOfText(piece),
  );

/** Upright letters: the name of a function, or a unit. */
export function texOfName(name: string): string {
  if (FUNCTIONS.test(name.trim())) return `\\${name.trim()} `;
  return /[a-zA-Z]/.test(name) ? `\\mathrm{${texOfText(name.replaceAll(' ', '\u00a0'))}}` : texOfText(name);
}

export const scripts = (lower: string, upper: string): string =>
  (lower && `_{${lower}}`) + (upper && `^{${upper}}`);

/** A degree is braced, since a bracket inside it would end it. */
export const root = (degree: string, inside: string): string =>
  `\\sqrt${degree && `[${/^\w+$/.test(degree) ? degree : `{${degree}}`}]`}{${inside}}`;

/** Brackets grow only around something tall, so that `f(x)` stays as a learner would type it. */
export function fenced(open: string, inside: string, close: string): string {
  const [left, right] = [texOfText(open), texOfText(close)];
  const canGrow = /^[()[\]{}|‖⟨⟩〈〉\u2329\u232a⌊⌋⌈⌉]*$/.test(open + close);
  return canGrow && /\\(?:frac|begin|sum|int|prod|atop)/.test(inside)
    ? `\\left${left || '.'}${inside}\\right${right || '.'}`
    : left + inside + right;
}

export const grid = (rows: string[][], alignment: 'l' | 'c'): string =>
  `\\begin{array}{${alignment.repeat(rows.reduce((most, row) => Math.max(most, row.length), 1))}}` +
  // A row that starts with "[" would be taken for the size of the line break.
  `${rows.map((row) => row.join('&').replace(/^\[/, '{}[')).join('\\\\ ')}\\end{array}`;

const OPERATORS = new Map(
  Object.entries({
    '∑': 'sum',
    '∏': 'prod',
    '∐': 'coprod',
    '∫': 'int',
    '∬': 'iint',
    '∭': 'iiint',
    '∮': 'oint',
    '⋃': 'bigcup',
    '⋂': 'bigcap',
  }),
);

export const largeOperator = (sign: string): string =>
  OPERATORS.has(sign) ? `\\${OPERATORS.get(sign)}` : texOfText(sign);

const ACCENTS = new Map(
  Object.entries({
    '\u0300': 'grave',
    '\u0301': 'acute',
    '\u0302': 'widehat',
    '\u0303': 'widetilde',
    '\u0304': 'overline',
    '\u0305': 'overline',
    '¯': 'overline',
    '\u0306': 'breve',
    '\u0307': 'dot',
    '\u0308': 'ddot',
    '\u030c': 'check',
    '\u20d6': 'overleftarrow',
    '\u20d7': 'overrightarrow',
    '\u20d1': 'overrightarrow',
    '\u20e1': 'overleftrightarrow',
    '→': 'overrightarrow',
    '⏞': 'overbrace',
  }),
);

/** `base` with a sign above it. */
export const accented = (sign: string, base: string): string =>
  ACCENTS.has(sign) ? `\\${ACCENTS.get(sign)}{${base}}` : `\\overset{${texOfText(sign)}}{${base}}`;

// Lifts formulas, blanks, code and escapes out of a field, so that the Markdown lexer cannot mangle them.

export type Atom = { source: string } & (
  | { kind: 'text'; text: string }
  | { kind: 'code'; text: string }
  | { kind: 'formula'; tex: string; display: boolean }
  | { kind: 'blank'; number: number }
);

export interface MaskedText {
  /** The Markdown, with a placeholder where each atom was. */
  masked: string;
  atoms: Atom[];
  /** Blanks show their numbers when the field has several. */
  numbersBlanks: boolean;
}

export const anyOf = (patterns: RegExp[], flags: string): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), flags);

// Each pattern gives up at the next opener of its own kind, which keeps a scan linear.
export const FORMULA = anyOf(
  [
    /\$\$(?:[^$\\`]|\\[^`]){1,10000}\$\$/,
    /\\\[(?:[^\\`]|\\[^[\]`]){1,10000}\\\]/,
    /\\\((?:[^\\`]|\\[^()`]){1,10000}\\\)/,
    // A price has a space before the next dollar sign, or a digit next to it.
    /(?:(?<!\d)\$(?![\s$])|\$(?=[a-zA-Z]))(?:[^$\\`\n]|\\[^`\n]){1,10000}(?<!\s)\$(?!\d)/,
    // No price goes on like `3$\times$4` or `10$^3$`.
    /\$(?=[\^_]?\\[a-zA-Z]|[\^_][a-zA-Z\d{])(?:[^$\\`\n]|\\[^`\n]){1,10000}(?<!\s)\$/,
    // Padded with spaces, it must look like LaTeX.
    /\$ (?=[^$\n]*?(?:\\[a-zA-Z]|\^|_\{))(?:[^$\\`\n]|\\[^`\n]){1,10000} \$(?!\d)/,
  ],
  '',
);
export const ESCAPE = /\\[!-/:-@[-`{-~]/;
/** The star of `2*3` or `a*(b+c)`. */
export const TIMES_SIGN = /(?<=[a-zA-Z\d)])\*(?=[a-zA-Z\d(])/;
/** A name such as Python's `__init__`, which is not meant as bold. */
const DUNDER = /(?<!\w)__[a-z][a-z\d]*(?:_[a-z\d]+)*__(?!_)/;
/** The sign of `> 5` or `>=`, which starts no quotation. */
const GREATER_THAN = />(?=\S| \d)/;

export const CODE_BLOCK = /^[ \t>]*(`{3,}(?=[^`\n]*$)|~{3,}(?!~))[^]*?(?:\n[ \t>]*\1[`~]*[ \t]*$|(?![^]))/;
export const CODE_SPAN = /(?<!`)(?:`[^`\n]+`|``(?!`)(?:[^`\n]|`(?!`)){1,10000}``)(?!`)/;
/** Characters that Markdown would read as HTML, a hard break or a task box, and the placeholders' own. */
const LITERAL = /[<\\\uE000\uE001]|\[(?=[ xX]\](?!\())/;
const ATOM = anyOf(
  [CODE_BLOCK, FORMULA, ESCAPE, CODE_SPAN, /_{3,}/, DUNDER, TIMES_SIGN, GREATER_THAN, LITERAL],
  'gm',
);

/** An option such as `+` or `42.` is an answer, not an empty list. */
const LONE_MARKER = /^(?:[-+*>#]+|\d+[.)])$/;
const PLACEHOLDER = /\uE000(\d+)\uE001/g;
const BLANK_MARK = /\\[\\_]|_{3,}/g;

/** Where each `___` starts and ends. Gaps count inside code and formulas too, as questions put them there. */
export function blankMarks(markdown: string): { start: number; end: number }[] {
  if (!markdown.includes('___')) return [];
  return [...markdown.matchAll(BLANK_MARK)]
    .filter(([mark]) => mark.startsWith('_'))
    .map(({ 0: mark, index }) => ({ start: index, end: index + mark.length }));
}

function atomOf(source: string, blankNumber: number): Atom {
  if (source.length <= 2) return { kind: 'text', source, text: source.slice(-1) };
  if (source.startsWith('___')) return { kind: 'blank', source, number: blankNumber };
  if (source.startsWith('_')) return { kind: 'text', source, text: source };
  if (source.startsWith('`')) {
    return {
      kind: 'code',
      source,
      text: source.startsWith('``') ? source.slice(2, -2).trim() : source.slice(1, -1),
    };
  }
  const display = source.startsWith('$$') || source.startsWith('\\[');
  const delimiter = display || source.startsWith('\\') ? 2 : 1;
  return { kind: 'formula', source, tex: source.slice(delimiter, -delimiter).trim(), display };
}

/** For a section, `blanks` counts those that come before it and those in its whole field. */
export function maskAtoms(markdown: string, blanks?: { before: number; all: number }): MaskedText {
  const atoms: Atom[] = [];
  const hold = (atom: Atom) => `\uE000${atoms.push(atom) - 1}\uE001`;
  const literal = (source: string) => hold({ kind: 'text', source, text: source });
  const text = markdown.replace(/\r\n?/g, '\n');
  if (LONE_MARKER.test(text.trim())) return { masked: literal(text.trim()), atoms, numbersBlanks: false };

  const blankNumbers = new Map(
    blankMarks(text).map(({ start }, index) => [start, (blanks?.before ?? 0) + index + 1]),
  );
  const masked = text.replace(ATOM, (source, fence: string | undefined, offset: number) =>
    fence ? source.replace(/[\uE000\uE001]/g, literal) : hold(atomOf(source, blankNumbers.get(offset) ?? 0)),
  );
  return { masked, atoms, numbersBlanks: (blanks?.all ?? blankNumbers.size) > 1 };
}

/** A run of masked text as strings and atoms, in order. */
export const splitAtoms = (masked: string, atoms: readonly Atom[]): (string | Atom)[] =>
  masked
    .split(PLACEHOLDER)
    .map((part, index) => (index % 2 === 0 ? part : (atoms[Number(part)] ?? '')))
    .filter((part) => part !== '');

/** Masked text with each atom spelled out: as it was typed, unless `spell` says otherwise. */
export const unmask = (
  masked: string,
  atoms: readonly Atom[],
  spell: (atom: Atom) => string = ({ source }) => source,
): string =>
  masked.replace(PLACEHOLDER, (_, index: string) => {
    const atom = atoms[Number(index)];
    return atom ? spell(atom) : '';
  });

// Turns Word's EQ field, such as `EQ \f(1,\r(2))`, into LaTeX. Many Chinese papers write their formulas so.
import { accented, fenced, grid, largeOperator, root, scripts, texOfText } from './tex';

/** These stand around raised and lowered text in a field's code, whose styles are otherwise lost. */
export const SCRIPT_MARKS = { raised: '\u0001', lowered: '\u0002', end: '\u0003' } as const;

const DEEPEST_NESTING = 50;
const COMMAND = /\\([abdfilorsx])((?:\s*\\(?:[lrbfv]c\s*\\.|[a-z]{2}\s*-?\d*))*)\s*\(/iy;
const SCRIPT = /([\u0001\u0002])([^\u0003]*)\u0003/y;
const PLAIN = /\\(.)|[^\\(),\u0001\u0002]+/y;
const CLOSING: Record<string, string | undefined> = { '(': ')', '[': ']', '{': '}', '<': '>' };

class Unreadable extends Error {}

function commandTex(letter: string, options: string, parts: string[]): string {
  const [first = '', second = '', third = ''] = parts;
  const sign = (name: string) => new RegExp(`\\\\${name}\\s*\\\\(.)`).exec(options)?.[1];
  const all = parts.join(',');
  switch (letter) {
    case 'f':
      if (parts.length !== 2) throw new Unreadable();
      return `\\frac{${first}}{${second}}`;
    case 'r':
      return parts.length > 1 ? root(first.trim(), second) : root('', first);
    case 'b': {
      const both = sign('bc') ?? ((sign('lc') ?? sign('rc')) ? '' : '(');
      return fenced((sign('lc') ?? both).trim(), all, (sign('rc') ?? CLOSING[both] ?? both).trim());
    }
    case 'a': {
      if (parts.length === 1) return first;
      const width = Number(/\\co\s*(\d+)/.exec(options)?.[1]) || 1;
      const rows = Array.from({ length: Math.ceil(parts.length / width) }, (_, row) =>
        parts.slice(row * width, (row + 1) * width),
      );
      return grid(rows, 'l');
    }
    case 'i': {
      const operator =
        sign('[fv]c') ?? (options.includes('\\su') ? '∑' : options.includes('\\pr') ? '∏' : '∫');
      return `${largeOperator(operator)}${scripts(first, second)} ${third}`;
    }
    case 's':
      if (parts.length > 1) return `{}${scripts(second, first)}`;
      return `{}${options.includes('\\do') ? scripts(first, '') : scripts('', first)}`;
    case 'o':
      return overlaid(parts.map((part) => part.trim()).filter(Boolean));
    case 'x':
      return `\\${options.includes('\\to') ? 'overline' : options.includes('\\bo') ? 'underline' : 'boxed'}{${all}}`;
    default:
      return all;
  }
}

/** Parts printed on top of each other: an index with a power, or a sign over or under something. */
function overlaid(parts: string[]): string {
  const shifted = (mark: string) =>
    parts.find((part) => part.startsWith(`{}${mark}{`))?.replaceAll(`{}${mark}{`, '{') ?? '';
  const [lower, upper] = [shifted('_'), shifted('^')];
  const [base, ...others] = parts.filter((part) => !/^\{\}[_^]/.test(part));
  if (others.length > 0) throw new Unreadable();
  if (base === undefined) return `{}${scripts(lower, upper)}`;
  const sign = /^\{([→-])\}$/.exec(upper)?.[1]?.replace('-', '¯');
  const top = sign ? accented(sign, base) : upper ? `\\overset{${upper}}{${base}}` : base;
  return lower ? `\\underset{${lower}}{${top}}` : top;
}

/** `code` is what follows `EQ`. Gives nothing if it cannot be read. */
export function equationFieldToTex(code: string): string | undefined {
  let at = 0;
  function take(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = at;
    const match = pattern.exec(code);
    if (match) at = pattern.lastIndex;
    return match;
  }

  function piece(depth: number): string {
    const [, letter, options = ''] = take(COMMAND) ?? [];
    if (letter) return commandTex(letter.toLowerCase(), options.toLowerCase(), list(depth + 1));
    if (take(/\(/y)) return `(${list(depth + 1).join(',')})`;
    const [, mark, shifted = ''] = take(SCRIPT) ?? [];
    if (mark) return `{}${mark === SCRIPT_MARKS.raised ? '^' : '_'}{${texOfText(shifted)}}`;
    const plain = take(PLAIN);
    if (!plain || /[a-z]/i.test(plain[1] ?? '')) throw new Unreadable();
    return texOfText(plain[1] ?? plain[0]);
  }

  /** The parts between commas, up to the closing bracket. */
  function list(depth: number): string[] {
    if (depth > DEEPEST_NESTING) throw new Unreadable();
    const parts: string[] = [];
    let part = '';
    while (at < code.length && !(depth > 0 && take(/\)/y))) {
      if (take(/,/y)) {
        parts.push(part);
        part = '';
      } else part += piece(depth);
    }
    return [...parts, part];
  }

  try {
    return list(0)
      .join(',')
      .replace(/(?<=[\p{L}\d)])\{\}(?=[_^])/gu, '')
      .trim();
  } catch (error) {
    if (error instanceof Unreadable) return undefined;
    throw error;
  }
}

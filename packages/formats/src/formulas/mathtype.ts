// Turns a MathType or Equation Editor object into LaTeX. Word stores such an equation beside a picture that cannot be shown.
import { type MathRecord, readMathRecords, UnreadableEquation } from './mathtype-records';
import {
  accented,
  fenced,
  grid,
  largeOperator,
  root,
  scripts,
  texOfName,
  texOfText,
  texOfWords,
} from './tex';

type Template = Extract<MathRecord, { kind: 'template' }>;
type Character = Extract<MathRecord, { kind: 'character' }>;

const TYPEFACE = { text: 1, name: 2, vector: 7, farEastText: 12 };
/** By selector. The next ones, up to the root, give their brackets as characters. */
const FENCES = ['⟨⟩', '()', '{}', '[]', '||', '‖‖', '⌊⌋', '⌈⌉'];
const SELECTORS =
  'root fraction underbar overbar arrow integral ∑ ∏ ∐ ⋃ ⋂ operator operator limit brace - - scripts scripts scripts - → \u0303 \u0302 ⌢ - strike box';
const OLD_SELECTORS =
  'root fraction scripts underbar overbar arrow arrow arrow ∫ ∬ ∭ ∫ ∬ ∭ overbrace underbrace ∑ ∑ ∏ ∏ ∐ ∐ ⋃ ⋃ ⋂ ⋂ limit - fraction operator operator prescripts - - → ⌢';
/** The selector of the root, in the new version and the old. */
const [FIRST, OLD_FIRST] = [10, 13];
/** Signs above a character, by their type. */
const ACCENTS: Record<number, string | undefined> = {
  2: '\u0307',
  3: '\u0308',
  8: '\u0303',
  9: '\u0302',
  11: '→',
  12: '\u20d6',
  13: '\u20e1',
  14: '→',
  17: '¯',
  19: '⌢',
};
const PRIMES: Record<number, string | undefined> = { 5: "'", 6: "''", 18: "'''" };

/** MathType's own codes lie in the private area. Of those, only its spaces can be told. */
function signOf({ code }: Character): string {
  if (code >= 0xef00 && code <= 0xef08) return code === 0xef00 || code === 0xef01 ? '' : '\u00a0';
  if (code >= 0xeb01 && code <= 0xeb05) return '\u00a0';
  if (code === 9) return '\u00a0';
  if (code < 0x20 || (code >= 0xd800 && code <= 0xf8ff)) throw new UnreadableEquation();
  return String.fromCharCode(code);
}

function ornamented(tex: string, { children }: Character): string {
  return children.reduce((base, ornament) => {
    const type = ornament.kind === 'ornament' ? ornament.type : 0;
    const [accent, prime] = [ACCENTS[type], PRIMES[type]];
    if (!accent && !prime) throw new UnreadableEquation();
    return accent ? accented(accent, base) : base + prime;
  }, tex);
}

class Writer {
  constructor(private readonly isOld: boolean) {}

  line(records: readonly MathRecord[]): string {
    let tex = '';
    for (let at = 0; at < records.length; at++) {
      const record = records[at] as MathRecord;
      if (record.kind !== 'character') {
        const next = this.structure(record);
        const isScript = /^[_^]/.test(next);
        tex +=
          isScript &&
          (!tex || (records[at - 1]?.kind === 'template' && !/[)\]|]$/.test(tex)) || tex.endsWith("'"))
            ? `{}${next}`
            : next;
        continue;
      }
      const { typeface } = record;
      const isWord =
        typeface === TYPEFACE.name || typeface === TYPEFACE.text || typeface === TYPEFACE.farEastText;
      let [text, last] = [signOf(record), record];
      for (let next = records[at + 1]; isWord && last.children.length === 0; next = records[++at + 1]) {
        const isLetter =
          next?.kind === 'character' && (typeface !== TYPEFACE.name || /^[a-z]+$/i.test(text + signOf(next)));
        if (
          next?.kind !== 'character' ||
          next.typeface !== typeface ||
          (next.startsName && typeface === TYPEFACE.name) ||
          !isLetter
        )
          break;
        [text, last] = [text + signOf(next), next];
      }
      const plain =
        typeface === TYPEFACE.name ? texOfName(text) : isWord ? texOfWords(text) : texOfText(text);
      tex += ornamented(typeface === TYPEFACE.vector ? `\\boldsymbol{${plain}}` : plain, last);
    }
    return tex;
  }

  private structure(record: Exclude<MathRecord, Character>): string {
    if (record.kind === 'ornament') throw new UnreadableEquation();
    if (record.kind === 'line') return this.line(record.children);
    if (record.kind === 'template') return this.template(record);
    const cells = this.slotsOf(record);
    const columns = record.kind === 'matrix' ? Math.max(1, record.columns) : 1;
    if (cells.length === 1) return cells[0] ?? '';
    const rows = Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
      cells.slice(row * columns, (row + 1) * columns),
    );
    return grid(rows, record.kind === 'matrix' ? 'c' : 'l');
  }

  private slotsOf({ children }: { children: MathRecord[] }): string[] {
    return children.flatMap((child) => (child.kind === 'character' ? [] : this.structure(child)));
  }

  private template(template: Template): string {
    const { selector, variation, children } = template;
    const [main = '', second = '', third = '', fourth = ''] = this.slotsOf(template);
    const signs = () => children.flatMap((child) => (child.kind === 'character' ? signOf(child) : []));
    const first = this.isOld ? OLD_FIRST : FIRST;
    if (selector < first) {
      const [left = '', right = ''] = FENCES[selector] ?? signs();
      const sides = !FENCES[selector] || (this.isOld && variation === 0) ? 3 : variation;
      return fenced(sides & 1 ? left : '', main, sides & 2 ? right : '');
    }
    const name = (this.isOld ? OLD_SELECTORS : SELECTORS).split(' ')[selector - first] ?? '-';
    const limited = (operator: string) => `${operator}${scripts(second, third)} ${main}`;
    switch (name) {
      case 'root':
        return root(second, main);
      case 'fraction':
        return `\\frac{${main}}{${second}}`;
      case 'scripts':
      case 'prescripts':
        return (name === 'prescripts' || (!this.isOld && variation & 1) ? '{}' : '') + scripts(main, second);
      case 'underbar':
        return `\\underline{${main}}`;
      case 'overbar':
        return accented('¯', main);
      case 'arrow': {
        const isUnder = this.isOld && variation === 1;
        const [above, below] = isUnder ? ['', main] : [main, second];
        const isPair = !this.isOld && variation & 3;
        const arrow = isPair
          ? 'rightleftharpoons'
          : { '→': 'rightarrow', '←': 'leftarrow', '↔': 'leftrightarrow' }[signs()[0] ?? ''];
        if (!arrow) throw new UnreadableEquation();
        return `\\x${arrow}${below && `[{${below}}]`}{${above}}`;
      }
      case 'integral':
        return limited(
          largeOperator(variation & 0xc ? (' ∮∯∰'[variation & 3] ?? '') : (' ∫∬∭'[variation & 3] ?? '')),
        );
      case 'operator':
        return limited(`\\mathop{${fourth || texOfText(signs().join(''))}}`);
      case 'limit':
        return `\\mathop{${main}}\\limits${scripts(second, third)}`;
      case 'brace':
      case 'overbrace':
      case 'underbrace':
        return name === 'overbrace' || (name === 'brace' && variation & 1)
          ? `\\overbrace{${main}}^{${second}}`
          : `\\underbrace{${main}}_{${second}}`;
      case 'strike':
        return `\\cancel{${main}}`;
      case 'box':
        return `\\boxed{${main}}`;
      case '→': {
        const direction = this.isOld ? [1, 2, 3][variation] : variation & 7;
        if (!direction || direction > 3) throw new UnreadableEquation();
        return accented(direction === 1 ? '\u20d6' : direction === 2 ? '→' : '\u20e1', main);
      }
      case '-':
        throw new UnreadableEquation();
      default:
        return '\u0303\u0302⌢'.includes(name) ? accented(name, main) : limited(largeOperator(name));
    }
  }
}

/** `native` is an object's stream `Equation Native`. Gives nothing if any part of it cannot be read. */
export function mathTypeToTex(native: Uint8Array): string | undefined {
  try {
    const { records, isOld } = readMathRecords(native.subarray(native[0]));
    return new Writer(isOld)
      .line(records)
      .replace(/(?:\\? )+$/, '')
      .trim();
  } catch (error) {
    if (error instanceof UnreadableEquation) return undefined;
    throw error;
  }
}

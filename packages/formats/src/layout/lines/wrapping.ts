// Finds the lines that only go on with the one above, because the page was not wide enough.
import type { Each } from '../pace';
import { countOf, sampleOf, shareOf } from '../tally';
import { endsSentence, type Line } from './line';

const UNSPACED = /[\u0e00-\u0e7f\u2e80-\u9fff\uff00-\uffef]/;
const STARTS_SMALL = /^\p{Ll}/u;
const BROKEN_WORD = /(\p{L}{2,30})[-‐]$/u;
const CODE = /[;{}]$|^[#}]|\w\(|[=<>]/;
const NEIGHBOURS = 15;
/** In characters. Shorter lines end where their author ended them. */
const SHORTEST_PRINTED = 18;
const TYPED_WIDTHS = { least: 55, most: 135 };

/** Whether the first word of `line` would not have fitted on the line above, going by the lines around. */
function wasFull(lines: readonly Line[], at: number, above: Line, line: Line): boolean {
  const { box } = above;
  if (!box || !line.box) return false;
  const word = UNSPACED.test(line.text.charAt(0)) ? 2 : (/^\S*/.exec(line.text)?.[0].length ?? 0) + 2;
  const room = (1.2 * word * (box.right - box.left)) / above.text.length;
  const column = lines
    .slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS)
    .filter((other) => other.box && Math.abs(other.box.left - box.left) < 0.15);
  const longer = countOf(column, (other) => (other.box?.right ?? 0) > box.right + room);
  return (
    longer <= column.length / 20 &&
    box.right - box.left > 0.2 &&
    !(box.left < 0.3 && box.right > 0.55 && box.right + room < 0.75)
  );
}

/** Chinese characters are twice as wide as letters. */
const widthOf = ({ text }: Line) =>
  text.length > TYPED_WIDTHS.most ? Infinity : text.replace(/[\u2e80-\uffef]/g, '..').length;

/** The width that many lines reach in the middle of a sentence, in text that was copied from pages. */
function typedWidthOf(lines: readonly Line[]): number {
  const sample = sampleOf(lines);
  const width =
    sample.map(widthOf).sort((left, right) => left - right)[Math.floor(0.96 * sample.length)] ?? Infinity;
  const full = sample.filter((line) => widthOf(line) >= 0.85 * width && widthOf(line) <= 1.1 * width);
  const isWrapped =
    full.length > Math.max(5, 0.08 * sample.length) &&
    shareOf(full, ({ text }) => !endsSentence(text)) > 0.65;
  const isLimit = shareOf(sample, (line) => widthOf(line) > 1.25 * width) < 0.01;
  return isWrapped && isLimit && width >= 40 && width < Infinity ? width : Infinity;
}

/** `typedWidth` is left out for printed lines, whose boxes say how wide they are. */
function goesOn(lines: readonly Line[], at: number, above: Line, line: Line, typedWidth?: number): boolean {
  if (above.form || line.form || above.heading || line.heading || line.automatic) return false;
  const isMidSentence =
    STARTS_SMALL.test(line.text) && !endsSentence(above.text) && !CODE.test(above.text.slice(-80));
  const { length } = above.text;
  if (typedWidth !== undefined) {
    if (line.glue !== '\n' || length > TYPED_WIDTHS.most || line.opening?.kind === 'bullet') return false;
    if (isMidSentence && length >= TYPED_WIDTHS.least && !line.opening) return true;
    return (
      widthOf(above) >= 0.85 * typedWidth &&
      !endsSentence(above.text) &&
      !CODE.test(above.text) &&
      !line.label
    );
  }
  if (length < (UNSPACED.test(above.text) ? SHORTEST_PRINTED / 2 : SHORTEST_PRINTED)) return false;
  if (Math.abs((above.fontSize ?? 0) - (line.fontSize ?? 0)) > 1.2) return false;
  if (isMidSentence && length > 2 * SHORTEST_PRINTED && !line.opening) return true;
  return (line.glue === '\n' || isMidSentence) && wasFull(lines, at, above, line);
}

/** A hyphen at the end of a line stays, unless the file spells the word without one or breaks most such words. */
async function mendBrokenWords(lines: readonly Line[], breaks: [above: Line, line: Line][], each: Each) {
  const words = new Set<string>();
  await each(lines, ({ text }) =>
    text
      .toLowerCase()
      .match(/[\p{L}-]{4,}/gu)
      ?.forEach((word) => words.add(word)),
  );
  const spelled = ([above, line]: [Line, Line], between: string) =>
    words.has(
      `${BROKEN_WORD.exec(above.text.slice(-31))?.[1]}${between}${/^\p{L}*/u.exec(line.text)?.[0]}`.toLowerCase(),
    );
  const hyphenates = countOf(breaks, (pair) => spelled(pair, '')) > breaks.length / 4;
  for (const pair of breaks.filter((each) => spelled(each, '') || (hyphenates && !spelled(each, '-')))) {
    const [above] = pair;
    above.text = above.text.slice(0, -1);
    above.looks = above.looks.slice(0, -1);
  }
}

/** `isPrinted` says that the lines are those of a page, and not paragraphs. */
export async function findWrapping(lines: readonly Line[], isPrinted: boolean, each: Each): Promise<void> {
  const breaks: [Line, Line][] = [];
  const typedWidth = isPrinted ? undefined : typedWidthOf(lines);
  await each(lines, (line, at) => {
    const above = lines[at - 1];
    if (!above || above.line === line.line || !goesOn(lines, at, above, line, typedWidth)) return;
    const isBroken = STARTS_SMALL.test(line.text) && BROKEN_WORD.test(above.text.slice(-31)) && !line.opening;
    if (isBroken) breaks.push([above, line]);
    line.glue = isBroken || UNSPACED.test(above.text.slice(-1) + line.text.charAt(0)) ? '' : ' ';
  });
  if (breaks.length > 0) await mendBrokenWords(lines, breaks, each);
}

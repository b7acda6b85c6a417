// When two pieces of a question say the same thing.
import { foldForSearch } from '../folding';
import { mediaIdsIn } from '../media';
import { toPlainText } from '../rich-text';

/** Only here does a capital carry no meaning: `CO` is not `Co`, and `Polish` is not `polish`. */
const SENTENCE_CAPITAL = /^\p{Lu}(?=\p{Ll}{2,} )/u;
const BEYOND_ASCII = /[^\x20-\x7e]/;

const plainCharacters = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201c\u201d]/g, '"');

/** Spacing, width and the kind of quote do not count. Accents and case do. */
export const comparableText = (text: string): string =>
  (BEYOND_ASCII.test(text) ? plainCharacters(text) : text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .replace(SENTENCE_CAPITAL, (capital) => capital.toLowerCase());

/** The same for Markdown, whose pictures count and whose emphasis does not. */
export const comparableField = (markdown: string): string =>
  comparableText(toPlainText(markdown)) + mediaIdsIn(markdown).join();

/** In a shorter word, any change makes another: `form` and `from`, `Co` and `CO`. */
const LONG_WORD = /^[a-z\u0370-\u04ff]{5,}$/;

/** A replaced letter or another start is no slip: exams set nitrate against nitrite, and ethane against methane. */
function isSlip(one: string, other: string): boolean {
  const [short = '', long = ''] = [one, other].map(foldForSearch).sort((a, b) => a.length - b.length);
  if (!LONG_WORD.test(long)) return false;
  if (short === long) return true;
  const at = [...long].findIndex((letter, index) => letter !== short[index]);
  if (at === 0) return false;
  const dropped = long.slice(0, at) + long.slice(at + 1);
  const swapped = long.slice(0, at) + long.charAt(at + 1) + long.charAt(at) + long.slice(at + 2);
  return short === swapped || (short === dropped && (at < short.length || long[at] === long[at - 1]));
}

const wordsOf = (markdown: string) =>
  comparableField(markdown)
    .replace(/[.,;。]$/, '')
    .split(/ |[,;] /);

/** Whether two fields differ by no more than stops, commas and slips in the spelling of long words. */
export function differsByTypos(one: string, other: string): boolean {
  const [words, others] = [wordsOf(one), wordsOf(other)];
  return (
    words.length === others.length &&
    words.every((word, index) => word === others[index] || isSlip(word, others[index] ?? ''))
  );
}

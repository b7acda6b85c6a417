// Whether two texts are forms of the same answer: the same numbers, words and signs, however they were typed.
import {
  asTyped,
  hasGreekSymbols,
  hasScripts,
  plainNotation,
  withoutCase,
  withSymbolsNamed,
} from './characters';
import { hasFormula, withoutLatex } from './latex';
import {
  isNumber,
  isWord,
  type Term,
  termsOf,
  withDivisorsLast,
  withFactorsJoined,
  withoutNeedlessBrackets,
  withPlainProducts,
} from './terms';

/** A longer answer is prose, and is compared as it stands. */
const LONGEST_FORMULA = 500;

const SIGN_OF_MATHS = /[\d=+*×·/^_<>≤≥√∞\\]/;
/** One full stop, but not the last of `0.33...`, nor the argument of `git add .`. */
const FULL_STOP = /(?<=[^\s.])[.。।۔]$/;
const INITIALS = /(?<![\p{L}.])\p{L}(?:\.\p{L})+(?![\p{L}(])\.?/gu;
/** As in `T-cell`, but not `a-b`. */
const HYPHEN = /(?<=\p{L}{3})-(?=\p{L})|(?<=\p{L})-(?=\p{L}{3})/gu;
/** Around a title, or around a lone letter such as (B). */
const ENCLOSING_MARKS = /[《》「」『』]|^\((?=\p{L}\)$)|(?<=^\(\p{L})\)$/gu;

const THOUSANDS = /(?<![\d.]|\d,)[1-9]\d{0,2}(?:(?:,\d\d)*(?:,\d{3})+(?!,?\d)|(?:[ ']\d{3})+(?![\d/]))/g;
const POINTED_THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:(?:\.\d{3}){2,}(?![\d.])|(?:\.\d{3})+(?=,\d))/g;
/** `1,500` is left to mean thousands, and `(1,5)` a pair. */
const DECIMAL_COMMA = /(?<![\d.,([{])(?:0,\d+|\d+,(?!\d{3}(?!\d))\d+)(?![\d.,]*[\d)\]}])/g;

/** The ways to read a text's commas, points and spaces within numbers. The first takes them as they stand. */
export function numberReadings(text: string): string[] {
  const joined = (pattern: RegExp) => text.replace(pattern, (number) => number.replace(/\D/g, ''));
  const pointed = (each: string) => each.replace(DECIMAL_COMMA, (number) => number.replace(',', '.'));
  return [
    ...new Set([text, joined(THOUSANDS), pointed(joined(THOUSANDS)), pointed(joined(POINTED_THOUSANDS))]),
  ];
}

/** Raised characters that people type on the line: a charge, a unit's power, and the electrons of an orbital. */
const CHARGE = /(?<=[\p{L}\d)\]])\^\(?(\d?[-+])(?:\)|(?![\w(]))/gu;
const UNIT_POWER =
  /(?<=(?<!\p{L})(?:[cdkmn]?m|s|ft|in|yd|mi|mol|kg|min|sp)|\d[spdf])\^(?:\((-?\d+)\)|(-?\d))/giu;
const WORD_BELOW = /(?<=\p{L})_(?:\(([\p{L}\d ]+)\)|(\p{L})(?!\p{L}))/gu;

const onTheLine = (text: string, gap: string) =>
  [CHARGE, UNIT_POWER].reduce(
    (result, pattern) => result.replace(pattern, (raised) => gap + raised.replace(/[\^()]/g, '') + gap),
    text.replace(WORD_BELOW, '$1$2'),
  );

const PER_UNIT = /(?<=\p{L})[ ·*]+([cdkm]?m|s|h|min|mol|k?g|[kl])\^\(?-(\d)\)?/giu;
const MICRO = /(?<=\d) *mu +(?=\p{L})/gu;

/** Other ways that the same thing is typed: SO4 2- for SO₄²⁻, m/s2 for m s⁻², and uF for μF. */
function flattenings(original: string): string[] {
  const divided = original.replace(
    PER_UNIT,
    (_, unit: string, power: string) => `/${unit}${power === '1' ? '' : `^${power}`}`,
  );
  return [original, divided].flatMap((text) => [
    text,
    text.replace(MICRO, 'u'),
    onTheLine(text, ''),
    onTheLine(text, ' '),
  ]);
}

/** Keyboard and typeset notation brought to one, before anything is read into it. */
export function plainText(text: string): string {
  return plainNotation(withoutLatex(asTyped(text).replace(FULL_STOP, '')))
    .trim()
    .replace(FULL_STOP, '')
    .replace(ENCLOSING_MARKS, '');
}

/** H_2O is H2O, but the bases of 101_2 and log_2 stay apart. */
const NUMBER_BELOW = /(?<=[\p{L})\]])(?<!log ?)_(?:\((\d+)\)|(\d+))/giu;

export const termsIn = (text: string): Term[] =>
  withPlainProducts(termsOf(text.replace(NUMBER_BELOW, '$1$2').replace(/[×·]/g, '*')));

/** Opening a bracket may bring more factors together, so those steps come both before it and after. */
function plainTerms(text: string, maths: boolean): Term[] {
  const joined = (terms: Term[]) => (maths ? withFactorsJoined(terms) : terms);
  return withDivisorsLast(joined(withPlainProducts(withoutNeedlessBrackets(joined(termsIn(text))))));
}

/** `.60` becomes `0.6`. Leading zeros stay, as `007` is a name. */
const plainNumber = (number: string) =>
  number.includes('.') ? number.replace(/^\./, '0.').replace(/\.?0*$/, '') : number;

/** Terms with a space only where one matters: between two numbers, and between two words. */
export function spell(terms: readonly Term[], keepsZeros: boolean): string {
  const spelt = terms.map((term, index) => {
    if (Array.isArray(term)) return `(${spell(term, keepsZeros)})`;
    const previous = terms[index - 1];
    const afterDigit = typeof previous === 'string' && /[\d.]$/.test(previous);
    const apart = /^\.?\d/.test(term) ? afterDigit : isWord(term) && isWord(previous);
    return (apart ? ' ' : '') + (isNumber(term) && !keepsZeros ? plainNumber(term) : term);
  });
  return spelt.join('');
}

const CROSS_PRODUCT = /\p{L} *× *\p{L}/u;
const DOT_PRODUCT = /\p{L} *· *\p{L}/u;

function sameNotation(key: string, given: string, exact: boolean): boolean {
  const both = `${key}\n${given}`;
  const maths =
    SIGN_OF_MATHS.test(both) || [hasScripts, hasFormula, hasGreekSymbols].some((has) => has(both));
  const [left = '', right = ''] = [key, given].map((text) => {
    const plain = maths ? withSymbolsNamed(plainText(text)) : plainText(text);
    if (exact) return plain;
    return withoutCase(maths ? plain : plain.replace(HYPHEN, ' '), both.includes('ı')).replace(
      INITIALS,
      (initials) => initials.replaceAll('.', ''),
    );
  });
  const crossed = (one: string, other: string) =>
    CROSS_PRODUCT.test(one) && DOT_PRODUCT.test(other) && !DOT_PRODUCT.test(one);
  if (crossed(left, right) || crossed(right, left)) return false;

  const formsOf = (texts: string[]) =>
    texts.flatMap(numberReadings).map((text) => spell(plainTerms(text, maths), exact));
  // Only one side is flattened at a time, since O²⁻ and O₂⁻ would both become O2-.
  const reaches = (one: string, other: string) => {
    const targets = formsOf([other]);
    return formsOf([...new Set(flattenings(one))]).some((form) => form !== '' && targets.includes(form));
  };
  return reaches(left, right) || reaches(right, left);
}

export const isShort = (...texts: string[]): boolean =>
  texts.every(({ length }) => length <= LONGEST_FORMULA);

export function isSameAnswer(key: string, given: string): boolean {
  if (withoutCase(asTyped(key), false) === withoutCase(asTyped(given), false)) return true;
  return isShort(key, given) && sameNotation(key, given, false);
}

/** Character for character. A typeset key cannot be typed that way, so its notation may differ, but not its case. */
export function isExactAnswer(key: string, given: string): boolean {
  if (asTyped(key) === asTyped(given)) return true;
  const typeset = hasFormula(key) || hasScripts(key);
  return typeset && isShort(key, given) && sameNotation(key, given, true);
}

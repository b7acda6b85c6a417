// Splits an answer into numbers, words, signs and bracketed groups, and drops the brackets that change nothing.
import { GREEK_NAMES } from './characters';

/** A list stands for what is inside a pair of round brackets. */
export type Term = string | Term[];

/** Scripts that are written without spaces, where each character is a term of its own. */
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u30ff\\u3400-\\u9fff';
const TOKEN = new RegExp(
  `\\d+(?:\\.\\d+){2,}|(?<![\\p{L}.)])\\.\\d+|\\d+(?:\\.\\d+)?|(?:(?![${UNSPACED}])[\\p{L}\\p{M}])+|\\S`,
  'gu',
);
const WORD = new RegExp(`^(?![${UNSPACED}])\\p{L}`, 'u');
const FUNCTION = /(?:sin|cos|tan|cot|sec|csc|sinh|cosh|tanh|ln|lg|log|exp)$/i;

const matches = (pattern: RegExp) => (term: Term | undefined) =>
  typeof term === 'string' && pattern.test(term);
export const isNumber = matches(/^\d*\.?\d+$/);
export const isWord = matches(WORD);
const isLatinWord = matches(/^[a-z]+$/i);
const isFunction = matches(FUNCTION);
export const isName = (word: string): boolean =>
  FUNCTION.test(word) || GREEK_NAMES.includes(word.toLowerCase());
const isSign = matches(/^[-+]$/);
/** What takes only the one term after it. */
const bindsNext = matches(/^[\^_√∛/]$/);
const isOperand = (term: Term | undefined) =>
  Array.isArray(term) || isNumber(term) || isWord(term) || term === '∞';

/** A bracket without its partner, as in the interval `(0, 1]`, stays a sign. */
export function termsOf(text: string): Term[] {
  const open: Term[][] = [];
  let terms: Term[] = [];
  for (const token of text.match(TOKEN) ?? []) {
    const outer = token === ')' ? open.pop() : undefined;
    if (token === '(') open.push(terms);
    terms = token === '(' ? [] : outer ? [...outer, terms] : [...terms, token];
  }
  return open.reduceRight((inner, outer) => [...outer, '(', ...inner], terms);
}

/** A letter for each term, so that a pattern can ask what shape a group has: `o` is an operand and `f` a function. */
const shapeOf = (terms: readonly Term[]) =>
  terms.map((term) => (isFunction(term) ? 'f' : isOperand(term) ? 'o' : term)).join('');

const FACTOR = '[f√∛]?o(?:_o)?(?:\\^-?o)?[!°]?';
const ONE_FACTOR = new RegExp(`^${FACTOR}$`);
const PRODUCT = new RegExp(`^-?${FACTOR}(?:[*/]?${FACTOR})*$`);

function isNeedless(group: Term[], before: readonly Term[], after: Term | undefined): boolean {
  const shape = shapeOf(group);
  const previous = before.at(-1);
  if (previous === '_') return shape === 'o';
  // An exponent, or the charge of an ion.
  if (previous === '^') return /^(?:-?o|o?[-+])$/.test(shape) && after !== '^';
  if (after === '^' || after === '!' || after === '_')
    return shape === 'o' && bindsNext(previous) && !/^\p{L}{2}/u.test(String(group[0]));
  if (previous === '√' || previous === '∛') return shape === 'o';
  if (previous === '/') return ONE_FACTOR.test(shape);
  const argument = isFunction(previous) || (isFunction(before.at(-3)) && bindsNext(before.at(-2)));
  if (argument) return /^o°?$/.test(shape) || (shape === 'oo' && (after === undefined || isSign(after)));
  if (shape.startsWith('-') && (isOperand(previous) || isSign(previous) || previous === '*')) return false;
  return PRODUCT.test(shape) && (after === '/' || shape.includes('/'));
}

/** `((x+1)/(2))` becomes `(x+1)/2`. Nothing is reordered or worked out, since a question may ask for a form. */
export function withoutNeedlessBrackets(terms: readonly Term[]): Term[] {
  const kept: Term[] = [];
  terms.forEach((term, index) => {
    if (typeof term === 'string') return kept.push(term);
    let group = withoutNeedlessBrackets(term);
    while (group.length === 1 && Array.isArray(group[0])) group = group[0];
    const after = terms[index + 1];
    if (!isNeedless(group, kept, after)) return kept.push(group);
    // 2(1/4) is a product, and 2 1/4 a mixed number.
    if (isNumber(kept.at(-1)) && isNumber(group[0])) kept.push('*');
    return kept.push(...group);
  });
  return kept;
}

/** `2*x` becomes `2x`, but `2*3` keeps its sign. `3 x 10^8` and `3e8` become `3*10^8`. */
export function withPlainProducts(terms: readonly Term[]): Term[] {
  return terms.flatMap((term, index): Term[] => {
    if (Array.isArray(term)) return [withPlainProducts(term)];
    const [previous, next] = [terms[index - 1], terms[index + 1]];
    const exponent = isSign(next) ? terms[index + 2] : next;
    if (/^e$/i.test(term) && isNumber(previous) && isNumber(exponent)) return ['*', '10', '^'];
    if (term === '+' && /^e$/i.test(String(previous)) && isNumber(terms[index - 2]) && isNumber(next))
      return [];
    if (/^x$/i.test(term) && isNumber(previous) && isNumber(next)) return ['*'];
    if (term !== '*' || (isNumber(previous) && isNumber(next))) return [term];
    return isOperand(previous) && (isOperand(next) || next === '√') ? [] : [term];
  });
}

/** In a formula `x y` is `xy`, but two words stay two, and `1/a b` stays apart from `1/ab`. */
export function withFactorsJoined(terms: readonly Term[]): Term[] {
  const joined: Term[] = [];
  terms.forEach((term, index) => {
    const previous = terms[index - 1];
    const words = [previous, term].filter(isLatinWord) as string[];
    const areFactors = words.length === 2 && words.some((word) => word.length === 1 || isName(word));
    if (areFactors && (isFunction(previous) || !bindsNext(terms[index - 2])))
      joined.push(`${joined.pop()}${term}`);
    else joined.push(Array.isArray(term) ? withFactorsJoined(term) : term);
  });
  return joined;
}

const endsProduct = matches(/^[-+±=<>≤≥≠,;[\]{}∪]$/);

/** `3/4 x` becomes `3x/4`, and `1/2 x` becomes `x/2`. */
export function withDivisorsLast(terms: readonly Term[]): Term[] {
  const products: Term[][] = [[]];
  for (const term of terms) {
    if (endsProduct(term)) products.push([term], []);
    else products.at(-1)?.push(Array.isArray(term) ? withDivisorsLast(term) : term);
  }
  return products.flatMap((product) => {
    const [top = '', bar, bottom = '', ...factors] = product;
    const isScaled = isNumber(top) && bar === '/' && isOperand(bottom) && /^[of√]/.test(shapeOf(factors));
    if (!isScaled || isNumber(factors[0]) || factors.includes('/')) return product;
    return [...(top === '1' ? [] : [top]), ...factors, '/', bottom];
  });
}

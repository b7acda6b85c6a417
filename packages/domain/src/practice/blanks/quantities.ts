// Reads an answer as a value with a unit, for blanks that ask for a number in any form.
import { withSymbolsNamed } from './characters';
import { isSameAnswer, isShort, numberReadings, plainText, spell, termsIn } from './forms';
import { isNumber, type Term } from './terms';

interface Quantity {
  value: number;
  /** What "%" or "million" multiplies it by. */
  scale: number;
  unit: string;
}

const SCALES = new Map(
  Object.entries({ '%': 0.01, '‰': 0.001, thousand: 1e3, million: 1e6, billion: 1e9, 万: 1e4, 亿: 1e8 }),
);
const CURRENCY = /^([-+]?) ?([$€£¥₹])(.*)$/;

const isWhole = (term: Term | undefined) => isNumber(term) && !term?.includes('.');
const startsFactor = (term: Term | undefined) =>
  Array.isArray(term) || term === 'pi' || term === '√' || term === '∛';

/** Works out the arithmetic that the terms start with. The value is NaN where there is none. */
function evaluate(terms: readonly Term[]): { value: number; rest: Term[] } {
  let at = 0;
  const take = (sign: string) => terms[at] === sign && ++at > 0;

  function operand(): number {
    const term = terms[at++];
    if (Array.isArray(term)) {
      const { value, rest } = evaluate(term);
      return rest.length === 0 ? value : NaN;
    }
    if (term === '√') return Math.sqrt(operand());
    if (term === '∛') return Math.cbrt(operand());
    if (term === 'pi') return Math.PI;
    const [top, bar, bottom] = terms.slice(at);
    if (![term, top, bottom].every(isWhole) || bar !== '/') return isNumber(term) ? Number(term) : NaN;
    at += 3;
    return Number(term) + Number(top) / Number(bottom);
  }
  function power(): number {
    if (take('-')) return -power();
    take('+');
    const base = operand();
    return take('^') ? base ** power() : base;
  }
  function product(): number {
    let value = power();
    while (isNumber(terms[at + 1]) || startsFactor(terms[at + 1]) || startsFactor(terms[at])) {
      if (take('/')) value /= power();
      else if (take('*') || startsFactor(terms[at])) value *= power();
      else break;
    }
    return value;
  }
  let value = product();
  while (terms[at] === '+' || terms[at] === '-') value += product();
  return { value, rest: terms.slice(at) };
}

function quantitiesIn(text: string): Quantity[] {
  if (!isShort(text)) return [];
  const plain = withSymbolsNamed(plainText(text)).replace(CURRENCY, '$1$3 $2');
  return numberReadings(plain).flatMap((reading) => {
    const { value, rest } = evaluate(termsIn(reading));
    const scale = SCALES.get(String(rest[0]).toLowerCase());
    const unit = spell(scale ? rest.slice(1) : rest, true);
    // What follows the value has to be a unit, and not more numbers, as in `1, 2` or `3:4`.
    return Number.isFinite(value) && /^(?:$|\/?[\p{L}°$€£¥₹])/u.test(unit)
      ? { value, scale: scale ?? 1, unit }
      : [];
  });
}

/** Whether a blank that is set to "number" can compare this accepted answer by its value. */
export const readsAsNumber = (key: string): boolean => quantitiesIn(key).length > 0;

/** Allows for the rounding of binary fractions: 0.1 + 0.2 is 0.3. */
const isWithin = (wanted: number, given: number, tolerance: number) =>
  Math.abs(wanted - given) <= tolerance + 4 * Number.EPSILON * Math.max(Math.abs(wanted), Math.abs(given));

function agree(key: Quantity, given: Quantity, tolerance: number): boolean {
  if (given.unit !== '' && !isSameAnswer(`1 ${key.unit}`, `1 ${given.unit}`)) return false;
  const percentLeftOut = key.scale === 0.01 && given.scale === 1;
  return (
    isWithin(key.value, (given.value * given.scale) / key.scale, tolerance) ||
    (percentLeftOut && isWithin(key.value, given.value, tolerance))
  );
}

/** The unit may be left out, but not changed. `tolerance` is in the key's own unit. */
export function isSameQuantity(key: string, given: string, tolerance: number): boolean {
  const wanted = quantitiesIn(key);
  return quantitiesIn(given).some((quantity) => wanted.some((each) => agree(each, quantity, tolerance)));
}

// A few bits that say which runs of three characters a text may hold. A search reads only the texts that pass.
import { raw, type Sql } from '../core/sql';

/** Two halves make a column, as bit operators stop at 32 bits and exact numbers at 53. */
const HALF = 26;
const HALVES = 6;
const SPACE = 32;
const halves = new Int32Array(HALVES);

const columnFrom = (half: number) => (halves[half] as number) * 2 ** HALF + (halves[half + 1] as number);

/** Devices store these, so changing them takes a migration that rebuilds the search table. */
export function trigramsOf(text: string) {
  halves.fill(0);
  let first = 0;
  let second = 0;
  for (let at = 0; at < text.length; at += 1) {
    const third = text.charCodeAt(at);
    // Runs that span words would fill the bits and rule out little. Arithmetic is quicker here than a branch.
    const isInWord = ((SPACE - first) & (SPACE - second) & (SPACE - third)) >>> 31;
    const bit = (Math.imul((first << 14) ^ (second << 7) ^ third, 0x9e3779b1) >>> 12) % (HALF * HALVES);
    const place = (bit / HALVES) | 0;
    const half = bit - place * HALVES;
    halves[half] = (halves[half] as number) | (isInWord << place);
    first = second;
    second = third;
  }
  return { trigrams0: columnFrom(0), trigrams1: columnFrom(2), trigrams2: columnFrom(4) };
}

const countBits = (bits: number) => bits.toString(2).replaceAll('0', '').length;

/** Conditions on questionSearch that hold for every text with all of these terms. The strictest comes first. */
export const mayHold = (terms: readonly string[]): Sql[] =>
  Object.entries(trigramsOf(terms.join(' ')))
    .filter(([, bits]) => bits !== 0)
    .sort(([, a], [, b]) => countBits(b) - countBits(a))
    .map(([column, bits]) => raw(`${column} & ${bits} = ${bits}`));

// Finds an earlier text with nearly the same words, without comparing every pair.
import { foldForSearch } from '../folding';

/** The share of their words that two texts have in common, from which they count as nearly the same. */
const ALIKE = 0.7;
/** Bounds the time in a bank whose questions all follow one template. */
const MOST_COMPARED = 20;

const WORD = /[\u3040-\u9fff]|[\p{L}\p{M}\d]+|[-+*/^=<>]/gu;
/** A question's own number, as in `12. Which…`. */
const LEADING_NUMBER = /^\(?\d{1,4}[.)、] ?(?!\d)/;
const TURNS_MEANING = /\d|^[+*/^=<>]$|^(?:not|no|never|except|least|false|incorrect|不|非|错|否)$/;

export interface Wording {
  /** Longest first, as long words are the rare ones. */
  words: string[];
  /** Numbers, signs and negations. Texts that differ in one ask different things. */
  essentials: string;
}

export function wordingOf(text: string): Wording {
  const words = foldForSearch(text).replace(LEADING_NUMBER, '').match(WORD) ?? [];
  return {
    words: [...new Set(words)].sort((a, b) => b.length - a.length || (a < b ? -1 : 1)),
    essentials: words.filter((word) => TURNS_MEANING.test(word)).join(' '),
  };
}

export class SimilarTexts<Item> {
  private readonly byWord = new Map<string, { words: string[]; item: Item }[]>();

  /** Adds an item, and gives an earlier one of the same group that is worded nearly the same and `fits`. */
  add(
    item: Item,
    group: string,
    { words, essentials }: Wording,
    fits: (other: Item) => boolean,
  ): Item | undefined {
    const isAlike = (others: string[]) => {
      const shared = others.filter((word) => own.has(word)).length;
      return shared >= ALIKE * (words.length + others.length - shared);
    };
    const own = new Set(words);
    const entry = { words, item };
    let found: Item | undefined;
    // Two texts that are this alike must share a word among their first few.
    for (const word of words.slice(0, words.length - Math.ceil(ALIKE * words.length) + 1)) {
      const key = `${word} ${essentials} ${group}`;
      const earlier = this.byWord.get(key);
      if (!earlier) this.byWord.set(key, [entry]);
      else {
        found ??= earlier.find((other) => isAlike(other.words) && fits(other.item))?.item;
        if (earlier.push(entry) > MOST_COMPARED) earlier.shift();
      }
    }
    return found;
  }
}

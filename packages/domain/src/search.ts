// Reads what is typed into a search field.
import { foldForSearch } from './folding';

/** Folded text that a match must hold, and folded text that it must not. */
export interface SearchTerms {
  wanted: string[];
  unwanted: string[];
}

// An unclosed quote is a phrase that is still being typed.
const TERM = /(-?)(?:["“”＂]([^"“”＂]*)["“”＂]?|(\S+))/g;
const MOST_TERMS = 50;

export function parseSearch(typed: string): SearchTerms {
  const terms: SearchTerms = { wanted: [], unwanted: [] };
  // Folded one by one, so that the minus sign of a pasted `−5` leaves nothing out.
  for (const [, minus, phrase, word] of [...typed.matchAll(TERM)].slice(0, MOST_TERMS)) {
    const text = foldForSearch(phrase ?? word ?? '');
    if (text) (minus ? terms.unwanted : terms.wanted).push(text);
  }
  return terms;
}

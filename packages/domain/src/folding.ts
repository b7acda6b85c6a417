// Ways to compare text that people typed: strictly for answers, loosely for search.
/** Most fields have none of this, and need only lower case. */
const MORE_THAN_CASE = /[^ -~]|^ | (?![^ ])/;
const WIDE_OR_HALF_WIDTH = /[\uff00-\uffef]+/g;
/** What text copied from a PDF has for plain letters: `ﬁ`, `µ` and `⼈`. */
const LOOK_ALIKES = /[\ufb00-\ufb06\u00b5\u2f00-\u2fd5]+/g;
const DASHES = /[\u2010-\u2013\u2212]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2064\u2066-\u2069\ufeff]/g;
const ACCENTS = /[\u0300-\u036f]/g;

const squeeze = (text: string) => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

function foldForm(text: string): string {
  return (
    text
      // NFKC on these blocks alone: over the whole text it would turn 10² into 102.
      .replace(WIDE_OR_HALF_WIDTH, (run) => run.normalize('NFKC'))
      .replace(INVISIBLE, '')
      .replace(/[\u2018\u2019\u201a\u201b\u02bc]/g, "'")
      .replace(/[\u201c-\u201f]/g, '"')
      .toLowerCase()
      .replace(/ς/g, 'σ')
  );
}

/** Ignores case, width, ligatures, the kind of quote or dash, invisible characters and spacing. Accents count. */
export function foldAnswer(text: string): string {
  const plain = text.replace(LOOK_ALIKES, (run) => run.normalize('NFKC')).replace(DASHES, '-');
  return squeeze(foldForm(plain).normalize('NFC'));
}

/**
 * Ignores case, accents, invisible characters, spacing, the kind of quote or dash, and special forms such as the
 * `ﬁ`, `µ`, `𝑥` and `₂` of a PDF. Devices store its results, so changing them takes a migration that rebuilds
 * their search text.
 */
export function foldForSearch(text: string): string {
  if (!MORE_THAN_CASE.test(text)) return text.toLowerCase();
  const plain = foldForm(text.normalize('NFKD'))
    .replace(ACCENTS, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2044/g, '/');
  return squeeze(plain.normalize('NFC'));
}

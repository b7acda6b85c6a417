// Shuffles a question's options, where that cannot change what they mean.
import type { QuestionContent } from '../questions/content';

/** "All of these", "Neither", 以上都是 and their kin speak of the options before them. */
const ABOUT_THE_OTHERS = new RegExp(
  [
    /\b(?:all|none|both|neither|any|each|either|some|more than one)\b.{0,24}\b(?:above|these|those|them|foregoing|preceding|options|choices|answers)\b/,
    /^\W*(?:all|none|both|neither)(?: (?:are|is) (?:correct|true|right|false|wrong))?\W*$/,
    /以上|上述|前[两三四]|[都均皆](?:不?[对是]|不?正确|错)|すべて|いずれも|모두/,
    /\b(?:anteriores|ci-dessus|précédentes|genannten|precedenti)|перечисленн|вышеуказанн/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'i',
);

/** "A and B", "(a), (c)", "Only B" or "A、B". */
const OPTION_NAMES_LETTERS =
  /(?<![\w'])[A-H]\W{0,3}(?:and|n?or|&|[,+、，和与及或и]|und|et|y)\W{0,3}[A-H](?![\w'])|^\W*(?:only \W?[A-H]|[A-H]\W? only)\W*$/i;
/** "Option B", "C is wrong", "(D)", 故选B or A项. */
const TEXT_NAMES_LETTER =
  /(?:[Oo]ptions?|[Cc]hoices?|[Aa]nswers?|选项?|答案)(?: is|为|是)?[\s:：(（*]{0,4}[A-H]{1,4}(?![\w'])|(?<![\w'])[A-H](?: (?:is|are) (?:the )?(?:(?:in)?correct|right|wrong|true|false)|选?项|[对错]|不?正确)|(?<!\w)[(（][A-H][)）]/;

/** The same seed gives the same numbers, from 0 to just under 1. */
function randomFrom(seed: number): () => number {
  let count = 0;
  return () => {
    const wave = Math.sin(seed + (count += 1) * 12.9898) * 43_758.5453;
    return wave - Math.floor(wave);
  };
}

/**
 * The question as it is shown. Options that speak of the others stay at the end, and nothing moves if any text
 * names an option by its letter, as that comes from its place.
 */
export function withShuffledOptions(content: QuestionContent, seed: number): QuestionContent {
  const { options, stem, explanation } = content;
  const namesLetters =
    options.some(({ text }) => OPTION_NAMES_LETTERS.test(text)) ||
    [stem, explanation, ...options.map(({ text }) => text)].some((text) => TEXT_NAMES_LETTER.test(text));
  if (namesLetters) return content;

  const firstFixed = options.findIndex(({ text }) => ABOUT_THE_OTHERS.test(text));
  const free = firstFixed < 0 ? options.length : firstFixed;
  const random = randomFrom(seed);
  const shuffled = options
    .slice(0, free)
    .map((option) => ({ option, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
  return { ...content, options: [...shuffled, ...options.slice(free)] };
}

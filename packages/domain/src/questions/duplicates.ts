// When two questions are the same one, and how to compare the copies.
import { foldForSearch } from '../folding';
import { mediaIdsIn } from '../media';
import { toPlainText } from '../rich-text';
import { type QuestionContent, type QuestionOption, tidyContent } from './content';

/** Only here does a capital carry no meaning: `CO` is not `Co`, and `Polish` is not `polish`. */
const SENTENCE_CAPITAL = /^\p{Lu}(?=\p{Ll}{2,} )/u;

const comparable = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(SENTENCE_CAPITAL, (capital) => capital.toLowerCase());

const comparableField = (markdown: string) => comparable(toPlainText(markdown)) + mediaIdsIn(markdown).join();

/**
 * Equal for duplicates: the same stem and pictures with the same options in any order or, where there are no
 * options, the same answer. Emphasis, spacing and the kind of quote do not count. Accents and case do.
 */
export function duplicateKeyOf({ type, stem, options, blanks, referenceAnswer }: QuestionContent): string {
  const rest = {
    choice: () => options.map(({ text }) => comparableField(text)).sort(),
    blank: () => blanks.map(({ accepted }) => accepted.map(comparable).sort().join('\t')),
    open: () => [comparableField(referenceAnswer)],
  };
  return [comparableField(stem), ...rest[type]()].join('\n');
}

/** Gives a duplicate's options the order and keys of the original's, so that only real differences are left. */
export function alignOptions(copy: QuestionContent, original: QuestionContent): QuestionContent {
  const free = [...copy.options];
  const take = (fits: (option: QuestionOption) => boolean) => {
    const index = free.findIndex(fits);
    return index < 0 ? undefined : free.splice(index, 1)[0];
  };
  const pairs = original.options
    .map((own) => ({ own, twin: take(({ text }) => text === own.text) }))
    .map(({ own, twin }) => ({
      own,
      twin: twin ?? take(({ text }) => foldForSearch(text) === foldForSearch(own.text)),
    }))
    .flatMap(({ own, twin = take(() => true) }) => (twin ? { key: own.key, twin } : []));
  if (free.length > 0) return copy;
  return tidyContent({
    ...copy,
    options: pairs.map(({ key, twin }) => ({ key, text: twin.text })),
    correctKeys: pairs.flatMap(({ key, twin }) => (copy.correctKeys.includes(twin.key) ? key : [])),
  });
}

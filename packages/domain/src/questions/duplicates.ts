// When two questions are the same one, and how to compare the copies.
import { foldForSearch } from '../folding';
import { comparableField, comparableText } from './comparing';
import { type QuestionContent, type QuestionOption, tidyContent } from './content';

/**
 * Equal for duplicates: the same stem and pictures with the same options in any order or, where there are no
 * options, the same answer. Emphasis, spacing and the kind of quote do not count. Accents and case do.
 */
export function duplicateKeyOf({ type, stem, options, blanks, referenceAnswer }: QuestionContent): string {
  const rest = {
    choice: () => options.map(({ text }) => comparableField(text)).sort(),
    blank: () => blanks.map(({ accepted }) => accepted.map(comparableText).sort().join('\t')),
    open: () => [comparableField(referenceAnswer)],
  };
  return [comparableField(stem), ...rest[type]()].join('\n');
}

/** Equal for copies that differ in nothing but the order of their options. */
export const fingerprintOf = ({ options, correctKeys, ...rest }: QuestionContent): string =>
  JSON.stringify([rest, options.map(({ key, text }) => `${correctKeys.includes(key)} ${text}`).sort()]);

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

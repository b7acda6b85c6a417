// Prepares two copies of a question for comparison.
import { foldForSearch } from '../folding';
import { type QuestionContent, type QuestionOption, tidyContent } from './content';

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

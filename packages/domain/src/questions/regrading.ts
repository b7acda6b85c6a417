// What an answer to an earlier version of a question means for the version that stands now.
import { foldAnswer } from '../folding';
import type { Answer, Grade } from '../practice/answer';
import { gradeLocally } from '../practice/grading';
import type { QuestionContent } from './content';

/**
 * For each option of `then` that is still there, its key in `now`. The same text counts before the same key,
 * as two options may have been retyped in each other's place, and a merged duplicate has keys of its own.
 */
export function optionKeysNow(then: QuestionContent, now: QuestionContent): Map<string, string> {
  const keys = new Map<string, string>();
  const free = new Set(now.options);
  for (const parts of [['key', 'text'], ['text'], ['key']] as const) {
    for (const old of then.options.filter(({ key }) => !keys.has(key))) {
      const option = [...free].find((candidate) => parts.every((part) => candidate[part] === old[part]));
      if (!option) continue;
      keys.set(old.key, option.key);
      free.delete(option);
    }
  }
  return keys;
}

/** Null when the learner could not have given today's answer: the type, the gaps or the right option is new. */
export function gradeByCurrentKey(then: QuestionContent, answer: Answer, now: QuestionContent): Grade | null {
  if (then.type !== now.type || now.type === 'open') return null;
  if (now.type === 'blank')
    return then.blanks.length === now.blanks.length ? gradeLocally(now, answer) : null;
  const keys = optionKeysNow(then, now);
  const offered = new Set(keys.values());
  if (!now.correctKeys.every((key) => offered.has(key))) return null;
  return gradeLocally(now, {
    selectedKeys: answer.selectedKeys?.map((key) => keys.get(key) ?? `removed ${key}`),
  });
}

export function hasKeyChanged(then: QuestionContent, now: QuestionContent): boolean {
  const keys = optionKeysNow(then, now);
  const describe = ({ blanks }: QuestionContent, correct: (string | undefined)[]) =>
    JSON.stringify([correct.sort(), blanks.map(({ accepted }) => accepted.map(foldAnswer).sort())]);
  return (
    describe(
      then,
      then.correctKeys.map((key) => keys.get(key)),
    ) !== describe(now, [...now.correctKeys])
  );
}

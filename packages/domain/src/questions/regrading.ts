// What an answer to an earlier version of a question means for the version that stands now.
import type { Answer } from '../practice/answer';
import { comparableField, differsByTypos } from './comparing';
import type { QuestionContent, QuestionOption } from './content';
import { followGaps } from './gaps';

/** An option whose text changed by more than a typo. Only the learner knows if it still means the same. */
export interface Rewording {
  key: string;
  from: string;
  to: string;
}

/** Where options differ from each other only in spelling, spelling is what the question asks about. */
const isMended = (old: QuestionOption, option: QuestionOption, all: readonly QuestionOption[]) =>
  differsByTypos(old.text, option.text) &&
  !all.some(({ key, text }) => key !== old.key && key !== option.key && differsByTypos(text, option.text));

/**
 * For each option of `then` that is still there, its key in `now`. The same text counts before the same key,
 * as two options may have been retyped in each other's place, and a merged duplicate has keys of its own.
 */
export function optionKeysNow(
  then: QuestionContent,
  now: QuestionContent,
  meansTheSame: (rewording: Rewording) => boolean = () => false,
): Map<string, string> {
  const all = [...then.options, ...now.options];
  const tests: ((old: QuestionOption, option: QuestionOption) => boolean)[] = [
    (old, option) => old.key === option.key && old.text === option.text,
    (old, option) => comparableField(old.text) === comparableField(option.text),
    (old, option) => isMended(old, option, all),
    (old, { key, text }) => old.key === key && meansTheSame({ key, from: old.text, to: text }),
  ];
  const keys = new Map<string, string>();
  const free = new Set(now.options);
  for (const fits of tests) {
    for (const old of then.options.filter(({ key }) => !keys.has(key))) {
      const option = [...free].find((candidate) => fits(old, candidate));
      if (!option) continue;
      keys.set(old.key, option.key);
      free.delete(option);
    }
  }
  return keys;
}

/** For each blank of `now`, its place in `then`. A gap counts as moved only when its answers went with it. */
function blankPlacesThen(then: QuestionContent, now: QuestionContent): number[] {
  const origins = followGaps(then.stem, now.stem);
  const places = now.blanks.map(({ accepted }, index) => {
    const origin = origins[index] ?? index;
    const followed = then.blanks[origin]?.accepted.some((answer) => accepted.includes(answer));
    return origin === index || followed ? origin : -1;
  });
  return places.includes(-1) ? places.map((_, index) => index) : places;
}

/**
 * An old answer with today's option keys and order of gaps. Null when the learner could not have given today's
 * answer: the type, the number of gaps or the right option is new.
 */
export function answerInTermsOf(
  then: QuestionContent,
  answer: Answer,
  now: QuestionContent,
  meansTheSame?: (rewording: Rewording) => boolean,
): Answer | null {
  if (then.type !== now.type || now.type === 'open') return null;
  if (now.type === 'blank') {
    if (then.blanks.length !== now.blanks.length) return null;
    return { blankAnswers: blankPlacesThen(then, now).map((place) => answer.blankAnswers?.[place] ?? '') };
  }
  const keys = optionKeysNow(then, now, meansTheSame);
  const offered = new Set(keys.values());
  if (!now.correctKeys.every((key) => offered.has(key))) return null;
  return { selectedKeys: (answer.selectedKeys ?? []).map((key) => keys.get(key) ?? `removed ${key}`) };
}

/** The options that were picked or are right now, and that were reworded in between. */
export function rewordingsAffecting(
  then: QuestionContent,
  answer: Answer,
  now: QuestionContent,
): Rewording[] {
  const found: Rewording[] = [];
  optionKeysNow(then, now, (rewording) => found.push(rewording) > 0);
  return found.filter(({ key }) => answer.selectedKeys?.includes(key) || now.correctKeys.includes(key));
}

/** Whether some answer might be graded differently. Any change to a blank counts, whatever the rules make of it. */
export function hasKeyChanged(then: QuestionContent, now: QuestionContent): boolean {
  if (then.type !== now.type) return true;
  if (now.type === 'blank') {
    const keyOf = ({ blanks, anyOrder }: QuestionContent) =>
      JSON.stringify([
        !anyOrder,
        blanks.map(({ accepted, match, tolerance }) => [accepted, match, tolerance]),
      ]);
    return keyOf(then) !== keyOf(now);
  }
  const keys = optionKeysNow(then, now);
  return (
    then.correctKeys.length !== now.correctKeys.length ||
    !then.correctKeys.every((key) => now.correctKeys.includes(keys.get(key) ?? ''))
  );
}

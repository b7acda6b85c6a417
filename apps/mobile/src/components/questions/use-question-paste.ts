// Reads a whole typed question that was pasted into the stem of an empty form.
import { contentOf, type QuestionContent, tidyContent } from '@aqb/domain';
import { useLayoutEffect, useRef } from 'react';

import { showToast } from '../../stores/toasts';
import { loadFormats } from '../../workflows/formats';
import { newOptionKey } from './form-parts';

/** More than one line, or options within a line. Anything else is not worth loading the readers for. */
const MAY_BE_WHOLE = /\S\s*\n\s*\S|[\s(（][Bb][.)．、）]/;

/** Without a key, `1. 2. 3.` may be steps and `(a) (b)` parts, which belong in the stem. */
const LETTERED_OPTIONS = /[\s(（][Bc][.)．、）]/;

function isEmpty(content: QuestionContent): boolean {
  const { stem, options, blanks, referenceAnswer, explanation } = tidyContent(content);
  const parts = [
    stem,
    referenceAnswer,
    explanation,
    ...options.map(({ text }) => text),
    ...blanks.flatMap(({ accepted }) => accepted),
  ];
  return parts.join('').trim() === '';
}

async function readWhole(text: string) {
  const { readTypedList } = await loadFormats();
  const [found, more] = await readTypedList(text, { markdown: true });
  const hasOptions = (found?.question.options.length ?? 0) > 1 && LETTERED_OPTIONS.test(text);
  if (!found || more || (found.problem && !hasOptions)) return undefined;
  const { question, reference = '' } = found;
  const keys = new Map(question.options.map(({ key }) => [key, newOptionKey()]));
  const content = contentOf(question.type, {
    ...question,
    options: question.options.map(({ key, text: option }) => ({ key: keys.get(key) ?? key, text: option })),
    correctKeys: question.correctKeys.flatMap((key) => keys.get(key) ?? []),
  });
  return { content, reference };
}

/** The result is told of each change to the stem. `fill` also gets the question's own number, if it had one. */
export function useQuestionPaste(
  value: QuestionContent,
  fill: (content: QuestionContent, reference: string) => void,
) {
  const latest = useRef({ value, fill });
  useLayoutEffect(() => void (latest.current = { value, fill }));

  return async (stem: string) => {
    if (!isEmpty(value) || !MAY_BE_WHOLE.test(stem)) return;
    // The text is in the field already, so nothing is lost if the readers cannot be loaded.
    const whole = await readWhole(stem).catch(() => undefined);
    const asPasted = latest.current.value;
    if (!whole || asPasted.stem !== stem || !isEmpty({ ...asPasted, stem: '' })) return;
    latest.current.fill(whole.content, whole.reference);
    showToast('Filled in from the pasted question', {
      label: 'Keep as text',
      onPress: () => latest.current.fill(asPasted, ''),
    });
  };
}

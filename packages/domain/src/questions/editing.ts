// The changes that the question form makes. Content keeps the fields of every type until it is saved.
import { blankMarks } from '../rich-text/atoms';
import { trimSelection, type EditedText } from '../rich-text/edits';
import { escapePlainText, toReadableText } from '../rich-text/plain-text';
import { type Blank, tidyContent, type QuestionContent, type QuestionType } from './content';
import { followGaps } from './gaps';

const GAP = '___';
const emptyBlanks = (count: number): Blank[] => Array.from({ length: count }, () => ({ accepted: [''] }));
const isUnanswered = ({ accepted }: Blank) => accepted.every((answer) => answer.trim() === '');

/** `newKey` must never repeat a key, also one of a removed option, because attempts refer to options by key. */
export const addOption = (content: QuestionContent, newKey: () => string): QuestionContent => ({
  ...content,
  options: [...content.options, { key: newKey(), text: '' }],
});

export const removeOption = (content: QuestionContent, key: string): QuestionContent => ({
  ...content,
  options: content.options.filter((option) => option.key !== key),
  correctKeys: content.correctKeys.filter((correct) => correct !== key),
});

export function moveOption(content: QuestionContent, from: number, to: number): QuestionContent {
  const options = [...content.options];
  options.splice(to, 0, ...options.splice(from, 1));
  return { ...content, options };
}

/** Also drops a key that names no option, as an imported draft may have. */
export const toggleCorrect = (content: QuestionContent, key: string): QuestionContent => ({
  ...content,
  correctKeys: content.options
    .map((option) => option.key)
    .filter((other) => content.correctKeys.includes(other) !== (other === key)),
});

/** Gives the type the empty rows that it starts with, and keeps whatever was typed for the others. */
export function withType(
  content: QuestionContent,
  type: QuestionType,
  newKey: () => string,
): QuestionContent {
  const next = { ...content, type };
  if (type === 'choice' && next.options.length === 0) return addOption(addOption(next, newKey), newKey);
  if (type !== 'blank') return next;
  const missing = Math.max(1, blankMarks(next.stem).length) - next.blanks.length;
  return { ...next, blanks: [...next.blanks, ...emptyBlanks(Math.max(0, missing))] };
}

/**
 * Keeps each blank's answers with its gap as gaps are typed, moved or deleted. Typed answers are never dropped:
 * without a gap they wait at the end for the next new one, as between cutting a clause and pasting it.
 */
export function withStem(content: QuestionContent, stem: string): QuestionContent {
  if (content.type !== 'blank') return { ...content, stem };
  const origins = followGaps(content.stem, stem);
  const oldGaps = blankMarks(content.stem).length;
  const waiting = content.blanks.filter(
    (blank, index) => !origins.includes(index) && (index >= oldGaps || !isUnanswered(blank)),
  );
  const placed = origins.map(
    (origin) => (origin === undefined ? waiting.shift() : content.blanks[origin]) ?? { accepted: [''] },
  );
  const blanks = [...placed, ...waiting];
  return { ...content, stem, blanks: blanks.length > 0 ? blanks : emptyBlanks(1) };
}

/** Turns the stem's selection into a gap whose accepted answer is the selected text. */
export function makeBlank(
  content: QuestionContent,
  stem: EditedText,
): { content: QuestionContent; stem: EditedText } {
  const { text, start, end } = trimSelection(stem);
  const marks = blankMarks(text);
  if (marks.some((mark) => mark.start <= end && start <= mark.end)) return { content, stem };

  const index = marks.filter((mark) => mark.end <= start).length;
  const blanks = content.blanks.filter((blank, at) => at < marks.length || !isUnanswered(blank));
  // Answers that were typed before their gap was placed get this one.
  if (start < end || blanks.length <= marks.length) {
    blanks.splice(index, 0, { accepted: [toReadableText(text.slice(start, end))] });
  }
  const gapped = text.slice(0, start) + GAP + text.slice(end);
  const caret = start + GAP.length;
  return { content: { ...content, stem: gapped, blanks }, stem: { text: gapped, start: caret, end: caret } };
}

/** A stem that marks its gaps gets one more at the end. */
export function addBlank(content: QuestionContent): QuestionContent {
  const marks = blankMarks(content.stem).length;
  const stem = marks > 0 && marks === content.blanks.length ? `${content.stem} ${GAP}` : content.stem;
  return { ...content, stem, blanks: [...content.blanks, ...emptyBlanks(1)] };
}

/** Puts the blank's first answer back into the stem, in place of its gap. */
export function removeBlank(content: QuestionContent, index: number): QuestionContent {
  const marks = blankMarks(content.stem);
  const mark = marks.length === content.blanks.length ? marks[index] : undefined;
  const answer = escapePlainText(content.blanks[index]?.accepted[0] ?? '');
  return {
    ...content,
    stem: mark ? content.stem.slice(0, mark.start) + answer + content.stem.slice(mark.end) : content.stem,
    blanks: content.blanks.filter((_, at) => at !== index),
  };
}

/** Whether saving either would store the same question. */
export const isSameContent = (a: QuestionContent, b: QuestionContent): boolean =>
  JSON.stringify(tidyContent(a)) === JSON.stringify(tidyContent(b));

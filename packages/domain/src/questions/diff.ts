// Word by word, how one version of a question differs from another.
import { diffArrays } from 'diff/lib/diff/array.js';

import { type Blank, optionLetter, type QuestionContent, type QuestionType } from './content';

export interface DiffPart {
  kind: 'same' | 'added' | 'removed';
  text: string;
}

export interface FieldDiff {
  label: string;
  parts: DiffPart[];
}

export const QUESTION_TYPE_NAMES: Record<QuestionType, string> = {
  choice: 'Multiple choice',
  blank: 'Fill in the blank',
  open: 'Open-ended',
};

/** An image is one word. So is each character of a script that is written without spaces. */
const WORD = /!\[[^\]\n]{0,200}\]\(media:[\w.]+\)|[\w\u00c0-\u06ff]+|\s+|[^]/gu;
/** Past this many changed words a field counts as rewritten, which bounds the time. */
const MAX_CHANGES = 600;

const nameImages = (text: string) =>
  text.replace(/!\[[^\]\n]{0,200}\]\(media:(\w{4})[\w.]+\)/g, '[Image $1]');

/** Changes that only spaces part read better as one: all that went, then all that came. */
function gathered(parts: DiffPart[]): DiffPart[] {
  const result: DiffPart[] = [];
  let [removed, added] = ['', ''];
  parts.forEach(({ kind, text }, index) => {
    const bridges = text === ' ' && index > 0 && index < parts.length - 1;
    if (kind === 'same' && !bridges) {
      result.push({ kind: 'removed', text: removed }, { kind: 'added', text: added }, { kind, text });
      [removed, added] = ['', ''];
      return;
    }
    if (kind !== 'added') removed += text;
    if (kind !== 'removed') added += text;
  });
  return [...result, { kind: 'removed', text: removed }, { kind: 'added', text: added }];
}

export function diffWords(before: string, after: string): DiffPart[] {
  const wordsOf = (text: string): string[] => text.match(WORD) ?? [];
  const parts: DiffPart[] = diffArrays(wordsOf(before), wordsOf(after), { maxEditLength: MAX_CHANGES })?.map(
    ({ added, removed, value }) => ({
      kind: added ? 'added' : removed ? 'removed' : 'same',
      text: value.join(''),
    }),
  ) ?? [
    { kind: 'removed', text: before },
    { kind: 'added', text: after },
  ];
  return gathered(parts)
    .filter(({ text }) => text !== '')
    .map((part) => ({ ...part, text: nameImages(part.text) }));
}

const keyText = ({ options, correctKeys }: QuestionContent) =>
  options.flatMap(({ key, text }, index) =>
    correctKeys.includes(key) ? [`${optionLetter(index)}. ${text}`] : [],
  );

/** How a blank is matched, where that is not the usual way. */
export function describeMatch({ match, tolerance }: Blank): string | undefined {
  if (match === 'number') return tolerance ? `any number within ${tolerance}` : 'any equal number';
  return match && 'exactly as written';
}

const blankText = (blank?: Blank) =>
  blank && blank.accepted.join(' / ') + (blank.match ? ` (${describeMatch(blank)})` : '');
const orderText = ({ anyOrder }: QuestionContent) => (anyOrder ? 'Any order' : 'In order');

/** The fields that differ, in reading order. Options are matched by key, so a moved one is not a rewritten one. */
export function diffContents(before: QuestionContent, after: QuestionContent): FieldDiff[] {
  const diffs: FieldDiff[] = [];
  const compare = (label: string, from = '', to = '') => {
    if (from !== to) diffs.push({ label, parts: diffWords(from, to) });
  };
  const replace = (label: string, from: string, to: string) => {
    const gap: DiffPart[] = from && to ? [{ kind: 'same', text: ' ' }] : [];
    if (from !== to) diffs.push({ label, parts: [...diffWords(from, ''), ...gap, ...diffWords('', to)] });
  };
  const placeIn = ({ options }: QuestionContent, key: string) =>
    options.findIndex((option) => option.key === key);

  replace('Type', QUESTION_TYPE_NAMES[before.type], QUESTION_TYPE_NAMES[after.type]);
  compare('Question', before.stem, after.stem);
  after.options.forEach(({ key, text }, index) => {
    const was = placeIn(before, key);
    const label = `Option ${optionLetter(index)}`;
    if (was < 0 || was === index) compare(label, before.options[was]?.text, text);
    else
      diffs.push({
        label: `${label} (was ${optionLetter(was)})`,
        parts: diffWords(before.options[was]?.text ?? '', text),
      });
  });
  before.options.forEach(({ key, text }, index) => {
    if (placeIn(after, key) < 0) compare(`Option ${optionLetter(index)} (removed)`, text, '');
  });
  if ([...before.correctKeys].sort().join() !== [...after.correctKeys].sort().join()) {
    replace('Correct answer', keyText(before).join('\n'), keyText(after).join('\n'));
  }
  for (let index = 0; index < Math.max(before.blanks.length, after.blanks.length); index += 1) {
    compare(`Blank ${index + 1}`, blankText(before.blanks[index]), blankText(after.blanks[index]));
  }
  replace('Order of answers', orderText(before), orderText(after));
  compare('Reference answer', before.referenceAnswer, after.referenceAnswer);
  compare('Explanation', before.explanation, after.explanation);
  return diffs;
}

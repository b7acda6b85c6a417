// Finds the text that leads up to a question and belongs in its stem.
import type { Block } from './block';
import type { Line } from './lines';
import { isAside } from './neighbours';

const ENDS_SENTENCE = /[.。?？:：]["”’)）]?$/;
const EXPLAINS = /\b(?:correct|answers?|because)\b|答案|正确/i;

/** Whether a paragraph of its own follows the last question, which suggests that others have one too. */
export function endsInSentence(lines: Line[]): boolean {
  let at = lines.length - 1;
  while (lines[at]?.kind === 'blank') at--;
  if (lines[at]?.kind !== 'text' || !ENDS_SENTENCE.test(lines[at]?.raw ?? '')) return false;
  while (lines[at]?.kind === 'text' || lines[at]?.kind === 'blank') at--;
  const above = lines[at];
  return above?.kind !== 'label' || above.label !== 'explanation';
}

/**
 * Takes an unnumbered stem, which starts at `start`, back over the paragraphs that lead up to it. It stops at a
 * title, and at what may belong to the question `above`.
 */
export function passageStart(prose: Line[], start: number, above?: Block): number {
  if (above && (above.opening || above.options.length === 0)) return start;
  const earlierOptions = above?.options.map(({ lines }) => lines[0] ?? '').filter(({ length }) => length > 2);
  const isPassage = (line: Line) =>
    !isAside(line) &&
    !EXPLAINS.test(line.raw) &&
    !earlierOptions?.some((option) => line.raw.includes(option));
  for (;;) {
    let end = start;
    while (prose[end - 1]?.kind === 'blank') end--;
    let first = end;
    while (first > 0 && prose[first - 1]?.kind !== 'blank') first--;
    const leadsUp = ENDS_SENTENCE.test(prose[end - 1]?.raw ?? '') && prose.slice(first, end).every(isPassage);
    if (!leadsUp || (above && first === 0)) return start;
    start = first;
  }
}

const NAMES_RANGE = /\bquestions (\d+) ?(?:[-–]|to|and) ?(\d+)|(?<!\d)(\d+) ?[-–~～至] ?(\d+) ?小?题/i;
const MOST_SHARING = 30;

export interface SharedPassage {
  first: number;
  last: number;
  lines: Line[];
}

/** Takes "Questions 4-6 refer to…" and what follows it out of the prose above question `first`. */
export function takeSharedPassage(prose: Line[], first: number): SharedPassage | undefined {
  for (const [at, { kind, raw, line }] of prose.entries()) {
    const [from, last = 0] = NAMES_RANGE.exec(raw)?.slice(1).filter(Boolean).map(Number) ?? [];
    if (kind !== 'text' || from !== first || last <= first || last - first >= MOST_SHARING) continue;
    const text = prose
      .splice(at)
      .map((each) => each.raw)
      .join('\n');
    return { first, last, lines: [{ kind, line, raw: `${text.trimEnd()}\n`, text }] };
  }
  return undefined;
}

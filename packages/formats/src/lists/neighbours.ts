// What the lines around a line say about it.
import type { Line } from './lines';

/** How far to look. It keeps reading linear in a file of plain prose. */
export const LOOKAROUND = 60;
const PROSE = new Set(['blank', 'text', 'code', 'bullet']);

export const isFirstOption = (line?: Line): boolean =>
  line?.kind === 'checkbox' || (line?.kind === 'option' && line.position === 0);
export const isAnswerLabel = (line?: Line): boolean => line?.kind === 'label' && line.label === 'answer';
/** Code or a quotation. */
export const isAside = ({ kind, raw }: Line): boolean => kind === 'code' || /^\s*>/.test(raw);

/** The next number, option, label, heading or rule. */
export function following(lines: Line[], at: number): Line | undefined {
  for (let next = at + 1; next < at + LOOKAROUND; next++) {
    if (!PROSE.has(lines[next]?.kind ?? '')) return lines[next];
  }
  return undefined;
}

/** Whether a numbered line has options or an answer of its own. */
export function opensQuestion(lines: Line[], at: number): boolean {
  const next = following(lines, at);
  return isFirstOption(next) || (isAnswerLabel(next) && lines[at]?.text !== '');
}

/** Whether a numbered line starts statements that stand between an unnumbered stem and its options. */
export function startsStatements(lines: Line[], at: number): boolean {
  if (!/[?:？：]$/.test(lines[at - 1]?.raw ?? '') || lines[at + 1]?.kind !== 'numbered') return false;
  return isFirstOption(
    lines.slice(at + 1, at + LOOKAROUND).find(({ kind }) => kind !== 'numbered' && kind !== 'blank'),
  );
}

/** Whether a Markdown heading is itself a question. */
export function headsAnswer(lines: Line[], at: number, heading: Line): boolean {
  const below = lines.slice(at + 1, at + 4).find(({ kind }) => kind !== 'blank');
  return (
    heading.raw.startsWith('#') &&
    opensQuestion(lines, at) &&
    (below?.kind !== 'text' || /[?？]$/.test(heading.text))
  );
}

/**
 * Where the stem of an unnumbered question starts in the prose above its options: at the last paragraph,
 * or at one that leads into it with a colon. Code and lists go with the paragraph above them.
 */
export function stemStart(prose: Line[], underExplanation: boolean): number {
  let start = prose.length;
  const skip = (test: (above: Line) => boolean) => {
    for (let above = prose[start - 1]; above && test(above); above = prose[start - 1]) start--;
  };
  const skipParagraph = () => skip((above) => above.kind !== 'blank' && !isAside(above));
  skip((above) => above.kind !== 'text' || isAside(above));
  const lastLine = Math.max(0, start - 1);
  skipParagraph();
  if (prose[start - 1]?.kind === 'blank' && /[:：]$/.test(prose[start - 2]?.raw ?? '')) {
    start--;
    skipParagraph();
  }
  // With no empty line after an explanation, only the last line can be told to be the question.
  return start === 0 && underExplanation ? lastLine : start;
}

/** How many lines remain without a last one that stands alone and reads as the next section's title. */
export function withoutClosingTitle(lines: Line[]): number {
  let last = lines.length - 1;
  while (lines[last]?.kind === 'blank') last--;
  const standsAlone = lines[last - 1]?.kind === 'blank' && lines[last + 1]?.kind === 'blank';
  return standsAlone && /^[A-Z][A-Za-z &]{2,40}$/.test(lines[last]?.raw ?? '') ? last : lines.length;
}

// Gaps in a stem. They pass through HTML as numbered marks, so that each blank ends up with its own answers.
export const gapMark = (index: number): string => `\ue020${index}\ue021`;

export const GAP_MARK = /\ue020(\d+)\ue021/g;
const MARK_OR_UNDERSCORES = /\\[\\_]|_{3,}|\ue020(\d+)\ue021/g;

/** The stem with `___` at each mark, and what those marks stand for in order. Its own underscores stay text. */
export function withGaps<Gap>(markdown: string, known: readonly Gap[]): { stem: string; gaps: Gap[] } {
  const gaps: Gap[] = [];
  const stem = markdown.replace(MARK_OR_UNDERSCORES, (mark, index: string | undefined, at: number) => {
    if (index === undefined) return mark.startsWith('_') ? mark.replaceAll('_', '\\_') : mark;
    const gap = known[Number(index)];
    if (gap === undefined) return '';
    gaps.push(gap);
    const before = /[_\\\ue021]/.test(markdown.charAt(at - 1)) ? ' ' : '';
    return `${before}___${markdown[at + mark.length] === '_' ? ' ' : ''}`;
  });
  return { stem, gaps };
}

// Splits a long field into sections, so that it is drawn a part at a time and a keystroke redraws only one.
import { anyOf, CODE_BLOCK, CODE_SPAN, ESCAPE, FORMULA } from './atoms';

export const SECTION_LENGTH = 3_000;

/** Where a section may end, and how long it must be by then. The later kinds show as a slight seam. */
const SEAMS = [
  { at: /\n\n(?=\S)/, from: SECTION_LENGTH },
  // Not before a table's row, a quoted line, or an item whose number depends on those above it.
  { at: /\n(?![\s>]|1[.)] |[^\n$]*\|)/, from: 1.3 * SECTION_LENGTH },
  { at: /(?<=[.,;$]) |。/, from: 1.6 * SECTION_LENGTH },
];
const SEAM = new RegExp(SEAMS.map(({ at }) => `(${at.source})`).join('|'));
const SCAN = anyOf([CODE_BLOCK, FORMULA, ESCAPE, CODE_SPAN, /^\|.*/, /\*\*[^*\n]+\*\*/, SEAM], 'gm');

/** They add up to the field. None ends within code, a formula or a table. */
export function sectionsOf(markdown: string): string[] {
  if (markdown.length <= SECTION_LENGTH) return [markdown];
  const starts = [0];
  for (const match of markdown.matchAll(SCAN)) {
    const length = match.index - (starts.at(-1) ?? 0);
    if (length < SECTION_LENGTH) continue;
    const seam = SEAMS[match.slice(-SEAMS.length).findIndex(Boolean)];
    if (seam && length >= seam.from) starts.push(match.index + match[0].length);
  }
  return starts.map((start, index) => markdown.slice(start, starts[index + 1]));
}

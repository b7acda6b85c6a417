// Splits a field: a long one into sections that are drawn one at a time, and one that is edited at its pictures.
import type { MediaId } from '../media';
import { anyOf, CODE_BLOCK, CODE_SPAN, ESCAPE, FORMULA } from './atoms';
import type { EditedText } from './edits';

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

export interface FieldPicture {
  id: MediaId;
  description: string;
}

/** A field as it is written: a text, which may be empty, before and after each picture on a line of its own. */
export interface FieldParts {
  texts: string[];
  pictures: FieldPicture[];
}

const LONE_PICTURE = /\n{0,2}^!\[([^[\]\n]{0,200})\]\((media:[0-9a-f]{64}\.\w+)\)$\n{0,2}/gm;

/** `starts` says where each text begins in the field. */
export function splitAtPictures(markdown: string): FieldParts & { starts: number[] } {
  const matches = markdown.includes('](media:') ? [...markdown.matchAll(LONE_PICTURE)] : [];
  const starts = [0, ...matches.map(({ 0: whole, index }) => index + whole.length)];
  return {
    starts,
    texts: starts.map((start, index) => markdown.slice(start, matches[index]?.index)),
    pictures: matches.map(([, description = '', id]) => ({ id: id as MediaId, description })),
  };
}

/** A picture that is null is left out. */
export const joinParts = (texts: readonly string[], pictures: readonly (FieldPicture | null)[]): string =>
  texts
    .flatMap((text, index) => {
      const picture = pictures[index];
      return [text, picture && `![${picture.description}](${picture.id})`];
    })
    .filter(Boolean)
    .join('\n\n');

/** The whole field, given a selection in one of its texts. That text has lines of its own even while it is empty. */
export function selectionInField(
  { texts, pictures }: FieldParts,
  index: number,
  part: EditedText,
): EditedText {
  const before = index > 0 ? `${joinParts(texts.slice(0, index), pictures)}\n\n` : '';
  const after = joinParts(['', ...texts.slice(index + 1)], pictures.slice(index));
  return {
    text: before + part.text + (after && `\n\n${after}`),
    start: before.length + part.start,
    end: before.length + part.end,
  };
}

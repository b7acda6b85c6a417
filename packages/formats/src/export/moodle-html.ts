// A field as the HTML that Moodle shows, in Moodle XML and in GIFT.
import {
  blankMarks,
  isMediaId,
  lexMasked,
  maskAtoms,
  mediaFileName,
  richTextToHtml,
  type MediaId,
} from '@aqb/domain';

import { escapeHtml } from '../apps/assets';
import { GAP_MARK, gapMark } from '../apps/gaps';

/** Where Moodle looks for the files that come with a field. */
const storedAddress = (id: MediaId) => `@@PLUGINFILE@@/${mediaFileName(id)}`;

/** XML cannot hold these at all. */
export const withoutControls = (text: string): string => text.replace(/(?![\t\n])[\0-\x1f\ufffe\uffff]/g, '');

export function moodleHtml(markdown: string, addressOf = storedAddress): string {
  const blocks = richTextToHtml(lexMasked(maskAtoms(withoutControls(markdown))), {
    formula: (tex, display) => escapeHtml(display ? `\\[${tex}\\]` : `\\(${tex}\\)`),
    image: (source) => ({ uri: isMediaId(source) ? addressOf(source) : source }),
    standalone: true,
  });
  const [first = ''] = blocks;
  return (
    blocks.length === 1 && first.startsWith('<p>')
      ? first.slice('<p>'.length, -'</p>'.length)
      : blocks.join('')
  ).trim();
}

/** With a gap mark for each blank. A box cannot stand inside a formula, so then the boxes follow the question. */
export function clozeHtml(stem: string, blanks: number): string {
  const marks = blankMarks(stem);
  const marked = marks.reduceRight(
    (text, { start, end }, at) => text.slice(0, start) + gapMark(at) + text.slice(end),
    stem,
  );
  const isInFormula = maskAtoms(marked).atoms.some(
    ({ kind, source }) => kind === 'formula' && source.search(GAP_MARK) >= 0,
  );
  const inPlace = moodleHtml(marked);
  const boxes = Array.from({ length: blanks }, (_, at) => `<p>${at + 1}. ${gapMark(at)}</p>`);
  const html =
    !isInFormula && inPlace.match(GAP_MARK)?.length === blanks
      ? inPlace
      : `<div>${moodleHtml(stem)}</div>${boxes.join('')}`;
  // The stem's own text must not be taken for an answer box.
  return html.replace(/\{(?=\d*:)/g, '&#123;');
}

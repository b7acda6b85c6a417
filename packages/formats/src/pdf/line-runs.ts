// Turns the pieces of one printed line into runs, with its spaces, tabs, and raised and lowered text.
import type { Run, TextStyle } from '../blocks';
import { appendText } from '../word/block-writer';
import { phraseOf } from './phrases';
import { type Piece, wordsOf } from './pieces';
import { RIGHT_TO_LEFT, spaceBetween, WIDE_GAP } from './spacing';

const LEFT_TO_RIGHT = /[a-z\p{Nd}](?:[ .,:/%+=-]{0,3}[a-z\p{Nd}])*/giu;

const reversed = (text: string) => [...text].reverse().join('');

/** Arabic and Hebrew are printed in the order of the page, and stored in the order of reading. */
function inReadingOrder(runs: Run[], text: string): Run[] {
  if (!RIGHT_TO_LEFT.test(text)) return runs;
  const edit = (change: (text: string) => string) =>
    runs.map((run) => (run.kind === 'text' ? { ...run, text: change(run.text) } : run));
  const { source } = RIGHT_TO_LEFT;
  if (text.split(RIGHT_TO_LEFT).length < text.split(/[a-z]/i).length / 2) {
    return edit((words) => words.replace(new RegExp(`${source}(?: ?${source})*`, 'g'), reversed));
  }
  return edit((words) => reversed(words).replace(LEFT_TO_RIGHT, reversed)).reverse();
}

export function runsOfLine(pieces: Piece[]): Run[] {
  const line = phraseOf(pieces);
  const runs: Run[] = [];
  let before: Piece | undefined;
  let reached = -Infinity;
  /** The last text of ordinary size. */
  let base: Pick<Piece, 'size' | 'baseline'> = line;

  for (const piece of [...pieces].sort((a, b) => a.left - b.left)) {
    const { content } = piece;
    if (content.kind === 'table') continue;
    const gap = (piece.left - reached) / (line.size || 10);
    const rise = (base.baseline - piece.baseline) / base.size;
    const isSmall = piece.size < 0.9 * base.size && (gap < WIDE_GAP || wordsOf(piece).length < 4);
    const script: TextStyle['script'] =
      isSmall && rise > 0.17 ? 'raised' : isSmall && rise < -0.06 ? 'lowered' : undefined;

    if (before) {
      const space = gap >= WIDE_GAP ? '\t' : spaceBetween(wordsOf(before), wordsOf(piece), gap);
      const last = runs.at(-1);
      appendText(
        runs,
        space,
        last?.kind === 'text' && last.script === script && !last.underline && space === ' ' ? last : {},
      );
    }
    if (content.kind === 'text') appendText(runs, content.text, { ...content, script });
    else if (content.kind !== 'lost' || runs.at(-1)?.kind !== 'lost') runs.push(content);
    if (!script && /[\p{L}\d)]/u.test(wordsOf(piece))) base = piece;
    before = piece;
    reached = Math.max(reached, piece.right);
  }
  return inReadingOrder(runs, line.text);
}

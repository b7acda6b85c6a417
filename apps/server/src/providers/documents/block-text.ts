// Spells the shared readers' blocks out as text for a model.
import type { Block, Run } from '@aqb/formats';

import { figureMark, HIGHLIGHT, LOST_FIGURES } from './types';

const SCRIPTABLE = '0123456789+-−=()';
const SCRIPTS = {
  raised: { glyphs: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾', mark: '^' },
  lowered: { glyphs: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎', mark: '_' },
};

/** Plain text would turn 10² into 102. */
export function scripted(text: string, script: keyof typeof SCRIPTS): string {
  const { glyphs, mark } = SCRIPTS[script];
  if (/^(?:st|nd|rd|th|[®™©])?$/.test(text.trim())) return text;
  const characters = [...text].map((character) =>
    character === ' ' ? ' ' : glyphs[SCRIPTABLE.indexOf(character)],
  );
  return characters.every(Boolean) ? characters.join('') : `$${mark}{${text}}$`;
}

function textOfRun(run: Run): string {
  switch (run.kind) {
    case 'text':
      return run.script ? scripted(run.text, run.script) : run.text;
    case 'formula':
      return run.display ? `$$${run.tex}$$` : `$${run.tex}$`;
    case 'image':
      return figureMark(run.name);
    case 'lost':
      return figureMark(LOST_FIGURES[run.what]);
  }
}

/** A key may be shown by nothing but its style. */
function markOf(run: Run): string {
  if (run.kind !== 'text') return '';
  return run.highlight || run.color || run.underline ? HIGHLIGHT.open : run.bold ? '**' : '';
}

function textOfRuns(runs: Run[]): string {
  const stretches: { mark: string; text: string }[] = [];
  for (const run of runs) {
    const last = stretches.at(-1);
    if (last?.mark === markOf(run)) last.text += textOfRun(run);
    else stretches.push({ mark: markOf(run), text: textOfRun(run) });
  }
  return stretches
    .map(({ mark, text }) => {
      const words = text.trim();
      return mark && words
        ? text.replace(words, () => mark + words + (mark === HIGHLIGHT.open ? HIGHLIGHT.close : mark))
        : text;
    })
    .join('');
}

/** A table's cells are parted by tabs, as a spreadsheet's are when they are copied. */
export function textOfBlock(block: Block): string {
  if (block.kind === 'text') return (block.label ? `${block.label} ` : '') + textOfRuns(block.runs);
  const textOfCell = (cell: Block[]) => cell.map(textOfBlock).join('\n');
  return block.rows.map((cells) => cells.map(textOfCell).join('\t')).join('\n');
}

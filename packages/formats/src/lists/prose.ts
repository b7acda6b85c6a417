// Shares out the prose that follows a number, option or label.
import { continues, rawOf, type Block, type Field } from './block';
import type { Line } from './lines';
import { isAside, withoutClosingTitle } from './neighbours';

function wrappedLines(above: string, prose: Line[]): number {
  const end = prose.findIndex((line, at) => !continues(prose[at - 1]?.raw ?? above, line));
  return end < 0 ? prose.length : end;
}

/** Where the other options have a code block, the last has one too. */
function throughCode(prose: Line[]): number {
  const start = prose.findIndex(({ kind }) => kind !== 'blank');
  if (prose[start]?.kind !== 'code') return 0;
  const end = prose.findIndex(({ kind }, at) => at > start && kind !== 'code');
  return end < 0 ? prose.length : end;
}

/**
 * Gives the field above as much as belongs to it, and the explanation what reads as one. Returns the rest.
 * `enclosed` says that more of this field's kind follows, so nothing in between can belong elsewhere.
 */
export function placeProse(block: Block, field: Field, prose: Line[], enclosed: boolean): Line[] {
  if (field === 'stem') {
    block.stem = block.stem.concat(prose);
    return [];
  }
  const target = (field === 'option' ? block.options.at(-1)?.lines : block.fields[field]) ?? [];
  const isKey = field === 'answer' && block.options.length > 0 && target.join('') !== '';
  let taken = 0;
  if (enclosed) taken = prose.length;
  else if (field === 'explanation' || (field === 'answer' && !isKey)) taken = withoutClosingTitle(prose);
  else if (field === 'option' && block.options.at(-2)?.lines.some((raw) => raw.includes('```')))
    taken = throughCode(prose);
  else if (!isKey) taken = wrappedLines(target.join(''), prose);
  for (const { raw } of prose.slice(0, taken)) target.push(raw);

  const rest = prose.slice(taken);
  const first = rest.find(({ kind }) => kind !== 'blank');
  if (!first || !(isAside(first) || (isKey && block.opening))) return rest;
  const explaining = withoutClosingTitle(rest);
  block.fields.explanation = (block.fields.explanation ?? []).concat(rawOf(rest.slice(0, explaining)));
  return rest.slice(explaining);
}

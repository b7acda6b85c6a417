// A document's lines as review shows them, each with what it was taken for.
import type { Block, Run } from '../blocks';
import type { LineRole, SourceLine } from './layout';
import type { Line } from './lines/line';
import type { Each } from './pace';

function shown(run: Run): string {
  if (run.kind === 'text') return run.text;
  return run.kind === 'formula'
    ? run.tex
    : run.kind === 'image' || run.what === 'figure'
      ? '[picture]'
      : '[equation]';
}

/** A line that was cut into several has the role of the first that has one. */
export async function sourceLinesOf(
  blocks: readonly Block[],
  lines: readonly Line[],
  each: Each,
): Promise<SourceLine[]> {
  const roles = new Map<number, LineRole>();
  await each(
    lines,
    ({ line, role, said }) => (roles.get(line) ?? 'text') === 'text' && roles.set(line, said ?? role),
  );
  const source: SourceLine[] = [];
  function add(block: Block): void {
    if (block.kind === 'table') return block.rows.flat(2).forEach(add);
    const { line, page, label, runs } = block;
    const text = (label ? `${label} ` : '') + runs.map(shown).join('');
    source.push({ line, ...(page && { page }), text, role: roles.get(line) ?? 'text' });
  }
  await each(blocks, add);
  return source;
}

// Keeps a cell such as `=1+1` from running as a formula, with an apostrophe that import takes off again.
const NEEDS_GUARD = /^'*[=+\-@\t\r＝＋－＠]/;

export const guarded = (cell: string): string => (cell && NEEDS_GUARD.test(cell) ? `'${cell}` : cell);

export const unguarded = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

// Keeps a cell such as `=1+1` from running as a formula, with an apostrophe that import takes off again.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;
/**
 * A spreadsheet that splits only on semicolons or tabs ignores our quotes. The closing quote spoils a formula at the
 * end of a cell, but not one that ends sooner, or one that calls a function or a program.
 */
const INNER_FORMULA =
  /([;\t\r\n])(?='*(?:=[^;\t\r\n]*[;\t\r\n]|[=+\-@][^;\t\r\n]*?(?:\w\(|\|[^;\t\r\n|]*!)))/;
const TO_GUARD = new RegExp(INNER_FORMULA.source, 'g');
const TO_UNGUARD = new RegExp(`${INNER_FORMULA.source}'`, 'g');
const SEPARATOR = /[",;\t\r\n]/;
const INNER_SEPARATOR = /[;\t\r\n]/;

/** A cell as our CSV writes it: guarded, and quoted if it holds anything that a spreadsheet may split on. */
export function csvCell(text: string): string {
  if (!text) return text;
  const cell = FORMULA_START.test(text) ? `'${text}` : text;
  if (!SEPARATOR.test(text)) return cell;
  return `"${(INNER_SEPARATOR.test(text) ? cell.replace(TO_GUARD, "$1'") : cell).replaceAll('"', '""')}"`;
}

export function unguarded(cell: string): string {
  if (!cell.includes("'")) return cell;
  return (cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell).replace(TO_UNGUARD, '$1');
}

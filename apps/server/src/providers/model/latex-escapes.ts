// Models forget to double LaTeX's backslashes, and JSON then refuses `\sqrt` or reads `\times` as a tab and "imes".

/** Commands whose first letter makes a valid escape, and whose remainder is no word that a line starts with. */
const CLEAR_COMMAND =
  /^(?:[bf][a-zA-Z]+|t(?:imes|heta|au|anh?|ext[a-z]*|frac|ilde|o|op|riangle[a-z]*|herefore|ag|binom)|r(?:ho|ight[a-z]*|angle|ceil|floor|m|vert)|n(?:abla|eq|eg|otin|mid|leq|geq|exists|earrow|ewline))$/;
/** Each is also a line break and then a variable or a word: `u = x^2`. */
const UNCLEAR_COMMAND = /^n(?:u|e|i|ot)$/;

const ESCAPE = /\\(?:u[\da-fA-F]{4}|[a-zA-Z]+|[^])/g;
const JSON_STRING = /"(?:[^"\\]|\\[^])*"/g;
/** In JSON's spelling. Code is matched only to be skipped. A price has a space or a digit beside its `$`. */
const CODE_OR_FORMULA =
  /```[^]*?(?:```|$)|`[^`]*`|\\\\\$|\$\$[^$]+\$\$|\\\\\[[^]*?\\\\\]|\\\\\([^]*?\\\\\)|(?<!\w)\$(?![\s$])[^$]+(?<!\s|\\n)\$(?!\w)/g;

/** Invalid in JSON, or a command that JSON would read as a backspace or a form feed. */
const isStray = (escape: string) =>
  !/^\\(?:["'\\/bfnrt\n]|u[\da-fA-F]{4})/.test(escape) || /^\\(?:frac|forall|beta|begin|boxed)$/.test(escape);

function mendFormula(formula: string, neverDoubles: boolean, hasStrays: boolean): string {
  const onOneLine = !/^(?:\$\$|\\\\\[)/.test(formula);
  return formula.replace(ESCAPE, (escape, at: number) => {
    const name = escape.slice(1);
    const isIndent = name.startsWith('t') && /\\[nt]$/.test(formula.slice(Math.max(0, at - 2), at));
    const isCommand =
      (CLEAR_COMMAND.test(name) && (hasStrays || !isIndent)) ||
      (UNCLEAR_COMMAND.test(name) && neverDoubles && (onOneLine || (formula[at - 1] === ' ' && hasStrays)));
    return isCommand ? `\\${escape}` : escape;
  });
}

/** Takes and gives JSON text. What could be meant as it stands is left as it stands. */
export function doubleLatexBackslashes(json: string): string {
  const escapes = [...json.matchAll(ESCAPE)];
  const hasStrays = escapes.some(([escape]) => isStray(escape));
  const neverDoubles = !escapes.some(
    ({ 0: escape, index }) => escape === '\\\\' && /[a-z]/i.test(json[index + 2] ?? ''),
  );
  const mended = json.replace(ESCAPE, (escape) => {
    // In a reply that doubles nothing, two backslashes end a row of a matrix.
    if (escape === '\\\\') return hasStrays && neverDoubles && json.includes('\\begin') ? '\\\\\\\\' : escape;
    return isStray(escape) ? `\\${escape}` : escape;
  });
  return mended.replace(JSON_STRING, (text) =>
    text.replace(CODE_OR_FORMULA, (part) =>
      part.startsWith('`') ? part : mendFormula(part, neverDoubles, hasStrays),
    ),
  );
}

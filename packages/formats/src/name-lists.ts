// Several values in one cell or line: tags, folder paths and accepted answers.
const present = (parts: string[]) => parts.map((part) => part.trim()).filter(Boolean);

/** Our own exports put a backslash before a separator that belongs to a value. */
const escapeSeparators = (value: string, separators: RegExp): string =>
  value.replaceAll('\\', '\\\\').replace(separators, '\\$&');

/** Splits at each separator that has no backslash before it. The parts are still escaped. */
function splitEscaped(text: string, separator: string): string[] {
  const parts: string[] = [];
  let start = 0;
  for (let at = 0; at < text.length; at++) {
    if (text[at] === '\\') at++;
    else if (text[at] === separator) {
      parts.push(text.slice(start, at));
      start = at + 1;
    }
  }
  return present([...parts, text.slice(start)]);
}

const valuesOf = (text: string, separator: string) =>
  splitEscaped(text, separator).map((part) => part.replace(/\\([\\,;|/])/g, '$1'));

type Blanks = { accepted: string[] }[];

/** How our own exports write these lists, and read them back exactly. */
export const exact = {
  writeTags: (tags: string[]) => tags.map((tag) => escapeSeparators(tag, /,/g)).join(', '),
  readTags: (text: string) => valuesOf(text, ','),
  writeFolder: (path: string[]) => path.map((name) => escapeSeparators(name, /\//g)).join(' / '),
  readFolder: (text: string) => valuesOf(text, '/'),
  writeBlanks: (blanks: Blanks) =>
    blanks
      .map(({ accepted }) => accepted.map((answer) => escapeSeparators(answer, /[;|]/g)).join(' | '))
      .join('; '),
  readBlanks: (text: string): Blanks =>
    splitEscaped(text, ';').map((blank) => ({ accepted: valuesOf(blank, '|') })),
};

/** Spaces part tags only in Chinese, where no name has one: "Organic chemistry" is one tag. */
export const splitTags = (text: string): string[] =>
  present(text.split(/[,;，；、|\n]|::|(?<=[\u3400-\u9fff])\s|\s(?=[\u3400-\u9fff#])/));

export const splitFolder = (text: string): string[] => present(text.split(/::|[/>\\]/));

/** Leaves `f(a, b)`, `P(A|B)` and `|x|` whole. */
export function splitAnswers(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let depth = 0;
  let start = 0;
  for (let at = 0; at < text.length; at++) {
    const character = text.charAt(at);
    if ('([{（'.includes(character)) depth++;
    else if (')]}）'.includes(character)) depth = Math.max(0, depth - 1);
    else if (depth === 0 && separator.test(character)) {
      parts.push(text.slice(start, at));
      start = at + 1;
    }
  }
  parts.push(text.slice(start));
  return parts[0]?.trim() === '' ? [text] : present(parts);
}

export const acceptedAnswers = (text: string): { accepted: string[] } => ({
  accepted: /\|\s*$/.test(text) ? [text] : splitAnswers(text, /[|｜]/),
});

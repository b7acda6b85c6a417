// Cuts a long text into parts.

/** Cuts at the end of a line where the second half of a piece has one. Joined, the parts are the text again. */
export function cutText(text: string, length: number): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > length) {
    const window = text.slice(start, start + length);
    const lineEnd = window.lastIndexOf('\n') + 1;
    const splitsCharacter = /[\ud800-\udbff]$/.test(window);
    const end = lineEnd > length / 2 ? lineEnd : length - Number(splitsCharacter);
    parts.push(window.slice(0, end));
    start += end;
  }
  return [...parts, text.slice(start)];
}

/** How far back a cut moves to reach the end of a line. */
const REACH = 1_000;

/** Exactly `count` parts of about equal length, which joined are the text again. */
export function equalParts(text: string, count: number): string[] {
  let start = 0;
  return Array.from({ length: count }, (_, index) => {
    const even = Math.round(((index + 1) * text.length) / count);
    const lineEnd = text.lastIndexOf('\n', even - 1) + 1;
    const splitsCharacter = /[\udc00-\udfff]/.test(text[even] ?? '');
    const endsALine = index < count - 1 && lineEnd > Math.max(start, even - REACH);
    return text.slice(start, (start = Math.max(start, endsALine ? lineEnd : even - Number(splitsCharacter))));
  });
}

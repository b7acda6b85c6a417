// Cuts material into pieces that fit a small model's context, together with its reply.
import type { DocumentPage } from '../documents/types';

export const PIECE_LENGTH = 5_000;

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

/** Runs of text pages are joined and cut anew. A picture is a piece of its own. */
export function piecesOf(pages: DocumentPage[]): DocumentPage[] {
  const runs: DocumentPage[] = [];
  for (const page of pages) {
    const last = runs.at(-1);
    if (last && !last.picture && !page.picture) last.text += `\n${page.text}`;
    else runs.push({ ...page });
  }
  return runs
    .flatMap((run): DocumentPage[] =>
      run.picture ? [run] : cutText(run.text, PIECE_LENGTH).map((text) => ({ text })),
    )
    .filter(({ text, picture }) => picture ?? text.trim());
}

/** Shares a count out evenly. With fewer questions than pieces, they fall on the middle of equal stretches. */
export const shareOf = (count: number, index: number, pieces: number): number =>
  Math.round(((index + 1) * count) / pieces) - Math.round((index * count) / pieces);

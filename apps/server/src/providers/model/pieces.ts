// Cuts material into pieces that fit a small model's context, together with its reply.
import { cutText } from '../documents/cut-text';
import type { DocumentPage, Picture } from '../documents/types';

const PIECE_LENGTH = 5_000;

export interface Piece {
  text: string;
  picture?: Picture;
  /** The pages that it holds, or holds a part of. */
  pages: number[];
}

/** Short pages share a piece and a long one is cut, so that a piece that fails costs few pages. */
export function piecesOf(pages: DocumentPage[]): Piece[] {
  const pieces: Piece[] = [];
  for (const { number, text, picture } of pages) {
    const last = pieces.at(-1);
    if (picture) {
      pieces.push({ text, picture, pages: [number] });
    } else if (last && !last.picture && last.text.length + text.length < PIECE_LENGTH) {
      last.text += `\n${text}`;
      last.pages.push(number);
    } else {
      pieces.push(...cutText(text, PIECE_LENGTH).map((part) => ({ text: part, pages: [number] })));
    }
  }
  return pieces.filter(({ text, picture }) => picture ?? text.trim());
}

/** Shares a count out evenly. */
export const shareOf = (count: number, index: number, pieces: number): number =>
  Math.round(((index + 1) * count) / pieces) - Math.round((index * count) / pieces);

/** At most `most` pieces. Each is the middle one of an equal stretch, and stands for all its pages. */
export function sampleOf(pieces: Piece[], most: number): Piece[] {
  const stretches = Math.min(most, pieces.length);
  const edge = (index: number) => Math.round((index * pieces.length) / stretches);
  return Array.from({ length: stretches }, (_, index) => pieces.slice(edge(index), edge(index + 1))).flatMap(
    (stretch) => {
      const middle = stretch[Math.floor(stretch.length / 2)];
      return middle ? { ...middle, pages: stretch.flatMap(({ pages }) => pages) } : [];
    },
  );
}

// Every format that is read. The first reader that recognises a file gets it, so the least choosy come last.
import { pdfReader } from './pdf/pdf-reader';
import type { FormatReader, OpenedFile } from './reader';
import { textReader } from './text-files/text-reader';
import { wordReader } from './word/word-reader';

const READERS: FormatReader[] = [
  // Known by their bytes.
  wordReader,
  pdfReader,

  // Known by their text.

  // Takes whatever is left.
  textReader,
];

export async function readerFor(file: OpenedFile): Promise<FormatReader> {
  for (const reader of READERS) if (await reader.recognises(file)) return reader;
  return textReader;
}

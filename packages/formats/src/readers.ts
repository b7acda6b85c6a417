// Every format that is read. The first reader that recognises a file gets it, so the least choosy come last.
import { APP_READERS } from './apps/readers';
import { pdfReader } from './pdf/pdf-reader';
import type { FormatReader, OpenedFile } from './reader';
import { TABLE_READERS } from './tables/readers';
import { textReader } from './text-files/text-reader';
import { wordReader } from './word/word-reader';

const READERS: FormatReader[] = [wordReader, pdfReader, ...APP_READERS, ...TABLE_READERS];

export async function readerFor(file: OpenedFile): Promise<FormatReader> {
  for (const reader of READERS) if (await reader.recognises(file)) return reader;
  return textReader;
}

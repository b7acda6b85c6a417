// The page count on which an AI import is priced. App and server both use it, so estimate and charge agree.
import { strFromU8 } from 'fflate';

import { IMPORT_FILE_TYPES, LIMITS, Refusal, uploadExtension, type ImportFileType } from '@aqb/domain';

import { decodeText, extensionOf, refuseIfTooLarge, type NamedBytes } from './text';
import { joinBytes, unzipParts } from './unzip';

const CHARACTERS_PER_PAGE = 3_000;

/** Refuses a kind of file that AI import does not read. */
export function fileTypeOf(name: string): ImportFileType {
  const type = IMPORT_FILE_TYPES.get(uploadExtension(name));
  if (type) return type;
  throw new Refusal(
    `This kind of file is not read. Use one of: ${[...IMPORT_FILE_TYPES.keys()].join(', ')}.`,
  );
}

async function pdfPages(bytes: Uint8Array): Promise<number> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  try {
    // An empty password opens a PDF that only restricts printing or copying.
    return (await PDFDocument.load(bytes, { password: '', updateMetadata: false })).getPageCount();
  } catch {
    throw new Refusal('This PDF is damaged or needs a password. Save an unlocked copy and retry.');
  }
}

const pagesOfText = (characters: number) => Math.ceil(characters / CHARACTERS_PER_PAGE);

const TEXT_PARTS =
  /^(word\/document|ppt\/slides\/slide\d+|xl\/sharedStrings|xl\/worksheets\/[^/]+|content)\.xml$/;

async function officePages({ name, bytes }: NamedBytes): Promise<number> {
  const parts = await unzipParts(bytes, TEXT_PARTS);
  if (parts.size === 0)
    throw new Refusal('This document is damaged or needs a password. Save it again and retry.');
  if (extensionOf(name) === 'pptx') return parts.size;
  const xml = [...parts.values()].map((pieces) => strFromU8(joinBytes(pieces))).join('');
  return pagesOfText(xml.replace(/<[^<>]*>/g, '').length);
}

const COUNTERS: Record<ImportFileType, (file: NamedBytes) => number | Promise<number>> = {
  pdf: ({ bytes }) => pdfPages(bytes),
  image: () => 1,
  office: officePages,
  text: async ({ bytes }) => pagesOfText((await decodeText(bytes)).length),
};

/** A page is a PDF page, a slide or an image; otherwise 3,000 characters. Refuses a file over the limits. */
export async function countPages(file: NamedBytes): Promise<number> {
  refuseIfTooLarge(file.bytes.length);
  if (file.bytes.length === 0) throw new Refusal('This file is empty.');
  const pages = Math.max(1, await COUNTERS[fileTypeOf(file.name)](file));
  if (pages > LIMITS.filePages) {
    throw new Refusal(
      `This file has ${pages} pages, and the limit is ${LIMITS.filePages}. Split it into smaller files.`,
    );
  }
  return pages;
}

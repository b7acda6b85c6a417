// An uploaded file as pages for a model, read by the readers that the app uses wherever there is one.
import { readFile } from 'node:fs/promises';

import { IMPORT_FILE_TYPES, isMediaId, type MediaId, mediaExtension, uploadExtension } from '@aqb/domain';
import {
  decodeText,
  type FileContent,
  openMaterial,
  openPdfFile,
  type PdfFile,
  readPdf,
  sourceOfBytes,
} from '@aqb/formats';

import { textOfBlock } from './block-text';
import { equalParts } from './cut-text';
import { nodeHost } from './host';
import { type DocumentPage, FIGURE_MARK, figureMark, type ReadDocument } from './types';

export interface DocumentOrder {
  /** Its extension says what the file is. */
  path: string;
  /** As it was priced. */
  pageCount: number;
  chosenPages?: number[] | null;
}

interface Contents {
  pages: DocumentPage[];
  figure?(name: string): Promise<Uint8Array | MediaId | undefined>;
}

const WITHOUT_SHARED_READER = ['pptx', 'odt', 'odp'];

const numbered = (texts: string[]) => texts.map((text, index) => ({ number: index + 1, text }));

async function pdfContents(bytes: Uint8Array, numbers: number[]): Promise<Contents> {
  const { redrawImage, PICTURE_SIDE } = await import('./pictures');
  const whole = await openPdfFile(bytes, nodeHost);
  const pageAt = (place: number) => numbers[place - 1] ?? place;
  const chosen: PdfFile = {
    pageCount: numbers.length,
    readPage: (place) => whole.readPage(pageAt(place)),
    drawPage: (place, view) => whole.drawPage(pageAt(place), view),
    close: () => whole.close(),
  };
  const { blocks, media, leftOut = [] } = await readPdf(chosen);
  const lines = numbers.map((): string[] => []);
  for (const block of blocks) lines[(block.page ?? 1) - 1]?.push(textOfBlock(block));
  const scans = leftOut.find(({ code }) => code === 'scannedPage')?.names ?? [];

  const pages: DocumentPage[] = [];
  for (const [index, number] of numbers.entries()) {
    const text = lines[index]?.join('\n') ?? '';
    // A page of nothing but pictures is a photo of a page, however much of it they cover.
    if (scans.includes(String(index + 1)) || (text && !text.replace(FIGURE_MARK, '').trim())) {
      const drawn = await whole.drawPage(number, { width: PICTURE_SIDE, type: 'jpg' });
      pages.push({ number, text: '', picture: await redrawImage(drawn.bytes) });
    } else {
      pages.push({ number, text });
    }
  }
  return { pages, figure: media?.read };
}

/** A stored picture's id is too long for a model to copy, so it gets a short name. */
async function textContents(bytes: Uint8Array, pageCount: number): Promise<Contents> {
  const ids = new Map<string, MediaId>();
  const text = (await decodeText(bytes)).replace(FIGURE_MARK, (mark, name: string) => {
    const id = `media:${name}`;
    if (!isMediaId(id)) return mark;
    const shortName = `picture${ids.size + 1}.${mediaExtension(id)}`;
    ids.set(shortName, id);
    return figureMark(shortName);
  });
  return { pages: numbered(equalParts(text, pageCount)), figure: async (name) => ids.get(name) };
}

function linesOf(content: FileContent): string[] {
  if (content.kind === 'blocks') return content.blocks.map(textOfBlock);
  if (content.kind === 'questions') return content.questions.map(({ question }) => JSON.stringify(question));
  return content.tables.flatMap(({ rows }) => rows.map(({ cells }) => cells.join('\t')));
}

async function officeContents(path: string, bytes: Uint8Array, pageCount: number): Promise<Contents> {
  const extension = uploadExtension(path);
  if (WITHOUT_SHARED_READER.includes(extension)) {
    const { texts, files } = await (await import('./office')).readOffice(bytes, extension);
    const parts = texts.length === pageCount ? texts : equalParts(texts.join('\n'), pageCount);
    return { pages: numbered(parts), figure: async (name) => files.get(name) };
  }
  const { files } = await openMaterial([sourceOfBytes(`document.${extension}`, bytes)], { host: nodeHost });
  const text = files.flatMap(({ content }) => linesOf(content)).join('\n');
  return {
    pages: numbered(equalParts(text, pageCount)),
    figure: async (name) => files[0]?.content.media?.read(name),
  };
}

async function contentsOf({ path, pageCount }: DocumentOrder, numbers: number[]): Promise<Contents> {
  const bytes = new Uint8Array(await readFile(path));
  switch (IMPORT_FILE_TYPES.get(uploadExtension(path))) {
    case 'pdf':
      return pdfContents(bytes, numbers);
    case 'image':
      return {
        pages: [{ number: 1, text: '', picture: await (await import('./pictures')).redrawImage(bytes) }],
      };
    case 'text':
      return textContents(bytes, pageCount);
    default:
      return officeContents(path, bytes, pageCount);
  }
}

/** Nothing is closed afterwards: the worker's process ends. */
export async function readDocument(order: DocumentOrder): Promise<ReadDocument> {
  const numbers = order.chosenPages ?? Array.from({ length: order.pageCount }, (_, index) => index + 1);
  const contents = await contentsOf(order, numbers);
  const pages = contents.pages.filter(({ number }) => numbers.includes(number));
  const figures: ReadDocument['figures'] = new Map();
  for (const { text } of pages) {
    for (const [, name = ''] of text.matchAll(FIGURE_MARK)) {
      const figure = figures.get(name) ?? (await contents.figure?.(name));
      if (figure) figures.set(name, figure);
    }
  }
  return { pages, figures };
}

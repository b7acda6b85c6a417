// A PDF's pages as lines of text, or as pictures where they are scans.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { LIMITS, Refusal } from '@aqb/domain';
import { createCanvas } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist';

import { PICTURE_SIDE, toPicture } from './pictures';
import type { DocumentPage, Picture } from './types';

/** The share of a page's height, at the top and at the bottom, where running heads and page numbers stand. */
const MARGIN = 0.085;
/** A scan may carry a stamp or a page number as text. */
const SCAN_TEXT_LENGTH = 100;

interface Line {
  text: string;
  inMargin: boolean;
}

/** pdf.js is written for Node 22. These are the two things that it needs and Node 20 lacks. */
function completeNode20(): void {
  (Promise as { withResolvers?: unknown }).withResolvers ??= () => {
    const settlers = {};
    const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
    return { promise, ...settlers };
  };
  (ArrayBuffer.prototype as { transferToFixedLength?: unknown }).transferToFixedLength ??= function (
    this: ArrayBuffer,
    length = this.byteLength,
  ) {
    const copy = new Uint8Array(length);
    copy.set(new Uint8Array(this, 0, Math.min(length, this.byteLength)));
    return copy.buffer;
  };
}

async function linesOf(page: PDFPageProxy): Promise<Line[]> {
  const viewport = page.getViewport({ scale: 1 });
  const lines: Line[] = [];
  let line: Line | undefined;
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item)) continue;
    if (!line && item.str.trim()) {
      const depth =
        viewport.convertToViewportPoint(item.transform[4], item.transform[5])[1] / viewport.height;
      lines.push((line = { text: '', inMargin: depth < MARGIN || depth > 1 - MARGIN }));
    }
    if (line) line.text += item.str;
    if (item.hasEOL) line = undefined;
  }
  return lines;
}

/** Drops what most pages repeat in a margin, apart from its digits: it would land in the middle of a question. */
function withoutRunningLines(pages: Line[][]): Line[][] {
  const shape = ({ text }: Line) => text.replace(/\d+/g, '0').trim();
  const pagesWith = new Map<string, number>();
  for (const lines of pages) {
    for (const key of new Set(lines.filter(({ inMargin }) => inMargin).map(shape))) {
      pagesWith.set(key, (pagesWith.get(key) ?? 0) + 1);
    }
  }
  const runs = (line: Line) =>
    line.inMargin && (pagesWith.get(shape(line)) ?? 0) > Math.max(1, pages.length / 2);
  return pages.map((lines) => lines.filter((line) => !runs(line)));
}

async function photograph(page: PDFPageProxy): Promise<Picture> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PICTURE_SIDE / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas: canvas as never, viewport }).promise;
  return toPicture(canvas);
}

export async function readPdf(bytes: Uint8Array, withPictures: boolean): Promise<DocumentPage[]> {
  completeNode20();
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const assets = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  const pdf = await getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${assets}/cmaps/`,
    standardFontDataUrl: `${assets}/standard_fonts/`,
    wasmUrl: `${assets}/wasm/`,
    verbosity: 0,
  }).promise.catch((error: Error) => {
    throw new Refusal(
      error.name === 'PasswordException'
        ? 'This PDF is protected by a password. Save a copy without one.'
        : 'This file is damaged, or is not a PDF.',
    );
  });
  if (pdf.numPages > LIMITS.filePages) {
    throw new Refusal(`This PDF has ${pdf.numPages} pages. The most is ${LIMITS.filePages}.`);
  }

  async function isScan(page: PDFPageProxy, text: string): Promise<boolean> {
    if (text.length >= SCAN_TEXT_LENGTH) return false;
    const { fnArray } = await page.getOperatorList();
    const images = [OPS.paintImageXObject, OPS.paintImageMaskXObject, OPS.paintInlineImageXObject];
    // Handwriting from a tablet, and text turned into outlines, are drawn as paths.
    return fnArray.some(
      (operation) => images.includes(operation) || (!text && operation === OPS.constructPath),
    );
  }

  const lines: Line[][] = [];
  for (let number = 1; number <= pdf.numPages; number++) lines.push(await linesOf(await pdf.getPage(number)));
  const pages: DocumentPage[] = [];
  for (const [index, body] of withoutRunningLines(lines).entries()) {
    const text = body.map((line) => line.text.trimEnd()).join('\n');
    const page = await pdf.getPage(index + 1);
    pages.push(
      withPictures && (await isScan(page, text)) ? { text, picture: await photograph(page) } : { text },
    );
    page.cleanup();
  }
  return pages;
}

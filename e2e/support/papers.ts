// Small Word and PDF papers, written from their lines and figures.
import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';
import { strToU8, zipSync } from 'fflate';

/** A line of text, or a figure from `drawFigure`. */
export type PaperPart = string | Uint8Array;

export const FIGURE_SIZE = { width: 240, height: 120 };

/** A PNG of a disc in one colour. */
export function drawFigure(color: string): Uint8Array {
  const canvas = createCanvas(FIGURE_SIZE.width, FIGURE_SIZE.height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = color;
  pen.arc(120, 60, 55, 0, 2 * Math.PI);
  pen.fill();
  return canvas.toBuffer('image/png');
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const EMUS_PER_PIXEL = 9525;

const relationships = (links: [type: string, target: string][]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(([type, target], at) => `<Relationship Id="r${at}" Type="${RELATION}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

const drawing = (at: number) => `<w:drawing><wp:inline>
  <wp:extent cx="${FIGURE_SIZE.width * EMUS_PER_PIXEL}" cy="${FIGURE_SIZE.height * EMUS_PER_PIXEL}"/>
  <a:graphic><a:graphicData uri="${SCHEMAS}/drawingml/2006/picture">
    <pic:pic><pic:blipFill><a:blip r:embed="r${at}"/></pic:blipFill></pic:pic>
  </a:graphicData></a:graphic></wp:inline></w:drawing>`;

/** Its text may hold no `<` or `&`. */
export function wordPaper(parts: readonly PaperPart[]): Uint8Array {
  const figures = parts.filter((part) => typeof part !== 'string');
  const runOf = (part: PaperPart) =>
    typeof part === 'string' ? `<w:t>${part}</w:t>` : drawing(figures.indexOf(part));
  return zipSync({
    '[Content_Types].xml': strToU8(`<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="png" ContentType="image/png"/>
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
    </Types>`),
    '_rels/.rels': strToU8(relationships([['officeDocument', 'word/document.xml']])),
    'word/_rels/document.xml.rels': strToU8(
      relationships(figures.map((_, at) => ['image', `media/${at}.png`])),
    ),
    'word/document.xml':
      strToU8(`<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATION}"
      xmlns:wp="${SCHEMAS}/drawingml/2006/wordprocessingDrawing" xmlns:a="${SCHEMAS}/drawingml/2006/main"
      xmlns:pic="${SCHEMAS}/drawingml/2006/picture">
      <w:body>${parts.map((part) => `<w:p><w:r>${runOf(part)}</w:r></w:p>`).join('')}</w:body></w:document>`),
    ...Object.fromEntries(figures.map((bytes, at) => [`word/media/${at}.png`, bytes])),
  });
}

const MARGIN = 60;
const LINE_HEIGHT = 16;

/** Set in a standard font, which the file leaves to its reader. */
export async function pdfPaper(parts: readonly PaperPart[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  let page = pdf.addPage();
  let y = page.getHeight() - MARGIN;
  for (const part of parts) {
    const height = typeof part === 'string' ? LINE_HEIGHT : FIGURE_SIZE.height + LINE_HEIGHT;
    if (y - height < MARGIN) [page, y] = [pdf.addPage(), page.getHeight() - MARGIN];
    y -= height;
    if (typeof part === 'string') page.drawText(part, { x: MARGIN, y, font, size: 11 });
    else page.drawImage(await pdf.embedPng(part), { x: MARGIN, y, ...FIGURE_SIZE });
  }
  return pdf.save();
}

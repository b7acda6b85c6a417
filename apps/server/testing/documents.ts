// Small real documents for tests.
import { PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';
import { strToU8, zipSync } from 'fflate';

/** A PNG whose left half is black and whose right half is transparent. */
export function halfBlackImage(width = 200, height = 100): Buffer {
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').fillRect(0, 0, width / 2, height);
  return canvas.toBuffer('image/png');
}

/** A page is its text, or an image that fills it. */
export async function pdfOf(
  pages: (string | Buffer)[],
  options: { footer?: string; userPassword?: string } = {},
) {
  const pdf = await PDFDocument.create();
  for (const [index, content] of pages.entries()) {
    const page = pdf.addPage();
    if (typeof content === 'string') page.drawText(content, { x: 72, y: 740, size: 12, lineHeight: 16 });
    else page.drawImage(await pdf.embedPng(new Uint8Array(content)), page.getSize());
    if (options.footer) page.drawText(`${options.footer} ${index + 1}`, { x: 72, y: 30, size: 9 });
  }
  if (options.userPassword !== undefined)
    pdf.encrypt({ ownerPassword: 'owner', userPassword: options.userPassword });
  return pdf.save();
}

const OOXML = 'http://schemas.openxmlformats.org';
const WORD = `xmlns:w="${OOXML}/wordprocessingml/2006/main" xmlns:m="${OOXML}/officeDocument/2006/math"`;

const level = (depth: number, format: string) =>
  `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="%${depth + 1}."/></w:lvl>`;

/** Each item is a list level and the XML of its runs. Word numbers level 0 as "1." and level 1 as "A.". */
export function numberedDocx(items: [depth: number, runs: string][]): Uint8Array {
  const paragraphs = items.map(
    ([depth, runs]) =>
      `<w:p><w:pPr><w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="1"/></w:numPr></w:pPr>${runs}</w:p>`,
  );
  return zipSync({
    '[Content_Types].xml': strToU8(`<Types xmlns="${OOXML}/package/2006/content-types"/>`),
    'word/document.xml': strToU8(`<w:document ${WORD}><w:body>${paragraphs.join('')}</w:body></w:document>`),
    'word/numbering.xml': strToU8(
      `<w:numbering ${WORD}><w:abstractNum w:abstractNumId="0">${level(0, 'decimal')}${level(1, 'upperLetter')}` +
        '</w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>',
    ),
  });
}

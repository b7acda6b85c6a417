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
const CONTENT_TYPES = `<Types xmlns="${OOXML}/package/2006/content-types"/>`;
const WORD = `xmlns:w="${OOXML}/wordprocessingml/2006/main" xmlns:m="${OOXML}/officeDocument/2006/math"`;

const level = (depth: number, format: string) =>
  `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="%${depth + 1}."/></w:lvl>`;

/** The run that shows the `image` of a `numberedDocx`. */
export const IMAGE_RUN =
  `<w:r><w:drawing xmlns:a="${OOXML}/drawingml/2006/main" xmlns:r="${OOXML}/officeDocument/2006/relationships" ` +
  `xmlns:wp="${OOXML}/drawingml/2006/wordprocessingDrawing" xmlns:pic="${OOXML}/drawingml/2006/picture"><wp:inline>` +
  '<wp:extent cx="1905000" cy="952500"/><a:graphic><a:graphicData><pic:pic><pic:blipFill><a:blip r:embed="image"/>' +
  '</pic:blipFill></pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>';

/** Each item is a list level and the XML of its runs. Word numbers level 0 as "1." and level 1 as "A.". */
export function numberedDocx(items: [depth: number, runs: string][], image?: Uint8Array): Uint8Array {
  const paragraphs = items.map(
    ([depth, runs]) =>
      `<w:p><w:pPr><w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="1"/></w:numPr></w:pPr>${runs}</w:p>`,
  );
  return zipSync({
    '[Content_Types].xml': strToU8(CONTENT_TYPES),
    'word/document.xml': strToU8(`<w:document ${WORD}><w:body>${paragraphs.join('')}</w:body></w:document>`),
    ...(image && {
      'word/media/image1.png': image,
      'word/_rels/document.xml.rels': strToU8(
        `<Relationships xmlns="${OOXML}/package/2006/relationships"><Relationship Id="image" ` +
          `Type="${OOXML}/officeDocument/2006/relationships/image" Target="media/image1.png"/></Relationships>`,
      ),
    }),
    'word/numbering.xml': strToU8(
      `<w:numbering ${WORD}><w:abstractNum w:abstractNumId="0">${level(0, 'decimal')}${level(1, 'upperLetter')}` +
        '</w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>',
    ),
  });
}

const SLIDES = `xmlns:p="${OOXML}/presentationml/2006/main" xmlns:a="${OOXML}/drawingml/2006/main"`;

/** Each slide is its lines, as XML text. */
export function pptxOf(slides: string[][]): Uint8Array {
  const parts = slides.map((lines, index) => {
    const paragraphs = lines.map((line) => `<a:p><a:r><a:t>${line}</a:t></a:r></a:p>`).join('');
    const shapes = `<p:spTree><p:sp><p:txBody>${paragraphs}</p:txBody></p:sp></p:spTree>`;
    return [
      `ppt/slides/slide${index + 1}.xml`,
      strToU8(`<p:sld ${SLIDES}><p:cSld>${shapes}</p:cSld></p:sld>`),
    ] as const;
  });
  return zipSync({
    '[Content_Types].xml': strToU8(CONTENT_TYPES),
    'ppt/presentation.xml': strToU8(`<p:presentation ${SLIDES}/>`),
    ...Object.fromEntries(parts),
  });
}

const ODF = 'urn:oasis:names:tc:opendocument:xmlns';

/** Each line is a paragraph, as XML text. */
export function odtOf(lines: string[]): Uint8Array {
  const paragraphs = lines.map((line) => `<text:p>${line}</text:p>`).join('');
  return zipSync({
    mimetype: [strToU8('application/vnd.oasis.opendocument.text'), { level: 0 }],
    'content.xml': strToU8(
      `<office:document-content xmlns:office="${ODF}:office:1.0" xmlns:text="${ODF}:text:1.0">` +
        `<office:body><office:text>${paragraphs}</office:text></office:body></office:document-content>`,
    ),
  });
}

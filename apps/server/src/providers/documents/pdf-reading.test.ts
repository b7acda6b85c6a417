// PDF files, from their bytes through pdf.js to questions.
import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { Refusal } from '@aqb/domain';
import { openMaterial, readBlocks, readMaterial, readPdf, savePictures, sourceOfBytes } from '@aqb/formats';

import { brief } from '../../../../../packages/formats/testing/reading';
import { nodeHost } from './host';

const PLANET = 'Largest? [Mars / *Jupiter]';
const RED = 'Red? [*Mars / Venus]';
const HEIGHT = 800;

/** Each function draws a page. Places are in points from its top left corner. */
async function pdfOf(...pages) {
  const pdf = await PDFDocument.create();
  const [plain, bold] = await Promise.all(
    [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map((name) => pdf.embedFont(name)),
  );
  for (const draw of pages) {
    const page = pdf.addPage([600, HEIGHT]);
    const text = (x, top, lines, { isBold, ...style } = {}) =>
      lines.split('\n').forEach((line, at) =>
        page.drawText(line, {
          x,
          y: HEIGHT - top - 14 * at,
          size: 11,
          font: isBold ? bold : plain,
          ...style,
        }),
      );
    const rule = (x, top, right, bottom) =>
      page.drawLine({ start: { x, y: HEIGHT - top }, end: { x: right, y: HEIGHT - bottom }, thickness: 0.5 });
    draw({ page, text, rule });
  }
  return pdf.save();
}

async function briefly(bytes) {
  const material = await openMaterial([sourceOfBytes('paper.pdf', bytes)], { host: nodeHost });
  const { questions } = await savePictures(material, await readMaterial(material), async (pictures) =>
    pictures.map(({ extension }) => extension),
  );
  await material.close();
  return questions.map(brief);
}

const question = (number, stem, key) =>
  `${number}. ${stem}\nA. Mars\nB. ${key === 'B' ? 'Jupiter' : 'Venus'}\nAnswer: ${key}`;

describe('a PDF', { timeout: 30_000 }, () => {
  it('is read in columns and across pages, without its running head and page numbers', async () => {
    const furniture = (text, number) => (text(50, 40, 'Astronomy, paper two'), text(295, 770, `${number}`));
    const bytes = await pdfOf(
      ({ text }) => {
        furniture(text, 1);
        text(50, 130, `${question(1, 'Largest of them all?', 'B')}\n2. Red in the evening?\nA. Mars`);
        text(
          320,
          130,
          'B. Venus\nAnswer: A\n3. Which of the eight planets has by far the\ngreatest mass?\nA. Mars',
        );
      },
      ({ text }) => (furniture(text, 2), text(50, 130, 'B. Jupiter\nAnswer: B')),
    );
    expect(await briefly(bytes)).toEqual([
      'Largest of them all? [Mars / *Jupiter]',
      'Red in the evening? [*Mars / Venus]',
      'Which of the eight planets has by far the greatest mass? [Mars / *Jupiter]',
    ]);
  });

  it('keeps options side by side together, in whatever order they were painted', async () => {
    const bytes = await pdfOf(({ text }) => {
      text(50, 130, '1. Largest?\nA. The planet Mars\nC. The planet Earth\nAnswer: B');
      text(320, 144, 'B. The planet Jupiter\nD. The planet Venus');
    });
    expect(await briefly(bytes)).toEqual([
      'Largest? [The planet Mars / *The planet Jupiter / The planet Earth / The planet Venus]',
    ]);
  });

  it.each([
    ['bold', ({ text }, top, option) => text(50, top, option, { isBold: true })],
    ['colour', ({ text }, top, option) => text(50, top, option, { color: rgb(0.9, 0, 0) })],
    [
      'a highlight',
      ({ page, text }, top, option) => (
        page.drawRectangle({ x: 49, y: HEIGHT - top - 3, width: 55, height: 13, color: rgb(1, 1, 0) }),
        text(50, top, option)
      ),
    ],
  ])('shows its key by %s', async (_, mark) => {
    const bytes = await pdfOf((pen) => {
      pen.text(50, 130, '1. Largest?\nA. Mars');
      mark(pen, 158, 'B. Jupiter');
      pen.text(50, 172, '2. Red?');
      mark(pen, 186, 'A. Mars');
      pen.text(50, 200, 'B. Venus');
    });
    expect(await briefly(bytes)).toEqual([PLANET, RED]);
  });

  it('keeps raised text, a fraction and a drawing in their places', async () => {
    const bytes = await pdfOf(({ page, text, rule }) => {
      text(50, 130, '1. Take 10');
      text(103, 126, '8', { size: 7 });
      text(111, 130, 'times');
      text(144, 124, '1');
      rule(142, 127, 152, 127);
      text(144, 138, '2');
      page.drawCircle({ x: 150, y: HEIGHT - 210, size: 40, borderWidth: 1, borderColor: rgb(0, 0, 0) });
      text(50, 280, 'A. Mars\nB. Jupiter\nAnswer: B');
    });
    expect(await briefly(bytes)).toEqual([
      expect.stringMatching(/^Take 10⁸ times \\\(\\frac\{1\}\{2\}\\\)\n+!\[\]\(png\) \[Mars \/ \*Jupiter\]$/),
    ]);
  });

  it('has its questions in a ruled table', async () => {
    const rows = [
      ['Question', 'Option A', 'Option B', 'Answer'],
      ['Largest?', 'Mars', 'Jupiter', 'B'],
      ['Red?', 'Mars', 'Venus', 'A'],
    ];
    const bytes = await pdfOf(({ text, rule }) => {
      rows.forEach((cells, row) =>
        cells.forEach((cell, column) => text(55 + 120 * column, 145 + 25 * row, cell)),
      );
      for (const row of [0, 1, 2, 3]) rule(50, 130 + 25 * row, 530, 130 + 25 * row);
      for (const column of [0, 1, 2, 3, 4]) rule(50 + 120 * column, 130, 50 + 120 * column, 205);
    });
    expect(await briefly(bytes)).toEqual([PLANET, RED]);
  });

  it('is refused with the cause when it is damaged or has no text', async () => {
    await expect(briefly(new TextEncoder().encode('%PDF-1.7 and no more'))).rejects.toThrow('damaged');
    await expect(briefly(await pdfOf(() => {}))).rejects.toThrow('no text');
  });

  it('is read or refused, whatever is printed where', async () => {
    const place = fc.integer({ min: -20, max: 300 });
    const side = fc.constantFrom(0, 0.4, 9, 60, 280);
    const span = fc
      .record({
        text: fc.constantFrom('1. Why?', 'A.', 'B. so', '2', '√', 'שלום', '\uf0b7', ''),
        left: place,
        width: side,
        baseline: place,
        size: fc.constantFrom(0.1, 7, 11, 90),
      })
      .map(({ width, ...rest }) => ({ ...rest, right: rest.left + width, font: 'Symbol' }));
    const graphic = fc
      .record({
        kind: fc.constantFrom('rule', 'rule', 'fill', 'curve', 'image'),
        left: place,
        top: place,
        width: side,
        height: side,
      })
      .map(({ width, height, ...rest }) => ({
        ...rest,
        right: rest.left + width,
        bottom: rest.top + height,
        color: 'ffff00',
      }));
    await fc.assert(
      fc.asyncProperty(
        fc.array(span, { maxLength: 40, size: 'max' }),
        fc.array(graphic, { maxLength: 25, size: 'max' }),
        async (spans, graphics) => {
          const pdf = { pageCount: 2, readPage: async () => ({ width: 300, height: 300, spans, graphics }) };
          const { questions } = await readPdf(pdf).then(
            readBlocks,
            (error) => (expect(error).toBeInstanceOf(Refusal), { questions: [] }),
          );
          expect(JSON.stringify(questions).length).toBeLessThan(50_000);
        },
      ),
      { seed: 4, numRuns: 150 },
    );
  });
});

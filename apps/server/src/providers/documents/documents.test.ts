// Text and pictures out of real files.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { parseOffice } from 'officeparser';
import { afterAll, describe, expect, it } from 'vitest';

import { halfBlackImage, IMAGE_RUN, numberedDocx, odtOf, pdfOf, pptxOf } from '../../../testing/documents';
import { CutShort, runIsolated } from '../../isolation';
import { readDocumentText } from '.';
import { DOCUMENT_TASKS } from './tasks';

const folder = await mkdtemp(join(tmpdir(), 'aqb-documents-'));
afterAll(() => rm(folder, { recursive: true }));

let files = 0;
async function saved(extension, bytes) {
  const path = join(folder, `${files++}.${extension}`);
  await writeFile(path, bytes);
  return path;
}
const readAll = async (extension, bytes, pageCount = 1, chosenPages) =>
  DOCUMENT_TASKS.read({ path: await saved(extension, bytes), pageCount, chosenPages });
const read = async (...file) => (await readAll(...file)).pages;

/** A picture's size, and whether it is dark at a point given as shares of that size. */
async function look(picture) {
  const image = await loadImage(picture);
  const pen = createCanvas(image.width, image.height).getContext('2d');
  pen.drawImage(image, 0, 0);
  const isDark = (x, y) => pen.getImageData(x * image.width, y * image.height, 1, 1).data[0] < 100;
  return { size: [image.width, image.height], isDark };
}

describe('a PDF', () => {
  it('gives the pages that are chosen', async () => {
    const pdf = await pdfOf(['One', 'Two', 'Three\nAnswer: B']);
    expect(await read('pdf', pdf, 3, [1, 3])).toEqual([
      { number: 1, text: 'One' },
      { number: 3, text: 'Three\nAnswer: B' },
    ]);
  });

  it('gives a picture of a scanned page, stamp or not, and none of a blank page', async () => {
    const [scan, blank] = await read('pdf', await pdfOf([halfBlackImage(), '']), 2);
    const { isDark } = await look(scan.picture);
    expect([isDark(0.25, 0.5), isDark(0.75, 0.5), blank.picture]).toEqual([true, false, undefined]);
    const [stamped] = await read('pdf', await pdfOf([halfBlackImage()], { footer: 'Scanned, sheet' }));
    expect(stamped).toEqual({ number: 1, text: '', picture: expect.anything() });
  });

  it('opens when it only restricts copying', async () => {
    expect(await read('pdf', await pdfOf(['Readable'], { userPassword: '' }))).toEqual([
      { number: 1, text: 'Readable' },
    ]);
  });

  it('is refused with its cause', async () => {
    await expect(read('pdf', await pdfOf(['Hidden'], { userPassword: 'x' }))).rejects.toThrow('password');
    await expect(read('pdf', 'not a PDF')).rejects.toThrow('damaged');
  });
});

describe('an office file', () => {
  const run = (text, align) =>
    `<w:r>${align ? `<w:rPr><w:vertAlign w:val="${align}"/></w:rPr>` : ''}<w:t xml:space="preserve">${text}</w:t></w:r>`;
  const half =
    '<m:oMath><m:f><m:num><m:r><m:t>1</m:t></m:r></m:num><m:den><m:r><m:t>2</m:t></m:r></m:den></m:f></m:oMath>';

  it("keeps Word's numbering, equations, and raised and lowered text", async () => {
    const docx = numberedDocx([
      [0, run('What is ') + half + run(' of 10') + run('2', 'superscript') + run('?')],
      [1, run('H') + run('2', 'subscript') + run('O')],
      [1, run('e') + run('x', 'superscript') + run(' on the 4') + run('th', 'superscript')],
      [0, run('Next')],
    ]);
    const [{ text }] = await read('docx', docx);
    expect(text.split('\n').map((line) => line.trim())).toEqual([
      '1. What is $\\frac{1}{2}$ of 10²?',
      'A. H₂O',
      'B. e$^{x}$ on the 4th',
      '2. Next',
    ]);
  });

  it('keeps a figure in its place, and the style that marks a key', async () => {
    const marked = '<w:r><w:rPr><w:highlight w:val="yellow"/></w:rPr><w:t>Half</w:t></w:r>';
    const docx = numberedDocx(
      [
        [0, run('How much is black?') + IMAGE_RUN],
        [1, marked],
      ],
      halfBlackImage(),
    );
    const { pages, figures } = await readAll('docx', docx);
    expect(pages[0].text).toMatch(/^1\. How much is black\?\s*!\[\]\(media:picture1\.png\)\nA\. ⁅Half⁆$/);
    expect(Buffer.from(figures.get('picture1.png'))).toEqual(halfBlackImage());
  });

  it('has a page for each slide, and keeps their pictures', async () => {
    expect(await read('pptx', pptxOf([['One'], ['Two']]), 2, [2])).toEqual([{ number: 2, text: 'Two' }]);
    const markdown = `Heart\n\n![](data:image/png;base64,${halfBlackImage().toString('base64')})`;
    const source = await parseOffice(Buffer.from(markdown), { fileType: 'md', extractAttachments: true });
    const { pages, figures } = await readAll('pptx', (await source.to('pptx')).value);
    expect([pages[0].text, [...figures.keys()]]).toEqual([
      expect.stringContaining('![](media:picture1.png)'),
      ['picture1.png'],
    ]);
  });

  it.each(['pptx', 'xlsx', 'odt', 'odp', 'ods'])('gives the text of a .%s', async (extension) => {
    const source = await parseOffice(Buffer.from('| Organ | Role |\n| - | - |\n| 心脏 | Pumps blood |'), {
      fileType: 'md',
    });
    const [{ text }] = await read(extension, (await source.to(extension)).value);
    expect(text).toMatch(/心脏.*Pumps blood/);
  });

  it('is refused when it is cut short', async () => {
    await expect(read('docx', numberedDocx([[0, run('One')]]).slice(0, 300))).rejects.toThrow('damaged');
  });
});

describe('a picture', () => {
  it('is shrunk, and laid on white', async () => {
    const [{ picture }] = await read('png', halfBlackImage(4_000, 2_000));
    const { size, isDark } = await look(picture);
    expect([size, isDark(0.25, 0.5), isDark(0.75, 0.5)]).toEqual([[1_600, 800], true, false]);
    await expect(read('png', 'not an image')).rejects.toThrow('damaged');
  });

  it('stands upright when the camera was turned', async () => {
    const [{ picture: jpeg }] = await read('png', halfBlackImage(200, 100));
    const turnedRight = Buffer.from(
      'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
      'hex',
    );
    const [{ picture }] = await read(
      'jpg',
      Buffer.concat([jpeg.subarray(0, 2), turnedRight, jpeg.subarray(2)]),
    );
    const { size, isDark } = await look(picture);
    expect([size, isDark(0.5, 0.25), isDark(0.5, 0.75)]).toEqual([[100, 200], true, false]);
  });

  it('shows strokes and single dots of ink', async () => {
    const pen = (points) => ({ tool: 'pen', color: 'ink', width: 12, points });
    const [picture] = await DOCUMENT_TASKS.draw({
      paths: [],
      strokes: [pen([100, 100, 900, 100]), pen([500, 360])],
    });
    const { size, isDark } = await look(picture);
    expect([size, isDark(0.5, 0.25), isDark(0.5, 0.9), isDark(0.5, 0.5)]).toEqual([
      [1_000, 400],
      true,
      true,
      false,
    ]);
  });
});

describe('the worker', () => {
  it('hands back a refusal as one', async () => {
    await expect(readDocumentText(await saved('odt', odtOf([''])))).rejects.toMatchObject({
      name: 'Refusal',
      message: expect.stringContaining('holds no text'),
    });
  });

  it.each([
    { seconds: 0.05, megabytes: 2_048 },
    { seconds: 100, megabytes: 10 },
  ])('is ended at its cap: %j', async (caps) => {
    const input = {
      path: await saved('pdf', await pdfOf(Array(20).fill(halfBlackImage()))),
      pageCount: 20,
    };
    await expect(runIsolated('documents', { task: 'read', input }, caps)).rejects.toBeInstanceOf(CutShort);
  });
});

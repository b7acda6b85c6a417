// What is drawn on a page and is no figure.
import { expect, it } from 'vitest';

import { readPdf } from './read-pdf';

const SENTENCE = 'Which of the planets is the largest, if its rings are left out?';
const spans = [{ text: SENTENCE, left: 60, right: 400, baseline: 100, size: 11, font: 'Serif' }];
const drawn = (kind, left, top, right, bottom) => ({ kind, left, top, right, bottom });

async function runsWith(graphics) {
  const page = { width: 600, height: 800, spans, graphics };
  const { blocks } = await readPdf({ pageCount: 3, readPage: async () => page });
  return blocks
    .filter(({ page: number }) => number === 1)
    .flatMap(({ runs }) => runs.map(({ kind }) => kind));
}

it('leaves out a watermark, and keeps a picture that is not in the middle of every page', async () => {
  expect(await runsWith([drawn('image', 200, 300, 400, 500)])).toEqual(['text']);
  expect(await runsWith([drawn('image', 60, 300, 260, 500)])).toEqual(['text', 'image']);
});

it('reads the text of a ruled frame that is mostly empty', async () => {
  const bars = [80, 200, 400, 600].map((top) => drawn('rule', 50, top, 550, top + 1));
  expect(await runsWith([...bars, drawn('rule', 50, 80, 51, 600)])).toEqual(['text']);
});

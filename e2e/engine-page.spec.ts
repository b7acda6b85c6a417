// The page that a phone's hidden WebView loads to read PDFs, run in Chromium behind the app's own bridge.
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

import type * as Bridge from '../apps/mobile/src/device/engine/bridge';
import { expect, test } from './support';
import { drawFigure, pdfPaper } from './support/papers';

async function colorAtMiddle(picture: Uint8Array): Promise<number[]> {
  const image = await loadImage(Buffer.from(picture));
  const pen = createCanvas(1, 1).getContext('2d');
  pen.drawImage(image, -image.width / 2, -image.height / 2);
  return [...pen.getImageData(0, 0, 1, 1).data.slice(0, 3)];
}

test('a phone’s engine page reads and draws offline, and is replaced when it dies @phone-only', async ({
  context,
}) => {
  // The app's files are CommonJS to Node.
  const require = createRequire(import.meta.url);
  await require('../apps/mobile/generate').generateFiles();
  const { engineInPage } = require('../apps/mobile/src/device/engine/bridge') as typeof Bridge;
  const address = pathToFileURL(require.resolve('../apps/mobile/assets/generated/pdf-engine.html')).href;
  await context.setOffline(true);

  const started: Bridge.PageEvents[] = [];
  const complaints: string[] = [];
  context.on('console', (message) => complaints.push(message.text()));
  const engine = engineInPage((events) => {
    // The first page gets its messages as on Android, and the second as on iOS.
    const target = started.push(events) === 1 ? 'document' : 'window';
    const loading = context.newPage().then(async (page): Promise<Page> => {
      await page.exposeFunction('toApp', events.onMessage);
      await page.addInitScript('window.ReactNativeWebView = { postMessage: window.toApp }');
      await page.goto(address);
      return page;
    });
    const deliver = ([name, data]: readonly ['document' | 'window', string]) =>
      window[name].dispatchEvent(new MessageEvent('message', { data }));
    return {
      send: (text) => void loading.then((page) => page.evaluate(deliver, [target, text] as const)),
      stop: () => void loading.then((page) => page.close()),
    };
  });

  const paper = await pdfPaper([drawFigure('#f00'), 'Où est le “disque” \\ rouge?']);
  // What follows a PDF's last mark is ignored, and makes this one cross in several pieces.
  const pdf = await engine.openPdf(Buffer.concat([paper, Buffer.alloc(500_000, ' ')]));
  const { spans, graphics, width, height } = await pdf.readPage(1);
  expect(spans.map(({ text }) => text).join(' ')).toBe('Où est le “disque” \\ rouge?');

  started[0]?.onGone();
  const [{ left, top, right, bottom }] = graphics as [(typeof graphics)[number]];
  const crop = { left: left / width, top: top / height, right: right / width, bottom: bottom / height };
  const figure = await pdf.drawPage(1, { crop, width: 100, type: 'png' });
  expect([figure.width, figure.height, await colorAtMiddle(figure.bytes)]).toEqual([100, 50, [255, 0, 0]]);
  expect(started).toHaveLength(2);

  await test.step('letters are drawn in the font that the page carries', async () => {
    const line = { left: 0, right: 1, top: crop.bottom, bottom: crop.bottom + 0.03 };
    const blank = { ...line, top: 0.9, bottom: 0.93 };
    const [inked, empty] = await Promise.all(
      [line, blank].map((part) => pdf.drawPage(1, { crop: part, width: 600, type: 'png' })),
    );
    expect(inked!.bytes.length).toBeGreaterThan(2 * empty!.bytes.length);
  });
  await pdf.close();

  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20"><rect width="40" height="20" fill="#00f"/></svg>';
  const drawn = await engine.drawPicture({ layers: [Buffer.from(svg)], quarterTurns: 1, type: 'png' });
  expect([drawn?.width, drawn?.height, await colorAtMiddle(drawn!.bytes)]).toEqual([20, 40, [0, 0, 255]]);
  expect(await engine.drawPicture({ layers: [Buffer.from('no picture')], type: 'png' })).toBeUndefined();
  await expect(engine.openPdf(Buffer.from('no PDF'))).rejects.toMatchObject({ name: 'InvalidPDFException' });

  expect(complaints).toEqual([]);
  started[1]?.onGone();
});

// The script of the hidden page on phones. generate/pdf-engine.js bundles it, so Hermes never runs it.
import type { DrawnPicture, PageView, PdfFile, PictureRecipe } from '@aqb/formats';
import { joinBytes } from '@aqb/zip';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
// The page has a thread to itself already, so it takes the place of pdf.js's worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { serve } from '../browser-files/remote-calls';
import { browserEngine } from './browser-engine';

declare const ReactNativeWebView: { postMessage(text: string): void };

const engine = browserEngine(async () => fromBase64(document.getElementById('zip')?.textContent ?? ''));
const arriving = new Map<number, Uint8Array[]>();
const pdfs = new Map<number, PdfFile>();

function takeFile(file: number): Uint8Array {
  const bytes = joinBytes(arriving.get(file) ?? []);
  arriving.delete(file);
  return bytes;
}

const pdfOf = (file: number) => pdfs.get(file) as PdfFile;

const asText = ({ bytes, width, height }: DrawnPicture) => ({ base64: toBase64(bytes), width, height });

/** Only text crosses to and from a WebView. A file comes in pieces, under a number that then stands for it. */
const functions = {
  addPiece(file: number, base64: string) {
    arriving.set(file, [...(arriving.get(file) ?? []), fromBase64(base64)]);
  },

  async openPdf(file: number) {
    pdfs.set(file, await engine.openPdf(takeFile(file)));
    return pdfOf(file).pageCount;
  },

  readPage: (file: number, page: number) => pdfOf(file).readPage(page),

  drawPage: (file: number, page: number, view: PageView) => pdfOf(file).drawPage(page, view).then(asText),

  async closePdf(file: number) {
    await pdfOf(file).close();
    pdfs.delete(file);
  },

  async drawPicture(layers: number[], recipe: Omit<PictureRecipe, 'layers'>) {
    const drawn = await engine.drawPicture({ ...recipe, layers: layers.map(takeFile) });
    return drawn && asText(drawn);
  },
};

export type PageFunctions = typeof functions;

const postMessage = (message: unknown) => ReactNativeWebView.postMessage(JSON.stringify(message));
const port = Object.assign(new EventTarget(), { postMessage });
serve(port, functions);

// Android delivers messages to the document, and iOS to the window.
for (const target of [document, window])
  target.addEventListener('message', (event) =>
    port.dispatchEvent(
      new MessageEvent('message', { data: JSON.parse((event as MessageEvent<string>).data) }),
    ),
  );
postMessage({ ready: true });

// The work that needs pdf.js or a canvas. It runs in the server's worker, the web app's page or a phone's WebView.
export type { Canvases } from './canvas';
export { drawPicture } from './draw-picture';
export { openPdf } from './open-pdf';

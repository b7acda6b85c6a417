// pdf.js has no types for its worker, which is imported only to be run.
declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

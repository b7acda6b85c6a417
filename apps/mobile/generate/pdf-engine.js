// The PDF engine's files, packed so that they work offline: a zip for the web app, and one whole page for a
// phone's WebView, which may then be refused every other file and address.
const { readdirSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { build } = require('esbuild');
const { zipSync } = require('fflate');

const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));
/** Character maps for East Asian text, the fonts that a PDF may leave out, and the decoders of scans. */
const DATA_FOLDERS = { cmaps: /\.bcmap$/, standard_fonts: /\.(pfb|ttf)$/, wasm: /^(jbig2|openjpeg)\.wasm$/ };
const POLICY =
  "default-src 'none'; script-src 'nonce-page' 'wasm-unsafe-eval'; img-src blob: data:; connect-src data:; style-src 'unsafe-inline'";

function dataFiles() {
  const paths = Object.entries(DATA_FOLDERS).flatMap(([folder, wanted]) =>
    readdirSync(join(PDFJS, folder))
      .filter((name) => wanted.test(name))
      .map((name) => [name, join(PDFJS, folder, name)]),
  );
  return Object.fromEntries(paths.map(([name, path]) => [name, readFileSync(path)]));
}

// A fixed date keeps the bytes, and so the built file's name, the same from build to build.
const zipOf = (files) => Buffer.from(zipSync(files, { level: 1, mtime: new Date(2020, 0) }));

exports.engineZip = () =>
  zipOf({ ...dataFiles(), 'worker.js': readFileSync(join(PDFJS, 'legacy/build/pdf.worker.min.mjs')) });

exports.enginePage = async () => {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, '../src/device/engine/page-script.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    // The oldest system that the app runs on.
    target: 'safari16.4',
    logLevel: 'error',
  });
  return Buffer.from(`<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<script type="text/plain" id="zip">${zipOf(dataFiles()).toString('base64')}</script>
<script nonce="page">${outputFiles[0].text}</script>`);
};

// Writes KaTeX's style sheet as a module with its fonts inside. Metro ignores url() in CSS, and formulas
// have to show offline, also in a WebView that can read no files.
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const sheet = require.resolve('katex/dist/katex.min.css');
const css = readFileSync(sheet, 'utf8').replace(
  /src:url\((fonts\/[\w-]+\.woff2)\)[^;}]*/g,
  (_, font) => `src:url(data:font/woff2;base64,${readFileSync(join(dirname(sheet), font), 'base64')})`,
);

const target = join(__dirname, 'src/device/formula/katex-styles.generated.js');
const source = `export const KATEX_STYLES = ${JSON.stringify(css)};\n`;
// Jest and Metro run side by side, and one may be reading it.
if (!existsSync(target) || readFileSync(target, 'utf8') !== source) writeFileSync(target, source);

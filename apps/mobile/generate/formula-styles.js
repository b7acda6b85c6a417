// KaTeX's style sheet as a module with its fonts inside. Metro ignores url() in CSS, and formulas have to
// show offline, also in a WebView that can read no files.
const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

exports.formulaStyles = () => {
  const sheet = require.resolve('katex/dist/katex.min.css');
  const css = readFileSync(sheet, 'utf8').replace(
    /src:url\((fonts\/[\w-]+\.woff2)\)[^;}]*/g,
    (_, font) => `src:url(data:font/woff2;base64,${readFileSync(join(dirname(sheet), font), 'base64')})`,
  );
  return Buffer.from(`export const KATEX_STYLES = ${JSON.stringify(css)};\n`);
};

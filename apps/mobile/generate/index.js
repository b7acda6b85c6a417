// Writes the files that the app derives from its libraries. Metro and Jest wait for it as they start.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { basename, dirname, join } = require('node:path');

const { formulaStyles } = require('./formula-styles');
const { enginePage, engineZip } = require('./pdf-engine');
const { TYPEFACES, withoutLigatures } = require('./typefaces');

/** Jest and Metro run side by side, and one may be reading the file. */
function replaceFile(path, bytes) {
  const target = join(__dirname, '..', path);
  if (existsSync(target) && readFileSync(target).equals(bytes)) return;
  mkdirSync(dirname(target), { recursive: true });
  const draft = join(dirname(target), `.${process.pid}.tmp`);
  writeFileSync(draft, bytes);
  renameSync(draft, target);
}

exports.generateFiles = async () => {
  replaceFile('src/device/formula/katex-styles.generated.js', formulaStyles());
  replaceFile('assets/generated/pdf-engine.zip', engineZip());
  replaceFile('assets/generated/pdf-engine.html', await enginePage());
  for (const path of TYPEFACES)
    replaceFile(`assets/generated/${basename(path)}`, await withoutLigatures(path));
};

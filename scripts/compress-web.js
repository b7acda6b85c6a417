// Writes Brotli and gzip copies beside the web build's files, so that the server compresses nothing per request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const WEB_BUILD = fileURLToPath(new URL('../dist/web', import.meta.url));
const COMPRESSIBLE = /\.(?:js|css|html|json|svg|wasm|ttf)$/;
// The two highest levels take over ten times as long, for files that are about a tenth smaller.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(path) {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
}

const files = await readdir(WEB_BUILD, { recursive: true });
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(WEB_BUILD, file))),
);

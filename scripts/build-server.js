// Bundles the server and the workspace packages into dist/server. The root's dependencies stay outside.
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const inRepository = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const source = inRepository('apps/server/src');
const output = inRepository('dist/server');
const { dependencies } = JSON.parse(readFileSync(inRepository('package.json'), 'utf8'));

rmSync(output, { recursive: true, force: true });
await build({
  absWorkingDir: source,
  entryPoints: ['main.ts', 'workers/*.ts'],
  outbase: source,
  outdir: output,
  bundle: true,
  // Each command becomes a chunk of its own, so `convert` never loads the server.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  // Bundled CommonJS packages load Node's own modules through `require`.
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
cpSync(`${source}/db/migrations`, `${output}/db/migrations`, { recursive: true });

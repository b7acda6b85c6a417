// Exports the app for browsers into dist/web, with a service worker that lets it start offline.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { tsImport } from 'tsx/esm/api';
import { generateSW } from 'workbox-build';

import { ROOT, run } from './run.js';

const { SERVER_PATH_PREFIXES } = await tsImport('../packages/domain/src/api/paths.ts', import.meta.url);
const output = join(ROOT, 'dist', 'web');

run('expo', ['export', '--platform', 'web', '--output-dir', '../../dist/web'], {
  cwd: 'apps/mobile',
  // Its list of every asset is noise; errors still show.
  stdio: ['ignore', 'ignore', 'inherit'],
});

// If expo-sqlite changes how it imports its file layer, Metro skips our wrapper without a word.
const bundles = join(output, '_expo/static/js/web');
if (
  !readdirSync(bundles).some((name) =>
    readFileSync(join(bundles, name), 'utf8').includes('pool-vfs.js found no'),
  )
) {
  throw new Error(
    'The redirect to pool-vfs.js in apps/mobile/metro.config.js no longer applies to expo-sqlite.',
  );
}

const { warnings } = await generateSW({
  globDirectory: output,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  swDest: join(output, 'service-worker.js'),
  // The largest file is Skia's WebAssembly, at 8 MB.
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [new RegExp(`^/(?:${SERVER_PATH_PREFIXES.join('|')})(?:[/?]|$)`)],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

await import('./compress-web.js');

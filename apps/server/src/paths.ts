// Finds the files that ship with the server. The bundle mirrors this folder, so one path serves both.
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

export const shippedFile = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** Node's arguments for running one of the server's scripts: from the bundle, or from source in tests. */
export const scriptArguments = (script: string): string[] =>
  extname(import.meta.url) === '.ts'
    ? ['--import', 'tsx', shippedFile(`${script}.ts`)]
    : [shippedFile(`${script}.js`)];

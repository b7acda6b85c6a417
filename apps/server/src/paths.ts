// Finds the files that ship with the server. The bundle mirrors this folder, so one path serves both.
import { fileURLToPath } from 'node:url';

export const shippedFile = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** One of the bundle's entry points. Tests run the rest of the server from source. */
export const builtScript = (name: string): string =>
  shippedFile(`${import.meta.url.endsWith('.ts') ? '../../../dist/server/' : ''}${name}.js`);

// Finds the files that ship with the server. The bundle mirrors this folder, so one path serves both.
import { fileURLToPath } from 'node:url';

export const shippedFile = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// Media ids. An id names a file by its content, and is spelled the same wherever it is stored.
import { z } from 'zod';

export const MEDIA_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  gif: 'image/gif',
  aac: 'audio/aac',
  m4a: 'audio/mp4',
  webm: 'audio/webm',
} as const;
export type MediaExtension = keyof typeof MEDIA_TYPES;

/** `media:<sha-256>.<extension>` */
export type MediaId = `media:${string}`;

const PREFIX = 'media:';
const ID_PATTERN = `${PREFIX}[0-9a-f]{64}\\.(?:${Object.keys(MEDIA_TYPES).join('|')})`;
const WHOLE_ID = new RegExp(`^${ID_PATTERN}$`);
const ANY_ID = new RegExp(ID_PATTERN, 'g');

export const isMediaId = (text: string): text is MediaId => WHOLE_ID.test(text);
export const mediaIdSchema = z.templateLiteral([PREFIX, z.string()]).refine(isMediaId, 'Not a media id.');

export const mediaIdOf = (sha256: string, extension: MediaExtension): MediaId =>
  `${PREFIX}${sha256}.${extension}`;
export const mediaFileName = (id: MediaId): string => id.slice(PREFIX.length);
export const mediaHash = (id: MediaId): string => id.slice(PREFIX.length, id.indexOf('.'));
export const mediaExtension = (id: MediaId) => id.slice(id.indexOf('.') + 1) as MediaExtension;

/** Every file that a piece of Markdown or JSON refers to, once each. */
export const mediaIdsIn = (text: string): MediaId[] =>
  text.includes(PREFIX) ? [...new Set(text.match(ANY_ID) as MediaId[] | null)] : [];

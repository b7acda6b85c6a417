// Files sent to the server: a multipart form with one file, whose name's extension says what it is.
import { z } from 'zod';

import { MEDIA_TYPES } from '../media';

export const importFileTypeSchema = z.enum(['pdf', 'image', 'text', 'office']);
export type ImportFileType = z.infer<typeof importFileTypeSchema>;

/** The files that AI import reads, by extension. */
export const IMPORT_FILE_TYPES = new Map<string, ImportFileType>([
  ['pdf', 'pdf'],
  ...['jpg', 'png', 'webp', 'gif'].map((extension) => [extension, 'image'] as const),
  ...['txt', 'md', 'markdown', 'csv', 'tsv'].map((extension) => [extension, 'text'] as const),
  ...['docx', 'pptx', 'xlsx', 'odt', 'odp', 'ods'].map((extension) => [extension, 'office'] as const),
]);

/** A file name's extension, spelled as ids spell it. */
export const uploadExtension = (fileName: string): string =>
  fileName
    .slice(fileName.lastIndexOf('.') + 1)
    .toLowerCase()
    .replace('jpeg', 'jpg');

export const UPLOAD_EXTENSIONS = [...new Set([...Object.keys(MEDIA_TYPES), ...IMPORT_FILE_TYPES.keys()])];

/** `<sha-256>.<extension>`. For an image or a voice clip it is the `mediaFileName` of its media id. */
export const uploadIdSchema = z
  .string()
  .regex(new RegExp(`^[0-9a-f]{64}\\.(?:${UPLOAD_EXTENSIONS.join('|')})$`), 'Not the id of an upload.');

export const uploadQuerySchema = z.object({
  /** A file for `sync` stays. One for `ai` goes when its import ends, or after a day. */
  purpose: z.enum(['sync', 'ai']).default('sync'),
});
export type UploadPurpose = z.infer<typeof uploadQuerySchema>['purpose'];

/** The URL is relative to the server's address, and needs the owner's token. */
export const uploadReplySchema = z.object({ id: uploadIdSchema, url: z.string() });
export type UploadReply = z.infer<typeof uploadReplySchema>;

export const MISSING_MEDIA_BATCH = 1_000;

/** Asks which files the server does not keep for sync. The reply has the same shape. */
export const uploadIdListSchema = z.object({ ids: z.array(uploadIdSchema).max(MISSING_MEDIA_BATCH) });

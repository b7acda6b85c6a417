// Sync. A push is held page by page and committed whole, and only on top of the state that the device last pulled.
import { z } from 'zod';

import { mediaIdSchema } from '../media';
import { RECORD_KINDS } from '../records';
import { MISSING_MEDIA_BATCH } from './uploads';

export const SYNC_LIMITS = {
  pageRecords: 2_000,
  /** A page ends with the record that takes it past this many characters. */
  pageLength: 4_000_000,
  recordLength: 24_000_000,
  pagesInPush: 20_000,
} as const;

/** The record is checked by itself, so that a bad one does not stall the rest. */
export const syncEntrySchema = z.object({ kind: z.enum(RECORD_KINDS), record: z.unknown() });
export type SyncEntry = z.infer<typeof syncEntrySchema>;

/** Opaque. It names a point in one account's history on one server. */
const cursor = z.string().max(100);

/** Each side names the newest record format that it knows. Release 1.1 names none, and knows format 1. */
const knownFormat = z.int().optional();

export const syncQuerySchema = z.object({ format: z.coerce.number().int().positive().default(1) });

export const pullQuerySchema = syncQuerySchema.extend({ since: cursor.optional() });

/** What a learner is told when the two sides differ. A device of release 1.1 shows the server's words. */
export const OUTDATED_MESSAGES = {
  app: 'Another of your devices has a newer version of the app. Update this app to go on syncing. Your work is safe on this device.',
  server:
    'The server is older than this app. Update the server to go on syncing. Your work is safe on this device.',
} as const;

export const pullReplySchema = z.object({
  format: knownFormat,
  /** The server's clock, in milliseconds since 1970. */
  now: z.number(),
  /** The server does not know the cursor, so this is its first page and the device should push everything. */
  reset: z.boolean(),
  entries: z.array(syncEntrySchema),
  cursor,
  more: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const pushRequestSchema = z.discriminatedUnion('step', [
  z.object({
    step: z.literal('hold'),
    pageId: z.guid(),
    entries: z.array(syncEntrySchema).max(SYNC_LIMITS.pageRecords),
  }),
  /** Commits the pages. Of two copies of a record, the one in the later page counts. */
  z.object({
    step: z.literal('land'),
    since: cursor,
    pageIds: z.array(z.guid()).min(1).max(SYNC_LIMITS.pagesInPush),
  }),
]);
export type PushRequest = z.infer<typeof pushRequestSchema>;

const missingMedia = z.array(mediaIdSchema);

export const pushReplySchema = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('held'),
    format: knownFormat,
    refused: z.array(z.object({ index: z.int(), reason: z.string() })),
    missingMedia,
  }),
  z.object({ outcome: z.literal('landed'), cursor, missingMedia }),
  /** Another device has pushed since: pull, then commit again. */
  z.object({ outcome: z.literal('behind') }),
  /** The server no longer holds some of the pages: send everything again. */
  z.object({ outcome: z.literal('expired') }),
  /** Nothing was committed, and the pages are still held. */
  z.object({ outcome: z.literal('full'), message: z.string() }),
]);
export type PushReply = z.infer<typeof pushReplySchema>;

export const wantedMediaRequestSchema = z.object({ ids: z.array(mediaIdSchema).max(MISSING_MEDIA_BATCH) });

export const wantedMediaReplySchema = z.object({
  /** Those that the account's records name, and that the server lacks. */
  ids: missingMedia,
  freeBytes: z.number(),
});
export type WantedMediaReply = z.infer<typeof wantedMediaReplySchema>;

// Sync. A push is held page by page and lands whole, and only on top of the state that the device last pulled.
import { z } from 'zod';

import { mediaIdSchema } from '../media';
import { RECORD_KINDS } from '../records';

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

export const pullQuerySchema = z.object({ since: cursor.optional() });

export const pullReplySchema = z.object({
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
  /** Of two copies of a record, the one in the later page counts. */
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
    refused: z.array(z.object({ index: z.int(), reason: z.string() })),
    missingMedia,
  }),
  z.object({ outcome: z.literal('landed'), cursor, missingMedia }),
  /** Another device has pushed since: pull, then land again. */
  z.object({ outcome: z.literal('behind') }),
  /** The server no longer holds some of the pages: send everything again. */
  z.object({ outcome: z.literal('expired') }),
  /** Nothing landed, and the pages are still held. */
  z.object({ outcome: z.literal('full'), message: z.string() }),
]);
export type PushReply = z.infer<typeof pushReplySchema>;

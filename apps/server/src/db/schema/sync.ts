// Each account's synced records. The devices merge; the server keeps the latest copy of each, in order of arrival.
import type { MediaId, RecordKind } from '@aqb/domain';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt, owner } from './accounts';

const sequenceNumber = () => bigint({ mode: 'number' }).notNull();

export const syncRecords = pgTable(
  'sync_records',
  {
    userId: owner(),
    id: text().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    seq: sequenceNumber(),
    ownerId: text(),
    /** For an attempt, the versions that it names, with spaces between. They outlive their question. */
    answeredId: text(),
    deleted: boolean().notNull(),
    /** Its content is gone, because it or an owner of it is deleted. */
    purged: boolean().notNull().default(false),
    media: text().array().$type<MediaId[]>(),
    /** JSON, as text because jsonb cannot hold every character. */
    record: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.userId] }),
    index().on(table.userId, table.seq),
    index().on(table.ownerId, table.userId),
    index('sync_records_with_media')
      .on(table.userId)
      .where(sql`media is not null`),
  ],
);

/** Every committed push. A cursor names one, so a database with another history does not know it. */
export const syncPushes = pgTable(
  'sync_pushes',
  {
    userId: owner(),
    id: uuid().notNull(),
    afterSeq: sequenceNumber(),
    lastSeq: sequenceNumber(),
    /** The newest record format in the account, which a device must know to sync with it. It never falls. */
    format: integer().notNull().default(1),
  },
  (table) => [primaryKey({ columns: [table.id, table.userId] }), index().on(table.userId, table.lastSeq)],
);

/** Pages of a push, until their records have moved into `sync_records`. */
export const syncPages = pgTable(
  'sync_pages',
  {
    userId: owner(),
    id: uuid().notNull(),
    bytes: integer().notNull(),
    createdAt: createdAt(),
    /** One record a line, as `lineOf` writes it. Empty once they have moved. */
    rows: text().notNull(),
    /** Null for a page that release 1.1 held in another form, and that has to be sent again. */
    records: integer(),
    /** The ids of its records, one a line. */
    ids: text().notNull().default(''),
    /** The same of the records that may be deleted, or inside something deleted. */
    purgeFrom: text().notNull().default(''),
    /** The files that its records name. */
    media: text().array().$type<MediaId[]>(),
    /** Set by the commit: the sequence number that its records follow. */
    afterSeq: bigint({ mode: 'number' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

// AI import jobs.
import type { DraftContent, ImportFileType, ImportJob, ImportMode } from '@aqb/domain';
import { boolean, integer, json, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt, owner } from './accounts';
import { charges } from './credits';

export const importJobs = pgTable(
  'import_jobs',
  {
    userId: owner(),
    id: uuid().notNull(),
    chargeId: uuid()
      .notNull()
      .unique()
      .references(() => charges.id, { onDelete: 'cascade' }),
    uploadId: text().notNull(),
    fileName: text().notNull(),
    fileType: text().$type<ImportFileType>().notNull(),
    mode: text().$type<ImportMode>().notNull(),
    requestedCount: integer().notNull(),
    /** How many the file has. */
    pages: integer().notNull(),
    /** Null for all of them. */
    chosenPages: json().$type<number[]>(),
    unreadPages: json().$type<number[]>().notNull().default([]),
    /** What the drafts cost. It is charged when they are first fetched. */
    earned: integer().notNull().default(0),
    /** The uploads that the drafts show. */
    figures: text().array().notNull().default([]),
    status: text().$type<ImportJob['status']>().notNull().default('queued'),
    progress: real().notNull().default(0),
    error: text(),
    sample: boolean().notNull(),
    drafts: json().$type<DraftContent[]>(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** What the model has made of each piece of a running job, so that a restart does not ask for it again. */
export const importPieces = pgTable(
  'import_pieces',
  {
    chargeId: uuid()
      .notNull()
      .references(() => charges.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    result: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.chargeId, table.key] })],
);

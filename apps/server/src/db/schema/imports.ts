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
    pages: integer().notNull(),
    status: text().$type<ImportJob['status']>().notNull().default('queued'),
    progress: real().notNull().default(0),
    error: text(),
    sample: boolean().notNull(),
    drafts: json().$type<DraftContent[]>(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

// The files that each account has uploaded. Their bytes are in the media folder.
import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createdAt, owner } from './accounts';

export const uploads = pgTable(
  'uploads',
  {
    userId: owner(),
    /** `<sha-256>.<extension>` */
    id: text().notNull(),
    bytes: integer().notNull(),
    /** True for a file that sync uploaded. The others were sent for the AI and are soon removed. */
    kept: boolean().notNull(),
    /** The latest time, when it was sent more than once. */
    uploadedAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

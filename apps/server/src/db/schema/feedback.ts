// Messages from learners to the operator.
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt, owner } from './accounts';

export const feedback = pgTable(
  'feedback',
  {
    userId: owner(),
    requestId: uuid().notNull(),
    message: text().notNull(),
    appVersion: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.requestId] })],
);

// Brings a database up to the current format.
import { Refusal } from '@aqb/domain';

import type { SqlConnection } from '../core/host';
import { BOOKKEEPING_TABLES } from './bookkeeping';
import { IMPORT_TABLES } from './imports';
import { LIBRARY_TABLES } from './library';
import { NOTE_TABLES } from './notes';
import { PRACTICE_TABLES } from './practice';
import { SYNC_TABLES } from './sync';

/** The script at index n makes format n + 1. A released script never changes: add another. */
export const MIGRATIONS: readonly string[] = [
  [LIBRARY_TABLES, PRACTICE_TABLES, NOTE_TABLES, IMPORT_TABLES, BOOKKEEPING_TABLES, SYNC_TABLES].join('\n'),
];

/** 0 for a database that has just been created. */
export async function formatOf(connection: SqlConnection): Promise<number> {
  const [header] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  return header?.user_version ?? 0;
}

/** All the steps or none of them. After a failure, closing the connection rolls them back. */
export async function migrate(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const format = await formatOf(connection);
  if (format > migrations.length) {
    throw new Refusal('This data was saved by a newer version of the app. Update the app to open it.');
  }
  if (format === migrations.length) return;
  await connection.exec(`BEGIN IMMEDIATE;
    ${migrations.slice(format).join('\n')}
    PRAGMA user_version = ${migrations.length};
    COMMIT;`);
}

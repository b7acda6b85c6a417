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
const MIGRATIONS = [
  [LIBRARY_TABLES, PRACTICE_TABLES, NOTE_TABLES, IMPORT_TABLES, BOOKKEEPING_TABLES, SYNC_TABLES].join('\n'),
];

export async function migrate(connection: SqlConnection): Promise<void> {
  const [header] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  const format = header?.user_version ?? 0;
  if (format > MIGRATIONS.length) {
    throw new Refusal('Your data was saved by a newer version of the app. Update the app to open it.');
  }
  if (format === MIGRATIONS.length) return;
  await connection.exec(`BEGIN IMMEDIATE;
    ${MIGRATIONS.slice(format).join('\n')}
    PRAGMA user_version = ${MIGRATIONS.length};
    COMMIT;`);
}

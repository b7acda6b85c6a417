// Brings a database up to the current format.
import { Refusal } from '@aqb/domain';

import type { Host, SqlConnection } from '../core/host';
import { between, ignoreProgress, type OnProgress } from '../core/progress';
import { Transaction } from '../core/transaction';
import { REBUILDS } from '../derived/rebuild';
import type { DerivedValues, Migration } from '../schema/migration';
import { MIGRATIONS } from '../schema/migrations';

export interface MigrateOptions {
  migrations?: readonly Migration[];
  onProgress?: OnProgress;
}

/** 0 for a database that has just been created. */
export async function formatOf(connection: SqlConnection): Promise<number> {
  const [header] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  return header?.user_version ?? 0;
}

/** All the steps or none of them. After a failure, closing the connection rolls them back. */
export async function migrate(
  connection: SqlConnection,
  host: Host,
  { migrations = MIGRATIONS, onProgress = ignoreProgress }: MigrateOptions = {},
): Promise<void> {
  const format = await formatOf(connection);
  if (format > migrations.length) {
    throw new Refusal('This data was saved by a newer version of the app. Update the app to open it.');
  }
  if (format === migrations.length) return;

  await connection.exec('BEGIN IMMEDIATE');
  const tx = new Transaction(connection, host);
  const stale = new Set<DerivedValues>();
  for (const step of migrations.slice(format).flat()) {
    if (typeof step === 'string') await connection.exec(step);
    else if (typeof step === 'function') await step(tx);
    else if (format > 0) stale.add(step.rebuild);
  }
  for (const [index, values] of [...stale].entries())
    await REBUILDS[values].rebuild(tx, between(onProgress, index / stale.size, (index + 1) / stale.size));
  await connection.exec(`PRAGMA user_version = ${migrations.length}; COMMIT`);
}

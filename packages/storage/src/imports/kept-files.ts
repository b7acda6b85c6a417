// The files of an import, kept while it is in review so that they can be shown and read again after a restart.
import type { Database } from '../database/database';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

const FOLDER = 'imports';

export interface KeptFile {
  name: string;
  path: string;
}

/** In the job's own transaction, so that no clean-up comes between a file and the row that names it. */
export async function keepImportFiles(
  tx: Transaction,
  importId: number,
  files: readonly { name: string; bytes: Uint8Array }[],
): Promise<void> {
  const kept: KeptFile[] = [];
  for (const { name, bytes } of files) {
    const path = `${FOLDER}/${tx.host.newUuid()}`;
    await tx.host.files.write(path, bytes);
    kept.push({ name, path });
  }
  await tx.run(sql`UPDATE importJobs SET files = ${JSON.stringify(kept)} WHERE id = ${importId}`);
}

/** Both are the file readers' plain data, which storage does not look into. */
export async function saveImportReading(
  tx: Transaction,
  importId: number,
  corrections: object,
  leftOut: object[],
): Promise<void> {
  await tx.run(sql`
    UPDATE importJobs SET corrections = ${JSON.stringify(corrections)}, leftOut = ${JSON.stringify(leftOut)} WHERE id = ${importId}`);
}

export const removeUnusedImportFiles = (database: Database): Promise<void> =>
  database.read(async (db) => {
    const used = await db.column<string>(
      sql`SELECT value ->> 'path' FROM importJobs CROSS JOIN json_each(files)`,
    );
    for (const { name } of await db.host.files.list(FOLDER))
      if (!used.includes(`${FOLDER}/${name}`)) await db.host.files.remove(`${FOLDER}/${name}`);
  });

// Makes backups: written under a temporary name, read back and verified, and only then listed.
import { asJob, patientReader } from '../database/jobs';
import { requireRoomFor } from '../core/free-space';
import type { Host, SqlConnection } from '../core/host';
import { Reader } from '../core/reader';
import { sql } from '../core/sql';
import { referencedMedia } from '../media/references';
import type { Database } from '../database/database';
import { type Backup, BACKUP_FOLDER, backupPath, keepOnly, listBackups, writeLabel } from './catalogue';
import { databaseBytes, requireSound, withCopy } from './copies';
import { countTotals, fingerprintOf } from '../records/totals';
import { backupsToKeep, lostWorkSince } from './retention';

const UNFINISHED = `${BACKUP_FOLDER}/unfinished.part`;

/** A database, or a connection that nothing else is using yet. */
type Source = Pick<Database, 'host' | 'exclusive'>;

/** A backup that is put back must not claim to have synced what this database has. */
async function forgetSync(db: Reader, connection: SqlConnection): Promise<void> {
  const tables = await db.column<string>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table' AND (name LIKE 'sync%' OR name LIKE 'staged%' OR name = 'mediaCopies')`,
  );
  const deletions = tables.map((name) => `DELETE FROM "${name}";`).join('');
  await connection.exec(`PRAGMA secure_delete = ON; ${deletions} PRAGMA incremental_vacuum;`);
}

/** Removes no backup, so the one that is being restored is safe. */
export async function writeBackup(source: Source, reason: Backup['reason']): Promise<Backup> {
  const { host } = source;
  const [previous] = await listBackups(host);
  const number = (previous?.number ?? 0) + 1;
  try {
    await requireRoomFor(
      host,
      await source.exclusive((connection) => databaseBytes(new Reader(connection, host))),
    );
    await host.databases.copyMain((work) => source.exclusive(work), UNFINISHED);
    await withCopy(host, UNFINISHED, forgetSync);
    const backup = await withCopy(host, UNFINISHED, async (db): Promise<Backup> => {
      await requireSound(db);
      if (previous && reason !== 'migration' && (await lostWorkSince(db, previous.createdAt)))
        await writeLabel(host, { ...previous, holdsRemovedWork: true });
      return {
        number,
        createdAt: host.now(),
        reason,
        bytes: await databaseBytes(db),
        totals: await countTotals(db),
        // An older format lacks some of today's stamps, and can never equal the current database.
        fingerprint: reason === 'migration' ? '' : await fingerprintOf(db),
        media: [...(await referencedMedia(db))],
      };
    });
    await host.files.rename(UNFINISHED, backupPath(backup));
    await writeLabel(host, backup);
    return backup;
  } finally {
    await host.files.remove(UNFINISHED);
  }
}

const pruneBackups = async (host: Host): Promise<void> =>
  keepOnly(host, backupsToKeep(await listBackups(host)));

/** False on a fresh install, and true once anything has been made, even if it is all in Trash. */
export const holdsAnyWork = async (db: Reader): Promise<boolean> =>
  Boolean(await db.first(sql`SELECT 1 FROM banks UNION ALL SELECT 1 FROM notes LIMIT 1`));

export const backUpNow = (database: Database): Promise<Backup> =>
  asJob(database, async () => {
    const backup = await writeBackup(database, 'manual');
    await pruneBackups(database.host);
    return backup;
  });

/** Makes the day's backup, unless there is one or nothing has changed since the last. */
export const backUpIfDue = (database: Database): Promise<void> =>
  asJob(database, async () => {
    const { host } = database;
    const last = (await listBackups(host)).find(({ reason }) => reason === 'daily');
    if (last && host.localDay(last.createdAt) === host.localDay(host.now())) return;
    const db = patientReader(database);
    if (!(await holdsAnyWork(db)) || last?.fingerprint === (await fingerprintOf(db))) return;
    await writeBackup(database, 'daily');
    await pruneBackups(host);
  });

export const deleteBackup = (database: Database, { number }: Backup): Promise<void> =>
  asJob(database, async () => {
    const backups = await listBackups(database.host);
    await keepOnly(
      database.host,
      backups.filter((backup) => backup.number !== number),
    );
  });

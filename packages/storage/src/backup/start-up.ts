// Opens the main database when the app starts, and decides what to do when it cannot be used.
import { explainFailure, isDamage } from '../core/failures';
import type { Host, SqlConnection } from '../core/host';
import type { OnProgress } from '../core/progress';
import { Reader } from '../core/reader';
import { repairStructure } from '../library/repair';
import { listWorkspaces } from '../library/workspaces';
import { MIGRATIONS } from '../schema/migrations';
import { formatOf, migrate, type MigrateOptions } from '../database/migrate';
import { Database } from '../database/database';
import { writeBackup } from './back-up';
import { type Backup, BACKUP_FOLDER, backupPath, listBackups } from './catalogue';
import { isSoundCopy } from './copies';
import { listSetAside, setMainAside } from './set-aside';

export type Opening =
  | { state: 'ready'; database: Database }
  /** A newer version of the app saved it. It has not been touched. */
  | { state: 'newer' }
  /** It was damaged and has been set aside, or it has vanished. `backup` is the newest sound one. */
  | { state: 'lost'; backup: Backup | undefined };

async function newestSoundBackup(host: Host): Promise<Backup | undefined> {
  for (const backup of await listBackups(host))
    if (await isSoundCopy(host, backupPath(backup))) return backup;
  return undefined;
}

/** Backs the database up first, and does not go on without that backup. */
export async function upgrade(
  connection: SqlConnection,
  host: Host,
  options: MigrateOptions = {},
): Promise<void> {
  const { migrations = MIGRATIONS, onProgress } = options;
  const format = await formatOf(connection);
  if (format === 0 || format >= migrations.length) return;
  await onProgress?.(0);
  await writeBackup({ host, exclusive: (work) => work(connection) }, 'migration');
  await migrate(connection, host, options);
}

interface OpenOptions {
  /** Without this, a new database is made only where no earlier one has left a trace. */
  startEmpty?: boolean;
  /** Called only when the database is of an older format. */
  onUpgrade?: OnProgress;
}

async function open(
  connection: SqlConnection,
  host: Host,
  { startEmpty, onUpgrade }: OpenOptions,
): Promise<Opening> {
  const format = await formatOf(connection);
  if (format > MIGRATIONS.length) return { state: 'newer' };
  if (format === 0 && !startEmpty) {
    const backup = await newestSoundBackup(host);
    if (backup || (await listSetAside(host)).length > 0) return { state: 'lost', backup };
  }
  await upgrade(connection, host, { onProgress: onUpgrade });
  const database = await Database.open(connection, host);
  // An older release may have left what this one mends, such as two starter workspaces.
  if (format > 0 && format < MIGRATIONS.length) await database.write(repairStructure);
  // No screen can be drawn without this, so damage here would leave no way to reach Check data.
  await listWorkspaces(new Reader(connection, host));
  return { state: 'ready', database };
}

export async function openStorage(host: Host, options: OpenOptions = {}): Promise<Opening> {
  const connection = await host.databases.openMain();
  try {
    const opening = await open(connection, host, options);
    if (opening.state !== 'ready') await connection.close();
    return opening;
  } catch (error) {
    await connection.close();
    if (!isDamage(error)) explainFailure(error);
    await setMainAside(host).catch(explainFailure);
    return { state: 'lost', backup: await newestSoundBackup(host) };
  }
}

/** For a database that is lost: the backup takes its place whole, with its Trash, drafts and imports. */
export async function recoverFrom(host: Host, backup: Backup): Promise<void> {
  const { databases } = host;
  const path = `${BACKUP_FOLDER}/recovered.part`;
  await databases
    .duplicate(backupPath(backup), path)
    .then(() => databases.replaceMainWith(path))
    .catch(explainFailure);
}

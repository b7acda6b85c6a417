// Which backups are kept. They are counted, never aged, so a long absence or a wrong clock costs none.
import { DAY } from '../core/time';
import type { Backup } from './catalogue';

const DAILY = 5;
const WEEKLY = 4;
/** Of each other reason. */
const OCCASIONAL = 3;

const weekOf = ({ createdAt }: Backup) => Math.floor(createdAt / (7 * DAY));

/** `backups` has the latest first. */
export function backupsToKeep(backups: readonly Backup[]): Backup[] {
  const made = (reason: Backup['reason']) => backups.filter((backup) => backup.reason === reason);
  const older = made('daily').slice(DAILY);
  const firstOfEachWeek = [...new Map(older.map((backup) => [weekOf(backup), backup])).values()];
  return [
    ...made('daily').slice(0, DAILY),
    ...firstOfEachWeek.slice(0, WEEKLY),
    ...(['manual', 'restore', 'migration'] as const).flatMap((reason) => made(reason).slice(0, OCCASIONAL)),
  ];
}

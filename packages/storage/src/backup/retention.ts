// Which backups are kept. They are counted, and age only as later ones are made, so that a long absence or a wrong
// clock costs none.
import { isLink, isTrashable, LIMITS, RECORD_KINDS } from '@aqb/domain';

import { lastTimeOf } from '../core/milestones';
import type { Reader } from '../core/reader';
import { raw, sql } from '../core/sql';
import { DAY } from '../core/time';
import type { Backup } from './catalogue';

const DAILY = 5;
const WEEKLY = 4;
/** Of those made before a restore, and of those made before an update. */
const OCCASIONAL = 3;
/** Weekly backups lie this far apart. A longer gap may be an absence or a wrong clock. */
const LONGEST_TRUSTED_GAP = 7 * DAY;

const weekOf = ({ createdAt }: Backup) => Math.floor(createdAt / (7 * DAY));

/** Whether something that was there at `time` has since been removed, and is not in Trash. */
export async function lostWorkSince(db: Reader, time: number): Promise<boolean> {
  if (((await lastTimeOf(db, 'deletionForGood')) ?? 0) >= time) return true;
  for (const kind of RECORD_KINDS.filter((each) => !isTrashable(each) && !isLink(each))) {
    const removed = sql`SELECT 1 FROM ${raw(kind)} WHERE deleted AND ${time} BETWEEN createdAt AND updatedAt LIMIT 1`;
    if (await db.first(removed)) return true;
  }
  return false;
}

/** The work was removed by the time of the next backup, so the days count from that one. */
function aloneHoldingRemovedWork(backups: readonly Backup[]): Backup[] {
  let ageOfNext = 0;
  return backups.filter((backup, index) => {
    const isKept =
      (backup.holdsRemovedWork || backup.reason === 'restore') && ageOfNext < LIMITS.trashDays * DAY;
    const gap = (backups[index - 1] ?? backup).createdAt - backup.createdAt;
    ageOfNext += Math.min(Math.max(gap, 0), LONGEST_TRUSTED_GAP);
    return isKept;
  });
}

/** `backups` has the latest first. Only the learner deletes those that the learner made. */
export function backupsToKeep(backups: readonly Backup[]): Backup[] {
  const made = (reason: Backup['reason']) => backups.filter((backup) => backup.reason === reason);
  const older = made('daily').slice(DAILY);
  const firstOfEachWeek = [...new Map(older.map((backup) => [weekOf(backup), backup])).values()];
  return [
    ...made('daily').slice(0, DAILY),
    ...firstOfEachWeek.slice(0, WEEKLY),
    ...(['restore', 'migration'] as const).flatMap((reason) => made(reason).slice(0, OCCASIONAL)),
    ...made('manual'),
    ...aloneHoldingRemovedWork(backups),
  ];
}

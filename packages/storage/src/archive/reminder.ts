// Backups go with the device, so the learner is reminded when their work has long had no copy elsewhere.
import { lastTimeOf, noteMilestone } from '../core/milestones';
import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import { DAY } from '../core/time';
import type { Transaction } from '../core/transaction';

const FIRST_EXPORT_DUE = 7 * DAY;
const NEXT_EXPORT_DUE = 30 * DAY;
const BETWEEN_REMINDERS = 7 * DAY;

export interface ExportStatus {
  /** When everything was last exported. */
  exportedAt: number | null;
  overdue: boolean;
}

export async function readExportStatus(db: Reader): Promise<ExportStatus> {
  const exportedAt = await lastTimeOf(db, 'export');
  const firstWorkAt = await db.value<number>(sql`
    SELECT min(createdAt) FROM (
      SELECT createdAt FROM banks WHERE deleted = 0 UNION ALL SELECT createdAt FROM notes WHERE deleted = 0)`);
  if (firstWorkAt === null) return { exportedAt, overdue: false };
  const dueAt = exportedAt === null ? firstWorkAt + FIRST_EXPORT_DUE : exportedAt + NEXT_EXPORT_DUE;
  return { exportedAt, overdue: db.host.now() >= dueAt };
}

/** Call it once an export of everything has been handed over. */
export const noteExport = (tx: Transaction): Promise<void> => noteMilestone(tx, 'export');

/** True at most once a week, while an export is overdue. */
export async function takeExportReminder(tx: Transaction): Promise<boolean> {
  const remindedAt = (await lastTimeOf(tx, 'exportReminder')) ?? 0;
  if (Math.abs(tx.now - remindedAt) < BETWEEN_REMINDERS || !(await readExportStatus(tx)).overdue)
    return false;
  await noteMilestone(tx, 'exportReminder');
  return true;
}

/** From the first import until the learner has exported or answered the offer to keep their data safe. */
export const isKeepingOfferDue = async (db: Reader): Promise<boolean> =>
  Boolean(await db.first(sql`SELECT 1 FROM importJobs WHERE addedCount > 0 LIMIT 1`)) &&
  (await lastTimeOf(db, 'export')) === null &&
  (await lastTimeOf(db, 'keepingOffer')) === null;

export const noteKeepingOffer = (tx: Transaction): Promise<void> => noteMilestone(tx, 'keepingOffer');

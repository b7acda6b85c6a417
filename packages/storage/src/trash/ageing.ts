// How long an entry has been in Trash, counted so that a jump of the clock cannot empty it.
import { LIMITS } from '@aqb/domain';

import { type Sql, sql } from '../core/sql';
import { DAY } from '../core/time';

export const TRASH_TERM = LIMITS.trashDays * DAY;

/** A longer gap between two looks at the clock may be an absence or a wrong clock; there is no telling which. */
const LONGEST_TRUSTED_GAP = 7 * DAY;

/** An entry's `keptFor`, brought up to now. A doubtful gap counts as a week, and never ends the term. */
export function timeServed(now: number): Sql {
  const gap = sql`max(0, ${now} - coalesce(countedAt, deletedAt))`;
  return sql`iif(${gap} <= ${LONGEST_TRUSTED_GAP}, keptFor + ${gap},
    max(keptFor, min(keptFor + ${LONGEST_TRUSTED_GAP}, ${TRASH_TERM - DAY})))`;
}

/** The calendar caps the count, which gives back the time lost to a jump once the clock is put right. */
export const ageInTrash = (now: number): Sql =>
  sql`iif(${now} < deletedAt, ${timeServed(now)}, min(${timeServed(now)}, ${now} - deletedAt))`;

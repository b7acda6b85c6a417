// Tells a full disk and a damaged database from other failures. Each platform has its own words for them.
import { Refusal } from '@aqb/domain';

const FULL_DISK = /disk is full|ENOSPC|no space left|(?:not|n.t) enough space|QuotaExceeded|storage quota/i;
const DAMAGE = /disk image is malformed|not a database|malformed database schema|unsupported file format/i;

export const NO_SPACE_MESSAGE =
  'This device is out of storage space, so nothing was changed. Free some space and try again.';

/** The database's own structure is broken, so nothing in it can be relied on. */
export class DatabaseDamage extends Refusal {
  constructor() {
    super('The database on this device is damaged. Open Me → Storage → Check data.');
  }
}

export const isOutOfSpace = (error: unknown): boolean => FULL_DISK.test(String(error));

export const isDamage = (error: unknown): boolean =>
  error instanceof DatabaseDamage || (!(error instanceof Refusal) && DAMAGE.test(String(error)));

/** Throws the error again, in words for the learner where it is one of the two. */
export function explainFailure(error: unknown): never {
  if (error instanceof Refusal) throw error;
  if (isOutOfSpace(error)) throw new Refusal(NO_SPACE_MESSAGE);
  throw isDamage(error) ? new DatabaseDamage() : error;
}

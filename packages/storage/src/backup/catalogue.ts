// The backups on this device. Each is a database file and a label, and is listed only once its label exists.
import { mediaIdSchema } from '@aqb/domain';
import { z } from 'zod';

import type { Host } from '../core/host';
import { jsonBytes, parseJsonBytes } from '../core/json-file';
import { totalsSchema } from '../records/totals';

export const BACKUP_FOLDER = 'backups';

const labelSchema = z.object({
  /** Rises with each backup, whatever the clock says. */
  number: z.int(),
  createdAt: z.number(),
  reason: z.enum(['daily', 'manual', 'restore', 'migration']),
  bytes: z.int(),
  totals: totalsSchema,
  /** Tells whether anything has changed since. */
  fingerprint: z.string(),
  /** These stay in the media folder for as long as the backup is kept. */
  media: z.array(mediaIdSchema),
  /** It is the last backup to hold something that was then removed without a stop in Trash. */
  holdsRemovedWork: z.boolean().optional(),
});
export type Backup = z.infer<typeof labelSchema>;

export const backupPath = ({ number }: Pick<Backup, 'number'>): string => `${BACKUP_FOLDER}/${number}.db`;
const labelPath = ({ number }: Backup) => `${BACKUP_FOLDER}/${number}.json`;

/** The latest first. */
export async function listBackups({ files }: Host): Promise<Backup[]> {
  const paths = (await files.list(BACKUP_FOLDER)).map(({ name }) => `${BACKUP_FOLDER}/${name}`);
  const backups: Backup[] = [];
  for (const path of paths.filter((each) => each.endsWith('.json'))) {
    const stored = parseJsonBytes(await files.read(path)) as { holdings?: unknown } | undefined;
    // Release 1.1 had another name for the totals.
    const { data } = labelSchema.safeParse({ totals: stored?.holdings, ...stored });
    if (data && paths.includes(backupPath(data))) backups.push(data);
  }
  return backups.sort((a, b) => b.number - a.number);
}

export const writeLabel = ({ files }: Host, backup: Backup): Promise<void> =>
  files.write(labelPath(backup), jsonBytes(backup));

/** Removes the other backups, and whatever an interrupted one left behind. */
export async function keepOnly({ files }: Host, kept: readonly Backup[]): Promise<void> {
  const keptPaths = kept.flatMap((backup) => [backupPath(backup), labelPath(backup)]);
  for (const { name } of await files.list(BACKUP_FOLDER)) {
    if (!keptPaths.includes(`${BACKUP_FOLDER}/${name}`)) await files.remove(`${BACKUP_FOLDER}/${name}`);
  }
}

// When something last happened on this device.
import type { Reader } from './reader';
import { sql } from './sql';
import type { Transaction } from './transaction';

type Milestone = 'export' | 'exportReminder' | 'keepingOffer' | 'mediaCleanUp' | 'deletionForGood';

export const lastTimeOf = (db: Reader, name: Milestone): Promise<number | null> =>
  db.value(sql`SELECT at FROM milestones WHERE name = ${name}`);

export async function noteMilestone(tx: Transaction, name: Milestone): Promise<void> {
  await tx.run(sql`INSERT OR REPLACE INTO milestones (name, at) VALUES (${name}, ${tx.now})`);
}

// Works out every derived value afresh, and counts those that were wrong.
import { ignoreProgress } from '../core/progress';
import { type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { REBUILDS } from '../derived/rebuild';

/** `rows` selects a table's key first. Resolves to for how many keys `rebuild` changed anything. */
async function countRebuilt(tx: Transaction, rows: Sql, rebuild: () => Promise<void>): Promise<number> {
  await tx.run(sql`CREATE TEMP TABLE stale AS ${rows}`);
  await rebuild();
  const count = await tx.count(sql`
    SELECT count(DISTINCT key) FROM (
      SELECT * FROM (SELECT * FROM stale EXCEPT ${rows}) UNION ALL SELECT * FROM (${rows} EXCEPT SELECT * FROM stale))`);
  await tx.run(sql`DROP TABLE stale`);
  return count;
}

export async function repairDerivedValues(tx: Transaction): Promise<number> {
  let count = 0;
  for (const { stored, rebuild } of Object.values(REBUILDS))
    count += await countRebuilt(tx, stored, () => rebuild(tx, ignoreProgress));
  return count;
}

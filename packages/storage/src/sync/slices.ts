// Cuts a pull into slices that each leave the database sound, so that the learner's taps get in between them.
import { declarationOf, type KindDeclaration, ownerOf, RECORD_KINDS, type RecordKind } from '@aqb/domain';

import { inBatches, joinSql, listOf, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { hasLocalRow, stagedFrom } from '../records/staging';
import type { Database } from '../database/database';

const SLICE_RECORDS = 500;

const pulled = (...kinds: RecordKind[]) =>
  sql`SELECT id FROM stagedRecords WHERE source = 'sync' AND kind IN ${listOf(kinds)}`;
const pulledAgain = (kind: RecordKind) => sql`${pulled(kind)} AND ${hasLocalRow(kind)}`;

const kindsPulled = (...places: KindDeclaration['pulled'][]) =>
  RECORD_KINDS.filter((kind) => places.includes(declarationOf(kind).pulled));

export const FIRST_SLICE = joinSql(
  [pulled(...kindsPulled('first')), ...kindsPulled('slicedIfNew').map(pulledAgain)],
  ' UNION ALL ',
);

const LATER_KINDS = kindsPulled('sliced', 'slicedIfNew', 'withOwner');

/** Takes each slice that follows the first, and has `apply` deal with it. */
export async function forLaterSlices(
  database: Database,
  apply: (tx: Transaction) => Promise<void>,
): Promise<void> {
  for (const kind of LATER_KINDS) {
    const ids = await database.read((db) =>
      db.json<number[]>(sql`SELECT json_group_array(id ORDER BY id) FROM (${pulled(kind)})`),
    );
    const slices = [...inBatches(ids, SLICE_RECORDS)];
    await database.writeInPieces(slices, async (tx, slice) => {
      await takeSlice(tx, sql`SELECT value FROM ${listOf(slice)}`);
      await apply(tx);
    });
  }
}

/** A question takes along its content, and the question that it was merged into. */
export async function takeSlice(tx: Transaction, ids: Sql): Promise<void> {
  const take = (chosen: Sql) =>
    tx.run(sql`UPDATE stagedRecords SET source = 'slice' WHERE id IN (${chosen})`);
  const namedBy = (field: string, kind: RecordKind) => sql`
    SELECT id FROM stagedRecords WHERE ${stagedFrom('sync', kind)} AND uuid IN (
      SELECT record ->> ${field} FROM stagedRecords WHERE ${stagedFrom('slice', 'questions')})`;
  for (let chosen = ids; (await take(chosen)) > 0;) chosen = namedBy('mergedIntoId', 'questions');
  await take(namedBy('versionId', 'questionVersions'));
  for (const { kind, field, target } of kindsPulled('withOwner').flatMap((each) => ownerOf(each) ?? [])) {
    await take(sql`${pulled(kind)} AND EXISTS (SELECT 1 FROM stagedRecords WHERE ${stagedFrom('slice', target)})
      AND record ->> ${field} IN (SELECT uuid FROM stagedRecords WHERE ${stagedFrom('slice', target)})`);
  }
}

/** What is left of a slice lacks a parent, and waits for a later pull. */
export const returnOrphans = (tx: Transaction): Promise<number> =>
  tx.run(sql`UPDATE stagedRecords SET source = 'sync' WHERE source = 'slice'`);

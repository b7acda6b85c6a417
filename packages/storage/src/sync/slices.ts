// Cuts a pull into slices that each leave the database sound, so that the learner's taps get in between them.
import type { RecordKind } from '@aqb/domain';

import { inBatches, listOf, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { hasLocalRow, stagedFrom } from '../records/staging';
import type { Database } from '../database/database';

const SLICE_RECORDS = 500;

const pulled = (...kinds: RecordKind[]) =>
  sql`SELECT id FROM stagedRecords WHERE source = 'sync' AND kind IN ${listOf(kinds)}`;
const pulledAgain = (kind: RecordKind) => sql`${pulled(kind)} AND ${hasLocalRow(kind)}`;

/** All that repairs and note conflicts look at. They would go wrong on a half of it. */
export const FIRST_SLICE = sql`
  ${pulled('workspaces', 'banks', 'folders', 'tags', 'notes', 'noteVersions', 'noteElements', 'noteTags')}
  UNION ALL ${pulledAgain('questions')} UNION ALL ${pulledAgain('questionTags')}`;

/** Parents first. Kinds that share a line arrive in one slice. */
const LATER_KINDS: RecordKind[][] = [
  ['questions'],
  ['questionVersions'],
  ['questionTags'],
  ['practiceRuns', 'runOrders'],
  ['attempts'],
  ['tutorMessages'],
  ['noteLinks'],
];

/** Takes each slice that follows the first, and has `apply` deal with it. */
export async function forLaterSlices(
  database: Database,
  apply: (tx: Transaction) => Promise<void>,
): Promise<void> {
  for (const kinds of LATER_KINDS) {
    const ids = await database.read((db) =>
      db.json<number[]>(sql`SELECT json_group_array(id ORDER BY id) FROM (${pulled(...kinds)})`),
    );
    const slices = [...inBatches(ids, kinds.length > 1 ? ids.length : SLICE_RECORDS)];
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
}

/** What is left of a slice lacks a parent, and waits for a later pull. */
export const returnOrphans = (tx: Transaction): Promise<number> =>
  tx.run(sql`UPDATE stagedRecords SET source = 'sync' WHERE source = 'slice'`);

// Holds incoming records until all of them are there.
import { checkRecord, declarationOf, type RecordKind, Refusal } from '@aqb/domain';

import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

/** `slice` is the part of a pull that one transaction is applying. */
export type RecordSource = 'archive' | 'sync' | 'slice';

export const stagedFrom = (source: RecordSource, kind: RecordKind): Sql =>
  sql`source = ${source} AND kind = ${kind}`;

export class DamagedRecord extends Refusal {
  constructor(problem: string) {
    super(`A record is damaged (${problem}).`);
  }
}

/** Refuses the lot if one is not a valid record. A record that is staged again replaces its earlier copy. */
export async function stageRecords(
  tx: Transaction,
  source: RecordSource,
  kind: RecordKind,
  values: readonly unknown[],
): Promise<void> {
  const rows = values.map((value) => {
    const checked = checkRecord(kind, value);
    if ('problem' in checked) throw new DamagedRecord(checked.problem);
    return { source, kind, uuid: checked.record.id, record: JSON.stringify(checked.record) };
  });
  await tx.insertRows('stagedRecords', rows, 'ON CONFLICT DO UPDATE SET record = excluded.record');
}

export async function clearStaged(tx: Transaction, source: RecordSource): Promise<void> {
  await tx.run(sql`DELETE FROM stagedRecords WHERE source = ${source}`);
}

function matchingRow(kind: RecordKind): string {
  const { linkEnds, fields } = declarationOf(kind);
  if (!linkEnds) return `${kind}.uuid = stagedRecords.uuid`;
  const halves = ['substr(stagedRecords.uuid, 1, 36)', 'substr(stagedRecords.uuid, 38)'];
  return linkEnds
    .map((end, index) => `${end} = (SELECT id FROM ${fields[end]?.references} WHERE uuid = ${halves[index]})`)
    .join(' AND ');
}

/** A condition on `stagedRecords`. */
export const hasLocalRow = (kind: RecordKind): Sql =>
  raw(`EXISTS (SELECT 1 FROM ${kind} WHERE ${matchingRow(kind)})`);

/** Gives each staged record its row's id, or the id that its row will get, so that records can name later ones. */
export async function assignLocalIds(tx: Transaction, source: RecordSource, kind: RecordKind): Promise<void> {
  const staged = stagedFrom(source, kind);
  const count = await tx.run(sql`
    UPDATE stagedRecords SET localId = (SELECT id FROM ${raw(kind)} WHERE ${raw(matchingRow(kind))}) WHERE ${staged}`);
  if (count === 0) return;
  await tx.run(sql`
    UPDATE stagedRecords SET localId = ${(await tx.nextId(kind)) - 1} + fresh.number
    FROM (SELECT id, row_number() OVER (ORDER BY id) AS number FROM stagedRecords WHERE ${staged} AND localId IS NULL) AS fresh
    WHERE stagedRecords.id = fresh.id`);
}

// Holds pulled records until all of them are there.
import {
  declarationOf,
  FORWARD_TARGETS,
  contentsOf,
  type MediaId,
  mediaIdsIn,
  perKind,
  type PortableRecord,
  type RecordKind,
} from '@aqb/domain';

import { inBatches, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { findLocalIds } from '../records/local-ids';

export const stagedAs = (kind: RecordKind): Sql => sql`kind = ${kind}`;

/** Whether no other record needs one of these in its own slice. They can then wait by the page, which is far quicker. */
const waitsByPage = perKind(
  (kind) =>
    ['sliced', 'slicedIfNew'].includes(declarationOf(kind).pulled) &&
    !FORWARD_TARGETS.includes(kind) &&
    !contentsOf(kind).some((contents) => declarationOf(contents.kind).pulled === 'withOwner'),
);

/** A record that is staged again replaces its earlier copy. Resolves to the files that they name. */
export async function stageSingly(
  tx: Transaction,
  kind: RecordKind,
  records: readonly PortableRecord[],
): Promise<MediaId[]> {
  const rows = records.map((record) => ({ kind, uuid: record.id, record: JSON.stringify(record) }));
  await tx.insertRows('stagedRecords', rows, 'ON CONFLICT DO UPDATE SET record = excluded.record');
  return rows.flatMap(({ record }) => mediaIdsIn(record));
}

/** Resolves to the files that they name. */
export async function stageRecords(
  tx: Transaction,
  kind: RecordKind,
  records: PortableRecord[],
): Promise<MediaId[]> {
  if (!waitsByPage(kind)) return stageSingly(tx, kind, records);
  const localIds =
    declarationOf(kind).pulled === 'slicedIfNew'
      ? await findLocalIds(
          tx,
          kind,
          records.map(({ id }) => id),
        )
      : [];
  let media = await stageSingly(
    tx,
    kind,
    records.filter((_, index) => localIds[index]),
  );
  for (const page of inBatches(records.filter((_, index) => !localIds[index]))) {
    const text = JSON.stringify(page);
    await tx.run(sql`INSERT INTO stagedPages (kind, records) VALUES (${kind}, ${text})`);
    media = media.concat(mediaIdsIn(text));
  }
  return media;
}

export async function clearStaged(tx: Transaction): Promise<void> {
  await tx.run(sql`DELETE FROM stagedRecords`);
  await tx.run(sql`DELETE FROM stagedPages`);
}

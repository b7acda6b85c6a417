// Applies staged records, for a restore and for sync alike.
import { type MergeMode, type PortableRecord, RECORD_KINDS, type RecordKind } from '@aqb/domain';

import { inBatches, listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { ensureWorkspace } from '../library/workspaces';
import { syncTrashWith } from './arrivals-in-trash';
import { repairStructure } from '../library/repair';
import { removeUnlisted } from './replace';
import type { RecordScope } from '../core/scope';
import { assignLocalIds, type RecordSource, stagedFrom } from './staging';
import { writeBatch } from './write';

export interface Applied {
  /** Local ids of the records that were added or changed. */
  written: Partial<Record<RecordKind, number[]>>;
  /** Records that name a parent which the device lacks. They stay staged. */
  orphaned: number;
  /** Something that the device had purged has content again. */
  refilled: boolean;
}

export interface ApplyOptions {
  mode: MergeMode;
  /** With `replace`, what the staged records are the whole of. Anything else in it is deleted. */
  replaces?: RecordScope['kind'];
  /** Called between batches. Throwing cancels, and nothing is applied. */
  onBatch?: (records: number) => void;
}

async function repairAround(tx: Transaction, written: Applied['written']): Promise<void> {
  if (written.banks || written.folders || written.tags) await repairStructure(tx);
  else if (written.questions || written.questionTags || written.notes || written.noteTags) {
    const tagged = await tx.json<number[]>(
      sql`SELECT json_group_array(questionId) FROM questionTags WHERE id IN ${listOf(written.questionTags ?? [])}`,
    );
    await repairStructure(tx, tagged.concat(written.questions ?? []));
  }
}

export async function applyStaged(
  tx: Transaction,
  source: RecordSource,
  options: ApplyOptions,
): Promise<Applied> {
  const kinds = new Set(
    await tx.column<RecordKind>(sql`SELECT DISTINCT kind FROM stagedRecords WHERE source = ${source}`),
  );
  const stagedKinds = RECORD_KINDS.filter((kind) => kinds.has(kind));
  for (const kind of stagedKinds) await assignLocalIds(tx, source, kind);

  const applied: Applied = { written: {}, orphaned: 0, refilled: false };
  const orphans: number[] = [];
  for (const kind of stagedKinds) {
    const stagedIds = await tx.json<number[]>(
      sql`SELECT json_group_array(id ORDER BY id) FROM stagedRecords WHERE ${stagedFrom(source, kind)}`,
    );
    for (const ids of inBatches(stagedIds)) {
      const rows = await tx.all<{ id: number; localId: number; record: string }>(
        sql`SELECT id, localId, record FROM stagedRecords WHERE id IN ${listOf(ids)}`,
      );
      const batch = rows.map(({ localId, record }) => ({
        localId,
        record: JSON.parse(record) as PortableRecord,
      }));
      const { written, orphaned, refilled } = await writeBatch(tx, source, kind, batch, options.mode);
      if (written.length > 0) (applied.written[kind] ??= []).push(...written);
      orphans.push(...rows.filter(({ localId }) => orphaned.includes(localId)).map(({ id }) => id));
      applied.refilled ||= refilled;
      options.onBatch?.(batch.length);
    }
  }

  if (options.replaces) await removeUnlisted(tx, source, options.replaces);
  await tx.run(sql`DELETE FROM stagedRecords WHERE source = ${source} AND id NOT IN ${listOf(orphans)}`);
  await repairAround(tx, applied.written);
  await syncTrashWith(tx, applied.written);
  await ensureWorkspace(tx);
  return { ...applied, orphaned: orphans.length };
}

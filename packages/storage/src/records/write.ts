// Merges one batch of incoming records into their table.
import {
  adoptRecord,
  fieldsOf,
  isLink,
  type MergeMode,
  mergeRecord,
  type PortableRecord,
  RECORD_KINDS,
  type RecordKind,
  sameValue,
  tombstoneOf,
} from '@aqb/domain';

import { listOf, raw, sql } from '../core/sql';
import type { Fields, Transaction } from '../core/transaction';
import { toColumn } from './columns';
import { markDirty, markDirtyWithContents } from '../core/dirty-flags';
import { readRecords } from './read';
import { type RecordSource, stagedFrom } from './staging';
import { type LookUp, translateReferences } from './translation';

export interface Incoming {
  localId: number;
  record: PortableRecord;
}

export interface BatchResult {
  /** Local ids of the records that were added or changed. */
  written: number[];
  /** Local ids of the records that name a parent which the device lacks. */
  orphaned: number[];
  /** A record that the device had purged has content again. */
  refilled: boolean;
}

const localIdsFor =
  (tx: Transaction, source: RecordSource, kind: RecordKind): LookUp =>
  (target, uuids) => {
    const pending = RECORD_KINDS.indexOf(target) >= RECORD_KINDS.indexOf(kind);
    return tx.json(sql`
      SELECT json_group_array(json_array(uuid, id)) FROM (
        SELECT uuid, id FROM ${raw(target)} WHERE uuid IN ${listOf(uuids)}
        UNION ALL SELECT uuid, localId FROM stagedRecords
        WHERE ${pending} AND ${stagedFrom(source, target)} AND uuid IN ${listOf(uuids)})`);
  };

async function upsert(tx: Transaction, kind: RecordKind, rows: Fields[]): Promise<void> {
  if (kind === 'attempts') {
    const bankIds = new Map(
      await tx.json<[number, number][]>(sql`
      SELECT json_group_array(json_array(id, bankId)) FROM questions
      WHERE id IN ${listOf(rows.map(({ questionId }) => questionId as number))}`),
    );
    for (const row of rows) row.bankId = bankIds.get(row.questionId as number) ?? null;
  }
  const assignments = fieldsOf(kind)
    .filter(({ name }) => name !== 'id')
    .map(({ name }) => `${name} = excluded.${name}`);
  await tx.insertRows(kind, rows, `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`);
}

/** The questions whose content is nowhere to be had. Attempts and notes still need them, as tombstones. */
async function withoutContent(batch: readonly Incoming[], lookUp: LookUp): Promise<Set<Incoming>> {
  const named = batch.filter(({ record }) => record.versionId !== null);
  const found = new Map(
    await lookUp(
      'questionVersions',
      named.map(({ record }) => record.versionId as string),
    ),
  );
  return new Set(named.filter(({ record }) => !found.has(record.versionId as string)));
}

/** For a new record, the fields that are set. */
const changedIn = (local: PortableRecord | undefined, merged: PortableRecord) =>
  Object.keys(merged).filter((field) =>
    local ? !sameValue(local[field], merged[field]) : merged[field] !== null && merged[field] !== false,
  );

export async function writeBatch(
  tx: Transaction,
  source: RecordSource,
  kind: RecordKind,
  batch: readonly Incoming[],
  mode: MergeMode,
): Promise<BatchResult> {
  const lookUp = localIdsFor(tx, source, kind);
  const existing = await readRecords(
    tx,
    kind,
    batch.map(({ localId }) => localId),
  );
  const contentless = kind === 'questions' ? await withoutContent(batch, lookUp) : undefined;
  const result: BatchResult = { written: [], orphaned: [], refilled: false };
  const newerHere: number[] = [];
  const changes = batch.flatMap((incoming) => {
    const { localId } = incoming;
    const record = contentless?.has(incoming) ? tombstoneOf(kind, incoming.record) : incoming.record;
    const local = existing.get(localId);
    if (!local) return { localId, local, merged: adoptRecord(record, mode, tx.now) };
    const { merged, keptLocal } = mergeRecord(kind, local, record, mode, tx.now);
    if (keptLocal || (contentless?.has(incoming) && !local.purged)) newerHere.push(localId);
    if (local.purged && !incoming.record.purged) result.refilled = true;
    return sameValue(merged, local) ? [] : { localId, local, merged };
  });

  const translated = await translateReferences(
    kind,
    changes.map(({ merged }) => merged),
    lookUp,
  );
  const fields = fieldsOf(kind);
  const changedFields = new Set<string>();
  const rows = changes.flatMap(({ localId, local, merged }, index): Fields[] => {
    const values = translated[index] as PortableRecord;
    if (fields.some(({ name, weak }) => values[name] === null && merged[name] !== null && !weak)) {
      result.orphaned.push(localId);
      return [];
    }
    for (const field of changedIn(local, merged)) changedFields.add(field);
    result.written.push(localId);
    const row: Fields = isLink(kind) ? {} : { uuid: merged.id };
    for (const { name } of fields) row[name] = name === 'id' ? localId : toColumn(values[name]);
    return [row];
  });

  if (rows.length > 0) {
    await upsert(tx, kind, rows);
    await tx.noteChanged(kind, result.written, [...changedFields], { fromServer: mode === 'sync' });
  }
  // The server may have fallen behind on a question or note by purging it, so its parts go back too.
  const mark = kind === 'questions' || kind === 'notes' ? markDirtyWithContents : markDirty;
  if (mode === 'sync' && newerHere.length > 0) await mark(tx, kind, sql`id IN ${listOf(newerHere)}`);
  return result;
}

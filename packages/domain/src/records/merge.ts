// Decides, stamp by stamp, between a record on the device and the same record from elsewhere.
import { fieldsOf, isTrashable, perKind, type RecordKind, stampedFieldsOf, stampsOf } from './catalogue';
import type { PortableRecord } from './schemas';

/**
 * - `sync`: the last writer wins, and the server's copy wins a tie.
 * - `merge`: the same, but what is deleted on only one side is kept.
 * - `replace`: the incoming record wins, as a new change. Deleting is left to the caller, which keeps a way back.
 */
export type MergeMode = 'sync' | 'merge' | 'replace';

/** A stamp that is further than this ahead of the true time came from a wrong clock. */
export const CLOCK_TOLERANCE_MS = 24 * 60 * 60 * 1000;

/** Deleted, and not living on in another. */
export const isRemoved = (record: PortableRecord): boolean => record.deleted && !record.mergedIntoId;

/** What a purge leaves of a record: its identity and place, without its content. */
export function tombstoneOf(kind: RecordKind, record: PortableRecord): PortableRecord {
  const tombstone: PortableRecord = { ...record, purged: true };
  for (const { name, purgedTo } of fieldsOf(kind)) if (purgedTo !== undefined) tombstone[name] = purgedTo;
  return tombstone;
}

export const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** A record's fields, grouped by stamp. `lasting` are those that a purge leaves as they are. */
const partsOf = perKind((kind) =>
  stampsOf(kind).map((stamp) => {
    const fields = stampedFieldsOf(kind).filter((field) => field.stamp === stamp);
    const lasting = fields.filter(({ purgedTo }) => purgedTo === undefined).map(({ name }) => name);
    return {
      stamp,
      fields: fields.map(({ name }) => name),
      lasting,
      hasDeleted: fields.some(({ name }) => name === 'deleted'),
      hasContent: lasting.length < fields.length,
    };
  }),
);

const timeOf = (record: PortableRecord, stamp: string) => record[stamp] as number;

/** A record that is new to the device. A restored one outranks any delete that sync may yet bring. */
export function adoptRecord(incoming: PortableRecord, mode: MergeMode, now: number): PortableRecord {
  if (incoming.purged) return { ...incoming, deleted: true };
  if (mode === 'sync' || incoming.deleted || !('deletionAt' in incoming)) return incoming;
  return { ...incoming, deletionAt: Math.max(now, timeOf(incoming, 'deletionAt') + 1) };
}

/** `keptLocal` says that the device holds something newer than the incoming record. */
export function mergeRecord(
  kind: RecordKind,
  local: PortableRecord,
  incoming: PortableRecord,
  mode: MergeMode,
  now: number,
): { merged: PortableRecord; keptLocal: boolean } {
  if (mode === 'replace' && isRemoved(incoming) && !(isTrashable(kind) && local.deleted))
    return { merged: local, keptLocal: false };

  const merged = { ...local };
  const horizon = now + CLOCK_TOLERANCE_MS;
  let keptLocal = false;
  const refills = local.purged === true && !incoming.purged;

  for (const part of partsOf(kind)) {
    const { stamp } = part;
    // A tombstone says nothing about content, so what the device has stays, under its own stamp.
    const fromTombstone = incoming.purged === true && part.hasContent;
    const fields = fromTombstone ? part.lasting : part.fields;
    const differs = fields.some((field) => !sameValue(local[field], incoming[field]));
    const take = (time: number) => {
      for (const field of fields) merged[field] = incoming[field];
      if (!fromTombstone) merged[stamp] = time;
    };
    const takeAsNewChange = () =>
      differs && take(Math.max(now, timeOf(local, stamp) + 1, timeOf(incoming, stamp)));

    // A backup may date from when the clock was fast. Sync puts such stamps right before it sends them.
    const isMisdated =
      mode === 'merge' && timeOf(incoming, stamp) > horizon && timeOf(local, stamp) <= horizon;
    const isLater = timeOf(incoming, stamp) >= timeOf(local, stamp) && !isMisdated;

    // What was purged along with its owner looks deleted, though nobody deleted it.
    if (incoming.purged && stamp === 'deletionAt' && incoming[stamp] === local[stamp]) continue;
    if (mode === 'replace') takeAsNewChange();
    else if (
      mode === 'merge' &&
      part.hasDeleted &&
      (stamp === 'deletionAt' || local.deleted !== incoming.deleted)
    ) {
      if (!incoming.deleted && !local.mergedIntoId) takeAsNewChange();
    } else if (isLater || (refills && part.hasContent)) take(timeOf(incoming, stamp));
    else if (!fromTombstone) keptLocal = true;
  }

  if (refills) merged.purged = false;
  if (merged.purged) merged.deleted = true;
  return { merged, keptLocal };
}

// Decides, stamp by stamp, between a record on the device and the same record from elsewhere.
import { fieldsOf, type PortableRecord } from './schemas';
import { RECORD_KINDS, type RecordKind, type Stamp, stampOf, stampsOf } from './stamps';

/**
 * - `sync`: the last writer wins, and the server's copy wins a tie.
 * - `merge`: the same, but what is deleted on only one side is kept.
 * - `replace`: the incoming record wins, as a new change.
 */
export type MergeMode = 'sync' | 'merge' | 'replace';

/** What purging removes from a record, and what it leaves in its place. */
const EMPTY_CONTENT: Record<string, unknown> = {
  name: '',
  description: '',
  title: '',
  body: '',
  versionId: null,
};

export function tombstoneOf(record: PortableRecord): PortableRecord {
  const emptied = Object.entries(EMPTY_CONTENT).filter(([field]) => field in record);
  return { ...record, ...Object.fromEntries(emptied), purged: true };
}

export const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

const PARTS = new Map(
  RECORD_KINDS.map((kind) => {
    const unstamped = ['id', 'createdAt', 'purged', ...stampsOf(kind)];
    const fields = fieldsOf(kind).filter((field) => !unstamped.includes(field));
    return [
      kind,
      stampsOf(kind).map((stamp) => ({
        stamp,
        fields: fields.filter((field) => stampOf(kind, field) === stamp),
      })),
    ];
  }),
);

const timeOf = (record: PortableRecord, stamp: Stamp) => record[stamp] as number;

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
  const merged = { ...local };
  let keptLocal = false;
  const refills = local.purged === true && !incoming.purged;

  for (const part of PARTS.get(kind) ?? []) {
    const { stamp } = part;
    // A shell says nothing about content, so what the device has stays, under its own stamp.
    const fromShell = incoming.purged === true && stamp === 'updatedAt';
    const fields = fromShell ? part.fields.filter((field) => !(field in EMPTY_CONTENT)) : part.fields;
    const differs = fields.some((field) => !sameValue(local[field], incoming[field]));
    const take = (time: number) => {
      for (const field of fields) merged[field] = incoming[field];
      if (!fromShell) merged[stamp] = time;
    };
    const takeAsNewChange = () =>
      differs && take(Math.max(now, timeOf(local, stamp) + 1, timeOf(incoming, stamp)));

    // What was purged along with its owner looks deleted, though nobody deleted it.
    if (incoming.purged && stamp === 'deletionAt' && incoming[stamp] === local[stamp]) continue;
    if (mode === 'replace') takeAsNewChange();
    else if (mode === 'merge' && stamp === 'deletionAt') {
      if (!incoming.deleted && !local.mergedIntoId) takeAsNewChange();
    } else if (timeOf(incoming, stamp) >= timeOf(local, stamp) || (refills && stamp === 'updatedAt')) {
      take(timeOf(incoming, stamp));
    } else if (!fromShell) keptLocal = true;
  }

  if (refills) merged.purged = false;
  if (merged.purged) merged.deleted = true;
  return { merged, keptLocal };
}

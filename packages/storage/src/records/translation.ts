// Swaps local ids for UUIDs in a batch of records, or the other way.
import { type RecordKind, targetOf } from '@aqb/domain';

type Key = string | number;
type Values = Record<string, unknown>;
export type LookUp = (target: RecordKind, keys: Key[]) => Promise<[from: Key, to: Key][]>;

function mapReferences(
  kind: RecordKind,
  values: Values,
  map: (target: RecordKind, key: Key) => Key | null,
): Values {
  const mapped = { ...values };
  for (const [field, value] of Object.entries(values)) {
    const target = targetOf(kind, field);
    if (value === null) continue;
    if (field === 'sourceFilter') {
      const filter = mapReferences(kind, value as Values, map);
      mapped[field] = Object.values(filter).includes(null) ? null : filter;
    } else if (target && Array.isArray(value)) {
      mapped[field] = value.map((key: Key) => map(target, key)).filter((key) => key !== null);
    } else if (target) mapped[field] = map(target, value as Key);
  }
  return mapped;
}

/** A reference that `lookUp` does not know becomes null, or drops out of its list. */
export async function translateReferences(
  kind: RecordKind,
  batch: readonly Values[],
  lookUp: LookUp,
): Promise<Values[]> {
  const named = new Map<RecordKind, Set<Key>>();
  for (const values of batch) {
    mapReferences(kind, values, (target, key) => {
      named.set(target, (named.get(target) ?? new Set<Key>()).add(key));
      return key;
    });
  }
  const known = new Map<RecordKind, Map<Key, Key>>();
  for (const [target, keys] of named) known.set(target, new Map(await lookUp(target, [...keys])));
  return batch.map((values) =>
    mapReferences(kind, values, (target, key) => known.get(target)?.get(key) ?? null),
  );
}

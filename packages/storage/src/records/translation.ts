// Swaps local ids for UUIDs in a batch of records, or the other way.
import { fieldsOf, perKind, type RecordKind } from '@aqb/domain';

type Key = string | number;
type Values = Record<string, unknown>;
type Translate = (target: RecordKind, key: Key) => Key | null;
export type LookUp = (target: RecordKind, keys: Key[]) => Promise<[from: Key, to: Key][]>;

const namingFieldsOf = perKind((kind) =>
  fieldsOf(kind).filter(({ references, nestedReferences }) => references ?? nestedReferences),
);

const mapKeys = (value: unknown, target: RecordKind, translate: Translate) =>
  Array.isArray(value)
    ? value.map((key: Key) => translate(target, key)).filter((key) => key !== null)
    : translate(target, value as Key);

/** An object that names one record becomes null when that record is unknown, and then drops out of its list. */
function mapNested(
  value: unknown,
  targets: Readonly<Record<string, RecordKind>>,
  translate: Translate,
): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return value
      .map((item) => mapNested(item, targets, translate))
      .filter((item, index) => item !== null || value[index] === null);
  const mapped: Values = {};
  for (const [key, inner] of Object.entries(value)) {
    const target = inner === null ? undefined : targets[key];
    mapped[key] = target ? mapKeys(inner, target, translate) : mapNested(inner, targets, translate);
    if (target && mapped[key] === null) return null;
  }
  return mapped;
}

function mapReferences(kind: RecordKind, values: Values, translate: Translate): Values {
  const mapped = { ...values };
  for (const { name, references, nestedReferences = {} } of namingFieldsOf(kind)) {
    const value = values[name];
    if (value === null) continue;
    mapped[name] = references
      ? mapKeys(value, references, translate)
      : mapNested(value, nestedReferences, translate);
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

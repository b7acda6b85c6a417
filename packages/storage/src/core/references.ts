// Swaps the ids that a record's fields hold for others: local ids for UUIDs, or the other way.
import { type Field, fieldsOf, perKind, type RecordKind } from '@aqb/domain';

export type Key = string | number;
type Values = Record<string, unknown>;
/** Null for a record that is not known. */
export type Translate = (target: RecordKind, key: Key) => Key | null;

export const referringFieldsOf = perKind((kind) =>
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

/** A reference that `translate` does not know becomes null, or drops out of its list. */
export function translateField(
  { references, nestedReferences }: Field,
  value: unknown,
  translate: Translate,
): unknown {
  if (value === null) return null;
  if (references) return mapKeys(value, references, translate);
  return nestedReferences ? mapNested(value, nestedReferences, translate) : value;
}

/** What these fields of the records name, by kind. */
export function referencesIn(
  fields: readonly Field[],
  records: readonly Values[],
): Map<RecordKind, Set<Key>> {
  const named = new Map<RecordKind, Set<Key>>();
  const collect: Translate = (target, key) => {
    if (!named.get(target)?.add(key)) named.set(target, new Set([key]));
    return key;
  };
  for (const field of fields)
    for (const record of records) translateField(field, record[field.name], collect);
  return named;
}

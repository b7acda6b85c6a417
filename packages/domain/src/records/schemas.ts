// Records as they leave a device, in archives and through sync: UUIDs in place of local ids.
import { declarationOf, type Field, fieldsOf, perKind, type RecordKind } from './catalogue';

/** A record of any kind. */
export interface PortableRecord extends Record<string, unknown> {
  id: string;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
}

const blankOf = perKind((kind) => Object.fromEntries(fieldsOf(kind).map(({ name }) => [name, null])));

/** Every field is null. Filling in a copy of one shape is several times quicker than adding fields one by one. */
export const blankRecord = (kind: RecordKind) => ({ ...blankOf(kind) }) as unknown as PortableRecord;

/** Sets a link's id from its ends, in place. */
export function withLinkId(kind: RecordKind, record: PortableRecord): PortableRecord {
  const { linkEnds } = declarationOf(kind);
  if (linkEnds) record.id = `${record[linkEnds[0]]}:${record[linkEnds[1]]}`;
  return record;
}

/** For a record of an older format, which lacks the field. */
function valueWhenMissing({ inferred, default: value, json }: Field, older: PortableRecord): unknown {
  if (inferred) return inferred(older);
  return json && typeof value === 'string' ? JSON.parse(value) : value;
}

const omittedOf = perKind((kind) =>
  fieldsOf(kind).filter((field) => !field.inferred && (field.default === null || field.default === false)),
);

/** Leaves out of a record's JSON, in place, the nulls and falses that `checkRecord` puts back. */
export function withoutDefaults(kind: RecordKind, record: PortableRecord): PortableRecord {
  for (const { name, default: value } of omittedOf(kind))
    if (record[name] === value) record[name] = undefined;
  return record;
}

/** Most fields of a record equal those of the one before, and need no second check. */
const checksOf = perKind((kind) => fieldsOf(kind).map((field) => ({ field, lastValid: NaN as unknown })));

/** A record of this format or an older one, as one of this format, or what is wrong with it. */
export function checkRecord(
  kind: RecordKind,
  input: unknown,
): { record: PortableRecord } | { problem: string } {
  if (typeof input !== 'object' || input === null) return { problem: `${kind}: Not an object` };
  const given = input as PortableRecord;
  const record = blankRecord(kind);
  for (const check of checksOf(kind)) {
    const { name, schema } = check.field;
    let value = given[name] === undefined ? valueWhenMissing(check.field, given) : given[name];
    if (value !== check.lastValid) {
      const result = schema.safeParse(value);
      const issue = result.error?.issues[0];
      if (issue) return { problem: `${[kind, name, ...issue.path].join('.')}: ${issue.message}` };
      if (result.data === value && (value === null || !check.field.json)) check.lastValid = value;
      value = result.data;
    }
    record[name] = value;
  }
  return { record: withLinkId(kind, record) };
}

// Records as they leave a device, in archives and through sync: UUIDs in place of local ids.
import { z } from 'zod';

import { declarationOf, fieldsOf, perKind, type RecordKind } from './catalogue';

/** A record of any kind. */
export interface PortableRecord extends Record<string, unknown> {
  id: string;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
}

const schemaOf = perKind((kind) =>
  z.object(
    Object.fromEntries(
      fieldsOf(kind).map(({ name, schema, json, default: value }) => [
        name,
        value === undefined ? schema : schema.default(json ? JSON.parse(String(value)) : value),
      ]),
    ),
  ),
);

const inferredFieldsOf = perKind((kind) => fieldsOf(kind).filter(({ inferred }) => inferred));

/** Sets a link's id from its ends, in place. */
export function withLinkId(kind: RecordKind, record: PortableRecord): PortableRecord {
  const { linkEnds } = declarationOf(kind);
  if (linkEnds) record.id = linkEnds.map((end) => record[end]).join(':');
  return record;
}

/** A record of this format or an older one, as one of this format, or what is wrong with it. */
export function checkRecord(
  kind: RecordKind,
  value: unknown,
): { record: PortableRecord } | { problem: string } {
  const result = schemaOf(kind).safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { problem: `${[kind, ...(issue?.path ?? [])].join('.')}: ${issue?.message}` };
  }
  const [given, record] = [value as PortableRecord, result.data as PortableRecord];
  for (const { name, inferred } of inferredFieldsOf(kind))
    if (!(name in given)) record[name] = inferred?.(given);
  return { record: withLinkId(kind, record) };
}

// Answers questions about kinds of record, from their declarations.
import { z } from 'zod';

import type { FieldDeclaration, KindDeclaration } from './declaration';
import { RECORDS, timeSchema } from './kinds';

export type RecordKind = keyof typeof RECORDS;
export type TrashableKind = {
  [Kind in RecordKind]: (typeof RECORDS)[Kind] extends { trashable: true } ? Kind : never;
}[RecordKind];

/** The return type makes a reference to an undeclared kind a type error. */
export const declarationOf = (kind: RecordKind): KindDeclaration<RecordKind> => RECORDS[kind];

export const isTrashable = (kind: RecordKind): kind is TrashableKind => 'trashable' in RECORDS[kind];
export const isLink = (kind: RecordKind): boolean => 'linkEnds' in RECORDS[kind];
/** A record that was merged is deleted, but lives on in the one that its `mergedIntoId` names. */
export const isMergeable = (kind: RecordKind): boolean => 'mergedIntoId' in RECORDS[kind].fields;

/** Owners come before what they own. */
export const RECORD_KINDS = Object.keys(RECORDS) as RecordKind[];
export const TRASHABLE_KINDS = RECORD_KINDS.filter(isTrashable);

/** Works a value out when a kind first needs it, as these are asked for once a record. */
export function perKind<Value>(workOut: (kind: RecordKind) => Value): (kind: RecordKind) => Value {
  const known: Partial<Record<RecordKind, Value>> = {};
  return (kind) => (known[kind] ??= workOut(kind));
}

export interface Field extends FieldDeclaration<RecordKind> {
  name: string;
}

/** The fields that a change can set, each with the stamp that dates it. */
export const stampedFieldsOf = perKind((kind) => {
  const deleted = { schema: z.boolean(), stamp: isTrashable(kind) ? 'deletionAt' : 'updatedAt' };
  return Object.entries({ deleted, ...declarationOf(kind).fields }).map(
    ([name, field]): Field & { stamp: string } => ({ ...field, name, stamp: field.stamp ?? 'updatedAt' }),
  );
});

export const stampsOf = perKind((kind) => [...new Set(stampedFieldsOf(kind).map(({ stamp }) => stamp))]);

/** Undefined for a column that is the device's own. */
export const stampOf = (kind: RecordKind, field: string): string | undefined =>
  stampedFieldsOf(kind).find(({ name }) => name === field)?.stamp;

/** All that a record has in archives and on the server. */
export const fieldsOf = perKind((kind): Field[] => [
  // A link's id is the UUIDs of its two ends, joined by a colon.
  { name: 'id', schema: isLink(kind) ? z.string().max(73) : z.guid() },
  { name: 'createdAt', schema: timeSchema },
  // A record from before a stamp was declared has never had those fields changed.
  ...stampsOf(kind).map((name) => ({
    name,
    schema: timeSchema,
    default: name === 'updatedAt' ? undefined : 0,
  })),
  ...(isTrashable(kind) ? [{ name: 'purged', schema: z.boolean() }] : []),
  ...stampedFieldsOf(kind),
]);

/** A column of `kind` that holds the id of a record of `target`. */
export interface Reference {
  kind: RecordKind;
  field: string;
  target: RecordKind;
  weak: boolean;
}

export const REFERENCES: readonly Reference[] = RECORD_KINDS.flatMap((kind) =>
  Object.entries(declarationOf(kind).fields).flatMap(([field, { references, json, weak = false }]) =>
    references && !json ? { kind, field, target: references, weak } : [],
  ),
);

/** What a record belongs to. Only a workspace has no owner. */
export const ownerOf = (kind: RecordKind): Reference | undefined =>
  REFERENCES.find((each) => each.kind === kind && each.field === declarationOf(kind).owner);

/** The references by which other records belong to one of this kind. */
export const contentsOf = (kind: RecordKind): Reference[] =>
  REFERENCES.filter((each) => each.target === kind && each === ownerOf(each.kind));

/** The kinds that a record may name before the named one has been written: its own, or a later one. */
export const FORWARD_TARGETS: readonly RecordKind[] = RECORD_KINDS.filter((target, index) =>
  REFERENCES.some((each) => each.target === target && RECORD_KINDS.indexOf(each.kind) <= index),
);

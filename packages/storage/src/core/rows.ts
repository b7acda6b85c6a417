// The types of a record's columns, worked out from its declaration, so that a write is checked when it is compiled.
import type { QuestionType, RecordKind, RECORDS, TrashableKind } from '@aqb/domain';
import type { z } from 'zod';

import type { Sql } from './sql';

type Declared<Kind extends RecordKind> = (typeof RECORDS)[Kind]['fields'];

type ValueOf<Field> = Field extends { schema: z.ZodType<infer Value> } ? Value : never;

/** A column holds JSON as text, and a reference as a local id. */
type ColumnOf<Field> = Field extends { json: true }
  ? string | Extract<ValueOf<Field>, null>
  : Field extends { references: string }
    ? number | Extract<ValueOf<Field>, null>
    : ValueOf<Field>;

/** Columns that are written with a record but never leave the device. */
interface LocalColumns {
  questions: { importId: number | null; type: QuestionType };
  attempts: { bankId: number };
}

type Row<Kind extends RecordKind> = {
  -readonly [Name in keyof Declared<Kind>]: ColumnOf<Declared<Kind>[Name]>;
} & { uuid: string; createdAt: number; deleted: boolean } & (Kind extends TrashableKind
    ? { trashId: number | null }
    : unknown) &
  (Kind extends keyof LocalColumns ? LocalColumns[Kind] : unknown);

type NamesWithoutDefault<Kind extends RecordKind> = {
  [Name in keyof Declared<Kind>]: Declared<Kind>[Name] extends { default: unknown } ? never : Name;
}[keyof Declared<Kind>];

export type NewRow<Kind extends RecordKind> = Kind extends RecordKind
  ? Partial<Row<Kind>> & Pick<Row<Kind>, NamesWithoutDefault<Kind>>
  : never;

/** New values for some of a record's columns. */
export type RowValues<Kind extends RecordKind> = Kind extends RecordKind ? Partial<Row<Kind>> : never;

/** The same, where a value may be an expression. */
export type Patch<Kind extends RecordKind> = Kind extends RecordKind
  ? { [Name in keyof Row<Kind>]?: Row<Kind>[Name] | Sql }
  : never;

type KeysOf<Union> = Union extends unknown ? keyof Union : never;

/** TypeScript finds a misspelt key only in an object literal. This finds it in rows that were built elsewhere too. */
export type Exactly<Given, Shape> = Given & Record<Exclude<keyof Given, KeysOf<Shape>>, never>;

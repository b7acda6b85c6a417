// Statements that write a whole batch of rows, which is passed to SQLite as one JSON array.
import { joinSql, raw, type Sql, sql, type SqlInput, toSqlValue } from './sql';

export type Fields = Record<string, SqlInput>;

/** An expression for a column whose values are all alike, or are whole numbers in even steps, as ids are. */
function patternOf(rows: readonly Fields[], field: string): Sql | undefined {
  const [first = null, second] = [rows[0]?.[field], rows[1]?.[field]];
  if (rows.every((row) => row[field] === first)) return sql`${first}`;
  if (!Number.isSafeInteger(first) || !Number.isSafeInteger(second)) return undefined;
  const start = Number(first);
  const step = Number(second) - start;
  const even = rows.every((row, index) => row[field] === start + step * index);
  return even ? sql`${start} + ${step} * item.key` : undefined;
}

/** An expression for each field of the rows, and the `json_each(…) AS item` that they read from. */
export function unpacking(rows: readonly Fields[]): { columns: Record<string, Sql>; items: Sql } {
  const columns: Record<string, Sql> = {};
  const varying: string[] = [];
  for (const field of Object.keys(rows[0] ?? {})) {
    columns[field] = patternOf(rows, field) ?? raw(`item.value ->> '$[${varying.push(field) - 1}]'`);
  }
  // A lone column goes as a flat list, which spares SQLite from parsing each row a second time.
  const lone = varying.length === 1 ? varying[0] : undefined;
  if (lone) columns[lone] = raw('item.value');
  const items = lone
    ? rows.map((row) => toSqlValue(row[lone] ?? null))
    : rows.map((row) => varying.map((field) => toSqlValue(row[field] ?? null)));
  const each = sql`json_each(${JSON.stringify(items)})`;
  // json_each writes a row out as text each time that a column reads it. The OFFSET makes SQLite do that once.
  const source =
    varying.length > 1 ? sql`(SELECT key, jsonb(value) AS value FROM ${each} LIMIT -1 OFFSET 0)` : each;
  return { columns, items: sql`${source} AS item` };
}

export type Columns = Record<string, Sql>;

/** `defaults` are expressions for the columns that the rows leave out. They may be worked out from the others. */
export function insertion(
  table: string,
  rows: readonly Fields[],
  defaults: Columns | ((given: Columns) => Columns) = {},
): Sql {
  const { columns: given, items } = unpacking(rows);
  return insertionFrom(items, table, {
    ...(typeof defaults === 'function' ? defaults(given) : defaults),
    ...given,
  });
}

export function insertionFrom(items: Sql, table: string, columns: Columns): Sql {
  // Without the WHERE, SQLite would read an upsert's ON as part of a join.
  return sql`
    INSERT INTO ${raw(`${table} (${Object.keys(columns).join()})`)} SELECT ${joinSql(Object.values(columns))}
    FROM ${items} WHERE TRUE`;
}

/** Every row has an `id`. `also` are further assignments. */
export function updating(table: string, rows: readonly Fields[], also: readonly Sql[] = []): Sql {
  const { columns, items } = unpacking(rows);
  const { id, ...values } = columns;
  const assignments = Object.entries(values).map(([field, value]) => sql`${raw(field)} = ${value}`);
  return sql`
    UPDATE ${raw(table)} SET ${joinSql([...assignments, ...also])} FROM ${items} WHERE ${raw(table)}.id = ${id ?? null}`;
}

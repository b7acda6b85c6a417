// Builds the one statement that inserts a whole batch of rows, passed to SQLite as a JSON array.
import { joinSql, raw, type Sql, sql, type SqlInput, toSqlValue } from './sql';

export type Fields = Record<string, SqlInput>;

/** A value of the row that `json_each(…) AS item` is at. */
export const cell = (index: number): string => `item.value ->> ${index}`;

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

/** `defaults` are expressions for the columns that the rows leave out. */
export function insertion(table: string, rows: readonly Fields[], defaults: Record<string, Sql> = {}): Sql {
  const columns = { ...defaults };
  const varying: string[] = [];
  for (const field of Object.keys(rows[0] ?? {})) {
    columns[field] = patternOf(rows, field) ?? raw(cell(varying.push(field) - 1));
  }
  // A lone column goes as a flat list, which spares SQLite from parsing each row a second time.
  const lone = varying.length === 1 ? varying[0] : undefined;
  if (lone) columns[lone] = raw('item.value');
  const items = rows.map((row) =>
    lone ? toSqlValue(row[lone] ?? null) : varying.map((field) => toSqlValue(row[field] ?? null)),
  );
  // Without the WHERE, SQLite would read an upsert's ON as part of a join.
  return sql`
    INSERT INTO ${raw(`${table} (${Object.keys(columns).join()})`)} SELECT ${joinSql(Object.values(columns))}
    FROM json_each(${JSON.stringify(items)}) AS item WHERE TRUE`;
}

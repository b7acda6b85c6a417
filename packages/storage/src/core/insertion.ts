// Builds the one statement that inserts a whole batch of rows, passed to SQLite as a JSON array.
import { joinSql, raw, type Sql, sql, type SqlInput, toSqlValue } from './sql';

export type Fields = Record<string, SqlInput>;

/** A value of the row that `json_each(…) AS item` is at. */
export const cell = (index: number): string => `item.value ->> ${index}`;

/** `defaults` are expressions for the columns that the rows leave out. */
export function insertion(table: string, rows: readonly Fields[], defaults: Record<string, Sql> = {}): Sql {
  const columns = { ...defaults };
  const varying: string[] = [];
  for (const [field, value] of Object.entries(rows[0] ?? {})) {
    // A value that every row shares is sent once.
    const shared = rows.every((row) => row[field] === value);
    columns[field] = shared ? sql`${value}` : raw(cell(varying.push(field) - 1));
  }
  const items = rows.map((row) => varying.map((field) => toSqlValue(row[field] ?? null)));
  // Without the WHERE, SQLite would read an upsert's ON as part of a join.
  return sql`
    INSERT INTO ${raw(`${table} (${Object.keys(columns).join()})`)} SELECT ${joinSql(Object.values(columns))}
    FROM json_each(${JSON.stringify(items)}) AS item WHERE TRUE`;
}

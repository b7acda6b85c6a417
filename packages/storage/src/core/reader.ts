// Runs queries, and remembers which tables they looked at so that screens know when to ask again.
import type { Host, SqlConnection, SqlValue } from './host';
import type { Sql } from './sql';

const TABLE_READ = /\b(?:FROM|JOIN)\s+(\w+)/g;

export class Reader {
  readonly tablesRead = new Set<string>();

  constructor(
    protected readonly connection: SqlConnection,
    readonly host: Host,
  ) {}

  all<Row>({ text, params }: Sql): Promise<Row[]> {
    for (const [, table] of text.matchAll(TABLE_READ)) if (table) this.tablesRead.add(table);
    return this.connection.all<Row>(text, params);
  }

  async first<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.all<Row>(query))[0];
  }

  /** The first column of every row. */
  async column<Value extends SqlValue>(query: Sql): Promise<Value[]> {
    const rows = await this.all<Record<string, Value>>(query);
    return rows.map((row) => Object.values(row)[0] as Value);
  }

  /** The first column of the first row, or null without one. */
  async value<Value extends SqlValue>(query: Sql): Promise<Value | null> {
    return (await this.column<Value>(query))[0] ?? null;
  }

  /** A count or sum, which is 0 without rows. */
  async count(query: Sql): Promise<number> {
    return (await this.value<number>(query)) ?? 0;
  }

  /** One value that SQLite built as JSON: the quickest way to bring many small values across. */
  async json<Value>(query: Sql): Promise<Value> {
    return JSON.parse((await this.value<string>(query)) ?? 'null') as Value;
  }
}

// SQL as a tagged template. Every value becomes a parameter, so a learner's text is never code.
import type { SqlParameter, SqlValue } from './host';

export class Sql {
  constructor(
    readonly text: string,
    readonly params: SqlParameter[] = [],
  ) {}
}

export type SqlInput = SqlValue | boolean;

/** SQLite has no booleans, and its text ends at a NUL. */
export function toSqlValue(value: SqlInput): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' && value.includes('\0') ? value.replaceAll('\0', '\ufffd') : value;
}

export function sql(strings: TemplateStringsArray, ...values: (SqlInput | Sql)[]): Sql {
  const params: SqlParameter[] = [];
  const text = values.reduce<string>((before, value, index) => {
    const part = value instanceof Sql ? value : new Sql('?', [toSqlValue(value)]);
    params.push(...part.params);
    return before + part.text + strings[index + 1];
  }, strings[0] ?? '');
  return new Sql(text, params);
}

/** Text from the source code, such as a table's name. Never a learner's. */
export const raw = (text: string): Sql => new Sql(text);

export const blob = (bytes: Uint8Array): Sql => new Sql('?', [bytes]);

export const joinSql = (parts: readonly Sql[], separator = ', '): Sql =>
  new Sql(
    parts.map(({ text }) => text).join(separator),
    parts.flatMap(({ params }) => params),
  );

/** The conditions that apply, joined by AND. Write an optional one as `flag && sql`…``. */
export function allOf(...conditions: (Sql | false | null | undefined)[]): Sql {
  const given = conditions.filter((condition) => condition instanceof Sql);
  return given.length === 0 ? raw('TRUE') : sql`(${joinSql(given, ') AND (')})`;
}

/** The right-hand side of an IN, of any length, as one parameter. */
export const listOf = (values: readonly (string | number)[]): Sql =>
  sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;

/** Small enough that preparing one never holds up the interface. */
const BATCH_SIZE = 1_000;

export function* inBatches<Item>(items: readonly Item[], size = BATCH_SIZE): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** What a phone, which has no JIT, parses as Markdown in about 50 ms. */
const BATCH_LENGTH = 25_000;

/** For work that takes as long as its texts are. A phone's screen waits from one statement to the next. */
export function* inBatchesByLength<Item>(
  items: readonly Item[],
  lengthOf: (item: Item) => number,
): Generator<Item[]> {
  let [batch, length] = [[] as Item[], 0];
  for (const item of items) {
    if (batch.length > 0 && length + lengthOf(item) > BATCH_LENGTH) {
      yield batch;
      [batch, length] = [[], 0];
    }
    batch.push(item);
    length += lengthOf(item);
  }
  if (batch.length > 0) yield batch;
}

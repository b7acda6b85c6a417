// Reads the tables of a SQLite file, as sqlite.org/fileformat2.html describes it. No SQL in the file is ever run.
// The devices' own SQLite would need the file on disk, which a browser cannot offer it.
import { joinBytes } from '@aqb/zip';
import { strFromU8 } from 'fflate';

import { damagedFile } from './zip';

export type SqlValue = number | string | Uint8Array | null;

const MAGIC = 'SQLite format 3\0';
const FILE_HEADER_BYTES = 100;
const UTF_8 = 1;
const PAGE = { indexInterior: 2, tableInterior: 5, indexLeaf: 10, tableLeaf: 13 };
/** By serial type. Those from 12 on are text and blobs. */
const VALUE_BYTES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0, 0, 0];
const DEEPEST_TREE = 20;
/** Pages are kept in pieces large enough that freeing one gives its memory back to the system. */
const SLAB_BYTES = 2 ** 20;

const broken = () => damagedFile('its database cannot be read');

class Cursor {
  constructor(
    private readonly source: Uint8Array,
    public at = 0,
  ) {}

  bytes(length: number): Uint8Array {
    if (length < 0 || this.at + length > this.source.length) throw broken();
    return this.source.subarray(this.at, (this.at += length));
  }

  unsigned(width: number): number {
    if (this.at + width > this.source.length) throw broken();
    let value = 0;
    while (width-- > 0) value = value * 256 + (this.source[this.at++] ?? 0);
    return value;
  }

  signed(width: number): number {
    if (width === 8) return this.signed(4) * 2 ** 32 + this.unsigned(4);
    const value = this.unsigned(width);
    return value < 2 ** (8 * width - 1) ? value : value - 2 ** (8 * width);
  }

  varint(): number {
    let value = 0;
    for (let count = 0; count < 7; count++) {
      const byte = this.unsigned(1);
      value = value * 128 + (byte & 127);
      if (byte < 128) return value;
    }
    // Rounded once, so that a huge id equals the same id in another table.
    const eighth = this.unsigned(1);
    const wide = (BigInt(value) << 7n) | BigInt(eighth & 127);
    return Number(eighth < 128 ? wide : BigInt.asIntN(64, (wide << 8n) | BigInt(this.unsigned(1))));
  }

  value(type: number, isRaw: boolean): SqlValue {
    const width = VALUE_BYTES[type];
    if (width === undefined) {
      const bytes = this.bytes(Math.floor((type - 12) / 2));
      return type % 2 && !isRaw ? strFromU8(bytes) : bytes;
    }
    if (type === 7) return new DataView(this.bytes(8).slice().buffer).getFloat64(0);
    if (width > 0) return this.signed(width);
    return type === 0 ? null : type - 8;
  }
}

function valuesOf(record: Uint8Array, rawColumn: number): SqlValue[] {
  const types = new Cursor(record);
  const headerEnd = types.varint();
  const body = new Cursor(record, headerEnd);
  const values: SqlValue[] = [];
  while (types.at < headerEnd) values.push(body.value(types.varint(), values.length === rawColumn));
  return values;
}

/** A table can be read once. Its pages are let go as it is read, which frees memory and ends any loop of pages. */
export class SqliteFile {
  private readonly roots = new Map<SqlValue | undefined, number>();
  private readonly usableBytes: number;

  private constructor(private readonly pages: (Uint8Array | undefined)[]) {
    const [first = new Uint8Array()] = pages;
    this.usableBytes = first.length - new Cursor(first, 20).unsigned(1);
    if (new Cursor(first, 56).unsigned(4) > UTF_8) throw broken();
    for (const [kind, name, , root] of this.tree(1, -1))
      if (kind === 'table') this.roots.set(name, Number(root));
  }

  static async read(chunks: AsyncIterable<Uint8Array>): Promise<SqliteFile> {
    const slabs: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of chunks) {
      for (let at = 0; at < chunk.length;) {
        const filled = size % SLAB_BYTES;
        if (filled === 0) slabs.push(new Uint8Array(SLAB_BYTES));
        const piece = chunk.subarray(at, (at += SLAB_BYTES - filled));
        slabs.at(-1)?.set(piece, filled);
        size += piece.length;
      }
    }
    const header = new Cursor(slabs[0] ?? new Uint8Array());
    if (strFromU8(header.bytes(MAGIC.length), true) !== MAGIC) throw broken();
    const stated = header.unsigned(2);
    const pageBytes = stated === 1 ? 65_536 : stated;
    if (pageBytes < 512 || SLAB_BYTES % pageBytes !== 0) throw broken();
    const pageAt = (at: number) =>
      slabs[Math.floor(at / SLAB_BYTES)]?.subarray(at % SLAB_BYTES).subarray(0, pageBytes);
    return new SqliteFile(Array.from({ length: size / pageBytes }, (_, index) => pageAt(index * pageBytes)));
  }

  has(table: string): boolean {
    return this.roots.has(table);
  }

  /** Each row's values in the order of its columns. The text of `rawColumn` stays UTF-8, which is smaller. */
  rows(table: string, rawColumn = -1): Iterable<SqlValue[]> {
    const root = this.roots.get(table);
    return root ? this.tree(root, rawColumn) : [];
  }

  private take(number: number): Uint8Array {
    const page = this.pages[number - 1];
    if (!page) throw broken();
    this.pages[number - 1] = undefined;
    return page;
  }

  /** A table without row ids is stored as an index, whose inner pages hold rows too. */
  private *tree(number: number, rawColumn: number, depth = 0): Generator<SqlValue[]> {
    const page = this.take(number);
    const header = new Cursor(page, number === 1 ? FILE_HEADER_BYTES : 0);
    const kind = header.unsigned(1);
    if (depth > DEEPEST_TREE || !Object.values(PAGE).includes(kind)) throw broken();
    header.at += 2;
    const cells = header.unsigned(2);
    header.at += 3;
    const isInterior = kind < PAGE.indexLeaf;
    const lastChild = isInterior ? header.unsigned(4) : 0;

    let room = page.length;
    for (let index = 0; index < cells; index++) {
      const start = header.unsigned(2);
      const cell = new Cursor(page, start);
      if (isInterior) yield* this.tree(cell.unsigned(4), rawColumn, depth + 1);
      if (kind === PAGE.tableInterior) continue;
      const size = cell.varint();
      const rowId = kind === PAGE.tableLeaf ? cell.varint() : null;
      const values = valuesOf(this.payload(cell, size, rowId !== null), rawColumn);
      // Cells that overlap would make a small file huge.
      if ((room -= cell.at - start) < 0) throw broken();
      // An INTEGER PRIMARY KEY is stored as the row id alone.
      values[0] ??= rowId;
      yield values;
    }
    if (isInterior) yield* this.tree(lastChild, rawColumn, depth + 1);
  }

  private payload(cell: Cursor, size: number, inTable: boolean): Uint8Array {
    const shareOfPage = (parts: number) => Math.floor(((this.usableBytes - 12) * parts) / 255) - 23;
    const most = inTable ? this.usableBytes - 35 : shareOfPage(64);
    if (size <= most) return cell.bytes(size);

    const perPage = this.usableBytes - 4;
    const least = shareOfPage(32);
    const evened = least + ((size - least) % perPage);
    const local = evened <= most ? evened : least;
    const pieces = [cell.bytes(local)];
    for (let left = size - local, next = cell.unsigned(4); left > 0; left -= perPage) {
      const overflow = new Cursor(this.take(next));
      next = overflow.unsigned(4);
      pieces.push(overflow.bytes(Math.min(left, perPage)));
    }
    return joinBytes(pieces);
  }
}

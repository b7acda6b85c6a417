// Writes a zip file one entry at a time, so that only that entry is ever in memory.
import CRC32 from 'crc-32';
import { deflateSync, strToU8 } from 'fflate';

import { DEFLATED, FLAG, MAX_16, MAX_32, SIGNATURE, STORED, ZIP64_EXTRA, type ZipEntry } from './format';

type Field = [bytes: 2 | 4 | 8, value: number] | Uint8Array;

const VERSION = 20;
const VERSION_64 = 45;
const HEADERS_PER_WRITE = 1000;
/** 1 January 1980, the first day that the format has. The manifest says when the archive was made. */
const DOS_DATE = 0x21;
/** What a phone can checksum without a visible pause. */
const SLICE_BYTES = 512 * 1024;

/** Little-endian numbers and runs of bytes, end to end. */
function pack(fields: readonly Field[]): Uint8Array {
  const widthOf = (field: Field) => (Array.isArray(field) ? field[0] : field.length);
  const packed = new Uint8Array(fields.reduce((sum, field) => sum + widthOf(field), 0));
  let at = 0;
  for (const field of fields) {
    if (!Array.isArray(field)) packed.set(field, at);
    else
      for (let byte = 0; byte < field[0]; byte++)
        packed[at + byte] = Math.floor(field[1] / 256 ** byte) % 256;
    at += widthOf(field);
  }
  return packed;
}

// prettier-ignore
const commonFields = ({ method, crc, packedSize, size }: ZipEntry, name: Uint8Array, extraLength: number): Field[] => [
  [2, extraLength > 0 ? VERSION_64 : VERSION], [2, FLAG.utf8Name], [2, method], [2, 0], [2, DOS_DATE],
  [4, crc], [4, packedSize], [4, size], [2, name.length], [2, extraLength],
];

function localHeader(entry: ZipEntry): Uint8Array {
  const name = strToU8(entry.name);
  return pack([[4, SIGNATURE.localHeader], ...commonFields(entry, name, 0), name]);
}

// prettier-ignore
function centralHeader(entry: ZipEntry): Uint8Array {
  const name = strToU8(entry.name);
  const extra = pack(entry.offset < MAX_32 ? [] : [[2, ZIP64_EXTRA], [2, 8], [8, entry.offset]]);
  return pack([
    [4, SIGNATURE.centralHeader], [2, VERSION_64], ...commonFields(entry, name, extra.length),
    [2, 0], [2, 0], [2, 0], [4, 0], [4, Math.min(entry.offset, MAX_32)], name, extra,
  ]);
}

// prettier-ignore
function ending(count: number, start: number, end: number): Uint8Array {
  const zip64: Field[] = count < MAX_16 && end < MAX_32 ? [] : [
    [4, SIGNATURE.end64], [8, 44], [2, VERSION_64], [2, VERSION_64], [4, 0], [4, 0],
    [8, count], [8, count], [8, end - start], [8, start],
    [4, SIGNATURE.end64Locator], [4, 0], [8, end], [4, 1],
  ];
  const shortCount = Math.min(count, MAX_16);
  return pack([
    ...zip64, [4, SIGNATURE.end], [2, 0], [2, 0], [2, shortCount], [2, shortCount],
    [4, end - start], [4, Math.min(start, MAX_32)], [2, 0],
  ]);
}

const deflateHere = async (bytes: Uint8Array): Promise<Uint8Array> => deflateSync(bytes, { level: 3 });

export class ZipWriter {
  private readonly entries: ZipEntry[] = [];
  private written = 0;
  private lastCompressed: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly sink: { write(bytes: Uint8Array): Promise<void> },
    private readonly deflate = deflateHere,
  ) {}

  /** For text. Several of these may be under way at once, and are written in order. */
  addCompressed(name: string, bytes: Uint8Array): Promise<void> {
    const entry = { name, method: DEFLATED, crc: CRC32.buf(bytes), size: bytes.length };
    const added = Promise.all([this.deflate(bytes), this.lastCompressed]).then(([packed]) =>
      this.add(entry, packed),
    );
    this.lastCompressed = added;
    return added;
  }

  /** For media, which is compressed already and may be large enough to need a `pause` or two. */
  async addStored(name: string, bytes: Uint8Array, pause: () => Promise<void> | void): Promise<void> {
    let crc = 0;
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      crc = CRC32.buf(bytes.subarray(start, start + SLICE_BYTES), crc);
      await pause();
    }
    await this.add({ name, method: STORED, crc, size: bytes.length }, bytes);
  }

  async finish(): Promise<void> {
    const start = this.written;
    for (let at = 0; at < this.entries.length; at += HEADERS_PER_WRITE) {
      await this.write(pack(this.entries.slice(at, at + HEADERS_PER_WRITE).map(centralHeader)));
    }
    await this.write(ending(this.entries.length, start, this.written));
  }

  private async add(fields: Omit<ZipEntry, 'packedSize' | 'offset'>, packed: Uint8Array): Promise<void> {
    const entry = { ...fields, crc: fields.crc >>> 0, packedSize: packed.length, offset: this.written };
    this.entries.push(entry);
    await this.write(localHeader(entry));
    await this.write(packed);
  }

  private write(bytes: Uint8Array): Promise<void> {
    this.written += bytes.length;
    return this.sink.write(bytes);
  }
}

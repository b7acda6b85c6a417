// The records of an Excel 97–2003 workbook (BIFF8), as [MS-XLS] describes them.
import { damagedFile } from '../../containers';

const CONTINUE = 0x3c;
const CHARACTERS_AT_ONCE = 4_096;

/** One record, read from its start. A long one goes on in further pieces. */
export class BiffRecord {
  private piece = 0;
  private at = 0;

  constructor(
    readonly type: number,
    readonly offset: number,
    readonly pieces: Uint8Array[],
  ) {}

  get isSpent(): boolean {
    return this.piece >= this.pieces.length - 1 && this.at >= (this.pieces[this.piece]?.length ?? 0);
  }

  private current(): Uint8Array {
    for (let piece = this.pieces[this.piece]; piece; piece = this.pieces[++this.piece]) {
      if (this.at < piece.length) return piece;
      this.at -= piece.length;
    }
    throw damagedFile('one of its records is cut short');
  }

  skip(bytes: number): this {
    this.at += bytes;
    return this;
  }

  byte(): number {
    return this.current()[this.at++] ?? 0;
  }

  word(): number {
    return this.byte() + 0x100 * this.byte();
  }

  long(): number {
    return this.word() + 0x10000 * this.word();
  }

  bytes(count: number): Uint8Array {
    return Uint8Array.from({ length: count }, () => this.byte());
  }

  /** Characters take one byte or two, and each further piece says anew which. */
  private characters(count: number, isWide: boolean): string {
    let text = '';
    for (let wide = isWide; text.length < count;) {
      if (this.at >= (this.pieces[this.piece]?.length ?? 0)) wide = (this.byte() & 1) === 1;
      const room = Math.max(1, (this.current().length - this.at) >> Number(wide));
      const length = Math.min(count - text.length, room, CHARACTERS_AT_ONCE);
      const codes: number[] = [];
      while (codes.length < length) codes.push(wide ? this.word() : this.byte());
      text += String.fromCharCode(...codes);
    }
    return text;
  }

  /** `runs` say from which character on each font is used. */
  string(count = this.word()): { text: string; runs: { start: number; font: number }[] } {
    const flags = this.byte();
    const runCount = flags & 8 ? this.word() : 0;
    const phoneticBytes = flags & 4 ? this.long() : 0;
    const text = this.characters(count, (flags & 1) === 1);
    const runs = Array.from({ length: runCount }, () => ({ start: this.word(), font: this.word() }));
    this.skip(phoneticBytes);
    return { text, runs };
  }
}

export function* recordsOf(stream: Uint8Array): Generator<BiffRecord> {
  const view = new DataView(stream.buffer, stream.byteOffset, stream.length);
  let record: BiffRecord | undefined;
  for (let at = 0; at + 4 <= stream.length;) {
    const [type, end] = [view.getUint16(at, true), at + 4 + view.getUint16(at + 2, true)];
    const piece = stream.subarray(at + 4, end);
    if (type === CONTINUE) record?.pieces.push(piece);
    else {
      if (record) yield record;
      record = new BiffRecord(type, at, [piece]);
    }
    at = end;
  }
  if (record) yield record;
}

export const doubleOf = (bytes: Uint8Array): number => new DataView(bytes.buffer).getFloat64(0, true);

/** A number in 30 bits: an integer or the top of a double, perhaps times 100. */
export function packedNumberOf(packed: number): number {
  const view = new DataView(new ArrayBuffer(8));
  view.setUint32(0, packed & ~3);
  return (packed & 2 ? packed >> 2 : view.getFloat64(0)) / (packed & 1 ? 100 : 1);
}

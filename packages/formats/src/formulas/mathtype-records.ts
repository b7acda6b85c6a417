// Reads MTEF, the binary form of MathType's equations (version 5) and of Equation Editor's (version 3), into a tree.

export type MathRecord =
  | { kind: 'line' | 'pile'; children: MathRecord[] }
  | { kind: 'matrix'; columns: number; children: MathRecord[] }
  | { kind: 'template'; selector: number; variation: number; children: MathRecord[] }
  | { kind: 'character'; typeface: number; code: number; startsName: boolean; children: MathRecord[] }
  | { kind: 'ornament'; type: number };

export class UnreadableEquation extends Error {}

const DEEPEST_NESTING = 100;
/** In 32nds of a point. Text that was moved further up or down by hand is meant as a power or an index. */
const LARGEST_NUDGE = 64;
const TYPE = {
  end: 0,
  line: 1,
  character: 2,
  template: 3,
  pile: 4,
  matrix: 5,
  ornament: 6,
  ruler: 7,
  font: 8,
  size: 9,
};
const LAST_SIZE_TYPE = 14;
const DEFINITION = { color: 15, colorValues: 16, fontName: 17, preferences: 18, encoding: 19, future: 100 };
const OPTION = { empty: 1, ruler: 2, spacing: 4, nudged: 8 };

class RecordReader {
  private at = 0;
  readonly isOld: boolean;

  constructor(private readonly bytes: Uint8Array) {
    const version = this.byte();
    if (version !== 3 && version !== 5) throw new UnreadableEquation();
    this.isOld = version === 3;
    this.at += 4;
    if (this.isOld) return;
    this.skipName();
    this.at++;
  }

  /** Up to the record that ends the list. The outermost one may end with the data. */
  list(depth = 0): MathRecord[] {
    if (depth > DEEPEST_NESTING) throw new UnreadableEquation();
    const records: MathRecord[] = [];
    while (depth > 0 || this.at < this.bytes.length) {
      const tag = this.byte();
      const type = this.isOld ? tag & 0xf : tag;
      if (type === TYPE.end) break;
      if (type > TYPE.ornament) this.skipSetting(type);
      else records.push(this.record(type, this.isOld ? tag >> 4 : this.byte(), depth + 1));
    }
    return records;
  }

  private record(type: number, options: number, depth: number): MathRecord {
    if (options & OPTION.nudged && Math.abs(this.rise()) > LARGEST_NUDGE && type <= TYPE.character)
      throw new UnreadableEquation();
    switch (type) {
      case TYPE.line:
        if (options & OPTION.spacing) this.at += 2;
        if (options & OPTION.ruler) this.skipRuler();
        return { kind: 'line', children: options & OPTION.empty ? [] : this.list(depth) };
      case TYPE.character:
        return this.character(options, depth);
      case TYPE.template: {
        const [selector, low] = [this.byte(), this.byte()];
        const variation = low & 0x80 && !this.isOld ? (low & 0x7f) | (this.byte() << 8) : low;
        this.at++;
        return { kind: 'template', selector, variation, children: this.list(depth) };
      }
      case TYPE.pile:
        this.at += 2;
        if (options & OPTION.ruler) this.skipRuler();
        return { kind: 'pile', children: this.list(depth) };
      case TYPE.matrix: {
        this.at += 3;
        const [rows, columns] = [this.byte(), this.byte()];
        // Two bits for each line between and around the rows, and the same for the columns.
        this.at += Math.ceil((rows + 1) / 4) + Math.ceil((columns + 1) / 4);
        return { kind: 'matrix', columns, children: this.list(depth) };
      }
      default:
        // The old version follows the type with a zero.
        return { kind: 'ornament', type: this.isOld ? this.word() : this.byte() };
    }
  }

  /** A small nudge is two bytes. A large one follows two bytes that say "none". */
  private rise(): number {
    const small = this.word();
    if (small !== 0x8080) return (small >> 8) - 128;
    this.at += 2;
    return (this.word() << 16) >> 16;
  }

  private character(options: number, depth: number): MathRecord {
    const typeface = this.byte() - 128;
    // A place in some font, with no code that says what it shows.
    if (options & 0x20) throw new UnreadableEquation();
    const code = this.word();
    if (!this.isOld) this.at += (options & 4 ? 1 : 0) + (options & 0x10 ? 2 : 0);
    const [hasOrnaments, startsName] = this.isOld ? [options & 2, 0] : [options & 1, options & 2];
    return {
      kind: 'character',
      typeface,
      code,
      startsName: startsName > 0,
      children: hasOrnaments ? this.list(depth) : [],
    };
  }

  /** Sizes, fonts and colours, none of which is kept. */
  private skipSetting(type: number): void {
    if (type === TYPE.ruler) this.skipStops();
    else if (type === TYPE.size) {
      const form = this.byte();
      this.at += form === 101 ? 2 : form === 100 ? 3 : 1;
    } else if (type === TYPE.font) {
      this.at += 2;
      if (this.isOld) this.skipName();
    } else if (type === DEFINITION.color) this.count();
    else if (type === DEFINITION.colorValues) {
      const options = this.byte();
      this.at += options & 1 ? 8 : 6;
      if (options & 4) this.skipName();
    } else if (type === DEFINITION.fontName || type === DEFINITION.encoding) {
      if (type === DEFINITION.fontName) this.count();
      this.skipName();
    } else if (type === DEFINITION.preferences) this.skipPreferences();
    else if (type >= DEFINITION.future) this.skip(this.count());
    else if (type > LAST_SIZE_TYPE) throw new UnreadableEquation();
  }

  private skipPreferences(): void {
    this.at++;
    // Sizes, then spacings, as half-bytes. Each value ends with 15.
    for (let list = 0; list < 2; list++) {
      for (let left = this.byte(); left > 0;) {
        const pair = this.byte();
        left -= Number(pair >> 4 === 15) + Number((pair & 15) === 15);
      }
    }
    for (let styles = this.byte(); styles > 0; styles--) if (this.count() > 0) this.at++;
  }

  /** Only the old version gives a ruler its own tag here. */
  private skipRuler(): void {
    if (this.isOld) this.at++;
    this.skipStops();
  }

  private skipStops = () => this.skip(3 * this.byte());
  private skip = (length: number) => void (this.at += length);

  private skipName(): void {
    while (this.byte() !== 0);
  }

  private count(): number {
    const small = this.byte();
    return small === 255 ? this.word() : small;
  }

  private word(): number {
    return this.byte() | (this.byte() << 8);
  }

  private byte(): number {
    const value = this.bytes[this.at++];
    if (value === undefined) throw new UnreadableEquation();
    return value;
  }
}

export function readMathRecords(bytes: Uint8Array): { records: MathRecord[]; isOld: boolean } {
  const reader = new RecordReader(bytes);
  const records = reader.list();
  // An equation is one line or pile. More than that shows that its records were cut wrongly.
  if (records.length > 1) throw new UnreadableEquation();
  return { records, isOld: reader.isOld };
}

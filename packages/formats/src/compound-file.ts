// Takes a stream out of a compound file (MS-CFB), the container of older Office files and of embedded objects.
// The cfb library follows a damaged chain of sectors until memory runs out, so it is not given users' files.

const SIGNATURE = 0xe011cfd0;
const HEADER = { sectorShift: 30, directory: 48, smallTable: 60, moreTables: 68, tables: 76, length: 512 };
const ENTRY = { nameLength: 64, start: 116, size: 120, length: 128 };
/** Streams under this size lie in sectors of 64 bytes, inside the first entry's stream. */
const SMALL_STREAM = 4096;
const SMALL_SECTOR = 64;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const numbersIn = (bytes: Uint8Array, view = viewOf(bytes)) =>
  Array.from({ length: bytes.length >> 2 }, (_, at) => view.getInt32(4 * at, true));

function joined(data: Uint8Array, sectors: readonly number[], size: number): Uint8Array {
  const whole = new Uint8Array(sectors.length * size);
  sectors.forEach((sector, at) => whole.set(data.subarray(sector * size, (sector + 1) * size), at * size));
  return whole;
}

/** No chain is longer than its data, whatever loops it has. */
function chainOf(
  data: Uint8Array,
  size: number,
  first: number,
  next: (sector: number) => number | undefined,
): number[] {
  const chain: number[] = [];
  const count = Math.ceil(data.length / size);
  for (let at = first; at >= 0 && at < count && chain.length < count; at = next(at) ?? -1) chain.push(at);
  return chain;
}

/** Gives nothing if the file has no whole stream of that name, in any case. */
export function streamOf(file: Uint8Array, name: string): Uint8Array | undefined {
  const header = viewOf(file);
  if (file.length < HEADER.length || header.getUint32(0, true) !== SIGNATURE) return undefined;
  const size = header.getUint16(HEADER.sectorShift, true) === 12 ? 4096 : 512;
  const data = file.subarray(size);
  const numbersOf = (sector: number) => numbersIn(data.subarray(sector * size, (sector + 1) * size));

  const more = chainOf(data, size, header.getInt32(HEADER.moreTables, true), (sector) =>
    numbersOf(sector).at(-1),
  );
  const tableSectors = [
    ...numbersIn(file.subarray(HEADER.tables, HEADER.length)),
    ...more.flatMap((sector) => numbersOf(sector).slice(0, -1)),
  ];
  const needed = Math.ceil(data.length / size / (size / 4));
  const table = numbersIn(joined(data, tableSectors.filter((sector) => sector >= 0).slice(0, needed), size));
  const read = (first: number) =>
    joined(
      data,
      chainOf(data, size, first, (sector) => table[sector]),
      size,
    );

  const directory = viewOf(read(header.getInt32(HEADER.directory, true)));
  for (let entry = 0; entry + ENTRY.length <= directory.byteLength; entry += ENTRY.length) {
    if (directory.getUint16(entry + ENTRY.nameLength, true) !== 2 * name.length + 2) continue;
    const own = String.fromCharCode(...[...name].map((_, at) => directory.getUint16(entry + 2 * at, true)));
    if (own.toLowerCase() !== name.toLowerCase()) continue;
    const [first, length] = [
      directory.getInt32(entry + ENTRY.start, true),
      directory.getUint32(entry + ENTRY.size, true),
    ];
    const whole = (stream: Uint8Array) => (stream.length < length ? undefined : stream.subarray(0, length));
    if (length >= SMALL_STREAM) return whole(read(first));
    const small = read(directory.getInt32(ENTRY.start, true));
    const smallTable = numbersIn(read(header.getInt32(HEADER.smallTable, true)));
    return whole(
      joined(
        small,
        chainOf(small, SMALL_SECTOR, first, (sector) => smallTable[sector]),
        SMALL_SECTOR,
      ),
    );
  }
  return undefined;
}

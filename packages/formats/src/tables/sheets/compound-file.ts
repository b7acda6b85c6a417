// Takes a stream out of the container that old Office files use, as [MS-CFB] describes it. Every chain is bounded by
// the file's own size, since one wrong number in a damaged file would otherwise make it endless.
import { joinBytes } from '@aqb/zip';

import { damagedFile } from '../../containers';

const HEADER = { sectorShift: 30, directory: 48, smallTable: 60, moreTables: 68, tables: 76, length: 512 };
const ENTRY = { length: 128, nameLength: 64, start: 116, size: 120 };
const SMALL = { sector: 64, stream: 4_096 };

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function numbersIn(bytes: Uint8Array): number[] {
  const view = viewOf(bytes);
  return Array.from({ length: bytes.length >> 2 }, (_, at) => view.getInt32(4 * at, true));
}

/** `next` gives the sector after each, and a negative number after the last. */
function chainOf(
  sectors: Uint8Array,
  size: number,
  start: number,
  next: (sector: number) => number | undefined,
) {
  const pieces: Uint8Array[] = [];
  for (let sector = start; sector >= 0; sector = next(sector) ?? -1) {
    if (pieces.length * size >= sectors.length) throw damagedFile('its parts run in a circle');
    pieces.push(sectors.subarray(sector * size, (sector + 1) * size));
  }
  return pieces;
}

/** Gives a reader of streams by name, in lower case. */
export function openCompoundFile(bytes: Uint8Array): (name: string) => Uint8Array | undefined {
  const shift = bytes[HEADER.sectorShift];
  if (bytes.length < HEADER.length || (shift !== 9 && shift !== 12))
    throw damagedFile('its parts cannot be found');
  const [header, size] = [viewOf(bytes), 2 ** shift];
  const sectors = bytes.subarray(size);
  const sectorAt = (sector: number) => sectors.subarray(sector * size, (sector + 1) * size);
  const startAt = (place: number) => header.getInt32(place, true);

  // The header lists the first sectors of the table, and each further list ends with the place of the next.
  const lists = chainOf(sectors, size, startAt(HEADER.moreTables), (sector) =>
    numbersIn(sectorAt(sector)).at(-1),
  );
  const tableSectors = [
    bytes.subarray(HEADER.tables, HEADER.length),
    ...lists.map((list) => list.subarray(0, -4)),
  ]
    .flatMap(numbersIn)
    .filter((sector) => sector >= 0)
    .slice(0, Math.ceil(sectors.length / size / (size / 4)));
  const table = numbersIn(joinBytes(tableSectors.map(sectorAt)));
  const streamAt = (start: number) => joinBytes(chainOf(sectors, size, start, (sector) => table[sector]));

  const directory = streamAt(startAt(HEADER.directory));
  const entries = Array.from({ length: Math.floor(directory.length / ENTRY.length) }, (_, nth) => {
    const entry = directory.subarray(nth * ENTRY.length, (nth + 1) * ENTRY.length);
    const letters = entry
      .subarray(0, Math.min(entry[ENTRY.nameLength] ?? 0, ENTRY.nameLength))
      .filter(Boolean);
    const view = viewOf(entry);
    return {
      name: String.fromCharCode(...letters).toLowerCase(),
      start: view.getInt32(ENTRY.start, true),
      length: view.getUint32(ENTRY.size, true),
    };
  });

  return (name) => {
    const entry = entries.find((each) => each.name === name);
    if (!entry) return undefined;
    if (entry.length >= SMALL.stream) return streamAt(entry.start).subarray(0, entry.length);
    // Short streams lie in small sectors, inside the stream of the first entry.
    const smallTable = numbersIn(streamAt(startAt(HEADER.smallTable)));
    const pieces = chainOf(
      streamAt(entries[0]?.start ?? -1),
      SMALL.sector,
      entry.start,
      (sector) => smallTable[sector],
    );
    return joinBytes(pieces).subarray(0, entry.length);
  };
}

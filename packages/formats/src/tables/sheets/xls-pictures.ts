// The pictures of an Excel 97–2003 workbook and the cells that they lie over, as [MS-ODRAW] describes them.
import type { PictureSource } from '../../pictures/picture-list';

const TYPE = { storedPicture: 0xf007, shape: 0xf00a, properties: 0xf00b, anchor: 0xf010 };
const EXTENSIONS: Record<number, string | undefined> = { 0xf01d: 'jpg', 0xf02a: 'jpg', 0xf01e: 'png' };
const PICTURE_PROPERTY = 0x104;
const HEADER = 8;

/** Containers are stepped into, so only the records that hold data come out. */
function* recordsOf(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = 0; at + HEADER <= bytes.length;) {
    const [version, type] = [view.getUint16(at, true), view.getUint16(at + 2, true)];
    const length = (version & 0xf) === 0xf ? 0 : view.getUint32(at + 4, true);
    const data = bytes.subarray(at + HEADER, (at += HEADER + length));
    yield {
      type,
      instance: version >> 4,
      data,
      word: (from: number) => (data[from] ?? 0) + 0x100 * (data[from + 1] ?? 0),
    };
  }
}

/** In the order by which shapes name them. A drawing in a Windows format is undefined. */
export function storedPictures(drawingGroup: Uint8Array): (PictureSource | undefined)[] {
  return [...recordsOf(drawingGroup)]
    .filter(({ type }) => type === TYPE.storedPicture)
    .map(({ data }, nth) => {
      const [picture] = recordsOf(data.subarray(36 + (data[33] ?? 0)));
      const extension = picture && EXTENSIONS[picture.type];
      if (!picture || !extension) return undefined;
      // One or two checksums and a tag come before the file.
      const bytes = picture.data.subarray(picture.instance & 1 ? 33 : 17);
      return { name: `${nth}.${extension}`, read: async () => bytes };
    });
}

export function placedPictures(drawing: Uint8Array): { row: number; column: number; picture: number }[] {
  const placed = [];
  let picture: number | undefined;
  for (const { type, instance, word } of recordsOf(drawing)) {
    if (type === TYPE.shape) picture = undefined;
    for (let nth = 0; type === TYPE.properties && nth < instance; nth++)
      if ((word(6 * nth) & 0x3fff) === PICTURE_PROPERTY) picture = word(6 * nth + 2) - 1;
    // One that starts in the last quarter of a cell belongs to the next. Offsets are in 1,024ths and 256ths.
    if (type === TYPE.anchor && picture !== undefined)
      placed.push({ column: word(2) + Number(word(4) > 768), row: word(6) + Number(word(8) > 192), picture });
  }
  return placed;
}

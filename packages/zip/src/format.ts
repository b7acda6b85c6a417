// What the zip reader and writer share. fflate compresses, but its own zip streams stop at 4 GB and cannot
// seek, so the container is read and written here. Field names follow PKWARE's APPNOTE.

export const SIGNATURE = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
  end64Locator: 0x07064b50,
} as const;

export const STORED = 0;
export const DEFLATED = 8;
export const ZIP64_EXTRA = 1;

export const FLAG = { encrypted: 1, utf8Name: 0x800 } as const;

/** A field with all its bits set says that the real value is in a ZIP64 record. */
export const MAX_16 = 0xffff;
export const MAX_32 = 0xffffffff;

export interface ZipEntry {
  name: string;
  /** The bytes of a name that is not ASCII, where the zip does not say which encoding it has. */
  undeclaredName?: Uint8Array;
  encrypted?: boolean;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  offset: number;
}

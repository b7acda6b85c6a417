// Lets SQLite work on one file of the browser's private file system. Its journal has to stay in memory.
import { FacadeVFS } from 'wa-sqlite/FacadeVFS';
import { SQLITE_FULL, SQLITE_IOERR_SHORT_READ, SQLITE_OK } from 'wa-sqlite/sqlite-api';

import type { SyncFile } from '../browser-files/handles';

/** Bytes arrive in a proxy, which `subarray` turns into an array that the browser accepts. */
export class OneFileVfs extends FacadeVFS {
  constructor(
    module: object,
    private readonly file: SyncFile,
  ) {
    super('one-file', module);
  }

  jOpen(_name: string, _id: number, flags: number, granted: DataView): number {
    granted.setInt32(0, flags, true);
    return SQLITE_OK;
  }

  jAccess(_name: string, _flags: number, exists: DataView): number {
    exists.setInt32(0, 0, true);
    return SQLITE_OK;
  }

  jRead(_id: number, into: Uint8Array, at: number): number {
    const length = this.file.read(into.subarray(), { at });
    into.fill(0, length);
    return length < into.length ? SQLITE_IOERR_SHORT_READ : SQLITE_OK;
  }

  jWrite(_id: number, bytes: Uint8Array, at: number): number {
    return this.file.write(bytes.subarray(), { at }) < bytes.length ? SQLITE_FULL : SQLITE_OK;
  }

  jTruncate(_id: number, size: number): number {
    this.file.truncate(size);
    return SQLITE_OK;
  }

  jFileSize(_id: number, size: DataView): number {
    size.setBigInt64(0, BigInt(this.file.getSize()), true);
    return SQLITE_OK;
  }

  jSync(): number {
    this.file.flush();
    return SQLITE_OK;
  }
}

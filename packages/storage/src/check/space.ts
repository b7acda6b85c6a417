// How much of the device's storage each kind of thing takes.
import { MEDIA_TYPES, mediaExtension } from '@aqb/domain';

import { EXPORT_FOLDER } from '../archive/export';
import { BACKUP_FOLDER } from '../backup/catalogue';
import { databaseBytes } from '../backup/copies';
import { SET_ASIDE_FOLDER } from '../backup/set-aside';
import type { ListedFile } from '../core/host';
import { listMediaFiles, type MediaFile } from '../media/files';
import type { Database } from '../database/database';

export interface SpaceUsed {
  records: number;
  images: number;
  voice: number;
  backups: number;
  /** A damaged database that was set aside, and an export that is still being handed over. */
  other: number;
}

export const totalBytes = (files: readonly ListedFile[]): number =>
  files.reduce((sum, { bytes }) => sum + bytes, 0);

const isVoice = ({ id }: MediaFile) => MEDIA_TYPES[mediaExtension(id)]?.startsWith('audio/');

export async function measureSpace(database: Database): Promise<SpaceUsed> {
  const { files } = database.host;
  const media = await listMediaFiles(database.host);
  return {
    records: await database.read(databaseBytes),
    images: totalBytes(media.filter((file) => !isVoice(file))),
    voice: totalBytes(media.filter(isVoice)),
    backups: totalBytes(await files.list(BACKUP_FOLDER)),
    other: totalBytes([...(await files.list(SET_ASIDE_FOLDER)), ...(await files.list(EXPORT_FOLDER))]),
  };
}

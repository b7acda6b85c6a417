// Damaged databases and files. They are never deleted, and neither is media that such a database may name.
import { type MediaId, mediaIdsIn } from '@aqb/domain';
import { strFromU8 } from 'fflate';

import type { Host } from '../core/host';
import { jsonBytes } from '../core/json-file';
import { listMediaFiles } from '../media/files';

export const SET_ASIDE_FOLDER = 'set-aside';

export interface SetAsideFile {
  name: string;
  path: string;
  bytes: number;
}

const isMediaList = ({ name }: SetAsideFile) => name.endsWith('.json');

const listFolder = async ({ files }: Host): Promise<SetAsideFile[]> =>
  (await files.list(SET_ASIDE_FOLDER)).map((file) => ({ ...file, path: `${SET_ASIDE_FOLDER}/${file.name}` }));

/** The databases, with their logs. */
export const listSetAside = async (host: Host): Promise<SetAsideFile[]> =>
  (await listFolder(host)).filter(({ name }) => name.includes('.db'));

/** Call it with the main database closed. */
export async function setMainAside(host: Host): Promise<void> {
  const number = (await listFolder(host)).filter(isMediaList).length + 1;
  const stem = `${SET_ASIDE_FOLDER}/damaged-${host.localDay(host.now())}-${number}`;
  const media = (await listMediaFiles(host)).map(({ id }) => id);
  await host.files.write(`${stem}.json`, jsonBytes({ media }));
  await host.databases.moveMainTo(`${stem}.db`);
}

export async function mediaKeptAside(host: Host): Promise<MediaId[]> {
  const lists = (await listFolder(host)).filter(isMediaList).map(({ path }) => host.files.read(path));
  return (await Promise.all(lists)).flatMap((bytes) => mediaIdsIn(strFromU8(bytes)));
}

// Exports everything, a workspace or a bank as one zip file.
import { type MediaId, mediaHash, mediaIdsIn } from '@aqb/domain';
import { ZipWriter } from '@aqb/zip';
import { strToU8 } from 'fflate';

import { countTotals } from '../records/totals';
import { asJob } from '../database/jobs';
import { requireRoomFor } from '../core/free-space';
import { between, ignoreProgress, type OnProgress } from '../core/progress';
import type { FileSink, Host } from '../core/host';
import { jsonBytes } from '../core/json-file';
import type { Reader } from '../core/reader';
import { raw, sql } from '../core/sql';
import { listMediaFiles, mediaPath } from '../media/files';
import type { RecordScope } from '../core/scope';
import type { Database } from '../database/database';
import { ARCHIVE_APP, ARCHIVE_FORMAT, type Manifest, MANIFEST_PATH } from './manifest';
import { pagesOf } from '../records/pages';
import { listTrashLabels } from '../trash/labels';

export const EXPORT_FOLDER = 'exports';

/** In characters. A page is compressed, and later parsed, without a pause. */
const PAGE_LENGTH = 250_000;
/** So many pages may wait to be compressed while the next are read. */
const PAGES_AHEAD = 8;
const RECORDS_SHARE = 0.4;

export interface Exported {
  /** In the app's folder, until it has been handed over or the next export is made. */
  path: string;
  /** Of the workspace or bank. */
  name: string | null;
  /** Records and media files that could not be read, and that a restore will therefore lack. */
  unreadable: number;
}

/** JSON arrays with one record to a line. */
function* pageTexts(records: readonly unknown[]): Generator<string> {
  let lines = '';
  for (const [index, record] of records.entries()) {
    lines += `${lines && ',\n'}${JSON.stringify(record)}`;
    if (lines.length < PAGE_LENGTH && index < records.length - 1) continue;
    yield `[\n${lines}\n]\n`;
    lines = '';
  }
}

async function writeRecords(db: Reader, zip: ZipWriter, scope: RecordScope, onProgress: OnProgress) {
  const pages: Manifest['pages'] = [];
  const media = new Set<MediaId>();
  const adding: Promise<void>[] = [];
  async function add(path: string, bytes: Uint8Array) {
    const added = zip.addCompressed(path, bytes);
    // A failure fails every later page too, and is heard there.
    added.catch(() => undefined);
    if (adding.push(added) > PAGES_AHEAD) await adding.shift();
  }
  let unreadable = 0;
  for await (const { kind, records, outside, progress, invalid = [] } of pagesOf(db, scope)) {
    for (const text of pageTexts(records)) {
      const path = `records/${kind}/${String(pages.length + 1).padStart(5, '0')}.json`;
      pages.push({ path, kind, outside });
      mediaIdsIn(text).forEach((id) => media.add(id));
      await add(path, strToU8(text));
      await onProgress(progress);
    }
    unreadable += invalid.length;
    if (invalid.length > 0) await add(`unreadable/${kind}-${unreadable}.json`, jsonBytes(invalid));
  }
  await Promise.all(adding);
  return { pages, media, unreadable };
}

/** Resolves to those written. One that is missing or no longer matches its hash would spoil the whole restore. */
async function writeMedia(host: Host, zip: ZipWriter, wanted: Set<MediaId>, onProgress: OnProgress) {
  const files = (await listMediaFiles(host)).filter(({ id }) => wanted.has(id));
  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  await requireRoomFor(host, total);
  const written: MediaId[] = [];
  let done = 0;
  for (const { id } of files) {
    const bytes = await host.files.read(mediaPath(id));
    done += bytes.length;
    if ((await host.sha256(bytes)) !== mediaHash(id)) continue;
    await zip.addStored(mediaPath(id), bytes, () => onProgress(done / total));
    written.push(id);
  }
  return written;
}

async function describeScope(db: Reader, scope: RecordScope) {
  if (scope.kind === 'everything') return { name: null, totals: await countTotals(db) };
  return {
    name: await db.value<string>(sql`SELECT name FROM ${raw(scope.kind)} WHERE id = ${scope.id}`),
    totals: await countTotals(db, scope.kind === 'banks' ? { bankId: scope.id } : { workspaceId: scope.id }),
  };
}

async function writeArchive(database: Database, zip: ZipWriter, scope: RecordScope, onProgress: OnProgress) {
  // One read, so that the records are those of one moment. Media never changes, and needs no such care.
  const { name, totals, trash, pages, media, unreadable } = await database.read(async (db) => ({
    ...(await describeScope(db, scope)),
    trash: await listTrashLabels(db, scope),
    ...(await writeRecords(db, zip, scope, between(onProgress, 0, RECORDS_SHARE))),
  }));
  const written = await writeMedia(database.host, zip, media, between(onProgress, RECORDS_SHARE, 1));
  const manifest: Manifest = {
    app: ARCHIVE_APP,
    format: ARCHIVE_FORMAT,
    createdAt: new Date(database.host.now()).toISOString(),
    scope: scope.kind,
    name,
    holdings: totals,
    pages,
    media: written,
    trash,
  };
  await zip.addCompressed(MANIFEST_PATH, jsonBytes(manifest));
  await zip.finish();
  return { name, unreadable: unreadable + media.size - written.length };
}

/** A file's name is the time that it was started. */
export async function discardExports(host: Host, olderThan = 0): Promise<void> {
  for (const { name } of await host.files.list(EXPORT_FOLDER)) {
    const recent = Math.abs(host.now() - parseInt(name, 10)) < olderThan;
    if (!recent) await host.files.remove(`${EXPORT_FOLDER}/${name}`);
  }
}

/** Has `write` fill a file that is on its way out of the app. After a failure nothing is left of it. */
export const writeExportFile = <Value>(
  database: Database,
  write: (sink: Pick<FileSink, 'write'>) => Promise<Value>,
): Promise<{ path: string; value: Value }> =>
  asJob(database, async () => {
    const { host } = database;
    await discardExports(host);
    const path = `${EXPORT_FOLDER}/${host.now()}.zip`;
    const sink = await host.files.create(path);
    try {
      const value = await write(sink);
      await sink.close();
      return { path, value };
    } catch (error) {
      // A sink that has failed may fail again, with less to say.
      await sink.close().catch(() => undefined);
      await host.files.remove(path);
      throw error;
    }
  });

export async function exportArchive(
  database: Database,
  scope: RecordScope,
  onProgress = ignoreProgress,
): Promise<Exported> {
  const { path, value } = await writeExportFile(database, (sink) =>
    writeArchive(database, new ZipWriter(sink, database.host.deflate), scope, onProgress),
  );
  return { path, ...value };
}

// Opens an archive and checks what can be checked without unpacking it.
import { type MediaId, mediaHash, type RecordKind, Refusal } from '@aqb/domain';
import { BrokenZip, readEntry, readZipDirectory, startsLikeZip, unpackEntry, type ZipEntry } from '@aqb/zip';

import type { FileSource, Host } from '../core/host';
import { parseJsonBytes } from '../core/json-file';
import { mediaPath } from '../media/files';
import { ARCHIVE_FORMAT, type Manifest, MANIFEST_PATH, manifestHeadSchema, manifestSchema } from './manifest';
import { inKindOrder, type Page } from '../records/pages';

/** An entry is unpacked in memory. No record or media file that the app stores comes near this. */
const LARGEST_ENTRY_MB = 128;
/** Small pages are joined, as each batch costs the same dozen statements. */
const JOINED_PAGE_BYTES = 400_000;

export interface Archive {
  fileName: string;
  manifest: Manifest;
  /** Unpacked. */
  recordBytes: number;
  mediaBytes(id: MediaId): number;
  /** Owners first. */
  pages(kinds: readonly RecordKind[]): AsyncGenerator<Page<unknown>>;
  readMedia(id: MediaId): Promise<Uint8Array>;
}

const damagedArchive = (fileName: string, fault: string): Refusal =>
  new Refusal(`“${fileName}” is damaged: ${fault}. Nothing was restored.`);

const READ_AHEAD_BYTES = 512 * 1024;

/** Entries are small and read in order, and a browser charges more for each read than for its size. */
function readingAhead(file: FileSource): FileSource {
  let held: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() };
  return {
    ...file,
    async read(offset, length) {
      if (offset < held.offset || offset + length > held.offset + held.bytes.length)
        held = { offset, bytes: await file.read(offset, Math.max(length, READ_AHEAD_BYTES)) };
      return held.bytes.subarray(offset - held.offset, offset - held.offset + length);
    },
  };
}

/** Unzipping an archive and zipping its folder again puts everything one level down. */
const folderOfManifest = (names: string[]): string | undefined =>
  names
    .filter((name) => name === MANIFEST_PATH || name.endsWith(`/${MANIFEST_PATH}`))
    .map((name) => name.slice(0, -MANIFEST_PATH.length))
    .sort((a, b) => a.length - b.length)[0];

/**
 * The zip's own paths are only ever looked up. A media file is written to the path that its id gives, and an
 * id is a hash, so nothing in an archive can name a place outside the media folder.
 */
export async function openArchive(host: Host, fileName: string, file: FileSource): Promise<Archive> {
  const source = readingAhead(file);
  const notAnExport = new Refusal(`“${fileName}” is not an export from this app.`);
  const explain = (error: unknown): never => {
    throw error instanceof BrokenZip ? damagedArchive(fileName, error.message) : error;
  };
  if (source.size === 0) throw new Refusal(`“${fileName}” is empty.`);
  if (!(await startsLikeZip(source))) throw notAnExport;
  const entries = await readZipDirectory(source).catch(explain);
  const folder = folderOfManifest([...entries.keys()]);
  if (folder === undefined) throw notAnExport;

  function entryAt(path: string): ZipEntry {
    const entry = entries.get(folder + path);
    if (!entry) throw damagedArchive(fileName, `${path} is missing`);
    if (Math.max(entry.size, entry.packedSize) > LARGEST_ENTRY_MB * 1024 * 1024) {
      throw new Refusal(`“${fileName}” is too large to restore: ${path} is over ${LARGEST_ENTRY_MB} MB.`);
    }
    return entry;
  }
  const readJson = (path: string) => readEntry(source, entryAt(path)).then(parseJsonBytes, explain);

  const json = await readJson(MANIFEST_PATH);
  const head = manifestHeadSchema.safeParse(json).data;
  if (!head) throw notAnExport;
  if (head.format > ARCHIVE_FORMAT) {
    throw new Refusal(`“${fileName}” was made by a newer version of the app. Update the app to restore it.`);
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw damagedArchive(fileName, 'its manifest cannot be read');
  manifest.media.forEach((id) => entryAt(mediaPath(id)));

  return {
    fileName,
    manifest,
    recordBytes: manifest.pages.reduce((sum, { path }) => sum + entryAt(path).size, 0),
    mediaBytes: (id) => entryAt(mediaPath(id)).size,

    async *pages(kinds) {
      const pages = inKindOrder(manifest.pages).filter(({ kind }) => kinds.includes(kind));
      let [records, bytes] = [[] as unknown[], 0];
      for (const [index, { path, kind, outside }] of pages.entries()) {
        const page = await readJson(path);
        if (!Array.isArray(page)) throw damagedArchive(fileName, `${path} is not a list of records`);
        records = records.concat(page);
        bytes += entryAt(path).size;
        const next = pages[index + 1];
        if (bytes < JOINED_PAGE_BYTES && next?.kind === kind && next.outside === outside) continue;
        yield { kind, records, outside, progress: (index + 1) / pages.length };
        [records, bytes] = [[], 0];
      }
    },

    async readMedia(id) {
      const bytes = await unpackEntry(source, entryAt(mediaPath(id))).catch(explain);
      if ((await host.sha256(bytes)) === mediaHash(id)) return bytes;
      throw damagedArchive(fileName, 'an image or recording does not match its checksum');
    },
  };
}

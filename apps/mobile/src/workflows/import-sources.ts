// The opened files of an import. One import's stay open during its review, to be shown and read again.
import { Refusal } from '@aqb/domain';
import type { ByteSource, Checkpoint, Corrections, Material, MaterialReading, PdfFile } from '@aqb/formats';
import { keptFilesOf, storeMediaBatch, type StoredImport } from '@aqb/storage';

import { deviceEngine } from '../device/engine/engine';
import { type LocalFile, storedFile } from '../device/local-files';
import { getDatabase } from '../stores/database';
import { type Formats, loadFormats } from './formats';

export class ImportSource {
  /** What each document's lines were taken for, in the reading that review shows. */
  lines: MaterialReading['lines'] = {};

  private constructor(
    readonly formats: Formats,
    readonly picked: readonly LocalFile[],
    readonly material: Material,
  ) {}

  static async open(picked: readonly LocalFile[], checkpoint: Checkpoint): Promise<ImportSource> {
    const formats = await loadFormats();
    const material = await formats.openMaterial(picked, { host: deviceEngine, checkpoint });
    return new ImportSource(formats, picked, material);
  }

  /** A package says outright what each field is, so there is nothing to correct and no need to keep it. */
  get hasLayout(): boolean {
    return this.material.files.some(({ content }) => content.kind !== 'questions');
  }

  /** The questions, with their pictures stored. */
  async read(corrections: Corrections, checkpoint: Checkpoint): Promise<MaterialReading> {
    const { formats, material } = this;
    const hasPictures =
      material.pictures.count > 0 || material.files.some(({ content }) => content.media?.names.length);
    const share = hasPictures ? 0.3 : 1;
    const reading = await formats.readMaterial(material, {
      corrections,
      checkpoint: (done) => checkpoint(share * done),
    });
    return formats.savePictures(
      material,
      reading,
      (pictures) => storeMediaBatch(getDatabase(), pictures),
      (done) => checkpoint(share + (1 - share) * done),
    );
  }
}

export const releaseFiles = (files: readonly LocalFile[]): void => files.forEach((file) => file.release?.());

/** Closes it, and removes the system's copies of its files. */
export const discardSource = (source: ImportSource): Promise<void> =>
  source.material.close().finally(() => releaseFiles(source.picked));

export const openPdfOf = async (file: ByteSource): Promise<PdfFile> =>
  (await loadFormats()).openPdfFile(await file.read(0, file.size), deviceEngine);

export const correctionsOf = (job: StoredImport) => JSON.parse(job.corrections) as Corrections;

let inReview: { importId: number; opening: Promise<ImportSource> } | undefined;

export function closeSourceOf(importId: number | undefined): void {
  if (!inReview || inReview.importId !== importId) return;
  inReview.opening.then(discardSource).catch(() => undefined);
  inReview = undefined;
}

export function keepSourceOpen(importId: number, opening: Promise<ImportSource>): Promise<ImportSource> {
  closeSourceOf(inReview?.importId);
  inReview = { importId, opening };
  opening.catch(() => closeSourceOf(importId));
  return opening;
}

async function reopen(job: StoredImport, checkpoint: Checkpoint): Promise<ImportSource> {
  const kept = keptFilesOf(job);
  // A backup holds the drafts, and not their files.
  if (!(await Promise.all(kept.map(({ path }) => getDatabase().host.files.exists(path)))).includes(true))
    throw new Refusal('The file is no longer on this device. Its drafts can still be edited and added.');
  const files = await Promise.all(kept.map(({ name, path }) => storedFile(name, path)));
  const source = await ImportSource.open(files, checkpoint);
  const corrections = correctionsOf(job);
  source.lines = (await source.formats.readMaterial(source.material, { corrections, checkpoint })).lines;
  return source;
}

export const sourceOf = (job: StoredImport, checkpoint: Checkpoint): Promise<ImportSource> =>
  inReview?.importId === job.id ? inReview.opening : keepSourceOpen(job.id, reopen(job, checkpoint));

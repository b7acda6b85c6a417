// Imports that are read on the device: from opened files to drafts, and again after each correction.
import { Refusal } from '@aqb/domain';
import type { Checkpoint, Corrections } from '@aqb/formats';
import {
  countImportDrafts,
  type ImportTarget,
  keepImportFiles,
  keptFilesOf,
  type StoredImport,
  restageDrafts,
  saveImportReading,
  stageFileImport,
} from '@aqb/storage';

import type { LocalFile } from '../device/local-files';
import { getDatabase } from '../stores/database';
import {
  correctionsOf,
  discardSource,
  filesOfImport,
  type ImportFile,
  ImportSource,
  keepSourceOpen,
} from './import-sources';

export const PASTED_TEXT = 'Pasted text';

/** What an import is called. Pasted text is a file without a name. */
export function nameOfFiles([first, ...others]: readonly { name: string }[]): string {
  const name = first?.name.split('/').at(-1) || PASTED_TEXT;
  return others.length > 0 ? `${name} and ${others.length.toLocaleString('en')} more` : name;
}

export interface FileImportOrder {
  workspaceId: number;
  fileName: string;
  target: ImportTarget;
  corrections: Corrections;
  /** Answers given in another app become attempts. */
  withHistory: boolean;
}

/** Resolves to the new import's id, and takes the source over. A cancel or a kill leaves no import behind. */
export async function startFileImport(
  source: ImportSource,
  { corrections, withHistory, ...job }: FileImportOrder,
  checkpoint: Checkpoint,
): Promise<number> {
  const { questions, leftOut, lines } = await source.read(corrections, (done) => checkpoint(0.7 * done));
  if (questions.length === 0) throw new Refusal('There are no questions in this file yet.');
  const drafts = withHistory
    ? questions
    : questions.map((found) => (found.history ? { ...found, history: undefined } : found));
  const files = source.hasLayout ? source.picked : [];
  const importId = await getDatabase().write((tx) =>
    stageFileImport(tx, job, { files, drafts, corrections, leftOut }, (done) => checkpoint(0.7 + 0.3 * done)),
  );
  source.lines = lines;
  if (source.hasLayout) void keepSourceOpen(importId, Promise.resolve(source));
  else await discardSource(source);
  return importId;
}

interface Rereading {
  corrections: Corrections;
  /** The drafts whose edits are given up. The learner's other edits stay. */
  replacing?: number[];
  /** A file that the source has and the import does not yet. It is refused if it answers nothing. */
  newKey?: ImportFile;
}

export async function readImportAgain(
  importId: number,
  source: ImportSource,
  { corrections, replacing, newKey }: Rereading,
  checkpoint: Checkpoint,
): Promise<void> {
  const { questions, leftOut, lines } = await source.read(corrections, (done) => checkpoint(0.7 * done));
  await getDatabase().write(async (tx) => {
    const { unanswered } = await countImportDrafts(tx, importId);
    await restageDrafts(tx, importId, questions, {
      replacing,
      onProgress: (done) => checkpoint(0.7 + 0.3 * done),
    });
    await saveImportReading(tx, importId, corrections, leftOut);
    if (!newKey) return;
    if ((await countImportDrafts(tx, importId)).unanswered >= unanswered)
      throw new Refusal('That file has no answers to these questions.');
    await keepImportFiles(tx, importId, [newKey]);
  });
  source.lines = lines;
}

/** With several files, nothing would say which of them a new key answers. */
export function canAddKey(job: StoredImport): boolean {
  const [file, ...others] = job.source === 'manual' ? keptFilesOf(job) : [];
  return !!file && others.length === 0 && !/\.zip$/i.test(file.name);
}

/** Reads the import again with its answers from another file. */
export async function addKeyToImport(
  job: StoredImport,
  file: LocalFile,
  checkpoint: Checkpoint,
): Promise<void> {
  const key = { ...file, isKey: true };
  let source: ImportSource | undefined;
  try {
    source = await ImportSource.open([...(await filesOfImport(job)), key], (done) => checkpoint(done / 2));
    await readImportAgain(job.id, source, { corrections: correctionsOf(job), newKey: key }, (done) =>
      checkpoint(0.5 + done / 2),
    );
  } catch (error) {
    await source?.material.close();
    file.release?.();
    throw error;
  }
  await keepSourceOpen(job.id, Promise.resolve(source));
}

// Imports that are read on the device: from opened files to drafts, and again after each correction.
import { Refusal } from '@aqb/domain';
import type { Checkpoint, Corrections } from '@aqb/formats';
import { type ImportTarget, restageDrafts, saveImportReading, stageFileImport } from '@aqb/storage';

import { getDatabase } from '../stores/database';
import { discardSource, type ImportSource, keepSourceOpen } from './import-sources';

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

/** The learner's edits stay, apart from those to the drafts in `replacing`. */
export async function readImportAgain(
  importId: number,
  source: ImportSource,
  { corrections, replacing }: { corrections: Corrections; replacing?: number[] },
  checkpoint: Checkpoint,
): Promise<void> {
  const { questions, leftOut, lines } = await source.read(corrections, (done) => checkpoint(0.7 * done));
  await getDatabase().write(async (tx) => {
    await restageDrafts(tx, importId, questions, {
      replacing,
      onProgress: (done) => checkpoint(0.7 + 0.3 * done),
    });
    await saveImportReading(tx, importId, corrections, leftOut);
  });
  source.lines = lines;
}

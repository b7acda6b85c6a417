// Does an import's work. A job may be run again after a crash: it goes on where it was, and still ends only once.
import { importPrice, Refusal } from '@aqb/domain';
import { and, eq, inArray } from 'drizzle-orm';

import { charges } from '../../db/schema/credits';
import { importJobs, importPieces } from '../../db/schema/imports';
import { readDocument } from '../../providers/documents';
import type { DocumentPage } from '../../providers/documents/types';
import { ModelFailure } from '../../providers/model/failures';
import type { JobControl } from '../../providers/model/types';
import { lockAccount } from '../accounts';
import type { Backend } from '../backend';
import { theOpenCharge, whileOpen } from '../charges';
import { draftsOf } from './import-drafts';
import { endJob, failJob, type Job, type JobKey, theJob } from './import-jobs';
import { explainFailure } from './paid-call';

/** Characters. The price is by the page, so a page cannot be allowed to hide a book. */
const DENSEST_PAGE = 20_000;

const unfinished = (key: JobKey) => and(theJob(key), inArray(importJobs.status, ['queued', 'processing']));

const hasContent = ({ text, picture }: DocumentPage) => picture !== undefined || text.trim() !== '';

async function readPages({ files }: Backend, { userId, uploadId, pages: pageCount, chosenPages }: Job) {
  const { pages, figures } = await readDocument({
    path: files.pathOf(userId, uploadId),
    pageCount,
    chosenPages,
  });
  if (!pages.some(hasContent))
    throw new Refusal(`${chosenPages ? 'Those pages hold' : 'This file holds'} no text.`);
  if (pages.reduce((sum, { text }) => sum + text.length, 0) > Math.max(pages.length, 10) * DENSEST_PAGE) {
    throw new Refusal('This file holds too much text for its pages. Save it as plain text.');
  }
  return { pages: pages.filter(hasContent), figures };
}

async function keptPieces({ db }: Backend, job: Job): Promise<Pick<JobControl, 'finished' | 'onPiece'>> {
  const { chargeId } = job;
  const rows = await db.select().from(importPieces).where(eq(importPieces.chargeId, chargeId));
  return {
    finished: new Map(rows.map(({ key, result }) => [key, result])),
    onPiece: (key, result, progress) =>
      db.transaction(async (tx) => {
        const going = await tx.update(importJobs).set({ progress }).where(unfinished(job)).returning();
        // It was cancelled, or its account deleted, so no more of the file goes to the model.
        if (going.length === 0) throw new Refusal('The import was stopped.');
        await tx.insert(importPieces).values({ chargeId, key, result }).onConflictDoNothing();
      }),
  };
}

/** Blank pages, pages that were not read and generated questions that are held cost nothing. */
async function draftQuestions(backend: Backend, job: Job, signal: AbortSignal): Promise<Partial<Job>> {
  const { model } = backend;
  const document = await readPages(backend, job);
  let error: string | null = null;
  const control: JobControl = {
    ...(await keptPieces(backend, job)),
    signal,
    onFailure: (failure) => void (error = explainFailure(backend, 'import', failure)),
  };
  const { questions, unread } = await (job.mode === 'detect'
    ? model.detect(document.pages, control)
    : model.generate(document.pages, job.requestedCount, control));
  const { drafts, figures } = await draftsOf(backend, job, document, questions);
  if (drafts.length === 0) {
    if (error) throw new Refusal(error);
    if (job.mode === 'generate') throw new ModelFailure('malformed', 'no valid question was generated');
    throw new Refusal('No questions were found in this file. Try generating some.');
  }
  const sound = drafts.filter(({ problem }) => problem === undefined);
  const earned = importPrice(job.mode, document.pages.length - unread.length, sound.length);
  return { status: 'ready', drafts, figures, earned, error, unreadPages: unread };
}

export async function runImport(backend: Backend, key: JobKey, stopping: AbortSignal): Promise<void> {
  const { db } = backend;
  const [job] = await db.update(importJobs).set({ status: 'processing' }).where(unfinished(key)).returning();
  if (!job) return;
  try {
    const outcome = await whileOpen(backend, job.chargeId, (cancelled) =>
      draftQuestions(backend, job, AbortSignal.any([stopping, cancelled])),
    );
    await db.transaction(async (tx) => {
      await lockAccount(tx, job.userId);
      if ((await tx.$count(importJobs, unfinished(job))) > 0) await endJob(backend, tx, job, outcome);
    });
  } catch (error) {
    // The server is stopping, so the queue will hand the job out again.
    if (stopping.aborted) throw error;
    if ((await db.$count(charges, theOpenCharge(job.chargeId))) > 0)
      await abandonImport(backend, key, explainFailure(backend, 'import', error));
  }
}

/** Also for a job that the queue has given up on. */
export const abandonImport = (
  backend: Backend,
  key: JobKey,
  cause = 'The import was interrupted too many times.',
): Promise<void> =>
  backend.db.transaction(async (tx) => {
    if ((await tx.$count(importJobs, unfinished(key))) > 0) await failJob(backend, tx, key, cause);
  });

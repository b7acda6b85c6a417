// Does an import's work. A job may be run again after a crash, and still ends only once.
import {
  foldAnswer,
  importPrice,
  questionProblems,
  Refusal,
  tidyContent,
  type DraftContent,
  type QuestionContent,
} from '@aqb/domain';
import { and, inArray } from 'drizzle-orm';

import { importJobs } from '../../db/schema/imports';
import { readDocument } from '../../providers/documents';
import { ModelFailure, type DetectedQuestion, type Material } from '../../providers/model/types';
import type { Backend } from '../backend';
import { closeCharge } from '../charges';
import { releaseUpload } from '../uploads';
import { theJob, type JobKey } from './import-jobs';
import { explainFailure } from './paid-call';

type Job = typeof importJobs.$inferSelect;
type Outcome = { drafts: DraftContent[] } | { error: string };

/** Characters. The price is by the page, so a page cannot be allowed to hide a book. */
const DENSEST_PAGE = 20_000;

const draftOf = ({ question, problem }: DetectedQuestion): DraftContent => ({
  payload: { tags: [], folder: [], ...question },
  problem: problem ?? questionProblems(question)[0]?.message,
});

const unfinished = (key: JobKey) => and(theJob(key), inArray(importJobs.status, ['queued', 'processing']));

/** A generated question is paid for, so it must be valid and no repeat. */
function worthPayingFor(questions: QuestionContent[]): QuestionContent[] {
  const valid = questions.map(tidyContent).filter((question) => questionProblems(question).length === 0);
  const wording = ({ stem, options }: QuestionContent) =>
    foldAnswer([stem, ...options.map(({ text }) => text)].join('|'));
  return [...new Map(valid.map((question) => [wording(question), question])).values()];
}

async function readMaterial({ files }: Backend, job: Job): Promise<Material> {
  const path = files.pathOf(job.userId, job.uploadId);
  const pages = await readDocument({ path, withPictures: true });
  if (!pages.some(({ text, picture }) => picture ?? text.trim()))
    throw new Refusal('This file holds no text.');
  if (pages.reduce((sum, { text }) => sum + text.length, 0) > Math.max(job.pages, 10) * DENSEST_PAGE) {
    throw new Refusal('This file holds too much text for its pages. Save it as plain text.');
  }
  return { path, pages };
}

async function draftQuestions(backend: Backend, job: Job, signal: AbortSignal): Promise<DraftContent[]> {
  const { db, model } = backend;
  const material = await readMaterial(backend, job);
  async function onProgress(progress: number): Promise<void> {
    const going = await db.update(importJobs).set({ progress }).where(unfinished(job)).returning();
    // Its account was deleted, so no more of the file goes to the model.
    if (going.length === 0) throw new Refusal('The import was stopped.');
  }
  if (job.mode === 'detect') {
    const detected = await model.detect(material, { signal, onProgress });
    if (detected.length === 0)
      throw new Refusal('No questions were found in this file. Try generating some.');
    return detected.map(draftOf);
  }
  const generated = worthPayingFor(
    await model.generate(material, job.requestedCount, { signal, onProgress }),
  );
  if (generated.length === 0) throw new ModelFailure('malformed');
  return generated.map((question) => draftOf({ question }));
}

async function endJob(backend: Backend, job: Job, outcome: Outcome): Promise<void> {
  const ready = 'drafts' in outcome;
  const earned = ready ? importPrice(job.mode, job.pages, outcome.drafts.length) : 0;
  await backend.db.transaction(async (tx) => {
    if (!(await closeCharge(tx, { id: job.chargeId, userId: job.userId }, earned))) return;
    await tx
      .update(importJobs)
      .set({ ...outcome, status: ready ? 'ready' : 'failed', progress: 1, sample: backend.model.sample })
      .where(theJob(job));
    // Last, and inside, so that a job is never seen as ended while its file remains.
    await releaseUpload({ ...backend, db: tx }, job.userId, job.uploadId, job.createdAt);
  });
}

export async function runImport(backend: Backend, key: JobKey, signal: AbortSignal): Promise<void> {
  const [job] = await backend.db
    .update(importJobs)
    .set({ status: 'processing' })
    .where(unfinished(key))
    .returning();
  if (!job) return;
  const outcome = await draftQuestions(backend, job, signal).then(
    (drafts): Outcome => ({ drafts }),
    (error: unknown): Outcome => {
      // The server is stopping, so the queue will hand the job out again.
      if (signal.aborted) throw error;
      return { error: `${explainFailure(backend, error)} Your credits were refunded.` };
    },
  );
  await endJob(backend, job, outcome);
}

/** For a job that the queue has given up on. */
export async function abandonImport(backend: Backend, key: JobKey): Promise<void> {
  const [job] = await backend.db.select().from(importJobs).where(unfinished(key));
  if (job) await endJob(backend, job, { error: 'The import was interrupted too many times.' });
}

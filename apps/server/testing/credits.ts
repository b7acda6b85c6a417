// Paid requests, and the check that an account's books agree.
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import {
  API_PATHS,
  contentOf,
  type Account,
  type ImportJob,
  type LedgerPage,
  type UploadReply,
} from '@aqb/domain';

import type { TestUser } from './client';

export const OPEN_QUESTION = contentOf('open', {
  stem: 'Why does ice float?',
  referenceAnswer: 'It is less dense than water.',
});

export const gradeRequest = (answer: object = { typedAnswer: 'It is lighter.' }) => ({
  requestId: randomUUID(),
  question: OPEN_QUESTION,
  answer,
});

/** The balance and the ledger, oldest first, as "reason delta". Throws unless the one is the other's sum. */
export async function booksOf(user: TestUser): Promise<{ balance: number; entries: string[] }> {
  const { entries } = (await user.get(`${API_PATHS.ledger}?limit=500`)).body as LedgerPage;
  const { balance } = (await user.get(API_PATHS.account)).body as Account;
  const sum = entries.reduce((total, { delta }) => total + delta, 0);
  if (sum !== balance) throw new Error(`The balance is ${balance}, and the ledger adds up to ${sum}.`);
  return { balance, entries: entries.toReversed().map(({ reason, delta }) => `${reason} ${delta}`) };
}

/** Uploads a file, and returns the request that would import it. */
export async function importRequest(
  user: TestUser,
  fileName: string,
  content: string | Uint8Array,
  fields = {},
) {
  const { id: uploadId } = (await user.upload(fileName, content, 'ai')).body as UploadReply;
  return {
    requestId: randomUUID(),
    uploadId,
    fileName,
    mode: 'detect',
    requestedCount: 0,
    maxCredits: 5_000,
    ...fields,
  };
}

export async function endedJob(user: TestUser, id: string): Promise<ImportJob> {
  for (;;) {
    const job = (await user.get(`${API_PATHS.aiImport}/${id}`)).body as ImportJob;
    if (job.status !== 'queued' && job.status !== 'processing') return job;
    await setTimeout(100);
  }
}

/** A text file of 3,000 characters a page, each page with one question: "Q1?", "Q2?" and so on. */
export const pagedText = (pages: number): string =>
  Array.from({ length: pages }, (_, index) => `${`Q${index + 1}?\n`.padEnd(2_999, 'filler ')}\n`).join('');

/** What a model would copy out of the part of a `pagedText` that it is asked about. */
export const copiedFrom = (said: string) => ({
  questions: [...(said.split('NEXT:')[0] ?? '').matchAll(/^Q(\d+)\?/gm)].map(([, number]) => ({
    number,
    question: { ...OPEN_QUESTION, stem: `Q${number}?` },
  })),
});

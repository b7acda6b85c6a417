// Stores each account's files once, within its storage limit.
import { LIMITS, UPLOAD_EXTENSIONS, uploadExtension, type UploadPurpose } from '@aqb/domain';
import { and, eq, inArray, lt, lte, notExists, sql, type SQL } from 'drizzle-orm';

import { daysFromNow, NOW, type Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { importJobs } from '../db/schema/imports';
import { uploads } from '../db/schema/uploads';
import { ApiFailure } from '../failure';
import { lockAccount } from './accounts';
import type { Backend } from './backend';

export const MEGABYTE = 2 ** 20;

interface IncomingFile {
  filename: string;
  /** `truncated` is set once the stream has been cut off at the size limit. */
  file: AsyncIterable<Buffer> & { truncated: boolean };
}

const theUpload = (userId: string, id: string) => and(eq(uploads.userId, userId), eq(uploads.id, id));

export const addStoredBytes = (tx: Db, userId: string, bytes: number) =>
  tx
    .update(users)
    .set({ storedBytes: sql`${users.storedBytes} + ${bytes}` })
    .where(eq(users.id, userId));

/** Returns the file's id. */
export async function storeUpload(
  { db, files, settings }: Backend,
  userId: string,
  { filename, file }: IncomingFile,
  purpose: UploadPurpose,
): Promise<string> {
  const extension = uploadExtension(filename);
  if (!UPLOAD_EXTENSIONS.includes(extension)) {
    throw new ApiFailure('refused', `The server takes only these files: ${UPLOAD_EXTENSIONS.join(', ')}.`);
  }
  return files.receive(file, async (arrival) => {
    const { sha256, bytes } = arrival;
    if (file.truncated)
      throw new ApiFailure('too_large', `The file is over ${LIMITS.fileBytes / MEGABYTE} MB.`);
    const id = `${sha256}.${extension}`;
    await db.transaction(async (tx) => {
      const { storedBytes } = await lockAccount(tx, userId);
      const [known] = await tx.select().from(uploads).where(theUpload(userId, id));
      const kept = purpose === 'sync' || known?.kept === true;
      if (known) {
        await tx.update(uploads).set({ kept, uploadedAt: NOW }).where(theUpload(userId, id));
      } else if (storedBytes + bytes > settings.STORAGE_LIMIT_MB * MEGABYTE) {
        const limit = settings.STORAGE_LIMIT_MB.toLocaleString('en');
        throw new ApiFailure('storage_full', `This file does not fit in your ${limit} MB on the server.`);
      } else {
        await tx.insert(uploads).values({ userId, id, bytes, kept });
        await addStoredBytes(tx, userId, bytes);
      }
      await files.admit(arrival, userId, id);
    });
    return id;
  });
}

/** Where the account's file lies, if it has one by that id. */
export async function findUpload(
  { db, files }: Backend,
  userId: string,
  id: string,
): Promise<string | undefined> {
  return (await db.$count(uploads, theUpload(userId, id))) > 0 ? files.pathOf(userId, id) : undefined;
}

/** Those of the ids that the server does not keep for sync. */
export async function missingUploads(db: Db, userId: string, ids: string[]): Promise<string[]> {
  const rows = await db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(eq(uploads.userId, userId), eq(uploads.kept, true), inArray(uploads.id, ids)));
  const present = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !present.has(id));
}

/** Removes the account's files that meet a condition on `uploads`, except those that an import still needs. */
export async function removeUploads(
  { db, files }: Backend,
  userId: string,
  condition: SQL | undefined,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const unfinishedImport = tx
      .select()
      .from(importJobs)
      .where(
        and(
          eq(importJobs.userId, userId),
          eq(importJobs.uploadId, uploads.id),
          inArray(importJobs.status, ['queued', 'processing']),
        ),
      );
    const removed = await tx
      .delete(uploads)
      .where(and(eq(uploads.userId, userId), condition, notExists(unfinishedImport)))
      .returning();
    await addStoredBytes(tx, userId, -removed.reduce((sum, { bytes }) => sum + bytes, 0));
    // Under the lock, so that the same file arriving again is not removed in its place.
    for (const { id } of removed) await files.remove(userId, id);
  });
}

/** Removes an import's file, unless sync keeps it or it has been sent again since, for another import. */
export const releaseUpload = (backend: Backend, userId: string, id: string, since: Date): Promise<void> =>
  removeUploads(
    backend,
    userId,
    and(eq(uploads.id, id), eq(uploads.kept, false), lte(uploads.uploadedAt, since)),
  );

/** Removes what was sent for the AI over a day ago, apart from the figures of an import's drafts. */
export async function removeStaleUploads(backend: Backend): Promise<void> {
  const showingIt = backend.db
    .select({ id: importJobs.id })
    .from(importJobs)
    .where(and(eq(importJobs.userId, uploads.userId), sql`${uploads.id} = any(${importJobs.figures})`));
  const stale = and(eq(uploads.kept, false), lt(uploads.uploadedAt, daysFromNow(-1)), notExists(showingIt));
  const owners = await backend.db.selectDistinct({ userId: uploads.userId }).from(uploads).where(stale);
  for (const { userId } of owners) await removeUploads(backend, userId, stale);
  await backend.files.removeArrivalsBefore(new Date(Date.now() - 86_400_000));
}

// Paid calls and imports on the stand-in: what is charged, and what is refunded.
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { API_PATHS } from '@aqb/domain';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

import {
  booksOf,
  endedJob,
  gradeRequest,
  importRequest,
  OPEN_QUESTION,
  startTestServer,
} from '../../testing';
import { halfBlackImage, pdfOf } from '../../testing/documents';
import { charges } from '../db/schema/credits';
import { runUpkeep } from '../services/background';
import { refundAbandonedCalls } from '../services/charges';

const server = await startTestServer();
const { db, settings } = server.backend;
afterAll(() => server.close());
afterEach(() => void Object.assign(settings, { STAND_IN_FAILURE: undefined, STAND_IN_DELAY_MS: 0 }));

const { aiEdit, aiGrade, aiImport, aiTutor } = API_PATHS;
const together = (count, request) => Promise.all(Array.from({ length: count }, request));
const filesOf = (user) => readdir(join(settings.MEDIA_DIR, user.userId));
const editRequest = (count) => ({
  requestId: randomUUID(),
  prompt: 'make explanations shorter',
  questions: Array.from({ length: count }, (_, n) => ({ questionId: `q${n}`, content: OPEN_QUESTION })),
});

describe('a paid call', () => {
  it('costs its price, and says that it is a sample', async () => {
    const user = await server.signUp(100);
    const edit = await user.post(aiEdit, editRequest(5));
    const grade = await user.post(aiGrade, gradeRequest());
    const tutor = await user.post(aiTutor, { ...gradeRequest(), history: [], message: 'Why?' });
    expect(edit.body).toMatchObject({ sample: true, creditsCharged: 15, balance: 85, failedIds: [] });
    expect(edit.body.diffs[4]).toMatchObject({
      questionId: 'q4',
      before: OPEN_QUESTION,
      after: { explanation: expect.stringMatching(/^Sample/) },
    });
    expect(grade.body).toMatchObject({ sample: true, feedback: expect.stringMatching(/^Sample/) });
    expect(tutor.body).toMatchObject({ sample: true, text: expect.stringMatching(/^Sample/) });
    expect(await booksOf(user)).toEqual({
      balance: 78,
      entries: ['grant 100', 'edit -15', 'grade -5', 'tutor -2'],
    });
  });

  it('costs nothing when the balance is too low or the request is out of bounds', async () => {
    const user = await server.signUp(2);
    expect(await user.post(aiGrade, gradeRequest())).toMatchObject({
      status: 402,
      body: { code: 'low_balance', needed: 5, balance: 2 },
    });
    for (const request of [
      editRequest(0),
      editRequest(51),
      { ...editRequest(1), prompt: 'x'.repeat(1_001) },
    ]) {
      expect((await user.post(aiEdit, request)).status).toBe(400);
    }
    settings.STAND_IN_FAILURE = '402';
    expect((await user.post(aiTutor, { ...gradeRequest(), history: [], message: 'Why?' })).status).toBe(402);
    expect((await booksOf(user)).entries).toEqual(['grant 2']);
  });

  it('never overdraws, with 200 at once', async () => {
    const user = await server.signUp(503);
    const statuses = (await together(200, () => user.post(aiGrade, gradeRequest()))).map(
      ({ status }) => status,
    );
    expect(statuses.sort()).toEqual([...Array(100).fill(200), ...Array(100).fill(402)]);
    expect((await booksOf(user)).balance).toBe(3);
  });

  it('is charged once, whether it is repeated while it runs or afterwards', async () => {
    const user = await server.signUp(5);
    const request = gradeRequest({ typedAnswer: 'NUL \0 and half a pair \ud800' });
    settings.STAND_IN_DELAY_MS = 300;
    const replies = [
      ...(await together(20, () => user.post(aiGrade, request))),
      await user.post(aiGrade, request),
    ];
    for (const reply of replies) expect(reply).toEqual({ status: 200, body: replies[0].body });
    expect((await user.post(aiGrade, { ...request, answer: {} })).status).toBe(409);
    expect((await booksOf(user)).entries).toEqual(['grant 5', 'grade -5']);
  });

  it('is refunded when it fails, and can be tried again under the same id', async () => {
    const user = await server.signUp(5);
    const request = gradeRequest();
    settings.STAND_IN_FAILURE = '500';
    expect(await user.post(aiGrade, request)).toMatchObject({
      status: 500,
      body: { code: 'ai_failed', refunded: 5 },
    });
    settings.STAND_IN_FAILURE = undefined;
    expect((await user.post(aiGrade, request)).status).toBe(200);
    expect((await booksOf(user)).entries).toEqual(['grant 5', 'grade -5', 'refund 5', 'grade -5']);
  });

  it('delivers nothing, and is refunded once, when it outlives its lease', async () => {
    const user = await server.signUp(5);
    settings.STAND_IN_DELAY_MS = 2_000;
    const reply = user.post(aiGrade, gradeRequest());
    await expect.poll(() => db.$count(charges, eq(charges.userId, user.userId)), { timeout: 30_000 }).toBe(1);
    await db
      .update(charges)
      .set({ leaseUntil: new Date(0) })
      .where(eq(charges.userId, user.userId));
    await together(3, () => refundAbandonedCalls(db, 'lapsed'));
    expect((await reply).body.code).toBe('ai_failed');
    expect((await booksOf(user)).entries).toEqual(['grant 5', 'grade -5', 'refund 5']);
  });

  it("cannot use another account's photo, or replay its request", async () => {
    const [owner, other] = [await server.signUp(5), await server.signUp(5)];
    const photo = (await owner.upload('working.png', halfBlackImage(), 'ai')).body.id;
    const request = gradeRequest({ imageIds: [`media:${photo}`] });
    expect((await owner.post(aiGrade, request)).status).toBe(200);
    expect(await other.post(aiGrade, request)).toMatchObject({ status: 422, body: { refunded: 5 } });
  });
});

describe('an import', () => {
  it('finds the questions of a two-page PDF for 20 credits, once, and for its owner alone', async () => {
    const [user, other] = [await server.signUp(500), await server.signUp(500)];
    const pdf = await pdfOf([
      'Planets\n1. Which is largest?\nA. Mars\nB. Jupiter\nAnswer: B',
      '2. Which has rings?\nA. Saturn\nB. Venus\nAnswer: A\n3. Which is red?\nA. Mars\nB. Earth',
    ]);
    const request = await importRequest(user, 'planets.pdf', pdf, { maxCredits: 20 });
    expect((await other.post(aiImport, request)).status).toBe(404);
    expect((await together(2, () => user.post(aiImport, request))).map(({ status }) => status)).toEqual([
      202, 202,
    ]);
    const job = await endedJob(user, request.requestId);
    expect(job).toMatchObject({
      status: 'ready',
      fileType: 'pdf',
      creditsCharged: 20,
      sample: true,
      progress: 1,
    });
    expect(job.drafts.map(({ payload, accepted }) => [payload.stem, payload.correctKeys, accepted])).toEqual([
      ['Which is largest?', ['B'], true],
      ['Which has rings?', ['A'], true],
      ['Which is red?', [], false],
    ]);
    expect(await filesOf(user)).toEqual([]);
    expect((await user.post(aiImport, request)).body).toEqual(job);
    expect((await other.get(`${aiImport}/${job.id}`)).status).toBe(404);
    expect((await booksOf(user)).entries).toEqual(['grant 500', 'import -20']);

    await db
      .update(charges)
      .set({ createdAt: new Date(0) })
      .where(eq(charges.userId, user.userId));
    await runUpkeep(server.backend);
    expect((await user.get(`${aiImport}/${job.id}`)).status).toBe(404);
    expect((await booksOf(user)).balance).toBe(480);
  });

  it('keeps its file through a 402, and leaves an image that sync keeps', async () => {
    const user = await server.signUp();
    await user.upload('figure.png', halfBlackImage());
    const request = await importRequest(user, 'figure.png', halfBlackImage(), {
      mode: 'generate',
      requestedCount: 50,
    });
    expect((await user.post(aiImport, request)).body).toMatchObject({ code: 'low_balance', needed: 260 });
    await user.post(API_PATHS.purchases, { requestId: randomUUID(), productId: 'credit_pack' });
    await user.post(aiImport, request);
    const { drafts, creditsCharged } = await endedJob(user, request.requestId);
    expect([drafts.filter(({ accepted }) => accepted).length, creditsCharged]).toEqual([50, 260]);
    expect(await filesOf(user)).toEqual([request.uploadId]);
  });

  it('refuses a file with its cause, and for nothing', async () => {
    const user = await server.signUp(5_000);
    const refusalOf = async (...file) => (await user.post(aiImport, await importRequest(user, ...file))).body;
    const refusals = await Promise.all([
      refusalOf('locked.pdf', await pdfOf(['Hidden'], { userPassword: 'x' })),
      refusalOf('broken.docx', 'not a document'),
      refusalOf('long.pdf', await pdfOf(Array(201).fill(''))),
      refusalOf('dearer.txt', 'x'.repeat(3_001), { maxCredits: 10 }),
    ]);
    expect(refusals).toEqual(
      [/password/, /damaged/, /201 pages/, /20 credits.*estimate of 10/].map((cause) => ({
        code: 'refused',
        message: expect.stringMatching(cause),
      })),
    );
    expect(await filesOf(user)).toEqual([]);
    expect((await booksOf(user)).entries).toEqual(['grant 5000']);
  });

  it('is refunded when it fails, and a repeat does not start it again', async () => {
    const user = await server.signUp(10);
    settings.STAND_IN_FAILURE = '500';
    const request = await importRequest(user, 'notes.txt', 'Ice floats.');
    await user.post(aiImport, request);
    const job = await endedJob(user, request.requestId);
    expect(job).toMatchObject({
      status: 'failed',
      error: 'The AI is not available. Your credits were refunded.',
      creditsCharged: 0,
      drafts: [],
    });
    expect(await filesOf(user)).toEqual([]);
    await user.upload('notes.txt', 'Ice floats.', 'ai');
    expect((await user.post(aiImport, request)).body).toEqual(job);
    expect((await booksOf(user)).entries).toEqual(['grant 10', 'import -10', 'refund 10']);
  });
});

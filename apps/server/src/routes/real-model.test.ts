// The API with a model behind it: what reaches the model, and what is charged for partial results.
import { randomUUID } from 'node:crypto';

import { API_PATHS, mediaFileName, mediaIdsIn } from '@aqb/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';

import {
  booksOf,
  copiedFrom,
  endedJob,
  gradeRequest,
  importRequest,
  OPEN_QUESTION,
  pagedText,
  startTestServer,
} from '../../testing';
import { halfBlackImage, IMAGE_RUN, numberedDocx, pdfOf } from '../../testing/documents';
import { failsWith, neverAnswers, says, startModelServer } from '../../testing/model-server';
import { charges } from '../db/schema/credits';
import { uploads } from '../db/schema/uploads';
import { startImport } from '../services/ai/import-jobs';
import { runImport } from '../services/ai/import-worker';
import { refundAbandonedCalls } from '../services/charges';
import { removeStaleUploads } from '../services/uploads';

const endpoint = await startModelServer();
const server = await startTestServer(endpoint.settings);
afterAll(() => server.close().finally(endpoint.close));

const PATIENTLY = { timeout: 60_000 };
const stateOf = ({ requestId }) => `${API_PATHS.aiRequests}/${requestId}`;
const picturesSent = () =>
  endpoint.requests[0].messages[1].content.filter(({ type }) => type === 'image_url');

it('turns sandbox purchases off', async () => {
  const user = await server.signUp();
  expect((await user.get(API_PATHS.products)).body.canPurchase).toBe(false);
  expect(
    (await user.post(API_PATHS.purchases, { requestId: randomUUID(), productId: 'credit_pack' })).status,
  ).toBe(403);
});

it('checks the balance before it calls the model', async () => {
  endpoint.answerWith(says({ feedback: 'Right.', score: 90 }));
  expect((await (await server.signUp(4)).post(API_PATHS.aiGrade, gradeRequest())).status).toBe(402);
  expect(endpoint.requests).toEqual([]);
});

it('shows the model a photo and ink, and nothing about the account', async () => {
  const user = await server.signUp(5);
  const photo = (await user.upload('working.png', halfBlackImage(), 'ai')).body.id;
  const inkStrokes = [{ tool: 'pen', color: 'ink', width: 4, points: [10, 10, 90, 90] }];
  endpoint.answerWith(says({ feedback: 'Right.', score: 90 }));
  const { body } = await user.post(
    API_PATHS.aiGrade,
    gradeRequest({ imageIds: [`media:${photo}`], inkStrokes }),
  );
  expect(body).toEqual({ score: 90, feedback: 'Right.', sample: false, creditsCharged: 5, balance: 0 });
  expect(picturesSent()).toMatchObject(
    Array(2).fill({ image_url: { url: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//) } }),
  );
  for (const secret of [user.email, user.userId, user.token])
    expect(JSON.stringify(endpoint.requests)).not.toContain(secret);
});

it("refunds a failure, and keeps the model's error from the learner", async () => {
  const user = await server.signUp(5);
  endpoint.answerWith(failsWith(500));
  expect((await user.post(API_PATHS.aiGrade, gradeRequest())).body).toEqual({
    code: 'ai_failed',
    message: 'The AI is not available. Your 5 credits were refunded.',
    refunded: 5,
  });
  expect((await booksOf(user)).balance).toBe(5);
  expect(server.logged).toEqual([expect.stringContaining('For the operator only')]);
});

it('charges only for edits that are usable', async () => {
  const user = await server.signUp(12);
  const edits = {
    good: { ...OPEN_QUESTION, explanation: 'Shorter.' },
    unanswered: { ...OPEN_QUESTION, referenceAnswer: '' },
    inventive: { ...OPEN_QUESTION, stem: '![](media:1234.png)' },
    garbled: 'Sorry.',
  };
  endpoint.answerWith((response, said) => says(edits[/"stem":"(\w+)"/.exec(said)[1]])(response));
  const questions = Object.keys(edits).map((stem) => ({
    questionId: stem,
    content: { ...OPEN_QUESTION, stem },
  }));
  const { body } = await user.post(API_PATHS.aiEdit, {
    requestId: randomUUID(),
    prompt: 'Shorter',
    questions,
  });
  expect(body).toMatchObject({
    diffs: [{ questionId: 'good', after: edits.good }],
    failedIds: ['unanswered', 'inventive', 'garbled'],
  });
  expect((await booksOf(user)).entries).toEqual(['grant 12', 'edit -12', 'refund 9']);
});

const editOf = (...stems) => ({
  requestId: randomUUID(),
  prompt: 'Fix typos',
  questions: stems.map((stem) => ({ questionId: stem, content: { ...OPEN_QUESTION, stem } })),
});
const stemIn = (said) => /"stem":"(\w+)/.exec(said)[1];

it('charges nothing for questions that stay as they are', async () => {
  const user = await server.signUp(15);
  endpoint.answerWith((response, said) => says({ ...OPEN_QUESTION, stem: `${stemIn(said)} \n` })(response));
  const { body } = await user.post(API_PATHS.aiEdit, editOf('a', 'b', 'c', 'd', 'e'));
  expect(body).toMatchObject({ creditsCharged: 0, balance: 15, failedIds: [] });
  expect(body.diffs.map(({ after }) => after)).toEqual(body.diffs.map(({ before }) => before));
});

it('delivers the edits that were done when the quota runs out, and names and refunds the rest', async () => {
  const user = await server.signUp(9);
  endpoint.answerWith((response, said) =>
    (stemIn(said) === 'a' ? says({ stem: 'A' }) : failsWith(402))(response),
  );
  expect((await user.post(API_PATHS.aiEdit, editOf('a', 'b', 'c'))).body).toMatchObject({
    diffs: [{ after: { stem: 'A' } }],
    failedIds: ['b', 'c'],
    failure: expect.stringContaining('used up its AI quota'),
    balance: 6,
  });
});

it('keeps the edits that were done when their instance dies', async () => {
  const user = await server.signUp(6);
  const request = editOf('a', 'b');
  endpoint.answerWith((response, said) =>
    (stemIn(said) === 'a' ? says({ stem: 'A' }) : neverAnswers)(response),
  );
  const reply = user.post(API_PATHS.aiEdit, request);
  const { db } = server.backend;
  const begun = and(eq(charges.userId, user.userId), isNotNull(charges.reply));
  await expect.poll(() => db.$count(charges, begun), PATIENTLY).toBe(1);
  await refundAbandonedCalls(db, 'all');
  const expected = { diffs: [{ questionId: 'a' }], failedIds: ['b'], creditsCharged: 3, balance: 3 };
  expect((await user.get(stateOf(request))).body).toMatchObject({ status: 'answered', reply: expected });
  expect((await reply).body).toMatchObject(expected);
});

it('stops and refunds a call that is cancelled, also one that has yet to arrive, but not one that was answered', async () => {
  const [user, other] = [await server.signUp(10), await server.signUp()];
  const [running, overtaken, answered] = [gradeRequest(), gradeRequest(), gradeRequest()];
  let hungUp = false;
  endpoint.answerWith((response) => response.on('close', () => (hungUp = true)));
  const reply = user.post(API_PATHS.aiGrade, running);
  await expect.poll(() => endpoint.requests.length, PATIENTLY).toBe(1);
  await other.delete(stateOf(running));
  expect((await user.get(stateOf(running))).body).toEqual({ status: 'working' });
  expect((await user.delete(stateOf(running))).body).toEqual({ status: 'cancelled' });
  expect((await reply).status).toBe(409);
  await expect.poll(() => hungUp, PATIENTLY).toBe(true);

  endpoint.answerWith(says({ feedback: 'Right.', score: 90 }));
  await user.delete(stateOf(overtaken));
  expect((await user.post(API_PATHS.aiGrade, overtaken)).status).toBe(409);
  await user.post(API_PATHS.aiGrade, answered);
  expect((await other.get(stateOf(answered))).body).toEqual({ status: 'unknown' });
  expect((await user.delete(stateOf(answered))).body).toMatchObject({
    status: 'answered',
    reply: { score: 90 },
  });
  expect((await booksOf(user)).entries).toEqual(['grant 10', 'grade -5', 'refund 5', 'grade -5']);
});

const copies = (response, said) => says(copiedFrom(said))(response);
const onPage = (page, responder) => (response, said) =>
  (said.startsWith(`PART:\n\nQ${page}?`) ? responder : copies)(response, said);

async function started(user, ...file) {
  const request = await importRequest(user, ...file);
  expect((await user.post(API_PATHS.aiImport, request)).status).toBe(202);
  return request;
}

it('waits out a rate limit in a job, and when that fails delivers what was read, with the rest named and refunded', async () => {
  const user = await server.signUp(400);
  let refusals = 0;
  const limited = onPage(39, failsWith(429));
  endpoint.answerWith((response, said) =>
    (said.startsWith('PART:\n\nQ2?') && refusals++ < 8 ? failsWith(429) : limited)(response, said),
  );
  const job = await endedJob(user, (await started(user, 'long.txt', pagedText(40))).requestId);
  expect(job).toMatchObject({
    status: 'ready',
    unreadPages: [39, 40],
    error: 'The AI is busy.',
    creditsCharged: 380,
  });
  expect(job.drafts.map(({ page }) => page)).toEqual(Array.from({ length: 38 }, (_, index) => index + 1));
  expect((await booksOf(user)).entries).toEqual(['grant 400', 'import -400', 'refund 20']);
});

it('reads and charges only the chosen pages, and goes on past one that a filter stops', async () => {
  const user = await server.signUp(30);
  endpoint.answerWith(onPage(3, says({ questions: [] }, 'content_filter')));
  const job = await endedJob(
    user,
    (await started(user, 'long.txt', pagedText(6), { pages: [5, 2, 3] })).requestId,
  );
  expect(job).toMatchObject({ unreadPages: [3], creditsCharged: 20, drafts: [{ page: 2 }, { page: 5 }] });
  expect(JSON.stringify(endpoint.requests)).not.toMatch(/Q[146]\?/);
});

it('goes on from the piece at which a job was interrupted', async () => {
  const user = await server.signUp(30);
  const request = await importRequest(user, 'long.txt', pagedText(3));
  const { backend } = server;
  await startImport({ ...backend, queue: { send: async () => {} } }, user.userId, request);
  const key = { userId: user.userId, id: request.requestId };
  const stop = new AbortController();
  endpoint.answerWith(onPage(3, () => stop.abort()));
  await expect(runImport(backend, key, stop.signal)).rejects.toThrow('aborted');
  endpoint.answerWith(copies);
  await runImport(backend, key, new AbortController().signal);
  expect([endpoint.requests.length, (await endedJob(user, key.id)).drafts.length]).toEqual([1, 3]);
});

it('stops a job that is discarded, and refunds it even if it had finished unseen', async () => {
  const user = await server.signUp(190);
  const jobs = () => server.backend.queue.findJobs('import', { data: { userId: user.userId } });
  const allEnded = async () => (await jobs()).every(({ state }) => state === 'completed');
  endpoint.answerWith(onPage(3, neverAnswers));
  const reading = await started(user, 'long.txt', pagedText(19));
  await expect.poll(() => endpoint.requests.length, PATIENTLY).toBe(3);
  await user.delete(stateOf(reading));
  await expect.poll(allEnded, PATIENTLY).toBe(true);
  expect(endpoint.requests).toHaveLength(3);

  const finished = await started(user, 'short.txt', pagedText(1));
  await expect.poll(allEnded, PATIENTLY).toBe(true);
  await user.delete(stateOf(finished));
  expect(await endedJob(user, finished.requestId)).toMatchObject({ status: 'failed', drafts: [] });
  expect((await booksOf(user)).balance).toBe(190);
});

it("keeps a Word paper's figure for as long as its job, and holds a question whose figure the model dropped", async () => {
  const user = await server.signUp(20);
  const run = (text) => `<w:r><w:t>${text}</w:t></w:r>`;
  const paper = numberedDocx([[0, run('How much is black?') + IMAGE_RUN]], halfBlackImage());
  const copying = (stem) =>
    endpoint.answerWith(says({ questions: [{ number: '1.', question: { ...OPEN_QUESTION, stem } }] }));
  copying('How much is black? ![](media:picture1.png)');
  const [{ payload, accepted }] = (await endedJob(user, (await started(user, 'paper.docx', paper)).requestId))
    .drafts;
  expect([accepted, payload.reference]).toEqual([true, '1']);
  await server.backend.db
    .update(uploads)
    .set({ uploadedAt: new Date(0) })
    .where(eq(uploads.userId, user.userId));
  await removeStaleUploads(server.backend);
  expect((await user.get(`${API_PATHS.media}/${mediaFileName(mediaIdsIn(payload.stem)[0])}`)).body).toEqual(
    halfBlackImage(),
  );

  copying('How much is black?');
  const { drafts } = await endedJob(user, (await started(user, 'paper.docx', paper)).requestId);
  expect(drafts).toMatchObject([{ accepted: false, cause: { code: 'lostFigure' } }]);
});

it('holds what the soundness check doubts, and takes the style that marked a key off its option', async () => {
  const user = await server.signUp(10);
  const marked = { stem: 'Which floats?', options: ['⁅Ice⁆', '**Iron**'], correctKeys: ['A'] };
  endpoint.answerWith(
    says({
      questions: [marked, { ...OPEN_QUESTION, referenceAnswer: 'B' }, { ...marked, correctKeys: [] }].map(
        (question, at) => ({
          number: at + 1,
          question,
        }),
      ),
    }),
  );
  const { drafts } = await endedJob(user, (await started(user, 'paper.txt', 'A paper')).requestId);
  expect(drafts.map(({ cause }) => cause?.code)).toEqual([undefined, 'bareLabel', 'noAnswer']);
  expect(drafts[0].payload.options.map(({ text }) => text)).toEqual(['Ice', 'Iron']);
});

it('generates from a scan, and charges only for the questions delivered', async () => {
  const user = await server.signUp(35);
  const other = { ...OPEN_QUESTION, stem: 'Why does oil float?' };
  endpoint.answerWith(says({ questions: [OPEN_QUESTION, OPEN_QUESTION, other, { ...other, stem: '' }] }));
  const request = await importRequest(user, 'scan.pdf', await pdfOf([halfBlackImage()]), {
    mode: 'generate',
    requestedCount: 5,
  });
  await user.post(API_PATHS.aiImport, request);
  expect(await endedJob(user, request.requestId)).toMatchObject({
    sample: false,
    creditsCharged: 20,
    drafts: [{ payload: OPEN_QUESTION }, { payload: other }],
  });
  expect(picturesSent()).toHaveLength(1);
  expect((await booksOf(user)).entries).toEqual(['grant 35', 'import -35', 'refund 15']);
});

it('sends no more of a file to the model once its account is deleted', async () => {
  const user = await server.signUp(100);
  endpoint.answerWith((response) =>
    user.delete(API_PATHS.account).then(() => says({ questions: [], answerKey: [] })(response)),
  );
  await user.post(API_PATHS.aiImport, await importRequest(user, 'notes.txt', 'Ice floats.\n'.repeat(1_000)));
  const jobs = () => server.backend.queue.findJobs('import', { data: { userId: user.userId } });
  await expect.poll(jobs, { timeout: 60_000 }).toMatchObject([{ state: 'completed' }]);
  expect(endpoint.requests).toHaveLength(1);
});

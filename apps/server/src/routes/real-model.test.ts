// The API with a model behind it: what reaches the model, and what is charged for partial results.
import { randomUUID } from 'node:crypto';

import { API_PATHS } from '@aqb/domain';
import { afterAll, expect, it } from 'vitest';

import {
  booksOf,
  endedJob,
  gradeRequest,
  importRequest,
  OPEN_QUESTION,
  startTestServer,
} from '../../testing';
import { halfBlackImage, pdfOf } from '../../testing/documents';
import { failsWith, says, startModelServer } from '../../testing/model-server';

const endpoint = await startModelServer();
const server = await startTestServer(endpoint.settings);
afterAll(() => server.close().finally(endpoint.close));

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

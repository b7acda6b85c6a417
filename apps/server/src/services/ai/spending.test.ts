// A device and the server together: whatever goes wrong between them, each credit buys something to see.
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { CREDIT_PRICES, editPrice, importPrice } from '@aqb/domain';
import {
  addQuestions,
  createBank,
  judgeAttempt,
  latestRequest,
  listEditPreviews,
  listImportDrafts,
  listImports,
  listTutorMessages,
  readAiImport,
  readAttempt,
  readQuestion,
  saveUngradedAnswer,
} from '@aqb/storage';
import { openDevice, sql } from '@aqb/storage/testing';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { booksOf, copiedFrom, OPEN_QUESTION, pagedText, startTestServer } from '../../../testing';
import { aiClientFor, noConnection } from '../../../testing/ai-device';
import { failsWith, says, startModelServer } from '../../../testing/model-server';

const endpoint = await startModelServer();
const server = await startTestServer(endpoint.settings);
afterAll(() => server.close().finally(endpoint.close));

const CREDITS = 5_000;

/** Answers each kind of request well. It leaves the questions "Clean" as they are. */
function goodModel(response, said) {
  if (said.startsWith('PART:')) return says(copiedFrom(said))(response);
  if (said.startsWith('MATERIAL:'))
    return says({ questions: [{ ...OPEN_QUESTION, stem: randomUUID() }] })(response);
  if (said.includes('REQUEST:')) return says({ explanation: said.includes('Clean') ? '' : 'New.' })(response);
  return says({ score: 90, feedback: `Of: ${/'S ANSWER: (.*)/.exec(said)?.[1]}` })(response);
}

/** Each spoils one call. `late` gets the requests that arrive after the device has given them up. */
const NETWORKS = {
  good: (request) => request(),
  dropsRequest: () => Promise.reject(noConnection()),
  dropsReply: (request) => request().then(() => Promise.reject(noConnection())),
  delaysRequest: (request, late) => (late.push(setTimeout(40).then(request)), Promise.reject(noConnection())),
  repeatsRequest: (request, late) => (late.push(request()), request()),
};

/** Two banks of three questions, and an ungraded attempt at each question of the first. */
async function openLearner() {
  const user = await server.signUp(CREDITS);
  const { database, workspaceId } = await openDevice();
  const read = (query, ...rest) => database.read((db) => query(db, ...rest));
  const write = (command, ...rest) => database.write((tx) => command(tx, ...rest));
  const banks = [];
  for (const name of ['A', 'B']) {
    const bankId = await write(createBank, workspaceId, name);
    const questions = ['One', 'Two', 'Clean'].map((stem) => ({
      ...OPEN_QUESTION,
      stem,
      tags: [],
      folder: [],
    }));
    banks.push({ bankId, ids: await write(addQuestions, { bankId, folderId: null }, questions) });
  }
  const attempts = [];
  for (const id of banks[0].ids) {
    const { versionId } = await read(readQuestion, id);
    const answer = { typedAnswer: 'first' };
    attempts.push(
      await write(saveUngradedAnswer, { runId: null, place: null, versionId, answer, durationSec: 1 }),
    );
  }

  const underWay = [];
  const learner = {
    user,
    read,
    write,
    workspaceId,
    banks,
    attempts,
    network: () => 'good',
    /** What the old app had out never comes back to it. */
    async restart() {
      const ai = aiClientFor(user, database, async (request) => {
        if (learner.ai !== ai) return new Promise(() => {});
        const reply = NETWORKS[learner.network()](request, underWay);
        underWay.push(reply);
        return reply.finally(() => learner.ai !== ai && new Promise(() => {}));
      });
      learner.ai = ai;
      await ai.imports.resume();
    },
    grade: (at) => learner.ai.grade(user.userId, attempts[at]),
    tutor: (at) => learner.ai.tutor(user.userId, attempts[at], 'Why?'),
    edit: (at) => learner.ai.edit(user.userId, banks[at].bankId, { ids: banks[at].ids }, 'Explain'),
    import(mode = 'detect') {
      const file = { name: 'paper.txt', bytes: Buffer.from(pagedText(3)) };
      const order = { mode, requestedCount: 3, maxCredits: importPrice(mode, 3, 3) };
      return learner.ai.imports.start(user.userId, {
        workspaceId,
        target: { newBankName: 'Paper' },
        file,
        order,
      });
    },
    rewrite: (at, typedAnswer) =>
      database.write((tx) =>
        tx.update('attempts', sql`id = ${attempts[at]} AND verdict = 'ungraded'`, {
          answer: JSON.stringify({ typedAnswer }),
        }),
      ),
    follow: () => learner.ai.follow(user.userId),
    /** Mends the network, and waits until nothing is open. Resolves to the credits spent. */
    async settle() {
      learner.network = () => 'good';
      do {
        await Promise.allSettled(underWay.splice(0));
        await setTimeout(50);
      } while ((await learner.follow()) || underWay.length > 0);
      return CREDITS - (await booksOf(user)).balance;
    },
  };
  await learner.restart();
  return learner;
}

/** The price of all that the learner can see, worked out from the device alone. */
async function worthOnShow({ read, attempts, banks, workspaceId }) {
  let worth = 0;
  for (const id of attempts) {
    const { aiFeedback, answer } = await read(readAttempt, id);
    if (aiFeedback !== null) {
      expect(aiFeedback).toBe(`Of: ${answer.typedAnswer}`);
      worth += CREDIT_PRICES.grade;
    }
    for (const { role, text } of await read(listTutorMessages, id))
      if (role === 'tutor')
        worth += text.startsWith('**Score') ? CREDIT_PRICES.grade : CREDIT_PRICES.tutorReply;
  }
  for (const { bankId, ids } of banks) {
    const edits = (await read(listEditPreviews, bankId)).flatMap((preview) => preview.edits);
    expect(edits.every(({ id, after }) => ids.includes(id) && after.explanation === 'New.')).toBe(true);
    worth += editPrice(edits.length);
  }
  for (const { id, source } of await read(listImports, workspaceId)) {
    // Each page that was read gives one draft.
    const { length } = await read(listImportDrafts, id, 'all', { limit: 100 });
    worth += importPrice(source === 'generated' ? 'generate' : 'detect', length, length);
  }
  return worth;
}

it('fetches a grade whose reply was lost, and keeps it beside the verdict that the learner gave meanwhile', async () => {
  endpoint.answerWith(goodModel);
  const learner = await openLearner();
  learner.network = () => 'dropsReply';
  await (
    await learner.grade(0)
  ).finished;
  await learner.write(judgeAttempt, learner.attempts[0], 'wrong');
  await learner.restart();
  expect(await learner.settle()).toBe(5);
  expect(await learner.read(readAttempt, learner.attempts[0])).toMatchObject({
    verdict: 'wrong',
    gradedBy: 'self',
    aiFeedback: 'Of: first',
    firstGrade: { score: 90, gradedBy: 'ai' },
  });
});

it('never stores a grade with other text than it was given for', async () => {
  endpoint.answerWith(goodModel);
  const learner = await openLearner();
  const [id] = learner.attempts;
  learner.network = () => 'dropsReply';
  await (
    await learner.grade(0)
  ).finished;
  await learner.ai.cancel('grade', id);
  await learner.rewrite(0, 'second');
  expect(await learner.settle()).toBe(5);
  expect(await learner.read(readAttempt, id)).toMatchObject({ verdict: 'ungraded', aiFeedback: null });
  expect((await learner.read(listTutorMessages, id)).map(({ text }) => text)).toEqual([
    'Grade this answer: first',
    '**Score 90**\n\nOf: first',
  ]);
});

it('sends one request for two presses, and keeps its preview with its own bank', async () => {
  endpoint.answerWith(goodModel);
  const learner = await openLearner();
  const [a, b] = learner.banks.map(({ bankId }) => bankId);
  await Promise.all([learner.edit(0), learner.edit(0), learner.tutor(0), learner.tutor(0)]);
  expect(await learner.read(latestRequest, 'edit', a)).toMatchObject({ status: 'waiting' });
  expect(await learner.settle()).toBe(6 + 2);
  expect([await learner.read(listEditPreviews, a), await learner.read(listEditPreviews, b)]).toMatchObject([
    [{ prompt: 'Explain' }],
    [],
  ]);
});

it('makes one job of two presses on Try again, after a restart too, and names the pages that it did not read', async () => {
  endpoint.answerWith((response, said) =>
    (said.startsWith('PART:\n\nQ3') ? failsWith(402) : goodModel)(response, said),
  );
  const learner = await openLearner();
  learner.network = () => 'dropsRequest';
  await (
    await learner.import()
  ).finished;
  learner.network = () => 'good';
  await learner.restart();
  const [{ id }] = await learner.read(listImports, learner.workspaceId);
  await Promise.all([1, 2].map(() => learner.ai.imports.retry(learner.user.userId, id)));
  expect(await learner.settle()).toBe(20);
  expect(await learner.read(listImports, learner.workspaceId)).toMatchObject([{ id, status: 'ready' }]);
  expect((await learner.read(readAiImport, id)).unread).toEqual({
    pages: [3],
    error: expect.stringContaining('quota'),
  });
});

const BAD_MODELS = [
  failsWith(429),
  failsWith(500),
  failsWith(402),
  says('Sorry.', 'content_filter'),
  says('{"a', 'length'),
];

const withJob = (work) => async (learner, at) => {
  const jobs = await learner.read(listImports, learner.workspaceId);
  if (jobs.length > 0) await work(learner, jobs[at % jobs.length].id);
};

const STEPS = {
  grade: (learner, at) => learner.grade(at),
  tutor: (learner, at) => learner.tutor(at),
  edit: (learner, at) => learner.edit(at % 2),
  cancel: ({ ai, attempts, banks }, at) =>
    Promise.all([
      ai.cancel('grade', attempts[at]),
      ai.cancel('tutor', attempts[at]),
      ai.cancel('edit', banks[at % 2].bankId),
    ]),
  rewrite: (learner, at) => learner.rewrite(at, randomUUID()),
  selfGrade: (learner, at) => at === 0 && learner.write(judgeAttempt, learner.attempts[at], 'partial'),
  discard: withJob(({ ai }, id) => ai.imports.discard(id)),
  retry: withJob(({ ai, user }, id) => ai.imports.retry(user.userId, id)),
  follow: (learner) => learner.follow(),
  wait: (_, at) => setTimeout(20 * 4 ** at),
  restart: (learner) => learner.restart(),
};

it('spends no credit on anything that the learner cannot see, over random failures, cancels and retries', async () => {
  const seed = Number(process.env.SEED ?? 18);
  const moods = fc.sample(fc.record({ pause: fc.nat(30), model: fc.nat(3 * BAD_MODELS.length) }), {
    seed,
    numRuns: 997,
  });
  endpoint.answerWith(async (response, said) => {
    const { pause, model } = moods[endpoint.requests.length % moods.length];
    await setTimeout(pause);
    (BAD_MODELS[model] ?? goodModel)(response, said);
  });
  const story = fc.record({
    mode: fc.constantFrom('detect', 'generate'),
    steps: fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'follow'), fc.nat(2)), {
      minLength: 60,
      maxLength: 60,
    }),
    networks: fc.array(fc.constantFrom('good', 'good', ...Object.keys(NETWORKS)), {
      minLength: 41,
      maxLength: 41,
    }),
  });

  // Side by side, since most of the time goes on waiting for the job queue.
  const totals = await Promise.all(
    fc.sample(story, { seed, numRuns: 8, unbiased: true }).map(async ({ mode, steps, networks }) => {
      const learner = await openLearner();
      let calls = 0;
      learner.network = () => networks[calls++ % networks.length];
      await learner.import(mode);
      for (const [name, at] of steps) await STEPS[name](learner, at);
      const spent = await learner.settle();
      expect(spent, JSON.stringify(steps)).toBe(await worthOnShow(learner));
      return spent;
    }),
  );
  expect(totals.filter((spent) => spent > 0).length).toBeGreaterThan(5);
});

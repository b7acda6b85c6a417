// Kills a real server while it waits for the model.
import { API_PATHS } from '@aqb/domain';
import { expect, it, onTestFinished } from 'vitest';

import {
  booksOf,
  endedJob,
  freshEnvironment,
  gradeRequest,
  importRequest,
  OPEN_QUESTION,
  runCommand,
  signUpAt,
  spawnServer,
} from '../testing';
import { neverAnswers, says, startModelServer } from '../testing/model-server';

const PATIENTLY = { timeout: 90_000, interval: 200 };

it('refunds a call once and finishes an import after a kill, whichever instance takes over', async () => {
  const endpoint = await startModelServer();
  const environment = await freshEnvironment({ ...endpoint.settings, TAKEOVER_SECONDS: '10' });
  const victim = await spawnServer(environment);
  const running = [victim];
  onTestFinished(async () => {
    await Promise.all(running.map((server) => server.stop('SIGKILL')));
    endpoint.close();
  });

  const urls = [victim.url];
  const user = await signUpAt(urls);
  await runCommand(environment, 'grant', user.email, '100');
  endpoint.answerWith(neverAnswers);
  const job = await importRequest(user, 'notes.txt', 'Ice floats.', { mode: 'generate', requestedCount: 1 });
  await user.post(API_PATHS.aiImport, job);
  const grade = gradeRequest();
  const lostReply = user.post(API_PATHS.aiGrade, grade).catch(() => 'lost');
  await expect.poll(() => endpoint.requests.length, PATIENTLY).toBe(2);

  await victim.stop('SIGKILL');
  expect(await lostReply).toBe('lost');
  endpoint.answerWith(says({ questions: [OPEN_QUESTION], feedback: 'Right.', score: 90 }));
  const heirs = await Promise.all(
    Array.from({ length: environment.DATABASE_URL ? 2 : 1 }, () => spawnServer(environment)),
  );
  running.push(...heirs);
  urls.splice(0, 1, ...heirs.map(({ url }) => url));

  await expect.poll(async () => (await user.get(API_PATHS.account)).body.balance, PATIENTLY).toBe(85);
  expect(await endedJob(user, job.requestId)).toMatchObject({ status: 'ready', creditsCharged: 15 });
  expect((await user.post(API_PATHS.aiGrade, grade)).body.score).toBe(90);
  expect((await booksOf(user)).entries).toEqual([
    'grant 100',
    'import -15',
    'grade -5',
    'refund 5',
    'grade -5',
  ]);

  for (const heir of heirs) expect(await heir.stop()).toMatchObject({ failed: false, complaint: '' });
  expect((await runCommand(environment, 'grant', user.email, '1')).output).toBe(
    `${user.email} now has 81 credits.\n`,
  );
});

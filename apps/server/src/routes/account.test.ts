// The Store, the ledger, uploads and feedback, and the wall around each account.
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';

import { API_PATHS, LIMITS, SERVER_PATH_PREFIXES } from '@aqb/domain';
import { createWorkspace, listWorkspaces } from '@aqb/storage';
import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import {
  booksOf,
  endedJob,
  gradeRequest,
  importRequest,
  send,
  startTestServer,
  submitSignIn,
  TEST_PASSWORD,
} from '../../testing';
import { openSyncDevice } from '../../testing/sync-device';
import { databaseFolder } from '../db/embedded';
import { subscriptions } from '../db/schema/credits';
import { uploads } from '../db/schema/uploads';
import { runUpkeep } from '../services/background';
import { runOperatorTask } from '../services/operator';
import { monthsAfter } from '../services/store';

const server = await startTestServer({ STORAGE_LIMIT_MB: '1', TAKEOVER_SECONDS: '10' });
const { backend } = server;
afterAll(() => server.close());

const buy = (user, productId, requestId = randomUUID()) =>
  user.post(API_PATHS.purchases, { requestId, productId });

it('changes a password, which ends every other session', async () => {
  const user = await server.signUp();
  const signInWith = (password) => submitSignIn(server.url, { email: user.email, password });
  const tokenFor = async ({ grant }) =>
    (await send('POST', server.url + API_PATHS.session, undefined, grant)).body.token;
  const otherToken = await tokenFor(await signInWith(TEST_PASSWORD));
  const halfSignedIn = await signInWith(TEST_PASSWORD);
  const statusOfOther = async () => (await send('GET', server.url + API_PATHS.account, otherToken)).status;
  const change = async (currentPassword, newPassword) =>
    (await user.post(API_PATHS.password, { currentPassword, newPassword })).status;

  expect([
    await change('a guess', 'a new password'),
    await change(TEST_PASSWORD, 'short'),
    await statusOfOther(),
  ]).toEqual([403, 400, 200]);
  expect(await change(TEST_PASSWORD, 'a new password')).toBe(204);
  expect([
    (await user.get(API_PATHS.account)).status,
    await statusOfOther(),
    await tokenFor(halfSignedIn),
  ]).toEqual([200, 401, undefined]);
  expect((await signInWith(TEST_PASSWORD)).location).toBeNull();
  expect((await signInWith('a new password')).location).toContain('code=');
});

it('answers 401 on every account route before it reads a body', async () => {
  const { paths } = (await send('GET', `${server.url}/docs/json`)).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path}`),
  );
  const open = ['get /health', 'get /auth/authorize', 'post /auth/session'];
  expect(routes).toEqual(
    expect.arrayContaining(['post /media', 'post /ai/grade', 'get /ai/import/{id}', ...open]),
  );
  for (const route of routes.filter((name) => !open.includes(name))) {
    const [method, path] = route.split(' ');
    expect(SERVER_PATH_PREFIXES).toContain(path.split('/')[1]);
    // The promised body never comes.
    const headers = {
      authorization: 'Bearer wrong',
      'content-type': 'application/json',
      'content-length': 100,
    };
    const request = httpRequest(server.url + path, { method, headers });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    expect([route, response.statusCode]).toEqual([route, 401]);
    request.destroy();
  }
  expect(
    (await send('POST', `${server.url}/operator`, (await server.signUp()).token, { name: 'feedback' }))
      .status,
  ).toBe(401);
});

describe('the Store', () => {
  /** Moves the plan's start back, as if that many months and a few days had passed. */
  async function letMonthsPass(user, months) {
    const startedAt = monthsAfter(new Date(Date.now() - 4 * 86_400_000), -months);
    const plan = { startedAt, paidUntil: monthsAfter(startedAt, 1) };
    await backend.db.update(subscriptions).set(plan).where(eq(subscriptions.userId, user.userId));
  }

  it('grants a pack once for each purchase, and pages the ledger', async () => {
    const [user, other] = [await server.signUp(7), await server.signUp()];
    const id = randomUUID();
    const replies = await Promise.all(Array.from({ length: 10 }, () => buy(user, 'credit_pack', id)));
    expect(replies.map(({ body }) => body.balance)).toEqual(Array(10).fill(1_207));
    expect((await buy(user, 'premium_monthly', id)).status).toBe(409);
    expect((await buy(user, 'everything')).status).toBe(400);
    await buy(user, 'credit_pack');
    const first = (await user.get(`${API_PATHS.ledger}?limit=2`)).body;
    const second = (await user.get(`${API_PATHS.ledger}?limit=2&before=${first.next}`)).body;
    expect([first, second]).toMatchObject([
      { entries: Array(2).fill({ reason: 'pack', delta: 1_200 }) },
      { entries: [{ delta: 7 }], next: null },
    ]);
    expect(await booksOf(other)).toEqual({ balance: 0, entries: [] });
  });

  it('grants the plan once for each month, however many instances renew it', async () => {
    const user = await server.signUp();
    const replies = await Promise.all([buy(user, 'premium_monthly'), buy(user, 'premium_monthly')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    await letMonthsPass(user, 2);
    await Promise.all([runUpkeep(backend), runUpkeep(backend), user.post(API_PATHS.restorePurchases)]);
    const { isPro, proRenewsAt } = (await user.post(API_PATHS.restorePurchases)).body;
    expect([isPro, new Date(proRenewsAt) > new Date()]).toEqual([true, true]);
    expect((await booksOf(user)).entries).toEqual(Array(3).fill('subscription 4500'));
  });

  it('renews by itself, in the job that is scheduled for every ten minutes', async () => {
    const user = await server.signUp();
    await buy(user, 'premium_monthly');
    await letMonthsPass(user, 1);
    const schedules = await backend.queue.getSchedules();
    expect(schedules).toMatchObject([{ cron: '*/10 * * * *' }]);
    await backend.queue.send(schedules[0].name);
    await expect
      .poll(async () => (await user.get(API_PATHS.account)).body.balance, { timeout: 60_000 })
      .toBe(9_000);
  });

  it('lets a cancelled plan run out, and grants nothing for resuming it', async () => {
    const user = await server.signUp();
    await buy(user, 'premium_monthly');
    expect((await user.delete(API_PATHS.subscription)).body).toMatchObject({
      isPro: true,
      proRenewsAt: null,
    });
    expect((await buy(user, 'premium_monthly')).body).toMatchObject({
      balance: 4_500,
      proRenewsAt: expect.any(String),
    });
    await user.delete(API_PATHS.subscription);
    await letMonthsPass(user, 1);
    await runUpkeep(backend);
    expect((await user.get(API_PATHS.account)).body).toMatchObject({ isPro: false, balance: 4_500 });
    expect((await buy(user, 'premium_monthly')).body).toMatchObject({ isPro: true, balance: 9_000 });
  });

  it('ends a plan that comes up for renewal after purchases were turned off', async () => {
    const user = await server.signUp();
    await buy(user, 'premium_monthly');
    await letMonthsPass(user, 1);
    await runUpkeep({ ...backend, settings: { ...backend.settings, SANDBOX_PURCHASES: false } });
    expect((await user.get(API_PATHS.account)).body).toMatchObject({ isPro: false, balance: 4_500 });
  });

  it('renews a plan bought on the 31st on the last day of a short month', () => {
    const renewals = [1, 2].map((months) => monthsAfter(new Date('2028-01-31T10:00Z'), months).toISOString());
    expect(renewals).toEqual(['2028-02-29T10:00:00.000Z', '2028-03-31T10:00:00.000Z']);
  });
});

describe('an upload', () => {
  const missing = async (user, ids) => (await user.post(API_PATHS.missingMedia, { ids })).body.ids;

  it('is stored once, under its hash, for its owner alone', async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const bytes = Buffer.alloc(700_000, 1);
    const id = `${createHash('sha256').update(bytes).digest('hex')}.jpg`;
    const replies = await Promise.all(
      ['a.jpg', '../B.JPEG', '图.jpg'].map((name) => owner.upload(name, bytes)),
    );
    expect(replies.map(({ body }) => body)).toEqual(Array(3).fill({ id, url: `/media/${id}` }));
    expect((await owner.get(`/media/${id}`)).body.equals(bytes)).toBe(true);
    expect((await other.get(`/media/${id}`)).status).toBe(404);
    expect((await other.get(`/media/..%2F${owner.userId}%2F${id}`)).status).toBeGreaterThanOrEqual(400);
    expect([await missing(owner, [id]), await missing(other, [id]), await missing(owner, [])]).toEqual([
      [],
      [id],
      [],
    ]);
  });

  it('is refused, leaving nothing behind, when too large, over the storage limit or of an unknown kind', async () => {
    const user = await server.signUp();
    expect((await user.upload('big.pdf', Buffer.alloc(LIMITS.fileBytes + 1))).body).toEqual({
      code: 'too_large',
      message: 'The file is over 50 MB.',
    });
    expect((await user.upload('page.html', Buffer.alloc(5_000_000))).body.code).toBe('refused');
    expect((await user.post(API_PATHS.media, new FormData())).status).toBe(400);
    expect((await user.post(API_PATHS.media, {})).status).toBe(400);
    const replies = await Promise.all(
      [1, 2, 3].map((fill) => user.upload('clip.m4a', Buffer.alloc(500_000, fill))),
    );
    expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(['storage_full']);
    expect(await readdir(join(backend.settings.MEDIA_DIR, user.userId))).toHaveLength(2);
    expect(await readdir(join(backend.settings.MEDIA_DIR, 'incoming'))).toEqual([]);
  });

  it('goes after a day if it was only for the AI, and its space comes back', async () => {
    const user = await server.signUp();
    const photo = (await user.upload('photo.png', Buffer.alloc(900_000, 1), 'ai')).body;
    const synced = (await user.upload('synced.png', 'small', 'ai')).body;
    await user.upload('synced.png', 'small');
    expect(await missing(user, [photo.id, synced.id])).toEqual([photo.id]);
    await backend.db.update(uploads).set({ uploadedAt: new Date(0) });
    await runUpkeep(backend);
    expect(await readdir(join(backend.settings.MEDIA_DIR, user.userId))).toEqual([synced.id]);
    expect((await user.upload('next.png', Buffer.alloc(900_000, 2))).status).toBe(200);
  });
});

it.skipIf(process.env.TEST_DATABASE_URL)('lets go of the embedded database’s old log in upkeep', async () => {
  const segments = async () =>
    (await readdir(join(databaseFolder(backend.settings.DATA_DIR), 'pg_wal'))).filter((name) =>
      /^\d/.test(name),
    );
  const [oldest] = await segments();
  await server.signUp();
  await backend.db.execute(sql`select pg_switch_wal()`);
  await runUpkeep(backend);
  expect(await segments()).not.toContain(oldest);
});

it('keeps feedback once, and prints it without control characters', async () => {
  const user = await server.signUp();
  const feedback = {
    requestId: randomUUID(),
    message: 'Line\0 one\nLine\u001b two',
    appVersion: 'web 1.0.0',
  };
  for (const message of [feedback, feedback])
    expect((await user.post(API_PATHS.feedback, message)).status).toBe(204);
  expect((await user.post(API_PATHS.feedback, { ...feedback, message: ' ' })).status).toBe(400);
  const report = await runOperatorTask(backend.db, { name: 'feedback' });
  expect(report.replace(/^\S+/, '')).toBe(`  ${user.email}  web 1.0.0\n    Line one\n    Line  two`);
});

it("limits each account's feedback apart from the others'", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const sendAs = async ({ token }) => (await send('POST', server.url + API_PATHS.feedback, token, {})).status;
  const statuses = await Promise.all(Array.from({ length: 21 }, () => sendAs(user)));
  expect([...statuses.sort(), await sendAs(other)]).toEqual([...Array(20).fill(400), 429, 400]);
});

it('deletes an account with all its rows and files, and leaves its devices and other accounts whole', async () => {
  const [user, other] = [await server.signUp(50), await server.signUp()];
  const device = await openSyncDevice(user);
  await device.database.write((tx) => createWorkspace(tx, 'Physics'));
  await device.sync();
  const { id } = (await other.upload('figure.png', 'the same bytes')).body;
  await user.upload('figure.png', 'the same bytes');
  await buy(user, 'premium_monthly');
  await user.post(API_PATHS.aiGrade, gradeRequest());
  await user.post(API_PATHS.feedback, { requestId: randomUUID(), message: 'Bye', appVersion: '1' });
  await user.post(API_PATHS.syncPush, { step: 'hold', pageId: randomUUID(), entries: [] });
  const job = (await user.post(API_PATHS.aiImport, await importRequest(user, 'a.txt', 'Ice floats.'))).body;
  await endedJob(user, job.id);
  await submitSignIn(server.url, { email: user.email });
  await submitSignIn(server.url, { email: user.email, password: 'a wrong password' });

  const tables = (await backend.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`))
    .rows;
  async function tablesNaming({ userId, email }) {
    const named = [];
    for (const { tablename } of tables) {
      const found = sql`select from ${sql.identifier(tablename)} as t where t::text ~ ${`${userId}|${email}`}`;
      if ((await backend.db.execute(found)).rows.length > 0) named.push(tablename);
    }
    return named;
  }
  // All but import_pieces, whose rows go with their charge.
  expect(await tablesNaming(user)).toHaveLength(tables.length - 1);
  expect((await user.delete(API_PATHS.account)).status).toBe(204);
  expect(await tablesNaming(user)).toEqual([]);
  const files = await readdir(backend.settings.MEDIA_DIR, { recursive: true });
  expect(files.filter((path) => path.includes(user.userId))).toEqual([]);
  expect((await other.get(`/media/${id}`)).status).toBe(200);
  await expect(device.sync()).rejects.toThrow('401');
  expect((await submitSignIn(server.url, { email: user.email, intent: 'sign-up' })).status).toBe(303);

  await device.sync({ as: other });
  const second = await openSyncDevice(other);
  await second.sync();
  expect(await second.database.read(listWorkspaces)).toMatchObject([{ name: 'Physics' }]);
});

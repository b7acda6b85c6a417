// Signing up, in and out through the real page.
import { API_PATHS } from '@aqb/domain';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { send, signUpAt, startTestServer, submitSignIn, TEST_PASSWORD } from '../../../testing';
import { sessions, signInCodes, users } from '../../db/schema/accounts';

const server = await startTestServer({ APP_ORIGINS: 'http://localhost:8081', TRUST_PROXY: '127.0.0.1' });
afterAll(() => server.close());
const { url, urls, backend } = server;
const learner = await signUpAt(urls);
const { email } = learner;
const exchange = (grant) => send('POST', url + API_PATHS.session, undefined, grant);

describe('the sign-in page', () => {
  it('signs in whatever the case and spacing of the email, and returns to the phone app', async () => {
    const { location, grant } = await submitSignIn(
      url,
      { email: ` ${email.toUpperCase()} ` },
      { state: 'abc' },
    );
    expect(location).toMatch(/^aiquestionbank:\/\/auth\?code=\w+&state=abc$/);
    const { body } = await exchange(grant);
    expect(body.account).toEqual({
      userId: learner.userId,
      email,
      isPro: false,
      proRenewsAt: null,
      balance: 0,
    });
    expect((await send('GET', url + API_PATHS.account, body.token)).body).toEqual(body.account);
  });

  it('gives a wrong password and an unknown email the same answer, and keeps the email as text', async () => {
    const wrong = await submitSignIn(url, { email, password: 'not the password' });
    const unknown = await submitSignIn(url, { email: '"><b>@example.com' });
    for (const { status, page } of [wrong, unknown]) {
      expect(status).toBe(401);
      expect(page).toContain('The email or the password is wrong.');
    }
    expect(wrong.page).toContain(`value="${email}"`);
    expect(unknown.page).not.toContain('<b>');
  });

  it.each([
    [{ email }, 'already has an account'],
    [{ email: 'new@example.com', password: 'short' }, 'at least 8 characters'],
    [{ email: 'nul\0@example.com' }, 'Enter an email address'],
  ])('refuses to sign up %j', async (form, problem) => {
    const { page, location } = await submitSignIn(url, { ...form, intent: 'sign-up' });
    expect(page).toContain(problem);
    expect(location).toBeNull();
  });

  it('sends a code only to the app, and only with PKCE', async () => {
    const statusFor = async (query) => (await submitSignIn(url, { email }, query)).status;
    expect(await statusFor({ redirect_uri: url + API_PATHS.signInCallback })).toBe(303);
    expect(await statusFor({ redirect_uri: `http://localhost:8081${API_PATHS.signInCallback}` })).toBe(303);
    expect(await statusFor({ redirect_uri: `https://elsewhere.example${API_PATHS.signInCallback}` })).toBe(
      403,
    );
    expect(await statusFor({ redirect_uri: `${url}/other` })).toBe(403);
    expect(await statusFor({ code_challenge: '' })).toBe(400);
    expect(await statusFor({ code_challenge_method: 'plain' })).toBe(400);
  });

  it('allows ten guesses at one account, across instances and however fast they come', async () => {
    const target = await server.signUp();
    const guess = (_, n) =>
      submitSignIn(urls[n % urls.length], { email: target.email, password: `guess no. ${n}` });
    const statuses = (await Promise.all(Array.from({ length: 14 }, guess))).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    expect((await submitSignIn(url, { email: target.email })).page).toContain('Too many attempts');
  });
});

it.each([API_PATHS.signInPage, API_PATHS.session])(
  'takes 60 posts a minute to %s from one address',
  async (path) => {
    // A documentation address, as the trusted proxy reports it.
    const postFrom = async (address) =>
      (await fetch(url + path, { method: 'POST', headers: { 'x-forwarded-for': address } })).status;
    const statuses = await Promise.all(Array.from({ length: 62 }, () => postFrom('192.0.2.1')));
    expect(statuses.sort()).toEqual([...Array(60).fill(400), 429, 429]);
    expect(await postFrom('192.0.2.2')).toBe(400);
  },
);

describe('a code', () => {
  it('works once', async () => {
    const { grant } = await submitSignIn(url, { email });
    const replies = await Promise.all([exchange(grant), exchange(grant), exchange(grant)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it.each([{ codeVerifier: 'x'.repeat(43) }, { codeVerifier: '' }, { redirectUri: 'other://auth' }])(
    'is useless with %j',
    async (change) => {
      const { grant } = await submitSignIn(url, { email });
      expect((await exchange({ ...grant, ...change })).status).toBe(401);
    },
  );

  it('expires', async () => {
    const { grant } = await submitSignIn(url, { email });
    await backend.db.update(signInCodes).set({ expiresAt: new Date(0) });
    expect((await exchange(grant)).status).toBe(401);
  });
});

describe('a session', () => {
  it('is stored as a hash, like the password and the code', async () => {
    const { grant } = await submitSignIn(url, { email });
    const rows = await Promise.all(
      [users, sessions, signInCodes].map((table) => backend.db.select().from(table)),
    );
    for (const secret of [TEST_PASSWORD, learner.token, grant.code])
      expect(JSON.stringify(rows)).not.toContain(secret);
  });

  it('ends on sign-out, for that device alone', async () => {
    const { token } = (await exchange((await submitSignIn(url, { email })).grant)).body;
    expect((await send('DELETE', url + API_PATHS.session, token)).status).toBe(204);
    expect((await send('GET', url + API_PATHS.account, token)).status).toBe(401);
    expect((await learner.get(API_PATHS.account)).status).toBe(200);
  });

  it('expires', async () => {
    const user = await server.signUp();
    await backend.db
      .update(sessions)
      .set({ expiresAt: new Date(0) })
      .where(eq(sessions.userId, user.userId));
    expect(await user.get(API_PATHS.account)).toMatchObject({ status: 401, body: { code: 'signed_out' } });
  });
});

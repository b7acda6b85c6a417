// The web build, the port, and the operator's commands on a running server.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { API_PATHS } from '@aqb/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { booksOf, runCommand, startTestServer, submitSignIn } from '../testing';
import { readSettings } from './config';
import { startServer } from './server';

const server = await startTestServer();
const { url, environment } = server;
afterAll(() => server.close());

const BUNDLE = `js/entry-${'0a'.repeat(16)}.js`;
await mkdir(join(environment.WEB_DIR, 'js'));
await writeFile(join(environment.WEB_DIR, 'index.html'), 'the app');
await writeFile(join(environment.WEB_DIR, BUNDLE), 'code');
await writeFile(join(environment.WEB_DIR, `${BUNDLE}.br`), brotliCompressSync('code'));
const visit = (address) =>
  fetch(address, { headers: { accept: 'text/html', 'accept-encoding': 'br' }, redirect: 'manual' });

describe('the web build', () => {
  it("answers the app's own addresses with its page, and a missing script with 404", async () => {
    for (const path of ['/', '/library/12']) {
      const page = await visit(url + path);
      expect([await page.text(), page.headers.get('cache-control')]).toEqual(['the app', 'no-cache']);
      expect(page.headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
      expect([...page.headers.keys()].join()).not.toMatch(/opener|embedder/);
    }
    expect((await fetch(`${url}/js/gone.js`)).status).toBe(404);
  });

  it('sends a hashed file compressed, to be cached for good', async () => {
    const { headers } = await visit(`${url}/${BUNDLE}`);
    expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
      'br',
      'public, max-age=31536000, immutable',
    ]);
  });

  it('moves pages from 127.0.0.1 to localhost, and leaves the API alone', async () => {
    const numeric = url.replace('localhost', '127.0.0.1');
    expect((await visit(`${numeric}/library?tag=1`)).headers.get('location')).toBe(`${url}/library?tag=1`);
    expect(await (await visit(`${numeric}/health`)).json()).toEqual({ status: 'ok' });
  });
});

describe('starting', () => {
  it('says so when the port is busy', async () => {
    const PORT = new URL(url).port;
    await expect(startServer(readSettings({ ...environment, PORT }))).rejects.toThrow(
      `Port ${PORT} is in use`,
    );
  });

  it.each([
    { PORT: 'eighty' },
    { MODEL_URL: 'localhost:8080', MODEL_NAME: 'm' },
    { MODEL_URL: 'http://localhost' },
  ])('names the bad setting in %j', (settings) =>
    expect(() => readSettings(settings)).toThrow(`${Object.keys(settings)[0]}: `),
  );
});

describe.concurrent('the operator', () => {
  it.skipIf(environment.DATABASE_URL)('cannot start a second server on the embedded database', async () => {
    const second = await runCommand(environment);
    expect(second).toEqual({ failed: true, output: expect.stringContaining('Another process is using') });
    expect(await runCommand(environment, 'feedback')).toEqual({
      failed: false,
      output: 'No feedback yet.\n',
    });
  });

  it('grants credits', async () => {
    const user = await server.signUp();
    expect((await runCommand(environment, 'grant', user.email, '500')).output).toBe(
      `${user.email} now has 500 credits.\n`,
    );
    expect(await runCommand(environment, 'grant', 'nobody@example.com', '5')).toEqual({
      failed: true,
      output: 'No account has the email nobody@example.com.\n',
    });
    expect((await booksOf(user)).entries).toEqual(['grant 500']);
  });

  it('resets a password, which signs the account out', async () => {
    const { email, get } = await server.signUp();
    const password = (await runCommand(environment, 'reset-password', email)).output.trim().split(' ').at(-1);
    expect((await get(API_PATHS.account)).status).toBe(401);
    expect((await submitSignIn(url, { email })).status).toBe(401);
    expect((await submitSignIn(url, { email, password })).status).toBe(303);
  });
});

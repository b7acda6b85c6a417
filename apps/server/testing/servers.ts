// Starts real servers on free loopback ports: one on PGlite or, given TEST_DATABASE_URL, two on PostgreSQL.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import lockfile from 'proper-lockfile';

import { dependencies } from '../../../package.json';
import { readSettings } from '../src/config';
import { daysFromNow } from '../src/db/database';
import { createEmptyDatabase, databaseFolder } from '../src/db/embedded';
import { sessions, users } from '../src/db/schema/accounts';
import { shippedFile } from '../src/paths';
import { startServer } from '../src/server';
import { runOperatorTask } from '../src/services/operator';
import { hashPassword, randomToken, sha256 } from '../src/services/secrets';
import { TEST_PASSWORD, type TestUser, userAt } from './client';

const POSTGRES = process.env.TEST_DATABASE_URL;

/** PGlite's first start takes seconds, so it is done once and copied. */
async function copyEmptyDatabase(dataDir: string): Promise<void> {
  const cache = shippedFile(`../../../node_modules/.cache/pglite-${dependencies['@electric-sql/pglite']}`);
  await mkdir(cache, { recursive: true });
  const unlock = await lockfile.lock(cache, { retries: { forever: true, maxTimeout: 200, minTimeout: 200 } });
  try {
    if (!existsSync(databaseFolder(cache))) await createEmptyDatabase(cache);
  } finally {
    await unlock();
  }
  await cp(databaseFolder(cache), databaseFolder(dataDir), { recursive: true });
}

async function createPostgresDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** The settings of a server with an empty database and data folder of its own. */
export async function freshEnvironment(settings: NodeJS.ProcessEnv = {}) {
  const DATA_DIR = settings.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'aqb-server-')));
  if (!POSTGRES) await copyEmptyDatabase(DATA_DIR);
  const DATABASE_URL = POSTGRES && (await createPostgresDatabase(POSTGRES));
  const WEB_DIR = join(DATA_DIR, 'web');
  await mkdir(WEB_DIR);
  return { PORT: '0', DATA_DIR, DATABASE_URL, WEB_DIR, ...settings };
}

/** `settings` are environment variables. Close it after the tests. */
export async function startTestServer(settings: NodeJS.ProcessEnv = {}) {
  const environment = await freshEnvironment(settings);
  const parsed = readSettings(environment);
  const logged: string[] = [];
  const start = () => startServer(parsed, { write: (line) => logged.push(line) });
  const [passwordHash, first, ...others] = await Promise.all([
    hashPassword(TEST_PASSWORD),
    start(),
    ...(POSTGRES ? [start()] : []),
  ]);
  const instances = [first, ...others];
  const [backend] = await Promise.all([first.backend, ...others.map((other) => other.backend)]);
  const urls = instances.map(({ url }) => url);
  return {
    url: first.url,
    urls,
    environment,
    logged,
    /** Its `settings` object is shared by the instances, so a test may change one between requests. */
    backend,
    /** A new account, signed in. It skips the sign-in page, which is slow on purpose. */
    async signUp(credits = 0): Promise<TestUser> {
      const [userId, email, token] = [randomUUID(), `${randomUUID()}@example.com`, randomToken()];
      await backend.db.insert(users).values({ id: userId, email, passwordHash });
      await backend.db
        .insert(sessions)
        .values({ userId, tokenHash: sha256(token), expiresAt: daysFromNow(1) });
      const user = userAt(urls, token, { userId, email });
      if (credits > 0) await runOperatorTask(backend.db, { name: 'grant', email: user.email, credits });
      return user;
    },
    async close() {
      await Promise.all(instances.map((instance) => instance.close()));
      await rm(environment.DATA_DIR, { recursive: true, force: true });
    },
  };
}

// Runs the server's tests on a throw-away PostgreSQL, where each test server is two instances.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { attempt, findOnPath } from './run.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const WITHOUT_DATABASE = '**/{commands,providers}/**';

function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const initdb = [
    findOnPath('initdb'),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin/initdb')),
  ].find((path) => path && existsSync(path));
  if (initdb) return dirname(initdb);
  console.error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  process.exit(1);
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const programs = findPrograms();
const folder = mkdtempSync(join(tmpdir(), 'aqb-postgres-'));
const data = join(folder, 'data');
const port = await freePort();
const password = randomUUID();

// PostgreSQL will not run as root.
const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
const account = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
const postgres = (program, ...args) =>
  execFileSync(join(programs, program), args, {
    ...account,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

// Ctrl-C ends the tests, and this script goes on to clean up.
process.on('SIGINT', () => {});
try {
  if (account) chownSync(folder, account.uid, account.gid);
  writeFileSync(join(folder, 'password'), password);
  postgres(
    'initdb',
    '-D',
    data,
    '-U',
    'test',
    '-A',
    'password',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const options = `-p ${port} -h 127.0.0.1 -k '' -N 400 -F`;
  postgres('pg_ctl', 'start', '-D', data, '-l', 'log', '-o', options);
  const env = { TEST_DATABASE_URL: `postgres://test:${password}@127.0.0.1:${port}/postgres` };
  const filters =
    process.argv.length > 2 ? process.argv.slice(2) : ['apps/server', '--exclude', WITHOUT_DATABASE];
  process.exitCode = attempt('vitest', ['run', ...filters], { env }) ? 0 : 1;
} finally {
  if (existsSync(join(data, 'postmaster.pid'))) postgres('pg_ctl', 'stop', '-D', data, '-m', 'immediate');
  rmSync(folder, { recursive: true, force: true });
}

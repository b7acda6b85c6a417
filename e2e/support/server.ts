// Starts the built server on an empty data folder.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const COMMAND = fileURLToPath(new URL('../../bin/ai-question-bank.js', import.meta.url));

export const SHARED_PORT = Number(process.env.E2E_PORT ?? 4690);
export const urlOf = (port: number) => `http://localhost:${port}`;

export interface RunningServer {
  url: string;
  dataDir: string;
  stop: () => Promise<void>;
}

/** Runs one of the operator's commands on the server that all tests share. */
export const operate = (...args: string[]) =>
  promisify(execFile)(process.execPath, [COMMAND, ...args], {
    env: { ...process.env, DATA_DIR: process.env.E2E_DATA_DIR },
  });

export async function startServer(
  port: number,
  settings: Record<string, string> = {},
): Promise<RunningServer> {
  const folder = await mkdtemp(join(tmpdir(), 'aqb-e2e-'));
  const child = spawn(process.execPath, [COMMAND], {
    env: { ...process.env, PORT: String(port), HOST: 'localhost', DATA_DIR: folder, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(() => rm(folder, { recursive: true, force: true }));
  const url = urlOf(port);

  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output) => String(output).includes(url) && resolve());
    void exited.then(() => reject(new Error(`The server for ${url} stopped before it was ready.`)));
  });
  return {
    url,
    dataDir: folder,
    stop: () => {
      child.kill();
      return exited;
    },
  };
}

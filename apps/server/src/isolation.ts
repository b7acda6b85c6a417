// Runs heavy or untrusted work in a process of its own, with caps on time and memory.
import { spawn } from 'node:child_process';
import { Worker } from 'node:worker_threads';

import { Refusal } from '@aqb/domain';

import { builtScript } from './paths';

export interface Caps {
  seconds: number;
  megabytes: number;
}

type Outcome<Result> = { result: Result } | { refusal: string } | { fault: string };

/** The process was ended at one of its caps, or crashed. */
export class CutShort extends Error {}

/** Runs `workers/<worker>`, whose task `serveTask` names. A `Refusal` comes back as one. */
export function runIsolated<Result>(worker: string, input: unknown, caps: Caps): Promise<Result> {
  const child = spawn(process.execPath, [builtScript(`workers/${worker}`)], {
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: caps.seconds * 1000,
    killSignal: 'SIGKILL',
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.once('close', () => reject(new CutShort(`The ${worker} worker ended without a result.`)));
    child.once('message', (outcome: Outcome<Result>) => {
      child.kill('SIGKILL');
      if ('result' in outcome) resolve(outcome.result);
      else reject('refusal' in outcome ? new Refusal(outcome.refusal) : new Error(outcome.fault));
    });
    child.send({ input, megabytes: caps.megabytes });
  });
}

// V8's heap limit misses buffers and native memory, and a busy task runs no timers, so a thread keeps watch.
const WATCHDOG = `
  const { megabytes, parent } = require('node:worker_threads').workerData;
  setInterval(() => {
    try {
      process.kill(parent, 0);
      if (process.memoryUsage.rss() < megabytes * 2 ** 20) return;
    } catch {}
    process.kill(process.pid, 'SIGKILL');
  }, 50);
`;

/** The worker's side of `runIsolated`. It ends when it outgrows its cap or outlives its parent. */
export function serveTask<Input>(task: (input: Input) => Promise<unknown>): void {
  process.once('message', async ({ input, megabytes }: { input: Input; megabytes: number }) => {
    new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: { megabytes, parent: process.ppid } });
    const outcome: Outcome<unknown> = await task(input).then(
      (result) => ({ result }),
      (error: Error) => (error instanceof Refusal ? { refusal: error.message } : { fault: `${error.stack}` }),
    );
    process.send?.(outcome);
  });
}

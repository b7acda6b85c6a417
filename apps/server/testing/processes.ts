// Runs the real command line in processes of its own, for tests that kill it or need two.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';

import { scriptArguments } from '../src/paths';

const withPath = (settings: NodeJS.ProcessEnv) => ({ PATH: process.env.PATH, ...settings });

export const runCommand = (settings: NodeJS.ProcessEnv, ...args: string[]) =>
  new Promise<{ failed: boolean; output: string }>((resolve) => {
    execFile(
      process.execPath,
      [...scriptArguments('main'), ...args],
      { env: withPath(settings) },
      (error, out, err) => resolve({ failed: error !== null, output: out + err }),
    );
  });

export async function spawnServer(settings: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, scriptArguments('main'), {
    env: withPath(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(greeting))?.[0];
  if (!url) throw new Error('The server did not start.');
  return {
    url,
    /** Resolves to the exit status, which is null when the signal itself ended it. */
    async stop(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

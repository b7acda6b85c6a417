// Runs the built command in processes of its own, as an operator would.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { builtScript } from '../src/paths';

// On Linux, `maxRSS` starts from the size of the process that spawned it.
const REPORTS_PEAK = `data:text/javascript,${encodeURIComponent(`
  import { readFileSync, writeSync } from 'node:fs';
  const kilobytes = () => process.platform === 'linux'
    ? /VmHWM:\\s*(\\d+)/.exec(readFileSync('/proc/self/status', 'utf8'))[1]
    : process.resourceUsage().maxRSS;
  process.on('exit', () => writeSync(3, String(kilobytes())));`)}`;

export function startCommand(settings: NodeJS.ProcessEnv, ...args: string[]) {
  const child = spawn(process.execPath, ['--import', REPORTS_PEAK, builtScript('main'), ...args], {
    env: settings,
    stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
  });
  const [, output, errors, peak] = child.stdio as unknown as [null, Readable, Readable, Readable];
  const ended = Promise.all([once(child, 'exit'), text(errors), text(peak)]).then(
    ([[status], complaint, kilobytes]) => ({
      failed: status !== 0,
      complaint,
      peakMb: Math.round(Number(kilobytes) / 1024),
    }),
  );
  return { child, output, ended };
}

export async function runCommand(settings: NodeJS.ProcessEnv, ...args: string[]) {
  const { output, ended } = startCommand(settings, ...args);
  const [printed, { failed, complaint }] = await Promise.all([text(output), ended]);
  return { failed, output: printed + complaint };
}

/** Resolves once its port is open. */
export async function spawnServer(settings: NodeJS.ProcessEnv) {
  const { child, output, ended } = startCommand(settings);
  const [greeting] = await Promise.race([once(output, 'data'), ended.then(({ complaint }) => [complaint])]);
  const url = /http:\S+/.exec(String(greeting))?.[0];
  if (!url) throw new Error(`The server did not start. ${greeting}`);
  return {
    url,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

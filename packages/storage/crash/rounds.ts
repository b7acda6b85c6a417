// Kills a real process at random moments, and compares what it leaves with a run that was never interrupted.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, rmSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import fc from 'fast-check';

import { nodeHost, scratchFolder } from '../testing';
import { digestOf, inspect } from './inspection';
import { ACTIVITIES, type Activity, live, STEPS } from './script';

const VICTIM = fileURLToPath(new URL('victim.ts', import.meta.url));

/** The app's folder as the first release left it, so that the first step is the real migration. */
function releasedFolder(): string {
  const folder = scratchFolder();
  cpSync(new URL('../fixtures/format-1', import.meta.url), folder, { recursive: true });
  return folder;
}

/** `digests[n]` is the one right state before step n. */
async function rehearse() {
  const folder = releasedFolder();
  const digests = [(await inspect(nodeHost(folder))).digest];
  const durations: number[] = [];
  let began = 0;
  await live(folder, 0, {
    before: () => (began = performance.now()),
    async after(_, database) {
      durations.push(performance.now() - began);
      digests.push(await database.read(digestOf));
    },
  });
  return { digests, durations };
}

/** Resolves to the first step that was not acknowledged, and whether the kill came before the script's end. */
async function runAndKill(folder: string, first: number, target: number, delay: number) {
  const victim = spawn(process.execPath, ['--import', 'tsx', VICTIM, folder, `${first}`], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let pending = first;
  createInterface(victim.stdout).on('line', (line) => {
    if (line === `begin ${target}`) setTimeout(() => victim.kill('SIGKILL'), delay);
    if (line.startsWith('done')) pending += 1;
  });
  const [code] = (await once(victim, 'close')) as [number | null];
  if (code) throw new Error(`Step ${pending} failed after a restart.`);
  return { pending, killed: code === null && pending < STEPS.length };
}

/** Resolves to how many kills fell in each activity. Rejects at the first loss or half-applied write. */
export async function runCrashRounds(kills: number, seed: number): Promise<Record<Activity, number>> {
  const { digests, durations } = await rehearse();
  const tally = Object.fromEntries(ACTIVITIES.map((activity) => [activity, 0])) as Record<Activity, number>;
  const dice = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 20 * kills + 100 });
  const roll = () => (dice.pop() ?? 0) / 1000;

  let folder = releasedFolder();
  let next = 0;
  for (let done = 0; done < kills;) {
    // Aim at a coming step of the activity that has been hit least.
    const ahead = [...STEPS.entries()].slice(next);
    const fewest = Math.min(...ahead.map(([, { activity }]) => tally[activity]));
    const candidates = ahead.filter(([, { activity }]) => tally[activity] === fewest).slice(0, 3);
    const [target = next] = candidates[Math.floor(roll() * candidates.length)] ?? [];
    const { pending, killed } = await runAndKill(folder, next, target, roll() * (durations[target] ?? 0));

    const { digest, backups } = await inspect(nodeHost(folder));
    const step = STEPS[pending];
    if (digest === digests[pending]) next = pending;
    else if (digest === digests[pending + 1]) next = pending + 1;
    else
      throw new Error(
        `Kill ${done + 1}, in step ${pending} (${step?.activity}), lost a write or left one half applied.`,
      );
    for (const { leavesBackup } of STEPS.slice(0, next)) {
      if (leavesBackup && !backups.some(({ reason }) => reason === leavesBackup)) {
        throw new Error(`Kill ${done + 1} lost the ${leavesBackup} backup.`);
      }
    }

    if (killed && step) {
      tally[step.activity] += 1;
      done += 1;
    }
    const leastHit = Math.min(...Object.values(tally));
    if (!STEPS.slice(next).some(({ activity }) => tally[activity] <= leastHit)) {
      rmSync(folder, { recursive: true });
      [folder, next] = [releasedFolder(), 0];
    }
  }
  return tally;
}

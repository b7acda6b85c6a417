// `npm run crash -- --kills 200 [--seed 1]`
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { runCrashRounds } from './rounds';

const { values } = parseArgs({
  options: {
    kills: { type: 'string', default: '200' },
    seed: { type: 'string', default: `${randomInt(1e6)}` },
  },
});
const [kills, seed] = [Number(values.kills), Number(values.seed)];
if (!Number.isInteger(kills) || kills < 1 || !Number.isInteger(seed)) {
  console.error('--kills takes a whole number above 0, and --seed a whole number.');
  process.exit(2);
}

console.log(`Killing a process ${kills} times, with seed ${seed}…`);
try {
  console.table(await runCrashRounds(kills, seed));
  console.log('Every acknowledged write was there, and none was half applied.');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

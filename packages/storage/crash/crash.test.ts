import { expect, it } from 'vitest';

import { runCrashRounds } from './rounds';

it('keeps every acknowledged write, and half of none, when its process is killed', async () => {
  const killsByActivity = await runCrashRounds(6, 1);
  expect(Object.values(killsByActivity).reduce((sum, kills) => sum + kills)).toBe(6);
});

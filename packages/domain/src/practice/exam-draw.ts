// Picks a mock exam's questions at random, from those that earlier exams used least.
import { totalOf } from './exam-preset';
import { bestMatching } from './matching';

/** So many are wanted from these questions. */
export interface Pool {
  count: number;
  ids: number[];
}

/** It takes only as many as it needs, since sorting a whole bank would hold a phone up. */
function leastUsedFirst(ids: readonly number[], uses: ReadonlyMap<number, number>, most: number): number[] {
  const byUses: number[][] = [];
  for (const id of ids) (byUses[uses.get(id) ?? 0] ??= []).push(id);
  const picked: number[] = [];
  byUses.forEach((equals) => {
    for (let left = equals.length; left > 0 && picked.length < most; left -= 1) {
      const place = Math.floor(Math.random() * left);
      picked.push(equals[place] as number);
      equals[place] = equals[left - 1] as number;
    }
  });
  return picked;
}

/** No question is drawn twice, and every pool is filled if any choice could fill them all. */
export function drawFromPools(pools: readonly Pool[], uses: ReadonlyMap<number, number>): number[] {
  // Pools may overlap, as tags do. This many candidates are enough for one, whatever the others take.
  const total = totalOf(pools);
  const wishes = pools.flatMap(({ count, ids }) =>
    Array<number[]>(count).fill(leastUsedFirst(ids, uses, total)),
  );
  return [...bestMatching(wishes).keys()];
}

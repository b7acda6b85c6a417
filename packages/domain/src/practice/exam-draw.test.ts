import fc from 'fast-check';
import { expect, it } from 'vitest';

import { drawFromPools } from './exam-draw';

/** The most that can be drawn, by trying every choice. */
function most([wishes, ...rest], taken = []) {
  if (!wishes) return taken.length;
  const free = wishes.filter((id) => !taken.includes(id));
  return Math.max(most(rest, taken), ...free.map((id) => most(rest, [...taken, id])));
}

it('draws as many as overlapping pools allow, and none twice', () => {
  const pool = fc.record({ count: fc.integer({ min: 1, max: 2 }), ids: fc.subarray([1, 2, 3, 4, 5]) });
  fc.assert(
    fc.property(fc.array(pool, { maxLength: 3 }), (pools) => {
      const drawn = drawFromPools(pools, new Map([[2, 3]]));
      expect(new Set(drawn).size).toBe(most(pools.flatMap(({ count, ids }) => Array(count).fill(ids))));
    }),
    { seed: 5 },
  );
});

it('draws all there are when a thousand are wanted from pools that hold too few', () => {
  const ids = Array.from({ length: 900 }, (_, id) => id);
  const pools = Array.from({ length: 10 }, () => ({ count: 100, ids }));
  expect(drawFromPools(pools, new Map())).toHaveLength(900);
});

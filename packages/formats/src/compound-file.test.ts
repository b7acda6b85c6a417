// Streams come out of a compound file whole, and damage to it costs neither time nor memory.
import CFB from 'cfb';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { streamOf } from './compound-file';

const STREAMS = {
  Small: Uint8Array.from({ length: 300 }, (_, at) => at),
  Large: Uint8Array.from({ length: 9_000 }, (_, at) => at % 251),
};
const container = CFB.utils.cfb_new();
for (const [name, bytes] of Object.entries(STREAMS)) CFB.utils.cfb_add(container, name, bytes);
const FILE = Uint8Array.from(CFB.write(container));

it('reads small and large streams by name', () => {
  expect(streamOf(FILE, 'small')).toEqual(STREAMS.Small);
  expect(streamOf(FILE, 'Large')).toEqual(STREAMS.Large);
  expect(streamOf(FILE, 'Other')).toBeUndefined();
});

it('gives no more than the file holds, whatever its chains say', () => {
  const change = fc.tuple(fc.nat(600), fc.constantFrom(0, 1, 2, 3, 9, -2, 2 ** 31 - 1));
  fc.assert(
    fc.property(fc.array(change, { maxLength: 40, size: 'max' }), fc.nat(FILE.length), (changes, cut) => {
      const file = FILE.slice();
      for (const [at, value] of changes) new DataView(file.buffer).setInt32(4 * at, value, true);
      for (const name of Object.keys(STREAMS))
        for (const each of [file, file.subarray(0, cut)])
          expect(streamOf(each, name)?.length ?? 0).toBeLessThanOrEqual(FILE.length);
    }),
    { seed: 6, numRuns: 300 },
  );
});

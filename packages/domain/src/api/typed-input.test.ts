// Server addresses and page ranges, as people type them.
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatPageRanges, parsePageRanges } from './page-ranges';
import { serverAddressSchema } from './server-address';

it.each([
  ['localhost:4742', 'http://localhost:4742'],
  [' 192.168.1.20:4680/ ', 'http://192.168.1.20:4680'],
  ['[::1]:4680', 'http://[::1]:4680'],
  ['Study.Example.org', 'https://study.example.org'],
  ['localhost.example.org', 'https://localhost.example.org'],
  ['172.32.0.1', 'https://172.32.0.1'],
  ['https://localhost:8443', 'https://localhost:8443'],
])('takes the address %s for %s', (typed, address) => {
  expect(serverAddressSchema.parse(typed)).toBe(address);
});

it.each([
  ['8, 1 - 3 2', [1, 2, 3, 8]],
  ['９－，２', [2, 9, 10]],
  ...['', '0', '11', '3-2', '1-99999999999', 'two', '1-2-3'].map((typed) => [typed, undefined]),
])('reads “%s” of ten pages as %j', (typed, pages) => {
  expect(parsePageRanges(typed, 10)).toEqual(pages);
});

it('reads back the ranges that it writes', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 20 }), { minLength: 1 }), (pages) => {
      pages.sort((left, right) => left - right);
      expect(parsePageRanges(formatPageRanges(pages), 20)).toEqual(pages);
    }),
    { seed: 18 },
  );
});

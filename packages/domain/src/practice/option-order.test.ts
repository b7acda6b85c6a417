import fc from 'fast-check';
import { expect, it } from 'vitest';

import { contentOf, letteredOptions } from '../questions/content';
import { withShuffledOptions } from './option-order';

/** The different orders that 400 seeds give, each as its options' keys. */
function ordersOf(texts, more = {}) {
  const content = contentOf('choice', { options: letteredOptions(texts), ...more });
  const orders = Array.from({ length: 400 }, (_, seed) => withShuffledOptions(content, seed).options);
  return orders.map((options) => options.map(({ key }) => key).join(''));
}
const THREE = ['A lens', 'A mirror and a lamp', 'Vitamin C'];

it('gives every order about equally often, and the same one for the same seed', () => {
  const orders = ordersOf(THREE);
  expect(ordersOf(THREE)).toEqual(orders);
  for (const order of ['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA'])
    expect(orders.filter((each) => each === order).length).toBeGreaterThan(45);
});

it.each([
  'All of these',
  'None of the above.',
  'All these choices are correct',
  'Neither',
  '以上都不对',
  'Todas las anteriores',
])('keeps %j last', (last) => {
  const orders = new Set(ordersOf([...THREE, last]));
  expect([orders.size, [...orders].every((order) => order.endsWith('D'))]).toEqual([6, true]);
});

it('moves nothing when a text names an option by its letter', () => {
  for (const last of ['A and B', 'Both (a) and (c)', 'A, B', 'Only B', 'A和C'])
    expect(new Set(ordersOf([...THREE, last]))).toEqual(new Set(['ABCD']));
  for (const explanation of ['Option B is a trap.', 'C is incorrect.', '故选B。', 'The answer is **A**.'])
    expect(new Set(ordersOf(THREE, { explanation }))).toEqual(new Set(['ABC']));
});

it('never loses or alters an option', () => {
  const texts = fc.array(fc.oneof(fc.string(), fc.constant('All of the above')), { maxLength: 8 });
  fc.assert(
    fc.property(texts, fc.nat(), (each, seed) => {
      const options = letteredOptions(each);
      const shuffled = withShuffledOptions(contentOf('choice', { options }), seed).options;
      expect([...shuffled].sort((a, b) => a.key.localeCompare(b.key))).toEqual(options);
    }),
    { seed: 3 },
  );
});

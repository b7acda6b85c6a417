import { expect, it } from 'vitest';

import { contentOf, letteredOptions } from './content';
import { diffContents } from './diff';
import { alignOptions } from './duplicates';

const choice = (options, key) =>
  contentOf('choice', { stem: 'Q', options: letteredOptions(options), correctKeys: [key] });
const original = choice(['one', 'two', 'three'], 'A');
const differences = (copy) => diffContents(original, alignOptions(copy, original)).map(({ label }) => label);

it('compares the options of duplicates by their text, not their letter', () => {
  expect(differences(choice(['three', 'one', 'two'], 'B'))).toEqual([]);
  expect(differences(choice(['three', 'one', 'two'], 'A'))).toEqual(['Correct answer']);
  expect(differences(choice(['**three**', 'Two', 'one'], 'C'))).toEqual(['Option B', 'Option C']);
});

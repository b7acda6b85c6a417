import { expect, it } from 'vitest';

import { htmlToMarkdown } from './html';

it('reads a field with any number of sound tags, and refuses one with too many left open', () => {
  expect(htmlToMarkdown('<b>x</b><br>'.repeat(2_000)).match(/x/g)).toHaveLength(2_000);
  expect(htmlToMarkdown('<b>x'.repeat(200)).match(/x/g)).toHaveLength(200);
  expect(() => htmlToMarkdown('<b>x'.repeat(201))).toThrow('over 200 unclosed HTML tags');
});

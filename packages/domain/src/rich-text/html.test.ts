// The HTML of a field holds nothing that the learner's text could have put there.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { maskAtoms } from './atoms';
import { richTextToHtml } from './html';
import { lexMasked } from './parse';

const htmlOf = (markdown: string) =>
  richTextToHtml(lexMasked(maskAtoms(markdown)), {
    formula: (tex) => (/^\w+$/.test(tex) ? `[${tex}]` : undefined),
    image: () => ({ label: 'Load' }),
  }).join('');

test.each([
  ['step one\nstep two', '<p>step one<br>step two</p>'],
  ['self.__init__ or __two words__', '<p>self.__init__ or <strong>two words</strong></p>'],
  ['a<b<c', '<p>a&#60;b&#60;c</p>'],
  ['**$x$** or $\\oops$', '<p><strong>[x]</strong> or <code class="unreadable">$\\oops$</code></p>'],
  ['```\n$x$ <b>\n```', '<pre tabindex="0">$x$ &#60;b&#62;</pre>'],
  ['[a](javascript:b)', '<p>[a](javascript:b)</p>'],
  [
    '![](https://a.b/c.png)',
    '<p><button type="button" class="image" data-image="https://a.b/c.png"><span>Load</span></button></p>',
  ],
  ['- [x] done', '<ul><li>[x] done</li></ul>'],
])('%j', (markdown, html) => expect(htmlOf(markdown)).toBe(html));

test('typed HTML never becomes a tag or an attribute', () => {
  const pieces = [
    '<script>',
    '"onload=',
    '[a](https://a.b/',
    '![',
    '](https://a.b/',
    ...')$`*|\n \\',
    '```',
    '- ',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 12 }), (parts) => {
      expect(htmlOf(parts.join(''))).not.toMatch(/<script|"onload=|\uE000/);
    }),
    { seed: 3, numRuns: 3_000 },
  );
});

import { toPlainText } from '@aqb/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { htmlToMarkdown } from './to-markdown';

it.each([
  ['one<br>two<div>three<br></div><div><br></div><div>four</div><p>five', 'one\ntwo\nthree\n\nfour\n\nfive'],
  ['a <b>bold <i>and</i> </b>x, <b>b</b><b>c</b> <s>no</s>', 'a **bold and** x, **bc** ~~no~~'],
  ['2<i>x</i> + <i>y</i>, <b>Note:</b>text, A* <b>search</b>', '2x + *y*, Note:text, A\\* **search**'],
  ['3×10<sup>8</sup>, H<sub>2</sub>O, the 2<sup>nd</sup>', '3×10⁸, H₂O, the 2nd'],
  ['List<String> &amp; 1 &lt; 2, so x<y', 'List<String> & 1 < 2, so x<y'],
  ['Salt is <u>&nbsp; &nbsp;</u>.<o:p></o:p><!-- note -->', 'Salt is ___.'],
  ['[$] a_1*<b>b</b>_2<br> &lt; c [/$] \\[x\\\\<div>y</div>\\]', '\\(a_1*b_2 < c\\) \\[x\\\\ y\\]'],
  ['<math><mfrac><mi>π</mi><msup><mi>x</mi><mn>2</mn></msup></mfrac></math>', '\\(\\frac{π}{{x}^{2}}\\)'],
  ['<img class="equation_image" src="https://x.test/e" alt="LaTeX: x^2">', '\\(x^2\\)'],
  ['<ul><li>a<ol start=3><li>b<li>c</ol><li>d</ul>', '- a\n\n  3. b\n  4. c\n- d'],
  ['<ol type="A"><li>Mars</li><li>Venus</li></ol>', 'A. Mars\nB. Venus'],
  ['Run <code>a*b*c</code>:<pre>if x:\n  y()<br>z</pre>', 'Run `a*b*c`:\n\n```\nif x:\n  y()\nz\n```'],
  ['<table><tr><td rowspan=2>a<td>b|c<tr><td>d</table>', '| a | b\\|c |\n| --- | --- |\n|  | d |'],
  [
    '<a href="https://x.test/a b">see</a> <a href="javascript:go()">this</a>',
    '[see](https://x.test/a%20b) this',
  ],
  ['<style>b{}</style><span style="display: none">key</span>shown', 'shown'],
])('converts %s', (html, markdown) => expect(htmlToMarkdown(html)).toBe(markdown));

it('keeps pictures in their place, and nothing that would run or load', () => {
  const leftOut = [];
  const markdown = htmlToMarkdown(
    'a <img src="a.png"> <img src=gone.png onerror=go()> <img src="https://x.test/b.png"><script>go()</script> ![](https://x.test/c.png)',
    {
      image: (name) => (name === 'a.png' ? 'media:a.png' : undefined),
      onLeftOut: (code) => leftOut.push(code),
    },
  );
  expect(markdown).toBe(
    'a ![](media:a.png) [Picture on the web](https://x.test/b.png) ![\\](https://x.test/c.png)',
  );
  expect(leftOut).toEqual(['picture', 'remotePicture', 'script']);
  expect(htmlToMarkdown('Look!<img src="https://x.test/b.png">')).not.toContain('![');
});

it.each([
  ['line breaks', 'x<br>'.repeat(20_000)],
  ['nested tags', '<div><b>x'.repeat(20_000) + '</b></div>'.repeat(20_000)],
  ['nested lists', '<ul><li>x'.repeat(20_000)],
  ['formulas left open', '\\(x [$]'.repeat(20_000)],
])('keeps all the text among 20,000 %s', (_, html) => {
  expect(htmlToMarkdown(html).match(/x/g)).toHaveLength(20_000);
});

it('refuses a field of millions of characters by name, unless they are a picture', () => {
  expect(() => htmlToMarkdown('x<br>'.repeat(500_000))).toThrow(/over 2,000,000 characters.*“x<br>/);
  const picture = `<img src="data:image/png;base64,${'A'.repeat(2_500_000)}">`;
  expect(htmlToMarkdown(picture, { image: () => 'media:a.png' })).toBe('![](media:a.png)');
});

it('shows the same characters whatever is emphasised', () => {
  const word = fc.constantFrom('a', '2', '(b)', 'c:', ' ', ' ', '"d"', '汉', '。', 'é', '-', '_', '!');
  const run = fc.tuple(fc.array(word, { maxLength: 3 }), fc.subarray(['b', 'i', 's']));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 5 }), (runs) => {
      const html = runs.map(([words, tags]) =>
        tags.reduce((inner, tag) => `<${tag}>${inner}</${tag}>`, words.join('')),
      );
      const typed = runs.flatMap(([words]) => words).join('');
      expect(toPlainText(htmlToMarkdown(html.join(''))).replace(/\s/g, '')).toBe(typed.replace(/\s/g, ''));
    }),
    { seed: 3, numRuns: 2_000 },
  );
});

// What counts as a formula or a blank, and text on its way into and out of Markdown.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { maskAtoms } from './atoms';
import { countBlankMarks, escapePlainText, summarizeRichText, toPlainText } from './plain-text';

const IMAGE = `media:${'a'.repeat(64)}.jpg`;
const formulasIn = (markdown: string) =>
  maskAtoms(markdown).atoms.flatMap((atom) => (atom.kind === 'formula' ? [atom.tex] : []));
const squeezed = (text: string) => text.replace(/\s+/g, ' ').trim();

test.each([
  ['A pen is $3 and a pad is $8; solve $3x=12$.', ['3x=12']],
  ['$5-$9', []],
  ['\\$4 or \\$x$', []],
  ['5$/kg or 6$/lb', []],
  ['`$a$` costs $5 in `$b`', []],
  ['```sh\necho $a$b\n```\n$c$', ['c']],
  ['$a_1*b_2*c$ \\(x\\) \\[y \\\\[2pt] z\\] $$\nw\n$$', ['a_1*b_2*c', 'x', 'y \\\\[2pt] z', 'w']],
  ['3$\\times$4, 90$^\\circ$, 10$^3$ and 2$x$', ['\\times', '^\\circ', '^3', 'x']],
  ['$ x^2 $ but 5 $ or 6 $', ['x^2']],
])('the formulas in %j', (markdown, formulas) => expect(formulasIn(markdown)).toEqual(formulas));

test.each([
  ['a ___ b ______', 2],
  ['___', 1],
  ['`print(___)` and $1 + ___$', 2],
  ['__init__ \\_\\_\\_', 0],
])('%j has %i blanks', (stem, count) => expect(countBlankMarks(stem)).toBe(count));

describe('toPlainText', () => {
  test.each([
    'a_b and c_d',
    "100% it's",
    '$\\frac{a_1}{b_2}$ \\frac',
    'step one\nstep two',
    'a<b<c',
    '<img src=x onerror=alert(1)>',
    '2*3*4',
    '3~5 or 7~9',
    '> 5',
    '+',
    '42.',
    '[1]: see &amp; there',
    '[x](javascript:alert(1))',
  ])('keeps %j as typed', (text) => expect(toPlainText(text)).toBe(text));

  test.each([
    ['## A **bold** _move_ in `co*de`', 'A bold move in co*de'],
    [`See ![](${IMAGE})![the heart](${IMAGE})`, 'See the heart'],
    ['| a | b |\n| - | - |\n| $|x|$ | 2 |', 'a b\n$|x|$ 2'],
    ['3. one\n4. [two](https://example.org)', '3. one\n4. two'],
    ['**注意：**内容', '注意：内容'],
  ])('reads %j', (markdown, text) => expect(toPlainText(markdown)).toBe(text));
});

describe('escapePlainText', () => {
  test.each([
    ['# of bones', '\\# of bones'],
    ['1. x', '1\\. x'],
    ['__init__', '\\_\\_init\\_\\_'],
    ['*p and *q', '\\*p and \\*q'],
  ])('escapes %j', (text, markdown) => expect(escapePlainText(text)).toBe(markdown));

  test.each(['2*3*4', 'a * b * c', '$x^2*y_1*z$ is ___', 'a_b_c', '-5 + 3', 'C:\\dir', 'a[0] < b | c', '$5'])(
    'leaves %j alone',
    (text) => expect(escapePlainText(text)).toBe(text),
  );

  test('any text shows as written', () => {
    const pieces = [
      ...'*_`~[]()<>#|:-+.!\\$ \n1a字\uE000',
      '**',
      '___',
      '```',
      '---',
      '1. ',
      '](https://a.b)',
      '$x$',
    ];
    const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 14 }).map((parts) => parts.join(''));
    fc.assert(
      fc.property(texts, (text) => squeezed(toPlainText(escapePlainText(text))) === squeezed(text)),
      { seed: 1, numRuns: 20_000 },
    );
  });
});

test.each([
  ['$\\mathrm { d } t$ and __init__', 'dt and __init__'],
  ['$\\frac { \\mathrm { d } y } { \\mathrm { d } x } = 1 0 ^ { - 3 } \\sin x$', 'dy/dx = 10⁻³ sin x'],
  ['$x _ { 1 } \\text { if so }$', 'x₁ if so'],
  ['Solve $\\frac{x+1}{2} \\le \\sqrt{y^2}$', 'Solve (x+1)/2 ≤ √y²'],
  ['$\\text{H}_2\\text{O}$ at $90^\\circ$,\n$e^{i\\pi}$', 'H₂O at 90°, e^(iπ)'],
  ['$\\sqrt[3]{\\text{vol}} = \\frac12$ $\\ce{NaCl}$', '³√(vol) = 1/2 NaCl'],
  ['$\\sqrt{2gh}$ $\\frac{1}{2}mv^2$ $\\frac{b}{2a}$ $\\vec x$', '√(2gh) (1/2)mv² b/(2a) x'],
  [`![](${IMAGE})`, '[Image]'],
  ['word '.repeat(100), `${'word '.repeat(40).trim()}…`],
])('the summary of %j', (markdown, summary) => expect(summarizeRichText(markdown)).toBe(summary));

test.each(['*a ', '**', '[', '[a](', '> ', '- ', '\\(', '$a ', '`', '~~a ', '_a '])(
  'a field full of %j is read without running out of stack or time',
  (piece) => {
    const field = `${piece.repeat(5_000)}\nend`;
    expect(toPlainText(field)).toContain('end');
    expect(toPlainText(escapePlainText(field))).toContain('end');
  },
);

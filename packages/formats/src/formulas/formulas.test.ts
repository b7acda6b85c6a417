// Equations become LaTeX that the app can draw.
import fc from 'fast-check';
import katex from 'katex';
import { expect, it } from 'vitest';

import { parseXml } from '../containers';
import { equationFieldToTex } from './equation-field';
import { mathTypeToTex } from './mathtype';
import { officeMathToTex } from './office-math';

const text = (words) => `<r><t>${words}</t></r>`;
const part = (name, inner) => `<${name}>${inner.startsWith('<') ? inner : text(inner)}</${name}>`;
const texOf = async (xml) => officeMathToTex(await parseXml(`<oMath>${xml}</oMath>`));
const draws = (tex) => katex.renderToString(tex, { strict: false });

it.each([
  [`<sSubSup>${part('e', 'x')}${part('sub', 'i')}${part('sup', '2')}</sSubSup>`, 'x_{i}^{2}'],
  [`<rad>${part('deg', '3')}${part('e', 'x')}</rad>`, '\\sqrt[3]{x}'],
  [`<nary><naryPr><chr val="∑"/></naryPr>${part('sub', 'k')}${part('e', 'k')}</nary>`, '\\sum_{k} k'],
  [`<d>${part('e', `<f>${part('num', '1')}${part('den', '2')}</f>`)}</d>`, '\\left(\\frac{1}{2}\\right)'],
  [text('50% 速度'), '50\\% \\text{速度}'],
])('converts %s', async (xml, tex) => expect(await texOf(xml)).toBe(tex));

it.each([
  ['\\f(1,\\r(2))', '\\frac{1}{\\sqrt{2}}'],
  ['\\b\\lc\\{(\\a\\co1(x=1,y=2))', '\\left\\{\\begin{array}{l}x=1\\\\ y=2\\end{array}\\right.'],
  ['\\f(1)', undefined],
])('converts the field %s', (code, tex) => expect(equationFieldToTex(code)).toBe(tex));

it('gives only what can be drawn, whatever an equation holds', async () => {
  const words = fc.constantFrom(
    'x',
    '2',
    '{',
    '}',
    '\\',
    '^',
    '_',
    '&amp;',
    '%',
    '#',
    '$',
    '′',
    '°',
    'sin',
    '速',
    '[',
    ' ',
  );
  const { equation } = fc.letrec((tie) => ({
    equation: fc.oneof(
      { maxDepth: 3 },
      words.map(text),
      fc
        .tuple(
          fc.constantFrom(
            'f',
            'sSup',
            'sSub',
            'sSubSup',
            'sPre',
            'rad',
            'nary',
            'd',
            'eqArr',
            'acc',
            'bar',
            'limLow',
          ),
          tie('equation'),
          tie('equation'),
        )
        .map(
          ([name, main, other]) =>
            `<${name}>${['e', 'num'].map((each) => part(each, main)).join('')}${['sub', 'sup', 'den', 'deg', 'lim'].map((each) => part(each, other)).join('')}</${name}>`,
        ),
    ),
  }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(equation, { maxLength: 3 }),
      async (parts) => void expect(draws(await texOf(parts.join('')))).toContain('katex'),
    ),
    { seed: 2, numRuns: 150 },
  );
});

it('reads or gives up on any field', () => {
  const pieces = fc.constantFrom(
    '\\f(',
    '\\r(',
    '\\a\\co2(',
    '\\s\\up4(',
    '\\o(',
    '\\b\\bc\\[(',
    '\\i(',
    '\\x\\to(',
    ',',
    ')',
    '(',
    'x',
    '\\',
    '\u0001',
    '\u0003',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 200 }), (code) => {
      expect(equationFieldToTex(code.join(''))?.length ?? 0).toBeLessThan(100 + 60 * code.length);
    }),
    { seed: 2, numRuns: 300 },
  );
});

const variable = (letter) => [2, 0, 131, letter.charCodeAt(0), 0];
const line = (...records) => [1, 0, ...records.flat(), 0];
const template = (selector, variation, ...slots) => [3, 0, selector, variation, 0, ...slots.flat(), 0];
const EMPTY = [1, 1];
const mathType = (...records) => Uint8Array.from([1, 5, 1, 0, 6, 0, 0, 0, ...line(...records), 0]);

it.each([
  [
    mathType(template(11, 0, line(variable('a')), line(template(10, 0, line(variable('b')), EMPTY)))),
    '\\frac{a}{\\sqrt{b}}',
  ],
  [mathType(variable('x'), template(28, 0, EMPTY, line(variable('n')))), 'x^{n}'],
  [
    mathType(template(2, 1, [4, 0, 1, 1, ...line(variable('x')), ...line(variable('y')), 0])),
    '\\left\\{\\begin{array}{l}x\\\\ y\\end{array}\\right.',
  ],
  // Equation Editor 3: x with a tilde, squared.
  [
    Uint8Array.from([
      1, 3, 1, 1, 3, 10, 1, 0x22, 131, 120, 0, 6, 8, 0, 0, 3, 15, 0, 0, 0x11, 1, 2, 136, 50, 0, 0, 0, 0, 0,
    ]),
    '\\widetilde{x}^{2}',
  ],
  // A digit that was raised by hand, and a sign of MathType's own.
  [mathType(variable('x'), [2, 8, 128, 32, 136, 50, 0]), undefined],
  [mathType([2, 0, 139, 0x0c, 0xf0]), undefined],
])('converts MathType object %#', (bytes, tex) => expect(mathTypeToTex(bytes)).toBe(tex));

it('reads or gives up on any MathType object', () => {
  const bytes = fc.array(fc.oneof(fc.nat(19), fc.nat(255)), { maxLength: 300 });
  fc.assert(
    fc.property(fc.constantFrom(3, 5), bytes, (version, rest) => {
      expect(
        mathTypeToTex(Uint8Array.from([1, version, 1, 0, 6, 0, 1, 0, ...rest]))?.length ?? 0,
      ).toBeLessThan(5_000);
    }),
    { seed: 2, numRuns: 1_000 },
  );
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { contentOf } from '../../questions/content';
import { toReadableText } from '../../rich-text';
import { acceptsAnswer, keyAsMarkdown, markBlanks, withAcceptedAnswer } from './marking';

const accepts = (key, given, rule = {}) => acceptsAnswer({ accepted: [key], ...rule }, given);
/** Lines of `key | answer | answer…`. */
const table = ({ raw: [text] }) =>
  text
    .trim()
    .split('\n')
    .flatMap((line) => {
      const [key, ...answers] = line.trim().split(' | ');
      return answers.map((given) => [key, given]);
    });
const failing = (rows, rule, expected) =>
  rows.filter(([key, given]) => accepts(key, given, rule) !== expected);
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 16, numRuns: 300 });

const SAME = table`
  2x + 1 | 2x+1 | 2*x + 1 | ２ｘ＋１
  9.8 m/s | 9.8m/s | 9.80 m / s | 9,8 m/s
  光合 作用 | 光合作用 | 光合作用。
  1914-1918 | 1914—1918 | 1914 – 1918
  Paris | Paris. | PARIS
  0.6 | .6 | 0,6 | ٠٫٦
  0.5 | 0.50
  5000000 | 5,000,000 | 5 000 000 | 50,00,000 | 5.000.000 | $5{,}000{,}000$
  (1, 200) | (1,200)
  $\frac{1}{2}$ | 1/2 | ½ | \dfrac12 | (1/2)
  $-\frac{1}{2}$ | -1/2 | \frac{-1}{2} | -(1/2)
  $2\frac{1}{4}$ | 2 1/4 | 2¼
  $\frac{x+1}{2y}$ | (x+1)/(2y) | (x + 1)/(2*y)
  $\frac{dy}{dx}$ | dy/dx
  $\frac{2\sqrt{3}}{3}$ | 2sqrt(3)/3 | 2√3/3 | (2*sqrt 3)/3
  $x^{2}$ | x^2 | x² | x**2
  $e^{-2x}$ | e^(-2x)
  $\pi r^2$ | πr² | pi r^2 | pi*r^2
  $\sin 2x + \cos^2 x$ | sin(2x) + cos^2(x) | sin2x+cos²x
  $\left( -\infty, 3 \right]$ | (-inf, 3] | (−∞,3]
  $x \leq 5$ | x<=5 | x ≤ 5
  $90^\circ$ | 90° | 90 degrees | 90º
  $(0,1) \cup \{\pm 2\}$ | (0,1)U{+-2}
  +3.60 kJ | 3.6 kJ
  $\textcircled{2}\textcircled{3}$ | ②③ | 23
  $\frac{3 \pi}{G T^{2}}$ | 3π/(GT²) | 3pi/(G*T^2)
  $\frac{21}{2}\pi$ | 21π/2 | (21/2)pi
  $\frac{1}{2}(x+1)$ | (x+1)/2
  $\frac{1}{\sin x}$ | 1/sin(x) | 1/sin x
  $(0,+\infty)$ | (0, inf)
  9.8 m s⁻² | 9.8 m/s^2 | 9.8 m/s2 | 9.8 m s-2
  $0.32$ $\mu C$ | 0.32 uC | 0.32µC
  $\mathrm{MgSO}_{4} $、$ \mathrm{NaCl}$ | MgSO4, NaCl
  \text{(B)} | B
  \sec 58^\circ | sec(58°)
  $y=\frac{1}{\mathrm{e}}x$ | y=x/e
  $W_{f 2}$ | Wf2
  25 ℃ | 25°C
  10² | 10^2
  $3 \times 10^{8}\,\text{m/s}$ | 3 x 10^8 m/s | 3e8 m/s | 3×10⁸ m/s | 3E+8 m/s
  H₂O | H2O | $\ce{H2O}$ | $\mathrm{H_2O}$
  SO₄²⁻ | SO4^2- | SO4 2- | SO42- | $SO_4^{2-}$
  Ca(OH)₂ | Ca(OH)2
  12 cm² | 12cm2 | 12 cm^2
  1s² 2s² 2p⁶ | 1s2 2s2 2p6
  N·m | N m | Nm
  $V_{max}$ | Vmax | V_max
  $50\%$ | 50 %
  U.S.A. | USA
  T-cell | t cell
  Straße | STRASSE
  《红楼梦》 | 红楼梦
  氢、氧 | 氢，氧 | 氢, 氧
  Işık | ışık
  İzmir | izmir
  ΟΔΟΣ | οδος
  كيمياء | کیمیاء`;

const DIFFERENT = table`
  in sight | insight
  a-b | a b | ab
  re-cover | recover
  2 1/4 | 21/4 | 2(1/4)
  $2\frac{1}{4}$ | 21/4
  2½ | 21/2
  007 | 7
  1.5 | 15 | 1 5 | 1,500 | -1.5
  100 | 1 | 10 | 1.00
  0.6 | 3/5 | 60%
  1, 2 | 12 | 1.2
  (1,5) | (1.5) | [1,5] | (1,5]
  1.10.2 | 1.1.2
  10² | 102 | 10_2
  101₂ | 1012
  x² | x2 | x₂ | 2x
  2*3 | 23
  1/(ab)^2 | 1/(a b^2)
  x y^-1 | x/y
  Ο Ιωάννης Β | ΟΙωάννης Β
  1990-х годов | 1990-хгодов
  5! | 5
  +2 | 2
  0.33... | 0.33
  $0.\overline{3}$ | 0.3
  $\frac{x+1}{2}$ | x+1/2
  $\frac{1}{2x}$ | (1/2)x | x/2
  $\frac{1}{ab}$ | (1/a)b
  $x^{a}b$ | x^(ab)
  $e^{2x}$ | e^2 x
  $\sqrt{x+1}$ | √x+1
  $\sqrt{\frac{3}{2}}$ | √3/2
  $\left(\frac{1}{2}\right)^n$ | 1/2^n
  $\frac{\sin x}{2}$ | sin(x/2)
  $\log_2 x$ | log 2x
  (-2)^2 | -2^2
  $a_{n+1}$ | a_n+1
  $\vec a \times \vec b$ | a·b
  O²⁻ | O₂⁻
  Ca(OH)₂ | CaOH2
  snake_case | snakecase
  re-sign | resign
  C++ | C | C#
  A* | A
  \n | n
  git add . | git add
  . | ,
  はし | ばし`;

describe('a blank', () => {
  it('accepts other forms of its answer, and would accept the key in their place', () => {
    expect(failing([...SAME, ...SAME.map(([key, given]) => [given, key])], {}, true)).toEqual([]);
  });

  it('refuses what only looks like its answer', () => {
    expect(failing([...DIFFERENT, ...DIFFERENT.map(([key, given]) => [given, key])], {}, false)).toEqual([]);
  });

  it('accepts its own key under every rule, whatever that holds, and never an empty answer', () => {
    const piece = fc.constantFrom(
      ...'\\frac \\sqrt [ ] { } ( ) $ ^ _ / . , - 1 0 x é 光 ² \\'.split(' '),
      ' ',
    );
    const text = fc.oneof(fc.string({ unit: piece }), fc.string({ unit: 'binary' }));
    holds(text, text, fc.constantFrom(undefined, 'exact', 'number'), (key, other, match) => {
      expect(accepts(key, ` ${key} `, { match })).toBe(key.trim() !== '');
      expect(accepts(key, ' ', { match })).toBe(false);
      if (key.trim() && other.trim()) expect(accepts(key, other)).toBe(accepts(other, key));
    });
  });

  it('takes two written numbers for the same only when their values are', () => {
    const hundredths = fc.oneof(fc.integer({ min: -200, max: 200 }), fc.integer());
    const style = fc.constantFrom(
      (value) => String(value),
      (value) => value.toFixed(2),
      (value) => String(value).replace(/^(-?)0\./, '$1.'),
      (value) => value.toLocaleString('en'),
      (value) => value.toLocaleString('en-IN'),
      (value) => value.toLocaleString('fr'),
    );
    holds(
      hundredths,
      fc.constantFrom(1, 1, -1, 10, 100, 1000),
      style,
      style,
      (key, factor, first, second) => {
        expect(accepts(first(key / 100), second((key * factor) / 100))).toBe(key * factor === key);
      },
    );
  });

  it('accepts a formula as it is typed, and never one with another value', () => {
    const VALUES = { a: 1.37, b: 2.11, 2: 2, 3: 3, 23: 23 };
    const leaf = fc.constantFrom(...Object.keys(VALUES)).map((name) => [name, name, VALUES[name]]);
    const wrap = (typed) => (typed in VALUES ? typed : `(${typed})`);
    const SHAPES = [
      (x, y) => [`${x[0]} + ${y[0]}`, `${x[1]}+${y[1]}`, x[2] + y[2]],
      (x, y) => [`\\frac{${x[0]}}{${y[0]}}`, `${wrap(x[1])}/${wrap(y[1])}`, x[2] / y[2]],
      (x, y) => [`${wrap(x[0])}^{${y[0]}}`, `${wrap(x[1])}^${wrap(y[1])}`, x[2] ** y[2]],
      (x, y) => [`${wrap(x[0])} \\cdot ${wrap(y[0])}`, `${wrap(x[1])}*${wrap(y[1])}`, x[2] * y[2]],
      (x) => [`\\sqrt{${x[0]}}`, `sqrt(${x[1]})`, Math.sqrt(x[2])],
    ];
    const grown = (part) =>
      fc.tuple(fc.constantFrom(...SHAPES), part, part).map(([shape, x, y]) => shape(x, y));
    const formula = grown(fc.oneof(leaf, grown(leaf)));
    holds(formula, fc.nat(), ([latex, typed, value], pick) => {
      expect(accepts(`$${latex}$`, typed)).toBe(true);
      const brackets = [...typed.matchAll(/(?<!sqrt)\(([^()]*)\)/g)];
      const dropped = brackets[pick % brackets.length];
      if (!dropped) return;
      const slip =
        typed.slice(0, dropped.index) + dropped[1] + typed.slice(dropped.index + dropped[0].length);
      const slipValue = new Function('a', 'b', 'sqrt', `return ${slip.replaceAll('^', '**')}`)(
        1.37,
        2.11,
        Math.sqrt,
      );
      if (Math.abs(slipValue / value - 1) > 1e-9) expect(accepts(`$${latex}$`, slip)).toBe(false);
    });
  });

  it('compares very long and deeply bracketed answers as they stand', () => {
    for (const long of ['('.repeat(50_000), '\\frac{'.repeat(9_000), '1,'.repeat(20_000)]) {
      expect(accepts(long, long.toUpperCase(), { match: 'number' })).toBe(true);
      expect(accepts('1', long, { match: 'number' })).toBe(false);
    }
  });
});

describe('a blank set to "exact"', () => {
  const exact = { match: 'exact' };

  it('minds case, digits, spaces and stops', () => {
    const rows = table`
      Co | CO | co | Co.
      0.50 | 0.5 | .50
      ls -l | ls-l
      CO₂ | Co2`;
    expect(failing(rows, exact, false)).toEqual([]);
  });

  it('allows for keyboards, and for a key that is typeset', () => {
    const rows = table`
      it's | it’s | ｉｔ＇ｓ
      CO₂ | CO2
      $\Delta x^2$ | Δx^2 | Delta x²`;
    expect(failing(rows, exact, true)).toEqual([]);
  });
});

describe('a blank set to "number"', () => {
  const number = { match: 'number' };

  it('accepts any form of the value, with the same unit or none', () => {
    const rows = table`
      0.6 | 3/5 | 60% | 6e-1 | +0.60 | $\frac{6}{10}$
      0.3 | 0.1+0.2
      -2.25 | -2 1/4 | -9/4
      7 | 007
      1,500 | 1.5 × 10³ | 1.5 thousand
      9.8 m/s² | 9.8 | 49/5 m/s^2
      $1,200 | 1200 | $1200.00
      50% | 0.5 | 50
      $2\sqrt{2}$ | sqrt(8)
      none | None`;
    expect(failing(rows, number, true)).toEqual([]);
  });

  it('refuses another value or unit, and a list of guesses', () => {
    const rows = table`
      0.6 | 0.61 | 6 | 0.6 kg | 0.6, 0.7 | 0.6 or 0.7 | 1/0
      9.8 m/s | 9.8 km/s | 9.8 m/s or 5 m/s
      5 million | 5
      2π | 2
      1000000000000 | 1000000000001
      1e-20 | 0 | 2e-20`;
    expect(failing(rows, number, false)).toEqual([]);
  });

  it('includes both ends of its tolerance and nothing beyond', () => {
    holds(
      fc.integer({ min: -1e6, max: 1e6 }),
      fc.nat(50),
      fc.integer({ min: -60, max: 60 }),
      (key, margin, off) => {
        const rule = { ...number, tolerance: margin / 100 };
        expect(accepts(String(key / 100), String((key + off) / 100), rule)).toBe(Math.abs(off) <= margin);
      },
    );
  });
});

describe('answers in any order', () => {
  const question = (keys) =>
    contentOf('blank', { anyOrder: true, blanks: keys.map((accepted) => ({ accepted })) });
  const orders = (items) =>
    items.length === 0
      ? [[]]
      : items.flatMap((item, index) =>
          orders(items.filter((_, at) => at !== index)).map((rest) => [item, ...rest]),
        );

  it('score as the best order would, with no blank filled twice', () => {
    const word = fc.constantFrom('ant', 'bee', 'cat', 'dog');
    const places = fc.array(fc.tuple(fc.uniqueArray(word, { minLength: 1 }), word), {
      minLength: 1,
      maxLength: 4,
    });
    holds(places, (pairs) => {
      const keys = pairs.map(([accepted]) => accepted);
      const blankAnswers = pairs.map(([, given]) => given);
      const scores = orders(blankAnswers).map(
        (order) => order.filter((given, at) => keys[at].includes(given)).length,
      );
      const marks = markBlanks(question(keys), { blankAnswers });
      expect(marks.filter(({ right }) => right)).toHaveLength(Math.max(...scores));
      expect(marks.map(({ blankIndex }) => blankIndex).sort()).toEqual([...keys.keys()]);
    });
  });

  it('add a miss to the blank that is left, unless it repeats another answer', () => {
    const salt = question([['sodium'], ['chlorine']]);
    const [miss] = markBlanks(salt, { blankAnswers: ['Cl', 'sodium'] });
    expect(withAcceptedAnswer(salt, miss).blanks[1].accepted).toEqual(['chlorine', 'Cl']);
    expect(markBlanks(salt, { blankAnswers: ['sodium', 'sodium'] })[1]).toMatchObject({
      right: false,
      acceptable: false,
    });
  });
});

it('shows a key typeset, with or without its dollar signs, and other text as it is', () => {
  const shown = ['$\\frac{1}{2}$', '\\frac{1}{2}', '*p*', '__init__', '1.', 'C:\\Users', '___'].map((key) =>
    toReadableText(keyAsMarkdown(key)),
  );
  expect(shown).toEqual(['1/2', '1/2', '*p*', '__init__', '1.', 'C:\\Users', '___']);
});

// Reading the JSON that models really write.
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { readJson } from './reply-text';

const { raw } = String;

it.each([
  raw`$\sqrt{2} \cdot \alpha$`,
  raw`$\frac{a}{b} \times \beta \neq \pi$`,
  raw`$\theta$, $\rho$ and $E = h\nu$`,
  raw`$$\nabla \times \text{E} \to \bar{x}$$`,
  raw`\(\underline{x} \right)\) and \[\tan x\]`,
  raw`$\begin{pmatrix} a \\ b \end{pmatrix}$`,
  raw`\frac{1}{2} outside a formula`,
])('gives single backslashes back: %s', (text) => {
  expect(readJson(`{"text": "${text}\\nnext"}`)).toEqual({ text: `${text}\nnext` });
});

it('never changes a correct reply', () => {
  const starts = fc.constantFrom(
    'u = x^2',
    'e^x',
    'i = 1',
    'o = 2',
    'an + 1',
    'not so',
    raw`\nu \times \frac{1}{2}`,
  );
  const lines = fc
    .array(fc.tuple(fc.constantFrom('\n', '\n\t', '\r\n', ' \n'), starts), { minLength: 1, maxLength: 3 })
    .map((each) => each.flat().join(''));
  const part = fc.oneof(
    lines,
    lines.map((body) => `$$${body}\n$$`),
    lines.map((body) => `\\[${body}\\]`),
    lines.map((body) => `\`\`\`sh\necho $a${body}\ttimes$\n\`\`\``),
    lines.map((body) => `costs $5${body} or $6`),
    starts.map((tex) => `$${tex}$`),
    fc.constantFrom('</think>', '<think>', '"quoted"', raw`C:\new\table`, '水\u2028', '\f', '}'),
  );
  const text = fc.array(part, { maxLength: 5 }).map((parts) => parts.join(' '));
  fc.assert(
    fc.property(text, text, (stem, explanation) => {
      const json = JSON.stringify({ stem, explanation });
      expect(readJson(json)).toEqual({ stem, explanation });
      expect(readJson(`<think>Hm {</think>\n\`\`\`json\n${json}\n\`\`\``)).toEqual({ stem, explanation });
    }),
    { seed: 18, numRuns: 1_000 },
  );
});

it.each([
  ['a trailing comma and bare keys', '{score: 80, feedback: "A \\"fine\\" $\\sqrt{2}$",}'],
  ['an object among sentences', 'Here:\n{"score": 80, "feedback": "A \\"fine\\" $\\sqrt{2}$"\n} Done.'],
])('repairs %s', (_, reply) => {
  expect(readJson(reply)).toEqual({ score: 80, feedback: raw`A "fine" $\sqrt{2}$` });
});

it.each([
  ['{"questions": [{"stem": "One"}, {"stem": "Tw', 'cutOff'],
  ['<think>Perhaps {"score": 1}', 'malformed'],
])('does not pass off half a reply as whole: %s', (reply, kind) => {
  expect(() => readJson(reply)).toThrow(expect.objectContaining({ kind }));
});

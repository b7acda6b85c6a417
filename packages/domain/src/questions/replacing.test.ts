import { describe, expect, it } from 'vitest';

import { contentOf } from './content';
import { REPLACEABLE_PARTS, replacer } from './replacing';

const replace = (content, find, replaceWith, options = {}) =>
  replacer({ find, replaceWith, matchCase: false, wholeWords: false, parts: REPLACEABLE_PARTS, ...options })(
    content,
  );
const IMAGE = `![figure](media:${'ab'.repeat(32)}.png)`;

describe('find and replace', () => {
  it.each([
    ['Cell cells', 'cell', 'x', {}, 'X xs'],
    ['Colour, colour, COLOUR', 'colour', 'color', {}, 'Color, color, COLOR'],
    ['Colour, colour', 'Colour', 'Color', {}, 'Color, color'],
    ['Mrna MRNA', 'mrna', 'mRNA', {}, 'mRNA mRNA'],
    ['Uk uk', 'uk', 'Britain', {}, 'Britain Britain'],
    ['Cell cells', 'cell', 'x', { matchCase: true }, 'Cell xs'],
    ['Cell cells écell', 'cell', 'x', { wholeWords: true }, 'X cells écell'],
    ['首选ECG检查', '检查', '化验', { wholeWords: true }, '首选ECG化验'],
    ['Ödem', 'ödem', 'Edema', {}, 'Edema'],
    ['a.c abc $\\frac$', '$\\frac$', '$&$1', {}, 'a.c abc $&$1'],
    ['a.c abc', 'a.c', '', {}, ' abc'],
    [`ab ${IMAGE}`, 'ab', 'x', {}, `x ${IMAGE}`],
  ])('in %s, %s by %s with %o', (stem, find, replaceWith, options, expected) => {
    expect(replace(contentOf('open', { stem }), find, replaceWith, options).stem).toBe(expected);
  });

  it('keeps to the chosen parts, and reports no change where there is none', () => {
    const content = contentOf('blank', {
      stem: 'Na is ___',
      blanks: [{ accepted: ['Na'], match: 'exact' }],
      explanation: IMAGE,
    });
    expect(replace(content, 'Na', 'K', { parts: ['answers'] })).toEqual({
      ...content,
      blanks: [{ accepted: ['K'], match: 'exact' }],
    });
    expect(replace(content, 'media', 'x')).toBeNull();
    expect(replace(content, 'Na', 'Na')).toBeNull();
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseSearch } from '../search';
import { contentOf, letteredOptions } from './content';
import { excerptOf, markMatches } from './excerpt';

const shown = (runs) => runs.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');
const excerpt = (fields, search = '') => {
  const content = contentOf('choice', {
    options: letteredOptions(['Mars', 'Jupiter']),
    correctKeys: ['B'],
    ...fields,
  });
  const { stem, detail } = excerptOf(content, parseSearch(search).wanted);
  return [shown(stem), `${detail.label}: ${shown(detail.runs)}`];
};

describe('the excerpt of a question', () => {
  it.each([
    ['Ödem in Ménière disease', 'odem MENIERE', '[Ödem] in [Ménière] disease'],
    ['Me\u0301nie\u0300re', 'nie', 'Me\u0301[nie\u0300]re'],
    ['急性心肌梗死首选ＥＣＧ检查', '心 ecg', '急性[心]肌梗死首选[ＥＣＧ]检查'],
    ['The **vena**   cava', '"vena cava" -the', 'The [vena cava]'],
    ['Halve $\\frac{1}{2}$', '\\frac', 'Halve $[\\frac]{1}{2}$'],
    ['Halve $\\frac{1}{2}$', 'halve', '[Halve] 1/2'],
  ])('marks %s for %s', (stem, search, marked) => {
    expect(excerpt({ stem }, search)[0]).toBe(marked);
  });

  it('shows the answer, unless a match lies elsewhere', () => {
    const fields = { stem: 'Largest planet?', explanation: 'A gas giant.' };
    expect(excerpt(fields)).toEqual(['Largest planet?', 'Answer: Jupiter']);
    expect(excerpt(fields, 'mars')[1]).toBe('Option A: [Mars]');
    expect(excerpt(fields, 'planet giant')).toEqual(['Largest [planet]?', 'Explanation: A gas [giant].']);
  });

  it('starts near a match that lies deep in a passage', () => {
    const [stem] = excerpt({ stem: `${'long passage '.repeat(500)}needle ${'tail '.repeat(500)}` }, 'needle');
    expect(stem).toMatch(/^….{5,20}\[needle\]/);
    expect(stem.length).toBeLessThan(210);
  });

  it('never loses or changes a character', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.string({ maxLength: 2 }), (text, search) => {
        expect(
          markMatches(text, parseSearch(search).wanted)
            .map((run) => run.text)
            .join(''),
        ).toBe(text);
      }),
      { seed: 3 },
    );
  });
});

// The toolbar's edits. ‹ and › mark the selection.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  insertFormula,
  insertImage,
  insertTable,
  toggleBold,
  toggleBullets,
  toggleCode,
  toggleHeading,
  toggleItalic,
  toggleNumbers,
  type TextEdit,
} from './edits';

function run(edit: TextEdit, marked: string) {
  const field = {
    text: marked.replace(/[‹›]/g, ''),
    start: marked.indexOf('‹'),
    end: marked.indexOf('›') - 1,
  };
  const { text, start, end } = edit(field);
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

const root = insertFormula({ before: '\\sqrt{', sample: 'x', after: '}' });
const pi = insertFormula({ before: '\\pi' });

test.each([
  ['a ‹word ›b', 'a **‹word›** b', toggleBold],
  ['a **‹word›** b', 'a ‹word› b', toggleBold],
  ['a ‹**word**› b', 'a ‹word› b', toggleBold],
  ['**‹word›**', '***‹word›***', toggleItalic],
  ['- ‹a\n- b›', '- **‹a**\n- **b›**', toggleBold],
  ['‹›', '## ‹›', toggleHeading],
  ['x\n‹a\n\nb\n›y', 'x\n‹1. a\n\n2. b›\ny', toggleNumbers],
  ['1. a‹›', '- a‹›', toggleBullets],
  ['- ‹›a', 'a‹›', toggleBullets],
  ['run ‹ls›', 'run `‹ls›`', toggleCode],
  ['a\n‹›', 'a\n\n```\n‹›\n```', toggleCode],
  ['‹kept›', 'kept\n\n| ‹Heading› | Heading |\n| --- | --- |\n|  |  |\n|  |  |', insertTable],
  ['a‹›b', 'a\n\n![](media:x)‹›\n\nb', insertImage('media:x')],
  ['| ‹Heading› |\n| - |', '| Heading |\n| - |\n\n```\n‹›\n```', toggleCode],
  ['| a |\n| - |‹›\n\nb', '| a |\n| - |\n\n```\n‹›\n```\n\nb', toggleCode],
  ['| ‹ls› |\n| - |', '| `‹ls›` |\n| - |', toggleCode],
  ['| a‹› |\n| - |', '| a |\n| - |\n\n## ‹›', toggleHeading],
  ['```\n‹›\n```', '```\n\n```\n\n![](media:x)\n\n‹›', insertImage('media:x')],
  ['is ‹2y›', 'is $\\sqrt{‹2y›}$', root],
  ['$1+‹›2$', '$1+\\sqrt{‹x›}2$', root],
  ['2‹›', '2\\(\\pi{}‹›\\)', pi],
])('%j becomes %j', (before, after, edit) => expect(run(edit, before)).toBe(after));

test('no edit loses a letter or selects outside the text', () => {
  const edits = [
    toggleBold,
    toggleItalic,
    toggleCode,
    toggleHeading,
    toggleBullets,
    toggleNumbers,
    insertTable,
    root,
    pi,
  ];
  const texts = fc.string({ unit: fc.constantFrom(...'甲乙丙*`$#- \n'), maxLength: 16 });
  const letters = (text: string) => text.replace(/[^甲乙丙]/g, '');
  fc.assert(
    fc.property(texts, fc.nat(), fc.nat(), fc.constantFrom(...edits), (text, a, b, edit) => {
      const [start = 0, end = 0] = [a, b].map((at) => at % (text.length + 1)).sort((x, y) => x - y);
      const result = edit({ text, start, end });
      expect(letters(result.text)).toBe(letters(text));
      expect(0 <= result.start && result.start <= result.end && result.end <= result.text.length).toBe(true);
    }),
    { seed: 2, numRuns: 3_000 },
  );
});

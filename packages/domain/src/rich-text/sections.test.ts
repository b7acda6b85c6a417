// Long fields: how they are split, and that reading them takes work in proportion to their length.
import fc from 'fast-check';
import { Tokenizer } from 'marked';
import { describe, expect, it, vi } from 'vitest';

import { maskAtoms } from './atoms';
import { lexMasked } from './parse';
import { toPlainText } from './plain-text';
import { joinParts, SECTION_LENGTH, sectionsOf, selectionInField, splitAtPictures } from './sections';

describe('the sections of a long note', () => {
  it('add up to the note, and never cut code or a formula', () => {
    const filler = 'x'.repeat(2_500);
    const whole = [
      `\`\`\`\n${filler}\n\n$$\n\nb\n\`\`\``,
      `$$\n${filler}\n\nb\n$$`,
      `\\[${filler}\n\nb\\]`,
      filler,
    ];
    const property = fc.property(
      fc.array(fc.constantFrom(...whole), { minLength: 8, maxLength: 20 }),
      (blocks) => {
        const sections = sectionsOf(blocks.join('\n\n'));
        expect(sections.join('')).toBe(blocks.join('\n\n'));
        expect(sections.length).toBeGreaterThan(2);
        for (const section of sections) expect(whole.some((block) => section.startsWith(block))).toBe(true);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 30 });
  });

  it.each(['**注意：**内容\n', '$a, b + \\frac{1}{2}$ ', 'One **bold, long** sentence. ', '- item\n'])(
    'stay short when %j repeats with no empty line',
    (piece) => {
      const sections = sectionsOf(piece.repeat(2_000));
      expect(sections.join('')).toBe(piece.repeat(2_000));
      for (const section of sections) {
        expect(section.length).toBeLessThan(2 * SECTION_LENGTH);
        expect(section.replaceAll(piece, '')).toBe('');
      }
    },
  );

  it('keep a table whole', () => {
    expect(sectionsOf(`| a | b |\n| - | - |\n${'| One, two. | $x$ |\n'.repeat(1_000)}`.trim())).toHaveLength(
      1,
    );
  });
});

it('reads bold Chinese labels without searching the rest of the paragraph for each', () => {
  const search = vi.spyOn(Tokenizer.prototype, 'emStrong');
  expect(toPlainText('**注意：**内容\n'.repeat(100).trim())).toBe('注意：内容\n'.repeat(100).trim());
  expect(search).not.toHaveBeenCalled();
  search.mockRestore();
  expect(toPlainText('**甲*乙***丙')).toBe('甲乙丙');
});

it('shows a table as text when padding its short rows would dwarf it', () => {
  const typeOf = (columns, rows) =>
    lexMasked(maskAtoms(`${'|a'.repeat(columns)}|\n${'|-'.repeat(columns)}|\n${'x\n'.repeat(rows)}`))
      .tokens[0].type;
  expect([typeOf(12, 30), typeOf(90, 5_000), typeOf(4_000, 7_000)]).toEqual([
    'table',
    'paragraph',
    'paragraph',
  ]);
});

it('whatever is typed around pictures comes back as it was typed, also through the toolbar', () => {
  const picture = { id: `media:${'a'.repeat(64)}.png`, description: 'A lens' } as const;
  const typed = fc.string({ unit: fc.constantFrom('\n', 'x', ' ') });
  fc.assert(
    fc.property(fc.array(typed, { minLength: 1, maxLength: 4 }), fc.nat(), (texts, pick) => {
      const parts = { texts, pictures: texts.slice(1).map(() => picture) };
      expect(splitAtPictures(joinParts(texts, parts.pictures))).toMatchObject(parts);
      const index = pick % texts.length;
      const whole = selectionInField(parts, index, { text: texts[index], start: 0, end: 0 });
      expect(splitAtPictures(whole.text)).toMatchObject(parts);
      expect(splitAtPictures(whole.text).starts[index]).toBe(whole.start);
    }),
    { seed: 5 },
  );
});

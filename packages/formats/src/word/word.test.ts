// Word files, from their bytes to questions.
import CFB from 'cfb';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { Refusal } from '@aqb/domain';

import { brief, readAll } from '../../testing/reading';
import { listed, paragraph, paragraphs, picture, pngOf, run, table, wordFile } from '../../testing/word-file';

const PLANET = 'Largest? [Mars / *Jupiter]';
const RED = 'Red? [*Mars / Venus]';
const PICTURES = { 'a.png': pngOf(11), 'b.png': pngOf(12), 'c.png': pngOf(13), 'd.wmf': 'metafile' };
const OPTIONS = paragraphs('A. Mars\nB. Jupiter\nAnswer: B');

const found = async (body, parts = PICTURES, name = 'paper.docx') =>
  (await readAll({ [name]: wordFile(body, parts) })).questions;
const briefly = async (...args) => (await found(...args)).map(brief);
const held = (reason) => expect.stringMatching(new RegExp(`^line \\d+: .*${reason}`));

const markedBy = (properties) =>
  paragraphs('1. Largest?\nA. Mars') +
  paragraph('B. ', run('Jupiter', properties)) +
  paragraph('2. Red?') +
  paragraph(run('A. Mars', properties), '\tB. Venus');

describe('a Word file', () => {
  it.each([
    [
      'automatic numbers, in the questions and in the key',
      [
        [0, 'Largest?'],
        [1, 'Mars'],
        [1, 'Jupiter'],
        [0, 'Red?'],
        [1, 'Mars'],
        [1, 'Venus'],
      ]
        .map(([level, text]) => paragraph(listed(level), text))
        .join('') + paragraphs('Answers\n1. b\n2. a'),
      [PLANET, RED],
    ],
    [
      'the radio buttons of a pasted web page',
      [
        ['Largest?', 'Mars', '*Jupiter'],
        ['Red?', '*Mars', 'Venus'],
      ]
        .map(
          ([stem, ...options], at) =>
            paragraph(`Question ${at + 1}`) +
            paragraph(stem) +
            table(
              ...options.map((text) => [
                paragraph('<w:r><w:object><w:control/></w:object></w:r>'),
                paragraph(text.startsWith('*') ? run(text.slice(1), '<w:b/>') : text),
              ]),
            ),
        )
        .join(''),
      [PLANET, RED],
    ],
    [
      'letters in colours that mean nothing',
      [1, 2, 3, 4, 5, 6]
        .map(
          (number) =>
            paragraphs(`${number}. Red?\nA. Mars`) +
            paragraph(run('B. ', '<w:color w:val="FF0000"/>'), 'Venus') +
            (number < 6 ? paragraph('Answer: A') : ''),
        )
        .join(''),
      [RED, RED, RED, RED, RED, held('No answer')],
    ],
    ['a key in bold', markedBy('<w:b/>'), [PLANET, RED]],
    ['a key in colour', markedBy('<w:color w:val="FF0000"/>'), [PLANET, RED]],
    ['a highlighted key', markedBy('<w:highlight w:val="yellow"/>'), [PLANET, RED]],
    ['an underlined key', markedBy('<w:u w:val="single"/>'), [PLANET, RED]],
    [
      'raised and lowered text',
      paragraph('1. Light in H', run('2', '<w:vertAlign w:val="subscript"/>'), 'O moves at ___.') +
        paragraph('Answer: 2×10', run('8', '<w:vertAlign w:val="superscript"/>')),
      ['Light in H₂O moves at ___. {2×10⁸}'],
    ],
    [
      'equations, of the editor and of a field',
      paragraph(
        '1. Solve ',
        '<m:oMath><m:f><m:num><m:r><m:t>x</m:t></m:r></m:num><m:den><m:r><m:t>2</m:t></m:r></m:den></m:f></m:oMath>',
        '.',
      ) + paragraph('Answer: ', '<w:fldSimple w:instr="EQ \\r(3)"/>'),
      ['Solve \\(\\frac{x}{2}\\). = \\(\\sqrt{3}\\)'],
    ],
    [
      'text and pictures in their order, and options that are only pictures',
      paragraph('1. This ', picture('a.png'), ' is like') +
        paragraph('A.', picture('b.png')) +
        paragraph('B.') +
        paragraph(picture('c.png')) +
        paragraph('Answer: B'),
      ['This ![](11.png) is like [![](12.png) / *![](13.png)]'],
    ],
    [
      'a figure that is printed at the end and cited by name',
      paragraph('1. Largest in Figure 2?') +
        OPTIONS +
        paragraph('2. And here?') +
        OPTIONS +
        paragraph('Figures') +
        paragraph(picture('a.png')) +
        paragraph('Figure 1') +
        paragraph(picture('b.png')) +
        paragraph('Figure 2'),
      [
        expect.stringContaining('Largest in Figure 2?\n\n![](12.png)\nFigure 2 [Mars'),
        expect.stringMatching(/^And here\? \[/),
      ],
    ],
    [
      'a table of data inside a stem',
      paragraph('1. Largest?') + table(['Planet', 'Width'], ['Mars', '7'], ['Jupiter', '140']) + OPTIONS,
      ['Largest?\n\n| Planet | Width |\n| --- | --- |\n| Mars | 7 |\n| Jupiter | 140 | [Mars / *Jupiter]'],
    ],
    [
      'a row for each question',
      table(
        ['No.', 'Question', 'Option A', 'Option B', 'Answer'],
        ['1', 'Largest?', 'Mars', 'Jupiter', 'B'],
        ['2', 'Red?', 'Mars', 'Venus', 'A'],
      ),
      [PLANET, RED],
    ],
    [
      'rows with no header, and the options in the cell of their stem',
      table(
        ['1', paragraphs('Largest?\nA. Mars\nB. Jupiter'), 'B'],
        ['2', paragraphs('Red?\nA. Mars\nB. Venus'), 'A'],
      ),
      [PLANET, RED],
    ],
    [
      'a form for each question',
      table(['QN=1', 'Largest?'], ['a.', 'Mars'], ['b.', 'Jupiter'], ['ANSWER:', 'b']) +
        paragraph('') +
        table(['QN=2', 'Red?'], ['a.', 'Mars'], ['b.', 'Venus'], ['ANSWER:', 'a']),
      [PLANET, RED],
    ],
    [
      'options laid out in a table, and a key in a grid',
      paragraph('1. Largest?') +
        table(['A.', 'Mars', 'B.', 'Jupiter']) +
        paragraph('2. Red?') +
        table(['A. Mars'], ['B. Venus']) +
        paragraph('Answer key') +
        table(['1', '2'], ['B', 'A']),
      [PLANET, RED],
    ],
    [
      'underlined words as the answers of gaps',
      ['Mars', 'Jupiter', 'Venus']
        .map((name, at) =>
          paragraph(`${at + 1}. The planet `, run(name, '<w:u w:val="single"/>'), ' is far.'),
        )
        .join(''),
      ['Mars', 'Jupiter', 'Venus'].map((name) => `The planet ___ is far. {${name}}`),
    ],
    [
      'tracked changes as accepted, without hidden text',
      paragraph(
        '1. ',
        `<w:del>${run('Smallest')}</w:del>`,
        `<w:ins>${run('Largest')}</w:ins>`,
        run('www', '<w:vanish/>'),
        '?',
      ) + OPTIONS,
      [PLANET],
    ],
  ])('is read with %s', async (_, body, expected) => expect(await briefly(body)).toEqual(expected));

  it.each([
    ['a picture that cannot be shown', paragraph('1. Largest?', picture('d.wmf')) + OPTIONS, 'figure'],
    [
      'an equation that cannot be converted',
      paragraph('1. Largest?', '<w:r><w:object><o:OLEObject ProgID="Equation.3"/></w:object></w:r>') +
        OPTIONS,
      'equation',
    ],
    [
      'a figure that it cites and the file lacks',
      paragraph(picture('a.png')) + paragraph('1. Largest in Figure 4?') + OPTIONS,
      'points to a figure',
    ],
  ])('has a question held for %s', async (_, body, reason) =>
    expect(await briefly(body)).toContainEqual(held(reason)),
  );

  it('has its MathType objects converted', async () => {
    const object = CFB.utils.cfb_new();
    CFB.utils.cfb_add(object, 'Equation Native', [1, 5, 1, 0, 6, 0, 0, 0, 1, 0, 2, 0, 132, 0xc0, 3, 0, 0]);
    const body = paragraph(
      '1. Largest ',
      '<w:r><w:object><o:OLEObject ProgID="Equation.DSMT4" r:id="e.bin"/></w:object></w:r>',
    );
    expect(await briefly(body + OPTIONS, { 'e.bin': Uint8Array.from(CFB.write(object)) })).toEqual([
      'Largest \\(π\\) [Mars / *Jupiter]',
    ]);
  });

  it('gives chapters as folders, and numbers as references', async () => {
    const heading = (text) => paragraph('<w:pPr><w:pStyle w:val="H1"/></w:pPr>', text);
    const two = (first) =>
      paragraph(`${first}. Largest?`) + OPTIONS + paragraph(`${first + 1}. Biggest?`) + OPTIONS;
    const questions = await found(
      heading('Cells') + two(7) + heading('Genes') + two(9),
      {},
      'week 3, part 2.docx',
    );
    expect(questions.map(({ question, reference }) => `${question.folder} ${reference}`)).toEqual([
      'Cells 7',
      'Cells 8',
      'Genes 9',
      'Genes 10',
    ]);
  });

  it('is read where its body is one embedded web page, and refused by name where that is RTF', async () => {
    const chunk = '<w:altChunk r:id="page.htm"/>';
    const page = '<html><body><p>1. Largest?<ol type="A"><li>Mars<li><b>Jupiter</b></ol></body></html>';
    expect(await briefly(chunk, { 'page.htm': page })).toEqual([PLANET]);
    await expect(found(chunk, { 'page.htm': '{\\rtf1 text}' })).rejects.toThrow('embedded RTF');
  });

  it('is read or refused, whatever is in it', { timeout: 20_000 }, async () => {
    const names =
      'p r t tbl tr tc pPr rPr numPr ilvl numId gridSpan tcPr br sym drawing pic blipFill blip anchor object txbxContent wsp oMath f num den m mr e d nary fldChar instrText fldSimple sdt altChunk AlternateContent Choice'.split(
        ' ',
      );
    const values = fc.constantFrom(
      '1',
      '-1',
      '99999999999',
      'begin',
      'end',
      'EQ \\f(1,',
      'a.png',
      '__proto__',
      '',
    );
    const { element } = fc.letrec((tie) => ({
      element: fc
        .tuple(
          fc.constantFrom(...names),
          values,
          fc.array(
            fc.oneof(
              { maxDepth: 4 },
              fc.constantFrom('1. x?', 'A. y', 'B. z', 'Answer: A', 'EQ \\a\\co0(,)'),
              tie('element'),
            ),
            { maxLength: 4 },
          ),
        )
        .map(
          ([name, value, children]) =>
            `<w:${name} ${['val', 'ilvl', 'id', 'embed', 'char', 'instr', 'fldCharType'].map((key) => `w:${key}="${value}"`).join(' ')}>${children.join('')}</w:${name}>`,
        ),
    }));
    await fc.assert(
      fc.asyncProperty(fc.array(element, { maxLength: 6 }), async (elements) => {
        const body = elements.map((each, at) => (at % 2 ? each : `<w:p>${each}</w:p>`)).join('');
        const questions = await found(body).catch((error) => (expect(error).toBeInstanceOf(Refusal), []));
        expect(JSON.stringify(questions).length).toBeLessThan(2_000 + 20 * body.length);
      }),
      { seed: 3, numRuns: 150 },
    );
  });
});

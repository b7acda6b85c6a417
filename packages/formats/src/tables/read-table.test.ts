// Spreadsheets as people save them.
import { toPlainText } from '@aqb/domain';
import { describe, expect, it } from 'vitest';

import { answerStyleChoices, csvTemplate, openMaterial, readMaterial, tablesOf, whatIsMissing } from '..';
import { brief, briefly, read, sourcesOf, workbookOf } from '../../testing/reading';

const PLANET = 'Largest? [Mars / *Jupiter]';
const held = (line, reason) => expect.stringMatching(new RegExp(`^line ${line}: .*${reason}`));
const pasted = (text) => openMaterial(sourcesOf({ 'Pasted text': text }));
const tableIn = async (text) => tablesOf(await pasted(text), {}, 0)[0];

describe('layouts', () => {
  it.each([
    [
      'ratios',
      'stem,answer\nSimplify 6:9,2:3\nSimplify 4:8,1:2',
      ['Simplify 6:9 = 2:3', 'Simplify 4:8 = 1:2'],
    ],
    ['answers that look like numbers', 'stem,answer\nx,007\ny,1/2\nz,1e3', ['x = 007', 'y = 1/2', 'z = 1e3']],
    [
      'several keys',
      'stem,a,b,c,answer\nq,x,y,z,AC\nq,x,y,z,"A,C"\nq,x,y,z,a c',
      Array(3).fill('q [*x / y / *z]'),
    ],
    [
      'a title and empty rows',
      'Week 3, astronomy\n\n;;;\nQUESTION;Option A;Option B;Correct Answer\n\nLargest?;Mars;Jupiter;b',
      [PLANET],
    ],
    ["Excel's separator line", 'sep=;\nquestion;a;b;answer\nLargest?;Mars;Jupiter;B', [PLANET]],
    [
      'a space after each comma',
      'question, a, b, answer\n"Largest, by mass?", Mars, Jupiter, B',
      ['Largest, by mass? [Mars / *Jupiter]'],
    ],
    [
      'Chinese headers',
      '序号,题干（必填）,选项 A,选项B,正确答案,解析\n1,最大？,火星,木星,Ｂ,气态',
      ['最大？ [火星 / *木星] // 气态'],
    ],
    [
      "the option's text",
      'question,a,b,answer\nLargest?,Mars,Jupiter,jupiter\nLargest?,Mars,Jupiter,B. Jupiter',
      [PLANET, PLANET],
    ],
    [
      'options that are numbers',
      'question,a,b,answer\n1+1?,2,1,2\n5+5?,9,10,10',
      ['1+1? [*2 / 1]', '5+5? [9 / *10]'],
    ],
    ['numbers from 1', 'question,a,b,answer\nq,x,y,1\nq,x,y,2', ['q [*x / y]', 'q [x / *y]']],
    ['numbers from 0', 'question,a,b,answer\nq,x,y,1\nq,x,y,0', ['q [x / *y]', 'q [*x / y]']],
    ['an index beside a letter', 'correct,question,a,b,correct_letter\n1,Largest?,Mars,Jupiter,B', [PLANET]],
    [
      'numbered answers and a correct one',
      'Question,Answer 1,Answer 2,Time limit,Correct answer(s)\nLargest?,Mars,Jupiter,20,2',
      [PLANET],
    ],
    [
      'wrong answers',
      'question,correct answer,incorrect 1,incorrect 2\nLargest?,Jupiter,Mars,Earth',
      ['Largest? [Earth / *Jupiter / Mars]'],
    ],
    [
      'options in one cell',
      'question,options,answer\nLargest?,"A. Mars\nB. Jupiter",B\nLargest?,Mars|Jupiter,B',
      [PLANET, PLANET],
    ],
    ['an empty option column', 'question,a,b,c,answer\nLargest?,Mars,,Jupiter,C', [PLANET]],
    ['columns in another order', 'answer,Option B,Option A,question\nB,Jupiter,Mars,Largest?', [PLANET]],
    [
      'a missing option column',
      'question,a,b,d,answer\nq,x,y,z,C\nq,x,y,z,D',
      [held(2, '“C”'), 'q [x / y / *z]'],
    ],
    ['options inside the question', 'question,answer\nLargest? A. Mars B. Jupiter,B', [PLANET]],
    ['a starred option', 'question,a,b\nLargest?,Mars,*Jupiter', [PLANET]],
    [
      'no header',
      'Largest?,Mars,Jupiter,B\nSmallest?,Mars,Jupiter,A',
      [PLANET, 'Smallest? [*Mars / Jupiter]'],
    ],
    [
      'a name that breaks the series',
      'question,A项,B项,C项目,answer\nq,one,two,six,C',
      ['q [one / two / *six]'],
    ],
    ['a header in two rows', 'Question,Options,,Answer\n,A,B,\nLargest?,Mars,Jupiter,B', [PLANET]],
    [
      'the name of a column as the key',
      'question,option_a,option_b,answer\nLargest?,Mars,Jupiter,option_b',
      [PLANET],
    ],
    ['a verdict after each option', 'Largest?,a) Mars (falsch),b) Jupiter (wahr)', [PLANET]],
    ['options that look like labels', 'question,a,b,answer\nHow many?,1.,2.,B', ['How many? [1\\. / *2\\.]']],
    [
      'quotes after a space',
      'question,a,b,answer\nLargest?,Mars, "Jupiter",B\nLargest?,Mars,Jupiter,B',
      [PLANET, PLANET],
    ],
    ['a late byte-order mark', 'question,answer\n"Hamlet" by?,Will\n\ufeff', ['"Hamlet" by? = Will']],
    [
      'a row for each option',
      'Question,Option,Correct,Feedback\nLargest?,Mars,,Small\n,Jupiter,x,Huge\nRed?,Mars,x,\n,Venus,,',
      [`${PLANET} // A: Small\n\nB: Huge`, 'Red? [*Mars / Venus]'],
    ],
    [
      'a reason after each option',
      'Question,Option 1,Explanation 1,Option 2,Explanation 2,Correct,Overall explanation\nLargest?,Mars,Small,Jupiter,,2,Gas',
      [`${PLANET} // Gas\n\nA: Small`],
    ],
    [
      'a second table under the first',
      'Question,A,B,Answer\nLargest?,Mars,Jupiter,B\nQuestion,Answer,Points\nWhy?,So,1',
      [PLANET, 'Why? = So'],
    ],
    [
      'a sign as the separator',
      'Largest, by mass?#Mars, Jupiter#Jupiter\nRed, all over?#Mars, Venus#Mars',
      ['Largest, by mass? [Mars / *Jupiter]', 'Red, all over? [*Mars / Venus]'],
    ],
    [
      'wrong answers down the rows',
      'Question,Right,Wrong\nLargest?,Jupiter,Mars\n,,Venus',
      ['Largest? [*Jupiter / Mars / Venus]'],
    ],
    [
      'a case beside the first of its questions',
      'Case,Question,Answer\nA boy coughs.,Why?,Cold\n,Cure?,Rest\nA girl limps.,Why?,Sprain\n,Cure?,Ice',
      [
        'A boy coughs.\n\nWhy? = Cold',
        'A boy coughs.\n\nCure? = Rest',
        'A girl limps.\n\nWhy? = Sprain',
        'A girl limps.\n\nCure? = Ice',
      ],
    ],
    [
      'a main question over its parts',
      '大题题干,小题题干,答案\nA boy coughs.,,\n,Why?,Cold\nSalt?,,NaCl',
      ['A boy coughs.\n\nWhy? = Cold', 'Salt? = NaCl'],
    ],
    [
      'options under their question',
      'Question,Answer\nLargest?,B\n(A) Mars (B) Jupiter,\n判断题,\nIce sinks.,F',
      [PLANET, 'Ice sinks. [True / *False]'],
    ],
    [
      'cards among other columns',
      '4,low,bajo,adjective,INSERT INTO words VALUES (low and its translation)\n5,high,alto,adjective,INSERT INTO words VALUES (high and its translation)',
      [expect.stringMatching(/^low = bajo/), expect.stringMatching(/^high = alto/)],
    ],
    [
      'a formula in the figure column',
      'Question,Figure,Answer\nSolve:,$x + 1 = 3$,2',
      ['Solve:\n\n$x + 1 = 3$ = 2'],
    ],
    [
      'tables side by side',
      'Question,Answer,,Question,Answer\nWhy?,So,,How?,Thus\nWho?,Me,,,',
      ['Why? = So', 'Who? = Me', 'How? = Thus'],
    ],
    [
      'short names with one prefix',
      'qstem,qA,qB,qC,qTrue\nLargest?,[A] Mars,[B] Venus,[C] Jupiter,3',
      ['Largest? [Mars / Venus / *Jupiter]'],
    ],
    [
      'answers beside a correct answer',
      'Question Name,Question Text,Answers,Correct\nQ one,Largest?,Mars;Jupiter,Jupiter',
      [PLANET],
    ],
    ['numbered blanks', 'question,answer\n___ and ___,第1空: Na 第2空：Cl', ['___ and ___ {Na; Cl}']],
    ['a repeated header', 'front,back\nuno,one\nfront,back\ndos,two', ['uno = one', 'dos = two']],
    [
      'quotes that are only text',
      'question,answer\n"Hamlet" is by?,Shakespeare\n"a, b",c',
      ['"Hamlet" is by? = Shakespeare', 'a, b = c'],
    ],
    [
      'true or false, but not fluorine',
      'question,answer\nIce floats.,TRUE\nFluorine?,F',
      ['Ice floats. [*True / False]', 'Fluorine? = F'],
    ],
    [
      'gaps',
      'question,answer\n___ and ___,"f(a, b), Na|sodium"\n___?,|x|',
      ['___ and ___ {f(a, b); Na|sodium}', '___? {|x|}'],
    ],
  ])('reads %s', async (_, csv, expected) => expect(await briefly('bank.csv', csv)).toEqual(expected));

  it.each([
    ['tabs', 'uno\tone, single\ndos\ttwo'],
    ['dashes', 'uno - one, single\ndos - two'],
    ['bars', 'uno | one, single\ndos | two'],
    ['a Markdown table', '| Term | Meaning |\n|---|---|\n| uno | one, single |\n| dos | two |'],
  ])('reads cards parted by %s in a text file', async (_, text) =>
    expect(await briefly('cards.txt', text)).toEqual(['uno = one, single', 'dos = two']),
  );

  it('gives headings, numbers and a shared case to the questions under them', async () => {
    const story =
      'Questions 2-3: A probe passes two planets on its way out of the system, and measures both of them.';
    const csv = `Question,A,B,Answer\nSpace\n1. First?,x,y,A\n"${story}"\n2. Larger?,x,y,A\n3. Redder?,x,y,B\nTCP/IP\n4. Last?,x,y,A`;
    const found = await read('bank.csv', csv);
    expect(found.map(({ question: { folder, reference, stem } }) => [...folder, reference, stem])).toEqual([
      ['Space', '1', 'First?'],
      ['Space', '2', `${story}\n\nLarger?`],
      ['Space', '3', `${story}\n\nRedder?`],
      ['TCP/IP', '4', 'Last?'],
    ]);
  });

  it('keeps an empty line inside a cell, and a row that starts with #', async () => {
    const found = await read('bank.csv', 'stem,answer\n"Given R=2\n\nFind 3R",6\n# of carpal bones?,8');
    expect(found.map(({ line }) => line)).toEqual([2, 5]);
    expect(found[0].question.stem).toBe('Given R=2\n\nFind 3R');
    expect(toPlainText(found[1].question.stem)).toBe('# of carpal bones?');
  });

  it('keeps lines right across slices of a long file', async () => {
    const found = await read('bank.csv', `stem,answer\n${'"two\nlines, here",x\n'.repeat(20_000)}`);
    expect(found).toHaveLength(20_000);
    expect(
      found.every(({ line, question }, at) => line === 2 + 2 * at && question.stem === 'two\nlines, here'),
    ).toBe(true);
  });

  it('shows characters as written and keeps formulas', async () => {
    const [{ question }] = await read('bank.csv', 'stem,answer\n2*3*4 or **x** or $a*b*c$?,24');
    expect(toPlainText(question.stem)).toBe('2*3*4 or **x** or $a*b*c$?');
    expect(question.stem).toContain('$a*b*c$');
  });

  it('reads its own template', async () => {
    const found = await read('template.csv', csvTemplate());
    expect(found.map(({ question, problem }) => problem ?? question.type)).toEqual([
      'choice',
      'choice',
      'choice',
      'blank',
      'open',
    ]);
    expect(brief(found[3])).toBe('Table salt is made of ___ and ___. {sodium|Na; chlorine|Cl}');
    expect(found[0].question).toMatchObject({ tags: ['planets'], folder: ['Science', 'Space'] });
  });
});

describe('what is held for review', () => {
  it('holds a missing, unknown or contradicted answer', async () => {
    const csv = 'question,a,b,answer,correct\nq,x,y,,\nq,x,y,E,\nq,x,y,A,B\nq,x,y,A,A';
    expect(await briefly('bank.csv', csv)).toEqual([
      held(2, 'No answer'),
      held(3, '“E”'),
      held(4, 'A and B'),
      'q [*x / y]',
    ]);
  });

  it('does not take the numbers of a list for the fronts of cards', async () => {
    const found = await read(
      'list.txt',
      '1.\tName the largest planet.\n2.\tName the red one.\n3.\tName ours.',
    );
    expect(found.map(({ problem }) => problem?.code)).toEqual(Array(3).fill('noAnswer'));
  });

  it('holds a row with an unquoted comma, with all its text', async () => {
    const [found] = await read('bank.csv', 'question,answer\nParis, France is in?,Europe');
    expect(brief(found)).toEqual(held(2, '3 cells'));
    expect(found.question.explanation).toBe('Europe');
  });

  it('holds a row that lacks a cell, whose answer would be a wrong option', async () => {
    const sentence = 'It is the largest of the planets, and heavier than all the others together';
    const csv = `Term,Category,Correct,Wrong 1,Wrong 2\nMars,Space,Red,Blue,Green\nJupiter,"${sentence}",Small,Rocky,`;
    expect(await briefly('bank.csv', csv)).toEqual(['Mars [Blue / Green / *Red]', held(3, '4 cells')]);
  });

  it('asks whether numbers start at 0 when the file does not say', async () => {
    const material = await pasted('question,a,b,c,answer\nq,x,y,z,1\nq,x,y,z,2');
    const [table] = tablesOf(material, {}, 0);
    const readAs = async (answerStyle) =>
      (
        await readMaterial(material, { corrections: { 0: { tables: { 0: { ...table, answerStyle } } } } })
      ).questions.map(brief);
    expect(answerStyleChoices(table)).toEqual(['fromOne', 'fromZero']);
    expect(await readAs(undefined)).toEqual([held(2, 'count from 0'), held(3, 'count from 0')]);
    expect(await readAs('fromZero')).toEqual(['q [x / *y / z]', 'q [x / y / *z]']);
  });

  it('asks about columns that it does not know', async () => {
    expect(whatIsMissing(await tableIn('Question\tPoints\tLevel\nWhy?\t1\thard'))).toMatch(/answer/);
  });
});

describe('workbooks', () => {
  it('keeps text and row numbers across the slices of a long sheet', async () => {
    const rows = Array.from({ length: 4_000 }, (_, at) =>
      at % 7 ? [`问题 ${at + 2}`, `answer ${at + 2}`] : [],
    );
    const found = await read('bank.xlsx', workbookOf({ Long: [['question', 'answer'], ...rows] }));
    expect(found).toHaveLength(rows.filter(({ length }) => length).length);
    expect(found.filter((one) => brief(one) !== `问题 ${one.line} = answer ${one.line}`)).toEqual([]);
  });

  it.each([
    [0.5, 9, '50%'],
    [0.75, 12, '3/4'],
    [2.5, 2, '2.50'],
    [7, '000', '007'],
    [9.81, '0.0&quot; m/s²&quot;', '9.8 m/s²'],
    [46418, 'd mmmm yyyy', '31 January 2027'],
    [46418, 14, '2027-01-31'],
    [0.1 + 0.2, 'General', '0.3'],
  ])('reads %d in format %s as it is shown', async (stored, format, shown) => {
    const sheet = workbookOf(
      {
        One: [
          ['question', 'answer'],
          ['How much?', [stored, 1]],
        ],
      },
      [0, format],
    );
    expect(await briefly('bank.xlsx', sheet)).toEqual([`How much? = ${shown}`]);
  });

  it('reads every sheet, taking the type from its name', async () => {
    const found = await read(
      'bank.xlsx',
      workbookOf({
        Choice: [
          [],
          ['Astronomy'],
          ['Question', 'A', 'B', 'Answer'],
          ['0.1 + 0.2?', 0.30000000000000004, 3, 'A'],
          [],
          [null, 'stray'],
        ],
        Empty: [],
        判断题: [
          ['题干', '答案'],
          ['冰会浮起', 'T'],
        ],
        填空题: [
          ['题干', '空 1', '空  2'],
          ['两种元素', '氢', '氧'],
        ],
      }),
    );
    expect(found.map(brief)).toEqual([
      '0.1 + 0.2? [*0.3 / 3]',
      held(6, 'not part'),
      '冰会浮起 [*正确 / 错误]',
      '两种元素 {氢; 氧}',
    ]);
    expect(found[0]).toMatchObject({ sheet: 'Choice', line: 4 });
  });
});

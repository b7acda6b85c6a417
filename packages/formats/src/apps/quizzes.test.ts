// GIFT, Moodle XML and QTI, from the bytes of the file to questions.
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { idOf, importFile, pictureOf } from '../../testing/questions';
import { brief } from '../../testing/reading';

const read = async (name, content) => (await importFile(name, content)).questions;
const held = (type) => expect.stringContaining(`type “${type}”`);

describe('GIFT', () => {
  it.each([
    ['Note: is 1 \\= 1? {=yes \\{a\\} ~no\\: never}', 'Note: is 1 = 1? [*yes {a} / no: never]'],
    [
      '::Q1::[html]<p>Pick</p>{~%50%a ~%50%b ~%-100%c#Too small ####Both.}',
      'Pick [*a / *b / c] // Both.\n\n“c”: Too small',
    ],
    [
      'Solve \\(x^{2} \\neq 4\\) {\n~x = 2\n\n=x = 3#Correct!\n}',
      'Solve \\(x^{2} \\neq 4\\) [x = 2 / *x = 3]',
    ],
    ['The Sun is cold.{F#It is hot.}', 'The Sun is cold. [True / *False] // It is hot.'],
    ['Oslo is in {=Norway =%100%*Norge* =%50%Europe}, up north.', 'Oslo is in ___, up north. {Norway|Norge}'],
    ['Oslo is {~south =north} of Rome.', 'Oslo is ___ of Rome. [south / *north]'],
    ['A {1:SA:=cat} and {1:MC:~=a dog~an owl}.', 'A ___ and ___ (a dog / an owl). {cat; a dog}'],
    ['Два? {=да#Верно! ~нет#Это неверно, их два}', 'Два? [*да / нет] // “нет”: Это неверно, их два'],
    ['Why?{####Because.}', 'Why? = Because.'],
    ['Match {=a -> 1 =b -> 2}', held('matching')],
  ])('reads %s', async (text, expected) =>
    expect((await read('quiz.txt', text)).map(brief)).toEqual([expected]),
  );

  it('keeps categories, tags, ids and tolerances, with or without empty lines', async () => {
    const questions = await read(
      'quiz.txt',
      '$CATEGORY: $course$/top/Physics/AC//DC\n// [id:P-1] [tag:units]\n::g::What is g?{#9.81:0.05}\nPick one {#1..2}\n\nRead this first.\n',
    );
    expect(questions[0]).toMatchObject({
      line: 3,
      question: { reference: 'P-1', tags: ['units'], folder: ['Physics', 'AC/DC'] },
    });
    expect(questions.map(({ question }) => question.blanks[0])).toEqual([
      { accepted: ['9.81'], match: 'number', tolerance: 0.05 },
      { accepted: ['1.5'], match: 'number', tolerance: 0.5 },
      undefined,
    ]);
    expect(brief(questions[2])).toEqual(held('description'));
  });
});

describe('Moodle XML', () => {
  const question = (type, text, more = '', files = '') =>
    `<question type="${type}"><name><text>Title</text></name><questiontext format="html"><text><![CDATA[${text}]]></text>${files}</questiontext>${more}</question>\n`;
  const answer = (fraction, text, more = '') =>
    `<answer fraction="${fraction}"><text>${text}</text>${more}</answer>`;
  const quiz = (...questions) =>
    read('quiz.xml', `<?xml version="1.0"?>\n<quiz>\n${questions.join('')}</quiz>`);

  it.each([
    [
      question(
        'multichoice',
        'Pick',
        answer(50, 'a') + answer(100, 'b', '<feedback><text>It is b.</text></feedback>'),
      ),
      'Pick [a / *b] // It is b.',
    ],
    [
      question(
        'multichoice',
        'Pick',
        `<single>false</single>${answer(60, 'a')}${answer(40, 'b')}${answer(-100, '<b>c</b>')}`,
      ),
      'Pick [*a / *b / **c**]',
    ],
    [question('truefalse', 'So?', answer(100, 'false') + answer(0, 'true')), 'So? [True / *False]'],
    [question('shortanswer', 'It is _____.', answer(100, 'a*') + answer(0, '*')), 'It is _____. {a}'],
    [
      question('cloze', '{1:SA:=Oslo~x#no} has {1:NM:=7:1} in {:MC:Sweden~%100%Norway}'),
      '___ has ___ in ___ (Norway / Sweden) {Oslo; 7; Norway}',
    ],
    [question('cloze', 'Capital? {1:MCV:Rome~=Oslo}'), 'Capital? [Rome / *Oslo]'],
    [question('essay', 'Why?', '<graderinfo><text>Because.</text></graderinfo>'), 'Why? = Because.'],
    [question('essay', 'Why?'), 'line 3: No answer is given.'],
    [question('ddwtos', 'A [[1]]', '<dragbox><text>cat</text></dragbox>'), held('drag and drop into text')],
    [question('stack', 'Integrate'), held('stack')],
  ])('reads %s', async (xml, expected) => expect((await quiz(xml)).map(brief)).toEqual([expected]));

  it('keeps categories and tolerances, and tells apart two pictures of one name', async () => {
    const pictures = [pictureOf('first'), pictureOf('second')];
    const withPicture = (bytes) =>
      question(
        'numerical',
        '<img src="@@PLUGINFILE@@/a%20b.png?time=1">',
        answer(100, '2.5', '<tolerance>0.1</tolerance>'),
        `<file name="a b.png" encoding="base64">${Buffer.from(bytes).toString('base64')}</file>`,
      );
    const category =
      '<question type="category"><category><text>$course$/top/Default for X/Optics</text></category></question>';
    expect((await quiz(category, ...pictures.map(withPicture))).map((found) => found.question)).toMatchObject(
      pictures.map((bytes) => ({
        stem: `![](${idOf(bytes)})`,
        folder: ['Optics'],
        blanks: [{ accepted: ['2.5'], match: 'number', tolerance: 0.1 }],
      })),
    );
  });

  it('refuses another program’s XML', () =>
    expect(read('quiz.xml', '<quiz><question>Why?</question></quiz>')).rejects.toThrow(
      /no Moodle questions/,
    ));

  it('expands no entity', async () => {
    const xml = `<!DOCTYPE quiz [<!ENTITY x SYSTEM "secret.txt">]><quiz>${question('shortanswer', 'What?', answer(100, '&x;'))}</quiz>`;
    expect((await read('quiz.xml', xml)).map(brief)).toEqual(['What? {&x;}']);
  });
});

describe('QTI', () => {
  const text = (html) => `<material><mattext texttype="text/html"><![CDATA[${html}]]></mattext></material>`;
  const choices = (ident, labels, name = '') =>
    `<response_lid ident="${ident}">${name && text(name)}<render_choice>${labels.map((label) => `<response_label ident="${label}">${text(label)}</response_label>`).join('')}</render_choice></response_lid>`;
  const is = (value, response = 'r') => `<varequal respident="${response}">${value}</varequal>`;
  const rule = (test, result = '<setvar action="Set">100</setvar>') =>
    `<respcondition><conditionvar>${test}</conditionvar>${result}</respcondition>`;
  const TYPED = '<response_str ident="r"><render_fib><response_label ident="a"/></render_fib></response_str>';
  const item = (type, presentation, rules = '', more = '') =>
    `<item ident="i" title="Question"><itemmetadata><qtimetadata><qtimetadatafield><fieldlabel>question_type</fieldlabel><fieldentry>${type}_question</fieldentry></qtimetadatafield></qtimetadata></itemmetadata><presentation>${presentation}</presentation><resprocessing>${rules}</resprocessing>${more}</item>`;
  const zipOf = (xml, more) =>
    zipSync({ 'imsmanifest.xml': strToU8('<manifest/>'), 'q/q.xml': strToU8(xml), ...more });
  const quiz = (items, more) =>
    read(
      'export.zip',
      zipOf(
        `<questestinterop><assessment title="Week 1"><section ident="root_section">${items}</section></assessment></questestinterop>`,
        more,
      ),
    );

  it.each([
    [
      item(
        'multiple_choice',
        text('Pick') + choices('r', ['a', 'b']),
        rule(is('a'), '<displayfeedback linkrefid="a_fb"/>') + rule(is('b')),
        `<itemfeedback ident="a_fb">${text('Too small')}</itemfeedback><itemfeedback ident="general_fb">${text('Why')}</itemfeedback>`,
      ),
      'Pick [a / *b] // Why\n\n“a”: Too small',
    ],
    [
      item(
        'multiple_answers',
        text('Pick') + choices('r', ['a', 'b', 'c']),
        rule(`<and>${is('a')}<not>${is('b')}</not>${is('c')}</and>`),
      ),
      'Pick [*a / b / *c]',
    ],
    [item('short_answer', text('Salt?') + TYPED, rule(is('NaCl') + is('halite'))), 'Salt? {NaCl|halite}'],
    [
      item(
        'fill_in_multiple_blanks',
        text('[y] and [x]') + choices('rx', ['a', 'b'], 'x') + choices('ry', ['c'], 'y'),
        rule(is('a', 'rx')) + rule(is('c', 'ry')),
      ),
      '___ and ___ {c; a|b}',
    ],
    [
      item(
        'essay',
        text('Why?') + TYPED,
        rule('<other/>', ''),
        `<itemfeedback ident="general_fb">${text('Because.')}</itemfeedback>`,
      ),
      'Why? = Because.',
    ],
    [item('matching', text('Match') + choices('r', ['a', 'b'], 'x'), rule(is('a'))), held('matching')],
    [item('calculated', text('[x]+1') + TYPED), held('calculated')],
  ])('reads item %#', async (xml, expected) => expect((await quiz(xml)).map(brief)).toEqual([expected]));

  it('keeps the quiz as a folder, a picture and a tolerance', async () => {
    const picture = pictureOf('lens');
    const range = rule(`<or>${is('9.8')}<and><vargte>9.7</vargte><varlte>9.9</varlte></and></or>`);
    const stem = text('<img src="%24IMS-CC-FILEBASE%24/Uploaded%20Media/a.png?canvas_download=1">');
    const files = {
      'web_resources/other/a.png': pictureOf('other'),
      'web_resources/Uploaded Media/a.png': picture,
    };
    expect((await quiz(item('numerical', stem + TYPED, range), files))[0].question).toMatchObject({
      stem: `![](${idOf(picture)})`,
      folder: ['Week 1'],
      blanks: [{ accepted: ['9.8'], match: 'number', tolerance: 0.1 }],
    });
  });

  it('names a later version of the standard', () =>
    expect(read('export.zip', zipOf('<assessmentItem/>'))).rejects.toThrow(/QTI 2/));
});

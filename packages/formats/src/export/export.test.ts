// Whatever is exported imports back the same.
import { contentOf, letteredOptions, mediaIdsIn, toPlainText } from '@aqb/domain';
import { joinBytes } from '@aqb/zip';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { exportQuestions, noteHtml, paperHtml, writeNote, writeShare } from '..';
import { importFile, PICTURES, questionsMadeOf, readPicture } from '../../testing/questions';

const [PICTURE] = PICTURES.keys();
const loose = (type, fields, more = {}) => ({ ...contentOf(type, fields), tags: [], folder: [], ...more });

async function bytesOf(write) {
  const pieces = [];
  await write({ write: async (bytes) => void pieces.push(bytes) });
  return joinBytes(pieces);
}

function exported(questions, format) {
  const pages = [questions.slice(0, 2), questions.slice(2)];
  return format === 'share'
    ? bytesOf((sink) => writeShare(pages, sink, readPicture))
    : exportQuestions(pages, format, readPicture);
}

async function imported(name, content) {
  const { questions, saved } = await importFile(name, content);
  return {
    saved,
    questions: questions.map(
      ({ problem, question, reference, paused }) => problem ?? { reference, paused, ...question },
    ),
  };
}

it.each([
  ['csv', 'csv'],
  ['md', 'md'],
  ['share', 'aqbank'],
  ['moodle', 'xml'],
])('brings any bank back from %s', (format, extension) =>
  fc.assert(
    fc.asyncProperty(questionsMadeOf(), async (questions) => {
      const back = await imported(`bank.${extension}`, await exported(questions, format));
      expect(back.questions).toEqual(questions);
      if (format === 'csv' || format === 'md') return;
      const shown = mediaIdsIn(JSON.stringify(questions)).filter((id) => back.saved.has(id));
      expect(shown.map((id) => [...back.saved.get(id)])).toEqual(shown.map((id) => [...PICTURES.get(id)]));
      if (!JSON.stringify(questions).includes('`'))
        expect(shown).toEqual(mediaIdsIn(JSON.stringify(questions)));
    }),
    { seed: 5, numRuns: 150 },
  ),
);

describe('what Moodle itself reads', () => {
  const words = (markdown) =>
    toPlainText(markdown)
      .replace(/\\[()]|[\s$]/g, '')
      .replace(/_+/g, '_');
  const gist = ({ type, stem, options, correctKeys, blanks, tags, folder, reference }) => ({
    ...{ type, correctKeys, tags, folder, reference },
    stem: words(stem).replace(blanks.length > 1 ? /(?:\d\._)+$/ : /$/, ''),
    pictures: mediaIdsIn(stem + JSON.stringify(options)),
    options: options.map(({ text }) => words(text)),
    answers: blanks.map(({ accepted }) => accepted),
  });
  const banks = questionsMadeOf([
    ...'=~#:{}<&%"',
    'word',
    ' é ',
    ' ___ ',
    ' $x_{1}$ ',
    ' **bold** ',
    `\n\n![](${PICTURE})\n\n`,
  ]);

  it('says the same in Moodle XML without the Markdown that we keep beside it', () =>
    fc.assert(
      fc.asyncProperty(banks, async (questions) => {
        const xml = (await exported(questions, 'moodle')).replace(/<markdown>[^]*?<\/markdown>/g, '');
        expect((await imported('bank.xml', xml)).questions.map(gist)).toEqual(questions.map(gist));
      }),
      { seed: 6, numRuns: 100 },
    ));

  it('says the same in GIFT, where several blanks become an open-ended question', () =>
    fc.assert(
      fc.asyncProperty(banks, async (questions) => {
        const expected = questions.map((question) =>
          question.blanks.length > 1 ? { ...question, type: 'open', blanks: [] } : question,
        );
        const back = await imported('bank.gift.txt', await exported(questions, 'gift'));
        const withoutReference = (question, at) => ({
          ...gist(question),
          reference: questions[at].reference && question.reference,
        });
        expect(back.questions.map(withoutReference)).toEqual(expected.map(gist));
      }),
      { seed: 7, numRuns: 100 },
    ));

  it('takes the HTML when someone has changed it', async () => {
    const xml = await exported([loose('open', { stem: 'Solve $x=1$', referenceAnswer: '1' })], 'moodle');
    expect(xml).toContain('<text>Solve \\(x=1\\)</text>');
    const { questions } = await imported('bank.xml', xml.replace('\\(x=1', '\\(x=2'));
    expect(questions[0].stem).toBe('Solve \\(x=2\\)');
  });
});

describe('in a spreadsheet', () => {
  const csvOf = (stem) => exported([loose('open', { stem, referenceAnswer: '+2' })], 'csv');

  it.each(['=1+1', '-5 + 3 = ?', "'=quoted", '@home'])('%s stays text', async (stem) => {
    expect(await csvOf(stem)).toContain(`open,'${stem},,,,,,,,,'+2,`);
    expect((await imported('bank.csv', await csvOf(stem))).questions[0].stem).toBe(stem);
  });

  it.each(['a;=2+2', 'a\t=2+2'])('%j is quoted', async (stem) =>
    expect(await csvOf(stem)).toContain(`,"${stem}",`),
  );

  it.each(['a;=2+2;b', 'a;@SUM(1)', 'a\n-1+cmd|x!A0'])(
    '%j starts no formula where only semicolons split',
    async (stem) => {
      const cells = Papa.parse(await csvOf(stem), { delimiter: ';', newline: '\n' }).data.flat();
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
      expect((await imported('bank.csv', await csvOf(stem))).questions[0].stem).toBe(stem);
    },
  );
});

describe('a shared file', () => {
  const bank = [loose('open', { stem: `![](${PICTURE})`, referenceAnswer: 'A cell' }, { uuid: 'u1' })];

  it('holds questions and their pictures only, and names them for a later edition', async () => {
    const file = await exported(bank, 'share');
    expect(Object.keys(unzipSync(file))).toEqual([
      'questions/1.json',
      PICTURE.replace(':', '/'),
      'shared-questions.json',
    ]);
    expect((await importFile('renamed.zip', file)).questions[0].externalId).toBe('share:u1');
  });

  it.each([
    ['shared-questions.json', '{"format":2}', /newer version/],
    ['questions/1.json', '[{"stem":1}]', /damaged/],
  ])('is refused when %s is %s', async (name, text, message) => {
    const file = zipSync({ ...unzipSync(await exported(bank, 'share')), [name]: strToU8(text) });
    await expect(importFile('bank.aqbank', file)).rejects.toThrow(message);
  });
});

describe('on paper', () => {
  const tools = {
    formula: (tex) => `<i class="katex">${tex}</i>`,
    formulaStyles: '/* formulas */',
    readPicture,
  };
  const questions = [
    loose('choice', {
      stem: `Which <script>? ![](${PICTURE})`,
      options: letteredOptions(['Mars', 'Jupiter']),
      correctKeys: ['B'],
      explanation: 'Widest.',
    }),
    loose('blank', { stem: '$g$ is ___', blanks: [{ accepted: ['9.8'], match: 'number', tolerance: 0.1 }] }),
    loose('open', { stem: 'Why? ![](https://example.org/a.png)', referenceAnswer: 'Because.' }),
  ];
  const wordsOn = (html) =>
    html
      .split('<body>')[1]
      .replace(/<[^>]*>|&nbsp;/g, ' ')
      .replace(/\s+/g, ' ');

  it.each([
    ['end', /Jupiter 2\. .* Answers 1\. B Widest\. 2\. 9\.8 ± 0\.1 3\. Because\. $/],
    ['after', /Jupiter B Widest\. 2\. g is 9\.8 ± 0\.1 3\. Why\? .* Because\. $/],
    ['none', /^(?!.*(?:Widest|9\.8|Because)).*Jupiter 2\./],
  ])('puts the key at “%s”', async (keyPlace, expected) => {
    const html = await paperHtml({ title: 'Space', questions, keyPlace }, tools);
    expect(wordsOn(html)).toMatch(expected);
    expect(html.match(/src="[^:]*/g)).toEqual(['src="data']);
    expect(html).not.toContain('<script>');
  });

  it('prints a note, and exports it as Markdown with its pictures beside it', async () => {
    const note = { title: 'Cells', markdown: `$x$ ![](${PICTURE})` };
    expect(await noteHtml(note, tools)).toMatch(/formulas[^]*Cells[^]*class="katex">x[^]*data:image\/png/);
    const files = unzipSync(await bytesOf((sink) => writeNote(note, sink, readPicture)));
    const path = PICTURE.replace('media:', 'images/');
    expect([strFromU8(files['note.md']), files[path]]).toEqual([
      `# Cells\n\n$x$ ![](${path})\n`,
      PICTURES.get(PICTURE),
    ]);
    expect(
      strFromU8(await bytesOf((sink) => writeNote({ title: '', markdown: 'a' }, sink, readPicture))),
    ).toBe('a\n');
  });
});

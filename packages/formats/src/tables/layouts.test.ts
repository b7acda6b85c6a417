// One bank, written in many table and JSON layouts under invented names, reads back the same.
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { read, workbookOf } from '../../testing/reading';

function writerOf(seed) {
  const random = () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (least, most) => least + Math.floor(random() * (most - least + 1));
  const pick = (items) => items[between(0, items.length - 1)];
  const word = () =>
    Array.from({ length: between(3, 4) }, () => pick([...'bgklmnvz']) + pick([...'aeiou'])).join('');
  const words = (least, most) => Array.from({ length: between(least, most) }, word).join(' ');
  const shuffled = (items) =>
    items
      .map((item) => [random(), item])
      .sort(([left], [right]) => left - right)
      .map(([, item]) => item);
  return { random, between, pick, word, words, shuffled };
}

function bankOf({ between, pick, words, shuffled }) {
  const [count, width, ending] = [between(24, 40), between(3, 5), pick(['?', '?', ':', ''])];
  const chapters = [words(1, 2), words(1, 2), words(1, 2)];
  // Every place is correct at least once, as in any real bank of this size.
  const keys = shuffled(Array.from({ length: count }, (_, at) => at % width));
  return Array.from({ length: count }, (_, at) => ({
    stem: words(6, 12) + ending,
    options: Array.from({ length: width }, () => words(1, 3)),
    reason: `${words(10, 16)}.`,
    chapter: chapters[Math.floor((3 * at) / count)],
    key: keys[at],
  }));
}

const keyWriters = (word, name = word()) => [
  ({ key }) => 'ABCDE'[key],
  ({ key }) => 'abcde'[key],
  ({ key }) => 'АБВГД'[key],
  ({ key }) => `${name} ${'ABCDE'[key]}`,
  ({ key }) => key + 1,
  ({ key }) => key,
  ({ key, options }) => options[key],
];
const flagsOf = ({ pick, word }) =>
  pick([
    ['1', '0'],
    ['true', 'false'],
    ['x', ''],
    [word(), word()],
  ]);

/** Each column is a name and what it takes from a question. */
function wideRows(bank, writer) {
  const { pick, word, random } = writer;
  const [family, flagName, [yes, no]] = [word(), word(), flagsOf(writer)];
  const nameOption = pick([
    (at) => family + (at + 1),
    (at) => `${family} ${'ABCDE'[at]}`,
    (at) => 'αβγδε'[at],
    word,
  ]);
  const places = [...bank[0].options.keys()];
  const options = places.map((at) => [nameOption(at), (question) => question.options[at]]);
  const flags = places.map((at) => [`${flagName} ${at + 1}`, ({ key }) => (key === at ? yes : no)]);
  const key = [word(), pick(keyWriters(word))];
  const mark = pick(['|', '\n', '; ']);
  const stem = [word(), (question) => question.stem];
  const core = pick([
    [stem, ...options, key],
    [stem, ...options, key],
    [stem, key, ...options],
    [key, stem, ...options],
    [stem, ...options, ...flags],
    [stem, ...places.flatMap((at) => [options[at], flags[at]])],
    [
      stem,
      ...places.map((at) => [nameOption(at), (each) => (each.key === at ? '*' : '') + each.options[at]]),
    ],
    [stem, [word(), (each) => each.options.map((text, at) => `${'ABCDE'[at]}) ${text}`).join(' ')], key],
    [stem, [word(), (each) => each.options.join(mark)], [word(), (each) => each.options[each.key]]],
  ]);
  const perhaps = (column) => (random() < 0.5 ? [[word(), column]] : []);
  const columns = [
    ...perhaps((_, at) => at + 1),
    ...perhaps(({ chapter }) => chapter),
    ...core,
    ...perhaps(({ reason }) => reason),
    ...perhaps(() => 1),
  ];
  return [
    columns.map(([name]) => name),
    ...bank.map((each, at) => columns.map(([, cell]) => cell(each, at))),
  ];
}

function rowPerOption(bank, writer) {
  const [[yes, no], repeats] = [flagsOf(writer), writer.random() < 0.5];
  const rows = bank.flatMap(({ stem, options, key }) =>
    options.map((text, at) => [at === 0 || repeats ? stem : '', text, at === key ? yes : no]),
  );
  return [[writer.word(), writer.word(), writer.word()], ...rows];
}

function sheetOf(bank, writer) {
  const { pick, words, random } = writer;
  const [header, ...body] = pick([wideRows, wideRows, wideRows, rowPerOption])(bank, writer);
  const rows = [...(random() < 0.3 ? [[words(2, 4)]] : []), ...(random() < 0.7 ? [header] : []), ...body];
  if (random() < 0.3) return ['bank.xlsx', workbookOf({ Sheet1: rows })];
  return ['bank.csv', Papa.unparse(rows, { delimiter: pick([',', ';', '\t']) })];
}

function jsonOf(bank, { pick, word, random }) {
  const [stem, list, text, flag, key, chapter, inner] = Array.from({ length: 7 }, word);
  const writeKey = pick(keyWriters(word));
  const lettered = (options, name) => Object.fromEntries(options.map((option, at) => [name(at), option]));
  const body = pick([
    (each) => ({ [list]: each.options, [key]: writeKey(each) }),
    (each) => ({ [list]: each.options, [key]: [writeKey(each)] }),
    (each) => ({ [list]: lettered(each.options, (at) => 'abcde'[at]), [key]: writeKey(each) }),
    (each) => ({ ...lettered(each.options, (at) => list + (at + 1)), [key]: writeKey(each) }),
    (each) => ({ [list]: each.options.map((option, at) => ({ [text]: option, [flag]: at === each.key })) }),
    (each) => ({ [list]: each.options.map((option, at) => [option, at === each.key]) }),
  ]);
  const hasIds = random() < 0.5;
  const record = (each) => ({
    ...(hasIds && { id: bank.indexOf(each) + 1 }),
    [stem]: each.stem,
    ...body(each),
  });
  const chapters = [...new Set(bank.map((each) => each.chapter))].map((name) => [
    name,
    bank.filter((each) => each.chapter === name).map(record),
  ]);
  if (random() < 0.2) return ['bank.jsonl', bank.map((each) => JSON.stringify(record(each))).join('\n')];
  const root = pick([
    bank.map(record),
    { [chapter]: word(), [inner]: bank.map(record) },
    Object.fromEntries(chapters),
    chapters.map(([name, records]) => ({ [chapter]: name, [inner]: records })),
  ]);
  return ['bank.json', JSON.stringify(root)];
}

it.each([
  ['a sheet', sheetOf],
  ['JSON', jsonOf],
])('reads a bank back from any layout of %s', async (_, write) => {
  const readsBack = fc.asyncProperty(fc.noShrink(fc.nat()), async (seed) => {
    const writer = writerOf(seed);
    const bank = bankOf(writer);
    const [name, content] = write(bank, writer);
    const lineOf = (stem, options, keys) => `${stem} [${options}] ${keys}`;
    expect(
      (await read(name, content)).map(
        ({ question: { stem, options, correctKeys }, problem }) =>
          problem?.code ??
          lineOf(
            stem,
            options.map(({ text }) => text),
            correctKeys,
          ),
      ),
      typeof content === 'string' ? content.slice(0, 500) : name,
    ).toEqual(bank.map(({ stem, options, key }) => lineOf(stem, options, 'ABCDE'[key])));
  });
  await fc.assert(readsBack, { seed: 14, numRuns: 100 });
});

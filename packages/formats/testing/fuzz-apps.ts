// Gives the readers of other apps' formats seeded, spoilt files, and prints whatever was neither read nor refused.
// FUZZ_RUNS sets how many of each kind are tried.
import { contentOf, letteredOptions, Refusal } from '@aqb/domain';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { exportQuestions } from '../src';
import { ankiDatabase, ankiPackage, BASIC, CLOZE, zstdFrame } from './anki-package';
import { importFile } from './questions';

const RUNS = Number(process.env.FUZZ_RUNS ?? 24);
/** Enough for work that grows with the square of the input to run out of time. */
const REPEATS = 20_000;
const MOST_SECONDS = 10;

const ANKI = [
  '{{',
  '}}',
  '{',
  '{{c1::',
  '{{c2::x}}',
  '::',
  '{{#Front}}',
  '{{/Front}}',
  '{{Front}}',
  '{{cloze:Text}}',
  '[latex]',
  '[/latex]',
  '[$]',
  '\\(',
  '[sound:',
  '<b>',
  '<div',
  '<br>',
  'A. ',
  '- [x] ',
  '*',
  ' ',
  'a',
  '[',
  '\t',
  '\n',
];
const GIFT = [
  '{',
  '}',
  '=',
  '~',
  '#',
  '####',
  '::',
  '%50%',
  '\\',
  '->',
  '..',
  ':',
  'T',
  '\n',
  '\n\n',
  '//',
  '$CATEGORY:',
  '{1:SA:',
  '[markdown]',
  '<',
  ' ',
  'a',
  '*',
];
const MOODLE = [
  '<question type="cloze">',
  '</question>',
  '<answer fraction="100">',
  '</answer>',
  '<answer/>',
  '<file/>',
  '<text>',
  '</text>',
  '<![CDATA[',
  ']]>',
  '{1:MC:',
  '~',
  '}',
  '[[1]]',
  '&',
  '<!--',
  'a',
];
const QTI = [
  '<item>',
  '</item>',
  '<response_lid/>',
  '<response_str/>',
  '<response_label ident="a"/>',
  '<respcondition/>',
  '<material>',
  '</material>',
  '<itemfeedback/>',
  '<not>',
  '[',
  'a',
];

const QTI_ITEM = `<questestinterop><section><item><presentation><material><mattext>Pick</mattext></material><response_lid ident="r"><response_label ident="a">A</response_label><response_label ident="b">B</response_label></response_lid></presentation>
<respcondition><conditionvar><varequal>a</varequal></conditionvar><setvar>1</setvar></respcondition></item></section></questestinterop>`;
const BANK = [
  contentOf('choice', {
    stem: 'Pick',
    options: letteredOptions(['a', 'b']),
    correctKeys: ['B'],
    explanation: 'So.',
  }),
  contentOf('blank', {
    stem: '___ and ___',
    blanks: [{ accepted: ['a'] }, { accepted: ['1'], match: 'number' }],
  }),
].map((content) => ({ ...content, tags: ['tag'], folder: ['Folder'] }));

const tally = { read: 0, refused: 0, faults: [] as string[] };

async function attempt(name: string, content: string | Uint8Array, about: unknown): Promise<void> {
  const before = process.cpuUsage();
  try {
    await importFile(name, content);
    tally.read++;
  } catch (error) {
    if (error instanceof Refusal) tally.refused++;
    else tally.faults.push(`${name} ${JSON.stringify(about)}: ${String(error)}`);
  }
  if (process.cpuUsage(before).user > MOST_SECONDS * 1e6)
    tally.faults.push(`${name} ${JSON.stringify(about)}: too slow`);
}

/** Pieces of the format's own syntax are put into a sound text, one time in six over and over. */
async function spoilText(
  sound: string,
  pieces: string[],
  read: (text: string, about: unknown) => Promise<void>,
) {
  const edit = fc.tuple(
    fc.nat(sound.length),
    fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 4 }),
  );
  for (const [run, [at, chosen]] of fc.sample(edit, { seed: 11, numRuns: RUNS }).entries()) {
    const place = run % 2 ? at : sound.indexOf('>', at) + 1 || at;
    await read(sound.slice(0, place) + chosen.join('').repeat(run % 6 ? 1 : REPEATS) + sound.slice(place), [
      place,
      chosen,
    ]);
  }
}

/** Changes bytes among those that are in use. */
async function spoilBytes(sound: Uint8Array, entry: string, pack: (bytes: Uint8Array) => Uint8Array) {
  const inUse = [...sound.keys()].filter((at) => sound[at] !== 0);
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(inUse.length - 1)), fc.nat(255)), {
    minLength: 1,
    maxLength: 20,
  });
  for (const changes of fc.sample(edits, { seed: 12, numRuns: RUNS })) {
    const bytes = Uint8Array.from(sound);
    for (const [at, value] of changes) bytes[inUse[at] ?? 0] = value;
    await attempt('deck.apkg', zipSync({ [entry]: pack(bytes) }, { level: 0 }), changes);
  }
}

async function main() {
  const notes = Array.from({ length: 200 }, (_, at) => ({
    values: [`{{c1::${at}}}`, 'b'.repeat(at ? 1 : 5_000)],
    type: at % 2 ? CLOZE : BASIC,
  }));
  await spoilBytes(ankiDatabase(notes), 'collection.anki2', (bytes) => bytes);
  await spoilBytes(ankiDatabase(notes.slice(1, 3), true), 'collection.anki21b', zstdFrame);
  await spoilBytes(zstdFrame(strToU8('SQLite format 3')), 'collection.anki21b', (bytes) => bytes);

  const deck = (values: string[], type = BASIC) => ankiPackage([{ values, type }], {}, 'anki2');
  await spoilText('Pick<br>A. x<br>B. y', ANKI, (text, about) =>
    attempt('card.apkg', deck([text, text]), about),
  );
  await spoilText('{{c1::a {{c2::b}}::hint}}', ANKI, (text, about) =>
    attempt('cloze.txt', `#html:true\n${text}\tb`, about),
  );
  await spoilText('<p>{{#Front}}{{Front}}{{/Front}}</p>', ANKI, (text, about) =>
    attempt('template.apkg', deck(['a', 'b'], { ...BASIC, css: text, templates: [[text, text]] }), about),
  );
  await spoilText(await exportQuestions([BANK], 'gift'), GIFT, (text, about) =>
    attempt('quiz.gift', text, about),
  );
  await spoilText(await exportQuestions([BANK], 'md'), GIFT, (text, about) =>
    attempt('bank.md', text, about),
  );
  await spoilText(await exportQuestions([BANK], 'moodle'), MOODLE, (text, about) =>
    attempt('moodle.xml', text, about),
  );
  await spoilText(QTI_ITEM, QTI, (text, about) => attempt('qti.xml', text, about));
  console.log(JSON.stringify(tally));
}

void main();

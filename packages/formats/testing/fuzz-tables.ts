// Gives the readers of sheets and JSON seeded, spoilt files, and prints whatever was neither read nor refused.
// FUZZ_RUNS sets how many of each kind are tried.
import { Refusal } from '@aqb/domain';
import fc from 'fast-check';

import { readAll, zipOf } from './reading';
import { compoundFileOf, ODS_PARTS, SAMPLE_SHEETS, XLSX_PARTS, xlsStream } from './sheets';

const RUNS = Number(process.env.FUZZ_RUNS ?? 12);
/** Enough for work that grows with the square of the input to run out of time. */
const REPEATS = 30_000;
const MOST_SECONDS = 10;

const piecesOf = (list: string) => [...list.split('¦'), ' ', '\n', 'a', '1', '?'];
const CELLS = piecesOf(
  ',¦;¦\t¦"¦""¦|¦*¦A. ¦(¦)¦[¦\'¦```¦`¦![¦](¦<br>¦<img src=¦&amp;¦{{c1::¦___¦\ufeff¦.png¦问',
);
const JSON_PIECES = piecesOf('[¦]¦{¦}¦"¦,¦:¦null¦"a":¦{"q":"Why?"},¦[1],¦"x",¦"__proto__":1,¦//¦\\');
const XML = piecesOf(
  '<row>¦</row>¦<c><v>1</v></c>¦<c r="XFD9999999"><v>1</v></c>¦<is>¦<mergeCell ref="A1:B9999999"/>¦<td rowspan="999999" colspan="999999">x¦<tr>¦<table>¦<s c="999999999"/>¦<table-row number-rows-repeated="999999999"><table-cell number-columns-repeated="999"><p>x</p></table-cell></table-row>¦9',
);
const CSV =
  'No,Question,A,B,Answer,Tags,Image\n1,"Which, here?",x,y,B,one,\n2,Salt is ___,,,NaCl,two,salt.png\n';
const LISTS = 'Which one?\tA. x B. y\tB\nAnd this?\t["x", "y"]\ty\n';
const NESTED = JSON.stringify([
  {
    title: 'One',
    questions: [
      {
        id: 1,
        text: 'Why?',
        options: [
          { id: 'a', text: 'x' },
          { id: 'b', text: 'y' },
        ],
        answer: ['b'],
      },
    ],
  },
]);
const PAGE =
  '<table><tr><td>Question<td>Answer</td><tr><td rowspan="2">Why?</td><td>So<sup>2</sup></td></table>';

const tally = { read: 0, refused: 0, faults: [] as string[] };

async function attempt(name: string, content: string | Uint8Array, about: unknown): Promise<void> {
  const before = process.cpuUsage();
  const fault = (what: string) => tally.faults.push(`${name} ${JSON.stringify(about)}: ${what}`);
  await readAll({ [name]: content }).then(
    () => tally.read++,
    (error: unknown) => (error instanceof Refusal ? tally.refused++ : fault(String(error))),
  );
  if (process.cpuUsage(before).user > MOST_SECONDS * 1e6) fault('too slow');
}

/** One time in four, the pieces are put in over and over. */
async function spoilText(
  name: string,
  sound: string,
  pieces: string[],
  pack = (text: string): string | Uint8Array => text,
) {
  const edit = fc.tuple(
    fc.noBias(fc.nat(sound.length)),
    fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 3 }),
  );
  for (const [run, [at, chosen]] of fc.sample(edit, { seed: 21, numRuns: RUNS }).entries()) {
    const place = run % 3 ? sound.indexOf('>', at) + 1 || at : at;
    const added = chosen.join('').repeat(run % 4 ? 1 : REPEATS);
    await attempt(name, pack(sound.slice(0, place) + added + sound.slice(place)), [run, place, chosen]);
  }
}

async function spoilBytes(sound: Uint8Array, pack: (bytes: Uint8Array) => Uint8Array) {
  const inUse = [...sound.keys()].filter((at) => at < 80 || (sound[at] !== 0 && sound[at] !== 255));
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(inUse.length - 1)), fc.nat(255)), {
    minLength: 1,
    maxLength: 6,
  });
  for (const changes of fc.sample(edits, { seed: 22, numRuns: 4 * RUNS })) {
    const bytes = Uint8Array.from(sound);
    for (const [at, value] of changes) bytes[inUse[at] ?? 0] = value;
    await attempt('bank.xls', pack(bytes), changes);
  }
}

async function main() {
  await spoilText('bank.csv', CSV, CELLS);
  await spoilText('bank.txt', LISTS, CELLS);
  await spoilText('bank.json', NESTED, JSON_PIECES);
  await spoilText('page.xls', PAGE, XML);
  for (const entry of ['xl/worksheets/one.xml', 'xl/styles.xml', 'xl/drawings/one.xml'] as const)
    await spoilText('bank.xlsx', XLSX_PARTS[entry], XML, (xml) => zipOf({ ...XLSX_PARTS, [entry]: xml }));
  await spoilText('bank.ods', ODS_PARTS['content.xml'], XML, (xml) =>
    zipOf({ ...ODS_PARTS, 'content.xml': xml }),
  );
  await spoilBytes(xlsStream(), (stream) => compoundFileOf('Workbook', stream));
  await spoilBytes(SAMPLE_SHEETS['bank.xls'], (bytes) => bytes);
  console.log(JSON.stringify(tally));
}

void main();

// Generated questions and a whole import with pictures, for the tests of other apps' formats and of export.
import { createHash } from 'node:crypto';

import { contentOf, countBlankMarks, letteredOptions, optionLetter, questionProblems } from '@aqb/domain';
import type { Blank, LooseQuestion, MediaId } from '@aqb/domain';
import fc from 'fast-check';

import { openMaterial, readMaterial, savePictures, sourceOfBytes, type HostServices } from '../src';

/** Only its first bytes are a PNG's, which is all that import looks at. */
export const pictureOf = (content: string): Uint8Array =>
  new Uint8Array(Buffer.from(`\x89PNG${content}`, 'latin1'));

export const idOf = (bytes: Uint8Array): MediaId =>
  `media:${createHash('sha256').update(bytes).digest('hex')}.png`;

export const PICTURES = new Map(['one', 'two'].map(pictureOf).map((bytes) => [idOf(bytes), bytes]));
export const readPicture = async (id: MediaId) => PICTURES.get(id);

/** As the app and `convert` do it. `saved` holds the pictures by the address that the questions now have. */
export async function importFile(name: string, content: string | Uint8Array, host: HostServices = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const material = await openMaterial([sourceOfBytes(name, bytes)], { host });
  const saved = new Map<string, Uint8Array>();
  const reading = await savePictures(material, await readMaterial(material), async (pictures) =>
    pictures.map((picture) => {
      saved.set(idOf(picture.bytes), picture.bytes);
      return idOf(picture.bytes);
    }),
  );
  return { ...reading, saved };
}

const MARKS = [
  ...' \t,;|/\\"\'=-+@*#~:%&<>{}',
  '\n',
  '\n\n',
  '    ',
  '___',
  '```',
  '---',
  '1. ',
  'A. ',
  'B) ',
  '## ',
  '(A)',
  'True',
  '解析：',
  '汉字',
  '😀',
  'é',
  'word',
];
const PHRASES = [
  ...[
    '- [x] ',
    'Answer: B',
    '- Tags: ',
    'Answers',
    '[a, b]',
    '{{c1::x}}',
    '<!-- x -->',
    'Page 2',
    'Question (Markdown)',
  ],
  ...['$x^2$', '$a___$', '**bold**', '{1:SA:=x}', ']]>', '&amp;', ';=SUM(1)', '[see](https://example.org/a)'],
  ...[...PICTURES.keys()].map((id) => `\n\n![](${id})\n\n`),
];

const listOf = <Item>(item: fc.Arbitrary<Item>, minLength: number, maxLength: number) =>
  fc.array(item, { minLength, maxLength });
const joined = (from: string[], most: number) =>
  listOf(fc.constantFrom(...from), 1, most)
    .map((parts) => parts.join('').trim())
    .filter(Boolean);

const name = joined(
  MARKS.filter((mark) => !/[\n\t]|  /.test(mark)),
  4,
).filter((text) => !text.includes('  '));

/** Valid questions of every type, whose fields are made of these pieces. */
export function questionsMadeOf(pieces = [...MARKS, ...PHRASES]): fc.Arbitrary<LooseQuestion[]> {
  const text = joined(pieces, 8);
  const unique = <Item>(item: fc.Arbitrary<Item>, minLength: number) =>
    fc.uniqueArray(item, { minLength, maxLength: 3 });
  const typed = unique(
    joined(
      pieces.filter((piece) => !piece.includes('![')),
      4,
    ),
    1,
  );
  const numbers = unique(fc.constantFrom('9.81', '-3', '1e3', '1/2'), 1);
  const blank: fc.Arbitrary<Blank> = fc.oneof(
    typed.map((accepted) => ({ accepted })),
    typed.map((accepted) => ({ accepted, match: 'exact' as const })),
    numbers.map((accepted) => ({ accepted, match: 'number' as const })),
    numbers.map((accepted) => ({ accepted, match: 'number' as const, tolerance: 0.05 })),
  );
  const options = fc.oneof(listOf(text, 2, 8), fc.constant(['True', 'False']));
  const content = fc.oneof(
    fc.tuple(text, options, listOf(fc.boolean(), 8, 8)).map(([stem, texts, right]) =>
      contentOf('choice', {
        stem,
        options: letteredOptions(texts),
        correctKeys: texts.flatMap((_, at) => (right[at] ? optionLetter(at) : [])),
      }),
    ),
    fc.tuple(text, listOf(blank, 1, 3), fc.boolean()).map(([stem, all, anyOrder]) => {
      const blanks = all.slice(0, countBlankMarks(stem) || undefined);
      return contentOf('blank', { stem, blanks, anyOrder: anyOrder && blanks.length > 1 });
    }),
    fc.tuple(text, text).map(([stem, referenceAnswer]) => contentOf('open', { stem, referenceAnswer })),
  );
  const rest = fc.record(
    {
      explanation: fc.option(text, { nil: '' }),
      tags: unique(name, 0),
      folder: listOf(name, 0, 3),
      reference: name,
      paused: fc.constant(true),
    },
    { requiredKeys: ['explanation', 'tags', 'folder'] },
  );
  const question = fc.tuple(content, rest).map(([fields, more]) => ({ ...fields, ...more }));
  return listOf(
    question.filter((candidate) => questionProblems(candidate).length === 0),
    1,
    5,
  );
}

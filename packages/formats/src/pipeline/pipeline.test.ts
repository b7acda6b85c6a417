// Encodings, refusals and cancelling.
import { expect, it } from 'vitest';

import { openMaterial, readMaterial } from '.';
import { brief, briefly, read, readAll, sourcesOf, workbookOf, zipOf } from '../../testing/reading';

const CLEAN =
  'question,answer\n"Where is the café\nthat you told me about in the morning?",It is on the corner of the street\n';

it.each([
  ['a byte-order mark and CRLF', Buffer.from(`\ufeff${CLEAN.replaceAll('\n', '\r\n')}`)],
  ['old Mac line ends', Buffer.from(CLEAN.replaceAll('\n', '\r'))],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
])('reads %s as the clean file', async (_, bytes) => {
  expect(await read('bank.csv', bytes)).toEqual(await read('bank.csv', CLEAN));
  expect((await briefly('bank.csv', bytes))[0]).toContain('café\nthat');
});

it('reads what was copied from a chat or a web page', async () => {
  expect(await briefly('bank.csv', '```csv\nquestion,answer\nWhy?,So\n```\n')).toEqual(['Why? = So']);
  const list = '```\n1. Is it?\nA. Yes\nB. No\nCorrect answer: A\n```'.replaceAll(' ', '\u00a0');
  expect(await briefly('list.txt', list)).toEqual(['Is it? [*Yes / No]']);
});

it('reads a sheet saved by Chinese Excel', async () => {
  const bytes = Buffer.from(
    'cce2b8c92cb4f0b0b80d0ad6d0b9fab5c4cad7b6bccac7c4c4d2bbb8f6b3c7cad0a3bf2cb1b1bea90d0ad2bbc4ead3d0b6e0c9d9b8f6d4c2a3bf2ccaaeb6feb8f6d4c20d0a',
    'hex',
  );
  expect(await briefly('题库.csv', bytes)).toEqual([
    '中国的首都是哪一个城市？ = 北京',
    '一年有多少个月？ = 十二个月',
  ]);
});

it.each([
  ['bank.csv', `stem,answer\n"open,1\n${'good,row\n'.repeat(20_000)}`, /Line 2 opens a quote/],
  ['bank.csv', `stem,answer\n"open,1\n${'"good, too",row\n'.repeat(20_000)}`, /Line 2 opens a quote/],
  ['bank.csv', ' \n', /no text/],
  ['bank.csv', new Uint8Array(50 * 2 ** 20 + 1), /over 50 MB/],
  ['bank.csv', new Uint8Array([1, 0, 2, 0, 0]), /not a text file/],
  ['bank.numbers', 'x', /XLSX or CSV/],
  ['bank.json', '[{"question": "Why?", "answer": "So"}, {"quest', /ends early/],
  ['bank.jsonl', '{"q": "Why?"}\n{"q": Why}\n', /Line 2 is not/],
  ['bank.json', '['.repeat(5_000) + ']'.repeat(5_000), /levels deep/],
  ['bank.xlsx', workbookOf({ One: [['question', 'answer']] }).subarray(0, 420), /damaged|could not be read/],
])('refuses %s (%#) and names the cause', (name, content, cause) =>
  expect(read(name, content)).rejects.toThrow(cause),
);

it.each([
  ['bank.csv', `question,answer\n${'q,a\n'.repeat(3_000)}`],
  ['list.txt', 'Q: q\nA: a\n'.repeat(3_000)],
])('reports progress through %s, and stops when that throws', async (name, text) => {
  const file = await openMaterial(sourcesOf({ [name]: text }));
  const seen = [];
  const reading = readMaterial(file, {
    checkpoint(done) {
      if (seen.push(done) === 4) throw new Error('cancelled');
    },
  });
  await expect(reading).rejects.toThrow('cancelled');
  expect(seen).toEqual([...new Set(seen)].sort());
});

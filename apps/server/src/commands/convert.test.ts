// The `convert` command's output and exit status.
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { scratchFolder } from '@aqb/storage/testing';
import { expect, it } from 'vitest';

import { pngOf } from '../../../../packages/formats/testing/sheets';
import { runCommand, startCommand } from '../../testing/processes';

const path = join(scratchFolder(), 'sums.csv');
const rows = Array.from({ length: 2_001 }, (_, n) => `What is ${n} + 0?,${n},none,A`);
await writeFile(path, ['Question,Option A,Option B,Answer', ...rows, 'Which?,this,that,'].join('\n'));

it('prints the questions and the problems as indented JSON', async () => {
  const { failed, output } = await runCommand({}, 'convert', path);
  const { questions, problems } = JSON.parse(output);
  expect([failed, questions.length, problems]).toMatchObject([false, 2_001, [{ line: 2_003 }]]);
  expect(output === `${JSON.stringify({ questions, problems }, null, 2)}\n`).toBe(true);
});

it('ends quietly when its reader leaves early', async () => {
  const { output, ended } = startCommand({}, 'convert', path);
  await once(output, 'data');
  output.destroy();
  expect(await ended).toMatchObject({ failed: false, complaint: '' });
});

it('takes a key and pictures from other files, and writes the pictures to a folder', async () => {
  const [paper, key, picture, media] = ['paper.csv', 'key.txt', 'box.png', 'media'].map((name) =>
    join(path, '..', name),
  );
  await writeFile(paper, 'Question,Image,A,B\nWhat is this?,box.png,Ball,Box');
  await writeFile(key, '1. B');
  await writeFile(picture, pngOf(12));
  const { output } = await runCommand({}, 'convert', paper, picture, '--answers', key, '--media', media);
  const [name] = await readdir(media);
  expect(JSON.parse(output).questions).toMatchObject([
    { stem: `What is this?\n\n![](media:${name})`, correctKeys: ['B'] },
  ]);
  const moodle = await runCommand({}, 'convert', paper, picture, '--answers', key, '--to', 'moodle');
  expect(moodle.output).toContain(Buffer.from(pngOf(12)).toString('base64'));
});

it('fails with the cause', async () => {
  const output = `There is no file at ${path}x.\n`;
  expect(await runCommand({}, 'convert', `${path}x`)).toEqual({ failed: true, output });
});

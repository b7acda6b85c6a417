import { readdirSync } from 'node:fs';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { readEntry, readZipDirectory, ZipWriter } from '@aqb/zip';

import {
  allRecords,
  choiceQuestion,
  fillWithSample,
  openDevice,
  scratchFolder,
  sql,
  withoutStamps,
} from '../../testing';
import * as storage from '..';
import { DAY } from '../core/time';

const EVERYTHING = { kind: 'everything' };
const NOTHING_DONE = { broughtBack: {}, changed: {}, removed: [] };

const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (at, length) => bytes.subarray(at, at + length),
});
const mediaOf = async (database) => (await database.host.files.list('media')).map(({ name }) => name);
const stateOf = async (database) => ({ records: await allRecords(database), media: await mediaOf(database) });

async function sampleDevice() {
  const device = await openDevice();
  const write = (command, ...rest) => device.database.write((tx) => command(tx, ...rest));
  return { ...device, write, ...(await fillWithSample(device.database, device.workspaceId)) };
}

const exported = async (database, scope = EVERYTHING) =>
  database.host.files.read((await storage.exportArchive(database, scope)).path);

const restore = async (database, bytes, mode = 'merge', onProgress = undefined) =>
  storage.restoreArchive(
    database,
    await storage.openArchive(database.host, 'my.zip', sourceOf(bytes)),
    mode,
    onProgress,
  );

let original, zip;

beforeAll(async () => {
  original = await sampleDevice();
  zip = await exported(original.database);
});

function rezipped(change) {
  const files = unzipSync(zip);
  const manifest = JSON.parse(strFromU8(files['manifest.json']));
  change(files, manifest);
  return zipSync({ ...files, 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

describe('a round trip', () => {
  it.each(['merge', 'replace'])(
    'gives a fresh install equal records and media, and %s twice adds nothing',
    async (mode) => {
      const { database } = await openDevice();
      expect(await restore(database, zip, mode)).toMatchObject({
        broughtBack: { questions: 3, attempts: 3, notes: 2 },
        leftOut: 0,
      });
      const once = await stateOf(database);
      expect(withoutStamps(once)).toEqual(withoutStamps(await stateOf(original.database)));
      expect(await storage.checkData(database)).toMatchObject({
        linksMended: 0,
        valuesCorrected: 0,
        missingMedia: 0,
      });
      expect(await database.read(storage.listTrash)).toHaveLength(1);
      expect(await restore(database, zip, mode)).toEqual(expect.objectContaining(NOTHING_DONE));
      expect(await stateOf(database)).toEqual(once);
    },
  );

  it('survives being unzipped and zipped again inside a folder', async () => {
    const inFolder = Object.entries(unzipSync(zip)).map(([path, bytes]) => [`Prüfung/${path}`, bytes]);
    const { database } = await openDevice();
    await restore(database, zipSync({ '__MACOSX/._x': new Uint8Array(9), ...Object.fromEntries(inFolder) }));
    expect(withoutStamps(await stateOf(database))).toEqual(withoutStamps(await stateOf(original.database)));
  });

  it('takes one bank with its attempts, tags and images, and nothing else', async () => {
    const from = await sampleDevice();
    await from.write(storage.createBank, from.workspaceId, 'Private');
    const bytes = await exported(from.database, { kind: 'banks', id: from.bankId });
    const { database } = await openDevice();
    expect((await restore(database, bytes)).leftOut).toBe(0);
    expect(await database.read(storage.countTotals)).toEqual({
      banks: 1,
      questions: 3,
      attempts: 3,
      notes: 0,
    });
    expect(await mediaOf(database)).toHaveLength(2);
  });

  it('keeps a note’s snapshot of a question that has moved to another workspace', async () => {
    const from = await sampleDevice();
    const otherId = await from.write(storage.createWorkspace, 'Other');
    await from.write(storage.moveBank, from.bankId, otherId);
    const before = await allRecords(from.database);
    const notes = await exported(from.database, { kind: 'workspaces', id: from.workspaceId });
    const questions = await exported(from.database, { kind: 'workspaces', id: otherId });
    expect(await restore(from.database, notes, 'replace')).toEqual(expect.objectContaining(NOTHING_DONE));

    const { database } = await openDevice();
    expect((await restore(database, notes)).leftOut).toBe(0);
    expect((await allRecords(database)).noteLinks).toEqual(before.noteLinks);
    expect((await restore(database, questions)).leftOut).toBe(0);
    expect(await database.read(storage.countTotals)).toEqual({
      banks: 1,
      questions: 3,
      attempts: 3,
      notes: 2,
    });
  });

  it('still works when a record or a file on the device is damaged', async () => {
    const from = await sampleDevice();
    await from.database.write((tx) => tx.run(sql`UPDATE tutorMessages SET attemptId = 99`));
    await from.database.host.files.write(storage.mediaPath(from.media.voice), strToU8('scrambled'));
    const { path, unreadable } = await storage.exportArchive(from.database, EVERYTHING);
    expect(unreadable).toBe(2);
    const { database } = await openDevice();
    await restore(database, await from.database.host.files.read(path));
    expect(await database.read(storage.countTotals)).toMatchObject({ questions: 3, notes: 2 });
  });
});

describe('merging and replacing', () => {
  it('keeps newer work in a merge, and where it can be found again in a replace', async () => {
    const { database, write, clock, bankId, noteId, speed } = await sampleDevice();
    const bytes = await exported(database);
    clock.offset += DAY;
    await write(storage.addQuestions, { bankId, folderId: null }, [choiceQuestion('Newer')]);
    await write(storage.deleteQuestions, { ids: [speed] });
    const readNote = () => database.read((db) => storage.readNote(db, noteId));
    await write(storage.saveNoteText, noteId, {
      base: await readNote(),
      text: { title: 'Lenses', markdown: 'Newer text' },
    });

    await restore(database, bytes, 'merge');
    expect(await database.read(storage.countTotals)).toMatchObject({ questions: 4 });
    expect((await readNote()).markdown).toBe('Newer text');

    await restore(database, bytes, 'replace');
    expect(await database.read(storage.countTotals)).toMatchObject({ questions: 3 });
    expect((await database.read(storage.listTrash))[0]).toMatchObject({ questionCount: 1 });
    expect((await readNote()).markdown).toContain('# Lenses');
    expect(JSON.stringify((await allRecords(database)).noteVersions)).toContain('Newer text');
  });

  it('replaces one bank without renaming the workspace and tags that it shares', async () => {
    const { database, write, clock, workspaceId, bankId } = await sampleDevice();
    const bytes = await exported(database, { kind: 'banks', id: bankId });
    const tags = () => database.read((db) => storage.listTags(db, workspaceId));
    clock.offset += DAY;
    await write(storage.renameWorkspace, workspaceId, 'Finals');
    await write(storage.renameTag, (await tags())[0].id, 'optics');
    await write(storage.describeBank, bankId, 'Renamed', '');

    await restore(database, bytes, 'replace');
    expect(await database.read(storage.listWorkspaces)).toMatchObject([{ name: 'Finals' }]);
    expect((await tags()).map(({ name }) => name)).toEqual(['optics', '光']);
    expect(await database.read((db) => storage.listBanks(db, workspaceId))).toMatchObject([
      { name: 'Physics' },
    ]);
  });

  it('never lets an old undo point a restored question at a version that was purged', async () => {
    const { database, write, bankId } = await sampleDevice();
    const [id] = await write(storage.addQuestions, { bankId, folderId: null }, [choiceQuestion('First')]);
    const edit = [{ id, content: choiceQuestion('Second') }];
    const { changeId } = await database.change('Edited', (tx) => storage.rewriteQuestions(tx, edit));
    const read = () => database.read((db) => storage.readQuestion(db, id));
    const { versionId } = await read();
    await write(storage.submitAnswer, {
      runId: null,
      versionId,
      answer: { selectedKeys: ['A'] },
      durationSec: 1,
    });
    const bytes = await exported(database);
    await write(storage.deleteQuestions, { ids: [id] });
    await write(storage.purgeRecords, 'questions', [id]);
    await restore(database, bytes);

    expect(await write(storage.undoChange, changeId)).toMatchObject({ blocked: true });
    expect((await read()).content.stem).toBe('Second');
  });

  it('changes nothing when cancelled at any point', async () => {
    const { database, workspaceId } = await openDevice();
    await database.write((tx) => storage.createBank(tx, workspaceId, 'Mine'));
    const before = await stateOf(database);
    for (const point of [0.1, 0.45, 0.7, 0.99]) {
      const cancel = (fraction) => {
        if (fraction > point) throw new Error('Cancelled');
      };
      await expect(restore(database, zip, 'replace', cancel)).rejects.toThrow('Cancelled');
      expect(await stateOf(database)).toEqual(before);
      await expect(storage.exportArchive(original.database, EVERYTHING, cancel)).rejects.toThrow('Cancelled');
      expect(await original.database.host.files.list('exports')).toEqual([]);
    }
  });
});

describe('a bad file', () => {
  const firstMedia = (files) => Object.keys(files).find((path) => path.startsWith('media/'));

  it.each([
    ['is empty', () => new Uint8Array()],
    ['is damaged: it is incomplete', () => zip.subarray(0, zip.length / 2)],
    ['is not an export', () => strToU8('stem,answer')],
    ['is not an export', () => zipSync({ 'word/document.xml': strToU8('<w/>') })],
    [
      'was made by a newer version',
      () => rezipped((_, manifest) => Object.assign(manifest, { format: 99, pages: 7 })),
    ],
    ['is damaged: media/', () => rezipped((files) => delete files[firstMedia(files)])],
    ['is damaged: an image or recording', () => rezipped((files) => files[firstMedia(files)].reverse())],
    [
      'is damaged: its manifest',
      () => rezipped((_, manifest) => manifest.media.push('media:../../questions.db')),
    ],
    [
      'cannot be restored',
      () => rezipped((files, { pages }) => (files[pages.at(-1).path] = strToU8('[{"id":1}]'))),
    ],
  ])('is refused by name when it %s', async (reason, make) => {
    const { database } = await openDevice();
    const before = await stateOf(database);
    await expect(restore(database, make(), 'replace')).rejects.toThrow(`“my.zip” ${reason}`);
    expect(await stateOf(database)).toEqual(before);
  });

  it('is refused when it is larger than an entry may be, than it claims, or than the space left', async () => {
    const { database } = await openDevice();
    const claiming = (size) => {
      const bytes = Buffer.from(zip);
      bytes.writeUInt32LE(size, bytes.lastIndexOf('manifest.json') - 22);
      return bytes;
    };
    await expect(restore(database, claiming(2e9))).rejects.toThrow('“my.zip” is too large to restore');
    await expect(restore(database, claiming(10))).rejects.toThrow('manifest.json cannot be unpacked');
    vi.spyOn(database.host.files, 'freeBytes').mockResolvedValue(1_000);
    await expect(restore(database, zip)).rejects.toThrow('“my.zip” is too large for the space left');
  });

  it('never has a stray path written', async () => {
    const folder = scratchFolder();
    const { database } = await openDevice(folder);
    await restore(
      database,
      rezipped((files) => (files['media/../stray.png'] = strToU8('x'))),
    );
    expect(readdirSync(folder, { recursive: true }).join()).not.toContain('stray');
  });

  it('with any one byte changed, is restored whole or refused', async () => {
    const whole = withoutStamps(await stateOf(original.database));
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(zip.length - 1)),
        fc.integer({ min: 1, max: 255 }),
        async (at, flip) => {
          const { database } = await openDevice();
          const before = withoutStamps(await stateOf(database));
          const bytes = Uint8Array.from(zip, (byte, index) => (index === at ? byte ^ flip : byte));
          const failure = await restore(database, bytes).then(
            () => null,
            (error) => error,
          );
          if (failure) expect(failure.message).toContain('“my.zip”');
          expect(withoutStamps(await stateOf(database))).toEqual(failure ? before : whole);
        },
      ),
      { seed: 4, numRuns: 60 },
    );
  });
});

it('writes and reads entries that lie beyond 4 GB', async () => {
  const GAP = 2 ** 32;
  const chunks = [];
  const writer = new ZipWriter({ write: async (bytes) => void chunks.push(bytes) });
  writer.written = GAP;
  await writer.addCompressed('far.json', strToU8('[1]'));
  await writer.finish();
  const tail = Buffer.concat([Buffer.alloc(70_000), ...chunks]);
  const start = GAP - 70_000;
  const source = {
    size: start + tail.length,
    read: async (at, length) => tail.subarray(at - start, at - start + length),
  };
  expect(strFromU8(await readEntry(source, (await readZipDirectory(source)).get('far.json')))).toBe('[1]');
});

it('reminds the learner to export after a week, then a month after each export, and at most weekly', async () => {
  const { write, clock } = await sampleDevice();
  const remindsAfter = (days) => ((clock.offset += days * DAY), write(storage.takeExportReminder));
  expect([
    await remindsAfter(6),
    await remindsAfter(1),
    await remindsAfter(1),
    await remindsAfter(6),
  ]).toEqual([false, true, false, true]);
  await write(storage.noteExport);
  expect([await remindsAfter(29), await remindsAfter(1)]).toEqual([false, true]);
});

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeEach, expect, it } from 'vitest';

import { fillWithSample, openDevice, openFileSource, scratchFolder, sql } from '../../testing';
import * as storage from '..';

const SOUND = {
  indexesRebuilt: false,
  linksMended: 0,
  valuesCorrected: 0,
  unusedMedia: { files: 0, bytes: 0 },
  missingMedia: 0,
};

let folder, database, workspaceId, sample;

const spoil = (script) => database.exclusive((connection) => connection.exec(script));
const find = (filter) =>
  database.read((db) => storage.selectedIds(db, { filter: { workspaceId, ...filter } }));

async function changePageOf(name, change) {
  const page = await database.read((db) =>
    db.count(sql`SELECT rootpage FROM sqlite_schema WHERE name = ${name}`),
  );
  await database.close();
  const bytes = readFileSync(join(folder, 'questions.db'));
  const pageSize = bytes.readUInt16BE(16);
  change(bytes.subarray((page - 1) * pageSize, page * pageSize));
  writeFileSync(join(folder, 'questions.db'), bytes);
  ({ database } = await openDevice(folder));
}

beforeEach(async () => {
  folder = scratchFolder();
  ({ database, workspaceId } = await openDevice(folder));
  sample = await fillWithSample(database, workspaceId);
});

it('corrects stale search text, Wrong set and statistics', async () => {
  await spoil(`
    DELETE FROM questionSearch WHERE questionId = ${sample.speed};
    UPDATE questions SET inWrongSet = 0 WHERE id = ${sample.lens};
    UPDATE noteSearch SET text = '' WHERE noteId = ${sample.noteId};
    UPDATE dailyResults SET attempts = 40;`);
  expect(await storage.checkData(database)).toEqual({ ...SOUND, valuesCorrected: 4 });
  expect(await find({ search: '光速' })).toEqual([sample.speed]);
  expect(await find({ inWrongSet: true })).toContain(sample.lens);
  expect(await database.read(storage.countTotals)).toMatchObject({ attempts: 3 });
  expect(await storage.checkData(database)).toEqual(SOUND);
});

it('finds a home for whatever has lost its parent', async () => {
  await spoil(`
    UPDATE questions SET bankId = 99 WHERE id = ${sample.derivation};
    UPDATE questions SET versionId = 99 WHERE id = ${sample.speed};
    UPDATE folders SET parentId = 2 WHERE id = 1;
    UPDATE notes SET workspaceId = 99;
    DELETE FROM tags WHERE name = '光';
    DELETE FROM trash;`);
  expect((await storage.checkData(database)).linksMended).toBe(7);
  expect(await database.read(storage.countTotals)).toEqual({ banks: 2, questions: 3, attempts: 3, notes: 2 });
  expect((await database.read((db) => storage.readQuestion(db, sample.speed))).content.stem).toContain(
    '光速',
  );
  expect(await database.read(storage.listTrash)).toHaveLength(1);
  expect(await storage.checkData(database)).toEqual(SOUND);
});

it('reports media that is missing or altered, which merging an export brings back', async () => {
  await database.write((tx) => tx.run(sql`DELETE FROM mediaCopies`));
  const { host } = database;
  const source = await openFileSource(
    join(folder, (await storage.exportArchive(database, { kind: 'everything' })).path),
  );
  await host.files.remove(storage.mediaPath(sample.media.voice));
  const diagram = storage.mediaPath(sample.media.diagram);
  await host.files.write(diagram, (await host.files.read(diagram)).reverse());
  expect(await storage.checkData(database)).toEqual({ ...SOUND, missingMedia: 2 });
  await storage.restoreArchive(database, await storage.openArchive(host, 'export.zip', source), 'merge');
  await source.close();
  expect(await storage.checkData(database)).toEqual(SOUND);
});

it('rebuilds an index that disagrees with its table', async () => {
  await changePageOf('attemptsByDay', (page) =>
    page.write('1', page.indexOf(database.host.localDay(Date.now()))),
  );
  expect(await storage.checkData(database)).toEqual({ ...SOUND, indexesRebuilt: true });
});

it('says so when a table is beyond repair, and no backup or purge follows', async () => {
  await changePageOf('attempts', (page) => page.fill(0x55));
  expect(await storage.checkData(database).catch(storage.isDamage)).toBe(true);
  await expect(storage.runUpkeep(database)).rejects.toThrow('damaged');
  expect(await storage.listBackups(database.host)).toEqual([]);
});

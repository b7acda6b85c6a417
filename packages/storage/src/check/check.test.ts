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

let folder, store, workspaceId, sample;

const spoil = (script) => store.exclusive((connection) => connection.exec(script));
const find = (filter) => store.read((db) => storage.selectedIds(db, { filter: { workspaceId, ...filter } }));

async function changePageOf(name, change) {
  const page = await store.read((db) =>
    db.count(sql`SELECT rootpage FROM sqlite_schema WHERE name = ${name}`),
  );
  await store.close();
  const bytes = readFileSync(join(folder, 'questions.db'));
  const pageSize = bytes.readUInt16BE(16);
  change(bytes.subarray((page - 1) * pageSize, page * pageSize));
  writeFileSync(join(folder, 'questions.db'), bytes);
  ({ store } = await openDevice(folder));
}

beforeEach(async () => {
  folder = scratchFolder();
  ({ store, workspaceId } = await openDevice(folder));
  sample = await fillWithSample(store, workspaceId);
});

it('corrects stale search text, Wrong set and statistics', async () => {
  await spoil(`
    DELETE FROM questionSearch WHERE questionId = ${sample.speed};
    UPDATE questions SET inWrongSet = 0 WHERE id = ${sample.lens};
    UPDATE noteSearch SET text = '' WHERE noteId = ${sample.noteId};
    UPDATE dailyResults SET attempts = 40;`);
  expect(await storage.checkData(store)).toEqual({ ...SOUND, valuesCorrected: 4 });
  expect(await find({ search: '光速' })).toEqual([sample.speed]);
  expect(await find({ inWrongSet: true })).toContain(sample.lens);
  expect(await store.read(storage.countHoldings)).toMatchObject({ attempts: 3 });
  expect(await storage.checkData(store)).toEqual(SOUND);
});

it('finds a home for whatever has lost its parent', async () => {
  await spoil(`
    UPDATE questions SET bankId = 99 WHERE id = ${sample.derivation};
    UPDATE questions SET versionId = 99 WHERE id = ${sample.speed};
    UPDATE folders SET parentId = 2 WHERE id = 1;
    UPDATE notes SET workspaceId = 99;
    DELETE FROM tags WHERE name = '光';
    DELETE FROM trash;`);
  expect((await storage.checkData(store)).linksMended).toBe(7);
  expect(await store.read(storage.countHoldings)).toEqual({ banks: 2, questions: 3, attempts: 3, notes: 2 });
  expect((await store.read((db) => storage.readQuestion(db, sample.speed))).content.stem).toContain('光速');
  expect(await store.read(storage.listTrash)).toHaveLength(1);
  expect(await storage.checkData(store)).toEqual(SOUND);
});

it('reports media that is missing or altered, which merging an export brings back', async () => {
  const { host } = store;
  const source = await openFileSource(
    join(folder, (await storage.exportArchive(store, { kind: 'everything' })).path),
  );
  await host.files.remove(storage.mediaPath(sample.media.voice));
  const diagram = storage.mediaPath(sample.media.diagram);
  await host.files.write(diagram, (await host.files.read(diagram)).reverse());
  expect(await storage.checkData(store)).toEqual({ ...SOUND, missingMedia: 2 });
  await storage.restoreArchive(store, await storage.openArchive(host, 'export.zip', source), 'merge');
  await source.close();
  expect(await storage.checkData(store)).toEqual(SOUND);
});

it('rebuilds an index that disagrees with its table', async () => {
  await changePageOf('attemptsByDay', (page) =>
    page.write('1', page.indexOf(store.host.localDay(Date.now()))),
  );
  expect(await storage.checkData(store)).toEqual({ ...SOUND, indexesRebuilt: true });
});

it('says so when a table is beyond repair, and no backup or purge follows', async () => {
  await changePageOf('attempts', (page) => page.fill(0x55));
  expect(await storage.checkData(store).catch(storage.isDamage)).toBe(true);
  await expect(storage.runUpkeep(store)).rejects.toThrow('damaged');
  expect(await storage.listBackups(store.host)).toEqual([]);
});

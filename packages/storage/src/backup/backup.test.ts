import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeEach, describe, expect, it, vi } from 'vitest';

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
import { formatOf, MIGRATIONS } from '../schema/migrations';
import { backupPath } from './catalogue';
import { withCopy } from './copies';
import { upgrade } from './start-up';

let folder, store, host, clock, workspaceId, sample;

const write = (command, ...rest) => store.write((tx) => command(tx, ...rest));
const backups = () => storage.listBackups(host);
const mainFile = () => join(folder, 'questions.db');
const addQuestion = (stem) =>
  write(storage.addQuestions, { bankId: sample.bankId, folderId: null }, [choiceQuestion(stem)]);

function overwrite(path, start, end) {
  const bytes = readFileSync(path).fill(0x55, start, end);
  writeFileSync(path, bytes);
  return bytes;
}

beforeEach(async () => {
  folder = scratchFolder();
  ({ store, clock, workspaceId } = await openDevice(folder));
  host = store.host;
  clock.offset = Date.parse('2030-01-01T12:00Z') - Date.now();
  sample = await fillWithSample(store, workspaceId);
});

describe('making backups', () => {
  it('happens once a day, and only when something has changed', async () => {
    const fresh = (await openDevice()).store;
    await storage.runUpkeep(fresh);
    expect(await storage.listBackups(fresh.host)).toEqual([]);

    await storage.runUpkeep(store);
    await addQuestion('Same day');
    await storage.runUpkeep(store);
    expect(await backups()).toMatchObject([
      { reason: 'daily', holdings: { banks: 1, questions: 3, attempts: 3, notes: 2 } },
    ]);
    for (let day = 0; day < 3; day++) {
      clock.offset += DAY;
      await storage.runUpkeep(store);
    }
    expect((await backups()).map(({ holdings }) => holdings.questions)).toEqual([4, 3]);
  });

  it('keeps five daily and four weekly ones', async () => {
    for (let day = 0; day < 42; day++) {
      clock.offset += DAY;
      await addQuestion(`Day ${day}`);
      await storage.runUpkeep(store);
    }
    const ages = (await backups()).map(({ createdAt }) => Math.round((host.now() - createdAt) / DAY));
    expect(ages).toEqual([0, 1, 2, 3, 4, 5, 12, 19, 26]);
    expect(readdirSync(join(folder, 'backups'))).toHaveLength(18);
  });

  it('lists none that was interrupted or came out wrong', async () => {
    const { copyMain } = host.databases;
    vi.spyOn(host.databases, 'copyMain').mockImplementationOnce(async (inTurn, path) => {
      await copyMain(inTurn, path);
      overwrite(join(folder, path), 100_000, 120_000);
    });
    await expect(storage.backUpNow(store)).rejects.toThrow('damaged');
    vi.spyOn(host.files, 'write').mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
    await expect(storage.backUpNow(store)).rejects.toThrow('out of storage space');
    expect(await backups()).toEqual([]);
  });

  it('leaves out what sync knows', async () => {
    await store.write((tx) =>
      tx.run(sql`INSERT INTO syncState (key, value) VALUES ('cursor', 'secret-cursor')`),
    );
    const path = backupPath(await storage.backUpNow(store));
    expect(readFileSync(join(folder, path)).includes('secret-cursor')).toBe(false);
  });
});

describe('restoring a backup', () => {
  it('brings back a purged bank with its media, as a change that sync will push', async () => {
    const before = await allRecords(store);
    const backup = await storage.backUpNow(store);
    await write(storage.deleteWorkspace, workspaceId, 'My studies');
    await write(storage.purgeRecords, 'workspaces', [workspaceId]);
    const deletedAt = (await allRecords(store)).workspaces.find(({ purged }) => purged).deletionAt;
    await store.write((tx) => tx.run(sql`DELETE FROM unsynced`));
    clock.offset -= 2 * DAY;
    await storage.reclaimSpace(store);

    await storage.restoreBackup(store, backup, 'replace');
    const after = await allRecords(store);
    after.workspaces = after.workspaces.filter(({ deleted }) => !deleted);
    expect(withoutStamps(after)).toEqual(withoutStamps(before));
    expect(after.workspaces[0].deletionAt).toBeGreaterThan(deletedAt);
    expect(
      await store.read((db) => db.count(sql`SELECT count(*) FROM unsynced WHERE kind = 'attempts'`)),
    ).toBe(3);
    expect(await storage.checkData(store)).toMatchObject({
      linksMended: 0,
      valuesCorrected: 0,
      missingMedia: 0,
    });
  });

  it('can itself be taken back, from the backup made before it', async () => {
    const backup = await storage.backUpNow(store);
    const [id] = await addQuestion('Newer');
    await storage.restoreBackup(store, backup, 'replace');
    expect(await store.read((db) => storage.readQuestion(db, id))).toMatchObject({ deleted: true });
    const [safety] = await backups();
    expect(safety.reason).toBe('restore');
    await storage.restoreBackup(store, safety, 'replace');
    expect(await store.read((db) => storage.readQuestion(db, id))).toMatchObject({ deleted: false });
  });

  it('refuses one that has been damaged since', async () => {
    const backup = await storage.backUpNow(store);
    overwrite(join(folder, backupPath(backup)), 0, 100);
    await expect(storage.restoreBackup(store, backup, 'replace')).rejects.toThrow('That backup is damaged');
  });
});

describe('starting', () => {
  it('sets a damaged database aside and offers the newest good backup', async () => {
    const records = await allRecords(store);
    const good = await storage.backUpNow(store);
    const newerImage = await storage.storeMedia(store, Buffer.from('only the damaged one names this'), 'png');
    overwrite(join(folder, backupPath(await storage.backUpNow(store))), 5_000, 50_000);
    await store.close();
    const damaged = overwrite(mainFile(), 0, 100);

    expect(await storage.openStorage(host)).toEqual({ state: 'lost', backup: good });
    expect(await storage.openStorage(host)).toEqual({ state: 'lost', backup: good });
    await storage.recoverFrom(host, good);
    ({ store } = await storage.openStorage(host));
    expect(await allRecords(store)).toEqual(records);
    expect(await store.read((db) => storage.readDraft(db, 'sample'))).toEqual({ stem: 'Half written' });

    await storage.reclaimSpace(store);
    expect(await host.files.exists(storage.mediaPath(newerImage))).toBe(true);
    const [aside] = await storage.listSetAside(host);
    expect(damaged.equals(await host.files.read(aside.path))).toBe(true);
  });

  it('does not pass a vanished database off as a fresh install', async () => {
    await storage.backUpNow(store);
    await store.close();
    rmSync(mainFile());
    expect(await storage.openStorage(host)).toMatchObject({ state: 'lost', backup: { number: 1 } });
    expect(await storage.openStorage(host, { startEmpty: true })).toMatchObject({ state: 'ready' });
  });

  it('leaves a database from a newer version untouched', async () => {
    await store.exclusive((connection) => connection.exec('PRAGMA user_version = 999'));
    await store.close();
    const bytes = readFileSync(mainFile());
    expect(await storage.openStorage(host)).toEqual({ state: 'newer' });
    expect(bytes.equals(readFileSync(mainFile()))).toBe(true);
  });

  it('backs up before a migration, and keeps nothing of one that fails', async () => {
    const failing = [...MIGRATIONS, 'DELETE FROM attempts; SELECT * FROM nowhere;'];
    await expect(store.exclusive((connection) => upgrade(connection, host, failing))).rejects.toThrow(
      'nowhere',
    );
    await store.close();
    const [backup] = await backups();
    expect(backup.reason).toBe('migration');
    expect(await withCopy(host, backupPath(backup), (_, copy) => formatOf(copy))).toBe(MIGRATIONS.length);
    ({ store } = await storage.openStorage(host));
    expect((await allRecords(store)).attempts).toHaveLength(3);
  });
});

it('explains a full disk, changes nothing, and works again once there is room', async () => {
  const before = await allRecords(store);
  const limit = (pages) =>
    store.exclusive((connection) => connection.exec(`PRAGMA max_page_count = ${pages}`));
  await limit(1);
  await expect(addQuestion('long '.repeat(15_000))).rejects.toThrow('out of storage space');
  expect(await allRecords(store)).toEqual(before);
  await limit(1e6);
  expect(await addQuestion('long '.repeat(15_000))).toHaveLength(1);
});

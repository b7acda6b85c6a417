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
import { MIGRATIONS } from '../schema/migrations';
import { formatOf } from '../database/migrate';
import { backupPath } from './catalogue';
import { withCopy } from './copies';
import { upgrade } from './start-up';

let folder, database, host, clock, workspaceId, sample;

const write = (command, ...rest) => database.write((tx) => command(tx, ...rest));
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
  ({ database, clock, workspaceId } = await openDevice(folder));
  host = database.host;
  clock.offset = Date.parse('2030-01-01T12:00Z') - Date.now();
  sample = await fillWithSample(database, workspaceId);
});

describe('making backups', () => {
  it('happens once a day, and only when something has changed', async () => {
    const fresh = (await openDevice()).database;
    await storage.runUpkeep(fresh);
    expect(await storage.listBackups(fresh.host)).toEqual([]);

    await storage.runUpkeep(database);
    await addQuestion('Same day');
    await storage.runUpkeep(database);
    expect(await backups()).toMatchObject([
      { reason: 'daily', totals: { banks: 1, questions: 3, attempts: 3, notes: 2 } },
    ]);
    for (let day = 0; day < 3; day++) {
      clock.offset += DAY;
      await storage.runUpkeep(database);
    }
    expect((await backups()).map(({ totals }) => totals.questions)).toEqual([4, 3]);
  });

  it('keeps five daily and four weekly ones', async () => {
    for (let day = 0; day < 42; day++) {
      clock.offset += DAY;
      await addQuestion(`Day ${day}`);
      await storage.runUpkeep(database);
    }
    const ages = (await backups()).map(({ createdAt }) => Math.round((host.now() - createdAt) / DAY));
    expect(ages).toEqual([0, 1, 2, 3, 4, 5, 12, 19, 26]);
    expect(readdirSync(join(folder, 'backups'))).toHaveLength(18);
  });

  it('never drops one that the learner made', async () => {
    for (let count = 0; count < 4; count++) await storage.backUpNow(database);
    expect(await backups()).toHaveLength(4);
  });

  it('keeps the last one that holds an erased clip, even through a jump of the clock', async () => {
    const noteId = await write(storage.createNote, workspaceId, 'paper');
    const clip = {
      type: 'voice',
      order: 1,
      x: 0,
      y: 0,
      width: 9,
      height: 9,
      mediaId: sample.media.voice,
      durationSec: 5,
    };
    const uuid = host.newUuid();
    const studyAfter = async (days) => {
      clock.offset += days * DAY;
      await addQuestion('Another');
      await storage.runUpkeep(database);
    };
    await studyAfter(0);
    await write(storage.editPaper, noteId, [{ uuid, before: null, after: clip }]);
    await studyAfter(1);
    const [{ number }] = await backups();
    await write(storage.editPaper, noteId, [{ uuid, before: clip, after: null }]);
    const isKept = async () => (await backups()).some((backup) => backup.number === number);
    for (const days of [1, 1, 1, 1, 1, 365, 7, 7]) await studyAfter(days);
    expect(await isKept()).toBe(true);
    for (const days of [7, 7]) await studyAfter(days);
    expect(await isKept()).toBe(false);
  });

  it('lists one that release 1.1 made', async () => {
    const { totals, ...label } = await storage.backUpNow(database);
    writeFileSync(join(folder, 'backups/1.json'), JSON.stringify({ ...label, holdings: totals }));
    expect(await backups()).toMatchObject([{ totals }]);
  });

  it('lists none that was interrupted or came out wrong', async () => {
    const { copyMain } = host.databases;
    vi.spyOn(host.databases, 'copyMain').mockImplementationOnce(async (inTurn, path) => {
      await copyMain(inTurn, path);
      overwrite(join(folder, path), 100_000, 120_000);
    });
    await expect(storage.backUpNow(database)).rejects.toThrow('damaged');
    vi.spyOn(host.files, 'write').mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
    await expect(storage.backUpNow(database)).rejects.toThrow('out of storage space');
    expect(await backups()).toEqual([]);
  });

  it('leaves out what sync knows', async () => {
    await database.write((tx) =>
      tx.run(sql`INSERT INTO syncState (key, value) VALUES ('cursor', 'secret-cursor')`),
    );
    const path = backupPath(await storage.backUpNow(database));
    expect(readFileSync(join(folder, path)).includes('secret-cursor')).toBe(false);
  });
});

describe('restoring a backup', () => {
  it('brings back a purged bank with its media, as a change that sync will push', async () => {
    const before = await allRecords(database);
    const backup = await storage.backUpNow(database);
    await write(storage.deleteWorkspace, workspaceId, 'My studies');
    await write(storage.purgeRecords, 'workspaces', [workspaceId]);
    const deletedAt = (await allRecords(database)).workspaces.find(({ purged }) => purged).deletionAt;
    await database.write((tx) => tx.run(sql`DELETE FROM unsynced`));
    clock.offset -= 2 * DAY;
    await storage.reclaimSpace(database);

    await storage.restoreBackup(database, backup, 'replace');
    const after = await allRecords(database);
    after.workspaces = after.workspaces.filter(({ deleted }) => !deleted);
    expect(withoutStamps(after)).toEqual(withoutStamps(before));
    expect(after.workspaces[0].deletionAt).toBeGreaterThan(deletedAt);
    expect(
      await database.read((db) => db.count(sql`SELECT count(*) FROM unsynced WHERE kind = 'attempts'`)),
    ).toBe(3);
    expect(await storage.checkData(database)).toMatchObject({
      linksMended: 0,
      valuesCorrected: 0,
      missingMedia: 0,
    });
  });

  it('can itself be taken back, from the backup made before it', async () => {
    const backup = await storage.backUpNow(database);
    const [id] = await addQuestion('Newer');
    await storage.restoreBackup(database, backup, 'replace');
    expect(await database.read((db) => storage.readQuestion(db, id))).toMatchObject({ deleted: true });
    const [safety] = await backups();
    expect(safety.reason).toBe('restore');
    await storage.restoreBackup(database, safety, 'replace');
    expect(await database.read((db) => storage.readQuestion(db, id))).toMatchObject({ deleted: false });
  });

  it('refuses one that has been damaged since', async () => {
    const backup = await storage.backUpNow(database);
    overwrite(join(folder, backupPath(backup)), 0, 100);
    await expect(storage.restoreBackup(database, backup, 'replace')).rejects.toThrow(
      'That backup is damaged',
    );
  });
});

describe('starting', () => {
  it('sets a damaged database aside and offers the newest good backup', async () => {
    const records = await allRecords(database);
    const good = await storage.backUpNow(database);
    const newerImage = await storage.storeMedia(
      database,
      Buffer.from('only the damaged one names this'),
      'png',
    );
    overwrite(join(folder, backupPath(await storage.backUpNow(database))), 5_000, 50_000);
    await database.close();
    const damaged = overwrite(mainFile(), 0, 100);

    expect(await storage.openStorage(host)).toEqual({ state: 'lost', backup: good });
    expect(await storage.openStorage(host)).toEqual({ state: 'lost', backup: good });
    await storage.recoverFrom(host, good);
    ({ database } = await storage.openStorage(host));
    expect(await allRecords(database)).toEqual(records);
    expect(await database.read((db) => storage.readDraft(db, 'sample'))).toEqual({ stem: 'Half written' });

    await storage.reclaimSpace(database);
    expect(await host.files.exists(storage.mediaPath(newerImage))).toBe(true);
    const [aside] = await storage.listSetAside(host);
    expect(damaged.equals(await host.files.read(aside.path))).toBe(true);
  });

  it('does not pass a vanished database off as a fresh install', async () => {
    await storage.backUpNow(database);
    await database.close();
    rmSync(mainFile());
    expect(await storage.openStorage(host)).toMatchObject({ state: 'lost', backup: { number: 1 } });
    expect(await storage.openStorage(host, { startEmpty: true })).toMatchObject({ state: 'ready' });
  });

  it('leaves a database from a newer version untouched', async () => {
    await database.exclusive((connection) => connection.exec('PRAGMA user_version = 999'));
    await database.close();
    const bytes = readFileSync(mainFile());
    expect(await storage.openStorage(host)).toEqual({ state: 'newer' });
    expect(bytes.equals(readFileSync(mainFile()))).toBe(true);
  });

  it('backs up before a migration, and keeps nothing of one that fails', async () => {
    const failing = [...MIGRATIONS, ['DELETE FROM attempts', 'SELECT * FROM nowhere']];
    await expect(
      database.exclusive((connection) => upgrade(connection, host, { migrations: failing })),
    ).rejects.toThrow('nowhere');
    await database.close();
    const [backup] = await backups();
    expect(backup.reason).toBe('migration');
    expect(await withCopy(host, backupPath(backup), (_, copy) => formatOf(copy))).toBe(MIGRATIONS.length);
    ({ database } = await storage.openStorage(host));
    expect((await allRecords(database)).attempts).toHaveLength(3);
  });
});

it('explains a full disk, changes nothing, and works again once there is room', async () => {
  const before = await allRecords(database);
  const limit = (pages) =>
    database.exclusive((connection) => connection.exec(`PRAGMA max_page_count = ${pages}`));
  await limit(1);
  await expect(addQuestion('long '.repeat(15_000))).rejects.toThrow('out of storage space');
  expect(await allRecords(database)).toEqual(before);
  await limit(1e6);
  expect(await addQuestion('long '.repeat(15_000))).toHaveLength(1);
});

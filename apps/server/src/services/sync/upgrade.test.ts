// A server that release 1.1 wrote to, and devices of both releases. The fixture holds the rows that 1.1 left after a
// sign-up, a grant and a sync of the format-1 sample, with one page still held.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { API_PATHS, OUTDATED_MESSAGES, RECORD_FORMAT } from '@aqb/domain';
import * as storage from '@aqb/storage';
import { allRecords, scratchFolder, visibleState } from '@aqb/storage/testing';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import tables from '../../../fixtures/release-1.1.json';
import { freshEnvironment, send, submitSignIn, userAt } from '../../../testing';
import { openSyncDevice } from '../../../testing/sync-device';
import { readSettings } from '../../config';
import { MIGRATIONS } from '../../db/database';
import { databaseFolder } from '../../db/embedded';
import { startServer } from '../../server';

const SAMPLE = new URL('../../../../../packages/storage/fixtures/format-1/', import.meta.url);
const sample = JSON.parse(readFileSync(new URL('records.json', SAMPLE), 'utf8'));

let server, user, settings;

async function writeAsReleased(dataDir) {
  const migrationsFolder = scratchFolder();
  cpSync(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  writeFileSync(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  const client = await PGlite.create(databaseFolder(dataDir));
  await migrate(drizzle(client), { migrationsFolder });
  for (const [table, rows] of Object.entries(tables)) {
    const from = `json_populate_recordset(null::${table}, $1)`;
    await client.query(`insert into ${table} overriding system value select * from ${from}`, [rows]);
  }
  await client.close();
}

/** Release 1.1 names no format. */
const olderApp = {
  pull: () => user.get(API_PATHS.syncPull),
  async push(since, entries) {
    const pageId = crypto.randomUUID();
    await user.post(API_PATHS.syncPush, { step: 'hold', pageId, entries });
    return user.post(API_PATHS.syncPush, { step: 'land', since, pageIds: [pageId] });
  },
};
const renamedBank = (name) => ({
  kind: 'banks',
  record: { ...sample.banks[0], name, updatedAt: Date.now() },
});

describe.skipIf(process.env.TEST_DATABASE_URL)('after an upgrade, the server', () => {
  beforeAll(async () => {
    settings = readSettings(await freshEnvironment());
    const [{ id, email }] = tables.users;
    await writeAsReleased(settings.DATA_DIR);
    cpSync(new URL('media', SAMPLE), join(settings.MEDIA_DIR, id), { recursive: true });
    server = await startServer(settings);
    const { grant } = await submitSignIn(server.url, { email });
    const { token, account } = (await send('POST', server.url + API_PATHS.session, undefined, grant)).body;
    user = userAt([server.url], token, account);
  });
  afterAll(async () => {
    await server.close();
    rmSync(settings.DATA_DIR, { recursive: true });
  });

  it('has the account, its credits, its records and its files', async () => {
    expect((await user.get(API_PATHS.account)).body.balance).toBe(100);
    const { database, sync } = await openSyncDevice(user);
    await sync();
    const { attempts, notes, noteElements, banks } = sample;
    expect(await allRecords(database)).toMatchObject({ attempts, notes, noteElements, banks });
    expect(await database.read(storage.countTotals)).toMatchObject({ questions: 3 });
    expect(await storage.checkData(database)).toMatchObject({ linksMended: 0, missingMedia: 0 });
  });

  it('asks again for a page that was held', async () => {
    const request = {
      step: 'land',
      since: (await olderApp.pull()).body.cursor,
      pageIds: [tables.sync_pages[0].id],
    };
    expect((await user.post(API_PATHS.syncPush, request)).body).toEqual({ outcome: 'expired' });
  });

  it('serves an older app until a newer one has pushed, and then tells it to update', async () => {
    const entry = renamedBank('Optics');
    expect((await olderApp.push((await olderApp.pull()).body.cursor, [entry])).body.outcome).toBe('landed');
    expect((await olderApp.pull()).body.entries.at(-1)).toEqual(entry);

    const newer = await openSyncDevice(user);
    await newer.sync();
    await newer.database.write((tx) => storage.pauseQuestions(tx, { filter: { workspaceId: 2 } }, true));
    await newer.sync();
    const refusal = { status: 409, body: { code: 'conflict', message: OUTDATED_MESSAGES.app } };
    const { cursor } = (await user.get(`${API_PATHS.syncPull}?format=${RECORD_FORMAT}`)).body;
    expect(await olderApp.pull()).toEqual(refusal);
    expect(await olderApp.push(cursor, [renamedBank('Lost')])).toEqual(refusal);

    const folder = scratchFolder();
    cpSync(SAMPLE, folder, { recursive: true });
    const updated = await openSyncDevice(user, folder);
    await updated.sync();
    await newer.sync();
    const state = await visibleState(updated.database);
    expect(state).toEqual(await visibleState(newer.database));
    expect(state.records).toMatchObject({
      banks: [{ name: 'Optics' }],
      questions: Array(3).fill({ paused: true }),
    });
  });

  it('tells an app that is newer still to have the server updated', async () => {
    const query = `?format=${RECORD_FORMAT + 1}`;
    const page = { step: 'hold', pageId: crypto.randomUUID(), entries: [{ kind: 'flashcards', record: {} }] };
    const refusal = { status: 409, body: { code: 'conflict', message: OUTDATED_MESSAGES.server } };
    expect(await user.get(API_PATHS.syncPull + query)).toEqual(refusal);
    expect(await user.post(API_PATHS.syncPush + query, page)).toEqual(refusal);
  });

  it.each(['entries', 'outcome'])(
    'gets nothing from an app that sees no format in a reply with %s',
    async (key) => {
      const { database, sync, workspaceId } = await openSyncDevice(user);
      await database.write((tx) => storage.createBank(tx, workspaceId, `Kept ${key}`));
      const asOlderServer = (request) =>
        request().then((reply) => (key in reply ? { ...reply, format: undefined } : reply));
      const onServer = async () =>
        JSON.stringify(await user.get(`${API_PATHS.syncPull}?format=${RECORD_FORMAT}`));
      await expect(sync({ network: asOlderServer })).rejects.toThrow(OUTDATED_MESSAGES.server);
      expect(await onServer()).not.toContain(`Kept ${key}`);
      await sync();
      expect(await onServer()).toContain(`Kept ${key}`);
    },
  );
});

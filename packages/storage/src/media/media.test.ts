import { renameSync } from 'node:fs';
import { join } from 'node:path';

import { mediaHash, mediaIdOf } from '@aqb/domain';
import { beforeEach, expect, it } from 'vitest';

import { choiceQuestion, fillWithSample, openDevice, pngOf, scratchFolder, sql } from '../../testing';
import * as storage from '..';
import { DAY } from '../core/time';
import { referencedMedia } from './references';

let database, clock, workspaceId, place, image;

const write = (command, ...rest) => database.write((tx) => command(tx, ...rest));
const isStored = () => database.host.files.exists(storage.mediaPath(image));
const addWithImage = () => write(storage.addQuestions, place, [choiceQuestion(`![](${image})`)]);

async function cleanUpLater() {
  clock.offset += 2 * DAY;
  await storage.reclaimSpace(database);
}

async function deleteForGood(ids) {
  await write(storage.deleteQuestions, { ids });
  await write(storage.purgeRecords, 'questions', ids);
}

beforeEach(async () => {
  ({ database, clock, workspaceId } = await openDevice());
  place = { bankId: await write(storage.createBank, workspaceId, 'Bank'), folderId: null };
  image = await storage.storeMedia(database, pngOf(1), 'png');
});

it('keeps the image in a note 31 days after its question was deleted', async () => {
  const [id] = await addWithImage();
  const noteId = await write(storage.createLinkedNote, id, 'rich');
  await write(storage.deleteQuestions, { ids: [id] });
  for (let day = 0; day < 31; day++) {
    clock.offset += DAY;
    await write(storage.purgeExpiredTrash);
  }
  await cleanUpLater();
  expect(await database.read((db) => storage.readQuestion(db, id))).toMatchObject({ content: null });
  expect(JSON.stringify(await database.read((db) => storage.listNoteLinks(db, noteId)))).toContain(image);
  expect(await isStored()).toBe(true);
});

it('gives the space back once a draft with an image is discarded', async () => {
  await write(storage.saveDraft, 'question', { stem: `![](${image})` });
  await cleanUpLater();
  expect((await storage.measureSpace(database)).images).toBe(pngOf(1).length);
  await write(storage.discardDraft, 'question');
  expect((await storage.checkData(database)).unusedMedia).toEqual({ files: 1, bytes: pngOf(1).length });
  expect((await storage.measureSpace(database)).images).toBe(0);
});

it('spares a file that was only just stored, or that a write under way may need', async () => {
  await storage.reclaimSpace(database);
  await storage.holdingMedia(database, cleanUpLater);
  expect(await isStored()).toBe(true);
  await cleanUpLater();
  expect(await isStored()).toBe(false);
});

it('keeps a file for an old version, for Trash and for a backup, and no longer', async () => {
  const ids = await addWithImage();
  await write(storage.rewriteQuestions, [{ id: ids[0], content: choiceQuestion('No image') }]);
  await write(storage.deleteQuestions, { ids });
  await cleanUpLater();
  const backup = await storage.backUpNow(database);
  await deleteForGood(ids);
  await cleanUpLater();
  expect(await isStored()).toBe(true);
  await storage.deleteBackup(database, backup);
  await cleanUpLater();
  expect(await isStored()).toBe(false);
});

it('finds every reference in a table that takes many queries to read', async () => {
  const ids = Array.from({ length: 450 }, (_, n) => mediaIdOf(`${n}`.padStart(64, '0'), 'jpg'));
  await write(
    storage.addQuestions,
    place,
    ids.map((id) => choiceQuestion(`![](${id})`)),
  );
  expect([...(await database.read(referencedMedia))].sort()).toEqual(ids);
});

it('finds its media and backups after the app’s folder has moved', async () => {
  const [folder, moved] = [scratchFolder(), join(scratchFolder(), 'moved')];
  const first = await openDevice(folder);
  const { media } = await fillWithSample(first.database, first.workspaceId);
  await storage.backUpNow(first.database);
  await first.database.close();
  renameSync(folder, moved);

  ({ database } = await openDevice(moved));
  const { files, sha256 } = database.host;
  expect(await sha256(await files.read(storage.mediaPath(media.diagram)))).toBe(mediaHash(media.diagram));
  const [backup] = await storage.listBackups(database.host);
  expect(await storage.restoreBackup(database, backup, 'replace')).toMatchObject({
    leftOut: 0,
    totals: { questions: 3 },
  });
});

it('writes a new file again after a power cut, and keeps its copy only until the file is safe', async () => {
  const { files } = database.host;
  const copies = () => database.read((db) => db.count(sql`SELECT count(*) FROM mediaCopies`));
  await storage.verifyNewMedia(database);
  await files.write(storage.mediaPath(image), new Uint8Array(pngOf(1).length));
  clock.offset += DAY;
  await storage.verifyNewMedia(database);
  expect(await files.read(storage.mediaPath(image))).toEqual(pngOf(1));
  expect(await copies()).toBe(1);
  clock.offset += DAY;
  await storage.runUpkeep(database);
  expect(await copies()).toBe(0);
});

it('spares a file that an open page can still undo back, through Check data', async () => {
  const unpin = storage.pinMedia(database, new Set([image]));
  clock.offset += DAY;
  await storage.checkData(database);
  expect(await isStored()).toBe(true);
  unpin();
  await storage.checkData(database);
  expect(await isStored()).toBe(false);
});

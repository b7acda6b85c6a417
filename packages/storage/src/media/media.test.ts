import { renameSync } from 'node:fs';
import { join } from 'node:path';

import { mediaHash, mediaIdOf } from '@aqb/domain';
import { beforeEach, expect, it } from 'vitest';

import { choiceQuestion, fillWithSample, openDevice, pngOf, scratchFolder } from '../../testing';
import * as storage from '..';
import { DAY } from '../core/time';
import { referencedMedia } from './references';

let store, clock, workspaceId, place, image;

const write = (command, ...rest) => store.write((tx) => command(tx, ...rest));
const isStored = () => store.host.files.exists(storage.mediaPath(image));
const addWithImage = () => write(storage.addQuestions, place, [choiceQuestion(`![](${image})`)]);

async function cleanUpLater() {
  clock.offset += 2 * DAY;
  await storage.reclaimSpace(store);
}

async function deleteForGood(ids) {
  await write(storage.deleteQuestions, { ids });
  await write(storage.purgeRecords, 'questions', ids);
}

beforeEach(async () => {
  ({ store, clock, workspaceId } = await openDevice());
  place = { bankId: await write(storage.createBank, workspaceId, 'Bank'), folderId: null };
  image = await storage.storeMedia(store, pngOf(1), 'png');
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
  expect(await store.read((db) => storage.readQuestion(db, id))).toMatchObject({ content: null });
  expect(JSON.stringify(await store.read((db) => storage.listNoteLinks(db, noteId)))).toContain(image);
  expect(await isStored()).toBe(true);
});

it('gives the space back once a draft with an image is discarded', async () => {
  await write(storage.saveDraft, 'question', { stem: `![](${image})` });
  await cleanUpLater();
  expect((await storage.measureSpace(store)).images).toBe(pngOf(1).length);
  await write(storage.discardDraft, 'question');
  expect((await storage.checkData(store)).unusedMedia).toEqual({ files: 1, bytes: pngOf(1).length });
  expect((await storage.measureSpace(store)).images).toBe(0);
});

it('spares a file that was only just stored, or that a write under way may need', async () => {
  await storage.reclaimSpace(store);
  await storage.holdingMedia(store, cleanUpLater);
  expect(await isStored()).toBe(true);
  await cleanUpLater();
  expect(await isStored()).toBe(false);
});

it('keeps a file for an old version, for Trash and for a backup, and no longer', async () => {
  const ids = await addWithImage();
  await write(storage.rewriteQuestions, [{ id: ids[0], content: choiceQuestion('No image') }]);
  await write(storage.deleteQuestions, { ids });
  await cleanUpLater();
  const backup = await storage.backUpNow(store);
  await deleteForGood(ids);
  await cleanUpLater();
  expect(await isStored()).toBe(true);
  await storage.deleteBackup(store, backup);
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
  expect([...(await store.read(referencedMedia))].sort()).toEqual(ids);
});

it('finds its media and backups after the app’s folder has moved', async () => {
  const [folder, moved] = [scratchFolder(), join(scratchFolder(), 'moved')];
  const first = await openDevice(folder);
  const { media } = await fillWithSample(first.store, first.workspaceId);
  await storage.backUpNow(first.store);
  await first.store.close();
  renameSync(folder, moved);

  ({ store } = await openDevice(moved));
  const { files, sha256 } = store.host;
  expect(await sha256(await files.read(storage.mediaPath(media.diagram)))).toBe(mediaHash(media.diagram));
  const [backup] = await storage.listBackups(store.host);
  expect(await storage.restoreBackup(store, backup, 'replace')).toMatchObject({
    leftOut: 0,
    holdings: { questions: 3 },
  });
});

import { describeLabel, RECORD_KINDS } from '@aqb/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  choiceQuestion,
  fillWithSample,
  openDevice,
  openFileSource,
  raw,
  scratchFolder,
  visibleState,
} from '../../testing';
import * as storage from '..';
import { DAY } from '../core/time';

const NOTHING_DONE = expect.objectContaining({ broughtBack: {}, changed: {}, removed: [] });
const FRAME = { order: 2, x: 0, y: 400, width: 100, height: 50 };

let folder, database, clock, workspaceId, sample, paperId, backup;

const read = (query, ...rest) => database.read((db) => query(db, ...rest));
const write = (command, ...rest) => database.write((tx) => command(tx, ...rest));
const restore = (action, from = backup) => storage.restoreBackup(database, from, action);
const page = async () => [...(await read(storage.readPaperPage, paperId)).elements];
const names = (entries) => entries.map(({ label }) => describeLabel(label)).sort();

async function restoreExportInto(other, mode = 'merge') {
  const { path } = await storage.exportArchive(database, { kind: 'everything' });
  const source = await openFileSource(`${folder}/${path}`);
  const archive = await storage.openArchive(other.host, path, source);
  return storage.restoreArchive(other, archive, mode).finally(source.close);
}

beforeEach(async () => {
  folder = scratchFolder();
  ({ database, clock, workspaceId } = await openDevice(folder));
  sample = await fillWithSample(database, workspaceId);
  paperId = (await read(storage.listNotes, { workspaceId })).find(({ kind }) => kind === 'paper').id;
  backup = await storage.backUpNow(database);
  clock.offset += 1_000;
});

describe('Merge', () => {
  it('brings back a clip, an image and a stroke, and says so in counts', async () => {
    const before = await page();
    const erased = before.filter(([, { type }]) => ['voice', 'image', 'stroke'].includes(type));
    await write(
      storage.editPaper,
      paperId,
      erased.map(([uuid, element]) => ({ uuid, before: element, after: null })),
    );
    expect((await restore('merge')).broughtBack).toEqual({ noteElements: 3 });
    expect(new Map(await page())).toEqual(new Map(before));
    expect(await restore('merge')).toEqual(NOTHING_DONE);
  });

  it('brings back every kind of record', async () => {
    const before = await visibleState(database);
    await database.write(async (tx) => {
      for (const kind of RECORD_KINDS) await tx.update(kind, raw('TRUE'), { deleted: true });
    });
    expect((await restore('merge')).broughtBack).toMatchObject({
      questions: 3,
      attempts: 3,
      tutorMessages: 1,
    });
    expect(await visibleState(database)).toEqual(before);
  });

  it('does not let a backup from a fast clock outrank a later edit', async () => {
    clock.offset += 365 * DAY;
    await write(storage.describeBank, sample.bankId, 'Older', '');
    const { database: other } = await openDevice();
    await restoreExportInto(other);
    await other.write((tx) => tx.run(raw(`UPDATE banks SET name = 'Later', updatedAt = ${tx.now}`)));
    await restoreExportInto(other);
    expect((await visibleState(other)).banks).toMatchObject([{ name: 'Later' }]);
  });

  it('keeps the names of Trash entries', async () => {
    const adding = await database.change({ code: 'questionAdded' }, (tx) =>
      storage.addQuestions(tx, { bankId: sample.bankId, folderId: null }, [choiceQuestion('Undone')]),
    );
    await write(storage.undoChange, adding.changeId);
    await write(storage.deleteNote, paperId);
    const { database: other } = await openDevice();
    await restoreExportInto(other);
    expect(names(await other.read(storage.listTrash))).toEqual([
      'In Trash',
      'Lecture 3',
      'Undone: Added a question',
    ]);
  });

  it('joins the starter workspaces, and then has nothing to add', async () => {
    const other = await openDevice();
    await other.database.write((tx) => tx.run(raw('UPDATE workspaces SET createdAt = 1')));
    await other.database.write((tx) => storage.createBank(tx, other.workspaceId, 'Law'));
    await restoreExportInto(other.database);
    expect(await other.database.read(storage.listWorkspaces)).toEqual([
      { id: other.workspaceId, name: 'My studies', bankCount: 2 },
    ]);
    expect(await restoreExportInto(other.database)).toEqual(NOTHING_DONE);
  });
});

describe('Replace', () => {
  const REMOVED = [
    '1 attempt',
    '1 text box in a paper note',
    '1 voice clip in a paper note',
    'Law',
    'Newer',
    'Unit 2',
    'fresh',
  ];
  let newer;

  beforeEach(async () => {
    const place = { bankId: sample.bankId, folderId: null };
    const mediaId = await storage.storeMedia(database, Buffer.from('a newer clip'), 'm4a');
    const [uuid, box] = (await page()).find(([, { type }]) => type === 'text');
    await database.write(async (tx) => {
      await storage.createBank(tx, workspaceId, 'Law');
      await storage.addQuestions(tx, place, [
        { ...choiceQuestion('Newer'), tags: ['fresh'] },
        { ...choiceQuestion('Inside'), folder: ['Unit 2', 'A'] },
      ]);
      const { versionId } = await storage.readQuestion(tx, sample.lens);
      await storage.submitAnswer(tx, {
        runId: null,
        versionId,
        answer: { selectedKeys: ['A'] },
        durationSec: 1,
      });
      await storage.editPaper(tx, paperId, [
        {
          uuid: tx.host.newUuid(),
          before: null,
          after: { type: 'voice', ...FRAME, mediaId, durationSec: 2 },
        },
        { uuid, before: box, after: { ...box, text: 'Lecture 3, and what I added' } },
      ]);
    });
    newer = await visibleState(database);
  });

  it('first shows what it will remove, and changes nothing', async () => {
    const { removed, changed } = await restore('preview');
    expect([names(removed), changed]).toEqual([REMOVED, { noteElements: 1 }]);
    expect(await visibleState(database)).toEqual(newer);
    expect(await storage.listBackups(database.host)).toHaveLength(1);
  });

  it('lists each thing by name in Trash, from where it comes back', async () => {
    const { removed } = await restore('replace');
    expect(names(await read(storage.listTrash))).toEqual([...REMOVED, 'In Trash'].sort());
    expect(await restore('replace')).toEqual(NOTHING_DONE);
    for (const { id } of removed) await write(storage.restoreFromTrash, id);
    const { notes, ...state } = await visibleState(database);
    expect(state).toMatchObject({
      banks: newer.banks,
      folders: newer.folders,
      questions: newer.questions,
      attempts: newer.attempts,
    });
    expect(JSON.stringify(notes)).toMatch(/what I added/);
    expect((await page()).filter(([, { type }]) => type === 'voice')).toHaveLength(2);
    expect(names(await read(storage.listTrash))).toEqual(['In Trash']);
  });

  it('is taken back whole by the backup made before it', async () => {
    await restore('replace', (await restore('replace')).backup);
    expect(await visibleState(database)).toEqual(newer);
  });

  it('loses neither clip nor attempt to an emptied Trash and any number of merges', async () => {
    const { backup: safety, removed } = await restore('replace');
    await write(
      storage.purgeTrashEntries,
      removed.map(({ id }) => id),
    );
    for (let merge = 0; merge < 3; merge++) await restore('merge');
    clock.offset += 2 * DAY;
    await storage.runUpkeep(database);
    expect((await restore('merge', safety)).broughtBack).toMatchObject({
      attempts: 1,
      noteElements: 1,
      questions: 2,
    });
    expect(await storage.checkData(database)).toMatchObject({
      linksMended: 0,
      valuesCorrected: 0,
      missingMedia: 0,
    });
  });
});

// What a note must keep through an undo, a move and a kill, and what it must not leave behind.
import { beforeEach, describe, expect, it } from 'vitest';

import * as storage from '..';
import { choiceQuestion, openDevice, scratchFolder } from '../../testing';

let database, workspaceId, folder, bankId, questionId;

const write = (command, ...args) => database.write((tx) => storage[command](tx, ...args));
const read = (query, ...args) => database.read((db) => storage[query](db, ...args));
const change = async (work) => (await database.change({ code: 'noteTagged' }, work)).changeId;
const notesIn = (id) => read('listNotes', { workspaceId: id });

beforeEach(async () => {
  folder = scratchFolder();
  ({ database, workspaceId } = await openDevice(folder));
  bankId = await write('createBank', workspaceId, 'Anatomy');
  [questionId] = await write(
    'addQuestions',
    { bankId, folderId: null },
    ['Name the **fémur**', 'Two'].map((stem) => choiceQuestion(stem)),
  );
  return () => database.close();
});

it('keeps what was typed when the change that made the note is undone', async () => {
  const address = { uuid: 'new', kind: 'rich', workspaceId };
  const changeId = await change(async (tx) => {
    const id = await storage.ensureNote(tx, address);
    await storage.linkNote(tx, id, questionId);
    await storage.tagNote(tx, id, ['bones']);
  });
  const base = await read('findNote', 'new');
  await write('saveNoteText', base.id, { base, text: { title: '', markdown: 'Longest bone' } });
  await write('undoChange', changeId);
  expect(await notesIn(workspaceId)).toMatchObject([{ summary: 'Longest bone', linkCount: 0, tagIds: [] }]);
});

it('discards a note that holds only the question that it was started from', async () => {
  const start = async () => read('readNote', await write('createLinkedNote', questionId, 'rich'));
  const [empty, linkedTwice] = [await start(), await start()];
  await write('linkNote', linkedTwice.id, questionId + 1);
  expect(await write('discardNoteIfBlank', empty.uuid)).toBe(false);
  expect(await write('discardNoteIfBlank', empty.uuid, questionId)).toBe(true);
  expect(await write('discardNoteIfBlank', linkedTwice.uuid, questionId)).toBe(false);
  expect(await notesIn(workspaceId)).toMatchObject([{ id: linkedTwice.id }]);
});

it('finds a linked question by its snapshot after it was reworded', async () => {
  await write('createLinkedNote', questionId, 'rich');
  await write('rewriteQuestions', [{ id: questionId, content: choiceQuestion('Name the tibia') }]);
  const search = (words) => read('listNotedQuestions', { workspaceId, search: words }, { limit: 9 });
  for (const words of ['"the femur"', 'tibia'])
    expect(await search(words)).toEqual([{ id: questionId, summary: 'Name the fémur' }]);
  for (const words of ['ulna', 'femur -name']) expect(await search(words)).toEqual([]);
});

it('moves a bank with its unfinished run and its notes, and undoes all of that', async () => {
  const noteId = await write('createLinkedNote', questionId, 'rich');
  await write('tagNote', noteId, ['bones']);
  const plan = (id) => ({ title: 'Anatomy', source: { workspaceId: id, bankId }, order: 'sequential' });
  const runId = await write('startRun', plan(workspaceId));
  const otherId = await write('createWorkspace', 'Finals');
  const move = () =>
    change(async (tx) => {
      const noteIds = await storage.listNoteIdsOfBank(tx, bankId);
      await storage.moveBank(tx, bankId, otherId);
      await storage.moveNotes(tx, noteIds, otherId);
    });
  const contentsOf = async (id) => ({
    runs: (await read('listUnfinishedRuns', id, 9)).map((run) => run.id),
    notes: (await notesIn(id)).map((note) => note.id),
    tags: (await read('listTagsOfNotes', id)).map(({ name }) => name),
  });
  const [all, none] = [
    { runs: [runId], notes: [noteId], tags: ['bones'] },
    { runs: [], notes: [], tags: [] },
  ];

  const changeId = await move();
  expect([await contentsOf(workspaceId), await contentsOf(otherId)]).toEqual([none, all]);
  await write('undoChange', changeId);
  expect([await contentsOf(workspaceId), await contentsOf(otherId)]).toEqual([all, none]);

  await move();
  const nextRunId = await write('startRun', plan(otherId));
  expect((await contentsOf(otherId)).runs).toEqual([nextRunId]);
});

describe('a recording that a kill cut short', () => {
  const SOUND = Uint8Array.from({ length: 12 }, (_, index) => index);

  async function recordAndRestart(uuid) {
    const clip = { uuid: 'clip', note: { uuid, kind: 'paper', workspaceId }, extension: 'aac' };
    await write('beginClip', clip);
    for (const index of SOUND)
      await storage.addClipPiece(database.host, clip, {
        index,
        seconds: index + 1,
        bytes: Uint8Array.of(index),
      });
    await database.close();
    ({ database } = await openDevice(folder));
    expect([await storage.recoverClips(database), await storage.recoverClips(database)]).toEqual([1, 0]);
    expect(await database.host.files.list('recordings')).toEqual([]);

    const [note] = await notesIn(workspaceId);
    const [element] = (await read('readPaperPage', note.id)).elements.values();
    expect(element).toMatchObject({ type: 'voice', durationSec: 12 });
    expect([...(await database.host.files.read(storage.mediaPath(element.mediaId)))]).toEqual([...SOUND]);
    return note.uuid;
  }

  it('is put whole in its note, even one that was not stored yet', async () => {
    expect(await recordAndRestart('new')).toBe('new');
  });

  it('gets a note of its own when its note has been deleted', async () => {
    await write('deleteNote', await write('createNote', workspaceId, 'paper', 'gone'));
    expect(await recordAndRestart('gone')).not.toBe('gone');
  });
});

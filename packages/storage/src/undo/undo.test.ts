import { beforeEach, expect, it } from 'vitest';

import { choiceQuestion, openDevice } from '../../testing';
import * as storage from '..';

let database, workspaceId, ids;

const read = (query, ...rest) => database.read((db) => query(db, ...rest));
const write = (command, ...rest) => database.write((tx) => command(tx, ...rest));
const change = (text, command, ...rest) =>
  database.change({ code: 'text', text }, (tx) => command(tx, ...rest));
const undo = async ({ changeId }) => storage.describeUndo(await write(storage.undoChange, changeId));

beforeEach(async () => {
  ({ database, workspaceId } = await openDevice());
  const place = { bankId: await write(storage.createBank, workspaceId, 'Renal'), folderId: null };
  ids = await write(storage.addQuestions, place, [
    { ...choiceQuestion('A'), tags: ['renal'] },
    choiceQuestion('B'),
  ]);
});

it('says that it cannot take away a tag that has been merged, and does so once the merge is undone', async () => {
  const tagging = await change('Tagged', storage.retagQuestions, { ids }, { add: ['kidney'] });
  const [kidney, renal] = await read(storage.listTags, workspaceId);
  const merge = await change('Merged', storage.mergeTag, kidney.id, renal.id);
  expect(await undo(tagging)).toBe('Not undone: Tagged. Skipped because of later changes: 2 question tags.');
  await undo(merge);
  expect(await undo(tagging)).toBe('Undone: Tagged');
  expect(await read(storage.listTags, workspaceId)).toEqual([renal]);
});

it('never says "Undone" when nothing changed', async () => {
  const starring = await change('Starred', storage.setFavorite, ids, true);
  await write(storage.setFavorite, ids, false);
  expect(await undo(starring)).toBe('Not undone: Starred. Later changes have left nothing to undo.');
});

it('takes back a star and a change of verdict, with what follows from it', async () => {
  const question = () => read(storage.readQuestion, ids[0]);
  const answer = {
    runId: null,
    versionId: (await question()).versionId,
    answer: { selectedKeys: ['B'] },
    durationSec: 1,
  };
  const attemptId = await write(storage.submitAnswer, answer);
  const before = await question();
  const changes = [
    await change('Starred', storage.setFavorite, ids, true),
    await change('Judged', storage.judgeAttempt, attemptId, 'right'),
  ];
  expect(await question()).toMatchObject({ favorite: true, wrongCount: 0 });
  for (const each of changes) await undo(each);
  expect(await question()).toEqual(before);
});

it('joins a starter workspace that comes back to the one that took its place', async () => {
  const deletion = await change('Deleted', storage.deleteWorkspace, workspaceId, 'My studies');
  const [standIn] = await read(storage.listWorkspaces);
  await write(storage.createBank, standIn.id, 'Meanwhile');
  await undo(deletion);
  expect(await read(storage.listWorkspaces)).toEqual([{ id: workspaceId, name: 'My studies', bankCount: 2 }]);
  const noteId = await write(storage.createNote, standIn.id, 'rich');
  expect(await read(storage.readNote, noteId)).toMatchObject({ workspaceId });
});

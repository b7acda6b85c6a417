// Saving, versions and regrading on real SQLite.
import {
  type Answer,
  contentOf,
  moveOption,
  type QuestionContent,
  type QuestionEdit,
  rebaseDraft,
  removeOption,
  REPLACEABLE_PARTS,
} from '@aqb/domain';
import { expect, test } from 'vitest';

import { choiceQuestion, openDevice, sql } from '../../testing';
import {
  createBank,
  applyEdits,
  createFolder,
  deleteFolder,
  duplicateQuestion,
  findQuestions,
  findRegradable,
  listRecentChanges,
  mergeQuestions,
  previewReplacement,
  revisionsIn,
  judgeAttempt,
  listQuestionVersions,
  readAnswerRecords,
  readAttempt,
  readEditable,
  regradeAttempts,
  retagQuestions,
  saveQuestion,
  selectedIds,
  submitAnswer,
  undoChange,
} from '..';

async function withQuestion(content: QuestionContent) {
  const { database, workspaceId } = await openDevice();
  const bankId = await database.write((tx) => createBank(tx, workspaceId, 'Maths'));
  const edit: QuestionEdit = { content, tags: ['tables'], reference: '', place: { bankId, folderId: null } };
  const id = await database.write((tx) => saveQuestion(tx, undefined, edit));
  const read = async () => (await database.read((db) => readEditable(db, id)))!;
  let revisions = [];
  database.subscribe((_, steps) => (revisions = revisionsIn(steps)));
  return {
    /** The questions that the last commit calls for regrading. */
    offered: () => database.read((db) => findRegradable(db, revisions)),
    database,
    workspaceId,
    id,
    edit,
    read,
    save: (next: QuestionContent) =>
      database.change('Saved', (tx) => saveQuestion(tx, id, { ...edit, content: next })),
    record: async (confirmed?: string[]) =>
      (await database.read((db) => readAnswerRecords(db, [id], confirmed)))[0],
    async answer(answer: Answer) {
      const { versionId } = await read();
      return database.write((tx) => submitAnswer(tx, { runId: null, versionId, answer, durationSec: 1 }));
    },
  };
}

const miskeyed = choiceQuestion('7×8?', ['54', '56', '64'], ['A']);

test('fixing a key offers a regrade that clears the Wrong set, while history shows the version answered', async () => {
  const { database, id, read, save, answer, record, offered } = await withQuestion(miskeyed);
  const attemptId = await answer({ selectedKeys: ['B'] });
  await save({ ...miskeyed, correctKeys: ['B'] });
  expect(await offered()).toEqual([id]);
  expect(await record()).toMatchObject({
    attempts: [{ verdict: 'wrong', regrade: { verdict: 'right' } }],
    inWrongSet: true,
    inWrongSetAfterRegrade: false,
  });

  const { changeId } = await database.change('Regraded', (tx) => regradeAttempts(tx, [id]));
  expect(await read()).toMatchObject({ inWrongSet: false, wrongCount: 0, lastResult: 'right' });
  expect(await database.read((db) => readAttempt(db, attemptId))).toMatchObject({
    verdict: 'right',
    content: miskeyed,
  });

  await database.write((tx) => undoChange(tx, changeId!));
  expect(await read()).toMatchObject({ inWrongSet: true, wrongCount: 1 });
});

test('picks and grades follow an option that is moved, or retyped in another place', async () => {
  const { save, answer, record, offered } = await withQuestion(miskeyed);
  await answer({ selectedKeys: ['A'] });
  await answer({ selectedKeys: ['C'] });
  await save(moveOption(removeOption(miskeyed, 'C'), 0, 1));
  expect(await offered()).toEqual([]);
  expect((await record()).picks).toEqual({ A: 1 });

  await save(choiceQuestion('7×8?', ['56', '54'], ['B']));
  expect(await offered()).toEqual([]);
  expect(await record()).toMatchObject({ picks: { B: 1 }, attempts: [{ regrade: null }, { regrade: null }] });
});

test('a regrade leaves overrides, and answers that could not have matched the new key', async () => {
  const { database, save, answer, record } = await withQuestion(miskeyed);
  await answer({ selectedKeys: ['A'] });
  const overridden = await answer({ selectedKeys: ['B'] });
  await database.write((tx) => judgeAttempt(tx, overridden, 'partial'));
  const regrades = async () => (await record()).attempts.map(({ regrade }) => regrade?.verdict);

  await save({ ...miskeyed, correctKeys: ['B'] });
  expect(await regrades()).toEqual([undefined, 'wrong']);
  await save(choiceQuestion('7×8?', ['54', '56', '64', 'fifty-six'], ['D']));
  expect(await regrades()).toEqual([undefined, undefined]);
});

test('an option that was retyped is not the one that was picked, unless the learner says so', async () => {
  const { database, id, save, answer, record, offered } = await withQuestion(
    choiceQuestion('Capital of Canada?', ['Toronto', 'Montreal'], ['A']),
  );
  await answer({ selectedKeys: ['B'] });
  await save(choiceQuestion('Capital of Canada?', ['Toronto', 'Ottawa'], ['B']));
  expect(await offered()).toEqual([id]);
  const { doubts, picks, otherPicks } = await record();
  expect([doubts, picks, otherPicks]).toEqual([
    [expect.objectContaining({ from: 'Montreal', to: 'Ottawa' })],
    {},
    1,
  ]);
  expect(await database.write((tx) => regradeAttempts(tx, [id]))).toBe(0);

  await database.write((tx) => regradeAttempts(tx, [id], [doubts[0].id]));
  expect(await record()).toMatchObject({
    doubts: [],
    picks: { B: 1 },
    otherPicks: 0,
    attempts: [{ verdict: 'right', regrade: null }],
  });
});

test('a replace, an undo and a merge offer the regrade, and a later edit does not ask again', async () => {
  const spelt = (word) => contentOf('blank', { stem: 'Red is a ___', blanks: [{ accepted: [word] }] });
  const { database, id, edit, save, answer, offered } = await withQuestion(spelt('colour'));
  await answer({ blankAnswers: ['color'] });
  const replacement = { find: 'colour', replaceWith: 'color', parts: REPLACEABLE_PARTS };
  const { changeId } = await database.change('Replaced', async (tx) =>
    applyEdits(tx, await previewReplacement(tx, { ids: [id] }, replacement)),
  );
  expect(await offered()).toEqual([id]);
  await database.write((tx) => regradeAttempts(tx, [id]));
  expect(await offered()).toEqual([]);
  await database.write((tx) => undoChange(tx, changeId));
  expect(await offered()).toEqual([id]);
  await save({ ...spelt('colour'), explanation: 'So is blue.' });
  expect(await offered()).toEqual([]);

  const kept = await database.write((tx) => saveQuestion(tx, undefined, { ...edit, content: spelt('hue') }));
  await database.write((tx) => mergeQuestions(tx, [[kept, id]]));
  expect(await offered()).toEqual([kept]);
  expect(await database.read((db) => listQuestionVersions(db, kept, { limit: 5 }))).toMatchObject([
    { current: false, content: { explanation: 'So is blue.' } },
    { current: true, content: spelt('hue') },
  ]);
});

test('a reference is saved, searched and sorted by its numbers', async () => {
  const { database, workspaceId, id, edit } = await withQuestion(miskeyed);
  await database.write(async (tx) => {
    for (const reference of ['2023 Q14', '', 'T1A01', '2023 q2', '1.10.1', '1.2.10'])
      await saveQuestion(tx, undefined, { ...edit, reference });
  });
  await database.write((tx) => saveQuestion(tx, id, { ...edit, reference: ' T1A00 ' }));
  const page = async (search, after?, limit?) =>
    (
      await database.read((db) =>
        findQuestions(db, { filter: { workspaceId, search }, sort: 'reference' }, after, limit),
      )
    ).items;
  const first = await page('', undefined, 3);
  expect([...first, ...(await page('', first.at(-1)))].map(({ reference }) => reference)).toEqual([
    '1.2.10',
    '1.10.1',
    '2023 q2',
    '2023 Q14',
    'T1A00',
    'T1A01',
    '',
  ]);
  expect(await page('t1a0')).toMatchObject([{ id }, { reference: 'T1A01' }]);
});

test('a draft whose folder was deleted is saved at the top level, and one with too long a tag is refused', async () => {
  const { database, id, edit, read } = await withQuestion(miskeyed);
  const folderId = await database.write((tx) => createFolder(tx, edit.place, 'Optics'));
  await database.write((tx) => deleteFolder(tx, folderId, 'delete'));
  await database.write((tx) => saveQuestion(tx, id, { ...edit, place: { ...edit.place, folderId } }));
  expect(await read()).toMatchObject({ folderId: null, deleted: false });
  await expect(
    database.write((tx) => saveQuestion(tx, id, { ...edit, tags: ['x'.repeat(25)] })),
  ).rejects.toThrow('A tag can have at most 24 characters.');
});

test('a recent change names its question and bank', async () => {
  const { database, save } = await withQuestion(miskeyed);
  await save({ ...miskeyed, stem: 'What is **7×8**?' });
  expect(await database.read(listRecentChanges)).toMatchObject([
    { question: 'What is 7×8?', banks: ['Maths'] },
  ]);
});

test('accepting another spelling regrades a fill-in answer', async () => {
  const gaps = (...accepted: string[][]) =>
    contentOf('blank', { stem: '___ ___', blanks: accepted.map((list) => ({ accepted: list })) });
  const { save, answer, record } = await withQuestion(gaps(['sodium'], ['chlorine']));
  await answer({ blankAnswers: ['Na', 'Cl'] });
  await save(gaps(['sodium', 'Na'], ['chlorine']));
  expect((await record()).attempts[0]?.regrade).toMatchObject({ verdict: 'partial', score: 50 });
});

test('each change of content is a version, listed a page at a time with the one before it', async () => {
  const { database, id, save } = await withQuestion(miskeyed);
  expect((await save(miskeyed)).changeId).toBeNull();
  await save({ ...miskeyed, stem: 'second' });
  const { changeId } = await save({ ...miskeyed, stem: 'third' });
  await database.write((tx) => undoChange(tx, changeId!));

  const page = (after?: { number: number }) =>
    database.read((db) => listQuestionVersions(db, id, { after, limit: 2 }));
  expect(await page()).toMatchObject([
    { number: 3, current: false, previous: { stem: 'second' } },
    { number: 2, current: true, previous: miskeyed },
  ]);
  expect(await page({ number: 2 })).toMatchObject([{ number: 1, content: miskeyed, previous: null }]);
});

test('an old draft keeps a tag and a fix that came after it', async () => {
  const { database, id, edit, read, save } = await withQuestion(miskeyed);
  const draft = { base: edit, edit: { ...edit, tags: ['easy'] } };
  await save({ ...miskeyed, correctKeys: ['B'] });
  await database.write((tx) => retagQuestions(tx, { ids: [id] }, { add: ['exam'] }));

  const rebased = rebaseDraft(draft, (await read()).edit!);
  await database.write((tx) => saveQuestion(tx, id, rebased.edit));
  expect((await read()).edit).toMatchObject({ tags: ['easy', 'exam'], content: { correctKeys: ['B'] } });
});

test('a duplicate comes right after its original', async () => {
  const { database, workspaceId, id, edit } = await withQuestion(miskeyed);
  const last = await database.write((tx) => saveQuestion(tx, undefined, edit));
  const copy = await database.write((tx) => duplicateQuestion(tx, id));
  expect(await database.read((db) => selectedIds(db, { filter: { workspaceId } }))).toEqual([id, copy, last]);
  expect((await database.read((db) => readEditable(db, copy)))?.edit).toEqual(edit);
});

test('a question that cannot be read is never saved over', async () => {
  const { database, read, save } = await withQuestion(miskeyed);
  await database.write((tx) => tx.run(sql`UPDATE questionVersions SET content = '{"v":1,"stem":"7'`));
  await expect(save(miskeyed)).rejects.toThrow('cannot be read');
  expect(await read()).toMatchObject({ edit: null, storedText: '{"v":1,"stem":"7' });
});
